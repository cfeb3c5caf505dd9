package httpapi

import (
	"context"
	"io"
	"path"

	"github.com/gofiber/fiber/v2"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/capture"
	"rallyline/server/internal/httpapi/contract"
	"rallyline/server/internal/share"
	"rallyline/server/internal/statcard"
)

// bytesPerLinkCheck is about three seconds of match video.
const bytesPerLinkCheck = 1 << 20

// getShareMedia implements GET /share-media/{token}/{name}.
func (s *Server) getShareMedia(c *fiber.Ctx) error {
	c.Set(fiber.HeaderXRobotsTag, "noindex")
	ctx, grant, err := s.Shares.Authorize(c.UserContext(), c.Params("token"))
	if err != nil {
		return err
	}
	switch name := c.Params("name"); {
	case grant.TargetType == share.StatTarget:
		return s.sendSharedCard(ctx, c, grant)
	case grant.TargetType == share.ReelTarget:
		return s.sendSharedReelAsset(ctx, c, grant, name)
	case name == capture.PlaylistName:
		details, err := s.Matches.Get(ctx, grant.TargetID)
		if err != nil {
			return err
		}
		return s.sendPlaylist(ctx, c, details.Match)
	default:
		return s.sendSharedFile(c, s.Storage.GetAssetPath(grant.TargetID, name))
	}
}

// sendSharedCard serves the current card under any picture's name, so that an old link preview keeps its picture.
func (s *Server) sendSharedCard(ctx context.Context, c *fiber.Ctx, grant share.Grant) error {
	if path.Ext(c.Params("name")) != ".jpg" {
		return apperror.ErrNotFound
	}
	card, err := s.Shares.GetStatCard(ctx, grant.TargetID, grant.MatchID)
	if err != nil {
		return err
	}
	return statcard.WritePicture(c.Type("jpg"), card)
}

func (s *Server) sendSharedReelAsset(ctx context.Context, c *fiber.Ctx, grant share.Grant, name string) error {
	details, err := s.Reels.Get(ctx, grant.TargetID)
	if err != nil {
		return err
	}
	if !details.HasAsset(name) {
		return apperror.ErrNotFound
	}
	return s.sendSharedFile(c, s.Storage.GetReelAssetPath(details.ID, name))
}

// sendSharedFile is sendMediaFile for a response that no cache keeps, and that breaks off when its link stops working.
func (s *Server) sendSharedFile(c *fiber.Ctx, filePath string) error {
	token := c.Params("token")
	// The body is sent after the handler has returned, which ends the request's context.
	bodyContext := context.WithoutCancel(c.UserContext())
	checkLink := func() error {
		ctx, cancel := context.WithTimeout(bodyContext, contract.DefaultTimeout)
		defer cancel()
		_, _, err := s.Shares.Authorize(ctx, token)
		return err
	}
	return sendFileRange(c, filePath, "no-store", func(section fileSection) io.Reader {
		return &revocableBody{ReadCloser: section, checkLink: checkLink}
	})
}

// revocableBody checks its link as it is read, since a browser plays a whole match from one response.
type revocableBody struct {
	io.ReadCloser
	checkLink          func() error
	uncheckedByteCount int
}

func (b *revocableBody) Read(buffer []byte) (int, error) {
	if b.uncheckedByteCount >= bytesPerLinkCheck {
		if err := b.checkLink(); err != nil {
			return 0, err
		}
		b.uncheckedByteCount = 0
	}
	byteCount, err := b.ReadCloser.Read(buffer)
	b.uncheckedByteCount += byteCount
	return byteCount, err
}
