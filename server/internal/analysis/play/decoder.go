package play

import (
	"math"
	"slices"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/lattice"
	"rallyline/server/internal/volleyball"
)

const (
	// serveProbability is the share of segments between rallies that are serves.
	serveProbability = 0.1
	// beamWidth is how far a hypothesis may score under the best one at its segment.
	beamWidth = 12
	// maxUnseenTouchCount is the number of consecutive touches whose motion may go undetected.
	maxUnseenTouchCount = 3
	// falseJunctionProbability is the probability that two joined segments are not both the ball in play.
	falseJunctionProbability = 0.03
	// minDowntime is the time from a dead ball to the next serve, which only an edited video undercuts.
	minDowntime              = 5
	shortDowntimeProbability = 0.005
)

type eventKind uint8

const (
	noEvent eventKind = iota
	touchEvent
	// unseenTouchEvent is a touch that only the grammar implies. Its contact is the nearest seen one.
	unseenTouchEvent
	deadBallEvent
)

// event labels an edge of the lattice.
type event struct {
	kind    eventKind
	contact *Contact
	// state is the state after a touch, or the last state of a rally.
	state *playState
}

// hypothesis is a state of play with the lattice node that collects the paths to it.
type hypothesis struct {
	state *playState
	node  lattice.Node
	// nextContactTime is when the next touch is due. It is set while the ball is unseen.
	nextContactTime interval
}

type transition struct {
	next  *playState
	score float64
}

// decoder builds the lattice of all interpretations of a sequence of segments. Scores are log-likelihood ratios against
// a dead ball, so the path with no rally scores 0 and a skipped segment costs nothing.
type decoder struct {
	*scene
	graph *lattice.Lattice[event]
	// deadNodes[index] is the ball being dead before segments[index]. The last one ends every path.
	deadNodes []lattice.Node
	segments  []*TrajectorySegment
	// unseen holds the hypotheses in which the ball is in play but undetected.
	unseen      []hypothesis
	transitions map[*playState][]transition
	states      map[playState]*playState
}

func decodeSegments(s *scene, segments []*TrajectorySegment) *decoder {
	d := &decoder{
		scene: s, graph: lattice.New[event](), deadNodes: []lattice.Node{lattice.StartNode}, segments: segments,
		transitions: map[*playState][]transition{}, states: map[playState]*playState{},
	}
	for range segments {
		d.deadNodes = append(d.deadNodes, d.graph.AddNode())
	}
	var inPlay []hypothesis
	for index := range segments {
		inPlay = d.enterSegment(index, inPlay)
		d.leaveSegment(index, inPlay)
		d.graph.AddEdge(d.deadNodes[index], d.deadNodes[index+1], 0, event{})
	}
	return d
}

func (d *decoder) getEndNode() lattice.Node { return d.deadNodes[len(d.segments)] }

func (d *decoder) internState(state playState) *playState {
	if d.states[state] == nil {
		d.states[state] = new(state)
	}
	return d.states[state]
}

func (d *decoder) getTransitions(state *playState) []transition {
	transitions, ok := d.transitions[state]
	if !ok {
		for next, probability := range state.iterateSuccessors(d.discipline) {
			transitions = append(transitions, transition{d.internState(next), math.Log(probability)})
		}
		d.transitions[state] = transitions
	}
	return transitions
}

// enterSegment returns the hypotheses in which segments[index] is in play, given those for the previous segment.
func (d *decoder) enterSegment(index int, previous []hypothesis) []hypothesis {
	segment := d.segments[index]
	beam := d.newBeam(d.graph.GetTotalScore(d.deadNodes[index]))
	contacts := d.findStartContacts(segment)
	deadBallDensity, entryProbability := 0.0, 1.0
	for _, contact := range contacts {
		deadBallDensity = max(deadBallDensity, contact.occlusionProbability*getHandlingDensity(contact))
	}
	starts := d.findRallyStarts(index, contacts[0])
	if segment.previous != nil {
		contact := d.newContact(segment.arc.StartTime, segment.previous, segment)
		densities := getCollisionDensities(contact)
		deadBallDensity, entryProbability = densities.getDeadBallDensity(), falseJunctionProbability
		touches := newTouchScores([]*Contact{contact}, 1/deadBallDensity)
		for _, source := range slices.Concat(previous, starts) {
			d.addTouches(beam, source, touches)
		}
		for _, source := range previous {
			d.addCollisions(beam, source, index, contact, densities)
		}
	}
	touches := newTouchScores(contacts, entryProbability/deadBallDensity)
	d.unseen = slices.DeleteFunc(d.unseen, func(source hypothesis) bool {
		return source.nextContactTime.high+maxFlightDuration < segment.arc.FirstTime()
	})
	for _, source := range slices.Concat(d.unseen, starts) {
		d.addTouches(beam, source, touches)
	}
	return beam.commit()
}

// findRallyStarts returns the hypotheses in which no earlier segment belongs to the rally of segments[index].
func (d *decoder) findRallyStarts(index int, contact *Contact) []hypothesis {
	start := hypothesis{state: d.internState(playState{}), node: d.graph.AddNode()}
	d.graph.AddEdge(d.deadNodes[index], start.node, math.Log(serveProbability*d.getFormationProbability(contact.time)), event{})
	starts, level := []hypothesis{start}, []hypothesis{start}
	for touchCount := range maxUnseenTouchCount + 1 {
		const meanDuration = 1.3
		endTime := contact.time - float64(touchCount)*meanDuration
		level = d.addUnseenTouches(level, contact, interval{endTime - meanDuration, endTime}, d.graph.GetTotalScore(d.deadNodes[index]))
		starts = append(starts, level...)
	}
	return starts
}

// addTouches extends source by every touch that can have started the segment.
func (d *decoder) addTouches(beam *beam, source hypothesis, touches *touchScores) {
	const timeDeviation = 0.15
	for _, transition := range d.getTransitions(source.state) {
		contact, score := touches.getBest(transition.next)
		score += transition.score
		if !beam.isWithinWidth(source, score) {
			continue
		}
		if source.nextContactTime != (interval{}) {
			score += math.Log(source.nextContactTime.getProbability(measurement{contact.time, timeDeviation}))
		}
		beam.add(source, score, event{touchEvent, contact, transition.next}, interval{})
	}
}

// addCollisions extends source by every cause of contact other than a touch.
func (d *decoder) addCollisions(beam *beam, source hypothesis, index int, contact *Contact, densities collisionDensities) {
	deadBallDensity := densities.getDeadBallDensity()
	beam.add(source, math.Log(0.1*densities.continuation/deadBallDensity), event{state: source.state}, interval{})

	rebound := *source.state
	rebound.ballHalf = camera.GetHalf(contact.launch.target.getValue())
	beam.add(source, math.Log(0.03*densities.net/deadBallDensity), event{state: d.internState(rebound)}, interval{})

	d.addDeadBall(source, index, contact, (0.85*densities.floor+0.15*densities.handling)/deadBallDensity)
}

// addDeadBall ends the rally of source at contact. The next rally can start after segments[index].
func (d *decoder) addDeadBall(source hypothesis, index int, contact *Contact, likelihoodRatio float64) {
	endProbability := source.state.getEndProbability()
	if contact.time > d.recording.Duration() {
		endProbability = 1
	}
	score, label := math.Log(endProbability*likelihoodRatio), event{deadBallEvent, contact, source.state}
	nextIndex := index + 1
	for nextIndex < len(d.segments) && d.segments[nextIndex].arc.StartTime < contact.time+minDowntime {
		nextIndex++
	}
	d.graph.AddEdge(source.node, d.deadNodes[nextIndex], score, label)
	if nextIndex > index+1 {
		d.graph.AddEdge(source.node, d.deadNodes[index+1], score+math.Log(shortDowntimeProbability), label)
	}
}

// leaveSegment adds the hypotheses in which the ball goes undetected after segments[index].
func (d *decoder) leaveSegment(index int, inPlay []hypothesis) {
	if len(inPlay) == 0 {
		return
	}
	segment := d.segments[index]
	exitProbability := 1.0
	if segment.next != nil {
		exitProbability = falseJunctionProbability
	}
	contacts := d.findEndContacts(segment)
	landing := contacts[len(contacts)-1]
	bestScore := d.graph.GetTotalScore(d.deadNodes[index])
	for _, source := range inPlay {
		bestScore = max(bestScore, d.graph.GetTotalScore(source.node))
	}

	untouched, touched := d.newBeam(bestScore), d.newBeam(bestScore)
	touches := newTouchScores(contacts, exitProbability)
	for _, source := range inPlay {
		d.addDeadBall(source, index, landing, exitProbability*landing.occlusionProbability)
		const missedJunctionProbability = 0.2
		untouched.add(source, math.Log(exitProbability*missedJunctionProbability), event{state: source.state},
			interval{min(contacts[0].time, landing.time-0.5) - 0.1, landing.time + 0.1})
		for _, transition := range d.getTransitions(source.state) {
			contact, score := touches.getBest(transition.next)
			technique := transition.next.technique
			nextTime := technique.duration.add(interval{contact.time, contact.time})
			score += transition.score + getMissScore(technique, d.getRecordedRatio(interval{contact.time, nextTime.getMidpoint()}))
			touched.add(source, score, event{touchEvent, contact, transition.next}, nextTime)
		}
	}
	d.unseen = append(d.unseen, untouched.commit()...)
	level := touched.commit()
	for _, source := range level {
		d.addDeadBall(source, index, &Contact{time: source.nextContactTime.getMidpoint()}, 1)
	}
	d.unseen = append(d.unseen, level...)
	for touchCount := 1; touchCount < maxUnseenTouchCount; touchCount++ {
		const meanDuration = 1.3
		startTime := contacts[0].time + float64(touchCount)*meanDuration
		level = d.addUnseenTouches(level, landing, interval{startTime, startTime + meanDuration}, bestScore)
		d.unseen = append(d.unseen, level...)
	}
}

// addUnseenTouches extends sources by one touch whose motion, at about flightTime, was not detected.
func (d *decoder) addUnseenTouches(sources []hypothesis, nearest *Contact, flightTime interval, bestScore float64) []hypothesis {
	beam, recordedRatio := d.newBeam(bestScore), d.getRecordedRatio(flightTime)
	for _, source := range sources {
		for _, transition := range d.getTransitions(source.state) {
			technique, nextTime := transition.next.technique, source.nextContactTime
			if nextTime != (interval{}) {
				nextTime = nextTime.add(technique.duration)
			}
			score := transition.score + getMissScore(technique, recordedRatio)
			beam.add(source, score, event{unseenTouchEvent, nearest, transition.next}, nextTime)
		}
	}
	return beam.commit()
}

func (s *scene) getRecordedRatio(time interval) float64 {
	return s.recording.GetRecordedDuration(time.low, time.high) / (time.high - time.low)
}

// getMissScore returns the log probability that no segment is found after a touch, when the video holds recordedRatio
// of its duration. Attacks are blurred and short; serves and uncontrolled passes can stay outside the frame.
func getMissScore(technique *technique, recordedRatio float64) float64 {
	if technique.actionType == volleyball.ActionAttack || technique.endProbability > 0.5 {
		return -2.3 * recordedRatio
	}
	return -3.5 * recordedRatio
}
