package balltrack

import "slices"

// splitArc divides arc at each contact that changed the motion too little to stop its growth, such as a serve straight
// at the camera.
func splitArc(arc *Arc) []*Arc {
	const minPartLength, minCostDecrease = 4, 1
	pointCount := len(arc.Points)
	reversed := slices.Clone(arc.Points)
	slices.Reverse(reversed)
	prefixCosts, suffixCosts := accumulateCosts(arc.Points), accumulateCosts(reversed)
	bestIndex, bestCost := 0, min(prefixCosts[pointCount], suffixCosts[pointCount])-minCostDecrease
	for index := minPartLength; index <= pointCount-minPartLength; index++ {
		if cost := prefixCosts[index] + suffixCosts[pointCount-index]; cost < bestCost {
			bestIndex, bestCost = index, cost
		}
	}
	if bestIndex == 0 {
		return []*Arc{arc}
	}
	return append(splitArc(newArc(arc.Points[:bestIndex])), splitArc(newArc(arc.Points[bestIndex:]))...)
}

// accumulateCosts returns, for each n, the negative log marginal likelihood of one curve through the first n points.
func accumulateCosts(points []*Point) []float64 {
	costs, curve := make([]float64, len(points)+1), newCurve(points, 0)
	for index, point := range points {
		predicted := curve.predictCandidate(point.Time())
		costs[index+1] = costs[index] + predicted.getSquaredDistance(point.Position)/2 + predicted.getLogArea()
		curve.observePoint(point, getLocalVelocity(points, index))
	}
	return costs
}

// mergeArcs unites arcs that one motion fits, such as the rise and the fall of a ball that left the frame. It drops the
// arcs of other objects between them.
func mergeArcs(arcs []*Arc) []*Arc {
	var merged []*Arc
	for _, arc := range arcs {
		for index, earlier := range slices.Backward(merged) {
			if arc.FirstTime()-earlier.LastTime() > maxUnseenFrameCount*FrameInterval {
				break
			}
			if union, ok := uniteArcs(earlier, arc); ok {
				merged, arc = merged[:index], union
				break
			}
		}
		merged = append(merged, arc)
	}
	return merged
}

func uniteArcs(earlier, later *Arc) (union *Arc, ok bool) {
	const maxResidualIncrease, minWeight = 30, 0.9
	if predicted := earlier.predictCandidate(later.FirstTime()); predicted.getSquaredDistance(later.Points[0].Position) > 2*maxResidualIncrease {
		return nil, false
	}
	union = newArc(slices.Concat(earlier.Points, later.Points))
	increase := union.sumSquaredResiduals() - earlier.sumSquaredResiduals() - later.sumSquaredResiduals()
	return union, increase < maxResidualIncrease && union.Weight > minWeight
}
