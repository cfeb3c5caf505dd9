// Package typeset fits users' text into the pictures and documents that the server draws.
package typeset

import (
	"github.com/fogleman/gg"
	"golang.org/x/image/font"
	"golang.org/x/image/font/opentype"
)

const (
	minFontSize  = 10
	fontSizeStep = 2
	// lineHeight and baselineOffset are multiples of the font size.
	lineHeight     = 1.12
	baselineOffset = 0.9
)

// Style is a font and the largest size at which to use it.
type Style struct {
	// FontName is an asset of package brand.
	FontName string
	MaxSize  float64
}

// Block is text broken into lines.
type Block struct {
	lines    []string
	face     font.Face
	fontSize float64
}

// GetWidth returns the width of the widest line.
func (b Block) GetWidth() (width float64) {
	for _, line := range b.lines {
		width = max(width, float64(font.MeasureString(b.face, line).Floor()))
	}
	return width
}

// GetHeight returns the height of all lines.
func (b Block) GetHeight() float64 { return float64(len(b.lines)) * lineHeight * b.fontSize }

// Draw draws the lines, aligned to left and starting at top.
func (b Block) Draw(layer *gg.Context, hexColor string, left, top float64) {
	layer.SetFontFace(b.face)
	layer.SetHexColor(hexColor)
	for index, line := range b.lines {
		layer.DrawString(line, left, top+(float64(index)*lineHeight+baselineOffset)*b.fontSize)
	}
}

// LayOut wraps text at the largest font size at which it fits maxWidth and maxHeight.
func LayOut(text string, style Style, maxWidth, maxHeight float64) (block Block, err error) {
	fontData, text, err := SelectFont(style.FontName, text)
	if err != nil {
		return block, err
	}
	typeface, err := opentype.Parse(fontData)
	if err != nil {
		return block, err
	}
	ruler := gg.NewContext(1, 1)
	for size := style.MaxSize; size >= minFontSize; size -= fontSizeStep {
		face, err := opentype.NewFace(typeface, &opentype.FaceOptions{Size: size, DPI: 72})
		if err != nil {
			return block, err
		}
		ruler.SetFontFace(face)
		block = Block{lines: ruler.WordWrap(text, maxWidth), face: face, fontSize: size}
		if block.GetHeight() <= maxHeight && block.GetWidth() <= maxWidth {
			break
		}
	}
	return block, nil
}
