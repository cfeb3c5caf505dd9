package analysis_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"rallyline/server/internal/analysis"
	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/volleyball"
)

func TestFlawlessEvidenceGivesEveryWinnerAndSetScore(t *testing.T) {
	for _, discipline := range []volleyball.Discipline{volleyball.Indoor, volleyball.Beach} {
		f := newFixture(discipline, 0)
		result := f.interpretMatch()
		require.Equal(t, f.truth.Sets, result.Sets)
		require.Equal(t, listWinners(f.truth.Rallies), listWinners(result.Rallies))
		require.NotContains(t, result.Notices, analysis.NoticeUncertainScore)
	}
}

func TestOutcomesFollowFromTheWinner(t *testing.T) {
	getOutcome := func(action volleyball.Action) [3]any {
		return [3]any{action.Outcome, action.IsBlocked, action.PassRating}
	}
	f := newWholeMatch()
	require.Equal(t, mapEach(listActions(f.truth.Rallies), getOutcome), mapEach(listActions(f.interpretMatch().Rallies), getOutcome))
}

func TestNextServeOutweighsAWrongLanding(t *testing.T) {
	f := newShortMatch()
	f.Evidence.Rallies[4].NearWinProbability = 1 - f.Evidence.Rallies[4].NearWinProbability
	require.Equal(t, f.truth.Rallies[4].Winner, f.interpretMatch().Rallies[4].Winner)
}

func TestLastRallyWithoutEvidenceHasNoWinnerAndNoPoint(t *testing.T) {
	f := newFixture(volleyball.Indoor, 2)
	f.Evidence.Rallies[1].NearWinProbability = 0.5

	last := f.interpretMatch().Rallies[1]

	require.Nil(t, last.Winner)
	require.Nil(t, last.Actions[len(last.Actions)-1].Outcome)
	require.Equal(t, 1, last.PointsHome+last.PointsAway)
}

func TestMissedRallyOfTheSetWinnerIsInferred(t *testing.T) {
	f := newWholeMatch()
	index := 10 + slices.IndexFunc(f.truth.Rallies[10:], func(rally volleyball.Rally) bool {
		return *rally.Server == *f.truth.Sets[0].Winner && *rally.Winner == *rally.Server
	})
	f.deleteCandidates(index, index+1)

	result := f.interpretMatch()

	require.Equal(t, f.truth.Sets, result.Sets)
	require.Equal(t, []analysis.Notice{analysis.NoticeUncertainScore}, result.Notices)
}

func TestCandidateThatBreaksTheRhythmIsNoRally(t *testing.T) {
	f := newShortMatch()
	f.insertFalseCandidate(7, 0.8)
	require.Len(t, f.interpretMatch().Rallies, len(f.truth.Rallies))
}

func TestDoubtfulCandidateThatFitsTheRhythmIsARally(t *testing.T) {
	f := newShortMatch()
	f.Evidence.Rallies[7].Confidence = 0.2
	require.Len(t, f.interpretMatch().Rallies, len(f.truth.Rallies))
}

func TestServingPracticeBeforeTheMatchAddsNoRally(t *testing.T) {
	f := newWholeMatch()
	f.delayCandidates(0, 60_000)
	for range 6 {
		f.insertFalseCandidate(0, 0.95)
	}
	f.delayCandidates(6, 90_000)
	require.Equal(t, f.truth.Sets, f.interpretMatch().Sets)
}

func TestVideoThatStartsWithinASetCountsOnlyItsOwnPoints(t *testing.T) {
	f := newWholeMatch()
	f.deleteCandidates(0, 20)
	expected := slices.Clone(f.truth.Sets)
	expected[0].PointsHome -= f.truth.Rallies[19].PointsHome
	expected[0].PointsAway -= f.truth.Rallies[19].PointsAway
	require.Equal(t, expected, f.interpretMatch().Sets)
}

func TestVideoThatEndsWithinASetLeavesItUnfinished(t *testing.T) {
	f := newFixture(volleyball.Indoor, 65)
	sets := f.interpretMatch().Sets
	require.Equal(t, f.truth.Sets, sets)
	require.Nil(t, sets[1].Winner)
}

func TestBestOfThreeMatchIsCompleteUnderTheDefaultFormat(t *testing.T) {
	f := newMatchOfAllSets(3)
	f.Format = volleyball.DefaultFormat(volleyball.Indoor)
	require.Equal(t, f.truth.Sets, f.interpretMatch().Sets)
}

func TestTeamsInTheSameColorsChangeEndsByTheRules(t *testing.T) {
	f := newFixture(volleyball.Beach, 30)
	f.editTracks(func(track *evidence.Track) { track.Appearance = observation.Appearance{} })
	getHomeEnd := func(rally volleyball.Rally) volleyball.CourtEnd { return *rally.HomeEnd }
	require.Equal(t, mapEach(f.truth.Rallies, getHomeEnd), mapEach(f.interpretMatch().Rallies, getHomeEnd))
}

func TestVideoWithoutCandidatesSaysThatItHasNoRallies(t *testing.T) {
	result := analysis.Interpret(analysis.Input{Evidence: &evidence.Match{}, Format: volleyball.DefaultFormat(volleyball.Indoor)})
	require.Empty(t, result.Rallies)
	require.Equal(t, []analysis.Notice{analysis.NoticeNoRallies}, result.Notices)
}
