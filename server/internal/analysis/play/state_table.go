package play

import (
	"math"

	"rallyline/server/internal/volleyball"
)

type transition struct {
	next *playState
	// score is the log probability of next.
	score float64
}

// stateTable holds one copy of each state, so that states compare by pointer, and caches their transitions.
type stateTable struct {
	discipline  volleyball.Discipline
	states      map[playState]*playState
	transitions map[*playState][]transition
}

func newStateTable(discipline volleyball.Discipline) *stateTable {
	return &stateTable{discipline, map[playState]*playState{}, map[*playState][]transition{}}
}

func (table *stateTable) intern(state playState) *playState {
	if table.states[state] == nil {
		table.states[state] = new(state)
	}
	return table.states[state]
}

// getTransitions returns every legal state after the next touch.
func (table *stateTable) getTransitions(state *playState) []transition {
	transitions, ok := table.transitions[state]
	if ok {
		return transitions
	}
	for _, technique := range state.getNextTechniques() {
		for _, half := range halves {
			if next, probability := state.advance(table.discipline, technique, half); probability > 0 {
				transitions = append(transitions, transition{table.intern(next), math.Log(probability)})
			}
		}
	}
	table.transitions[state] = transitions
	return transitions
}
