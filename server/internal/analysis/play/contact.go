package play

import (
	"cmp"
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
	imagePosition        r2.Vec
	// flightDuration is the time from the contact to the target of its samples.
	flightDuration float64
	// samples lie along the camera's ray, since the image leaves the range uncertain. Their weights sum to 1.
	samples []contactSample
}

// contactSample is a contact at one range. velocity and target are set when the contact has an outgoing segment.
type contactSample struct {
	weight                     float64
	position, velocity, target vectorMeasurement
	reach                      reachEvidence
}

// getSegment returns the segment that gives the contact's position.
func (contact *Contact) getSegment() *TrajectorySegment {
	return cmp.Or(contact.incoming, contact.outgoing)
}

func (s *scene) newContact(time float64, incoming, outgoing *TrajectorySegment) *Contact {
	contact := &Contact{time: time, incoming: incoming, outgoing: outgoing, occlusionProbability: 1}
	segment := contact.getSegment()
	contact.imagePosition, _ = segment.calibration.Project(segment.GetPosition(time))

	const minSpacing, maxStandardError = 0.7, 3.7
	estimate := segment.estimateRange(time)
	rangeDeviation := math.Sqrt(estimate.variance)
	spacing := max(0.9*rangeDeviation, minSpacing)
	maxStep := math.Floor(maxStandardError * rangeDeviation / spacing)
	position := segment.newSampler(estimate, spacing).samplePosition(time)
	var velocity, target sampledVector
	if outgoing != nil {
		contact.flightDuration = outgoing.getTargetTime(time) - time
		sampler := outgoing.newSampler(estimate, spacing)
		velocity, target = sampler.sampleVelocity(time), sampler.samplePosition(time+contact.flightDuration)
	}
	contact.samples = make([]contactSample, 0, int(2*maxStep+1))
	rangeError := measurement{0, rangeDeviation / spacing}
	totalWeight := newSymmetricInterval(maxStep + 0.5).getProbability(rangeError)
	for step := -maxStep; step <= maxStep; step++ {
		contact.samples = append(contact.samples, contactSample{
			weight:   interval{step - 0.5, step + 0.5}.getProbability(rangeError) / totalWeight,
			position: position.getSample(step), velocity: velocity.getSample(step), target: target.getSample(step),
		})
	}
	s.measureReach(contact)
	return contact
}

// sampledVector is a measurement as a linear function of the number of steps along the camera's ray.
type sampledVector struct {
	mean, step, deviation r3.Vec
}

func newSampledVector(mean, nextSample, fitDeviation, modelDeviation r3.Vec) sampledVector {
	step := r3.Sub(nextSample, mean)
	combine := func(step, fit, model float64) float64 { return math.Sqrt(step*step/8 + fit*fit + model*model) }
	return sampledVector{mean, step, r3.Vec{
		X: combine(step.X, fitDeviation.X, modelDeviation.X),
		Y: combine(step.Y, fitDeviation.Y, modelDeviation.Y),
		Z: combine(step.Z, fitDeviation.Z, modelDeviation.Z),
	}}
}

func (vector sampledVector) getSample(stepCount float64) vectorMeasurement {
	return newVectorMeasurement(r3.Add(vector.mean, r3.Scale(stepCount, vector.step)), vector.deviation)
}

// rangeSampler holds a segment given the mean range of a contact, and given a range that is one step longer.
type rangeSampler struct {
	mean, shifted TrajectorySegment
}

func (segment *TrajectorySegment) newSampler(estimate rangeEstimate, spacing float64) *rangeSampler {
	sampler := &rangeSampler{*segment, *segment}
	sampler.mean.ObservePosition(estimate.time, estimate.ray, estimate.mean, 0)
	sampler.shifted.ObservePosition(estimate.time, estimate.ray, estimate.mean+spacing, 0)
	return sampler
}

func (sampler *rangeSampler) samplePosition(time float64) sampledVector {
	deviation, _ := sampler.shifted.GetDeviations(time)
	return newSampledVector(sampler.mean.GetPosition(time), sampler.shifted.GetPosition(time), deviation, sampler.mean.getCameraDeviation())
}

func (sampler *rangeSampler) sampleVelocity(time float64) sampledVector {
	_, deviation := sampler.shifted.GetDeviations(time)
	return newSampledVector(sampler.mean.GetVelocity(time), sampler.shifted.GetVelocity(time), deviation, r3.Vec{X: 0.5, Y: 0.5, Z: 0.5})
}

// getCameraDeviation returns the error that the calibration adds to every position.
func (segment *TrajectorySegment) getCameraDeviation() r3.Vec {
	if segment.isCalibrated {
		return r3.Vec{X: 0.4, Y: 0.35, Z: 0.13}
	}
	return r3.Vec{X: 1, Y: 1, Z: 0.25}
}

// getTargetTime returns the time of the next contact after startTime, or else when a player could last pass the ball.
func (segment *TrajectorySegment) getTargetTime(startTime float64) float64 {
	const passHeight, minDuration, minVelocityChange = 0.9, 0.15, 4
	if next := segment.next; next != nil {
		nextTime := next.arc.StartTime
		if r3.Norm(r3.Sub(next.GetVelocity(nextTime), segment.GetVelocity(nextTime))) > minVelocityChange {
			return max(nextTime, startTime+minDuration)
		}
	}
	return max(segment.getDescentTime(segment.arc.LastTime(), passHeight), startTime+minDuration)
}

// findStartContacts returns the hypotheses for the contact that started segment.
func (s *scene) findStartContacts(segment *TrajectorySegment) []*Contact {
	if segment.previous != nil {
		return []*Contact{s.newContact(segment.arc.StartTime, segment.previous, segment)}
	}
	return s.extrapolateContacts(nil, segment)
}

// findEndContacts returns the hypotheses for a contact that ended segment, after which the ball was not seen.
func (s *scene) findEndContacts(segment *TrajectorySegment) []*Contact {
	return s.extrapolateContacts(segment, nil)
}

// extrapolateContacts follows incoming forward or outgoing backward, whichever is not nil, and returns a contact for each
// step at which a player could reach the ball. The last contact is the nearest to the floor.
func (s *scene) extrapolateContacts(incoming, outgoing *TrajectorySegment) []*Contact {
	const stepFrameCount, maxReachHeight = 2, 4.2
	segment := cmp.Or(incoming, outgoing)
	seenTime, step := segment.arc.LastTime(), stepFrameCount*balltrack.FrameInterval
	if incoming == nil {
		seenTime, step = segment.arc.FirstTime(), -step
	}
	var contacts []*Contact
	missCount := 0
	for time := seenTime + step/4; ; time += step {
		position := segment.GetPosition(time)
		isLast := math.Abs(time-seenTime) > maxFlightDuration || segment.GetPosition(time+step/2).Z < ballRadius
		if isLast || position.Z < maxReachHeight || len(contacts) == 0 {
			contact := s.newContact(time, incoming, outgoing)
			contact.occlusionProbability = math.Exp(balltrack.GetOcclusionScore(missCount))
			contacts = append(contacts, contact)
		}
		if isLast {
			return contacts
		}
		if imagePosition, _ := segment.calibration.Project(position); s.recording.IsObservable(time+step/2, imagePosition) {
			missCount += stepFrameCount
		}
	}
}
