package play

import (
	"math"

	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/balltrack"
	"rallyline/server/internal/volleyball"
)

const (
	// maxUnseenTouchCount is the number of consecutive touches whose motion may go undetected.
	maxUnseenTouchCount = 3
	// meanFlightDuration is the usual time between two touches.
	meanFlightDuration = 1.25
	// missedJunctionProbability is the probability that consecutive segments of the ball are not joined.
	missedJunctionProbability = 0.5
)

// expectedContact constrains the touch at which an unseen ball reappears.
type expectedContact struct {
	time interval
	// minTime keeps the touches in order, whereas time has soft limits.
	minTime float64
	// lostArc is the motion that the ball still follows, or nil after a further touch.
	lostArc *balltrack.Arc
}

// anyContact sets no constraint.
var anyContact expectedContact

// postpone returns the expectation after one more touch, whose motion lasts for duration.
func (expected expectedContact) postpone(duration interval) expectedContact {
	if expected == anyContact {
		return anyContact
	}
	return expectedContact{time: interval{expected.time.low + duration.low, expected.time.high + duration.high}, minTime: expected.minTime}
}

// scoreExpectation returns the log probability that the ball reappears at contact.
func (s *scene) scoreExpectation(expected expectedContact, contact *Contact) float64 {
	if expected == anyContact {
		return 0
	}
	if contact.time <= expected.minTime {
		return math.Inf(-1)
	}
	const timeDeviation = 0.15
	score := math.Log(expected.time.getProbability(measurement{contact.time, timeDeviation}))
	if arc := expected.lostArc; arc != nil {
		const maxDistance = 2
		scale := contact.outgoing.calibration.GetScale(contact.outgoing.GetPosition(contact.time))
		distance := r2.Norm(r2.Sub(arc.GetPosition(contact.time), contact.imagePosition)) / scale
		deviation := 0.5 + math.Abs(contact.time-arc.LastTime())
		score += math.Log(newSymmetricInterval(maxDistance).getProbability(measurement{distance, deviation}))
		score += balltrack.GetOcclusionScore(s.recording.CountObservableFrames(&arc.Curve, arc.LastTime(), contact.time))
	}
	return score
}

// addSegmentExits adds what can follow segments[index] when no joined segment does: a landing, a touch that starts a
// later segment, or touches whose motion goes undetected. contacts are the hypotheses for the segment's end.
func (d *decoder) addSegmentExits(index int, inPlay []hypothesis, contacts []*Contact, baseScore float64) {
	landing, landingProbability := findLanding(contacts)
	untouched, expected := d.newBeam(index, inPlay...), expectContactBeforeFloor(d.segments[index])
	for _, source := range inPlay {
		d.addDeadBall(source, index+1, landing, baseScore+math.Log(landingProbability))
		untouched.add(source, baseScore+math.Log(missedJunctionProbability), event{state: source.state}, expected)
	}
	d.unseen = append(d.unseen, untouched.commit()...)

	touched := d.addFinalTouches(d.newBeam(index, inPlay...), inPlay, newTouchScores(contacts, baseScore))
	for _, source := range touched {
		d.addDeadBall(source, index+1, &Contact{time: source.next.time.getMidpoint()}, 0)
	}
	d.unseen = append(d.unseen, touched...)
	for touchCount := 1; touchCount < maxUnseenTouchCount; touchCount++ {
		flightTime := interval{0, meanFlightDuration}.shift(contacts[0].time + float64(touchCount)*meanFlightDuration)
		touched = d.addUnseenTouches(d.newBeam(index, inPlay...), touched, contacts[0], d.getRecordedRatio(flightTime))
		d.unseen = append(d.unseen, touched...)
	}
}

func expectContactBeforeFloor(segment *TrajectorySegment) expectedContact {
	// An arc can grow past its contact by up to maxOverrun.
	const maxOverrun, floorMargin = 0.3, 0.1
	lastTime := segment.arc.LastTime()
	return expectedContact{
		time:    interval{lastTime - maxOverrun, segment.getDescentTime(lastTime, 0) + floorMargin},
		minTime: max(lastTime-maxOverrun, segment.arc.StartTime+minTouchInterval),
		lostArc: segment.arc.Arc,
	}
}

// addFinalTouches extends sources by a touch that is seen at the end of their segment, but whose motion is not.
func (d *decoder) addFinalTouches(beam *beam, sources []hypothesis, touches *touchScores) []hypothesis {
	// A segment needs about detectionDuration of video.
	const detectionDuration = 0.4
	for _, source := range sources {
		for _, transition := range d.getTransitions(source.state) {
			contact, score := touches.getBest(transition.next)
			technique := transition.next.technique
			score += transition.score + getMissScore(technique)*d.getRecordedRatio(interval{0, detectionDuration}.shift(contact.time))
			expected := expectedContact{time: technique.duration.shift(contact.time), minTime: contact.time + minTouchInterval}
			beam.add(source, score, event{touchEvent, contact, transition.next}, expected)
		}
	}
	return beam.commit()
}

// addUnseenStarts returns the hypotheses in which the serve, and possibly more touches, went undetected before contact.
func (d *decoder) addUnseenStarts(index int, start hypothesis, contact *Contact) []hypothesis {
	// Few videos begin in mid-rally, so a touch before the first frame has a part of the cost of a missed one.
	const minRecordedRatio = 0.2
	var starts []hypothesis
	touched := []hypothesis{start}
	for touchCount := range maxUnseenTouchCount + 1 {
		flightTime := interval{-meanFlightDuration, 0}.shift(contact.time - float64(touchCount)*meanFlightDuration)
		touched = d.addUnseenTouches(d.newBeam(index), touched, contact, max(d.getRecordedRatio(flightTime), minRecordedRatio))
		starts = append(starts, touched...)
	}
	return starts
}

// addUnseenTouches extends sources by one undetected touch. The video holds recordedRatio of the motion after it.
func (d *decoder) addUnseenTouches(beam *beam, sources []hypothesis, nearest *Contact, recordedRatio float64) []hypothesis {
	for _, source := range sources {
		for _, transition := range d.getTransitions(source.state) {
			if technique := transition.next.technique; technique != tossTechnique {
				score := transition.score + getMissScore(technique)*recordedRatio
				beam.add(source, score, event{unseenTouchEvent, nearest, transition.next}, source.next.postpone(technique.duration))
			}
		}
	}
	return beam.commit()
}

// getRecordedRatio returns the share of time that is on the video.
func (s *scene) getRecordedRatio(time interval) float64 {
	return s.recording.GetRecordedDuration(time.low, time.high) / time.getWidth()
}

// getMissScore returns the log probability that no segment is found after a touch on the video. Attacks are blurred and
// short, and an uncontrolled ball stays low among the players.
func getMissScore(technique *technique) float64 {
	if technique.actionType == volleyball.ActionAttack || technique.endProbability > 0.5 {
		return math.Log(0.1)
	}
	return math.Log(0.03)
}
