package play

import (
	"rallyline/server/internal/analysis/balltrack"
	"rallyline/server/internal/analysis/camera"
)

// freeZoneWidth is the distance in metres beyond the lines within which the ball is played.
const freeZoneWidth = 3

// FindRallies returns the ball of the filmed court, and its rallies with their most probable actions.
func FindRallies(input Input) Result {
	s := newScene(input)
	segments := s.findSegments()
	result := Result{Rallies: decodeSegments(s, segments).buildRallies()}
	for _, segment := range segments {
		for _, point := range segment.arc.Points {
			result.Ball = append(result.Ball, *point.Candidate)
		}
	}
	return result
}

// findSegments returns the trajectory of the ball that belongs to this court.
func (s *scene) findSegments() []*TrajectorySegment {
	arcs := balltrack.FindArcs(s.recording)
	var highArcs []*balltrack.Arc
	for _, arc := range arcs {
		if isHigh := s.weighArc(arc); isHigh {
			highArcs = append(highArcs, arc)
		}
	}
	chain := balltrack.SelectChain(s.recording, arcs)
	s.otherBallCounts = countOtherBalls(highArcs, chain)
	return s.fitSegments(chain, s.estimateCamera(chain))
}

// weighArc lowers the weight of an arc that lies beyond this court's free zone. It reports whether the arc is certainly
// a ball above the players of this court.
func (s *scene) weighArc(arc *balltrack.Arc) (isHigh bool) {
	const minWeight, minDuration, minCourtProbability = 0.3, 0.5, 0.8
	time := (arc.FirstTime() + arc.LastTime()) / 2
	calibration := s.getCalibration(time)
	if calibration == nil {
		return false
	}
	motion := fitMotion(arc, calibration)
	position := measurePosition(&motion, time)
	isHigh = arc.Weight == 1 && float64(len(arc.Points))*balltrack.FrameInterval > minDuration &&
		position.z.value > headHeight && getCourtProbability(position, calibration.Court, 0) > minCourtProbability
	arc.Weight *= min(minWeight+getCourtProbability(position, calibration.Court, freeZoneWidth), 1)
	return isHigh
}

// getFreeZoneProbability returns the probability that the segment starts or ends at this court, rather than the next.
func (segment *TrajectorySegment) getFreeZoneProbability() (probability float64) {
	for _, time := range [...]float64{segment.arc.StartTime, segment.arc.LastTime()} {
		probability = max(probability, getCourtProbability(measurePosition(&segment.Estimate, time), segment.calibration.Court, freeZoneWidth))
	}
	return probability
}

// getCourtProbability returns the probability that position is above the court or within margin of it.
func getCourtProbability(position vectorMeasurement, court camera.Court, margin float64) float64 {
	return newSymmetricInterval(court.HalfWidth+margin).getProbability(position.x) *
		newSymmetricInterval(court.HalfLength+margin).getProbability(position.y)
}
