package reel

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/database"
	"rallyline/server/internal/match"
)

const pageSize = 30

// Details is a reel with a summary of its clips.
type Details struct {
	Reel
	ClipCount      int
	ClipDurationMs int
	ActionIDs      []uuid.UUID `gorm:"column:action_ids;serializer:json"`
	// MatchIDs has the match of each clip.
	MatchIDs []uuid.UUID `gorm:"column:match_ids;serializer:json"`
	// ThumbnailActionID is the touch whose still stands for the reel, or nil.
	ThumbnailActionID *uuid.UUID
}

// GetDurationMs returns the duration of the video, or of the clips while there is none.
func (d Details) GetDurationMs() int {
	if d.VideoDurationMs != nil {
		return *d.VideoDurationMs
	}
	return d.ClipDurationMs
}

// CountMatchClips returns how many of the clips are from one match.
func (d Details) CountMatchClips(matchID uuid.UUID) (clipCount int) {
	for _, id := range d.MatchIDs {
		if id == matchID {
			clipCount++
		}
	}
	return clipCount
}

// Filter selects a page of reels.
type Filter struct {
	PlayerID *uuid.UUID
	IsOwn    bool
	// Cursor is the NextCursor of the previous page.
	Cursor *time.Time
}

// Page is a part of a list of reels.
type Page struct {
	Items      []Details
	NextCursor *time.Time
}

// List returns the reels that the user may see, newest first.
func (s *Service) List(ctx context.Context, filter Filter) (Page, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (page Page, err error) {
		query := selectDetails(tx)
		if filter.PlayerID != nil {
			query = query.Where("player_id = ?", filter.PlayerID)
		}
		if filter.IsOwn {
			query = query.Where("owner_id = ?", database.GetUserID(ctx))
		}
		if filter.Cursor != nil {
			query = query.Where("created_at <= ?", filter.Cursor)
		}
		err = query.Limit(pageSize + 1).Find(&page.Items).Error
		if len(page.Items) > pageSize {
			page.Items, page.NextCursor = page.Items[:pageSize], new(page.Items[pageSize].CreatedAt.UTC())
		}
		return page, err
	})
}

// ListByMatch returns the reels that have a clip from a match, newest first.
func (s *Service) ListByMatch(ctx context.Context, matchID uuid.UUID) ([]Details, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (reels []Details, err error) {
		if _, err := match.Find(tx, matchID); err != nil {
			return nil, err
		}
		err = selectDetails(tx).Where("id IN (SELECT reel_id FROM reel_clips WHERE match_id = ?)", matchID).Find(&reels).Error
		return reels, err
	})
}

func findDetails(tx *gorm.DB, id uuid.UUID) (details Details, err error) {
	err = selectDetails(tx).Where("id = ?", id).Take(&details).Error
	return details, err
}

func selectDetails(tx *gorm.DB) *gorm.DB {
	return tx.Table("reels").Select("reels.*, summary.*, first_clip.*").Order("created_at DESC").
		Joins(`CROSS JOIN LATERAL (
			SELECT count(*) AS clip_count, coalesce(sum(end_ms - start_ms), 0) AS clip_duration_ms, jsonb_agg(match_id) AS match_ids,
				coalesce(jsonb_agg(action_id ORDER BY index) FILTER (WHERE action_id IS NOT NULL), '[]') AS action_ids
			FROM reel_clips WHERE reel_id = reels.id) AS summary`).
		Joins(`LEFT JOIN LATERAL (
			SELECT coalesce(action_id, (
				SELECT id FROM actions WHERE (match_id, rally_id) = (clip.match_id, clip.rally_id) ORDER BY index DESC LIMIT 1
			)) AS thumbnail_action_id
			FROM reel_clips AS clip WHERE reel_id = reels.id ORDER BY index LIMIT 1) AS first_clip ON true`)
}
