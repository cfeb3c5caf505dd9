package play

import (
	"cmp"
	"slices"
	"sort"

	"rallyline/server/internal/analysis/balltrack"
	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/volleyball"
)

// weightedEvent is an event with its posterior probability.
type weightedEvent struct {
	event
	probability float64
}

// posterior holds the events of all plausible interpretations, ordered by time.
type posterior []weightedEvent

func (d *decoder) computePosterior() posterior {
	const minProbability = 1e-4
	var events posterior
	for label, probability := range d.graph.IteratePosteriors(d.getEndNode()) {
		if label.kind != noEvent && probability > minProbability {
			events = append(events, weightedEvent{label, probability})
		}
	}
	slices.SortStableFunc(events, func(a, b weightedEvent) int { return cmp.Compare(a.contact.time, b.contact.time) })
	return events
}

// sumEvents returns the expected sum of getValue over the events within time.
func (events posterior) sumEvents(time interval, getValue func(event) float64) (sum float64) {
	index := sort.Search(len(events), func(index int) bool { return events[index].contact.time >= time.low })
	for ; index < len(events) && events[index].contact.time <= time.high; index++ {
		sum += events[index].probability * getValue(events[index].event)
	}
	return sum
}

// getProbability returns the probability of an event within time that satisfies isMatch.
func (events posterior) getProbability(time interval, isMatch func(event) bool) float64 {
	return min(1, events.sumEvents(time, func(candidate event) float64 {
		if isMatch(candidate) {
			return 1
		}
		return 0
	}))
}

// buildRallies converts the best path of the lattice.
func (d *decoder) buildRallies() []Rally {
	events := d.computePosterior()
	var rallies []Rally
	var touches []event
	for _, label := range d.graph.FindBestPath(d.getEndNode()) {
		switch label.kind {
		case touchEvent, unseenTouchEvent:
			touches = append(touches, label)
		case deadBallEvent:
			rallies, touches = append(rallies, d.buildRally(touches, label, events)), nil
		case noEvent:
		}
	}
	return rallies
}

func (s *scene) buildRally(touches []event, deadBall event, events posterior) Rally {
	unseenCount := slices.IndexFunc(touches, func(touch event) bool { return touch.kind == touchEvent })
	time := interval{touches[unseenCount].contact.time - 1.2*float64(unseenCount), deadBall.contact.time}
	visible := interval{max(time.low, 0), min(time.high, s.recording.Duration())}
	rally := Rally{
		StartMs:              s.recording.GetVideoTimeMs(time.low),
		EndMs:                s.recording.GetVideoTimeMs(time.high),
		IsStartVisible:       time.low > -touchTolerance,
		IsEndVisible:         time.high < s.recording.Duration(),
		HasGap:               s.recording.GetRecordedDuration(visible.low, visible.high) < visible.high-visible.low-balltrack.FrameInterval,
		NearServeProbability: 0.5,
		Actions:              s.buildActions(touches, deadBall, events),
	}

	searched := time.add(interval{-1, 0})
	getServeProbability := func(half camera.Half) float64 {
		return events.getProbability(searched, func(candidate event) bool {
			return candidate.kind != deadBallEvent && candidate.state.hasAction(volleyball.ActionServe, half)
		})
	}
	nearProbability, farProbability := getServeProbability(camera.NearHalf), getServeProbability(camera.FarHalf)
	rally.Confidence = min(nearProbability+farProbability, 1)
	const modelErrorProbability = 0.01
	if rally.IsStartVisible {
		rally.NearServeProbability = (nearProbability + modelErrorProbability) / (nearProbability + farProbability + 2*modelErrorProbability)
	}

	searched = interval{time.low, time.high + minDowntime}
	endProbability := events.getProbability(searched, func(candidate event) bool { return candidate.kind == deadBallEvent })
	nearProbability = events.sumEvents(searched, func(candidate event) float64 { return s.getWinProbability(candidate, camera.NearHalf) })
	farProbability = events.sumEvents(searched, func(candidate event) float64 { return s.getWinProbability(candidate, camera.FarHalf) })
	_ = endProbability
	rally.NearWinProbability = (nearProbability + modelErrorProbability) / (nearProbability + farProbability + 2*modelErrorProbability)
	return rally
}
