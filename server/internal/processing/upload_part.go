package processing

import (
	"context"
	"errors"
	"path/filepath"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/capture"
	"rallyline/server/internal/database"
	"rallyline/server/internal/job"
	"rallyline/server/internal/match"
	"rallyline/server/internal/media"
	"rallyline/server/internal/storage"
)

type partState string

const (
	partPending    partState = "pending"
	partTranscoded partState = "transcoded"
	partUnreadable partState = "unreadable"
)

// uploadPart is a time range of an uploaded file whose picture one job transcodes.
type uploadPart struct {
	ID        uuid.UUID
	TeamID    uuid.UUID
	MatchID   uuid.UUID
	SessionID uuid.UUID
	// SessionByteCount differs from the session's ByteCount once a late chunk has outdated the part.
	SessionByteCount int64
	FirstChunkIndex  int
	ChunkCount       int
	media.Part
	State partState
}

// TranscodeUploadPart stores the playable picture of one part.
func (p *Processor) TranscodeUploadPart(ctx context.Context, attempt Attempt) error {
	part, err := database.Query(ctx, p.DB, func(tx *gorm.DB) (uploadPart, error) {
		return database.FindRow[uploadPart](tx, "id = ? AND state = ?", attempt.SubjectID, partPending)
	})
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	} else if err != nil {
		return err
	}
	sourcePath, err := p.resolvePartSource(part, attempt.Directory)
	if err != nil {
		return err
	}

	temporaryPath, state := filepath.Join(attempt.Directory, "part.ts"), partTranscoded
	if err := media.TranscodePart(ctx, sourcePath, part.Part, temporaryPath); IsPermanent(err) {
		state = partUnreadable
	} else if err != nil {
		return err
	}
	return p.commit(ctx, attempt, func(tx *gorm.DB) error {
		if err := part.saveState(tx, state); err != nil || state != partTranscoded {
			return err
		}
		return storage.Publish(temporaryPath, p.Storage.GetUploadPartPath(part.MatchID, part.ID))
	})
}

// RecordPartFailure fails the match, unless a late chunk replaced the part during its attempt.
func RecordPartFailure(tx *gorm.DB, failed job.Job, cause error) error {
	_, err := database.FindRow[uploadPart](tx, "id = ?", failed.SubjectID)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	} else if err != nil {
		return err
	}
	return RecordFailure(tx, failed, cause)
}

func (p *Processor) resolvePartSource(part uploadPart, temporaryDirectory string) (string, error) {
	session := capture.Session{ID: part.SessionID, MatchID: part.MatchID}
	file := capture.SourceFile{FirstChunkIndex: part.FirstChunkIndex, ChunkCount: part.ChunkCount}
	return capture.ResolveSourcePath(p.Storage, session, file, temporaryDirectory)
}

// saveState also updates the match's progress, and after the last part requests the job that joins them.
func (part uploadPart) saveState(tx *gorm.DB, state partState) error {
	if updated := tx.Model(&part).Update("state", state); updated.Error != nil || updated.RowsAffected == 0 {
		return updated.Error
	}
	var progress float64
	err := tx.Model(&uploadPart{}).Where("match_id = ?", part.MatchID).
		Select("avg((state <> ?)::integer)", partPending).Scan(&progress).Error
	if err != nil {
		return err
	}
	if progress == 1 {
		return job.Request(tx, job.PrepareUpload, part.MatchID, &part.MatchID)
	}
	return whereMatchAtStage(tx, part.MatchID, match.Preparing).Update("stage_progress", progress).Error
}
