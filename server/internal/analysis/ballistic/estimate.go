// Package ballistic estimates a ball's free motion from linear measurements, by recursive least squares.
//
// The motion has a constant acceleration and a drag proportional to velocity, which keeps it linear in its parameters.
// Times are in seconds.
package ballistic

import (
	"math"

	"gonum.org/v1/gonum/spatial/r3"
)

// dragRate is the drag deceleration per unit of speed, in 1/s. A volleyball's drag coefficient falls from about 0.47 to
// 0.17 between 8 and 20 m/s, so its drag is close to linear over the speeds of play.
const dragRate = 0.25

const parameterCount = 9

// Motion holds the parameters of a free motion at its reference time. Acceleration excludes drag.
type Motion struct {
	Position, Velocity, Acceleration r3.Vec
}

type parameters [parameterCount]float64

func flattenMotion(motion Motion) parameters {
	p, v, a := motion.Position, motion.Velocity, motion.Acceleration
	return parameters{p.X, p.Y, p.Z, v.X, v.Y, v.Z, a.X, a.Y, a.Z}
}

// dot is unrolled because it dominates the time of ball tracking.
func (a *parameters) dot(b *parameters) float64 {
	return (a[0]*b[0] + a[1]*b[1] + a[2]*b[2]) + (a[3]*b[3] + a[4]*b[4] + a[5]*b[5]) + (a[6]*b[6] + a[7]*b[7] + a[8]*b[8])
}

// Estimate is a Gaussian distribution over a Motion. Copies are independent.
type Estimate struct {
	referenceTime float64
	mean          parameters
	covariance    [parameterCount]parameters
}

// NewEstimate returns a prior whose components are independent, with the given means and standard deviations.
func NewEstimate(referenceTime float64, mean, deviation Motion) Estimate {
	estimate := Estimate{referenceTime: referenceTime, mean: flattenMotion(mean)}
	for index, value := range flattenMotion(deviation) {
		estimate.covariance[index][index] = value * value
	}
	return estimate
}

// GetPosition returns the mean position at time.
func (estimate *Estimate) GetPosition(time float64) r3.Vec {
	return estimate.combineMeans(estimate.getPositionWeights(time))
}

// GetVelocity returns the mean velocity at time.
func (estimate *Estimate) GetVelocity(time float64) r3.Vec {
	return estimate.combineMeans(estimate.getVelocityWeights(time))
}

// GetAcceleration returns the mean acceleration, excluding drag.
func (estimate *Estimate) GetAcceleration() r3.Vec {
	return estimate.combineMeans(weights{acceleration: 1})
}

// GetPositionVariance returns the variance of the dot product of axis and the position at time.
func (estimate *Estimate) GetPositionVariance(time float64, axis r3.Vec) float64 {
	return estimate.getVariance(estimate.getPositionGradient(time, axis))
}

// GetDeviations returns the standard deviation of each component of the position and the velocity at time.
func (estimate *Estimate) GetDeviations(time float64) (position, velocity r3.Vec) {
	return estimate.combineDeviations(estimate.getPositionWeights(time)), estimate.combineDeviations(estimate.getVelocityWeights(time))
}

// ObservePosition conditions the estimate on a measurement of the dot product of axis and the position at time.
func (estimate *Estimate) ObservePosition(time float64, axis r3.Vec, value, variance float64) {
	gradient := estimate.getPositionGradient(time, axis)
	var crossCovariance parameters
	for row := range crossCovariance {
		crossCovariance[row] = estimate.covariance[row].dot(&gradient)
	}
	innovation := value - estimate.mean.dot(&gradient)
	precision := 1 / (variance + crossCovariance.dot(&gradient))
	for row := range crossCovariance {
		gain := crossCovariance[row] * precision
		estimate.mean[row] += gain * innovation
		covarianceRow := &estimate.covariance[row]
		for column := range crossCovariance {
			covarianceRow[column] -= gain * crossCovariance[column]
		}
	}
}

// weights are the coefficients of a linear combination of the vectors of a Motion.
type weights struct {
	position, velocity, acceleration float64
}

// getPositionWeights returns what would be 1, elapsed and elapsed²/2 without drag. The velocity's weight is
// (1 - exp(-x)) / dragRate. Its series is several times faster than math.Exp, and within 0.1% for 4 s.
func (estimate *Estimate) getPositionWeights(time float64) weights {
	elapsed := time - estimate.referenceTime
	x := dragRate * elapsed
	acceleration := elapsed * elapsed * (1.0/2 - x*(1.0/6-x*(1.0/24-x*(1.0/120-x*(1.0/720)))))
	return weights{1, elapsed - dragRate*acceleration, acceleration}
}

func (estimate *Estimate) getVelocityWeights(time float64) weights {
	integral := estimate.getPositionWeights(time).velocity
	return weights{0, 1 - dragRate*integral, integral}
}

func (estimate *Estimate) getPositionGradient(time float64, axis r3.Vec) parameters {
	w := estimate.getPositionWeights(time)
	return flattenMotion(Motion{axis, r3.Scale(w.velocity, axis), r3.Scale(w.acceleration, axis)})
}

func (estimate *Estimate) combineMeans(w weights) r3.Vec {
	mean := &estimate.mean
	return r3.Vec{
		X: w.position*mean[0] + w.velocity*mean[3] + w.acceleration*mean[6],
		Y: w.position*mean[1] + w.velocity*mean[4] + w.acceleration*mean[7],
		Z: w.position*mean[2] + w.velocity*mean[5] + w.acceleration*mean[8],
	}
}

func (estimate *Estimate) getVariance(gradient parameters) (variance float64) {
	for row := range gradient {
		variance += gradient[row] * estimate.covariance[row].dot(&gradient)
	}
	return max(variance, 0)
}

func (estimate *Estimate) combineDeviations(w weights) r3.Vec {
	factors := [...]float64{w.position, w.velocity, w.acceleration}
	var deviations [3]float64
	for axis := range deviations {
		var variance float64
		for row, rowWeight := range factors {
			for column, columnWeight := range factors {
				variance += rowWeight * columnWeight * estimate.covariance[3*row+axis][3*column+axis]
			}
		}
		deviations[axis] = math.Sqrt(max(variance, 0))
	}
	return r3.Vec{X: deviations[0], Y: deviations[1], Z: deviations[2]}
}
