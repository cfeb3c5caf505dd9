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

func computeHomeHeatmap(match *stats.Match, kind stats.HeatmapKind) stats.Heatmap {
	return stats.ComputeHeatmap(match, stats.HeatmapQuery{Kind: kind, Dimensions: homeTeam}, nil)
}

func mapAttemptsByZone(zones []stats.ZoneBreakdown) map[int]int {
	attempts := map[int]int{}
	for _, zone := range zones {
		if zone.Attempts > 0 {
			attempts[zone.Zone] = zone.Attempts
		}
	}
	return attempts
}

func TestSetGoesToTheZoneOfItsAttackInItsRotation(t *testing.T) {
	match := statstest.NewMatch("home#2 set; home#7 attack from=0.1,0.45")
	match.Rallies[0].HomeRotation = new(3)
	rotations := computeHomeHeatmap(match, stats.SetDistribution).Match.Rotations
	assert.Equal(t, map[int]int{4: 1}, mapAttemptsByZone(rotations[2].Zones))
}

func TestBeachHasNoRotations(t *testing.T) {
	assert.Empty(t, computeHomeHeatmap(statstest.SimulateMatch(volleyball.Beach, 1), stats.SetDistribution).Match.Rotations)
}

func TestAttackFromBehindTheAttackLineIsBackRow(t *testing.T) {
	heatmap := computeHomeHeatmap(statstest.NewMatch("home#7 attack from=0.5,0.3"), stats.AttackEfficiency)
	assert.Equal(t, map[int]int{6: 1}, mapAttemptsByZone(heatmap.Match.Zones))
}

func TestServeZoneIsInTheReceiversView(t *testing.T) {
	heatmap := computeHomeHeatmap(statstest.NewMatch("home#2 serve to=0.9,0.9"), stats.ServeMap)
	assert.Equal(t, map[int]int{5: 1}, mapAttemptsByZone(heatmap.Match.Zones))
}

func TestServiceErrorHasARouteButNoZone(t *testing.T) {
	heatmap := computeHomeHeatmap(statstest.NewMatch("home#2 serve error to=0.9,1.1"), stats.ServeMap)
	assert.Len(t, heatmap.Routes, 1)
	assert.Empty(t, mapAttemptsByZone(heatmap.Match.Zones))
}

func TestTouchWithoutAPositionCountsOnlyInTheTotal(t *testing.T) {
	heatmap := computeHomeHeatmap(statstest.NewMatch("home#7 attack", "home#7 attack from=0.1,0.45"), stats.AttackEfficiency)
	assert.Equal(t, 2, heatmap.Match.Total.Attempts)
	assert.Equal(t, new(1.0), heatmap.Match.Zones[0].Share)
}

func TestAttackDirection(t *testing.T) {
	for target, expected := range map[string]stats.Direction{
		"0.1,0.9": stats.DirectionLine, "0.5,0.9": stats.DirectionMiddle, "0.9,0.9": stats.DirectionCross,
	} {
		match := statstest.NewMatch("home#7 attack from=0.1,0.45 to=" + target)
		assert.Len(t, stats.ListClips(match, 0, stats.Filter{Dimensions: stats.Dimensions{Direction: expected}}), 1, target)
	}
}

func TestAttackStoppedAtTheNetHasNoDirection(t *testing.T) {
	heatmap := computeHomeHeatmap(statstest.NewMatch("home#7 attack error from=0.1,0.45 to=0.1,0.52"), stats.AttackRoutes)
	for _, direction := range heatmap.Match.Directions {
		assert.Zero(t, direction.Attempts, direction.Direction)
	}
}

func TestSetterTendenciesFilterByPassQuality(t *testing.T) {
	match := statstest.NewMatch(
		"away serve; home#1 pass rating=3; home#2 set; home#9 attack",
		"away serve; home#1 pass rating=1; home#2 set; home#7 attack",
		"away attack; home#1 dig; home#2 set; home#7 attack")
	query := stats.HeatmapQuery{Kind: stats.SetterTendencies, Dimensions: stats.Dimensions{TeamSide: volleyball.Home, PassQuality: stats.PassPerfect}}
	attackers := stats.ComputeHeatmap(match, query, nil).Match.Players
	require.Len(t, attackers, 1)
	assert.Equal(t, "Casey Moreau", attackers[0].Player.Name)
}

func compareServesWithSeason(serveCount int) stats.Heatmap {
	match := statstest.NewMatch(repeatRally("home#2 serve to=0.9,0.9", serveCount)...)
	earlier := statstest.NewMatch(slices.Concat(repeatRally("home#2 serve to=0.1,0.9", 30), repeatRally("home#2 serve to=0.5,0.9", 30))...)
	season := slices.Concat(stats.SumSeasonCredits(earlier.Rallies), stats.SumSeasonCredits(match.Rallies))
	return stats.ComputeHeatmap(match, stats.HeatmapQuery{Kind: stats.ServeMap, Dimensions: homeTeam}, season)
}

func TestInsightStatesTheLargestDifferenceFromTheSeason(t *testing.T) {
	expected := &stats.Insight{Figure: "100%", Title: "More serves to zone 5", Detail: "Up from 25% this season. That is 20 of 20 in this match."}
	assert.Equal(t, expected, compareServesWithSeason(20).Insight)
}

func TestSmallSampleGivesNoInsight(t *testing.T) {
	assert.Nil(t, compareServesWithSeason(5).Insight)
}
