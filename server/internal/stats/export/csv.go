package export

import (
	"encoding/csv"
	"io"
	"strings"

	"rallyline/server/internal/stats"
)

// WriteCSV writes one row for each player and one for each team's totals, for set setNo or, when it is 0, the match.
func WriteCSV(output io.Writer, match *stats.Match, setNo int) error {
	header := []string{"Team", "Jersey", "Player"}
	for _, column := range columns {
		header = append(header, column.name)
	}
	records := [][]string{header}
	sheet := stats.ComputeScoreSheet(match, setNo)
	for _, team := range []stats.TeamSheet{sheet.Home, sheet.Away} {
		teamName := escapeFormula(team.Name)
		for _, row := range team.Players {
			records = append(records, append([]string{teamName, formatJersey(row.Jersey), escapeFormula(row.Name)}, formatColumns(&row.BoxScore)...))
		}
		records = append(records, append([]string{teamName, "", totalsLabel}, formatColumns(&team.Totals)...))
	}

	// Excel reads a file as UTF-8 only when it starts with a byte order mark.
	if _, err := io.WriteString(output, "\uFEFF"); err != nil {
		return err
	}
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	return writer.WriteAll(records)
}

// escapeFormula marks text that a spreadsheet would evaluate with the apostrophe that spreadsheets use for literal text.
func escapeFormula(text string) string {
	if strings.IndexAny(text, "=+-@\t\r") == 0 {
		return "'" + text
	}
	return text
}
