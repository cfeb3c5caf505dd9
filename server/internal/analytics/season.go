package analytics

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/database"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

var homeTeam = stats.Dimensions{TeamSide: volleyball.Home}

// season identifies a team's matches of one discipline.
type season struct {
	TeamID     uuid.UUID
	Discipline volleyball.Discipline
}

// GetTeamAnalytics returns the team's trends, rotations, strengths and weaknesses. A parent gets apperror.ErrForbidden.
func (s *Service) GetTeamAnalytics(ctx context.Context, teamID uuid.UUID) (stats.Analytics, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (stats.Analytics, error) {
		const checkAccess = "SELECT require_access(count(*) > 0, bool_or(role <> 'parent')) FROM get_team_access() WHERE team_id = ?"
		if err := tx.Exec(checkAccess, teamID).Error; err != nil {
			return stats.Analytics{}, err
		}
		loaded, err := loadSeason(tx, teamID, stats.AnalyticsStats, "rotation, zone")
		if err != nil {
			return stats.Analytics{}, err
		}
		return stats.ComputeAnalytics(loaded), nil
	})
}

// GetSeasonScoreSheet returns the season's box score of the team and of each player.
func (s *Service) GetSeasonScoreSheet(ctx context.Context, teamID uuid.UUID) (stats.SeasonScoreSheet, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (stats.SeasonScoreSheet, error) {
		loaded, err := loadSeason(tx, teamID, nil, "team_side, player")
		if err != nil {
			return stats.SeasonScoreSheet{}, err
		}
		if loaded.Roster, err = loadRoster(tx, teamID); err != nil {
			return stats.SeasonScoreSheet{}, err
		}
		return stats.ComputeSeasonScoreSheet(loaded), nil
	})
}

// loadSeason returns the team's matches, and our tally of selectedStats (all when nil) divided by columns.
func loadSeason(tx *gorm.DB, teamID uuid.UUID, selectedStats []stats.Stat, columns string) (*stats.Season, error) {
	teamSeason, err := findSeason(tx, teamID)
	if err != nil {
		return nil, err
	}
	matchesByTeamID, err := loadMatchTotals(selectSeasonMatches(tx, teamSeason), "home, away")
	if err != nil {
		return nil, err
	}
	tally, err := loadSeasonTally(tx, teamSeason, stats.Filter{Stats: selectedStats, Dimensions: homeTeam}, columns)
	if err != nil {
		return nil, err
	}
	return &stats.Season{Discipline: teamSeason.Discipline, Matches: matchesByTeamID[teamID], Tally: tally}, nil
}

func findSeason(tx *gorm.DB, teamID uuid.UUID) (season, error) {
	var teamSeason season
	err := tx.Table("teams").Select("id AS team_id, discipline").Where("id = ?", teamID).Take(&teamSeason).Error
	return teamSeason, err
}

// selectCountedMatches selects the matches that count in season figures: those with rallies in which our side is known.
func selectCountedMatches(tx *gorm.DB) *gorm.DB {
	return tx.Table("matches").Joins("JOIN match_totals ON match_totals.match_id = matches.id").Where("NOT is_side_provisional")
}

func selectSeasonMatches(tx *gorm.DB, teamSeason season) *gorm.DB {
	return selectCountedMatches(tx).Where("matches.team_id = ? AND matches.discipline = ?", teamSeason.TeamID, teamSeason.Discipline)
}

// loadMatchTotals returns the selected matches of each team, in date order, with the counts in sideColumns.
func loadMatchTotals(selectedMatches *gorm.DB, sideColumns string) (map[uuid.UUID][]stats.MatchTotals, error) {
	var rows []struct {
		ID, TeamID         uuid.UUID
		Opponent           string
		Date               time.Time
		BestOf             int
		SetsHome, SetsAway int
		Home, Away         stats.Counts `gorm:"serializer:json"`
		FlaggedCount       int
	}
	err := selectedMatches.Select("matches.id, matches.team_id, opponent, date, best_of, sets_home, sets_away, match_totals.flagged_count, " + sideColumns).
		Order("date, matches.id").Find(&rows).Error
	matchesByTeamID := map[uuid.UUID][]stats.MatchTotals{}
	for _, row := range rows {
		matchesByTeamID[row.TeamID] = append(matchesByTeamID[row.TeamID], stats.MatchTotals{
			MatchID: row.ID, Opponent: row.Opponent, Date: row.Date, BestOf: row.BestOf, SetsHome: row.SetsHome, SetsAway: row.SetsAway,
			Home: row.Home, Away: row.Away, FlaggedCount: row.FlaggedCount,
		})
	}
	return matchesByTeamID, err
}

// selectCells selects the stored cells that match filter. GORM, like Filter, ignores the zero fields of a struct.
func selectCells(tx *gorm.DB, filter stats.Filter) *gorm.DB {
	cells := tx.Table("tally_cells").Where(&filter.Dimensions)
	if len(filter.Stats) > 0 {
		cells = cells.Where("stat IN ?", filter.Stats)
	}
	return cells
}

// loadSeasonTally sums the season's cells that match filter by Stat and by columns, a constant list of dimensions. The
// other dimensions of the result are zero.
func loadSeasonTally(tx *gorm.DB, teamSeason season, filter stats.Filter, columns string) (stats.Tally, error) {
	tally := stats.Tally{}
	err := selectCells(tx, filter).
		Where("match_id = ANY(ARRAY(?))", selectSeasonMatches(tx, teamSeason).Select("matches.id")).
		Select("stat, " + columns + ", sum(count) AS count, sum(flagged_count) AS flagged_count").
		Group("stat, " + columns).Find(&tally).Error
	return tally, err
}
