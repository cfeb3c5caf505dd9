package account

import (
	"context"
	"encoding/json"
	"fmt"
	"time"
	// Time zones must load in a container that has no zoneinfo files.
	_ "time/tzdata"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/database"
)

// User is a row of users.
type User struct {
	ID                  uuid.UUID
	Email               string
	DisplayName         string
	TimeZone            string
	IsStreamMailEnabled bool
	CreatedAt           time.Time
}

// Profile is a User as they see themselves.
type Profile struct {
	User
	HasPassword               bool
	IsCurrentPasswordRequired bool
}

// ProfileUpdate lists the fields to change. A nil field keeps its value.
type ProfileUpdate struct {
	DisplayName         *string
	TimeZone            *string
	IsStreamMailEnabled *bool
}

// Export holds a user's rows by table name.
type Export = map[string][]map[string]any

// FindCurrentUser returns the user that tx runs as.
func FindCurrentUser(tx *gorm.DB) (User, error) {
	return database.FindRow[User](tx, "id = get_user_id()")
}

// GetProfile returns the user in ctx.
func (s *Service) GetProfile(ctx context.Context) (Profile, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (Profile, error) {
		return s.findProfile(tx, getLoginID(ctx))
	})
}

// UpdateProfile changes the user in ctx.
func (s *Service) UpdateProfile(ctx context.Context, update ProfileUpdate) (Profile, error) {
	if update.TimeZone != nil && !isTimeZone(*update.TimeZone) {
		return Profile{}, apperror.NewInvalidField("timeZone", "We don't know that time zone")
	}
	columns := map[string]any{}
	database.SetIfPresent(columns, "display_name", update.DisplayName)
	database.SetIfPresent(columns, "time_zone", update.TimeZone)
	database.SetIfPresent(columns, "is_stream_mail_enabled", update.IsStreamMailEnabled)
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (Profile, error) {
		if err := database.UpdateRow[User](tx, columns, "id = get_user_id()"); err != nil {
			return Profile{}, err
		}
		return s.findProfile(tx, getLoginID(ctx))
	})
}

// ExportUser returns the rows that refer to the user in ctx.
func (s *Service) ExportUser(ctx context.Context) (Export, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (export Export, err error) {
		var encoded string
		if err := tx.Raw("SELECT export_account()").Scan(&encoded).Error; err != nil {
			return nil, err
		}
		err = json.Unmarshal([]byte(encoded), &export)
		return export, err
	})
}

// DeleteUser deletes the user in ctx, with the teams and clubs that have nobody else in them.
// It fails with last_coach or club_owner rather than leave others without one.
func (s *Service) DeleteUser(ctx context.Context) error {
	err := s.DB.Transact(ctx, func(tx *gorm.DB) error { return tx.Exec("SELECT delete_account()").Error })
	if name, ok := database.GetViolationDetail(err, "clubs_keep_owner"); ok {
		return apperror.New(apperror.Conflict, "club_owner",
			fmt.Sprintf("You own %s. Make someone else its owner, or delete the club, first.", name))
	}
	return TranslateLastCoachError(err)
}

// TranslateLastCoachError returns last_coach if err is the database's refusal to let a team's only
// coach go, and otherwise err.
func TranslateLastCoachError(err error) error {
	if name, ok := database.GetViolationDetail(err, "memberships_keep_staff"); ok {
		return apperror.New(apperror.Conflict, "last_coach",
			fmt.Sprintf("%s would have no coach. Make another member a coach, or delete the team, first.", name))
	}
	return err
}

func (s *Service) findProfile(tx *gorm.DB, loginID uuid.UUID) (Profile, error) {
	user, err := FindCurrentUser(tx)
	if err != nil {
		return Profile{}, err
	}
	var hasPassword, hasRecentLinkLogin bool
	err = tx.Raw(`SELECT EXISTS (SELECT FROM passwords WHERE user_id = ?),
		EXISTS (SELECT FROM logins WHERE id = ? AND method = ? AND created_at > ?)`,
		user.ID, loginID, methodLink, s.Clock.Now().Add(-passwordResetPeriod)).Row().Scan(&hasPassword, &hasRecentLinkLogin)
	return Profile{User: user, HasPassword: hasPassword, IsCurrentPasswordRequired: hasPassword && !hasRecentLinkLogin}, err
}

func isTimeZone(name string) bool {
	_, err := time.LoadLocation(name)
	return err == nil && name != "" && name != "Local"
}
