package httpapi

import (
	"context"

	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/stats"
)

func (s *Server) GetHeatmap(ctx context.Context, request api.GetHeatmapRequestObject) (api.GetHeatmapResponseObject, error) {
	params := request.Params
	query := stats.HeatmapQuery{Kind: params.Kind, SetNo: getOrZero(params.SetNo), Dimensions: stats.Dimensions{
		TeamSide: getTeamSideOrHome(params.TeamSide), Player: getOrZero(params.Player), PassQuality: getOrZero(params.PassQuality),
	}}
	heatmap, err := s.Analytics.GetHeatmap(ctx, request.ID, query, getOrZero(params.IncludeSeason))
	return api.GetHeatmap200JSONResponse(heatmap), err
}
