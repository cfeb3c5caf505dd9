package tracking_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/court/courttest"
	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/analysis/tracking"
)

const frameIntervalMs = 200

var (
	frameSize   = observation.FrameSize{Width: 1920, Height: 1080}
	calibration = courttest.NewCalibration(r3.Vec{Y: -17, Z: 4}, 0.7, frameSize)
	timeline    = camera.NewFixedTimeline(calibration)
)

// path returns the position of a person's feet at a time in seconds.
type path func(seconds float64) r3.Vec

func newLinearPath(start, velocity r3.Vec) path {
	return func(seconds float64) r3.Vec { return r3.Add(start, r3.Scale(seconds, velocity)) }
}

func newOscillatingPath(x, y float64) path {
	return func(seconds float64) r3.Vec { return r3.Vec{X: x + 0.5*math.Sin(seconds), Y: y} }
}

// observePeople returns frames whose detections are parallel to paths.
func observePeople(durationMs int, paths ...path) *observation.Range {
	observations := &observation.Range{EndMs: durationMs, FrameSize: frameSize}
	for timeMs := 0; timeMs < durationMs; timeMs += frameIntervalMs {
		frame := observation.PlayerFrame{TimeMs: timeMs}
		for _, getFeet := range paths {
			frame.Detections = append(frame.Detections, courttest.NewDetection(calibration, getFeet(float64(timeMs)/1000), 1.8))
		}
		observations.PlayerFrames = append(observations.PlayerFrames, frame)
	}
	return observations
}

func getFrame(observations *observation.Range, timeMs int) *observation.PlayerFrame {
	return &observations.PlayerFrames[timeMs/frameIntervalMs]
}

func removeDetections(observations *observation.Range, startMs, endMs int) {
	for timeMs := startMs; timeMs < endMs; timeMs += frameIntervalMs {
		getFrame(observations, timeMs).Detections = nil
	}
}

func concatenate(first, second *observation.Range) *observation.Range {
	second.ShiftTime(first.EndMs)
	return observation.Merge(first, second)
}

func requirePosition(t *testing.T, track *tracking.Track, timeMs int, expected r3.Vec) {
	t.Helper()
	sample, ok := track.GetSample(timeMs)
	require.True(t, ok)
	require.InDelta(t, 0, r3.Norm(r3.Sub(expected, sample.Position)), 0.2, "actual position %v", sample.Position)
}

func listHalves(tracks []*tracking.Track) (halves []camera.Half) {
	for _, track := range tracks {
		halves = append(halves, track.Half)
	}
	return halves
}

func TestTrackInterpolatesPositionBetweenFrames(t *testing.T) {
	tracks := tracking.BuildTracks(observePeople(2000, newLinearPath(r3.Vec{X: -3, Y: -5}, r3.Vec{X: 3})), timeline)

	require.Len(t, tracks, 1)
	requirePosition(t, tracks[0], 1100, r3.Vec{X: 0.3, Y: -5})
}

func TestTrackMeasuresStandingHeight(t *testing.T) {
	require.InDelta(t, 1.8, tracking.BuildTracks(observePeople(2000, newOscillatingPath(2, 5)), timeline)[0].HeightMeters, 0.03)
}

func TestJumpAtNetStaysInOwnHalf(t *testing.T) {
	jump := func(seconds float64) r3.Vec { return r3.Vec{Y: -0.5, Z: max(0.6-4.9*(seconds-1)*(seconds-1), 0)} }

	requirePosition(t, tracking.BuildTracks(observePeople(2200, jump), timeline)[0], 1000, r3.Vec{Y: -0.5})
}

func TestCrossingTeammatesKeepTheirTracksThroughOcclusion(t *testing.T) {
	observations := observePeople(4000, newLinearPath(r3.Vec{X: -4, Y: -5}, r3.Vec{X: 2}), newLinearPath(r3.Vec{X: 4, Y: -5}, r3.Vec{X: -2}))
	removeDetections(observations, 1800, 2400)

	tracks := tracking.BuildTracks(observations, timeline)

	require.Len(t, tracks, 2)
	requirePosition(t, tracks[0], 3000, r3.Vec{X: 2, Y: -5})
}

func TestAirborneBoxesFillHoleBetweenTakeoffAndLanding(t *testing.T) {
	observations := observePeople(6000, newLinearPath(r3.Vec{Y: -3}, r3.Vec{}))
	for timeMs := 2800; timeMs < 3400; timeMs += frameIntervalMs {
		getFrame(observations, timeMs).Detections[0] = courttest.NewDetection(calibration, r3.Vec{Y: -3, Z: 1}, 1.6)
	}
	removeDetections(observations, 2600, 2800)
	removeDetections(observations, 3400, 3600)

	tracks := tracking.BuildTracks(observations, timeline)

	require.Len(t, tracks, 1)
	sample, _ := tracks[0].GetSample(3000)
	require.InDelta(t, 1, sample.Box.IoU(getFrame(observations, 3000).Detections[0].Box), 0.01)
}

func TestDifferentNumbersAreNotJoined(t *testing.T) {
	const confidence = 0.85
	observations := observePeople(4000, newOscillatingPath(0, -5))
	removeDetections(observations, 1800, 2400)
	getFrame(observations, 1000).Detections[0].Jersey = &observation.JerseyRead{Number: 7, Confidence: confidence}
	getFrame(observations, 3000).Detections[0].Jersey = &observation.JerseyRead{Number: 12, Confidence: confidence}

	require.Len(t, tracking.BuildTracks(observations, timeline), 2)
}

// observeNumbers returns one person, of whom numbersByTimeMs are read.
func observeNumbers(durationMs int, numbersByTimeMs map[int]int) *observation.Range {
	observations := observePeople(durationMs, newOscillatingPath(0, -5))
	for timeMs, number := range numbersByTimeMs {
		getFrame(observations, timeMs).Detections[0].Jersey = &observation.JerseyRead{Number: number, Confidence: 0.95}
	}
	return observations
}

func TestChangeOfNumberSplitsTrackAtItsLeastCertainLink(t *testing.T) {
	observations := observeNumbers(4000, map[int]int{1000: 7, 3000: 12})
	for _, frame := range observations.Crop(2400, 4000).PlayerFrames {
		frame.Detections[0].Appearance.Head.L += 40
	}

	tracks := tracking.BuildTracks(observations, timeline)

	require.Len(t, tracks, 2)
	require.Equal(t, 2400, tracks[1].StartMs())
}

func TestNumberOfPassingTeammateDoesNotSplitTrack(t *testing.T) {
	require.Len(t, tracking.BuildTracks(observeNumbers(4000, map[int]int{1000: 7, 2000: 12, 3000: 7}), timeline), 1)
}

func TestKnownMisreadDoesNotForbidJoin(t *testing.T) {
	observations := observeNumbers(4000, map[int]int{200: 37, 400: 17, 600: 37, 800: 37, 3000: 17})
	removeDetections(observations, 1800, 2400)

	require.Len(t, tracking.BuildTracks(observations, timeline), 1)
}

func TestBystandersAreDropped(t *testing.T) {
	for name, person := range map[string]path{
		"coach at the sideline":              newOscillatingPath(6, -5),
		"player on the next court":           newOscillatingPath(12, 4),
		"ball retriever behind the end line": newOscillatingPath(2, 12),
		"post detected as a person":          newLinearPath(r3.Vec{X: 4}, r3.Vec{}),
	} {
		t.Run(name, func(t *testing.T) {
			require.Empty(t, tracking.BuildTracks(observePeople(22_000, person), timeline))
		})
	}
}

func TestServerBehindEndLineIsKept(t *testing.T) {
	require.Len(t, tracking.BuildTracks(observePeople(4000, newOscillatingPath(2, 12)), timeline), 1)
}

func TestSubstituteIsTrackedOnlyFromEnteringCourt(t *testing.T) {
	substitute := func(seconds float64) r3.Vec { return r3.Vec{X: 6 - max(seconds-60, 0), Y: -3} }

	tracks := tracking.BuildTracks(observePeople(68_000, substitute), timeline)

	require.Len(t, tracks, 1)
	require.InDelta(t, 56_600, tracks[0].StartMs(), frameIntervalMs)
}

func TestChangeOfEndsSplitsTrack(t *testing.T) {
	tracks := tracking.BuildTracks(observePeople(14_000, newLinearPath(r3.Vec{X: 2, Y: -7}, r3.Vec{Y: 1})), timeline)

	require.Equal(t, []camera.Half{camera.NearHalf, camera.FarHalf}, listHalves(tracks))
}

func TestHalvesFollowBoxSizesWithoutCourt(t *testing.T) {
	observations := observePeople(4000, newOscillatingPath(-3, -6), newOscillatingPath(3, 6), newOscillatingPath(0, 0))

	require.Equal(t, []camera.Half{camera.NearHalf, camera.FarHalf}, listHalves(tracking.BuildTracks(observations, camera.Timeline{}))[:2])
}

func TestTrackCrossesOnlyShortGaps(t *testing.T) {
	for gapMs, expectedTrackCount := range map[int]int{700: 1, 60_000: 2} {
		observations := observePeople(4000, newOscillatingPath(0, -5))
		observations.Gaps = []observation.Gap{{TimeMs: 2000, DurationMs: gapMs}}

		require.Len(t, tracking.BuildTracks(observations, timeline), expectedTrackCount, "gap of %d ms", gapMs)
	}
}

func TestEditCutEndsEveryTrack(t *testing.T) {
	observeFormation := func(offsetX float64) *observation.Range {
		var paths []path
		for _, x := range []float64{-3, 0, 3} {
			paths = append(paths, newLinearPath(r3.Vec{X: x + offsetX, Y: -7}, r3.Vec{}), newLinearPath(r3.Vec{X: x + offsetX, Y: 5}, r3.Vec{}))
		}
		return observePeople(2000, paths...)
	}

	require.Len(t, tracking.BuildTracks(concatenate(observeFormation(0), observeFormation(1)), timeline), 12)
}

func TestTrackSurvivesCameraShift(t *testing.T) {
	const shift = 0.4
	after := observePeople(2000, newOscillatingPath(0, 5))
	after.PlayerFrames[0].BackgroundShift = r2.Vec{X: shift}
	for _, frame := range after.PlayerFrames {
		frame.Detections[0].Box.Left += shift
		frame.Detections[0].Box.Right += shift
	}

	require.Len(t, tracking.BuildTracks(concatenate(observePeople(2000, newOscillatingPath(0, 5)), after), camera.Timeline{}), 1)
}

func TestJerseyVotesDecideOnlyOnClearEvidence(t *testing.T) {
	for name, test := range map[string]struct {
		confidencesByNumber map[int][]float64
		isDecided           bool
	}{
		"one confident read":    {map[int][]float64{7: {0.95}}, true},
		"repeated fair reads":   {map[int][]float64{7: {0.8, 0.8}, 1: {0.6}}, true},
		"repeated weak reads":   {map[int][]float64{7: {0.4, 0.4, 0.4, 0.4, 0.4}}, false},
		"two confident numbers": {map[int][]float64{7: {0.95}, 1: {0.92}}, false},
	} {
		t.Run(name, func(t *testing.T) {
			votes := tracking.JerseyVotes{}
			for number, confidences := range test.confidencesByNumber {
				for _, confidence := range confidences {
					votes.AddRead(observation.JerseyRead{Number: number, Confidence: confidence})
				}
			}

			number, isDecided := votes.GetNumber()

			require.Equal(t, test.isDecided, isDecided)
			require.Equal(t, test.isDecided, number == 7)
		})
	}
}

func BenchmarkBuildTracksOneHour(b *testing.B) {
	var paths []path
	for index := range 12 {
		paths = append(paths, newOscillatingPath(float64(index%3*3-3), float64(index/3*4-6)))
	}
	observations := observePeople(3_600_000, paths...)
	for timeMs := 2000; timeMs < observations.EndMs; timeMs += 2000 {
		removeDetections(observations, timeMs, timeMs+frameIntervalMs)
	}
	for b.Loop() {
		tracking.BuildTracks(observations, timeline)
	}
}
