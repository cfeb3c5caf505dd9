package network

import (
	"testing"

	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/observation"
)

func TestAppendPeaksDecodesOnlyLocalMaximum(t *testing.T) {
	detector := &BallDetector{}
	detector.ResizeInput(16, 16)
	confidences, xOffsets, yOffsets, radii := []float32{0.5, 0.75, 0, 0}, []float32{0, 0.25, 0, 0}, []float32{0, 0.5, 0, 0}, []float32{0, 3, 0, 0}
	for channel, values := range [][]float32{confidences, xOffsets, yOffsets, radii} {
		copy(detector.grid.data[4*channel:], values)
	}

	detector.appendPeaks(0)

	require.Equal(t, []BallPeak{{Position: r2.Vec{X: 10, Y: 4}, Radius: 3, Confidence: 0.75}}, detector.peaks)
}

func TestMergeBoxesAveragesDuplicatesAndKeepsNeighbor(t *testing.T) {
	newBox := func(left, confidence float64) PlayerBox {
		return PlayerBox{Box: observation.Box{Left: left, Right: left + 20, Bottom: 60}, Confidence: confidence}
	}

	actual := mergeBoxes([]PlayerBox{newBox(115, 0.4), newBox(100, 0.8), newBox(102, 0.8)})

	require.Len(t, actual, 2)
	require.InDeltaSlice(t, []float64{101, 115}, []float64{actual[0].Box.Left, actual[1].Box.Left}, 1e-9)
}

func TestRidgePointsLieBetweenTwoEqualRows(t *testing.T) {
	lineMap := make([]float32, lineMapWidth*lineMapHeight)
	for cell := 50 * lineMapWidth; cell < 52*lineMapWidth; cell++ {
		lineMap[cell] = 0.8
	}

	points := appendRidgePoints(nil, lineMap, observation.EndLine)

	require.Len(t, points, lineMapWidth/ridgeSpacing)
	for _, point := range points {
		require.InDelta(t, 51*lineMapStride, point.Position.Y, 1e-3)
	}
}
