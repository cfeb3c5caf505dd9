package share_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
)

func TestStatCard(t *testing.T) {
	server := apitest.NewServer(t)
	requestCard := func(client *apitest.Client, playerID uuid.UUID, query string) apitest.Response {
		return client.Get(apitest.BuildPath("players", playerID, "stat-card") + query)
	}
	getCard := func(f *fixture, query string) api.StatCard {
		return apitest.Decode[api.StatCard](f.t, requestCard(f.Parent, f.AthleteID, query), http.StatusOK)
	}

	t.Run("a match's card has that match's figures", func(t *testing.T) {
		f := newFixture(t, server)
		server.CreateScriptedMatch(f.Team, kill)
		assert.Contains(t, getCard(f, "?matchId="+f.match.ID.String()).Description, "2 kills · 0.333 efficiency")
	})

	t.Run("a season's card sums its matches", func(t *testing.T) {
		f := newFixture(t, server)
		server.CreateScriptedMatch(f.Team, kill)
		assert.Equal(t, "#7 Riley Okafor. Harbor 17U · 2026–27. 3 kills · 0.500 efficiency · 0 aces · 0 digs", getCard(f, "").Description)
	})

	t.Run("an evening match keeps its date in the user's time zone", func(t *testing.T) {
		f := newFixture(t, server)
		server.UpdateColumns("users", f.Parent.UserID, map[string]any{"time_zone": "America/Los_Angeles"})
		server.UpdateColumns("matches", f.match.ID, map[string]any{"date": "2027-01-03T03:00:00Z"})
		assert.Contains(t, getCard(f, "?matchId="+f.match.ID.String()).Description, "Jan 2, 2027")
	})

	t.Run("new figures change the picture's URL", func(t *testing.T) {
		f := newFixture(t, server)
		previousURL := getCard(f, "").ImageURL
		server.CreateScriptedMatch(f.Team, kill)
		assert.NotEqual(t, previousURL, getCard(f, "").ImageURL)
	})

	t.Run("the sheet and the page get the same picture", func(t *testing.T) {
		f := newFixture(t, server)
		expected := server.Anonymous.Get(getCard(f, "").ImageURL)
		actual := server.Anonymous.Get(f.findInPage(f.shareCard(), `class="stat-card" src="(.*?)"`))
		apitest.RequireStatus(t, actual, http.StatusOK)
		assert.Equal(t, expected.Body, actual.Body)
	})

	t.Run("a parent cannot get another athlete's card", func(t *testing.T) {
		f := newFixture(t, server)
		apitest.RequireStatus(t, requestCard(f.Parent, server.AddPlayer(f.Team, "Casey Moreau", 9), ""), http.StatusForbidden)
	})

	t.Run("a card cannot cover a match of the coach's other team", func(t *testing.T) {
		f := newFixture(t, server)
		apitest.RequireStatus(t, requestCard(f.Coach, f.AthleteID, "?matchId="+createOtherTeamsMatch(f).String()), http.StatusNotFound)
	})

	t.Run("a picture's URL ends with its user's membership", func(t *testing.T) {
		f := newFixture(t, server)
		imageURL := getCard(f, "").ImageURL
		f.Coach.Delete(apitest.BuildPath("teams", f.ID, "members", f.Parent.UserID))
		apitest.RequireStatus(t, server.Anonymous.Get(imageURL), http.StatusNotFound)
	})
}
