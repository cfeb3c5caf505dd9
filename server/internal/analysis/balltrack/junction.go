package balltrack

import (
	"math"

	"gonum.org/v1/gonum/spatial/r2"
)

const (
	// maxJunctionInterval is the longest unseen time between two arcs that one contact joins.
	maxJunctionInterval = 2.5
	// maxOcclusionDuration is the part of that time that may be on the video.
	maxOcclusionDuration = 0.8
	// contactDeviation is how far, in metres, the ball moves while a player touches it.
	contactDeviation = 0.11
	// maxJunctionScore is the score of two arcs that meet exactly.
	maxJunctionScore = 8
)

// Junction is the closest approach of two consecutive arcs.
type Junction struct {
	time float64
	// score is positive when both arcs pass through one position at time.
	score float64
	// Distance separates the arcs, in metres across the line of sight, and Deviation is its standard error.
	Distance, Deviation float64
}

// findJunction returns the time at which earlier and later come closest.
func (recording *Recording) findJunction(earlier, later *Arc) Junction {
	start, end := min(earlier.LastTime(), later.FirstTime()), max(earlier.LastTime(), later.FirstTime())
	best := Junction{time: later.FirstTime() - FrameInterval/2}
	if end-start > maxJunctionInterval || recording.GetRecordedDuration(start, end) > maxOcclusionDuration {
		return best
	}
	start = max(start-2*FrameInterval, earlier.FirstTime())
	end = min(end+2*FrameInterval, later.LastTime())
	step := max(FrameInterval/2, (end-start)/20)
	for time := start + step/2; time < end; time += step {
		if junction := evaluateJunction(earlier, later, time); junction.score > best.score {
			best = junction
		}
	}
	if best.score > 0 {
		missCount := recording.CountObservableFrames(&earlier.Curve, earlier.LastTime(), best.time) +
			recording.CountObservableFrames(&later.Curve, best.time, later.FirstTime())
		best.score = max(best.score+GetOcclusionScore(missCount), 0)
	}
	return best
}

// evaluateJunction scores the hypothesis that both arcs are at one position at time.
func evaluateJunction(earlier, later *Arc, time float64) Junction {
	const maxDistanceMeters = 2.5
	scale := (earlier.scale + later.scale) / 2
	maxDistance := maxDistanceMeters * scale
	residual := r2.Sub(earlier.GetPosition(time), later.GetPosition(time))
	if r2.Norm2(residual) > maxDistance*maxDistance {
		return Junction{}
	}
	contactVariance := contactDeviation * contactDeviation * scale * scale
	varianceX, varianceY, covariance := contactVariance, contactVariance, 0.0
	for _, arc := range [...]*Arc{earlier, later} {
		for _, axis := range arc.predictCandidate(time).axes {
			varianceX += axis.variance * axis.direction.X * axis.direction.X
			varianceY += axis.variance * axis.direction.Y * axis.direction.Y
			covariance += axis.variance * axis.direction.X * axis.direction.Y
		}
	}
	determinant := varianceX*varianceY - covariance*covariance
	squaredDistance := (varianceY*residual.X*residual.X - 2*covariance*residual.X*residual.Y +
		varianceX*residual.Y*residual.Y) / determinant
	// The Student's t tail admits an attack and its block, between which the ball moves unseen.
	const degreesOfFreedom = 1.5
	distanceCost := (degreesOfFreedom + 2) / 2.0 * math.Log1p(squaredDistance/degreesOfFreedom)
	distance := math.Sqrt(r2.Norm2(residual)) / scale
	return Junction{
		time:      time,
		score:     maxJunctionScore - distanceCost - math.Log(math.Sqrt(determinant)/contactVariance),
		Distance:  distance,
		Deviation: max(distance/math.Sqrt(squaredDistance+math.SmallestNonzeroFloat64), contactDeviation),
	}
}

// CountObservableFrames returns the number of frames strictly between start and end that show the position on curve.
func (recording *Recording) CountObservableFrames(curve *Curve, start, end float64) (frameCount int) {
	for time := start + FrameInterval; time < end-FrameInterval/2; time += FrameInterval {
		if recording.IsObservable(time, curve.GetPosition(time)) {
			frameCount++
		}
	}
	return frameCount
}

// GetOcclusionScore returns the log probability that the ball is missed in at least missCount consecutive frames.
func GetOcclusionScore(missCount int) float64 { return -1.5 * math.Log1p(float64(missCount)/3) }
