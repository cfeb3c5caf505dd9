package perception_test

import (
	"context"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/analysis/perception"
	"rallyline/server/internal/analysis/perception/perceptiontest"
	"rallyline/server/internal/media"
	"rallyline/server/internal/media/mediatest"
)

func mustObserve(t *testing.T, observer *perception.Observer, path string, startMs, endMs int) *observation.Range {
	t.Helper()
	observations, err := observer.Observe(t.Context(), path, startMs, endMs, nil)
	require.NoError(t, err)
	return observations
}

// writePatternVideo encodes the output of an ffmpeg filter graph.
func writePatternVideo(t *testing.T, graph string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "pattern.mp4")
	mediatest.RunFFmpeg(t, "-filter_complex", graph, "-pix_fmt", "yuv420p", "-preset", "veryfast", path)
	return path
}

func TestObserveFindsWholeFlightAfterIdleTime(t *testing.T) {
	observer := perceptiontest.MustLoadObserver(t)
	// The starts are one window apart, so they fall in a searched window and in both deferred ones.
	for _, flightStartMs := range []int{2700, 3000, 3300} {
		observations := mustObserve(t, observer, perceptiontest.WriteBallVideo(t, 5000, flightStartMs), 0, 5000)

		hitCount := 0
		for _, ball := range observations.Balls {
			if ball.Confidence > 0.5 && r2.Norm(r2.Sub(ball.Position, perceptiontest.GetBallPosition(ball.TimeMs-flightStartMs))) < 0.0075 {
				hitCount++
			}
		}
		require.InDelta(t, perceptiontest.FlightDurationMs*observation.FrameRate/1000, hitCount, 2)
	}
}

func TestObserveFindsFlightThatStartsJustBeforeVideoEnds(t *testing.T) {
	observer := perceptiontest.MustLoadObserver(t)
	for _, durationMs := range []int{2100, 2400, 2700} {
		require.NotEmpty(t, mustObserve(t, observer, perceptiontest.WriteBallVideo(t, durationMs, durationMs-300), 0, durationMs).Balls)
	}
}

func TestObservationsDoNotDependOnSplit(t *testing.T) {
	const durationMs = perception.BlockDurationMs + 1500
	observer := perceptiontest.MustLoadObserver(t)
	path := perceptiontest.WriteBallVideo(t, durationMs, perception.BlockDurationMs-700)

	expected := mustObserve(t, observer, path, 0, durationMs)
	actual := observation.Merge(
		mustObserve(t, observer, path, 0, perception.BlockDurationMs),
		mustObserve(t, observer, path, perception.BlockDurationMs, durationMs),
	)

	require.NotEmpty(t, expected.Balls)
	require.Equal(t, expected, actual)
}

func TestObserveMeasuresPan(t *testing.T) {
	// The window moves right by 30 of its 384 pixels a second, so the background moves left. The last sample is at 1.2 s.
	path := writePatternVideo(t, "cellauto=s=60x10:seed=1:rule=30:start_full=1,scale=480:72,loop=-1:1,fps=30,trim=end=1.3,crop=384:72:t*30:0")

	var actual r2.Vec
	for _, frame := range mustObserve(t, perceptiontest.MustLoadObserver(t), path, 0, 1300).PlayerFrames {
		actual = r2.Add(actual, frame.BackgroundShift)
	}

	require.InDelta(t, -36.0/384, actual.X, 0.005)
	require.InDelta(t, 0, actual.Y, 0.005)
}

func TestObserveAcceptsAnyFrameSize(t *testing.T) {
	observer := perceptiontest.MustLoadObserver(t)
	for _, size := range []string{"2x2", "90x160", "1000x2"} {
		t.Run(size, func(t *testing.T) {
			require.Len(t, mustObserve(t, observer, writePatternVideo(t, "testsrc=r=30:d=0.3:s="+size), 0, 300).PlayerFrames, 2)
		})
	}
}

func TestObserveEndsWithVideo(t *testing.T) {
	observations := mustObserve(t, perceptiontest.MustLoadObserver(t), perceptiontest.WriteBallVideo(t, 500, 0), 0, 60_000)

	require.Equal(t, 500, observations.EndMs)
}

func TestObserveStopsWhenCancelled(t *testing.T) {
	const durationMs = 2 * perception.BlockDurationMs
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()

	_, err := perceptiontest.MustLoadObserver(t).Observe(ctx, writePatternVideo(t, "color=s=768x16:d=24"), 0, durationMs, func(float64) { cancel() })

	require.ErrorIs(t, err, context.Canceled)
}

func TestObserveRejectsStartInsideBlock(t *testing.T) {
	_, err := perceptiontest.MustLoadObserver(t).Observe(t.Context(), "match.mp4", 1000, 2000, nil)

	require.ErrorContains(t, err, "multiple of 12000 ms")
}

func TestObserveRejectsFileThatIsNotVideo(t *testing.T) {
	path := filepath.Join(t.TempDir(), "notes.mp4")
	require.NoError(t, os.WriteFile(path, []byte("serve order"), 0o600))

	_, err := perceptiontest.MustLoadObserver(t).Observe(t.Context(), path, 0, 1000, nil)

	require.ErrorAs(t, err, new(*media.InvalidVideoError))
}

func TestSplitDurationCoversFileWithWholeBlocks(t *testing.T) {
	expected := []perception.TimeRange{{StartMs: 0, EndMs: 60_000}, {StartMs: 60_000, EndMs: 81_500}}

	require.Equal(t, expected, perception.SplitDuration(81_500))
}

func TestSplitDurationJoinsShortRemainderToPreviousRange(t *testing.T) {
	require.Equal(t, []perception.TimeRange{{StartMs: 0, EndMs: 60_010}}, perception.SplitDuration(60_010))
}
