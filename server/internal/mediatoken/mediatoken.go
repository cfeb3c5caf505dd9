// Package mediatoken signs the tokens in media URLs, which players and image loaders request without a header.
//
// A token only says who asks for what. Its caller must still check that the user may see the subject.
package mediatoken

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"encoding/binary"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/database"
)

const (
	// period is how long one token is issued, and how long it stays valid after that. A player or an image cache
	// reloads whenever its URL changes.
	period = 24 * time.Hour
	// claimsLength covers the user's id, the subject's id and the expiry in Unix seconds.
	claimsLength = 16 + 16 + 8
)

// Signer issues and verifies tokens.
type Signer struct {
	Clock  clockwork.Clock
	Secret []byte
}

// Sign returns the token of the user in ctx for subjectID. It changes once a period, counted from origin.
func (s Signer) Sign(ctx context.Context, subjectID uuid.UUID, origin time.Time) string {
	expiry := origin.Add(s.Clock.Since(origin).Truncate(period) + 2*period)
	userID := database.GetUserID(ctx)
	claims := binary.BigEndian.AppendUint64(slices.Concat(userID[:], subjectID[:]), uint64(expiry.Unix()))
	return base64.RawURLEncoding.EncodeToString(slices.Concat(claims, s.signClaims(claims)))
}

// Verify returns a context for the user of token, and its subject. It fails with forbidden for a forged or expired token.
func (s Signer) Verify(ctx context.Context, token string) (userContext context.Context, subjectID uuid.UUID, err error) {
	decoded, err := base64.RawURLEncoding.DecodeString(token)
	if err != nil || len(decoded) < claimsLength {
		return nil, uuid.Nil, apperror.ErrForbidden
	}
	claims, signature := decoded[:claimsLength], decoded[claimsLength:]
	expiry := time.Unix(int64(binary.BigEndian.Uint64(claims[32:])), 0)
	if !hmac.Equal(signature, s.signClaims(claims)) || s.Clock.Now().After(expiry) {
		return nil, uuid.Nil, apperror.ErrForbidden
	}
	return database.WithUserID(ctx, uuid.UUID(claims[:16])), uuid.UUID(claims[16:32]), nil
}

func (s Signer) signClaims(claims []byte) []byte {
	// The prefix separates these signatures from others made with the same secret.
	mac := hmac.New(sha256.New, s.Secret)
	mac.Write(slices.Concat([]byte("media\x00"), claims))
	return mac.Sum(nil)
}
