package accesstest

import (
	"testing"

	"github.com/google/uuid"
)

func init() {
	// A sample request's targetType is "match".
	registerFixture("targets", func(t *testing.T, s *scenario) uuid.UUID { return s.getID(t, "matches") })
	registerFixture("share-links", func(t *testing.T, s *scenario) uuid.UUID {
		s.server.UpdateColumns("reels", s.getID(t, "reels"), map[string]any{"status": "ready", "asset_id": uuid.New()})
		s.team.Player.CreateShareLink("reel", s.getID(t, "reels"))
		s.team.Player.CreateShareLink("stat", s.team.AthleteID)
		return s.team.Coach.CreateShareLink("match", s.getID(t, "matches")).ID
	})

	registerRule(rule{table: "share_links", condition: "target_type = 'match'", selectors: staff, inserters: staff, deleters: staff})
	// An inserted link belongs to whoever inserts it.
	staffAndCreator, staffAndFamily := []actor{admin, coach, player}, []actor{admin, coach, player, parent}
	for _, condition := range []string{"target_type = 'reel'", "target_type = 'stat'"} {
		registerRule(rule{table: "share_links", condition: condition, selectors: staffAndCreator, inserters: staffAndFamily, deleters: staffAndCreator})
	}
}
