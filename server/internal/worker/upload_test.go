package worker_test

import (
	"context"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/media"
)

func TestPickedFilesBecomeOneVideoInOrder(t *testing.T) {
	f := newFixture(t, "upload")
	f.startWorker(observeNothing)

	f.upload(createClip(t, 2), createClip(t, 0), createClip(t, 1))

	ready := f.waitForOutcome(api.MatchStatusReady)
	requireClips(t, ready.VideoURL, 2, 0, 1)
	assert.Equal(t, 5, ready.DurationSec)
}

func TestVideoWithoutVolleyballIsReadyAndSaysSo(t *testing.T) {
	f := newFixture(t, "upload")
	f.startWorker(observeNothing)

	f.upload(createClip(t, 0))

	assert.Contains(t, f.waitForOutcome(api.MatchStatusReady).Notices, api.MatchNoticeNoRallies)
}

func TestMatchIsPlayableWhileItsAnalysisRuns(t *testing.T) {
	f := newFixture(t, "upload")
	observer, waitUntilObserving := newBlockedObserver(t)
	f.startWorker(observer)

	f.upload(createClip(t, 1))
	waitUntilObserving()

	processing := f.team.Parent.GetMatch(f.matchID)
	assert.Equal(t, new(api.MatchStageAnalyzing), processing.Stage)
	requireClips(t, processing.VideoURL, 1)
	assert.Equal(t, "image/jpeg", http.DetectContentType(f.Anonymous.Get(*processing.ThumbnailURL).Body))
}

func TestTwoWorkersObserveEachRangeOnce(t *testing.T) {
	f := newFixture(t, "upload")
	var mutex sync.Mutex
	var startTimesMs []int
	observer := observerFunc(func(ctx context.Context, path string, startMs, endMs int) (*observation.Range, error) {
		mutex.Lock()
		defer mutex.Unlock()
		startTimesMs = append(startTimesMs, startMs)
		return observeNothing(ctx, path, startMs, endMs)
	})
	f.startWorker(observer)
	f.startWorker(observer)

	f.upload(createThreeRangeVideo(t))
	f.waitForOutcome(api.MatchStatusReady)

	mutex.Lock()
	defer mutex.Unlock()
	assert.ElementsMatch(t, []int{0, 60_000, 120_000}, startTimesMs)
}

func TestUnreadableUploadFailsWithoutARetry(t *testing.T) {
	f := newFixture(t, "upload")
	intervals := testIntervals
	intervals.Retry = 2 * waitTimeout
	f.startWorkerWithIntervals(observeNothing, intervals)

	f.upload([]byte("This is a text file."))

	failed := f.waitForOutcome(api.MatchStatusFailed)
	assert.Equal(t, &media.ErrUnreadable.Reason, failed.FailureReason)
	assert.False(t, failed.IsRetryable)
}

func TestEmptyUploadFailsWithItsCause(t *testing.T) {
	f := newFixture(t, "upload")
	f.startWorker(observeNothing)

	f.putChunk(apitest.Chunk{IsFileEnd: true, Content: []byte{}})
	f.finish(1)

	assert.Equal(t, &media.ErrEmpty.Reason, f.waitForOutcome(api.MatchStatusFailed).FailureReason)
}

func TestUnreadableUploadCanBeReplaced(t *testing.T) {
	f := newFixture(t, "upload")
	f.startWorker(observeNothing)
	f.upload([]byte("This is a text file."))
	f.waitForOutcome(api.MatchStatusFailed)

	f.sessionID = f.team.Coach.CreateSession(f.matchID, "upload").ID
	f.upload(createClip(t, 1))

	requireClips(t, f.waitForOutcome(api.MatchStatusReady).VideoURL, 1)
}

func TestReadyMatchKeepsOnlyItsResults(t *testing.T) {
	f := newFixture(t, "upload")
	f.startWorker(observeNothing)

	f.upload(createClip(t, 0))

	assert.ElementsMatch(t, []string{"assets.mp4", "assets.jpg", "observations"}, f.listStoredFiles())
}

func TestDeletingATeamRemovesItsFiles(t *testing.T) {
	f := newFixture(t, "upload")
	f.startWorker(observeNothing)
	f.upload(createClip(t, 0))
	f.waitForOutcome(api.MatchStatusReady)

	apitest.RequireStatus(t, f.team.Coach.Delete(apitest.BuildPath("teams", f.team.ID)), http.StatusNoContent)

	assert.Empty(t, f.listStoredFiles())
}
