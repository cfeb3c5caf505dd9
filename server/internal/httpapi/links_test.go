package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/config"
	"rallyline/server/internal/secret"
)

func TestLinkPages(t *testing.T) {
	server := apitest.NewServer(t, func(settings *config.Config) {
		settings.App = config.App{AppleID: "ABCDE12345.app.rallyline", AndroidPackage: "app.rallyline", AndroidFingerprints: []string{"AA:BB"}}
	})
	token := secret.GenerateToken()

	t.Run("each page opens the same path in the app", func(t *testing.T) {
		for _, path := range []string{"sign-in/" + token, "join/K7QM4XPD", "club-invite/" + token, "team/" + uuid.NewString(), "scorer/" + token} {
			response := server.Anonymous.Get("/" + path)
			apitest.RequireStatus(t, response, 200)
			assert.Contains(t, string(response.Body), `href="rallyline://`+path+`"`)
		}
	})

	t.Run("a page keeps its token from search engines and other sites", func(t *testing.T) {
		header := server.Anonymous.Get("/sign-in/" + token).Header
		assert.Equal(t, "noindex", header.Get("X-Robots-Tag"))
		assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
	})

	t.Run("a truncated link gets an explanation", func(t *testing.T) {
		response := server.Anonymous.Get("/join/K7Q")
		apitest.RequireStatus(t, response, 404)
		assert.Contains(t, string(response.Body), "This link is incomplete")
	})

	t.Run("assets are served with their type", func(t *testing.T) {
		assert.Equal(t, "image/svg+xml", server.Anonymous.Get("/assets/logo.svg").Header.Get("Content-Type"))
	})

	t.Run("the Apple association names the app and the link paths", func(t *testing.T) {
		body := string(server.Anonymous.Get("/.well-known/apple-app-site-association").Body)
		assert.Contains(t, body, `"appIDs":["ABCDE12345.app.rallyline"]`)
		assert.Contains(t, body, `{"/":"/team/*"}`)
	})

	t.Run("the Android association names the package and its certificate", func(t *testing.T) {
		assert.JSONEq(t, `[{
			"relation": ["delegate_permission/common.handle_all_urls"],
			"target": {"namespace": "android_app", "package_name": "app.rallyline", "sha256_cert_fingerprints": ["AA:BB"]}
		}]`, string(server.Anonymous.Get("/.well-known/assetlinks.json").Body))
	})
}
