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

// assignIDs gives each rally and action the id of its counterpart in input.PreviousRallies, else in input.RemovedRallies,
// else one derived from its time.
func assignIDs(rallies []volleyball.Rally, input Input) {
	used := usedIDs{}
	currentRallies, currentActions := listIDHolders(rallies)
	for _, earlier := range [][]volleyball.Rally{input.PreviousRallies, input.RemovedRallies} {
		earlierRallies, earlierActions := listIDHolders(earlier)
		used.transferIDs(currentRallies, earlierRallies)
		used.transferIDs(currentActions, earlierActions)
	}
	used.deriveIDs(currentRallies, uuid.NewSHA1(input.MatchID, []byte("rallies")))
	used.deriveIDs(currentActions, uuid.NewSHA1(input.MatchID, []byte("actions")))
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

// usedIDs is the set of ids that have been assigned.
type usedIDs map[uuid.UUID]bool

// claimID gives id to holder, unless holder has an id or id is used.
func (u usedIDs) claimID(holder idHolder, id uuid.UUID) {
	if *holder.id == uuid.Nil && !u[id] {
		*holder.id, u[id] = id, true
	}
}

// transferIDs pairs holders that overlap, the nearest starts first. Both lists are in time order.
func (u usedIDs) transferIDs(current, previous []idHolder) {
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
	for _, pair := range pairs {
		u.claimID(pair.current, *pair.previous.id)
	}
}

// deriveIDs gives each of holders that has no id one within namespace.
func (u usedIDs) deriveIDs(holders []idHolder, namespace uuid.UUID) {
	for _, holder := range holders {
		for attempt := 0; *holder.id == uuid.Nil; attempt++ {
			u.claimID(holder, uuid.NewSHA1(namespace, fmt.Appendf(nil, "%d/%d", holder.startMs, attempt)))
		}
	}
}
