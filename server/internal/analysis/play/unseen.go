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

// scoreExpectation returns the log probability that the ball reappears at contact, or 0 when nothing is expected.
func (s *scene) scoreExpectation(expected expectedContact, contact *Contact) float64 {
	if expected == (expectedContact{}) {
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

// loseBall adds what can follow segments[index] when no joined segment does: a landing, a touch that starts a later
// segment, or touches whose motion goes undetected. contacts are the hypotheses for the segment's end.
func (d *decoder) loseBall(index int, inPlay []hypothesis, contacts []*Contact, baseScore float64) {
	segment := d.segments[index]
	landing, landingProbability := findLanding(contacts)
	fallTime := interval{segment.arc.LastTime() - 0.3, segment.getDescentTime(segment.arc.LastTime(), 0) + 0.1}
	untouched, touched := d.newBeam(index, inPlay...), d.newBeam(index, inPlay...)
	touches := newTouchScores(contacts, baseScore)
	for _, source := range inPlay {
		d.addDeadBall(source, index+1, landing, baseScore+math.Log(landingProbability+0.2))
		untouched.add(source, baseScore+math.Log(missedJunctionProbability), event{state: source.state}, expectedContact{fallTime, max(fallTime.low, segment.arc.StartTime+blockDelay), segment.arc.Arc})
		for _, transition := range d.getTransitions(source.state) {
			contact, score := touches.getBest(transition.next)
			if score += transition.score; touched.isWithinWidth(source, score) {
				// A segment needs about detectionTime of video.
				const detectionTime = 0.4
				technique := transition.next.technique
				score += getMissScore(technique) * d.getRecordedRatio(interval{contact.time, contact.time + detectionTime})
				touched.add(source, score, event{touchEvent, contact, transition.next}, expectedContact{time: technique.duration.shift(contact.time), minTime: contact.time + blockDelay})
			}
		}
	}
	d.unseen = append(d.unseen, untouched.commit()...)

	hypotheses := touched.commit()
	for _, source := range hypotheses {
		d.addDeadBall(source, index+1, &Contact{time: source.next.time.low + 0.2}, 0)
	}
	d.unseen = append(d.unseen, hypotheses...)
	for touchCount := 1; touchCount < maxUnseenTouchCount; touchCount++ {
		hypotheses = d.addUnseenTouches(d.newBeam(index, inPlay...), hypotheses, contacts[0], touchCount)
		d.unseen = append(d.unseen, hypotheses...)
	}
}

// addUnseenStarts returns the hypotheses in which the serve, and possibly more touches, went undetected before contact.
func (d *decoder) addUnseenStarts(index int, start hypothesis, contact *Contact) []hypothesis {
	var starts []hypothesis
	hypotheses := []hypothesis{start}
	for touchCount := 1; touchCount <= maxUnseenTouchCount+1; touchCount++ {
		hypotheses = d.addUnseenTouches(d.newBeam(index), hypotheses, contact, -touchCount)
		starts = append(starts, hypotheses...)
	}
	return starts
}

// addUnseenTouches extends sources by one undetected touch, which is touchOffset touches after contact.
func (d *decoder) addUnseenTouches(beam *beam, sources []hypothesis, contact *Contact, touchOffset int) []hypothesis {
	recordedRatio := d.getRecordedRatio(interval{0, meanFlightDuration}.shift(contact.time + float64(touchOffset)*meanFlightDuration))
	if touchOffset < 0 {
		recordedRatio = max(recordedRatio, 0.2)
	}
	for _, source := range sources {
		for _, transition := range d.getTransitions(source.state) {
			technique, nextTime := transition.next.technique, source.next.time
			if technique == tossTechnique {
				continue
			}
			if nextTime != (interval{}) {
				nextTime = interval{nextTime.low + technique.duration.low, nextTime.high + technique.duration.high}
			}
			beam.add(source, transition.score+getMissScore(technique)*recordedRatio, event{unseenTouchEvent, contact, transition.next}, expectedContact{time: nextTime, minTime: source.next.minTime})
		}
	}
	return beam.commit()
}

// getRecordedRatio returns the share of time that is on the video.
func (s *scene) getRecordedRatio(time interval) float64 {
	return s.recording.GetRecordedDuration(time.low, time.high) / (time.high - time.low)
}

// getMissScore returns the log probability that no segment is found after a touch on the video. Attacks are blurred and
// short, and an uncontrolled ball stays low among the players.
func getMissScore(technique *technique) float64 {
	if technique.actionType == volleyball.ActionAttack || technique.endProbability > 0.5 {
		return -2.3
	}
	return -3.5
}
