package review

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/volleyball"
)

// recordRemovals keeps in r what an undo needs of the rallies and touches that are in before and not in after. It must
// run before after is saved, which deletes their reel clips. It returns the number of those clips.
func (r *correctionRow) recordRemovals(tx *gorm.DB, before, after []volleyball.Rally) (clipCount int, err error) {
	kept := indexRallies(after)
	var removedIDs []uuid.UUID
	for _, rally := range before {
		if ids := kept.listMissingIDs(rally); len(ids) > 0 {
			removedIDs = append(removedIDs, ids...)
			r.RemovedRallies = append(r.RemovedRallies, rally)
		}
	}
	if len(removedIDs) == 0 {
		return 0, nil
	}
	err = tx.Table("reel_clips").Joins("JOIN reels ON reels.id = reel_id").
		Select("count(*), jsonb_agg(to_jsonb(reel_clips) || jsonb_build_object('reel_status', status))").
		Where("match_id = ? AND coalesce(action_id, rally_id) IN ?", r.MatchID, removedIDs).
		Row().Scan(&clipCount, &r.RemovedReelClips)
	return clipCount, err
}

// restoreReelClips puts back the clips that recordRemovals kept, and returns their number.
func (r *correctionRow) restoreReelClips(tx *gorm.DB) (clipCount int, err error) {
	err = tx.Raw("SELECT restore_reel_clips(?)", r.RemovedReelClips).Scan(&clipCount).Error
	return clipCount, err
}

// restoreReturnedClips puts back the clips that earlier corrections removed with a rally or touch that is in after and not
// in before, as when a rally that no longer fitted the score is confirmed. It returns their number.
func restoreReturnedClips(tx *gorm.DB, matchID uuid.UUID, before, after []volleyball.Rally) (clipCount int, err error) {
	known := indexRallies(before)
	var returnedIDs []uuid.UUID
	for _, rally := range after {
		returnedIDs = append(returnedIDs, known.listMissingIDs(rally)...)
	}
	err = tx.Raw(`SELECT restore_reel_clips(jsonb_agg(clip)) FROM corrections, jsonb_array_elements(removed_reel_clips) AS clip
		WHERE match_id = ? AND coalesce(clip ->> 'action_id', clip ->> 'rally_id')::uuid IN ?`, matchID, returnedIDs).Scan(&clipCount).Error
	return clipCount, err
}

// rallyIndex finds the rallies and actions of one result by id.
type rallyIndex struct {
	rallies map[uuid.UUID]*volleyball.Rally
	actions map[uuid.UUID]*volleyball.Action
}

func indexRallies(rallies []volleyball.Rally) rallyIndex {
	index := rallyIndex{rallies: map[uuid.UUID]*volleyball.Rally{}, actions: map[uuid.UUID]*volleyball.Action{}}
	for _, rally := range rallies {
		index.rallies[rally.ID] = &rally
		for _, action := range rally.Actions {
			index.actions[action.ID] = &action
		}
	}
	return index
}

// listMissingIDs returns those of the ids of rally and its actions that the index lacks.
func (i rallyIndex) listMissingIDs(rally volleyball.Rally) (ids []uuid.UUID) {
	if i.rallies[rally.ID] == nil {
		ids = append(ids, rally.ID)
	}
	for _, action := range rally.Actions {
		if i.actions[action.ID] == nil {
			ids = append(ids, action.ID)
		}
	}
	return ids
}
