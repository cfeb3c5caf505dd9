package account

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/database"
	"rallyline/server/internal/mail"
	"rallyline/server/internal/ratelimit"
)

// passwordResetPeriod is how long after signing in by link a user can replace a forgotten password.
const passwordResetPeriod = time.Hour

// passwordAttemptLimit counts consecutive failures on one account. A magic link still works past it.
var passwordAttemptLimit = ratelimit.Limit{Name: "password", Count: 10, Period: 30 * time.Minute}

var (
	errEmailTaken = apperror.New(apperror.Conflict, "email_taken",
		"That email already has an account. Sign in, or ask for a sign-in link.").WithField("email")
	errInvalidCredentials = apperror.New(apperror.Unauthenticated, "invalid_credentials", "Wrong email or password")
	errWrongPassword      = apperror.New(apperror.Invalid, "wrong_password",
		"That isn't your current password").WithField("currentPassword")
)

// password is a row of passwords.
type password struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	Hash   string
}

// Registration is the input of SignUp.
type Registration struct {
	Email       string
	Password    string
	DisplayName string
	// TimeZone falls back to UTC when it is unknown, because the user did not type it.
	TimeZone string
}

// SignUp creates a user and signs them in. It fails with email_taken.
func (s *Service) SignUp(ctx context.Context, registration Registration) (Authentication, error) {
	hash, err := s.hashPassword(registration.Password, "password")
	if err != nil {
		return Authentication{}, err
	}
	user := User{
		ID: uuid.New(), Email: mail.NormalizeAddress(registration.Email), DisplayName: registration.DisplayName,
		TimeZone: "UTC", IsStreamMailEnabled: true, CreatedAt: s.Clock.Now(),
	}
	if isTimeZone(registration.TimeZone) {
		user.TimeZone = registration.TimeZone
	}
	return database.Query(database.WithUserID(ctx, user.ID), s.DB, func(tx *gorm.DB) (Authentication, error) {
		err := tx.Create(&user).Error
		if database.IsViolation(err, "users_email_unique") {
			return Authentication{}, errEmailTaken
		}
		if err != nil {
			return Authentication{}, err
		}
		if err := tx.Create(&password{UserID: user.ID, Hash: hash}).Error; err != nil {
			return Authentication{}, err
		}
		return s.createLogin(tx, user.ID, methodPassword)
	})
}

// LogIn signs in with a password. It fails with invalid_credentials or rate_limited.
func (s *Service) LogIn(ctx context.Context, email, plaintext string) (Authentication, error) {
	stored, err := s.verifyPassword(ctx, mail.NormalizeAddress(email), plaintext)
	if err != nil {
		return Authentication{}, err
	}
	return database.Query(database.WithUserID(ctx, stored.UserID), s.DB, func(tx *gorm.DB) (Authentication, error) {
		// The password may have been replaced, and its logins revoked, while it was being compared.
		_, err := database.LockRow[password](tx, "user_id = ? AND hash = ?", stored.UserID, stored.Hash)
		if errors.Is(err, apperror.ErrNotFound) {
			return Authentication{}, errInvalidCredentials
		}
		if err != nil {
			return Authentication{}, err
		}
		return s.createLogin(tx, stored.UserID, methodPassword)
	})
}

// SetPassword replaces the password of the user in ctx and revokes their other tokens. It fails
// with wrong_password when Profile.IsCurrentPasswordRequired and currentPlaintext does not match.
func (s *Service) SetPassword(ctx context.Context, currentPlaintext, newPlaintext string) error {
	if err := s.authorizePasswordChange(ctx, currentPlaintext); err != nil {
		return err
	}
	hash, err := s.hashPassword(newPlaintext, "newPassword")
	if err != nil {
		return err
	}
	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		// redeem_magic_link takes the same lock, so a login that it revokes cannot leave a password.
		if _, err := database.LockRow[User](tx, "id = get_user_id()"); err != nil {
			return err
		}
		if _, err := database.FindRow[login](tx, "id = ?", getLoginID(ctx)); err != nil {
			return err
		}
		row := password{UserID: database.GetUserID(ctx), Hash: hash}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
			return err
		}
		return deleteOtherLogins(tx, getLoginID(ctx))
	})
}

func (s *Service) authorizePasswordChange(ctx context.Context, currentPlaintext string) error {
	profile, err := s.GetProfile(ctx)
	if err != nil || !profile.IsCurrentPasswordRequired {
		return err
	}
	_, err = s.verifyPassword(ctx, profile.Email, currentPlaintext)
	if errors.Is(err, errInvalidCredentials) {
		return errWrongPassword
	}
	return err
}

// verifyPassword returns the stored password of email if plaintext matches it.
func (s *Service) verifyPassword(ctx context.Context, email, plaintext string) (password, error) {
	if err := s.Limiter.Consume(ctx, passwordAttemptLimit, email, 1); err != nil {
		return password{}, err
	}
	stored, err := database.QueryWithoutUser[password](ctx, s.DB, "SELECT * FROM find_password(?)", email)
	if err != nil {
		return password{}, err
	}
	if bcrypt.CompareHashAndPassword([]byte(stored.Hash), []byte(plaintext)) != nil {
		return password{}, errInvalidCredentials
	}
	s.Limiter.Reset(ctx, passwordAttemptLimit, email)
	return stored, nil
}

func (s *Service) hashPassword(plaintext, field string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(plaintext), s.BcryptCost)
	// The contract counts characters, but bcrypt's limit is 72 bytes.
	if errors.Is(err, bcrypt.ErrPasswordTooLong) {
		return "", apperror.NewInvalidField(field, "Use a shorter password")
	}
	return string(hash), err
}
