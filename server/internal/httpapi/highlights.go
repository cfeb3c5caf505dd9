package httpapi

import (
	"context"

	"rallyline/server/internal/analytics"
	"rallyline/server/internal/highlight"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/volleyball"
)

func (s *Server) GetMatchHighlights(
	ctx context.Context, request api.GetMatchHighlightsRequestObject,
) (api.GetMatchHighlightsResponseObject, error) {
	match, err := s.Analytics.GetMatch(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	selection := analytics.MatchMoments{Match: match, Moments: highlight.NewCatalog(match).SelectHighlights(request.Params.PlayerID)}
	return api.GetMatchHighlights200JSONResponse(s.toAPIMatchMoments(ctx, selection)), nil
}

func (s *Server) ListHighlights(ctx context.Context, request api.ListHighlightsRequestObject) (api.ListHighlightsResponseObject, error) {
	page, err := s.Analytics.ListHighlights(ctx, analytics.MomentQuery{
		TeamID: request.ID, FirstMatchID: request.Params.Cursor, Filter: highlight.Filter{PlayerID: request.Params.PlayerID},
	})
	return api.ListHighlights200JSONResponse(s.toAPIMatchMomentsList(ctx, page)), err
}

func (s *Server) ListMoments(ctx context.Context, request api.ListMomentsRequestObject) (api.ListMomentsResponseObject, error) {
	params := request.Params
	page, err := s.Analytics.ListMoments(ctx, analytics.MomentQuery{
		TeamID: request.ID, MatchID: params.MatchID, FirstMatchID: params.Cursor,
		Filter: highlight.Filter{
			PlayerID: params.PlayerID, Type: (*volleyball.ActionType)(params.Type), Outcome: (*volleyball.Outcome)(params.Outcome),
		},
	})
	return api.ListMoments200JSONResponse(s.toAPIMatchMomentsList(ctx, page)), err
}

func (s *Server) toAPIMatchMomentsList(ctx context.Context, page analytics.MomentPage) api.MatchMomentsList {
	return api.MatchMomentsList{
		Items:      convertEach(page.Items, func(item analytics.MatchMoments) api.MatchMoments { return s.toAPIMatchMoments(ctx, item) }),
		NextCursor: page.NextMatchID,
	}
}

// toAPIMatchMoments takes the picture from the first moment of selection, which for highlights is the best one.
func (s *Server) toAPIMatchMoments(ctx context.Context, selection analytics.MatchMoments) api.MatchMoments {
	result := api.MatchMoments{
		MatchID: selection.Match.ID, Opponent: selection.Match.Opponent, Date: selection.Match.Date.UTC(),
		Clips: s.toAPIMoments(ctx, highlight.SortByTime(selection.Moments)),
	}
	if len(selection.Moments) > 0 {
		result.ThumbnailURL = s.toAPIMoment(ctx, selection.Moments[0]).ThumbnailURL
	}
	return result
}

func (s *Server) toAPIMoments(ctx context.Context, moments []highlight.Moment) []highlight.Moment {
	return convertEach(moments, func(moment highlight.Moment) highlight.Moment { return s.toAPIMoment(ctx, moment) })
}

// toAPIMoment returns moment with its ThumbnailURL.
func (s *Server) toAPIMoment(ctx context.Context, moment highlight.Moment) highlight.Moment {
	if action := moment.GetThumbnailAction(); action != nil {
		moment.ThumbnailURL = new(s.Stills.SignURL(ctx, action.ID))
	}
	return moment
}
