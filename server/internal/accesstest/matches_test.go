package accesstest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/capture"
)

func init() {
	registerFixture("matches", func(_ *testing.T, s *scenario) uuid.UUID {
		return s.server.CreateScriptedMatch(s.team, "home#7 serve point").ID
	})
	registerFixture("sessions", func(t *testing.T, s *scenario) uuid.UUID {
		session := s.team.Coach.CreateSession(s.server.CreateMatch(s.team).ID, "record")
		apitest.RequireStatus(t, s.team.Coach.PutChunk(session.ID, apitest.Chunk{Content: []byte("video")}), 200)
		file := capture.CameraFile{ID: uuid.New(), TeamID: s.team.ID, SessionID: session.ID}
		require.NoError(t, s.server.WorkerServices.DB.Transact(t.Context(), func(tx *gorm.DB) error { return tx.Create(&file).Error }))
		return session.ID
	})

	registerRule(rule{table: "matches", selectors: members, inserters: filmers, updaters: staff, deleters: staff})
	registerRule(rule{table: "sessions", condition: "id = @sessions", selectors: members, inserters: filmers, updaters: staff, deleters: staff})
	registerRule(rule{table: "chunks", selectors: members, inserters: filmers})
	registerRule(rule{table: "camera_files", selectors: members})
	registerRule(rule{table: "jobs", condition: "true"})
}
