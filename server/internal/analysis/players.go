package analysis

import (
	"cmp"
	"reflect"
	"slices"

	"github.com/google/uuid"

	"rallyline/server/internal/volleyball"
)

// DetectedPlayer is a number that was read on our team, or one of its unnamed groups.
type DetectedPlayer struct {
	// Identity has a JerseyDetected or a ClusterID. A correction.Jersey or correction.NewClusterNaming names it.
	volleyball.Identity
	// ActionIDs lists the player's touches in time order.
	ActionIDs []uuid.UUID `json:"actionIds"`
}

// ListDetectedPlayers returns the detected players who have touches in rallies, the most active first.
func ListDetectedPlayers(rallies []volleyball.Rally) []DetectedPlayer {
	players := []DetectedPlayer{}
	for _, rally := range rallies {
		for _, action := range rally.Actions {
			if action.TeamSide != volleyball.Home || action.JerseyDetected == nil && action.ClusterID == nil {
				continue
			}
			index := slices.IndexFunc(players, func(player DetectedPlayer) bool { return reflect.DeepEqual(player.Identity, action.Identity) })
			if index < 0 {
				index, players = len(players), append(players, DetectedPlayer{Identity: action.Identity})
			}
			players[index].ActionIDs = append(players[index].ActionIDs, action.ID)
		}
	}
	slices.SortStableFunc(players, func(first, second DetectedPlayer) int {
		return cmp.Compare(len(second.ActionIDs), len(first.ActionIDs))
	})
	return players
}

func listUnnamedPlayers(rallies []volleyball.Rally) []DetectedPlayer {
	return slices.DeleteFunc(ListDetectedPlayers(rallies), func(player DetectedPlayer) bool { return player.PlayerID != nil })
}
