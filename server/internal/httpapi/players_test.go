package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
)

func buildPlayerBody(name string, jersey int) apitest.JSON {
	return apitest.JSON{"name": name, "jersey": jersey, "position": "MB"}
}

func buildRosterPath(team apitest.Team) string { return apitest.BuildPath("teams", team.ID, "players") }

func TestCreatePlayer(t *testing.T) {
	server := apitest.NewServer(t)

	t.Run("rejects a duplicate jersey", func(t *testing.T) {
		team := server.CreateTeam()
		response := team.Coach.Post(buildRosterPath(team), buildPlayerBody("Avery Chen", 7))
		failure := apitest.RequireError(t, response, 409, "jersey_taken")
		assert.Equal(t, &map[string]string{"jersey": "Jersey already used"}, failure.FieldErrors)
	})

	t.Run("is idempotent with the client's id", func(t *testing.T) {
		team := server.CreateTeam()
		body := buildPlayerBody("Avery Chen", 8)
		body["id"] = uuid.New()
		first := apitest.Decode[api.Player](t, team.Coach.Post(buildRosterPath(team), body), 201)
		second := apitest.Decode[api.Player](t, team.Coach.Post(buildRosterPath(team), body), 201)
		assert.Equal(t, first, second)
	})

	t.Run("tells a parent that it is not allowed", func(t *testing.T) {
		team := server.CreateTeam()
		response := team.Parent.Post(buildRosterPath(team), buildPlayerBody("Avery Chen", 8))
		assert.Equal(t, "Not allowed", apitest.RequireError(t, response, 403, "forbidden").Message)
	})

	t.Run("adds a pasted roster", func(t *testing.T) {
		team := server.CreateTeam()
		body := apitest.JSON{"players": []apitest.JSON{buildPlayerBody("Łucja", 12), buildPlayerBody("O'Brien, Jr.", 0)}}
		apitest.RequireStatus(t, team.Coach.Post(buildRosterPath(team)+"/batch", body), 201)

		var names []string
		for _, player := range apitest.DecodeItems[api.Player](t, team.Parent.Get(buildRosterPath(team))) {
			names = append(names, player.Name)
		}
		assert.Equal(t, []string{"O'Brien, Jr.", "Riley Okafor", "Łucja"}, names)
	})

	t.Run("adds nobody from a pasted roster with a duplicate jersey", func(t *testing.T) {
		team := server.CreateTeam()
		body := apitest.JSON{"players": []apitest.JSON{buildPlayerBody("Avery Chen", 12), buildPlayerBody("Dani Park", 12)}}
		failure := apitest.RequireError(t, team.Coach.Post(buildRosterPath(team)+"/batch", body), 409, "jersey_taken")
		assert.Contains(t, *failure.FieldErrors, "players.1.jersey")
		assert.Len(t, apitest.DecodeItems[api.Player](t, team.Coach.Get(buildRosterPath(team))), 1)
	})
}

func TestChangePlayer(t *testing.T) {
	server := apitest.NewServer(t)

	t.Run("renumbers to jersey 0", func(t *testing.T) {
		team := server.CreateTeam()
		response := team.Coach.Patch(apitest.BuildPath("players", team.AthleteID), apitest.JSON{"jersey": 0})
		player := apitest.Decode[api.Player](t, response, 200)
		assert.Equal(t, 0, player.Jersey)
		assert.Equal(t, "Riley Okafor", player.Name)
	})

	t.Run("rejects a teammate's jersey", func(t *testing.T) {
		team := server.CreateTeam()
		path := apitest.BuildPath("players", server.AddPlayer(team, "Avery Chen", 8))
		apitest.RequireError(t, team.Coach.Patch(path, apitest.JSON{"jersey": 7}), 409, "jersey_taken")
	})

	t.Run("archiving frees the jersey and keeps the player", func(t *testing.T) {
		team := server.CreateTeam()
		apitest.RequireStatus(t, team.Coach.Delete(apitest.BuildPath("players", team.AthleteID)), 204)
		server.AddPlayer(team, "Avery Chen", 7)
		assert.Len(t, apitest.DecodeItems[api.Player](t, team.Coach.Get(buildRosterPath(team))), 1)
		assert.Len(t, apitest.DecodeItems[api.Player](t, team.Coach.Get(buildRosterPath(team)+"?includeArchived=true")), 2)
	})

	t.Run("erasing removes the name and the links", func(t *testing.T) {
		team := server.CreateTeam()
		path := apitest.BuildPath("players", team.AthleteID)
		apitest.RequireStatus(t, team.Coach.Post(path+"/erasure", nil), 204)
		assert.Equal(t, "Former player", apitest.Decode[api.Player](t, team.Coach.Get(path), 200).Name)
		assert.Empty(t, getTeam(t, team.Parent, team.ID).AthleteLinks)
	})
}
