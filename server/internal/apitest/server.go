// Package apitest runs the whole API for one test: its own database, Redis prefix, media directory,
// SMTP server and port. Its clients check every response against openapi.yaml.
package apitest

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"os"
	"strconv"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"rallyline/server/internal/application"
	"rallyline/server/internal/config"
	"rallyline/server/internal/database"
	"rallyline/server/internal/database/databasetest"
	"rallyline/server/internal/httpapi"
	"rallyline/server/internal/mail/mailtest"
)

// Server is a running API.
type Server struct {
	URL    string
	Config config.Config
	// Clock starts at the real time and moves only when the test advances it.
	Clock *clockwork.FakeClock
	Mail  *mailtest.Server
	// Services run under row-level security, as handlers do. WorkerServices see every row.
	Services       *application.Services
	WorkerServices *application.Services
	// Anonymous sends requests without a token.
	Anonymous *Client

	t          testing.TB
	httpClient *http.Client
}

// NewServer starts a Server that stops when t ends. Each of options may change its settings first.
func NewServer(t testing.TB, options ...func(*config.Config)) *Server {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &Server{
		URL:        "http://" + listener.Addr().String(),
		Clock:      clockwork.NewFakeClockAt(time.Now().Truncate(time.Second)),
		Mail:       mailtest.NewServer(t),
		t:          t,
		httpClient: &http.Client{Transport: &http.Transport{DisableKeepAlives: true}},
	}
	server.Anonymous = &Client{server: server}

	server.Config, err = config.Parse(map[string]string{
		"DATABASE_URL":             databasetest.CreateDatabase(t),
		"DATABASE_POOL_SIZE":       "4",
		"REDIS_URL":                os.Getenv("REDIS_URL"),
		"ONNXRUNTIME_LIBRARY_PATH": os.Getenv("ONNXRUNTIME_LIBRARY_PATH"),
		"SMTP_URL":                 server.Mail.URL,
		"MEDIA_DIRECTORY":          t.TempDir(),
		"PUBLIC_URL":               server.URL,
		"JWT_SECRET":               "a secret that only tests ever use",
		"BCRYPT_COST":              strconv.Itoa(bcrypt.MinCost),
	})
	require.NoError(t, err)
	for _, option := range options {
		option(&server.Config)
	}

	server.Services = server.openServices(database.APIRole)
	server.WorkerServices = server.openServices(database.WorkerRole)
	t.Cleanup(server.deleteRedisKeys)
	server.startServing(listener)
	return server
}

func (s *Server) openServices(role database.Role) *application.Services {
	services, err := application.Open(s.t.Context(), s.Config, role, s.Clock)
	require.NoError(s.t, err)
	s.t.Cleanup(func() { services.Close() })
	return services
}

func (s *Server) startServing(listener net.Listener) {
	logger := slog.New(slog.NewTextHandler(s.t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
	httpServer, err := httpapi.NewServer(s.Services, logger)
	require.NoError(s.t, err)
	stopped := make(chan error, 1)
	go func() { stopped <- httpServer.Serve(s.t.Context(), listener) }()
	s.t.Cleanup(func() { require.NoError(s.t, <-stopped) })
}

func (s *Server) deleteRedisKeys() {
	ctx, client := context.WithoutCancel(s.t.Context()), s.Services.Redis
	keys := client.Scan(ctx, 0, "*"+s.Config.RedisPrefix+"*", 1000).Iterator()
	for keys.Next(ctx) {
		require.NoError(s.t, client.Del(ctx, keys.Val()).Err())
	}
	require.NoError(s.t, keys.Err())
}
