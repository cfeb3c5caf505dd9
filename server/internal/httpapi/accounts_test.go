package httpapi_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rallyline/server/internal/account"
	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
)

func logIn(server *apitest.Server, email, password string) apitest.Response {
	return server.Anonymous.Post("/auth/login", apitest.JSON{"email": email, "password": password})
}

func logInOnSecondPhone(t *testing.T, server *apitest.Server, user *apitest.Client) *apitest.Client {
	return server.NewClient(apitest.Decode[api.Authentication](t, logIn(server, user.Email, apitest.Password), 200))
}

func TestSignUp(t *testing.T) {
	server := apitest.NewServer(t)
	signUp := func(email, password string) apitest.Response {
		return server.Anonymous.Post("/auth/signup", apitest.JSON{"email": email, "password": password, "displayName": "Morgan"})
	}

	t.Run("rejects an address that differs only in case and spaces", func(t *testing.T) {
		apitest.RequireStatus(t, signUp("morgan@example.com", apitest.Password), 201)
		apitest.RequireError(t, signUp(" Morgan@Example.COM ", apitest.Password), 409, "email_taken")
	})

	t.Run("keeps the spaces of a password", func(t *testing.T) {
		apitest.RequireStatus(t, signUp("dani@example.com", " side out "), 201)
		apitest.RequireStatus(t, logIn(server, "dani@example.com", "side out"), 401)
		apitest.RequireStatus(t, logIn(server, "dani@example.com", " side out "), 200)
	})

	t.Run("rejects a password of more bytes than bcrypt reads", func(t *testing.T) {
		failure := apitest.RequireError(t, signUp("noa@example.com", strings.Repeat("ł", 40)), 400, "invalid_request")
		assert.Contains(t, *failure.FieldErrors, "password")
	})
}

func TestLogIn(t *testing.T) {
	server := apitest.NewServer(t)

	t.Run("ignores the address's case and spaces", func(t *testing.T) {
		user := server.SignUp("Morgan")
		response := logIn(server, strings.ToUpper(user.Email)+" ", apitest.Password)
		assert.Equal(t, user.UserID, apitest.Decode[api.Authentication](t, response, 200).User.ID)
	})

	t.Run("answers a wrong password like an unknown address", func(t *testing.T) {
		expected := apitest.RequireError(t, logIn(server, "nobody@example.com", "wrong"), 401, "invalid_credentials")
		assert.Equal(t, expected, apitest.Decode[api.Error](t, logIn(server, server.SignUp("Morgan").Email, "wrong"), 401))
	})

	t.Run("limits consecutive failures on one account", func(t *testing.T) {
		user := server.SignUp("Morgan")
		for range 10 {
			apitest.RequireStatus(t, logIn(server, user.Email, "wrong"), 401)
		}
		apitest.RequireError(t, logIn(server, user.Email, apitest.Password), 429, "rate_limited")
	})

	t.Run("does not limit successes", func(t *testing.T) {
		user := server.SignUp("Morgan")
		for range 11 {
			apitest.RequireStatus(t, logIn(server, user.Email, apitest.Password), 200)
		}
	})
}

func TestTokens(t *testing.T) {
	server := apitest.NewServer(t)

	t.Run("logging out revokes only that token", func(t *testing.T) {
		user := server.SignUp("Morgan")
		secondPhone := logInOnSecondPhone(t, server, user)
		apitest.RequireStatus(t, user.Post("/auth/logout", nil), 204)
		apitest.RequireStatus(t, user.Get("/me"), 401)
		apitest.RequireStatus(t, secondPhone.Get("/me"), 200)
	})

	t.Run("logging out others keeps only that token", func(t *testing.T) {
		user := server.SignUp("Morgan")
		secondPhone := logInOnSecondPhone(t, server, user)
		apitest.RequireStatus(t, user.Post("/auth/logout-others", nil), 204)
		apitest.RequireStatus(t, user.Get("/me"), 200)
		apitest.RequireStatus(t, secondPhone.Get("/me"), 401)
	})

	t.Run("a token with a wrong signature is refused", func(t *testing.T) {
		user := server.SignUp("Morgan")
		user.Token = user.Token[:strings.LastIndex(user.Token, ".")+1] + strings.Repeat("A", 43)
		apitest.RequireError(t, user.Get("/me"), 401, "unauthenticated")
	})

	t.Run("a token expires after 180 days", func(t *testing.T) {
		user := server.SignUp("Morgan")
		server.Clock.Advance(181 * 24 * time.Hour)
		apitest.RequireError(t, user.Get("/me"), 401, "unauthenticated")
	})
}

func TestUpdateAccount(t *testing.T) {
	server := apitest.NewServer(t)
	passwordChange := apitest.JSON{"currentPassword": apitest.Password, "newPassword": "battery staple"}

	t.Run("changes the profile", func(t *testing.T) {
		user := server.SignUp("Morgan")
		expected := apitest.Decode[api.User](t, user.Get("/me"), 200)
		expected.DisplayName, expected.TimeZone, expected.IsStreamMailEnabled = "Mo", "Europe/Warsaw", false
		body := apitest.JSON{"displayName": "Mo", "timeZone": "Europe/Warsaw", "isStreamMailEnabled": false}
		assert.Equal(t, expected, apitest.Decode[api.User](t, user.Patch("/me", body), 200))
	})

	t.Run("rejects an unknown time zone", func(t *testing.T) {
		apitest.RequireError(t, server.SignUp("Morgan").Patch("/me", apitest.JSON{"timeZone": "Mars/Olympus"}), 400, "invalid_request")
	})

	t.Run("replaces the password", func(t *testing.T) {
		user := server.SignUp("Morgan")
		apitest.RequireStatus(t, user.Put("/me/password", passwordChange), 204)
		apitest.RequireStatus(t, logIn(server, user.Email, apitest.Password), 401)
		apitest.RequireStatus(t, logIn(server, user.Email, "battery staple"), 200)
	})

	t.Run("a new password signs out the other phones", func(t *testing.T) {
		user := server.SignUp("Morgan")
		secondPhone := logInOnSecondPhone(t, server, user)
		apitest.RequireStatus(t, user.Put("/me/password", passwordChange), 204)
		apitest.RequireStatus(t, secondPhone.Get("/me"), 401)
		apitest.RequireStatus(t, user.Get("/me"), 200)
	})

	t.Run("a new password needs the current one", func(t *testing.T) {
		response := server.SignUp("Morgan").Put("/me/password", apitest.JSON{"newPassword": "battery staple"})
		apitest.RequireError(t, response, 400, "wrong_password")
	})
}

func TestExportAccount(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()

	t.Run("holds the user's own rows", func(t *testing.T) {
		export := apitest.Decode[account.Export](t, team.Parent.Get("/me/export"), 200)
		assert.Equal(t, team.Parent.Email, export["users"][0]["email"])
		assert.Equal(t, "parent", export["memberships"][0]["role"])
		assert.Equal(t, "Riley Okafor", export["players"][0]["name"])
	})

	t.Run("holds no password hash", func(t *testing.T) {
		assert.NotContains(t, string(team.Parent.Get("/me/export").Body), "$2a$")
	})

	t.Run("holds no token of a share link", func(t *testing.T) {
		link := team.Parent.CreateShareLink("stat", team.AthleteID)
		assert.NotContains(t, string(team.Parent.Get("/me/export").Body), link.Token)
	})

	t.Run("holds nothing about a coach's members", func(t *testing.T) {
		assert.NotContains(t, string(team.Coach.Get("/me/export").Body), team.Parent.UserID.String())
	})
}

func TestDeleteAccount(t *testing.T) {
	server := apitest.NewServer(t)

	t.Run("ends the user's tokens and password", func(t *testing.T) {
		parent := server.CreateTeam().Parent
		apitest.RequireStatus(t, parent.Delete("/me"), 204)
		apitest.RequireStatus(t, parent.Get("/me"), 401)
		apitest.RequireStatus(t, logIn(server, parent.Email, apitest.Password), 401)
	})

	t.Run("refuses a team's only coach, naming the team", func(t *testing.T) {
		failure := apitest.RequireError(t, server.CreateTeam().Coach.Delete("/me"), 409, "last_coach")
		assert.Contains(t, failure.Message, "Harbor 17U")
	})

	t.Run("leaves the team to its other coach", func(t *testing.T) {
		team := server.CreateTeam()
		server.UpdateMember(team, team.Parent, apitest.JSON{"role": "coach"})
		apitest.RequireStatus(t, team.Coach.Delete("/me"), 204)
		assert.Equal(t, 1, getTeam(t, team.Parent, team.ID).PlayerCount)
	})

	t.Run("deletes a team that has nobody else in it", func(t *testing.T) {
		coach := server.SignUp("Morgan")
		body := apitest.JSON{"name": "Solo", "discipline": "beach", "season": "2027"}
		team := apitest.Decode[api.Team](t, coach.Post("/teams", body), 201)
		apitest.RequireStatus(t, coach.Delete("/me"), 204)
		apitest.RequireError(t, joinTeam(server.SignUp("Sam"), *team.InviteCode, "player"), 404, "unknown_invite_code")
	})

	t.Run("refuses the owner of a club that has other staff", func(t *testing.T) {
		apitest.RequireError(t, server.CreateClub().Owner.Delete("/me"), 409, "club_owner")
	})
}
