package capture

import (
	"gorm.io/gorm"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/media"
)

const (
	// MaxVideoByteCount limits the chunks of one session.
	MaxVideoByteCount = 4 << 30
	// MaxTeamByteCount limits the video that one team has sent and not deleted: 256 matches of the largest size.
	MaxTeamByteCount = 1 << 40
)

var (
	errVideoTooLarge = apperror.New(apperror.TooLarge, "video_too_large",
		"This video is larger than 4 GB. Trim it or export it at a lower quality.")
	errVideoTooLong    = apperror.New(apperror.TooLarge, "video_too_long", media.ErrTooLong.Reason)
	errTeamStorageFull = apperror.New(apperror.TooLarge, "team_storage_full",
		"This team has used its 1 TB of video. Delete some old matches to make room.")
)

// checkLimits returns the error of the limit that addedByteCount more bytes in session would exceed.
func checkLimits(tx *gorm.DB, session Session, addedByteCount int64) error {
	if addedByteCount > MaxVideoByteCount-session.ByteCount {
		return errVideoTooLarge
	}
	if int64(session.DurationMs) > media.MaxDuration.Milliseconds() {
		return errVideoTooLong
	}
	var teamByteCount int64
	err := tx.Model(&Session{}).Where("team_id = ?", session.TeamID).
		Select("coalesce(sum(byte_count), 0)").Scan(&teamByteCount).Error
	if err == nil && addedByteCount > MaxTeamByteCount-teamByteCount {
		return errTeamStorageFull
	}
	return err
}
