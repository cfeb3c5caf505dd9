package observation_test

import (
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/observation"
)

// newRange returns one second of observations, with one of each kind.
func newRange(startMs int) *observation.Range {
	return &observation.Range{
		StartMs:   startMs,
		EndMs:     startMs + 1000,
		FrameSize: observation.FrameSize{Width: 1920, Height: 1080},
		Balls:     []observation.BallCandidate{{TimeMs: startMs + 33, Position: r2.Vec{X: 0.5, Y: 0.25}, Confidence: 0.75}},
		PlayerFrames: []observation.PlayerFrame{{TimeMs: startMs + 200, Detections: []observation.PlayerDetection{
			{Box: observation.Box{Right: 0.1, Bottom: 0.2}, Jersey: &observation.JerseyRead{Number: 0, Confidence: 0.9}},
			{Appearance: observation.Appearance{Shirt: observation.Color{L: 50, A: -20}}},
		}}},
		Courts: []observation.CourtEstimate{{StartMs: startMs, EndMs: startMs + 900}},
		Gaps:   []observation.Gap{{TimeMs: startMs + 500, DurationMs: 700}},
	}
}

func TestFileRoundTripKeepsEveryObservation(t *testing.T) {
	path := filepath.Join(t.TempDir(), "range.observations")
	require.NoError(t, observation.WriteFile(path, newRange(0)))

	actual, err := observation.ReadFile(path)

	require.NoError(t, err)
	require.Equal(t, newRange(0), actual)
}

func TestDecodeRejectsOtherData(t *testing.T) {
	_, err := observation.Decode(strings.NewReader("not observations"))

	require.ErrorContains(t, err, "decode observations")
}

func TestShiftTimeMovesEveryTime(t *testing.T) {
	actual := newRange(0)

	actual.ShiftTime(5000)

	require.Equal(t, newRange(5000), actual)
}

func TestMergeOrdersRangesByTime(t *testing.T) {
	merged := observation.Merge(newRange(2000), newRange(1000))

	require.Equal(t, []int{1000, 3000}, []int{merged.StartMs, merged.EndMs})
	require.Equal(t, append(newRange(1000).Balls, newRange(2000).Balls...), merged.Balls)
}

func TestIoUOfHalfOverlappingBoxesIsOneThird(t *testing.T) {
	first, second := observation.Box{Right: 2, Bottom: 1}, observation.Box{Left: 1, Right: 3, Bottom: 1}

	require.InDelta(t, 1.0/3, first.IoU(second), 1e-12)
}

func TestNewColorMatchesReferenceValues(t *testing.T) {
	require.Equal(t, observation.Color{L: 100}, observation.NewColor(255, 255, 255))
	require.Equal(t, observation.Color{L: 53, A: 80, B: 67}, observation.NewColor(255, 0, 0))
	require.Equal(t, observation.Color{L: 32, A: 79, B: -108}, observation.NewColor(0, 0, 255))
}
