package apitest

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/processing"
	"rallyline/server/internal/stats"
)

// CreateFilmedMatch is CreateScriptedMatch for a match whose row names a video. It stores no file.
func (s *Server) CreateFilmedMatch(team Team, notations ...string) *stats.Match {
	s.t.Helper()
	match := s.CreateScriptedMatch(team, notations...)
	s.UpdateColumns("matches", match.ID, map[string]any{"video_asset_id": uuid.New()})
	return match
}

// ImportVideo makes the file at path the video of a match.
func (s *Server) ImportVideo(matchID uuid.UUID, path string) {
	s.t.Helper()
	processor := processing.Processor{DB: s.WorkerServices.DB, Clock: s.Clock, Storage: s.WorkerServices.Storage}
	require.NoError(s.t, processor.ImportVideo(s.t.Context(), matchID, path))
}

// ListLastActionIDs returns the id of the last touch of each rally of match.
func ListLastActionIDs(match *stats.Match) []uuid.UUID {
	ids := make([]uuid.UUID, len(match.Rallies))
	for index, rally := range match.Rallies {
		ids[index] = rally.Actions[len(rally.Actions)-1].ID
	}
	return ids
}

// PostReel requests a draft with no title card.
func (c *Client) PostReel(actionIDs ...uuid.UUID) Response {
	return c.Post("/reels", JSON{"title": "Kills", "actionIds": actionIDs, "hasTitleCard": false})
}

// CreateReel creates a draft with no title card.
func (c *Client) CreateReel(actionIDs ...uuid.UUID) api.Reel {
	c.server.t.Helper()
	return Decode[api.Reel](c.server.t, c.PostReel(actionIDs...), http.StatusCreated)
}

// RenderReel starts rendering a reel.
func (c *Client) RenderReel(id uuid.UUID) api.Reel {
	c.server.t.Helper()
	return Decode[api.Reel](c.server.t, c.Post(BuildPath("reels", id, "render"), nil), http.StatusAccepted)
}

// GetReel returns a reel that the client can see.
func (c *Client) GetReel(id uuid.UUID) api.Reel {
	c.server.t.Helper()
	return Decode[api.Reel](c.server.t, c.Get(BuildPath("reels", id)), http.StatusOK)
}
