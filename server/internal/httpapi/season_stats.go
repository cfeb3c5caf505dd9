package httpapi

import (
	"context"

	"rallyline/server/internal/httpapi/api"
)

func (s *Server) GetTeamAnalytics(ctx context.Context, request api.GetTeamAnalyticsRequestObject) (api.GetTeamAnalyticsResponseObject, error) {
	analytics, err := s.Analytics.GetTeamAnalytics(ctx, request.ID)
	return api.GetTeamAnalytics200JSONResponse(analytics), err
}

func (s *Server) GetSeasonScoreSheet(ctx context.Context, request api.GetSeasonScoreSheetRequestObject) (api.GetSeasonScoreSheetResponseObject, error) {
	sheet, err := s.Analytics.GetSeasonScoreSheet(ctx, request.ID)
	return api.GetSeasonScoreSheet200JSONResponse(sheet), err
}

func (s *Server) GetClubDashboard(ctx context.Context, request api.GetClubDashboardRequestObject) (api.GetClubDashboardResponseObject, error) {
	dashboard, err := s.Analytics.GetClubDashboard(ctx, request.ID, getOrZero(request.Params.Season))
	return api.GetClubDashboard200JSONResponse(dashboard), err
}
