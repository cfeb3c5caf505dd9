package main

import (
	"net/http"
	"path"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
)

func TestLogsHoldNoSecretOrName(t *testing.T) {
	f := newMatchFixture(t)
	f.upload()
	f.requireWholeMatch()
	videoURL := *f.team.Coach.GetMatch(f.matchID).VideoURL
	linkRequest := apitest.JSON{"email": f.team.Player.Email}
	f.Anonymous.Post("/auth/magic", linkRequest)
	signInURL := f.Mail.GetLastMessage(f.team.Player.Email).FindURL()
	f.Anonymous.Get(signInURL)

	// The first constraint puts the row into an error's detail, and the second the name into its message.
	for _, constraint := range []string{"b CHECK (false)", "a CHECK (name::integer > 0)"} {
		f.postgres.Query("ALTER TABLE players ADD CONSTRAINT " + constraint + " NOT VALID")
		response := f.team.Coach.Post(apitest.BuildPath("teams", f.team.ID, "players"), apitest.JSON{"name": "Ada Okafor", "jersey": 9, "position": "L"})
		apitest.RequireStatus(t, response, http.StatusInternalServerError)
	}
	f.Mail.SetRefusalCode(550)
	f.Anonymous.Post("/auth/magic", linkRequest)
	f.postgres.Crash()
	f.Anonymous.Get(videoURL)
	f.team.Coach.Get("/matches?search=Okafor")
	f.logIn(f.team.Player.Email, apitest.Password)

	log := f.readLog()
	require.Contains(t, log, "invalid input syntax for type integer")
	for _, secret := range []string{
		"Okafor", f.team.Player.Email, apitest.Password, f.team.Coach.Token, f.team.InviteCode, f.Config.JWTSecret,
		path.Base(signInURL), path.Base(path.Dir(videoURL)),
	} {
		assert.NotContains(t, log, secret)
	}
}
