package balltrack

import (
	"math"

	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/ballistic"
)

const (
	// typicalScale is the image units per metre of a frame that is 18 m wide at the ball.
	typicalScale = 1.0 / 18
	// PositionDeviation is the error of a candidate's position in image units, about a third of a ball's radius.
	PositionDeviation = 0.0016
	// timeDeviation is the error of a frame's time, which resampling and motion blur cause. It displaces a candidate
	// along the direction of motion.
	timeDeviation = 0.011
	// blurDeviation, multiplied by the speed, is the additional error across the direction of motion.
	blurDeviation = 0.003
)

// Curve is the perspective image of a free motion. Its parameters are homogeneous image coordinates (x·w, y·w, w), where
// w is the depth relative to that at the reference time, and x and y are offsets from origin.
type Curve struct {
	estimate ballistic.Estimate
	origin   r2.Vec
}

// newCurve returns the prior of a curve through point, for a frame that is 7 to 50 m wide at the ball.
func newCurve(point *Point) Curve {
	mean := ballistic.Motion{Position: r3.Vec{Z: 1}, Acceleration: r3.Vec{Y: 9.81 * typicalScale, Z: 0.08}}
	deviation := ballistic.Motion{
		Position:     r3.Vec{X: 0.05, Y: 0.05},
		Velocity:     r3.Vec{X: 1, Y: 1, Z: 0.35},
		Acceleration: r3.Vec{X: 0.06, Y: 0.3, Z: 0.1},
	}
	return Curve{estimate: ballistic.NewEstimate(point.Time(), mean, deviation), origin: point.Position}
}

func fitCurve(points []*Point) Curve {
	curve := newCurve(points[len(points)/2])
	for index, point := range points {
		previous, next := points[max(index-1, 0)], points[min(index+1, len(points)-1)]
		curve.observePoint(point, getMeanVelocity(previous, next))
	}
	return curve
}

func getMeanVelocity(from, to *Point) r2.Vec {
	return r2.Scale(1/max(to.Time()-from.Time(), FrameInterval), r2.Sub(to.Position, from.Position))
}

// GetPosition returns the image position at time.
func (curve *Curve) GetPosition(time float64) r2.Vec {
	offset, _ := curve.project(time)
	return r2.Add(curve.origin, offset)
}

// GetVelocity returns the image velocity at time.
func (curve *Curve) GetVelocity(time float64) r2.Vec {
	offset, depth := curve.project(time)
	velocity := curve.estimate.GetVelocity(time)
	return r2.Scale(1/depth, r2.Sub(r2.Vec{X: velocity.X, Y: velocity.Y}, r2.Scale(velocity.Z, offset)))
}

func (curve *Curve) project(time float64) (offset r2.Vec, relativeDepth float64) {
	const minRelativeDepth = 0.05
	position := curve.estimate.GetPosition(time)
	relativeDepth = max(position.Z, minRelativeDepth)
	return r2.Vec{X: position.X / relativeDepth, Y: position.Y / relativeDepth}, relativeDepth
}

func (curve *Curve) observePoint(point *Point, velocity r2.Vec) {
	offset := r2.Sub(point.Position, curve.origin)
	for _, axis := range getErrorAxes(velocity) {
		curve.estimate.ObservePosition(point.Time(), getConstraintAxis(axis.direction, offset), 0, axis.variance)
	}
}

// getConstraintAxis returns the axis along which homogeneous coordinates that project to offset have a zero component.
func getConstraintAxis(direction, offset r2.Vec) r3.Vec {
	return r3.Vec{X: direction.X, Y: direction.Y, Z: -r2.Dot(direction, offset)}
}

// errorAxis is one principal axis of an error ellipse in the image.
type errorAxis struct {
	direction r2.Vec
	variance  float64
}

// getErrorAxes returns the measurement error of a candidate along and across its image velocity.
func getErrorAxes(velocity r2.Vec) [2]errorAxis {
	const baseVariance = PositionDeviation * PositionDeviation
	squaredSpeed, along := r2.Norm2(velocity), r2.Vec{X: 1}
	if squaredSpeed > 0 {
		along = r2.Scale(1/math.Sqrt(squaredSpeed), velocity)
	}
	return [2]errorAxis{
		{along, baseVariance + squaredSpeed*timeDeviation*timeDeviation},
		{r2.Vec{X: -along.Y, Y: along.X}, baseVariance + squaredSpeed*blurDeviation*blurDeviation},
	}
}

// prediction is the distribution of a candidate on a curve at one time.
type prediction struct {
	position, velocity r2.Vec
	axes               [2]errorAxis
}

func (curve *Curve) predictCandidate(time float64) prediction {
	offset, depth := curve.project(time)
	velocity := curve.GetVelocity(time)
	axes := getErrorAxes(velocity)
	for index, axis := range axes {
		variance := curve.estimate.GetPositionVariance(time, getConstraintAxis(axis.direction, offset))
		axes[index].variance += variance / (depth * depth)
	}
	return prediction{position: r2.Add(curve.origin, offset), velocity: velocity, axes: axes}
}

// getSquaredDistance returns the squared Mahalanobis distance of position.
func (predicted *prediction) getSquaredDistance(position r2.Vec) (sum float64) {
	residual := r2.Sub(position, predicted.position)
	for _, axis := range predicted.axes {
		component := r2.Dot(residual, axis.direction)
		sum += component * component / axis.variance
	}
	return sum
}

// getLogArea returns the logarithm of the error ellipse's area, relative to that of a stationary candidate.
func (predicted *prediction) getLogArea() float64 {
	area := math.Sqrt(predicted.axes[0].variance * predicted.axes[1].variance)
	return math.Log(area / (PositionDeviation * PositionDeviation))
}
