package httpapi_test

import (
	"net/url"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/report"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

func requestReport(client *apitest.Client, team apitest.Team, query string) apitest.Response {
	return client.Get(apitest.BuildPath("players", team.AthleteID, "report") + query)
}

func encodeClipFilter(filter report.ClipFilter) string {
	query := url.Values{"player": {string(filter.Player)}}
	if filter.Direction != "" {
		query.Set("direction", string(filter.Direction))
	}
	for _, stat := range filter.Stats {
		query.Add("stats", string(stat))
	}
	for _, matchID := range filter.MatchIDs {
		query.Add("matchIds", matchID.String())
	}
	return query.Encode()
}

func TestPlayerStats(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	server.CreateScriptedMatch(team, killRally, killRally, killRally)
	server.CreateScriptedMatch(team, errorRally, aceRally)
	server.CreateScriptedMatch(team, "home#9 serve point")
	profile := apitest.Decode[stats.Profile](t, team.Parent.Get(apitest.BuildPath("players", team.AthleteID, "stats")), 200)

	t.Run("equal the player's row of the season score sheet", func(t *testing.T) {
		expected := getSeasonFigures[stats.SeasonScoreSheet](t, team, "score-sheet").Players[0].BoxScore
		assert.Equal(t, expected, profile.Totals.BoxScore)
	})

	t.Run("omit a match in which the player has no touch", func(t *testing.T) {
		assert.Len(t, profile.Matches, 2)
	})

	t.Run("are empty for a new player", func(t *testing.T) {
		path := apitest.BuildPath("players", server.AddPlayer(team, "Quinn Adler", 11), "stats")
		assert.Empty(t, apitest.Decode[stats.Profile](t, team.Coach.Get(path), 200).Matches)
	})
}

func TestPlayerReport(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	rallies := slices.Repeat([]string{killRally, "home#7 serve error"}, 10)
	match := server.CreateFilmedMatch(team, rallies...)
	server.CreateScriptedMatch(team, rallies...)
	matchQuery := "?matchId=" + match.ID.String()

	for name, query := range map[string]string{"season": "", "match": matchQuery} {
		t.Run("each claim about the "+name+" opens as many clips as it counts", func(t *testing.T) {
			insights := apitest.Decode[api.Report](t, requestReport(team.Player, team, query), 200).Insights
			require.Len(t, insights, 2)
			for _, insight := range insights {
				assert.Equal(t, insight.ClipCount, getSeasonFigures[api.ClipList](t, team, "clips?"+encodeClipFilter(insight.Filter)).Total)
			}
		})
	}

	t.Run("a claim about a filmed match has a picture", func(t *testing.T) {
		assert.NotNil(t, apitest.Decode[api.Report](t, requestReport(team.Player, team, matchQuery), 200).Insights[0].ThumbnailURL)
	})

	t.Run("a match outside the player's season has none", func(t *testing.T) {
		apitest.RequireError(t, requestReport(team.Coach, team, "?matchId="+uuid.NewString()), 404, "not_found")
	})

	t.Run("follows a correction", func(t *testing.T) {
		match.Rallies[0].Actions[3].Outcome = new(volleyball.OutcomeError)
		server.ReplaceRallies(team, match)
		actual := apitest.Decode[api.Report](t, requestReport(team.Player, team, matchQuery), 200)
		assert.Equal(t, "9 kills and 1 error on 10 swings", actual.Insights[0].Evidence)
	})
}

func TestPlayerReportAccess(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	club := server.CreateClub(team)

	for name, client := range map[string]*apitest.Client{
		"the coach": team.Coach, "the club's admin": club.Owner, "the player": team.Player, "a confirmed parent": team.Parent,
	} {
		t.Run(name+" reads it", func(t *testing.T) { apitest.RequireStatus(t, requestReport(client, team, ""), 200) })
	}
	for name, client := range map[string]*apitest.Client{
		"a teammate":            server.AddMember(team, "Quinn Adler", "player"),
		"an unconfirmed parent": server.AddUnconfirmedMember(team, "parent"),
		"another team's coach":  club.Coach,
	} {
		t.Run(name+" is refused", func(t *testing.T) { apitest.RequireError(t, requestReport(client, team, ""), 403, "forbidden") })
	}

	t.Run("an erased player has none", func(t *testing.T) {
		apitest.RequireStatus(t, team.Coach.Post(apitest.BuildPath("players", team.AthleteID, "erasure"), nil), 204)
		apitest.RequireError(t, requestReport(team.Coach, team, ""), 404, "not_found")
	})
}
