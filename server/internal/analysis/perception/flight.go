package perception

import (
	"math"

	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/network"
)

const (
	// Speeds are in pixels of the gray frame per frame.
	minFlightSpeed, maxFlightSpeed = 1.2, 60
	// maxVelocityChangeRatio tolerates the uneven steps of a video that was resampled to observation.FrameRate.
	maxVelocityChangeRatio = 0.6
	maxFlightFrameStep     = 2
	// minFlightConfidence applies to the mean of three peaks.
	minFlightConfidence = 0.5
)

// countFlightPeaks returns how many peaks of one window continue the steady motion of two earlier ones, as a ball's do.
// The false peaks on heads and shoes stay in one position or jump about. peaks are ordered by frame.
func countFlightPeaks(peaks []network.BallPeak) (count int) {
	for _, third := range peaks {
		if second, ok := findPredecessor(peaks, third); ok {
			if first, ok := findPredecessor(peaks, second); ok && isSteadyMotion(first, second, third) {
				count++
			}
		}
	}
	return count
}

// findPredecessor returns the nearest peak in the frames just before that of peak. It looks past a repeated frame, which
// a video with a low frame rate has.
func findPredecessor(peaks []network.BallPeak, peak network.BallPeak) (predecessor network.BallPeak, ok bool) {
	nearestDistance := math.Inf(1)
	for _, other := range peaks {
		frameStep, distance := peak.FrameOffset-other.FrameOffset, r2.Norm(r2.Sub(peak.Position, other.Position))
		isRepeatedFrame := frameStep == 1 && distance < minFlightSpeed
		if frameStep > 0 && frameStep <= maxFlightFrameStep && !isRepeatedFrame && distance < nearestDistance {
			predecessor, nearestDistance, ok = other, distance, true
		}
	}
	return predecessor, ok
}

func isSteadyMotion(first, second, third network.BallPeak) bool {
	before, after := getVelocity(first, second), getVelocity(second, third)
	lowerSpeed, higherSpeed := min(r2.Norm(before), r2.Norm(after)), max(r2.Norm(before), r2.Norm(after))
	return first.Confidence+second.Confidence+third.Confidence >= 3*minFlightConfidence &&
		lowerSpeed >= minFlightSpeed && higherSpeed <= maxFlightSpeed && r2.Norm(r2.Sub(after, before)) <= maxVelocityChangeRatio*higherSpeed
}

func getVelocity(first, second network.BallPeak) r2.Vec {
	return r2.Scale(1/float64(second.FrameOffset-first.FrameOffset), r2.Sub(second.Position, first.Position))
}
