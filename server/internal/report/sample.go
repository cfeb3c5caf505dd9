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
func (m *metric) measurePlayer(appearances ...stats.Appearance) (measured sample) {
	for _, appearance := range appearances {
		m.addTally(&measured, appearance.Own, stats.PlayerSets)
	}
	return measured
}

// measureEveryone returns the sample of both teams in appearances. For a per-set metric, its mean is a whole team's.
func (m *metric) measureEveryone(appearances ...stats.Appearance) (measured sample) {
	for _, appearance := range appearances {
		m.addTally(&measured, appearance.Everyone, stats.TeamSets)
	}
	return measured
}

// addTally adds the observations in tally to measured. setStat counts the observations of a per-set metric.
func (m *metric) addTally(measured *sample, tally stats.Tally, setStat stats.Stat) {
	for index := range tally {
		cell := &tally[index]
		count, isScored := float64(cell.Count), m.isScored(&cell.Key)
		if isScored {
			score := m.scores[cell.Stat]
			measured.sum += count * score
			measured.sumOfSquares += count * score * score
		}
		if m.isPerSet && cell.Stat == setStat || !m.isPerSet && isScored {
			measured.size += count
		}
	}
}

func (m *metric) isScored(key *stats.Key) bool {
	_, hasScore := m.scores[key.Stat]
	return hasScore && (m.direction == "" || key.Direction == m.direction)
}

// selectOwnCells returns the player's cells that the metric scores.
func (m *metric) selectOwnCells(appearances []stats.Appearance) (cells stats.Tally) {
	for _, appearance := range appearances {
		for _, cell := range appearance.Own {
			if m.isScored(&cell.Key) {
				cells = append(cells, cell)
			}
		}
	}
	return cells
}

// computeVariance returns the variance of one observation. A count per set is taken as Poisson.
func (m *metric) computeVariance(measured sample) float64 {
	mean := measured.computeMean()
	if m.isPerSet {
		return mean
	}
	return measured.sumOfSquares/measured.size - mean*mean
}
