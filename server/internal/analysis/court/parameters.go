package court

import (
	"math"

	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/observation"
)

// The indices of parameters. Lengths are metres and angles radians.
const (
	positionX = iota
	positionY
	positionZ
	yaw
	pitch
	roll
	logFocalLength
	distortion
	netHeight
	// playerHeight is the typical height of the box of an upright player.
	playerHeight
	parameterCount
)

// parameters is the vector that a fit optimizes.
type parameters [parameterCount]float64

// priors holds the normal priors of a roughly level phone camera, and of nets and players from youth to men's teams.
var priors = [...]struct {
	index           int
	mean, deviation float64
}{
	{roll, 0, 0.1},
	{logFocalLength, -0.35, 0.7},
	{distortion, 0, 0.4},
	{netHeight, 2.35, 0.08},
	{playerHeight, 1.76, 0.09},
}

// newInitialParameters returns a camera 15 m from the court's center that looks at it with the given yaw.
func newInitialParameters(yawRadians float64) parameters {
	values := parameters{positionX: -15 * math.Sin(yawRadians), positionY: -15 * math.Cos(yawRadians), positionZ: 3, yaw: yawRadians, pitch: 0.15}
	for _, prior := range priors {
		values[prior.index] = prior.mean
	}
	return values
}

// getView tells an end-line view from a side view by the direction of the camera from the court's center.
func (values parameters) getView() camera.View {
	if math.Abs(values[positionX]) > math.Abs(values[positionY]) {
		return camera.SideView
	}
	return camera.EndLineView
}

// normalize turns the court by 180° if needed, so that negative y is the near or left half.
func (values parameters) normalize() parameters {
	isReversed := values[positionY] > 0
	if values.getView() == camera.SideView {
		isReversed = values[positionX] < 0
	}
	if isReversed {
		values[positionX], values[positionY], values[yaw] = -values[positionX], -values[positionY], values[yaw]+math.Pi
	}
	return values
}

// rotate returns the camera panned and tilted so that the background moves by shift, in image units.
func (values parameters) rotate(shift r2.Vec) parameters {
	focalLength := math.Exp(values[logFocalLength])
	values[yaw] -= math.Atan(shift.X/focalLength) / math.Cos(values[pitch])
	values[pitch] -= math.Atan(shift.Y / focalLength)
	return values
}

func (values parameters) toCalibration(frameSize observation.FrameSize, dimensions camera.Court) camera.Calibration {
	dimensions.NetHeight = values[netHeight]
	return camera.Calibration{
		Camera: camera.Camera{
			Position:       r3.Vec{X: values[positionX], Y: values[positionY], Z: values[positionZ]},
			Orientation:    camera.NewOrientation(values[yaw], values[pitch], values[roll]),
			FocalLength:    math.Exp(values[logFocalLength]),
			PrincipalPoint: r2.Scale(0.5, frameSize.Extent()),
			Distortion:     values[distortion],
		},
		Court: dimensions,
		View:  values.getView(),
	}
}
