// Package courttest builds the observations that a known camera would produce, for tests and simulations.
package courttest

import (
	"math"

	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/court"
	"rallyline/server/internal/analysis/observation"
)

const (
	pointsPerLine = 24
	probability   = 0.9
)

// NewEstimate returns the exact output of an ideal court network for calibration.
func NewEstimate(calibration *camera.Calibration, frameSize observation.FrameSize, startMs, endMs int) observation.CourtEstimate {
	project := func(point r3.Vec) (r2.Vec, bool) {
		position, isInFront := calibration.Project(point)
		return position, isInFront && frameSize.Contains(position)
	}
	estimate := observation.CourtEstimate{StartMs: startMs, EndMs: endMs, CourtProbability: 1}
	points := court.GetKeypoints(calibration.Court)
	keypoints := &estimate.EndLineKeypoints
	if calibration.View == camera.SideView {
		estimate.SideViewProbability, keypoints = 1, &estimate.SideKeypoints
		// The network numbers the keypoints of a side view as if the camera stood at negative x.
		for index, point := range points {
			points[index] = r3.Vec{X: -point.X, Y: -point.Y, Z: point.Z}
		}
	}
	for index, point := range points {
		if position, isVisible := project(point); isVisible {
			keypoints[index] = observation.CourtKeypoint{Position: position, Probability: probability, IsVisible: true}
		}
	}
	for _, line := range court.Lines {
		start, direction := points[line.StartIndex], r3.Sub(points[line.EndIndex], points[line.StartIndex])
		for index := range pointsPerLine {
			if position, isVisible := project(r3.Add(start, r3.Scale((float64(index)+0.5)/pointsPerLine, direction))); isVisible {
				estimate.LinePoints = append(estimate.LinePoints, observation.LinePoint{Position: position, Probability: probability, Class: line.Class})
			}
		}
	}
	return estimate
}

// NewCalibration returns a camera at position that looks at a point 1 m above the center of an indoor court.
func NewCalibration(position r3.Vec, focalLength float64, frameSize observation.FrameSize) *camera.Calibration {
	yaw, pitch := math.Atan2(-position.X, -position.Y), math.Atan2(position.Z-1, math.Hypot(position.X, position.Y))
	calibration := &camera.Calibration{
		Camera: camera.Camera{
			Position:       position,
			Orientation:    camera.NewOrientation(yaw, pitch, 0),
			FocalLength:    focalLength,
			PrincipalPoint: r2.Scale(0.5, frameSize.Extent()),
		},
		Court:      camera.NewIndoorCourt(),
		Confidence: 1,
	}
	if position.X > -position.Y {
		calibration.View = camera.SideView
	}
	return calibration
}

// NewDetection returns the detection of an upright person of heightMeters whose feet are at a court point.
func NewDetection(calibration *camera.Calibration, feet r3.Vec, heightMeters float64) observation.PlayerDetection {
	bottom, _ := calibration.Project(feet)
	top, _ := calibration.Project(r3.Add(feet, r3.Vec{Z: heightMeters}))
	centerX, halfWidth := (bottom.X+top.X)/2, (bottom.Y-top.Y)/6
	return observation.PlayerDetection{
		Box:        observation.Box{Left: centerX - halfWidth, Top: top.Y, Right: centerX + halfWidth, Bottom: bottom.Y},
		Confidence: probability,
	}
}
