package team

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/database"
	"rallyline/server/internal/volleyball"
)

const erasedPlayerName = "Former player"

var errJerseyTaken = apperror.New(apperror.Conflict, "jersey_taken", "Jersey already used").WithField("jersey")

// Player is a row of players: a roster entry.
type Player struct {
	ID       uuid.UUID
	TeamID   uuid.UUID
	Name     string
	Jersey   int
	Position volleyball.Position
	// ArchivedAt is set once the player has left the roster. Their history stays.
	ArchivedAt *time.Time
}

// PlayerUpdate lists the fields of a Player to change. A nil field keeps its value.
type PlayerUpdate struct {
	Name     *string
	Jersey   *int
	Position *volleyball.Position
}

// ListPlayers returns a team's roster in jersey order.
func (s *Service) ListPlayers(ctx context.Context, teamID uuid.UUID, includeArchived bool) ([]Player, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (players []Player, err error) {
		if _, err := database.FindRow[Team](tx, "id = ?", teamID); err != nil {
			return nil, err
		}
		query := tx.Where("team_id = ?", teamID)
		if !includeArchived {
			query = query.Where("archived_at IS NULL")
		}
		err = query.Order("jersey, archived_at DESC").Find(&players).Error
		return players, err
	})
}

// GetPlayer returns one player, archived or not.
func (s *Service) GetPlayer(ctx context.Context, id uuid.UUID) (Player, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (Player, error) { return database.FindRow[Player](tx, "id = ?", id) })
}

// CreatePlayer adds a player to a roster. Staff only. It fails with jersey_taken.
func (s *Service) CreatePlayer(ctx context.Context, player Player) (Player, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (Player, error) { return insertPlayer(tx, player) })
}

// CreatePlayers is CreatePlayer for all of players or none.
func (s *Service) CreatePlayers(ctx context.Context, players []Player) ([]Player, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) ([]Player, error) {
		created := make([]Player, len(players))
		for index, player := range players {
			var err error
			created[index], err = insertPlayer(tx, player)
			if errors.Is(err, errJerseyTaken) {
				return nil, errJerseyTaken.WithField(fmt.Sprintf("players.%d.jersey", index))
			}
			if err != nil {
				return nil, err
			}
		}
		return created, nil
	})
}

// UpdatePlayer changes a player. Staff only. It fails with jersey_taken.
func (s *Service) UpdatePlayer(ctx context.Context, id uuid.UUID, update PlayerUpdate) (Player, error) {
	columns := map[string]any{}
	database.SetIfPresent(columns, "name", update.Name)
	database.SetIfPresent(columns, "jersey", update.Jersey)
	database.SetIfPresent(columns, "position", update.Position)
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (Player, error) {
		if err := database.UpdateRow[Player](tx, columns, "id = ?", id); err != nil {
			return Player{}, translateJerseyError(err)
		}
		return database.FindRow[Player](tx, "id = ?", id)
	})
}

// ArchivePlayer takes a player off the roster and frees their jersey. Staff only.
func (s *Service) ArchivePlayer(ctx context.Context, id uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		return database.UpdateRow[Player](tx, map[string]any{"archived_at": s.Clock.Now()}, "id = ?", id)
	})
}

// ErasePlayer archives a player and removes their name, reports, comments and every member's link to them. Staff only.
func (s *Service) ErasePlayer(ctx context.Context, id uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		columns := map[string]any{"name": erasedPlayerName, "archived_at": s.Clock.Now(), "is_erased": true}
		if err := database.UpdateRow[Player](tx, columns, "id = ?", id); err != nil {
			return err
		}
		return tx.Delete(&AthleteLink{}, "player_id = ?", id).Error
	})
}

func insertPlayer(tx *gorm.DB, player Player) (Player, error) {
	// The lock also orders a retried request behind the original, which would otherwise take its jersey.
	if _, err := database.LockRow[Team](tx, "id = ?", player.TeamID); err != nil {
		return Player{}, err
	}
	if _, err := database.InsertOnce(tx, &player); err != nil {
		return Player{}, translateJerseyError(err)
	}
	return database.FindRow[Player](tx, "id = ? AND team_id = ?", player.ID, player.TeamID)
}

func translateJerseyError(err error) error {
	if database.IsViolation(err, "players_jersey_unique") {
		return errJerseyTaken
	}
	return err
}
