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
	for _, label := range d.graph.FindBestPath(d.getEndNode()) {
		if label.kind == noEvent || label.state.technique == tossTechnique {
			continue
		}
		if events = append(events, label); label.kind == deadBallEvent {
			rallies, events = append(rallies, d.buildRally(events, posterior)), nil
		}
	}
	return rallies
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
	rally.Confidence = min(serveCount, 1)
	rally.NearWinProbability, _ = posterior.compareHalves(searched, s.getWinProbability)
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
