package httpapi

import (
	"context"

	"github.com/gofiber/fiber/v2"

	"rallyline/server/internal/httpapi/api"
)

func (s *Server) registerReviewRoutes(router fiber.Router) {
	router.Get("/portraits/:token/:name", newPictureHandler(s.Stills.ResolvePortraitPath))
	router.Get("/setup-frames/:token/:name", newPictureHandler(s.Stills.ResolveSetupFramePath))
}

// newPictureHandler returns a handler that sends the file to which resolvePath maps the request's token.
func newPictureHandler(resolvePath func(ctx context.Context, token string) (string, error)) fiber.Handler {
	return func(c *fiber.Ctx) error {
		path, err := resolvePath(c.UserContext(), c.Params("token"))
		if err != nil {
			return err
		}
		return sendMediaFile(c, path)
	}
}

func (s *Server) GetReview(ctx context.Context, request api.GetReviewRequestObject) (api.GetReviewResponseObject, error) {
	review, err := s.Review.Get(ctx, request.ID)
	return api.GetReview200JSONResponse(review), err
}
