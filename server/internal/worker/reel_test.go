package worker_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/media/mediatest"
	"rallyline/server/internal/rally"
	"rallyline/server/internal/stats"
)

// reelFixture is a draft of one kill from each of two matches, whose videos show the markers 1 and 2.
type reelFixture struct {
	*fixture
	matches []*stats.Match
	reelID  uuid.UUID
}

func newReelFixture(t *testing.T) reelFixture {
	f := reelFixture{fixture: newFixture(t, "upload")}
	var killIDs []uuid.UUID
	for _, marker := range []int{1, 2} {
		match := f.CreateScriptedMatch(f.team, "home#7 attack point")
		f.ImportVideo(match.ID, mediatest.WriteClip(t, mediatest.Clip{Marker: marker, FrameCount: mediatest.FrameRate}))
		f.matches, killIDs = append(f.matches, match), append(killIDs, apitest.ListLastActionIDs(match)...)
	}
	f.reelID = f.team.Coach.CreateReel(killIDs...).ID
	return f
}

func (f reelFixture) renderReel(expected api.ReelStatus) api.Reel {
	f.t.Helper()
	f.team.Coach.RenderReel(f.reelID)
	return f.waitForReel(expected)
}

// waitForReel waits until the reel is not rendering, and requires expected.
func (f reelFixture) waitForReel(expected api.ReelStatus) (actual api.Reel) {
	f.t.Helper()
	f.waitUntil("rendering ends", func() bool {
		actual = f.team.Coach.GetReel(f.reelID)
		return actual.Status != api.ReelStatusRendering
	})
	require.Equal(f.t, expected, actual.Status)
	return actual
}

func (f reelFixture) listReelFiles() []string {
	f.waitUntilIdle()
	paths, err := filepath.Glob(filepath.Join(f.Services.Storage.GetReelDirectory(f.reelID), "*"))
	require.NoError(f.t, err)
	return paths
}

func readReelMarkers(t *testing.T, ready api.Reel) (markers []int) {
	for _, run := range mediatest.ReadMarkers(t, *ready.VideoURL) {
		markers = append(markers, run.Marker)
	}
	return markers
}

func TestReelJoinsClipsOfSeveralMatches(t *testing.T) {
	f := newReelFixture(t)
	f.startWorker(observeNothing)

	assert.Equal(t, []int{1, 2}, readReelMarkers(t, f.renderReel(api.ReelStatusReady)))
}

func TestDeletingMatchStopsServingReelBeforeAnyJobRuns(t *testing.T) {
	f := newReelFixture(t)
	stopWorker := f.startWorker(observeNothing)
	ready := f.renderReel(api.ReelStatusReady)
	stopWorker()

	apitest.RequireStatus(t, f.team.Coach.Delete(apitest.BuildPath("matches", f.matches[0].ID)), http.StatusNoContent)

	apitest.RequireStatus(t, f.Anonymous.Get(*ready.VideoURL), http.StatusNotFound)
	apitest.RequireStatus(t, f.Anonymous.Get(*ready.PosterURL), http.StatusNotFound)
}

func TestDeletingMatchRemovesItsClipsFromReelFiles(t *testing.T) {
	f := newReelFixture(t)
	f.startWorker(observeNothing)
	f.renderReel(api.ReelStatusReady)

	apitest.RequireStatus(t, f.team.Coach.Delete(apitest.BuildPath("matches", f.matches[0].ID)), http.StatusNoContent)

	assert.Equal(t, []int{2}, readReelMarkers(t, f.waitForReel(api.ReelStatusReady)))
	assert.Len(t, f.listReelFiles(), 2, "expected only the new video and poster")
}

func TestRemovingTouchRemovesItsClipFromReel(t *testing.T) {
	f := newReelFixture(t)
	f.startWorker(observeNothing)
	f.renderReel(api.ReelStatusReady)

	corrected := f.matches[1]
	corrected.Rallies[0].Actions = nil
	f.transact(func(tx *gorm.DB) error {
		return rally.ReplaceResult(tx, rally.Result{TeamID: f.team.ID, MatchID: corrected.ID, Rallies: corrected.Rallies})
	})

	assert.Equal(t, []int{1}, readReelMarkers(t, f.waitForReel(api.ReelStatusReady)))
}

func TestAnalysisThatKeepsEveryTouchKeepsReelVideo(t *testing.T) {
	f := newReelFixture(t)
	f.startWorker(observeNothing)
	ready := f.renderReel(api.ReelStatusReady)

	f.transact(func(tx *gorm.DB) error {
		return rally.ReplaceResult(tx, rally.Result{TeamID: f.team.ID, MatchID: f.matches[0].ID, Rallies: f.matches[0].Rallies})
	})

	assert.Equal(t, ready.AssetID, f.team.Coach.GetReel(f.reelID).AssetID)
}

func TestFailedReelCanBeRetried(t *testing.T) {
	f := newReelFixture(t)
	f.startWorker(observeNothing)
	directory := f.Services.Storage.GetMatchDirectory(f.matches[0].ID)
	require.NoError(t, os.Rename(directory, directory+".unmounted"))
	f.renderReel(api.ReelStatusFailed)
	require.NoError(t, os.Rename(directory+".unmounted", directory))

	f.renderReel(api.ReelStatusReady)
}

func TestDeletingTeamRemovesReelFiles(t *testing.T) {
	f := newReelFixture(t)
	f.startWorker(observeNothing)
	f.renderReel(api.ReelStatusReady)

	apitest.RequireStatus(t, f.team.Coach.Delete(apitest.BuildPath("teams", f.team.ID)), http.StatusNoContent)

	assert.Empty(t, f.listReelFiles())
}
