package perception

import (
	"image"

	"rallyline/server/internal/analysis/network"
	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/media"
)

const (
	// idleWindowInterval is the number of windows from one search to the next while idle. The 0.6 s between them are
	// shorter than any toss and serve.
	idleWindowInterval = 3
	// idleTimeoutFrames is how long after a certain flight a block counts as idle. It outlasts a high ball that leaves
	// the frame.
	idleTimeoutFrames = 7 * network.BallWindowLength
	// shortIdleTimeoutFrames applies after fewer than minCertainFlightPeakCount peaks, and at the start of a block.
	shortIdleTimeoutFrames    = 3 * network.BallWindowLength
	minCertainFlightPeakCount = 3
)

// ballWindow holds consecutive gray frames. Only a video's last window has fewer than all of them.
type ballWindow struct {
	frames               [network.BallWindowLength]media.Plane
	startIndex, endIndex int
	activeRegion         image.Rectangle
	candidates           []observation.BallCandidate
}

// ballScanner runs the ball network on consecutive windows. While idle, it defers most windows and runs them only if the
// next search finds a flight, so the start of that flight is not lost.
type ballScanner struct {
	geometry frameGeometry
	detector *network.BallDetector
	// windows[:deferredCount] are deferred, and the next one is being decoded.
	windows       [idleWindowInterval]ballWindow
	deferredCount int
	// idleStartIndex is the frame after which the block is idle.
	idleStartIndex int
	// activeRegion is that of the latest window.
	activeRegion image.Rectangle
	// recentCandidates are those of the latest searched window in this block.
	recentCandidates, candidates []observation.BallCandidate
}

func newBallScanner(networks *network.Set, geometry frameGeometry) *ballScanner {
	scanner := &ballScanner{geometry: geometry, detector: networks.NewBallDetector()}
	for windowIndex := range scanner.windows {
		for frameOffset := range network.BallWindowLength {
			scanner.windows[windowIndex].frames[frameOffset] = media.NewPlane(geometry.graySize)
		}
	}
	return scanner
}

// startBlock assumes that the block starts in play, with motion anywhere.
func (scanner *ballScanner) startBlock(frameIndex int) {
	scanner.activeRegion = image.Rectangle{Max: scanner.geometry.graySize}
	scanner.idleStartIndex, scanner.recentCandidates = frameIndex+shortIdleTimeoutFrames, nil
}

func (scanner *ballScanner) isIdle(frameIndex int) bool {
	return frameIndex > scanner.idleStartIndex
}

// getFrame returns the plane into which the gray frame with frameIndex is decoded.
func (scanner *ballScanner) getFrame(frameIndex int) media.Plane {
	return scanner.windows[scanner.deferredCount].frames[frameIndex%network.BallWindowLength]
}

// scanWindow processes the frameCount frames before endIndex, or defers them.
func (scanner *ballScanner) scanWindow(endIndex, frameCount int) error {
	window := &scanner.windows[scanner.deferredCount]
	scanner.activeRegion = findActiveRegion(window.frames[:frameCount])
	window.startIndex, window.endIndex, window.activeRegion = endIndex-frameCount, endIndex, scanner.activeRegion
	if scanner.isIdle(endIndex) && scanner.deferredCount < idleWindowInterval-1 {
		scanner.deferredCount++
		return nil
	}
	if err := scanner.searchWindow(window); err != nil {
		return err
	}
	if scanner.isIdle(endIndex) {
		scanner.deferredCount = 0
	} else if err := scanner.flush(); err != nil {
		return err
	}
	scanner.candidates = append(scanner.candidates, window.candidates...)
	scanner.recentCandidates = window.candidates
	return nil
}

// flush searches the deferred windows.
func (scanner *ballScanner) flush() error {
	for index := range scanner.deferredCount {
		window := &scanner.windows[index]
		if err := scanner.searchWindow(window); err != nil {
			return err
		}
		scanner.candidates = append(scanner.candidates, window.candidates...)
	}
	scanner.deferredCount = 0
	return nil
}

// searchWindow sets the candidates of window, and postpones idling if they show a flight.
func (scanner *ballScanner) searchWindow(window *ballWindow) error {
	peaks, err := scanner.detectPeaks(window)
	if err != nil {
		return err
	}
	window.candidates = window.candidates[:0]
	for _, peak := range peaks {
		if frameIndex := window.startIndex + peak.FrameOffset; frameIndex < window.endIndex {
			window.candidates = append(window.candidates, observation.BallCandidate{
				TimeMs:     observation.GetFrameTimeMs(frameIndex),
				Position:   scanner.geometry.convertCropPoint(peak.Position, window.activeRegion),
				Radius:     quantizeLength(peak.Radius / float64(scanner.geometry.graySize.X)),
				Confidence: quantizeProbability(peak.Confidence),
			})
		}
	}
	if count := countFlightPeaks(peaks); count >= minCertainFlightPeakCount {
		scanner.idleStartIndex = max(scanner.idleStartIndex, window.endIndex+idleTimeoutFrames)
	} else if count > 0 {
		scanner.idleStartIndex = max(scanner.idleStartIndex, window.endIndex+shortIdleTimeoutFrames)
	}
	return nil
}

// detectPeaks runs the network on the active region of window. It fills an incomplete window with its last frame.
func (scanner *ballScanner) detectPeaks(window *ballWindow) ([]network.BallPeak, error) {
	region, frameCount := window.activeRegion, window.endIndex-window.startIndex
	if region.Empty() {
		return nil, nil
	}
	scanner.detector.ResizeInput(region.Dx(), region.Dy())
	for frameOffset := range network.BallWindowLength {
		input, frame := scanner.detector.GetInput(frameOffset), window.frames[min(frameOffset, frameCount-1)]
		for row := range region.Dy() {
			expandLuma(input[row*region.Dx():], frame.GetRow(region.Min.Y + row)[region.Min.X:region.Max.X])
		}
	}
	return scanner.detector.Detect()
}
