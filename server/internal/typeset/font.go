package typeset

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/image/font/gofont/gobold"
	"golang.org/x/image/font/gofont/goregular"
	"golang.org/x/image/font/opentype"
	"golang.org/x/text/unicode/norm"

	"rallyline/server/internal/brand"
)

// SelectFont returns the brand's TrueType font of that name, or the Go font if that draws more of text, as it does
// Greek and Cyrillic. drawableText is text without the characters that the font lacks, such as emoji.
func SelectFont(fontName, text string) (selected []byte, drawableText string, err error) {
	brandFont, err := brand.ReadAsset(fontName)
	if err != nil {
		return nil, "", err
	}
	goFont := gobold.TTF
	if !strings.Contains(fontName, "Bold") {
		goFont = goregular.TTF
	}
	for _, data := range [][]byte{brandFont, goFont} {
		candidate, err := opentype.Parse(data)
		if err != nil {
			return nil, "", err
		}
		kept := removeMissingGlyphs(candidate, norm.NFC.String(text))
		if selected == nil || utf8.RuneCountInString(kept) > utf8.RuneCountInString(drawableText) {
			selected, drawableText = data, kept
		}
	}
	return selected, drawableText, nil
}

func removeMissingGlyphs(typeface *opentype.Font, text string) string {
	return strings.Map(func(character rune) rune {
		if index, err := typeface.GlyphIndex(nil, character); character == '\n' || err == nil && index != 0 {
			return character
		}
		if unicode.IsSpace(character) {
			return ' '
		}
		return -1
	}, text)
}
