package httpapi

import (
	"context"

	"github.com/gofiber/fiber/v2"
)

func (s *Server) registerStillRoutes(router fiber.Router) {
	router.Get("/stills/:token/:name", newPictureHandler(s.Stills.ResolvePath))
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
