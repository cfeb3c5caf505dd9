package match_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
)

func TestListFilters(t *testing.T) {
	server, team := mustCreateTeam(t)
	server.CreateMatch(server.CreateTeam(), apitest.JSON{"opponent": "Another team's opponent"})
	beachTeam := apitest.Decode[api.Team](t,
		team.Coach.Post("/teams", apitest.JSON{"name": "Harbor Beach", "discipline": "beach", "season": "2026"}), http.StatusCreated)
	getDate := func(hours time.Duration) time.Time { return server.Clock.Now().Add(hours * time.Hour) }
	server.CreateMatch(team, apitest.JSON{"opponent": "Summit", "date": getDate(48)})
	server.CreateMatch(team, apitest.JSON{"opponent": "St. Mary’s", "date": getDate(-1), "location": "León Gym"})
	team.Coach.CreateSession(server.CreateMatch(team, apitest.JSON{"opponent": "Redwood", "date": getDate(-2)}).ID, "live")
	server.CreateMatch(team, apitest.JSON{"opponent": "100% Sand", "date": getDate(-48), "teamId": beachTeam.ID})

	for query, expected := range map[string][]string{
		"":                                {"Summit", "St. Mary’s", "Redwood", "100% Sand"},
		"teamId=" + beachTeam.ID.String(): {"100% Sand"},
		"season=2026":                     {"100% Sand"},
		"status=live,ready":               {"Redwood"},
		"upcoming=true":                   {"St. Mary’s", "Summit"},
		"upcoming=false":                  {"Redwood", "100% Sand"},
		"search=leon+MARYS":               {"St. Mary’s"},
		"search=beach":                    {"100% Sand"},
		"search=%25":                      {"100% Sand"},
	} {
		t.Run("?"+query, func(t *testing.T) {
			page := apitest.Decode[api.MatchList](t, team.Coach.Get("/matches?"+query), http.StatusOK)

			var opponents []string
			for _, item := range page.Items {
				opponents = append(opponents, item.Opponent)
			}
			assert.Equal(t, expected, opponents)
			assert.Equal(t, len(expected), page.TotalCount)
		})
	}
}

func TestPagesHoldEveryMatchOnceWhenDatesAreEqual(t *testing.T) {
	server, team := mustCreateTeam(t)
	var expected, actual []api.Match
	for range 5 {
		expected = append(expected, server.CreateMatch(team))
	}

	for path := "/matches?limit=2"; ; {
		page := apitest.Decode[api.MatchList](t, team.Coach.Get(path), http.StatusOK)
		actual = append(actual, page.Items...)
		if page.NextCursor == nil {
			break
		}
		path = "/matches?limit=2&cursor=" + url.QueryEscape(*page.NextCursor)
	}

	assert.ElementsMatch(t, expected, actual)
}

func TestMalformedCursorIsRejected(t *testing.T) {
	_, team := mustCreateTeam(t)

	apitest.RequireError(t, team.Coach.Get("/matches?cursor=abc"), http.StatusBadRequest, "invalid_request")
}
