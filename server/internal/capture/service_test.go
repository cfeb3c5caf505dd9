package capture_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/capture"
	"rallyline/server/internal/httpapi/api"
)

// fixture is a session that the coach has started. No worker runs.
type fixture struct {
	*apitest.Server
	t       *testing.T
	team    apitest.Team
	session api.Session
	path    string
}

func mustStartSession(t *testing.T, kind string) fixture {
	t.Parallel()
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	session := team.Coach.CreateSession(server.CreateMatch(team).ID, kind)
	return fixture{Server: server, t: t, team: team, session: session, path: apitest.BuildPath("sessions", session.ID)}
}

func (f fixture) putChunk(index int, content string) apitest.Response {
	return f.team.Coach.PutChunk(f.session.ID, apitest.Chunk{Index: index, Content: []byte(content), CapturedAt: f.Clock.Now()})
}

func (f fixture) mustPutChunks(indexes ...int) {
	for _, index := range indexes {
		apitest.RequireStatus(f.t, f.putChunk(index, "video"), http.StatusOK)
	}
}

func (f fixture) finish(chunkCount int) apitest.Response {
	return f.team.Coach.FinishSession(f.session.ID, chunkCount)
}

func (f fixture) mustReportState(state string) {
	apitest.RequireStatus(f.t, f.team.Coach.Patch(f.path, apitest.JSON{"state": state}), http.StatusOK)
}

func (f fixture) createAnotherSession(body apitest.JSON) apitest.Response {
	return f.team.Coach.Post(apitest.BuildPath("matches", f.session.MatchID, "sessions"), body)
}

func (f fixture) mustSimulateInactivity(duration time.Duration) {
	f.Clock.Advance(duration)
	require.NoError(f.t, f.WorkerServices.Capture.FinishAbandonedSessions(f.t.Context()))
}

func (f fixture) getSession() api.Session {
	return apitest.Decode[api.Session](f.t, f.team.Coach.Get(f.path), http.StatusOK)
}

func (f fixture) getMatch() api.Match { return f.team.Parent.GetMatch(f.session.MatchID) }

func TestSessionKindSetsTheMatchStatus(t *testing.T) {
	for kind, expected := range map[string]api.MatchStatus{
		"upload": api.MatchStatusUploading, "record": api.MatchStatusUploading, "live": api.MatchStatusLive,
	} {
		t.Run(kind, func(t *testing.T) {
			assert.Equal(t, expected, mustStartSession(t, kind).getMatch().Status)
		})
	}
}

func TestStreamThatEndedOfflineIsNeverLive(t *testing.T) {
	f := mustStartSession(t, "upload")

	apitest.RequireStatus(t, f.createAnotherSession(apitest.JSON{"kind": "live", "state": "ended"}), http.StatusCreated)

	assert.Equal(t, api.MatchStatusUploading, f.getMatch().Status)
}

func TestCreatingWithTheSameIDKeepsTheChunks(t *testing.T) {
	f := mustStartSession(t, "record")
	f.mustPutChunks(0)

	response := f.createAnotherSession(apitest.JSON{"id": f.session.ID, "kind": "record"})

	assert.Equal(t, 1, apitest.Decode[api.Session](t, response, http.StatusCreated).ChunkCount)
}

func TestSecondSessionCannotReplaceVideo(t *testing.T) {
	f := mustStartSession(t, "record")
	f.mustPutChunks(0)

	apitest.RequireError(t, f.createAnotherSession(apitest.JSON{"kind": "upload"}), http.StatusConflict, "match_has_video")
}

func TestDeclaredSizeOverALimitIsRefused(t *testing.T) {
	f := mustStartSession(t, "upload")
	for code, body := range map[string]apitest.JSON{
		"video_too_large": {"kind": "upload", "byteCount": capture.MaxVideoByteCount + 1},
		"video_too_long":  {"kind": "upload", "durationMs": (182 * time.Minute).Milliseconds()},
	} {
		apitest.RequireError(t, f.createAnotherSession(body), http.StatusRequestEntityTooLarge, code)
	}
}

func TestFilmingNeedsPermission(t *testing.T) {
	f := mustStartSession(t, "live")
	path := apitest.BuildPath("matches", f.CreateMatch(f.team).ID, "sessions")

	apitest.RequireStatus(t, f.team.Parent.Post(path, apitest.JSON{"kind": "live"}), http.StatusForbidden)
}

func TestFilmingMemberCanSendAWholeSession(t *testing.T) {
	f := mustStartSession(t, "live")
	parent := f.team.Parent
	f.UpdateMember(f.team, parent, apitest.JSON{"canFilm": true})

	session := parent.CreateSession(f.session.MatchID, "live")
	parent.PutChunk(session.ID, apitest.Chunk{Content: []byte("video")})
	parent.FinishSession(session.ID, 1)

	assert.Equal(t, api.MatchStatusProcessing, f.getMatch().Status)
}

func TestFilmingMemberCannotChangeAnothersSession(t *testing.T) {
	f := mustStartSession(t, "live")
	f.mustPutChunks(0)
	parent := f.team.Parent
	f.UpdateMember(f.team, parent, apitest.JSON{"canFilm": true})

	apitest.RequireStatus(t, parent.PutChunk(f.session.ID, apitest.Chunk{Index: 1, Content: []byte("x")}), http.StatusForbidden)
	apitest.RequireStatus(t, parent.FinishSession(f.session.ID, 1), http.StatusForbidden)
	apitest.RequireStatus(t, parent.Delete(f.path), http.StatusForbidden)
}

func TestSessionHasTheAnnouncedStartTime(t *testing.T) {
	f := mustStartSession(t, "live")
	matchID, expected := f.CreateMatch(f.team).ID, f.Clock.Now().Add(time.Hour)
	schedule := f.team.Coach.Put(apitest.BuildPath("matches", matchID, "schedule"), apitest.JSON{"scheduledAt": expected})
	apitest.RequireStatus(t, schedule, http.StatusOK)

	assert.WithinDuration(t, expected, *f.team.Coach.CreateSession(matchID, "live").ScheduledAt, 0)
}

func TestScorerTokenIsHiddenFromAMemberWhoMayNotFilm(t *testing.T) {
	f := mustStartSession(t, "record")

	assert.Nil(t, apitest.Decode[api.Session](t, f.team.Parent.Get(f.path), http.StatusOK).ScorerToken)
}

func TestViewersSeeAReportedInterruption(t *testing.T) {
	f := mustStartSession(t, "live")

	f.mustReportState("interrupted")
	assert.True(t, f.getMatch().Live.IsInterrupted)
	f.mustReportState("capturing")
	assert.False(t, f.getMatch().Live.IsInterrupted)
}

func TestViewersSeeSilenceAsAnInterruption(t *testing.T) {
	f := mustStartSession(t, "live")
	f.mustPutChunks(0)

	f.mustSimulateInactivity(time.Minute)

	assert.True(t, f.getMatch().Live.IsInterrupted)
}

func TestLateReportCannotRestartAnEndedSession(t *testing.T) {
	f := mustStartSession(t, "live")
	f.mustReportState("ended")

	f.mustReportState("capturing")

	assert.Equal(t, api.SessionStateEnded, f.getSession().State)
}

func TestDiscardReturnsTheMatchToScheduled(t *testing.T) {
	f := mustStartSession(t, "record")
	f.mustPutChunks(0)

	apitest.RequireStatus(t, f.team.Coach.Delete(f.path), http.StatusNoContent)

	assert.Equal(t, api.MatchStatusScheduled, f.getMatch().Status)
}

func TestDiscardSparesAStreamThatTheServerFinished(t *testing.T) {
	f := mustStartSession(t, "live")
	f.mustPutChunks(0)
	f.mustSimulateInactivity(time.Hour)

	apitest.RequireError(t, f.team.Coach.Delete(f.path), http.StatusConflict, "session_finished")
}
