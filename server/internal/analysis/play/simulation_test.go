package play_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/play"
	"rallyline/server/internal/analysis/play/playtest"
	"rallyline/server/internal/analysis/tracking"
	"rallyline/server/internal/simulator"
	"rallyline/server/internal/volleyball"
)

func observeMatch(match *simulator.Match) play.Input {
	input := play.Input{
		Discipline:   match.Config.Discipline,
		Observations: match.Observe(),
		Timeline:     camera.NewFixedTimeline(&match.Config.Calibration),
	}
	input.Tracks = tracking.BuildTracks(input.Observations, input.Timeline)
	return input
}

func TestAWarmUpAddsNoRally(t *testing.T) {
	for _, discipline := range []volleyball.Discipline{volleyball.Indoor, volleyball.Beach} {
		config := simulator.NewConfig(discipline, 1)
		config.HasWarmUp, config.RallyLimit = true, 6
		match := simulator.PlayMatch(config)

		rallies := playtest.FindProbableRallies(observeMatch(match))

		require.NotEmpty(t, rallies)
		assert.InDelta(t, match.Rallies[0].StartMs, rallies[0].StartMs, 500, discipline)
	}
}

func BenchmarkFindRallies(b *testing.B) {
	match := simulator.PlayMatch(simulator.NewConfig(volleyball.Indoor, 1))
	input := observeMatch(match)
	for b.Loop() {
		play.FindRallies(input)
	}
	b.ReportMetric(b.Elapsed().Seconds()/float64(b.N)/(float64(match.DurationMs)/3_600_000), "s/video-hour")
}
