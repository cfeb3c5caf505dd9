package play

import (
	"cmp"
	"slices"

	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/ballistic"
	"rallyline/server/internal/analysis/balltrack"
	"rallyline/server/internal/analysis/camera"
)

// Lengths are in metres and times in seconds of real time.
const (
	ballRadius = balltrack.BallRadius
	headHeight = 2
	// maxFlightDuration is that of a ball that rises about 12 m.
	maxFlightDuration = 3.2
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
	for index, segment := range slices.Backward(segments) {
		backward := *segment
		if backward.next != nil {
			backward.observeRange(fromNext[index])
		}
		if backward.previous != nil {
			fromNext[index-1] = backward.estimateRange(backward.arc.StartTime)
		}
	}
	for index, segment := range segments {
		if segment.next != nil {
			// A carried ball, as before a toss, is in no free flight, so its fit has a wrong range.
			const minFreeFlightWeight = 0.9
			if segment.arc.Weight > minFreeFlightWeight {
				segment.next.observeRange(segment.estimateRange(segment.next.arc.StartTime))
			}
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
