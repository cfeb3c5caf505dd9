package accesstest

import (
	"testing"

	"github.com/google/uuid"
)

func init() {
	registerFixture("teams", func(_ *testing.T, s *scenario) uuid.UUID { return s.team.ID })
	registerFixture("players", func(_ *testing.T, s *scenario) uuid.UUID { return s.team.AthleteID })
	registerFixture("members", func(_ *testing.T, s *scenario) uuid.UUID { return s.team.Parent.UserID })

	staffAndSelf := []actor{admin, coach, parent}
	registerRule(rule{table: "teams", condition: "id = @teams", selectors: members, updaters: staff, deleters: []actor{admin}})
	registerRule(rule{table: "invite_codes", selectors: staff, updaters: staff})
	registerRule(rule{table: "players", selectors: members, inserters: staff, updaters: staff})
	registerRule(rule{
		table: "memberships", condition: "user_id = @members",
		selectors: staffAndSelf, updaters: staff, deleters: staffAndSelf,
	})
	registerRule(rule{
		table: "memberships", condition: "team_id = @teams AND role = 'coach'",
		selectors: staff, updaters: []actor{admin}, deleters: staff,
	})
	registerRule(rule{
		table: "athlete_links", condition: "user_id = @members AND is_confirmed",
		selectors: staffAndSelf, inserters: staff, updaters: staff, deleters: staffAndSelf,
	})
}
