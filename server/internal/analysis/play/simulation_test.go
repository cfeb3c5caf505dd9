package play_test

import (
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/evidence"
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

func TestMeasurementsAgreeWithASimulatedMatch(t *testing.T) {
	config := simulator.NewConfig(volleyball.Indoor, 1)
	config.RallyLimit, config.IsCondensed = 60, true
	match := simulator.PlayMatch(config)
	actions := playtest.ListActions(playtest.FindProbableRallies(observeMatch(match)))

	var positionErrors, heightErrors, speedErrors []float64
	for _, rally := range match.Rallies {
		for _, expected := range rally.Actions {
			label := playtest.Event{TMs: expected.TMs, Type: string(expected.Type), Side: string(*rally.GetEnd(expected.TeamSide))}
			index := slices.IndexFunc(actions, func(action play.Action) bool { return playtest.IsSameAction(label, action) })
			if index < 0 {
				continue
			}
			actual := actions[index]
			point := evidence.ToTeamView(*actual.Position, actual.Half, config.Calibration.Court)
			positionErrors = append(positionErrors, math.Hypot(9*(point.X-*expected.CourtX), 18*(point.Y-*expected.CourtY)))
			if actual.SpeedKmh != nil && actual.ContactHeightMeters != nil {
				heightErrors = append(heightErrors, math.Abs(*actual.ContactHeightMeters-*expected.ContactHeightMeters))
				speedErrors = append(speedErrors, math.Abs(*actual.SpeedKmh / *expected.SpeedKmh - 1))
			}
		}
	}

	assertMostErrorsBelow(t, "position in metres", positionErrors, 1)
	assertMostErrorsBelow(t, "contact height in metres", heightErrors, 0.4)
	assertMostErrorsBelow(t, "relative speed", speedErrors, 0.25)
}

func assertMostErrorsBelow(t *testing.T, quantity string, values []float64, limit float64) {
	t.Helper()
	slices.Sort(values)
	median, ninthDecile := values[len(values)/2], values[len(values)*9/10]
	t.Logf("error of %s: median %.2f, ninth decile %.2f, of %d", quantity, median, ninthDecile, len(values))
	assert.Less(t, ninthDecile, limit, quantity)
}

func BenchmarkFindRallies(b *testing.B) {
	match := simulator.PlayMatch(simulator.NewConfig(volleyball.Indoor, 1))
	input := observeMatch(match)
	for b.Loop() {
		play.FindRallies(input)
	}
	b.ReportMetric(b.Elapsed().Seconds()/float64(b.N)/(float64(match.DurationMs)/3_600_000), "s/video-hour")
}
