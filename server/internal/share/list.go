package share

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/database"
)

const pageSize = 50

// Details is a link with the names that a list shows for it.
type Details struct {
	Link
	// Title is such as "vs Northgate", a reel's title, "Riley Okafor" or "Riley Okafor vs Northgate".
	Title string
	// CreatorName is nil when the user cannot see the creator's account.
	CreatorName *string
}

// Filter selects a page of links. A nil field matches everything.
type Filter struct {
	TeamID   *uuid.UUID
	TargetID *uuid.UUID
	// Cursor is the NextCursor of the previous page.
	Cursor *time.Time
}

// Page is a part of a list of links.
type Page struct {
	Items      []Details
	NextCursor *time.Time
}

// List returns the unexpired links that the user may revoke, newest first.
func (s *Service) List(ctx context.Context, filter Filter) (Page, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (page Page, err error) {
		query := selectDetails(tx).Where("expires_at > ?", s.Clock.Now())
		if filter.TeamID != nil {
			query = query.Where("share_links.team_id = ?", filter.TeamID)
		}
		if filter.TargetID != nil {
			query = query.Where("target_id = ?", filter.TargetID)
		}
		if filter.Cursor != nil {
			query = query.Where("share_links.created_at <= ?", filter.Cursor)
		}
		err = query.Order("share_links.created_at DESC").Limit(pageSize + 1).Find(&page.Items).Error
		if len(page.Items) > pageSize {
			page.Items, page.NextCursor = page.Items[:pageSize], new(page.Items[pageSize].CreatedAt.UTC())
		}
		return page, err
	})
}

func findDetails(tx *gorm.DB, id, targetID uuid.UUID) (details Details, err error) {
	err = selectDetails(tx).Where("share_links.id = ? AND target_id = ?", id, targetID).Take(&details).Error
	return details, err
}

func selectDetails(tx *gorm.DB) *gorm.DB {
	return tx.Table("share_links").
		Select(`share_links.*, users.display_name AS creator_name,
			concat_ws(' ', reels.title, players.name, 'vs ' || matches.opponent) AS title`).
		Joins("LEFT JOIN users ON users.id = share_links.created_by").
		Joins("LEFT JOIN matches ON matches.id = share_links.match_id").
		Joins("LEFT JOIN reels ON reels.id = share_links.reel_id").
		Joins("LEFT JOIN players ON players.id = share_links.player_id")
}
