package match

import (
	"context"

	"gorm.io/gorm"

	"rallyline/server/internal/database"
)

// SignMediaURL returns the URL at which the user in ctx can download the match's asset called name.
func (s *Service) SignMediaURL(ctx context.Context, details Details, name string) string {
	// Periods count from the session's start, so that no URL changes during a stream.
	origin := details.CreatedAt
	if details.Session != nil {
		origin = details.Session.CreatedAt
	}
	return s.PublicURL + "/media/" + s.Tokens.Sign(ctx, details.ID, origin) + "/" + name
}

// AuthorizeMedia returns the match of a token from SignMediaURL, and a context for the token's user. It fails with
// forbidden for a forged or expired token, and with not_found once that user can no longer see the match.
func (s *Service) AuthorizeMedia(ctx context.Context, token string) (context.Context, Match, error) {
	ctx, matchID, err := s.Tokens.Verify(ctx, token)
	if err != nil {
		return nil, Match{}, err
	}
	match, err := database.Query(ctx, s.DB, func(tx *gorm.DB) (Match, error) { return Find(tx, matchID) })
	return ctx, match, err
}
