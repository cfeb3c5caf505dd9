package stats

import (
	"time"

	"github.com/google/uuid"

	"rallyline/server/internal/volleyball"
)

// SumSeasonCredits returns the part that rallies add to a season's tally. Jersey numbers and unnamed groups identify
// nobody beyond their own match, so everyone but roster players becomes UnknownPlayer.
func SumSeasonCredits(rallies []volleyball.Rally) Tally {
	credits := ListCredits(rallies)
	for index := range credits {
		credits[index].Player = toSeasonKey(credits[index].Player)
		credits[index].Attacker = toSeasonKey(credits[index].Attacker)
	}
	return SumCredits(credits)
}

func toSeasonKey(key PlayerKey) PlayerKey {
	if key == "" || uuid.Validate(string(key)) == nil {
		return key
	}
	return UnknownPlayer
}

// MatchTotals is both teams' counts in one match.
type MatchTotals struct {
	MatchID            uuid.UUID
	Opponent           string
	Date               time.Time
	BestOf             int
	SetsHome, SetsAway int
	Home, Away         Counts
	// FlaggedCount is the number of our touches that await review.
	FlaggedCount int
}

// Record counts wins and losses. A match whose video ends before a team has won it is neither.
type Record struct {
	Wins    int      `json:"wins"`
	Losses  int      `json:"losses"`
	WinRate *float64 `json:"winRate"`
}

// Overview sums up our side of any number of matches.
type Overview struct {
	MatchCount   int    `json:"matchCount"`
	FlaggedCount int    `json:"flaggedCount"`
	Record       Record `json:"record"`
	Rates        Rates  `json:"rates"`
}

// ComputeOverview returns the record of matches, and the rates of their summed counts.
func ComputeOverview(matches []MatchTotals) Overview {
	overview := Overview{MatchCount: len(matches)}
	counts := Counts{}
	for _, match := range matches {
		counts.Add(match.Home)
		overview.FlaggedCount += match.FlaggedCount
		if !(volleyball.Format{BestOf: match.BestOf}).IsMatchComplete(match.SetsHome, match.SetsAway) {
			continue
		}
		if match.SetsHome > match.SetsAway {
			overview.Record.Wins++
		} else if match.SetsHome < match.SetsAway {
			overview.Record.Losses++
		}
	}
	overview.Record.WinRate = divide(overview.Record.Wins, overview.Record.Wins+overview.Record.Losses)
	overview.Rates = ComputeRates(counts)
	return overview
}

// Season is the input of a team's season figures.
type Season struct {
	Discipline volleyball.Discipline
	Roster     []Player
	// Matches are in date order.
	Matches []MatchTotals
	// Tally sums our side of Matches.
	Tally Tally
}

// SeasonScoreSheet is a team's box score over its season.
type SeasonScoreSheet struct {
	Overview
	Totals  BoxScore          `json:"totals"`
	Players []SeasonPlayerRow `json:"players"`
}

// SeasonPlayerRow is a player's season.
type SeasonPlayerRow struct {
	PlayerRow
	// Headline is nil until the player has appeared in a set.
	Headline *Headline `json:"headline"`
}

// Headline is the count that best stands for a player's position.
type Headline struct {
	Count int    `json:"count"`
	Label string `json:"label"`
}

// ComputeSeasonScoreSheet returns the box scores of season.
func ComputeSeasonScoreSheet(season *Season) SeasonScoreSheet {
	sheet := computeTeamSheet(season.Tally, volleyball.Home, indexParticipants(&Match{Roster: season.Roster}))
	rows := make([]SeasonPlayerRow, len(sheet.Players))
	for index, row := range sheet.Players {
		rows[index] = SeasonPlayerRow{PlayerRow: row, Headline: findHeadline(row)}
	}
	return SeasonScoreSheet{Overview: ComputeOverview(season.Matches), Totals: sheet.Totals, Players: rows}
}

func findHeadline(row PlayerRow) *Headline {
	if row.Position == nil || row.SetsPlayed == 0 {
		return nil
	}
	headline := Headline{Count: row.Kills, Label: "kill"}
	switch *row.Position {
	case volleyball.PositionSetter:
		headline = Headline{Count: row.Assists, Label: "assist"}
	case volleyball.PositionLibero, volleyball.PositionDefensiveSpecialist:
		headline = Headline{Count: row.Digs, Label: "dig"}
	case volleyball.PositionMiddleBlocker:
		headline = Headline{Count: row.BlockSolos + row.BlockAssists, Label: "block"}
	}
	if headline.Count != 1 {
		headline.Label += "s"
	}
	return &headline
}
