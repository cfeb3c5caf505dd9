package montage

import (
	"github.com/fogleman/gg"

	"rallyline/server/internal/volleyball"
)

const (
	// markerRadiusScale leaves room for the raised arm that a player's box may omit.
	markerRadiusScale = 0.72
	// minMarkerRadius and markerLineWidth are fractions of the frame's height.
	minMarkerRadius = 0.06
	markerLineWidth = 0.005
)

// drawMarker returns a layer that dims a frame except for a ring around box.
func drawMarker(frameWidth, frameHeight int, box volleyball.ImageBox) *gg.Context {
	width, height := float64(frameWidth), float64(frameHeight)
	centerX, centerY := (box.X+box.Width/2)*width, (box.Y+box.Height/2)*height
	radius := max(minMarkerRadius*height, markerRadiusScale*max(box.Width*width, box.Height*height))

	layer := gg.NewContext(frameWidth, frameHeight)
	layer.DrawRectangle(0, 0, width, height)
	layer.DrawCircle(centerX, centerY, radius)
	layer.SetFillRuleEvenOdd()
	layer.SetHexColor("#01091480")
	layer.Fill()

	layer.DrawCircle(centerX, centerY, radius)
	layer.SetHexColor("#2F8CFF")
	layer.SetLineWidth(2.4 * markerLineWidth * height)
	layer.StrokePreserve()
	layer.SetHexColor("#FFFFFF")
	layer.SetLineWidth(markerLineWidth * height)
	layer.Stroke()
	return layer
}
