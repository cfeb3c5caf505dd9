package analysis_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis"
	"rallyline/server/internal/analysis/correction"
	"rallyline/server/internal/analysis/court"
	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/volleyball"
)

func TestNoisyObservationsGiveTheRalliesAndTheirServers(t *testing.T) {
	f := newFixture(volleyball.Indoor, 4)
	f.Evidence = analysis.Detect(f.truth.Observe(), volleyball.Indoor, nil).Evidence
	getServer := func(rally volleyball.Rally) *volleyball.TeamSide { return rally.Server }
	require.Equal(t, mapEach(f.truth.Rallies, getServer), mapEach(f.interpretMatch().Rallies, getServer))
}

func TestServeWithAnUnseenBallIsFoundFromTheFormation(t *testing.T) {
	f := newFixture(volleyball.Indoor, 14)
	expected := f.truth.Rallies[slices.IndexFunc(f.truth.Rallies, func(rally volleyball.Rally) bool { return len(rally.Actions) == 1 })]
	observations := f.truth.Observe()
	observations.Balls = slices.DeleteFunc(observations.Balls, func(ball observation.BallCandidate) bool {
		return ball.TimeMs > expected.StartMs-3000 && ball.TimeMs < expected.EndMs+3000
	})
	f.Evidence = analysis.Detect(observations, volleyball.Indoor, nil).Evidence

	actual := f.interpretMatch().Rallies[expected.Index]

	require.InDelta(t, expected.StartMs, actual.StartMs, 1000)
	require.Equal(t, expected.Winner, actual.Winner)
}

func TestStatedCourtReplacesAMissingOne(t *testing.T) {
	f := newFixture(volleyball.Indoor, 1)
	observations := f.truth.Observe()
	observations.Courts = nil
	require.Nil(t, analysis.Detect(observations, volleyball.Indoor, nil).Evidence.Court)

	detection := analysis.Detect(observations, volleyball.Indoor, []correction.Correction{{Court: &f.Evidence.Court.CourtOutline}})

	require.InDelta(t, f.truth.Config.Calibration.Position.Z, detection.Timeline.GetCalibration(0).Position.Z, 0.3)
}

func TestValidateCourtRejectsCrossedCorners(t *testing.T) {
	match := newFixture(volleyball.Indoor, 1).Evidence
	outline := match.Court.CourtOutline
	outline.Corners[0], outline.Corners[1] = outline.Corners[1], outline.Corners[0]
	require.ErrorIs(t, analysis.ValidateCourt(match, outline), court.ErrImpossibleOutline)
}

func TestShakingBackgroundMarksTheCameraAsMoving(t *testing.T) {
	observations := newFixture(volleyball.Indoor, 1).truth.Observe()
	for index := range observations.PlayerFrames {
		observations.PlayerFrames[index].BackgroundShift = r2.Vec{X: 0.002 - 0.004*float64(index%2)}
	}
	require.True(t, analysis.Detect(observations, volleyball.Indoor, nil).Evidence.IsCameraMoving)
}
