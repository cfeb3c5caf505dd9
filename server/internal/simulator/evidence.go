package simulator

import (
	"slices"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/analysis/tracking"
	"rallyline/server/internal/volleyball"
)

// doubtfulTouchShare is the share of touches that GenerateEvidence gives a confidence low enough to flag them.
const doubtfulTouchShare = 0.012

// GenerateEvidence returns, in milliseconds and without observations, the evidence of a flawless detection: every rally
// and touch, and a track with a readable number for every player who has one. Tests add the errors that they are about.
func (m *Match) GenerateEvidence() *evidence.Match {
	s := newSampler(m.Config.Seed, evidenceStream)
	generated := &evidence.Match{
		Discipline: m.Config.Discipline,
		View:       m.Config.Calibration.View,
		FrameSize:  FrameSize,
		Court:      evidence.NewCourt(&m.Config.Calibration, FrameSize, 0),
	}
	for index := range m.Rallies {
		generated.Rallies = append(generated.Rallies, m.generateRallyEvidence(s, &m.Rallies[index]))
	}
	return generated
}

func (m *Match) generateRallyEvidence(s sampler, rally *volleyball.Rally) evidence.Rally {
	getHalf := func(side volleyball.TeamSide) camera.Half { return evidence.ToHalf(*rally.GetEnd(side)) }
	getTrackID := func(athlete *Athlete) int { return rally.Index*len(m.Athletes) + slices.Index(m.Athletes, athlete) }
	generated := evidence.Rally{
		StartMs:              rally.StartMs,
		EndMs:                rally.EndMs,
		Confidence:           1,
		NearServeProbability: 0.5 - 0.49*float64(getHalf(*rally.Server)),
		NearWinProbability:   0.5 - 0.4*float64(getHalf(*rally.Winner)),
	}
	for _, athlete := range m.Athletes {
		const freeZoneMeters = 2
		if state := athlete.GetState(rally.StartMs); m.Config.Calibration.Court.GetDistanceOutside(state.Position) < freeZoneMeters {
			track := m.generateTrack(s, athlete, state, getHalf(athlete.team.side))
			track.ID, track.StartMs, track.EndMs = getTrackID(athlete), rally.StartMs, rally.EndMs
			generated.Tracks = append(generated.Tracks, track)
		}
	}
	for _, action := range rally.Actions {
		touchers := m.touchers[action.TMs]
		touch := evidence.Touch{
			TimeMs:              action.TMs,
			Type:                action.Type,
			Half:                getHalf(action.TeamSide),
			Confidence:          s.drawBetween(0.88, 1),
			TrackID:             new(getTrackID(touchers[0])),
			PlayerBox:           action.PlayerBox,
			Position:            &volleyball.Point{X: *action.CourtX, Y: *action.CourtY},
			Target:              &volleyball.Point{X: *action.TargetX, Y: *action.TargetY},
			PassRating:          action.PassRating,
			IsFreeBall:          action.IsFreeBall,
			SpeedKmh:            action.SpeedKmh,
			ContactHeightMeters: action.ContactHeightMeters,
		}
		if s.isDrawn(doubtfulTouchShare) {
			touch.Confidence = s.drawBetween(0.3, volleyball.ReviewConfidence)
		}
		for _, blocker := range touchers[1:] {
			touch.AssistTrackIDs = append(touch.AssistTrackIDs, getTrackID(blocker))
		}
		generated.Touches = append(generated.Touches, touch)
	}
	return generated
}

func (m *Match) generateTrack(s sampler, athlete *Athlete, state BodyState, half camera.Half) evidence.Track {
	calibration := &m.Config.Calibration
	track := evidence.Track{
		Half:          half,
		Appearance:    s.drawView(athlete, athlete.projectBox(state, &calibration.Camera), 0).appearance,
		HeightMeters:  evidence.RoundValue(athlete.HeightMeters + s.drawNoise(0.03)),
		ServePosition: new(evidence.ToTeamView(state.Position, half, calibration.Court)),
	}
	if athlete.HasNumber {
		const confidentWeight = 12
		track.JerseyVotes = tracking.JerseyVotes{athlete.Jersey: confidentWeight}
	}
	return track
}
