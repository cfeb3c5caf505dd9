package play_test

import (
	"math"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/court"
	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/analysis/play"
	"rallyline/server/internal/analysis/play/playtest"
	"rallyline/server/internal/analysis/tracking"
	"rallyline/server/internal/volleyball"
)

func getDirectoryOrSkip(t *testing.T, variableName string) string {
	t.Helper()
	directory := os.Getenv(variableName)
	if directory == "" {
		t.Skip(variableName, "is not set")
	}
	return directory
}

// mustReadLabels returns the labels of FOOTAGE_DIRECTORY that match pattern, by file name without its extension.
func mustReadLabels[Labels playtest.LabelledTrack | playtest.ClipLabels](t *testing.T, pattern string) map[string]*Labels {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(getDirectoryOrSkip(t, "FOOTAGE_DIRECTORY"), pattern))
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	labelsByName := map[string]*Labels{}
	for _, path := range paths {
		labelsByName[strings.TrimSuffix(filepath.Base(path), ".json")], err = playtest.ReadLabels[Labels](path)
		require.NoError(t, err)
	}
	return labelsByName
}

// mustReadClip returns the input of the clip's stored observations in OBSERVATIONS_DIRECTORY.
func mustReadClip(t *testing.T, name string, discipline volleyball.Discipline) play.Input {
	t.Helper()
	observations, err := observation.ReadFile(filepath.Join(getDirectoryOrSkip(t, "OBSERVATIONS_DIRECTORY"), name+".observations"))
	require.NoError(t, err)
	dimensions := camera.NewIndoorCourt()
	if discipline == volleyball.Beach {
		dimensions = camera.NewBeachCourt()
	}
	timeline := court.Calibrate(observations, dimensions)
	return play.Input{Discipline: discipline, Observations: observations, Timeline: timeline, Tracks: tracking.BuildTracks(observations, timeline)}
}

func TestFootageTouchesOfBallTracks(t *testing.T) {
	var total playtest.Tally
	for _, subset := range []string{"test", "holdout"} {
		var tally playtest.Tally
		for _, track := range mustReadLabels[playtest.LabelledTrack](t, "ball-tracks/touches/"+subset+"*.json") {
			tally.Add(track.ScoreTouches(playtest.FindProbableRallies(track.BuildInput())))
		}
		t.Log(subset, tally)
		total.Add(tally)
	}
	t.Log("all", total)
	assert.GreaterOrEqual(t, total.GetF1(), 0.95)
}

func TestFootageRalliesOfWholeGamesFromTheBallAlone(t *testing.T) {
	// These labels start during the toss and end after the landing. The margins are the medians of game5 and game9.
	const startMarginMs, endMarginMs = 420, 600
	for name, game := range mustReadLabels[playtest.LabelledTrack](t, "ball-tracks/games/*.json") {
		rallies := playtest.FindProbableRallies(game.BuildInput())
		t.Log(name, "serve to dead ball", playtest.ScoreRallies(game.Rallies, rallies))
		for index := range rallies {
			rallies[index].StartMs -= startMarginMs
			rallies[index].EndMs += endMarginMs
		}
		tally := playtest.ScoreRallies(game.Rallies, rallies)
		t.Log(name, "with margins", tally)
		assert.GreaterOrEqual(t, tally.GetF1(), 0.9, name)
	}
}

func TestFootageWithLivestreamGaps(t *testing.T) {
	var complete, shortened playtest.Tally
	for name, labels := range mustReadLabels[playtest.ClipLabels](t, "labels/*.json") {
		source := mustReadClip(t, name, labels.Discipline)
		complete.Add(labels.ScoreActions(playtest.FindProbableRallies(source), playtest.IsSameAction))
		for offsetMs := 1000; offsetMs < 10_000; offsetMs += 2000 {
			pattern, input := playtest.GapPattern{OffsetMs: offsetMs, PeriodMs: 10_000, DurationMs: 700}, source
			input.Observations = pattern.ApplyToObservations(source.Observations)
			input.Tracks = tracking.BuildTracks(input.Observations, input.Timeline)
			rallies := playtest.FindProbableRallies(input)
			assert.Equal(t, len(labels.Rallies), len(rallies), "%s with offsetMs %d", name, offsetMs)
			shortened.Add(pattern.ApplyToLabels(labels).ScoreActions(rallies, playtest.IsSameAction))
		}
	}
	t.Log("complete", complete, "with gaps", shortened)
	assert.Less(t, complete.GetF1()-shortened.GetF1(), 0.1)
}

func TestFootageWithoutACourt(t *testing.T) {
	var rallyTally, actionTally playtest.Tally
	for name, labels := range mustReadLabels[playtest.ClipLabels](t, "labels/*.json") {
		input := mustReadClip(t, name, labels.Discipline)
		input.Timeline.Segments = nil
		input.Tracks = tracking.BuildTracks(input.Observations, input.Timeline)
		rallies := playtest.FindProbableRallies(input)
		rallyTally.Add(playtest.ScoreRallies(labels.ListIntervals(), rallies))
		actionTally.Add(labels.ScoreActions(rallies, playtest.IsSameAction))
	}
	t.Log("rallies", rallyTally, "actions", actionTally)
	assert.GreaterOrEqual(t, rallyTally.GetF1(), 0.9)
}

// hasPlausiblePosition reports whether action lies in the labelled half, within 2 m of the end line for a labelled serve,
// and within 1 m of the net for a labelled block.
func hasPlausiblePosition(expected playtest.Event, action play.Action, discipline volleyball.Discipline) bool {
	if action.Position == nil || camera.GetHalf(*action.Position) != playtest.GetHalf(expected.Side) {
		return false
	}
	switch depth := math.Abs(action.Position.Y); volleyball.ActionType(expected.Type) {
	case volleyball.ActionServe:
		return math.Abs(depth-discipline.CourtLengthMeters()/2) < 2
	case volleyball.ActionBlock:
		return depth < 1
	default:
		return true
	}
}

func TestFootagePositionsArePlausible(t *testing.T) {
	var tally playtest.Tally
	for name, labels := range mustReadLabels[playtest.ClipLabels](t, "labels/*.json") {
		rallies := playtest.FindProbableRallies(mustReadClip(t, name, labels.Discipline))
		tally.Add(labels.ScoreActions(rallies, func(expected playtest.Event, action play.Action) bool {
			return playtest.IsSameTouch(expected, action) && hasPlausiblePosition(expected, action, labels.Discipline)
		}))
	}
	t.Log(tally.MatchCount, "of", tally.ExpectedCount, "labelled touches have a plausible position")
	assert.GreaterOrEqual(t, float64(tally.MatchCount)/float64(tally.ExpectedCount), 0.9)
}

func TestFootageConfidenceIsCalibrated(t *testing.T) {
	thresholds := []float64{0.5, 0.7, 0.9}
	bins := make([]struct{ count, correctCount, confidenceSum float64 }, len(thresholds)+1)
	for name, labels := range mustReadLabels[playtest.ClipLabels](t, "labels/*.json") {
		for _, action := range playtest.ListActions(playtest.FindProbableRallies(mustReadClip(t, name, labels.Discipline))) {
			tally := labels.ScoreActions([]play.Rally{{Actions: []play.Action{action}}}, playtest.IsSameAction)
			index, _ := slices.BinarySearch(thresholds, action.Confidence)
			bins[index].count += float64(tally.ActualCount)
			bins[index].correctCount += float64(tally.MatchCount)
			bins[index].confidenceSum += float64(tally.ActualCount) * action.Confidence
		}
	}
	for _, bin := range bins {
		if bin.count == 0 {
			continue
		}
		t.Logf("%.0f of %.0f are correct at a mean confidence of %.2f", bin.correctCount, bin.count, bin.confidenceSum/bin.count)
		// The standard deviation of a binomial count is at most half the square root of count.
		assert.InDelta(t, bin.confidenceSum, bin.correctCount, math.Sqrt(bin.count))
	}
}
