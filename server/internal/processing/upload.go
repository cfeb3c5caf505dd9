package processing

import (
	"context"
	"errors"
	"fmt"
	"path/filepath"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/analysis/perception"
	"rallyline/server/internal/capture"
	"rallyline/server/internal/job"
	"rallyline/server/internal/match"
	"rallyline/server/internal/media"
)

var errPartsPending = errors.New("parts of the upload are waiting to be transcoded")

// uploadFile is a picked file with the path at which package media reads it.
type uploadFile struct {
	capture.SourceFile
	path string
}

// PrepareUpload writes the playable video of a closed upload, and starts its analysis. A long upload that needs
// transcoding is split into parts, which all workers observe and transcode; the last one requests this job again.
func (p *Processor) PrepareUpload(ctx context.Context, attempt Attempt) error {
	state, err := p.loadState(ctx, attempt.SubjectID)
	if err != nil {
		return err
	}
	err = p.prepareVideo(ctx, attempt, state, func(outputPath string) (media.PlayableVideo, error) {
		upload, files, err := p.openUpload(ctx, state, attempt.Directory)
		if err != nil {
			return media.PlayableVideo{}, err
		}
		if err := p.transcodeInParts(ctx, attempt, *state.session, upload, files); err != nil {
			return media.PlayableVideo{}, err
		}
		return upload.WritePlayableCopy(ctx, outputPath, p.newProgressReporter(ctx, attempt, func(tx *gorm.DB, fraction float64) error {
			return whereMatchAtStage(tx, state.match.ID, match.Preparing).Where("stage_progress < ?", fraction).
				Update("stage_progress", fraction).Error
		}))
	})
	if errors.Is(err, errPartsPending) {
		return nil
	}
	return err
}

func (p *Processor) openUpload(ctx context.Context, state matchState, directory string) (*media.Upload, []uploadFile, error) {
	var files []uploadFile
	var paths []string
	for _, file := range capture.GroupChunks(state.chunks, true) {
		path, err := capture.ResolveSourcePath(p.Storage, *state.session, file, directory)
		if err != nil {
			return nil, nil, err
		}
		files, paths = append(files, uploadFile{file, path}), append(paths, path)
	}
	upload, err := media.OpenUpload(ctx, paths)
	return upload, files, err
}

// transcodeInParts gives upload its transcoded pictures, or requests them and fails with errPartsPending. It leaves a
// short upload to be transcoded in one pass, and also a damaged one, because only one pass conceals the lost frames.
func (p *Processor) transcodeInParts(
	ctx context.Context, attempt Attempt, session capture.Session, upload *media.Upload, files []uploadFile,
) error {
	parts := splitUpload(session, upload, files)
	if len(parts) <= 1 {
		return nil
	}
	err := p.commit(ctx, attempt, func(tx *gorm.DB) (err error) {
		if parts, err = findOrCreateParts(tx, session, parts, upload.HasOneFrameSize()); err != nil {
			return err
		}
		return requestPendingParts(tx, parts)
	})
	switch {
	case err != nil:
		return err
	case hasPartInState(parts, partUnreadable):
		return nil
	case hasPartInState(parts, partPending):
		return errPartsPending
	}

	for _, file := range files {
		var partPaths []string
		for _, part := range parts {
			if part.FirstChunkIndex == file.FirstChunkIndex {
				partPaths = append(partPaths, p.Storage.GetUploadPartPath(part.MatchID, part.ID))
			}
		}
		picturePath := filepath.Join(attempt.Directory, fmt.Sprintf("picture-%d%s", file.FirstChunkIndex, media.PartListExtension))
		if err := media.WritePartList(picturePath, partPaths); err != nil {
			return err
		}
		upload.SetTranscodedPicture(file.path, picturePath)
	}
	return nil
}

// splitUpload returns the parts to transcode in order, each of which is also a range that perception accepts.
func splitUpload(session capture.Session, upload *media.Upload, files []uploadFile) (parts []uploadPart) {
	partsByPath := upload.PlanTranscoding()
	for _, file := range files {
		part := partsByPath[file.path]
		for _, timeRange := range perception.SplitDuration(part.EndMs) {
			part.StartMs, part.EndMs = timeRange.StartMs, timeRange.EndMs
			parts = append(parts, uploadPart{
				ID: uuid.New(), TeamID: session.TeamID, MatchID: session.MatchID, SessionID: session.ID, SessionByteCount: session.ByteCount,
				FirstChunkIndex: file.FirstChunkIndex, ChunkCount: file.ChunkCount, Part: part, State: partPending,
			})
		}
	}
	return parts
}

// findOrCreateParts returns the session's stored parts, unless they are outdated, in which case planned replaces them.
// If canObserve, the analysis of the new parts starts at once.
func findOrCreateParts(tx *gorm.DB, session capture.Session, planned []uploadPart, canObserve bool) ([]uploadPart, error) {
	var stored []uploadPart
	err := tx.Where("session_id = ? AND session_byte_count = ?", session.ID, session.ByteCount).
		Order("first_chunk_index, start_ms").Find(&stored).Error
	if err != nil || len(stored) > 0 {
		return stored, err
	}
	for _, model := range []any{&analysisRange{}, &uploadPart{}} {
		if err := tx.Where("match_id = ?", session.MatchID).Delete(model).Error; err != nil {
			return nil, err
		}
	}
	if err := tx.Create(&planned).Error; err != nil || !canObserve {
		return planned, err
	}
	for _, part := range planned {
		err := addRange(tx, analysisRange{
			TeamID: part.TeamID, MatchID: part.MatchID, UploadPartID: &part.ID,
			StartMs: part.FileStartMs + part.StartMs, EndMs: part.FileStartMs + part.EndMs,
		})
		if err != nil {
			return nil, err
		}
	}
	return planned, nil
}

func requestPendingParts(tx *gorm.DB, parts []uploadPart) error {
	for _, part := range parts {
		if part.State != partPending {
			continue
		}
		if err := job.Request(tx, job.TranscodeUploadPart, part.ID, &part.MatchID); err != nil {
			return err
		}
	}
	return nil
}

func hasPartInState(parts []uploadPart, state partState) bool {
	return slices.ContainsFunc(parts, func(part uploadPart) bool { return part.State == state })
}
