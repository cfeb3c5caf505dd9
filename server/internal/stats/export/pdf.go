package export

import (
	"fmt"
	"io"
	"strings"
	"unicode"

	"codeberg.org/go-pdf/fpdf"
	"golang.org/x/text/unicode/norm"

	"rallyline/server/internal/stats"
	"rallyline/server/internal/typeset"
	"rallyline/server/internal/volleyball"
)

// Lengths are in millimetres, on a landscape A4 page.
const (
	fontFamily   = "Barlow"
	pageMargin   = 14.0
	footerHeight = 24.0
	rowHeight    = 5.5
	jerseyWidth  = 9.0
	nameWidth    = 56.0
	columnWidth  = 12.0
)

// fontAssets is keyed by fpdf's font style.
var fontAssets = map[string]string{"": "Barlow_500Medium.ttf", "B": "Barlow_600SemiBold.ttf"}

type color struct{ red, green, blue int }

var (
	textColor   = color{0x01, 0x09, 0x14}
	mutedColor  = color{0x4A, 0x5D, 0x78}
	homeColor   = color{0x17, 0x69, 0xE0}
	awayColor   = color{0xA8, 0x64, 0x00}
	stripeColor = color{0xF1, 0xF5, 0xFA}
)

type document struct{ *fpdf.Fpdf }

// WritePDF writes both teams' box scores and a key to the columns, for set setNo or, when it is 0, the match. It prints
// match.Date in that value's own time zone.
func WritePDF(output io.Writer, match *stats.Match, setNo int) error {
	sheet := stats.ComputeScoreSheet(match, setNo)
	page := document{fpdf.New("landscape", "mm", "A4", "")}
	for style, assetName := range fontAssets {
		font, _, err := typeset.SelectFont(assetName, joinNames(sheet.Home)+joinNames(sheet.Away))
		if err != nil {
			return err
		}
		page.AddUTF8FontFromBytes(fontFamily, style, font)
	}
	page.SetCreator("Rallyline", true)
	page.SetMargins(pageMargin, pageMargin, pageMargin)
	page.SetAutoPageBreak(true, footerHeight)

	page.SetFooterFunc(func() { page.writeKey(sheet.Home.FlaggedCount + sheet.Away.FlaggedCount) })
	page.AddPage()
	page.writeHeading(match, setNo)
	page.writeTeam(sheet.Home, homeColor)
	page.writeTeam(sheet.Away, awayColor)
	return page.Output(output)
}

func joinNames(team stats.TeamSheet) string {
	names := []string{team.Name}
	for _, row := range team.Players {
		names = append(names, row.Name)
	}
	return strings.Join(names, " ")
}

func (d document) setStyle(fontStyle string, sizePoints float64, foreground color) {
	d.SetFont(fontFamily, fontStyle, sizePoints)
	d.SetTextColor(foreground.red, foreground.green, foreground.blue)
}

func (d document) writeParagraph(lineHeight float64, text string) {
	d.MultiCell(0, lineHeight, replaceUnsupportedRunes(text), "", "L", false)
}

func (d document) writeHeading(match *stats.Match, setNo int) {
	title := match.TeamName + " vs " + match.Opponent
	if setNo > 0 {
		title += fmt.Sprintf(", set %d", setNo)
	}
	d.SetTitle(replaceUnsupportedRunes(title), true)
	d.setStyle("B", 18, textColor)
	d.writeParagraph(8, title)

	details := []string{match.Date.Format("Monday, January 2, 2006"), "Sets " + stats.FormatScore(volleyball.CountSetsWon(match.Sets))}
	for _, set := range match.Sets {
		details = append(details, stats.FormatScore(set.PointsHome, set.PointsAway))
	}
	d.setStyle("", 10, mutedColor)
	d.writeParagraph(rowHeight, strings.Join(details, "  ·  "))
}

func (d document) writeTeam(team stats.TeamSheet, teamColor color) {
	// The table has a blank line, a header and a totals row beside its players.
	_, pageHeight := d.GetPageSize()
	lowestTop := pageHeight - footerHeight - float64(len(team.Players)+3)*rowHeight
	if fitsOnOnePage := lowestTop >= pageMargin; fitsOnOnePage && d.GetY() > lowestTop {
		d.AddPage()
	}
	d.Ln(rowHeight)
	d.SetDrawColor(teamColor.red, teamColor.green, teamColor.blue)
	d.SetFillColor(stripeColor.red, stripeColor.green, stripeColor.blue)

	abbreviations := make([]string, len(columns))
	for index, column := range columns {
		abbreviations[index] = column.abbreviation
	}
	d.setStyle("B", 9, teamColor)
	d.writeRow("#", team.Name, abbreviations, "B", false)
	d.setStyle("", 9, textColor)
	for index, row := range team.Players {
		d.writeRow(formatJersey(row.Jersey), row.Name, formatColumns(&row.BoxScore), "", index%2 == 1)
	}
	d.setStyle("B", 9, textColor)
	d.writeRow("", totalsLabel, formatColumns(&team.Totals), "T", false)
}

func (d document) writeRow(jersey, name string, values []string, border string, isFilled bool) {
	d.CellFormat(jerseyWidth, rowHeight, jersey, border, 0, "L", isFilled, 0, "")
	d.CellFormat(nameWidth, rowHeight, d.truncateText(name, nameWidth-2*d.GetCellMargin()), border, 0, "L", isFilled, 0, "")
	for _, value := range values {
		d.CellFormat(columnWidth, rowHeight, value, border, 0, "R", isFilled, 0, "")
	}
	d.Ln(rowHeight)
}

func (d document) truncateText(text string, width float64) string {
	text = replaceUnsupportedRunes(text)
	for runes := []rune(text); d.GetStringWidth(text) > width; {
		runes = runes[:len(runes)-1]
		text = string(runes) + "…"
	}
	return text
}

func (d document) writeKey(flaggedCount int) {
	entries := make([]string, len(columns))
	for index, column := range columns {
		entries[index] = column.abbreviation + ": " + strings.ToLower(column.name)
	}
	key := strings.Join(entries, " · ") + " (0 to 3).\nEFF = (K − E) ÷ TA. PTS = K + ACE + BS + BA ÷ 2. Made by Rallyline from the match video."
	if flaggedCount > 0 {
		key += " Includes " + stats.FormatCount(flaggedCount, "touch", "touches") + " not yet reviewed."
	}
	d.SetY(rowHeight/2 - footerHeight)
	d.setStyle("", 7.5, mutedColor)
	d.writeParagraph(3.8, key)
}

// replaceUnsupportedRunes composes accents, which fpdf cannot position, and substitutes the characters beyond 16 bits,
// such as emoji, which it cannot encode.
func replaceUnsupportedRunes(text string) string {
	return strings.Map(func(character rune) rune {
		if character > 0xFFFF {
			return unicode.ReplacementChar
		}
		return character
	}, norm.NFC.String(text))
}
