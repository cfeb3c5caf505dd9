package statcard

import (
	"bytes"
	"errors"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"io"
	"strconv"
	"strings"
	"sync"

	"github.com/fogleman/gg"

	"rallyline/server/internal/brand"
	"rallyline/server/internal/typeset"
)

// Lengths are in pixels. Link previews crop the picture to 1200×630, which the margin allows for.
const (
	width, height = 1200, 720
	margin        = 64
	contentWidth  = width - 2*margin
	nameBottom    = 356
	dividerTop    = 450
	valueBottom   = 608
	// Four figures of this width leave a gap between each pair.
	maxFigureWidth = 260
	jpegQuality    = 92
)

const numeralFont = "BarlowCondensed_700Bold.ttf"

var (
	wordmarkStyle = typeset.Style{FontName: "BarlowCondensed_800ExtraBold_Italic.ttf", MaxSize: 58}
	jerseyStyle   = typeset.Style{FontName: "BarlowCondensed_800ExtraBold_Italic.ttf", MaxSize: 480}
	nameStyle     = typeset.Style{FontName: numeralFont, MaxSize: 132}
	captionStyle  = typeset.Style{FontName: "Barlow_500Medium.ttf", MaxSize: 48}
	valueStyle    = typeset.Style{FontName: numeralFont, MaxSize: 112}
	labelStyle    = typeset.Style{FontName: numeralFont, MaxSize: 42}
)

// WritePicture writes card as a JPEG.
func WritePicture(writer io.Writer, card Card) error {
	background, err := drawBackground()
	if err != nil {
		return err
	}
	canvas := gg.NewContextForImage(background)
	if err := errors.Join(drawHeading(canvas, card), drawFigures(canvas, card.Figures)); err != nil {
		return err
	}
	return jpeg.Encode(writer, canvas.Image(), &jpeg.Options{Quality: jpegQuality})
}

// drawBackground returns the part that all cards have in common. Callers must not modify it.
var drawBackground = sync.OnceValues(func() (image.Image, error) {
	logoFile, readErr := brand.ReadAsset("logo.png")
	logo, decodeErr := png.Decode(bytes.NewReader(logoFile))
	wordmark, wordmarkErr := typeset.LayOut("ALLYLINE", wordmarkStyle, contentWidth, height)
	if err := errors.Join(readErr, decodeErr, wordmarkErr); err != nil {
		return nil, err
	}

	canvas := gg.NewContext(width, height)
	gradient := gg.NewLinearGradient(0, 0, 0.8*width, 1.3*height)
	gradient.AddColorStop(0, color.RGBA{R: 0x17, G: 0x69, B: 0xE0, A: 0xFF})
	gradient.AddColorStop(0.55, color.RGBA{R: 0x06, G: 0x2B, B: 0x57, A: 0xFF})
	gradient.AddColorStop(1, color.RGBA{R: 0x01, G: 0x0E, B: 0x1E, A: 0xFF})
	canvas.SetFillStyle(gradient)
	canvas.DrawRectangle(0, 0, width, height)
	canvas.Fill()

	canvas.SetHexColor("#FFFFFF38")
	canvas.DrawRectangle(margin, dividerTop, contentWidth, 3)
	canvas.Fill()
	canvas.DrawImage(logo, margin, margin)
	wordmark.Draw(canvas, "#FFFFFF", float64(margin+logo.Bounds().Dx()+2), margin+10)
	return canvas.Image(), nil
})

func drawHeading(canvas *gg.Context, card Card) error {
	jersey, jerseyErr := typeset.LayOut(strconv.Itoa(card.Jersey), jerseyStyle, contentWidth, height)
	name, nameErr := typeset.LayOut(card.Name, nameStyle, contentWidth, 200)
	caption, captionErr := typeset.LayOut(card.Caption, captionStyle, contentWidth, dividerTop-nameBottom-16)
	if err := errors.Join(jerseyErr, nameErr, captionErr); err != nil {
		return err
	}
	jersey.Draw(canvas, "#FFFFFF21", width-margin-jersey.GetWidth()-12, -26)
	name.Draw(canvas, "#FFFFFF", margin, nameBottom-name.GetHeight())
	caption.Draw(canvas, "#FFFFFF", margin, nameBottom+4)
	return nil
}

// drawFigures spreads the figures over the content's width, with equal gaps.
func drawFigures(canvas *gg.Context, figures []Figure) error {
	type column struct {
		value, label typeset.Block
		width        float64
	}
	columns := make([]column, len(figures))
	freeWidth := float64(contentWidth)
	for index, figure := range figures {
		value, valueErr := typeset.LayOut(figure.Value, valueStyle, maxFigureWidth, height)
		label, labelErr := typeset.LayOut(strings.ToUpper(figure.Label), labelStyle, maxFigureWidth, height)
		if err := errors.Join(valueErr, labelErr); err != nil {
			return err
		}
		columns[index] = column{value, label, max(value.GetWidth(), label.GetWidth())}
		freeWidth -= columns[index].width
	}

	left := float64(margin)
	for _, column := range columns {
		column.value.Draw(canvas, "#FFFFFF", left, valueBottom-column.value.GetHeight())
		column.label.Draw(canvas, "#C5D0DC", left, valueBottom)
		left += column.width + freeWidth/float64(len(columns)-1)
	}
	return nil
}
