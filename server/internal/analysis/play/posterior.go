package play

import (
	"cmp"
	"slices"
	"sort"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/volleyball"
)

// modelErrorProbability is the probability that the truth is none of the lattice's interpretations.
const modelErrorProbability = 0.02

type weightedEvent struct {
	event
	probability float64
}

// posterior holds the events of all plausible interpretations with their probabilities, ordered by time.
type posterior []weightedEvent

func (d *decoder) computePosterior() posterior {
	const minProbability = 1e-5
	var events posterior
	for label, probability := range d.graph.IteratePosteriors(d.getEndNode()) {
		if label.kind != noEvent && probability > minProbability {
			events = append(events, weightedEvent{label, probability})
		}
	}
	slices.SortStableFunc(events, func(a, b weightedEvent) int { return cmp.Compare(a.contact.time, b.contact.time) })
	return events
}

func (events posterior) selectEvents(time interval) posterior {
	countBefore := func(time float64) int {
		return sort.Search(len(events), func(index int) bool { return events[index].contact.time >= time })
	}
	return events[countBefore(time.low):countBefore(time.high)]
}

// getActionProbability returns the probability of an action of actionType in half within time.
func (events posterior) getActionProbability(time interval, actionType volleyball.ActionType, half camera.Half) (probability float64) {
	for _, candidate := range events.selectEvents(time) {
		if candidate.kind == touchEvent && candidate.state.hasAction(actionType, half) {
			probability += candidate.probability
		}
	}
	return min(probability, 1) * (1 - modelErrorProbability)
}

// compareHalves sums getValue over the events within time. It returns the near half's share and the sum of both halves.
func (events posterior) compareHalves(time interval, getValue func(event, camera.Half) float64) (nearShare, total float64) {
	var near, far float64
	for _, candidate := range events.selectEvents(time) {
		near += candidate.probability * getValue(candidate.event, camera.NearHalf)
		far += candidate.probability * getValue(candidate.event, camera.FarHalf)
	}
	return (near + modelErrorProbability/2) / (near + far + modelErrorProbability), near + far
}
