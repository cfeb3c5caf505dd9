package play

import (
	"slices"

	"rallyline/server/internal/analysis/balltrack"
	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/volleyball"
)

// buildRallies converts the best path of the lattice.
func (d *decoder) buildRallies() []Rally {
	posterior := d.computePosterior()
	var rallies []Rally
	var events []event
	for _, label := range d.graph.FindBiasedPath(d.getEndNode(), getRallyBonus) {
		if label.kind == noEvent || label.state.technique == tossTechnique {
			continue
		}
		if events = append(events, label); label.kind == deadBallEvent {
			rallies, events = appendRally(rallies, d.buildRally(events, posterior)), nil
		}
	}
	return rallies
}

// appendRally keeps rallies disjoint. An extrapolated start can precede the end of the previous rally, and then the less
// probable of the two is dropped.
func appendRally(rallies []Rally, rally Rally) []Rally {
	if len(rally.Actions) == 0 {
		return rallies
	}
	if len(rallies) == 0 {
		return []Rally{rally}
	}
	switch previous := rallies[len(rallies)-1]; {
	case previous.EndMs < rally.Actions[0].TimeMs:
		rally.StartMs = max(rally.StartMs, previous.EndMs)
		return append(rallies, rally)
	case previous.Confidence < rally.Confidence:
		return appendRally(rallies[:len(rallies)-1], rally)
	default:
		return rallies
	}
}

// getRallyBonus admits rallies down to a confidence of about 0.08, which the score of a whole match can still confirm.
func getRallyBonus(label event) float64 {
	const bonus = 2.5
	if label.kind == deadBallEvent {
		return bonus
	}
	return 0
}

// buildRally converts the events from a serve to the dead ball.
func (s *scene) buildRally(events []event, posterior posterior) Rally {
	unseenCount := slices.IndexFunc(events, func(touch event) bool { return touch.kind == touchEvent })
	startTime := events[unseenCount].contact.time - meanFlightDuration*float64(unseenCount)
	endTime := events[len(events)-1].contact.time
	realDuration := min(endTime, s.recording.Duration()) - max(startTime, 0)
	rally := Rally{
		StartMs:              s.recording.GetVideoTimeMs(startTime),
		EndMs:                s.recording.GetVideoTimeMs(endTime),
		IsStartVisible:       s.isOnVideo(startTime),
		IsEndVisible:         s.isOnVideo(endTime),
		HasGap:               s.recording.GetRecordedDuration(startTime, endTime) < realDuration-balltrack.FrameInterval/2,
		NearServeProbability: 0.5,
		Actions:              s.buildActions(events, posterior),
	}
	searched := interval{startTime - meanFlightDuration, endTime + meanFlightDuration}
	nearServeProbability, serveCount := posterior.compareHalves(searched, countServes)
	if rally.IsStartVisible {
		rally.NearServeProbability = nearServeProbability
	}
	nearWinProbability, deadBallCount := posterior.compareHalves(searched, s.getWinProbability)
	rally.NearWinProbability, rally.Confidence = nearWinProbability, min(max(serveCount, deadBallCount), 1)
	return rally
}

func countServes(e event, half camera.Half) float64 {
	if e.kind != deadBallEvent && e.state.hasAction(volleyball.ActionServe, half) {
		return 1
	}
	return 0
}

// isOnVideo reports whether time lies between the first and the last frame, within the precision of a contact's time.
func (s *scene) isOnVideo(time float64) bool {
	return time > -3*balltrack.FrameInterval && time < s.recording.Duration()
}
