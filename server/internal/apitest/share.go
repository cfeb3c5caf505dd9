package apitest

import (
	"net/http"

	"github.com/google/uuid"

	"rallyline/server/internal/httpapi/api"
)

// PostShareLink requests a link whose targetType is match, reel or stat.
func (c *Client) PostShareLink(targetType string, targetID uuid.UUID) Response {
	return c.Post("/share-links", JSON{"targetType": targetType, "targetId": targetID})
}

// CreateShareLink creates a link whose targetType is match, reel or stat.
func (c *Client) CreateShareLink(targetType string, targetID uuid.UUID) api.ShareLink {
	c.server.t.Helper()
	return Decode[api.ShareLink](c.server.t, c.PostShareLink(targetType, targetID), http.StatusCreated)
}
