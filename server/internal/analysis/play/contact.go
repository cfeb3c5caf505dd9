package play

import (
	"math"

	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/balltrack"
)

// Contact is the hypothesis that the ball met a player, the floor or the net at one time.
type Contact struct {
	time float64
	// incoming or outgoing is nil when the ball was not seen before or after the contact.
	incoming, outgoing *TrajectorySegment
	// occlusionProbability is the probability that the ball went undetected between the contact and its segment.
	occlusionProbability float64
	position             vectorMeasurement
	imagePosition        r2.Vec
	// launch is valid when outgoing is not nil.
	launch launch
	reach  reachEvidence
}

// launch describes the motion that follows a contact.
type launch struct {
	velocity vectorMeasurement
	// target is the position after duration: at the next contact, or else where a player could first pass the ball.
	target   vectorMeasurement
	duration float64
}

type vectorMeasurement struct {
	x, y, z measurement
}

// newVectorMeasurement combines the deviation of a fit with that of the model behind it.
func newVectorMeasurement(value, fitDeviation, modelDeviation r3.Vec) vectorMeasurement {
	combine := func(value, a, b float64) measurement { return measurement{value, math.Sqrt(a*a + b*b)} }
	return vectorMeasurement{
		combine(value.X, fitDeviation.X, modelDeviation.X),
		combine(value.Y, fitDeviation.Y, modelDeviation.Y),
		combine(value.Z, fitDeviation.Z, modelDeviation.Z),
	}
}

func (v vectorMeasurement) getValue() r3.Vec { return r3.Vec{X: v.x.value, Y: v.y.value, Z: v.z.value} }

// measureState returns the position and velocity at time.
func (segment *TrajectorySegment) measureState(time float64) (position, velocity vectorMeasurement) {
	modelDeviation := r3.Vec{X: 0.4, Y: 0.35, Z: 0.13}
	if !segment.isCalibrated() {
		modelDeviation = r3.Vec{X: 1, Y: 1, Z: 0.25}
	}
	positionDeviation, velocityDeviation := segment.GetDeviations(time)
	return newVectorMeasurement(segment.GetPosition(time), positionDeviation, modelDeviation),
		newVectorMeasurement(segment.GetVelocity(time), velocityDeviation, r3.Vec{X: 0.5, Y: 0.5, Z: 0.5})
}

// getSegment returns the segment that gives the contact's position.
func (contact *Contact) getSegment() *TrajectorySegment {
	if contact.incoming != nil {
		return contact.incoming
	}
	return contact.outgoing
}

func (s *scene) newContact(time float64, incoming, outgoing *TrajectorySegment) *Contact {
	contact := &Contact{time: time, incoming: incoming, outgoing: outgoing, occlusionProbability: 1}
	segment := contact.getSegment()
	contact.position, _ = segment.measureState(time)
	contact.imagePosition, _ = segment.calibration.Project(contact.position.getValue())
	if outgoing != nil {
		contact.launch = outgoing.measureLaunch(time)
	}
	contact.reach = s.measureReach(contact)
	return contact
}

func (segment *TrajectorySegment) measureLaunch(time float64) launch {
	const passHeight, minDuration, minVelocityChange = 0.9, 0.15, 4
	endTime := segment.getDescentTime(segment.arc.LastTime(), passHeight)
	if next := segment.next; next != nil {
		nextTime := next.arc.StartTime
		if r3.Norm(r3.Sub(next.GetVelocity(nextTime), segment.GetVelocity(nextTime))) > minVelocityChange {
			endTime = nextTime
		}
	}
	result := launch{duration: max(endTime-time, minDuration)}
	_, result.velocity = segment.measureState(time)
	result.target, _ = segment.measureState(time + result.duration)
	return result
}

// findStartContacts returns the hypotheses for the contact that started segment.
func (s *scene) findStartContacts(segment *TrajectorySegment) []*Contact {
	return s.extrapolateContacts(segment.arc.FirstTime(), -1, func(time float64) *Contact {
		return s.newContact(time, nil, segment)
	}, segment)
}

// findEndContacts returns the hypotheses for a contact that ended segment, after which the ball was not seen.
func (s *scene) findEndContacts(segment *TrajectorySegment) []*Contact {
	return s.extrapolateContacts(segment.arc.LastTime(), 1, func(time float64) *Contact {
		return s.newContact(time, segment, nil)
	}, segment)
}

// extrapolateContacts follows segment from seenTime, backward or forward by the sign of direction, and returns a contact
// for each step at which a player could reach the ball. The last contact is the nearest to the floor.
func (s *scene) extrapolateContacts(seenTime, direction float64, newContact func(float64) *Contact, segment *TrajectorySegment) []*Contact {
	const stepFrameCount, maxReachHeight = 2, 3.8
	const step = stepFrameCount * balltrack.FrameInterval
	var contacts []*Contact
	missCount := 0
	for elapsed := balltrack.FrameInterval / 2; ; elapsed += step {
		time := seenTime + direction*elapsed
		position := segment.GetPosition(time)
		isLast := elapsed > maxFlightDuration || segment.GetPosition(time+direction*step/2).Z < ballRadius
		if isLast || position.Z < maxReachHeight {
			contact := newContact(time)
			contact.occlusionProbability = math.Exp(balltrack.GetOcclusionScore(missCount))
			contacts = append(contacts, contact)
		}
		if isLast {
			return contacts
		}
		if imagePosition, _ := segment.calibration.Project(position); s.recording.IsObservable(time+direction*step/2, imagePosition) {
			missCount += stepFrameCount
		}
	}
}
