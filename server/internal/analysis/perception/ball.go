package perception

import (
	"image"
	"slices"

	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/network"
	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/media"
)

const (
	// idleTimeoutFrames is how long after the last moving ball a block counts as idle. It outlasts a high ball
	// that leaves the frame.
	idleTimeoutFrames = 2 * observation.FrameRate

	minMovingBallConfidence = 0.5
	// minMovingBallStep is the distance, in image units, from every candidate of the previous frame.
	minMovingBallStep       = 0.0013
	minMovingBallFrameCount = 3
)

// ballWindow holds consecutive gray frames. Only a video's last window has fewer than all of them.
type ballWindow struct {
	frames               [network.BallWindowLength]media.Plane
	startIndex, endIndex int
	activeRegion         image.Rectangle
}

// ballScanner runs the ball network on consecutive windows. While idle, it defers every other window and runs it only
// if the next one shows a moving ball, so the start of a flight is never lost.
type ballScanner struct {
	geometry frameGeometry
	detector *network.BallDetector
	// current is being decoded, and previous is the window before it.
	current, previous  ballWindow
	isPreviousDeferred bool
	// lastActiveIndex is the end of the latest window with a moving ball.
	lastActiveIndex int
	// recentCandidates are those of the latest window in this block.
	recentCandidates, candidates []observation.BallCandidate
}

func newBallScanner(networks *network.Set, geometry frameGeometry) *ballScanner {
	scanner := &ballScanner{geometry: geometry, detector: networks.NewBallDetector()}
	for index := range network.BallWindowLength {
		scanner.current.frames[index], scanner.previous.frames[index] = media.NewPlane(geometry.graySize), media.NewPlane(geometry.graySize)
	}
	return scanner
}

// startBlock assumes that the block starts in play, with motion anywhere.
func (scanner *ballScanner) startBlock(frameIndex int) {
	scanner.lastActiveIndex, scanner.isPreviousDeferred = frameIndex, false
	scanner.recentCandidates = scanner.recentCandidates[:0]
	scanner.previous.endIndex, scanner.previous.activeRegion = frameIndex, image.Rectangle{Max: scanner.geometry.graySize}
}

func (scanner *ballScanner) isIdle(frameIndex int) bool {
	return frameIndex-scanner.lastActiveIndex > idleTimeoutFrames
}

// getFrame returns the plane into which the gray frame with frameIndex is decoded.
func (scanner *ballScanner) getFrame(frameIndex int) media.Plane {
	return scanner.current.frames[frameIndex%network.BallWindowLength]
}

// scanWindow processes the frames decoded since the previous call, up to endIndex.
func (scanner *ballScanner) scanWindow(endIndex int, isBlockEnd bool) (err error) {
	window := &scanner.current
	window.startIndex, window.endIndex = scanner.previous.endIndex, endIndex
	window.activeRegion = findActiveRegion(window.frames[:endIndex-window.startIndex])
	isDeferred := scanner.isIdle(endIndex) && !scanner.isPreviousDeferred && !isBlockEnd
	if !isDeferred {
		err = scanner.runCurrentWindow()
	}
	scanner.current, scanner.previous, scanner.isPreviousDeferred = scanner.previous, scanner.current, isDeferred
	return err
}

func (scanner *ballScanner) runCurrentWindow() (err error) {
	if scanner.recentCandidates, err = scanner.appendCandidates(scanner.recentCandidates[:0], &scanner.current); err != nil {
		return err
	}
	if hasMovingBall(scanner.recentCandidates, scanner.current.startIndex) {
		scanner.lastActiveIndex = scanner.current.endIndex
		if scanner.isPreviousDeferred {
			if scanner.candidates, err = scanner.appendCandidates(scanner.candidates, &scanner.previous); err != nil {
				return err
			}
		}
	}
	scanner.candidates = append(scanner.candidates, scanner.recentCandidates...)
	return nil
}

// appendCandidates runs the network on the active region of window. It fills an incomplete window with its last frame.
func (scanner *ballScanner) appendCandidates(candidates []observation.BallCandidate, window *ballWindow) ([]observation.BallCandidate, error) {
	region, frameCount := window.activeRegion, window.endIndex-window.startIndex
	if region.Empty() {
		return candidates, nil
	}
	scanner.detector.ResizeInput(region.Dx(), region.Dy())
	for frameOffset := range network.BallWindowLength {
		input, frame := scanner.detector.GetInput(frameOffset), window.frames[min(frameOffset, frameCount-1)]
		for row := range region.Dy() {
			expandLuma(input[row*region.Dx():], frame.GetRow(region.Min.Y + row)[region.Min.X:region.Max.X])
		}
	}
	peaks, err := scanner.detector.Detect()
	if err != nil {
		return nil, err
	}
	for _, peak := range peaks {
		if peak.FrameOffset < frameCount {
			candidates = append(candidates, observation.BallCandidate{
				TimeMs:     observation.GetFrameTimeMs(window.startIndex + peak.FrameOffset),
				Position:   scanner.geometry.convertCropPoint(peak.Position, region),
				Radius:     quantizeLength(peak.Radius / float64(scanner.geometry.graySize.X)),
				Confidence: quantizeProbability(peak.Confidence),
			})
		}
	}
	return candidates, nil
}

// hasMovingBall reports whether several frames of the window that begins at startIndex have a confident candidate where
// the previous frame had none.
func hasMovingBall(candidates []observation.BallCandidate, startIndex int) bool {
	const maxFrameIntervalMs = 1000/observation.FrameRate + 1
	movingCount := 0
	for _, candidate := range candidates {
		if candidate.TimeMs == observation.GetFrameTimeMs(startIndex) || candidate.Confidence < minMovingBallConfidence {
			continue
		}
		isStationary := slices.ContainsFunc(candidates, func(other observation.BallCandidate) bool {
			intervalMs := candidate.TimeMs - other.TimeMs
			return intervalMs > 0 && intervalMs <= maxFrameIntervalMs && r2.Norm(r2.Sub(candidate.Position, other.Position)) < minMovingBallStep
		})
		if !isStationary {
			movingCount++
		}
	}
	return movingCount >= minMovingBallFrameCount
}
