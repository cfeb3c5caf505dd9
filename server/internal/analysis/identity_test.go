package analysis_test

import (
	"reflect"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"rallyline/server/internal/analysis"
	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/correction"
	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/analysis/tracking"
	"rallyline/server/internal/simulator"
	"rallyline/server/internal/volleyball"
)

func startHomeFar(config *simulator.Config) { config.HomeHalf = camera.FarHalf }

// measurePlayerAccuracy returns the share of the home team's touches that are on the right player.
func measurePlayerAccuracy(expected, actual []volleyball.Rally) float64 {
	var rightCount, touchCount float64
	actualIDs := listPlayerIDs(actual)
	for index, expectedID := range listPlayerIDs(expected) {
		if expectedID == nil {
			continue
		}
		if touchCount++; reflect.DeepEqual(expectedID, actualIDs[index]) {
			rightCount++
		}
	}
	return rightCount / touchCount
}

func TestRosterFindsOurTeamAtTheFarEnd(t *testing.T) {
	result := newFixture(volleyball.Indoor, 3, startHomeFar).interpretMatch()
	require.False(t, result.IsHomeProvisional)
	require.Equal(t, volleyball.EndFar, *result.Rallies[0].HomeEnd)
}

func TestScorerFindsOurTeamWithoutARoster(t *testing.T) {
	f := newFixture(volleyball.Beach, 12, startHomeFar)
	f.ScoreEvents = f.truth.GenerateScoreEvents()
	result := f.interpretMatch()
	require.False(t, result.IsHomeProvisional)
	require.Equal(t, volleyball.EndFar, *result.Rallies[0].HomeEnd)
}

func TestNearTeamIsProvisionallyHomeWithoutARoster(t *testing.T) {
	f := newFixture(volleyball.Indoor, 3, startHomeFar)
	f.Roster = nil
	result := f.interpretMatch()
	require.Equal(t, []analysis.Notice{analysis.NoticeProvisionalHome}, result.Notices)
	require.Equal(t, volleyball.EndNear, *result.Rallies[0].HomeEnd)
}

func TestCoachsAnswerDecidesOurTeam(t *testing.T) {
	f := newFixture(volleyball.Beach, 20, startHomeFar)
	shown := f.truth.Rallies[9]
	result := f.interpretMatch(correction.Correction{HomeEnd: &correction.HomeEnd{TimeMs: shown.StartMs, End: *shown.HomeEnd}})
	require.False(t, result.IsHomeProvisional)
	require.Equal(t, f.truth.Sets, result.Sets)
}

// Both simulated teams have a #7.
func TestOpponentsNumberNeverCountsForOurPlayer(t *testing.T) {
	f := newWholeMatch()
	require.Equal(t, listPlayerIDs(f.truth.Rallies), listPlayerIDs(f.interpretMatch().Rallies))
}

func TestRotationsFollowTheServeOrder(t *testing.T) {
	f := newWholeMatch()
	require.Equal(t, listRotations(f.truth.Rallies), listRotations(f.interpretMatch().Rallies))
}

func TestBeachHasNoRotations(t *testing.T) {
	require.Equal(t, make([]*int, 12), listRotations(newFixture(volleyball.Beach, 12).interpretMatch().Rallies))
}

func TestUnreadTracksAreNamedFromTheReadOnes(t *testing.T) {
	f := newWholeMatch()
	f.editTracks(func(track *evidence.Track) {
		if track.ID%7 > 1 {
			track.JerseyVotes = nil
		}
	})
	require.Greater(t, measurePlayerAccuracy(f.truth.Rallies, f.interpretMatch().Rallies), 0.9)
}

func TestModerateReadsNameThePlayers(t *testing.T) {
	f := newFixture(volleyball.Indoor, 1)
	f.editTracks(func(track *evidence.Track) {
		for number := range track.JerseyVotes {
			track.JerseyVotes = tracking.JerseyVotes{}
			track.JerseyVotes.AddRead(observation.JerseyRead{Number: number, Confidence: 0.8})
		}
	})
	require.Equal(t, listPlayerIDs(f.truth.Rallies), listPlayerIDs(f.interpretMatch().Rallies))
}

func TestDividedModerateReadsNameNobody(t *testing.T) {
	f := newFixture(volleyball.Indoor, 1)
	f.editTracks(func(track *evidence.Track) {
		for number := range track.JerseyVotes {
			track.JerseyVotes = tracking.JerseyVotes{number: 1.3, number + 30: 0.6, number + 60: 0.6}
		}
	})
	for _, action := range listActions(f.interpretMatch().Rallies) {
		require.Nil(t, action.JerseyDetected)
	}
}

func TestLineupGivesTheRotationsWhenNoNumberIsReadable(t *testing.T) {
	f := newShortMatch()
	f.editTracks(func(track *evidence.Track) { track.JerseyVotes = nil })
	lineup := &correction.Lineup{SetNo: 1}
	for position := range volleyball.RotationCount {
		slot := (position + *f.truth.Rallies[0].HomeRotation - 1) % volleyball.RotationCount
		lineup.PlayerIDs = append(lineup.PlayerIDs, f.Roster[slot].ID)
	}
	require.Equal(t, listRotations(f.truth.Rallies), listRotations(f.interpretMatch(correction.Correction{Lineup: lineup}).Rallies))
}

func TestNumberThatIsNotOnTheRosterIsUnassigned(t *testing.T) {
	f := newShortMatch()
	f.Roster = slices.DeleteFunc(f.Roster, func(player volleyball.RosterPlayer) bool { return player.Jersey == 7 })

	unnamed := f.interpretMatch().UnnamedPlayers

	require.Len(t, unnamed, 1)
	require.Equal(t, volleyball.Identity{JerseyDetected: new(7)}, unnamed[0].Identity)
}

func TestAssigningANumberMovesAllItsTouches(t *testing.T) {
	f := newShortMatch()
	player := &f.Roster[1]
	assignment := &correction.Jersey{Number: player.Jersey, PlayerID: &player.ID}
	player.Jersey = 77
	require.Equal(t, listPlayerIDs(f.truth.Rallies), listPlayerIDs(f.interpretMatch(correction.Correction{Jersey: assignment}).Rallies))
}

func TestPlayersWithoutNumbersFormOneGroupEach(t *testing.T) {
	unnamed := newFixture(volleyball.Beach, 30).interpretMatch().UnnamedPlayers
	require.Len(t, unnamed, 2)
	require.NotNil(t, unnamed[0].ClusterID)
	require.NotNil(t, unnamed[1].ClusterID)
}

func TestNamingEachGroupGivesThePlayersTheirTouches(t *testing.T) {
	f := newFixture(volleyball.Beach, 30)
	result := f.interpretMatch()
	for range 2 {
		group := result.UnnamedPlayers[0]
		index := slices.IndexFunc(listActions(result.Rallies), func(action volleyball.Action) bool { return action.ID == group.ActionIDs[0] })
		result = f.interpretMatch(correction.NewClusterNaming(result.Rallies, *group.ClusterID, *listPlayerIDs(f.truth.Rallies)[index]))
	}
	require.Empty(t, result.UnnamedPlayers)
	require.Greater(t, measurePlayerAccuracy(f.truth.Rallies, result.Rallies), 0.98)
}

func TestGroupNamedOnTheWrongSideGivesOurPlayerNoOpposingTouch(t *testing.T) {
	f := newFixture(volleyball.Beach, 5, startHomeFar)
	provisional := f.interpretMatch()
	f.interpretMatch(correction.NewClusterNaming(provisional.Rallies, *provisional.UnnamedPlayers[0].ClusterID, f.Roster[0].ID))

	result := f.interpretMatch(correction.Correction{HomeEnd: &correction.HomeEnd{End: volleyball.EndFar}})

	require.NotContains(t, listPlayerIDs(result.Rallies), &f.Roster[0].ID)
}
