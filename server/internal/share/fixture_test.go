package share_test

import (
	"html"
	"net/http"
	"os"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/share"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/storage"
)

const (
	kill        = "away#4 serve; home#7 attack point"
	attackError = "away#4 serve; home#7 attack error"
)

// fixture is a team with one match, in which its athlete has two kills and an error, and a reel of the first kill.
type fixture struct {
	*apitest.Server
	apitest.Team
	t      *testing.T
	match  *stats.Match
	reelID uuid.UUID
	// The videos hold the text "match video" and "reel video".
	matchVideoName, reelVideoName string
}

func newFixture(t *testing.T, server *apitest.Server) *fixture {
	f := &fixture{Server: server, Team: server.CreateTeam(), t: t}
	matchAssetID, reelAssetID := uuid.New(), uuid.New()
	f.matchVideoName, f.reelVideoName = storage.GetVideoName(matchAssetID), storage.GetVideoName(reelAssetID)

	f.match = server.CreateScriptedMatch(f.Team, kill, kill, attackError)
	server.UpdateColumns("matches", f.match.ID, map[string]any{"video_asset_id": matchAssetID, "location": "Lincoln Middle School"})
	f.writeMatchVideo([]byte("match video"))

	f.reelID = f.Player.CreateReel(apitest.ListLastActionIDs(f.match)[0]).ID
	server.UpdateColumns("reels", f.reelID, map[string]any{"status": "ready", "asset_id": reelAssetID})
	f.writeFile(server.Services.Storage.GetReelAssetPath(f.reelID, f.reelVideoName), []byte("reel video"))
	return f
}

func (f *fixture) writeMatchVideo(content []byte) {
	f.writeFile(f.Services.Storage.GetAssetPath(f.match.ID, f.matchVideoName), content)
}

func (f *fixture) writeFile(path string, content []byte) {
	require.NoError(f.t, os.MkdirAll(filepath.Dir(path), 0o700))
	require.NoError(f.t, os.WriteFile(path, content, 0o600))
}

func (f *fixture) shareMatch() api.ShareLink { return f.Coach.CreateShareLink("match", f.match.ID) }
func (f *fixture) shareReel() api.ShareLink  { return f.Parent.CreateShareLink("reel", f.reelID) }
func (f *fixture) shareCard() api.ShareLink  { return f.Parent.CreateShareLink("stat", f.AthleteID) }

func (f *fixture) revokeLink(link api.ShareLink) {
	apitest.RequireStatus(f.t, f.Coach.Delete(apitest.BuildPath("share-links", link.ID)), http.StatusNoContent)
}

// getPage returns the HTML that a visitor with no account gets.
func (f *fixture) getPage(link api.ShareLink) string {
	response := f.Anonymous.Get(link.URL)
	apitest.RequireStatus(f.t, response, http.StatusOK)
	return string(response.Body)
}

// findInPage returns the text of the first group of pattern.
func (f *fixture) findInPage(link api.ShareLink, pattern string) string {
	groups := regexp.MustCompile(pattern).FindStringSubmatch(f.getPage(link))
	require.NotNil(f.t, groups, "the page has no match for %s", pattern)
	return html.UnescapeString(groups[1])
}

func (f *fixture) getMedia(link api.ShareLink, name string) apitest.Response {
	return f.Anonymous.Get(share.GetMediaPath(link.Token, name))
}

func (f *fixture) getStatus(link api.ShareLink, query string) api.ShareStatus {
	return apitest.Decode[api.ShareStatus](f.t, f.Anonymous.Get("/shares/"+link.Token+"/status"+query), http.StatusOK)
}

// assertUnavailable checks every public route of link.
func (f *fixture) assertUnavailable(link api.ShareLink) {
	f.t.Helper()
	page := f.Anonymous.Get(link.URL)
	assert.Equal(f.t, http.StatusNotFound, page.StatusCode)
	assert.Contains(f.t, string(page.Body), "This link no longer works")
	for _, path := range []string{"/shares/" + link.Token, "/shares/" + link.Token + "/status", share.GetMediaPath(link.Token, f.matchVideoName)} {
		apitest.RequireError(f.t, f.Anonymous.Get(path), http.StatusNotFound, "link_unavailable")
	}
}
