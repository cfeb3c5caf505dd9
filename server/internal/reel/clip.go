package reel

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/analytics"
	"rallyline/server/internal/database"
	"rallyline/server/internal/highlight"
)

// clipRow has either a RallyID or an ActionID.
type clipRow struct {
	TeamID, ReelID    uuid.UUID
	Index             int
	MatchID           uuid.UUID
	RallyID, ActionID *uuid.UUID
	StartMs, EndMs    int
}

func (clipRow) TableName() string { return "reel_clips" }

// ListClips returns the clips of a reel that the user may see.
func (s *Service) ListClips(ctx context.Context, id uuid.UUID) ([]highlight.Moment, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) ([]highlight.Moment, error) {
		if _, err := Find(tx, id); err != nil {
			return nil, err
		}
		return LoadClips(tx, id)
	})
}

// LoadClips returns a reel's clips in order. One whose rally a correction has moved away from its trim is untrimmed.
func LoadClips(tx *gorm.DB, reelID uuid.UUID) ([]highlight.Moment, error) {
	var clips []Clip
	err := tx.Model(&clipRow{}).Select("coalesce(action_id, rally_id) AS id, start_ms, end_ms").
		Where("reel_id = ?", reelID).Order("index").Find(&clips).Error
	if err != nil {
		return nil, err
	}
	catalogs, err := loadCatalogs(tx, clips)
	if err != nil {
		return nil, err
	}
	var moments []highlight.Moment
	for _, clip := range clips {
		if moment, isFound := findMoment(catalogs, clip.ID); isFound {
			moment, _ = clip.trim(moment)
			moments = append(moments, moment)
		}
	}
	return moments, nil
}

// loadCatalogs loads each match that has video and the touch or rally of one of clips.
func loadCatalogs(tx *gorm.DB, clips []Clip) ([]highlight.Catalog, error) {
	ids := make([]uuid.UUID, len(clips))
	for index, clip := range clips {
		ids[index] = clip.ID
	}
	var matchIDs []uuid.UUID
	err := tx.Table("matches").Where("video_asset_id IS NOT NULL").
		Where("id IN (SELECT match_id FROM actions WHERE id IN ? UNION SELECT match_id FROM rallies WHERE id IN ?)", ids, ids).
		Pluck("id", &matchIDs).Error
	if err != nil {
		return nil, err
	}
	catalogs := make([]highlight.Catalog, len(matchIDs))
	for index, matchID := range matchIDs {
		if catalogs[index], err = analytics.LoadCatalog(tx, matchID); err != nil {
			return nil, err
		}
	}
	return catalogs, nil
}

func findMoment(catalogs []highlight.Catalog, id uuid.UUID) (moment highlight.Moment, isFound bool) {
	for _, catalog := range catalogs {
		if moment, isFound = catalog.FindMoment(id); isFound {
			break
		}
	}
	return moment, isFound
}

func replaceClips(tx *gorm.DB, reel Reel, moments []highlight.Moment) error {
	// A trigger withdraws the video, and makes the reel a draft because it has no clips at this point.
	if err := tx.Where("reel_id = ?", reel.ID).Delete(&clipRow{}).Error; err != nil {
		return err
	}
	rows := make([]clipRow, len(moments))
	for index, moment := range moments {
		rows[index] = clipRow{
			TeamID: reel.TeamID, ReelID: reel.ID, Index: index,
			MatchID: moment.MatchID, ActionID: moment.ActionID, StartMs: moment.StartMs, EndMs: moment.EndMs,
		}
		if moment.ActionID == nil {
			rows[index].RallyID = &moment.RallyID
		}
	}
	return tx.Create(rows).Error
}
