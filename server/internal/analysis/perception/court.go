package perception

import (
	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/network"
	"rallyline/server/internal/analysis/observation"
)

const (
	// courtSampleInterval is the number of frames between two samples of the median frame.
	courtSampleInterval = 6 * colorFrameInterval
	medianSampleCount   = 5
	// maxMedianShift is the camera motion, in image units, beyond which a median would blur the lines.
	maxMedianShift = 0.004
	// maxAreaShift is the camera motion beyond which the court's area is unknown until the next block.
	maxAreaShift = 0.02
)

// courtScanner runs the court network on a temporal median, which removes most players. A fixed camera gives one
// estimate per block, and a moving one up to one per sample.
type courtScanner struct {
	detector *network.CourtDetector
	sampler  rgbSampler
	// region is the frame, padded to the aspect ratio of the network.
	region observation.Box
	// samples[:sampleCount] are the frames from firstSampleIndex on, between which the camera did not move.
	samples          [blockFrameCount / courtSampleInterval][]byte
	sampleCount      int
	firstSampleIndex int
	shift            r2.Vec
	estimates        []observation.CourtEstimate
	// area is the court in the block's first frame, because the median is known only at the block's end.
	area network.CourtArea
	// areaShift is the background's motion since that frame.
	areaShift r2.Vec
}

func newCourtScanner(networks *network.Set, frameSize observation.FrameSize) *courtScanner {
	const aspectRatio = float64(network.CourtInputWidth) / network.CourtInputHeight
	center := r2.Scale(0.5, frameSize.Extent())
	halfWidth := max(center.X, center.Y*aspectRatio)
	halfHeight := halfWidth / aspectRatio
	scanner := &courtScanner{
		detector: networks.NewCourtDetector(),
		region:   observation.Box{Left: center.X - halfWidth, Top: center.Y - halfHeight, Right: center.X + halfWidth, Bottom: center.Y + halfHeight},
	}
	for index := range scanner.samples {
		scanner.samples[index] = make([]byte, len(scanner.detector.GetInput()))
	}
	return scanner
}

// scanFrame takes every color frame, with the background's shift since the previous one.
func (scanner *courtScanner) scanFrame(frameIndex int, picture *colorImage, shift r2.Vec) error {
	scanner.shift = r2.Add(scanner.shift, shift)
	scanner.areaShift = r2.Add(scanner.areaShift, shift)
	if frameIndex%courtSampleInterval != 0 {
		return nil
	}
	if r2.Norm(scanner.shift) > maxMedianShift {
		if err := scanner.flush(); err != nil {
			return err
		}
	}
	if scanner.sampleCount == 0 {
		scanner.firstSampleIndex, scanner.shift = frameIndex, r2.Vec{}
	}
	scanner.sampler.sampleRegion(scanner.samples[scanner.sampleCount], network.CourtInputWidth, picture, scanner.region)
	scanner.sampleCount++
	if frameIndex%blockFrameCount == 0 {
		return scanner.updateArea()
	}
	return nil
}

func (scanner *courtScanner) updateArea() error {
	copy(scanner.detector.GetInput(), scanner.samples[0])
	if _, err := scanner.detector.Detect(); err != nil {
		return err
	}
	scanner.area, scanner.areaShift = scanner.detector.GetArea(), r2.Vec{}
	return nil
}

// isOnCourt reports whether a person stands on the court, or jumps above it.
func (scanner *courtScanner) isOnCourt(box observation.Box) bool {
	return scanner.intersectsArea(observation.Box{Left: box.Left, Top: box.Center().Y, Right: box.Right, Bottom: box.Bottom + box.Height()/2})
}

// isInStands reports whether a person's feet are more than their own height above the whole court.
func (scanner *courtScanner) isInStands(box observation.Box) bool {
	return !scanner.intersectsArea(observation.Box{Right: 1, Bottom: box.Bottom + box.Height()})
}

// intersectsArea is true for every box once the camera has moved.
func (scanner *courtScanner) intersectsArea(box observation.Box) bool {
	region := scanner.region
	scale := network.CourtInputWidth / region.Width()
	return r2.Norm(scanner.areaShift) > maxAreaShift || scanner.area.Intersects(observation.Box{
		Left:   scale * (box.Left - region.Left),
		Top:    scale * (box.Top - region.Top),
		Right:  scale * (box.Right - region.Left),
		Bottom: scale * (box.Bottom - region.Top),
	})
}

// flush estimates the court from the pending samples and discards them.
func (scanner *courtScanner) flush() error {
	if scanner.sampleCount == 0 {
		return nil
	}
	writeMedian(scanner.detector.GetInput(), scanner.samples[:scanner.sampleCount])
	estimate, err := scanner.detector.Detect()
	if err != nil {
		return err
	}
	estimate.StartMs = observation.GetFrameTimeMs(scanner.firstSampleIndex)
	estimate.EndMs = observation.GetFrameTimeMs(scanner.firstSampleIndex + (scanner.sampleCount-1)*courtSampleInterval + 1)
	for index := range observation.CourtKeypointCount {
		for _, keypoint := range [...]*observation.CourtKeypoint{&estimate.EndLineKeypoints[index], &estimate.SideKeypoints[index]} {
			keypoint.Position, keypoint.Probability = scanner.toImageUnits(keypoint.Position), quantizeProbability(keypoint.Probability)
		}
	}
	for index := range estimate.LinePoints {
		point := &estimate.LinePoints[index]
		point.Position, point.Probability = scanner.toImageUnits(point.Position), quantizeProbability(point.Probability)
	}
	scanner.estimates = append(scanner.estimates, estimate)
	scanner.sampleCount = 0
	return nil
}

func (scanner *courtScanner) toImageUnits(pixel r2.Vec) r2.Vec {
	origin := r2.Vec{X: scanner.region.Left, Y: scanner.region.Top}
	return quantizePoint(r2.Add(origin, r2.Scale(scanner.region.Width()/network.CourtInputWidth, pixel)))
}

// writeMedian fills target with the per-byte median of medianSampleCount evenly spaced samples.
func writeMedian(target []byte, samples [][]byte) {
	getSample := func(index int) []byte { return samples[index*len(samples)/medianSampleCount][:len(target)] }
	first, second, third, fourth, fifth := getSample(0), getSample(1), getSample(2), getSample(3), getSample(4)
	for index := range target {
		a, b, c, d, e := int(first[index]), int(second[index]), int(third[index]), int(fourth[index]), int(fifth[index])
		// The median of five is the median of the fifth and the middle two of the first four.
		low, high := max(min(a, b), min(c, d)), min(max(a, b), max(c, d))
		target[index] = byte(max(min(low, high), min(max(low, high), e)))
	}
}
