package stats

import (
	"slices"

	"rallyline/server/internal/volleyball"
)

// Dimensions are the properties by which a count divides. In a Key, a zero value is unknown or does not apply to the
// Stat; in a Filter, it matches everything.
type Dimensions struct {
	TeamSide volleyball.TeamSide `json:"teamSide,omitempty"`
	Player   PlayerKey           `json:"player,omitempty"`
	// Rotation applies to sets, reception attempts, first-ball kills and rally counts.
	Rotation int `json:"rotation,omitempty"`
	// Zone is where an attack was hit from or a set went (1 to 6), or where a serve landed (1 to 9).
	Zone int `json:"zone,omitempty"`
	// Direction applies to attacks.
	Direction Direction `json:"direction,omitempty"`
	// PassQuality and Attacker apply to sets.
	PassQuality PassQuality `json:"passQuality,omitempty"`
	Attacker    PlayerKey   `json:"attacker,omitempty"`
}

// Key identifies what a credit counts toward.
type Key struct {
	Stat Stat
	Dimensions
}

// Filter selects credits. Empty Stats matches every Stat.
type Filter struct {
	Stats []Stat `json:"stats"`
	Dimensions
}

// Matches reports whether key passes the filter.
func (f *Filter) Matches(key *Key) bool {
	return (len(f.Stats) == 0 || slices.Contains(f.Stats, key.Stat)) &&
		isZeroOrEqual(f.TeamSide, key.TeamSide) &&
		isZeroOrEqual(f.Player, key.Player) &&
		isZeroOrEqual(f.Rotation, key.Rotation) &&
		isZeroOrEqual(f.Zone, key.Zone) &&
		isZeroOrEqual(f.Direction, key.Direction) &&
		isZeroOrEqual(f.PassQuality, key.PassQuality) &&
		isZeroOrEqual(f.Attacker, key.Attacker)
}

func isZeroOrEqual[Value comparable](expected, actual Value) bool {
	var zero Value
	return expected == zero || expected == actual
}

// Cell is the number of credits with one Key.
type Cell struct {
	Key
	Count int
	// FlaggedCount is the part of Count whose touches await review.
	FlaggedCount int
}

// Tally is a list of cells, in which a Key may repeat.
type Tally []Cell

// SumCredits returns one cell for each distinct Key in credits.
func SumCredits(credits []Credit) Tally {
	var tally Tally
	cellIndexes := map[Key]int{}
	for _, credit := range credits {
		index, isPresent := cellIndexes[credit.Key]
		if !isPresent {
			index = len(tally)
			cellIndexes[credit.Key] = index
			tally = append(tally, Cell{Key: credit.Key})
		}
		tally[index].Count++
		if credit.IsFlagged() {
			tally[index].FlaggedCount++
		}
	}
	return tally
}

// Select returns the cells that have every non-zero value of dimensions.
func (t Tally) Select(dimensions Dimensions) Tally {
	filter := Filter{Dimensions: dimensions}
	var selected Tally
	for index := range t {
		if filter.Matches(&t[index].Key) {
			selected = append(selected, t[index])
		}
	}
	return selected
}

// SumCounts returns the total of each Stat.
func (t Tally) SumCounts() Counts {
	counts := Counts{}
	for index := range t {
		counts[t[index].Stat] += t[index].Count
	}
	return counts
}

// SumFlaggedCounts returns the number of flagged touches in each Stat that has any.
func (t Tally) SumFlaggedCounts() Counts {
	counts := Counts{}
	for index := range t {
		if t[index].FlaggedCount > 0 {
			counts[t[index].Stat] += t[index].FlaggedCount
		}
	}
	return counts
}

// groupByPlayer splits the tally by the player that getPlayer reads from a Key, and omits cells that have none.
func (t Tally) groupByPlayer(getPlayer func(Key) PlayerKey) map[PlayerKey]Tally {
	groups := map[PlayerKey]Tally{}
	for _, cell := range t {
		if player := getPlayer(cell.Key); player != "" {
			groups[player] = append(groups[player], cell)
		}
	}
	return groups
}

func getActingPlayer(key Key) PlayerKey { return key.Player }

func getAttacker(key Key) PlayerKey { return key.Attacker }
