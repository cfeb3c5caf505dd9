package stats_test

import (
	"encoding/json"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"rallyline/server/internal/stats"
	"rallyline/server/internal/stats/statstest"
	"rallyline/server/internal/volleyball"
)

const generatedSetCount = 3

// drawMatch ignores the rally grammar, since the analysis misses and invents touches.
func drawMatch(t *rapid.T) *stats.Match {
	touch := `(home|away)(#[1279]|#18)? (serve|pass|set|attack|block( with=[27])?|dig)( point| error| unknown)?` +
		`( free)?( flagged)?( rating=[0-3])?( from=0\.\d,0\.[0-4])?( to=0\.\d,0\.[5-9])?`
	match := statstest.NewMatch(rapid.SliceOfN(rapid.StringMatching(touch+`(; `+touch+`){0,5}`), 0, 12).Draw(t, "rallies")...)
	for index := range match.Rallies {
		match.Rallies[index].SetNo = 1 + index*generatedSetCount/len(match.Rallies)
	}
	return match
}

// addCounts adds every additive column of boxScore to sums.
func addCounts(t *rapid.T, sums map[string]float64, boxScore stats.BoxScore) map[string]float64 {
	boxScore.SetsPlayed, boxScore.AttackEfficiency, boxScore.PassRating, boxScore.FlaggedCounts = 0, nil, nil, nil
	encoded, err := json.Marshal(boxScore)
	require.NoError(t, err)
	var columns map[string]float64
	require.NoError(t, json.Unmarshal(encoded, &columns))
	for name, value := range columns {
		sums[name] += value
	}
	return sums
}

func TestPlayerRowsSumToTheTeamRow(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		sheet := stats.ComputeScoreSheet(drawMatch(t), 0)
		for _, team := range []stats.TeamSheet{sheet.Home, sheet.Away} {
			sums := addCounts(t, map[string]float64{}, stats.BoxScore{})
			for _, row := range team.Players {
				addCounts(t, sums, row.BoxScore)
			}
			assert.Equal(t, addCounts(t, map[string]float64{}, team.Totals), sums)
		}
	})
}

func TestSetsSumToTheMatch(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		match := drawMatch(t)
		sums := map[string]float64{}
		for setNo := 1; setNo <= generatedSetCount; setNo++ {
			addCounts(t, sums, stats.ComputeScoreSheet(match, setNo).Home.Totals)
		}
		assert.Equal(t, addCounts(t, map[string]float64{}, stats.ComputeScoreSheet(match, 0).Home.Totals), sums)
	})
}

func TestSeasonRatesComeFromSummedCounts(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		first, second := drawMatch(t), drawMatch(t)
		for index := range second.Rallies {
			second.Rallies[index].SetNo += generatedSetCount
		}
		joined := &stats.Match{Rallies: slices.Concat(first.Rallies, second.Rallies)}
		assert.Equal(t, stats.ComputeSummary(joined).Home.Rates, stats.ComputeAnalytics(makeSeason(first, second)).Rates)
	})
}

func TestEveryCountOfAPlayerHasAsManyClips(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		match := drawMatch(t)
		setNo := rapid.IntRange(0, generatedSetCount).Draw(t, "setNo")
		for _, row := range stats.ComputeScoreSheet(match, setNo).Home.Players {
			for stat, expected := range (stats.Counts{
				stats.Kills: row.Kills, stats.AttackAttempts: row.AttackAttempts, stats.Aces: row.Aces, stats.Assists: row.Assists,
				stats.Digs: row.Digs, stats.ReceptionErrors: row.ReceptionErrors, stats.BlockSolos: row.BlockSolos,
			}) {
				filter := stats.Filter{Stats: []stats.Stat{stat}, Dimensions: stats.Dimensions{TeamSide: volleyball.Home, Player: row.Key}}
				assert.Len(t, stats.ListClips(match, setNo, filter), expected, stat)
			}
		}
	})
}

func TestEveryZoneHasAsManyClipsAsAttempts(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		match := drawMatch(t)
		kind := rapid.SampledFrom([]stats.HeatmapKind{stats.SetDistribution, stats.AttackEfficiency, stats.ServeMap}).Draw(t, "kind")
		for _, zone := range computeHomeHeatmap(match, kind).Match.Zones {
			filter := stats.Filter{Stats: kind.ListStats(), Dimensions: stats.Dimensions{TeamSide: volleyball.Home, Zone: zone.Zone}}
			assert.Len(t, stats.ListClips(match, 0, filter), zone.Attempts)
		}
	})
}

func TestPointsEarnedAndOpposingErrorsAddUpToTheScore(t *testing.T) {
	for _, discipline := range []volleyball.Discipline{volleyball.Indoor, volleyball.Beach} {
		match := statstest.SimulateMatch(discipline, 1)
		sheet := stats.ComputeScoreSheet(match, 0)
		home, away := sheet.Home.Totals, sheet.Away.Totals
		actual := home.Kills + home.Aces + home.BlockPoints + away.ServiceErrors + away.AttackErrors - away.AttacksBlocked
		for _, rally := range stats.DescribeRallies(match) {
			if *rally.Winner == volleyball.Home && *rally.Ending == stats.EndingHandlingError {
				actual++
			}
		}
		expected := 0
		for _, set := range match.Sets {
			expected += set.PointsHome
		}
		assert.Equal(t, expected, actual, discipline)
	}
}
