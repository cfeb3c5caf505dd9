package team

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rallyline/server/internal/account"
	"rallyline/server/internal/apperror"
	"rallyline/server/internal/database"
)

// Role is what a user is to a team.
type Role string

// The roles. RoleViewer is never stored: it is a club's coach looking at a team that they have not joined.
const (
	RoleAdmin  Role = "admin"
	RoleCoach  Role = "coach"
	RolePlayer Role = "player"
	RoleParent Role = "parent"
	RoleViewer Role = "viewer"
)

const membershipCondition = "team_id = ? AND user_id = ?"

// IsStaff reports whether the role may edit the team.
func (r Role) IsStaff() bool { return r == RoleAdmin || r == RoleCoach }

// Membership is a row of memberships.
type Membership struct {
	TeamID    uuid.UUID `gorm:"primaryKey"`
	UserID    uuid.UUID `gorm:"primaryKey"`
	Role      Role
	CanFilm   bool
	CreatedAt time.Time
}

// AthleteLink is a row of athlete_links: the roster entry that a member is or follows.
type AthleteLink struct {
	TeamID      uuid.UUID `json:"team_id"`
	UserID      uuid.UUID `json:"user_id" gorm:"primaryKey"`
	PlayerID    uuid.UUID `json:"player_id" gorm:"primaryKey"`
	IsConfirmed bool      `json:"is_confirmed"`
}

// Member is a Membership with its user and links.
type Member struct {
	Membership
	DisplayName  string
	Email        string
	AthleteLinks []AthleteLink `gorm:"serializer:json"`
}

// MemberUpdate lists the fields of a Membership to change. A nil field keeps its value.
type MemberUpdate struct {
	Role    *Role
	CanFilm *bool
}

// ListMembers returns a team's members, newest first. Anyone but staff sees only themselves.
func (s *Service) ListMembers(ctx context.Context, teamID uuid.UUID) ([]Member, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (members []Member, err error) {
		if _, err := database.FindRow[Team](tx, "id = ?", teamID); err != nil {
			return nil, err
		}
		err = selectMembers(tx).Order("memberships.created_at DESC, user_id").Find(&members, "team_id = ?", teamID).Error
		return members, err
	})
}

// UpdateMember changes another member. Staff only, and admins only to make or change an admin.
func (s *Service) UpdateMember(ctx context.Context, teamID, userID uuid.UUID, update MemberUpdate) (Member, error) {
	columns := map[string]any{}
	database.SetIfPresent(columns, "role", update.Role)
	database.SetIfPresent(columns, "can_film", update.CanFilm)
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (Member, error) {
		if err := database.UpdateRow[Membership](tx, columns, membershipCondition, teamID, userID); err != nil {
			return Member{}, account.TranslateLastCoachError(err)
		}
		return findMember(tx, teamID, userID)
	})
}

// RemoveMember lets staff remove a member, or a member leave. It fails with last_coach.
func (s *Service) RemoveMember(ctx context.Context, teamID, userID uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		return account.TranslateLastCoachError(database.DeleteRow[Membership](tx, membershipCondition, teamID, userID))
	})
}

// SetAthleteLinks replaces a member's links. Links that staff set are confirmed; a member's own new
// links wait for staff.
func (s *Service) SetAthleteLinks(ctx context.Context, teamID, userID uuid.UUID, playerIDs []uuid.UUID) (Member, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (Member, error) {
		team, err := Find(tx, teamID)
		if err != nil {
			return Member{}, err
		}
		member, err := findMember(tx, teamID, userID)
		if err != nil {
			return Member{}, err
		}
		if member.Role == RolePlayer && len(playerIDs) > 1 {
			return Member{}, apperror.NewInvalidField("playerIds", "A player can pick only one name on the roster")
		}
		if err := replaceAthleteLinks(tx, member.Membership, playerIDs, team.Role.IsStaff()); err != nil {
			return Member{}, err
		}
		return findMember(tx, teamID, userID)
	})
}

// replaceAthleteLinks keeps the confirmation of a link that stays.
func replaceAthleteLinks(tx *gorm.DB, member Membership, playerIDs []uuid.UUID, isConfirmed bool) error {
	obsoleteLinks := tx.Where(membershipCondition, member.TeamID, member.UserID)
	if len(playerIDs) > 0 {
		obsoleteLinks = obsoleteLinks.Where("player_id NOT IN ?", playerIDs)
	}
	if err := obsoleteLinks.Delete(&AthleteLink{}).Error; err != nil {
		return err
	}
	onConflict := clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}, {Name: "player_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"is_confirmed"}),
		DoNothing: !isConfirmed,
	}
	for _, playerID := range playerIDs {
		link := AthleteLink{TeamID: member.TeamID, UserID: member.UserID, PlayerID: playerID, IsConfirmed: isConfirmed}
		err := tx.Clauses(onConflict).Create(&link).Error
		if database.IsViolation(err, "athlete_links_player_in_team") {
			return apperror.NewInvalidField("playerIds", "That player isn't on this team's roster")
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func findMember(tx *gorm.DB, teamID, userID uuid.UUID) (Member, error) {
	var member Member
	err := selectMembers(tx).Take(&member, membershipCondition, teamID, userID).Error
	return member, err
}

func selectMembers(tx *gorm.DB) *gorm.DB {
	return tx.Table("memberships").
		Select("memberships.*, display_name, email, get_athlete_links(team_id, user_id) AS athlete_links").
		Joins("JOIN users ON users.id = user_id")
}
