package balltrack

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/observation"
)

func newRecordingWithGap(gapDurationMs int) *Recording {
	gaps := []observation.Gap{{TimeMs: 1000, DurationMs: gapDurationMs}}
	return NewRecording(&observation.Range{EndMs: 3000, FrameSize: testFrameSize, Gaps: gaps})
}

func TestVideoTimeOmitsAGap(t *testing.T) {
	recording := newRecordingWithGap(700)

	assert.Equal(t, 510, recording.GetVideoTimeMs(0.51))
	assert.Equal(t, 1000, recording.GetVideoTimeMs(1.4))
	assert.Equal(t, 1300, recording.GetVideoTimeMs(2))
}

func TestNothingIsObservableInAGap(t *testing.T) {
	recording, position := newRecordingWithGap(700), r2.Vec{X: 0.5, Y: 0.3}

	assert.True(t, recording.IsObservable(0.9, position))
	assert.False(t, recording.IsObservable(1.1, position))
}

func TestAPauseOfHoursCountsAsThirtySeconds(t *testing.T) {
	assert.InDelta(t, 33, newRecordingWithGap(7_200_000).Duration(), 1e-6)
}

func TestCameraShiftAccumulatesAndInterpolates(t *testing.T) {
	shift := r2.Vec{X: 0.02}
	frames := []observation.PlayerFrame{{TimeMs: 200, BackgroundShift: shift}, {TimeMs: 400, BackgroundShift: shift}}

	recording := NewRecording(&observation.Range{EndMs: 1000, FrameSize: testFrameSize, PlayerFrames: frames})

	assert.InDelta(t, 0.03, recording.GetCameraShift(0.3).X, 1e-9)
	assert.InDelta(t, 0.04, recording.GetCameraShift(0.9).X, 1e-9)
}
