package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/rally"
	"rallyline/server/internal/stats"
)

func getSeasonFigures[Body any](t *testing.T, team apitest.Team, resource string) Body {
	t.Helper()
	return apitest.Decode[Body](t, team.Coach.Get(apitest.BuildPath("teams", team.ID, resource)), 200)
}

func TestSeasonStats(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	first := server.CreateScriptedMatch(team, killRally)
	server.CreateScriptedMatch(team, killRally, errorRally, errorRally)
	server.CreateScriptedMatch(team, killRally, aceRally)

	t.Run("rates come from summed counts", func(t *testing.T) {
		assert.Equal(t, new(0.2), getSeasonFigures[stats.Analytics](t, team, "analytics").Rates.AttackEfficiency)
	})

	t.Run("a parent is not allowed the analytics", func(t *testing.T) {
		apitest.RequireError(t, team.Parent.Get(apitest.BuildPath("teams", team.ID, "analytics")), 403, "forbidden")
	})

	t.Run("another team's coach finds nothing", func(t *testing.T) {
		outsider := server.CreateTeam().Coach
		for _, resource := range []string{"analytics", "score-sheet", "clips?stats=kills"} {
			apitest.RequireError(t, outsider.Get(apitest.BuildPath("teams", team.ID, resource)), 404, "not_found")
		}
	})

	t.Run("the score sheet sums each player's matches", func(t *testing.T) {
		row := getSeasonFigures[stats.SeasonScoreSheet](t, team, "score-sheet").Players[0]
		assert.Equal(t, []any{"Riley Okafor", 3}, []any{row.Name, row.Kills})
	})

	t.Run("a heatmap's filters apply to its season", func(t *testing.T) {
		heatmap := getMatchFigures[stats.Heatmap](t, team.Coach, first, "heatmap?kind=setter-tendencies&passQuality=poor&includeSeason=true")
		assert.Equal(t, []int{0, 2}, []int{heatmap.Match.Total.Attempts, heatmap.Season.Total.Attempts})
	})

	t.Run("the pages of clips hold the season's count", func(t *testing.T) {
		page := getSeasonFigures[api.ClipList](t, team, "clips?stats=attackAttempts")
		clipCount := len(page.Items)
		for page.NextCursor != nil {
			page = getSeasonFigures[api.ClipList](t, team, "clips?stats=attackAttempts&cursor="+page.NextCursor.String())
			clipCount += len(page.Items)
		}
		assert.Equal(t, []int{5, 5}, []int{page.Total, clipCount})
	})
}

func TestSeasonOmitsAMatch(t *testing.T) {
	server := apitest.NewServer(t)
	for name, statement := range map[string]string{
		"while our side is provisional": "UPDATE matches SET is_side_provisional = true WHERE id = ?",
		"of the other discipline":       "UPDATE matches SET discipline = 'beach' WHERE id = ?",
		"that was deleted":              "DELETE FROM matches WHERE id = ?",
	} {
		t.Run(name, func(t *testing.T) {
			team := server.CreateTeam()
			match := server.CreateScriptedMatch(team, killRally)
			require.NoError(t, server.WorkerServices.DB.Transact(t.Context(), func(tx *gorm.DB) error { return tx.Exec(statement, match.ID).Error }))
			sheet := getSeasonFigures[stats.SeasonScoreSheet](t, team, "score-sheet")
			assert.Equal(t, []int{0, 0}, []int{sheet.MatchCount, sheet.Totals.Kills})
		})
	}
}

func TestSeasonFollowsANewAnalysis(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	match := server.CreateScriptedMatch(team, killRally, killRally)
	require.NoError(t, server.WorkerServices.DB.Transact(t.Context(), func(tx *gorm.DB) error {
		return rally.ReplaceResult(tx, rally.Result{TeamID: team.ID, MatchID: match.ID, Rallies: match.Rallies[:1]})
	}))
	assert.Equal(t, 1, getSeasonFigures[stats.SeasonScoreSheet](t, team, "score-sheet").Totals.Kills)
}

func TestClubDashboard(t *testing.T) {
	server := apitest.NewServer(t)
	first, second, otherClubsTeam := server.CreateTeam(), server.CreateTeam(), server.CreateTeam()
	server.CreateScriptedMatch(first, killRally, killRally, killRally)
	server.CreateScriptedMatch(second, errorRally)
	server.CreateScriptedMatch(otherClubsTeam, errorRally)
	club := server.CreateClub(first, second)
	path := apitest.BuildPath("clubs", club.ID, "dashboard")

	t.Run("sums the club's teams for a coach who is on none of them", func(t *testing.T) {
		dashboard := apitest.Decode[stats.ClubDashboard](t, club.Coach.Get(path), 200)
		assert.Len(t, dashboard.Teams, 2)
		assert.Equal(t, 2, dashboard.PlayerCount)
		assert.Equal(t, new(0.5), dashboard.Rates.AttackEfficiency)
	})

	t.Run("sums only the teams of the requested season", func(t *testing.T) {
		apitest.RequireStatus(t, second.Coach.Patch(apitest.BuildPath("teams", second.ID), apitest.JSON{"season": "2025"}), 200)

		dashboard := apitest.Decode[stats.ClubDashboard](t, club.Coach.Get(path+"?season=2025"), 200)

		assert.Len(t, dashboard.Teams, 1)
		assert.Equal(t, new(-1.0), dashboard.Rates.AttackEfficiency)
	})

	t.Run("is hidden from players", func(t *testing.T) {
		apitest.RequireError(t, first.Player.Get(path), 404, "not_found")
	})
}
