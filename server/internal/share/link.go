// Package share publishes a match, a reel or a stat card through a link that needs no account.
//
// Staff share anything of their team, and a confirmed player or parent their athlete's reels and cards. A visitor's
// request runs as the link's creator, and this package reduces what they may see to the link's Content.
package share

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"rallyline/server/internal/analytics"
	"rallyline/server/internal/apperror"
	"rallyline/server/internal/capture"
	"rallyline/server/internal/database"
	"rallyline/server/internal/match"
	"rallyline/server/internal/mediatoken"
	"rallyline/server/internal/ratelimit"
	"rallyline/server/internal/reel"
	"rallyline/server/internal/score"
	"rallyline/server/internal/secret"
)

// Lifetime is how long a link works. For a match that is still to be played, it counts from the match's date.
const Lifetime = 90 * 24 * time.Hour

// TargetType is the kind of thing that a link shows.
type TargetType string

// The target types.
const (
	MatchTarget TargetType = "match"
	ReelTarget  TargetType = "reel"
	StatTarget  TargetType = "stat"
)

var (
	createLimit     = ratelimit.Limit{Name: "create-share-link", Count: 200, Period: time.Hour}
	errReelNotReady = apperror.New(apperror.Conflict, "reel_not_ready", "This reel can be shared once its video is ready")
)

// Service runs the operations on share links.
type Service struct {
	DB        *database.DB
	Clock     clockwork.Clock
	Limiter   *ratelimit.Limiter
	Tokens    mediatoken.Signer
	PublicURL string

	Analytics *analytics.Service
	Capture   *capture.Service
	Matches   *match.Service
	Reels     *reel.Service
	Scores    *score.Service
}

// Link is a row of share_links.
type Link struct {
	ID         uuid.UUID
	TeamID     uuid.UUID
	Token      string
	TargetType TargetType
	// MatchID is the target, or the match that a stat card covers.
	MatchID   *uuid.UUID
	ReelID    *uuid.UUID
	PlayerID  *uuid.UUID
	TargetID  uuid.UUID `gorm:"->"`
	CreatedBy uuid.UUID `gorm:"->"`
	CreatedAt time.Time `gorm:"->"`
	ExpiresAt time.Time
}

// TableName implements GORM's schema.Tabler.
func (Link) TableName() string { return "share_links" }

// Input describes a link to create.
type Input struct {
	ID         uuid.UUID
	TargetType TargetType
	// TargetID is a match, a reel, or the player of a stat card.
	TargetID uuid.UUID
	// MatchID limits a stat card to one match.
	MatchID *uuid.UUID
}

// Create publishes a target, unless input.ID exists. It fails with reel_not_ready for a reel that has no video.
func (s *Service) Create(ctx context.Context, input Input) (Details, error) {
	if err := s.Limiter.Consume(ctx, createLimit, database.GetUserID(ctx).String(), 1); err != nil {
		return Details{}, err
	}
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (Details, error) {
		link := Link{ID: input.ID, Token: secret.GenerateToken(), TargetType: input.TargetType, ExpiresAt: s.Clock.Now().Add(Lifetime)}
		if err := link.setTarget(tx, input); err != nil {
			return Details{}, err
		}
		if _, err := database.InsertOnce(tx, &link); err != nil {
			return Details{}, err
		}
		return findDetails(tx, link.ID, input.TargetID)
	})
}

// Revoke deletes a link. Staff may revoke any link of their team, and others their own.
func (s *Service) Revoke(ctx context.Context, id uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error { return database.DeleteRow[Link](tx, "id = ?", id) })
}

// setTarget fills in the link's team and target. It fails if the user of tx cannot see the target.
func (l *Link) setTarget(tx *gorm.DB, input Input) error {
	switch input.TargetType {
	case MatchTarget:
		return l.setMatch(tx, input.TargetID)
	case ReelTarget:
		return l.setReel(tx, input.TargetID)
	default:
		return l.setStatCard(tx, input.TargetID, input.MatchID)
	}
}

func (l *Link) setMatch(tx *gorm.DB, matchID uuid.UUID) error {
	target, err := match.Find(tx, matchID)
	if err != nil {
		return err
	}
	l.TeamID, l.MatchID = target.TeamID, &matchID
	if expiresAt := target.Date.Add(Lifetime); target.Status == match.Scheduled && expiresAt.After(l.ExpiresAt) {
		l.ExpiresAt = expiresAt
	}
	return nil
}

func (l *Link) setReel(tx *gorm.DB, reelID uuid.UUID) error {
	target, err := reel.Find(tx, reelID)
	if err != nil {
		return err
	}
	if target.Status != reel.Ready {
		return errReelNotReady
	}
	l.TeamID, l.ReelID = target.TeamID, &reelID
	return nil
}

func (l *Link) setStatCard(tx *gorm.DB, playerID uuid.UUID, matchID *uuid.UUID) error {
	player, err := findShareablePlayer(tx, playerID)
	if err != nil {
		return err
	}
	l.TeamID, l.PlayerID, l.MatchID = player.TeamID, &playerID, matchID
	if matchID != nil {
		_, err = database.FindRow[match.Match](tx, "id = ? AND team_id = ?", matchID, player.TeamID)
	}
	return err
}
