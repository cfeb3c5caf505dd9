package review_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/capture"
	"rallyline/server/internal/highlight"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/media"
)

const lateFileDurationMs = 10_000

func (f *fixture) restartAnalysis() {
	apitest.RequireStatus(f.t, f.coach.Post(f.buildMatchPath("analysis"), nil), http.StatusAccepted)
	f.analyzeAgain()
}

func TestNewAnalysisKeepsTheTouchesOfARemovedPlayer(t *testing.T) {
	f := newFixture(t)
	playerID := f.getPlayerID(hitterIndex)
	expected := f.countTouches(playerID)
	require.Positive(t, expected)
	apitest.RequireStatus(t, f.coach.Delete(apitest.BuildPath("players", playerID)), http.StatusNoContent)
	f.AddPlayer(f.team, "Sam Ito", f.config.Home.Players[hitterIndex].Jersey)

	f.restartAnalysis()

	assert.Equal(t, expected, f.countTouches(playerID))
}

func TestNewAnalysisKeepsTheTouchesOfARenumberedPlayer(t *testing.T) {
	f := newFixture(t)
	playerID := f.getPlayerID(hitterIndex)
	expected := f.countTouches(playerID)
	f.UpdateColumns("players", playerID, map[string]any{"jersey": spareJersey})

	f.restartAnalysis()

	assert.Equal(t, expected, f.countTouches(playerID))
}

// insertLateFile publishes the video as one camera file, then again with a late file before it, and analyses that.
func (f *fixture) insertLateFile() {
	session := capture.Session{ID: uuid.New(), TeamID: f.team.ID, MatchID: f.matchID, Kind: capture.Live, State: capture.Uploaded}
	file := capture.CameraFile{
		ID: uuid.New(), TeamID: f.team.ID, SessionID: session.ID,
		SourceFile: capture.SourceFile{FirstChunkIndex: 1}, Segment: media.Segment{EndMs: 3_600_000},
	}
	require.NoError(f.t, f.WorkerServices.DB.Transact(f.t.Context(), func(tx *gorm.DB) error {
		require.NoError(f.t, tx.Create(&session).Error)
		return tx.Create(&file).Error
	}))
	f.UpdateColumns("sessions", session.ID, map[string]any{"published_byte_count": 1})
	f.UpdateColumns("camera_files", file.ID, map[string]any{"start_ms": lateFileDurationMs})
	f.UpdateColumns("sessions", session.ID, map[string]any{"published_byte_count": 2})
	f.shiftEvidence(lateFileDurationMs)
	f.analyzeAgain()
}

func TestCorrectionsFollowTheirTouchesPastALateFile(t *testing.T) {
	f := newFixture(t)
	kill := f.findHomeKill()
	f.updateAction(kill.ID, apitest.JSON{"playerId": f.getSubstituteID()})
	expectedCount := len(f.listActions())

	f.insertLateFile()

	assert.Equal(t, f.getSubstituteID(), *f.getAction(kill.ID).PlayerID)
	assert.Equal(t, kill.TMs+lateFileDurationMs, f.getAction(kill.ID).TMs)
	assert.Len(t, f.listActions(), expectedCount)
}

func TestReelClipFollowsItsTouchPastALateFile(t *testing.T) {
	f := newFixture(t)
	path := apitest.BuildPath("reels", f.coach.CreateReel(f.findHomeKill().ID).ID, "clips")
	before := apitest.DecodeItems[highlight.Moment](t, f.coach.Get(path))

	f.insertLateFile()

	after := apitest.DecodeItems[highlight.Moment](t, f.coach.Get(path))
	require.Len(t, after, 1)
	assert.Equal(t, before[0].StartMs+lateFileDurationMs, after[0].StartMs)
}

func TestCommentFollowsItsRallyPastALateFile(t *testing.T) {
	f := newFixture(t)
	before := f.coach.CreateComment(f.matchID, apitest.JSON{"rallyId": f.listRallies()[3].ID, "text": "Watch the block"})

	f.insertLateFile()

	after := apitest.Decode[api.Comment](t, f.coach.Get(apitest.BuildPath("comments", before.ID)), http.StatusOK)
	assert.Equal(t, before.Clip.StartMs+lateFileDurationMs, after.Clip.StartMs)
}

func TestPlayerAddedDuringScoringRequestsAnotherInterpretation(t *testing.T) {
	f := newFixture(t)
	f.UpdateColumns("matches", f.matchID, map[string]any{"status": "processing", "stage": "scoring"})
	require.NoError(t, f.WorkerServices.DB.Transact(t.Context(), func(tx *gorm.DB) error {
		return tx.Table("analysis_ranges").Create(map[string]any{
			"id": uuid.New(), "team_id": f.team.ID, "match_id": f.matchID, "start_ms": 0, "end_ms": 1, "progress": 1, "is_complete": true,
		}).Error
	}))

	f.AddPlayer(f.team, "Sam Ito", spareJersey)

	assert.True(t, f.coach.GetReview(f.matchID).IsReprocessing)
}

func TestProvisionalResultCannotBeCorrected(t *testing.T) {
	f := newFixture(t)
	f.UpdateColumns("matches", f.matchID, map[string]any{"status": "processing", "video_asset_id": nil})

	response := f.coach.Delete(apitest.BuildPath("rallies", f.listRallies()[0].ID))

	apitest.RequireError(t, response, http.StatusConflict, "not_analyzed")
}
