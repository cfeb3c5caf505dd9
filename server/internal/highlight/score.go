package highlight

import (
	"math"

	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

// routineValue is the value of a touch that only kept the ball in play.
const routineValue = 0.1

// valuesByStat gives a touch its value from the best statistic that counts it.
var valuesByStat = map[stats.Stat]float64{
	stats.BlockPoints:      1.15,
	stats.Aces:             1.05,
	stats.Kills:            1,
	stats.Digs:             0.6,
	stats.Assists:          0.5,
	stats.ReceptionsRated3: 0.35,
}

// Each weight is the largest fraction by which a quality raises a touch's value.
const (
	lengthWeight    = 0.8
	speedWeight     = 0.4
	pressureWeight  = 0.6
	setPointWeight  = 0.6
	lastPointWeight = 1.0
)

// Each factor lowers the value of a touch that may disappoint.
const (
	lostRallyFactor = 0.6
	videoGapFactor  = 0.5
	flaggedFactor   = 0.4
)

const (
	shortRallyMs, longRallyMs  = 5000, 20000
	slowSpeedKmh, fastSpeedKmh = 35, 80
	// shortestSetTarget stands in for the final score of a set that the video leaves early.
	shortestSetTarget = 15
)

// mapActionValues returns the value of every touch that a statistic in valuesByStat counts.
func mapActionValues(rallies []volleyball.Rally) map[*volleyball.Action]float64 {
	values := map[*volleyball.Action]float64{}
	for _, credit := range stats.ListCredits(rallies) {
		if value, hasValue := valuesByStat[credit.Stat]; hasValue {
			values[credit.Action] = max(values[credit.Action], value)
		}
	}
	return values
}

// computeScore weighs the value of a moment's touch by its circumstances.
func computeScore(moment Moment, value float64, sets []volleyball.SetScore) float64 {
	rally, action := moment.Rally, moment.Action
	weight := 1 + lengthWeight*normalize(float64(rally.EndMs-rally.StartMs), shortRallyMs, longRallyMs) + computePressure(rally, sets)
	if action.SpeedKmh != nil {
		weight += speedWeight * normalize(*action.SpeedKmh, slowSpeedKmh, fastSpeedKmh)
	}
	if !isWon(rally) {
		weight *= lostRallyFactor
	}
	if rally.HasGap {
		weight *= videoGapFactor
	}
	if action.IsFlagged() {
		weight *= flaggedFactor
	}
	return value * weight
}

// computePressure is highest late in a close set, and for the points that win a set and the match.
func computePressure(rally *volleyball.Rally, sets []volleyball.SetScore) float64 {
	var set volleyball.SetScore
	for _, candidate := range sets {
		if candidate.SetNo == rally.SetNo {
			set = candidate
		}
	}
	finalPoints := float64(max(shortestSetTarget, set.PointsHome, set.PointsAway))
	lateness := normalize(float64(max(rally.PointsHome, rally.PointsAway)), finalPoints/2, finalPoints)
	closeness := 1 - normalize(math.Abs(float64(rally.PointsHome-rally.PointsAway)), 2, 7)
	pressure := pressureWeight * lateness * closeness

	if isWon(rally) && set.Winner != nil && rally.PointsHome == set.PointsHome && rally.PointsAway == set.PointsAway {
		pressure += setPointWeight
		if set.SetNo == sets[len(sets)-1].SetNo {
			pressure += lastPointWeight
		}
	}
	return pressure
}

func isWon(rally *volleyball.Rally) bool {
	return rally.Winner != nil && *rally.Winner == volleyball.Home
}

// normalize maps low to 0 and high to 1, and clamps the result to that range.
func normalize(value, low, high float64) float64 { return min(1, max(0, (value-low)/(high-low))) }
