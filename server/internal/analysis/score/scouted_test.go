package score_test

import (
	"encoding/json"
	"math/rand/v2"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/analysis/score"
	"rallyline/server/internal/volleyball"
)

type scoutedMatch struct {
	Discipline volleyball.Discipline
	Rallies    []volleyball.Rally
	Expected   struct{ SetScores [][2]int }
}

// newInput keeps the match's own pauses, with its timeouts and substitutions, and misjudges 15% of the landings.
func (m *scoutedMatch) newInput() score.Input {
	random := rand.New(rand.NewPCG(1, 1))
	input := score.Input{Discipline: m.Discipline, Format: volleyball.DefaultFormat(m.Discipline), Ends: score.Ends{DefaultHalf: camera.NearHalf}}
	nearSide, points := volleyball.Home, map[volleyball.TeamSide]int{}
	getNearProbability := func(side volleyball.TeamSide, confidence float64) float64 {
		if side == nearSide {
			return confidence
		}
		return 1 - confidence
	}
	for _, rally := range m.Rallies {
		winner, seenWinner := *rally.Winner, *rally.Winner
		if random.Float64() < 0.15 {
			seenWinner = winner.Opponent()
		}
		input.Rallies = append(input.Rallies, evidence.Rally{
			StartMs: rally.StartMs, EndMs: rally.EndMs, Confidence: 0.99,
			NearServeProbability: getNearProbability(*rally.Server, 0.99), NearWinProbability: getNearProbability(seenWinner, 0.85),
		})
		input.Ends.NearLogOdds = append(input.Ends.NearLogOdds, 10*getNearProbability(volleyball.Home, 1)-5)

		points[winner]++
		if input.Format.IsSetComplete(rally.SetNo, points[winner], points[winner.Opponent()]) {
			nearSide = nearSide.Opponent()
			clear(points)
		} else if input.Format.IsChangeOfEnds(m.Discipline, rally.SetNo, points[winner], points[winner.Opponent()]) {
			nearSide = nearSide.Opponent()
		}
	}
	return input
}

func TestRealPausesAddAndRemoveNoPoint(t *testing.T) {
	directory := os.Getenv("SCOUTED_MATCHES_DIRECTORY")
	if directory == "" {
		t.Skip("SCOUTED_MATCHES_DIRECTORY is not set")
	}
	paths, err := filepath.Glob(filepath.Join(directory, "*-*.json"))
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	for _, path := range paths {
		t.Run(filepath.Base(path), func(t *testing.T) {
			data, err := os.ReadFile(path)
			require.NoError(t, err)
			var match scoutedMatch
			require.NoError(t, json.Unmarshal(data, &match))

			var actual [][2]int
			for _, set := range score.Decode(match.newInput()).Sets {
				actual = append(actual, [2]int{set.PointsHome, set.PointsAway})
			}
			require.Equal(t, match.Expected.SetScores, actual)
		})
	}
}
