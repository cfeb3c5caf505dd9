package simulator_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/simulator"
	"rallyline/server/internal/volleyball"
)

// runOnMatches runs check on three whole matches of each discipline.
func runOnMatches(t *testing.T, check func(t *testing.T, match *simulator.Match)) {
	t.Helper()
	for _, discipline := range []volleyball.Discipline{volleyball.Indoor, volleyball.Beach} {
		t.Run(string(discipline), func(t *testing.T) {
			for seed := range uint64(3) {
				check(t, simulator.PlayMatch(simulator.NewConfig(discipline, seed)))
			}
		})
	}
}

func TestEqualSeedsGiveEqualMatches(t *testing.T) {
	expected := simulator.PlayMatch(simulator.NewConfig(volleyball.Indoor, 7))
	actual := simulator.PlayMatch(simulator.NewConfig(volleyball.Indoor, 7))
	require.Equal(t, expected.Rallies, actual.Rallies)
}

func TestRalliesFollowTheGrammar(t *testing.T) {
	runOnMatches(t, func(t *testing.T, match *simulator.Match) {
		for _, rally := range match.Rallies {
			var state volleyball.RallyState
			var lastSide volleyball.TeamSide
			for index, action := range rally.Actions {
				var isLegal bool
				state, isLegal = state.Advance(match.Config.Discipline, action.Type, action.TeamSide == lastSide)
				require.True(t, isLegal, "rally %d, action %d", rally.Index, index)
				lastSide = action.TeamSide
			}
		}
	})
}

func TestWinnerServesNext(t *testing.T) {
	runOnMatches(t, func(t *testing.T, match *simulator.Match) {
		for index, rally := range match.Rallies[1:] {
			if previous := match.Rallies[index]; previous.SetNo == rally.SetNo {
				require.Equal(t, previous.Winner, rally.Server, "rally %d", rally.Index)
			}
		}
	})
}

func TestScoreEventsGiveTheSetScoresOfACompleteMatch(t *testing.T) {
	runOnMatches(t, func(t *testing.T, match *simulator.Match) {
		board := volleyball.ComputeScoreboard(match.Config.Format, match.GenerateScoreEvents())
		require.True(t, board.IsMatchComplete)
		require.Equal(t, match.Sets, board.Sets)
	})
}

func TestBallMovesContinuouslyAboveTheFloorDuringARally(t *testing.T) {
	const stepMs, maxStepMeters = 20, 0.7
	runOnMatches(t, func(t *testing.T, match *simulator.Match) {
		for _, rally := range match.Rallies {
			previous, _ := match.Balls[0].GetPosition(rally.StartMs)
			for timeMs := rally.StartMs; timeMs < rally.EndMs; timeMs += stepMs {
				position, isPresent := match.Balls[0].GetPosition(timeMs)
				if !isPresent || position.Z < 0 || r3.Norm(r3.Sub(position, previous)) > maxStepMeters {
					t.Fatalf("at %d ms the ball moved from %v to %v", timeMs, previous, position)
				}
				previous = position
			}
		}
	})
}

func TestCondensedMatchKeepsFiveSecondsBetweenRallies(t *testing.T) {
	config := simulator.NewConfig(volleyball.Indoor, 1)
	config.IsCondensed = true
	rallies := simulator.PlayMatch(config).Rallies
	for index, rally := range rallies[1:] {
		require.GreaterOrEqual(t, rally.StartMs-rallies[index].EndMs, 5000)
	}
}
