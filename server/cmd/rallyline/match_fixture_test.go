package main

import (
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/media/mediatest"
)

const (
	clipFrameCount = 16
	// These texts occur in ffmpeg's arguments at one step only.
	preparationArgument = "faststart"
	analysisArgument    = "rawvideo"
	reelArgument        = "stitchable"
)

// matchFixture is a match on a running deployment, and the two camera files of its video.
type matchFixture struct {
	*deployment
	team      apitest.Team
	matchID   uuid.UUID
	sessionID uuid.UUID
	chunks    []apitest.Chunk
}

func newMatchFixture(t *testing.T) matchFixture {
	t.Parallel()
	return startWithMatch(newDeployment(t))
}

func startWithMatch(d *deployment) matchFixture {
	d.start()
	f := matchFixture{deployment: d, team: d.CreateTeam()}
	for index := range 2 {
		content := mediatest.EncodeClip(d.t, index, clipFrameCount)
		f.chunks = append(f.chunks, apitest.Chunk{Index: index, FileIndex: index, IsFileEnd: true, Content: content})
	}
	return f.createAnotherMatch("upload")
}

func (f matchFixture) createAnotherMatch(sessionKind string) matchFixture {
	f.matchID = f.CreateMatch(f.team).ID
	f.sessionID = f.team.Coach.CreateSession(f.matchID, sessionKind).ID
	return f
}

func (f matchFixture) putChunk(index int) {
	f.t.Helper()
	apitest.RequireStatus(f.t, f.team.Coach.PutChunk(f.sessionID, f.chunks[index]), http.StatusOK)
}

func (f matchFixture) finish() {
	f.t.Helper()
	apitest.RequireStatus(f.t, f.team.Coach.FinishSession(f.sessionID, len(f.chunks)), http.StatusOK)
}

// upload sends the chunks that the server lacks and finishes, as the app does.
func (f matchFixture) upload() {
	f.t.Helper()
	session := apitest.Decode[api.Session](f.t, f.team.Coach.Get(apitest.BuildPath("sessions", f.sessionID)), http.StatusOK)
	for index := session.ChunkCount; index < len(f.chunks); index++ {
		f.putChunk(index)
	}
	f.finish()
}

func (f matchFixture) deleteMatch() {
	f.t.Helper()
	apitest.RequireStatus(f.t, f.team.Coach.Delete(apitest.BuildPath("matches", f.matchID)), http.StatusNoContent)
}

// requireWholeMatch requires the match to become ready, with every frame once and with no file but its results.
func (f matchFixture) requireWholeMatch() {
	f.t.Helper()
	f.runAllJobs()
	actual := f.team.Coach.GetMatch(f.matchID)
	require.Equal(f.t, api.MatchStatusReady, actual.Status)
	expected := []mediatest.MarkerRun{{Marker: 0, FrameCount: clipFrameCount}, {Marker: 1, FrameCount: clipFrameCount}}
	require.Equal(f.t, expected, mediatest.ReadMarkers(f.t, *actual.VideoURL))
	expectedNames := f.postgres.Query(`SELECT unnest(ARRAY[video_asset_id || '.mp4', thumbnail_id || '.jpg']) FROM matches WHERE id = $1
		UNION SELECT id::text FROM analysis_ranges WHERE match_id = $1`, f.matchID)
	require.ElementsMatch(f.t, expectedNames, f.listFileNames("matches", f.matchID.String()))
	require.Empty(f.t, f.listFileNames("temporary"))
}

// listFileNames returns the files at any depth under a subdirectory of MEDIA_DIRECTORY.
func (d *deployment) listFileNames(subdirectory ...string) (names []string) {
	for _, path := range d.ListMediaFiles() {
		if relativePath, _ := filepath.Rel(filepath.Join(d.Config.MediaDirectory, filepath.Join(subdirectory...)), path); filepath.IsLocal(relativePath) {
			names = append(names, filepath.Base(path))
		}
	}
	return names
}

// restartWorkerAnHourLater has a new worker find what killed processes left.
func (d *deployment) restartWorkerAnHourLater() {
	d.killWorker()
	d.expireLeases()
	writeTime := time.Now().Add(-time.Hour)
	require.NoError(d.t, filepath.WalkDir(filepath.Join(d.Config.MediaDirectory, "temporary"), func(path string, _ fs.DirEntry, _ error) error {
		return os.Chtimes(path, writeTime, writeTime)
	}))
	d.startWorker()
}
