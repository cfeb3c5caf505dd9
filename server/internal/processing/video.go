package processing

import (
	"context"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/capture"
	"rallyline/server/internal/job"
	"rallyline/server/internal/match"
	"rallyline/server/internal/media"
	"rallyline/server/internal/storage"
)

// The names of a video and its thumbnail in a temporary directory.
const (
	videoFileName     = "video.mp4"
	thumbnailFileName = "thumbnail.jpg"
)

// prepareVideo takes a match through the Preparing stage. It calls writeVideo unless the match's video already holds
// every chunk.
func (p *Processor) prepareVideo(
	ctx context.Context, attempt Attempt, state matchState, writeVideo func(outputPath string) (media.PlayableVideo, error),
) error {
	matchID := state.match.ID
	if !state.match.IsAtStage(match.Preparing) {
		return nil
	}
	if state.session == nil && state.match.VideoAssetID == nil {
		return media.ErrEmpty
	}
	if state.session == nil || state.session.IsPublished() {
		return p.commit(ctx, attempt, func(tx *gorm.DB) error { return p.startAnalysis(tx, matchID) })
	}

	video, err := writeVideo(filepath.Join(attempt.Directory, videoFileName))
	if err != nil {
		return err
	}
	video.HasMissingParts = video.HasMissingParts || capture.HasMissingChunks(state.chunks)
	if err := writeThumbnail(ctx, attempt.Directory, video); err != nil {
		return err
	}
	return p.commit(ctx, attempt, func(tx *gorm.DB) error {
		// If a late chunk has arrived meanwhile, this video is outdated, and the job runs again.
		unchanged := tx.Model(&capture.Session{}).Where("id = ? AND byte_count = ?", state.session.ID, state.session.ByteCount).
			Update("published_byte_count", state.session.ByteCount)
		if unchanged.Error != nil || unchanged.RowsAffected == 0 {
			return unchanged.Error
		}
		previousVideoRanges := tx.Where("match_id = ? AND camera_file_id IS NULL AND upload_part_id IS NULL", matchID)
		if err := previousVideoRanges.Delete(&analysisRange{}).Error; err != nil {
			return err
		}
		if err := p.publishVideo(tx, matchID, attempt.Directory, video); err != nil {
			return err
		}
		return p.startAnalysis(tx, matchID)
	})
}

// ImportVideo makes a local file the video of a match, without a session or an analysis.
func (p *Processor) ImportVideo(ctx context.Context, matchID uuid.UUID, path string) error {
	directory, err := p.Storage.CreateTemporaryDirectory()
	if err != nil {
		return err
	}
	defer os.RemoveAll(directory)
	video, err := media.WritePlayableCopy(ctx, []string{path}, filepath.Join(directory, videoFileName), func(float64) {})
	if err != nil {
		return err
	}
	if err := writeThumbnail(ctx, directory, video); err != nil {
		return err
	}
	return p.DB.Transact(ctx, func(tx *gorm.DB) error {
		if err := match.Lock(tx, matchID); err != nil {
			return err
		}
		return p.publishVideo(tx, matchID, directory, video)
	})
}

// writeThumbnail takes a frame from a third of the way in, which is past the warm-up, or the first frame if the
// video is damaged there.
func writeThumbnail(ctx context.Context, directory string, video media.PlayableVideo) error {
	videoPath, thumbnailPath := filepath.Join(directory, videoFileName), filepath.Join(directory, thumbnailFileName)
	err := media.WriteThumbnail(ctx, videoPath, thumbnailPath, video.DurationMs/3)
	if IsPermanent(err) {
		return media.WriteThumbnail(ctx, videoPath, thumbnailPath, 0)
	}
	return err
}

func (p *Processor) publishVideo(tx *gorm.DB, matchID uuid.UUID, directory string, video media.PlayableVideo) error {
	id := uuid.New()
	err := storage.Publish(filepath.Join(directory, videoFileName), p.Storage.GetAssetPath(matchID, storage.GetVideoName(id)))
	if err != nil {
		return err
	}
	if err := p.publishThumbnail(tx, matchID, directory); err != nil {
		return err
	}
	return whereMatch(tx, matchID).Updates(map[string]any{
		"video_asset_id": id, "duration_ms": video.DurationMs,
		"is_video_truncated": video.IsTruncated, "has_missing_parts": video.HasMissingParts,
	}).Error
}

func (p *Processor) publishThumbnail(tx *gorm.DB, matchID uuid.UUID, directory string) error {
	id := uuid.New()
	err := storage.Publish(filepath.Join(directory, thumbnailFileName), p.Storage.GetAssetPath(matchID, storage.GetThumbnailName(id)))
	if err != nil {
		return err
	}
	return whereMatch(tx, matchID).Update("thumbnail_id", id).Error
}

func (p *Processor) startAnalysis(tx *gorm.DB, matchID uuid.UUID) error {
	err := whereMatchAtStage(tx, matchID, match.Preparing).
		Updates(map[string]any{"stage": match.Analyzing, "stage_progress": 0, "analysis_started_at": p.Clock.Now()}).Error
	if err != nil {
		return err
	}
	return job.Request(tx, job.InterpretMatch, matchID, &matchID)
}
