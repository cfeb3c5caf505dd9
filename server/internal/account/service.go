// Package account manages users, their credentials and their Bearer tokens.
package account

import (
	"github.com/jonboulle/clockwork"

	"rallyline/server/internal/database"
	"rallyline/server/internal/mail"
	"rallyline/server/internal/ratelimit"
)

// Service performs the operations on accounts.
type Service struct {
	DB         *database.DB
	Clock      clockwork.Clock
	Mail       *mail.Sender
	Limiter    *ratelimit.Limiter
	PublicURL  string
	JWTSecret  []byte
	BcryptCost int
}
