package ballistic

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"gonum.org/v1/gonum/spatial/r3"
)

var unitDeviation = r3.Vec{X: 1, Y: 1, Z: 1}

func TestDragSlowsTheBallExponentially(t *testing.T) {
	estimate := NewEstimate(1, Motion{Velocity: r3.Vec{X: 10}}, Motion{})

	assert.InEpsilon(t, 10*math.Exp(-3*dragRate), estimate.GetVelocity(4).X, 0.001)
	assert.InEpsilon(t, 10*(1-math.Exp(-3*dragRate))/dragRate, estimate.GetPosition(4).X, 0.001)
}

func TestObservedPositionsRecoverTheMotion(t *testing.T) {
	expected := NewEstimate(0, Motion{Position: r3.Vec{Z: 1}, Velocity: r3.Vec{Z: 8}, Acceleration: r3.Vec{Z: -9.81}}, Motion{})
	wide := r3.Scale(100, unitDeviation)
	actual := NewEstimate(0, Motion{}, Motion{wide, wide, wide})

	for _, time := range []float64{0, 0.4, 0.8, 1.2} {
		actual.ObservePosition(time, r3.Vec{Z: 1}, expected.GetPosition(time).Z, 1e-6)
	}

	assert.InDelta(t, 8, actual.GetVelocity(0).Z, 0.01)
	assert.InDelta(t, -9.81, actual.GetAcceleration().Z, 0.01)
}

func TestAnObservationNarrowsOnlyItsAxis(t *testing.T) {
	estimate := NewEstimate(0, Motion{}, Motion{Position: unitDeviation})

	estimate.ObservePosition(0, r3.Vec{X: 1}, 0, 1)

	deviation, _ := estimate.GetDeviations(0)
	assert.InDelta(t, math.Sqrt(0.5), deviation.X, 1e-9)
	assert.InDelta(t, 1, estimate.GetPositionVariance(0, r3.Vec{Y: 1}), 1e-9)
}
