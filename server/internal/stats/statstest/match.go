package statstest

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"rallyline/server/internal/simulator"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

// NewMatch returns Harbor's indoor match against Northgate, with the rallies that notations describe (see ParseRallies).
// Harbor's roster has #1 Dani Park, #2 Noa Haddad, #7 Riley Okafor and #9 Casey Moreau.
func NewMatch(notations ...string) *stats.Match {
	match := newEmptyMatch(volleyball.Indoor)
	match.Roster = []stats.Player{
		{ID: uuid.New(), Name: "Dani Park", Jersey: 1, Position: volleyball.PositionLibero},
		{ID: uuid.New(), Name: "Noa Haddad", Jersey: 2, Position: volleyball.PositionSetter},
		{ID: uuid.New(), Name: "Riley Okafor", Jersey: 7, Position: volleyball.PositionOutsideHitter},
		{ID: uuid.New(), Name: "Casey Moreau", Jersey: 9, Position: volleyball.PositionMiddleBlocker},
	}
	match.Rallies = ParseRallies(MapPlayerIDs(match.Roster), notations...)
	match.Sets = ListUnfinishedSet(match.Rallies)
	return match
}

// MapPlayerIDs returns the id of each jersey on roster.
func MapPlayerIDs(roster []stats.Player) map[int]uuid.UUID {
	playerIDs := map[int]uuid.UUID{}
	for _, player := range roster {
		playerIDs[player.Jersey] = player.ID
	}
	return playerIDs
}

// ListUnfinishedSet returns the score of the one set that ParseRallies produced.
func ListUnfinishedSet(rallies []volleyball.Rally) []volleyball.SetScore {
	if len(rallies) == 0 {
		return []volleyball.SetScore{}
	}
	last := rallies[len(rallies)-1]
	return []volleyball.SetScore{{SetNo: last.SetNo, PointsHome: last.PointsHome, PointsAway: last.PointsAway}}
}

// SimulateMatch returns a whole match between Harbor and Northgate.
func SimulateMatch(discipline volleyball.Discipline, seed uint64) *stats.Match {
	config := simulator.NewConfig(discipline, seed)
	played := simulator.PlayMatch(config)
	match := newEmptyMatch(discipline)
	match.BestOf, match.Rallies, match.Sets = config.Format.BestOf, played.Rallies, played.Sets
	for _, player := range config.Home.Players {
		name := fmt.Sprintf("Player %d", player.Jersey)
		match.Roster = append(match.Roster, stats.Player{ID: player.ID, Name: name, Jersey: player.Jersey, Position: player.Position})
	}
	return match
}

func newEmptyMatch(discipline volleyball.Discipline) *stats.Match {
	return &stats.Match{
		ID:         uuid.New(),
		TeamName:   "Harbor",
		Opponent:   "Northgate",
		Date:       time.Date(2027, time.January, 2, 18, 0, 0, 0, time.UTC),
		Discipline: discipline,
		BestOf:     3,
	}
}
