package review_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
)

func TestUndoRestoresADeletedRallyWithItsIDs(t *testing.T) {
	f := newFixture(t)
	// After this, the ids are no longer those that the rally's times would give.
	f.shiftEvidence(networkShiftMs)
	f.analyzeAgain()
	expected := f.listRallies()

	f.undoCorrection(f.deleteRally(expected[6].ID))

	assert.Equal(t, expected, f.listRallies())
}

func TestUndoKeepsLaterCorrections(t *testing.T) {
	f := newFixture(t)
	before := f.listRallies()
	first := f.deleteRally(before[4].ID)
	f.deleteRally(before[5].ID)

	f.undoCorrection(first)

	after := f.listRallies()
	assert.Equal(t, []uuid.UUID{before[4].ID, before[6].ID}, []uuid.UUID{after[4].ID, after[5].ID})
}

func TestUndoWorksOnce(t *testing.T) {
	f := newFixture(t)
	result := f.deleteRally(f.listRallies()[0].ID)
	f.undoCorrection(result)
	apitest.RequireStatus(t, f.coach.Delete(apitest.BuildPath("corrections", result.CorrectionID)), http.StatusNotFound)
}

func TestReelKeepsTheClipOfACorrectedTouch(t *testing.T) {
	f := newFixture(t)
	kill := f.findHomeKill()
	reel := f.coach.CreateReel(kill.ID)

	f.updateAction(kill.ID, apitest.JSON{"type": "block"})

	assert.Equal(t, []uuid.UUID{kill.ID}, f.coach.GetReel(reel.ID).ActionIds)
}

func TestUndoReturnsAClipToItsReelAndRendersIt(t *testing.T) {
	f := newFixture(t)
	kill := f.findHomeKill()
	reel := f.coach.RenderReel(f.coach.CreateReel(kill.ID).ID)
	deletion := f.deleteRally(kill.RallyID)
	require.Contains(t, deletion.Changes, "1 reel clip removed")

	f.undoCorrection(deletion)

	actual := f.coach.GetReel(reel.ID)
	assert.Equal(t, []uuid.UUID{kill.ID}, actual.ActionIds)
	assert.Equal(t, api.ReelStatusRendering, actual.Status)
}

func TestUndoLeavesADraftReelADraft(t *testing.T) {
	f := newFixture(t)
	kill := f.findHomeKill()
	reel := f.coach.CreateReel(kill.ID)
	f.undoCorrection(f.deleteRally(kill.RallyID))
	assert.Equal(t, api.ReelStatusDraft, f.coach.GetReel(reel.ID).Status)
}

func TestUndoSkipsAReelThatWasDeletedMeanwhile(t *testing.T) {
	f := newFixture(t)
	kill := f.findHomeKill()
	reel := f.coach.CreateReel(kill.ID)
	deletion := f.deleteRally(kill.RallyID)
	apitest.RequireStatus(t, f.coach.Delete(apitest.BuildPath("reels", reel.ID)), http.StatusNoContent)

	assert.NotContains(t, f.undoCorrection(deletion).Changes, "1 reel clip restored")
}

func TestAddingARemovedTouchAgainReturnsItsClip(t *testing.T) {
	f := newFixture(t)
	kill := f.findHomeKill()
	reel := f.coach.CreateReel(kill.ID)
	f.decodeResult(f.coach.Delete(apitest.BuildPath("actions", kill.ID)))

	attack := apitest.JSON{"tMs": kill.TMs, "teamSide": "home", "type": "attack"}
	f.decodeResult(f.coach.Post(apitest.BuildPath("rallies", kill.RallyID, "actions"), attack))

	assert.Equal(t, []uuid.UUID{kill.ID}, f.coach.GetReel(reel.ID).ActionIds)
}
