package analytics

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/database"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

// ClipPage has the matching clips of one match. A match is loaded whole, so that bounds the time of a request.
type ClipPage struct {
	Clips []stats.Clip
	// Total is the filter's count over the season.
	Total int
	// NextMatchID starts the next page, and is nil on the last one.
	NextMatchID *uuid.UUID
}

// SeasonClipQuery selects a page of a season's clips.
type SeasonClipQuery struct {
	Filter stats.Filter
	// Discipline defaults to the team's.
	Discipline volleyball.Discipline
	// MatchIDs, if not empty, are the only matches searched.
	MatchIDs []uuid.UUID
	// FirstMatchID defaults to the newest match.
	FirstMatchID *uuid.UUID
}

type matchCount struct {
	ID    uuid.UUID
	Count int
}

// ListSeasonClips returns the clips behind a season's count, newest match first.
func (s *Service) ListSeasonClips(ctx context.Context, teamID uuid.UUID, query SeasonClipQuery) (ClipPage, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (ClipPage, error) {
		page := ClipPage{Clips: []stats.Clip{}}
		matches, err := countByMatch(tx, teamID, query)
		if err != nil {
			return page, err
		}
		for _, match := range matches {
			page.Total += match.Count
		}
		for query.FirstMatchID != nil && len(matches) > 0 && matches[0].ID != *query.FirstMatchID {
			matches = matches[1:]
		}
		if len(matches) == 0 {
			return page, nil
		}
		if len(matches) > 1 {
			page.NextMatchID = &matches[1].ID
		}
		match, err := LoadMatch(tx, matches[0].ID)
		if err != nil {
			return page, err
		}
		page.Clips = stats.ListClips(match, 0, query.Filter)
		return page, nil
	})
}

// countByMatch returns the season's matches in which query counts anything, newest first.
func countByMatch(tx *gorm.DB, teamID uuid.UUID, query SeasonClipQuery) ([]matchCount, error) {
	teamSeason, err := findSeason(tx, teamID)
	if err != nil {
		return nil, err
	}
	teamSeason.Discipline = cmp.Or(query.Discipline, teamSeason.Discipline)
	selectedMatches := selectSeasonMatches(tx, teamSeason)
	if len(query.MatchIDs) > 0 {
		selectedMatches = selectedMatches.Where("matches.id IN ?", query.MatchIDs)
	}
	var matches []matchCount
	count := selectCells(tx, query.Filter).Where("tally_cells.match_id = matches.id").Select("coalesce(sum(count), 0)")
	err = selectedMatches.Select("matches.id, (?) AS count", count).Order("date DESC, matches.id").Find(&matches).Error
	return slices.DeleteFunc(matches, func(match matchCount) bool { return match.Count == 0 }), err
}
