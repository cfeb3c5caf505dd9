package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/database"
	"rallyline/server/internal/httpapi/api"
)

func TestMagicLink(t *testing.T) {
	server := apitest.NewServer(t)
	requestLink := func(email string) apitest.Response {
		return server.Anonymous.Post("/auth/magic", apitest.JSON{"email": email})
	}
	receiveToken := func(t *testing.T, email string) string {
		apitest.RequireStatus(t, requestLink(email), 204)
		return server.Mail.GetLastMessage(email).FindLinkToken()
	}
	verifyToken := func(token string) apitest.Response {
		return server.Anonymous.Post("/auth/magic/verify", apitest.JSON{"token": token})
	}
	signInByLink := func(t *testing.T, email string) *apitest.Client {
		return server.NewClient(apitest.Decode[api.Authentication](t, verifyToken(receiveToken(t, email)), 200))
	}
	newPassword := apitest.JSON{"newPassword": "battery staple"}

	t.Run("signs in to the address's account", func(t *testing.T) {
		user := server.SignUp("Morgan")
		assert.Equal(t, user.UserID, signInByLink(t, user.Email).UserID)
	})

	t.Run("creates an account for a new address", func(t *testing.T) {
		user := apitest.Decode[api.User](t, signInByLink(t, "priya.nair@example.com").Get("/me"), 200)
		assert.Equal(t, "Priya Nair", user.DisplayName)
		assert.False(t, user.HasPassword)
	})

	t.Run("works once", func(t *testing.T) {
		token := receiveToken(t, "once@example.com")
		apitest.RequireStatus(t, verifyToken(token), 200)
		apitest.RequireError(t, verifyToken(token), 401, "link_expired")
	})

	t.Run("expires after 30 minutes", func(t *testing.T) {
		token := receiveToken(t, "late@example.com")
		server.Clock.Advance(30 * time.Minute)
		apitest.RequireError(t, verifyToken(token), 401, "link_expired")
	})

	t.Run("is not consumed by a mail scanner's GET", func(t *testing.T) {
		token := receiveToken(t, "scanned@example.com")
		apitest.RequireStatus(t, server.Anonymous.Get(server.Mail.GetLastMessage("scanned@example.com").FindURL()), 200)
		apitest.RequireStatus(t, verifyToken(token), 200)
	})

	t.Run("is stored only as a hash", func(t *testing.T) {
		token := receiveToken(t, "hashed@example.com")
		rows, err := database.QueryWithoutUser[string](t.Context(), server.WorkerServices.DB, "SELECT json_agg(magic_links) FROM magic_links")
		require.NoError(t, err)
		assert.Contains(t, rows, "hashed@example.com")
		assert.NotContains(t, rows, token)
	})

	t.Run("ends the tokens and password made before the address was proved", func(t *testing.T) {
		stranger := server.SignUp("Morgan")
		signInByLink(t, stranger.Email)
		apitest.RequireStatus(t, stranger.Get("/me"), 401)
		apitest.RequireStatus(t, logIn(server, stranger.Email, apitest.Password), 401)
	})

	t.Run("keeps the tokens and password made after the address was proved", func(t *testing.T) {
		user := signInByLink(t, "proved@example.com")
		apitest.RequireStatus(t, user.Put("/me/password", newPassword), 204)
		signInByLink(t, user.Email)
		apitest.RequireStatus(t, user.Get("/me"), 200)
		apitest.RequireStatus(t, logIn(server, user.Email, "battery staple"), 200)
	})

	t.Run("replaces a forgotten password for one hour", func(t *testing.T) {
		apitest.RequireStatus(t, signInByLink(t, "forgot@example.com").Put("/me/password", newPassword), 204)
		user := signInByLink(t, "forgot@example.com")
		apitest.RequireStatus(t, user.Put("/me/password", newPassword), 204)
		server.Clock.Advance(time.Hour)
		apitest.RequireError(t, user.Put("/me/password", newPassword), 400, "wrong_password")
	})

	t.Run("limits the mail to one address", func(t *testing.T) {
		for range 6 {
			receiveToken(t, "busy@example.com")
		}
		apitest.RequireError(t, requestLink("Busy@example.com"), 429, "rate_limited")
	})

	t.Run("reports a mail server's refusal", func(t *testing.T) {
		server.Mail.SetRefusalCode(451)
		defer server.Mail.SetRefusalCode(0)
		apitest.RequireError(t, requestLink("refused@example.com"), 503, "mail_unavailable")
	})
}
