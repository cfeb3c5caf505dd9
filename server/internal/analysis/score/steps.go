package score

import (
	"math"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/volleyball"
)

// Costs are negative natural logarithms of probabilities: 2.3 is one in 10, and 4.6 one in 100.
const (
	// The limits bound the trust in one piece of evidence.
	maxServeLogOdds   = 4.6
	maxLandingLogOdds = 2.3
	maxRallyLogOdds   = 6.5

	// missedPointCost is that of a point for a given team in a rally that was not detected.
	missedPointCost    = 5.3
	maxMissedPointCost = 9
	// practiceCost is that of discarding, before the first point of a set, a candidate that a break follows, or a
	// lone serve out of rhythm.
	practiceCost = 1.5
	// earlyBreakCost is that of a timeout before earlyPointCount points have been played.
	earlyBreakCost  = 3.5
	earlyPointCount = 5

	// unscheduledChangeCost is that of a change of ends that the rules do not call for, or of omitting one.
	unscheduledChangeCost = 6
	keptEndsCost          = 2.3

	// partialSetCost is that of a video that starts or ends at a given score within a set.
	partialSetCost = 5.5
	// irregularSetCost is that of a later set that ends before the format says so.
	irregularSetCost = 9
	// extraPointCost is that of each point after the format says that the set has ended.
	extraPointCost = 6
	// noIntervalCost is that of a set that follows the previous one with no break, as when each set is its own file.
	noIntervalCost = 4
	// unfinishedMatchCost is that of a video that ends between sets, and extraSetCost that of a set after the match.
	unfinishedMatchCost = 1.5
	extraSetCost        = 3

	// overrideScorerCost is that of each contradiction of the scorer, which only a coach's correction can outweigh.
	overrideScorerCost = 18
	// finalScoreCost is that of each point by which a set differs from the final score that a coach has stated.
	finalScoreCost = 19
)

// getChoiceCost returns the cost of choosing an alternative that has logOdds, relative to the likelier alternative.
func getChoiceCost(logOdds float64) float64 { return max(-logOdds, 0) }

func toLogOdds(probability, limit float64) float64 {
	return clampMagnitude(math.Log(probability)-math.Log(max(1-probability, 0)), limit)
}

// getHalfCost returns the cost of choosing half, given the log odds of camera.NearHalf.
func getHalfCost(half camera.Half, nearLogOdds float64) float64 {
	return getChoiceCost(-float64(half) * nearLogOdds)
}

func (d *decoder) getFinalScore(current state) (volleyball.SetScore, bool) {
	final, isStated := d.FinalScores[int(current.setNo)]
	return final, isStated
}

func (d *decoder) isSetComplete(current state) bool {
	if final, isStated := d.getFinalScore(current); isStated {
		return int(current.pointsHome) >= final.PointsHome && int(current.pointsAway) >= final.PointsAway
	}
	return d.Format.IsSetComplete(int(current.setNo), int(current.pointsHome), int(current.pointsAway))
}

func (d *decoder) isMatchComplete(current state) bool {
	return d.Format.IsMatchComplete(int(current.setsHome), int(current.setsAway))
}

// addPoint returns the state after winner's point, and the cost of a point at current under the rules.
func (d *decoder) addPoint(current state, winner team, isScored bool) (state, float64) {
	next := current
	next.server = winner
	winnerPoints, loserPoints := &next.pointsHome, &next.pointsAway
	if winner == away {
		winnerPoints, loserPoints = loserPoints, winnerPoints
	}
	*winnerPoints = min(*winnerPoints, math.MaxUint8-1) + 1
	if d.Format.IsChangeOfEnds(d.Discipline, int(next.setNo), int(*winnerPoints), int(*loserPoints)) {
		next = next.changeEnds()
	}

	switch final, isStated := d.getFinalScore(current); {
	case isStated && (winner == home && int(next.pointsHome) > final.PointsHome || winner == away && int(next.pointsAway) > final.PointsAway):
		return next, finalScoreCost
	case isStated || isScored:
		return next, 0
	case d.isSetComplete(current):
		return next, extraPointCost
	case current.getPointCount() == 0 && d.isMatchComplete(current):
		return next, extraSetCost
	default:
		return next, 0
	}
}

// startMatch chooses the ends, and the set in which the video starts among those with a stated final score.
func (d *decoder) startMatch(current state, emit emitFunc) {
	const tieBreakCost = 0.01
	for cost := 0.0; ; cost = partialSetCost {
		emit(current, event{}, cost)
		emit(current.changeEnds(), event{}, cost+tieBreakCost)
		final, isStated := d.getFinalScore(current)
		current = current.openNextSet(toTeam(final.Winner))
		if _, isNextStated := d.getFinalScore(current); !isStated || !isNextStated {
			return
		}
	}
}

// newRallyStep decides whether the candidate at index is a rally, and who served and won it.
func (d *decoder) newRallyStep(index int) step {
	rally, scored := &d.Rallies[index], d.scoring[index]
	serveLogOdds := toLogOdds(rally.NearServeProbability, maxServeLogOdds)
	landingLogOdds := toLogOdds(rally.NearWinProbability, maxLandingLogOdds)
	rallyLogOdds := d.timing.getRallyLogOdds(index, rally)
	pause := d.timing.pausesAfter[index]
	canBePractice := scored.winner == noTeam && pause > 0 && (d.timing.isBreak(pause) || len(rally.Touches) <= 2 && !d.timing.isRegular(pause))
	switch {
	case scored.winner != noTeam || rally.Constraint.IsRally:
		rallyLogOdds = overrideScorerCost
	case scored.isCovered:
		rallyLogOdds = -overrideScorerCost
	}

	return func(current state, emit emitFunc) {
		if !rally.Constraint.IsRally {
			cost := getChoiceCost(-rallyLogOdds)
			if current.getPointCount() == 0 && canBePractice {
				cost = min(cost, practiceCost)
			}
			emit(current, event{}, cost)
		}
		for _, server := range bothTeams {
			for _, winner := range bothTeams {
				if server == -current.server || current.getHalf(winner) == rally.Constraint.WinnerHalf.Opposite() {
					continue
				}
				next, cost := d.addPoint(current, winner, scored.winner != noTeam)
				cost += getChoiceCost(rallyLogOdds) + getHalfCost(current.homeHalf, d.Ends.NearLogOdds[index]) +
					getHalfCost(current.getHalf(server), serveLogOdds) + getHalfCost(current.getHalf(winner), landingLogOdds)
				if winner == -scored.winner && rally.Constraint.WinnerHalf == camera.UnknownHalf {
					cost += overrideScorerCost
				}
				emit(next, event{kind: rallyEvent, server: server, winner: winner}, cost)
			}
		}
	}
}

// newMissedPointStep decides whether a rally was missed in the pause before the candidate at index.
func (d *decoder) newMissedPointStep(index int) step {
	missCost := min(missedPointCost-d.timing.getMissLogOdds(index), maxMissedPointCost)
	return func(current state, emit emitFunc) {
		emit(current, event{}, 0)
		for _, winner := range bothTeams {
			if next, cost := d.addPoint(current, winner, false); cost == 0 {
				emit(next, event{kind: missedPointEvent, server: current.server, winner: winner}, missCost)
			}
		}
	}
}

func (d *decoder) newScoredPointStep(point scoredPoint) step {
	return func(current state, emit emitFunc) {
		next, cost := d.addPoint(current, point.winner, true)
		emit(next, event{kind: scoredPointEvent, server: current.server, winner: point.winner}, cost)
		emit(current, event{}, overrideScorerCost)
	}
}

// newSetBoundaryStep decides whether a set ends. isSetStart is a coach's or the scorer's statement about the next point,
// or nil, and overrideCost the cost of contradicting it.
func (d *decoder) newSetBoundaryStep(isBreak bool, isSetStart *bool, overrideCost float64) step {
	return func(current state, emit emitFunc) {
		winner, endCost := d.evaluateSetEnd(current, isSetStart != nil)
		var continueCost float64
		switch {
		case current.getPointCount() == 0:
			endCost = math.Inf(1)
		case isSetStart != nil && *isSetStart:
			continueCost = overrideCost
		case isSetStart != nil:
			endCost += overrideCost
		case !isBreak:
			endCost += noIntervalCost
		case current.getPointCount() < earlyPointCount:
			continueCost = earlyBreakCost
		}

		emit(current, event{}, continueCost)
		emit(current.changeEnds(), event{}, continueCost+unscheduledChangeCost)

		next, setEnd := current.openNextSet(winner), event{kind: setEndEvent, winner: winner}
		emit(next.changeEnds(), setEnd, endCost)
		if d.Discipline == volleyball.Indoor && !d.Format.IsDecidingSet(int(next.setNo)) {
			endCost += keptEndsCost
		}
		emit(next, setEnd, endCost)
	}
}

// evaluateSetEnd returns the winner of a set that ends at current, and the cost of that score as a final score.
func (d *decoder) evaluateSetEnd(current state, isEndStated bool) (team, float64) {
	leader := toTeam(volleyball.FindLeader(int(current.pointsHome), int(current.pointsAway)))
	switch final, isStated := d.getFinalScore(current); {
	case isStated && d.isSetComplete(current):
		return toTeam(final.Winner), 0
	case isStated:
		return toTeam(final.Winner), d.getShortfallCost(current, current.setNo == 1)
	case d.isSetComplete(current) || isEndStated:
		return leader, 0
	case current.setNo == 1:
		// The video started within the set, so only the last point tells who won it.
		return current.server, partialSetCost
	default:
		return leader, irregularSetCost
	}
}

// getShortfallCost returns the cost of the points by which current falls short of its set's stated final score.
// canBePartial says that the video may have started or ended within the set.
func (d *decoder) getShortfallCost(current state, canBePartial bool) float64 {
	// partialPointCost makes the decoder prefer the set whose final score is nearest.
	const partialPointCost = 0.3
	final, _ := d.getFinalScore(current)
	shortfall := float64(max(final.PointsHome-int(current.pointsHome), 0) + max(final.PointsAway-int(current.pointsAway), 0))
	if canBePartial {
		return irregularSetCost + partialPointCost*shortfall
	}
	return finalScoreCost - noIntervalCost + partialPointCost*shortfall
}

// endVideo closes the last set.
func (d *decoder) endVideo(current state, emit emitFunc) {
	next, last := current, event{}
	if d.isSetComplete(current) && current.getPointCount() > 0 {
		winner, _ := d.evaluateSetEnd(current, true)
		next, last = current.openNextSet(winner), event{kind: setEndEvent, winner: winner}
	} else if current.getPointCount() > 0 {
		last = event{kind: videoEndEvent}
	}
	_, isStated := d.getFinalScore(next)
	switch {
	case next.getPointCount() == 0 && d.isMatchComplete(next):
		emit(next, last, 0)
	case next.getPointCount() == 0 && next.setNo > 1 && !isStated:
		emit(next, last, unfinishedMatchCost)
	case isStated:
		emit(next, last, d.getShortfallCost(next, true))
	default:
		// A video with no point costs as much as one that ends within a set, so a short clip keeps its rallies.
		emit(next, last, partialSetCost)
	}
}
