package analysis_test

import (
	"encoding/json"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"rallyline/server/internal/analysis"
	"rallyline/server/internal/analysis/correction"
	"rallyline/server/internal/volleyball"
)

// drawCorrection returns any correction that a coach could make to rallies.
func drawCorrection(t *rapid.T, rallies []volleyball.Rally, roster []volleyball.RosterPlayer) correction.Correction {
	rally := &rallies[rapid.IntRange(0, len(rallies)-2).Draw(t, "rallyIndex")]
	side := rapid.SampledFrom([]volleyball.TeamSide{volleyball.Home, volleyball.Away}).Draw(t, "side")
	timeMs := max(rally.StartMs+rapid.IntRange(-9000, 9000).Draw(t, "offsetMs"), 0)
	span := correction.Span{StartMs: timeMs, EndMs: timeMs + rapid.IntRange(500, 30_000).Draw(t, "durationMs")}
	touch := volleyball.Action{
		TMs:      timeMs,
		TeamSide: side,
		Identity: volleyball.Identity{PlayerID: new(rapid.SampledFrom(roster).Draw(t, "player").ID)},
		Type:     rapid.SampledFrom([]volleyball.ActionType{"serve", "pass", "set", "attack", "block", "dig"}).Draw(t, "type"),
		Outcome:  rapid.Ptr(rapid.SampledFrom([]volleyball.Outcome{"point", "error", "continue"}), true).Draw(t, "outcome"),
	}
	points := rapid.IntRange(0, 25)
	choices := []correction.Correction{
		correction.NewTouchAddition(rally, &touch),
		correction.NewRallyEdit(rally, correction.RallyChange{Winner: &side}),
		correction.NewRallyEdit(rally, correction.RallyChange{Bounds: &span}),
		correction.NewRallyEdit(rally, correction.RallyChange{IsSetStart: new(side == volleyball.Home)}),
		correction.NewRallyAddition(rallies, span, &side),
		correction.NewRallyRemoval(rally),
		correction.NewRallySplit(rally, timeMs),
		correction.NewRallyMerge(rally, &rallies[rally.Index+1]),
		{HomeEnd: &correction.HomeEnd{TimeMs: timeMs, End: *rally.GetEnd(side)}},
		{Jersey: &correction.Jersey{Number: 7, PlayerID: touch.PlayerID}},
		{SetScores: []correction.SetScore{{SetNo: rally.SetNo, PointsHome: points.Draw(t, "home"), PointsAway: points.Draw(t, "away")}}},
	}
	if len(rally.Actions) > 0 {
		action := rapid.SampledFrom(rally.Actions).Draw(t, "action")
		choices = append(choices, correction.NewTouchRemoval(rally, &action),
			correction.NewTouchEdit(rally, &action, correction.TouchChange{Player: &touch.Identity}),
			correction.NewTouchEdit(rally, &action, correction.TouchChange{TeamSide: &side, Type: &touch.Type, Outcome: touch.Outcome}))
	}
	return choices[rapid.IntRange(0, len(choices)-1).Draw(t, "kind")]
}

func requireConsistentResult(t require.TestingT, result analysis.Result) {
	// JSON has no NaN, so this also checks every probability.
	_, err := json.Marshal(result)
	require.NoError(t, err)
	ids := mapEach(listIDs(result.Rallies), uuid.UUID.String)
	require.Len(t, slices.Compact(slices.Sorted(slices.Values(ids))), len(ids))

	var previousEndMs int
	for _, rally := range result.Rallies {
		require.LessOrEqual(t, previousEndMs, rally.StartMs)
		require.Less(t, rally.StartMs, rally.EndMs)
		previousEndMs = rally.EndMs
		var pointCount int
		for _, action := range rally.Actions {
			if action.HasOutcome(volleyball.OutcomePoint) {
				pointCount++
				require.Equal(t, &action.TeamSide, rally.Winner)
			} else if action.HasOutcome(volleyball.OutcomeError) {
				require.Equal(t, new(action.TeamSide.Opponent()), rally.Winner)
			}
		}
		require.LessOrEqual(t, pointCount, 1)
	}
}

func TestAnyCorrectionsGiveAConsistentMatchAndLeaveTheEvidenceUnchanged(t *testing.T) {
	original := newFixture(volleyball.Indoor, 10)
	rapid.Check(t, func(t *rapid.T) {
		f := *original
		result := f.interpretMatch()
		for count := 0; count < 5 && len(result.Rallies) > 1; count++ {
			result = f.interpretMatch(drawCorrection(t, result.Rallies, f.Roster))
			requireConsistentResult(t, result)
		}
	})
	require.Equal(t, original.truth.GenerateEvidence(), original.Evidence)
}

func BenchmarkInterpretFiveScoredSets(b *testing.B) {
	f := newMatchOfAllSets(5)
	f.ScoreEvents = f.truth.GenerateScoreEvents()
	for b.Loop() {
		f.interpretMatch()
	}
}
