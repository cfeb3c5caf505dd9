// Package camera maps between the court and the image.
//
// Court coordinates are metres from the court's center: x along the net, y along the sidelines, z up. The net is the
// plane y = 0, and y is negative in the half that is near (end-line view) or left (side view). Image coordinates are
// the image units of package observation.
package camera

import (
	"math"

	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/spatial/r3"
)

// minDepthMeters is the distance along the optical axis under which a point counts as behind the camera.
const minDepthMeters = 0.01

// Camera is a pinhole camera with one radial distortion coefficient.
type Camera struct {
	Position    r3.Vec
	Orientation Orientation
	// FocalLength is in frame widths.
	FocalLength    float64
	PrincipalPoint r2.Vec
	// Distortion is k of the division model, undistorted = distorted / (1 + k·radius²), with radius in frame widths.
	Distortion float64
}

// Orientation holds the camera's unit axes in court coordinates. They are the rows of an OpenCV rotation matrix.
type Orientation struct {
	Right, Down, Forward r3.Vec
}

// NewOrientation returns the axes for angles in radians. Yaw 0 looks along +y and yaw -π/2 along -x; a positive pitch
// looks down.
func NewOrientation(yaw, pitch, roll float64) Orientation {
	sinYaw, cosYaw := math.Sincos(yaw)
	sinPitch, cosPitch := math.Sincos(pitch)
	sinRoll, cosRoll := math.Sincos(roll)
	right := r3.Vec{X: cosYaw, Y: -sinYaw}
	down := r3.Vec{X: -sinYaw * sinPitch, Y: -cosYaw * sinPitch, Z: -cosPitch}
	return Orientation{
		Right:   r3.Add(r3.Scale(cosRoll, right), r3.Scale(sinRoll, down)),
		Down:    r3.Add(r3.Scale(-sinRoll, right), r3.Scale(cosRoll, down)),
		Forward: r3.Vec{X: sinYaw * cosPitch, Y: cosYaw * cosPitch, Z: -sinPitch},
	}
}

// ToCameraFrame returns a court point in metres along the camera's right, down and forward axes.
func (camera *Camera) ToCameraFrame(point r3.Vec) r3.Vec {
	offset := r3.Sub(point, camera.Position)
	axes := &camera.Orientation
	return r3.Vec{X: r3.Dot(offset, axes.Right), Y: r3.Dot(offset, axes.Down), Z: r3.Dot(offset, axes.Forward)}
}

// Project returns the image position of a court point, which may lie outside the frame. For a point behind the camera,
// isInFront is false and the position is finite but far outside the frame.
func (camera *Camera) Project(point r3.Vec) (position r2.Vec, isInFront bool) {
	local := camera.ToCameraFrame(point)
	undistorted := r2.Scale(camera.FocalLength/max(local.Z, minDepthMeters), r2.Vec{X: local.X, Y: local.Y})
	scale := 2 / (1 + math.Sqrt(max(1-4*camera.Distortion*r2.Norm2(undistorted), 0)))
	return r2.Add(camera.PrincipalPoint, r2.Scale(scale, undistorted)), local.Z > minDepthMeters
}

// GetRay returns the unit direction from Position through an image position.
func (camera *Camera) GetRay(position r2.Vec) r3.Vec {
	offset := r2.Sub(position, camera.PrincipalPoint)
	depth := camera.FocalLength * (1 + camera.Distortion*r2.Norm2(offset))
	axes := &camera.Orientation
	lateral := r3.Add(r3.Scale(offset.X, axes.Right), r3.Scale(offset.Y, axes.Down))
	direction := r3.Add(lateral, r3.Scale(depth, axes.Forward))
	return r3.Scale(1/math.Sqrt(r3.Norm2(direction)), direction)
}

// GetDownwardSlope returns the metres that the ray through an image position descends per horizontal metre.
func (camera *Camera) GetDownwardSlope(position r2.Vec) float64 {
	ray := camera.GetRay(position)
	return -ray.Z / math.Sqrt(ray.X*ray.X+ray.Y*ray.Y)
}

// BackProject returns the court point at heightMeters that appears at an image position. ok is false when the ray
// never reaches that height.
func (camera *Camera) BackProject(position r2.Vec, heightMeters float64) (point r3.Vec, ok bool) {
	ray := camera.GetRay(position)
	rise := heightMeters - camera.Position.Z
	if rise*ray.Z <= 0 {
		return r3.Vec{}, false
	}
	return r3.Add(camera.Position, r3.Scale(rise/ray.Z, ray)), true
}

// GetScale returns the approximate image units per metre at a court point.
func (camera *Camera) GetScale(point r3.Vec) float64 {
	return camera.FocalLength / max(camera.ToCameraFrame(point).Z, minDepthMeters)
}

// GetHeightAbove returns the height in metres at which the ray through an image position passes over floorPoint.
func (camera *Camera) GetHeightAbove(floorPoint r3.Vec, position r2.Vec) float64 {
	ray := camera.GetRay(position)
	offset := r3.Sub(floorPoint, camera.Position)
	return camera.Position.Z + ray.Z*(offset.X*ray.X+offset.Y*ray.Y)/(ray.X*ray.X+ray.Y*ray.Y)
}
