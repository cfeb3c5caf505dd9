package review_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/review"
	"rallyline/server/internal/stats"
)

// enterSetScores states the result of each set as our points and theirs.
func (f *fixture) enterSetScores(scores ...[2]int) review.Result {
	var sets []apitest.JSON
	for index, score := range scores {
		sets = append(sets, apitest.JSON{"setNo": index + 1, "pointsHome": score[0], "pointsAway": score[1]})
	}
	return f.decodeResult(f.coach.Put(f.buildMatchPath("set-scores"), apitest.JSON{"sets": sets}))
}

func (f *fixture) isFinal() bool {
	return apitest.Decode[stats.Summary](f.t, f.coach.Get(f.buildMatchPath("summary")), http.StatusOK).IsFinal
}

func TestDefaultFormatFollowsTheSetsThatWerePlayed(t *testing.T) {
	f := newFixture(t)
	for name, test := range map[string]struct {
		scores         [][2]int
		expectedBestOf int
	}{
		"two sets to none":      {[][2]int{{25, 20}, {25, 20}}, 3},
		"a deciding third set":  {[][2]int{{25, 20}, {20, 25}, {16, 14}}, 3},
		"a third set to 25":     {[][2]int{{25, 20}, {20, 25}, {25, 20}}, 5},
		"three sets to none":    {[][2]int{{25, 20}, {25, 20}, {25, 20}}, 5},
		"one set for each team": {[][2]int{{25, 20}, {20, 25}}, 5},
	} {
		t.Run(name, func(t *testing.T) {
			defer f.undoCorrection(f.enterSetScores(test.scores...))
			assert.Equal(t, test.expectedBestOf, f.coach.GetMatch(f.matchID).Format.BestOf)
		})
	}
}

func TestBestOfThreeLeftAtTheDefaultHasAResult(t *testing.T) {
	f := newFixture(t)
	f.enterSetScores([2]int{25, 20}, [2]int{25, 20})
	assert.True(t, f.isFinal())
}

func TestBestOfFiveThatACoachPickedIsKept(t *testing.T) {
	f := newFixture(t)
	f.enterSetScores([2]int{25, 20}, [2]int{25, 20})
	body := apitest.JSON{"format": api.MatchFormat{BestOf: 5, SetTarget: 25, DecidingSetTarget: 15}}
	apitest.RequireStatus(t, f.coach.Patch(f.buildMatchPath(), body), http.StatusOK)

	f.analyzeAgain()

	assert.False(t, f.isFinal())
}
