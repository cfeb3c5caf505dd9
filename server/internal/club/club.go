// Package club manages clubs, their staff and which teams belong to them.
package club

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/database"
	"rallyline/server/internal/mail"
	"rallyline/server/internal/ratelimit"
)

var errTeamInClub = apperror.New(apperror.Conflict, "team_in_club", "That team already belongs to another club")

// Service performs the operations on clubs.
type Service struct {
	DB        *database.DB
	Clock     clockwork.Clock
	Mail      *mail.Sender
	Limiter   *ratelimit.Limiter
	PublicURL string
}

// Club is a row of clubs.
type Club struct {
	ID      uuid.UUID
	Name    string
	OwnerID uuid.UUID
}

// View is a Club as one of its staff sees it.
type View struct {
	Club
	Role  Role
	Staff []StaffMember
	// Invitations is empty unless the user is an admin.
	Invitations []Invitation
}

// List returns the clubs whose staff the user is on, by name.
func (s *Service) List(ctx context.Context) ([]View, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (views []View, err error) {
		var ids []uuid.UUID
		if err := tx.Model(&Club{}).Order("name, id").Pluck("id", &ids).Error; err != nil {
			return nil, err
		}
		views = make([]View, len(ids))
		for index, id := range ids {
			if views[index], err = s.findView(ctx, tx, id); err != nil {
				return nil, err
			}
		}
		return views, nil
	})
}

// Get returns one club.
func (s *Service) Get(ctx context.Context, id uuid.UUID) (View, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (View, error) { return s.findView(ctx, tx, id) })
}

// Create adds a club with the user as its owner.
func (s *Service) Create(ctx context.Context, id uuid.UUID, name string) (View, error) {
	return s.changeClub(ctx, id, func(tx *gorm.DB) error { return tx.Exec("SELECT create_club(?, ?)", id, name).Error })
}

// Rename changes a club's name. Admins only.
func (s *Service) Rename(ctx context.Context, id uuid.UUID, name string) (View, error) {
	return s.changeClub(ctx, id, func(tx *gorm.DB) error {
		return database.UpdateRow[Club](tx, map[string]any{"name": name}, "id = ?", id)
	})
}

// Transfer makes one of the staff the owner and an admin. Owner only.
func (s *Service) Transfer(ctx context.Context, id, newOwnerID uuid.UUID) (View, error) {
	return s.changeClub(ctx, id, func(tx *gorm.DB) error { return tx.Exec("SELECT transfer_club(?, ?)", id, newOwnerID).Error })
}

// Delete removes a club and keeps its teams. Owner only.
func (s *Service) Delete(ctx context.Context, id uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error { return database.DeleteRow[Club](tx, "id = ?", id) })
}

// AddTeam moves a team into a club. The user must be on the staff of both, which is the team's
// consent. It fails with team_in_club.
func (s *Service) AddTeam(ctx context.Context, id, teamID uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		var isAdded bool
		if err := tx.Raw("SELECT add_club_team(?, ?)", id, teamID).Row().Scan(&isAdded); err != nil {
			return err
		}
		if !isAdded {
			return errTeamInClub
		}
		return nil
	})
}

// RemoveTeam takes a team out of a club. Admins only.
func (s *Service) RemoveTeam(ctx context.Context, id, teamID uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error { return tx.Exec("SELECT remove_club_team(?, ?)", id, teamID).Error })
}

// changeClub runs change in a transaction and returns the club as it is afterwards.
func (s *Service) changeClub(ctx context.Context, id uuid.UUID, change func(tx *gorm.DB) error) (View, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (View, error) {
		if err := change(tx); err != nil {
			return View{}, err
		}
		return s.findView(ctx, tx, id)
	})
}

func (s *Service) findView(ctx context.Context, tx *gorm.DB, id uuid.UUID) (View, error) {
	club, err := database.FindRow[Club](tx, "id = ?", id)
	if err != nil {
		return View{}, err
	}
	view := View{Club: club}
	err = tx.Raw("SELECT * FROM list_club_staff() WHERE club_id = ? ORDER BY user_id <> ?, display_name, user_id",
		id, club.OwnerID).Scan(&view.Staff).Error
	if err != nil {
		return View{}, err
	}
	for _, member := range view.Staff {
		if member.UserID == database.GetUserID(ctx) {
			view.Role = member.Role
		}
	}
	err = tx.Order("email").Find(&view.Invitations, "club_id = ? AND expires_at > ?", id, s.Clock.Now()).Error
	return view, err
}
