package main

import (
	"fmt"
	"net"
	"net/http"
	"os"
	"runtime"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/media/mediatest"
	"rallyline/server/internal/servertest"
)

func TestUploadResumesAfterTheAPIIsKilledInMidChunk(t *testing.T) {
	f := newMatchFixture(t)
	f.putChunk(0)
	f.sendPartOfChunk(1)

	f.killAPI()
	f.restartWorkerAnHourLater()
	f.startAPI()

	f.upload()
	f.requireWholeMatch()
}

// sendPartOfChunk returns once the API is writing the chunk and waits for the rest.
func (f matchFixture) sendPartOfChunk(index int) {
	const sentByteCount = 1 << 20
	connection, err := net.Dial("tcp", strings.TrimPrefix(f.URL, "http://"))
	require.NoError(f.t, err)
	f.t.Cleanup(func() { connection.Close() })
	_, err = fmt.Fprintf(connection, "PUT %s HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer %s\r\nContent-Length: %d\r\n\r\n%s",
		apitest.BuildPath("sessions", f.sessionID, "chunks", index), f.team.Coach.Token, 2*sentByteCount, make([]byte, sentByteCount))
	require.NoError(f.t, err)
	servertest.WaitUntil(f.t, "the chunk has a file", func() bool { return len(f.listFileNames("temporary")) > 0 })
}

func TestMatchBecomesReadyAfterItsWorkerIsKilled(t *testing.T) {
	t.Parallel()
	for step, argument := range map[string]string{"preparation": preparationArgument, "analysis": analysisArgument} {
		t.Run("in mid-"+step, func(t *testing.T) {
			f := newMatchFixture(t)
			releaseFFmpeg := f.holdFFmpeg(argument)
			f.upload()
			f.waitForHeldFFmpeg()

			f.killWorker()
			releaseFFmpeg()
			f.restartWorkerAnHourLater()

			f.requireWholeMatch()
		})
	}
}

func TestReelBecomesReadyAfterItsWorkerIsKilled(t *testing.T) {
	f := newMatchFixture(t)
	match := f.CreateScriptedMatch(f.team, "home#7 attack point")
	f.ImportVideo(match.ID, mediatest.WriteClip(t, mediatest.Clip{Marker: 3, FrameCount: clipFrameCount}))
	releaseFFmpeg := f.holdFFmpeg(reelArgument)
	reelID := f.team.Coach.RenderReel(f.team.Coach.CreateReel(apitest.ListLastActionIDs(match)...).ID).ID
	f.waitForHeldFFmpeg()

	f.killWorker()
	releaseFFmpeg()
	f.restartWorkerAnHourLater()

	f.runAllJobs()
	actual := f.team.Coach.GetReel(reelID)
	require.Equal(t, api.ReelStatusReady, actual.Status)
	assert.Len(t, mediatest.ReadMarkers(t, *actual.VideoURL), 1)
	assert.Len(t, f.listFileNames("reels"), 2, "expected only the video and its poster")
	assert.Empty(t, f.listFileNames("temporary"))
}

func TestFFmpegEndsWithItsKilledWorker(t *testing.T) {
	if runtime.GOOS != "linux" {
		t.Skip("only Linux signals a process when its parent ends")
	}
	f := newMatchFixture(t)
	f.holdFFmpeg(preparationArgument)
	f.upload()
	processID := f.waitForHeldFFmpeg()

	f.killWorker()

	servertest.WaitUntil(t, "ffmpeg has ended", func() bool {
		commandLine, _ := os.ReadFile("/proc/" + processID + "/cmdline")
		return len(commandLine) == 0
	})
}

func TestDeletingAProcessingMatchLeavesNoFile(t *testing.T) {
	f := newMatchFixture(t)
	releaseFFmpeg := f.holdFFmpeg(preparationArgument)
	f.upload()
	f.waitForHeldFFmpeg()

	f.deleteMatch()
	f.runAllJobs()
	releaseFFmpeg()

	servertest.WaitUntil(t, "no file is left", func() bool { return len(f.ListMediaFiles()) == 0 })
}

func TestFinishingTwiceAtOnceGivesOneVideo(t *testing.T) {
	f := newMatchFixture(t)
	f.putChunk(0)
	f.putChunk(1)

	var requests sync.WaitGroup
	for range 2 {
		requests.Go(func() { assert.Equal(t, http.StatusOK, f.team.Coach.FinishSession(f.sessionID, 2).StatusCode) })
	}
	requests.Wait()

	f.requireWholeMatch()
}
