package httpapi

import (
	"context"

	"rallyline/server/internal/database"
	"rallyline/server/internal/httpapi/api"
)

func (s *Server) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	_, err := database.QueryWithoutUser[int](ctx, s.DB, "SELECT 1")
	return api.GetHealth204Response{}, err
}
