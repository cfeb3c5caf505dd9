package play

import (
	"rallyline/server/internal/analysis/balltrack"
)

// FindRallies returns the ball of the filmed court, and its rallies with their most probable actions.
func FindRallies(input Input) Result {
	s := newScene(input)
	segments := s.findSegments()
	result := Result{Rallies: decodeSegments(s, segments).buildRallies()}
	for _, segment := range segments {
		for _, point := range segment.arc.Points {
			result.Ball = append(result.Ball, *point.BallCandidate)
		}
	}
	return result
}

// findSegments returns the trajectory of the ball that belongs to this court.
func (s *scene) findSegments() []*TrajectorySegment {
	arcs := balltrack.FindArcs(s.recording)
	for _, arc := range arcs {
		arc.Weight *= s.getCourtProbability(arc)
	}
	chain := balltrack.SelectChain(s.recording, arcs)
	return s.fitSegments(chain, s.estimateCamera(chain))
}

// getCourtProbability returns the probability that arc is above this court or its free zone, or 1 without a court.
func (s *scene) getCourtProbability(arc *balltrack.Arc) float64 {
	const freeZoneWidth = 3
	time := (arc.FirstTime() + arc.LastTime()) / 2
	calibration := s.getCalibration(time)
	if calibration == nil || arc.Weight == 0 {
		return 1
	}
	segment := TrajectorySegment{Estimate: fitMotion(arc, calibration)}
	position, _ := segment.measureState(time)
	probability := newSymmetricInterval(calibration.Court.HalfWidth+freeZoneWidth).getProbability(position.x) *
		newSymmetricInterval(calibration.Court.HalfLength+freeZoneWidth).getProbability(position.y)
	return min(0.3+probability, 1)
}
