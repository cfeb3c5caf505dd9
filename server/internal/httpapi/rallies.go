package httpapi

import (
	"context"

	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/stats"
)

func (s *Server) ListRallies(ctx context.Context, request api.ListRalliesRequestObject) (api.ListRalliesResponseObject, error) {
	match, err := s.Analytics.GetMatch(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.ListRallies200JSONResponse{Items: stats.DescribeRallies(match)}, nil
}
