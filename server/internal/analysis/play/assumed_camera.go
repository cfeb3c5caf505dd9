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

// isCalibrated is false for a segment that was reconstructed with an assumed camera.
func (segment *TrajectorySegment) isCalibrated() bool { return !segment.isAssumed }

// estimateCamera returns a typical camera, translated so that high arcs end above the center of the net.
func (s *scene) estimateCamera(chain []balltrack.ChainArc) *camera.Calibration {
	calibration := &camera.Calibration{Court: camera.NewIndoorCourt(), View: s.timeline.View}
	if s.discipline == volleyball.Beach {
		calibration.Court = camera.NewBeachCourt()
	}
	yaw, position := 0.0, r3.Vec{Y: -15, Z: 3}
	if calibration.View == camera.SideView {
		yaw, position = -math.Pi/2, r3.Vec{X: 15, Z: 3}
	}
	calibration.Camera = camera.Camera{
		Position: position, Orientation: camera.NewOrientation(yaw, 0.05, 0),
		FocalLength: 0.8, PrincipalPoint: r2.Scale(0.5, s.recording.FrameSize.Extent()),
	}
	var xs, ys, zs []float64
	for _, arc := range chain {
		if arc.LastTime()-arc.FirstTime() < 1 || arc.Weight < 0.9 || s.getCalibration(arc.FirstTime()) != nil {
			continue
		}
		motion := fitMotion(arc.Arc, calibration)
		end := motion.GetPosition(arc.LastTime())
		xs, ys, zs = append(xs, end.X), append(ys, end.Y), append(zs, end.Z)
	}
	if len(xs) > 0 {
		center := r3.Vec{X: getMedian(xs), Y: getMedian(ys), Z: getMedian(zs) - 2.2}
		calibration.Position = r3.Sub(calibration.Position, center)
	}
	return calibration
}

func getMedian(values []float64) float64 {
	slices.Sort(values)
	return values[len(values)/2]
}
