package worker_test

import (
	"context"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/media/mediatest"
	"rallyline/server/internal/processing"
	"rallyline/server/internal/worker"
)

const (
	waitTimeout  = 4 * time.Minute
	pollInterval = 25 * time.Millisecond
	// clipFrameCount makes a clip exactly 75 AAC frames long, so that every segment lasts clipDurationMs.
	clipFrameCount = 48
	clipDurationMs = 1600
)

var testIntervals = worker.Intervals{
	Poll: pollInterval, Heartbeat: 200 * time.Millisecond, Reconcile: 200 * time.Millisecond,
	LossTimeout: time.Minute, Retry: 10 * time.Millisecond,
}

// fixture is a match on a running API. Each test starts the workers that it needs.
type fixture struct {
	*apitest.Server
	t         testing.TB
	team      apitest.Team
	matchID   uuid.UUID
	sessionID uuid.UUID
}

func newFixture(t testing.TB, sessionKind string) *fixture {
	if test, ok := t.(*testing.T); ok {
		test.Parallel()
	}
	f := &fixture{Server: apitest.NewServer(t), t: t}
	f.team = f.CreateTeam()
	return f.createAnotherMatch(sessionKind)
}

func (f *fixture) createAnotherMatch(sessionKind string) *fixture {
	other := *f
	other.matchID = f.CreateMatch(f.team).ID
	other.sessionID = f.team.Coach.CreateSession(other.matchID, sessionKind).ID
	return &other
}

// observerFunc stands in for the networks.
type observerFunc func(ctx context.Context, path string, startMs, endMs int) (*observation.Range, error)

func (observe observerFunc) Observe(ctx context.Context, path string, startMs, endMs int, _ func(float64)) (*observation.Range, error) {
	return observe(ctx, path, startMs, endMs)
}

// observeNothing sees an empty gym in any file that exists.
var observeNothing observerFunc = func(_ context.Context, path string, startMs, endMs int) (*observation.Range, error) {
	_, err := os.Stat(path)
	return &observation.Range{StartMs: startMs, EndMs: endMs, FrameSize: observation.FrameSize{Width: 128, Height: 72}}, err
}

// newBlockedObserver returns an observer that runs until it is cancelled, and a function that waits for it to start.
func newBlockedObserver(t testing.TB) (observer observerFunc, waitUntilStarted func()) {
	started, markStarted := context.WithTimeout(t.Context(), waitTimeout)
	observer = func(ctx context.Context, _ string, _, _ int) (*observation.Range, error) {
		markStarted()
		<-ctx.Done()
		return nil, ctx.Err()
	}
	return observer, func() {
		<-started.Done()
		require.ErrorIs(t, started.Err(), context.Canceled)
	}
}

func (f *fixture) startWorker(observer processing.Observer) (stop func()) {
	return f.startWorkerWithIntervals(observer, testIntervals)
}

func (f *fixture) startWorkerWithIntervals(observer processing.Observer, intervals worker.Intervals) (stop func()) {
	logger := slog.New(slog.NewTextHandler(f.t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
	ctx, cancel := context.WithCancel(f.t.Context())
	stopped := make(chan error, 1)
	go func() { stopped <- worker.New(f.WorkerServices, observer, intervals, logger).Run(ctx) }()
	stop = sync.OnceFunc(func() {
		cancel()
		require.NoError(f.t, <-stopped)
	})
	f.t.Cleanup(stop)
	return stop
}

// upload sends each file in three chunks and finishes the session.
func (f *fixture) upload(files ...[]byte) {
	chunks := splitIntoChunks(files, func() int { return 3 })
	for _, chunk := range chunks {
		f.putChunk(chunk)
	}
	f.finish(len(chunks))
}

func splitIntoChunks(files [][]byte, getPartCount func() int) []apitest.Chunk {
	var chunks []apitest.Chunk
	for fileIndex, file := range files {
		for part := range slices.Chunk(file, len(file)/getPartCount()+1) {
			chunks = append(chunks, apitest.Chunk{Index: len(chunks), FileIndex: fileIndex, Content: part})
		}
		chunks[len(chunks)-1].IsFileEnd = true
	}
	return chunks
}

func (f *fixture) putChunk(chunk apitest.Chunk) {
	f.t.Helper()
	apitest.RequireStatus(f.t, f.team.Coach.PutChunk(f.sessionID, chunk), http.StatusOK)
}

// stream sends, for each index, a camera file of one chunk whose marker is that index.
func (f *fixture) stream(indexes ...int) {
	for _, index := range indexes {
		f.putChunk(newCameraChunk(index, createClip(f.t, index)))
	}
}

func newCameraChunk(index int, content []byte) apitest.Chunk {
	return apitest.Chunk{Index: index, FileIndex: index, IsFileEnd: true, Content: content}
}

func (f *fixture) finish(chunkCount int) {
	f.t.Helper()
	apitest.RequireStatus(f.t, f.team.Coach.FinishSession(f.sessionID, chunkCount), http.StatusOK)
}

func (f *fixture) restartAnalysis() {
	f.t.Helper()
	apitest.RequireStatus(f.t, f.team.Coach.Post(apitest.BuildPath("matches", f.matchID, "analysis"), nil), http.StatusAccepted)
}

func (f *fixture) waitUntil(description string, isDone func() bool) {
	f.t.Helper()
	ticker, deadline := time.Tick(pollInterval), time.Now().Add(waitTimeout)
	for !isDone() {
		require.True(f.t, (<-ticker).Before(deadline), "timed out waiting until %s", description)
	}
}

func (f *fixture) waitForMatch(description string, isExpected func(api.Match) bool) (current api.Match) {
	f.t.Helper()
	f.waitUntil(description, func() bool {
		current = f.team.Coach.GetMatch(f.matchID)
		return isExpected(current)
	})
	return current
}

// waitForOutcome waits until the match is ready or failed, and requires expected.
func (f *fixture) waitForOutcome(expected api.MatchStatus) api.Match {
	f.t.Helper()
	actual := f.waitForMatch("processing ends", func(current api.Match) bool {
		return current.Status == api.MatchStatusReady || current.Status == api.MatchStatusFailed
	})
	require.Equal(f.t, expected, actual.Status)
	return actual
}

// waitUntilIdle waits until no job is running or due.
func (f *fixture) waitUntilIdle() {
	f.t.Helper()
	f.waitUntil("no job is due", func() bool {
		var jobCount int64
		f.transact(func(tx *gorm.DB) error {
			return tx.Table("jobs").Where("heartbeat_at IS NOT NULL OR run_at < now() + interval '1 minute'").Count(&jobCount).Error
		})
		return jobCount == 0
	})
}

func (f *fixture) transact(operation func(tx *gorm.DB) error) {
	f.t.Helper()
	require.NoError(f.t, f.WorkerServices.DB.Transact(f.t.Context(), operation))
}

// listStoredFiles describes each file in the media directory by its directory and extension, such as "assets.mp4".
func (f *fixture) listStoredFiles() []string {
	f.waitUntilIdle()
	var descriptions []string
	for _, path := range f.ListMediaFiles() {
		descriptions = append(descriptions, filepath.Base(filepath.Dir(path))+filepath.Ext(path))
	}
	return descriptions
}

func createClip(t testing.TB, marker int) []byte {
	return mediatest.EncodeClip(t, marker, clipFrameCount)
}

// createThreeRangeVideo returns a video of 150 seconds, which is analysed as three ranges.
func createThreeRangeVideo(t testing.TB) []byte {
	path := filepath.Join(t.TempDir(), "long.mp4")
	mediatest.RunFFmpeg(t, "-f", "lavfi", "-i", "color=s=128x72:r=1:d=150", path)
	return readFile(t, path)
}

func readFile(t testing.TB, path string) []byte {
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return content
}

// requireClips requires the video at url to show every frame of the clips with the given markers once, in order.
func requireClips(t testing.TB, url *string, markers ...int) {
	t.Helper()
	require.NotNil(t, url)
	var expected []mediatest.MarkerRun
	for _, marker := range markers {
		expected = append(expected, mediatest.MarkerRun{Marker: marker, FrameCount: clipFrameCount})
	}
	require.Equal(t, expected, mediatest.ReadMarkers(t, *url))
}
