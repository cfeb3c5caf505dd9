package score

import (
	"math"
	"slices"

	"gonum.org/v1/gonum/stat/distuv"

	"rallyline/server/internal/analysis/evidence"
)

// The densities are per unit of the natural logarithm of a pause. In scouted matches about one pause in seven holds a
// substitution or a timeout.
const (
	regularPauseShare = 0.85
	longPauseDensity  = 0.1
	shortPauseDensity = 0.01

	minPauseDeviation = 0.22
	// minPauseCount is the number of pauses from which a match's rhythm can be learned.
	minPauseCount = 8
)

// timing judges the pauses between rallies against the rhythm of the match itself, so it also suits video from which
// downtime was cut.
type timing struct {
	// pausesBefore and pausesAfter hold the real seconds from each candidate to the nearest probable rally, or 0 when
	// there is none or the rhythm is unknown.
	pausesBefore, pausesAfter []float64
	// regular and doubled are the distributions of the logarithm of a pause that holds no rally and one rally.
	regular, doubled distuv.Normal
}

// newTiming learns the rhythm from the confident candidates, then again from those that are probable in that rhythm.
func newTiming(rallies []evidence.Rally) *timing {
	first := fitTiming(rallies, func(index int) bool { return rallies[index].Confidence >= 0.5 })
	return fitTiming(rallies, func(index int) bool { return first.getRallyLogOdds(index, &rallies[index]) >= 0 })
}

func fitTiming(rallies []evidence.Rally, isProbable func(index int) bool) *timing {
	t := &timing{pausesBefore: make([]float64, len(rallies)), pausesAfter: make([]float64, len(rallies))}
	getPause := func(first, second int) float64 {
		pauseMs := rallies[second].StartMs + rallies[second].OmittedMs - rallies[first].EndMs - rallies[first].OmittedMs
		return max(float64(pauseMs)/1000, 0.1)
	}
	var probable []int
	var logPauses, durations []float64
	for index, rally := range rallies {
		if isProbable(index) || rally.Constraint.IsRally {
			if len(probable) > 0 {
				logPauses = append(logPauses, math.Log(getPause(probable[len(probable)-1], index)))
			}
			probable, durations = append(probable, index), append(durations, getDuration(&rally))
		}
	}
	if len(logPauses) < minPauseCount {
		return t
	}

	// The lower half of the pauses is free of interruptions; 16% of a normal distribution lies one deviation below its median.
	median := findQuantile(logPauses, 0.5)
	t.regular = distuv.Normal{Mu: median, Sigma: max(median-findQuantile(logPauses, 0.16), minPauseDeviation)}
	t.doubled = distuv.Normal{Mu: math.Log(2*math.Exp(median) + findQuantile(durations, 0.25)), Sigma: t.regular.Sigma}
	for index := range rallies {
		position, isListed := slices.BinarySearch(probable, index)
		if position > 0 {
			t.pausesBefore[index] = getPause(probable[position-1], index)
		}
		if isListed {
			position++
		}
		if position < len(probable) {
			t.pausesAfter[index] = getPause(index, probable[position])
		}
	}
	return t
}

// isKnown reports whether the video has enough rallies to show a rhythm.
func (t *timing) isKnown() bool { return t.regular.Sigma > 0 }

func getDuration(rally *evidence.Rally) float64 { return float64(rally.EndMs-rally.StartMs) / 1000 }

func findQuantile(values []float64, fraction float64) float64 {
	return slices.Sorted(slices.Values(values))[int(fraction*float64(len(values)))]
}

func getDensity(typical distuv.Normal, pause float64) float64 {
	outlierDensity := shortPauseDensity
	if math.Log(pause) > typical.Mu {
		outlierDensity = longPauseDensity
	}
	return regularPauseShare*typical.Prob(math.Log(pause)) + outlierDensity
}

// getRallyLogOdds returns the log odds that rally, the candidate at index, is a rally.
func (t *timing) getRallyLogOdds(index int, rally *evidence.Rally) float64 {
	return clampMagnitude(toLogOdds(rally.Confidence, maxServeLogOdds)+t.getRhythmLogOdds(index, getDuration(rally)), maxRallyLogOdds)
}

// getRhythmLogOdds returns how much better the rhythm fits with the candidate at index than without it.
func (t *timing) getRhythmLogOdds(index int, duration float64) float64 {
	// falsePauseDensity is the density of the pause before a false rally, which can lie anywhere.
	const falsePauseDensity, maxLogOdds = 0.4, 3.5
	before, after := t.pausesBefore[index], t.pausesAfter[index]
	if before == 0 && after == 0 {
		return 0
	}
	if before == 0 || after == 0 {
		return clampMagnitude(math.Log(getDensity(t.regular, before+after)/falsePauseDensity), maxLogOdds)
	}
	ratio := getDensity(t.regular, before) * getDensity(t.regular, after) /
		(getDensity(t.regular, before+duration+after) * falsePauseDensity)
	return clampMagnitude(math.Log(ratio), maxLogOdds)
}

// getMissLogOdds returns how much better the pause before the candidate at index fits one missed rally than none.
func (t *timing) getMissLogOdds(index int) float64 {
	if t.pausesBefore[index] == 0 {
		return 0
	}
	return math.Log(getDensity(t.doubled, t.pausesBefore[index]) / getDensity(t.regular, t.pausesBefore[index]))
}

func (t *timing) isRegular(pause float64) bool {
	return math.Abs(math.Log(pause)-t.regular.Mu) < 2.5*t.regular.Sigma
}

// isBreak reports whether pause is long enough for a timeout or a set interval.
func (t *timing) isBreak(pause float64) bool {
	return pause > 0 && math.Log(pause) > t.regular.Mu+3.5*t.regular.Sigma
}

func clampMagnitude(value, limit float64) float64 { return min(max(value, -limit), limit) }
