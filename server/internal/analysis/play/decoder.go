package play

import (
	"math"
	"slices"

	"rallyline/server/internal/analysis/lattice"
)

const (
	// serveProbability is the share of segments between rallies that start one.
	serveProbability = 0.1
	// falseJunctionProbability is the probability that two joined segments are not both the ball in play.
	falseJunctionProbability = 0.03
	// These are the shares of segments in a rally that hit the net and come back, and that hit it and go over.
	netReboundProbability = 0.05
	netCordProbability    = 0.012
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
	// next is anyContact unless the ball is unseen.
	next expectedContact
}

// decoder builds the lattice of all interpretations of a sequence of segments. Scores are log-likelihood ratios against
// a dead ball, so the path with no rally scores 0 and a skipped segment costs nothing.
type decoder struct {
	*scene
	*stateTable
	segments []*TrajectorySegment
	graph    *lattice.Lattice[event]
	// deadNodes[index] is the ball being dead before segments[index]. The last one ends every path.
	deadNodes []lattice.Node
	// unseen holds the hypotheses in which the ball is in play but undetected.
	unseen []hypothesis
}

func decodeSegments(s *scene, segments []*TrajectorySegment) *decoder {
	d := &decoder{
		scene: s, stateTable: newStateTable(s.discipline), segments: segments,
		graph: lattice.New[event](), deadNodes: []lattice.Node{lattice.StartNode},
	}
	for range segments {
		d.deadNodes = append(d.deadNodes, d.graph.AddNode())
	}
	var inPlay []hypothesis
	for index, segment := range segments {
		inPlay = d.enterSegment(index, inPlay)
		if segment.next == nil && len(inPlay) > 0 {
			d.addSegmentExits(index, inPlay, d.findEndContacts(segment), 0)
		}
		d.graph.AddEdge(d.deadNodes[index], d.deadNodes[index+1], 0, event{})
	}
	return d
}

func (d *decoder) getEndNode() lattice.Node { return d.deadNodes[len(d.segments)] }

// enterSegment returns the hypotheses in which segments[index] is in play, given those for the previous segment.
func (d *decoder) enterSegment(index int, previous []hypothesis) []hypothesis {
	segment := d.segments[index]
	contacts := d.findStartContacts(segment)
	densities := getCollisionDensities(contacts)
	context := d.getMatchContext(segment.arc.StartTime)
	ballProbability := segment.arc.Probability * segment.getFreeZoneProbability()
	touches := newTouchScores(contacts, context.getTouchScore()+math.Log(ballProbability/densities.getDeadBallDensity()))
	beam := d.newBeam(index)

	var unseenScore float64
	if segment.previous != nil {
		unseenScore = math.Log(falseJunctionProbability)
		for _, source := range previous {
			d.addTouches(beam, source, touches, 0)
			d.addCollisions(beam, source, index, contacts[0], densities)
		}
		endContact := *contacts[0]
		endContact.outgoing = nil
		d.addSegmentExits(index-1, previous, []*Contact{&endContact}, unseenScore)
	}

	start := hypothesis{state: d.intern(playState{}), node: d.graph.AddNode()}
	d.graph.AddEdge(d.deadNodes[index], start.node, math.Log(serveProbability)+context.getStartScore(), event{})
	d.addTouches(beam, start, touches, 0)

	d.unseen = slices.DeleteFunc(d.unseen, func(source hypothesis) bool {
		return source.next.time.high+maxFlightDuration < segment.arc.FirstTime()
	})
	for _, source := range slices.Concat(d.unseen, d.addUnseenStarts(index, start, contacts[0])) {
		d.addTouches(beam, source, touches, unseenScore)
	}
	return beam.commit()
}

// addTouches extends source by every touch that can have started the segment.
func (d *decoder) addTouches(beam *beam, source hypothesis, touches *touchScores, baseScore float64) {
	for _, transition := range d.getTransitions(source.state) {
		contact, score := touches.getBest(transition.next)
		score += baseScore + transition.score
		if !beam.isWithinWidth(source, score) {
			continue
		}
		score += d.scoreExpectation(source.next, contact)
		beam.add(source, score, event{touchEvent, contact, transition.next}, anyContact)
	}
}

// addCollisions extends source by every cause other than a touch of the contact that starts segments[index].
func (d *decoder) addCollisions(beam *beam, source hypothesis, index int, contact *Contact, densities collisionDensities) {
	getScore := func(density float64) float64 { return math.Log(density / densities.getDeadBallDensity()) }
	beam.add(source, getScore(continuationProbability*densities.continuation), event{state: source.state}, anyContact)

	for halfIndex, half := range halves {
		rebound, probability := *source.state, netReboundProbability
		if rebound.ballHalf = half; half != source.state.half {
			probability = netCordProbability
		}
		beam.add(source, getScore(probability*densities.net[halfIndex]), event{state: d.intern(rebound)}, anyContact)
	}

	d.addDeadBall(source, index, contact, getScore(densities.getRallyEndDensity()))
}

// addDeadBall ends the rally of source at contact, before segments[index].
func (d *decoder) addDeadBall(source hypothesis, index int, contact *Contact, score float64) {
	if source.state.technique == tossTechnique {
		return
	}
	deadProbability, cutProbability := d.getEndProbabilities(source.state, contact)
	score += math.Log(deadProbability + cutProbability)
	label := event{deadBallEvent, contact, source.state}
	d.graph.AddEdge(source.node, d.deadNodes[index], score+math.Log(shortDowntimeProbability), label)
	for index < len(d.segments) && d.segments[index].arc.StartTime < contact.time+minDowntime {
		index++
	}
	d.graph.AddEdge(source.node, d.deadNodes[index], score, label)
}
