// Package capture receives a match's video: sessions, their chunks, and the live playlist.
package capture

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/database"
	"rallyline/server/internal/match"
)

// Kind is the source of a session's video.
type Kind string

// The kinds of session.
const (
	Upload Kind = "upload"
	Record Kind = "record"
	Live   Kind = "live"
)

// State follows idle → capturing ↔ interrupted → ended → uploaded.
type State string

// The states of a session.
const (
	Idle        State = "idle"
	Capturing   State = "capturing"
	Interrupted State = "interrupted"
	// Ended means that the camera has stopped, and chunks may still be on their way.
	Ended State = "ended"
	// Uploaded means that the phone has confirmed the last chunk.
	Uploaded State = "uploaded"
)

// Session carries the video of one match as a sequence of chunks.
type Session struct {
	ID             uuid.UUID
	TeamID         uuid.UUID
	MatchID        uuid.UUID
	Kind           Kind
	State          State
	StateChangedAt time.Time
	// EndedAt is when the phone first reported the end.
	EndedAt *time.Time
	// IsAbandoned is true from when the server stops waiting for the phone until the phone returns.
	IsAbandoned       bool
	ScorerToken       *string
	ExpectedByteCount *int64
	ByteCount         int64
	// PublishedByteCount is the ByteCount from which the match's video was last written.
	PublishedByteCount *int64
	// DurationMs and Rotation describe the camera files packaged so far.
	DurationMs     int
	Rotation       int
	LastActivityAt time.Time
	CreatedAt      time.Time
}

// IsClosed reports whether the server expects no further chunk.
func (s Session) IsClosed() bool { return s.State == Uploaded || s.IsAbandoned }

// IsPublished reports whether the match's video was written from every stored chunk.
func (s Session) IsPublished() bool {
	return s.PublishedByteCount != nil && *s.PublishedByteCount == s.ByteCount
}

// FindSessionOfMatch returns the session of a match, or nil if it has none.
func FindSessionOfMatch(tx *gorm.DB, matchID uuid.UUID) (*Session, error) {
	var sessions []*Session
	if err := tx.Where("match_id = ?", matchID).Find(&sessions).Error; err != nil || len(sessions) == 0 {
		return nil, err
	}
	return sessions[0], nil
}

// lockSession locks the session and its match. It fails with forbidden unless the user may change the session.
func lockSession(tx *gorm.DB, id uuid.UUID) (Session, error) {
	session, err := database.FindRow[Session](tx, "id = ?", id)
	if err != nil {
		return Session{}, err
	}
	if err := match.Lock(tx, session.MatchID); err != nil {
		return Session{}, err
	}
	return database.LockRow[Session](tx, "id = ?", id)
}

func (s *Session) setState(state State, now time.Time) {
	s.State, s.StateChangedAt = state, now
	if s.EndedAt == nil && (state == Ended || state == Uploaded) {
		s.EndedAt = &now
	}
}

// saveSession writes the fields that requests change. Triggers then update the match and request its jobs.
func saveSession(tx *gorm.DB, session *Session) error {
	return tx.Select("state", "state_changed_at", "ended_at", "is_abandoned", "scorer_token", "byte_count", "last_activity_at").
		Updates(session).Error
}
