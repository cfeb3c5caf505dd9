package simulator

import (
	"math"
	"sort"

	"gonum.org/v1/gonum/spatial/r3"
)

// BallRadiusMeters is the radius of a volleyball.
const BallRadiusMeters = 0.105

const (
	gravity = 9.81
	// dragRate is the deceleration per unit of speed, in 1/s. Linear drag keeps flights in closed form.
	dragRate = 0.25
)

// Ball is the motion of one ball.
type Ball struct {
	// segments are ordered by start time. A segment ends early when the next one starts.
	segments []ballSegment
	// position and velocity describe the end of the last flight.
	position, velocity r3.Vec
}

// ballSegment is a free flight, or a time in the hands of holder.
type ballSegment struct {
	startTime, endTime float64
	origin, velocity   r3.Vec
	holder             *Athlete
}

// GetPosition returns the ball's center at timeMs. isPresent is false while the ball is off the scene.
func (b *Ball) GetPosition(timeMs int) (position r3.Vec, isPresent bool) {
	time := toSeconds(timeMs)
	index := sort.Search(len(b.segments), func(index int) bool { return b.segments[index].startTime > time }) - 1
	if index < 0 || time > b.segments[index].endTime {
		return r3.Vec{}, false
	}
	segment := b.segments[index]
	if segment.holder != nil {
		return segment.holder.getHoldPosition(time), true
	}
	position, _ = computeFlightState(segment.origin, segment.velocity, time-segment.startTime)
	return position, true
}

func computeFlightState(origin, initialVelocity r3.Vec, elapsed float64) (position, velocity r3.Vec) {
	terminalVelocity := r3.Vec{Z: -gravity / dragRate}
	excess := r3.Sub(initialVelocity, terminalVelocity)
	decay := math.Exp(-dragRate * elapsed)
	position = r3.Add(origin, r3.Add(r3.Scale(elapsed, terminalVelocity), r3.Scale((1-decay)/dragRate, excess)))
	return position, r3.Add(terminalVelocity, r3.Scale(decay, excess))
}

// solveVelocity returns the initial velocity of the flight from origin that reaches target after duration.
func solveVelocity(origin, target r3.Vec, duration float64) r3.Vec {
	dropped, _ := computeFlightState(origin, r3.Vec{}, duration)
	return r3.Scale(dragRate/(1-math.Exp(-dragRate*duration)), r3.Sub(target, dropped))
}

// extendOverNet returns the shortest duration, of at least minDuration, at which the flight clears the net.
func extendOverNet(origin, target r3.Vec, minDuration float64) float64 {
	if origin.Y*target.Y >= 0 {
		return minDuration
	}
	for duration := minDuration; ; duration += 0.02 {
		velocity := solveVelocity(origin, target, duration)
		crossingTime := -math.Log(1+dragRate*origin.Y/velocity.Y) / dragRate
		if crossing, _ := computeFlightState(origin, velocity, crossingTime); crossing.Z > netHeightMeters+0.2 {
			return duration
		}
	}
}

// fly adds a flight from the ball's position to target, and returns its initial speed in m/s.
func (b *Ball) fly(startTime, duration float64, target r3.Vec) float64 {
	velocity := solveVelocity(b.position, target, duration)
	b.segments = append(b.segments, ballSegment{
		startTime: startTime, endTime: startTime + duration, origin: b.position, velocity: velocity,
	})
	b.position, b.velocity = computeFlightState(b.position, velocity, duration)
	return r3.Norm(velocity)
}

// bounce adds the bounces of a ball that has just reached the floor, after which it leaves the scene.
func (b *Ball) bounce(startTime, restitution float64) {
	for range 3 {
		duration := max(-2*restitution*b.velocity.Z/gravity, 0.2)
		target := r3.Add(b.position, r3.Scale(0.7*restitution*duration, b.velocity))
		target.Z = BallRadiusMeters
		b.fly(startTime, duration, target)
		startTime += duration
	}
}

// hold puts the ball in the hands of holder, whose motion must be defined up to endTime.
func (b *Ball) hold(holder *Athlete, startTime, endTime float64) {
	for len(b.segments) > 0 && b.segments[len(b.segments)-1].startTime >= startTime {
		b.segments = b.segments[:len(b.segments)-1]
	}
	b.segments = append(b.segments, ballSegment{startTime: startTime, endTime: endTime, holder: holder})
	b.position = holder.getHoldPosition(endTime)
}
