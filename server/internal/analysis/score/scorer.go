package score

import (
	"cmp"
	"math"
	"slices"

	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/volleyball"
)

// Costs of aligning the scorer's points with the candidate rallies.
const (
	unscoredRallyCost = 5
	unfilmedPointCost = 6
	doubtfulRallyCost = 2.5
	lateTapCost       = 3
	earlyTapCost      = 4
	// untimedTapCost is that of every pair when the taps' times do not belong to this video, and only their order counts.
	untimedTapCost = 1.5
	// maxDisagreementCost is that of a point for the team that lost the rally according to the video.
	maxDisagreementCost = 3.5

	// tapToleranceMs allows for the error of the scorer's clock, and maxEarlyTapMs limits it.
	tapToleranceMs = 2000
	maxEarlyTapMs  = 15_000
	// maxReplayCount is the longest run of unscored rallies within a set that counts as replays, and not as an absent scorer.
	maxReplayCount = 2
)

// scoredPoint is a point of the scorer's. The zero value is no point.
type scoredPoint struct {
	winner team
	// isSetStart is nil when the scorer may have been absent just before the point.
	isSetStart *bool
}

// scoredRally is what the scorer says about one candidate rally.
type scoredRally struct {
	scoredPoint
	// unfilmedPoints come before the candidate and have no candidate of their own.
	unfilmedPoints []scoredPoint
	// isCovered says that the scorer kept score up to the candidate, so that no other point was played before it.
	isCovered bool
}

// aligner pairs the scorer's points with candidate rallies, in order.
type aligner struct {
	points  []volleyball.ScoredPoint
	rallies []evidence.Rally
	// unscored holds the rallies as decoded from the video alone.
	unscored []Rally
}

// alignScorer returns an entry for each candidate and one for the end of the video, and the cost of the alignment.
func alignScorer(input Input, unscored []Rally) ([]scoredRally, float64) {
	a := aligner{points: input.Scoreboard.Points, rallies: input.Rallies, unscored: unscored}
	rallyIndices, cost := a.findPairs(a.getTimedCost)
	winners := a.sortLateTaps(rallyIndices)
	if untimedIndices, untimedCost := a.findPairs(a.getUntimedCost); untimedCost < cost {
		rallyIndices, cost, winners = untimedIndices, untimedCost, a.listWinners()
	}

	scoring := make([]scoredRally, len(a.rallies)+1)
	nextIndex := 0
	for pointIndex, point := range a.points {
		scored := scoredPoint{winner: winners[pointIndex], isSetStart: new(point.PointsHome+point.PointsAway == 1)}
		index := rallyIndices[pointIndex]
		if index < 0 {
			index = a.findUnfilmedPosition(point, nextIndex, rallyIndices[pointIndex:])
		}
		// Fewer candidates than a set has points, before a set that the scorer kept to its end, are a warm-up.
		maxUnscoredCount := maxReplayCount
		if *scored.isSetStart && isScoredInFull(input, point.SetNo) {
			maxUnscoredCount = input.Format.SetTarget - 1
		} else if pointIndex == 0 {
			maxUnscoredCount = 0
		}
		if a.countRallies(nextIndex, index) <= maxUnscoredCount {
			markCovered(scoring[nextIndex : index+1])
		} else if !*scored.isSetStart || !isScoredInFull(input, point.SetNo) {
			scored.isSetStart = nil
		}

		if rallyIndices[pointIndex] < 0 {
			scoring[index].unfilmedPoints, nextIndex = append(scoring[index].unfilmedPoints, scored), index
			scoring[index].isCovered = false
		} else {
			scoring[index].scoredPoint, nextIndex = scored, index+1
		}
	}
	if input.Scoreboard.IsMatchComplete && a.countRallies(nextIndex, len(a.rallies)) < input.Format.DecidingSetTarget {
		markCovered(scoring[nextIndex:])
	}
	return scoring, cost
}

func isScoredInFull(input Input, setNo int) bool {
	sets := input.Scoreboard.Sets
	return setNo <= len(sets) && input.Format.IsSetComplete(setNo, sets[setNo-1].PointsHome, sets[setNo-1].PointsAway)
}

func markCovered(scoring []scoredRally) {
	for index := range scoring {
		scoring[index].isCovered = true
	}
}

// countRallies returns how many candidates from startIndex up to endIndex are rallies according to the video.
func (a *aligner) countRallies(startIndex, endIndex int) int {
	count := 0
	for _, rally := range a.unscored[startIndex:endIndex] {
		if rally.IsRally {
			count++
		}
	}
	return count
}

// findUnfilmedPosition returns the index, from minIndex on, of the candidate before which point belongs. laterIndices
// holds the candidates of the later points.
func (a *aligner) findUnfilmedPosition(point volleyball.ScoredPoint, minIndex int, laterIndices []int) int {
	index := minIndex
	for index < len(a.rallies) && a.rallies[index].EndMs < point.TsMs && !slices.Contains(laterIndices, index) {
		index++
	}
	return index
}

// findPairs returns the index of each point's candidate, or -1, in the alignment of least cost. Candidates before the
// first point and after the last one are free to stay unpaired.
func (a *aligner) findPairs(getPairCost func(pointIndex, rallyIndex int) float64) ([]int, float64) {
	// cell is the best alignment of a number of points and candidates, and how many of each its last move consumed.
	type cell struct {
		cost                 float64
		pointStep, rallyStep int
	}
	table := make([][]cell, len(a.points)+1)
	table[0] = make([]cell, len(a.rallies)+1)
	for pointIndex := range a.points {
		previous, row := table[pointIndex], make([]cell, len(a.rallies)+1)
		for rallyCount := range row {
			best := cell{cost: previous[rallyCount].cost + unfilmedPointCost, pointStep: 1}
			if rallyIndex := rallyCount - 1; rallyIndex >= 0 {
				pairCost, skipCost := previous[rallyIndex].cost+getPairCost(pointIndex, rallyIndex), row[rallyIndex].cost
				if !a.unscored[rallyIndex].IsRally {
					pairCost += doubtfulRallyCost
				} else if pointIndex < len(a.points)-1 {
					skipCost += unscoredRallyCost
				}
				if pairCost < best.cost {
					best = cell{cost: pairCost, pointStep: 1, rallyStep: 1}
				}
				if skipCost <= best.cost {
					best = cell{cost: skipCost, rallyStep: 1}
				}
			}
			row[rallyCount] = best
		}
		table[pointIndex+1] = row
	}

	rallyIndices := slices.Repeat([]int{-1}, len(a.points))
	for pointCount, rallyCount := len(a.points), len(a.rallies); pointCount > 0; {
		move := table[pointCount][rallyCount]
		pointCount, rallyCount = pointCount-move.pointStep, rallyCount-move.rallyStep
		if move.pointStep == 1 && move.rallyStep == 1 {
			rallyIndices[pointCount] = rallyCount
		}
	}
	return rallyIndices, table[len(a.points)][len(a.rallies)].cost
}

// isLate reports whether another rally had started when the scorer tapped.
func (a *aligner) isLate(pointIndex, rallyIndex int) bool {
	for index := rallyIndex + 1; index < len(a.rallies); index++ {
		if a.unscored[index].IsRally {
			return a.points[pointIndex].TsMs > a.rallies[index].StartMs+tapToleranceMs
		}
	}
	return false
}

func (a *aligner) getTimedCost(pointIndex, rallyIndex int) float64 {
	delayMs := float64(a.points[pointIndex].TsMs - a.rallies[rallyIndex].EndMs)
	switch {
	case delayMs < -maxEarlyTapMs:
		return math.Inf(1)
	case delayMs < -tapToleranceMs:
		return earlyTapCost + a.getDisagreementCost(pointIndex, rallyIndex)
	case a.isLate(pointIndex, rallyIndex):
		// A scorer who catches up taps the points in any order, so a disagreement says little.
		return lateTapCost + min(delayMs/60_000, 1) + min(a.getDisagreementCost(pointIndex, rallyIndex), 1)
	default:
		return min(math.Abs(delayMs)/8000, 2) + a.getDisagreementCost(pointIndex, rallyIndex)
	}
}

func (a *aligner) getUntimedCost(pointIndex, rallyIndex int) float64 {
	return untimedTapCost + a.getDisagreementCost(pointIndex, rallyIndex)
}

func (a *aligner) getDisagreementCost(pointIndex, rallyIndex int) float64 {
	homeLogOdds := toLogOdds(a.unscored[rallyIndex].HomeWinProbability, maxDisagreementCost)
	return getChoiceCost(float64(toTeam(&a.points[pointIndex].Winner)) * homeLogOdds)
}

func (a *aligner) listWinners() []team {
	winners := make([]team, len(a.points))
	for index, point := range a.points {
		winners[index] = toTeam(&point.Winner)
	}
	return winners
}

// sortLateTaps returns each point's winner. Within a run of late taps and the tap that ends it, the home team's points go
// to the rallies that it most probably won.
func (a *aligner) sortLateTaps(rallyIndices []int) []team {
	winners := a.listWinners()
	var run []int
	for pointIndex, rallyIndex := range rallyIndices {
		if rallyIndex < 0 {
			continue
		}
		run = append(run, pointIndex)
		isSetOpen := pointIndex+1 < len(a.points) && a.points[pointIndex+1].SetNo == a.points[pointIndex].SetNo
		if isSetOpen && a.isLate(pointIndex, rallyIndex) {
			continue
		}
		var runWinners []team
		for _, index := range run {
			runWinners = append(runWinners, winners[index])
		}
		slices.Sort(runWinners)
		slices.SortStableFunc(run, func(first, second int) int {
			return cmp.Compare(a.unscored[rallyIndices[first]].HomeWinProbability, a.unscored[rallyIndices[second]].HomeWinProbability)
		})
		for rank, index := range run {
			winners[index] = runWinners[rank]
		}
		run = nil
	}
	return winners
}
