// Package export writes a score sheet as a spreadsheet or a printable page.
package export

import (
	"strconv"

	"rallyline/server/internal/stats"
)

type column struct {
	abbreviation, name string
	format             func(*stats.BoxScore) string
}

func newCountColumn(abbreviation, name string, getCount func(*stats.BoxScore) int) column {
	return column{abbreviation, name, func(row *stats.BoxScore) string { return strconv.Itoa(getCount(row)) }}
}

var columns = []column{
	newCountColumn("SP", "Sets played", func(row *stats.BoxScore) int { return row.SetsPlayed }),
	{"PTS", "Points", func(row *stats.BoxScore) string { return strconv.FormatFloat(row.Points, 'f', -1, 64) }},
	newCountColumn("K", "Kills", func(row *stats.BoxScore) int { return row.Kills }),
	newCountColumn("E", "Attack errors", func(row *stats.BoxScore) int { return row.AttackErrors }),
	newCountColumn("TA", "Attack attempts", func(row *stats.BoxScore) int { return row.AttackAttempts }),
	{"EFF", "Attack efficiency", func(row *stats.BoxScore) string { return stats.FormatDecimal(row.AttackEfficiency, 3) }},
	newCountColumn("ACE", "Aces", func(row *stats.BoxScore) int { return row.Aces }),
	newCountColumn("SE", "Service errors", func(row *stats.BoxScore) int { return row.ServiceErrors }),
	newCountColumn("SRV", "Serves", func(row *stats.BoxScore) int { return row.ServeAttempts }),
	newCountColumn("AST", "Assists", func(row *stats.BoxScore) int { return row.Assists }),
	newCountColumn("DIG", "Digs", func(row *stats.BoxScore) int { return row.Digs }),
	newCountColumn("BS", "Block solos", func(row *stats.BoxScore) int { return row.BlockSolos }),
	newCountColumn("BA", "Block assists", func(row *stats.BoxScore) int { return row.BlockAssists }),
	newCountColumn("BE", "Block errors", func(row *stats.BoxScore) int { return row.BlockErrors }),
	newCountColumn("REC", "Receptions", func(row *stats.BoxScore) int { return row.ReceptionAttempts }),
	newCountColumn("RE", "Reception errors", func(row *stats.BoxScore) int { return row.ReceptionErrors }),
	{"PASS", "Pass rating", func(row *stats.BoxScore) string { return stats.FormatDecimal(row.PassRating, 2) }},
}

const totalsLabel = "Team total"

func formatColumns(row *stats.BoxScore) []string {
	values := make([]string, len(columns))
	for index, column := range columns {
		values[index] = column.format(row)
	}
	return values
}

func formatJersey(jersey *int) string {
	if jersey == nil {
		return ""
	}
	return strconv.Itoa(*jersey)
}
