package match

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"encoding/binary"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/database"
)

const (
	// mediaTokenPeriod is how long one token is issued, and how long it stays valid after that. A player or an image
	// cache reloads whenever its URL changes.
	mediaTokenPeriod = 24 * time.Hour
	// mediaClaimsLength covers the user's id, the match's id and the expiry in Unix seconds.
	mediaClaimsLength = 16 + 16 + 8
)

// SignMediaURL returns the URL at which the user in ctx can download the match's asset called name.
func (s *Service) SignMediaURL(ctx context.Context, details Details, name string) string {
	// Periods count from the session's start, so that no URL changes during a stream.
	origin := details.CreatedAt
	if details.Session != nil {
		origin = details.Session.CreatedAt
	}
	expiry := origin.Add(s.Clock.Since(origin).Truncate(mediaTokenPeriod) + 2*mediaTokenPeriod)
	userID := database.GetUserID(ctx)
	claims := binary.BigEndian.AppendUint64(slices.Concat(userID[:], details.ID[:]), uint64(expiry.Unix()))
	token := base64.RawURLEncoding.EncodeToString(slices.Concat(claims, s.signClaims(claims)))
	return s.PublicURL + "/media/" + token + "/" + name
}

// AuthorizeMedia returns the match of a token from SignMediaURL, and a context for the token's user. It fails with
// forbidden for a forged or expired token, and with not_found once that user can no longer see the match.
func (s *Service) AuthorizeMedia(ctx context.Context, token string) (context.Context, Match, error) {
	decoded, err := base64.RawURLEncoding.DecodeString(token)
	if err != nil || len(decoded) < mediaClaimsLength {
		return nil, Match{}, apperror.ErrForbidden
	}
	claims, signature := decoded[:mediaClaimsLength], decoded[mediaClaimsLength:]
	userID, matchID := uuid.UUID(claims[:16]), uuid.UUID(claims[16:32])
	expiry := time.Unix(int64(binary.BigEndian.Uint64(claims[32:])), 0)
	if !hmac.Equal(signature, s.signClaims(claims)) || s.Clock.Now().After(expiry) {
		return nil, Match{}, apperror.ErrForbidden
	}

	ctx = database.WithUserID(ctx, userID)
	match, err := database.Query(ctx, s.DB, func(tx *gorm.DB) (Match, error) { return Find(tx, matchID) })
	return ctx, match, err
}

func (s *Service) signClaims(claims []byte) []byte {
	// The prefix separates these signatures from others made with the same secret.
	mac := hmac.New(sha256.New, s.Secret)
	mac.Write(slices.Concat([]byte("match-media\x00"), claims))
	return mac.Sum(nil)
}
