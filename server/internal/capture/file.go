package capture

import (
	"path/filepath"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/media"
	"rallyline/server/internal/storage"
)

// SourceFile is a sequence of consecutive chunks that belong to one video file.
type SourceFile struct {
	FirstChunkIndex int
	ChunkCount      int
	CapturedAt      *time.Time
}

// CameraFile is a SourceFile of a recording or stream that has been packaged as the segment named by ID.
type CameraFile struct {
	ID        uuid.UUID
	TeamID    uuid.UUID
	SessionID uuid.UUID
	SourceFile
	media.Segment
}

// IsReadable reports whether the file has a segment. An unreadable file takes up no video time.
func (f CameraFile) IsReadable() bool { return f.EndMs > f.StartMs }

// ListCameraFiles returns the packaged files of a session in order.
func ListCameraFiles(tx *gorm.DB, sessionID uuid.UUID) ([]CameraFile, error) {
	var files []CameraFile
	err := tx.Where("session_id = ?", sessionID).Order("first_chunk_index").Find(&files).Error
	return files, err
}

// GroupChunks returns the files that can be processed, given a session's chunks in index order. While the session is
// open, those are the complete files before the first missing chunk. Once it is closed, they are all that arrived.
func GroupChunks(chunks []Chunk, isSessionClosed bool) []SourceFile {
	if !isSessionClosed {
		chunks = chunks[:countConsecutiveChunks(chunks)]
	}
	var files []SourceFile
	for position, chunk := range chunks {
		if position == 0 || !isSameFile(chunks[position-1], chunk) {
			files = append(files, SourceFile{FirstChunkIndex: chunk.Index, CapturedAt: chunk.CapturedAt})
		}
		files[len(files)-1].ChunkCount++
	}
	if !isSessionClosed && len(chunks) > 0 && !chunks[len(chunks)-1].IsFileEnd {
		return files[:len(files)-1]
	}
	return files
}

func isSameFile(previous, next Chunk) bool {
	return !previous.IsFileEnd && !next.IsFileStart && next.FileIndex == previous.FileIndex && next.Index == previous.Index+1
}

// HasMissingChunks reports whether an index is skipped in chunks, which are in index order.
func HasMissingChunks(chunks []Chunk) bool { return countConsecutiveChunks(chunks) < len(chunks) }

// ResolveSourcePath returns a path at which package media reads file without copying its chunks. It may write a part
// list in temporaryDirectory.
func ResolveSourcePath(store *storage.Store, session Session, file SourceFile, temporaryDirectory string) (string, error) {
	paths := make([]string, file.ChunkCount)
	for offset := range paths {
		paths[offset] = store.GetChunkPath(session.MatchID, session.ID, file.FirstChunkIndex+offset)
	}
	if len(paths) == 1 {
		return paths[0], nil
	}
	listPath := filepath.Join(temporaryDirectory, strconv.Itoa(file.FirstChunkIndex)+media.PartListExtension)
	return listPath, media.WritePartList(listPath, paths)
}
