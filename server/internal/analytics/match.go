// Package analytics reads what package stats computes from, as the user in the context may see it.
package analytics

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/database"
	"rallyline/server/internal/rally"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

// Service answers questions about matches, seasons and clubs. A match, team or club that the user cannot see gives
// apperror.ErrNotFound.
type Service struct {
	DB *database.DB
}

// GetMatch returns a match with its roster and rallies.
func (s *Service) GetMatch(ctx context.Context, matchID uuid.UUID) (*stats.Match, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (*stats.Match, error) { return LoadMatch(tx, matchID) })
}

// GetHeatmap returns one map of a match. With includeSeason, it adds the team's matches of the same discipline.
func (s *Service) GetHeatmap(ctx context.Context, matchID uuid.UUID, query stats.HeatmapQuery, includeSeason bool) (stats.Heatmap, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (stats.Heatmap, error) {
		match, err := LoadMatch(tx, matchID)
		if err != nil {
			return stats.Heatmap{}, err
		}
		var seasonTally stats.Tally
		if includeSeason {
			filter := stats.Filter{Stats: query.Kind.ListStats(), Dimensions: query.Dimensions}
			seasonTally, err = loadSeasonTally(tx, season{match.TeamID, match.Discipline}, filter, heatmapColumns[query.Kind])
			if err != nil {
				return stats.Heatmap{}, err
			}
		}
		return stats.ComputeHeatmap(match, query, seasonTally), nil
	})
}

// heatmapColumns are the dimensions by which each map divides the season.
var heatmapColumns = map[stats.HeatmapKind]string{
	stats.SetDistribution:  "zone, rotation",
	stats.SetterTendencies: "zone, attacker",
	stats.AttackRoutes:     "zone, direction",
	stats.AttackEfficiency: "zone",
	stats.ServeMap:         "zone, player",
}

// LoadMatch is GetMatch within tx.
func LoadMatch(tx *gorm.DB, matchID uuid.UUID) (*stats.Match, error) {
	var row struct {
		TeamID             uuid.UUID
		TeamName, Opponent string
		Date               time.Time
		Discipline         volleyball.Discipline
		BestOf             int
		Sets               []volleyball.SetScore `gorm:"serializer:json"`
	}
	err := tx.Table("matches").Joins("JOIN teams ON teams.id = matches.team_id").
		Select("team_id, teams.name AS team_name, opponent, date, matches.discipline, best_of, sets").
		Where("matches.id = ?", matchID).Take(&row).Error
	if err != nil {
		return nil, err
	}
	match := &stats.Match{
		ID: matchID, TeamID: row.TeamID, TeamName: row.TeamName, Opponent: row.Opponent,
		Date: row.Date, Discipline: row.Discipline, BestOf: row.BestOf, Sets: row.Sets,
	}
	if match.Roster, err = loadRoster(tx, row.TeamID); err != nil {
		return nil, err
	}
	if match.Rallies, err = rally.LoadRallies(tx, matchID); err != nil {
		return nil, err
	}
	return match, nil
}

func loadRoster(tx *gorm.DB, teamID uuid.UUID) ([]stats.Player, error) {
	var roster []stats.Player
	err := tx.Table("players").Select("id, name, jersey, position, archived_at IS NOT NULL AS is_archived").
		Where("team_id = ?", teamID).Find(&roster).Error
	return roster, err
}
