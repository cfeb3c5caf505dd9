package httpapi

import (
	"context"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/statcard"
)

func (s *Server) GetStatCard(ctx context.Context, request api.GetStatCardRequestObject) (api.GetStatCardResponseObject, error) {
	card, err := s.Shares.GetStatCard(ctx, request.ID, request.Params.MatchID)
	if err != nil {
		return nil, err
	}
	imageURL := s.Shares.SignStatCardURL(ctx, card, request.ID, request.Params.MatchID)
	return api.GetStatCard200JSONResponse{ImageURL: imageURL, Description: card.FormatText()}, nil
}

// getStatCardImage implements GET /stat-cards/{token}/{name}.
func (s *Server) getStatCardImage(c *fiber.Ctx) error {
	var matchID *uuid.UUID
	if text := c.Query("matchId"); text != "" {
		parsed, err := uuid.Parse(text)
		if err != nil {
			return apperror.ErrInvalidRequest
		}
		matchID = &parsed
	}
	card, err := s.Shares.GetSignedStatCard(c.UserContext(), c.Params("token"), matchID)
	if err != nil {
		return err
	}
	return statcard.WritePicture(c.Type("jpg"), card)
}
