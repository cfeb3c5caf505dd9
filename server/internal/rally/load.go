package rally

import (
	"database/sql"
	"encoding/json"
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

// loadActions scans its rows directly and has PostgreSQL unpack player_box: with Find, reflection and JSON decoding over
// a match's actions are most of a request's time.
func loadActions(tx *gorm.DB, matchID uuid.UUID) (map[uuid.UUID][]volleyball.Action, error) {
	const columns = `id, rally_id, team_side, player_id, jersey_detected, cluster_id,
		type, outcome, t_ms, court_x, court_y, target_x, target_y,
		rotation, confidence, pass_rating, is_free_ball, is_blocked, blockers,
		speed_kmh, contact_height_meters, is_confirmed,
		(player_box->'x')::float8, (player_box->'y')::float8, (player_box->'width')::float8, (player_box->'height')::float8`
	rows, err := tx.Model(&actionRow{}).Select(columns).Where("match_id = ?", matchID).Order("index").Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	var action volleyball.Action
	var blockers []byte
	var boxX, boxY, boxWidth, boxHeight sql.NullFloat64
	targets := []any{
		&action.ID, &action.RallyID, &action.TeamSide, &action.PlayerID, &action.JerseyDetected, &action.ClusterID,
		&action.Type, &action.Outcome, &action.TMs, &action.CourtX, &action.CourtY, &action.TargetX, &action.TargetY,
		&action.Rotation, &action.Confidence, &action.PassRating, &action.IsFreeBall, &action.IsBlocked, &blockers,
		&action.SpeedKmh, &action.ContactHeightMeters, &action.IsConfirmed,
		&boxX, &boxY, &boxWidth, &boxHeight,
	}
	actionsByRallyID := map[uuid.UUID][]volleyball.Action{}
	for rows.Next() {
		action = volleyball.Action{}
		if err := rows.Scan(targets...); err != nil {
			return nil, err
		}
		if blockers != nil {
			if err := json.Unmarshal(blockers, &action.Blockers); err != nil {
				return nil, err
			}
		}
		if boxX.Valid {
			action.PlayerBox = &volleyball.ImageBox{X: boxX.Float64, Y: boxY.Float64, Width: boxWidth.Float64, Height: boxHeight.Float64}
		}
		actionsByRallyID[action.RallyID] = append(actionsByRallyID[action.RallyID], action)
	}
	return actionsByRallyID, rows.Err()
}
