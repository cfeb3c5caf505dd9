package worker_test

import (
	"context"
	"errors"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/job"
)

func (f *fixture) getLiveStream() api.LiveStream {
	f.waitUntilIdle()
	return *f.team.Parent.GetMatch(f.matchID).Live
}

func TestPlaylistGrowsWithEachChunk(t *testing.T) {
	f := newFixture(t, "live")
	f.startWorker(observeNothing)
	assert.Nil(t, f.getLiveStream().URL)

	f.stream(0, 1)

	playlist := string(f.Anonymous.Get(*f.getLiveStream().URL).Body)
	assert.Equal(t, 2, strings.Count(playlist, "#EXTINF:1.600,"))
	assert.NotContains(t, playlist, "#EXT-X-ENDLIST")
}

func TestLiveMatchHasAThumbnail(t *testing.T) {
	f := newFixture(t, "live")
	f.startWorker(observeNothing)

	f.stream(0)
	f.waitUntilIdle()

	apitest.RequireStatus(t, f.Anonymous.Get(*f.team.Parent.GetMatch(f.matchID).ThumbnailURL), http.StatusOK)
}

func TestPlaylistWaitsForAReorderedChunk(t *testing.T) {
	f := newFixture(t, "live")
	f.startWorker(observeNothing)

	f.stream(0, 2)
	assert.Equal(t, clipDurationMs, f.getLiveStream().DurationMs)
	f.stream(1)
	assert.Equal(t, 3*clipDurationMs, f.getLiveStream().DurationMs)
}

func TestStreamAndFinalVideoShowTheSameFrames(t *testing.T) {
	f := newFixture(t, "live")
	f.startWorker(observeNothing)
	f.stream(0, 2, 1, 1)
	playlistURL := f.getLiveStream().URL

	f.finish(3)

	requireClips(t, f.waitForOutcome(api.MatchStatusReady).VideoURL, 0, 1, 2)
	requireClips(t, playlistURL, 0, 1, 2)
}

func TestCameraFilesAreObservedDuringTheStream(t *testing.T) {
	f := newFixture(t, "live")
	stopWorker := f.startWorker(observeNothing)
	f.stream(0, 1)
	f.waitUntilIdle()
	stopWorker()
	blockedObserver, _ := newBlockedObserver(t)
	f.startWorker(blockedObserver)

	f.finish(2)

	f.waitForOutcome(api.MatchStatusReady)
}

func TestFinalVideoIsObservedWhenACameraFileCannotBe(t *testing.T) {
	f := newFixture(t, "record")
	f.startWorker(observerFunc(func(ctx context.Context, path string, startMs, endMs int) (*observation.Range, error) {
		if filepath.Ext(path) != ".mp4" {
			return nil, errors.New("undecodable camera file")
		}
		return observeNothing(ctx, path, startMs, endMs)
	}))

	f.upload(createClip(t, 0), createClip(t, 1))

	f.waitForOutcome(api.MatchStatusReady)
}

func TestDamagedChunk(t *testing.T) {
	f := newFixture(t, "live")
	f.startWorker(observeNothing)
	f.stream(0, 2)
	f.putChunk(newCameraChunk(1, createClip(t, 1)[:1000]))
	f.finish(3)
	ready := f.waitForOutcome(api.MatchStatusReady)

	t.Run("is left out of the video", func(t *testing.T) { requireClips(t, ready.VideoURL, 0, 2) })
	t.Run("is reported", func(t *testing.T) { assert.Contains(t, ready.Notices, api.MatchNoticeVideoPartsMissing) })
	t.Run("stays on disk", func(t *testing.T) { assert.Contains(t, f.listStoredFiles(), "chunks") })
	t.Run("joins the video after a repair and a new analysis", func(t *testing.T) {
		require.NoError(t, os.WriteFile(f.Services.Storage.GetChunkPath(f.matchID, f.sessionID, 1), createClip(t, 1), 0o600))
		f.restartAnalysis()
		requireClips(t, f.waitForOutcome(api.MatchStatusReady).VideoURL, 0, 1, 2)
	})
}

func TestRecordingWithNoReadableFileFails(t *testing.T) {
	f := newFixture(t, "record")
	f.startWorker(observeNothing)

	f.upload(createClip(t, 1)[:1000])

	assert.False(t, f.waitForOutcome(api.MatchStatusFailed).IsRetryable)
}

func TestAbandonedStreamReachesTheLibrary(t *testing.T) {
	f := newFixture(t, "live")
	f.startWorker(observeNothing)
	f.stream(0, 1, 3)

	f.Clock.Advance(time.Hour)

	requireClips(t, f.waitForOutcome(api.MatchStatusReady).VideoURL, 0, 1, 3)
}

func TestLateChunksAreAddedToAnAbandonedStream(t *testing.T) {
	f := newFixture(t, "live")
	f.startWorker(observeNothing)
	f.stream(0, 2)
	f.Clock.Advance(time.Hour)
	f.waitForOutcome(api.MatchStatusReady)
	f.waitUntilIdle()

	f.stream(1, 3)
	f.finish(4)

	ready := f.waitForOutcome(api.MatchStatusReady)
	requireClips(t, ready.VideoURL, 0, 1, 2, 3)
	assert.NotContains(t, ready.Notices, api.MatchNoticeVideoPartsMissing)
}

func TestSegmentsAreRemovedHoursAfterTheStream(t *testing.T) {
	f := newFixture(t, "live")
	f.startWorker(observeNothing)
	f.upload(createClip(t, 0))
	assert.Contains(t, f.listStoredFiles(), "assets.ts")

	f.Clock.Advance(4 * time.Hour)
	f.transact(func(tx *gorm.DB) error {
		return tx.Exec("UPDATE jobs SET run_at = run_at - interval '4 hours' WHERE kind = ?", job.RemoveUnusedFiles).Error
	})

	assert.ElementsMatch(t, []string{"assets.mp4", "assets.jpg", "observations"}, f.listStoredFiles())
}

func TestDiscardRemovesEveryFile(t *testing.T) {
	f := newFixture(t, "live")
	f.startWorker(observeNothing)
	f.stream(0)
	f.waitUntilIdle()
	f.stream(1)

	apitest.RequireStatus(t, f.team.Coach.Delete(apitest.BuildPath("sessions", f.sessionID)), http.StatusNoContent)

	f.waitUntil("no file is left", func() bool { return len(f.listStoredFiles()) == 0 })
}

func TestCaptureTimeMapsToVideoTime(t *testing.T) {
	f := newFixture(t, "live")
	f.startWorker(observeNothing)
	startTime := f.Clock.Now()
	for index, offset := range []time.Duration{0, 10 * time.Second} {
		chunk := newCameraChunk(index, createClip(t, index))
		chunk.CapturedAt = startTime.Add(offset)
		f.putChunk(chunk)
	}
	f.waitUntilIdle()

	for name, test := range map[string]struct{ elapsedMs, expectedMs int }{
		"before the first file": {-5000, 0},
		"within a file":         {1000, 1000},
		"in a gap":              {6000, clipDurationMs},
		"after a gap":           {10_500, clipDurationMs + 500},
		"past the live edge":    {15_000, clipDurationMs + 5000},
	} {
		t.Run(name, func(t *testing.T) {
			var actualMs int
			f.transact(func(tx *gorm.DB) error {
				occurredAt := startTime.Add(time.Duration(test.elapsedMs) * time.Millisecond)
				return tx.Raw("SELECT get_video_time_ms(?, ?)", f.matchID, occurredAt).Scan(&actualMs).Error
			})
			assert.Equal(t, test.expectedMs, actualMs)
		})
	}
}

func TestWholeFilesSentWithoutFileIndexesAreAllKept(t *testing.T) {
	f := newFixture(t, "record")
	f.startWorker(observeNothing)

	for index := range 3 {
		f.putChunk(apitest.Chunk{Index: index, Content: createClip(t, index)})
	}
	f.finish(3)

	requireClips(t, f.waitForOutcome(api.MatchStatusReady).VideoURL, 0, 1, 2)
}
