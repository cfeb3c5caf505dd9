package observation

import "gonum.org/v1/gonum/spatial/r2"

// FrameSize is the display size of the video in pixels.
type FrameSize struct {
	Width, Height int
}

// Extent returns the bottom-right corner of the frame in image units.
func (size FrameSize) Extent() r2.Vec {
	return r2.Vec{X: 1, Y: float64(size.Height) / float64(size.Width)}
}

// ToFractions converts a point in image units to fractions of the frame's width and height.
func (size FrameSize) ToFractions(point r2.Vec) r2.Vec {
	return r2.Vec{X: point.X, Y: point.Y / size.Extent().Y}
}

// FromFractions converts fractions of the frame's width and height to a point in image units.
func (size FrameSize) FromFractions(x, y float64) r2.Vec {
	return r2.Vec{X: x, Y: y * size.Extent().Y}
}

// Contains reports whether a point in image units lies inside the frame.
func (size FrameSize) Contains(point r2.Vec) bool {
	return point.X >= 0 && point.X <= 1 && point.Y >= 0 && point.Y <= size.Extent().Y
}

// Box is an axis-aligned rectangle in image units.
type Box struct {
	Left, Top, Right, Bottom float64
}

// Width returns the horizontal extent.
func (box Box) Width() float64 { return box.Right - box.Left }

// Height returns the vertical extent.
func (box Box) Height() float64 { return box.Bottom - box.Top }

// Area returns Width times Height.
func (box Box) Area() float64 { return box.Width() * box.Height() }

// Center returns the midpoint.
func (box Box) Center() r2.Vec {
	return r2.Vec{X: (box.Left + box.Right) / 2, Y: (box.Top + box.Bottom) / 2}
}

// TopCenter returns the midpoint of the top edge.
func (box Box) TopCenter() r2.Vec {
	return r2.Vec{X: (box.Left + box.Right) / 2, Y: box.Top}
}

// BottomCenter returns the midpoint of the bottom edge, where a standing person touches the floor.
func (box Box) BottomCenter() r2.Vec {
	return r2.Vec{X: (box.Left + box.Right) / 2, Y: box.Bottom}
}

// IntersectionArea returns the area that both boxes cover.
func (box Box) IntersectionArea(other Box) float64 {
	width := min(box.Right, other.Right) - max(box.Left, other.Left)
	height := min(box.Bottom, other.Bottom) - max(box.Top, other.Top)
	if width <= 0 || height <= 0 {
		return 0
	}
	return width * height
}

// IoU returns the intersection over union of both boxes.
func (box Box) IoU(other Box) float64 {
	intersection := box.IntersectionArea(other)
	if intersection == 0 {
		return 0
	}
	return intersection / (box.Area() + other.Area() - intersection)
}

// Interpolate returns the linear interpolation between box (ratio 0) and other (ratio 1).
func (box Box) Interpolate(other Box, ratio float64) Box {
	return Box{
		Left:   box.Left + ratio*(other.Left-box.Left),
		Top:    box.Top + ratio*(other.Top-box.Top),
		Right:  box.Right + ratio*(other.Right-box.Right),
		Bottom: box.Bottom + ratio*(other.Bottom-box.Bottom),
	}
}
