package montage

import (
	"errors"
	"image"
	"image/color"

	"github.com/fogleman/gg"

	"rallyline/server/internal/typeset"
)

// Lengths are in pixels of the output.
const (
	cardMargin      = 72
	cardSpacing     = 28
	rallyLineHeight = 44
)

var (
	titleStyle    = typeset.Style{FontName: "BarlowCondensed_700Bold.ttf", MaxSize: 124}
	subtitleStyle = typeset.Style{FontName: "Barlow_500Medium.ttf", MaxSize: 38}
	brandStyle    = typeset.Style{FontName: "BarlowCondensed_800ExtraBold_Italic.ttf", MaxSize: 36}
)

// rallyLineBlocks draws the brand's rally line. Each value is a block's width, negative for one below the axis.
var rallyLineBlocks = []float64{22, 12, -16, 34, -12, -24, 14, 44, -14, 26}

// drawTitleCard returns a translucent layer for the first frame. The text is drawn here and never reaches ffmpeg's
// filter syntax, so no character needs escaping.
func drawTitleCard(size image.Point, title, subtitle string) (*gg.Context, error) {
	width, height := float64(size.X), float64(size.Y)
	textWidth := width - 2*cardMargin
	titleBlock, titleErr := typeset.LayOut(title, titleStyle, textWidth, 0.4*height)
	subtitleBlock, subtitleErr := typeset.LayOut(subtitle, subtitleStyle, textWidth, 100)
	brandBlock, brandErr := typeset.LayOut("RALLYLINE", brandStyle, textWidth, 50)
	if err := errors.Join(titleErr, subtitleErr, brandErr); err != nil {
		return nil, err
	}

	layer := gg.NewContext(size.X, size.Y)
	gradient := gg.NewLinearGradient(0, height, width, 0)
	gradient.AddColorStop(0, color.NRGBA{R: 0x01, G: 0x09, B: 0x14, A: 0xF5})
	gradient.AddColorStop(1, color.NRGBA{R: 0x06, G: 0x2B, B: 0x57, A: 0xB8})
	layer.SetFillStyle(gradient)
	layer.DrawRectangle(0, 0, width, height)
	layer.Fill()

	top := (height - rallyLineHeight - titleBlock.GetHeight() - subtitleBlock.GetHeight() - 2*cardSpacing - cardMargin) / 2
	drawRallyLine(layer, cardMargin, top)
	top += rallyLineHeight + cardSpacing
	titleBlock.Draw(layer, "#FFFFFF", cardMargin, top)
	subtitleBlock.Draw(layer, "#C5D0DC", cardMargin, top+titleBlock.GetHeight()+cardSpacing)
	brandBlock.Draw(layer, "#FFFFFF", cardMargin, height-cardMargin-brandBlock.GetHeight()/2)
	return layer, nil
}

func drawRallyLine(layer *gg.Context, left, top float64) {
	const gap, cornerRadius = 4, 3
	const blockHeight = (rallyLineHeight - gap) / 2
	for _, width := range rallyLineBlocks {
		blockTop, hexColor := top, "#2F8CFF"
		if width < 0 {
			width, blockTop, hexColor = -width, top+blockHeight+gap, "#F5A623"
		}
		layer.SetHexColor(hexColor)
		layer.DrawRoundedRectangle(left, blockTop, width, blockHeight, cornerRadius)
		layer.Fill()
		left += width + gap
	}
}
