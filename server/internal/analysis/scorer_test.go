package analysis_test

import (
	"cmp"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"rallyline/server/internal/volleyball"
)

func newScoredMatch(rallyLimit int) *fixture {
	f := newFixture(volleyball.Indoor, rallyLimit)
	f.ScoreEvents = f.truth.GenerateScoreEvents()
	return f
}

// tapPoints returns one prompt tap for each of rallies.
func tapPoints(rallies []volleyball.Rally) []volleyball.ScoreEvent {
	return mapEach(rallies, func(rally volleyball.Rally) volleyball.ScoreEvent {
		return volleyball.ScoreEvent{TsMs: rally.EndMs + 2000, Type: volleyball.ScoreEventType("point_" + *rally.Winner), Server: *rally.Server}
	})
}

func TestScorerSuppliesThePointsOfMissedRallies(t *testing.T) {
	f := newScoredMatch(0)
	f.deleteCandidates(60, 63)
	f.deleteCandidates(0, 4)
	require.Equal(t, f.truth.Sets, f.interpretMatch().Sets)
}

func TestCandidateThatTheScorerGaveNoPointIsNoRally(t *testing.T) {
	f := newScoredMatch(16)
	f.insertFalseCandidate(7, 1)
	require.Equal(t, listWinners(f.truth.Rallies), listWinners(f.interpretMatch().Rallies))
}

func TestScorerOutranksTheVideo(t *testing.T) {
	f := newShortMatch()
	expected := slices.Clone(f.truth.Rallies)
	expected[5].Winner = new(expected[5].Winner.Opponent())
	f.ScoreEvents = tapPoints(expected)
	require.Equal(t, listWinners(expected), listWinners(f.interpretMatch().Rallies))
}

func TestVideoContinuesTheScoreAfterTheScorerStops(t *testing.T) {
	f := newWholeMatch()
	f.ScoreEvents = tapPoints(f.truth.Rallies[:30])
	require.Equal(t, f.truth.Sets, f.interpretMatch().Sets)
}

func TestVideoSuppliesTheScoreBeforeTheScorerStarts(t *testing.T) {
	f := newFixture(volleyball.Indoor, 30)
	f.ScoreEvents = tapPoints(f.truth.Rallies[12:])
	require.Equal(t, f.truth.Sets, f.interpretMatch().Sets)
}

func TestPointsTappedTogetherGoToTheRalliesThatEachTeamWon(t *testing.T) {
	f := newShortMatch()
	f.ScoreEvents = tapPoints(f.truth.Rallies)
	caughtUp := f.ScoreEvents[:8]
	slices.SortFunc(caughtUp, func(first, second volleyball.ScoreEvent) int { return cmp.Compare(first.Type, second.Type) })
	for index := range caughtUp {
		caughtUp[index].TsMs = f.truth.Rallies[7].EndMs + 500*index
	}
	require.Equal(t, listWinners(f.truth.Rallies), listWinners(f.interpretMatch().Rallies))
}

func TestTapsWithoutVideoTimesAreAlignedByOrder(t *testing.T) {
	f := newScoredMatch(0)
	for index := range f.ScoreEvents {
		f.ScoreEvents[index].TsMs = 0
	}
	result := f.interpretMatch()
	require.Equal(t, f.truth.Sets, result.Sets)
	require.Equal(t, listWinners(f.truth.Rallies), listWinners(result.Rallies))
}

func TestScorersSetsStandWhenTheVideoShowsNoRally(t *testing.T) {
	f := newScoredMatch(0)
	f.Evidence.Rallies = nil
	require.Equal(t, f.truth.Sets, f.interpretMatch().Sets)
}
