package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
)

func TestBodyVariants(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()

	t.Run("a match's date without a time is noon UTC", func(t *testing.T) {
		actual := server.CreateMatch(team, apitest.JSON{"date": "2027-03-06"}).Date
		assert.Equal(t, time.Date(2027, time.March, 6, 12, 0, 0, 0, time.UTC), actual)
	})

	t.Run("a time without a zone is refused with an example", func(t *testing.T) {
		body := apitest.JSON{"teamId": team.ID, "opponent": "Eastlake", "discipline": "indoor", "date": "2027-03-06T18:30:00"}
		failure := apitest.RequireError(t, team.Coach.Post("/matches", body), 400, "invalid_request")
		assert.Contains(t, (*failure.FieldErrors)["date"], "time zone")
	})

	t.Run("an option may have any letter case", func(t *testing.T) {
		body := apitest.JSON{"name": "Sam Ito", "jersey": 0, "position": "opp"}
		player := apitest.Decode[api.Player](t, team.Coach.Post(apitest.BuildPath("teams", team.ID, "players"), body), 201)
		assert.EqualValues(t, "OPP", player.Position)
	})

	t.Run("a null optional field counts as omitted", func(t *testing.T) {
		assert.Empty(t, server.CreateMatch(team, apitest.JSON{"id": nil, "location": nil, "format": nil}).Location)
	})

	t.Run("a null required field is refused", func(t *testing.T) {
		response := team.Coach.Post("/teams", apitest.JSON{"name": nil, "discipline": "beach", "season": "2027"})
		assert.Equal(t, &map[string]string{"name": "Required"}, apitest.RequireError(t, response, 400, "invalid_request").FieldErrors)
	})

	t.Run("an unknown field is ignored", func(t *testing.T) {
		assert.Equal(t, api.MatchStatusScheduled, server.CreateMatch(team, apitest.JSON{"status": "ready"}).Status)
	})

	t.Run("an unknown field beside a known one reaches a correction", func(t *testing.T) {
		actionID := apitest.ListLastActionIDs(server.CreateScriptedMatch(team, "home#7 serve point"))[0]
		response := team.Coach.Patch(apitest.BuildPath("actions", actionID), apitest.JSON{"id": actionID, "outcome": "error"})
		apitest.RequireError(t, response, 409, "not_analyzed")
	})
}
