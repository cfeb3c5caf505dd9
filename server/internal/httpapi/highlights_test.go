package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
)

func listMomentTitles(groups ...api.MatchMoments) (titles []string) {
	for _, group := range groups {
		for _, clip := range group.Clips {
			titles = append(titles, clip.Title)
		}
	}
	return titles
}

func TestListMoments(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	older := server.CreateFilmedMatch(team, "home#7 serve point")
	newer := server.CreateFilmedMatch(team, "home#7 attack point", "home#7 attack error", "home#9 attack point", "away#7 attack point")
	server.UpdateColumns("matches", older.ID, map[string]any{"date": newer.Date.AddDate(0, 0, -7)})
	server.CreateScriptedMatch(team, "home#7 block point")

	expectedTitlesByQuery := map[string][]string{
		"":                                    {"Kill · #7 Okafor", "Attack error · #7 Okafor", "Kill · Unassigned #9", "Ace · #7 Okafor"},
		"playerId=" + team.AthleteID.String(): {"Kill · #7 Okafor", "Attack error · #7 Okafor", "Ace · #7 Okafor"},
		"type=attack&outcome=point":           {"Kill · #7 Okafor", "Kill · Unassigned #9"},
		"matchId=" + older.ID.String():        {"Ace · #7 Okafor"},
		"type=block":                          nil,
	}
	for query, expected := range expectedTitlesByQuery {
		groups := apitest.DecodeItems[api.MatchMoments](t, team.Parent.Get(apitest.BuildPath("teams", team.ID, "moments")+"?"+query))
		assert.Equal(t, expected, listMomentTitles(groups...), "query: %s", query)
	}
}

func TestMatchHighlightsOfPlayerShowOnlyTheirGoodTouches(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	match := server.CreateFilmedMatch(team, "home#7 attack point", "home#7 attack error", "home#9 attack point", "home#7 block point")

	response := team.Parent.Get(apitest.BuildPath("matches", match.ID, "highlights") + "?playerId=" + team.AthleteID.String())

	highlights := apitest.Decode[api.MatchMoments](t, response, http.StatusOK)
	assert.Equal(t, []string{"Kill · #7 Okafor", "Block · #7 Okafor"}, listMomentTitles(highlights))
}

func TestHighlightPagesListEachMatchWithHighlightsOnce(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	server.CreateFilmedMatch(team, "home#7 serve error")
	var expected, actual []uuid.UUID
	for range 4 {
		expected = append(expected, server.CreateFilmedMatch(team, "home#7 serve point").ID)
	}
	path := apitest.BuildPath("teams", team.ID, "highlights")

	firstPage := apitest.Decode[api.MatchMomentsList](t, team.Parent.Get(path), http.StatusOK)
	require.NotNil(t, firstPage.NextCursor)
	secondPage := apitest.DecodeItems[api.MatchMoments](t, team.Parent.Get(path+"?cursor="+firstPage.NextCursor.String()))

	for _, group := range append(firstPage.Items, secondPage...) {
		actual = append(actual, group.MatchID)
	}
	assert.ElementsMatch(t, expected, actual)
}
