package accesstest

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/apitest"
	"rallyline/server/internal/backup"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/media/mediatest"
	"rallyline/server/internal/servertest"
	"rallyline/server/internal/simulator"
	"rallyline/server/internal/volleyball"
	"rallyline/server/internal/worker"
)

// TestWriteStoredBackup writes a backup for the migration tests of cmd/rallyline. It is in this package because the
// scenario has a row in every table.
func TestWriteStoredBackup(t *testing.T) {
	name := os.Getenv("STORED_BACKUP_NAME")
	if name == "" {
		t.Skip("STORED_BACKUP_NAME is not set")
	}
	t.Setenv("DATABASE_URL", servertest.StartPostgres(t).URL)
	s := newScenario(t)
	config := simulator.NewConfig(volleyball.Indoor, 47)
	config.RallyLimit, config.IsCondensed = 2, true
	played := simulator.PlayMatch(config)
	analyzed := s.analyzeMatch(t, s.uploadBlankVideo(t, "Analyzed", played.DurationMs), played)
	require.Equal(t, len(played.Rallies), analyzed.RallyCount)
	s.uploadBlankVideo(t, "Waiting", 1000)

	connection := connect(t, s.server.Config.DatabaseURL)
	for _, table := range queryStrings(t, connection, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'") {
		require.NotEmpty(t, queryStrings(t, connection, "SELECT '' FROM "+table), "no fixture creates a row of %s", table)
	}
	source := backup.Deployment{DatabaseURL: s.server.Config.DatabaseURL, MediaDirectory: s.server.Config.MediaDirectory}
	require.NoError(t, backup.Create(t.Context(), source, filepath.Join("../../cmd/rallyline/testdata", name)))
}

func (s *scenario) uploadBlankVideo(t *testing.T, opponent string, durationMs int) (matchID uuid.UUID) {
	source := fmt.Sprintf("color=s=128x72:r=5:d=%dms", durationMs)
	content := mediatest.RunFFmpeg(t, "-f", "lavfi", "-i", source, "-c:v", "libx264", "-f", "mpegts", "-")
	matchID = s.server.CreateMatch(s.team, apitest.JSON{"opponent": opponent}).ID
	sessionID := s.team.Coach.CreateSession(matchID, "upload").ID
	apitest.RequireStatus(t, s.team.Coach.PutChunk(sessionID, apitest.Chunk{IsFileEnd: true, Content: content}), http.StatusOK)
	apitest.RequireStatus(t, s.team.Coach.FinishSession(sessionID, 1), http.StatusOK)
	return matchID
}

// analyzeMatch runs a worker that sees played in any video, until the match is no longer processing.
func (s *scenario) analyzeMatch(t *testing.T, matchID uuid.UUID, played *simulator.Match) (analyzed api.Match) {
	ctx, stopWorker := context.WithCancel(t.Context())
	stopped := make(chan error, 1)
	go func() {
		stopped <- worker.New(s.server.WorkerServices, simulatedObserver{played}, worker.DefaultIntervals, slog.Default()).Run(ctx)
	}()
	servertest.WaitUntil(t, "processing ends", func() bool {
		analyzed = s.team.Coach.GetMatch(matchID)
		return analyzed.Status != api.MatchStatusProcessing
	})
	stopWorker()
	require.NoError(t, <-stopped)
	return analyzed
}

type simulatedObserver struct{ played *simulator.Match }

func (o simulatedObserver) Observe(context.Context, string, int, int, func(float64)) (*observation.Range, error) {
	return o.played.Observe(), nil
}
