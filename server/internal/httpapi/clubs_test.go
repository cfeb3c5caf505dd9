package httpapi_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
)

func buildClubStaffPath(club apitest.Club, user *apitest.Client) string {
	return apitest.BuildPath("clubs", club.ID, "staff", user.UserID)
}

func buildClubTeamPath(club apitest.Club, team apitest.Team) string {
	return apitest.BuildPath("clubs", club.ID, "teams", team.ID)
}

func TestClubTeams(t *testing.T) {
	server := apitest.NewServer(t)

	t.Run("the club's admins manage its teams and its coaches view them", func(t *testing.T) {
		team := server.CreateTeam()
		club := server.CreateClub(team)
		assert.Equal(t, api.TeamRoleAdmin, getTeam(t, club.Owner, team.ID).Role)
		assert.Equal(t, api.TeamRoleViewer, getTeam(t, club.Coach, team.ID).Role)
		assert.Equal(t, api.TeamRoleCoach, getTeam(t, team.Coach, team.ID).Role)
	})

	t.Run("a team cannot be added without its coach", func(t *testing.T) {
		team, club := server.CreateTeam(), server.CreateClub()
		apitest.RequireStatus(t, joinTeam(club.Owner, team.InviteCode, "parent"), 200)
		apitest.RequireError(t, club.Owner.Put(buildClubTeamPath(club, team), nil), 403, "forbidden")
	})

	t.Run("a team is in one club at a time", func(t *testing.T) {
		team, otherClub := server.CreateTeam(), server.CreateClub()
		server.CreateClub(team)
		server.AddClubStaff(otherClub, team.Coach, "admin")
		apitest.RequireError(t, team.Coach.Put(buildClubTeamPath(otherClub, team), nil), 409, "team_in_club")
	})

	t.Run("a coach cannot take their team out of the club", func(t *testing.T) {
		team := server.CreateTeam()
		apitest.RequireError(t, team.Coach.Delete(buildClubTeamPath(server.CreateClub(team), team)), 403, "forbidden")
	})

	t.Run("a removed team is hidden from the club", func(t *testing.T) {
		team := server.CreateTeam()
		club := server.CreateClub(team)
		apitest.RequireStatus(t, club.Owner.Delete(buildClubTeamPath(club, team)), 204)
		assert.Empty(t, apitest.DecodeItems[api.Team](t, club.Owner.Get("/teams")))
	})

	t.Run("a deleted club leaves its teams", func(t *testing.T) {
		team := server.CreateTeam()
		club := server.CreateClub(team)
		apitest.RequireStatus(t, club.Owner.Delete(apitest.BuildPath("clubs", club.ID)), 204)
		assert.Nil(t, getTeam(t, team.Coach, team.ID).ClubID)
	})
}

func TestClubStaff(t *testing.T) {
	server := apitest.NewServer(t)

	t.Run("lists the owner first, and the teams that each person coaches", func(t *testing.T) {
		team := server.CreateTeam()
		club := server.CreateClub(team)
		staff := apitest.DecodeItems[api.Club](t, club.Coach.Get("/clubs"))[0].Staff
		require.Len(t, staff, 3)
		assert.Equal(t, club.Owner.UserID, staff[0].UserID)
		assert.Equal(t, []uuid.UUID{team.ID}, staff[1].TeamIds)
	})

	t.Run("a promoted coach can rename the club", func(t *testing.T) {
		club := server.CreateClub()
		apitest.RequireStatus(t, club.Owner.Patch(buildClubStaffPath(club, club.Coach), apitest.JSON{"role": "admin"}), 200)
		response := club.Coach.Patch(apitest.BuildPath("clubs", club.ID), apitest.JSON{"name": "Harbor VBC"})
		assert.Equal(t, "Harbor VBC", apitest.Decode[api.Club](t, response, 200).Name)
	})

	t.Run("a coach cannot raise their own role", func(t *testing.T) {
		club := server.CreateClub()
		apitest.RequireError(t, club.Coach.Patch(buildClubStaffPath(club, club.Coach), apitest.JSON{"role": "admin"}), 403, "forbidden")
	})

	t.Run("an admin can neither demote nor remove the owner", func(t *testing.T) {
		club, admin := server.CreateClub(), server.SignUp("Priya")
		server.AddClubStaff(club, admin, "admin")
		apitest.RequireError(t, admin.Patch(buildClubStaffPath(club, club.Owner), apitest.JSON{"role": "coach"}), 403, "forbidden")
		apitest.RequireError(t, admin.Delete(buildClubStaffPath(club, club.Owner)), 403, "forbidden")
	})

	t.Run("the previous owner can leave after a transfer", func(t *testing.T) {
		club := server.CreateClub()
		response := club.Owner.Put(apitest.BuildPath("clubs", club.ID, "owner"), apitest.JSON{"userId": club.Coach.UserID})
		assert.Equal(t, club.Coach.UserID, apitest.Decode[api.Club](t, response, 200).OwnerID)
		apitest.RequireStatus(t, club.Owner.Delete(buildClubStaffPath(club, club.Owner)), 204)
	})

	t.Run("an admin cannot take ownership", func(t *testing.T) {
		club, admin := server.CreateClub(), server.SignUp("Priya")
		server.AddClubStaff(club, admin, "admin")
		response := admin.Put(apitest.BuildPath("clubs", club.ID, "owner"), apitest.JSON{"userId": admin.UserID})
		apitest.RequireError(t, response, 403, "forbidden")
	})
}

func TestClubInvitation(t *testing.T) {
	server := apitest.NewServer(t)
	acceptAsNewUser := func(token string) apitest.Response {
		return server.SignUp("Priya").Post("/clubs/join", apitest.JSON{"token": token})
	}

	t.Run("works once", func(t *testing.T) {
		token := server.InviteClubStaff(server.CreateClub(), "priya@example.com", "admin")
		assert.Equal(t, api.ClubRoleAdmin, apitest.Decode[api.Club](t, acceptAsNewUser(token), 200).Role)
		apitest.RequireError(t, acceptAsNewUser(token), 404, "invitation_expired")
	})

	t.Run("cannot be sent by a coach", func(t *testing.T) {
		club := server.CreateClub()
		response := club.Coach.Post(apitest.BuildPath("clubs", club.ID, "invitations"), apitest.JSON{"email": "sam@example.com", "role": "admin"})
		apitest.RequireError(t, response, 403, "forbidden")
		assert.Empty(t, server.Mail.ListMessages("sam@example.com"))
	})

	t.Run("expires", func(t *testing.T) {
		token := server.InviteClubStaff(server.CreateClub(), "priya@example.com", "coach")
		server.Clock.Advance(15 * 24 * time.Hour)
		apitest.RequireError(t, acceptAsNewUser(token), 404, "invitation_expired")
	})

	t.Run("is replaced by a newer one", func(t *testing.T) {
		club := server.CreateClub()
		token := server.InviteClubStaff(club, "priya@example.com", "admin")
		server.InviteClubStaff(club, "priya@example.com", "coach")
		apitest.RequireError(t, acceptAsNewUser(token), 404, "invitation_expired")
	})

	t.Run("can be revoked", func(t *testing.T) {
		club := server.CreateClub()
		token := server.InviteClubStaff(club, "priya@example.com", "coach")
		invitation := apitest.Decode[api.Club](t, club.Owner.Get(apitest.BuildPath("clubs", club.ID)), 200).Invitations[0]
		apitest.RequireStatus(t, club.Owner.Delete(apitest.BuildPath("club-invitations", invitation.ID)), 204)
		apitest.RequireError(t, acceptAsNewUser(token), 404, "invitation_expired")
	})

	t.Run("ends when its sender is demoted", func(t *testing.T) {
		club, admin := server.CreateClub(), server.SignUp("Noa")
		server.AddClubStaff(club, admin, "admin")
		token := server.InviteClubStaff(apitest.Club{ID: club.ID, Owner: admin}, "priya@example.com", "admin")
		apitest.RequireStatus(t, club.Owner.Patch(buildClubStaffPath(club, admin), apitest.JSON{"role": "coach"}), 200)
		apitest.RequireError(t, acceptAsNewUser(token), 404, "invitation_expired")
	})
}

func TestClubTeamWithoutACoach(t *testing.T) {
	server := apitest.NewServer(t)
	removeOnlyCoach := func(t *testing.T) (apitest.Club, apitest.Team) {
		team := server.CreateTeam()
		club := server.CreateClub(team)
		apitest.RequireStatus(t, club.Owner.Delete(buildClubStaffPath(club, team.Coach)), 204)
		apitest.RequireStatus(t, club.Owner.Delete(buildMemberPath(team, team.Coach)), 204)
		return club, team
	}

	t.Run("is closed to the coach whom an admin removed", func(t *testing.T) {
		_, team := removeOnlyCoach(t)
		apitest.RequireStatus(t, team.Coach.Get(apitest.BuildPath("teams", team.ID)), 404)
	})

	t.Run("goes to the admin who takes it out of the club", func(t *testing.T) {
		club, team := removeOnlyCoach(t)
		apitest.RequireStatus(t, club.Owner.Delete(buildClubTeamPath(club, team)), 204)
		assert.Equal(t, api.TeamRoleAdmin, getTeam(t, club.Owner, team.ID).Role)
	})

	t.Run("goes to the owner who deletes the club", func(t *testing.T) {
		club, team := removeOnlyCoach(t)
		apitest.RequireStatus(t, club.Owner.Delete(apitest.BuildPath("clubs", club.ID)), 204)
		assert.Equal(t, api.TeamRoleAdmin, getTeam(t, club.Owner, team.ID).Role)
	})

	t.Run("keeps the club's last admin from deleting their account", func(t *testing.T) {
		club, _ := removeOnlyCoach(t)
		apitest.RequireStatus(t, club.Owner.Delete(buildClubStaffPath(club, club.Coach)), 204)
		apitest.RequireError(t, club.Owner.Delete("/me"), 409, "last_coach")
	})
}
