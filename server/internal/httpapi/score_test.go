package httpapi_test

import (
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/capture"
	"rallyline/server/internal/httpapi/api"
)

// liveMatch is a match that its coach is streaming, and for which the team's parent keeps score.
type liveMatch struct {
	apitest.Team
	matchID uuid.UUID
	session api.Session
}

func startLiveMatch(t testing.TB, server *apitest.Server, matchFields ...apitest.JSON) liveMatch {
	team := server.CreateTeam()
	session := team.Coach.CreateSession(server.CreateMatch(team, matchFields...).ID, "live")
	apitest.RequireStatus(t, team.Parent.JoinAsScorer(session), 200)
	return liveMatch{Team: team, matchID: session.MatchID, session: session}
}

// postEvents has the scorer tap eventTypes in order, and returns the last response.
func (m liveMatch) postEvents(t testing.TB, eventTypes ...string) api.Score {
	score := m.Parent.GetScore(m.matchID)
	for _, eventType := range eventTypes {
		score = apitest.Decode[api.Score](t, m.Parent.PostScoreEvent(m.matchID, score.LastSeq+1, eventType), 201)
	}
	return score
}

func TestScore(t *testing.T) {
	server := apitest.NewServer(t)

	t.Run("survives another phone's taking over the filming", func(t *testing.T) {
		live := startLiveMatch(t, server)
		live.postEvents(t, "point_home")
		live.Coach.CreateSession(live.matchID, "record")
		assert.Equal(t, 1, live.Player.GetScore(live.matchID).PointsHome)
	})

	t.Run("starts at 0–0 with no server", func(t *testing.T) {
		live := startLiveMatch(t, server)
		score := live.Player.GetScore(live.matchID)
		assert.Equal(t, []int{1, 0, 0, 0}, []int{score.SetNo, score.PointsHome, score.PointsAway, score.LastSeq})
		assert.Nil(t, score.Server)
	})

	t.Run("counts every event but lists only those after afterSeq", func(t *testing.T) {
		live := startLiveMatch(t, server)
		live.postEvents(t, "point_home", "point_home", "point_away")
		score := apitest.Decode[api.Score](t, live.Player.Get(apitest.BuildPath("matches", live.matchID, "score?afterSeq=2")), 200)
		assert.Equal(t, []int{2, 1}, []int{score.PointsHome, score.PointsAway})
		require.Len(t, score.Events, 1)
		assert.Equal(t, 3, score.Events[0].Seq)
	})

	t.Run("follows the match's format", func(t *testing.T) {
		live := startLiveMatch(t, server, apitest.JSON{"discipline": "beach"})
		assert.Equal(t, 1, live.postEvents(t, slices.Repeat([]string{"point_home"}, 21)...).SetsHome)
	})

	t.Run("undoes a point across the end of a set", func(t *testing.T) {
		live := startLiveMatch(t, server)
		score := live.postEvents(t, "point_away", "point_home", "set_end", "undo")
		assert.Equal(t, []int{1, 0, 1}, []int{score.SetNo, score.PointsHome, score.PointsAway})
		assert.Equal(t, new(api.TeamSideAway), score.Server)
	})

	t.Run("keeps the points of a scorer who deletes their account", func(t *testing.T) {
		live := startLiveMatch(t, server)
		live.postEvents(t, "point_home")
		apitest.RequireStatus(t, live.Parent.Delete("/me"), 204)
		assert.Equal(t, 1, apitest.Decode[api.Score](t, live.Coach.PostScoreEvent(live.matchID, 2, "point_away"), 201).PointsHome)
	})

	t.Run("corrects video time from the capture time of the file", func(t *testing.T) {
		live := startLiveMatch(t, server)
		apitest.RequireStatus(t, live.Parent.PostScoreEvent(live.matchID, 1, "point_home", apitest.JSON{"tsMs": 70_000}), 201)
		assert.Equal(t, 70_000, live.Player.GetScore(live.matchID).Events[0].TSMs)

		file := capture.CameraFile{ID: uuid.New(), TeamID: live.ID, SessionID: live.session.ID}
		file.CapturedAt, file.StartMs, file.EndMs = new(server.Clock.Now().Add(-4*time.Second)), 60_000, 70_000
		require.NoError(t, server.WorkerServices.DB.Transact(t.Context(), func(tx *gorm.DB) error { return tx.Create(&file).Error }))
		assert.Equal(t, 64_000, live.Player.GetScore(live.matchID).Events[0].TSMs)
	})
}

func TestScoreEventConflicts(t *testing.T) {
	server := apitest.NewServer(t)

	t.Run("a retried event counts once", func(t *testing.T) {
		live, id := startLiveMatch(t, server), apitest.JSON{"id": uuid.New()}
		for range 2 {
			assert.Equal(t, 1, apitest.Decode[api.Score](t, live.Parent.PostScoreEvent(live.matchID, 1, "point_home", id), 201).PointsHome)
		}
	})

	t.Run("a used seq is answered with the current score", func(t *testing.T) {
		live := startLiveMatch(t, server)
		live.postEvents(t, "point_home")
		conflict := apitest.Decode[api.ScoreConflict](t, live.Coach.PostScoreEvent(live.matchID, 1, "point_away"), 409)
		assert.Equal(t, "seq_conflict", conflict.Code)
		assert.Equal(t, live.Coach.GetScore(live.matchID), conflict.Score)
	})

	t.Run("two scorers who tap at once score one point", func(t *testing.T) {
		live := startLiveMatch(t, server)
		statuses := make([]int, 2)
		var requests sync.WaitGroup
		for index, scorer := range []*apitest.Client{live.Coach, live.Parent} {
			requests.Go(func() { statuses[index] = scorer.PostScoreEvent(live.matchID, 1, "point_home").StatusCode })
		}
		requests.Wait()
		assert.ElementsMatch(t, []int{201, 409}, statuses)
	})

	t.Run("a second scorer's tap for the same rally is refused even with the next seq", func(t *testing.T) {
		live := startLiveMatch(t, server)
		live.postEvents(t, "point_home")
		server.Clock.Advance(3 * time.Second)
		apitest.RequireError(t, live.Coach.PostScoreEvent(live.matchID, 2, "point_home"), 409, "duplicate_point")
	})

	t.Run("an offline scorer's tap for an earlier rally that was counted is refused", func(t *testing.T) {
		live, firstRally := startLiveMatch(t, server), apitest.JSON{"occurredAt": server.Clock.Now()}
		live.postEvents(t, "point_home")
		server.Clock.Advance(30 * time.Second)
		live.postEvents(t, "point_away")
		apitest.RequireError(t, live.Coach.PostScoreEvent(live.matchID, 3, "point_home", firstRally), 409, "duplicate_point")
	})

	t.Run("a second scorer can score the next rally", func(t *testing.T) {
		live := startLiveMatch(t, server)
		live.postEvents(t, "point_home")
		server.Clock.Advance(12 * time.Second)
		apitest.RequireStatus(t, live.Coach.PostScoreEvent(live.matchID, 2, "point_home"), 201)
	})
}

func TestScorerToken(t *testing.T) {
	server := apitest.NewServer(t)
	endSession := func(t *testing.T, live liveMatch) {
		apitest.RequireStatus(t, live.Coach.Patch(apitest.BuildPath("sessions", live.session.ID), apitest.JSON{"state": "ended"}), 200)
	}

	t.Run("is needed by a member who may not film", func(t *testing.T) {
		live := startLiveMatch(t, server)
		apitest.RequireError(t, live.Player.PostScoreEvent(live.matchID, 1, "point_home"), 403, "forbidden")
	})

	t.Run("shows who joined", func(t *testing.T) {
		live := startLiveMatch(t, server)
		assert.Equal(t, new("Jamie Okafor"), live.Player.GetScore(live.matchID).ScorerName)
	})

	t.Run("can be scanned twice", func(t *testing.T) {
		live := startLiveMatch(t, server)
		apitest.RequireStatus(t, live.Parent.JoinAsScorer(live.session), 200)
	})

	t.Run("admits nobody from outside the team", func(t *testing.T) {
		apitest.RequireError(t, server.SignUp("Sam").JoinAsScorer(startLiveMatch(t, server).session), 404, "unknown_scorer_token")
	})

	t.Run("stops working for a removed member", func(t *testing.T) {
		live := startLiveMatch(t, server)
		apitest.RequireStatus(t, live.Coach.Delete(buildMemberPath(live.Team, live.Parent)), 204)
		apitest.RequireStatus(t, live.Parent.PostScoreEvent(live.matchID, 1, "point_home"), 404)
	})

	t.Run("ends with the match", func(t *testing.T) {
		live := startLiveMatch(t, server)
		endSession(t, live)
		server.Clock.Advance(6 * time.Minute)
		apitest.RequireError(t, live.Player.JoinAsScorer(live.session), 410, "scoring_ended")
		apitest.RequireError(t, live.Parent.PostScoreEvent(live.matchID, 1, "point_home"), 410, "scoring_ended")
	})

	abandonAfter := func(t *testing.T, inactivity time.Duration) liveMatch {
		live := startLiveMatch(t, server)
		server.Clock.Advance(inactivity)
		require.NoError(t, server.WorkerServices.Capture.FinishAbandonedSessions(t.Context()))
		return live
	}

	t.Run("outlasts an hour without the camera's phone", func(t *testing.T) {
		live := abandonAfter(t, time.Hour)
		apitest.RequireStatus(t, live.Parent.PostScoreEvent(live.matchID, 1, "point_home"), 201)
	})

	t.Run("ends when the camera's phone never returns", func(t *testing.T) {
		live := abandonAfter(t, 4*time.Hour)
		apitest.RequireError(t, live.Player.JoinAsScorer(live.session), 410, "scoring_ended")
	})

	t.Run("still delivers taps that waited offline", func(t *testing.T) {
		live, duringMatch := startLiveMatch(t, server), apitest.JSON{"occurredAt": server.Clock.Now()}
		endSession(t, live)
		server.Clock.Advance(24 * time.Hour)
		apitest.RequireStatus(t, live.Parent.PostScoreEvent(live.matchID, 1, "point_home", duringMatch), 201)
	})
}

func TestDiscardingSessionResetsScore(t *testing.T) {
	live := startLiveMatch(t, apitest.NewServer(t))
	live.postEvents(t, "point_home")
	apitest.RequireStatus(t, live.Coach.Delete(apitest.BuildPath("sessions", live.session.ID)), 204)
	assert.Zero(t, live.Coach.GetScore(live.matchID).LastSeq)
}
