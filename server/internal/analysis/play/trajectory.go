package play

import (
	"cmp"

	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/ballistic"
	"rallyline/server/internal/analysis/balltrack"
	"rallyline/server/internal/analysis/camera"
)

// Lengths are in metres and times in seconds of real time.
const (
	ballRadius = balltrack.BallRadius
	// maxFlightDuration is that of a ball that rises about 12 m.
	maxFlightDuration = 3.2
	// maxRayCount is the number of rays that stand for a whole arc in the 3D fit.
	maxRayCount = 7
)

// TrajectorySegment is one free motion of the ball in court coordinates. Gravity gives the scale of its image, and with
// it the distance from the camera.
type TrajectorySegment struct {
	ballistic.Estimate
	arc         balltrack.ChainArc
	calibration *camera.Calibration
	// isCalibrated is false when calibration was estimated from the ball, for lack of a trustworthy court.
	isCalibrated bool
	// previous and next are the segments that a contact joins to this one, or nil.
	previous, next *TrajectorySegment
}

// fitSegments reconstructs every arc of chain, with assumedCamera where there is no trustworthy court.
func (s *scene) fitSegments(chain []balltrack.ChainArc, assumedCamera *camera.Calibration) []*TrajectorySegment {
	segments := make([]*TrajectorySegment, len(chain))
	for index, arc := range chain {
		calibration := cmp.Or(s.getCalibration(arc.FirstTime()), assumedCamera)
		segments[index] = &TrajectorySegment{
			Estimate: fitMotion(arc.Arc, calibration), arc: arc, calibration: calibration, isCalibrated: calibration != assumedCamera,
		}
		if arc.IsJoined && index > 0 {
			segments[index].previous, segments[index-1].next = segments[index-1], segments[index]
		}
	}
	smoothRanges(segments)
	return segments
}

// fitMotion runs Gauss-Newton iterations from a ball at the range of the net.
func fitMotion(arc *balltrack.Arc, calibration *camera.Calibration) ballistic.Estimate {
	const iterationCount, initialSpeed = 3, 10.0
	middleTime, duration := (arc.FirstTime()+arc.LastTime())/2, arc.LastTime()-arc.FirstTime()
	rayCount := min(len(arc.Points), maxRayCount)
	angularDeviation := 1.5 * balltrack.TypicalDeviation / calibration.FocalLength
	var estimate ballistic.Estimate
	speed := initialSpeed
	for iteration := range iterationCount {
		refined := newMotionPrior(middleTime, duration, speed)
		for rayIndex := range rayCount {
			time := arc.Points[rayIndex*(len(arc.Points)-1)/(rayCount-1)].Time()
			ray := calibration.GetRay(arc.GetPosition(time))
			sightLine := r3.Scale(r3.Norm(calibration.Position), ray)
			if offset := r3.Sub(estimate.GetPosition(time), calibration.Position); iteration > 0 && r3.Dot(offset, ray) > 1 {
				sightLine = offset
			}
			distance := r3.Dot(sightLine, ray)
			observed, deviation := r3.Add(calibration.Position, r3.Scale(distance, ray)), angularDeviation*distance
			across := r3.Unit(r3.Cross(sightLine, calibration.Orientation.Down))
			for _, axis := range [...]r3.Vec{across, r3.Unit(r3.Cross(sightLine, across))} {
				refined.ObservePosition(time, axis, r3.Dot(axis, observed), deviation*deviation)
			}
		}
		if scale := arc.MeasureScale(); scale > 0 {
			// The ball's size gives its depth roughly, which matters for a motion too short to show gravity.
			forward, depth := calibration.Orientation.Forward, calibration.FocalLength/scale
			const relativeDeviation = 0.2
			deviation := relativeDeviation * depth
			refined.ObservePosition(middleTime, forward, r3.Dot(forward, calibration.Position)+depth, deviation*deviation)
		}
		estimate = refined
		_, velocityDeviation := estimate.GetDeviations(middleTime)
		speed = r3.Norm(estimate.GetVelocity(middleTime)) + 1.5*r3.Norm(velocityDeviation)
	}
	return estimate
}

// newMotionPrior returns a weak prior around the court, for a motion that is seen for duration at up to maxSpeed. Spin adds
// an acceleration that grows with speed and points mostly down. A long motion is slow, or it would leave the court.
func newMotionPrior(time, duration, maxSpeed float64) ballistic.Estimate {
	const spinPerSquaredSpeed, maxSpin, minLift = 0.01, 5, 0.3
	const typicalDistance, hitSpeed = 6, 12
	speed := min(maxSpeed, hitSpeed/(duration*duration))
	spin := min(spinPerSquaredSpeed*speed*speed, maxSpin)
	lift, horizontalSpeed := minLift+spin, min(typicalDistance/duration, hitSpeed)
	return ballistic.NewEstimate(time,
		ballistic.Motion{Position: r3.Vec{Z: 2.5}, Acceleration: r3.Vec{Z: -balltrack.Gravity - spin/2}},
		ballistic.Motion{
			Position:     r3.Vec{X: 8, Y: 10, Z: 3},
			Velocity:     r3.Vec{X: horizontalSpeed, Y: horizontalSpeed, Z: 10},
			Acceleration: r3.Vec{X: lift, Y: lift, Z: lift},
		})
}

// rangeEstimate is the ball's position along the camera's ray through a contact.
type rangeEstimate struct {
	time           float64
	ray            r3.Vec
	mean, variance float64
}

// smoothRanges makes joined segments agree on the range of their contact, by a forward and a backward pass. A short or
// fast segment shows little of gravity and takes its range from its neighbors.
func smoothRanges(segments []*TrajectorySegment) {
	fromNext := make([]rangeEstimate, len(segments))
	for index := len(segments) - 1; index >= 0; index-- {
		backward := *segments[index]
		if backward.next != nil {
			backward.observeRange(fromNext[index])
		}
		if backward.previous != nil {
			fromNext[index-1] = backward.estimateRange(backward.arc.StartTime)
		}
	}
	for index, segment := range segments {
		if segment.next != nil {
			segment.next.observeRange(segment.estimateRange(segment.next.arc.StartTime))
			segment.observeRange(fromNext[index])
		}
	}
}

func (segment *TrajectorySegment) estimateRange(time float64) rangeEstimate {
	ray := segment.calibration.GetRay(segment.arc.GetPosition(time))
	return rangeEstimate{time, ray, r3.Dot(ray, segment.GetPosition(time)), segment.GetPositionVariance(time, ray)}
}

// observeRange conditions the segment on a neighbor's estimate. It discounts one that disagrees by more than
// maxStandardError, since that neighbor is probably another object.
func (segment *TrajectorySegment) observeRange(neighbor rangeEstimate) {
	const contactDeviation, maxStandardError = 0.25, 2.5
	residual := (neighbor.mean - r3.Dot(neighbor.ray, segment.GetPosition(neighbor.time))) / maxStandardError
	ownVariance := segment.GetPositionVariance(neighbor.time, neighbor.ray)
	variance := max(neighbor.variance+contactDeviation*contactDeviation, residual*residual-ownVariance)
	segment.ObservePosition(neighbor.time, neighbor.ray, neighbor.mean, variance)
}

// getDescentTime returns the first time from startTime at which the ball is falling and no higher than height.
func (segment *TrajectorySegment) getDescentTime(startTime, height float64) float64 {
	const tolerance = 0.01
	low, high := startTime, startTime+maxFlightDuration
	for high-low > tolerance {
		if time := (low + high) / 2; segment.GetPosition(time).Z <= height && segment.GetVelocity(time).Z <= 0 {
			high = time
		} else {
			low = time
		}
	}
	return high
}
