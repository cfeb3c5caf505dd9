package balltrack

import (
	"math"

	"gonum.org/v1/gonum/spatial/r2"
)

// Arc is the image of one free motion of a ball.
type Arc struct {
	Curve
	// Points are ordered by time. There are at least two.
	Points []*Point
	// Weight, from 0 to 1, scales the evidence of the points in SelectChain.
	Weight float64
}

// FirstTime returns the time of the first point.
func (arc *Arc) FirstTime() float64 { return arc.Points[0].Time() }

// LastTime returns the time of the last point.
func (arc *Arc) LastTime() float64 { return arc.Points[len(arc.Points)-1].Time() }

// MeasureScale returns the image units per metre that the ball's size implies, or 0 when the points have no radius.
func (arc *Arc) MeasureScale() float64 { return measureScale(arc.Points) }

func newArc(points []*Point) *Arc {
	arc := &Arc{Curve: fitCurve(points), Points: points}
	arc.Weight = arc.measurePlausibility()
	return arc
}

// measurePlausibility returns how far, from 0 to 1, the motion is that of a free ball.
func (arc *Arc) measurePlausibility() float64 {
	for _, time := range [...]float64{arc.FirstTime(), arc.LastTime()} {
		// Only unrelated points fit a motion that nearly hits the camera.
		if _, relativeDepth := arc.project(time); relativeDepth < 0.2 {
			return 0
		}
	}
	ramp := func(value, low, high float64) float64 { return min(max((value-low)/(high-low), 0), 1) }
	first, last := arc.GetVelocity(arc.FirstTime()), arc.GetVelocity(arc.LastTime())
	// A held, carried or rolling ball shows no gravity and little vertical speed. Heads and shoes move slowly. The ramps
	// are in metres and seconds.
	gravity := ramp(max(arc.estimate.GetAcceleration().Y, (last.Y-first.Y)/(arc.LastTime()-arc.FirstTime()))/arc.scale, 1.5, 4)
	verticalSpeed := ramp(math.Abs(first.Y+last.Y)/2/arc.scale, 2, 4)
	speed := ramp(max(r2.Norm(first), r2.Norm(last))/arc.scale, 0, 2.7)
	return max(gravity, verticalSpeed) * speed
}

// getSquaredResidual returns the squared Mahalanobis distance of point from the arc.
func (arc *Arc) getSquaredResidual(point *Point) float64 {
	fitted := prediction{position: arc.GetPosition(point.Time()), axes: arc.getErrorAxes(arc.GetVelocity(point.Time()))}
	return fitted.getSquaredDistance(point.Position)
}

func (arc *Arc) sumSquaredResiduals() (sum float64) {
	for _, point := range arc.Points {
		sum += arc.getSquaredResidual(point)
	}
	return sum
}
