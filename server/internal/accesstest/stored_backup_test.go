package accesstest

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"strings"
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
	analyzedID := s.uploadBlankVideo(t, "Analyzed", "libx264", played.DurationMs)
	s.uploadBlankVideo(t, "Transcoding", "mpeg4", 80_000)
	connection := connect(t, s.server.Config.DatabaseURL)
	s.runWorkerUntil(t, simulatedObserver{analyzedID, played}, func() bool {
		return s.team.Coach.GetMatch(analyzedID).Status == api.MatchStatusReady &&
			len(queryStrings(t, connection, "SELECT '' FROM upload_parts WHERE state = 'transcoded'")) > 0
	})
	require.Equal(t, len(played.Rallies), s.team.Coach.GetMatch(analyzedID).RallyCount)
	s.uploadBlankVideo(t, "Waiting", "libx264", 1000)

	for _, table := range queryStrings(t, connection, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'") {
		require.NotEmpty(t, queryStrings(t, connection, "SELECT '' FROM "+table), "no fixture creates a row of %s", table)
	}
	source := backup.Deployment{DatabaseURL: s.server.Config.DatabaseURL, MediaDirectory: s.server.Config.MediaDirectory}
	require.NoError(t, backup.Create(t.Context(), source, filepath.Join("../../cmd/rallyline/testdata", name)))
}

func (s *scenario) uploadBlankVideo(t *testing.T, opponent, encoder string, durationMs int) (matchID uuid.UUID) {
	source := fmt.Sprintf("color=s=64x36:r=2:d=%dms", durationMs)
	content := mediatest.RunFFmpeg(t, "-f", "lavfi", "-i", source, "-c:v", encoder, "-f", "mp4", "-movflags", "frag_keyframe", "-")
	matchID = s.server.CreateMatch(s.team, apitest.JSON{"opponent": opponent}).ID
	sessionID := s.team.Coach.CreateSession(matchID, "upload").ID
	apitest.RequireStatus(t, s.team.Coach.PutChunk(sessionID, apitest.Chunk{IsFileEnd: true, Content: content}), http.StatusOK)
	apitest.RequireStatus(t, s.team.Coach.FinishSession(sessionID, 1), http.StatusOK)
	return matchID
}

func (s *scenario) runWorkerUntil(t *testing.T, observer simulatedObserver, isDone func() bool) {
	ctx, stopWorker := context.WithCancel(t.Context())
	stopped := make(chan error, 1)
	go func() {
		stopped <- worker.New(s.server.WorkerServices, observer, worker.DefaultIntervals, slog.Default()).Run(ctx)
	}()
	servertest.WaitUntil(t, "the worker is done", isDone)
	stopWorker()
	require.NoError(t, <-stopped)
}

// simulatedObserver sees played in the video of one match, and never finishes another video.
type simulatedObserver struct {
	matchID uuid.UUID
	played  *simulator.Match
}

func (o simulatedObserver) Observe(ctx context.Context, path string, _, _ int, _ func(float64)) (*observation.Range, error) {
	if strings.Contains(path, o.matchID.String()) {
		return o.played.Observe(), nil
	}
	<-ctx.Done()
	return nil, ctx.Err()
}
