package balltrack

import (
	"cmp"
	"math"

	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/ballistic"
)

const (
	// BallRadius is in metres.
	BallRadius = 0.105
	// Gravity is in metres per second squared.
	Gravity = 9.81
	// TypicalDeviation is the error of a candidate's position in image units, for a frame that is 18 m wide at the ball.
	TypicalDeviation = 0.0016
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
	// scale is the image units per metre that the ball's size implies, to about 20%.
	scale float64
}

// newCurve returns the prior of a curve through points, with its reference time at points[referenceIndex].
func newCurve(points []*Point, referenceIndex int) Curve {
	const minScale, typicalScale = 1.0 / 50, 1.0 / 21
	scale := max(cmp.Or(measureScale(points), typicalScale), minScale)
	mean := ballistic.Motion{Position: r3.Vec{Z: 1}, Acceleration: r3.Vec{Y: Gravity * scale, Z: 0.08}}
	deviation := ballistic.Motion{
		Position:     r3.Vec{X: scale, Y: scale},
		Velocity:     r3.Vec{X: 18 * scale, Y: 18 * scale, Z: 0.35},
		Acceleration: r3.Vec{X: 1.3 * scale, Y: 6 * scale, Z: 0.1},
	}
	reference := points[referenceIndex]
	return Curve{ballistic.NewEstimate(reference.Time(), mean, deviation), reference.Position, scale}
}

func measureScale(points []*Point) float64 {
	var radiusSum float64
	for _, point := range points {
		radiusSum += point.Candidate.Radius
	}
	return radiusSum / float64(len(points)) / BallRadius
}

func fitCurve(points []*Point) Curve {
	curve := newCurve(points, len(points)/2)
	for index, point := range points {
		curve.observePoint(point, getLocalVelocity(points, index))
	}
	return curve
}

func getLocalVelocity(points []*Point, index int) r2.Vec {
	return getMeanVelocity(points[max(index-1, 0)], points[min(index+1, len(points)-1)])
}

func getMeanVelocity(from, to *Point) r2.Vec {
	return r2.Scale(1/(to.Time()-from.Time()), r2.Sub(to.Position, from.Position))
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
	for _, axis := range curve.getErrorAxes(velocity) {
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
func (curve *Curve) getErrorAxes(velocity r2.Vec) [2]errorAxis {
	// The error has a part in image units and a part in metres.
	deviation := 0.0009 + 0.015*curve.scale
	baseVariance := deviation * deviation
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
	axes := curve.getErrorAxes(velocity)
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
	return math.Log(area / (TypicalDeviation * TypicalDeviation))
}
