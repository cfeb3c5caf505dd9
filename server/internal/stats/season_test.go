package stats_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/stats"
	"rallyline/server/internal/stats/statstest"
	"rallyline/server/internal/volleyball"
)

func makeSeason(matches ...*stats.Match) *stats.Season {
	season := &stats.Season{Discipline: matches[0].Discipline, Roster: matches[0].Roster}
	for _, match := range matches {
		tally := stats.SumSeasonCredits(match.Rallies)
		season.Tally = append(season.Tally, tally.Select(homeTeam)...)
		season.Matches = append(season.Matches, stats.MatchTotals{
			Home: tally.Select(homeTeam).SumCounts(),
			Away: tally.Select(stats.Dimensions{TeamSide: volleyball.Away}).SumCounts(),
		})
	}
	return season
}

// makeSeasonWithWeakRotation has rotation 4 lose all of its rallyCount receiving rallies, and rotation 1 win as many.
func makeSeasonWithWeakRotation(rallyCount int) *stats.Season {
	match := statstest.NewMatch(slices.Concat(
		repeatRally("away serve; away set error", rallyCount), repeatRally("away serve; home set error", rallyCount))...)
	for index := range rallyCount {
		match.Rallies[index].HomeRotation, match.Rallies[rallyCount+index].HomeRotation = new(1), new(4)
	}
	return makeSeason(match)
}

func TestWeakRotationIsReportedWithItsSampleSize(t *testing.T) {
	weaknesses := stats.ComputeAnalytics(makeSeasonWithWeakRotation(25)).Weaknesses
	require.Len(t, weaknesses, 1)
	assert.EqualExportedValues(t, stats.Finding{
		Title: "Rotation 4", Figure: "0%", Measure: "side-out", Baseline: "Other rotations 100%", SampleSize: 25, SampleUnit: "rallies",
		Filter: stats.Filter{Stats: []stats.Stat{stats.ReceiveRallies}, Dimensions: stats.Dimensions{TeamSide: volleyball.Home, Rotation: 4}},
	}, weaknesses[0])
}

func TestSmallSampleGivesNoFinding(t *testing.T) {
	assert.Empty(t, stats.ComputeAnalytics(makeSeasonWithWeakRotation(10)).Weaknesses)
}

func TestFewerServiceErrorsThanOpponentsIsAStrength(t *testing.T) {
	match := statstest.NewMatch(slices.Concat(repeatRally("home serve", 27), repeatRally("home serve error", 3), repeatRally("away serve error", 30))...)
	strength := stats.ComputeAnalytics(makeSeason(match)).Strengths[0]
	assert.Equal(t, []string{"Serve control", "10%"}, []string{strength.Title, strength.Figure})
}

func TestUnfinishedMatchIsNeitherAWinNorALoss(t *testing.T) {
	overview := stats.ComputeOverview([]stats.MatchTotals{{BestOf: 3, SetsHome: 2}, {BestOf: 3, SetsHome: 1}, {BestOf: 3, SetsAway: 2}})
	assert.Equal(t, stats.Record{Wins: 1, Losses: 1, WinRate: new(0.5)}, overview.Record)
}

func TestSeasonDoesNotJoinUnassignedJerseysAcrossMatches(t *testing.T) {
	sheet := stats.ComputeSeasonScoreSheet(makeSeason(statstest.NewMatch("home#18 attack point")))
	lastRow := sheet.Players[len(sheet.Players)-1]
	assert.Equal(t, stats.KindUnknown, lastRow.Kind)
	assert.Equal(t, 1, lastRow.Kills)
}

func TestSetterHeadlineIsAssists(t *testing.T) {
	sheet := stats.ComputeSeasonScoreSheet(makeSeason(statstest.NewMatch("home#2 set; home#7 attack point")))
	assert.Equal(t, &stats.Headline{Count: 1, Label: "assist"}, sheet.Players[1].Headline)
}
