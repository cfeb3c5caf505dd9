package analysis_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"rallyline/server/internal/analysis/correction"
	"rallyline/server/internal/volleyball"
)

func TestTouchEditChangesThePlayerOfThatTouchOnly(t *testing.T) {
	f := newShortMatch()
	before := f.interpretMatch().Rallies
	rally, kill := mustFindHomeKill(t, before)
	substitute := volleyball.Identity{PlayerID: &f.Roster[len(f.Roster)-1].ID}

	after := f.interpretMatch(correction.NewTouchEdit(rally, kill, correction.TouchChange{Player: &substitute})).Rallies

	kill.PlayerID = substitute.PlayerID
	require.Equal(t, listPlayerIDs(before), listPlayerIDs(after))
}

func TestTouchEditChangesTheType(t *testing.T) {
	f := newShortMatch()
	rally, kill := mustFindHomeKill(t, f.interpretMatch().Rallies)
	result := f.interpretMatch(correction.NewTouchEdit(rally, kill, correction.TouchChange{Type: new(volleyball.ActionBlock)}))
	_, actual := volleyball.FindAction(result.Rallies, kill.ID)
	require.Equal(t, volleyball.ActionBlock, actual.Type)
}

func TestStatedErrorGivesTheRallyToTheOtherTeam(t *testing.T) {
	f := newShortMatch()
	rally, kill := mustFindHomeKill(t, f.interpretMatch().Rallies)

	result := f.interpretMatch(correction.NewTouchEdit(rally, kill, correction.TouchChange{Outcome: new(volleyball.OutcomeError)}))

	require.Equal(t, volleyball.Away, *result.Rallies[rally.Index].Winner)
	require.Equal(t, f.truth.Sets[0].PointsAway+1, result.Sets[0].PointsAway)
}

func TestTouchesAfterAStatedServiceErrorHaveNoOutcome(t *testing.T) {
	f := newShortMatch()
	rally, _ := mustFindHomeKill(t, f.interpretMatch().Rallies)

	result := f.interpretMatch(correction.NewTouchEdit(rally, &rally.Actions[0], correction.TouchChange{Outcome: new(volleyball.OutcomeError)}))

	for _, action := range result.Rallies[rally.Index].Actions[1:] {
		require.Nil(t, action.Outcome)
	}
}

func TestWithdrawnErrorNoLongerDecidesTheRally(t *testing.T) {
	for name, createWithdrawal := range map[string]func(*volleyball.Rally, *volleyball.Action) correction.Correction{
		"by removing the touch": correction.NewTouchRemoval,
		"by another outcome": func(rally *volleyball.Rally, action *volleyball.Action) correction.Correction {
			return correction.NewTouchEdit(rally, action, correction.TouchChange{Outcome: new(volleyball.OutcomeContinue)})
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := newShortMatch()
			rally, kill := mustFindHomeKill(t, f.interpretMatch().Rallies)
			f.interpretMatch(correction.NewTouchEdit(rally, kill, correction.TouchChange{Outcome: new(volleyball.OutcomeError)}))

			result := f.interpretMatch(createWithdrawal(rally, kill))

			require.Equal(t, volleyball.Home, *result.Rallies[rally.Index].Winner)
		})
	}
}

func TestConfirmationClearsTheFlag(t *testing.T) {
	f := newShortMatch()
	f.Evidence.Rallies[0].Touches[0].Confidence = 0.3
	rally := &f.interpretMatch().Rallies[0]
	require.True(t, rally.Actions[0].IsFlagged())

	actual := f.interpretMatch(correction.NewTouchConfirmation(rally, &rally.Actions[0])).Rallies[0].Actions[0]

	require.False(t, actual.IsFlagged())
	require.True(t, actual.IsConfirmed)
}

func TestTouchRemovalDeletesOnlyThatTouch(t *testing.T) {
	f := newShortMatch()
	before := f.interpretMatch().Rallies
	rally, kill := mustFindHomeKill(t, before)
	index := slices.Index(listIDs(before), kill.ID)
	require.Equal(t, slices.Delete(listIDs(before), index, index+1), listIDs(f.interpretMatch(correction.NewTouchRemoval(rally, kill)).Rallies))
}

func TestAddedBlockTurnsAKillIntoABlockedAttack(t *testing.T) {
	f := newShortMatch()
	rally, kill := mustFindHomeKill(t, f.interpretMatch().Rallies)
	block := volleyball.Action{TMs: kill.TMs + 80, TeamSide: volleyball.Away, Type: volleyball.ActionBlock, Outcome: new(volleyball.OutcomePoint)}

	_, actual := volleyball.FindAction(f.interpretMatch(correction.NewTouchAddition(rally, &block)).Rallies, kill.ID)

	require.True(t, actual.IsBlocked)
	require.Equal(t, volleyball.OutcomeError, *actual.Outcome)
}

func TestStatedWinnerOutranksTheScorer(t *testing.T) {
	f := newScoredMatch(16)
	rally, kill := mustFindHomeKill(t, f.interpretMatch().Rallies)

	result := f.interpretMatch(correction.NewRallyEdit(rally, correction.RallyChange{Winner: new(volleyball.Away)}))

	_, actual := volleyball.FindAction(result.Rallies, kill.ID)
	require.Equal(t, volleyball.OutcomeError, *actual.Outcome)
	require.Equal(t, f.truth.Sets[0].PointsHome-1, result.Sets[0].PointsHome)
}

func TestRallyKeepsItsIDWithNewBounds(t *testing.T) {
	f := newShortMatch()
	expected := f.interpretMatch().Rallies[3]
	bounds := correction.Span{StartMs: expected.StartMs - 900, EndMs: expected.EndMs + 2000}

	actual := f.interpretMatch(correction.NewRallyEdit(&expected, correction.RallyChange{Bounds: &bounds})).Rallies[3]

	expected.StartMs, expected.EndMs = bounds.StartMs, bounds.EndMs
	require.Equal(t, expected, actual)
}

func TestAddedRallyRestoresTheScore(t *testing.T) {
	f := newShortMatch()
	missed := f.truth.Rallies[6]
	f.deleteCandidates(6, 7)
	addition := correction.NewRallyAddition(f.interpretMatch().Rallies, correction.Span{StartMs: missed.StartMs, EndMs: missed.EndMs}, missed.Winner)

	result := f.interpretMatch(addition)

	require.Equal(t, listWinners(f.truth.Rallies), listWinners(result.Rallies))
	require.Equal(t, f.truth.Sets, result.Sets)
}

func TestDeletedRallyTakesItsPointAway(t *testing.T) {
	f := newShortMatch()
	result := f.interpretMatch(correction.NewRallyRemoval(&f.interpretMatch().Rallies[6]))
	require.Len(t, result.Rallies, 15)
	require.Equal(t, 15, result.Sets[0].PointsHome+result.Sets[0].PointsAway)
}

func TestUndoneDeletionRestoresTheIDs(t *testing.T) {
	f := newShortMatch()
	expected := f.interpretMatch().Rallies
	f.interpretMatch(correction.NewRallyRemoval(&expected[6]))
	f.Corrections = nil
	require.Equal(t, expected, f.interpretMatch().Rallies)
}

func TestMergeJoinsTwoRalliesUnderTheFirstID(t *testing.T) {
	f := newShortMatch()
	before := f.interpretMatch().Rallies

	merged := f.interpretMatch(correction.NewRallyMerge(&before[2], &before[3])).Rallies[2]

	require.Equal(t, before[2].ID, merged.ID)
	require.Equal(t, before[3].Winner, merged.Winner)
	require.Len(t, merged.Actions, len(listActions(before[2:4])))
}

func TestSplitSeparatesTwoRalliesThatWereFoundAsOne(t *testing.T) {
	f := newShortMatch()
	before := f.interpretMatch().Rallies
	merged := f.interpretMatch(correction.NewRallyMerge(&before[2], &before[3])).Rallies[2]

	after := f.interpretMatch(correction.NewRallySplit(&merged, before[3].StartMs)).Rallies

	require.Equal(t, listWinners(before), listWinners(after))
	require.Equal(t, volleyball.ActionServe, after[3].Actions[0].Type)
}

func TestStatedSetStartResetsTheScore(t *testing.T) {
	f := newShortMatch()
	edit := correction.NewRallyEdit(&f.interpretMatch().Rallies[10], correction.RallyChange{IsSetStart: new(true)})

	rallies := f.interpretMatch(edit).Rallies

	require.Equal(t, []int{1, 2}, []int{rallies[9].SetNo, rallies[10].SetNo})
	require.Equal(t, 1, rallies[10].PointsHome+rallies[10].PointsAway)
}

func newSetScoreCorrection(set volleyball.SetScore) correction.Correction {
	return correction.Correction{SetScores: []correction.SetScore{{SetNo: set.SetNo, PointsHome: set.PointsHome, PointsAway: set.PointsAway}}}
}

func TestFinalScoreGivesTheScoreAtWhichTheVideoStarts(t *testing.T) {
	f := newWholeMatch()
	f.deleteCandidates(0, 20)
	expected, actual := f.truth.Rallies[20], f.interpretMatch(newSetScoreCorrection(f.truth.Sets[0])).Rallies[0]
	require.Equal(t, []int{expected.PointsHome, expected.PointsAway}, []int{actual.PointsHome, actual.PointsAway})
}

func TestFinalScoresFindTheSetThatAVideoShows(t *testing.T) {
	f := newWholeMatch()
	f.deleteCandidates(0, f.truth.Sets[0].PointsHome+f.truth.Sets[0].PointsAway)

	result := f.interpretMatch(mapEach(f.truth.Sets, newSetScoreCorrection)...)

	require.Equal(t, 2, result.Rallies[0].SetNo)
	require.Equal(t, f.truth.Sets, result.Sets)
}

func TestCorrectionAndIDsSurviveANewAnalysis(t *testing.T) {
	f := newShortMatch()
	rally, kill := mustFindHomeKill(t, f.interpretMatch().Rallies)
	player := volleyball.Identity{PlayerID: &f.Roster[0].ID}
	expected := f.interpretMatch(correction.NewTouchEdit(rally, kill, correction.TouchChange{Player: &player})).Rallies

	f.delayCandidates(0, 120)
	actual := f.interpretMatch().Rallies

	require.Equal(t, listIDs(expected), listIDs(actual))
	require.Equal(t, listPlayerIDs(expected), listPlayerIDs(actual))
}

func TestConfirmedTouchSurvivesAnAnalysisThatMissesItsRally(t *testing.T) {
	f := newShortMatch()
	rally, expected := mustFindHomeKill(t, f.interpretMatch().Rallies)
	f.deleteCandidates(rally.Index, rally.Index+1)

	_, actual := volleyball.FindAction(f.interpretMatch(correction.NewTouchConfirmation(rally, expected)).Rallies, expected.ID)

	require.Equal(t, expected.Identity, actual.Identity)
	require.Equal(t, expected.Outcome, actual.Outcome)
}
