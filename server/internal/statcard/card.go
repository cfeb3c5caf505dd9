// Package statcard chooses an athlete's headline figures and draws them as a picture.
package statcard

import (
	"crypto/sha256"
	"fmt"
	"strconv"
	"strings"

	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

// Card is everything that the picture shows.
type Card struct {
	Name   string
	Jersey int
	// Caption names the match or the season.
	Caption string
	Figures []Figure
}

// Figure is a formatted number with its label, in lower case.
type Figure struct {
	Value string
	Label string
}

// SelectFigures returns the four figures that matter most in position. Each is "—" for a player who appeared in no
// set, since the video says nothing about them.
func SelectFigures(position volleyball.Position, score stats.BoxScore) []Figure {
	count := func(value int, singular string) Figure {
		if score.SetsPlayed == 0 {
			return Figure{"—", singular + "s"}
		}
		if value == 1 {
			return Figure{"1", singular}
		}
		return Figure{strconv.Itoa(value), singular + "s"}
	}
	kills, aces, digs := count(score.Kills, "kill"), count(score.Aces, "ace"), count(score.Digs, "dig")
	blocks := count(score.BlockSolos+score.BlockAssists, "block")
	efficiency := Figure{stats.FormatDecimal(score.AttackEfficiency, 3), "efficiency"}

	switch position {
	case volleyball.PositionSetter:
		return []Figure{count(score.Assists, "assist"), aces, digs, blocks}
	case volleyball.PositionLibero, volleyball.PositionDefensiveSpecialist:
		return []Figure{digs, {stats.FormatDecimal(score.PassRating, 2), "pass rating"}, count(score.ReceptionAttempts, "reception"), aces}
	case volleyball.PositionMiddleBlocker:
		return []Figure{kills, efficiency, blocks, aces}
	default:
		return []Figure{kills, efficiency, aces, digs}
	}
}

// FormatFigures returns text such as "17 kills · 0.316 efficiency · 3 aces · 11 digs".
func (c Card) FormatFigures() string {
	phrases := make([]string, len(c.Figures))
	for index, figure := range c.Figures {
		phrases[index] = figure.Value + " " + figure.Label
	}
	return strings.Join(phrases, " · ")
}

// FormatText returns all the text of the picture, for those who cannot see it.
func (c Card) FormatText() string {
	return fmt.Sprintf("#%d %s. %s. %s", c.Jersey, c.Name, c.Caption, c.FormatFigures())
}

// GetFileName returns a name that changes with the content, so that no cache shows outdated figures.
func (c Card) GetFileName() string {
	digest := sha256.Sum256([]byte(c.FormatText()))
	return fmt.Sprintf("%x.jpg", digest[:12])
}
