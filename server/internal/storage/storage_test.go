package storage_test

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/storage"
)

func TestAssetNameCannotLeaveItsDirectory(t *testing.T) {
	store, matchID := mustOpenStore(t), uuid.New()

	assert.Equal(t, store.GetAssetPath(matchID, "video.mp4"), store.GetAssetPath(matchID, "../../video.mp4"))
}

func TestTemporaryDirectoryIsStaleOnlyWhenItsFilesAre(t *testing.T) {
	store, now := mustOpenStore(t), time.Now()
	creationTime := now.Add(-2 * time.Hour)
	mustCreateDirectory := func(lastWriteTime time.Time) string {
		directory, err := store.CreateTemporaryDirectory()
		require.NoError(t, err)
		path := filepath.Join(directory, "video.mp4")
		require.NoError(t, os.WriteFile(path, nil, 0o600))
		require.NoError(t, os.Chtimes(path, lastWriteTime, lastWriteTime))
		require.NoError(t, os.Chtimes(directory, creationTime, creationTime))
		return directory
	}
	stale, active := mustCreateDirectory(creationTime), mustCreateDirectory(now)

	require.NoError(t, store.RemoveStaleTemporaryDirectories(now.Add(-time.Hour)))

	assert.NoDirExists(t, stale)
	assert.DirExists(t, active)
}

func mustOpenStore(t *testing.T) *storage.Store {
	store, err := storage.Open(t.TempDir())
	require.NoError(t, err)
	return store
}
