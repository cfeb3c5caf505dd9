package accesstest

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"rallyline/server/internal/apitest"
)

func init() {
	// A scheduled match that has gone live, for which the parent keeps score.
	registerFixture("streams", func(t *testing.T, s *scenario) uuid.UUID {
		matchID := s.server.CreateMatch(s.team).ID
		schedule := apitest.JSON{"scheduledAt": s.server.Clock.Now().Add(time.Hour)}
		apitest.RequireStatus(t, s.team.Coach.Put(apitest.BuildPath("matches", matchID, "schedule"), schedule), 200)
		apitest.RequireStatus(t, s.team.Parent.JoinAsScorer(s.team.Coach.CreateSession(matchID, "live")), 200)
		apitest.RequireStatus(t, s.team.Parent.PostScoreEvent(matchID, 1, "point_home"), 201)
		return matchID
	})

	scorer := []actor{parent}
	registerRule(rule{table: "scorers", selectors: members, inserters: scorer, updaters: scorer})
	// An event names its author, so nobody else can insert this one.
	registerRule(rule{table: "score_events", selectors: members, inserters: scorer})
	registerRule(rule{table: "stream_schedules", selectors: members, inserters: staff, updaters: staff, deleters: staff})
	registerRule(rule{table: "stream_mails"})
}
