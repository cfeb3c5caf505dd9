package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/stats"
)

const (
	killRally  = "away#4 serve; home#1 pass rating=3; home#2 set; home#7 attack point from=0.1,0.45 to=0.9,0.9"
	errorRally = "away#4 serve; home#1 pass rating=1; home#2 set; home#7 attack error from=0.9,0.45 to=0.9,1.1"
	aceRally   = "home#7 serve point from=0.8,-0.05 to=0.5,0.9"
)

// getMatchFigures requests a resource of match, such as "summary" or "clips?stats=kills".
func getMatchFigures[Body any](t *testing.T, client *apitest.Client, match *stats.Match, resource string) Body {
	t.Helper()
	return apitest.Decode[Body](t, client.Get(apitest.BuildPath("matches", match.ID, resource)), 200)
}

func TestMatchStats(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	match := server.CreateScriptedMatch(team, killRally, aceRally, errorRally, killRally)
	resources := []string{
		"rallies", "summary", "score-sheet", "score-sheet/export?format=csv", "score-sheet/export?format=pdf", "clips?stats=kills",
		"heatmap?includeSeason=true&kind=set-distribution", "heatmap?includeSeason=true&kind=setter-tendencies",
		"heatmap?includeSeason=true&kind=attack-routes", "heatmap?includeSeason=true&kind=attack-efficiency",
		"heatmap?includeSeason=true&kind=serve-map",
	}

	t.Run("a parent reads every resource", func(t *testing.T) {
		for _, resource := range resources {
			apitest.RequireStatus(t, team.Parent.Get(apitest.BuildPath("matches", match.ID, resource)), 200)
		}
	})

	t.Run("another team's coach finds none", func(t *testing.T) {
		outsider := server.CreateTeam().Coach
		for _, resource := range resources {
			apitest.RequireError(t, outsider.Get(apitest.BuildPath("matches", match.ID, resource)), 404, "not_found")
		}
	})

	t.Run("a match with no rallies has every resource", func(t *testing.T) {
		emptyTeam := server.CreateTeam()
		empty := server.CreateScriptedMatch(emptyTeam)
		for _, resource := range resources {
			apitest.RequireStatus(t, emptyTeam.Coach.Get(apitest.BuildPath("matches", empty.ID, resource)), 200)
		}
	})

	t.Run("rallies name the roster's players", func(t *testing.T) {
		rallies := getMatchFigures[apitest.List[stats.RallyView]](t, team.Coach, match, "rallies").Items
		require.Len(t, rallies, 4)
		assert.Equal(t, "Ace · #7 Okafor", rallies[1].Title)
	})

	t.Run("the score sheet covers only the requested set", func(t *testing.T) {
		assert.Equal(t, 2, getMatchFigures[stats.ScoreSheet](t, team.Coach, match, "score-sheet?setNo=1").Home.Totals.Kills)
		assert.Zero(t, getMatchFigures[stats.ScoreSheet](t, team.Coach, match, "score-sheet?setNo=2").Home.Totals.Kills)
	})

	t.Run("an export has its format's content type", func(t *testing.T) {
		for format, expected := range map[string]string{"csv": "text/csv", "pdf": "application/pdf"} {
			response := team.Coach.Get(apitest.BuildPath("matches", match.ID, "score-sheet/export?format="+format))
			assert.Equal(t, expected, response.Header.Get("Content-Type"))
		}
	})

	t.Run("clips follow each filter", func(t *testing.T) {
		for query, expected := range map[string]int{
			"stats=kills&player=" + team.AthleteID.String():                   2,
			"stats=kills&stats=aces":                                          3,
			"stats=serveAttempts&teamSide=away":                               3,
			"stats=attackAttempts&zone=2":                                     1,
			"stats=attackAttempts&direction=cross":                            2,
			"stats=setAttempts&passQuality=poor":                              1,
			"stats=setAttempts&attacker=jersey-9":                             0,
			"stats=setAttempts&rotation=1":                                    0,
			"stats=kills&actionId=" + match.Rallies[0].Actions[3].ID.String(): 1,
		} {
			assert.Len(t, getMatchFigures[apitest.List[stats.Clip]](t, team.Coach, match, "clips?"+query).Items, expected, query)
		}
	})

	t.Run("an unknown stat is refused", func(t *testing.T) {
		apitest.RequireError(t, team.Coach.Get(apitest.BuildPath("matches", match.ID, "clips?stats=goals")), 400, "invalid_request")
	})
}
