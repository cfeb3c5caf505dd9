package perception

import (
	"image"

	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/network"
	"rallyline/server/internal/analysis/observation"
)

const (
	// fullSearchInterval is the number of frames between two searches of the whole frame. The searches between them
	// cover only the people already found and whatever moves.
	fullSearchInterval = 20 * colorFrameInterval
	// jumpMarginRatio is the space searched above a person, and sideMarginRatio that on the other sides, in box heights.
	jumpMarginRatio = 0.6
	sideMarginRatio = 0.2
	// minReliableConfidence and minReliableCount select the boxes from which the searched region follows.
	minReliableConfidence = 0.45
	minReliableCount      = 4
	// maxDetectionCount bounds the stored boxes of one frame: two teams, their benches and the officials.
	maxDetectionCount = 40
)

// playerScanner detects the people in color frames.
type playerScanner struct {
	geometry frameGeometry
	detector *network.PlayerDetector
	// peopleRegion surrounds everyone found since the last full search, in pixels of the gray frame.
	peopleRegion image.Rectangle
}

func newPlayerScanner(networks *network.Set, geometry frameGeometry) *playerScanner {
	return &playerScanner{geometry: geometry, detector: networks.NewPlayerDetector()}
}

// chooseRegion returns the part of the gray frame to search. Motion above everyone's reach is the ball's, and is omitted.
func (scanner *playerScanner) chooseRegion(frameIndex int, activeRegion image.Rectangle) image.Rectangle {
	bounds := image.Rectangle{Max: scanner.geometry.graySize}
	if frameIndex%fullSearchInterval == 0 {
		scanner.peopleRegion = image.Rectangle{}
		return bounds
	}
	region := scanner.peopleRegion.Union(activeRegion)
	region.Min.Y = scanner.peopleRegion.Min.Y
	return alignRegion(region, bounds)
}

// detectPlayers finds the people in region of picture, which has the resolution of the gray frame, except those in the
// stands.
func (scanner *playerScanner) detectPlayers(picture *colorImage, region image.Rectangle, isInStands func(observation.Box) bool) ([]observation.PlayerDetection, error) {
	convertRegion(scanner.detector.ResizeInput(region.Dx(), region.Dy()), picture, region)
	boxes, err := scanner.detector.Detect()
	if err != nil {
		return nil, err
	}
	detections := make([]observation.PlayerDetection, 0, min(len(boxes), maxDetectionCount))
	reliableCount := 0
	for _, detected := range boxes {
		topLeft := scanner.geometry.convertCropPoint(r2.Vec{X: detected.Box.Left, Y: detected.Box.Top}, region)
		bottomRight := scanner.geometry.convertCropPoint(r2.Vec{X: detected.Box.Right, Y: detected.Box.Bottom}, region)
		box := observation.Box{Left: topLeft.X, Top: topLeft.Y, Right: bottomRight.X, Bottom: bottomRight.Y}
		if isInStands(box) || len(detections) == maxDetectionCount {
			continue
		}
		detections = append(detections, observation.PlayerDetection{
			Box:        box,
			Confidence: quantizeProbability(detected.Confidence),
			Appearance: measureAppearance(picture, box),
		})
		if detected.Confidence >= minReliableConfidence {
			scanner.peopleRegion = scanner.peopleRegion.Union(getReach(detected.Box).Add(region.Min))
			reliableCount++
		}
	}
	if reliableCount < minReliableCount {
		scanner.peopleRegion = picture.luma.GetBounds()
	}
	return detections, nil
}

// getReach returns the pixels that a person can cover by jumping or stepping aside.
func getReach(box observation.Box) image.Rectangle {
	margin := sideMarginRatio * box.Height()
	return image.Rect(int(box.Left-margin), int(box.Top-jumpMarginRatio*box.Height()), int(box.Right+margin), int(box.Bottom+margin))
}
