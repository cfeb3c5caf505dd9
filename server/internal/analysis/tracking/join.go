package tracking

import (
	"cmp"
	"math"
	"slices"
	"sort"

	"gonum.org/v1/gonum/spatial/r2"
)

const (
	// frameIntervalMs is the time between two player frames during play.
	frameIntervalMs = 200
	// maxOverlapMs allows for the frames in which one person has two boxes, one ending a tracklet and one starting the next.
	maxOverlapMs = 400
	maxJoinGapMs = 4000
	// Joining runs in rounds with a rising cost limit, so that doubtful joins are judged on longer tracklets.
	joinRoundCount = 5
	maxJoinCost    = 10.0

	// velocityChangeDeviation, in box heights per second, makes two players who meet more likely to cross than to turn back.
	velocityChangeDeviation = 1.5
	// gapCostWeight scales the logarithm of the gap, which accounts for the growing area that a player can reach.
	gapCostWeight = 1.0
	// numberCostWeight converts the weight of jersey reads to a cost. Reads that agree lower it by up to maxNumberBonus.
	numberCostWeight = 3.0
	maxNumberBonus   = 5.0
	// netCrossingCost is the cost per metre by which two tracklets lie on opposite sides of the net.
	netCrossingCost = 1.5
	// shortTrackletCost, divided by a tracklet's length, makes stray boxes join last.
	shortTrackletCost = 2.0
	// minLocatedCount is the number of detections from which a tracklet's side of the net counts in full.
	minLocatedCount = 6.0
)

// join is a possible continuation of one tracklet by another.
type join struct {
	earlierIndex, laterIndex int
	cost                     float64
}

// joinTracklets merges the tracklets of each person. tracklets are ordered by start time.
func joinTracklets(tracklets []*tracklet, scene *scene) []*tracklet {
	// Tracklets of weak detections would bridge different people, so they only fill the holes that remain at the end.
	var confident, weak []*tracklet
	for _, tracklet := range tracklets {
		if tracklet.hasConfidentDetection() {
			confident = append(confident, tracklet)
		} else {
			weak = append(weak, tracklet)
		}
	}
	for round := range joinRoundCount {
		maxCost := maxJoinCost * float64(round+3) / (joinRoundCount + 2)
		summaries := scene.summarizeTracklets(confident)
		// Holes are filled in every round, before a costlier join gives their boxes to another person.
		confident = applyJoins(confident, append(listJoins(summaries, maxCost), listInsertions(summaries)...))
	}
	confident = applyJoins(confident, listInsertions(scene.summarizeTracklets(confident)))
	attachWeakTracklets(confident, weak)
	return confident
}

// attachWeakTracklets merges each of weak into the one of tracklets that it continues best, if any. A player who jumps
// or dives is often detected only weakly. Both slices are ordered by start time.
func attachWeakTracklets(tracklets, weak []*tracklet) {
	var active []*tracklet
	for _, candidate := range weak {
		first := candidate.getFirst()
		for ; len(tracklets) > 0 && tracklets[0].getFirst().timeMs < first.timeMs; tracklets = tracklets[1:] {
			active = append(active, tracklets[0])
		}
		active = slices.DeleteFunc(active, func(tracklet *tracklet) bool {
			return tracklet.getLast().realTimeMs < first.realTimeMs-maxLinkIntervalMs
		})
		var best *tracklet
		bestCost := maxLinkCost
		for _, tracklet := range active {
			if cost := measureLinkCost(tracklet.detections[:tracklet.findIndex(first.timeMs)], first); cost < bestCost && tracklet.isCompatible(candidate) {
				best, bestCost = tracklet, cost
			}
		}
		if best != nil {
			best.merge(candidate)
		}
	}
}

// applyJoins applies, the cheapest first, the joins that put no person in two places and give no person two numbers.
func applyJoins(tracklets []*tracklet, joins []join) []*tracklet {
	slices.SortStableFunc(joins, func(first, second join) int { return cmp.Compare(first.cost, second.cost) })
	// parents is a disjoint-set forest whose roots are the tracklets that start first.
	parents := make([]int, len(tracklets))
	for index := range parents {
		parents[index] = index
	}
	findRoot := func(index int) int {
		for parents[index] != index {
			parents[index] = parents[parents[index]]
			index = parents[index]
		}
		return index
	}
	for _, join := range joins {
		earlierRoot, laterRoot := findRoot(join.earlierIndex), findRoot(join.laterIndex)
		root, child := min(earlierRoot, laterRoot), max(earlierRoot, laterRoot)
		if root != child && tracklets[root].isCompatible(tracklets[child]) {
			tracklets[root].merge(tracklets[child])
			parents[child], tracklets[child] = root, nil
		}
	}
	return slices.DeleteFunc(tracklets, func(tracklet *tracklet) bool { return tracklet == nil })
}

func (scene *scene) summarizeTracklets(tracklets []*tracklet) []summary {
	summaries := make([]summary, len(tracklets))
	for index, tracklet := range tracklets {
		summaries[index] = summary{
			tracklet:   tracklet,
			appearance: tracklet.measureAppearance(),
			netOffset:  scene.measureMeanNetOffset(scene.locateSamples(tracklet.detections)) * min(float64(len(tracklet.detections))/minLocatedCount, 1),
		}
	}
	return summaries
}

// listJoins returns the joins under maxCost from the end of one tracklet to the start of another.
func listJoins(summaries []summary, maxCost float64) []join {
	var joins []join
	for earlierIndex, earlier := range summaries {
		endMs := earlier.getLast().realTimeMs
		minStartMs := max(endMs-maxOverlapMs, earlier.getFirst().realTimeMs+1)
		laterIndex := sort.Search(len(summaries), func(index int) bool { return summaries[index].getFirst().realTimeMs >= minStartMs })
		for ; laterIndex < len(summaries) && summaries[laterIndex].getFirst().realTimeMs <= endMs+maxJoinGapMs; laterIndex++ {
			if cost := measureJoinCost(earlier, summaries[laterIndex]); cost < maxCost {
				joins = append(joins, join{earlierIndex, laterIndex, cost})
			}
		}
	}
	return joins
}

// listInsertions returns the joins that fill a hole in one tracklet with another. A jump changes a box so abruptly that
// the join from before the takeoff to after the landing is often cheaper than those to the boxes in between.
func listInsertions(summaries []summary) []join {
	var joins []join
	for outerIndex, outer := range summaries {
		endMs := outer.getLast().timeMs
		for innerIndex := outerIndex + 1; innerIndex < len(summaries) && summaries[innerIndex].getFirst().timeMs < endMs; innerIndex++ {
			if cost := measureInsertionCost(outer, summaries[innerIndex]); cost < maxJoinCost {
				joins = append(joins, join{outerIndex, innerIndex, cost})
			}
		}
	}
	return joins
}

// measureInsertionCost returns the mean cost of the joins from outer to inner and back.
func measureInsertionCost(outer, inner summary) float64 {
	startIndex, endIndex := outer.findIndex(inner.getFirst().timeMs), outer.findIndex(inner.getLast().timeMs+1)
	if startIndex == 0 || endIndex == len(outer.detections) || !outer.isCompatible(inner.tracklet) {
		return math.Inf(1)
	}
	before, after := outer, outer
	before.tracklet = &tracklet{detections: outer.detections[:startIndex], votes: outer.votes}
	after.tracklet = &tracklet{detections: outer.detections[endIndex:], votes: outer.votes}
	return (measureJoinCost(before, inner) + measureJoinCost(inner, after)) / 2
}

func measureJoinCost(earlier, later summary) float64 {
	// Where the tracklets overlap, the later one's boxes are skipped.
	last := earlier.getLast()
	continuation := later.detections[later.findIndex(last.timeMs+1):]
	if len(continuation) == 0 || isOutOfReach(last, continuation[0]) {
		return math.Inf(1)
	}
	next := continuation[0]
	endVelocity, startVelocity := measureEndVelocity(earlier.detections), measureStartVelocity(continuation)
	cost := measureMotionCost(last, next, r2.Scale(0.5, r2.Add(endVelocity, startVelocity))) +
		getHeavyTailedCost((startVelocity.X-endVelocity.X)/getBoxSize(last.Box)/velocityChangeDeviation) +
		gapCostWeight*math.Log(max(float64(next.realTimeMs-last.realTimeMs)/frameIntervalMs, 1)) +
		earlier.appearance.Distance(later.appearance)/colorScale +
		shortTrackletCost/float64(len(earlier.detections)) + shortTrackletCost/float64(len(continuation)) -
		min(numberCostWeight*compareNumbers(earlier.votes, later.votes), maxNumberBonus)
	if earlier.netOffset*later.netOffset < 0 {
		cost += netCrossingCost * min(math.Abs(earlier.netOffset), math.Abs(later.netOffset))
	}
	return cost
}
