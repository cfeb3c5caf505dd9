package httpapi

import (
	"cmp"
	"context"
	"slices"

	"rallyline/server/internal/analytics"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

func (s *Server) ListMatchClips(ctx context.Context, request api.ListMatchClipsRequestObject) (api.ListMatchClipsResponseObject, error) {
	match, err := s.Analytics.GetMatch(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	params := request.Params
	clips := stats.ListClips(match, getOrZero(params.SetNo), stats.Filter{Stats: params.Stats, Dimensions: stats.Dimensions{
		TeamSide: getTeamSideOrHome(params.TeamSide), Player: getOrZero(params.Player), Rotation: getOrZero(params.Rotation),
		Zone: getOrZero(params.Zone), Direction: getOrZero(params.Direction),
		PassQuality: getOrZero(params.PassQuality), Attacker: getOrZero(params.Attacker),
	}})
	if params.ActionID != nil {
		clips = slices.DeleteFunc(clips, func(clip stats.Clip) bool { return clip.ID != *params.ActionID })
	}
	return api.ListMatchClips200JSONResponse{Items: clips, Total: len(clips)}, nil
}

func (s *Server) ListSeasonClips(ctx context.Context, request api.ListSeasonClipsRequestObject) (api.ListSeasonClipsResponseObject, error) {
	params := request.Params
	filter := stats.Filter{Stats: params.Stats, Dimensions: stats.Dimensions{
		TeamSide: getTeamSideOrHome(params.TeamSide), Player: getOrZero(params.Player), Rotation: getOrZero(params.Rotation),
		Zone: getOrZero(params.Zone), Direction: getOrZero(params.Direction),
		PassQuality: getOrZero(params.PassQuality), Attacker: getOrZero(params.Attacker),
	}}
	page, err := s.Analytics.ListSeasonClips(ctx, request.ID, analytics.SeasonClipQuery{
		Filter: filter, Discipline: volleyball.Discipline(getOrZero(params.Discipline)),
		MatchIDs: getOrZero(params.MatchIds), FirstMatchID: params.Cursor,
	})
	return api.ListSeasonClips200JSONResponse{Items: page.Clips, Total: page.Total, NextCursor: page.NextMatchID}, err
}

func getTeamSideOrHome(side *api.TeamSide) volleyball.TeamSide {
	return cmp.Or(volleyball.TeamSide(getOrZero(side)), volleyball.Home)
}
