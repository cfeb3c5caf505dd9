package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"

	"rallyline/server/internal/config"
	"rallyline/server/internal/database"
	"rallyline/server/internal/mail/mailtest"
)

// ConnectToServer returns the Server that another process runs with settings. That process does not follow its Clock.
func ConnectToServer(t testing.TB, settings config.Config, mailServer *mailtest.Server) *Server {
	t.Helper()
	server := &Server{
		URL:        settings.PublicURL,
		Config:     settings,
		Clock:      clockwork.NewFakeClockAt(time.Now()),
		Mail:       mailServer,
		t:          t,
		httpClient: &http.Client{Transport: &http.Transport{DisableKeepAlives: true}},
	}
	server.Anonymous = &Client{server: server}
	server.WorkerServices = server.openServices(database.WorkerRole)
	return server
}
