package network

import (
	"cmp"
	"slices"

	"rallyline/server/internal/analysis/observation"
)

const (
	// minPlayerConfidence is below the network's operating point of 0.35, because a weak box can continue a track.
	minPlayerConfidence = 0.25
	suppressionIoU      = 0.5
	averagingIoU        = 0.7
)

// PlayerBox is a detected person, in input pixels.
type PlayerBox struct {
	Box        observation.Box
	Confidence float64
	weight     float64
}

// PlayerDetector finds people in one RGB image.
type PlayerDetector struct {
	session                *session
	image                  tensor[uint8]
	confidences, distances tensor[float32]
	columnCount            int
	boxes                  []PlayerBox
}

// NewPlayerDetector returns a detector whose input size may change between runs.
func (set *Set) NewPlayerDetector() *PlayerDetector {
	return &PlayerDetector{session: &set.player}
}

// ResizeInput returns the buffer that the caller fills with RGB pixels. width and height are multiples of SizeMultiple.
func (detector *PlayerDetector) ResizeInput(width, height int) []byte {
	detector.columnCount = width / gridStride
	detector.image.resize(1, height, width, 3)
	detector.confidences.resize(1, 1, height/gridStride, detector.columnCount)
	detector.distances.resize(1, 4, height/gridStride, detector.columnCount)
	return detector.image.data
}

// Detect returns the boxes by descending confidence. The next call overwrites them.
func (detector *PlayerDetector) Detect() ([]PlayerBox, error) {
	if err := detector.session.run(&detector.image, &detector.confidences, &detector.distances); err != nil {
		return nil, err
	}
	detector.boxes = detector.boxes[:0]
	cellCount, distances := len(detector.confidences.data), detector.distances.data
	for cell, confidence := range detector.confidences.data {
		if confidence < minPlayerConfidence {
			continue
		}
		x := (float64(cell%detector.columnCount) + 0.5) * gridStride
		y := (float64(cell/detector.columnCount) + 0.5) * gridStride
		detector.boxes = append(detector.boxes, PlayerBox{
			Box: observation.Box{
				Left:   x - float64(distances[cell]),
				Top:    y - float64(distances[cellCount+cell]),
				Right:  x + float64(distances[2*cellCount+cell]),
				Bottom: y + float64(distances[3*cellCount+cell]),
			},
			Confidence: float64(confidence),
		})
	}
	return mergeBoxes(detector.boxes), nil
}

// mergeBoxes replaces, in place, each group of overlapping boxes by its confidence-weighted mean, which jitters less
// between frames than the most confident box alone.
func mergeBoxes(boxes []PlayerBox) []PlayerBox {
	slices.SortStableFunc(boxes, func(first, second PlayerBox) int { return cmp.Compare(second.Confidence, first.Confidence) })
	kept := boxes[:0]
	for _, candidate := range boxes {
		candidate.weight = candidate.Confidence * candidate.Confidence
		index := slices.IndexFunc(kept, func(other PlayerBox) bool { return other.Box.IoU(candidate.Box) > suppressionIoU })
		if index < 0 {
			kept = append(kept, candidate)
		} else if group := &kept[index]; group.Box.IoU(candidate.Box) > averagingIoU {
			group.weight += candidate.weight
			group.Box = group.Box.Interpolate(candidate.Box, candidate.weight/group.weight)
		}
	}
	return kept
}
