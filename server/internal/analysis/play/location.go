package play

import (
	"math"

	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/volleyball"
)

// estimatePosition returns the mean and the deviation of the contact's position, given the likelihood of each sample.
func (contact *Contact) estimatePosition(getLikelihood func(*contactSample) float64) vectorMeasurement {
	var totalWeight float64
	var sums, squaredSums [3]float64
	for index := range contact.samples {
		sample := &contact.samples[index]
		weight := sample.weight * max(getLikelihood(sample), 1e-100)
		totalWeight += weight
		for axis, m := range [...]measurement{sample.position.x, sample.position.y, sample.position.z} {
			sums[axis] += weight * m.value
			squaredSums[axis] += weight * (m.value*m.value + m.deviation*m.deviation)
		}
	}
	getMeasurement := func(axis int) measurement {
		mean := sums[axis] / totalWeight
		return measurement{mean, math.Sqrt(squaredSums[axis]/totalWeight - mean*mean)}
	}
	return vectorMeasurement{getMeasurement(0), getMeasurement(1), getMeasurement(2)}
}

// locateTouch returns the ball's position at a touch. The technique and the players narrow the range.
func locateTouch(touch event) vectorMeasurement {
	return touch.contact.estimatePosition(func(sample *contactSample) float64 {
		return touch.state.technique.getLikelihood(touch.contact, sample, touch.state.half)
	})
}

func locateLanding(landing *Contact) vectorMeasurement {
	return landing.estimatePosition(func(sample *contactSample) float64 {
		return getStopProbability(sample, landing.incoming.calibration.Court)
	})
}

// locateEvent returns the ball's position at a touch or a dead ball. ok is false when it was unseen or has no court.
func locateEvent(e event) (position vectorMeasurement, ok bool) {
	switch segment := e.contact.getSegment(); {
	case e.kind == unseenTouchEvent || segment == nil || !segment.isCalibrated:
		return position, false
	case e.kind == deadBallEvent:
		return locateLanding(e.contact), true
	default:
		return locateTouch(e), true
	}
}

// getFloorPoint returns the floor point under an action at position, within the half of its player.
func getFloorPoint(position vectorMeasurement, actionType volleyball.ActionType, half camera.Half) *r3.Vec {
	depth := netDepth.high
	if actionType != volleyball.ActionBlock {
		depth = max(position.y.value*float64(half), depth)
	}
	return &r3.Vec{X: position.x.value, Y: depth * float64(half)}
}

// getTarget returns the floor point of the event that follows a touch, or nil when it is unknown.
func getTarget(next event) *r3.Vec {
	position, ok := locateEvent(next)
	switch {
	case !ok:
		return nil
	case next.kind == touchEvent:
		return getFloorPoint(position, next.state.getActionType(), next.state.half)
	default:
		return &r3.Vec{X: position.x.value, Y: position.y.value}
	}
}

// measureContactHeight returns nil when the height is uncertain by more than about a ball.
func measureContactHeight(touch event) *float64 {
	const maxDeviation = 0.25
	if position, ok := locateEvent(touch); ok && position.z.deviation < maxDeviation {
		return new(position.z.value)
	}
	return nil
}

// measureSpeedKmh returns the speed at which the ball left touch for next, or nil when it is uncertain by more than 20%.
func measureSpeedKmh(touch, next event) *float64 {
	const maxRelativeDeviation, kmhPerMeterPerSecond = 0.2, 3.6
	if touch.contact.outgoing == nil || touch.state.technique.hasBlock || !touch.state.technique.isCrossing {
		return nil
	}
	segment := *touch.contact.outgoing
	for _, end := range [...]event{touch, next} {
		position, ok := locateEvent(end)
		if ok && (end == touch || end.contact.incoming == touch.contact.outgoing) {
			ray := segment.estimateRange(end.contact.time).ray
			segment.ObservePosition(end.contact.time, ray, r3.Dot(ray, position.getValue()), position.getRangeVariance())
		}
	}
	velocity := segment.GetVelocity(touch.contact.time)
	speed := r3.Norm(velocity)
	_, deviation := segment.GetDeviations(touch.contact.time)
	speedDeviation := r3.Norm(r3.Vec{X: velocity.X * deviation.X, Y: velocity.Y * deviation.Y, Z: velocity.Z * deviation.Z}) / speed
	if !segment.isCalibrated || speedDeviation > maxRelativeDeviation*speed {
		return nil
	}
	return new(speed * kmhPerMeterPerSecond)
}
