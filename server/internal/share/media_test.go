package share_test

import (
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/share"
)

const videoSourcePattern = `<video src="(.*?)"`

func TestMedia(t *testing.T) {
	f := newFixture(t, apitest.NewServer(t))

	t.Run("a page's video needs no account", func(t *testing.T) {
		for expected, link := range map[string]api.ShareLink{"match video": f.shareMatch(), "reel video": f.shareReel()} {
			assert.Equal(t, expected, string(f.Anonymous.Get(f.findInPage(link, videoSourcePattern)).Body))
		}
	})

	t.Run("a byte range is served", func(t *testing.T) {
		request := f.Anonymous.NewRequest(http.MethodGet, share.GetMediaPath(f.shareMatch().Token, f.matchVideoName), nil)
		request.Header.Set("Range", "bytes=6-")
		assert.Equal(t, "video", string(f.Anonymous.Do(request).Body))
	})

	t.Run("no cache may keep a video", func(t *testing.T) {
		assert.Equal(t, "no-store", f.getMedia(f.shareReel(), f.reelVideoName).Header.Get("Cache-Control"))
	})

	t.Run("a reel's or a card's link does not open the match's video", func(t *testing.T) {
		body := apitest.JSON{"targetType": "stat", "targetId": f.AthleteID, "matchId": f.match.ID}
		cardLink := apitest.Decode[api.ShareLink](t, f.Coach.Post("/share-links", body), http.StatusCreated)
		for _, link := range []api.ShareLink{f.shareReel(), cardLink} {
			apitest.RequireStatus(t, f.getMedia(link, f.matchVideoName), http.StatusNotFound)
			apitest.RequireStatus(t, f.getMedia(link, "live.m3u8"), http.StatusNotFound)
		}
	})

	t.Run("a match's link does not open another match's video", func(t *testing.T) {
		link := f.Coach.CreateShareLink("match", f.CreateMatch(f.Team).ID)
		apitest.RequireStatus(t, f.getMedia(link, f.matchVideoName), http.StatusNotFound)
	})

	t.Run("a link's token is no session token", func(t *testing.T) {
		visitor := f.NewClient(api.Authentication{Token: f.shareMatch().Token})
		apitest.RequireStatus(t, visitor.Get(apitest.BuildPath("matches", f.match.ID)), http.StatusUnauthorized)
	})
}

func TestReelVideoIsWithdrawnWithItsMatch(t *testing.T) {
	f := newFixture(t, apitest.NewServer(t))
	link := f.shareReel()

	f.Coach.Delete(apitest.BuildPath("matches", f.match.ID))

	apitest.RequireStatus(t, f.getMedia(link, f.reelVideoName), http.StatusNotFound)
	assert.Contains(t, f.getPage(link), "This reel has no video right now")
}

func TestRevokingCutsDownloadInProgress(t *testing.T) {
	f := newFixture(t, apitest.NewServer(t))
	// The video must exceed the socket buffers, so that the server is still sending it.
	f.writeMatchVideo(make([]byte, 64<<20))
	link := f.shareMatch()
	response, err := http.DefaultClient.Do(f.Anonymous.NewRequest(http.MethodGet, share.GetMediaPath(link.Token, f.matchVideoName), nil))
	require.NoError(t, err)
	defer response.Body.Close()

	f.revokeLink(link)

	_, err = io.Copy(io.Discard, response.Body)
	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

func TestLongDownloadCompletesWhileLinkWorks(t *testing.T) {
	const expectedByteCount = 5 << 20
	f := newFixture(t, apitest.NewServer(t))
	f.writeMatchVideo(make([]byte, expectedByteCount))

	actualByteCount := len(f.getMedia(f.shareMatch(), f.matchVideoName).Body)

	assert.Equal(t, expectedByteCount, actualByteCount)
}
