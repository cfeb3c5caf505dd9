package capture

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/database"
	"rallyline/server/internal/match"
	"rallyline/server/internal/media"
	"rallyline/server/internal/secret"
	"rallyline/server/internal/storage"
)

var (
	errMatchHasVideo   = apperror.New(apperror.Conflict, "match_has_video", "This match already has a video")
	errSessionFinished = apperror.New(apperror.Conflict, "session_finished", "This video is already in the Library")
	errSessionIDUsed   = apperror.NewInvalidField("id", "This recording belongs to another match")
)

// Service runs the operations on sessions as the user in each context. Members may read a session; its creator and
// the team's staff may change it.
type Service struct {
	DB      *database.DB
	Clock   clockwork.Clock
	Storage *storage.Store
}

// NewSession describes a session to create.
type NewSession struct {
	ID      uuid.UUID
	MatchID uuid.UUID
	Kind    Kind
	// State defaults to Idle.
	State State
	// ExpectedByteCount and ExpectedDurationMs let an upload over the limits be refused before it is sent.
	ExpectedByteCount  *int64
	ExpectedDurationMs int64
}

// Details is a session with the point from which its upload resumes.
type Details struct {
	Session
	// ChunkCount is the number of consecutive chunks stored from index 0.
	ChunkCount int
	// ScheduledAt is the start time that was announced for the match's stream, or nil.
	ScheduledAt *time.Time
}

// Create starts a session, unless its id exists. It requires permission to film, and fails with match_has_video or
// with the error of a limit.
func (s *Service) Create(ctx context.Context, input NewSession) (Details, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (Details, error) {
		if err := match.Lock(tx, input.MatchID); err != nil {
			return Details{}, err
		}
		target, err := match.Find(tx, input.MatchID)
		if err != nil {
			return Details{}, err
		}
		if err := tx.Exec("SELECT require_access(true, ? IN (SELECT get_filming_team_ids()))", target.TeamID).Error; err != nil {
			return Details{}, err
		}
		existing, err := FindSessionOfMatch(tx, target.ID)
		if err != nil {
			return Details{}, err
		}
		if existing != nil && existing.ID == input.ID {
			return loadDetails(tx, *existing)
		}
		hasPendingChunks := existing != nil && existing.ByteCount > 0 && !existing.IsClosed()
		if hasPendingChunks || target.HasUsableVideo() {
			return Details{}, errMatchHasVideo
		}
		if existing != nil {
			if err := tx.Exec("SELECT detach_score_events(?)", existing.ID).Error; err != nil {
				return Details{}, err
			}
			if err := database.DeleteRow[Session](tx, "id = ?", existing.ID); err != nil {
				return Details{}, err
			}
		}
		session, err := s.insertSession(tx, target.TeamID, input)
		if err != nil {
			return Details{}, err
		}
		return loadDetails(tx, session)
	})
}

func (s *Service) insertSession(tx *gorm.DB, teamID uuid.UUID, input NewSession) (Session, error) {
	now := s.Clock.Now()
	session := Session{
		ID: input.ID, TeamID: teamID, MatchID: input.MatchID, Kind: input.Kind,
		ExpectedByteCount: input.ExpectedByteCount, LastActivityAt: now, CreatedAt: now,
	}
	session.setState(cmp.Or(input.State, Idle), now)
	if input.Kind != Upload {
		session.ScorerToken = new(secret.GenerateToken())
	}
	if input.ExpectedDurationMs > media.MaxDuration.Milliseconds() {
		return Session{}, errVideoTooLong
	}
	if input.ExpectedByteCount != nil {
		if err := checkLimits(tx, session, *input.ExpectedByteCount); err != nil {
			return Session{}, err
		}
	}
	isInserted, err := database.InsertOnce(tx.Select("id", "team_id", "match_id", "kind", "state", "state_changed_at",
		"ended_at", "scorer_token", "expected_byte_count", "last_activity_at", "created_at"), &session)
	if err == nil && !isInserted {
		return Session{}, errSessionIDUsed
	}
	return session, err
}

// Get returns a session. Only those who may film get its scorer token; others must scan it.
func (s *Service) Get(ctx context.Context, id uuid.UUID) (Details, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (Details, error) {
		session, err := database.FindRow[Session](tx, "id = ?", id)
		if err != nil {
			return Details{}, err
		}
		var canFilm bool
		if err := tx.Raw("SELECT ? IN (SELECT get_filming_team_ids())", session.TeamID).Scan(&canFilm).Error; err != nil {
			return Details{}, err
		}
		if !canFilm {
			session.ScorerToken = nil
		}
		return loadDetails(tx, session)
	})
}

// ReportState records that the camera is Capturing, Interrupted or Ended. Reports can arrive late, so one that
// follows the end is ignored.
func (s *Service) ReportState(ctx context.Context, id uuid.UUID, state State) (Details, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (Details, error) {
		session, err := lockSession(tx, id)
		if err != nil {
			return Details{}, err
		}
		if session.EndedAt != nil {
			return loadDetails(tx, session)
		}
		session.LastActivityAt = s.Clock.Now()
		session.setState(state, session.LastActivityAt)
		if state == Capturing {
			session.IsAbandoned = false
		}
		if err := saveSession(tx, &session); err != nil {
			return Details{}, err
		}
		return loadDetails(tx, session)
	})
}

// Discard deletes a session with its chunks. It fails with session_finished once the match has a usable video.
func (s *Service) Discard(ctx context.Context, id uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		session, err := lockSession(tx, id)
		if err != nil {
			return err
		}
		target, err := match.Find(tx, session.MatchID)
		if err != nil {
			return err
		}
		if target.HasUsableVideo() {
			return errSessionFinished
		}
		return database.DeleteRow[Session](tx, "id = ?", id)
	})
}

func loadDetails(tx *gorm.DB, session Session) (Details, error) {
	chunks, err := ListChunks(tx, session.ID)
	if err != nil {
		return Details{}, err
	}
	details := Details{Session: session, ChunkCount: countConsecutiveChunks(chunks)}
	err = tx.Raw("SELECT max(scheduled_at) FROM stream_schedules WHERE match_id = ?", session.MatchID).Row().Scan(&details.ScheduledAt)
	return details, err
}
