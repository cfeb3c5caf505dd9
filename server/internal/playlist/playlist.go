// Package playlist stores the playlists that coaches save for a match.
package playlist

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/analytics"
	"rallyline/server/internal/apperror"
	"rallyline/server/internal/database"
	"rallyline/server/internal/highlight"
	"rallyline/server/internal/match"
)

const maxPlaylistCount = 50

var (
	errUnknownRally = apperror.NewInvalidField("rallyIds", "One of these rallies is no longer in the match")
	errTooMany      = apperror.New(apperror.Conflict, "too_many_playlists",
		fmt.Sprintf("A match can have %d playlists. Delete one to make room.", maxPlaylistCount))
)

// Playlist is a saved playlist's row.
type Playlist struct {
	ID       uuid.UUID
	TeamID   uuid.UUID
	MatchID  uuid.UUID
	Name     string
	RallyIDs []uuid.UUID `gorm:"column:rally_ids;serializer:json"`
}

// Update holds the fields to change.
type Update struct {
	Name     *string
	RallyIDs *[]uuid.UUID
}

// Service runs the operations on playlists as the user in each context. Members read them, and staff write them.
type Service struct {
	DB *database.DB
}

// List returns a match's saved playlists, newest first, and then its ready-made ones.
func (s *Service) List(ctx context.Context, matchID uuid.UUID) ([]highlight.Playlist, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) ([]highlight.Playlist, error) {
		catalog, err := analytics.LoadCatalog(tx, matchID)
		if err != nil {
			return nil, err
		}
		var rows []Playlist
		if err := tx.Where("match_id = ?", matchID).Order("created_at DESC").Find(&rows).Error; err != nil {
			return nil, err
		}
		var playlists []highlight.Playlist
		for _, row := range rows {
			playlists = append(playlists, catalog.BuildSavedPlaylist(row.ID, row.Name, row.RallyIDs))
		}
		return append(playlists, catalog.ListReadyMadePlaylists()...), nil
	})
}

// Create saves a playlist in the team of its match, unless its id exists.
func (s *Service) Create(ctx context.Context, row Playlist) (highlight.Playlist, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (created highlight.Playlist, err error) {
		target, err := match.Find(tx, row.MatchID)
		if err != nil {
			return created, err
		}
		row.TeamID = target.TeamID
		if _, err := database.InsertOnce(tx, &row); err != nil {
			return created, err
		}
		var playlistCount int64
		if err := tx.Model(&Playlist{}).Where("match_id = ?", row.MatchID).Count(&playlistCount).Error; err != nil {
			return created, err
		}
		if playlistCount > maxPlaylistCount {
			return created, errTooMany
		}
		return findWithRallies(tx, row.ID, row.RallyIDs)
	})
}

// Update renames a playlist or replaces its rallies.
func (s *Service) Update(ctx context.Context, id uuid.UUID, update Update) (highlight.Playlist, error) {
	columns := map[string]any{}
	database.SetIfPresent(columns, "name", update.Name)
	var rallyIDs []uuid.UUID
	if update.RallyIDs != nil {
		rallyIDs = *update.RallyIDs
		// GORM applies no serializer to the values of a map.
		encoded, err := json.Marshal(rallyIDs)
		if err != nil {
			return highlight.Playlist{}, err
		}
		columns["rally_ids"] = string(encoded)
	}
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (highlight.Playlist, error) {
		if err := database.UpdateRow[Playlist](tx, columns, "id = ?", id); err != nil {
			return highlight.Playlist{}, err
		}
		return findWithRallies(tx, id, rallyIDs)
	})
}

// Delete removes a playlist.
func (s *Service) Delete(ctx context.Context, id uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error { return database.DeleteRow[Playlist](tx, "id = ?", id) })
}

// findWithRallies returns a playlist with its clips. It fails unless each of requiredRallyIDs is a rally of its match.
func findWithRallies(tx *gorm.DB, id uuid.UUID, requiredRallyIDs []uuid.UUID) (highlight.Playlist, error) {
	row, err := database.FindRow[Playlist](tx, "id = ?", id)
	if err != nil {
		return highlight.Playlist{}, err
	}
	catalog, err := analytics.LoadCatalog(tx, row.MatchID)
	if err != nil {
		return highlight.Playlist{}, err
	}
	if len(catalog.FindRallyMoments(requiredRallyIDs)) < len(requiredRallyIDs) {
		return highlight.Playlist{}, errUnknownRally
	}
	return catalog.BuildSavedPlaylist(row.ID, row.Name, row.RallyIDs), nil
}
