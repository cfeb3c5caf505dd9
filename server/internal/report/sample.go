package report

import "rallyline/server/internal/stats"

// sample sums the scores of a metric's observations, which are touches or sets.
type sample struct{ size, sum, sumOfSquares float64 }

func (s sample) computeMean() float64 { return s.sum / s.size }

// shrinkMean returns the mean after adding priorSize observations of priorMean, so that a small sample stays near it.
func (s sample) shrinkMean(priorMean, priorSize float64) float64 {
	return (s.sum + priorSize*priorMean) / (s.size + priorSize)
}

// measurePlayer returns the player's sample in appearances.
func (m *metric) measurePlayer(appearances ...stats.Appearance) sample {
	return m.measureCounts(m.selectCells(appearances, getOwnTally).SumCounts(), stats.PlayerSets)
}

// measureEveryone returns the sample of both teams in appearances. For a per-set metric, its mean is a whole team's.
func (m *metric) measureEveryone(appearances ...stats.Appearance) sample {
	return m.measureCounts(m.selectCells(appearances, getEveryoneTally).SumCounts(), stats.TeamSets)
}

func (m *metric) measureCounts(counts stats.Counts, setStat stats.Stat) sample {
	var measured sample
	for stat, score := range m.scores {
		count := float64(counts[stat])
		measured.size += count
		measured.sum += count * score
		measured.sumOfSquares += count * score * score
	}
	if m.isPerSet {
		measured.size = float64(counts[setStat])
	}
	return measured
}

// computeVariance returns the variance of one observation. A count per set is taken as Poisson.
func (m *metric) computeVariance(measured sample) float64 {
	mean := measured.computeMean()
	if m.isPerSet {
		return mean
	}
	return measured.sumOfSquares/measured.size - mean*mean
}

func (m *metric) selectCells(appearances []stats.Appearance, getTally func(stats.Appearance) stats.Tally) stats.Tally {
	var cells stats.Tally
	for _, appearance := range appearances {
		for _, cell := range getTally(appearance) {
			if m.readsCell(cell.Key) {
				cells = append(cells, cell)
			}
		}
	}
	return cells
}

func (m *metric) readsCell(key stats.Key) bool {
	if key.Stat == stats.PlayerSets || key.Stat == stats.TeamSets {
		return m.isPerSet
	}
	_, isScored := m.scores[key.Stat]
	return isScored && (m.direction == "" || key.Direction == m.direction)
}

func getOwnTally(appearance stats.Appearance) stats.Tally { return appearance.Own }

func getEveryoneTally(appearance stats.Appearance) stats.Tally { return appearance.Everyone }
