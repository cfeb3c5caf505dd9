package review

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"

	"rallyline/server/internal/analysis"
	"rallyline/server/internal/analysis/correction"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

const portraitCount = 5

// DetectedPlayer is an analysis.DetectedPlayer with what a coach needs to recognize them.
type DetectedPlayer struct {
	JerseyDetected *int                          `json:"jerseyDetected"`
	ClusterID      *uuid.UUID                    `json:"clusterId"`
	Player         stats.Participant             `json:"player"`
	NeedsName      bool                          `json:"needsName"`
	TouchCounts    map[volleyball.ActionType]int `json:"touchCounts"`
	PortraitURLs   []string                      `json:"portraitUrls"`
}

func (s *Service) listDetectedPlayers(ctx context.Context, state *matchState, views viewIndex) []DetectedPlayer {
	players := []DetectedPlayer{}
	for _, detected := range analysis.ListDetectedPlayers(state.Rallies) {
		player := DetectedPlayer{
			JerseyDetected: detected.JerseyDetected,
			ClusterID:      detected.ClusterID,
			Player:         views.actions[detected.ActionIDs[0]].Player,
			NeedsName:      detected.PlayerID == nil && !state.isJerseyStated(detected.JerseyDetected),
			TouchCounts:    map[volleyball.ActionType]int{},
			PortraitURLs:   []string{},
		}
		var picturedActions []*stats.ActionView
		for _, id := range detected.ActionIDs {
			action := views.actions[id]
			player.TouchCounts[action.Type]++
			if action.PlayerBox != nil && state.row.VideoAssetID != nil {
				picturedActions = append(picturedActions, action)
			}
		}
		for _, action := range selectPortraits(picturedActions) {
			player.PortraitURLs = append(player.PortraitURLs, s.Stills.SignPortraitURL(ctx, action.ID))
		}
		players = append(players, player)
	}
	return players
}

func (s *matchState) isJerseyStated(number *int) bool {
	return number != nil && slices.ContainsFunc(s.corrections, func(stated correction.Correction) bool {
		return stated.Jersey != nil && stated.Jersey.Number == *number
	})
}

// selectPortraits divides actions into portraitCount stretches, and returns the clearest view of the player in each.
func selectPortraits(actions []*stats.ActionView) []*stats.ActionView {
	selected := make([]*stats.ActionView, min(len(actions), portraitCount))
	for index := range selected {
		stretch := actions[index*len(actions)/len(selected) : (index+1)*len(actions)/len(selected)]
		selected[index] = slices.MaxFunc(stretch, func(first, second *stats.ActionView) int {
			return cmp.Compare(first.Confidence*first.PlayerBox.Height, second.Confidence*second.PlayerBox.Height)
		})
	}
	return selected
}
