package worker_test

import (
	"net/http"
	"os"
	"path/filepath"
	"regexp"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/analysis/perception/perceptiontest"
	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/media/mediatest"
	"rallyline/server/internal/processing"
	"rallyline/server/internal/worker"
)

const (
	rallyToleranceMs = 300
	// minimumPSNR, in dB, is missed by a wrong rotation, a wrong range and HDR that was not tone-mapped.
	minimumPSNR = 32.0
)

// TestVariantsOfFootage takes every file that make-video-variants wrote from a real rally through upload, the networks,
// playback and a reel. It costs several CPU minutes.
func TestVariantsOfFootage(t *testing.T) {
	directory := os.Getenv("VARIANT_DIRECTORY")
	if directory == "" {
		t.Skip("VARIANT_DIRECTORY is not set")
	}
	observer, baselinePath := perceptiontest.MustLoadObserver(t), filepath.Join(directory, "baseline.mp4")
	baseline := startUpload(t, observer, baselinePath)
	baseline.waitForOutcome(api.MatchStatusReady)
	expected := baseline.listRallies()
	require.NotEmpty(t, expected)

	_, rows, _ := strings.Cut(string(readFile(t, filepath.Join(directory, "variants.tsv"))), "\n")
	for row := range strings.Lines(rows) {
		fields := strings.Split(row, "\t")
		t.Run(fields[0], func(t *testing.T) {
			f := startUpload(t, observer, filepath.Join(directory, fields[0]))
			switch fields[1] {
			case "accept":
				f.assertSameResult(baselinePath, expected)
			case "partial":
				assert.Contains(t, f.waitForOutcome(api.MatchStatusReady).Notices, api.MatchNoticeVideoTruncated)
			default:
				assert.False(t, f.waitForOutcome(api.MatchStatusFailed).IsRetryable)
			}
		})
	}

	startFiltered := func(t *testing.T, filter string) *fixture {
		path := filepath.Join(t.TempDir(), "filtered.mp4")
		mediatest.RunFFmpeg(t, "-i", baselinePath, "-vf", filter, "-preset", "ultrafast", "-crf", "18", path)
		return startUpload(t, observer, path)
	}
	t.Run("4K", func(t *testing.T) {
		startFiltered(t, "scale=3840:-2").assertSameResult(baselinePath, expected)
	})
	for notice, filter := range map[api.MatchNotice]string{
		api.MatchNoticePortraitVideo: "crop=trunc(ih*9/32)*2:ih",
		api.MatchNoticeMovingCamera:  "crop=iw*0.9:ih*0.9:iw*(0.05+0.03*sin(t)+0.004*sin(9*t)):ih*(0.05+0.02*sin(1.7*t)+0.006*sin(11*t))",
	} {
		t.Run(string(notice), func(t *testing.T) {
			actual := startFiltered(t, filter).waitForOutcome(api.MatchStatusReady)
			assert.Contains(t, actual.Notices, notice)
			assert.NotEmpty(t, mediatest.ReadMarkers(t, *actual.VideoURL))
		})
	}
}

func startUpload(t *testing.T, observer processing.Observer, path string) *fixture {
	f := newFixture(t, "upload")
	f.startWorkerWithIntervals(observer, worker.DefaultIntervals)
	f.putChunk(newCameraChunk(0, readFile(t, path)))
	f.finish(1)
	return f
}

func (f *fixture) assertSameResult(baselinePath string, expected []api.Rally) {
	ready := f.waitForOutcome(api.MatchStatusReady)
	f.assertSamePicture(baselinePath, 0, *ready.VideoURL)
	actual := f.listRallies()
	require.Len(f.t, actual, len(expected))
	for index, rally := range actual {
		f.t.Logf("rally from %d to %d ms with %d touches", rally.StartMs, rally.EndMs, len(rally.Actions))
		assert.InDelta(f.t, expected[index].StartMs, rally.StartMs, rallyToleranceMs)
		assert.InDelta(f.t, expected[index].EndMs, rally.EndMs, rallyToleranceMs)
	}

	// A whole second starts on a frame.
	startMs := (actual[0].StartMs/1000 + 1) * 1000
	clip := apitest.JSON{"id": actual[0].ID, "startMs": startMs, "endMs": startMs + 1000}
	response := f.team.Coach.Post("/reels", apitest.JSON{"title": "Serve", "hasTitleCard": false, "clips": []any{clip}})
	reel := reelFixture{fixture: f, reelID: apitest.Decode[api.Reel](f.t, response, http.StatusCreated).ID}.renderReel(api.ReelStatusReady)
	f.assertSamePicture(baselinePath, startMs, *reel.VideoURL)
}

// assertSamePicture compares the first frame at url with the baseline's frame at timeMs.
func (f *fixture) assertSamePicture(baselinePath string, timeMs int, url string) {
	const thumbnail = "trim=end_frame=1,setpts=0,scale=64:36,format=rgb24"
	output := mediatest.RunFFmpeg(f.t, "-ss", strconv.Itoa(timeMs)+"ms", "-i", baselinePath, "-i", url,
		"-filter_complex", "[0:v]"+thumbnail+"[a];[1:v]"+thumbnail+"[b];[a][b]psnr=stats_file=-", "-an", "-f", "null", os.DevNull)
	psnr, err := strconv.ParseFloat(string(regexp.MustCompile(`psnr_avg:(\S+)`).FindSubmatch(output)[1]), 64)
	require.NoError(f.t, err)
	f.t.Logf("PSNR %.1f dB", psnr)
	assert.Greater(f.t, psnr, minimumPSNR)
}

func TestPortrait4KVideoIsPlayableAndHasItsNotice(t *testing.T) {
	path := mediatest.WriteClip(t, mediatest.Clip{FrameCount: 6, Arguments: []string{"-vf", "scale=2160:3840,setsar=1"}})

	actual := startUpload(t, perceptiontest.MustLoadObserver(t), path).waitForOutcome(api.MatchStatusReady)

	assert.Equal(t, "width=1080|height=1920", mediatest.ReadEntries(t, *actual.VideoURL, "stream=width,height"))
	assert.Contains(t, actual.Notices, api.MatchNoticePortraitVideo)
}
