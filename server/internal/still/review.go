package still

import (
	"cmp"
	"context"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/database"
	"rallyline/server/internal/match"
	"rallyline/server/internal/media"
	"rallyline/server/internal/volleyball"
)

const (
	// A portrait is portraitHeightCount times as high as its player, and at least minPortraitHeight of the frame.
	portraitHeightCount = 1.15
	minPortraitHeight   = 0.1
	portraitAspectRatio = 3.0 / 5
)

// SignPortraitURL returns the URL at which the user in ctx can download a close-up of the player of an action.
func (s *Service) SignPortraitURL(ctx context.Context, actionID uuid.UUID) string {
	return s.signURL(ctx, "/portraits/", actionID, getPortraitID(actionID))
}

// ResolvePortraitPath is ResolvePath for a token from SignPortraitURL.
func (s *Service) ResolvePortraitPath(ctx context.Context, token string) (string, error) {
	return s.resolvePicture(ctx, token, func(tx *gorm.DB, actionID uuid.UUID) (picture, error) {
		source, err := findTouch(tx, actionID)
		box := cmp.Or(source.PlayerBox, &volleyball.ImageBox{Width: 1, Height: 1})
		return source.toPicture(getPortraitID(actionID), media.Region{
			CenterX:     box.X + box.Width/2,
			CenterY:     box.Y + box.Height/2,
			Height:      min(1, max(minPortraitHeight, portraitHeightCount*box.Height)),
			AspectRatio: portraitAspectRatio,
		}), err
	})
}

func getPortraitID(actionID uuid.UUID) uuid.UUID { return uuid.NewSHA1(actionID, []byte("portrait")) }

// FindSetupTime returns the video time of the frame on which a match is set up: its first serve, or else its middle.
func FindSetupTime(tx *gorm.DB, matchID uuid.UUID) (timeMs int, err error) {
	err = tx.Table("matches").Select("coalesce((SELECT min(start_ms) FROM rallies WHERE match_id = matches.id), duration_ms / 2)").
		Where("id = ?", matchID).Scan(&timeMs).Error
	return timeMs, err
}

// SignSetupFrameURL returns the URL at which the user in ctx can download the frame at timeMs, the result of
// FindSetupTime. target must have a video.
func (s *Service) SignSetupFrameURL(ctx context.Context, target match.Match, timeMs int) string {
	return s.signURL(ctx, "/setup-frames/", target.ID, newFrame(target, timeMs).id)
}

// ResolveSetupFramePath is ResolvePath for a token from SignSetupFrameURL.
func (s *Service) ResolveSetupFramePath(ctx context.Context, token string) (string, error) {
	return s.resolvePicture(ctx, token, func(tx *gorm.DB, matchID uuid.UUID) (picture, error) {
		target, err := database.FindRow[match.Match](tx, "id = ? AND video_asset_id IS NOT NULL", matchID)
		if err != nil {
			return picture{}, err
		}
		timeMs, err := FindSetupTime(tx, matchID)
		return newFrame(target, timeMs), err
	})
}

func newFrame(target match.Match, timeMs int) picture {
	id := uuid.NewSHA1(*target.VideoAssetID, []byte(strconv.Itoa(timeMs)))
	return picture{id: id, matchID: target.ID, videoAssetID: *target.VideoAssetID, timeMs: timeMs}
}
