package render

import (
	"image"
	"image/color"
	"math"

	"gonum.org/v1/gonum/spatial/r2"
)

const (
	// blackLuma is the luma of black in limited-range video.
	blackLuma = 16
	// opaque is the alpha of full coverage.
	opaque = 256
)

// paint is a color in limited-range BT.709.
type paint struct{ luma, blueChroma, redChroma int32 }

func toPaint(rgb color.RGBA) paint {
	red, green, blue := float64(rgb.R), float64(rgb.G), float64(rgb.B)
	return paint{
		luma:       int32(blackLuma + 0.1826*red + 0.6142*green + 0.0620*blue),
		blueChroma: int32(128 - 0.1006*red - 0.3386*green + 0.4392*blue),
		redChroma:  int32(128 + 0.4392*red - 0.3989*green - 0.0403*blue),
	}
}

// canvas is a yuv420p frame. Drawing in the encoder's own format saves a color conversion that costs more than the drawing.
type canvas struct {
	width, height int
	// pixels holds the luma plane and then the two half-size chroma planes.
	pixels []byte
}

func newCanvas(picture *image.RGBA) *canvas {
	size := picture.Bounds().Size()
	created := &canvas{width: size.X, height: size.Y, pixels: make([]byte, size.X*size.Y*3/2)}
	created.drawLayer(newLayer(picture))
	return created
}

func blendSample(sample *byte, value, alpha int32) {
	*sample += byte((value - int32(*sample)) * alpha / opaque)
}

func (c *canvas) blendPixel(x, y int, paint paint, alpha int32) {
	blendSample(&c.pixels[y*c.width+x], paint.luma, alpha)
	if (x|y)&1 == 0 {
		lumaSize := c.width * c.height
		index := lumaSize + y/2*c.width/2 + x/2
		blendSample(&c.pixels[index], paint.blueChroma, alpha)
		blendSample(&c.pixels[index+lumaSize/4], paint.redChroma, alpha)
	}
}

// clipBounds returns the pixels of the canvas that lie between two corners.
func (c *canvas) clipBounds(left, top, right, bottom float64) image.Rectangle {
	return image.Rect(int(left), int(top), int(right)+1, int(bottom)+1).Intersect(image.Rect(0, 0, c.width, c.height))
}

// disc is a circle in pixels.
type disc struct {
	center r2.Vec
	radius float64
}

// drawCapsule fills the shape that a disc sweeps between from and to. shading, from 0 to 1, darkens its lower right.
func (c *canvas) drawCapsule(from, to disc, fill paint, shading float64) {
	radius := max(from.radius, to.radius)
	bounds := c.clipBounds(min(from.center.X, to.center.X)-radius, min(from.center.Y, to.center.Y)-radius,
		max(from.center.X, to.center.X)+radius, max(from.center.Y, to.center.Y)+radius)
	axis := r2.Sub(to.center, from.center)
	inverseLength2, lumaRange := 1/max(r2.Norm2(axis), 1e-9), shading*float64(fill.luma-blackLuma)
	shadowDirection := r2.Scale(1/(radius+0.5), r2.Vec{X: 0.6, Y: 0.4})
	for y := bounds.Min.Y; y < bounds.Max.Y; y++ {
		for x := bounds.Min.X; x < bounds.Max.X; x++ {
			offset := r2.Vec{X: float64(x) + 0.5 - from.center.X, Y: float64(y) + 0.5 - from.center.Y}
			ratio := clampUnit(r2.Dot(offset, axis) * inverseLength2)
			offset = r2.Sub(offset, r2.Scale(ratio, axis))
			reach := from.radius + ratio*(to.radius-from.radius) + 0.5
			if distance2 := r2.Norm2(offset); distance2 < reach*reach {
				shaded, alpha := fill, int32(opaque)
				shaded.luma -= int32(lumaRange * clampUnit(0.35+r2.Dot(offset, shadowDirection)))
				if distance2 > (reach-1)*(reach-1) {
					alpha = int32(opaque * (reach - math.Sqrt(distance2)))
				}
				c.blendPixel(x, y, shaded, alpha)
			}
		}
	}
}

// drawShadow darkens an ellipse with soft edges.
func (c *canvas) drawShadow(center, radii r2.Vec, opacity float64) {
	bounds := c.clipBounds(center.X-radii.X, center.Y-radii.Y, center.X+radii.X, center.Y+radii.Y)
	for y := bounds.Min.Y; y < bounds.Max.Y; y++ {
		for x := bounds.Min.X; x < bounds.Max.X; x++ {
			if falloff := 1 - r2.Norm2(r2.Vec{X: (float64(x) - center.X) / radii.X, Y: (float64(y) - center.Y) / radii.Y}); falloff > 0 {
				blendSample(&c.pixels[y*c.width+x], blackLuma, int32(opaque*opacity*falloff))
			}
		}
	}
}

// drawMask paints through mask, which is centered on center.
func (c *canvas) drawMask(mask *image.Alpha, center r2.Vec, fill paint) {
	origin := image.Pt(int(math.Round(center.X)), int(math.Round(center.Y))).Sub(mask.Rect.Size().Div(2))
	bounds := mask.Rect.Add(origin).Intersect(image.Rect(0, 0, c.width, c.height))
	for y := bounds.Min.Y; y < bounds.Max.Y; y++ {
		for x := bounds.Min.X; x < bounds.Max.X; x++ {
			if alpha := mask.AlphaAt(x-origin.X, y-origin.Y).A; alpha > 0 {
				c.blendPixel(x, y, fill, int32(alpha))
			}
		}
	}
}

// layer lists the pixels of a picture that are not transparent.
type layer []layerPixel

type layerPixel struct {
	x, y  int
	paint paint
	alpha int32
}

func newLayer(picture *image.RGBA) layer {
	var pixels layer
	for y := range picture.Rect.Dy() {
		for x := range picture.Rect.Dx() {
			if pixel := color.NRGBAModel.Convert(picture.RGBAAt(x, y)).(color.NRGBA); pixel.A > 0 {
				pixels = append(pixels, layerPixel{x: x, y: y, paint: toPaint(color.RGBA(pixel)), alpha: int32(pixel.A) + 1})
			}
		}
	}
	return pixels
}

func (c *canvas) drawLayer(pixels layer) {
	for _, pixel := range pixels {
		c.blendPixel(pixel.x, pixel.y, pixel.paint, pixel.alpha)
	}
}

func clampUnit(value float64) float64 {
	switch {
	case value < 0:
		return 0
	case value > 1:
		return 1
	default:
		return value
	}
}
