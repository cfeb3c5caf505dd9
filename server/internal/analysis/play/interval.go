package play

import (
	"math"

	"gonum.org/v1/gonum/spatial/r3"
)

// measurement is a value with its standard deviation.
type measurement struct {
	value, deviation float64
}

func (m measurement) scale(factor float64) measurement {
	return measurement{m.value * factor, m.deviation * math.Abs(factor)}
}

type vectorMeasurement struct {
	x, y, z measurement
}

func newVectorMeasurement(value, deviation r3.Vec) vectorMeasurement {
	return vectorMeasurement{measurement{value.X, deviation.X}, measurement{value.Y, deviation.Y}, measurement{value.Z, deviation.Z}}
}

func (v vectorMeasurement) getValue() r3.Vec { return r3.Vec{X: v.x.value, Y: v.y.value, Z: v.z.value} }

// getRangeVariance returns the variance along the camera's ray, which is the most uncertain horizontal direction.
func (v vectorMeasurement) getRangeVariance() float64 {
	deviation := max(v.x.deviation, v.y.deviation)
	return deviation * deviation
}

// interval is a uniform distribution over the usual values of a quantity.
type interval struct {
	low, high float64
}

func newSymmetricInterval(halfWidth float64) interval { return interval{-halfWidth, halfWidth} }

func (i interval) shift(offset float64) interval { return interval{i.low + offset, i.high + offset} }

func (i interval) clamp(value float64) float64 { return min(max(value, i.low), i.high) }

func (i interval) getWidth() float64 { return i.high - i.low }

func (i interval) getMidpoint() float64 { return (i.low + i.high) / 2 }

// getProbability returns the probability that the true value of m lies in the interval.
func (i interval) getProbability(m measurement) float64 {
	return getErrorProbability((i.high-m.value)/m.deviation) - getErrorProbability((i.low-m.value)/m.deviation)
}

// getDensity returns the probability density of measuring m when the true value is drawn from the interval.
func (i interval) getDensity(m measurement) float64 { return i.getProbability(m) / i.getWidth() }

// getErrorProbability is the cumulative distribution of a standardized error: Student's t with four degrees of freedom,
// whose tails keep one bad measurement from ruling out an interpretation.
func getErrorProbability(standardError float64) float64 {
	ratio := standardError / math.Sqrt(4+standardError*standardError)
	return 0.5 + ratio*(3-ratio*ratio)/4
}
