package stats_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/stats"
	"rallyline/server/internal/stats/statstest"
	"rallyline/server/internal/volleyball"
)

func getRecapText(match *stats.Match) string {
	var text strings.Builder
	for _, span := range stats.ComputeSummary(match).Recap {
		text.WriteString(span.Text)
	}
	return text.String()
}

func setWinners(match *stats.Match, winners ...volleyball.TeamSide) {
	match.Sets = nil
	for index, winner := range winners {
		match.Sets = append(match.Sets, volleyball.SetScore{SetNo: index + 1, Winner: &winner})
	}
}

func TestRecapStatesTheResult(t *testing.T) {
	home, away := volleyball.Home, volleyball.Away
	for expected, winners := range map[string][]volleyball.TeamSide{
		"Harbor beat Northgate 2–1.":                             {home, away, home},
		"Harbor lost 0–2 to Northgate.":                          {away, away},
		"Harbor led Northgate 1–0 in sets when the video ended.": {home},
		"The video shows 1 rally between Harbor and Northgate.":  {},
	} {
		match := statstest.NewMatch("home#2 serve point")
		setWinners(match, winners...)
		assert.Equal(t, expected, getRecapText(match))
	}
}

func TestRecapMentionsAComeback(t *testing.T) {
	match := statstest.NewMatch(slices.Concat(repeatRally("away serve point", 3), repeatRally("home serve point", 5))...)
	setWinners(match, volleyball.Home)
	assert.Contains(t, getRecapText(match), "In the first set, Harbor came from 3 points down to win.")
}

func TestRunEndsAtAnOpposingPoint(t *testing.T) {
	match := statstest.NewMatch(slices.Concat(
		repeatRally("home serve point", 4), repeatRally("home serve error", 1), repeatRally("home serve point", 2))...)
	assert.Contains(t, getRecapText(match), "In the first set, Harbor won 4 points in a row.")
}

func TestMomentumFollowsTheLead(t *testing.T) {
	match := statstest.NewMatch("away serve point", "away serve error", "home serve point")
	assert.Equal(t, []int{-1, 0, 1}, stats.ComputeSummary(match).Sets[0].Leads)
}

func TestUnidentifiedTouchesMakeNoTopPerformer(t *testing.T) {
	match := statstest.NewMatch("home attack point", "home attack point", "home#7 attack point")
	performers := stats.ComputeSummary(match).TopPerformers
	require.Len(t, performers, 1)
	assert.Equal(t, "Riley Okafor", performers[0].Player.Name)
}
