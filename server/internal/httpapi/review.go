package httpapi

import (
	"context"

	"rallyline/server/internal/httpapi/api"
)

func (s *Server) GetReview(ctx context.Context, request api.GetReviewRequestObject) (api.GetReviewResponseObject, error) {
	review, err := s.Review.Get(ctx, request.ID)
	return api.GetReview200JSONResponse(review), err
}
