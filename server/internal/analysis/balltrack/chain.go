package balltrack

import (
	"math"
	"slices"
)

const (
	// arcCost is the evidence that an arc needs. Meeting a neighbor refunds up to maxJunctionScore of it.
	arcCost = 11
	// minPointCount is the number of points that an arc must keep between its junctions.
	minPointCount = 3
)

// ChainArc is an arc of the selected ball. It shares no time with its neighbors.
type ChainArc struct {
	*Arc
	// StartTime is the time of the contact with the previous arc when IsJoined is true, and FirstTime otherwise.
	StartTime float64
	IsJoined  bool
	// Junction is the contact with the previous arc, when IsJoined is true.
	Junction Junction
	// Probability is that of the arc being a ball, rather than false detections.
	Probability float64
}

// chainNode is the best chain that ends with arc.
type chainNode struct {
	arc *Arc
	// cumulativeScores[n] is the evidence of the first n points of arc.
	cumulativeScores []float64
	previous         *chainNode
	// entryTime is the time from which the chain follows arc.
	entryTime float64
	score     float64
}

// SelectChain returns the sequence of arcs with the most evidence, preferring arcs that meet. arcs must be ordered by
// FirstTime.
func SelectChain(recording *Recording, arcs []*Arc) []ChainArc {
	// closed is the best chain that ended too early to meet any remaining arc.
	closed := &chainNode{}
	var open []*chainNode
	closeNodes := func(time float64) {
		open = slices.DeleteFunc(open, func(node *chainNode) bool {
			isClosed := node.arc.LastTime() < time-maxJunctionInterval
			if isClosed && node.score > closed.score {
				closed = node
			}
			return isClosed
		})
	}
	for _, arc := range arcs {
		node := &chainNode{arc: arc, cumulativeScores: accumulateScores(arc)}
		closeNodes(arc.FirstTime())
		node.previous, node.score = closed, closed.score+node.getScoreFrom(0)-arcCost
		node.entryTime = arc.FirstTime()
		for _, previous := range slices.Backward(open) {
			node.considerPredecessor(recording, previous)
		}
		open = append(open, node)
	}
	closeNodes(math.Inf(1))
	return joinArcs(recording, mapConcurrently(mergeArcs(trimArcs(closed)), splitArc))
}

func accumulateScores(arc *Arc) []float64 {
	scores := make([]float64, len(arc.Points)+1)
	for index, point := range arc.Points {
		score := arc.Weight*point.score - distanceWeight*min(arc.getSquaredResidual(point), maxSquaredDistance)
		scores[index+1] = scores[index] + score
	}
	return scores
}

func (node *chainNode) getScoreFrom(pointIndex int) float64 {
	return node.cumulativeScores[len(node.arc.Points)] - node.cumulativeScores[pointIndex]
}

// considerPredecessor makes previous the node's predecessor if that raises its score.
func (node *chainNode) considerPredecessor(recording *Recording, previous *chainNode) {
	if previous.score+maxJunctionScore+node.getScoreFrom(0)-arcCost <= node.score {
		return
	}
	junction := recording.findJunction(previous.arc, node.arc)
	exitIndex := countPointsBefore(previous.arc.Points, junction.time)
	entryIndex := countPointsBefore(node.arc.Points, junction.time)
	previousPointCount := exitIndex - countPointsBefore(previous.arc.Points, previous.entryTime)
	if previousPointCount < minPointCount || len(node.arc.Points)-entryIndex < minPointCount {
		return
	}
	score := previous.score - previous.getScoreFrom(exitIndex) + junction.score + node.getScoreFrom(entryIndex) - arcCost
	if score > node.score {
		node.previous, node.entryTime, node.score = previous, junction.time, score
	}
}

// trimArcs returns the arcs of the chain that ends with last, each refitted to the points between its junctions.
func trimArcs(last *chainNode) []*Arc {
	var arcs []*Arc
	exitTime := math.Inf(1)
	for node := last; node.arc != nil; node = node.previous {
		points := node.arc.Points
		arcs = append(arcs, newArc(points[countPointsBefore(points, node.entryTime):countPointsBefore(points, exitTime)]))
		exitTime = node.entryTime
	}
	slices.Reverse(arcs)
	return arcs
}

func joinArcs(recording *Recording, arcs []*Arc) []ChainArc {
	junctions := make([]Junction, len(arcs)+1)
	for index := 1; index < len(arcs); index++ {
		junctions[index] = recording.findJunction(arcs[index-1], arcs[index])
	}
	chain := make([]ChainArc, len(arcs))
	for index, arc := range arcs {
		// Errors of neighboring points are correlated, so the score overstates the log odds.
		const scorePerLogOdds, evenOddsScore = 4, 16
		score := accumulateScores(arc)[len(arc.Points)] + junctions[index].score + junctions[index+1].score - evenOddsScore
		chain[index] = ChainArc{Arc: arc, StartTime: arc.FirstTime(), Probability: 1 / (1 + math.Exp(-score/scorePerLogOdds))}
		if junctions[index].score > 0 {
			chain[index].StartTime = max(junctions[index].time, chain[index-1].StartTime+FrameInterval)
			chain[index].IsJoined, chain[index].Junction = true, junctions[index]
		}
	}
	return chain
}
