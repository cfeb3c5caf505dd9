package review_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

func TestUpdateActionChangesThePlayer(t *testing.T) {
	f := newFixture(t)
	kill := f.findHomeKill()

	f.updateAction(kill.ID, apitest.JSON{"playerId": f.getSubstituteID()})

	assert.Equal(t, new(f.getSubstituteID()), f.getAction(kill.ID).PlayerID)
	assert.Equal(t, 1, f.countTouches(f.getSubstituteID()))
}

func TestUpdateActionReportsTheChangedBoxScores(t *testing.T) {
	f := newFixture(t)
	kill := f.findHomeKill()

	result := f.updateAction(kill.ID, apitest.JSON{"playerId": f.getSubstituteID()})

	expected := []string{
		fmt.Sprintf("%s −1 kill", kill.Player.Label), fmt.Sprintf("%s +1 kill", f.getAction(kill.ID).Player.Label), "1 touch changed player",
	}
	assert.ElementsMatch(t, expected, result.Changes)
}

func TestUpdateActionWithNullPlayerLeavesItUnknown(t *testing.T) {
	f := newFixture(t)
	kill := f.findHomeKill()
	f.updateAction(kill.ID, apitest.JSON{"playerId": nil})
	assert.Equal(t, stats.KindUnknown, f.getAction(kill.ID).Player.Kind)
}

func TestUpdateActionChangesTheTypeAndKeepsThePlayer(t *testing.T) {
	f := newFixture(t)
	kill := f.findHomeKill()

	f.updateAction(kill.ID, apitest.JSON{"type": "block"})

	actual := f.getAction(kill.ID)
	assert.Equal(t, volleyball.ActionBlock, actual.Type)
	assert.Equal(t, kill.PlayerID, actual.PlayerID)
}

func TestUpdateActionOutcomeMovesThePoint(t *testing.T) {
	f := newFixture(t)
	before := f.coach.GetMatch(f.matchID).Sets[0]

	result := f.updateAction(f.findHomeKill().ID, apitest.JSON{"outcome": "error"})

	assert.Equal(t, before.PointsAway+1, f.coach.GetMatch(f.matchID).Sets[0].PointsAway)
	assert.Contains(t, result.Changes, fmt.Sprintf("Set 1 is now %d–%d", before.PointsHome-1, before.PointsAway+1))
}

func TestUpdateActionGivesItToAnOpponent(t *testing.T) {
	f := newFixture(t)
	kill := f.findHomeKill()
	f.updateAction(kill.ID, apitest.JSON{"teamSide": "away", "jerseyDetected": spareJersey})
	assert.Equal(t, "Eastlake #88", f.getAction(kill.ID).Player.Label)
}

func TestUpdateActionRefusesInvalidChanges(t *testing.T) {
	f := newFixture(t)
	path := apitest.BuildPath("actions", f.findHomeKill().ID)
	for name, body := range map[string]apitest.JSON{
		"another team's player":          {"playerId": f.CreateTeam().AthleteID},
		"a roster player as an opponent": {"playerId": f.getSubstituteID(), "teamSide": "away"},
		"a misspelled field":             {"player": f.getSubstituteID()},
	} {
		t.Run(name, func(t *testing.T) {
			apitest.RequireError(t, f.coach.Patch(path, body), http.StatusBadRequest, "invalid_request")
			assert.Empty(t, f.coach.GetReview(f.matchID).Corrections)
		})
	}
}

func TestDeleteActionRemovesOneTouch(t *testing.T) {
	f := newFixture(t)
	before := f.listActions()

	f.decodeResult(f.coach.Delete(apitest.BuildPath("actions", before[0].ID)))

	after := f.listActions()
	assert.Len(t, after, len(before)-1)
	assert.Equal(t, before[1].ID, after[0].ID)
}

func TestCreateActionTurnsAKillIntoABlockedAttack(t *testing.T) {
	f := newFixture(t)
	kill := f.findHomeKill()
	block := apitest.JSON{"tMs": kill.TMs + 80, "teamSide": "away", "type": "block", "outcome": "point"}

	f.decodeResult(f.coach.Post(apitest.BuildPath("rallies", kill.RallyID, "actions"), block))

	assert.True(t, f.getAction(kill.ID).IsBlocked)
}

func TestCreateActionRefusesAMomentInAnotherRally(t *testing.T) {
	f := newFixture(t)
	rallies := f.listRallies()
	dig := apitest.JSON{"tMs": rallies[1].EndMs, "teamSide": "home", "type": "dig"}

	response := f.coach.Post(apitest.BuildPath("rallies", rallies[0].ID, "actions"), dig)

	apitest.RequireError(t, response, http.StatusBadRequest, "invalid_request")
}
