package montage

import (
	"github.com/fogleman/gg"

	"rallyline/server/internal/volleyball"
)

const (
	// markerRadiusScale leaves room for the raised arm that a player's box may omit.
	markerRadiusScale = 0.72
	// A circle would also enclose the players beside this one.
	minMarkerAspectRatio = 0.6
	// minMarkerRadius and markerLineWidth are fractions of the frame's height.
	minMarkerRadius = 0.06
	markerLineWidth = 0.005
)

// drawMarker returns a layer that dims a frame except for a ring around box.
func drawMarker(frameWidth, frameHeight int, box volleyball.ImageBox) *gg.Context {
	width, height := float64(frameWidth), float64(frameHeight)
	centerX, centerY := (box.X+box.Width/2)*width, (box.Y+box.Height/2)*height
	radiusY := max(minMarkerRadius*height, markerRadiusScale*box.Height*height)
	radiusX := max(minMarkerAspectRatio*radiusY, markerRadiusScale*box.Width*width)

	layer := gg.NewContext(frameWidth, frameHeight)
	layer.DrawRectangle(0, 0, width, height)
	layer.DrawEllipse(centerX, centerY, radiusX, radiusY)
	layer.SetFillRuleEvenOdd()
	layer.SetHexColor("#01091480")
	layer.Fill()

	layer.DrawEllipse(centerX, centerY, radiusX, radiusY)
	layer.SetHexColor("#2F8CFF")
	layer.SetLineWidth(2.4 * markerLineWidth * height)
	layer.StrokePreserve()
	layer.SetHexColor("#FFFFFF")
	layer.SetLineWidth(markerLineWidth * height)
	layer.Stroke()
	return layer
}
