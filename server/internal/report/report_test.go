package report_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/report"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

// otherPlayers hit 0.200, ace 10% of serves, miss 10%, pass 2.00, and dig 12 times a team and set.
var otherPlayers = stats.Counts{
	stats.Kills: 70, stats.AttacksInPlay: 100, stats.AttackErrors: 30,
	stats.Aces: 15, stats.ServesInPlay: 120, stats.ServiceErrors: 15,
	stats.ReceptionsRated0: 10, stats.ReceptionsRated1: 20, stats.ReceptionsRated2: 50, stats.ReceptionsRated3: 40,
	stats.Digs: 72, stats.TeamSets: 6,
}

func buildTally(counts stats.Counts, direction stats.Direction) stats.Tally {
	var tally stats.Tally
	for stat, count := range counts {
		tally = append(tally, stats.Cell{Key: stats.Key{Stat: stat, Dimensions: stats.Dimensions{Direction: direction}}, Count: count})
	}
	return tally
}

// buildSeason returns an indoor season with one three-set match for each of matches, which are the player's counts.
func buildSeason(position volleyball.Position, matches ...stats.Counts) *stats.PlayerSeason {
	season := &stats.PlayerSeason{Player: stats.Player{ID: uuid.New(), Position: position}, Discipline: volleyball.Indoor}
	for _, counts := range matches {
		own := slices.Concat(buildTally(counts, ""), buildTally(stats.Counts{stats.PlayerSets: 3}, ""))
		season.Appearances = append(season.Appearances, stats.Appearance{
			Match: stats.MatchTotals{MatchID: uuid.New(), Opponent: "Northgate"},
			Own:   own, Everyone: slices.Concat(own, buildTally(otherPlayers, "")),
		})
	}
	return season
}

func buildHitterSeason(matches ...stats.Counts) *stats.PlayerSeason {
	return buildSeason(volleyball.PositionOutsideHitter, matches...)
}

// buildAttacks returns a match with these attacks and ten ordinary serves.
func buildAttacks(killCount, inPlayCount, errorCount int) stats.Counts {
	return stats.Counts{
		stats.Kills: killCount, stats.AttacksInPlay: inPlayCount, stats.AttackErrors: errorCount,
		stats.Aces: 1, stats.ServesInPlay: 8, stats.ServiceErrors: 1,
	}
}

// findInsight returns the zero Insight when written has none of kind.
func findInsight(written report.Report, kind report.Kind) report.Insight {
	for _, insight := range written.Insights {
		if insight.Kind == kind {
			return insight
		}
	}
	return report.Insight{}
}

func TestStrengthShowsItsNumbers(t *testing.T) {
	actual := findInsight(report.WriteSeasonReport(buildHitterSeason(buildAttacks(11, 7, 2))), report.Strength)

	assert.Equal(t, []string{"Hitting", "0.450", "11 kills and 2 errors on 20 swings"}, []string{actual.Title, actual.Figure, actual.Evidence})
	assert.Equal(t, []report.Reference{{Label: "Typical for an outside hitter", Figure: "0.223"}}, actual.References)
}

func TestFocusHasADrill(t *testing.T) {
	actual := findInsight(report.WriteSeasonReport(buildHitterSeason(buildAttacks(5, 15, 10))), report.Focus)

	assert.Equal(t, "Hitting", actual.Title)
	require.NotNil(t, actual.Drill)
	assert.Equal(t, "17 of 20 in the court", actual.Drill.Goal)
}

func TestTooFewTouchesGiveNoInsight(t *testing.T) {
	for name, season := range map[string]*stats.PlayerSeason{
		"no match":    buildHitterSeason(),
		"seven kills": buildHitterSeason(stats.Counts{stats.Kills: 7}),
	} {
		t.Run(name, func(t *testing.T) {
			actual := report.WriteSeasonReport(season)
			assert.Empty(t, actual.Insights)
			assert.Equal(t, "Too few plays to say yet", actual.Headline)
		})
	}
}

func TestLargeSampleOutweighsAMoreExtremeSmallOne(t *testing.T) {
	season := buildHitterSeason(stats.Counts{
		stats.Kills: 45, stats.AttacksInPlay: 45, stats.AttackErrors: 10, stats.Aces: 3, stats.ServesInPlay: 5,
	})

	assert.Equal(t, "Hitting", findInsight(report.WriteSeasonReport(season), report.Strength).Title)
}

func TestPositionSetsWhatIsTypical(t *testing.T) {
	counts := stats.Counts{stats.Digs: 7, stats.Aces: 1, stats.ServesInPlay: 9}
	getStrength := func(position volleyball.Position) string {
		return findInsight(report.WriteSeasonReport(buildSeason(position, counts)), report.Strength).Title
	}

	assert.Equal(t, "Defense", getStrength(volleyball.PositionMiddleBlocker))
	assert.Equal(t, "Serve control", getStrength(volleyball.PositionLibero))
}

func TestLowCountPerSetIsNeverTheFocus(t *testing.T) {
	season := buildSeason(volleyball.PositionLibero, stats.Counts{stats.Digs: 4, stats.ReceptionsRated3: 10})

	assert.Zero(t, findInsight(report.WriteSeasonReport(season), report.Focus))
}

func TestPlayerBelowTypicalInEverythingStillHasAStrength(t *testing.T) {
	actual := report.WriteSeasonReport(buildHitterSeason(stats.Counts{
		stats.Kills: 2, stats.AttacksInPlay: 10, stats.AttackErrors: 8, stats.ServesInPlay: 17, stats.ServiceErrors: 3,
	}))

	assert.Equal(t, "Your serve control is something to build on", actual.Headline)
	assert.Empty(t, findInsight(actual, report.Strength).References)
}

func TestShotsAreAssessedSeparately(t *testing.T) {
	season := buildHitterSeason(stats.Counts{})
	appearance := &season.Appearances[0]
	appearance.Own = slices.Concat(
		buildTally(stats.Counts{stats.Kills: 14, stats.AttacksInPlay: 6}, stats.DirectionCross),
		buildTally(stats.Counts{stats.AttacksInPlay: 14, stats.AttackErrors: 6}, stats.DirectionLine))
	appearance.Everyone = slices.Concat(
		appearance.Own, buildTally(otherPlayers, stats.DirectionCross), buildTally(otherPlayers, stats.DirectionLine))
	actual := report.WriteSeasonReport(season)

	assert.Equal(t, stats.DirectionCross, findInsight(actual, report.Strength).Filter.Direction)
	assert.Equal(t, stats.DirectionLine, findInsight(actual, report.Focus).Filter.Direction)
}

func TestMatchReportComparesWithEarlierMatches(t *testing.T) {
	season := buildHitterSeason(buildAttacks(8, 9, 3), buildAttacks(11, 7, 2))
	actual := findInsight(report.WriteMatchReport(season, 1), report.Strength)

	assert.Contains(t, actual.References, report.Reference{Label: "Your earlier matches", Figure: "0.250"})
}

func TestLaterMatchesLeaveAMatchReportUnchanged(t *testing.T) {
	season := buildHitterSeason(buildAttacks(11, 7, 2), buildAttacks(2, 7, 11))
	actual := report.WriteMatchReport(season, 0)
	season.Appearances[1] = buildHitterSeason(buildAttacks(20, 0, 0)).Appearances[0]

	assert.Equal(t, actual, report.WriteMatchReport(season, 0))
}

func TestTrend(t *testing.T) {
	weak, strong := buildAttacks(8, 14, 8), buildAttacks(18, 10, 2)

	t.Run("a rise opens the clips of the recent matches", func(t *testing.T) {
		season := buildHitterSeason(weak, weak, strong, strong)
		actual := findInsight(report.WriteSeasonReport(season), report.Improving)
		assert.Equal(t, stats.ListMatchIDs(season.Appearances[2:]), actual.Filter.MatchIDs)
		assert.Equal(t, []report.Reference{{Label: "Your 2 matches before", Figure: "0.000"}}, actual.References)
	})

	t.Run("a decline is not an improvement", func(t *testing.T) {
		assert.Contains(t, *report.WriteSeasonReport(buildHitterSeason(strong, strong, weak, weak)).TrendNote, "No clear rise")
	})

	t.Run("three matches are too few", func(t *testing.T) {
		assert.Contains(t, *report.WriteSeasonReport(buildHitterSeason(weak, strong, strong)).TrendNote, "Too early")
	})
}
