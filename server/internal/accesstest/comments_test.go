package accesstest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"rallyline/server/internal/apitest"
)

func init() {
	registerFixture("comments", func(t *testing.T, s *scenario) uuid.UUID {
		body := apitest.JSON{"rallyId": s.getID(t, "rallies"), "playerId": s.team.AthleteID, "text": "Reach higher"}
		id := s.team.Coach.CreateComment(s.getID(t, "matches"), body).ID
		apitest.RequireStatus(t, s.team.Player.Put(apitest.BuildPath("comments", id, "view"), nil), http.StatusNoContent)
		return id
	})
	registerFixture("team-comments", func(t *testing.T, s *scenario) uuid.UUID {
		return s.team.Player.CreateComment(s.getID(t, "matches"), apitest.JSON{"rallyId": s.getID(t, "rallies"), "text": "Great cover"}).ID
	})
	registerFixture("replies", func(t *testing.T, s *scenario) uuid.UUID {
		return s.team.Parent.CreateReply(s.getID(t, "comments")).ID
	})
	registerFixture("team-replies", func(t *testing.T, s *scenario) uuid.UUID {
		return s.team.Coach.CreateReply(s.getID(t, "team-comments")).ID
	})

	staffAndFamily, staffAndPlayer := []actor{admin, coach, player, parent}, []actor{admin, coach, player}
	registerRule(rule{table: "comments", condition: "id = @comments", selectors: staffAndFamily, inserters: staffAndFamily, deleters: staff})
	registerRule(rule{table: "comments", condition: "id = @team_comments", selectors: members, inserters: staffAndPlayer, deleters: staffAndPlayer})
	registerRule(rule{
		table: "comment_replies", condition: "id = @replies",
		selectors: staffAndFamily, inserters: staffAndFamily, deleters: []actor{admin, coach, parent},
	})
	registerRule(rule{table: "comment_replies", condition: "id = @team_replies", selectors: members, inserters: staffAndPlayer, deleters: staff})
	registerRule(rule{
		table: "comment_views", condition: "comment_id = @comments",
		selectors: []actor{player}, inserters: []actor{player}, updaters: []actor{player},
	})
}
