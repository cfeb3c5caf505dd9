package share_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
)

const titleWithSpecialCharacters = `Zoë's "best": 100% <b>&amp;</b> {{.}} %s`

func TestPages(t *testing.T) {
	f := newFixture(t, apitest.NewServer(t))
	links := []api.ShareLink{f.shareMatch(), f.shareReel(), f.shareCard()}
	matchLink, reelLink, cardLink := links[0], links[1], links[2]

	t.Run("search engines are told to skip every page", func(t *testing.T) {
		for _, link := range links {
			assert.Equal(t, "noindex", f.Anonymous.Get(link.URL).Header.Get("X-Robots-Tag"))
		}
	})

	t.Run("no page shows the location or the link's creator", func(t *testing.T) {
		for _, link := range links {
			assert.NotRegexp(t, "Lincoln|Morgan|Jamie", f.getPage(link))
		}
	})

	t.Run("a match's page names no player", func(t *testing.T) {
		assert.NotRegexp(t, `Riley|Okafor|#[47]\b`, f.getPage(matchLink))
	})

	t.Run("a match's page lists its rallies by team", func(t *testing.T) {
		assert.Equal(t, 2, strings.Count(f.getPage(matchLink), "Kill · Harbor 17U"))
	})

	t.Run("a reel's page names its athlete", func(t *testing.T) {
		assert.Equal(t, "#7 Riley Okafor · Harbor 17U · 1 clip", f.findInPage(reelLink, `og:description" content="(.*?)"`))
	})

	t.Run("the preview's picture has an absolute URL that needs no account", func(t *testing.T) {
		for _, link := range []api.ShareLink{matchLink, cardLink} {
			imageURL := f.findInPage(link, `og:image" content="(http.*?)"`)
			assert.Equal(t, "image/jpeg", f.Anonymous.Get(imageURL).Header.Get("Content-Type"))
		}
	})

	t.Run("the app's browser URL shows the same page", func(t *testing.T) {
		preview := apitest.Decode[api.SharePreview](t, f.Anonymous.Get("/shares/"+reelLink.Token), http.StatusOK)
		assert.Equal(t, f.getPage(reelLink), string(f.Anonymous.Get(preview.BrowserURL).Body))
	})

	t.Run("a truncated link gets an explanation", func(t *testing.T) {
		assert.Contains(t, string(f.Anonymous.Get(reelLink.URL[:len(reelLink.URL)-10]).Body), "This link is incomplete")
	})

	t.Run("a reel's title appears as typed", func(t *testing.T) {
		f.UpdateColumns("reels", f.reelID, map[string]any{"title": titleWithSpecialCharacters})
		for _, pattern := range []string{`<h1>([^<]*)</h1>`, `og:title" content="(.*?)"`, `<title>([^<]*) · Rallyline`} {
			assert.Equal(t, titleWithSpecialCharacters, f.findInPage(reelLink, pattern))
		}
	})

	t.Run("an opponent's name appears as typed", func(t *testing.T) {
		f.UpdateColumns("matches", f.match.ID, map[string]any{"opponent": titleWithSpecialCharacters})
		assert.Equal(t, "Harbor 17U vs "+titleWithSpecialCharacters, f.findInPage(matchLink, `<h1>([^<]*)</h1>`))
	})
}

func TestMatchPageWithoutVideo(t *testing.T) {
	f := newFixture(t, apitest.NewServer(t))
	matchID := f.CreateMatch(f.Team).ID
	link := f.Coach.CreateShareLink("match", matchID)

	t.Run("shows the time of the scheduled stream", func(t *testing.T) {
		startsAt := f.Clock.Now().Add(48 * time.Hour).UTC()
		f.Coach.Put(apitest.BuildPath("matches", matchID, "schedule"), apitest.JSON{"scheduledAt": startsAt})
		assert.Equal(t, startsAt.Format("2006-01-02T15:04Z"), f.findInPage(link, `datetime="(.*?)"`))
	})

	for status, expected := range map[string]string{
		"uploading": "The video is on its way", "processing": "The video is on its way", "failed": "The video isn’t available",
	} {
		t.Run("explains the status "+status, func(t *testing.T) {
			f.UpdateColumns("matches", matchID, map[string]any{"status": status})
			assert.Contains(t, f.getPage(link), expected)
		})
	}
}

func TestLiveMatchPage(t *testing.T) {
	f := newFixture(t, apitest.NewServer(t))
	startStream := func() (api.Session, api.ShareLink) {
		matchID := f.CreateMatch(f.Team).ID
		return f.Coach.CreateSession(matchID, "live"), f.Coach.CreateShareLink("match", matchID)
	}

	t.Run("an open page learns that the stream has started", func(t *testing.T) {
		link := f.Coach.CreateShareLink("match", f.CreateMatch(f.Team).ID)
		revision := f.findInPage(link, `data-revision="(.*?)"`)
		require.Equal(t, revision, f.getStatus(link, "").Revision)

		f.Coach.CreateSession(link.TargetID, "live")

		assert.NotEqual(t, revision, f.getStatus(link, "").Revision)
	})

	t.Run("plays the live playlist once it has video", func(t *testing.T) {
		session, link := startStream()
		require.Contains(t, f.getPage(link), "The stream is starting")

		f.UpdateColumns("sessions", session.ID, map[string]any{"duration_ms": 10_000})

		assert.Contains(t, string(f.Anonymous.Get(f.findInPage(link, videoSourcePattern)).Body), "#EXTM3U")
	})

	t.Run("a poll carries the scoreboard only when it has changed", func(t *testing.T) {
		session, link := startStream()
		f.Coach.PostScoreEvent(session.MatchID, 1, "point_home")

		assert.Contains(t, *f.getStatus(link, "?afterSeq=0").ScoreboardHTML, "1–0")
		assert.Nil(t, f.getStatus(link, "?afterSeq=1").ScoreboardHTML)
	})

	t.Run("does not name the scorer", func(t *testing.T) {
		session, link := startStream()
		f.Parent.JoinAsScorer(session)
		apitest.RequireStatus(t, f.Parent.PostScoreEvent(session.MatchID, 1, "point_home"), http.StatusCreated)

		assert.NotContains(t, f.getPage(link), "Jamie")
	})
}
