package httpapi

import (
	"cmp"
	"context"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/montage"
	"rallyline/server/internal/reel"
	"rallyline/server/internal/storage"
)

var errTwoClipLists = apperror.NewInvalidField("clips", "Send either actionIds or clips")

func (s *Server) registerReelRoutes(router fiber.Router) {
	router.Get("/reel-media/:token/:name", s.getReelMedia)
}

func (s *Server) ListReels(ctx context.Context, request api.ListReelsRequestObject) (api.ListReelsResponseObject, error) {
	params := request.Params
	page, err := s.Reels.List(ctx, reel.Filter{PlayerID: params.PlayerID, IsOwn: getOrZero(params.IsOwn), Cursor: params.Cursor})
	items := convertEach(page.Items, func(details reel.Details) api.Reel { return s.toAPIReel(ctx, details) })
	return api.ListReels200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

func (s *Server) CreateReel(ctx context.Context, request api.CreateReelRequestObject) (api.CreateReelResponseObject, error) {
	input, err := fromAPIReelInput(getOrGenerateID(request.Body.ID), request.Body)
	if err != nil {
		return nil, err
	}
	details, err := s.Reels.Create(ctx, input)
	return api.CreateReel201JSONResponse(s.toAPIReel(ctx, details)), err
}

func (s *Server) GetReel(ctx context.Context, request api.GetReelRequestObject) (api.GetReelResponseObject, error) {
	details, err := s.Reels.Get(ctx, request.ID)
	return api.GetReel200JSONResponse(s.toAPIReel(ctx, details)), err
}

func (s *Server) SaveReel(ctx context.Context, request api.SaveReelRequestObject) (api.SaveReelResponseObject, error) {
	input, err := fromAPIReelInput(request.ID, request.Body)
	if err != nil {
		return nil, err
	}
	details, err := s.Reels.Save(ctx, input)
	return api.SaveReel200JSONResponse(s.toAPIReel(ctx, details)), err
}

func (s *Server) DeleteReel(ctx context.Context, request api.DeleteReelRequestObject) (api.DeleteReelResponseObject, error) {
	return api.DeleteReel204Response{}, s.Reels.Delete(ctx, request.ID)
}

func (s *Server) ListReelClips(ctx context.Context, request api.ListReelClipsRequestObject) (api.ListReelClipsResponseObject, error) {
	moments, err := s.Reels.ListClips(ctx, request.ID)
	return api.ListReelClips200JSONResponse{Items: s.toAPIMoments(ctx, moments)}, err
}

func (s *Server) RenderReel(ctx context.Context, request api.RenderReelRequestObject) (api.RenderReelResponseObject, error) {
	details, err := s.Reels.Render(ctx, request.ID)
	return api.RenderReel202JSONResponse(s.toAPIReel(ctx, details)), err
}

func (s *Server) ListMatchReels(ctx context.Context, request api.ListMatchReelsRequestObject) (api.ListMatchReelsResponseObject, error) {
	reels, err := s.Reels.ListByMatch(ctx, request.ID)
	items := convertEach(reels, func(details reel.Details) api.MatchReel {
		return api.MatchReel{Reel: s.toAPIReel(ctx, details), MatchClipCount: details.CountMatchClips(request.ID)}
	})
	return api.ListMatchReels200JSONResponse{Items: items}, err
}

// getReelMedia implements GET /reel-media/{token}/{name}.
func (s *Server) getReelMedia(c *fiber.Ctx) error {
	target, err := s.Reels.AuthorizeMedia(c.UserContext(), c.Params("token"), c.Params("name"))
	if err != nil {
		return err
	}
	return sendMediaFile(c, s.Storage.GetReelAssetPath(target.ID, c.Params("name")))
}

func fromAPIReelInput(id uuid.UUID, body *api.ReelInput) (reel.Input, error) {
	if body.ActionIds != nil && body.Clips != nil {
		return reel.Input{}, errTwoClipLists
	}
	input := reel.Input{ID: id, Title: body.Title, Style: montage.Style{
		Orientation:  cmp.Or(montage.Orientation(getOrZero(body.Orientation)), montage.Landscape),
		HasTitleCard: *cmp.Or(body.HasTitleCard, new(true)),
		HasMarker:    getOrZero(body.HasMarker),
	}}
	for _, actionID := range getOrZero(body.ActionIds) {
		input.Clips = append(input.Clips, reel.Clip{ID: actionID})
	}
	for _, clip := range getOrZero(body.Clips) {
		input.Clips = append(input.Clips, reel.Clip{ID: clip.ID, StartMs: clip.StartMs, EndMs: clip.EndMs})
	}
	return input, nil
}

func (s *Server) toAPIReel(ctx context.Context, details reel.Details) api.Reel {
	result := api.Reel{
		ID:           details.ID,
		TeamID:       details.TeamID,
		OwnerID:      details.OwnerID,
		PlayerID:     details.PlayerID,
		Title:        details.Title,
		Orientation:  api.ReelOrientation(details.Orientation),
		HasTitleCard: details.HasTitleCard,
		HasMarker:    details.HasMarker,
		ActionIds:    details.ActionIDs,
		ClipCount:    details.ClipCount,
		DurationSec:  details.GetDurationMs() / 1000,
		Status:       api.ReelStatus(details.Status),
		Progress:     details.Progress,
		AssetID:      details.AssetID,
		CreatedAt:    details.CreatedAt.UTC(),
	}
	if details.AssetID != nil {
		result.VideoURL = new(s.Reels.SignMediaURL(ctx, details.Reel, storage.GetVideoName(*details.AssetID)))
		result.PosterURL = new(s.Reels.SignMediaURL(ctx, details.Reel, storage.GetThumbnailName(*details.AssetID)))
	}
	if details.ThumbnailActionID != nil {
		result.ThumbnailURL = new(s.Stills.SignURL(ctx, *details.ThumbnailActionID))
	}
	return result
}
