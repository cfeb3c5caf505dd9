package analytics

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/database"
	"rallyline/server/internal/report"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

// IllustratedReport is a report with a touch to picture beside each insight that has one on video.
type IllustratedReport struct {
	report.Report
	ThumbnailActionIDs map[report.Kind]uuid.UUID
}

// GetProfile returns a player's season figures, which every member of the team may see.
func (s *Service) GetProfile(ctx context.Context, playerID uuid.UUID) (stats.Profile, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (stats.Profile, error) {
		playerSeason, err := LoadPlayerSeason(tx, playerID)
		if err != nil {
			return stats.Profile{}, err
		}
		return stats.ComputeProfile(playerSeason), nil
	})
}

// GetReport returns a player's report on one match, or on the season when matchID is nil. No report is stored, so each
// follows every correction. Only staff and confirmed links may read it, and nobody that of an erased player.
func (s *Service) GetReport(ctx context.Context, playerID uuid.UUID, matchID *uuid.UUID) (IllustratedReport, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (result IllustratedReport, err error) {
		if err := tx.Exec("SELECT require_report_access(?)", playerID).Error; err != nil {
			return result, err
		}
		playerSeason, err := LoadPlayerSeason(tx, playerID)
		if err != nil {
			return result, err
		}
		if err := addEveryoneTallies(tx, playerSeason); err != nil {
			return result, err
		}
		if result.Report, err = writeReport(playerSeason, matchID); err != nil {
			return result, err
		}
		result.ThumbnailActionIDs, err = findThumbnailActions(tx, playerSeason, result.Insights)
		return result, err
	})
}

func writeReport(playerSeason *stats.PlayerSeason, matchID *uuid.UUID) (report.Report, error) {
	if matchID == nil {
		return report.WriteSeasonReport(playerSeason), nil
	}
	index := slices.Index(stats.ListMatchIDs(playerSeason.Appearances), *matchID)
	if index < 0 {
		return report.Report{}, apperror.ErrNotFound
	}
	return report.WriteMatchReport(playerSeason, index), nil
}

// LoadPlayerSeason returns the season's matches in which a player has a credit, without Appearance.Everyone.
func LoadPlayerSeason(tx *gorm.DB, playerID uuid.UUID) (*stats.PlayerSeason, error) {
	var row struct {
		stats.Player
		TeamID uuid.UUID
	}
	if err := tx.Table("players").Select("id, team_id, name, jersey, position").Where("id = ?", playerID).Take(&row).Error; err != nil {
		return nil, err
	}
	teamSeason, err := findSeason(tx, row.TeamID)
	if err != nil {
		return nil, err
	}
	matchesByTeamID, err := loadMatchTotals(selectSeasonMatches(tx, teamSeason), "home")
	if err != nil {
		return nil, err
	}
	player := stats.Dimensions{TeamSide: volleyball.Home, Player: stats.GetPlayerKey(volleyball.Identity{PlayerID: &playerID})}
	tallies, err := loadMatchTallies(selectCells(tx, stats.Filter{Dimensions: player}).
		Where("match_id = ANY(ARRAY(?))", selectSeasonMatches(tx, teamSeason).Select("matches.id")))
	if err != nil {
		return nil, err
	}

	playerSeason := &stats.PlayerSeason{Player: row.Player, Discipline: teamSeason.Discipline}
	for _, match := range matchesByTeamID[row.TeamID] {
		if tally, hasAppeared := tallies[match.MatchID]; hasAppeared {
			playerSeason.Appearances = append(playerSeason.Appearances, stats.Appearance{Match: match, Own: tally})
		}
	}
	return playerSeason, nil
}

func addEveryoneTallies(tx *gorm.DB, playerSeason *stats.PlayerSeason) error {
	tallies, err := loadMatchTallies(selectCells(tx, stats.Filter{Stats: report.ListStats()}).
		Where("match_id IN ?", stats.ListMatchIDs(playerSeason.Appearances)))
	for index, appearance := range playerSeason.Appearances {
		playerSeason.Appearances[index].Everyone = tallies[appearance.Match.MatchID]
	}
	return err
}

// loadMatchTallies sums the selected cells of each match by Stat and attack direction.
func loadMatchTallies(cells *gorm.DB) (map[uuid.UUID]stats.Tally, error) {
	var rows []struct {
		stats.Cell
		MatchID uuid.UUID
	}
	err := cells.Select("match_id, stat, direction, sum(count) AS count, sum(flagged_count) AS flagged_count").
		Group("match_id, stat, direction").Find(&rows).Error
	tallies := map[uuid.UUID]stats.Tally{}
	for _, row := range rows {
		tallies[row.MatchID] = append(tallies[row.MatchID], row.Cell)
	}
	return tallies, err
}

// findThumbnailActions picks, for each insight, the player's most certain touch of its type in its latest filmed match.
func findThumbnailActions(tx *gorm.DB, playerSeason *stats.PlayerSeason, insights []report.Insight) (map[report.Kind]uuid.UUID, error) {
	actionIDs := map[report.Kind]uuid.UUID{}
	for index, insight := range insights {
		matchIDs := insight.Filter.MatchIDs
		if len(matchIDs) == 0 {
			matchIDs = stats.ListMatchIDs(playerSeason.Appearances)
		}
		latestMatch := tx.Table("matches").Select("id").Where("id IN ? AND video_asset_id IS NOT NULL", matchIDs).Order("date DESC, id").Limit(1)
		var candidates []uuid.UUID
		// The offset gives two insights about one skill different pictures.
		err := tx.Table("actions").Where("match_id = (?) AND player_id = ? AND type = ?", latestMatch, playerSeason.Player.ID, insight.ActionType).
			Order("confidence DESC, id").Offset(index).Limit(1).Pluck("id", &candidates).Error
		if err != nil {
			return nil, err
		}
		if len(candidates) > 0 {
			actionIDs[insight.Kind] = candidates[0]
		}
	}
	return actionIDs, nil
}
