// Package reel stores reels and grants access to their videos.
//
// Staff may read and write all of a team's reels. A confirmed player or parent reads their athlete's, and writes those
// of them that they own. Triggers withdraw a video as soon as one of its clips is deleted.
package reel

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/database"
	"rallyline/server/internal/mediatoken"
	"rallyline/server/internal/montage"
	"rallyline/server/internal/ratelimit"
	"rallyline/server/internal/storage"
)

// Status says whether a reel has a video.
type Status string

// The statuses.
const (
	Draft     Status = "draft"
	Rendering Status = "rendering"
	Ready     Status = "ready"
	Failed    Status = "failed"
)

var (
	renderLimit = ratelimit.Limit{Name: "render-reel", Count: 60, Period: time.Hour}
	errNoClips  = apperror.New(apperror.Conflict, "no_clips", "This reel has no clips left. Add some to export it.")
)

// Reel is a titled sequence of clips from one team's matches.
type Reel struct {
	ID      uuid.UUID
	TeamID  uuid.UUID
	OwnerID uuid.UUID
	// PlayerID is the athlete who made every touch of the reel, or nil.
	PlayerID *uuid.UUID
	Title    string
	montage.Style

	Status   Status
	Progress float64
	// AssetID and VideoDurationMs are nil unless the reel is ready.
	AssetID         *uuid.UUID
	VideoDurationMs *int

	CreatedAt time.Time `gorm:"->"`
}

// HasAsset reports whether name is the reel's current video or poster. No other file may be served, since an earlier
// video can still be on disk with a clip that has been deleted.
func (r Reel) HasAsset(name string) bool {
	return r.AssetID != nil && (name == storage.GetVideoName(*r.AssetID) || name == storage.GetThumbnailName(*r.AssetID))
}

// Find returns the reel, if the user of tx may see it.
func Find(tx *gorm.DB, id uuid.UUID) (Reel, error) {
	return database.FindRow[Reel](tx, "id = ?", id)
}

// Lock returns the reel, and serializes changes to its row, its jobs and its files until tx ends. It requires write access.
func Lock(tx *gorm.DB, id uuid.UUID) (Reel, error) {
	return database.LockRow[Reel](tx, "id = ?", id)
}

// Service runs the operations on reels as the user in each context.
type Service struct {
	DB        *database.DB
	Limiter   *ratelimit.Limiter
	Tokens    mediatoken.Signer
	PublicURL string
}

// Get returns a reel that the user may see.
func (s *Service) Get(ctx context.Context, id uuid.UUID) (Details, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (Details, error) { return findDetails(tx, id) })
}

// Render starts rendering a draft or a failed reel. It fails with no_clips when the reel has lost every clip.
func (s *Service) Render(ctx context.Context, id uuid.UUID) (Details, error) {
	if err := s.Limiter.Consume(ctx, renderLimit, database.GetUserID(ctx).String(), 1); err != nil {
		return Details{}, err
	}
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (Details, error) {
		if err := tx.Exec("SELECT request_reel_rendering(?)", id).Error; err != nil {
			return Details{}, err
		}
		details, err := findDetails(tx, id)
		if err == nil && details.ClipCount == 0 {
			return Details{}, errNoClips
		}
		return details, err
	})
}

// Delete removes a reel; a job then removes its files.
func (s *Service) Delete(ctx context.Context, id uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error { return database.DeleteRow[Reel](tx, "id = ?", id) })
}

// SignMediaURL returns the URL at which the user in ctx can download the reel's asset called name.
func (s *Service) SignMediaURL(ctx context.Context, reel Reel, name string) string {
	return s.PublicURL + "/reel-media/" + s.Tokens.Sign(ctx, reel.ID, reel.CreatedAt) + "/" + name
}

// AuthorizeMedia returns the reel of a URL from SignMediaURL. It fails with not_found once the token's user can no longer
// see the reel, or name is no longer its asset.
func (s *Service) AuthorizeMedia(ctx context.Context, token, name string) (Reel, error) {
	ctx, id, err := s.Tokens.Verify(ctx, token)
	if err != nil {
		return Reel{}, err
	}
	reel, err := database.Query(ctx, s.DB, func(tx *gorm.DB) (Reel, error) { return Find(tx, id) })
	if err == nil && !reel.HasAsset(name) {
		return Reel{}, apperror.ErrNotFound
	}
	return reel, err
}
