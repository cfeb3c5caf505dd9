package httpapi

import (
	"context"

	"github.com/google/uuid"

	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/report"
)

func (s *Server) GetPlayerStats(ctx context.Context, request api.GetPlayerStatsRequestObject) (api.GetPlayerStatsResponseObject, error) {
	profile, err := s.Analytics.GetProfile(ctx, request.ID)
	return api.GetPlayerStats200JSONResponse(profile), err
}

func (s *Server) GetPlayerReport(ctx context.Context, request api.GetPlayerReportRequestObject) (api.GetPlayerReportResponseObject, error) {
	matchID := request.Params.MatchID
	written, err := s.Analytics.GetReport(ctx, request.ID, matchID)
	insights := convertEach(written.Insights, func(insight report.Insight) report.Insight {
		if actionID, hasThumbnail := written.ThumbnailActionIDs[insight.Kind]; hasThumbnail {
			insight.ThumbnailURL = new(s.Stills.SignURL(ctx, actionID))
		}
		return insight
	})
	return api.GetPlayerReport200JSONResponse{
		ID: uuid.NewSHA1(request.ID, []byte(getOrZero(matchID).String())), PlayerID: request.ID, MatchID: matchID,
		GeneratedAt: s.Clock.Now().UTC(), Headline: written.Headline, Text: written.Text,
		Insights: insights, TrendNote: written.TrendNote, MatchCount: written.MatchCount,
	}, err
}
