package render

import (
	"image"
	"image/color"
	"math/rand/v2"
	"sync"

	"github.com/fogleman/gg"
	"golang.org/x/image/font/gofont/gobold"
	"golang.org/x/image/font/opentype"
	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/spatial/r3"
)

// sketch draws the still parts of the picture, in court coordinates.
type sketch struct {
	projection
	context *gg.Context
	picture *image.RGBA
	random  *rand.Rand
}

func newSketch(view projection) *sketch {
	picture := image.NewRGBA(image.Rect(0, 0, int(view.frameWidth), int(view.frameWidth)*9/16))
	return &sketch{projection: view, context: gg.NewContextForRGBA(picture), picture: picture, random: rand.New(rand.NewPCG(1, 1))}
}

func toColor(rgb uint32) color.NRGBA { return toTranslucentColor(rgb, 1) }

func toTranslucentColor(rgb uint32, opacity float64) color.NRGBA {
	return color.NRGBA{R: uint8(rgb >> 16), G: uint8(rgb >> 8), B: uint8(rgb), A: uint8(255 * opacity)}
}

// fillQuad fills four corners with a gradient from the height of the first corner to that of the last.
func (s *sketch) fillQuad(corners [4]r3.Vec, firstColor, lastColor color.Color) {
	for _, corner := range corners {
		pixel := s.toPixel(corner)
		s.context.LineTo(pixel.X, pixel.Y)
	}
	s.context.SetColor(firstColor)
	if firstColor != lastColor {
		gradient := gg.NewLinearGradient(0, s.toPixel(corners[0]).Y, 0, s.toPixel(corners[3]).Y)
		gradient.AddColorStop(0, firstColor)
		gradient.AddColorStop(1, lastColor)
		s.context.SetFillStyle(gradient)
	}
	s.context.Fill()
}

func (s *sketch) fillFloor(left, right, near, far float64, nearColor, farColor color.Color) {
	s.fillQuad([4]r3.Vec{{X: left, Y: near}, {X: right, Y: near}, {X: right, Y: far}, {X: left, Y: far}}, nearColor, farColor)
}

// fillWall fills an upright rectangle parallel to the net.
func (s *sketch) fillWall(left, right, y, bottom, top float64, bottomColor, topColor color.Color) {
	s.fillQuad([4]r3.Vec{{X: left, Y: y, Z: bottom}, {X: right, Y: y, Z: bottom}, {X: right, Y: y, Z: top}, {X: left, Y: y, Z: top}},
		bottomColor, topColor)
}

func (s *sketch) fillCircle(center r3.Vec, radiusMeters float64, fill color.Color) {
	circle := s.toDisc(center, radiusMeters)
	s.context.DrawCircle(circle.center.X, circle.center.Y, circle.radius)
	s.context.SetColor(fill)
	s.context.Fill()
}

func (s *sketch) drawLine(from, to r3.Vec, widthMeters float64, stroke color.Color) {
	start, end := s.toDisc(from, widthMeters/2), s.toDisc(to, widthMeters/2)
	s.context.DrawLine(start.center.X, start.center.Y, end.center.X, end.center.Y)
	s.context.SetLineWidth(start.radius + end.radius)
	s.context.SetColor(stroke)
	s.context.Stroke()
}

func (s *sketch) drawText(text string, center r3.Vec, sizeMeters float64, fill color.Color) {
	label := s.toDisc(center, sizeMeters)
	s.context.SetColor(fill)
	drawCenteredText(s.context, text, label.center, label.radius)
}

var parseFont = sync.OnceValues(func() (*opentype.Font, error) { return opentype.Parse(gobold.TTF) })

func drawCenteredText(context *gg.Context, text string, center r2.Vec, fontSize float64) {
	const capitalHeight = 0.72
	font, err := parseFont()
	if err != nil {
		panic(err) // The font is embedded.
	}
	face, err := opentype.NewFace(font, &opentype.FaceOptions{Size: fontSize, DPI: 72})
	if err != nil {
		panic(err)
	}
	context.SetFontFace(face)
	context.DrawStringAnchored(text, center.X, center.Y+capitalHeight*fontSize/2, 0.5, 0)
}
