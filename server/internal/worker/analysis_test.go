package worker_test

import (
	"net/http"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"rallyline/server/internal/analysis/perception/perceptiontest"
	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/simulator"
	"rallyline/server/internal/simulator/render"
	"rallyline/server/internal/volleyball"
)

func (f *fixture) listRallies() []api.Rally {
	return apitest.DecodeItems[api.Rally](f.t, f.team.Coach.Get(apitest.BuildPath("matches", f.matchID, "rallies")))
}

// reinterpret changes the format, which reruns the interpretation alone.
func (f *fixture) reinterpret() {
	body := apitest.JSON{"format": api.MatchFormat{BestOf: 3, SetTarget: 25, DecidingSetTarget: 15}}
	apitest.RequireStatus(f.t, f.team.Coach.Patch(apitest.BuildPath("matches", f.matchID), body), http.StatusOK)
	f.waitUntilIdle()
}

func (f *fixture) listAnalyzedJerseys() (jerseys []int) {
	f.transact(func(tx *gorm.DB) error {
		return tx.Raw("SELECT (jsonb_array_elements(roster) ->> 'jersey')::integer FROM match_analyses").Scan(&jerseys).Error
	})
	return jerseys
}

func TestUploadedMatchGetsItsRallies(t *testing.T) {
	f := newFixture(t, "upload")
	f.startWorker(perceptiontest.MustLoadObserver(t))
	config := simulator.NewConfig(volleyball.Indoor, 47)
	config.RallyLimit, config.IsCondensed = 2, true
	played := simulator.PlayMatch(config)
	path := filepath.Join(t.TempDir(), "match.mp4")
	require.NoError(t, render.WriteVideo(t.Context(), played, render.Video{EndMs: played.DurationMs, Width: 768, FrameRate: 30}, path))

	f.upload(readFile(t, path))

	require.Equal(t, len(played.Rallies), f.waitForOutcome(api.MatchStatusReady).RallyCount)
	for index, actual := range f.listRallies() {
		assert.InDelta(t, played.Rallies[index].StartMs, actual.StartMs, 1000)
	}
}

// newRenumberedFixture analyses a match, then renumbers its #7 to #8 and adds a #9.
func newRenumberedFixture(t *testing.T) *fixture {
	f := newFixture(t, "upload")
	stopWorker := f.startWorker(observeNothing)
	f.upload(createClip(t, 0))
	f.waitUntilIdle()
	stopWorker()
	f.UpdateColumns("players", f.team.AthleteID, map[string]any{"jersey": 8})
	f.AddPlayer(f.team, "Sam Ito", 9)
	return f
}

func TestReinterpretationKeepsEarlierJerseyNumbers(t *testing.T) {
	f := newRenumberedFixture(t)
	blockedObserver, _ := newBlockedObserver(t)
	f.startWorker(blockedObserver)

	f.reinterpret()

	assert.Equal(t, []int{7, 9}, f.listAnalyzedJerseys())
}

func TestNewAnalysisUsesTheCurrentNumberOfAPlayerWithoutTouches(t *testing.T) {
	f := newRenumberedFixture(t)
	f.startWorker(observeNothing)

	f.restartAnalysis()
	f.waitUntilIdle()

	assert.Equal(t, []int{8, 9}, f.listAnalyzedJerseys())
}
