package perception

import (
	"testing"

	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/spatial/r2"
	"pgregory.net/rapid"

	"rallyline/server/internal/analysis/network"
	"rallyline/server/internal/analysis/observation"
)

// listPeaks returns the confident peaks of one window, all on one row.
func listPeaks(getColumns func(frameOffset int) []float64) (peaks []network.BallPeak) {
	for frameOffset := range network.BallWindowLength {
		for _, x := range getColumns(frameOffset) {
			peaks = append(peaks, network.BallPeak{FrameOffset: frameOffset, Position: r2.Vec{X: x}, Confidence: 0.8})
		}
	}
	return peaks
}

func TestMovingBallIsCertainFlightAtAnyFrameRate(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		frameRate := rapid.SampledFrom([]int{15, 20, 24, 25, 30, 50, 60}).Draw(t, "frameRate")
		startIndex := rapid.IntRange(0, observation.FrameRate).Draw(t, "startIndex")
		pixelsPerSecond := rapid.Float64Range(70, 800).Draw(t, "pixelsPerSecond")

		peaks := listPeaks(func(frameOffset int) []float64 {
			sourceIndex := (startIndex + frameOffset) * frameRate / observation.FrameRate
			return []float64{pixelsPerSecond * float64(sourceIndex) / float64(frameRate)}
		})

		require.GreaterOrEqual(t, countFlightPeaks(peaks), minCertainFlightPeakCount)
	})
}

func TestRowOfStationaryPeaksIsNoFlight(t *testing.T) {
	require.Zero(t, countFlightPeaks(listPeaks(func(int) []float64 { return []float64{100, 120, 140} })))
}

func TestJitteringPeakIsNoFlight(t *testing.T) {
	require.Zero(t, countFlightPeaks(listPeaks(func(frameOffset int) []float64 { return []float64{float64(100 + frameOffset%2*3)} })))
}
