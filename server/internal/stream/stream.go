// Package stream schedules livestreams and mails the team about them.
package stream

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/database"
	"rallyline/server/internal/mail"
	"rallyline/server/internal/match"
	"rallyline/server/internal/ratelimit"
)

var (
	// scheduleLimit admits a whole season at once, and keeps a schedule from being used to send bulk mail.
	scheduleLimit = ratelimit.Limit{Name: "schedule", Count: 200, Period: 24 * time.Hour}

	errStartTimePassed = apperror.New(apperror.Invalid, "start_time_passed", "Pick a time that hasn't passed").WithField("scheduledAt")
	errMatchStarted    = apperror.New(apperror.Conflict, "match_started", "This match already has video")
)

// Service performs the operations on streams.
type Service struct {
	DB        *database.DB
	Clock     clockwork.Clock
	Mail      *mail.Sender
	Limiter   *ratelimit.Limiter
	PublicURL string
}

// Stream is a match that is live or is scheduled to be.
type Stream struct {
	MatchID  uuid.UUID
	TeamID   uuid.UUID
	TeamName string
	Opponent string
	Location string
	// ScheduledAt is nil for a stream that went live without a schedule.
	ScheduledAt *time.Time
	IsLive      bool
}

// schedule is a row of stream_schedules. Triggers queue the mail for every change to one.
type schedule struct {
	MatchID     uuid.UUID
	TeamID      uuid.UUID
	ScheduledAt time.Time
}

func (schedule) TableName() string { return "stream_schedules" }

// List returns the live streams of the user's teams, then the scheduled ones by start time.
func (s *Service) List(ctx context.Context) ([]Stream, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (streams []Stream, err error) {
		err = selectStreams(tx).
			Where("status = ? OR (status = ? AND scheduled_at > ?)", match.Live, match.Scheduled, s.Clock.Now().Add(-match.LateStartWindow)).
			Order("is_live DESC, scheduled_at, matches.id").Find(&streams).Error
		return streams, err
	})
}

// Schedule sets or moves the start time of a match's stream. Staff only.
// It fails with start_time_passed, match_started or rate_limited.
func (s *Service) Schedule(ctx context.Context, matchID uuid.UUID, scheduledAt time.Time) (Stream, error) {
	if scheduledAt.Before(s.Clock.Now().Truncate(time.Minute)) {
		return Stream{}, errStartTimePassed
	}
	if err := s.Limiter.Consume(ctx, scheduleLimit, database.GetUserID(ctx).String(), 1); err != nil {
		return Stream{}, err
	}
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (stream Stream, err error) {
		scheduledMatch, err := database.LockRow[match.Match](tx, "id = ?", matchID)
		if err != nil {
			return Stream{}, err
		}
		if scheduledMatch.Status != match.Scheduled {
			return Stream{}, errMatchStarted
		}
		err = tx.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "match_id"}},
			DoUpdates: clause.AssignmentColumns([]string{"scheduled_at"}),
		}).Create(&schedule{MatchID: matchID, TeamID: scheduledMatch.TeamID, ScheduledAt: scheduledAt}).Error
		if err != nil {
			return Stream{}, err
		}
		err = selectStreams(tx).Take(&stream, "matches.id = ?", matchID).Error
		return stream, err
	})
}

// Cancel removes a match's schedule. Staff only.
func (s *Service) Cancel(ctx context.Context, matchID uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error { return database.DeleteRow[schedule](tx, "match_id = ?", matchID) })
}

func selectStreams(tx *gorm.DB) *gorm.DB {
	return tx.Table("matches").
		Select(`matches.id AS match_id, matches.team_id, teams.name AS team_name, opponent, location, scheduled_at,
			status = ? AS is_live`, match.Live).
		Joins("JOIN teams ON teams.id = matches.team_id").
		Joins("LEFT JOIN stream_schedules ON stream_schedules.match_id = matches.id")
}
