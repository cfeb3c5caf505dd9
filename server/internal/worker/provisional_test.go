package worker_test

import (
	"context"
	"fmt"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"

	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/media/mediatest"
	"rallyline/server/internal/simulator"
	"rallyline/server/internal/volleyball"
)

const streamedRallyCount = 3

// newProvisionalFixture returns a stream that is still open, once its first rallies have been interpreted.
func newProvisionalFixture(t *testing.T) *fixture {
	f := newFixture(t, "live")
	config := simulator.NewConfig(volleyball.Indoor, 47)
	config.RallyLimit, config.IsCondensed = streamedRallyCount, true
	for _, player := range config.Home.Players {
		if player.Jersey != 7 {
			f.AddPlayer(f.team, "Sam Ito", player.Jersey)
		}
	}
	played := simulator.PlayMatch(config)
	f.startWorker(observerFunc(func(context.Context, string, int, int) (*observation.Range, error) { return played.Observe(), nil }))
	path := filepath.Join(t.TempDir(), "camera.mp4")
	mediatest.RunFFmpeg(t, "-f", "lavfi", "-i", fmt.Sprintf("color=s=128x72:r=2:d=%dms", played.DurationMs), path)

	f.putChunk(newCameraChunk(0, readFile(t, path)))
	f.waitForMatch("it has rallies", func(current api.Match) bool { return current.RallyCount > 0 })
	return f
}

func (f *fixture) countSeasonMatches() int {
	response := f.team.Coach.Get(apitest.BuildPath("teams", f.team.ID, "score-sheet"))
	return apitest.Decode[api.SeasonScoreSheet](f.t, response, http.StatusOK).MatchCount
}

func TestLiveMatchListsItsRalliesSoFar(t *testing.T) {
	f := newProvisionalFixture(t)

	assert.Equal(t, api.MatchStatusLive, f.team.Parent.GetMatch(f.matchID).Status)
	assert.Len(t, f.listRallies(), streamedRallyCount)
}

func TestStreamCountsInTheSeasonOnlyOnceItIsReady(t *testing.T) {
	f := newProvisionalFixture(t)
	assert.Equal(t, 0, f.countSeasonMatches())

	f.finish(1)
	f.waitForOutcome(api.MatchStatusReady)

	assert.Equal(t, 1, f.countSeasonMatches())
}

func TestNumberCorrectedDuringAStreamAppliesToItsResult(t *testing.T) {
	f := newProvisionalFixture(t)
	f.UpdateColumns("players", f.team.AthleteID, map[string]any{"jersey": 99})

	f.finish(1)
	f.waitForOutcome(api.MatchStatusReady)

	assert.Contains(t, f.listAnalyzedJerseys(), 99)
}

func TestDiscardingAStreamDiscardsItsRallies(t *testing.T) {
	f := newProvisionalFixture(t)

	apitest.RequireStatus(t, f.team.Coach.Delete(apitest.BuildPath("sessions", f.sessionID)), http.StatusNoContent)

	assert.Empty(t, f.listRallies())
	assert.Zero(t, f.team.Coach.GetMatch(f.matchID).RallyCount)
}
