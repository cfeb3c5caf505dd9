package play_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/analysis/play"
	"rallyline/server/internal/analysis/play/playtest"
)

var killActions = []string{"near serve", "far pass", "far set", "far attack"}

func TestRallyRunsFromTheServeToTheLanding(t *testing.T) {
	rally := mustFindRally(t, observeScript(camera.EndLineView, killScript))

	assert.InDelta(t, 5000, rally.StartMs, 50)
	assert.InDelta(t, 9500, rally.EndMs, 50)
	assert.Greater(t, rally.NearServeProbability, 0.9)
}

func TestActionsAreFoundFromEitherViewWithOrWithoutACourt(t *testing.T) {
	for _, view := range []camera.View{camera.EndLineView, camera.SideView} {
		input := observeScript(view, killScript)
		assert.Equal(t, killActions, describeActions(mustFindRally(t, input)))

		input.Timeline = camera.Timeline{View: view}
		assert.Equal(t, killActions, describeActions(mustFindRally(t, input)))
	}
}

func TestWinnerFollowsFromTheDeadBall(t *testing.T) {
	for name, testCase := range map[string]struct {
		script       []waypoint
		isNearWinner bool
	}{
		"attack in":    {killScript, false},
		"attack out":   {slices.Concat(nearServe, farPassAndSet, farSpike, []waypoint{{9.7, 6.5, -6, 0.1}}), true},
		"ace":          {slices.Concat(nearServe, []waypoint{{6.2, -2, 6, 0.1}, {7, -3.5, 11, 0.1}}), true},
		"netted serve": {slices.Concat(nearServe, []waypoint{{5.65, 0, -0.1, 2}, {6.3, -0.3, -0.8, 0.1}}), false},
	} {
		t.Run(name, func(t *testing.T) {
			rally := mustFindRally(t, observeScript(camera.EndLineView, testCase.script))

			assert.Equal(t, testCase.isNearWinner, rally.NearWinProbability > 0.5)
		})
	}
}

func TestABallThrownBackIsNoRally(t *testing.T) {
	script := []waypoint{{6, 1, 4, 1.6}, {7.5, 3, -6, 0.1}, {8.4, 3.6, -9, 1}}

	assert.Empty(t, playtest.FindProbableRallies(observeScript(camera.EndLineView, script)))
}

func TestARallyOnTheNextCourtIsIgnored(t *testing.T) {
	script := slices.Clone(killScript)
	for index := range script {
		script[index].x -= 14
	}

	assert.Empty(t, playtest.FindProbableRallies(observeScript(camera.SideView, script)))
}

func TestVideoMayBeginInMidRally(t *testing.T) {
	input := observeScript(camera.EndLineView, killScript)
	input.Observations.StartMs = 7000
	removeBalls(input, 0, 7000)

	rally := mustFindRally(t, input)

	assert.False(t, rally.IsStartVisible)
	assert.Equal(t, 7000, rally.StartMs)
	assert.Equal(t, killActions[2:], describeActions(rally))
}

func TestVideoThatEndsInMidRallyHasNoWinner(t *testing.T) {
	input := observeScript(camera.EndLineView, killScript)
	input.Observations.EndMs = 8500

	rally := mustFindRally(t, input)

	assert.False(t, rally.IsEndVisible)
	assert.InDelta(t, 0.5, rally.NearWinProbability, 0.05)
}

func TestATouchInsideAGapIsBridgedAndFlagged(t *testing.T) {
	input := observeScript(camera.EndLineView, killScript)
	input.Observations = playtest.GapPattern{OffsetMs: 7400, PeriodMs: 10_000, DurationMs: 700}.ApplyToObservations(input.Observations)

	rally := mustFindRally(t, input)

	assert.True(t, rally.HasGap)
	assert.Equal(t, killActions, describeActions(rally))
}

func TestAnAttackIsInferredWhenItsFlightIsMissed(t *testing.T) {
	input := observeScript(camera.EndLineView, killScript)
	removeBalls(input, 9000, 15_000)

	assert.Equal(t, killActions, describeActions(mustFindRally(t, input)))
}

func TestEmptyVideoHasNoRally(t *testing.T) {
	assert.Empty(t, play.FindRallies(play.Input{Observations: &observation.Range{}}).Rallies)
}

func TestAnyMotionGivesOrderedTimesAndValidProbabilities(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		draw := func(name string, low, high float64) float64 { return rapid.Float64Range(low, high).Draw(t, name) }
		script := slices.Clone(killScript[:rapid.IntRange(1, len(killScript)).Draw(t, "waypointCount")])
		for time := script[len(script)-1].time; time < 15; {
			time += draw("duration", 0.2, 2.5)
			script = append(script, waypoint{time, draw("x", -7, 7), draw("y", -12, 12), draw("z", 0.1, 3.3)})
		}

		var times []int
		for _, rally := range play.FindRallies(observeScript(camera.EndLineView, script)).Rallies {
			probabilities := []float64{rally.Confidence, rally.NearServeProbability, rally.NearWinProbability}
			times = append(times, rally.StartMs)
			for _, action := range rally.Actions {
				times, probabilities = append(times, action.TimeMs), append(probabilities, action.Confidence)
			}
			times = append(times, rally.EndMs)
			require.True(t, slices.Min(probabilities) >= 0 && slices.Max(probabilities) <= 1, "probabilities %v", probabilities)
		}
		require.True(t, slices.IsSorted(times), "times %v", times)
	})
}
