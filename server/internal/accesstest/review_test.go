package accesstest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
)

func init() {
	// Giving a libero a second number fills all three tables.
	registerFixture("corrections", func(t *testing.T, s *scenario) uuid.UUID {
		matchID := s.server.CreateMatch(s.team).ID
		s.server.StoreEvidence(matchID, &evidence.Match{})
		libero := apitest.JSON{"id": uuid.New(), "name": "Jo Park", "jersey": 91, "position": "L"}
		apitest.RequireStatus(t, s.team.Coach.Post(apitest.BuildPath("teams", s.team.ID, "players"), libero), http.StatusCreated)
		response := s.team.Coach.Put(apitest.BuildPath("matches", matchID, "jerseys", 92), apitest.JSON{"playerId": libero["id"]})
		return *apitest.Decode[api.CorrectionResult](t, response, http.StatusOK).CorrectionID
	})
	// An unnamed group has no row, and is only ever addressed within its match.
	registerFixture("clusters", func(*testing.T, *scenario) uuid.UUID { return uuid.New() })

	registerRule(rule{table: "corrections", selectors: staff, inserters: staff, deleters: staff})
	registerRule(rule{table: "libero_jerseys", selectors: staff, inserters: staff, updaters: staff, deleters: staff})
	registerRule(rule{table: "match_analyses", selectors: staff, updaters: staff})
}
