package capture_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/media/mediatest"
)

func TestFinishListsMissingChunks(t *testing.T) {
	f := mustStartSession(t, "record")
	f.mustPutChunks(0, 2)

	failure := apitest.Decode[api.MissingChunksError](t, f.finish(4), http.StatusConflict)

	assert.Equal(t, []int{1, 3}, failure.MissingChunks)
}

func TestFinishKeepsChunksBeyondTheStatedCount(t *testing.T) {
	f := mustStartSession(t, "record")
	f.mustPutChunks(0, 1, 2)

	assert.Equal(t, 3, apitest.Decode[api.Session](t, f.finish(2), http.StatusOK).ChunkCount)
}

func TestSecondFinishDoesNotRestartProcessing(t *testing.T) {
	f := mustStartSession(t, "record")
	f.mustPutChunks(0)
	f.finish(1)
	f.UpdateColumns("matches", f.session.MatchID, map[string]any{"status": "ready"})

	apitest.RequireStatus(t, f.finish(1), http.StatusOK)

	assert.Equal(t, api.MatchStatusReady, f.getMatch().Status)
}

func TestFinishEndsTheScorerToken(t *testing.T) {
	f := mustStartSession(t, "live")
	require.NotNil(t, f.session.ScorerToken)

	assert.Nil(t, apitest.Decode[api.Session](t, f.finish(0), http.StatusOK).ScorerToken)
}

func TestFinishedSessionAcknowledgesOnlyChunksThatItHas(t *testing.T) {
	f := mustStartSession(t, "record")
	f.mustPutChunks(0)
	f.finish(1)

	f.mustPutChunks(0)
	apitest.RequireError(t, f.putChunk(1, "video"), http.StatusConflict, "session_finished")
}

func TestFinishRefusesAnUploadOverThreeHours(t *testing.T) {
	f := mustStartSession(t, "upload")
	path := filepath.Join(t.TempDir(), "long.mp4")
	mediatest.RunFFmpeg(t, "-f", "lavfi", "-i", "color=s=16x16:r=1/60:d=14400", path)
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	f.putChunk(0, string(content[:1000]))
	f.putChunk(1, string(content[1000:]))

	apitest.RequireError(t, f.finish(2), http.StatusRequestEntityTooLarge, "video_too_long")
}

func TestSilenceOfAnHourFinishesOnlyAStream(t *testing.T) {
	for kind, expected := range map[string]api.MatchStatus{"live": api.MatchStatusProcessing, "record": api.MatchStatusUploading} {
		t.Run(kind, func(t *testing.T) {
			f := mustStartSession(t, kind)
			f.mustPutChunks(0)

			f.mustSimulateInactivity(time.Hour)

			assert.Equal(t, expected, f.getMatch().Status)
		})
	}
}

func TestAbandonedStreamWithoutVideoReturnsToScheduled(t *testing.T) {
	f := mustStartSession(t, "live")

	f.mustSimulateInactivity(time.Hour)

	assert.Equal(t, api.MatchStatusScheduled, f.getMatch().Status)
}

func TestAbandonedStreamIsLiveAgainWhenTheCameraResumes(t *testing.T) {
	f := mustStartSession(t, "live")
	f.mustPutChunks(0)
	f.mustSimulateInactivity(time.Hour)

	f.mustPutChunks(1)

	assert.Equal(t, api.MatchStatusLive, f.getMatch().Status)
}

func TestQueuedChunkDoesNotMakeAnAbandonedStreamLive(t *testing.T) {
	f := mustStartSession(t, "live")
	f.mustPutChunks(0)
	queued := apitest.Chunk{Index: 1, Content: []byte("video"), CapturedAt: f.Clock.Now()}
	f.mustSimulateInactivity(time.Hour)

	f.team.Coach.PutChunk(f.session.ID, queued)

	assert.Equal(t, api.MatchStatusUploading, f.getMatch().Status)
}
