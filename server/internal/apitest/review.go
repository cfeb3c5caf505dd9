package apitest

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/match"
	"rallyline/server/internal/processing"
)

// StoreEvidence stores the result of an analysis that found matchEvidence, as a worker would.
func (s *Server) StoreEvidence(matchID uuid.UUID, matchEvidence *evidence.Match) {
	s.t.Helper()
	require.NoError(s.t, s.WorkerServices.DB.Transact(s.t.Context(), func(tx *gorm.DB) error {
		require.NoError(s.t, match.Lock(tx, matchID))
		return processing.InterpretEvidence(tx, matchID, matchEvidence)
	}))
	s.UpdateColumns("matches", matchID, map[string]any{"status": match.Ready})
}

// GetReview returns the review of a match that the client may review.
func (c *Client) GetReview(matchID uuid.UUID) api.Review {
	c.server.t.Helper()
	return Decode[api.Review](c.server.t, c.Get(BuildPath("matches", matchID, "review")), http.StatusOK)
}
