package correction

import (
	"cmp"

	"github.com/google/uuid"

	"rallyline/server/internal/volleyball"
)

// The constructors turn a change to the rallies that a coach sees into a Correction.

// TouchChange lists the fields of a touch that a coach changes. A nil field stays as it is.
type TouchChange struct {
	TeamSide *volleyball.TeamSide
	Player   *volleyball.Identity
	Type     *volleyball.ActionType
	Outcome  *volleyball.Outcome
}

// RallyChange lists the fields of a rally that a coach changes. A nil field stays as it is.
type RallyChange struct {
	Bounds     *Span
	Winner     *volleyball.TeamSide
	IsSetStart *bool
}

// NewTouchEdit changes action, a touch of rally, and confirms the type, team and player that it leaves. Giving it to a
// roster player also gives it to the home team.
func NewTouchEdit(rally *volleyball.Rally, action *volleyball.Action, change TouchChange) Correction {
	side := *cmp.Or(change.TeamSide, &action.TeamSide)
	if change.Player != nil && change.Player.PlayerID != nil {
		side = volleyball.Home
	}
	if change.Player == nil && side == action.TeamSide {
		change.Player = getConfirmablePlayer(action)
	}
	return Correction{EditTouch: &EditTouch{
		Rally:   getSpan(rally),
		Touch:   getAnchor(rally, action),
		Type:    *cmp.Or(change.Type, &action.Type),
		End:     getEnd(rally, side),
		Player:  change.Player,
		Outcome: change.Outcome,
	}}
}

// getConfirmablePlayer returns nil for an unknown player or an unnamed group.
func getConfirmablePlayer(action *volleyball.Action) *volleyball.Identity {
	switch {
	case action.JerseyDetected != nil:
		// Confirming the number, and not its wearer, lets the touch follow a later reassignment of that number.
		return &volleyball.Identity{JerseyDetected: action.JerseyDetected}
	case action.PlayerID != nil:
		return &volleyball.Identity{PlayerID: action.PlayerID}
	default:
		return nil
	}
}

// NewTouchConfirmation states that the type, the team, any player and any point or error that action shows are right.
func NewTouchConfirmation(rally *volleyball.Rally, action *volleyball.Action) Correction {
	var change TouchChange
	if action.IsPointOrError() {
		change.Outcome = action.Outcome
	}
	return NewTouchEdit(rally, action, change)
}

// NewTouchAddition adds action to rally. It reads the action's TMs, TeamSide, Type, Identity and Outcome.
func NewTouchAddition(rally *volleyball.Rally, action *volleyball.Action) Correction {
	return NewTouchEdit(rally, action, TouchChange{Player: new(action.Identity), Outcome: action.Outcome})
}

// NewTouchRemoval states that action is not a touch.
func NewTouchRemoval(rally *volleyball.Rally, action *volleyball.Action) Correction {
	return Correction{RemoveTouch: new(getAnchor(rally, action))}
}

// NewRallyEdit changes rally. An empty change only confirms that it is a rally.
func NewRallyEdit(rally *volleyball.Rally, change RallyChange) Correction {
	edit := &EditRally{Rally: getSpan(rally), Bounds: change.Bounds, IsSetStart: change.IsSetStart}
	if change.Winner != nil {
		edit.WinnerEnd = new(getEnd(rally, *change.Winner))
	}
	return Correction{EditRally: edit}
}

// NewRallyAddition adds a rally at span to rallies. winner may be nil.
func NewRallyAddition(rallies []volleyball.Rally, span Span, winner *volleyball.TeamSide) Correction {
	added := volleyball.Rally{StartMs: span.StartMs, EndMs: span.EndMs}
	// The teams have the ends of the nearest rally.
	for index, rally := range rallies {
		if index == 0 || span.StartMs-rallies[index-1].EndMs > rally.StartMs-span.EndMs {
			added.HomeEnd = rally.HomeEnd
		}
	}
	return NewRallyEdit(&added, RallyChange{Bounds: &span, Winner: winner})
}

// NewRallyRemoval states that rally is not a rally.
func NewRallyRemoval(rally *volleyball.Rally) Correction {
	return Correction{MarkDowntime: new(getSpan(rally))}
}

// NewRallySplit divides rally at timeMs, the serve of the second part.
func NewRallySplit(rally *volleyball.Rally, timeMs int) Correction {
	return Correction{SplitRally: &SplitRally{Rally: getSpan(rally), TimeMs: timeMs}}
}

// NewRallyMerge joins first and the later rally second.
func NewRallyMerge(first, second *volleyball.Rally) Correction {
	return NewRallyEdit(first, RallyChange{Bounds: &Span{StartMs: first.StartMs, EndMs: second.EndMs}})
}

// NewClusterNaming gives our unnamed group clusterID of rallies to playerID.
func NewClusterNaming(rallies []volleyball.Rally, clusterID, playerID uuid.UUID) Correction {
	cluster := &Cluster{PlayerID: playerID}
	for _, rally := range rallies {
		for _, action := range rally.Actions {
			if action.TeamSide == volleyball.Home && action.ClusterID != nil && *action.ClusterID == clusterID {
				cluster.Touches = append(cluster.Touches, getAnchor(&rally, &action))
			}
		}
	}
	return Correction{Cluster: cluster}
}

func getSpan(rally *volleyball.Rally) Span { return Span{StartMs: rally.StartMs, EndMs: rally.EndMs} }

func getAnchor(rally *volleyball.Rally, action *volleyball.Action) TouchAnchor {
	return TouchAnchor{TimeMs: action.TMs, End: getEnd(rally, action.TeamSide)}
}

// getEnd falls back on the provisional rule that the near team is home.
func getEnd(rally *volleyball.Rally, side volleyball.TeamSide) volleyball.CourtEnd {
	located := volleyball.Rally{HomeEnd: cmp.Or(rally.HomeEnd, new(volleyball.EndNear))}
	return *located.GetEnd(side)
}
