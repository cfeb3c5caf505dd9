package score

import (
	"cmp"
	"iter"
	"slices"

	"rallyline/server/internal/volleyball"
)

// minSideProbability is the posterior under which a server or a winner that no other rally confirms stays unknown.
const minSideProbability = 0.55

// readPath returns the decisions along path. An extra last rally takes the steps after the last candidate.
func (d *decoder) readPath(path []transition, steps []plannedStep) Result {
	result := Result{Rallies: make([]Rally, len(d.Rallies)+1)}
	sideOutCounts, hasMissedPoint := map[team]int{}, false
	for _, transition := range path {
		planned, event, from := steps[transition.stepIndex], transition.event, transition.from
		rally := &result.Rallies[planned.rallyIndex]
		rally.HomeHalf = from.homeHalf
		switch event.kind {
		case rallyEvent:
			rally.IsRally, rally.SetNo, rally.Server, rally.Winner = true, int(from.setNo), event.server.toSide(), event.winner.toSide()
			rally.PointsHome, rally.PointsAway = int(transition.to.pointsHome), int(transition.to.pointsAway)
			rally.SideOutsHome, rally.SideOutsAway = sideOutCounts[home], sideOutCounts[away]
		case missedPointEvent:
			hasMissedPoint = true
		case setEndEvent, videoEndEvent:
			set := Set{SetScore: from.getScore(), IsInferred: hasMissedPoint}
			if event.kind == setEndEvent {
				set.Winner, set.IsInferred = event.winner.toSide(), hasMissedPoint || !planned.isStated && !d.isSetComplete(from)
			}
			result.Sets = append(result.Sets, set)
			sideOutCounts, hasMissedPoint = map[team]int{}, false
		}
		if event.server == -event.winner {
			sideOutCounts[event.winner]++
		}
	}
	return result
}

// addPosteriors sets the probabilities of the rallies and sets, and clears each first server that rests on no evidence.
func (r *Result) addPosteriors(posteriors iter.Seq2[transition, float64], steps []plannedStep) {
	homeServeProbabilities := make([]float64, len(r.Rallies))
	for transition, probability := range posteriors {
		index := steps[transition.stepIndex].rallyIndex
		rally, event := &r.Rallies[index], transition.event
		switch event.kind {
		case rallyEvent:
			// Sides are compared by half, which stays decisive when nothing tells the teams apart.
			rally.RallyProbability += probability
			if transition.from.getHalf(event.winner) == rally.HomeHalf {
				rally.HomeWinProbability += probability
			}
			if transition.from.getHalf(event.server) == rally.HomeHalf {
				homeServeProbabilities[index] += probability
			}
		case missedPointEvent, scoredPointEvent:
			rally.MissedPointCount += probability
		case setEndEvent, videoEndEvent:
			for setIndex, set := range r.Sets {
				if set.Winner = nil; set.SetScore == transition.from.getScore() {
					r.Sets[setIndex].Probability += probability
				}
			}
		}
	}
	for index := range r.Rallies {
		rally := &r.Rallies[index]
		rally.HomeWinProbability = divideProbability(rally.HomeWinProbability, rally.RallyProbability)
		if rally.PointsHome+rally.PointsAway == 1 && isUndecided(divideProbability(homeServeProbabilities[index], rally.RallyProbability)) {
			rally.Server = nil
		}
	}
}

// divideProbability returns the probability of a side given that the candidate is a rally.
func divideProbability(jointProbability, rallyProbability float64) float64 {
	if rallyProbability == 0 {
		return 0.5
	}
	return jointProbability / rallyProbability
}

func isUndecided(probability float64) bool {
	return max(probability, 1-probability) < minSideProbability
}

// clearUndecidedWinners takes back the points of an unfinished set that rest on no evidence.
func (r *Result) clearUndecidedWinners() {
	if len(r.Sets) == 0 || r.Sets[len(r.Sets)-1].Winner != nil {
		return
	}
	set := &r.Sets[len(r.Sets)-1]
	clearedCounts := map[volleyball.TeamSide]int{}
	for index := range r.Rallies {
		if rally := &r.Rallies[index]; rally.SetNo == set.SetNo {
			if isUndecided(rally.HomeWinProbability) {
				clearedCounts[*rally.Winner]++
				rally.Winner = nil
			}
			rally.PointsHome -= clearedCounts[volleyball.Home]
			rally.PointsAway -= clearedCounts[volleyball.Away]
		}
	}
	set.PointsHome -= clearedCounts[volleyball.Home]
	set.PointsAway -= clearedCounts[volleyball.Away]
}

// closeShortThirdSet recognizes a best-of-three match that was entered as the default best of five: at one set all, the
// video ends on the very point that wins a deciding set.
func (r *Result) closeShortThirdSet(format volleyball.Format) {
	format.BestOf = 3
	if len(r.Sets) != format.BestOf || toTeam(r.Sets[0].Winner) != -toTeam(r.Sets[1].Winner) {
		return
	}
	set := &r.Sets[2]
	leading, trailing := max(set.PointsHome, set.PointsAway), min(set.PointsHome, set.PointsAway)
	if set.Winner == nil && format.IsSetComplete(set.SetNo, leading, trailing) && !format.IsSetComplete(set.SetNo, leading-1, trailing) {
		set.Winner = volleyball.FindLeader(set.PointsHome, set.PointsAway)
	}
}

// applyFinalScores replaces the decoded scores with those that a coach has stated. The points that a set lacks were
// played before the video started if the video shows its end, so they are added to each of its rallies.
func (r *Result) applyFinalScores(finalScores map[int]volleyball.SetScore) {
	for _, final := range finalScores {
		stated := Set{SetScore: final, Probability: 1}
		setIndex := slices.IndexFunc(r.Sets, func(set Set) bool { return set.SetNo == final.SetNo })
		if setIndex < 0 {
			r.Sets = append(r.Sets, stated)
			continue
		}
		decoded := r.Sets[setIndex]
		r.Sets[setIndex] = stated
		for index := range r.Rallies {
			if rally := &r.Rallies[index]; rally.SetNo == final.SetNo && decoded.Winner != nil {
				rally.PointsHome += max(final.PointsHome-decoded.PointsHome, 0)
				rally.PointsAway += max(final.PointsAway-decoded.PointsAway, 0)
			}
		}
	}
	slices.SortFunc(r.Sets, func(first, second Set) int { return cmp.Compare(first.SetNo, second.SetNo) })
}
