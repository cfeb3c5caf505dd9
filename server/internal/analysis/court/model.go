package court

import (
	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/observation"
)

// Line is a court line or the top of the net, between two keypoint indices.
type Line struct {
	StartIndex, EndIndex int
	Class                observation.LineClass
}

// Lines lists what the court network draws.
var Lines = [...]Line{
	{0, 8, observation.Sideline},
	{1, 9, observation.Sideline},
	{0, 1, observation.EndLine},
	{8, 9, observation.EndLine},
	{2, 3, observation.AttackLine},
	{6, 7, observation.AttackLine},
	{4, 5, observation.CenterLine},
	{10, 11, observation.NetTop},
}

// GetKeypoints returns the court coordinates of the network's keypoints.
func GetKeypoints(dimensions camera.Court) [observation.CourtKeypointCount]r3.Vec {
	x, y := dimensions.HalfWidth, dimensions.HalfLength
	return [...]r3.Vec{
		{X: -x, Y: -y}, {X: x, Y: -y},
		{X: -x, Y: -y / 3}, {X: x, Y: -y / 3},
		{X: -x}, {X: x},
		{X: -x, Y: y / 3}, {X: x, Y: y / 3},
		{X: -x, Y: y}, {X: x, Y: y},
		{X: -x, Z: dimensions.NetHeight}, {X: x, Z: dimensions.NetHeight},
	}
}
