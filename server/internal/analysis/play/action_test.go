package play_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/tracking"
)

func TestAnAttackHasItsPositionAndLandingPoint(t *testing.T) {
	attack := mustFindRally(t, observeScript(camera.EndLineView, killScript)).Actions[3]

	assert.Less(t, r3.Norm(r3.Sub(*attack.Position, r3.Vec{X: -3.5, Y: 0.9})), 0.6)
	assert.Less(t, r3.Norm(r3.Sub(*attack.Target, r3.Vec{X: 2, Y: -6})), 0.6)
}

func TestAServeHasItsSpeedAndContactHeight(t *testing.T) {
	const interval = 0.001
	displacement := r3.Sub(interpolateFlight(killScript[1], killScript[2], 5+interval), killScript[1].getPosition())

	serve := mustFindRally(t, observeScript(camera.EndLineView, killScript)).Actions[0]

	assert.InEpsilon(t, 3.6*r3.Norm(displacement)/interval, *serve.SpeedKmh, 0.1)
	assert.InDelta(t, 2.6, *serve.ContactHeightMeters, 0.15)
}

func TestNothingIsMeasuredWithoutACourt(t *testing.T) {
	input := observeScript(camera.EndLineView, killScript)
	input.Timeline = camera.Timeline{}

	for _, action := range mustFindRally(t, input).Actions {
		assert.Nil(t, action.Position)
		assert.Nil(t, action.Target)
		assert.Nil(t, action.PassRating)
		assert.Nil(t, action.SpeedKmh)
		assert.Nil(t, action.ContactHeightMeters)
	}
}

func TestPassRatingFallsWithTheSettersDistanceFromTheNet(t *testing.T) {
	for expected, nextY := range map[int]float64{3: 1.2, 2: 3, 1: 5.5, 0: -4} {
		script := slices.Clone(killScript[:5])
		script[3].y, script[4].y = nextY, nextY/3

		pass := mustFindRally(t, observeScript(camera.SideView, script)).Actions[1]

		assert.Equal(t, expected, *pass.PassRating)
	}
}

func TestAForearmThirdTouchAndItsPassAreAFreeBall(t *testing.T) {
	script := slices.Concat(nearServe, farPassAndSet, []waypoint{{9.2, -2, 5, 1}, {10.9, 1, -5, 1}, {12.5, 0, -1, 2.3}})

	rally := mustFindRally(t, observeScript(camera.EndLineView, script))

	require.Equal(t, []string{"far pass", "near pass"}, describeActions(rally)[3:5])
	assert.True(t, rally.Actions[3].IsFreeBall)
	assert.True(t, rally.Actions[4].IsFreeBall)
	assert.Nil(t, rally.Actions[4].PassRating)
}

func TestATouchBelongsToThePlayerWithinReach(t *testing.T) {
	input := observeScript(camera.EndLineView, killScript)
	addTeams(&input)

	actions := mustFindRally(t, input).Actions

	assert.Same(t, input.Tracks[2], actions[3].Track)
	assert.Nil(t, actions[0].Track, "no player stands at the serve")
}

func TestADetectedPlayerOutranksANearerOneWhoIsInterpolated(t *testing.T) {
	input := observeScript(camera.EndLineView, killScript)
	addTeams(&input)
	undetected, detected := input.Tracks[passerIndex], addPlayer(&input, r3.Vec{X: -0.6, Y: 6.3})
	undetected.Samples = slices.DeleteFunc(undetected.Samples, func(sample tracking.Sample) bool {
		return sample.TimeMs > 5400 && sample.TimeMs < 6800
	})

	assert.Same(t, detected, mustFindRally(t, input).Actions[1].Track)
}

func TestAReboundAtTheNetIsABlockByThePlayersThere(t *testing.T) {
	script := slices.Concat(nearServe, farPassAndSet, farSpike, []waypoint{{9.06, -3, 0, 2.8}, {9.6, -1, 3.5, 0.1}})
	input := observeScript(camera.EndLineView, script)
	addTeams(&input)

	rally := mustFindRally(t, input)

	require.Equal(t, []string{"far attack", "near block"}, describeActions(rally)[3:])
	assert.Equal(t, input.Tracks[:2], rally.Actions[4].Blockers)
}
