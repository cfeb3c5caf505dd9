package evidence

import (
	"cmp"
	"math"
	"slices"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/play"
	"rallyline/server/internal/analysis/tracking"
	"rallyline/server/internal/volleyball"
)

const (
	// minServeWaitMs is the least time that a server spends behind the end line.
	minServeWaitMs = 2000
	// serveSeparationMs is the least time between a serve and any other rally.
	serveSeparationMs = 4000
	unseenServeMs     = 1500
	// unseenServeConfidence keeps the candidate out of the match unless the rhythm or the score calls for it.
	unseenServeConfidence = 0.3
)

// addUnseenServes adds a candidate wherever the teams lined up and a player left the service zone, but no ball was
// tracked. The short flight of a serve into the net is easily lost, and every lost rally is a wrong score.
func addUnseenServes(input play.Input, rallies []play.Rally) []play.Rally {
	rallies = slices.Clone(rallies)
	for _, track := range input.Tracks {
		for _, sample := range findServiceZoneExits(track, input.Timeline) {
			isNearby := func(rally play.Rally) bool {
				return rally.StartMs-serveSeparationMs < sample.TimeMs && sample.TimeMs < rally.EndMs+serveSeparationMs
			}
			if !slices.ContainsFunc(rallies, isNearby) && isServeFormation(input, sample.TimeMs, track.Half) {
				rallies = append(rallies, newUnseenServe(track, sample))
			}
		}
	}
	slices.SortStableFunc(rallies, func(first, second play.Rally) int { return cmp.Compare(first.StartMs, second.StartMs) })
	return rallies
}

// findServiceZoneExits returns the last sample of each stay behind an end line.
func findServiceZoneExits(track *tracking.Track, timeline camera.Timeline) []tracking.Sample {
	// Both depths are measured into the court, and differ by more than the noise of a position.
	const maxStayDepthMeters, minExitDepthMeters = 0.2, 1.2
	var exits, stay []tracking.Sample
	endStay := func() {
		if last := len(stay) - 1; last > 0 && stay[last].TimeMs-stay[0].TimeMs >= minServeWaitMs {
			exits = append(exits, stay[last])
		}
		stay = nil
	}
	for _, sample := range track.Samples {
		calibration := timeline.GetCalibration(sample.TimeMs)
		if !sample.HasPosition || calibration == nil || math.Abs(sample.Position.X) > calibration.Court.HalfWidth {
			continue
		}
		if depth := calibration.Court.HalfLength - math.Abs(sample.Position.Y); depth < maxStayDepthMeters {
			stay = append(stay, sample)
		} else if depth > minExitDepthMeters {
			endStay()
		}
	}
	endStay()
	return exits
}

// isServeFormation reports whether, at timeMs, the team in servingHalf has players at the net and its opponents wait to pass.
func isServeFormation(input play.Input, timeMs int, servingHalf camera.Half) bool {
	const minPasserCount = 2
	var blockerCount, passerCount int
	for _, track := range tracking.SelectTracks(input.Tracks, timeMs, timeMs) {
		sample, ok := track.GetSample(timeMs)
		switch depth := math.Abs(sample.Position.Y); {
		case !ok || !sample.HasPosition || depth > input.Discipline.CourtLengthMeters()/2:
		case track.Half == servingHalf && depth < volleyball.AttackLineDistanceMeters:
			blockerCount++
		case track.Half == servingHalf.Opposite() && depth > volleyball.AttackLineDistanceMeters:
			passerCount++
		}
	}
	return servingHalf != camera.UnknownHalf && blockerCount >= input.Discipline.PlayerCount()/3 && passerCount >= minPasserCount
}

func newUnseenServe(server *tracking.Track, sample tracking.Sample) play.Rally {
	// A serve that nobody played is more often an error than an ace.
	const sideProbability, errorProbability, touchConfidence = 0.98, 0.8, 0.4
	nearSign := -float64(server.Half)
	return play.Rally{
		StartMs:              sample.TimeMs,
		EndMs:                sample.TimeMs + unseenServeMs,
		IsStartVisible:       true,
		Confidence:           unseenServeConfidence,
		NearServeProbability: 0.5 + nearSign*(sideProbability-0.5),
		NearWinProbability:   0.5 - nearSign*(errorProbability-0.5),
		Actions: []play.Action{{
			TimeMs: sample.TimeMs, Type: volleyball.ActionServe, Half: server.Half, Confidence: touchConfidence,
			Track: server, Box: &sample.Box, Position: &sample.Position,
		}},
	}
}
