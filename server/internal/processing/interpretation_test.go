package processing

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/capture"
	"rallyline/server/internal/media"
)

func newCameraFile(capturedAtMs int64, startMs, endMs int) capture.CameraFile {
	return capture.CameraFile{
		SourceFile: capture.SourceFile{CapturedAt: new(time.UnixMilli(capturedAtMs))},
		Segment:    media.Segment{StartMs: startMs, EndMs: endMs},
	}
}

func TestGapIsTheTimeBetweenCameraFiles(t *testing.T) {
	files := []capture.CameraFile{newCameraFile(0, 0, 10_000), newCameraFile(10_700, 10_000, 20_000)}

	assert.Equal(t, []observation.Gap{{TimeMs: 10_000, DurationMs: 700}}, findGaps(files))
}

func TestUnreadableFileIsPartOfTheGap(t *testing.T) {
	files := []capture.CameraFile{
		newCameraFile(0, 0, 10_000), newCameraFile(10_500, 10_000, 10_000), newCameraFile(21_000, 10_000, 20_000),
	}

	assert.Equal(t, []observation.Gap{{TimeMs: 10_000, DurationMs: 11_000}}, findGaps(files))
}

func TestClockThatWentBackGivesNoGap(t *testing.T) {
	files := []capture.CameraFile{newCameraFile(0, 0, 10_000), newCameraFile(9000, 10_000, 20_000)}

	assert.Empty(t, findGaps(files))
}
