package score

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rallyline/server/internal/account"
	"rallyline/server/internal/apperror"
	"rallyline/server/internal/capture"
	"rallyline/server/internal/database"
)

var errUnknownToken = apperror.New(apperror.NotFound, "unknown_scorer_token",
	"That code isn't for a match that your team is filming now")

// scorer is a row of scorers.
type scorer struct {
	TeamID      uuid.UUID
	SessionID   uuid.UUID
	UserID      uuid.UUID
	DisplayName string
	JoinedAt    time.Time
}

// Join lets a team member keep score for the session that has token, and returns that session.
// It fails with unknown_scorer_token or scoring_ended.
func (s *Service) Join(ctx context.Context, token string) (capture.Session, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (capture.Session, error) {
		session, err := database.FindRow[capture.Session](tx, "scorer_token = ?", token)
		switch {
		case errors.Is(err, gorm.ErrRecordNotFound):
			return capture.Session{}, errUnknownToken
		case err != nil:
			return capture.Session{}, err
		case session.EndedAt != nil || isScoringOver(session, nil, s.Clock.Now()):
			return capture.Session{}, errScoringEnded
		}
		user, err := account.FindCurrentUser(tx)
		if err != nil {
			return capture.Session{}, err
		}
		row := scorer{TeamID: session.TeamID, SessionID: session.ID, UserID: user.ID, DisplayName: user.DisplayName, JoinedAt: s.Clock.Now()}
		return session, tx.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "session_id"}, {Name: "user_id"}},
			DoUpdates: clause.AssignmentColumns([]string{"display_name", "joined_at"}),
		}).Create(&row).Error
	})
}
