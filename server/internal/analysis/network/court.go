package network

import (
	"slices"

	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/observation"
)

// The size in pixels of the court network's input.
const (
	CourtInputWidth  = 640
	CourtInputHeight = 360
)

const (
	lineMapStride = 2
	lineMapWidth  = CourtInputWidth / lineMapStride
	lineMapHeight = CourtInputHeight / lineMapStride
	// ridgeSpacing is the number of cells between two line points along a ridge.
	ridgeSpacing        = 6
	minRidgeProbability = 0.2
	minAreaProbability  = 0.3
	// keypointValueCount counts x, y, probability and visibility.
	keypointValueCount = 4
)

// CourtDetector finds the court's keypoints and lines in one RGB image.
type CourtDetector struct {
	session                 *session
	image                   tensor[uint8]
	scene, keypoints, lines tensor[float32]
}

// NewCourtDetector returns a detector for images of CourtInputWidth by CourtInputHeight pixels.
func (set *Set) NewCourtDetector() *CourtDetector {
	detector := &CourtDetector{session: &set.court}
	detector.image.resize(1, CourtInputHeight, CourtInputWidth, 3)
	detector.scene.resize(3)
	detector.keypoints.resize(2, observation.CourtKeypointCount, keypointValueCount)
	// The channel after the lines is the court's area.
	detector.lines.resize(int(observation.LineClassCount)+1, lineMapHeight, lineMapWidth)
	return detector
}

// GetInput returns the buffer that the caller fills with RGB pixels.
func (detector *CourtDetector) GetInput() []byte { return detector.image.data }

// Detect returns an estimate without times, whose positions are in input pixels.
func (detector *CourtDetector) Detect() (observation.CourtEstimate, error) {
	if err := detector.session.run(&detector.image, &detector.scene, &detector.keypoints, &detector.lines); err != nil {
		return observation.CourtEstimate{}, err
	}
	estimate := observation.CourtEstimate{
		CourtProbability:    float64(detector.scene.data[0]),
		SideViewProbability: float64(detector.scene.data[2]),
		EndLineKeypoints:    decodeKeypoints(detector.keypoints.data),
		SideKeypoints:       decodeKeypoints(detector.keypoints.data[observation.CourtKeypointCount*keypointValueCount:]),
	}
	for class := range observation.LineClassCount {
		lineMap := detector.lines.data[int(class)*lineMapWidth*lineMapHeight:]
		estimate.LinePoints = appendRidgePoints(estimate.LinePoints, lineMap, class)
	}
	return estimate, nil
}

// CourtArea holds the horizontal extent of the court, in input pixels, on each row of the line maps. The court is
// convex, so this describes it fully.
type CourtArea [lineMapHeight]struct{ left, right float64 }

// GetArea returns the court's area in the last detection, or the whole image if it found no court.
func (detector *CourtDetector) GetArea() CourtArea {
	var area CourtArea
	probabilities := detector.lines.data[int(observation.LineClassCount)*lineMapWidth*lineMapHeight:]
	hasCourt := detector.scene.data[0] >= 0.5 && slices.Max(probabilities) >= 0.5
	for cell, probability := range probabilities {
		if probability >= minAreaProbability || !hasCourt {
			row, x := &area[cell/lineMapWidth], float64(cell%lineMapWidth*lineMapStride)
			if row.right == 0 {
				row.left = x
			}
			row.right = x + lineMapStride
		}
	}
	return area
}

// Intersects reports whether box, in input pixels, overlaps the court.
func (area *CourtArea) Intersects(box observation.Box) bool {
	for row := max(int(box.Top/lineMapStride), 0); row <= min(int(box.Bottom/lineMapStride), lineMapHeight-1); row++ {
		if extent := area[row]; max(extent.left, box.Left) < min(extent.right, box.Right) {
			return true
		}
	}
	return false
}

func decodeKeypoints(data []float32) (keypoints [observation.CourtKeypointCount]observation.CourtKeypoint) {
	for index := range keypoints {
		values := data[index*keypointValueCount:]
		keypoints[index] = observation.CourtKeypoint{
			Position:    r2.Vec{X: float64(values[0]), Y: float64(values[1])},
			Probability: float64(values[2]),
			IsVisible:   values[3] > 0.5,
		}
	}
	return keypoints
}

// appendRidgePoints adds the points at which a line crosses every ridgeSpacing-th column and row of lineMap.
func appendRidgePoints(points []observation.LinePoint, lineMap []float32, class observation.LineClass) []observation.LinePoint {
	for row := 1; row < lineMapHeight-1; row++ {
		for column := 1; column < lineMapWidth-1; column++ {
			cell := row*lineMapWidth + column
			if lineMap[cell] < minRidgeProbability {
				continue
			}
			// The ridge is crossed along the axis on which the probability falls faster.
			step, axis, alongIndex := 1, r2.Vec{X: 1}, row
			if lineMap[cell-lineMapWidth]+lineMap[cell+lineMapWidth] <= lineMap[cell-1]+lineMap[cell+1] {
				step, axis, alongIndex = lineMapWidth, r2.Vec{Y: 1}, column
			}
			before, center, after := lineMap[cell-step], lineMap[cell], lineMap[cell+step]
			if alongIndex%ridgeSpacing != 1 || center <= before || center < after {
				continue
			}
			peakOffset := float64(0.5 * (before - after) / (before + after - 2*center))
			position := r2.Add(r2.Vec{X: float64(column) + 0.5, Y: float64(row) + 0.5}, r2.Scale(peakOffset, axis))
			points = append(points, observation.LinePoint{Position: r2.Scale(lineMapStride, position), Probability: float64(center), Class: class})
		}
	}
	return points
}
