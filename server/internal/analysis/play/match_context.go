package play

import (
	"math"
	"slices"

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
func (c matchContext) getTouchScore() float64 { return c.formationScore/2 + c.otherBallScore }

func (s *scene) getMatchContext(time float64) matchContext {
	return matchContext{s.scoreFormation(time), s.scoreOtherBalls(time)}
}

// countPlayers returns the number of players inside each half, at the moment near time that shows the most.
func (s *scene) countPlayers(time float64) (counts [len(halves)]int) {
	calibration := s.getCalibration(time)
	for _, offset := range [...]float64{-1, 0, 1} {
		var momentCounts [len(halves)]int
		for player := range s.iteratePlayers(time + offset) {
			// The margin keeps a line of servers behind the end line from counting as a team in position.
			const endLineMargin = 1
			if calibration == nil || math.Abs(player.Position.Y) < calibration.Court.HalfLength-endLineMargin &&
				math.Abs(player.Position.X) < calibration.Court.HalfWidth {
				momentCounts[getHalfIndex(player.track.Half)]++
			}
		}
		counts = [...]int{max(counts[0], momentCounts[0]), max(counts[1], momentCounts[1])}
	}
	return counts
}

// measureTeamSizes returns how many players this camera sees in each half when a team is on court.
func (s *scene) measureTeamSizes() (sizes [len(halves)]int) {
	const sampleCount = 100
	var counts [len(halves)][]int
	for sampleIndex := range sampleCount {
		for halfIndex, count := range s.countPlayers(s.recording.Duration() * float64(sampleIndex) / sampleCount) {
			counts[halfIndex] = append(counts[halfIndex], count)
		}
	}
	for halfIndex := range sizes {
		slices.Sort(counts[halfIndex])
		sizes[halfIndex] = min(counts[halfIndex][sampleCount*3/4], s.discipline.PlayerCount())
	}
	return sizes
}

// scoreFormation is 0 for a video with no tracks. It tolerates hidden players, and teams that play short-handed.
func (s *scene) scoreFormation(time float64) float64 {
	const minPlayerRatio, scorePerRatio = 0.5, 14
	if len(s.tracksBySecond) == 0 {
		return 0
	}
	counts := s.countPlayers(time)
	ratio := float64(counts[0]+counts[1]) / float64(2*s.discipline.PlayerCount())
	for halfIndex, count := range counts {
		if size := s.teamSizes[halfIndex]; size > 0 {
			ratio = min(ratio, float64(count)/float64(size))
		}
	}
	return -scorePerRatio * max(minPlayerRatio-ratio, 0)
}

// scoreOtherBalls tolerates a second ball that is in the air for a short part of the surrounding time.
func (s *scene) scoreOtherBalls(time float64) float64 {
	const radiusSeconds, toleratedRatio, scorePerRatio, minScore = 4, 0.2, 10, -5
	pointCount := 0
	for second := int(time) - radiusSeconds; second <= int(time)+radiusSeconds; second++ {
		pointCount += s.otherBallCounts[second]
	}
	ratio := float64(pointCount) * balltrack.FrameInterval / (2*radiusSeconds + 1)
	return max(-scorePerRatio*max(ratio-toleratedRatio, 0), minScore)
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
