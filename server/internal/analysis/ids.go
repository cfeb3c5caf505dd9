package analysis

import (
	"cmp"
	"fmt"
	"slices"
	"sort"

	"github.com/google/uuid"

	"rallyline/server/internal/volleyball"
)

// maxActionShiftMs is how far a rerun may move an action that keeps its id.
const maxActionShiftMs = 300

// idHolder is a rally or an action, as the stretch of time by which it is recognized in another result.
type idHolder struct {
	id             *uuid.UUID
	startMs, endMs int
	// actionType tells an attack from the block just after it.
	actionType volleyball.ActionType
}

// assignIDs gives each rally and action the id of its counterpart in previous, or else one derived from its time, so that
// a deleted rally that returns also regains its id.
func assignIDs(rallies []volleyball.Rally, matchID uuid.UUID, previous []volleyball.Rally) {
	currentRallies, currentActions := listIDHolders(rallies)
	previousRallies, previousActions := listIDHolders(previous)
	transferIDs(currentRallies, previousRallies, uuid.NewSHA1(matchID, []byte("rallies")))
	transferIDs(currentActions, previousActions, uuid.NewSHA1(matchID, []byte("actions")))
	for _, rally := range rallies {
		for index := range rally.Actions {
			rally.Actions[index].RallyID = rally.ID
		}
	}
}

func listIDHolders(rallies []volleyball.Rally) (rallyHolders, actionHolders []idHolder) {
	for rallyIndex := range rallies {
		rally := &rallies[rallyIndex]
		rallyHolders = append(rallyHolders, idHolder{id: &rally.ID, startMs: rally.StartMs, endMs: rally.EndMs})
		for index := range rally.Actions {
			action := &rally.Actions[index]
			actionHolders = append(actionHolders, idHolder{
				id: &action.ID, startMs: action.TMs, endMs: action.TMs + maxActionShiftMs, actionType: action.Type,
			})
		}
	}
	return rallyHolders, actionHolders
}

// transferIDs pairs holders that overlap, the nearest starts first, and derives an id within namespace for the rest. Both
// lists are in time order.
func transferIDs(current, previous []idHolder, namespace uuid.UUID) {
	type pair struct{ current, previous idHolder }
	var pairs []pair
	for _, holder := range current {
		index := sort.Search(len(previous), func(index int) bool { return previous[index].endMs > holder.startMs })
		for ; index < len(previous) && previous[index].startMs < holder.endMs; index++ {
			pairs = append(pairs, pair{current: holder, previous: previous[index]})
		}
	}
	getDistance := func(p pair) int {
		shiftMs := max(p.current.startMs-p.previous.startMs, p.previous.startMs-p.current.startMs)
		if p.current.actionType != p.previous.actionType {
			return shiftMs + maxActionShiftMs
		}
		return shiftMs
	}
	slices.SortStableFunc(pairs, func(first, second pair) int { return cmp.Compare(getDistance(first), getDistance(second)) })

	isUsed := map[uuid.UUID]bool{}
	claimID := func(holder idHolder, id uuid.UUID) {
		if *holder.id == uuid.Nil && !isUsed[id] {
			*holder.id, isUsed[id] = id, true
		}
	}
	for _, pair := range pairs {
		claimID(pair.current, *pair.previous.id)
	}
	for _, holder := range current {
		for attempt := 0; *holder.id == uuid.Nil; attempt++ {
			claimID(holder, uuid.NewSHA1(namespace, fmt.Appendf(nil, "%d/%d", holder.startMs, attempt)))
		}
	}
}
