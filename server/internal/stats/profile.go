package stats

import (
	"time"

	"github.com/google/uuid"

	"rallyline/server/internal/volleyball"
)

// PlayerSeason is the input of one player's profile and reports.
type PlayerSeason struct {
	Player     Player
	Discipline volleyball.Discipline
	// Appearances are in date order.
	Appearances []Appearance
}

// Appearance is a match in which a player has a credit.
type Appearance struct {
	Match MatchTotals
	// Own is the player's tally.
	Own Tally
	// Everyone is the tally of both teams, the player included. Only reports read it.
	Everyone Tally
}

// ListMatchIDs returns the id of the match of each of appearances.
func ListMatchIDs(appearances []Appearance) []uuid.UUID {
	matchIDs := make([]uuid.UUID, len(appearances))
	for index, appearance := range appearances {
		matchIDs[index] = appearance.Match.MatchID
	}
	return matchIDs
}

// Profile is a player's season, match by match.
type Profile struct {
	Totals PlayerFigures `json:"totals"`
	// Matches are in date order.
	Matches []ProfileMatch `json:"matches"`
	Bests   []PersonalBest `json:"bests"`
}

// ProfileMatch is a player's figures in one match.
type ProfileMatch struct {
	MatchID  uuid.UUID `json:"matchId"`
	Opponent string    `json:"opponent"`
	Date     time.Time `json:"date"`
	SetsHome int       `json:"setsHome"`
	SetsAway int       `json:"setsAway"`
	// Winner is nil when the video ends before a team has won.
	Winner *volleyball.TeamSide `json:"winner"`
	Totals PlayerFigures        `json:"totals"`
}

// PlayerFigures is a box score with the rates that compare across matches. A rate is nil when its denominator is zero.
type PlayerFigures struct {
	BoxScore
	// Blocks counts each point-winning block that the player was in as one.
	Blocks        int      `json:"blocks"`
	ServeInRate   *float64 `json:"serveInRate"`
	KillsPerSet   *float64 `json:"killsPerSet"`
	AcesPerSet    *float64 `json:"acesPerSet"`
	BlocksPerSet  *float64 `json:"blocksPerSet"`
	DigsPerSet    *float64 `json:"digsPerSet"`
	AssistsPerSet *float64 `json:"assistsPerSet"`
}

// PersonalBest names the match with the highest value of one of PlayerFigures.
type PersonalBest struct {
	// Field is the figure's JSON name.
	Field   string    `json:"field"`
	MatchID uuid.UUID `json:"matchId"`
}

// ComputeProfile returns the profile of season. Its rates come from summed counts.
func ComputeProfile(season *PlayerSeason) Profile {
	var seasonTally Tally
	matches := make([]ProfileMatch, len(season.Appearances))
	for index, appearance := range season.Appearances {
		match := appearance.Match
		matches[index] = ProfileMatch{
			MatchID: match.MatchID, Opponent: match.Opponent, Date: match.Date.UTC(),
			SetsHome: match.SetsHome, SetsAway: match.SetsAway, Totals: ComputePlayerFigures(appearance.Own),
		}
		if (volleyball.Format{BestOf: match.BestOf}).IsMatchComplete(match.SetsHome, match.SetsAway) {
			matches[index].Winner = volleyball.FindLeader(match.SetsHome, match.SetsAway)
		}
		seasonTally = append(seasonTally, appearance.Own...)
	}
	return Profile{Totals: ComputePlayerFigures(seasonTally), Matches: matches, Bests: listPersonalBests(matches)}
}

// ComputePlayerFigures returns the figures of one player's tally.
func ComputePlayerFigures(tally Tally) PlayerFigures {
	boxScore := ComputeBoxScore(tally)
	blocks := boxScore.BlockSolos + boxScore.BlockAssists
	return PlayerFigures{
		BoxScore:      boxScore,
		Blocks:        blocks,
		ServeInRate:   divide(boxScore.ServeAttempts-boxScore.ServiceErrors, boxScore.ServeAttempts),
		KillsPerSet:   divide(boxScore.Kills, boxScore.SetsPlayed),
		AcesPerSet:    divide(boxScore.Aces, boxScore.SetsPlayed),
		BlocksPerSet:  divide(blocks, boxScore.SetsPlayed),
		DigsPerSet:    divide(boxScore.Digs, boxScore.SetsPlayed),
		AssistsPerSet: divide(boxScore.Assists, boxScore.SetsPlayed),
	}
}

// minBestAttemptCount keeps one kill on one attempt from being a personal best of 1.000.
const minBestAttemptCount = 10

var bestFigures = []struct {
	field    string
	getValue func(PlayerFigures) float64
}{
	{"kills", func(figures PlayerFigures) float64 { return float64(figures.Kills) }},
	{"attackEfficiency", func(figures PlayerFigures) float64 {
		return qualifyRate(figures.AttackEfficiency, figures.AttackAttempts)
	}},
	{"assists", func(figures PlayerFigures) float64 { return float64(figures.Assists) }},
	{"aces", func(figures PlayerFigures) float64 { return float64(figures.Aces) }},
	{"blocks", func(figures PlayerFigures) float64 { return float64(figures.Blocks) }},
	{"digs", func(figures PlayerFigures) float64 { return float64(figures.Digs) }},
	{"passRating", func(figures PlayerFigures) float64 { return qualifyRate(figures.PassRating, figures.ReceptionAttempts) }},
}

// qualifyRate returns rate, or 0 when it rests on too few attempts.
func qualifyRate(rate *float64, attemptCount int) float64 {
	if rate == nil || attemptCount < minBestAttemptCount {
		return 0
	}
	return *rate
}

// listPersonalBests omits a figure that was never above zero. The latest match wins a tie.
func listPersonalBests(matches []ProfileMatch) []PersonalBest {
	bests := []PersonalBest{}
	for _, figure := range bestFigures {
		best, bestValue := PersonalBest{Field: figure.field}, 0.0
		for _, match := range matches {
			if value := figure.getValue(match.Totals); value >= bestValue {
				best.MatchID, bestValue = match.MatchID, value
			}
		}
		if bestValue > 0 {
			bests = append(bests, best)
		}
	}
	return bests
}
