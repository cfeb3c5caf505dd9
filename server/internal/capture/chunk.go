package capture

import (
	"context"
	"errors"
	"fmt"
	"hash/crc32"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/database"
	"rallyline/server/internal/storage"
)

const copyBufferByteCount = 256 << 10

var (
	errChunkConflict   = apperror.New(apperror.Conflict, "chunk_conflict", "A different part of the video is already stored there")
	errChunkIncomplete = apperror.New(apperror.Unavailable, "chunk_incomplete", "The connection dropped during the upload. Try again.")
	errDiskFull        = apperror.New(apperror.StorageFull, "server_storage_full",
		"Our storage is full right now. Your video stays on this phone until there is room.")
)

// Chunk is a byte range of a video file.
type Chunk struct {
	TeamID    uuid.UUID
	SessionID uuid.UUID
	// Index counts from 0 across all files of the session.
	Index     int
	FileIndex int
	// IsFileStart is true when the chunk opens an MP4 or QuickTime file. Without it, whole files sent under one FileIndex
	// would be joined, and all but the first lost.
	IsFileStart bool
	IsFileEnd   bool
	// CapturedAt is when the camera started the file.
	CapturedAt *time.Time
	ByteCount  int64
	// Checksum is the CRC-32 that tells a repeated chunk from a different one.
	Checksum uint32
}

// PutChunk stores the chunk.ByteCount bytes of body, and returns only when they are on disk. Repeating a chunk
// changes nothing. It fails with chunk_conflict, chunk_incomplete, session_finished, server_storage_full or the error
// of a limit.
func (s *Service) PutChunk(ctx context.Context, chunk Chunk, body io.Reader) error {
	// Access is checked before anything is written. No transaction stays open while a slow body arrives.
	err := s.DB.Transact(ctx, func(tx *gorm.DB) error {
		_, err := database.LockRow[Session](tx, "id = ?", chunk.SessionID)
		return err
	})
	if err != nil {
		return err
	}
	err = s.receiveChunk(ctx, chunk, body)
	if storage.IsDiskFull(err) {
		return fmt.Errorf("%w: %w", errDiskFull, err)
	}
	return err
}

func (s *Service) receiveChunk(ctx context.Context, chunk Chunk, body io.Reader) error {
	directory, err := s.Storage.CreateTemporaryDirectory()
	if err != nil {
		return err
	}
	defer os.RemoveAll(directory)
	temporaryPath := filepath.Join(directory, "chunk")
	if err := chunk.writeBody(temporaryPath, body); err != nil {
		return err
	}
	return s.DB.Transact(ctx, func(tx *gorm.DB) error { return s.commitChunk(tx, chunk, temporaryPath) })
}

// writeBody stores body at path, and sets Checksum and IsFileStart from it.
func (c *Chunk) writeBody(path string, body io.Reader) error {
	file, err := os.Create(path)
	if err != nil {
		return err
	}
	defer file.Close()
	hash := crc32.NewIEEE()
	byteCount, err := io.CopyBuffer(io.MultiWriter(file, hash), body, make([]byte, copyBufferByteCount))
	if _, isWriteError := errors.AsType[*fs.PathError](err); isWriteError {
		return err
	}
	// fasthttp ends the body of a dropped connection with a plain io.EOF.
	if err != nil || byteCount != c.ByteCount {
		return errChunkIncomplete
	}
	c.Checksum, c.IsFileStart = hash.Sum32(), hasFileTypeBox(file)
	return file.Sync()
}

// hasFileTypeBox reports whether content starts with the box that opens an MP4 or QuickTime file: a size, then "ftyp".
func hasFileTypeBox(content io.ReaderAt) bool {
	var header [8]byte
	_, err := content.ReadAt(header[:], 0)
	return err == nil && string(header[4:]) == "ftyp"
}

func (s *Service) commitChunk(tx *gorm.DB, chunk Chunk, temporaryPath string) error {
	session, err := lockSession(tx, chunk.SessionID)
	if err != nil {
		return err
	}
	stored, err := database.FindRow[Chunk](tx, "session_id = ? AND index = ?", session.ID, chunk.Index)
	switch {
	case err == nil && stored.ByteCount == chunk.ByteCount && stored.Checksum == chunk.Checksum:
		return nil
	case err == nil:
		return errChunkConflict
	case !errors.Is(err, gorm.ErrRecordNotFound):
		return err
	case session.State == Uploaded:
		return errSessionFinished
	}
	if err := checkLimits(tx, session, chunk.ByteCount); err != nil {
		return err
	}

	chunk.TeamID = session.TeamID
	if err := tx.Create(&chunk).Error; err != nil {
		return err
	}
	session.addChunk(chunk, s.Clock.Now())
	if err := saveSession(tx, &session); err != nil {
		return err
	}
	return storage.Publish(temporaryPath, s.Storage.GetChunkPath(session.MatchID, session.ID, chunk.Index))
}

func (s *Session) addChunk(chunk Chunk, now time.Time) {
	s.ByteCount += chunk.ByteCount
	s.LastActivityAt = now
	s.IsAbandoned = false
	// A chunk that was queued before an interruption does not show that the camera has resumed.
	isQueued := chunk.CapturedAt != nil && chunk.CapturedAt.Before(s.StateChangedAt)
	if s.State == Idle || (s.State == Interrupted && !isQueued) {
		s.setState(Capturing, now)
	}
}

// ListChunks returns the stored chunks of a session in index order.
func ListChunks(tx *gorm.DB, sessionID uuid.UUID) ([]Chunk, error) {
	var chunks []Chunk
	err := tx.Where("session_id = ?", sessionID).Order("index").Find(&chunks).Error
	return chunks, err
}

func countConsecutiveChunks(chunks []Chunk) int {
	for position, chunk := range chunks {
		if chunk.Index != position {
			return position
		}
	}
	return len(chunks)
}
