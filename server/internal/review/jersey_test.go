package review_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/review"
)

// newSpareJerseyFixture returns a match in which the player at wearerIndex wears spareJersey.
func newSpareJerseyFixture(t *testing.T, wearerIndex int) *fixture {
	f := newUnplayedFixture(t)
	f.config.Home.Players[wearerIndex].Jersey = spareJersey
	f.analyzeNewMatch()
	return f
}

func listUnnamedPlayers(current review.Review) []review.DetectedPlayer {
	return slices.DeleteFunc(current.Players, func(player review.DetectedPlayer) bool { return !player.NeedsName })
}

func sumTouches(player review.DetectedPlayer) (touchCount int) {
	for _, count := range player.TouchCounts {
		touchCount += count
	}
	return touchCount
}

func TestAssignJerseyNamesEveryTouchOfAnUnassignedNumber(t *testing.T) {
	f := newSpareJerseyFixture(t, hitterIndex)
	unnamed := listUnnamedPlayers(f.coach.GetReview(f.matchID))
	require.Len(t, unnamed, 1)

	result := f.assignJersey(spareJersey, f.getPlayerID(hitterIndex))

	assert.Equal(t, sumTouches(unnamed[0]), f.countTouches(f.getPlayerID(hitterIndex)))
	assert.Empty(t, listUnnamedPlayers(result.Review))
}

func TestAssignJerseyMovesARosterNumberToAnotherPlayer(t *testing.T) {
	f := newFixture(t)
	expected := f.countTouches(f.getPlayerID(hitterIndex))

	f.assignJersey(f.config.Home.Players[hitterIndex].Jersey, f.getSubstituteID())

	assert.Equal(t, expected, f.countTouches(f.getSubstituteID()))
	assert.Zero(t, f.countTouches(f.getPlayerID(hitterIndex)))
}

func TestNumberLeftUnassignedIsNotAskedAgain(t *testing.T) {
	f := newSpareJerseyFixture(t, hitterIndex)
	assert.Empty(t, listUnnamedPlayers(f.assignJersey(spareJersey, nil).Review))
}

func TestLiberoKeepsASecondNumberInLaterMatches(t *testing.T) {
	f := newSpareJerseyFixture(t, liberoIndex)
	f.assignJersey(spareJersey, f.getPlayerID(liberoIndex))
	f.analyzeNewMatch()
	assert.Positive(t, f.countTouches(f.getPlayerID(liberoIndex)))
}

func TestHitterDoesNotKeepABorrowedNumber(t *testing.T) {
	f := newSpareJerseyFixture(t, hitterIndex)
	f.assignJersey(spareJersey, f.getPlayerID(hitterIndex))
	f.analyzeNewMatch()
	assert.Zero(t, f.countTouches(f.getPlayerID(hitterIndex)))
}

func TestReassignmentWithdrawsALiberosSecondNumber(t *testing.T) {
	f := newSpareJerseyFixture(t, liberoIndex)
	f.assignJersey(spareJersey, f.getPlayerID(liberoIndex))
	f.assignJersey(spareJersey, f.getSubstituteID())
	f.analyzeNewMatch()
	assert.Zero(t, f.countTouches(f.getPlayerID(liberoIndex)))
}

func TestUndoWithdrawsALiberosSecondNumber(t *testing.T) {
	f := newSpareJerseyFixture(t, liberoIndex)
	f.undoCorrection(f.assignJersey(spareJersey, f.getPlayerID(liberoIndex)))
	assert.Zero(t, f.countTouches(f.getPlayerID(liberoIndex)))
}

func TestNewPlayerDoesNotTakeALiberosEarlierTouches(t *testing.T) {
	f := newSpareJerseyFixture(t, liberoIndex)
	f.assignJersey(spareJersey, f.getPlayerID(liberoIndex))
	f.analyzeNewMatch()

	newPlayerID := f.AddPlayer(f.team, "Sam Ito", spareJersey)
	f.analyzeAgain()

	assert.Zero(t, f.countTouches(newPlayerID))
}

func TestNameClusterNamesEveryTouchOfTheGroup(t *testing.T) {
	f := newUnnumberedFixture(t)
	group := listUnnamedPlayers(f.coach.GetReview(f.matchID))[0]

	f.decodeResult(f.coach.Put(f.buildMatchPath("clusters", group.ClusterID), apitest.JSON{"playerId": f.getSubstituteID()}))

	assert.GreaterOrEqual(t, f.countTouches(f.getSubstituteID()), sumTouches(group))
}
