package match

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/database"
)

// LateStartWindow keeps a match or a stream upcoming after its start time, since tournaments run late.
const LateStartWindow = 3 * time.Hour

var errInvalidCursor = apperror.NewInvalidField("cursor", "This list has changed. Refresh it.")

// Filter selects one page of matches. A zero field selects everything.
type Filter struct {
	TeamID   uuid.UUID
	Season   string
	Statuses []Status
	// Search holds words that must all occur in the opponent, the location or the team's name.
	Search     string
	IsUpcoming *bool
	Cursor     string
	// Limit must be positive.
	Limit int
}

// Page is one page of matches.
type Page struct {
	Items []Details
	// NextCursor is nil on the last page.
	NextCursor *string
	TotalCount int64
}

// List returns the matches of the user's teams: upcoming ones soonest first, and otherwise newest first.
func (s *Service) List(ctx context.Context, filter Filter) (Page, error) {
	order, afterCursor := "matches.date DESC, matches.id DESC", "(matches.date, matches.id) < (?, ?)"
	if filter.IsUpcoming != nil && *filter.IsUpcoming {
		order, afterCursor = "matches.date, matches.id", "(matches.date, matches.id) > (?, ?)"
	}
	now := s.Clock.Now()
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (page Page, err error) {
		query := selectDetails(filter.buildQuery(tx, now)).Order(order).Limit(filter.Limit + 1)
		if filter.Cursor != "" {
			date, id, err := parseCursor(filter.Cursor)
			if err != nil {
				return Page{}, err
			}
			query = query.Where(afterCursor, date, id)
		}
		if err := query.Find(&page.Items).Error; err != nil {
			return Page{}, err
		}
		if len(page.Items) > filter.Limit {
			page.Items = page.Items[:filter.Limit]
			page.NextCursor = new(formatCursor(page.Items[filter.Limit-1].Match))
		}
		err = filter.buildQuery(tx, now).Count(&page.TotalCount).Error
		return page, err
	})
}

func (f Filter) buildQuery(tx *gorm.DB, now time.Time) *gorm.DB {
	query := joinTeams(tx)
	if f.TeamID != uuid.Nil {
		query = query.Where("matches.team_id = ?", f.TeamID)
	}
	if f.Season != "" {
		query = query.Where("teams.season = ?", f.Season)
	}
	if len(f.Statuses) > 0 {
		query = query.Where("matches.status IN ?", f.Statuses)
	}
	if f.IsUpcoming != nil {
		query = query.Where("(matches.status = ? AND matches.date >= ?) = ?", Scheduled, now.Add(-LateStartWindow), *f.IsUpcoming)
	}
	for word := range strings.FieldsSeq(f.Search) {
		query = query.Where(
			"strpos(fold_search_text(concat_ws(' ', matches.opponent, matches.location, teams.name)), fold_search_text(?)) > 0", word)
	}
	return query
}

func formatCursor(last Match) string {
	return last.Date.UTC().Format(time.RFC3339Nano) + "_" + last.ID.String()
}

func parseCursor(cursor string) (time.Time, uuid.UUID, error) {
	dateText, idText, _ := strings.Cut(cursor, "_")
	date, dateErr := time.Parse(time.RFC3339Nano, dateText)
	id, idErr := uuid.Parse(idText)
	if dateErr != nil || idErr != nil {
		return time.Time{}, uuid.Nil, errInvalidCursor
	}
	return date, id, nil
}
