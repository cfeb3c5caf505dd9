package club

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/database"
)

// Role is what a user is to a club.
type Role string

// An admin manages the club and all its teams. A coach can view them.
const (
	RoleAdmin Role = "admin"
	RoleCoach Role = "coach"
)

const staffCondition = "club_id = ? AND user_id = ?"

// StaffMember is one of a club's staff, as the others see them.
type StaffMember struct {
	UserID      uuid.UUID
	Role        Role
	DisplayName string
	Email       string
	// TeamIDs lists the club's teams that the person coaches.
	TeamIDs []uuid.UUID `gorm:"serializer:json"`
}

// staffRow is a row of club_staff.
type staffRow struct {
	ClubID uuid.UUID `gorm:"primaryKey"`
	UserID uuid.UUID `gorm:"primaryKey"`
	Role   Role
}

func (staffRow) TableName() string { return "club_staff" }

// SetStaffRole changes a role. Admins only, and never their own or the owner's.
func (s *Service) SetStaffRole(ctx context.Context, id, userID uuid.UUID, role Role) (View, error) {
	return s.changeClub(ctx, id, func(tx *gorm.DB) error {
		return database.UpdateRow[staffRow](tx, map[string]any{"role": role}, staffCondition, id, userID)
	})
}

// RemoveStaff lets an admin remove one of the staff, or one of the staff leave. The owner stays.
func (s *Service) RemoveStaff(ctx context.Context, id, userID uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error { return database.DeleteRow[staffRow](tx, staffCondition, id, userID) })
}
