package account

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/database"
)

const (
	tokenLifetime = 180 * 24 * time.Hour
	// tokenAudience keeps other tokens that JWTSecret signs from passing as Bearer tokens.
	tokenAudience = "api"
)

type loginMethod string

const (
	methodPassword loginMethod = "password"
	methodLink     loginMethod = "link"
)

// login is a row of logins: the server's record of one Bearer token.
type login struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Method    loginMethod
	CreatedAt time.Time
}

type loginIDKey struct{}

// Authentication is the result of signing in.
type Authentication struct {
	Token   string
	Profile Profile
}

// Authenticate returns a context that acts as the token's user. It fails with unauthenticated
// when the token is invalid, expired or revoked.
func (s *Service) Authenticate(ctx context.Context, token string) (context.Context, error) {
	userID, loginID, err := s.parseToken(token)
	if err != nil {
		return nil, apperror.ErrUnauthenticated
	}
	isActive, err := database.QueryWithoutUser[bool](ctx, s.DB, "SELECT is_login_active(?)", loginID.String())
	if err != nil {
		return nil, err
	}
	if !isActive {
		return nil, apperror.ErrUnauthenticated
	}
	return database.WithUserID(context.WithValue(ctx, loginIDKey{}, loginID), userID), nil
}

// LogOut revokes the token that authenticated ctx.
func (s *Service) LogOut(ctx context.Context) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		return tx.Delete(&login{}, "id = ?", getLoginID(ctx)).Error
	})
}

// LogOutOthers revokes every token of the user except the one that authenticated ctx.
func (s *Service) LogOutOthers(ctx context.Context) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error { return deleteOtherLogins(tx, getLoginID(ctx)) })
}

func deleteOtherLogins(tx *gorm.DB, loginID uuid.UUID) error {
	return tx.Delete(&login{}, "user_id = get_user_id() AND id <> ?", loginID).Error
}

// createLogin issues a token for userID, whom tx must run as.
func (s *Service) createLogin(tx *gorm.DB, userID uuid.UUID, method loginMethod) (Authentication, error) {
	now := s.Clock.Now()
	if err := tx.Delete(&login{}, "user_id = ? AND created_at < ?", userID, now.Add(-tokenLifetime)).Error; err != nil {
		return Authentication{}, err
	}
	row := login{ID: uuid.New(), UserID: userID, Method: method, CreatedAt: now}
	if err := tx.Create(&row).Error; err != nil {
		return Authentication{}, err
	}
	profile, err := s.findProfile(tx, row.ID)
	if err != nil {
		return Authentication{}, err
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        row.ID.String(),
		Subject:   userID.String(),
		Audience:  jwt.ClaimStrings{tokenAudience},
		ExpiresAt: jwt.NewNumericDate(now.Add(tokenLifetime)),
	}).SignedString(s.JWTSecret)
	return Authentication{Token: token, Profile: profile}, err
}

func (s *Service) parseToken(token string) (userID, loginID uuid.UUID, err error) {
	var claims jwt.RegisteredClaims
	_, err = jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.JWTSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithAudience(tokenAudience),
		jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Clock.Now))
	if err != nil {
		return uuid.Nil, uuid.Nil, err
	}
	if userID, err = uuid.Parse(claims.Subject); err != nil {
		return uuid.Nil, uuid.Nil, err
	}
	loginID, err = uuid.Parse(claims.ID)
	return userID, loginID, err
}

func getLoginID(ctx context.Context) uuid.UUID {
	loginID, _ := ctx.Value(loginIDKey{}).(uuid.UUID)
	return loginID
}
