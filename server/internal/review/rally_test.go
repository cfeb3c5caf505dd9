package review_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/volleyball"
)

func (f *fixture) postMerge(first, second api.Rally) apitest.Response {
	return f.coach.Post(apitest.BuildPath("rallies", first.ID, "merge"), apitest.JSON{"rallyId": second.ID})
}

func TestUpdateRallyChangesTheWinner(t *testing.T) {
	f := newFixture(t)
	rally := f.listRallies()[3]
	f.updateRally(rally.ID, apitest.JSON{"winner": rally.Winner.Opponent()})
	assert.Equal(t, rally.Winner.Opponent(), *f.listRallies()[3].Winner)
}

func TestUpdateRallyMovesOneBound(t *testing.T) {
	f := newFixture(t)
	expected := f.listRallies()[3]
	expected.EndMs += 2000

	f.updateRally(expected.ID, apitest.JSON{"endMs": expected.EndMs})

	assert.Equal(t, expected, f.listRallies()[3])
}

func TestUpdateRallyRefusesInvalidBounds(t *testing.T) {
	f := newFixture(t)
	rallies := f.listRallies()
	last := rallies[rallyCount-1]
	path := apitest.BuildPath("rallies", last.ID)

	t.Run("an end before the start", func(t *testing.T) {
		apitest.RequireError(t, f.coach.Patch(path, apitest.JSON{"endMs": last.StartMs - 1}), http.StatusBadRequest, "invalid_request")
	})
	t.Run("an end after the video", func(t *testing.T) {
		apitest.RequireError(t, f.coach.Patch(path, apitest.JSON{"endMs": 2 * last.EndMs}), http.StatusBadRequest, "invalid_request")
	})
	t.Run("a start within another rally", func(t *testing.T) {
		apitest.RequireError(t, f.coach.Patch(path, apitest.JSON{"startMs": rallies[0].StartMs}), http.StatusConflict, "rally_overlap")
	})
}

func TestUpdateRallyStartsASet(t *testing.T) {
	f := newFixture(t)
	f.updateRally(f.listRallies()[10].ID, apitest.JSON{"isSetStart": true})
	rallies := f.listRallies()
	assert.Equal(t, []int{1, 2}, []int{rallies[9].SetNo, rallies[10].SetNo})
}

func TestDeleteRallyTakesItsPointAway(t *testing.T) {
	f := newFixture(t)
	f.deleteRally(f.listRallies()[6].ID)
	set := f.coach.GetMatch(f.matchID).Sets[0]
	assert.Equal(t, rallyCount-1, set.PointsHome+set.PointsAway)
}

func TestCreateRallyGivesAnEmptyMatchItsFirst(t *testing.T) {
	f := newFixture(t)
	f.evidence.Rallies = nil
	f.analyzeAgain()

	f.decodeResult(f.coach.Post(f.buildMatchPath("rallies"), apitest.JSON{"startMs": 1000, "endMs": 6000, "winner": "away"}))

	rallies := f.listRallies()
	require.Len(t, rallies, 1)
	assert.Equal(t, volleyball.Away, *rallies[0].Winner)
}

func TestMergeJoinsTheTouchesOfTwoRallies(t *testing.T) {
	f := newFixture(t)
	before := f.listRallies()
	f.decodeResult(f.postMerge(before[2], before[3]))
	assert.Len(t, f.listRallies()[2].Actions, len(before[2].Actions)+len(before[3].Actions))
}

func TestRepeatedMergeJoinsNoThirdRally(t *testing.T) {
	f := newFixture(t)
	before := f.listRallies()
	f.decodeResult(f.postMerge(before[2], before[3]))
	apitest.RequireError(t, f.postMerge(before[2], before[3]), http.StatusConflict, "not_next_rally")
}

func TestSplitSeparatesTwoRallies(t *testing.T) {
	f := newFixture(t)
	before := f.listRallies()
	f.decodeResult(f.postMerge(before[2], before[3]))

	f.decodeResult(f.coach.Post(apitest.BuildPath("rallies", before[2].ID, "split"), apitest.JSON{"tMs": before[3].StartMs}))

	actual := f.listRallies()[3]
	assert.Equal(t, before[3].StartMs, actual.StartMs)
	assert.Len(t, actual.Actions, len(before[3].Actions))
}

func TestSplitRefusesAMomentOutsideTheRally(t *testing.T) {
	f := newFixture(t)
	rally := f.listRallies()[2]
	response := f.coach.Post(apitest.BuildPath("rallies", rally.ID, "split"), apitest.JSON{"tMs": rally.EndMs})
	apitest.RequireError(t, response, http.StatusBadRequest, "invalid_request")
}

func TestDowntimeKeepsOutARallyThatALaterAnalysisFinds(t *testing.T) {
	f := newFixture(t)
	candidates := f.evidence.Rallies
	f.evidence.Rallies = candidates[1:]
	f.analyzeAgain()
	f.decodeResult(f.coach.Post(f.buildMatchPath("downtime"), apitest.JSON{"startMs": 0, "endMs": candidates[1].StartMs}))

	f.evidence.Rallies = candidates
	f.analyzeAgain()

	assert.Len(t, f.listRallies(), rallyCount-1)
}

func TestDowntimeDeletesNoRally(t *testing.T) {
	f := newFixture(t)
	response := f.coach.Post(f.buildMatchPath("downtime"), apitest.JSON{"startMs": 0, "endMs": f.listRallies()[1].StartMs})
	apitest.RequireError(t, response, http.StatusConflict, "rally_overlap")
}
