package play

import (
	"math"
	"slices"

	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/balltrack"
	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/volleyball"
)

// cameraPose holds the parameters of an assumed camera that the ball's motion does not fix directly.
type cameraPose struct {
	// yaw is relative to the axis of the view. Angles are in radians.
	yaw, pitch, focalLength float64
	// offset is the court position at which high arcs typically end.
	offset r3.Vec
}

// estimateCamera returns the camera for the arcs that have no trustworthy court: the one under which they look most like
// volleyball, by coordinate descent. It is good enough for sides and types, but not for reporting positions.
func (s *scene) estimateCamera(chain []balltrack.ChainArc) *camera.Calibration {
	sample := s.sampleUncalibratedArcs(chain)
	pose := cameraPose{pitch: 0.1, focalLength: 0.8, offset: r3.Vec{Z: 2.3}}
	best := s.buildCamera(pose, sample)
	if len(sample) == 0 {
		return best
	}
	searchedValues := []struct {
		parameter *float64
		values    []float64
	}{
		{&pose.pitch, []float64{-0.03, 0.08, 0.2, 0.35}},
		{&pose.focalLength, []float64{0.5, 0.8, 1.4, 2.8}},
		{&pose.offset.Y, []float64{-6, -3, -1.5, 0, 1.5, 3, 6}},
		{&pose.yaw, []float64{-0.6, -0.3, 0, 0.3, 0.6}},
		{&pose.offset.Z, []float64{1.3, 1.9, 2.3, 2.7, 3.1}},
		{&pose.offset.X, []float64{-2.5, 0, 2.5}},
	}
	const roundCount = 2
	bestScore := s.scoreCamera(best, sample)
	for range roundCount {
		for _, search := range searchedValues {
			bestValue := *search.parameter
			for _, value := range search.values {
				if value == bestValue {
					continue
				}
				*search.parameter = value
				candidate := s.buildCamera(pose, sample)
				if score := s.scoreCamera(candidate, sample); score > bestScore {
					best, bestScore, bestValue = candidate, score, value
				}
			}
			*search.parameter = bestValue
		}
	}
	return best
}

func (s *scene) scoreCamera(candidate *camera.Calibration, arcs []balltrack.ChainArc) float64 {
	d := decodeSegments(s, s.fitSegments(arcs, candidate))
	return d.graph.GetTotalScore(d.getEndNode())
}

// isHighArc reports whether arc lasts as long as a pass or a set.
func isHighArc(arc balltrack.ChainArc) bool { return arc.LastTime()-arc.FirstTime() >= 1 }

// sampleUncalibratedArcs returns a limited number of the arcs without a court. It prefers those near a high arc and in
// the middle of the video, which are seldom downtime or a warm-up.
func (s *scene) sampleUncalibratedArcs(chain []balltrack.ChainArc) []balltrack.ChainArc {
	const maxArcCount, neighborCount = 80, 2
	var sample []balltrack.ChainArc
	for index, arc := range chain {
		neighbors := chain[max(index-neighborCount, 0):min(index+neighborCount+1, len(chain))]
		if s.getCalibration(arc.FirstTime()) == nil && slices.ContainsFunc(neighbors, isHighArc) {
			arc.IsJoined = arc.IsJoined && len(sample) > 0 && sample[len(sample)-1].Arc == chain[index-1].Arc
			sample = append(sample, arc)
		}
	}
	margin := max(len(sample)-maxArcCount, 0) / 2
	return sample[margin : len(sample)-margin]
}

// buildCamera returns a camera with pose, translated so that the median end of the high arcs lies at pose.offset.
func (s *scene) buildCamera(pose cameraPose, arcs []balltrack.ChainArc) *camera.Calibration {
	calibration := &camera.Calibration{Court: camera.NewIndoorCourt(), View: s.timeline.View}
	if s.discipline == volleyball.Beach {
		calibration.Court = camera.NewBeachCourt()
	}
	if calibration.View == camera.SideView {
		pose.yaw -= math.Pi / 2
	}
	const typicalFrameWidthMeters = 16
	orientation := camera.NewOrientation(pose.yaw, pose.pitch, 0)
	calibration.Camera = camera.Camera{
		Position:       r3.Sub(r3.Vec{Z: 2}, r3.Scale(typicalFrameWidthMeters*pose.focalLength, orientation.Forward)),
		Orientation:    orientation,
		FocalLength:    pose.focalLength,
		PrincipalPoint: r2.Scale(0.5, s.recording.FrameSize.Extent()),
	}
	var xs, ys, zs []float64
	for _, arc := range arcs {
		if isHighArc(arc) {
			motion := fitMotion(arc.Arc, calibration)
			end := motion.GetPosition(arc.LastTime())
			xs, ys, zs = append(xs, end.X), append(ys, end.Y), append(zs, end.Z)
		}
	}
	if len(xs) > 0 {
		median := r3.Vec{X: getMedian(xs), Y: getMedian(ys), Z: getMedian(zs)}
		calibration.Position = r3.Add(calibration.Position, r3.Sub(pose.offset, median))
	}
	return calibration
}

func getMedian(values []float64) float64 {
	slices.Sort(values)
	return values[len(values)/2]
}
