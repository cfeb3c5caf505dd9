package stream

import (
	"context"
	"database/sql"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/database"
	"rallyline/server/internal/match"
)

const (
	mailPollInterval = 2 * time.Second
	// The delay doubles from one minute after each attempt, so the last is about 8 hours after the first.
	maxMailAttemptCount = 10
)

// pendingMail is a row of stream_mails, with its team and recipient.
type pendingMail struct {
	ID           int
	Kind         mailKind
	TeamID       uuid.UUID
	TeamName     string
	MatchID      uuid.UUID
	Opponent     string
	Location     string
	StartsAt     time.Time
	Email        string
	TimeZone     string
	AttemptCount int
}

// RunMailer sends queued mail until ctx ends. It needs database.WorkerRole, and any number of
// processes may run it.
func (s *Service) RunMailer(ctx context.Context) error {
	ticker := s.Clock.NewTicker(mailPollInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.Chan():
			if err := s.SendDueMail(ctx); err != nil && ctx.Err() == nil {
				slog.Error("read stream_mails", "error", err)
			}
		}
	}
}

// SendDueMail tries each mail that is due once. One that the SMTP server does not accept stays queued.
func (s *Service) SendDueMail(ctx context.Context) error {
	for {
		pending, err := s.claimMail(ctx)
		if err != nil || pending.ID == 0 {
			return err
		}
		isObsolete := s.Clock.Since(pending.StartsAt) > match.LateStartWindow || pending.AttemptCount > maxMailAttemptCount
		if !isObsolete {
			if err := s.Mail.Send(ctx, composeMessage(pending, s.PublicURL, s.Clock.Now())); err != nil {
				slog.Warn("send stream mail", "mailId", pending.ID, "attemptCount", pending.AttemptCount, "error", err)
				continue
			}
		}
		err = s.DB.Transact(ctx, func(tx *gorm.DB) error { return tx.Exec("DELETE FROM stream_mails WHERE id = ?", pending.ID).Error })
		if err != nil {
			return err
		}
	}
}

// claimMail returns the oldest mail that is due, or the zero value. It schedules the retry first,
// which hides the mail from other workers and covers a crash while sending.
func (s *Service) claimMail(ctx context.Context) (pendingMail, error) {
	return database.QueryWithoutUser[pendingMail](ctx, s.DB, `
		UPDATE stream_mails
		SET attempt_count = attempt_count + 1,
			next_attempt_at = CAST(@now AS timestamptz) + interval '1 minute' * power(2, attempt_count)
		FROM teams, users
		WHERE teams.id = team_id AND users.id = user_id AND stream_mails.id = (
			SELECT id FROM stream_mails WHERE next_attempt_at <= @now ORDER BY id LIMIT 1 FOR UPDATE SKIP LOCKED)
		RETURNING stream_mails.*, teams.name AS team_name, email, time_zone`, sql.Named("now", s.Clock.Now()))
}
