package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"rallyline/server/internal/httpapi/api"
)

// registerRoutes adds the generated routes, then those of the operations tagged manual.
func (s *Server) registerRoutes(router fiber.Router) {
	api.RegisterHandlers(router, api.NewStrictHandler(s, nil))
	s.registerLinkRoutes(router)
	s.registerVideoRoutes(router)
	s.registerReelRoutes(router)
	s.registerStillRoutes(router)
	s.registerShareRoutes(router)
}
