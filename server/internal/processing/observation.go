package processing

import (
	"bytes"
	"context"
	"errors"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/analysis/perception"
	"rallyline/server/internal/capture"
	"rallyline/server/internal/database"
	"rallyline/server/internal/job"
	"rallyline/server/internal/match"
	"rallyline/server/internal/storage"
)

// maxLiveDelay separates a match that is being played from a recording that is sent afterwards.
const maxLiveDelay = 10 * time.Minute

// analysisRange is a stretch of video time that one job observes.
type analysisRange struct {
	ID      uuid.UUID
	TeamID  uuid.UUID
	MatchID uuid.UUID
	// CameraFileID and UploadPartID are both nil when the range is read from the match's video.
	CameraFileID *uuid.UUID
	UploadPartID *uuid.UUID
	StartMs      int
	EndMs        int
	Progress     float64
	IsComplete   bool
	// IsLive puts the range ahead of all others.
	IsLive bool
}

// rangeSource is a range with the file that holds it.
type rangeSource struct {
	analysisRange
	path string
	// offsetMs is the video time at which the file starts.
	offsetMs int
}

// ObserveRange runs perception on one range and stores its observations.
func (p *Processor) ObserveRange(ctx context.Context, attempt Attempt) error {
	source, err := database.Query(ctx, p.DB, func(tx *gorm.DB) (rangeSource, error) { return p.findRangeSource(tx, attempt) })
	if errors.Is(err, gorm.ErrRecordNotFound) || source.IsComplete {
		return nil
	} else if err != nil {
		return err
	}

	reportProgress := p.newProgressReporter(ctx, attempt, func(tx *gorm.DB, fraction float64) error {
		return source.saveProgress(tx, fraction, false)
	})
	observations, err := p.Observer.Observe(ctx, source.path, source.StartMs-source.offsetMs, source.EndMs-source.offsetMs, reportProgress)
	if err != nil {
		return err
	}
	observations.ShiftTime(source.offsetMs)
	var encoded bytes.Buffer
	if err := observation.Encode(&encoded, observations); err != nil {
		return err
	}
	temporaryPath := filepath.Join(attempt.Directory, "observations")
	if err := os.WriteFile(temporaryPath, encoded.Bytes(), 0o640); err != nil {
		return err
	}

	return p.commit(ctx, attempt, func(tx *gorm.DB) error {
		if err := storage.Publish(temporaryPath, p.Storage.GetObservationsPath(source.MatchID, source.ID)); err != nil {
			return err
		}
		if err := source.saveProgress(tx, 1, true); err != nil {
			return err
		}
		if err := requestProvisionalResult(tx, source.analysisRange); err != nil {
			return err
		}
		return requestInterpretationIfObserved(tx, source.MatchID)
	})
}

// RecordRangeFailure fails the match if the range was read from its video. Any other range is discarded, and the whole
// video is observed instead, once it exists. The failure of a range that was replaced during its attempt has no effect.
func RecordRangeFailure(tx *gorm.DB, failed job.Job, cause error) error {
	failedRange, err := database.FindRow[analysisRange](tx, "id = ?", failed.SubjectID)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	} else if err != nil {
		return err
	}
	if failedRange.CameraFileID == nil && failedRange.UploadPartID == nil {
		return RecordFailure(tx, failed, cause)
	}
	if err := tx.Delete(&failedRange).Error; err != nil {
		return err
	}
	return job.Request(tx, job.InterpretMatch, *failed.MatchID, failed.MatchID)
}

func (p *Processor) findRangeSource(tx *gorm.DB, attempt Attempt) (source rangeSource, err error) {
	if source.analysisRange, err = database.FindRow[analysisRange](tx, "id = ?", attempt.SubjectID); err != nil {
		return source, err
	}
	if source.UploadPartID != nil {
		part, err := database.FindRow[uploadPart](tx, "id = ?", source.UploadPartID)
		if err == nil {
			source.offsetMs = part.FileStartMs
			source.path, err = p.resolvePartSource(part, attempt.Directory)
		}
		return source, err
	}
	if source.CameraFileID == nil {
		target, err := match.Find(tx, source.MatchID)
		if err == nil {
			source.path = p.Storage.GetAssetPath(target.ID, storage.GetVideoName(*target.VideoAssetID))
		}
		return source, err
	}

	file, err := database.FindRow[capture.CameraFile](tx, "id = ?", source.CameraFileID)
	if err != nil {
		return source, err
	}
	session := capture.Session{ID: file.SessionID, MatchID: source.MatchID}
	source.offsetMs = file.StartMs
	source.path, err = capture.ResolveSourcePath(p.Storage, session, file.SourceFile, attempt.Directory)
	return source, err
}

func (r analysisRange) saveProgress(tx *gorm.DB, fraction float64, isComplete bool) error {
	err := tx.Model(&r).Updates(map[string]any{"progress": min(1, fraction), "is_complete": isComplete}).Error
	if err != nil {
		return err
	}
	meanProgress := tx.Model(&analysisRange{}).Where("match_id = ?", r.MatchID).
		Select("least(1, coalesce(sum(progress * (end_ms - start_ms)) / sum(end_ms - start_ms), 0))")
	return whereMatchAtStage(tx, r.MatchID, match.Analyzing).Update("stage_progress", meanProgress).Error
}

func (r analysisRange) requestObservation(tx *gorm.DB) error {
	if r.IsLive {
		return job.Request(tx, job.ObserveLiveRange, r.ID, &r.MatchID)
	}
	return job.Request(tx, job.ObserveVideoRange, r.ID, &r.MatchID)
}

func requestInterpretationIfObserved(tx *gorm.DB, matchID uuid.UUID) error {
	var pendingCount int64
	err := tx.Model(&analysisRange{}).Where("match_id = ? AND NOT is_complete", matchID).Count(&pendingCount).Error
	if err != nil || pendingCount > 0 {
		return err
	}
	return tx.Exec("SELECT request_interpretation(?)", matchID).Error
}

func (p *Processor) addCameraFileRange(tx *gorm.DB, session capture.Session, file capture.CameraFile) error {
	isLive := session.Kind == capture.Live
	if file.CapturedAt != nil {
		isLive = p.Clock.Since(*file.CapturedAt) < maxLiveDelay
	}
	return addRange(tx, analysisRange{
		TeamID: file.TeamID, MatchID: session.MatchID, CameraFileID: &file.ID, StartMs: file.StartMs, EndMs: file.EndMs, IsLive: isLive,
	})
}

// addRange stores a range under a new id and requests its observation.
func addRange(tx *gorm.DB, added analysisRange) error {
	added.ID = uuid.New()
	if err := tx.Create(&added).Error; err != nil {
		return err
	}
	return added.requestObservation(tx)
}

// planRanges returns ranges that cover the match's video: the stored ones if they do, or else new ones.
func planRanges(tx *gorm.DB, target match.Match) ([]analysisRange, error) {
	var stored []analysisRange
	if err := tx.Where("match_id = ?", target.ID).Order("start_ms").Find(&stored).Error; err != nil {
		return nil, err
	}
	coveredMs := 0
	for _, timeRange := range stored {
		coveredMs += timeRange.EndMs - timeRange.StartMs
	}
	if coveredMs == target.DurationMs {
		return stored, nil
	}

	if err := tx.Where("match_id = ?", target.ID).Delete(&analysisRange{}).Error; err != nil {
		return nil, err
	}
	var planned []analysisRange
	for _, timeRange := range perception.SplitDuration(target.DurationMs) {
		planned = append(planned, analysisRange{
			ID: uuid.New(), TeamID: target.TeamID, MatchID: target.ID, StartMs: timeRange.StartMs, EndMs: timeRange.EndMs,
		})
	}
	return planned, tx.Create(&planned).Error
}
