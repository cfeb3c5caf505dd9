package processing

import (
	"context"
	"path/filepath"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/capture"
	"rallyline/server/internal/media"
	"rallyline/server/internal/storage"
)

var errNothingRecorded = &media.InvalidVideoError{Reason: "The camera didn’t save any video that we can read. Add the video again."}

// PackageRecording turns each camera file that has arrived into a segment, and starts observing it. Once the session
// is closed, it joins the segments into the match's video.
func (p *Processor) PackageRecording(ctx context.Context, attempt Attempt) error {
	state, err := p.loadState(ctx, attempt.SubjectID)
	if err != nil || state.session == nil {
		return err
	}
	files := state.cameraFiles
	for index, source := range capture.GroupChunks(state.chunks, state.session.IsClosed()) {
		if index < len(files) && files[index].FirstChunkIndex == source.FirstChunkIndex && files[index].ChunkCount == source.ChunkCount {
			continue
		}
		// A late chunk that fills a hole moves the files after it in time, so those are packaged again.
		files = files[:index]
		file, err := p.packageFile(ctx, attempt, *state.session, source, findLastSegment(files))
		if err != nil {
			return err
		}
		files = append(files, file)
	}
	if state.match.ThumbnailID == nil && !state.session.IsClosed() {
		if err := p.writeLiveThumbnail(ctx, attempt, *state.session, filterReadableFiles(files)); !IsPermanent(err) {
			return err
		}
	}
	return p.prepareVideo(ctx, attempt, state, func(outputPath string) (media.PlayableVideo, error) {
		return p.joinFiles(ctx, state.match.ID, files, outputPath)
	})
}

func (p *Processor) packageFile(
	ctx context.Context, attempt Attempt, session capture.Session, source capture.SourceFile, previous *media.Segment,
) (capture.CameraFile, error) {
	file := capture.CameraFile{ID: uuid.New(), TeamID: session.TeamID, SessionID: session.ID, SourceFile: source}
	sourcePath, err := capture.ResolveSourcePath(p.Storage, session, source, attempt.Directory)
	if err != nil {
		return file, err
	}
	segmentName := storage.GetSegmentName(file.ID)
	file.Segment, err = media.WriteSegment(ctx, sourcePath, filepath.Join(attempt.Directory, segmentName), previous)
	if IsPermanent(err) {
		file.Segment = newEmptySegment(previous)
	} else if err != nil {
		return file, err
	}

	return file, p.commit(ctx, attempt, func(tx *gorm.DB) error {
		if err := saveAsLastFile(tx, file); err != nil || !file.IsReadable() {
			return err
		}
		if err := p.addCameraFileRange(tx, session, file); err != nil {
			return err
		}
		return storage.Publish(filepath.Join(attempt.Directory, segmentName), p.Storage.GetAssetPath(session.MatchID, segmentName))
	})
}

func newEmptySegment(previous *media.Segment) media.Segment {
	if previous == nil {
		return media.Segment{}
	}
	return media.Segment{Geometry: previous.Geometry, StartMs: previous.EndMs, EndMs: previous.EndMs}
}

func saveAsLastFile(tx *gorm.DB, file capture.CameraFile) error {
	err := tx.Where("session_id = ? AND first_chunk_index >= ?", file.SessionID, file.FirstChunkIndex).
		Delete(&capture.CameraFile{}).Error
	if err != nil {
		return err
	}
	if err := tx.Create(&file).Error; err != nil {
		return err
	}
	return tx.Model(&capture.Session{ID: file.SessionID}).
		Updates(map[string]any{"duration_ms": file.EndMs, "rotation": file.Rotation}).Error
}

func (p *Processor) writeLiveThumbnail(ctx context.Context, attempt Attempt, session capture.Session, files []capture.CameraFile) error {
	if len(files) == 0 {
		return nil
	}
	sourcePath, err := capture.ResolveSourcePath(p.Storage, session, files[len(files)-1].SourceFile, attempt.Directory)
	if err != nil {
		return err
	}
	if err := media.WriteThumbnail(ctx, sourcePath, filepath.Join(attempt.Directory, thumbnailFileName), 0); err != nil {
		return err
	}
	return p.commit(ctx, attempt, func(tx *gorm.DB) error { return p.publishThumbnail(tx, session.MatchID, attempt.Directory) })
}

func (p *Processor) joinFiles(ctx context.Context, matchID uuid.UUID, files []capture.CameraFile, outputPath string) (media.PlayableVideo, error) {
	readableFiles := filterReadableFiles(files)
	if len(readableFiles) == 0 {
		return media.PlayableVideo{}, errNothingRecorded
	}
	var segments []media.Segment
	var paths []string
	for _, file := range readableFiles {
		segments = append(segments, file.Segment)
		paths = append(paths, p.Storage.GetAssetPath(matchID, storage.GetSegmentName(file.ID)))
	}
	video, err := media.JoinSegments(ctx, segments, paths, outputPath)
	video.HasMissingParts = len(readableFiles) < len(files)
	return video, err
}

func filterReadableFiles(files []capture.CameraFile) []capture.CameraFile {
	return slices.DeleteFunc(slices.Clone(files), func(file capture.CameraFile) bool { return !file.IsReadable() })
}

func findLastSegment(files []capture.CameraFile) *media.Segment {
	for _, file := range slices.Backward(files) {
		if file.IsReadable() {
			return &file.Segment
		}
	}
	return nil
}
