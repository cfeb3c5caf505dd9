package camera_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/spatial/r3"
	"pgregory.net/rapid"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/court/courttest"
	"rallyline/server/internal/analysis/observation"
)

var frameSize = observation.FrameSize{Width: 1920, Height: 1080}

func TestBackProjectInvertsProject(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		draw := func(name string, low, high float64) float64 { return rapid.Float64Range(low, high).Draw(t, name) }
		position := r3.Vec{X: draw("cameraX", -8, 8), Y: draw("cameraY", -25, -13), Z: draw("cameraZ", 3, 8)}
		calibration := courttest.NewCalibration(position, draw("focalLength", 0.4, 2), frameSize)
		calibration.Distortion = draw("distortion", -1, 0)
		expected := r3.Vec{X: draw("x", -4.5, 4.5), Y: draw("y", -9, 9), Z: draw("z", 0, 2)}

		projected, _ := calibration.Project(expected)
		actual, ok := calibration.BackProject(projected, expected.Z)

		require.True(t, ok)
		require.InDelta(t, 0, r3.Norm(r3.Sub(expected, actual)), 1e-6)
	})
}

func TestProjectReportsPointBehindCamera(t *testing.T) {
	_, isInFront := courttest.NewCalibration(r3.Vec{Y: -14, Z: 3}, 1, frameSize).Project(r3.Vec{Y: -20})

	require.False(t, isInFront)
}

func TestBackProjectFailsAboveHorizon(t *testing.T) {
	_, ok := courttest.NewCalibration(r3.Vec{Y: -14, Z: 3}, 1, frameSize).BackProject(frameSize.FromFractions(0.5, 0), 0)

	require.False(t, ok)
}

func TestCornersRunCounterclockwiseFromBottomLeft(t *testing.T) {
	for name, position := range map[string]r3.Vec{"end line": {Y: -16, Z: 4}, "side": {X: 14, Z: 4}} {
		t.Run(name, func(t *testing.T) {
			corners := courttest.NewCalibration(position, 0.6, frameSize).ProjectCorners()

			require.Less(t, corners[0].X, corners[1].X)
			require.Greater(t, corners[1].Y, corners[2].Y)
			require.Greater(t, corners[2].X, corners[3].X)
		})
	}
}

func TestTimelineReturnsCalibrationOfContainingSegment(t *testing.T) {
	first, last := &camera.Calibration{}, &camera.Calibration{}
	timeline := camera.Timeline{Segments: []camera.Segment{{Calibration: first}, {StartMs: 1000}, {StartMs: 2000, Calibration: last}}}

	require.Same(t, first, timeline.GetCalibration(999))
	require.Nil(t, timeline.GetCalibration(1000))
	require.Same(t, last, timeline.GetCalibration(5000))
}
