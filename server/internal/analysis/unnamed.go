package analysis

import (
	"cmp"
	"reflect"
	"slices"

	"github.com/google/uuid"

	"rallyline/server/internal/volleyball"
)

// UnnamedPlayer is one of our players who has no roster entry: "Unassigned #N", or an unnamed group.
type UnnamedPlayer struct {
	// Identity has a JerseyDetected or a ClusterID. A correction.Jersey or correction.NewClusterNaming names it.
	volleyball.Identity
	// ActionIDs lists the player's touches in time order.
	ActionIDs []uuid.UUID `json:"actionIds"`
}

func listUnnamedPlayers(rallies []volleyball.Rally) []UnnamedPlayer {
	players := []UnnamedPlayer{}
	for _, rally := range rallies {
		for _, action := range rally.Actions {
			if action.TeamSide != volleyball.Home || action.PlayerID != nil || action.Identity == (volleyball.Identity{}) {
				continue
			}
			index := slices.IndexFunc(players, func(player UnnamedPlayer) bool { return reflect.DeepEqual(player.Identity, action.Identity) })
			if index < 0 {
				index, players = len(players), append(players, UnnamedPlayer{Identity: action.Identity})
			}
			players[index].ActionIDs = append(players[index].ActionIDs, action.ID)
		}
	}
	slices.SortStableFunc(players, func(first, second UnnamedPlayer) int { return cmp.Compare(len(second.ActionIDs), len(first.ActionIDs)) })
	return players
}
