package balltrack

import (
	"math"
	"slices"

	"gonum.org/v1/gonum/spatial/r2"
)

// Scores are log-likelihood ratios against false detections.
const (
	minSeedScore = 1.5
	// A match earns matchScore, less its weighted squared distance and the weighted log area of the prediction. The
	// weights are about half those of independent Gaussian errors.
	matchScore, distanceWeight, areaWeight = 1.5, 0.25, 0.6
	// minSeedStep and maxSeedStep bound the motion per frame in image units, about 1 m/s and 60 m/s.
	minSeedStep = 0.002
	maxSeedStep = 0.12
	// maxSquaredDistance is the gate on the squared Mahalanobis distance of a candidate.
	maxSquaredDistance = 13
	// missScore is added for each frame in which the predicted position is observable and has no candidate.
	missScore = -0.5
	// maxScoreDrop ends the search when the score has fallen this far under its maximum.
	maxScoreDrop = 8
	// maxUnseenFrameCount covers a ball that rises 8 m above the top of the frame.
	maxUnseenFrameCount = 80
	// maxLogArea ends the search for a lost ball once its prediction is so wide that it would match clutter.
	maxLogArea = 5
)

// FindArcs returns every plausible arc, ordered by FirstTime. Arcs may overlap and share points.
func FindArcs(recording *Recording) []*Arc {
	const batchPointCount = 4096
	arcs := mapConcurrently(slices.Collect(slices.Chunk(recording.points, batchPointCount)), recording.growArcs)
	slices.SortStableFunc(arcs, func(a, b *Arc) int { return a.Points[0].frameIndex - b.Points[0].frameIndex })
	return arcs
}

// growArcs grows an arc from each strong point of centers that lies inside no earlier arc.
func (recording *Recording) growArcs(centers []*Point) []*Arc {
	var arcs []*Arc
	isInArc := map[*Point]bool{}
	for _, center := range centers {
		if center.score < minSeedScore || isInArc[center] {
			continue
		}
		if seed, ok := recording.findSeed(center); ok {
			arc := recording.growArc(seed)
			for _, point := range arc.Points[1 : len(arc.Points)-1] {
				isInArc[point] = true
			}
			arcs = appendPlausibleArcs(arcs, arc)
		}
	}
	return arcs
}

// appendPlausibleArcs appends the parts of arc from which a chain could gain. Only an arc of strong points is worth
// searching for a contact that it grew across.
func appendPlausibleArcs(arcs []*Arc, arc *Arc) []*Arc {
	var pointScore float64
	for _, point := range arc.Points {
		pointScore += point.score
	}
	parts := []*Arc{arc}
	if pointScore > 4*arcCost {
		parts = splitArc(arc)
	}
	for _, part := range parts {
		if accumulateScores(part)[len(part.Points)]+maxJunctionScore > arcCost {
			arcs = append(arcs, part)
		}
	}
	return arcs
}

// findSeed returns the three points around center that are closest to a uniform motion.
func (recording *Recording) findSeed(center *Point) (seed [3]*Point, ok bool) {
	bestCost := math.Inf(1)
	for _, previous := range recording.getPoints(center.frameIndex-2, center.frameIndex) {
		incomingStep := r2.Scale(FrameInterval, getMeanVelocity(previous, center))
		stepLength := math.Sqrt(r2.Norm2(incomingStep))
		if stepLength < minSeedStep || stepLength > maxSeedStep {
			continue
		}
		for _, next := range recording.getPoints(center.frameIndex+1, center.frameIndex+3) {
			outgoingStep := r2.Scale(FrameInterval, getMeanVelocity(center, next))
			relativeError := math.Sqrt(r2.Norm2(r2.Sub(outgoingStep, incomingStep))) / (TypicalDeviation + stepLength/3)
			if cost := relativeError + float64(next.frameIndex-previous.frameIndex); relativeError < 1 && cost < bestCost {
				seed, bestCost, ok = [3]*Point{previous, center, next}, cost, true
			}
		}
	}
	return seed, ok
}

func (recording *Recording) growArc(seed [3]*Point) *Arc {
	curve := fitCurve(seed[:])
	later := recording.extendCurve(&curve, seed[2].frameIndex, 1)
	earlier := recording.extendCurve(&curve, seed[0].frameIndex, -1)
	slices.Reverse(earlier)
	return newArc(slices.Concat(earlier, seed[:], later))
}

// extendCurve follows curve from frameIndex in the direction of step. It returns the points up to the maximum of the
// cumulative score, and conditions curve on them.
func (recording *Recording) extendCurve(curve *Curve, frameIndex, step int) []*Point {
	var points []*Point
	var score, bestScore float64
	extended, acceptedCount, unseenCount := *curve, 0, 0
	for frameIndex += step; frameIndex >= 0 && frameIndex < len(recording.frames); frameIndex += step {
		time := float64(frameIndex) * FrameInterval
		predicted := extended.predictCandidate(time)
		if unseenCount++; unseenCount > 3 && predicted.getLogArea() > maxLogArea {
			break
		}
		if point, pointScore := recording.matchCandidate(frameIndex, &predicted); pointScore > 0 {
			extended.observePoint(point, predicted.velocity)
			points, score, unseenCount = append(points, point), score+pointScore, 0
		} else if recording.IsObservable(time, predicted.position) {
			score += missScore
		}
		if score > bestScore {
			*curve, bestScore, acceptedCount = extended, score, len(points)
		}
		if score < bestScore-maxScoreDrop || unseenCount > maxUnseenFrameCount {
			break
		}
	}
	return points[:acceptedCount]
}

// matchCandidate returns the frame's candidate with the highest score. The score is 0 when none matches.
func (recording *Recording) matchCandidate(frameIndex int, predicted *prediction) (best *Point, bestScore float64) {
	for _, point := range recording.getPoints(frameIndex, frameIndex+1) {
		squaredDistance := predicted.getSquaredDistance(point.Position)
		if squaredDistance > maxSquaredDistance {
			continue
		}
		if score := matchScore + point.score - distanceWeight*squaredDistance - areaWeight*predicted.getLogArea(); score > bestScore {
			best, bestScore = point, score
		}
	}
	return best, bestScore
}
