package httpapi_test

import (
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
)

func buildMemberPath(team apitest.Team, member *apitest.Client) string {
	return apitest.BuildPath("teams", team.ID, "members", member.UserID)
}

func TestListMembers(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	listUserIDs := func(t *testing.T, client *apitest.Client) (userIDs []uuid.UUID) {
		for _, member := range apitest.DecodeItems[api.Member](t, client.Get(apitest.BuildPath("teams", team.ID, "members"))) {
			userIDs = append(userIDs, member.UserID)
		}
		return userIDs
	}

	t.Run("shows a coach the newest member first", func(t *testing.T) {
		assert.Equal(t, []uuid.UUID{team.Parent.UserID, team.Player.UserID, team.Coach.UserID}, listUserIDs(t, team.Coach))
	})

	t.Run("shows a parent only themselves", func(t *testing.T) {
		assert.Equal(t, []uuid.UUID{team.Parent.UserID}, listUserIDs(t, team.Parent))
	})
}

func TestUpdateMember(t *testing.T) {
	server := apitest.NewServer(t)

	t.Run("nobody raises their own role", func(t *testing.T) {
		team := server.CreateTeam()
		for member, role := range map[*apitest.Client]string{team.Player: "coach", team.Parent: "coach", team.Coach: "admin"} {
			apitest.RequireError(t, member.Patch(buildMemberPath(team, member), apitest.JSON{"role": role}), 403, "forbidden")
		}
	})

	t.Run("a coach cannot make an admin", func(t *testing.T) {
		team := server.CreateTeam()
		apitest.RequireError(t, team.Coach.Patch(buildMemberPath(team, team.Parent), apitest.JSON{"role": "admin"}), 403, "forbidden")
	})

	t.Run("a promoted member becomes staff", func(t *testing.T) {
		team := server.CreateTeam()
		server.UpdateMember(team, team.Parent, apitest.JSON{"role": "coach"})
		apitest.RequireStatus(t, team.Parent.Delete(apitest.BuildPath("players", team.AthleteID)), 204)
	})

	t.Run("permission to film allows no editing", func(t *testing.T) {
		team := server.CreateTeam()
		server.UpdateMember(team, team.Parent, apitest.JSON{"canFilm": true})
		assert.True(t, getTeam(t, team.Parent, team.ID).CanFilm)
		apitest.RequireError(t, team.Parent.Delete(apitest.BuildPath("players", team.AthleteID)), 403, "forbidden")
	})
}

func TestRemoveMember(t *testing.T) {
	server := apitest.NewServer(t)

	t.Run("a removed member loses access on the next request", func(t *testing.T) {
		team := server.CreateTeam()
		apitest.RequireStatus(t, team.Coach.Delete(buildMemberPath(team, team.Parent)), 204)
		apitest.RequireStatus(t, team.Parent.Get(apitest.BuildPath("players", team.AthleteID)), 404)
	})

	t.Run("a member can leave", func(t *testing.T) {
		team := server.CreateTeam()
		apitest.RequireStatus(t, team.Player.Delete(buildMemberPath(team, team.Player)), 204)
		assert.Empty(t, apitest.DecodeItems[api.Team](t, team.Player.Get("/teams")))
	})

	t.Run("the only coach cannot leave", func(t *testing.T) {
		team := server.CreateTeam()
		apitest.RequireError(t, team.Coach.Delete(buildMemberPath(team, team.Coach)), 409, "last_coach")
	})

	t.Run("one of two coaches who leave at once stays", func(t *testing.T) {
		team := server.CreateTeam()
		server.UpdateMember(team, team.Parent, apitest.JSON{"role": "coach"})
		statuses := make([]int, 2)
		var requests sync.WaitGroup
		for index, coach := range []*apitest.Client{team.Coach, team.Parent} {
			requests.Go(func() { statuses[index] = coach.Delete(buildMemberPath(team, coach)).StatusCode })
		}
		requests.Wait()
		assert.ElementsMatch(t, []int{204, 409}, statuses)
	})
}

func TestSetAthleteLinks(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	siblingID := server.AddPlayer(team, "Robin Okafor", 9)
	setLinks := func(caller, member *apitest.Client, playerIDs ...uuid.UUID) apitest.Response {
		return caller.Put(buildMemberPath(team, member)+"/athletes", apitest.JSON{"playerIds": append([]uuid.UUID{}, playerIDs...)})
	}
	decodeLinks := func(t *testing.T, response apitest.Response) []api.AthleteLink {
		return apitest.Decode[api.Member](t, response, 200).AthleteLinks
	}

	t.Run("a member's own link waits for a coach", func(t *testing.T) {
		parent := server.AddMember(team, "Chris", "parent")
		assert.Equal(t, []api.AthleteLink{{PlayerID: siblingID}}, decodeLinks(t, setLinks(parent, parent, siblingID)))
		assert.Equal(t, []api.AthleteLink{{PlayerID: siblingID, IsConfirmed: true}}, decodeLinks(t, setLinks(team.Coach, parent, siblingID)))
	})

	t.Run("following a second athlete keeps the first one confirmed", func(t *testing.T) {
		expected := []api.AthleteLink{{PlayerID: team.AthleteID, IsConfirmed: true}, {PlayerID: siblingID}}
		assert.ElementsMatch(t, expected, decodeLinks(t, setLinks(team.Parent, team.Parent, team.AthleteID, siblingID)))
	})

	t.Run("a coach relinks a member", func(t *testing.T) {
		expected := []api.AthleteLink{{PlayerID: siblingID, IsConfirmed: true}}
		assert.Equal(t, expected, decodeLinks(t, setLinks(team.Coach, team.Player, siblingID)))
	})

	t.Run("an empty list removes every link", func(t *testing.T) {
		assert.Empty(t, decodeLinks(t, setLinks(team.Player, team.Player)))
	})

	t.Run("a player is only one roster entry", func(t *testing.T) {
		apitest.RequireError(t, setLinks(team.Player, team.Player, team.AthleteID, siblingID), 400, "invalid_request")
	})

	t.Run("another team's player is rejected", func(t *testing.T) {
		apitest.RequireError(t, setLinks(team.Coach, team.Coach, server.CreateTeam().AthleteID), 400, "invalid_request")
	})
}
