package stats_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rallyline/server/internal/stats"
)

func computeProfile(matches ...stats.Counts) stats.Profile {
	season := &stats.PlayerSeason{}
	for _, counts := range matches {
		appearance := stats.Appearance{Match: stats.MatchTotals{MatchID: uuid.New()}}
		for stat, count := range counts {
			appearance.Own = append(appearance.Own, stats.Cell{Key: stats.Key{Stat: stat}, Count: count})
		}
		season.Appearances = append(season.Appearances, appearance)
	}
	return stats.ComputeProfile(season)
}

func TestProfileRatesComeFromSummedCounts(t *testing.T) {
	profile := computeProfile(stats.Counts{stats.Digs: 9, stats.PlayerSets: 1}, stats.Counts{stats.Digs: 3, stats.PlayerSets: 3})

	assert.Equal(t, new(3.0), profile.Totals.DigsPerSet)
}

func TestProfileCountsABlockAssistAsOneBlock(t *testing.T) {
	assert.Equal(t, 3, computeProfile(stats.Counts{stats.BlockSolos: 1, stats.BlockAssists: 2}).Totals.Blocks)
}

func TestLatestMatchWinsATiedPersonalBest(t *testing.T) {
	profile := computeProfile(stats.Counts{stats.Aces: 3}, stats.Counts{stats.Aces: 3}, stats.Counts{stats.Aces: 2})

	assert.Equal(t, []stats.PersonalBest{{Field: "aces", MatchID: profile.Matches[1].MatchID}}, profile.Bests)
}

func TestBestEfficiencyNeedsTenAttempts(t *testing.T) {
	profile := computeProfile(stats.Counts{stats.Kills: 4, stats.AttackAttempts: 10}, stats.Counts{stats.Kills: 9, stats.AttackAttempts: 9})

	assert.Contains(t, profile.Bests, stats.PersonalBest{Field: "attackEfficiency", MatchID: profile.Matches[0].MatchID})
}
