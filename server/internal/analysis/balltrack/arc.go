package balltrack

import (
	"math"
	"slices"

	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/observation"
)

// Scores are log-likelihood ratios against false detections.
const (
	minSeedConfidence = 0.4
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
)

// Arc is the image of one free motion of a ball.
type Arc struct {
	Curve
	// Points are ordered by time. There are at least two.
	Points []Point
	// Weight, from 0 to 1, scales the evidence of the points in SelectChain.
	Weight float64
}

// FirstTime returns the time of the first point.
func (arc *Arc) FirstTime() float64 { return arc.Points[0].Time() }

// LastTime returns the time of the last point.
func (arc *Arc) LastTime() float64 { return arc.Points[len(arc.Points)-1].Time() }

// FindArcs returns every plausible arc, ordered by FirstTime. Arcs may overlap and share points.
func FindArcs(recording *Recording) []*Arc {
	var arcs []*Arc
	isUsed := map[*observation.BallCandidate]bool{}
	for frameIndex, frame := range recording.frames {
		for index := range frame.candidates {
			center := Point{&frame.candidates[index], frameIndex}
			if center.Confidence < minSeedConfidence || isUsed[center.BallCandidate] {
				continue
			}
			seed, ok := recording.findSeed(center)
			if !ok {
				continue
			}
			arc := recording.growArc(seed)
			for _, point := range arc.Points[1 : len(arc.Points)-1] {
				isUsed[point.BallCandidate] = true
			}
			arcs = append(arcs, arc)
		}
	}
	slices.SortStableFunc(arcs, func(a, b *Arc) int { return a.Points[0].frameIndex - b.Points[0].frameIndex })
	return arcs
}

// findSeed returns the three points around center that are closest to a uniform motion.
func (recording *Recording) findSeed(center Point) (seed [3]Point, ok bool) {
	bestCost := math.Inf(1)
	for previous := range recording.iteratePoints(center.frameIndex-2, center.frameIndex) {
		incomingStep := r2.Scale(FrameInterval, getMeanVelocity(previous, center))
		stepLength := math.Sqrt(r2.Norm2(incomingStep))
		if stepLength < minSeedStep || stepLength > maxSeedStep {
			continue
		}
		for next := range recording.iteratePoints(center.frameIndex+1, center.frameIndex+3) {
			outgoingStep := r2.Scale(FrameInterval, getMeanVelocity(center, next))
			relativeError := math.Sqrt(r2.Norm2(r2.Sub(outgoingStep, incomingStep))) / (PositionDeviation + stepLength/3)
			if cost := relativeError + float64(next.frameIndex-previous.frameIndex); relativeError < 1 && cost < bestCost {
				seed, bestCost, ok = [3]Point{previous, center, next}, cost, true
			}
		}
	}
	return seed, ok
}

func (recording *Recording) growArc(seed [3]Point) *Arc {
	curve := fitCurve(seed[:])
	later := recording.extendCurve(&curve, seed[2].frameIndex, 1)
	earlier := recording.extendCurve(&curve, seed[0].frameIndex, -1)
	slices.Reverse(earlier)
	return newArc(slices.Concat(earlier, seed[:], later))
}

// extendCurve follows curve from frameIndex in the direction of step. It returns the points up to the maximum of the
// cumulative score, and conditions curve on them.
func (recording *Recording) extendCurve(curve *Curve, frameIndex, step int) []Point {
	var points []Point
	var score, bestScore float64
	extended, acceptedCount, unseenCount := *curve, 0, 0
	for frameIndex += step; frameIndex >= 0 && frameIndex < len(recording.frames); frameIndex += step {
		time := float64(frameIndex) * FrameInterval
		predicted := extended.predictCandidate(time)
		unseenCount++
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
func (recording *Recording) matchCandidate(frameIndex int, predicted *prediction) (best Point, bestScore float64) {
	for point := range recording.iteratePoints(frameIndex, frameIndex+1) {
		squaredDistance := predicted.getSquaredDistance(point.Position)
		if squaredDistance > maxSquaredDistance {
			continue
		}
		if score := (5 + 5*point.Confidence - squaredDistance/2 - predicted.getLogArea()) / 2; score > bestScore {
			best, bestScore = point, score
		}
	}
	return best, bestScore
}

func newArc(points []Point) *Arc {
	arc := &Arc{Curve: fitCurve(points), Points: points}
	// A ball that is held, carried or rolling shows no gravity. The ramp spans frames that are 120 m to 50 m wide.
	const minGravity, fullGravity = 0.08, 0.2
	gravity := arc.estimate.GetMotion().Acceleration.Y
	arc.Weight = min(max((gravity-minGravity)/(fullGravity-minGravity), 0), 1)
	// Heads and shoes move slowly, whereas a played ball exceeds about 3 m/s at one end of its arc.
	const fullSpeed = 0.15
	speed := max(r2.Norm(arc.GetVelocity(arc.FirstTime())), r2.Norm(arc.GetVelocity(arc.LastTime())))
	arc.Weight *= min(speed/fullSpeed, 1)
	return arc
}
