package accesstest

import (
	"testing"

	"github.com/google/uuid"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
)

func init() {
	registerFixture("clubs", func(_ *testing.T, s *scenario) uuid.UUID { return s.club.ID })
	registerFixture("staff", func(_ *testing.T, s *scenario) uuid.UUID { return s.club.Coach.UserID })
	registerFixture("club-invitations", func(t *testing.T, s *scenario) uuid.UUID {
		s.server.InviteClubStaff(s.club, "priya@example.com", "coach")
		return apitest.Decode[api.Club](t, s.club.Owner.Get(apitest.BuildPath("clubs", s.club.ID)), 200).Invitations[0].ID
	})

	admins := []actor{admin}
	registerRule(rule{table: "clubs", condition: "id = @clubs", selectors: clubStaff, updaters: admins, deleters: admins})
	registerRule(rule{
		table: "club_staff", condition: "user_id = @staff",
		selectors: clubStaff, updaters: admins, deleters: []actor{admin, clubCoach},
	})
	registerRule(rule{table: "club_staff", condition: "club_id = @clubs AND role = 'admin'", selectors: clubStaff})
	registerRule(rule{
		table: "club_invitations", condition: "club_id = @clubs",
		selectors: admins, inserters: admins, deleters: admins,
	})
}
