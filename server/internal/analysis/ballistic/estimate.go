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

// GetPosition returns the position at elapsed seconds after the reference time.
func (motion Motion) GetPosition(elapsed float64) r3.Vec {
	velocityWeight, accelerationWeight := getPositionWeights(elapsed)
	displacement := r3.Add(r3.Scale(velocityWeight, motion.Velocity), r3.Scale(accelerationWeight, motion.Acceleration))
	return r3.Add(motion.Position, displacement)
}

// GetVelocity returns the velocity at elapsed seconds after the reference time.
func (motion Motion) GetVelocity(elapsed float64) r3.Vec {
	weight, _ := getPositionWeights(elapsed)
	return r3.Add(r3.Scale(1-dragRate*weight, motion.Velocity), r3.Scale(weight, motion.Acceleration))
}

// getPositionWeights returns the terms that are elapsed and elapsed²/2 without drag.
func getPositionWeights(elapsed float64) (velocityWeight, accelerationWeight float64) {
	velocityWeight = (1 - math.Exp(-dragRate*elapsed)) / dragRate
	return velocityWeight, (elapsed - velocityWeight) / dragRate
}

type parameters [parameterCount]float64

func flattenMotion(motion Motion) parameters {
	p, v, a := motion.Position, motion.Velocity, motion.Acceleration
	return parameters{p.X, p.Y, p.Z, v.X, v.Y, v.Z, a.X, a.Y, a.Z}
}

func (values *parameters) dot(other *parameters) (sum float64) {
	for index := range values {
		sum += values[index] * other[index]
	}
	return sum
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

// GetMotion returns the mean motion at the reference time.
func (estimate *Estimate) GetMotion() Motion {
	mean := &estimate.mean
	return Motion{
		Position:     r3.Vec{X: mean[0], Y: mean[1], Z: mean[2]},
		Velocity:     r3.Vec{X: mean[3], Y: mean[4], Z: mean[5]},
		Acceleration: r3.Vec{X: mean[6], Y: mean[7], Z: mean[8]},
	}
}

// GetPosition returns the mean position at time.
func (estimate *Estimate) GetPosition(time float64) r3.Vec {
	return estimate.GetMotion().GetPosition(time - estimate.referenceTime)
}

// GetVelocity returns the mean velocity at time.
func (estimate *Estimate) GetVelocity(time float64) r3.Vec {
	return estimate.GetMotion().GetVelocity(time - estimate.referenceTime)
}

// GetPositionVariance returns the variance of the dot product of axis and the position at time.
func (estimate *Estimate) GetPositionVariance(time float64, axis r3.Vec) float64 {
	return estimate.getVariance(estimate.getPositionGradient(time, axis))
}

// GetDeviations returns the standard deviation of each component of the position and the velocity at time.
func (estimate *Estimate) GetDeviations(time float64) (position, velocity r3.Vec) {
	velocityWeight, accelerationWeight := getPositionWeights(time - estimate.referenceTime)
	return estimate.getAxisDeviations([3]float64{1, velocityWeight, accelerationWeight}),
		estimate.getAxisDeviations([3]float64{0, 1 - dragRate*velocityWeight, velocityWeight})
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

func (estimate *Estimate) getPositionGradient(time float64, axis r3.Vec) parameters {
	velocityWeight, accelerationWeight := getPositionWeights(time - estimate.referenceTime)
	return flattenMotion(Motion{axis, r3.Scale(velocityWeight, axis), r3.Scale(accelerationWeight, axis)})
}

func (estimate *Estimate) getVariance(gradient parameters) (variance float64) {
	for row := range gradient {
		variance += gradient[row] * estimate.covariance[row].dot(&gradient)
	}
	return max(variance, 0)
}

// getAxisDeviations returns the deviations of the sum of position, velocity and acceleration with the given weights.
func (estimate *Estimate) getAxisDeviations(weights [3]float64) r3.Vec {
	var deviations [3]float64
	for axis := range deviations {
		var variance float64
		for row, rowWeight := range weights {
			for column, columnWeight := range weights {
				variance += rowWeight * columnWeight * estimate.covariance[3*row+axis][3*column+axis]
			}
		}
		deviations[axis] = math.Sqrt(max(variance, 0))
	}
	return r3.Vec{X: deviations[0], Y: deviations[1], Z: deviations[2]}
}
