package review

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/analysis/correction"
	"rallyline/server/internal/apperror"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

// AssignJersey gives every touch with a detected number to one player, or to nobody. When a libero gets a number that
// is not on the roster, later matches give it to that libero too.
func (s *Service) AssignJersey(ctx context.Context, matchID uuid.UUID, jersey correction.Jersey) (Result, error) {
	return s.correctMatch(ctx, matchID, func(state *matchState) (correctionRow, error) {
		summary := fmt.Sprintf("Assigned #%d", jersey.Number)
		if jersey.PlayerID == nil {
			summary = fmt.Sprintf("Left #%d unassigned", jersey.Number)
		}
		row := correctionRow{Statement: correction.Correction{Jersey: &jersey}, Summary: summary, PlayerID: jersey.PlayerID}
		return row, state.validatePlayer("playerId", jersey.PlayerID)
	})
}

// NameCluster gives every touch of an unnamed group to one player.
func (s *Service) NameCluster(ctx context.Context, matchID, clusterID, playerID uuid.UUID) (Result, error) {
	return s.correctMatch(ctx, matchID, func(state *matchState) (correctionRow, error) {
		statement := correction.NewClusterNaming(state.Rallies, clusterID, playerID)
		touchCount := len(statement.Cluster.Touches)
		if touchCount == 0 {
			return correctionRow{}, apperror.ErrNotFound
		}
		summary := "Assigned " + stats.FormatCount(touchCount, "touch", "touches")
		return correctionRow{Statement: statement, Summary: summary, PlayerID: &playerID}, state.validatePlayer("playerId", &playerID)
	})
}

// saveLiberoJersey stores jersey if it is a libero's second number. Otherwise it withdraws what an earlier correction of
// this match stored for that number. jersey may be nil.
func saveLiberoJersey(tx *gorm.DB, state *matchState, jersey *correction.Jersey) error {
	if jersey == nil {
		return nil
	}
	wearer := state.findPlayer(jersey.PlayerID)
	isOnRoster := slices.ContainsFunc(state.Roster, func(player stats.Player) bool {
		return player.Jersey == jersey.Number && !player.IsArchived
	})
	if wearer == nil || wearer.Position != volleyball.PositionLibero || isOnRoster {
		return tx.Exec(`DELETE FROM libero_jerseys USING corrections
			WHERE match_id = ? AND jersey = ? AND libero_jerseys.player_id = corrections.player_id
				AND (statement #>> '{jersey,number}')::integer = jersey`, state.ID, jersey.Number).Error
	}
	return tx.Exec(`INSERT INTO libero_jerseys (team_id, jersey, player_id) VALUES (?, ?, ?)
		ON CONFLICT (team_id, jersey) DO UPDATE SET player_id = excluded.player_id`, state.TeamID, jersey.Number, wearer.ID).Error
}

// deleteLiberoJersey withdraws what saveLiberoJersey stored for the correction undone.
func deleteLiberoJersey(tx *gorm.DB, undone correctionRow) error {
	jersey := undone.Statement.Jersey
	if jersey == nil {
		return nil
	}
	return tx.Exec("DELETE FROM libero_jerseys WHERE team_id = ? AND jersey = ? AND player_id = ?",
		undone.TeamID, jersey.Number, jersey.PlayerID).Error
}
