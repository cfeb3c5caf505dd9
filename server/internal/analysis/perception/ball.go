package perception

import (
	"math"
	"slices"

	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/network"
	"rallyline/server/internal/analysis/observation"
)

const (
	// idleTimeoutFrames is how long after the last moving ball a block counts as idle. It outlasts a high ball
	// that leaves the frame.
	idleTimeoutFrames = 2 * observation.FrameRate

	minMovingBallConfidence = 0.5
	// minMovingBallStep is the distance, in pixels of the gray frame, from every peak of the previous frame.
	minMovingBallStep       = 1.0
	minMovingBallFrameCount = 3
)

// ballScanner runs the ball network on consecutive windows. While idle, it defers every other window and runs it only
// if the next one shows a moving ball, so the start of a flight is never lost.
type ballScanner struct {
	geometry          frameGeometry
	current, deferred *network.BallDetector
	hasDeferredWindow bool
	// lastActiveIndex is the last frame of the latest window with a moving ball.
	lastActiveIndex int
	candidates      []observation.BallCandidate
	// recentIndex is the index of the first candidate of the latest window in this block.
	recentIndex int
}

func newBallScanner(networks *network.Set, geometry frameGeometry) *ballScanner {
	return &ballScanner{
		geometry: geometry,
		current:  networks.NewBallDetector(geometry.graySize.X, geometry.graySize.Y),
		deferred: networks.NewBallDetector(geometry.graySize.X, geometry.graySize.Y),
	}
}

// startBlock assumes that the block starts in play.
func (scanner *ballScanner) startBlock(frameIndex int) {
	scanner.lastActiveIndex, scanner.hasDeferredWindow, scanner.recentIndex = frameIndex, false, len(scanner.candidates)
}

func (scanner *ballScanner) getRecentCandidates() []observation.BallCandidate {
	return scanner.candidates[scanner.recentIndex:]
}

func (scanner *ballScanner) isIdle(frameIndex int) bool {
	return frameIndex-scanner.lastActiveIndex > idleTimeoutFrames
}

// getFrameBuffer returns the buffer into which the gray frame with frameIndex is decoded.
func (scanner *ballScanner) getFrameBuffer(frameIndex int) []byte {
	return scanner.current.GetInput(frameIndex % network.BallWindowLength)
}

// scanWindow processes the window that ends with the frame at lastIndex. Only a video's last window is incomplete.
func (scanner *ballScanner) scanWindow(lastIndex int, isBlockEnd bool) error {
	if scanner.isIdle(lastIndex) && !scanner.hasDeferredWindow && !isBlockEnd {
		scanner.current, scanner.deferred, scanner.hasDeferredWindow = scanner.deferred, scanner.current, true
		return nil
	}
	lastOffset := lastIndex % network.BallWindowLength
	startIndex := lastIndex - lastOffset
	for frameOffset := lastOffset + 1; frameOffset < network.BallWindowLength; frameOffset++ {
		copy(scanner.current.GetInput(frameOffset), scanner.current.GetInput(lastOffset))
	}
	peaks, err := scanner.current.Detect()
	if err != nil {
		return err
	}
	if hasMovingBall(peaks) {
		scanner.lastActiveIndex = lastIndex
		if scanner.hasDeferredWindow {
			deferredPeaks, err := scanner.deferred.Detect()
			if err != nil {
				return err
			}
			scanner.addCandidates(deferredPeaks, startIndex-network.BallWindowLength, startIndex-1)
		}
	}
	scanner.hasDeferredWindow, scanner.recentIndex = false, len(scanner.candidates)
	scanner.addCandidates(peaks, startIndex, lastIndex)
	return nil
}

func (scanner *ballScanner) addCandidates(peaks []network.BallPeak, startIndex, lastIndex int) {
	for _, peak := range peaks {
		if frameIndex := startIndex + peak.FrameOffset; frameIndex <= lastIndex {
			scanner.candidates = append(scanner.candidates, observation.BallCandidate{
				TimeMs:     observation.GetFrameTimeMs(frameIndex),
				Position:   quantizePoint(scanner.geometry.toImageUnits(peak.Position)),
				Radius:     quantizeLength(peak.Radius / float64(scanner.geometry.graySize.X)),
				Confidence: quantizeProbability(peak.Confidence),
			})
		}
	}
}

// hasMovingBall reports whether several frames have a confident peak where the previous frame had none.
func hasMovingBall(peaks []network.BallPeak) bool {
	movingCount := 0
	for _, peak := range peaks {
		if peak.FrameOffset == 0 || peak.Confidence < minMovingBallConfidence {
			continue
		}
		isStationary := slices.ContainsFunc(peaks, func(other network.BallPeak) bool {
			offset := r2.Sub(peak.Position, other.Position)
			return other.FrameOffset == peak.FrameOffset-1 && math.Hypot(offset.X, offset.Y) < minMovingBallStep
		})
		if !isStationary {
			movingCount++
		}
	}
	return movingCount >= minMovingBallFrameCount
}
