package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/applink"
	"rallyline/server/internal/database"
	"rallyline/server/internal/mail"
	"rallyline/server/internal/ratelimit"
	"rallyline/server/internal/secret"
)

const magicLinkLifetime = 30 * time.Minute

var (
	magicLinkLimit = ratelimit.Limit{Name: "magic-link", Count: 6, Period: 30 * time.Minute}
	errLinkExpired = apperror.New(apperror.Unauthenticated, "link_expired",
		"That sign-in link has expired or was already used. Ask for a new one.")
)

// SendMagicLink mails a sign-in link to email, whether or not it has an account.
// It fails with rate_limited or mail_unavailable.
func (s *Service) SendMagicLink(ctx context.Context, email string) error {
	email = mail.NormalizeAddress(email)
	if err := s.Limiter.Consume(ctx, magicLinkLimit, email, 1); err != nil {
		return err
	}
	token, now := secret.GenerateToken(), s.Clock.Now()
	err := s.DB.Transact(ctx, func(tx *gorm.DB) error {
		return tx.Exec("SELECT create_magic_link(?, ?, ?, ?)", secret.HashToken(token), email, now, now.Add(magicLinkLifetime)).Error
	})
	if err != nil {
		return err
	}
	return s.Mail.Send(ctx, mail.Message{
		To:      email,
		Subject: "Your Rallyline sign-in link",
		Heading: "Sign in to Rallyline",
		Body: fmt.Sprintf("Open this link on the phone that has Rallyline. It works once, for the next %.0f minutes.",
			magicLinkLifetime.Minutes()),
		Button: &mail.Button{Label: "Sign in", URL: applink.SignIn.BuildURL(s.PublicURL, token)},
		Footer: "If you didn't ask for this link, you can ignore this email. Don't forward it: it signs in to your account.",
	})
}

// VerifyMagicLink consumes a link's token and signs in, creating the user if needed.
// It fails with link_expired.
func (s *Service) VerifyMagicLink(ctx context.Context, token string) (Authentication, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (Authentication, error) {
		var userID uuid.NullUUID
		if err := tx.Raw("SELECT redeem_magic_link(?, ?)", secret.HashToken(token), s.Clock.Now()).Row().Scan(&userID); err != nil {
			return Authentication{}, err
		}
		if !userID.Valid {
			return Authentication{}, errLinkExpired
		}
		if err := database.SetUser(tx, userID.UUID); err != nil {
			return Authentication{}, err
		}
		return s.createLogin(tx, userID.UUID, methodLink)
	})
}
