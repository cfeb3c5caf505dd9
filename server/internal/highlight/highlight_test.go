package highlight_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/highlight"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/stats/statstest"
	"rallyline/server/internal/volleyball"
)

const kill = "home#7 attack point"

func selectHighlights(match *stats.Match) []highlight.Moment {
	return highlight.NewCatalog(match).SelectHighlights(nil)
}

func listTitles(moments []highlight.Moment) (titles []string) {
	for _, moment := range moments {
		titles = append(titles, moment.Title)
	}
	return titles
}

func TestRankingPrefers(t *testing.T) {
	changesByPreference := map[string]func(match *stats.Match, worse, better *volleyball.Rally){
		"a longer rally":  func(_ *stats.Match, _, better *volleyball.Rally) { better.EndMs += 15000 },
		"a faster hit":    func(_ *stats.Match, _, better *volleyball.Rally) { better.Actions[0].SpeedKmh = new(75.0) },
		"a certain touch": func(_ *stats.Match, worse, _ *volleyball.Rally) { worse.Actions[0].Confidence = 0.2 },
		"unbroken video":  func(_ *stats.Match, worse, _ *volleyball.Rally) { worse.HasGap = true },
		"a close score": func(_ *stats.Match, worse, better *volleyball.Rally) {
			worse.PointsHome, worse.PointsAway, better.PointsHome, better.PointsAway = 23, 10, 23, 23
		},
		"the point that wins a set": func(match *stats.Match, _, _ *volleyball.Rally) { match.Sets[0].Winner = new(volleyball.Home) },
	}
	for preference, change := range changesByPreference {
		t.Run(preference, func(t *testing.T) {
			match := statstest.NewMatch(kill, kill)
			change(match, &match.Rallies[0], &match.Rallies[1])
			assert.Equal(t, match.Rallies[1].ID, selectHighlights(match)[0].RallyID)
		})
	}
}

func TestRallyIsShownByItsBestTouch(t *testing.T) {
	match := statstest.NewMatch("away#4 serve; home#1 pass rating=3; home#2 set; " + kill)

	assert.Equal(t, []string{"Kill · #7 Okafor"}, listTitles(selectHighlights(match)))
}

func TestVarietyAdmitsDigAmongManyKillsOfOnePlayer(t *testing.T) {
	match := statstest.NewMatch(append(slices.Repeat([]string{kill}, 20), "away#4 attack; home#1 dig; away#4 attack error")...)

	assert.Contains(t, listTitles(selectHighlights(match)), "Dig · #1 Park")
}

func TestRoutineTouchesFillOnlyThreeHighlights(t *testing.T) {
	match := statstest.NewMatch(append(slices.Repeat([]string{"home#7 serve; away#4 attack point"}, 5), kill)...)

	assert.Equal(t, []string{"Kill · #7 Okafor", "Serve · #7 Okafor", "Serve · #7 Okafor"}, listTitles(selectHighlights(match)))
}

func TestHighlightOfLongRallyStartsAtItsServe(t *testing.T) {
	match := statstest.NewMatch("away#4 serve; " + kill)
	rally := &match.Rallies[0]
	rally.Actions[1].TMs, rally.EndMs = rally.StartMs+12000, rally.StartMs+12500

	assert.Less(t, selectHighlights(match)[0].StartMs, rally.StartMs)
}

func TestHighlightsOfSimulatedMatchesAreValidClipsOfDistinctRallies(t *testing.T) {
	for seed := range uint64(10) {
		match := statstest.SimulateMatch([]volleyball.Discipline{volleyball.Indoor, volleyball.Beach}[seed%2], seed)
		for _, playerID := range []*uuid.UUID{nil, &match.Roster[0].ID, &match.Roster[1].ID} {
			moments := highlight.NewCatalog(match).SelectHighlights(playerID)
			require.NotEmpty(t, moments, "seed %d", seed)
			isShown := map[uuid.UUID]bool{}
			for _, moment := range moments {
				_, isWithinLimits := moment.Trim(moment.StartMs, moment.EndMs)
				assert.True(t, isWithinLimits && moment.StartMs < moment.TMs && moment.TMs < moment.EndMs, "seed %d: %+v", seed, moment.Clip)
				assert.False(t, isShown[moment.RallyID], "seed %d", seed)
				isShown[moment.RallyID] = true
			}
		}
	}
}

func TestLongestRalliesPlaylistStartsWithLongest(t *testing.T) {
	match := statstest.NewMatch("away#4 attack point", "away#4 attack point", "away#4 attack point")
	match.Rallies[0].EndMs += 10000
	match.Rallies[2].EndMs += 20000

	playlist := highlight.NewCatalog(match).ListReadyMadePlaylists()[0]

	assert.Equal(t, highlight.LongRallies, playlist.Kind)
	assert.Equal(t, []uuid.UUID{match.Rallies[2].ID, match.Rallies[0].ID}, playlist.RallyIDs)
}
