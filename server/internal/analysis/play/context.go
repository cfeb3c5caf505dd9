package play

import (
	"math"

	"rallyline/server/internal/analysis/balltrack"
)

// matchContext holds the log-likelihood ratios that separate a match from a warm-up or a drill, at one time.
type matchContext struct {
	// formationScore is negative when too few players are on the court.
	formationScore float64
	// otherBallScore is negative when further balls fly above the court.
	otherBallScore float64
}

// getStartScore applies once to a rally, and getTouchScore to each of its touches, so that a long drill gains nothing.
func (c matchContext) getStartScore() float64 { return c.formationScore + c.otherBallScore }
func (c matchContext) getTouchScore() float64 { return c.formationScore/4 + c.otherBallScore }

func (s *scene) getMatchContext(time float64) matchContext {
	return matchContext{s.scoreFormation(time), s.scoreOtherBalls(time)}
}

// countPlayers returns the number of players in or just outside each half, at the moment near time that shows the most.
func (s *scene) countPlayers(time float64) (counts [len(halves)]int) {
	const margin = 1
	calibration := s.getCalibration(time)
	for _, offset := range [...]float64{-1, 0, 1} {
		var momentCounts [len(halves)]int
		for player := range s.iteratePlayers(time + offset) {
			if calibration == nil || calibration.Court.GetDistanceOutside(player.Position) < margin {
				momentCounts[getHalfIndex(player.track.Half)]++
			}
		}
		counts = [...]int{max(counts[0], momentCounts[0]), max(counts[1], momentCounts[1])}
	}
	return counts
}

// scoreFormation is 0 for a video with no tracks. It tolerates hidden players, and teams that play short-handed.
func (s *scene) scoreFormation(time float64) float64 {
	const minPlayerRatio, scorePerRatio, emptyHalfScore = 0.5, 10, -2
	if len(s.tracksBySecond) == 0 {
		return 0
	}
	counts := s.countPlayers(time)
	ratio := float64(counts[0]+counts[1]) / float64(2*s.discipline.PlayerCount())
	score := -scorePerRatio * max(minPlayerRatio-ratio, 0)
	if min(counts[0], counts[1]) == 0 {
		score += emptyHalfScore
	}
	return score
}

// scoreOtherBalls tolerates a second ball that is in the air for a short part of the surrounding time.
func (s *scene) scoreOtherBalls(time float64) float64 {
	const radiusSeconds, toleratedRatio, scorePerRatio, minScore = 4, 0.2, 10, -5
	pointCount := 0
	for second := int(time) - radiusSeconds; second <= int(time)+radiusSeconds; second++ {
		pointCount += s.otherBallCounts[second]
	}
	ratio := float64(pointCount) * balltrack.FrameInterval / (2*radiusSeconds + 1)
	return math.Max(-scorePerRatio*max(ratio-toleratedRatio, 0), minScore)
}

// countOtherBalls returns, by second of real time, the number of points of highArcs that are not in chain.
func countOtherBalls(highArcs []*balltrack.Arc, chain []balltrack.ChainArc) map[int]int {
	points := map[*balltrack.Point]bool{}
	for _, arc := range highArcs {
		for _, point := range arc.Points {
			points[point] = true
		}
	}
	for _, arc := range chain {
		for _, point := range arc.Points {
			delete(points, point)
		}
	}
	counts := map[int]int{}
	for point := range points {
		counts[int(point.Time())]++
	}
	return counts
}
