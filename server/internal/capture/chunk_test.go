package capture_test

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/capture"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/media"
)

func TestAcknowledgedChunkIsOnDisk(t *testing.T) {
	f := mustStartSession(t, "upload")
	content := strings.Repeat("rallyline", 1<<20)

	receipt := apitest.Decode[api.ChunkReceipt](t, f.putChunk(3, content), http.StatusOK)

	assert.Equal(t, api.ChunkReceipt{Index: 3, ByteCount: int64(len(content))}, receipt)
	stored, err := os.ReadFile(f.Services.Storage.GetChunkPath(f.session.MatchID, f.session.ID, 3))
	require.NoError(t, err)
	assert.True(t, content == string(stored), "stored bytes differ")
}

func TestChunkCountStopsAtTheFirstMissingChunk(t *testing.T) {
	f := mustStartSession(t, "upload")

	f.mustPutChunks(1, 0, 3)

	assert.Equal(t, 2, f.getSession().ChunkCount)
}

func TestChunkRepeatedConcurrentlyCountsOnce(t *testing.T) {
	f := mustStartSession(t, "live")

	var group sync.WaitGroup
	for range 6 {
		group.Go(func() { assert.Equal(t, http.StatusOK, f.putChunk(0, "video").StatusCode) })
	}
	group.Wait()

	assert.EqualValues(t, len("video"), f.getSession().ByteCount)
}

func TestDifferentBytesDoNotReplaceAChunk(t *testing.T) {
	f := mustStartSession(t, "live")
	f.putChunk(0, "first")

	apitest.RequireError(t, f.putChunk(0, "other"), http.StatusConflict, "chunk_conflict")
}

func TestConnectionDroppedInMidChunkStoresNothing(t *testing.T) {
	f := mustStartSession(t, "upload")
	connection, err := net.Dial("tcp", strings.TrimPrefix(f.URL, "http://"))
	require.NoError(t, err)
	defer connection.Close()

	fmt.Fprintf(connection, "PUT %s/chunks/0 HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer %s\r\nContent-Length: 200000\r\n\r\n%s",
		f.path, f.team.Coach.Token, strings.Repeat("x", 100000))
	require.NoError(t, connection.(*net.TCPConn).CloseWrite())

	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusServiceUnavailable, response.StatusCode)
	assert.Zero(t, f.getSession().ChunkCount)
	assert.Empty(t, f.ListMediaFiles())
}

func TestChunkOverALimitIsRefused(t *testing.T) {
	for code, columns := range map[string]map[string]any{
		"video_too_large": {"byte_count": capture.MaxVideoByteCount - 4},
		"video_too_long":  {"duration_ms": media.MaxDuration.Milliseconds() + 1},
	} {
		t.Run(code, func(t *testing.T) {
			f := mustStartSession(t, "record")
			f.UpdateColumns("sessions", f.session.ID, columns)

			apitest.RequireError(t, f.putChunk(0, "video"), http.StatusRequestEntityTooLarge, code)
		})
	}
}

func TestChunkOverTheTeamsStorageIsRefused(t *testing.T) {
	f := mustStartSession(t, "record")
	other := f.team.Coach.CreateSession(f.CreateMatch(f.team).ID, "upload")
	f.UpdateColumns("sessions", other.ID, map[string]any{"byte_count": capture.MaxTeamByteCount})

	apitest.RequireError(t, f.putChunk(0, "video"), http.StatusRequestEntityTooLarge, "team_storage_full")
}

func TestGroupChunks(t *testing.T) {
	chunks := []capture.Chunk{
		{Index: 0, FileIndex: 0}, {Index: 1, FileIndex: 0, IsFileEnd: true},
		{Index: 2, FileIndex: 1}, {Index: 4, FileIndex: 1, IsFileEnd: true},
		{Index: 5, FileIndex: 2}, {Index: 6, FileIndex: 3},
	}

	t.Run("an open session yields the complete files before a hole", func(t *testing.T) {
		assert.Equal(t, []capture.SourceFile{{FirstChunkIndex: 0, ChunkCount: 2}}, capture.GroupChunks(chunks, false))
	})

	t.Run("a closed session yields every chunk and joins none across a hole", func(t *testing.T) {
		expected := []capture.SourceFile{
			{FirstChunkIndex: 0, ChunkCount: 2}, {FirstChunkIndex: 2, ChunkCount: 1}, {FirstChunkIndex: 4, ChunkCount: 1},
			{FirstChunkIndex: 5, ChunkCount: 1}, {FirstChunkIndex: 6, ChunkCount: 1},
		}
		assert.Equal(t, expected, capture.GroupChunks(chunks, true))
	})
}
