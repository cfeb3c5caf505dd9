package processing

import (
	"context"
	"errors"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/capture"
	"rallyline/server/internal/job"
	"rallyline/server/internal/match"
	"rallyline/server/internal/storage"
)

// liveSegmentRetention lets a viewer who has rewound a stream watch it to the end.
const liveSegmentRetention = 3 * time.Hour

// RemoveUnusedFiles removes the files of a match to which no row refers, and all of them once it is deleted.
func (p *Processor) RemoveUnusedFiles(ctx context.Context, attempt Attempt) error {
	directory := p.Storage.GetMatchDirectory(attempt.SubjectID)
	return p.transactRemoval(ctx, attempt, func(tx *gorm.DB) error {
		state, err := lockState(tx, attempt.SubjectID)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return os.RemoveAll(directory)
		} else if err != nil {
			return err
		}
		usedPaths, err := p.listResultPaths(tx, state.match)
		if err != nil {
			return err
		}

		partPaths, err := p.retainUploadParts(tx, state)
		if err != nil {
			return err
		}
		usedPaths = append(usedPaths, partPaths...)
		if state.needsChunks() {
			usedPaths = append(usedPaths, p.listChunkPaths(state)...)
		}
		if !state.isVideoFinal() {
			usedPaths = append(usedPaths, p.listSegmentPaths(state)...)
		} else if delay := p.getRemainingRetention(*state.session); delay > 0 {
			usedPaths = append(usedPaths, p.listSegmentPaths(state)...)
			if err := job.RequestAfter(tx, job.RemoveUnusedFiles, state.match.ID, nil, delay); err != nil {
				return err
			}
		}
		return storage.RemoveFilesExcept(directory, usedPaths)
	})
}

// isVideoFinal reports whether the match's video has been analysed and no chunk can be added to it.
func (s matchState) isVideoFinal() bool {
	return s.match.Status == match.Ready && s.session != nil && s.session.State == capture.Uploaded && s.session.IsPublished()
}

// needsChunks stays true when the video lacks part of what was sent, since a repair tool may recover that part.
func (s matchState) needsChunks() bool {
	return !s.isVideoFinal() || s.match.IsVideoTruncated || s.match.HasMissingParts
}

func (p *Processor) getRemainingRetention(session capture.Session) time.Duration {
	if session.Kind != capture.Live {
		return 0
	}
	return liveSegmentRetention - p.Clock.Since(session.LastActivityAt)
}

func (p *Processor) listResultPaths(tx *gorm.DB, target match.Match) ([]string, error) {
	var paths []string
	if target.VideoAssetID != nil {
		paths = append(paths, p.Storage.GetAssetPath(target.ID, storage.GetVideoName(*target.VideoAssetID)))
	}
	if target.ThumbnailID != nil {
		paths = append(paths, p.Storage.GetAssetPath(target.ID, storage.GetThumbnailName(*target.ThumbnailID)))
	}
	var rangeIDs []uuid.UUID
	err := tx.Model(&analysisRange{}).Where("match_id = ?", target.ID).Pluck("id", &rangeIDs).Error
	for _, id := range rangeIDs {
		paths = append(paths, p.Storage.GetObservationsPath(target.ID, id))
	}
	return paths, err
}

// retainUploadParts returns the paths of the match's parts. Once its video is final, it deletes their rows instead.
func (p *Processor) retainUploadParts(tx *gorm.DB, state matchState) (paths []string, err error) {
	parts := tx.Model(&uploadPart{}).Where("match_id = ?", state.match.ID)
	if state.isVideoFinal() {
		return nil, parts.Delete(&uploadPart{}).Error
	}
	var partIDs []uuid.UUID
	err = parts.Pluck("id", &partIDs).Error
	for _, id := range partIDs {
		paths = append(paths, p.Storage.GetUploadPartPath(state.match.ID, id))
	}
	return paths, err
}

func (p *Processor) listChunkPaths(state matchState) (paths []string) {
	for _, chunk := range state.chunks {
		paths = append(paths, p.Storage.GetChunkPath(state.match.ID, chunk.SessionID, chunk.Index))
	}
	return paths
}

func (p *Processor) listSegmentPaths(state matchState) (paths []string) {
	for _, file := range state.cameraFiles {
		paths = append(paths, p.Storage.GetAssetPath(state.match.ID, storage.GetSegmentName(file.ID)))
	}
	return paths
}
