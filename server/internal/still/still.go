// Package still provides pictures of a match's touches, players and court. Each is cut from the video when it is first
// requested, and cached among the match's files, since few of a match's touches are ever shown.
package still

import (
	"context"
	"errors"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/database"
	"rallyline/server/internal/match"
	"rallyline/server/internal/media"
	"rallyline/server/internal/mediatoken"
	"rallyline/server/internal/storage"
	"rallyline/server/internal/volleyball"
)

const (
	// A still is playerHeightCount times as high as its player, and at least minRegionHeight of the frame.
	playerHeightCount = 2.5
	minRegionHeight   = 0.5
	stillAspectRatio  = 16.0 / 9
)

// Service signs and serves stills.
type Service struct {
	DB        *database.DB
	Storage   *storage.Store
	Tokens    mediatoken.Signer
	PublicURL string
	// Decoders bounds the ffmpeg processes that run at once.
	Decoders *semaphore.Weighted
}

// touch locates an action in its match's video.
type touch struct {
	MatchID, VideoAssetID uuid.UUID
	TMs                   int
	PlayerBox             *volleyball.ImageBox `gorm:"serializer:json"`
}

// picture describes one cached file.
type picture struct {
	id, matchID, videoAssetID uuid.UUID
	timeMs                    int
	// region is nil for the whole frame.
	region *media.Region
}

// SignURL returns the URL at which the user in ctx can download the still of an action.
func (s *Service) SignURL(ctx context.Context, actionID uuid.UUID) string {
	return s.signURL(ctx, "/stills/", actionID, actionID)
}

// signURL names the file after pictureID, because clients cache pictures by their file names.
func (s *Service) signURL(ctx context.Context, route string, subjectID, pictureID uuid.UUID) string {
	return s.PublicURL + route + s.Tokens.Sign(ctx, subjectID, time.Unix(0, 0)) + "/" + storage.GetThumbnailName(pictureID)
}

// ResolvePath returns the file for a token from SignURL, after writing it if necessary. It fails with not_found once the
// token's user can no longer see the action, or when the video has no such frame.
func (s *Service) ResolvePath(ctx context.Context, token string) (string, error) {
	return s.resolvePicture(ctx, token, func(tx *gorm.DB, actionID uuid.UUID) (picture, error) {
		source, err := findTouch(tx, actionID)
		return source.toPicture(actionID, selectRegion(source.PlayerBox)), err
	})
}

func findTouch(tx *gorm.DB, actionID uuid.UUID) (source touch, err error) {
	err = tx.Table("actions").Select("match_id, video_asset_id, t_ms, player_box").Joins("JOIN matches ON matches.id = match_id").
		Where("actions.id = ? AND video_asset_id IS NOT NULL", actionID).Take(&source).Error
	return source, err
}

func (t touch) toPicture(id uuid.UUID, region media.Region) picture {
	return picture{id: id, matchID: t.MatchID, videoAssetID: t.VideoAssetID, timeMs: t.TMs, region: &region}
}

// resolvePicture returns the file of the picture that findPicture, run as the user of token, gives for its subject.
func (s *Service) resolvePicture(ctx context.Context, token string, findPicture func(*gorm.DB, uuid.UUID) (picture, error)) (string, error) {
	ctx, subjectID, err := s.Tokens.Verify(ctx, token)
	if err != nil {
		return "", err
	}
	source, err := database.Query(ctx, s.DB, func(tx *gorm.DB) (picture, error) { return findPicture(tx, subjectID) })
	if err != nil {
		return "", err
	}

	path := s.Storage.GetStillPath(source.matchID, source.id)
	if _, err = os.Stat(path); errors.Is(err, fs.ErrNotExist) {
		err = s.writeStill(ctx, source, path)
	}
	if errors.Is(err, media.ErrUnreadable) {
		return "", apperror.ErrNotFound
	}
	return path, err
}

func (s *Service) writeStill(ctx context.Context, source picture, path string) error {
	if err := s.Decoders.Acquire(ctx, 1); err != nil {
		return err
	}
	defer s.Decoders.Release(1)
	directory, err := s.Storage.CreateTemporaryDirectory()
	if err != nil {
		return err
	}
	defer os.RemoveAll(directory)

	videoPath := s.Storage.GetAssetPath(source.matchID, storage.GetVideoName(source.videoAssetID))
	temporaryPath := filepath.Join(directory, filepath.Base(path))
	if err := media.WriteStill(ctx, videoPath, temporaryPath, source.timeMs, source.region); err != nil {
		return err
	}
	// The lock keeps a match that has just been deleted from regaining a directory.
	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		if err := match.Lock(tx, source.matchID); err != nil {
			return err
		}
		if _, err := match.Find(tx, source.matchID); err != nil {
			return err
		}
		return storage.Publish(temporaryPath, path)
	})
}

// selectRegion centers on the player's shoulders, which leaves room for the ball above them.
func selectRegion(box *volleyball.ImageBox) media.Region {
	if box == nil {
		return media.Region{CenterX: 0.5, CenterY: 0.5, Height: 1, AspectRatio: stillAspectRatio}
	}
	return media.Region{
		CenterX: box.X + box.Width/2, CenterY: box.Y + box.Height/3, Height: min(1, max(minRegionHeight, playerHeightCount*box.Height)),
		AspectRatio: stillAspectRatio,
	}
}
