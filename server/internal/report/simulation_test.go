package report_test

import (
	"encoding/json"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/stat/distuv"

	"rallyline/server/internal/report"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

const simulatedPlayerCount = 1000

// simulatedPlayer draws matches from fixed skills.
type simulatedPlayer struct {
	random *rand.Rand
	// skill shifts the odds of every touch, and adds to an attack efficiency of 0.200.
	skill float64
	// attackBonus adds to the attack efficiency alone.
	attackBonus float64
	// formDeviation is the standard deviation of skill from match to match.
	formDeviation float64
}

func newSimulatedPlayer(seed int, formDeviation float64) *simulatedPlayer {
	random := rand.New(rand.NewPCG(uint64(seed), 7))
	return &simulatedPlayer{random: random, skill: 0.3*random.Float64() - 0.2, formDeviation: formDeviation}
}

func (p *simulatedPlayer) drawCount(mean float64) int {
	return int(distuv.Poisson{Lambda: mean, Src: p.random}.Rand())
}

func (p *simulatedPlayer) playMatch(attemptCount int) stats.Counts {
	skill := p.skill + p.formDeviation*p.random.NormFloat64()
	counts := stats.Counts{
		stats.Digs: p.drawCount(7 * (1 + skill)), stats.BlockAssists: p.drawCount(2 * (1 + skill)), stats.Assists: p.drawCount(2 * (1 + skill)),
	}
	addTouches := func(touchCount int, outcomes []stats.Stat, weights ...float64) {
		for index := range weights {
			weights[index] = max(0, weights[index])
		}
		distribution := distuv.NewCategorical(weights, p.random)
		for range touchCount {
			counts[outcomes[int(distribution.Rand())]]++
		}
	}
	attack := skill + p.attackBonus
	addTouches(attemptCount, []stats.Stat{stats.Kills, stats.AttacksInPlay, stats.AttackErrors}, 0.37+0.7*attack, 0.46-0.4*attack, 0.17-0.3*attack)
	addTouches(p.drawCount(12), []stats.Stat{stats.Aces, stats.ServesInPlay, stats.ServiceErrors}, 0.1+0.2*skill, 0.78, 0.12-0.2*skill)
	addTouches(p.drawCount(18), []stats.Stat{stats.ReceptionsRated0, stats.ReceptionsRated1, stats.ReceptionsRated2, stats.ReceptionsRated3},
		0.1-0.2*skill, 0.2-0.3*skill, 0.35, 0.35+0.5*skill)
	return counts
}

// playSeason returns minMatchCount to 20 matches, with 8 to 32 attacks a match on average.
func (p *simulatedPlayer) playSeason(minMatchCount int) []stats.Counts {
	meanAttemptCount := 8 + 24*p.random.Float64()
	matches := make([]stats.Counts, minMatchCount+p.random.IntN(21-minMatchCount))
	for index := range matches {
		matches[index] = p.playMatch(p.drawCount(meanAttemptCount))
	}
	return matches
}

// measureRate returns the share of simulated players for whom isClaimed holds.
func measureRate(t *testing.T, formDeviation float64, isClaimed func(*simulatedPlayer) bool) float64 {
	claimCount := 0
	for seed := range simulatedPlayerCount {
		if isClaimed(newSimulatedPlayer(seed, formDeviation)) {
			claimCount++
		}
	}
	t.Logf("%d of %d reports claim an improvement", claimCount, simulatedPlayerCount)
	return float64(claimCount) / simulatedPlayerCount
}

var formDeviations = map[string]float64{"constant form": 0, "varying form": 0.08}

// A match report tests the same trend as a season report that ends with that match, so these rates cover both.
func TestUnchangedSkillIsRarelyClaimedToChange(t *testing.T) {
	for name, formDeviation := range formDeviations {
		t.Run(name, func(t *testing.T) {
			assert.Less(t, measureRate(t, formDeviation, func(player *simulatedPlayer) bool {
				season := buildHitterSeason(player.playSeason(4)...)
				return findInsight(report.WriteSeasonReport(season), report.Improving).Title != ""
			}), 0.05)
		})
	}
}

func TestRiseOf200PointsOver150AttemptsIsUsuallyFound(t *testing.T) {
	const periodMatchCount, attemptCount = 6, 25
	for name, formDeviation := range formDeviations {
		t.Run(name, func(t *testing.T) {
			assert.Greater(t, measureRate(t, formDeviation, func(player *simulatedPlayer) bool {
				var matches []stats.Counts
				for _, attackBonus := range []float64{0, 0.2} {
					player.attackBonus = attackBonus
					for range periodMatchCount {
						matches = append(matches, player.playMatch(attemptCount))
					}
				}
				return findInsight(report.WriteSeasonReport(buildHitterSeason(matches...)), report.Improving).Title == "Hitting"
			}), 0.5)
		})
	}
}

func TestEveryReportIsWellFormed(t *testing.T) {
	positions := []volleyball.Position{"S", "OH", "OPP", "MB", "L", "DS", "other"}
	for seed := range 70 {
		season := buildSeason(positions[seed%len(positions)], newSimulatedPlayer(seed, 0.2).playSeason(1)...)
		for index := range season.Appearances {
			encoded, err := json.Marshal(report.WriteMatchReport(season, index))
			require.NoError(t, err)
			require.NotRegexp(t, `NaN|Inf|%!|""|  | "`, string(encoded), "seed %d, match %d", seed, index)
		}
	}
}
