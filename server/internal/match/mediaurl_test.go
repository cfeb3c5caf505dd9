package match_test

import (
	"encoding/base64"
	"net/http"
	"os"
	"path"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/storage"
)

const videoContent = "0123456789"

// mustStoreVideo creates a match with a video, and returns the URL at which the team's parent gets it.
func mustStoreVideo(t *testing.T, server *apitest.Server, team apitest.Team) (matchID uuid.UUID, videoURL string) {
	matchID, videoID := server.CreateMatch(team).ID, uuid.New()
	temporaryPath := filepath.Join(t.TempDir(), "video")
	require.NoError(t, os.WriteFile(temporaryPath, []byte(videoContent), 0o600))
	require.NoError(t, storage.Publish(temporaryPath, server.Services.Storage.GetAssetPath(matchID, storage.GetVideoName(videoID))))
	server.UpdateColumns("matches", matchID, map[string]any{"video_asset_id": videoID})
	return matchID, *team.Parent.GetMatch(matchID).VideoURL
}

func TestMediaURLServesByteRanges(t *testing.T) {
	server, team := mustCreateTeam(t)
	_, videoURL := mustStoreVideo(t, server, team)

	for byteRange, expected := range map[string]struct {
		status             int
		contentRange, body string
	}{
		"":           {http.StatusOK, "", videoContent},
		"bytes=0-1":  {http.StatusPartialContent, "bytes 0-1/10", "01"},
		"bytes=7-":   {http.StatusPartialContent, "bytes 7-9/10", "789"},
		"bytes=-2":   {http.StatusPartialContent, "bytes 8-9/10", "89"},
		"bytes=8-99": {http.StatusPartialContent, "bytes 8-9/10", "89"},
		"bytes=10-":  {http.StatusRequestedRangeNotSatisfiable, "bytes */10", ""},
	} {
		t.Run("Range: "+byteRange, func(t *testing.T) {
			request := server.Anonymous.NewRequest(http.MethodGet, videoURL, nil)
			if byteRange != "" {
				request.Header.Set("Range", byteRange)
			}

			response := server.Anonymous.Do(request)

			assert.Equal(t, expected.status, response.StatusCode)
			assert.Equal(t, expected.contentRange, response.Header.Get("Content-Range"))
			assert.Equal(t, expected.body, string(response.Body))
		})
	}
}

func TestMediaURLIsStableBetweenPolls(t *testing.T) {
	server, team := mustCreateTeam(t)
	matchID, expected := mustStoreVideo(t, server, team)

	server.Clock.Advance(23 * time.Hour)

	assert.Equal(t, expected, *team.Parent.GetMatch(matchID).VideoURL)
}

func TestMediaURLExpiresADayAfterItIsLastIssued(t *testing.T) {
	server, team := mustCreateTeam(t)
	_, videoURL := mustStoreVideo(t, server, team)

	server.Clock.Advance(47 * time.Hour)
	apitest.RequireStatus(t, server.Anonymous.Get(videoURL), http.StatusOK)
	server.Clock.Advance(2 * time.Hour)
	apitest.RequireStatus(t, server.Anonymous.Get(videoURL), http.StatusForbidden)
}

func TestMediaURLStopsWhenTheMemberIsRemoved(t *testing.T) {
	server, team := mustCreateTeam(t)
	_, videoURL := mustStoreVideo(t, server, team)

	team.Coach.Delete(apitest.BuildPath("teams", team.ID, "members", team.Parent.UserID))

	apitest.RequireStatus(t, server.Anonymous.Get(videoURL), http.StatusNotFound)
}

func TestMediaTokenWithAnotherUserIsRejected(t *testing.T) {
	server, team := mustCreateTeam(t)
	_, videoURL := mustStoreVideo(t, server, team)
	token := path.Base(path.Dir(videoURL))
	decoded, err := base64.RawURLEncoding.DecodeString(token)
	require.NoError(t, err)
	copy(decoded, team.Coach.UserID[:])

	response := server.Anonymous.Get(strings.Replace(videoURL, token, base64.RawURLEncoding.EncodeToString(decoded), 1))

	apitest.RequireStatus(t, response, http.StatusForbidden)
}

func TestMediaTokenOpensNoOtherMatch(t *testing.T) {
	server, team := mustCreateTeam(t)
	_, videoURL := mustStoreVideo(t, server, team)
	_, otherURL := mustStoreVideo(t, server, team)

	response := server.Anonymous.Get(strings.Replace(videoURL, path.Base(videoURL), path.Base(otherURL), 1))

	apitest.RequireStatus(t, response, http.StatusNotFound)
}
