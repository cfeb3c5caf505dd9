package accesstest

import (
	"testing"

	"github.com/google/uuid"

	"rallyline/server/internal/apitest"
)

func init() {
	registerFixture("users", func(t *testing.T, s *scenario) uuid.UUID {
		apitest.RequireStatus(t, s.server.Anonymous.Post("/auth/magic", apitest.JSON{"email": s.team.Player.Email}), 204)
		return s.team.Player.UserID
	})

	self := []actor{player}
	registerRule(rule{table: "users", condition: "id = @users", selectors: []actor{admin, coach, player}, inserters: self, updaters: self})
	registerRule(rule{table: "passwords", condition: "user_id = @users", selectors: self, inserters: self, updaters: self})
	registerRule(rule{table: "logins", condition: "user_id = @users", selectors: self, inserters: self, deleters: self})
	registerRule(rule{table: "magic_links", condition: "true"})
}
