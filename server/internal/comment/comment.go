// Package comment stores comments on moments of a match, with their replies. Policies decide who reads, writes and
// deletes them.
package comment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/analytics"
	"rallyline/server/internal/apperror"
	"rallyline/server/internal/database"
)

const maxReplyCount = 100

var (
	errUnknownMoment = apperror.New(apperror.Conflict, "unknown_moment",
		"This play has just been edited. Copy your comment, then reopen the match.")
	errUnknownPlayer  = apperror.NewInvalidField("playerId", "That player is not on this team")
	errTooManyReplies = apperror.New(apperror.Conflict, "too_many_replies",
		fmt.Sprintf("A comment can have %d replies. Start a new one.", maxReplyCount))
)

// Comment is a row of comments. The database sets AuthorID and CreatedAt.
type Comment struct {
	ID       uuid.UUID
	TeamID   uuid.UUID
	MatchID  uuid.UUID
	AuthorID uuid.UUID `gorm:"->"`
	// PlayerID is nil for a comment to the whole team.
	PlayerID            *uuid.UUID
	StartMs, EndMs, TMs int
	// ActionID is nil for a comment on a whole rally.
	ActionID  *uuid.UUID
	Text      string
	CreatedAt time.Time `gorm:"->"`
}

// Reply is a row of comment_replies. The database sets AuthorID and CreatedAt.
type Reply struct {
	ID        uuid.UUID
	TeamID    uuid.UUID
	CommentID uuid.UUID
	AuthorID  uuid.UUID `gorm:"->"`
	Text      string
	CreatedAt time.Time `gorm:"->"`
}

// TableName implements GORM's Tabler.
func (Reply) TableName() string { return "comment_replies" }

// Input is a new comment.
type Input struct {
	ID, MatchID uuid.UUID
	// MomentID is the id of a touch or a rally.
	MomentID uuid.UUID
	PlayerID *uuid.UUID
	Text     string
}

// Service runs the operations on comments as the user in each context.
type Service struct {
	DB *database.DB
}

// Create stores a comment, unless its id exists. It fails with unknown_moment.
func (s *Service) Create(ctx context.Context, input Input) (Thread, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (Thread, error) {
		catalog, err := analytics.LoadCatalog(tx, input.MatchID)
		if err != nil {
			return Thread{}, err
		}
		moment, isFound := catalog.FindMoment(input.MomentID)
		if !isFound {
			return Thread{}, errUnknownMoment
		}
		row := Comment{
			ID: input.ID, TeamID: catalog.Match.TeamID, MatchID: input.MatchID, PlayerID: input.PlayerID, Text: input.Text,
			StartMs: moment.StartMs, EndMs: moment.EndMs, TMs: moment.TMs, ActionID: moment.ActionID,
		}
		if moment.Action == nil {
			row.TMs = (moment.Rally.StartMs + moment.Rally.EndMs) / 2
		}
		_, err = database.InsertOnce(tx, &row)
		if database.IsViolation(err, "comments_player_in_team") {
			return Thread{}, errUnknownPlayer
		}
		if err != nil {
			return Thread{}, err
		}
		return findThread(tx, row.ID)
	})
}

// Delete removes a comment with its replies. Only its author and staff may.
func (s *Service) Delete(ctx context.Context, id uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error { return database.DeleteRow[Comment](tx, "id = ?", id) })
}

// CreateReply stores reply, unless its id exists, and returns its thread. It fails with too_many_replies.
func (s *Service) CreateReply(ctx context.Context, reply Reply) (Thread, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (Thread, error) {
		parent, err := database.FindRow[Comment](tx, "id = ?", reply.CommentID)
		if err != nil {
			return Thread{}, err
		}
		reply.TeamID = parent.TeamID
		if _, err := database.InsertOnce(tx, &reply); err != nil {
			return Thread{}, err
		}
		thread, err := findThread(tx, parent.ID)
		if len(thread.Replies) > maxReplyCount {
			return Thread{}, errTooManyReplies
		}
		return thread, err
	})
}

// DeleteReply removes a reply. Only its author and staff may.
func (s *Service) DeleteReply(ctx context.Context, id uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error { return database.DeleteRow[Reply](tx, "id = ?", id) })
}

// MarkViewed records that the user has read a comment and its replies so far.
func (s *Service) MarkViewed(ctx context.Context, id uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		if _, err := database.FindRow[Comment](tx, "id = ?", id); err != nil {
			return err
		}
		return tx.Exec(`INSERT INTO comment_views (comment_id, user_id, viewed_at) VALUES (?, get_user_id(), clock_timestamp())
			ON CONFLICT (comment_id, user_id) DO UPDATE SET viewed_at = excluded.viewed_at`, id).Error
	})
}
