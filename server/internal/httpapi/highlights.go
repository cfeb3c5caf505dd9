package httpapi

import (
	"context"

	"github.com/gofiber/fiber/v2"

	"rallyline/server/internal/analytics"
	"rallyline/server/internal/highlight"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/volleyball"
)

// GetMatchHighlights implements GET /matches/{id}/highlights.
func (s *Server) GetMatchHighlights(
	ctx context.Context, request api.GetMatchHighlightsRequestObject,
) (api.GetMatchHighlightsResponseObject, error) {
	match, err := s.Analytics.GetMatch(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	selection := analytics.MatchMoments{Match: match, Moments: highlight.NewCatalog(match).SelectHighlights(request.Params.PlayerID)}
	return api.GetMatchHighlights200JSONResponse(s.convertMatchMoments(ctx, selection)), nil
}

// ListHighlights implements GET /teams/{id}/highlights.
func (s *Server) ListHighlights(ctx context.Context, request api.ListHighlightsRequestObject) (api.ListHighlightsResponseObject, error) {
	page, err := s.Analytics.ListHighlights(ctx, analytics.MomentQuery{
		TeamID: request.ID, FirstMatchID: request.Params.Cursor, Filter: highlight.Filter{PlayerID: request.Params.PlayerID},
	})
	return api.ListHighlights200JSONResponse(s.convertMomentPage(ctx, page)), err
}

// ListMoments implements GET /teams/{id}/moments.
func (s *Server) ListMoments(ctx context.Context, request api.ListMomentsRequestObject) (api.ListMomentsResponseObject, error) {
	parameters := request.Params
	page, err := s.Analytics.ListMoments(ctx, analytics.MomentQuery{
		TeamID: request.ID, MatchID: parameters.MatchID, FirstMatchID: parameters.Cursor,
		Filter: highlight.Filter{
			PlayerID: parameters.PlayerID, Type: (*volleyball.ActionType)(parameters.Type), Outcome: (*volleyball.Outcome)(parameters.Outcome),
		},
	})
	return api.ListMoments200JSONResponse(s.convertMomentPage(ctx, page)), err
}

// getStill implements GET /stills/{token}/{name}.
func (s *Server) getStill(c *fiber.Ctx) error {
	path, err := s.Stills.ResolvePath(c.UserContext(), c.Params("token"))
	if err != nil {
		return err
	}
	return sendMediaFile(c, path)
}

func (s *Server) convertMomentPage(ctx context.Context, page analytics.MomentPage) api.MatchMomentsList {
	return api.MatchMomentsList{
		Items:      convertEach(page.Items, func(item analytics.MatchMoments) api.MatchMoments { return s.convertMatchMoments(ctx, item) }),
		NextCursor: page.NextMatchID,
	}
}

// convertMatchMoments takes the picture from the first moment of selection, which for highlights is the best one.
func (s *Server) convertMatchMoments(ctx context.Context, selection analytics.MatchMoments) api.MatchMoments {
	result := api.MatchMoments{
		MatchID: selection.Match.ID, Opponent: selection.Match.Opponent, Date: selection.Match.Date.UTC(),
		Clips: s.signMoments(ctx, highlight.SortByTime(selection.Moments)),
	}
	if len(selection.Moments) > 0 {
		result.ThumbnailURL = s.signMoment(ctx, selection.Moments[0]).ThumbnailURL
	}
	return result
}

func (s *Server) signMoments(ctx context.Context, moments []highlight.Moment) []highlight.Moment {
	return convertEach(moments, func(moment highlight.Moment) highlight.Moment { return s.signMoment(ctx, moment) })
}

// signMoment returns moment with its ThumbnailURL.
func (s *Server) signMoment(ctx context.Context, moment highlight.Moment) highlight.Moment {
	if action := moment.GetThumbnailAction(); action != nil {
		moment.ThumbnailURL = new(s.Stills.SignURL(ctx, action.ID))
	}
	return moment
}
