package httpapi_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
)

func getTeam(t *testing.T, client *apitest.Client, teamID uuid.UUID) api.Team {
	t.Helper()
	return apitest.Decode[api.Team](t, client.Get(apitest.BuildPath("teams", teamID)), 200)
}

func joinTeam(client *apitest.Client, inviteCode, role string) apitest.Response {
	return client.Post("/teams/join", apitest.JSON{"inviteCode": inviteCode, "role": role})
}

func TestTeams(t *testing.T) {
	server := apitest.NewServer(t)

	t.Run("a new team is listed with its invite code", func(t *testing.T) {
		coach := server.SignUp("Morgan")
		body := apitest.JSON{"name": " Harbor Beach ", "discipline": "beach", "season": "2027"}
		created := apitest.Decode[api.Team](t, coach.Post("/teams", body), 201)
		assert.Equal(t, "Harbor Beach", created.Name)
		assert.Equal(t, api.TeamRoleCoach, created.Role)
		assert.Regexp(t, "^[A-Z2-9]{8}$", *created.InviteCode)
		assert.Equal(t, []api.Team{created}, apitest.DecodeItems[api.Team](t, coach.Get("/teams")))
	})

	t.Run("creating is idempotent with the client's id", func(t *testing.T) {
		coach := server.SignUp("Morgan")
		body := apitest.JSON{"id": uuid.New(), "name": "Harbor", "discipline": "indoor", "season": "2027"}
		first := apitest.Decode[api.Team](t, coach.Post("/teams", body), 201)
		assert.Equal(t, first, apitest.Decode[api.Team](t, coach.Post("/teams", body), 201))
	})

	t.Run("creating with another team's id gives no access to it", func(t *testing.T) {
		body := apitest.JSON{"id": server.CreateTeam().ID, "name": "Summit", "discipline": "indoor", "season": "2027"}
		apitest.RequireError(t, server.SignUp("Sam").Post("/teams", body), 404, "not_found")
	})

	t.Run("only staff see the invite code", func(t *testing.T) {
		team := server.CreateTeam()
		assert.Nil(t, getTeam(t, team.Player, team.ID).InviteCode)
		assert.Nil(t, getTeam(t, team.Parent, team.ID).InviteURL)
	})

	t.Run("an update keeps the fields that it omits", func(t *testing.T) {
		team := server.CreateTeam()
		expected := getTeam(t, team.Coach, team.ID)
		expected.Name = "Harbor 18U"
		response := team.Coach.Patch(apitest.BuildPath("teams", team.ID), apitest.JSON{"name": "Harbor 18U"})
		assert.Equal(t, expected, apitest.Decode[api.Team](t, response, 200))
	})

	t.Run("a deleted team is gone for its members", func(t *testing.T) {
		team := server.CreateTeam()
		apitest.RequireStatus(t, team.Coach.Delete(apitest.BuildPath("teams", team.ID)), 204)
		assert.Empty(t, apitest.DecodeItems[api.Team](t, team.Parent.Get("/teams")))
	})
}

func TestJoinTeam(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()

	t.Run("ignores letter case, spaces and dashes", func(t *testing.T) {
		typed := " " + strings.ToLower(team.InviteCode[:4]) + " - " + team.InviteCode[4:] + "\n"
		assert.Equal(t, team.ID, apitest.Decode[api.Team](t, joinTeam(server.SignUp("Sam"), typed, "parent"), 200).ID)
	})

	t.Run("admits no coach", func(t *testing.T) {
		apitest.RequireError(t, joinTeam(server.SignUp("Sam"), team.InviteCode, "coach"), 400, "invalid_request")
	})

	t.Run("keeps a member's role", func(t *testing.T) {
		joined := apitest.Decode[api.Team](t, joinTeam(team.Coach, team.InviteCode, "parent"), 200)
		assert.Equal(t, api.TeamRoleCoach, joined.Role)
	})

	t.Run("accepts only the new code after it is regenerated", func(t *testing.T) {
		team, user := server.CreateTeam(), server.SignUp("Sam")
		regenerated := apitest.Decode[api.Team](t, team.Coach.Post(apitest.BuildPath("teams", team.ID, "invite-code"), nil), 200)
		apitest.RequireError(t, joinTeam(user, team.InviteCode, "player"), 404, "unknown_invite_code")
		apitest.RequireStatus(t, joinTeam(user, *regenerated.InviteCode, "player"), 200)
	})

	t.Run("limits one user's attempts", func(t *testing.T) {
		user := server.SignUp("Sam")
		for range 20 {
			apitest.RequireStatus(t, joinTeam(user, "WRONG000", "player"), 404)
		}
		apitest.RequireError(t, joinTeam(user, team.InviteCode, "player"), 429, "rate_limited")
	})
}

func TestInviteToTeam(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	path := apitest.BuildPath("teams", team.ID, "invitations")

	t.Run("mails the invite link to each address once", func(t *testing.T) {
		body := apitest.JSON{"emails": []string{" Sam@Example.com", "sam@example.com"}}
		apitest.RequireStatus(t, team.Coach.Post(path, body), 204)
		messages := server.Mail.ListMessages("sam@example.com")
		require.Len(t, messages, 1)
		assert.Equal(t, server.URL+"/join/"+team.InviteCode, messages[0].FindURL())
	})

	t.Run("is forbidden to a player", func(t *testing.T) {
		apitest.RequireError(t, team.Player.Post(path, apitest.JSON{"emails": []string{"noa@example.com"}}), 403, "forbidden")
		assert.Empty(t, server.Mail.ListMessages("noa@example.com"))
	})
}

func TestCreateSeason(t *testing.T) {
	server := apitest.NewServer(t)
	createSeason := func(t *testing.T, team apitest.Team, body apitest.JSON) api.Team {
		body["season"] = "2027–28"
		return apitest.Decode[api.Team](t, team.Coach.Post(apitest.BuildPath("teams", team.ID, "seasons"), body), 201)
	}

	t.Run("links a parent to their athlete's new roster entry", func(t *testing.T) {
		team := server.CreateTeam()
		next := createSeason(t, team, apitest.JSON{})
		roster := apitest.DecodeItems[api.Player](t, team.Parent.Get(apitest.BuildPath("teams", next.ID, "players")))
		require.Len(t, roster, 1)
		assert.NotEqual(t, team.AthleteID, roster[0].ID)
		assert.Equal(t, []api.AthleteLink{{PlayerID: roster[0].ID, IsConfirmed: true}}, getTeam(t, team.Parent, next.ID).AthleteLinks)
	})

	t.Run("leaves out the family of a player who does not return", func(t *testing.T) {
		team := server.CreateTeam()
		next := createSeason(t, team, apitest.JSON{"playerIds": []uuid.UUID{server.AddPlayer(team, "Avery Chen", 8)}})
		assert.Equal(t, 1, next.PlayerCount)
		apitest.RequireStatus(t, team.Parent.Get(apitest.BuildPath("teams", next.ID)), 404)
	})

	t.Run("copies nobody for an empty list", func(t *testing.T) {
		assert.Zero(t, createSeason(t, server.CreateTeam(), apitest.JSON{"playerIds": []uuid.UUID{}}).PlayerCount)
	})

	t.Run("copies no player of another team", func(t *testing.T) {
		body := apitest.JSON{"playerIds": []uuid.UUID{server.CreateTeam().AthleteID}}
		assert.Zero(t, createSeason(t, server.CreateTeam(), body).PlayerCount)
	})

	t.Run("stays in the club", func(t *testing.T) {
		team := server.CreateTeam()
		club := server.CreateClub(team)
		assert.Equal(t, &club.ID, createSeason(t, team, apitest.JSON{}).ClubID)
	})
}
