package backup

import (
	"fmt"
	"os"

	"gorm.io/gorm"

	"rallyline/server/internal/match"
	"rallyline/server/internal/storage"
)

// checkVideosExist fails if mediaDirectory has none of the database's videos, as when its volume is not mounted.
// Mirroring such a directory would empty the backup.
func checkVideosExist(tx *gorm.DB, mediaDirectory string) error {
	store, err := storage.Open(mediaDirectory)
	if err != nil {
		return err
	}
	var matches []match.Match
	if err := tx.Select("id", "video_asset_id").Find(&matches, "video_asset_id IS NOT NULL").Error; err != nil || len(matches) == 0 {
		return err
	}
	for _, filmed := range matches {
		if _, err := os.Stat(store.GetAssetPath(filmed.ID, storage.GetVideoName(*filmed.VideoAssetID))); err == nil {
			return nil
		}
	}
	return fmt.Errorf("MEDIA_DIRECTORY %s has none of the %d videos in the database", mediaDirectory, len(matches))
}
