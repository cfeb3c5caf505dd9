package rally

import (
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/volleyball"
)

// LoadRallies returns the match's rallies with their actions, in time order.
func LoadRallies(tx *gorm.DB, matchID uuid.UUID) ([]volleyball.Rally, error) {
	var storedRallies []rallyColumns
	if err := tx.Model(&rallyRow{}).Where("match_id = ?", matchID).Order("index").Find(&storedRallies).Error; err != nil {
		return nil, fmt.Errorf("load rallies: %w", err)
	}
	actionsByRallyID, err := loadActions(tx, matchID)
	if err != nil {
		return nil, fmt.Errorf("load actions: %w", err)
	}
	rallies := make([]volleyball.Rally, len(storedRallies))
	for index, rally := range storedRallies {
		rally.Actions = actionsByRallyID[rally.ID]
		rallies[index] = volleyball.Rally(rally)
	}
	return rallies, nil
}

// loadActions scans its rows directly: with Find, reflection over a match's actions is the largest cost of a request.
func loadActions(tx *gorm.DB, matchID uuid.UUID) (map[uuid.UUID][]volleyball.Action, error) {
	const columns = `id, rally_id, team_side, player_id, jersey_detected, cluster_id,
		type, outcome, t_ms, court_x, court_y, target_x, target_y,
		rotation, confidence, pass_rating, is_free_ball, is_blocked, blockers,
		speed_kmh, contact_height_meters, player_box, is_confirmed`
	rows, err := tx.Model(&actionRow{}).Select(columns).Where("match_id = ?", matchID).Order("index").Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	actionsByRallyID := map[uuid.UUID][]volleyball.Action{}
	for rows.Next() {
		var action volleyball.Action
		var blockers, playerBox []byte
		err := rows.Scan(&action.ID, &action.RallyID, &action.TeamSide, &action.PlayerID, &action.JerseyDetected, &action.ClusterID,
			&action.Type, &action.Outcome, &action.TMs, &action.CourtX, &action.CourtY, &action.TargetX, &action.TargetY,
			&action.Rotation, &action.Confidence, &action.PassRating, &action.IsFreeBall, &action.IsBlocked, &blockers,
			&action.SpeedKmh, &action.ContactHeightMeters, &playerBox, &action.IsConfirmed)
		if err := errors.Join(err, decodeUnlessNull(blockers, &action.Blockers), decodeUnlessNull(playerBox, &action.PlayerBox)); err != nil {
			return nil, err
		}
		actionsByRallyID[action.RallyID] = append(actionsByRallyID[action.RallyID], action)
	}
	return actionsByRallyID, rows.Err()
}

func decodeUnlessNull(column []byte, target any) error {
	if column == nil {
		return nil
	}
	return json.Unmarshal(column, target)
}
