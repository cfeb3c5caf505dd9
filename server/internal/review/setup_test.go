package review_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/analysis"
	"rallyline/server/internal/apitest"
	"rallyline/server/internal/media/mediatest"
	"rallyline/server/internal/volleyball"
)

// newUnnumberedFixture returns a match in which nothing says which team is ours.
func newUnnumberedFixture(t *testing.T) *fixture {
	f := newUnplayedFixture(t)
	f.config.Home.HasNumbers, f.config.Away.HasNumbers = false, false
	f.analyzeNewMatch()
	return f
}

func TestSureAnalysisAsksNoSetupQuestion(t *testing.T) {
	f := newFixture(t)
	kinds := listQuestionKinds(f.coach.GetReview(f.matchID))
	assert.NotContains(t, kinds, analysis.QuestionHomeEnd)
	assert.NotContains(t, kinds, analysis.QuestionCourt)
}

func TestHomeEndAnswersTheSideQuestion(t *testing.T) {
	f := newUnnumberedFixture(t)
	before := f.coach.GetReview(f.matchID)
	require.Equal(t, analysis.QuestionHomeEnd, before.Questions[0].Kind)

	result := f.decodeResult(f.coach.Put(f.buildMatchPath("home-end"), apitest.JSON{"tMs": before.Frame.TMs, "end": "near"}))

	assert.NotContains(t, listQuestionKinds(result.Review), analysis.QuestionHomeEnd)
}

func TestHomeEndSwapsTheTeams(t *testing.T) {
	f := newUnnumberedFixture(t)
	first := f.listRallies()[0]
	f.decodeResult(f.coach.Put(f.buildMatchPath("home-end"), apitest.JSON{"tMs": first.StartMs, "end": "far"}))
	assert.Equal(t, first.Winner.Opponent(), *f.listRallies()[0].Winner)
}

func TestCourtAnswersTheCourtQuestion(t *testing.T) {
	f := newFixture(t)
	outline := f.evidence.Court.CourtOutline
	f.evidence.Court = nil
	f.analyzeAgain()
	require.Contains(t, listQuestionKinds(f.coach.GetReview(f.matchID)), analysis.QuestionCourt)

	result := f.decodeResult(f.coach.Put(f.buildMatchPath("court"), outline))

	assert.NotContains(t, listQuestionKinds(result.Review), analysis.QuestionCourt)
	assert.Equal(t, &outline, result.Review.Frame.Court)
}

func TestCourtRefusesCrossedCorners(t *testing.T) {
	f := newFixture(t)
	outline := f.evidence.Court.CourtOutline
	outline.Corners[0], outline.Corners[1] = outline.Corners[1], outline.Corners[0]
	apitest.RequireError(t, f.coach.Put(f.buildMatchPath("court"), outline), http.StatusBadRequest, "impossible_court")
}

func TestLineupGivesTheRotation(t *testing.T) {
	f := newFixture(t)
	// The setter, the first simulated player, stands in position 3.
	var playerIDs []uuid.UUID
	for _, index := range []int{4, 5, 0, 1, 2, 3} {
		playerIDs = append(playerIDs, f.getPlayerID(index))
	}

	f.decodeResult(f.coach.Put(f.buildMatchPath("sets", 1, "lineup"), apitest.JSON{"playerIds": playerIDs}))

	assert.Equal(t, volleyball.FindRotation(3), *f.listRallies()[0].HomeRotation)
}

func TestLineupRefusesARepeatedPlayer(t *testing.T) {
	f := newFixture(t)
	id := f.getPlayerID(hitterIndex)
	response := f.coach.Put(f.buildMatchPath("sets", 1, "lineup"), apitest.JSON{"playerIds": []uuid.UUID{id, id, id, id, id, id}})
	apitest.RequireError(t, response, http.StatusBadRequest, "invalid_request")
}

func TestFinalScoresGiveTheResult(t *testing.T) {
	f := newFixture(t)
	sets := []apitest.JSON{{"setNo": 1, "pointsHome": 25, "pointsAway": 20}, {"setNo": 2, "pointsHome": 26, "pointsAway": 24}}
	f.decodeResult(f.coach.Put(f.buildMatchPath("set-scores"), apitest.JSON{"sets": sets}))
	assert.Equal(t, 2, f.coach.GetMatch(f.matchID).SetsHome)
}

func TestClearedSetLosesItsStatedScore(t *testing.T) {
	f := newFixture(t)
	f.enterSetScores([2]int{25, 20}, [2]int{25, 20})
	f.decodeResult(f.coach.Put(f.buildMatchPath("set-scores"), apitest.JSON{"sets": []any{}, "clearedSetNos": []int{2}}))
	assert.Equal(t, 1, f.coach.GetMatch(f.matchID).SetsHome)
}

func TestFinalScoresRefuseATie(t *testing.T) {
	f := newFixture(t)
	sets := []apitest.JSON{{"setNo": 1, "pointsHome": 25, "pointsAway": 25}}
	apitest.RequireError(t, f.coach.Put(f.buildMatchPath("set-scores"), apitest.JSON{"sets": sets}), http.StatusBadRequest, "invalid_request")
}

func TestPictures(t *testing.T) {
	f := newUnplayedFixture(t)
	f.config.RallyLimit, f.config.IsCondensed = 2, true
	f.analyzeNewMatch()
	videoPath := filepath.Join(t.TempDir(), "video.mp4")
	mediatest.RunFFmpeg(t, "-f", "lavfi", "-i", "color=s=320x240:r=1:d=60", videoPath)
	f.ImportVideo(f.matchID, videoPath)
	current := f.coach.GetReview(f.matchID)
	downloadPicture := func(t *testing.T, url string) image.Config {
		response := f.Anonymous.Get(url)
		apitest.RequireStatus(t, response, http.StatusOK)
		picture, err := jpeg.DecodeConfig(bytes.NewReader(response.Body))
		require.NoError(t, err)
		return picture
	}

	t.Run("the set-up frame is not cropped", func(t *testing.T) {
		picture := downloadPicture(t, *current.Frame.URL)
		assert.Equal(t, []int{320, 240}, []int{picture.Width, picture.Height})
	})
	t.Run("a portrait is upright", func(t *testing.T) {
		picture := downloadPicture(t, current.Players[0].PortraitURLs[0])
		assert.Less(t, picture.Width, picture.Height)
	})
}
