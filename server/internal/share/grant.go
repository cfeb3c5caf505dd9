package share

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/applink"
	"rallyline/server/internal/database"
	"rallyline/server/internal/match"
	"rallyline/server/internal/reel"
	"rallyline/server/internal/team"
)

// ErrUnavailable does not say whether a link expired, was revoked or never existed.
var ErrUnavailable = apperror.New(apperror.NotFound, "link_unavailable", "This link has expired or was turned off")

// Grant is what a valid token gives access to.
type Grant struct {
	TeamID     uuid.UUID
	TargetType TargetType
	TargetID   uuid.UUID
	// MatchID is nil for a reel and for a season's stat card.
	MatchID *uuid.UUID
}

// Authorize returns the grant of token, and a context for the link's creator in which to read the target and nothing
// else. It fails with ErrUnavailable, also once the creator may no longer share the target.
func (s *Service) Authorize(ctx context.Context, token string) (creatorContext context.Context, grant Grant, err error) {
	if !applink.Share.IsValidTarget(token) {
		return nil, Grant{}, ErrUnavailable
	}
	link, err := database.QueryWithoutUser[struct{ CreatedBy uuid.UUID }](ctx, s.DB, "SELECT * FROM find_share_link_creator(?)", token)
	if err != nil {
		return nil, Grant{}, err
	}
	creatorContext = database.WithUserID(ctx, link.CreatedBy)
	err = s.DB.ScanRow(creatorContext,
		"SELECT team_id, target_type, target_id, match_id FROM share_links WHERE token = $1 AND expires_at > $2",
		[]any{token, s.Clock.Now()}, &grant.TeamID, &grant.TargetType, &grant.TargetID, &grant.MatchID)
	if errors.Is(err, apperror.ErrNotFound) {
		return nil, Grant{}, ErrUnavailable
	}
	return creatorContext, grant, err
}

// Target is where a link takes a member.
type Target struct {
	Grant
	IsLive bool
}

// FindTarget returns the target of token. It fails with not_found unless the user in ctx can see it without the link.
func (s *Service) FindTarget(ctx context.Context, token string) (Target, error) {
	_, grant, err := s.Authorize(ctx, token)
	if err != nil {
		return Target{}, err
	}
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (Target, error) {
		switch grant.TargetType {
		case MatchTarget:
			found, err := match.Find(tx, grant.TargetID)
			return Target{Grant: grant, IsLive: found.Status == match.Live}, err
		case ReelTarget:
			_, err := reel.Find(tx, grant.TargetID)
			return Target{Grant: grant}, err
		default:
			_, err := database.FindRow[team.Player](tx, "id = ?", grant.TargetID)
			return Target{Grant: grant}, err
		}
	})
}
