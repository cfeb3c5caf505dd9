package media

import "image"

// Plane is one 8-bit component of a decoded frame, with no padding between its rows.
type Plane struct {
	Pixels        []byte
	Width, Height int
}

// NewPlane allocates a plane of the given size.
func NewPlane(size image.Point) Plane {
	return Plane{Pixels: make([]byte, size.X*size.Y), Width: size.X, Height: size.Y}
}

// GetBounds returns the rectangle of all pixels.
func (plane Plane) GetBounds() image.Rectangle { return image.Rect(0, 0, plane.Width, plane.Height) }

// GetRow returns the pixels of row y.
func (plane Plane) GetRow(y int) []byte {
	return plane.Pixels[y*plane.Width:][:plane.Width]
}

// GetNearest returns the pixel nearest to the point at fractions x and y of the width and height.
func (plane Plane) GetNearest(x, y float64) byte {
	column := min(max(int(x*float64(plane.Width)), 0), plane.Width-1)
	row := min(max(int(y*float64(plane.Height)), 0), plane.Height-1)
	return plane.Pixels[row*plane.Width+column]
}

// ColorFrame is a Y'CbCr 4:2:0 frame.
type ColorFrame struct {
	Luma, BlueChroma, RedChroma Plane
}

// NewColorFrame allocates a frame whose width and height are even.
func NewColorFrame(size image.Point) ColorFrame {
	return ColorFrame{Luma: NewPlane(size), BlueChroma: NewPlane(size.Div(2)), RedChroma: NewPlane(size.Div(2))}
}
