package apitest

import (
	"fmt"
	"io/fs"
	"maps"
	"net/http"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"rallyline/server/internal/httpapi/api"
)

// Chunk is one request to store a chunk.
type Chunk struct {
	Index      int
	FileIndex  int
	IsFileEnd  bool
	CapturedAt time.Time
	Content    []byte
}

// CreateMatch has the coach create an indoor match dated now. Each of fields overrides parts of the request.
func (s *Server) CreateMatch(team Team, fields ...JSON) api.Match {
	s.t.Helper()
	body := JSON{"teamId": team.ID, "opponent": "Eastlake", "date": s.Clock.Now(), "discipline": "indoor"}
	for _, overrides := range fields {
		maps.Copy(body, overrides)
	}
	return Decode[api.Match](s.t, team.Coach.Post("/matches", body), http.StatusCreated)
}

// GetMatch returns a match that the client can see.
func (c *Client) GetMatch(id uuid.UUID) api.Match {
	c.server.t.Helper()
	return Decode[api.Match](c.server.t, c.Get(BuildPath("matches", id)), http.StatusOK)
}

// CreateSession starts a session whose kind is upload, record or live.
func (c *Client) CreateSession(matchID uuid.UUID, kind string) api.Session {
	c.server.t.Helper()
	return Decode[api.Session](c.server.t, c.Post(BuildPath("matches", matchID, "sessions"), JSON{"kind": kind}), http.StatusCreated)
}

// PutChunk sends a chunk.
func (c *Client) PutChunk(sessionID uuid.UUID, chunk Chunk) Response {
	query := fmt.Sprintf("?fileIndex=%d&isFileEnd=%t", chunk.FileIndex, chunk.IsFileEnd)
	if !chunk.CapturedAt.IsZero() {
		query += "&capturedAt=" + chunk.CapturedAt.UTC().Format(time.RFC3339Nano)
	}
	return c.Put(BuildPath("sessions", sessionID, "chunks", chunk.Index)+query, chunk.Content)
}

// FinishSession reports that a session has chunkCount chunks.
func (c *Client) FinishSession(sessionID uuid.UUID, chunkCount int) Response {
	return c.Post(BuildPath("sessions", sessionID, "finish"), JSON{"chunkCount": chunkCount})
}

// UpdateColumns sets columns of one row as a worker would.
func (s *Server) UpdateColumns(table string, id uuid.UUID, columns map[string]any) {
	s.t.Helper()
	require.NoError(s.t, s.WorkerServices.DB.Transact(s.t.Context(), func(tx *gorm.DB) error {
		return tx.Table(table).Where("id = ?", id).Updates(columns).Error
	}))
}

// ListMediaFiles returns the path of every file in the media directory.
func (s *Server) ListMediaFiles() []string {
	var paths []string
	// An entry that a running worker removes during the walk is skipped.
	_ = filepath.WalkDir(s.Config.MediaDirectory, func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		return nil
	})
	return paths
}
