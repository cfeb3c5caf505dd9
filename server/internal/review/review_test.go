package review_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/analysis"
	"rallyline/server/internal/apitest"
	"rallyline/server/internal/review"
	"rallyline/server/internal/volleyball"
)

func listQuestionKinds(current review.Review) (kinds []analysis.QuestionKind) {
	for _, question := range current.Questions {
		kinds = append(kinds, question.Kind)
	}
	return kinds
}

func isAskedAbout(current review.Review, actionID uuid.UUID) bool {
	return slices.ContainsFunc(current.Questions, func(question review.Question) bool {
		return question.Action != nil && question.Action.ID == actionID
	})
}

func TestConfirmationTakesAFlaggedTouchOffTheQueue(t *testing.T) {
	f := newFixture(t)
	f.evidence.Rallies[0].Touches[0].Confidence = 0.3
	f.analyzeAgain()
	serveID := f.listActions()[0].ID
	require.True(t, isAskedAbout(f.coach.GetReview(f.matchID), serveID))

	result := f.updateAction(serveID, apitest.JSON{})

	assert.False(t, isAskedAbout(result.Review, serveID))
}

func TestResultCarriesTheStoredReview(t *testing.T) {
	f := newFixture(t)
	result := f.updateAction(f.findHomeKill().ID, apitest.JSON{"outcome": "error"})
	assert.Equal(t, f.coach.GetReview(f.matchID), result.Review)
}

func TestOnlyStaffReview(t *testing.T) {
	f := newFixture(t)
	path := apitest.BuildPath("actions", f.findHomeKill().ID)
	for _, member := range []*apitest.Client{f.team.Player, f.team.Parent} {
		apitest.RequireStatus(t, member.Get(f.buildMatchPath("review")), http.StatusForbidden)
		apitest.RequireStatus(t, member.Patch(path, apitest.JSON{"type": "dig"}), http.StatusForbidden)
	}
}

func TestMatchWithoutAnalysisHasNoReview(t *testing.T) {
	f := newUnplayedFixture(t)
	f.matchID = f.CreateMatch(f.team).ID
	apitest.RequireError(t, f.coach.Get(f.buildMatchPath("review")), http.StatusConflict, "not_analyzed")
}

func TestHistoryDropsTheNameOfAnErasedPlayer(t *testing.T) {
	f := newFixture(t)
	f.assignJersey(spareJersey, f.getSubstituteID())

	apitest.RequireStatus(t, f.coach.Post(apitest.BuildPath("players", f.getSubstituteID(), "erasure"), nil), http.StatusNoContent)

	assert.Equal(t, "Assigned #88 to Former player", f.coach.GetReview(f.matchID).Corrections[0].Summary)
}

func TestTwoCoachesAtOnceLoseNoEdit(t *testing.T) {
	f := newFixture(t)
	assistant := f.AddMember(f.team, "Sam Reyes", "parent")
	f.UpdateMember(f.team, assistant, apitest.JSON{"role": "coach"})
	actions := f.listActions()[:6]
	bodiesByCoach := map[*apitest.Client]apitest.JSON{f.coach: {"playerId": f.getSubstituteID()}, assistant: {"type": "dig"}}

	var requests sync.WaitGroup
	for _, action := range actions {
		for coach, body := range bodiesByCoach {
			requests.Go(func() {
				assert.Equal(t, http.StatusOK, coach.Patch(apitest.BuildPath("actions", action.ID), body).StatusCode)
			})
		}
	}
	requests.Wait()

	for _, action := range actions {
		actual := f.getAction(action.ID)
		assert.Equal(t, new(f.getSubstituteID()), actual.PlayerID)
		assert.Equal(t, volleyball.ActionDig, actual.Type)
	}
}

func TestCorrectionSurvivesANewAnalysis(t *testing.T) {
	f := newFixture(t)
	kill := f.findHomeKill()
	f.updateAction(kill.ID, apitest.JSON{"playerId": f.getSubstituteID()})

	f.shiftEvidence(networkShiftMs)
	f.analyzeAgain()

	assert.Equal(t, new(f.getSubstituteID()), f.getAction(kill.ID).PlayerID)
}
