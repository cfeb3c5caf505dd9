package render

import (
	"image"
	"image/color"
	"math"
	"strconv"

	"github.com/fogleman/gg"
	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/simulator"
	"rallyline/server/internal/volleyball"
)

const limbShading = 0.3

var (
	shoePaint       = toPaint(color.RGBA{R: 240, G: 240, B: 244})
	kneePadPaint    = toPaint(color.RGBA{R: 36, G: 36, B: 42})
	ballPaint       = toPaint(color.RGBA{R: 255, G: 226, B: 70})
	ballStripePaint = toPaint(color.RGBA{R: 30, G: 70, B: 170})
)

// figure draws one athlete. Its points are relative to the feet, in body heights: X right, Y forward and Z up.
type figure struct {
	*scene
	athlete     *simulator.Athlete
	state       *simulator.BodyState
	hips, chest r3.Vec
}

func (s *scene) drawAthlete(athlete *simulator.Athlete, state *simulator.BodyState) {
	lean := 0.7 * state.Crouch
	hips := r3.Vec{Y: -0.1 * state.Crouch, Z: 0.52 - 0.15*state.Crouch}
	f := figure{
		scene: s, athlete: athlete, state: state,
		hips: hips, chest: r3.Add(hips, r3.Vec{Y: 0.29 * math.Sin(lean), Z: 0.29 * math.Cos(lean)}),
	}
	isFacingCamera := r3.Dot(r3.Sub(state.ToCourt(r3.Vec{Y: 1}), state.Position), s.Orientation.Forward) < 0

	f.drawLeg(-1)
	f.drawLeg(1)
	if isFacingCamera {
		f.drawTorso()
		f.drawHead(true)
	}
	f.drawArm(-1, state.LeftHand)
	f.drawArm(1, state.RightHand)
	if !isFacingCamera {
		f.drawTorso()
		f.drawHead(false)
	}
}

func (f *figure) toJoint(point r3.Vec, radius float64) disc {
	height := f.athlete.HeightMeters
	return f.toDisc(f.state.ToCourt(r3.Scale(height, point)), radius*height)
}

func (f *figure) drawLimb(from, to r3.Vec, fromRadius, toRadius float64, fill paint) {
	f.canvas.drawCapsule(f.toJoint(from, fromRadius), f.toJoint(to, toRadius), fill, limbShading)
}

// getStep returns the offset of the foot on side (-1 left, 1 right) within the stride.
func (f *figure) getStep(side float64) r3.Vec {
	const strideMeters = 1.7
	sinPhase, cosPhase := math.Sincos(2 * math.Pi * f.state.StrideMeters / strideMeters)
	sin, cos := math.Sincos(f.state.Heading)
	velocity := r3.Scale(0.17/max(r3.Norm(f.state.Velocity), 2), f.state.Velocity)
	return r3.Vec{
		X: side * sinPhase * (velocity.X*cos - velocity.Y*sin),
		Y: side * sinPhase * (velocity.X*sin + velocity.Y*cos),
		Z: max(side*cosPhase, 0) * 0.45 * r3.Norm(velocity),
	}
}

func (f *figure) drawLeg(side float64) {
	step := f.getStep(side)
	hip := r3.Add(f.hips, r3.Vec{X: 0.048 * side})
	ankle := r3.Add(r3.Vec{X: (0.07 + 0.17*f.state.Crouch) * side, Z: 0.04}, step)
	knee := r3.Add(r3.Scale(0.5, r3.Add(hip, ankle)), r3.Vec{X: 0.04 * side * f.state.Crouch, Y: 0.02 + 0.15*f.state.Crouch + step.Z})
	skin, foot := toPaint(f.athlete.Skin), shoePaint

	f.drawLimb(knee, ankle, 0.036, 0.02, skin)
	f.drawLimb(hip, knee, 0.052, 0.034, skin)
	f.drawLimb(hip, r3.Add(hip, r3.Scale(0.35, r3.Sub(knee, hip))), 0.056, 0.05, toPaint(f.athlete.Kit.Shorts))
	if f.match.Config.Discipline == volleyball.Indoor {
		f.drawLimb(knee, r3.Sub(knee, r3.Vec{Z: 0.02}), 0.036, 0.036, kneePadPaint)
	} else {
		foot = skin
	}
	f.drawLimb(ankle, r3.Add(ankle, r3.Vec{X: 0.025 * side, Y: 0.07, Z: -0.02}), 0.026, 0.022, foot)
}

func (f *figure) drawArm(side float64, reach r3.Vec) {
	const armLength = 0.345
	shoulder := r3.Add(f.chest, r3.Vec{X: 0.108 * side, Z: -0.01})
	reach.X *= side
	hand := r3.Add(shoulder, reach)
	bend := math.Sqrt(max(armLength*armLength-r3.Norm2(reach), 0)) / 2
	elbow := r3.Add(r3.Add(shoulder, r3.Scale(0.5, reach)), r3.Scale(bend, r3.Vec{X: 0.75 * side, Y: -0.4, Z: -0.5}))
	skin := toPaint(f.athlete.Skin)

	f.drawLimb(shoulder, elbow, 0.029, 0.023, skin)
	f.drawLimb(elbow, hand, 0.023, 0.019, skin)
	f.drawLimb(shoulder, r3.Add(shoulder, r3.Scale(0.3, r3.Sub(elbow, shoulder))), 0.035, 0.031, toPaint(f.athlete.Kit.Shirt))
}

func (f *figure) drawTorso() {
	shirt := toPaint(f.athlete.Kit.Shirt)
	top, waist := r3.Sub(f.chest, r3.Vec{Z: 0.025}), r3.Add(f.hips, r3.Vec{Z: 0.06})
	for _, side := range []float64{-1, 1} {
		f.drawLimb(r3.Add(top, r3.Vec{X: 0.062 * side}), r3.Add(waist, r3.Vec{X: 0.05 * side}), 0.052, 0.045, shirt)
	}
	shirt.luma -= int32(0.35 * limbShading * float64(shirt.luma-blackLuma))
	f.canvas.drawCapsule(f.toJoint(top, 0.06), f.toJoint(waist, 0.05), shirt, 0)

	if f.athlete.HasNumber {
		center := f.toJoint(r3.Add(waist, r3.Scale(0.6, r3.Sub(top, waist))), 0.15)
		f.canvas.drawMask(f.getNumberMask(f.athlete.Jersey, int(center.radius)), center.center, toPaint(f.athlete.Kit.Number))
	}
}

func (f *figure) drawHead(isFacingCamera bool) {
	head := r3.Add(f.chest, r3.Vec{Y: 0.04 * f.state.Crouch, Z: 0.125 - 0.02*f.state.Crouch})
	skin, hair := toPaint(f.athlete.Skin), toPaint(f.athlete.Hair)
	f.drawLimb(r3.Add(f.chest, r3.Vec{Z: 0.045}), head, 0.026, 0.026, skin)
	f.drawLimb(r3.Add(head, r3.Vec{Z: 0.01}), r3.Sub(head, r3.Vec{Z: 0.008}), 0.055, 0.052, hair)
	if isFacingCamera {
		f.drawLimb(r3.Sub(head, r3.Vec{Z: 0.01}), r3.Sub(head, r3.Vec{Z: 0.028}), 0.044, 0.038, skin)
	} else {
		f.drawLimb(r3.Add(head, r3.Vec{Y: -0.05}), r3.Add(head, r3.Vec{Y: -0.07, Z: -0.075}), 0.022, 0.012, hair)
	}
}

type numberMaskKey struct{ number, fontSize int }

func (s *scene) getNumberMask(number, fontSize int) *image.Alpha {
	key := numberMaskKey{number: number, fontSize: fontSize}
	if s.numberMasks[key] == nil {
		context := gg.NewContext(2*fontSize, 2*fontSize)
		context.SetColor(color.White)
		drawCenteredText(context, strconv.Itoa(number), r2.Vec{X: float64(fontSize), Y: float64(fontSize)}, float64(fontSize))
		s.numberMasks[key] = context.AsMask()
	}
	return s.numberMasks[key]
}

func (s *scene) drawBall(position r3.Vec) {
	ball := s.toDisc(position, simulator.BallRadiusMeters)
	s.canvas.drawCapsule(ball, ball, ballPaint, 0.35)
	// The stripe turns as the ball travels.
	sin, cos := math.Sincos(1.5 * (position.X + position.Y + position.Z))
	getStripeEnd := func(along float64) disc {
		offset := r2.Vec{X: along*cos - 0.3*sin, Y: along*sin + 0.3*cos}
		return disc{center: r2.Add(ball.center, r2.Scale(ball.radius, offset)), radius: 0.24 * ball.radius}
	}
	s.canvas.drawCapsule(getStripeEnd(-0.68), getStripeEnd(0.68), ballStripePaint, 0)
}
