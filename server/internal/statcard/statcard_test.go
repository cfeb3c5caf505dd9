package statcard_test

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/statcard"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

var boxScore = stats.BoxScore{
	SetsPlayed: 4, Kills: 17, AttackEfficiency: new(0.3158), Aces: 1, Digs: 11, Assists: 43,
	BlockSolos: 2, BlockAssists: 3, ReceptionAttempts: 20, PassRating: new(2.15),
}

func TestFiguresFollowPosition(t *testing.T) {
	for position, expected := range map[volleyball.Position]string{
		volleyball.PositionOutsideHitter: "17 kills · 0.316 efficiency · 1 ace · 11 digs",
		volleyball.PositionMiddleBlocker: "17 kills · 0.316 efficiency · 5 blocks · 1 ace",
		volleyball.PositionSetter:        "43 assists · 1 ace · 11 digs · 5 blocks",
		volleyball.PositionLibero:        "11 digs · 2.15 pass rating · 20 receptions · 1 ace",
	} {
		assert.Equal(t, expected, statcard.Card{Figures: statcard.SelectFigures(position, boxScore)}.FormatFigures())
	}
}

func TestFiguresAreUnknownForPlayerInNoSet(t *testing.T) {
	card := statcard.Card{Figures: statcard.SelectFigures(volleyball.PositionOutsideHitter, stats.BoxScore{})}
	assert.Equal(t, "— kills · — efficiency · — aces · — digs", card.FormatFigures())
}

func TestLongTextStaysInsideMargin(t *testing.T) {
	var file bytes.Buffer
	require.NoError(t, statcard.WritePicture(&file, newCard(strings.Repeat("W", 80), strings.Repeat("Saint-Étienne ", 14))))
	picture, err := jpeg.Decode(&file)
	require.NoError(t, err)

	var maxLuma uint8
	rightMargin := image.Rect(1150, 0, 1200, 720)
	for y := rightMargin.Min.Y; y < rightMargin.Max.Y; y++ {
		for x := rightMargin.Min.X; x < rightMargin.Max.X; x++ {
			maxLuma = max(maxLuma, color.GrayModel.Convert(picture.At(x, y)).(color.Gray).Y)
		}
	}
	assert.Less(t, maxLuma, uint8(128))
}

func BenchmarkWritePicture(b *testing.B) {
	card := newCard("Riley Okafor", "Harbor 17U 3–1 Northgate · Jan 2, 2027")
	for b.Loop() {
		require.NoError(b, statcard.WritePicture(io.Discard, card))
	}
}

func newCard(name, caption string) statcard.Card {
	return statcard.Card{Name: name, Jersey: 88, Caption: caption, Figures: statcard.SelectFigures(volleyball.PositionLibero, boxScore)}
}
