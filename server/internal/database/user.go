package database

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const setUserStatement = "SELECT set_config('app.user_id', $1, true)"

type userIDKey struct{}

// WithUserID returns a context whose transactions run as userID.
func WithUserID(ctx context.Context, userID uuid.UUID) context.Context {
	return context.WithValue(ctx, userIDKey{}, userID)
}

// GetUserID returns the user in ctx, or uuid.Nil if it has none.
func GetUserID(ctx context.Context) uuid.UUID {
	userID, _ := ctx.Value(userIDKey{}).(uuid.UUID)
	return userID
}

// SetUser makes policies treat the rest of tx as userID's.
func SetUser(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Exec(setUserStatement, userID.String()).Error
}
