package export_test

import (
	"bytes"
	"compress/zlib"
	"encoding/csv"
	"io"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"rallyline/server/internal/stats"
	"rallyline/server/internal/stats/export"
	"rallyline/server/internal/stats/statstest"
)

const byteOrderMark = "\uFEFF"

func makeMatchWithPlayer(name string) *stats.Match {
	match := statstest.NewMatch("home#1 attack error")
	match.Roster[0].Name = name
	return match
}

func mustWriteCSV(t *testing.T, match *stats.Match) string {
	var output strings.Builder
	require.NoError(t, export.WriteCSV(&output, match, 0))
	return output.String()
}

func mustReadFirstRow(t *testing.T, match *stats.Match, columnName string) string {
	records, err := csv.NewReader(strings.NewReader(strings.TrimPrefix(mustWriteCSV(t, match), byteOrderMark))).ReadAll()
	require.NoError(t, err)
	return records[1][slices.Index(records[0], columnName)]
}

func TestCSVKeepsNamesAsTyped(t *testing.T) {
	for _, name := range []string{"O'Brien, Jr.", "Łucja", `Sam "Ace" Lee`} {
		assert.Equal(t, name, mustReadFirstRow(t, makeMatchWithPlayer(name), "Player"))
	}
}

func TestCSVMarksFormulasAsText(t *testing.T) {
	for _, name := range []string{"=1+1", "+1", "-1", "@A1"} {
		match := makeMatchWithPlayer(name)
		match.TeamName = name
		assert.Equal(t, "'"+name, mustReadFirstRow(t, match, "Player"))
		assert.Equal(t, "'"+name, mustReadFirstRow(t, match, "Team"))
	}
}

func TestCSVLeavesANegativeEfficiencyAsANumber(t *testing.T) {
	assert.Equal(t, "-1.000", mustReadFirstRow(t, makeMatchWithPlayer("Dani Park"), "Attack efficiency"))
}

func TestCSVStartsWithAByteOrderMark(t *testing.T) {
	assert.True(t, strings.HasPrefix(mustWriteCSV(t, makeMatchWithPlayer("Łucja")), byteOrderMark))
}

// mustReadFirstPage returns the drawing commands of the PDF's first page, in which text is UTF-16.
func mustReadFirstPage(t *testing.T, match *stats.Match) string {
	var output bytes.Buffer
	require.NoError(t, export.WritePDF(&output, match, 0))
	_, stream, _ := bytes.Cut(output.Bytes(), []byte("stream\n"))
	reader, err := zlib.NewReader(bytes.NewReader(stream))
	require.NoError(t, err)
	commands, err := io.ReadAll(reader)
	require.NoError(t, err)
	return string(commands)
}

func TestPDFPrintsNames(t *testing.T) {
	for name, expected := range map[string]string{
		"=1+1": "=1+1", "O'Brien, Jr.": "O'Brien, Jr.", "Łucja": "Łucja", "Mia 🏐": "Mia \uFFFD", strings.Repeat("W", 80): "WW…",
		"Jose\u0301": "José", strings.Repeat("Ж", 30): "ЖЖ…",
	} {
		encoded, err := unicode.UTF16(unicode.BigEndian, unicode.IgnoreBOM).NewEncoder().String(expected)
		require.NoError(t, err)
		assert.Contains(t, mustReadFirstPage(t, makeMatchWithPlayer(name)), encoded, name)
	}
}
