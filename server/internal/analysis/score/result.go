package score

import (
	"cmp"
	"slices"

	"rallyline/server/internal/volleyball"
)

// minSideProbability is the posterior under which a server or a winner that no other rally confirms stays unknown.
const minSideProbability = 0.55

func (d *decoder) readResult(lattice *lattice, steps []plannedStep) Result {
	path, cost := lattice.findBestPath()
	// The extra entry takes the steps after the last candidate.
	rallies := make([]Rally, len(d.Rallies)+1)
	var sets []Set
	var finalStates []state
	var sideOutsHome, sideOutsAway int
	var isInferred bool
	for stepIndex, transition := range path {
		planned, event, from := steps[stepIndex], transition.event, transition.from
		rally := &rallies[planned.rallyIndex]
		rally.HomeHalf = from.homeHalf
		switch event.kind {
		case rallyEvent:
			rally.IsRally, rally.SetNo, rally.Server, rally.Winner = true, int(from.setNo), event.server.toSide(), event.winner.toSide()
			rally.PointsHome, rally.PointsAway = int(transition.to.pointsHome), int(transition.to.pointsAway)
			rally.SideOutsHome, rally.SideOutsAway = sideOutsHome, sideOutsAway
		case missedPointEvent:
			isInferred = true
		case setEndEvent, videoEndEvent:
			score := volleyball.SetScore{
				SetNo: int(from.setNo), PointsHome: int(from.pointsHome), PointsAway: int(from.pointsAway), Winner: event.winner.toSide(),
			}
			isIrregular := event.kind == setEndEvent && !planned.isStated && !d.isSetComplete(from)
			sets, finalStates = append(sets, Set{SetScore: score, IsInferred: isInferred || isIrregular}), append(finalStates, from)
			sideOutsHome, sideOutsAway, isInferred = 0, 0, false
		}
		if event.server == away && event.winner == home {
			sideOutsHome++
		} else if event.server == home && event.winner == away {
			sideOutsAway++
		}
	}

	homeServeProbabilities := make([]float64, len(rallies))
	lattice.visitPosteriors(func(stepIndex int, transition transition, probability float64) {
		index := steps[stepIndex].rallyIndex
		rally, event := &rallies[index], transition.event
		// Sides are compared by half, which stays decisive when nothing tells the teams apart.
		isHome := func(team team) bool { return transition.from.getHalf(team) == rally.HomeHalf }
		switch event.kind {
		case rallyEvent:
			rally.RallyProbability += probability
			if isHome(event.winner) {
				rally.HomeWinProbability += probability
			}
			if isHome(event.server) {
				homeServeProbabilities[index] += probability
			}
		case missedPointEvent:
			rally.MissedPointProbability += probability
		case setEndEvent, videoEndEvent:
			if setIndex := slices.IndexFunc(finalStates, transition.from.hasSameScore); setIndex >= 0 {
				sets[setIndex].Probability += probability
			}
		}
	})

	result := Result{Rallies: rallies[:len(d.Rallies)], Sets: sets, Cost: cost}
	for index := range result.Rallies {
		rally := &result.Rallies[index]
		rally.HomeWinProbability = divideProbability(rally.HomeWinProbability, rally.RallyProbability)
		if rally.PointsHome+rally.PointsAway == 1 && isUndecided(divideProbability(homeServeProbabilities[index], rally.RallyProbability)) {
			rally.Server = nil
		}
	}
	result.clearUndecidedWinners()
	result.applyFinalScores(d.FinalScores)
	return result
}

// divideProbability returns the probability of a side given that the candidate is a rally.
func divideProbability(jointProbability, rallyProbability float64) float64 {
	if rallyProbability == 0 {
		return 0.5
	}
	return jointProbability / rallyProbability
}

func isUndecided(probability float64) bool { return max(probability, 1-probability) < minSideProbability }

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
