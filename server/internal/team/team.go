// Package team manages teams, their rosters and their members.
package team

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"rallyline/server/internal/database"
	"rallyline/server/internal/mail"
	"rallyline/server/internal/ratelimit"
	"rallyline/server/internal/volleyball"
)

// Service performs the operations on teams, players and members.
type Service struct {
	DB        *database.DB
	Clock     clockwork.Clock
	Mail      *mail.Sender
	Limiter   *ratelimit.Limiter
	PublicURL string
}

// Team is a row of teams.
type Team struct {
	ID         uuid.UUID
	ClubID     *uuid.UUID
	Name       string
	Discipline volleyball.Discipline
	Season     string
}

// View is a Team as the transaction's user sees it.
type View struct {
	Team
	Role    Role
	CanFilm bool
	// IsMember is false when the user's access comes from the club alone.
	IsMember bool
	// InviteCode is nil unless the user is staff.
	InviteCode           *string
	AthleteLinks         []AthleteLink `gorm:"serializer:json"`
	PlayerCount          int
	UnconfirmedLinkCount int
}

// Update lists the fields of a Team to change. A nil field keeps its value.
type Update struct {
	Name       *string
	Discipline *volleyball.Discipline
	Season     *string
}

// NewSeason is the input of CreateSeason.
type NewSeason struct {
	TeamID uuid.UUID
	Season string
	// Name defaults to the previous season's, and PlayerIDs, when nil, to its whole roster.
	Name      *string
	PlayerIDs []uuid.UUID
}

// Find returns a team that the user of tx can open.
func Find(tx *gorm.DB, id uuid.UUID) (View, error) {
	var view View
	err := selectViews(tx).Take(&view, "teams.id = ?", id).Error
	return view, err
}

func selectViews(tx *gorm.DB) *gorm.DB {
	return tx.Table("teams").
		Select(`teams.*, access.role, access.can_film, access.is_member,
			(SELECT code FROM invite_codes WHERE team_id = teams.id) AS invite_code,
			get_athlete_links(teams.id, get_user_id()) AS athlete_links,
			(SELECT count(*) FROM players WHERE team_id = teams.id AND archived_at IS NULL) AS player_count,
			(SELECT count(*) FROM athlete_links WHERE team_id = teams.id AND NOT is_confirmed) AS unconfirmed_link_count`).
		Joins("JOIN get_team_access() AS access ON access.team_id = teams.id")
}

// List returns every team that the user can open, newest first.
func (s *Service) List(ctx context.Context) ([]View, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (views []View, err error) {
		err = selectViews(tx).Order("teams.created_at DESC, teams.id").Find(&views).Error
		return views, err
	})
}

// Get returns one team.
func (s *Service) Get(ctx context.Context, id uuid.UUID) (View, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (View, error) { return Find(tx, id) })
}

// Create adds a team with the user as its coach. A ClubID needs the user on that club's staff.
func (s *Service) Create(ctx context.Context, team Team) (View, error) {
	return s.changeTeam(ctx, team.ID, func(tx *gorm.DB) error {
		return tx.Exec("SELECT create_team(?, ?, ?, ?, ?, ?)",
			team.ID, team.ClubID, team.Name, team.Discipline, team.Season, generateInviteCode()).Error
	})
}

// CreateSeason copies a team with its staff, its returning players and their confirmed members. Staff only.
func (s *Service) CreateSeason(ctx context.Context, previousTeamID uuid.UUID, next NewSeason) (View, error) {
	return s.changeTeam(ctx, next.TeamID, func(tx *gorm.DB) error {
		returningPlayers := tx.Model(&Player{}).Select("id").Where("team_id = ?", previousTeamID)
		if next.PlayerIDs != nil {
			returningPlayers = returningPlayers.Where("id IN ?", next.PlayerIDs)
		}
		return tx.Exec("SELECT create_season(?, ?, ?, ?, ARRAY(?), ?)",
			previousTeamID, next.TeamID, next.Name, next.Season, returningPlayers, generateInviteCode()).Error
	})
}

// Update changes a team. Staff only.
func (s *Service) Update(ctx context.Context, id uuid.UUID, update Update) (View, error) {
	columns := map[string]any{}
	database.SetIfPresent(columns, "name", update.Name)
	database.SetIfPresent(columns, "discipline", update.Discipline)
	database.SetIfPresent(columns, "season", update.Season)
	return s.changeTeam(ctx, id, func(tx *gorm.DB) error { return database.UpdateRow[Team](tx, columns, "id = ?", id) })
}

// Delete removes a team and everything in it. Staff only, and admins only for a club's team.
func (s *Service) Delete(ctx context.Context, id uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error { return database.DeleteRow[Team](tx, "id = ?", id) })
}

// changeTeam runs change in a transaction and returns the team as it is afterwards.
func (s *Service) changeTeam(ctx context.Context, id uuid.UUID, change func(tx *gorm.DB) error) (View, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (View, error) {
		if err := change(tx); err != nil {
			return View{}, err
		}
		return Find(tx, id)
	})
}
