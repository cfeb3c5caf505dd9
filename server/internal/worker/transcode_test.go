package worker_test

import (
	"context"
	"path/filepath"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"

	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/media"
	"rallyline/server/internal/media/mediatest"
)

// createTwoPartVideo returns 80 seconds in a codec that needs transcoding.
func createTwoPartVideo(t testing.TB) []byte {
	path := filepath.Join(t.TempDir(), "long.mov")
	mediatest.RunFFmpeg(t, "-f", "lavfi", "-i", "color=s=64x36:r=30:d=80", "-c:v", "mpeg4", "-movflags", "+faststart", path)
	return readFile(t, path)
}

func isUploadedFile(path string) bool { return filepath.Ext(path) == media.PartListExtension }

func TestUploadTranscodedInPartsHasEveryFrame(t *testing.T) {
	f := newFixture(t, "upload")
	f.startWorker(observeNothing)

	f.upload(createTwoPartVideo(t))

	ready := f.waitForOutcome(api.MatchStatusReady)
	assert.Equal(t, "codec_name=h264|nb_frames=2400", mediatest.ReadEntries(t, *ready.VideoURL, "stream=codec_name,nb_frames"))
}

func TestAnalysisDoesNotWaitForTranscoding(t *testing.T) {
	f := newFixture(t, "upload")
	f.startWorker(observerFunc(func(ctx context.Context, path string, startMs, endMs int) (*observation.Range, error) {
		assert.True(t, isUploadedFile(path), "observed %s", path)
		return observeNothing(ctx, path, startMs, endMs)
	}))

	f.upload(createTwoPartVideo(t), createTwoPartVideo(t))

	f.waitForOutcome(api.MatchStatusReady)
}

func TestVideoIsObservedWhenItsUploadedFileCannotBe(t *testing.T) {
	f := newFixture(t, "upload")
	var observedMs atomic.Int64
	f.startWorker(observerFunc(func(ctx context.Context, path string, startMs, endMs int) (*observation.Range, error) {
		if isUploadedFile(path) {
			return nil, media.ErrUnreadable
		}
		observedMs.Add(int64(endMs - startMs))
		return observeNothing(ctx, path, startMs, endMs)
	}))

	f.upload(createTwoPartVideo(t))

	f.waitForOutcome(api.MatchStatusReady)
	assert.EqualValues(t, 80_000, observedMs.Load())
}

func TestUploadWithADamagedPartKeepsItsDuration(t *testing.T) {
	f := newFixture(t, "upload")
	f.startWorker(observeNothing)
	content := createTwoPartVideo(t)
	// This range of the file holds the boundary between the parts.
	clear(content[len(content)*70/100 : len(content)*85/100])

	f.upload(content)

	assert.Equal(t, 80, f.waitForOutcome(api.MatchStatusReady).DurationSec)
}

func TestReadyMatchKeepsNoTranscodedPart(t *testing.T) {
	f := newFixture(t, "upload")
	f.startWorker(observeNothing)

	f.upload(createTwoPartVideo(t))

	assert.ElementsMatch(t, []string{"assets.mp4", "assets.jpg", "observations", "observations"}, f.listStoredFiles())
}
