package worker_test

import (
	"context"
	"fmt"
	"net/http"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/media/mediatest"
	"rallyline/server/internal/review"
	"rallyline/server/internal/simulator"
	"rallyline/server/internal/volleyball"
)

func playTwoRallies() *simulator.Match {
	config := simulator.NewConfig(volleyball.Indoor, 5)
	config.RallyLimit, config.IsCondensed = 2, true
	return simulator.PlayMatch(config)
}

// analyzeObservations uploads a plain video in which the returned observer sees observations, and stops its worker.
func (f *fixture) analyzeObservations(observations *observation.Range) observerFunc {
	observer := func(context.Context, string, int, int) (*observation.Range, error) { return observations, nil }
	stopWorker := f.startWorker(observerFunc(observer))
	path := filepath.Join(f.t.TempDir(), "plain.mp4")
	mediatest.RunFFmpeg(f.t, "-f", "lavfi", "-i", fmt.Sprintf("color=s=128x72:r=1:d=%d", observations.EndMs/1000+1), path)
	f.upload(readFile(f.t, path))
	f.waitUntilIdle()
	stopWorker()
	return observer
}

func TestMarkedCourtGivesTouchesTheirPositions(t *testing.T) {
	f := newFixture(t, "upload")
	played := playTwoRallies()
	observations := played.Observe()
	observations.Courts = nil
	f.startWorker(f.analyzeObservations(observations))
	require.Nil(t, f.team.Coach.GetReview(f.matchID).Frame.Court)

	outline := evidence.NewCourt(&played.Config.Calibration, simulator.FrameSize, 0).CourtOutline
	apitest.RequireStatus(t, f.team.Coach.Put(apitest.BuildPath("matches", f.matchID, "court"), outline), http.StatusOK)
	f.waitUntil("reprocessing ends", func() bool { return !f.team.Coach.GetReview(f.matchID).IsReprocessing })

	assert.NotNil(t, f.listRallies()[0].Actions[1].CourtX)
}

func TestPlayerAddedAfterTheUploadClaimsTheirNumber(t *testing.T) {
	f := newFixture(t, "upload")
	apitest.RequireStatus(t, f.team.Coach.Delete(apitest.BuildPath("players", f.team.AthleteID)), http.StatusNoContent)
	f.startWorker(f.analyzeObservations(playTwoRallies().Observe()))
	findNumberedPlayer := func() review.DetectedPlayer {
		players := f.team.Coach.GetReview(f.matchID).Players
		return players[slices.IndexFunc(players, func(player review.DetectedPlayer) bool { return player.JerseyDetected != nil })]
	}

	playerID := f.AddPlayer(f.team, "Sam Ito", *findNumberedPlayer().JerseyDetected)
	f.waitUntilIdle()

	assert.Equal(t, &playerID, findNumberedPlayer().Player.PlayerID)
}

func TestCorrectionDuringANewAnalysisIsKept(t *testing.T) {
	f := newFixture(t, "upload")
	observer := f.analyzeObservations(playTwoRallies().Observe())
	rally := f.listRallies()[0]
	expected := rally.Winner.Opponent()
	f.restartAnalysis()

	f.startWorker(observerFunc(func(ctx context.Context, path string, startMs, endMs int) (*observation.Range, error) {
		response := f.team.Coach.Patch(apitest.BuildPath("rallies", rally.ID), apitest.JSON{"winner": expected})
		assert.Equal(t, http.StatusOK, response.StatusCode)
		return observer(ctx, path, startMs, endMs)
	}))
	f.waitForOutcome(api.MatchStatusReady)

	assert.Equal(t, expected, *f.listRallies()[0].Winner)
}
