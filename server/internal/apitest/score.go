package apitest

import (
	"maps"
	"net/http"

	"github.com/google/uuid"

	"rallyline/server/internal/httpapi/api"
)

// JoinAsScorer scans the QR code of session.
func (c *Client) JoinAsScorer(session api.Session) Response {
	return c.Post("/scorer/join", JSON{"token": session.ScorerToken})
}

// PostScoreEvent sends a tap made now. Each of fields overrides parts of the request.
func (c *Client) PostScoreEvent(matchID uuid.UUID, seq int, eventType string, fields ...JSON) Response {
	body := JSON{"id": uuid.New(), "seq": seq, "tsMs": 0, "type": eventType, "server": "home", "occurredAt": c.server.Clock.Now()}
	for _, overrides := range fields {
		maps.Copy(body, overrides)
	}
	return c.Post(BuildPath("matches", matchID, "score-events"), body)
}

// GetScore returns the score of a match with every event.
func (c *Client) GetScore(matchID uuid.UUID) api.Score {
	c.server.t.Helper()
	return Decode[api.Score](c.server.t, c.Get(BuildPath("matches", matchID, "score")), http.StatusOK)
}
