package capture

import (
	"context"
	"errors"
	"fmt"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/database"
	"rallyline/server/internal/media"
)

// durationCheckTimeout keeps Finish well within the app's request timeout.
const durationCheckTimeout = 5 * time.Second

// inactivityTimeouts say how long the server waits for a silent phone. Viewers are waiting for a stream, whereas a
// recording may be waiting for Wi-Fi, and part of a picked file is rarely readable.
var inactivityTimeouts = map[Kind]time.Duration{
	Live:   10 * time.Minute,
	Record: 12 * time.Hour,
	Upload: 7 * 24 * time.Hour,
}

// MissingChunksError lists the chunks that must arrive before a session can finish.
type MissingChunksError struct {
	Indexes []int
}

func (e *MissingChunksError) Error() string {
	return fmt.Sprintf("%d chunks are missing", len(e.Indexes))
}

// Finish ends a session of chunkCount chunks and starts processing. Chunks stored beyond chunkCount are kept, and
// repeating the call changes nothing. It fails with a *MissingChunksError or with video_too_long.
func (s *Service) Finish(ctx context.Context, id uuid.UUID, chunkCount int) (Details, error) {
	var chunks []Chunk
	var missingIndexes []int
	session, err := database.Query(ctx, s.DB, func(tx *gorm.DB) (Session, error) {
		session, err := lockSession(tx, id)
		if err != nil {
			return Session{}, err
		}
		if chunks, err = ListChunks(tx, id); err != nil || session.State == Uploaded {
			return session, err
		}
		session.LastActivityAt = s.Clock.Now()
		if missingIndexes = findMissingIndexes(chunks, chunkCount); len(missingIndexes) > 0 {
			session.setState(Ended, session.LastActivityAt)
		} else {
			session.setState(Uploaded, session.LastActivityAt)
			session.IsAbandoned, session.ScorerToken = false, nil
		}
		return session, saveSession(tx, &session)
	})
	switch {
	case err != nil:
		return Details{}, err
	case len(missingIndexes) > 0:
		return Details{}, &MissingChunksError{Indexes: missingIndexes}
	case session.Kind == Upload && errors.Is(s.checkDuration(ctx, session, chunks), media.ErrTooLong):
		return Details{}, errVideoTooLong
	default:
		return s.Get(ctx, id)
	}
}

func findMissingIndexes(chunks []Chunk, chunkCount int) []int {
	isStored := make(map[int]bool, len(chunks))
	for _, chunk := range chunks {
		isStored[chunk.Index] = true
		chunkCount = max(chunkCount, chunk.Index+1)
	}
	var missingIndexes []int
	for index := range chunkCount {
		if !isStored[index] {
			missingIndexes = append(missingIndexes, index)
		}
	}
	return missingIndexes
}

// checkDuration reads the files' headers, so that the phone hears at once of media.ErrTooLong. The worker examines
// the files in full, and reports that error and every other one on the match.
func (s *Service) checkDuration(ctx context.Context, session Session, chunks []Chunk) error {
	ctx, cancel := context.WithTimeout(ctx, durationCheckTimeout)
	defer cancel()
	directory, err := s.Storage.CreateTemporaryDirectory()
	if err != nil {
		return err
	}
	defer os.RemoveAll(directory)

	var durationMs int64
	for _, file := range GroupChunks(chunks, true) {
		path, err := ResolveSourcePath(s.Storage, session, file, directory)
		if err != nil {
			return err
		}
		info, err := media.Probe(ctx, path)
		if err != nil {
			return err
		}
		if durationMs += int64(info.DurationMs); durationMs > media.MaxDuration.Milliseconds() {
			return media.ErrTooLong
		}
	}
	return nil
}

// FinishAbandonedSessions starts processing the sessions whose phones have gone silent. It requires the worker role.
func (s *Service) FinishAbandonedSessions(ctx context.Context) error {
	var candidates []Session
	err := s.DB.Transact(ctx, func(tx *gorm.DB) error {
		return tx.Where("state <> 'uploaded' AND NOT is_abandoned").Find(&candidates).Error
	})
	for _, candidate := range candidates {
		if s.hasTimedOut(candidate) {
			err = errors.Join(err, s.abandonSession(ctx, candidate.ID))
		}
	}
	return err
}

func (s *Service) abandonSession(ctx context.Context, id uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		session, err := lockSession(tx, id)
		if err != nil || !s.hasTimedOut(session) {
			return err
		}
		session.IsAbandoned = true
		if session.State != Ended {
			session.setState(Interrupted, s.Clock.Now())
		}
		return saveSession(tx, &session)
	})
}

func (s *Service) hasTimedOut(session Session) bool {
	return !session.IsClosed() && s.Clock.Since(session.LastActivityAt) >= inactivityTimeouts[session.Kind]
}
