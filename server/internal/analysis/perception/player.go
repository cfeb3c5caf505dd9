package perception

import (
	"math"

	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/network"
	"rallyline/server/internal/analysis/observation"
)

const (
	// fullSearchInterval is the number of frames between two searches of the whole frame. The searches between them
	// skip the rows above everyone's head, which are wall, ceiling and stands.
	fullSearchInterval = 20 * colorFrameInterval
	// jumpMarginRatio is the space kept above a person, as a fraction of the height of the box.
	jumpMarginRatio = 0.6
	// minReliableConfidence and minReliableCount select the boxes from which the searched rows follow.
	minReliableConfidence = 0.45
	minReliableCount      = 4
	// maxDetectionCount bounds the stored boxes of one frame: two teams, their benches and the officials.
	maxDetectionCount = 40
)

// playerScanner detects the people in color frames.
type playerScanner struct {
	geometry frameGeometry
	detector *network.PlayerDetector
	sampler  rgbSampler
	// topRow is the first searched row of the gray frame.
	topRow int
}

func newPlayerScanner(networks *network.Set, geometry frameGeometry) *playerScanner {
	return &playerScanner{geometry: geometry, detector: networks.NewPlayerDetector()}
}

// detectPlayers finds the people in picture, which has the resolution of the gray frame, except those in the stands.
func (scanner *playerScanner) detectPlayers(frameIndex int, picture *colorImage, isInStands func(observation.Box) bool) ([]observation.PlayerDetection, error) {
	size := scanner.geometry.graySize
	topRow := scanner.topRow
	if frameIndex%fullSearchInterval == 0 {
		topRow, scanner.topRow = 0, size.Y
	}
	scanner.sampler.convertRows(scanner.detector.ResizeInput(size.X, size.Y-topRow), picture, topRow)
	boxes, err := scanner.detector.Detect()
	if err != nil {
		return nil, err
	}
	detections := make([]observation.PlayerDetection, 0, min(len(boxes), maxDetectionCount))
	for _, detected := range boxes {
		box := scanner.toImageUnits(detected.Box, topRow)
		if !isInStands(box) && len(detections) < maxDetectionCount {
			detections = append(detections, observation.PlayerDetection{
				Box:        box,
				Confidence: quantizeProbability(detected.Confidence),
				Appearance: measureAppearance(picture, box),
			})
		}
	}
	scanner.topRow = min(scanner.topRow, scanner.getTopRow(detections))
	return detections, nil
}

// getTopRow returns the highest row that any of the people could reach, or 0 when too few are visible to tell.
func (scanner *playerScanner) getTopRow(detections []observation.PlayerDetection) int {
	top, reliableCount := math.Inf(1), 0
	for _, detection := range detections {
		if detection.Confidence >= minReliableConfidence {
			top = min(top, detection.Box.Top-jumpMarginRatio*detection.Box.Height())
			reliableCount++
		}
	}
	if reliableCount < minReliableCount {
		return 0
	}
	row := int(top / scanner.geometry.frameSize.Extent().Y * float64(scanner.geometry.graySize.Y))
	return max(row/network.SizeMultiple, 0) * network.SizeMultiple
}

// toImageUnits converts a box in pixels of the part of the gray frame that starts at topRow.
func (scanner *playerScanner) toImageUnits(box observation.Box, topRow int) observation.Box {
	topLeft := quantizePoint(scanner.geometry.toImageUnits(r2.Vec{X: box.Left, Y: box.Top + float64(topRow)}))
	bottomRight := quantizePoint(scanner.geometry.toImageUnits(r2.Vec{X: box.Right, Y: box.Bottom + float64(topRow)}))
	return observation.Box{Left: topLeft.X, Top: topLeft.Y, Right: bottomRight.X, Bottom: bottomRight.Y}
}
