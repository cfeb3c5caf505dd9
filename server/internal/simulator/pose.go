package simulator

import "gonum.org/v1/gonum/spatial/r3"

// Pose is the shape of a body. A hand's position is relative to its shoulder, in body heights: X is outward, Y forward
// and Z up.
type Pose struct {
	// Crouch runs from 0 (upright) to 1 (a deep squat).
	Crouch              float64
	LeftHand, RightHand r3.Vec
}

func (p Pose) interpolate(other Pose, ratio float64) Pose {
	return Pose{
		Crouch:    p.Crouch + ratio*(other.Crouch-p.Crouch),
		LeftHand:  interpolateVector(p.LeftHand, other.LeftHand, ratio),
		RightHand: interpolateVector(p.RightHand, other.RightHand, ratio),
	}
}

func newSymmetricPose(crouch, outward, forward, up float64) Pose {
	hand := r3.Vec{X: outward, Y: forward, Z: up}
	return Pose{Crouch: crouch, LeftHand: hand, RightHand: hand}
}

// technique is a way to play the ball.
type technique struct {
	windUp, contact, followThrough Pose
	jumpMeters                     float64
	// ballOffset is the ball's position at contact relative to the feet, in body heights: X is right, Y forward, Z up.
	ballOffset r3.Vec
}

var (
	standingPose = newSymmetricPose(0, 0.04, 0.02, -0.335)
	readyPose    = newSymmetricPose(0.45, 0.06, 0.17, -0.23)
	holdingPose  = newSymmetricPose(0, -0.04, 0.2, -0.18)

	bumpTechnique = &technique{
		windUp:        newSymmetricPose(0.7, 0, 0.18, -0.27),
		contact:       newSymmetricPose(0.75, -0.1, 0.25, -0.2),
		followThrough: newSymmetricPose(0.4, -0.1, 0.31, -0.08),
		ballOffset:    r3.Vec{Y: 0.33, Z: 0.55},
	}
	overheadTechnique = &technique{
		windUp:        newSymmetricPose(0.3, -0.02, 0.1, 0.18),
		contact:       newSymmetricPose(0.05, -0.06, 0.06, 0.28),
		followThrough: newSymmetricPose(0, -0.02, 0.08, 0.33),
		ballOffset:    r3.Vec{Y: 0.07, Z: 1.16},
	}
	spikeTechnique = &technique{
		windUp:        Pose{Crouch: 0.2, LeftHand: r3.Vec{Y: 0.12, Z: 0.31}, RightHand: r3.Vec{X: 0.1, Y: -0.1, Z: 0.15}},
		contact:       Pose{LeftHand: r3.Vec{X: 0.04, Y: 0.12, Z: -0.16}, RightHand: r3.Vec{Y: 0.07, Z: 0.335}},
		followThrough: Pose{Crouch: 0.3, LeftHand: r3.Vec{X: 0.08, Z: -0.28}, RightHand: r3.Vec{Y: 0.24, Z: -0.2}},
		jumpMeters:    0.65,
		ballOffset:    r3.Vec{X: 0.1, Y: 0.12, Z: 1.22},
	}
	serveTechnique = &technique{
		windUp: spikeTechnique.windUp, contact: spikeTechnique.contact, followThrough: spikeTechnique.followThrough,
		jumpMeters: 0.35,
		ballOffset: spikeTechnique.ballOffset,
	}
	blockTechnique = &technique{
		windUp:        newSymmetricPose(0.3, 0.05, 0.08, 0.16),
		contact:       newSymmetricPose(0, -0.01, 0.06, 0.335),
		followThrough: newSymmetricPose(0.2, 0.04, 0.08, 0.24),
		jumpMeters:    0.5,
		ballOffset:    r3.Vec{Y: 0.14, Z: 1.18},
	}
)

// A gesture passes through its wind-up and follow-through poses gesturePeakSeconds from the contact, and starts and ends
// gestureSeconds from it.
const (
	gesturePeakSeconds = 0.25
	gestureSeconds     = 0.6
)

// getPose returns the pose at offset seconds from the contact, for a body that is otherwise in base.
func (t *technique) getPose(base Pose, offset float64) Pose {
	peak := t.followThrough
	if offset < 0 {
		peak, offset = t.windUp, -offset
	}
	if offset < gesturePeakSeconds {
		return t.contact.interpolate(peak, smoothStep(offset/gesturePeakSeconds))
	}
	return peak.interpolate(base, smoothStep((offset-gesturePeakSeconds)/(gestureSeconds-gesturePeakSeconds)))
}

func interpolateVector(from, to r3.Vec, ratio float64) r3.Vec {
	return r3.Add(from, r3.Scale(ratio, r3.Sub(to, from)))
}

func smoothStep(ratio float64) float64 {
	ratio = min(max(ratio, 0), 1)
	return ratio * ratio * (3 - 2*ratio)
}
