package analytics

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/database"
	"rallyline/server/internal/stats"
)

// GetClubDashboard returns the figures of a club's teams with seasonLabel, or of all its teams when that is empty. Only the
// club's staff can see the club.
func (s *Service) GetClubDashboard(ctx context.Context, clubID uuid.UUID, seasonLabel string) (stats.ClubDashboard, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (stats.ClubDashboard, error) {
		if err := tx.Exec("SELECT require_access(? IN (SELECT get_club_ids()), true)", clubID).Error; err != nil {
			return stats.ClubDashboard{}, err
		}
		var teams []stats.ClubTeam
		playerCount := tx.Table("players").Select("count(*)").Where("players.team_id = teams.id AND archived_at IS NULL")
		err := tx.Table("teams").Select("id AS team_id, name, discipline, season, (?) AS player_count", playerCount).
			Where("club_id = ? AND ? IN ('', season)", clubID, seasonLabel).Order("season DESC, name, id").Find(&teams).Error
		if err != nil {
			return stats.ClubDashboard{}, err
		}
		clubMatches := selectCountedMatches(tx).
			Joins("JOIN teams ON teams.id = matches.team_id AND teams.discipline = matches.discipline").Where("club_id = ?", clubID)
		matchesByTeamID, err := loadMatchTotals(clubMatches, "home")
		if err != nil {
			return stats.ClubDashboard{}, err
		}
		return stats.ComputeClubDashboard(teams, matchesByTeamID), nil
	})
}
