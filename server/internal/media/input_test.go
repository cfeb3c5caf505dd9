package media_test

import (
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/media"
)

func TestPlaylistSavedAsVideoOpensNoAddress(t *testing.T) {
	t.Parallel()
	server := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { t.Error("ffmpeg sent a request") }))
	defer server.Close()
	path := filepath.Join(t.TempDir(), "playlist.mp4")
	playlist := "#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n" + server.URL + "/clip.ts\n#EXT-X-ENDLIST\n"
	require.NoError(t, os.WriteFile(path, []byte(playlist), 0o600))

	_, _, err := writePlayableCopy(t, path)

	assert.ErrorIs(t, err, media.ErrUnreadable)
}
