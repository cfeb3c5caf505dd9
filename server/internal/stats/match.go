package stats

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"rallyline/server/internal/volleyball"
)

// Player is a roster entry.
type Player struct {
	ID         uuid.UUID
	Name       string
	Jersey     int
	Position   volleyball.Position
	IsArchived bool
}

// Match is the input of every statistic of one match.
type Match struct {
	ID         uuid.UUID
	TeamID     uuid.UUID
	TeamName   string
	Opponent   string
	Date       time.Time
	Discipline volleyball.Discipline
	BestOf     int
	// Roster includes archived players, whom old matches still name.
	Roster  []Player
	Sets    []volleyball.SetScore
	Rallies []volleyball.Rally
}

// GetTeamName returns the name of the team on side.
func (m *Match) GetTeamName(side volleyball.TeamSide) string {
	if side == volleyball.Home {
		return m.TeamName
	}
	return m.Opponent
}

// selectRallies returns the rallies of set setNo, or all of them when setNo is 0.
func (m *Match) selectRallies(setNo int) []volleyball.Rally {
	if setNo == 0 {
		return m.Rallies
	}
	return slices.DeleteFunc(slices.Clone(m.Rallies), func(rally volleyball.Rally) bool { return rally.SetNo != setNo })
}

// CountFlaggedActions returns the number of side's touches in rallies that await review.
func CountFlaggedActions(rallies []volleyball.Rally, side volleyball.TeamSide) int {
	flaggedCount := 0
	for _, rally := range rallies {
		for index := range rally.Actions {
			if action := &rally.Actions[index]; action.TeamSide == side && action.IsFlagged() {
				flaggedCount++
			}
		}
	}
	return flaggedCount
}
