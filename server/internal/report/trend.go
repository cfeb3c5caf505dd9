package report

import (
	"math"

	"gonum.org/v1/gonum/stat/distuv"

	"rallyline/server/internal/stats"
)

const (
	// Each period of a trend needs this many matches, and this many touches or sets.
	minPeriodMatchCount = 2
	minPeriodTouchCount = 20
	minPeriodSetCount   = 6
	// maxRecentMatchCount bounds the list of matches in a request for clips.
	maxRecentMatchCount = 30
	// The dispersion starts at priorDispersion, with the weight of priorDegreesOfFreedom matches.
	priorDispersion       = 1.2
	priorDegreesOfFreedom = 8
)

// trend compares one skill in a player's recent matches with their earlier ones.
type trend struct {
	*metric
	earlier, recent []stats.Appearance
	// pValue is the probability of so large a rise if the skill had not changed.
	pValue float64
}

// findImprovement returns the most significant rise, or nil. isTested is false when no skill had enough data.
func findImprovement(skills []*metric, appearances []stats.Appearance) (improvement *trend, isTested bool) {
	for _, skill := range skills {
		if skill.significanceLevel == 0 {
			continue
		}
		tested := skill.testTrend(appearances)
		if tested == nil {
			continue
		}
		isTested = true
		if tested.pValue < skill.significanceLevel && (improvement == nil || tested.pValue < improvement.pValue) {
			improvement = tested
		}
	}
	return improvement, isTested
}

// testTrend runs a one-sided z-test between the two periods of appearances. It returns nil when either is too small.
func (m *metric) testTrend(appearances []stats.Appearance) *trend {
	samples := make([]sample, len(appearances))
	for index, appearance := range appearances {
		samples[index] = m.measurePlayer(appearance)
	}
	splitIndex := findSplitIndex(samples)
	earlier, recent := newPeriod(samples[:splitIndex]), newPeriod(samples[splitIndex:])
	if !m.isTestable(earlier) || !m.isTestable(recent) {
		return nil
	}

	tested := &trend{metric: m, earlier: appearances[:splitIndex], recent: appearances[splitIndex:], pValue: 1}
	if variance := m.computeVariance(newPeriod(samples).total); variance > 0 {
		variance *= estimateDispersion(variance, earlier, recent)
		standardError := math.Sqrt(variance * (1/earlier.total.size + 1/recent.total.size))
		tested.pValue = distuv.UnitNormal.Survival((recent.total.computeMean() - earlier.total.computeMean()) / standardError)
	}
	return tested
}

func (m *metric) isTestable(candidate period) bool {
	minSize := minPeriodTouchCount
	if m.isPerSet {
		minSize = minPeriodSetCount
	}
	return len(candidate.matches) >= minPeriodMatchCount && candidate.total.size >= float64(minSize)
}

// findSplitIndex returns the boundary that divides the observations most evenly. It reads no score, since searching for
// the largest rise would find one in noise.
func findSplitIndex(samples []sample) int {
	halfSize := newPeriod(samples).total.size / 2
	index, earlierSize := 0, 0.0
	for index < len(samples) && earlierSize+samples[index].size/2 <= halfSize {
		earlierSize += samples[index].size
		index++
	}
	return max(index, len(samples)-maxRecentMatchCount)
}

// period is the samples of consecutive matches, without the empty ones.
type period struct {
	matches []sample
	total   sample
}

func newPeriod(samples []sample) period {
	var result period
	for _, match := range samples {
		if match.size > 0 {
			result.matches = append(result.matches, match)
			result.total.size += match.size
			result.total.sum += match.sum
			result.total.sumOfSquares += match.sumOfSquares
		}
	}
	return result
}

// estimateDispersion returns the factor, at least 1, by which matches within a period vary more than independent
// observations of that variance would. Opponents and daily form cause the excess, which is no change of skill.
func estimateDispersion(variance float64, periods ...period) float64 {
	chiSquare, degreesOfFreedom := priorDispersion*priorDegreesOfFreedom, priorDegreesOfFreedom
	for _, current := range periods {
		for _, match := range current.matches {
			deviation := match.computeMean() - current.total.computeMean()
			chiSquare += match.size * deviation * deviation / variance
		}
		degreesOfFreedom += len(current.matches) - 1
	}
	return max(1, chiSquare/float64(degreesOfFreedom))
}
