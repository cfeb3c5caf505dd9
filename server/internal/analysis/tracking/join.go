package tracking

import (
	"cmp"
	"math"
	"slices"
	"sort"

	"gonum.org/v1/gonum/spatial/r2"
)

const (
	maxJoinCost        = 10
	trackletColorScale = 7
	// gapCostWeight scales the logarithm of the gap, which accounts for the growing area that a player can reach.
	gapCostWeight = 1.5
	// sameNumberBonus favors a join of tracklets that show one number.
	sameNumberBonus = 5
	// netCrossingCost is the cost per metre by which two tracklets lie on opposite sides of the net.
	netCrossingCost = 3
	// shortTrackletCost, divided by a tracklet's length, makes stray boxes join last.
	shortTrackletCost = 1.5
)

// frameIntervalMs is the time between two player frames during play.
const frameIntervalMs = 200

// join is a possible continuation of one tracklet by another.
type join struct {
	earlierIndex, laterIndex int
	cost                     float64
}

// chain is a sequence of joined tracklets.
type chain struct {
	trackletIndices []int
	votes           JerseyVotes
}

// joinTracklets greedily applies the cheapest joins that give no person two numbers. tracklets are ordered by start time.
func joinTracklets(tracklets []*tracklet, scene *scene) []*tracklet {
	// chains is current for the first and the last tracklet of each chain.
	chains := make([]*chain, len(tracklets))
	for index, tracklet := range tracklets {
		chains[index] = &chain{trackletIndices: []int{index}, votes: JerseyVotes{}}
		chains[index].votes.AddVotes(tracklet.votes)
	}
	hasNext, hasPrevious := make([]bool, len(tracklets)), make([]bool, len(tracklets))
	for _, join := range listJoins(tracklets, scene) {
		earlier, later := chains[join.earlierIndex], chains[join.laterIndex]
		if hasNext[join.earlierIndex] || hasPrevious[join.laterIndex] || compareNumbers(earlier.votes, later.votes) < 0 {
			continue
		}
		hasNext[join.earlierIndex], hasPrevious[join.laterIndex] = true, true
		earlier.trackletIndices = append(earlier.trackletIndices, later.trackletIndices...)
		earlier.votes.AddVotes(later.votes)
		chains[later.trackletIndices[len(later.trackletIndices)-1]] = earlier
	}
	var joined []*tracklet
	for index, chain := range chains {
		if hasPrevious[index] {
			continue
		}
		var detections []detection
		for _, trackletIndex := range chain.trackletIndices {
			detections = append(detections, tracklets[trackletIndex].detections...)
		}
		joined = append(joined, newTracklet(detections))
	}
	return joined
}

// listJoins returns the joins under maxJoinCost, the cheapest first.
func listJoins(tracklets []*tracklet, scene *scene) []join {
	netOffsets := make([]float64, len(tracklets))
	for index, tracklet := range tracklets {
		netOffsets[index] = scene.measureMeanNetOffset(scene.locateSamples(tracklet.detections)) * min(float64(len(tracklet.detections))/6, 1)
	}
	var joins []join
	for earlierIndex, earlier := range tracklets {
		endMs := earlier.getLast().timeMs
		laterIndex := sort.Search(len(tracklets), func(index int) bool { return tracklets[index].getFirst().timeMs > endMs })
		for ; laterIndex < len(tracklets) && tracklets[laterIndex].getFirst().timeMs <= endMs+maxInterpolationMs; laterIndex++ {
			cost := measureJoinCost(earlier, tracklets[laterIndex])
			if first, second := netOffsets[earlierIndex], netOffsets[laterIndex]; first*second < 0 {
				cost += netCrossingCost * min(math.Abs(first), math.Abs(second))
			}
			if cost < maxJoinCost {
				joins = append(joins, join{earlierIndex, laterIndex, cost})
			}
		}
	}
	slices.SortStableFunc(joins, func(first, second join) int { return cmp.Compare(first.cost, second.cost) })
	return joins
}

func measureJoinCost(earlier, later *tracklet) float64 {
	last, next := earlier.getLast(), later.getFirst()
	if math.Abs(last.Box.Center().X-next.Box.Center().X) > 3*getBoxSize(last.Box) {
		return math.Inf(1)
	}
	velocity := r2.Scale(0.5, r2.Add(measureEndVelocity(earlier.detections), measureStartVelocity(later.detections)))
	return measureMotionCost(last, next, velocity) +
		gapCostWeight*math.Log(max(float64(next.timeMs-last.timeMs)/frameIntervalMs, 1)) +
		earlier.appearance.Distance(later.appearance)/trackletColorScale +
		shortTrackletCost/float64(len(earlier.detections)) + shortTrackletCost/float64(len(later.detections)) -
		sameNumberBonus*float64(compareNumbers(earlier.votes, later.votes))
}

// compareNumbers returns 1 when both votes decide on one number, -1 when they decide on two, and 0 otherwise.
func compareNumbers(first, second JerseyVotes) int {
	firstNumber, isFirstDecided := first.GetNumber()
	secondNumber, isSecondDecided := second.GetNumber()
	switch {
	case !isFirstDecided || !isSecondDecided:
		return 0
	case firstNumber == secondNumber:
		return 1
	default:
		return -1
	}
}
