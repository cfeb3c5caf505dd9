package stats_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/stats"
	"rallyline/server/internal/stats/statstest"
)

func repeatRally(notation string, count int) []string {
	return slices.Repeat([]string{notation}, count)
}

func mustFindRow(t *testing.T, sheet stats.TeamSheet, name string) stats.PlayerRow {
	t.Helper()
	index := slices.IndexFunc(sheet.Players, func(row stats.PlayerRow) bool { return row.Name == name })
	require.NotEqual(t, -1, index, "no row is named %q", name)
	return sheet.Players[index]
}

func TestAttackEfficiencyIsKillsMinusErrorsOverAttempts(t *testing.T) {
	match := statstest.NewMatch(slices.Concat(
		repeatRally("home#9 attack point", 5), repeatRally("home#9 attack", 4), repeatRally("home#9 attack error", 1))...)
	row := mustFindRow(t, stats.ComputeScoreSheet(match, 0).Home, "Casey Moreau")
	assert.Equal(t, new(0.4), row.AttackEfficiency)
}

func TestAttackEfficiencyIsNilWithoutAttempts(t *testing.T) {
	sheet := stats.ComputeScoreSheet(statstest.NewMatch("home#9 attack point"), 0)
	assert.Nil(t, mustFindRow(t, sheet.Home, "Dani Park").AttackEfficiency)
}

func TestBlockAssistIsHalfAPoint(t *testing.T) {
	sheet := stats.ComputeScoreSheet(statstest.NewMatch("home#9 block point with=7"), 0)
	assert.InDelta(t, 0.5, mustFindRow(t, sheet.Home, "Riley Okafor").Points, 0)
}

func TestJerseyOffTheRosterIsUnassigned(t *testing.T) {
	sheet := stats.ComputeScoreSheet(statstest.NewMatch("home#18 attack point"), 0)
	assert.Equal(t, 1, mustFindRow(t, sheet.Home, "Unassigned #18").Kills)
}

func TestOpponentJerseyDoesNotCountForOurs(t *testing.T) {
	sheet := stats.ComputeScoreSheet(statstest.NewMatch("away#7 attack point"), 0)
	assert.Equal(t, 0, mustFindRow(t, sheet.Home, "Riley Okafor").Kills)
	assert.Equal(t, 1, mustFindRow(t, sheet.Away, "#7").Kills)
}

func TestClustersAreLetteredInOrderOfAppearance(t *testing.T) {
	match := statstest.NewMatch("home serve point", "home attack point")
	match.Rallies[0].Actions[0].ClusterID = new(uuid.New())
	match.Rallies[1].Actions[0].ClusterID = new(uuid.New())
	assert.Equal(t, 1, mustFindRow(t, stats.ComputeScoreSheet(match, 0).Home, "Player B").Kills)
}

func TestArchivedPlayerHasARowOnlyWhereTheyPlayed(t *testing.T) {
	match := statstest.NewMatch("home#7 attack point")
	for index := range match.Roster {
		match.Roster[index].IsArchived = true
	}
	rows := stats.ComputeScoreSheet(match, 0).Home.Players
	require.Len(t, rows, 1)
	assert.Equal(t, "Riley Okafor", rows[0].Name)
}

func TestBoxScoreNamesTheCountsThatRestOnFlaggedTouches(t *testing.T) {
	sheet := stats.ComputeScoreSheet(statstest.NewMatch("home#7 attack point flagged", "home#7 serve point"), 0)
	assert.Equal(t, stats.Counts{stats.Kills: 1, stats.AttackAttempts: 1}, sheet.Home.Totals.FlaggedCounts)
}

func TestShortNameIsTheSurname(t *testing.T) {
	for name, expected := range map[string]string{
		"Riley Okafor": "Okafor", "O'Brien, Jr.": "O'Brien", "Sam Lee III": "Lee", "Emma K.": "Emma", "Łucja": "Łucja", "=1+1": "=1+1",
	} {
		match := statstest.NewMatch()
		match.Roster[0].Name = name
		assert.Equal(t, expected, mustFindRow(t, stats.ComputeScoreSheet(match, 0).Home, name).ShortName)
	}
}

func TestFormatEfficiency(t *testing.T) {
	for value, expected := range map[float64]string{0.4: "0.400", 0.0625: "0.063", -0.0625: "-0.063", -0.0001: "0.000"} {
		assert.Equal(t, expected, stats.FormatEfficiency(value))
	}
}
