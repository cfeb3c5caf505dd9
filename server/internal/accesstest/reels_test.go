package accesstest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
)

func init() {
	registerFixture("reels", func(t *testing.T, s *scenario) uuid.UUID {
		s.server.UpdateColumns("matches", s.getID(t, "matches"), map[string]any{"video_asset_id": uuid.New()})
		return s.team.Player.CreateReel(s.getID(t, "actions")).ID
	})
	registerFixture("playlists", func(t *testing.T, s *scenario) uuid.UUID {
		body := apitest.JSON{"name": "Aces", "rallyIds": []uuid.UUID{s.getID(t, "rallies")}}
		response := s.team.Coach.Post(apitest.BuildPath("matches", s.getID(t, "matches"), "playlists"), body)
		return apitest.Decode[api.Playlist](t, response, http.StatusCreated).ID
	})

	staffAndFamily, staffAndOwner := []actor{admin, coach, player, parent}, []actor{admin, coach, player}
	// An inserted reel belongs to whoever inserts it.
	registerRule(rule{table: "reels", selectors: staffAndFamily, inserters: staffAndFamily, updaters: staffAndOwner, deleters: staffAndOwner})
	registerRule(rule{table: "reel_clips", selectors: staffAndFamily, inserters: staffAndOwner, deleters: staffAndOwner})
	registerRule(rule{table: "playlists", selectors: members, inserters: staff, updaters: staff, deleters: staff})
}
