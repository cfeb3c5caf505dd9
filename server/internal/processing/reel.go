package processing

import (
	"context"
	"errors"
	"fmt"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"golang.org/x/time/rate"
	"gorm.io/gorm"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/database"
	"rallyline/server/internal/job"
	"rallyline/server/internal/match"
	"rallyline/server/internal/media"
	"rallyline/server/internal/montage"
	"rallyline/server/internal/reel"
	"rallyline/server/internal/storage"
	"rallyline/server/internal/team"
)

// RenderReel writes the video of a reel and marks it ready. Any change to the reel's clips cancels the job.
func (p *Processor) RenderReel(ctx context.Context, attempt Attempt) error {
	content, err := database.Query(ctx, p.DB, func(tx *gorm.DB) (*montage.Montage, error) { return p.loadMontage(tx, attempt.SubjectID) })
	if err != nil || content == nil {
		return err
	}

	videoPath := filepath.Join(attempt.Directory, videoFileName)
	throttle := &rate.Sometimes{Interval: progressInterval}
	durationMs, err := content.Render(ctx, videoPath, func(fraction float64) {
		throttle.Do(func() {
			// A lost report is made up by the next one.
			_ = p.commitReel(ctx, attempt, func(tx *gorm.DB) error { return whereReel(tx, attempt.SubjectID).Update("progress", fraction).Error })
		})
	})
	if err != nil {
		return err
	}
	if err := media.WriteThumbnail(ctx, videoPath, filepath.Join(attempt.Directory, thumbnailFileName), 0); err != nil {
		return err
	}
	return p.commitReel(ctx, attempt, func(tx *gorm.DB) error { return p.publishReel(tx, attempt, durationMs) })
}

// loadMontage returns what a reel shows, or nil unless the reel is rendering.
func (p *Processor) loadMontage(tx *gorm.DB, reelID uuid.UUID) (*montage.Montage, error) {
	target, err := reel.Find(tx, reelID)
	if err != nil || target.Status != reel.Rendering {
		return nil, err
	}
	content := &montage.Montage{Style: target.Style, Title: target.Title}
	if content.Subtitle, err = describeReelSubject(tx, target); err != nil {
		return nil, err
	}
	moments, err := reel.LoadClips(tx, reelID)
	if err != nil {
		return nil, err
	}
	for _, moment := range moments {
		source, err := match.Find(tx, moment.MatchID)
		if err != nil {
			return nil, err
		}
		videoPath := p.Storage.GetAssetPath(source.ID, storage.GetVideoName(*source.VideoAssetID))
		content.Clips = append(content.Clips, montage.Clip{Moment: moment, VideoPath: videoPath})
	}
	return content, nil
}

// describeReelSubject returns the team's name, under that of the reel's athlete while they are on the roster.
func describeReelSubject(tx *gorm.DB, target reel.Reel) (string, error) {
	owningTeam, err := database.FindRow[team.Team](tx, "id = ?", target.TeamID)
	if err != nil || target.PlayerID == nil {
		return owningTeam.Name, err
	}
	athlete, err := database.FindRow[team.Player](tx, "id = ?", target.PlayerID)
	if err != nil || athlete.ArchivedAt != nil {
		return owningTeam.Name, err
	}
	return fmt.Sprintf("#%d %s\n%s", athlete.Jersey, athlete.Name, owningTeam.Name), nil
}

// commitReel runs operation with the attempt's reel locked, or fails with job.ErrSuperseded.
func (p *Processor) commitReel(ctx context.Context, attempt Attempt, operation func(tx *gorm.DB) error) error {
	return p.DB.Transact(ctx, func(tx *gorm.DB) error {
		// A deleted reel has no job either, which the heartbeat reports.
		if _, err := reel.Lock(tx, attempt.SubjectID); err != nil && !errors.Is(err, apperror.ErrNotFound) {
			return err
		}
		if err := attempt.SendHeartbeat(tx); err != nil {
			return err
		}
		return operation(tx)
	})
}

func (p *Processor) publishReel(tx *gorm.DB, attempt Attempt, durationMs int) error {
	reelID, assetID := attempt.SubjectID, uuid.New()
	videoPath, posterPath := p.getReelAssetPaths(reelID, assetID)
	if err := storage.Publish(filepath.Join(attempt.Directory, videoFileName), videoPath); err != nil {
		return err
	}
	if err := storage.Publish(filepath.Join(attempt.Directory, thumbnailFileName), posterPath); err != nil {
		return err
	}
	return finishReel(tx, reelID, map[string]any{"status": reel.Ready, "progress": 1, "asset_id": assetID, "video_duration_ms": durationMs})
}

// RecordReelFailure fails the reel of a job that will not be attempted again.
func RecordReelFailure(tx *gorm.DB, failed job.Job, _ error) error {
	return finishReel(tx, failed.SubjectID, map[string]any{"status": reel.Failed, "progress": 0})
}

// finishReel ends a rendering, and has any file removed that an attempt published without committing.
func finishReel(tx *gorm.DB, reelID uuid.UUID, columns map[string]any) error {
	if err := whereReel(tx, reelID).Where("status = ?", reel.Rendering).Updates(columns).Error; err != nil {
		return err
	}
	return job.Request(tx, job.RemoveReelFiles, reelID, nil)
}

// RemoveReelFiles removes every file of a reel but its current video and poster, and all of them once it is deleted.
func (p *Processor) RemoveReelFiles(ctx context.Context, attempt Attempt) error {
	directory := p.Storage.GetReelDirectory(attempt.SubjectID)
	return p.transactRemoval(ctx, attempt, func(tx *gorm.DB) error {
		target, err := reel.Lock(tx, attempt.SubjectID)
		if err != nil && !errors.Is(err, apperror.ErrNotFound) {
			return err
		}
		if target.AssetID == nil {
			return os.RemoveAll(directory)
		}
		videoPath, posterPath := p.getReelAssetPaths(target.ID, *target.AssetID)
		return storage.RemoveFilesExcept(directory, []string{videoPath, posterPath})
	})
}

func (p *Processor) getReelAssetPaths(reelID, assetID uuid.UUID) (videoPath, posterPath string) {
	return p.Storage.GetReelAssetPath(reelID, storage.GetVideoName(assetID)),
		p.Storage.GetReelAssetPath(reelID, storage.GetThumbnailName(assetID))
}

func whereReel(tx *gorm.DB, id uuid.UUID) *gorm.DB {
	return tx.Model(&reel.Reel{}).Where("id = ?", id)
}
