package court_test

import (
	"math"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/court"
	"rallyline/server/internal/analysis/court/courttest"
	"rallyline/server/internal/analysis/observation"
)

const (
	estimateDurationMs = 12_000
	playerHeightMeters = 1.76
	// cornerTolerance is the distance in image units at which the evaluation accepts a corner.
	cornerTolerance = 0.025
)

var (
	frameSize     = observation.FrameSize{Width: 1920, Height: 1080}
	endLineCamera = courttest.NewCalibration(r3.Vec{X: 1, Y: -17, Z: 4}, 0.7, frameSize)
	sideCamera    = courttest.NewCalibration(r3.Vec{X: 18, Y: 0.5, Z: 5}, 0.7, frameSize)
)

// observeScene returns what calibration sees from startMs to endMs of a court with twelve running players.
func observeScene(calibration *camera.Calibration, startMs, endMs int, heightMeters float64) *observation.Range {
	random := rand.New(rand.NewPCG(1, 1))
	observations := &observation.Range{StartMs: startMs, EndMs: endMs, FrameSize: frameSize}
	for timeMs := startMs; timeMs < endMs; timeMs += estimateDurationMs {
		observations.Courts = append(observations.Courts, courttest.NewEstimate(calibration, frameSize, timeMs, min(timeMs+estimateDurationMs, endMs)))
	}
	for timeMs := startMs; timeMs < endMs; timeMs += 200 {
		frame := observation.PlayerFrame{TimeMs: timeMs}
		for range 12 {
			feet := r3.Vec{X: 8*random.Float64() - 4, Y: 16*random.Float64() - 8}
			frame.Detections = append(frame.Detections, courttest.NewDetection(calibration, feet, heightMeters))
		}
		observations.PlayerFrames = append(observations.PlayerFrames, frame)
	}
	return observations
}

func calibrateIndoor(ranges ...*observation.Range) camera.Timeline {
	return court.Calibrate(observation.Merge(ranges...), camera.NewIndoorCourt())
}

func requireSameCourt(t *testing.T, expected, actual *camera.Calibration) {
	t.Helper()
	require.NotNil(t, actual)
	require.Equal(t, expected.View, actual.View)
	for _, point := range court.GetKeypoints(expected.Court) {
		expectedPosition, _ := expected.Project(point)
		if actualPosition, _ := actual.Project(point); frameSize.Contains(expectedPosition) {
			require.Less(t, r2.Norm(r2.Sub(expectedPosition, actualPosition)), cornerTolerance, "court point %v, camera at %v", point, expected.Position)
		}
	}
}

// panCamera returns calibration turned about the vertical, and the resulting motion of the court's center in the image.
func panCamera(calibration *camera.Calibration, radians float64) (*camera.Calibration, r2.Vec) {
	panned, rotation, axes := *calibration, r3.NewRotation(radians, r3.Vec{Z: 1}), calibration.Orientation
	panned.Orientation = camera.Orientation{Right: rotation.Rotate(axes.Right), Down: rotation.Rotate(axes.Down), Forward: rotation.Rotate(axes.Forward)}
	before, _ := calibration.Project(r3.Vec{})
	after, _ := panned.Project(r3.Vec{})
	return &panned, r2.Sub(after, before)
}

func TestCalibrateRecoversEndLineCornerAndSideCameras(t *testing.T) {
	random := rand.New(rand.NewPCG(2, 2))
	for range 20 {
		sin, cos := math.Sincos(-0.7 + 2.6*random.Float64())
		distance := 14 + 8*random.Float64()
		expected := courttest.NewCalibration(r3.Vec{X: distance * sin, Y: -distance * cos, Z: 1.5 + 5*random.Float64()}, 0.5+0.4*random.Float64(), frameSize)
		expected.Distortion = -0.5 * random.Float64()

		requireSameCourt(t, expected, calibrateIndoor(observeScene(expected, 0, 4000, playerHeightMeters)).GetCalibration(0))
	}
}

func TestCalibrateIgnoresKeypointsOnAnotherSportsLine(t *testing.T) {
	observations := observeScene(endLineCamera, 0, 4000, playerHeightMeters)
	for index, x := range []float64{-4.5, 4.5} {
		observations.Courts[0].EndLineKeypoints[index].Position, _ = endLineCamera.Project(r3.Vec{X: x, Y: -6.5})
	}

	requireSameCourt(t, endLineCamera, calibrateIndoor(observations).GetCalibration(0))
}

func TestCalibrateRejectsCourtOnWhichPeopleHaveImpossibleHeight(t *testing.T) {
	require.Nil(t, calibrateIndoor(observeScene(endLineCamera, 0, 4000, 2.8)).GetCalibration(0))
}

func TestCalibrateAcceptsYouthPlayers(t *testing.T) {
	requireSameCourt(t, endLineCamera, calibrateIndoor(observeScene(endLineCamera, 0, 4000, 1.4)).GetCalibration(0))
}

func TestCalibrateKeepsViewWithoutTrustworthyCourt(t *testing.T) {
	observations := observeScene(sideCamera, 0, 4000, playerHeightMeters)
	observations.Courts[0].CourtProbability = 0.1

	require.Equal(t, camera.Timeline{View: camera.SideView}, calibrateIndoor(observations))
}

func TestCalibrateGivesFixedCameraOneSegment(t *testing.T) {
	require.Len(t, calibrateIndoor(observeScene(endLineCamera, 0, 60_000, playerHeightMeters)).Segments, 1)
}

func TestCalibrateFollowsCameraShiftFromTheFrameInWhichItOccurs(t *testing.T) {
	shifted, shift := panCamera(endLineCamera, 0.08)
	after := observeScene(shifted, 5000, 12_000, playerHeightMeters)
	after.PlayerFrames[0].BackgroundShift, after.Courts[0].StartMs = shift, 6000

	timeline := calibrateIndoor(observeScene(endLineCamera, 0, 5000, playerHeightMeters), after)

	requireSameCourt(t, endLineCamera, timeline.GetCalibration(4800))
	requireSameCourt(t, shifted, timeline.GetCalibration(5000))
}

func TestCalibrateFollowsPanBetweenEstimates(t *testing.T) {
	panned, shift := panCamera(endLineCamera, 0.1)
	observations := observeScene(endLineCamera, 0, 4000, playerHeightMeters)
	observations.PlayerFrames = append(observations.PlayerFrames, observation.PlayerFrame{TimeMs: 4000, BackgroundShift: shift})

	requireSameCourt(t, panned, calibrateIndoor(observations).GetCalibration(4000))
}

func TestCalibrateFollowsCameraMovedBetweenFiles(t *testing.T) {
	timeline := calibrateIndoor(observeScene(endLineCamera, 0, 24_000, playerHeightMeters), observeScene(sideCamera, 24_000, 36_000, playerHeightMeters))

	requireSameCourt(t, endLineCamera, timeline.GetCalibration(23_800))
	requireSameCourt(t, sideCamera, timeline.GetCalibration(24_000))
}

func projectOutline(calibration *camera.Calibration) court.Outline {
	outline := court.Outline{Corners: calibration.ProjectCorners()}
	keypoints := court.GetKeypoints(calibration.Court)
	outline.NetTop[0], _ = calibration.Project(keypoints[10])
	outline.NetTop[1], _ = calibration.Project(keypoints[11])
	return outline
}

func TestFitOutlineRecoversCameraFromMarkedPoints(t *testing.T) {
	for name, expected := range map[string]*camera.Calibration{"end line": endLineCamera, "side": sideCamera} {
		t.Run(name, func(t *testing.T) {
			actual, err := court.FitOutline(projectOutline(expected), frameSize, expected.Court)

			require.NoError(t, err)
			requireSameCourt(t, expected, actual)
		})
	}
}

func TestFitOutlineRejectsImpossibleOutlines(t *testing.T) {
	crossed := projectOutline(endLineCamera)
	slices.Reverse(crossed.Corners[:2])
	for name, outline := range map[string]court.Outline{"crossed sidelines": crossed, "coincident points": {}} {
		t.Run(name, func(t *testing.T) {
			_, err := court.FitOutline(outline, frameSize, camera.NewIndoorCourt())

			require.ErrorIs(t, err, court.ErrImpossibleOutline)
		})
	}
}

func BenchmarkCalibrateOneHour(b *testing.B) {
	observations := observeScene(endLineCamera, 0, 3_600_000, playerHeightMeters)
	for b.Loop() {
		court.Calibrate(observations, camera.NewIndoorCourt())
	}
}
