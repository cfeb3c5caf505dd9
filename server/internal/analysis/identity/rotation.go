package identity

import (
	"slices"

	"gonum.org/v1/gonum/floats"

	"rallyline/server/internal/volleyball"
)

// serveTable holds, for each turn in the serve order, how often each candidate served in it.
type serveTable [volleyball.RotationCount][]float64

func (t *team) newServeTable() *serveTable {
	table := &serveTable{}
	for turn := range table {
		table[turn] = make([]float64, len(t.candidates))
	}
	return table
}

// decodeRotations returns the rotation of each rally, or nil where it is unknown.
//
// The setter serves in rotation 1. A set in which the setter is seen serving gives the rotation of every other server,
// which then places the sets in which the setter's serves were not recognized.
func (t *team) decodeRotations() []*int {
	// setterWeight makes the setter's turn outweigh an order of the other five that changed between sets.
	const setterWeight = 4
	rotations := make([]*int, len(t.Rallies))
	setter := t.findSetter()
	if t.Discipline == volleyball.Beach || setter == unknownPlayer {
		return rotations
	}

	tables := t.countServes()
	reference := t.newServeTable()
	reference[0][setter] = setterWeight
	setterTurns := map[int]int{}
	for range 2 {
		for setNo, table := range tables {
			if _, isPlaced := setterTurns[setNo]; isPlaced {
				continue
			}
			if setterTurn, ok := table.alignTo(reference); ok {
				setterTurns[setNo] = setterTurn
				for rotationIndex := range reference {
					floats.AddScaled(reference[rotationIndex], 1/float64(len(setterTurns)), table[(setterTurn+rotationIndex)%len(table)])
				}
			}
		}
	}
	for index, rally := range t.Rallies {
		if setterTurn, isPlaced := setterTurns[rally.SetNo]; isPlaced {
			rotations[index] = new(volleyball.AdvanceRotation(volleyball.FindRotation(setterTurn+1), rally.SideOutCount))
		}
	}
	return rotations
}

// findSetter returns the candidate who sets most, or unknownPlayer when there is too little evidence.
func (t *team) findSetter() int {
	// A roster's position counts as much as rosterSetCount sets.
	const minSetCount, rosterSetCount = 2.5, 2.5
	setCounts := make([]float64, len(t.candidates))
	for sighting := range t.iterateSightings() {
		floats.AddScaled(setCounts, float64(t.countTouches(sighting, volleyball.ActionSet))*sighting.getCertainty(), sighting.posterior)
	}
	for candidate, position := range t.positions {
		if position == volleyball.PositionSetter {
			setCounts[candidate] += rosterSetCount
		}
	}
	setCounts[unknownPlayer] = 0
	if best := floats.MaxIdx(setCounts); setCounts[best] >= minSetCount {
		return best
	}
	return unknownPlayer
}

// countServes returns the serve table of each set, indexed by set number, with each turn's total limited to 1. A stated
// lineup counts as a seen serve by each of its players.
func (t *team) countServes() []*serveTable {
	var tables []*serveTable
	for rallyIndex, rally := range t.Rallies {
		for len(tables) <= rally.SetNo {
			tables = append(tables, t.newServeTable())
		}
		for _, sighting := range t.sightings[rallyIndex] {
			if t.countTouches(sighting, volleyball.ActionServe) > 0 && rally.IsServing {
				floats.AddScaled(tables[rally.SetNo][rally.SideOutCount%volleyball.RotationCount], sighting.getCertainty(), sighting.posterior)
			}
		}
	}
	for setNo, table := range tables {
		for turn, counts := range table {
			counts[unknownPlayer] = 0
			if lineup := t.Lineups[setNo]; turn < len(lineup) {
				clear(counts)
				counts[t.findCandidate(volleyball.Identity{PlayerID: &lineup[turn]})] = 1
			}
			floats.Scale(1/max(floats.Sum(counts), 1), counts)
		}
	}
	return tables
}

// alignTo returns the turn of table that corresponds to the first turn of reference, if one clearly fits best.
func (table *serveTable) alignTo(reference *serveTable) (firstTurn int, ok bool) {
	const minMargin = 1
	agreements := make([]float64, len(table))
	for offset := range agreements {
		for turn := range reference {
			agreements[offset] += floats.Dot(reference[turn], table[(offset+turn)%len(table)])
		}
	}
	firstTurn = floats.MaxIdx(agreements)
	slices.Sort(agreements)
	return firstTurn, agreements[len(table)-1]-agreements[len(table)-2] >= minMargin
}
