package score

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/capture"
	"rallyline/server/internal/database"
	"rallyline/server/internal/match"
	"rallyline/server/internal/media"
	"rallyline/server/internal/volleyball"
)

const (
	// duplicatePointWindow is shorter than the quickest rally together with the walk to the next serve.
	duplicatePointWindow = 8 * time.Second
	// finalTapWindow lets the scorer enter the last point after the camera has stopped.
	finalTapWindow = 5 * time.Minute
	// lateDeliveryWindow is how long after the end an offline phone can still deliver its taps.
	lateDeliveryWindow = 7 * 24 * time.Hour
)

var (
	errSeqConflict    = apperror.New(apperror.Conflict, "seq_conflict", "The score was changed on another phone")
	errDuplicatePoint = apperror.New(apperror.Conflict, "duplicate_point", "Another scorer already counted that point")
	errScoringEnded   = apperror.New(apperror.Gone, "scoring_ended", "This match is over, so its score can't be changed here")
)

// Event is a row of score_events.
type Event struct {
	ID uuid.UUID
	volleyball.ScoreEvent
	// OccurredAt is the time of the tap on the server's clock, if the phone sent it.
	OccurredAt *time.Time

	MatchID   uuid.UUID
	TeamID    uuid.UUID
	SessionID *uuid.UUID
	CreatedBy uuid.UUID
}

// TableName names the table for GORM.
func (Event) TableName() string { return "score_events" }

// AppendEvent stores a tap, unless its ID is already stored. It is for members who may film and for
// scorers who have joined. It fails with seq_conflict, duplicate_point or scoring_ended.
func (s *Service) AppendEvent(ctx context.Context, event Event) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		scoredMatch, err := match.Find(tx, event.MatchID)
		if err != nil {
			return err
		}
		if err := match.Lock(tx, event.MatchID); err != nil {
			return err
		}
		var storedCount int64
		err = tx.Model(&Event{}).Where("id = ? AND match_id = ?", event.ID, event.MatchID).Count(&storedCount).Error
		if err != nil || storedCount > 0 {
			return err
		}
		event.TeamID, event.CreatedBy = scoredMatch.TeamID, database.GetUserID(ctx)
		return s.insertEvent(tx, event)
	})
}

func (s *Service) insertEvent(tx *gorm.DB, event Event) error {
	session, err := capture.FindSessionOfMatch(tx, event.MatchID)
	if err != nil {
		return err
	}
	if session != nil {
		if isScoringOver(*session, event.OccurredAt, s.Clock.Now()) {
			return errScoringEnded
		}
		event.SessionID = &session.ID
	}

	var previous Event
	if err := tx.Order("seq DESC").Limit(1).Find(&previous, "match_id = ?", event.MatchID).Error; err != nil {
		return err
	}
	var nearest Event
	err = tx.Raw("SELECT * FROM score_events WHERE match_id = ? ORDER BY abs(extract(epoch FROM occurred_at - ?::timestamptz)), seq DESC LIMIT 1",
		event.MatchID, event.OccurredAt).Scan(&nearest).Error
	switch {
	case err != nil:
		return err
	case event.Seq <= previous.Seq:
		return errSeqConflict
	case isDuplicatePoint(event, nearest):
		return errDuplicatePoint
	default:
		return tx.Create(&event).Error
	}
}

func isScoringOver(session capture.Session, occurredAt *time.Time, now time.Time) bool {
	endedAt := session.EndedAt
	if endedAt == nil && session.IsAbandoned {
		// The camera's phone may only be offline, so the match can go on for as long as a video can.
		endedAt = new(session.LastActivityAt.Add(media.MaxDuration))
	}
	return endedAt != nil && (cmp.Or(occurredAt, &now).Sub(*endedAt) > finalTapWindow || now.Sub(*endedAt) > lateDeliveryWindow)
}

// isDuplicatePoint detects two scorers tapping for one rally, given the stored event that is nearest in time. The
// second phone may have polled the first one's tap, or have been offline. One scorer may tap quickly to catch up.
func isDuplicatePoint(event, nearest Event) bool {
	isPoint := event.Type == volleyball.EventPointHome || event.Type == volleyball.EventPointAway
	return isPoint && event.Type == nearest.Type && event.CreatedBy != nearest.CreatedBy &&
		event.OccurredAt != nil && nearest.OccurredAt != nil &&
		event.OccurredAt.Sub(*nearest.OccurredAt).Abs() < duplicatePointWindow
}
