package play

import (
	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/ballistic"
	"rallyline/server/internal/analysis/balltrack"
	"rallyline/server/internal/analysis/camera"
)

// fitMotion returns the motion whose image is arc, by Gauss-Newton iterations from a ball at the range of the net.
func fitMotion(arc *balltrack.Arc, calibration *camera.Calibration) ballistic.Estimate {
	// A few rays of the smooth curve stand for all points, whose errors are correlated.
	const iterationCount, maxRayCount, initialSpeed, speedMarginDeviations = 3, 7, 10.0, 1.5
	middleTime, duration := (arc.FirstTime()+arc.LastTime())/2, arc.LastTime()-arc.FirstTime()
	rayCount := min(len(arc.Points), maxRayCount)
	var estimate ballistic.Estimate
	maxSpeed := initialSpeed
	for iteration := range iterationCount {
		refined := newMotionPrior(middleTime, duration, maxSpeed)
		observeBallSize(&refined, middleTime, arc.MeasureScale(), calibration)
		for rayIndex := range rayCount {
			time := arc.Points[rayIndex*(len(arc.Points)-1)/(rayCount-1)].Time()
			ray, sightLine := calibration.GetRay(arc.GetPosition(time)), r3.Sub(estimate.GetPosition(time), calibration.Position)
			if isInFront := r3.Dot(sightLine, ray) > 1; iteration == 0 || !isInFront {
				sightLine = r3.Scale(r3.Norm(calibration.Position), ray)
			}
			observeRay(&refined, time, ray, sightLine, calibration)
		}
		estimate = refined
		_, velocityDeviation := estimate.GetDeviations(middleTime)
		maxSpeed = r3.Norm(estimate.GetVelocity(middleTime)) + speedMarginDeviations*r3.Norm(velocityDeviation)
	}
	return estimate
}

// observeRay conditions motion on the ball lying on ray, linearized at sightLine, its expected offset from the camera.
func observeRay(motion *ballistic.Estimate, time float64, ray, sightLine r3.Vec, calibration *camera.Calibration) {
	const imageDeviation = 1.5 * balltrack.TypicalDeviation
	distance := r3.Dot(sightLine, ray)
	observed := r3.Add(calibration.Position, r3.Scale(distance, ray))
	deviation := imageDeviation * distance / calibration.FocalLength
	across := r3.Unit(r3.Cross(sightLine, calibration.Orientation.Down))
	for _, axis := range [...]r3.Vec{across, r3.Unit(r3.Cross(sightLine, across))} {
		motion.ObservePosition(time, axis, r3.Dot(axis, observed), deviation*deviation)
	}
}

// observeBallSize conditions motion on the depth that scale implies, which matters when it is too short to show gravity.
func observeBallSize(motion *ballistic.Estimate, time, scale float64, calibration *camera.Calibration) {
	const relativeDeviation = 0.25
	if scale == 0 {
		return
	}
	forward, depth := calibration.Orientation.Forward, calibration.FocalLength/scale
	deviation := relativeDeviation * depth
	motion.ObservePosition(time, forward, r3.Dot(forward, calibration.Position)+depth, deviation*deviation)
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

func measurePosition(motion *ballistic.Estimate, time float64) vectorMeasurement {
	deviation, _ := motion.GetDeviations(time)
	return newVectorMeasurement(motion.GetPosition(time), deviation)
}
