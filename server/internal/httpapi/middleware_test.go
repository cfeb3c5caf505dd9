package httpapi_test

import (
	"bufio"
	"bytes"
	"context"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi"
	"rallyline/server/internal/secret"
)

// sendRawRequests writes each request to one connection in turn, and returns the status of each response.
func sendRawRequests(t *testing.T, address string, requests ...string) (statuses []int) {
	connection, err := net.Dial("tcp", strings.TrimPrefix(address, "http://"))
	require.NoError(t, err)
	defer connection.Close()
	reader := bufio.NewReader(connection)
	for _, request := range requests {
		_, err := io.WriteString(connection, request)
		require.NoError(t, err)
		response, err := http.ReadResponse(reader, nil)
		require.NoError(t, err)
		require.NoError(t, response.Body.Close())
		statuses = append(statuses, response.StatusCode)
	}
	return statuses
}

func formatRawRequest(methodAndPath string, headers ...string) string {
	return strings.Join(append([]string{methodAndPath + " HTTP/1.1", "Host: test"}, headers...), "\r\n") + "\r\n\r\n"
}

func TestRequestLimits(t *testing.T) {
	server := apitest.NewServer(t)

	t.Run("an oversized body is refused before it has arrived", func(t *testing.T) {
		// fasthttp reads the start of a body before it calls a handler.
		request := formatRawRequest("POST /auth/login", "Content-Length: 1000000000") + strings.Repeat(" ", 16<<10)
		assert.Equal(t, []int{413}, sendRawRequests(t, server.URL, request))
	})

	t.Run("a body of unknown length is refused", func(t *testing.T) {
		assert.Equal(t, []int{411}, sendRawRequests(t, server.URL, formatRawRequest("POST /auth/login", "Transfer-Encoding: chunked")))
	})

	t.Run("a compressed body is refused", func(t *testing.T) {
		request := server.Anonymous.NewRequest(http.MethodPost, "/auth/login", apitest.JSON{})
		request.Header.Set("Content-Encoding", "gzip")
		apitest.RequireError(t, server.Anonymous.Do(request), 400, "encoded_body")
	})

	t.Run("a connection stays usable after a body that no handler read", func(t *testing.T) {
		body := strings.Repeat("x", 100_000)
		unauthenticated := formatRawRequest("POST /teams", fmt.Sprint("Content-Length: ", len(body))) + body
		assert.Equal(t, []int{401, 204}, sendRawRequests(t, server.URL, unauthenticated, formatRawRequest("GET /health")))
	})

	t.Run("a path outside the contract is not found", func(t *testing.T) {
		for _, path := range []string{"/unknown", "/ME", "/me/"} {
			apitest.RequireError(t, server.Anonymous.Get(path), 404, "not_found")
		}
	})

	t.Run("a browser on another origin may send the token", func(t *testing.T) {
		request := server.Anonymous.NewRequest(http.MethodOptions, "/me", nil)
		request.Header.Set("Origin", "http://localhost:8081")
		request.Header.Set("Access-Control-Request-Method", "PATCH")
		request.Header.Set("Access-Control-Request-Headers", "authorization")
		header := server.Anonymous.Do(request).Header
		assert.Equal(t, "*", header.Get("Access-Control-Allow-Origin"))
		assert.Equal(t, "authorization", header.Get("Access-Control-Allow-Headers"))
	})
}

func TestRequestValidation(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	decodeFieldErrors := func(t *testing.T, response apitest.Response) map[string]string {
		return *apitest.RequireError(t, response, 400, "invalid_request").FieldErrors
	}

	t.Run("explains each field in the user's words", func(t *testing.T) {
		response := server.Anonymous.Post("/auth/signup", apitest.JSON{"email": "morgan@harbor", "password": "short"})
		assert.Equal(t, map[string]string{
			"email":       "Enter an email address like name@example.com",
			"password":    "Use at least 8 characters",
			"displayName": "Required",
		}, decodeFieldErrors(t, response))
	})

	t.Run("names nested fields by their path", func(t *testing.T) {
		body := apitest.JSON{"players": []apitest.JSON{buildPlayerBody("Dani", 1), buildPlayerBody("  ", 100)}}
		assert.Equal(t, map[string]string{"players.1.name": "Required", "players.1.jersey": "Enter a number from 0 to 99"},
			decodeFieldErrors(t, team.Coach.Post(buildRosterPath(team)+"/batch", body)))
	})

	t.Run("checks query parameters", func(t *testing.T) {
		assert.Contains(t, decodeFieldErrors(t, team.Coach.Get(buildRosterPath(team)+"?includeArchived=maybe")), "includeArchived")
	})

	t.Run("ignores a field whose name differs in case", func(t *testing.T) {
		apitest.RequireStatus(t, team.Coach.Patch(apitest.BuildPath("teams", team.ID), apitest.JSON{"NAME": ""}), 200)
		assert.Equal(t, "Harbor 17U", getTeam(t, team.Coach, team.ID).Name)
	})

	t.Run("rejects malformed JSON", func(t *testing.T) {
		apitest.RequireError(t, team.Coach.Post("/teams", []byte(`{"name":`)), 400, "invalid_request")
	})

	t.Run("rejects a malformed id", func(t *testing.T) {
		apitest.RequireError(t, team.Coach.Get("/teams/17"), 400, "invalid_request")
	})

	t.Run("rejects text that PostgreSQL cannot store", func(t *testing.T) {
		apitest.RequireError(t, team.Coach.Patch("/me", apitest.JSON{"displayName": "Mor\x00gan"}), 400, "invalid_request")
	})
}

func TestInternalErrorIsHidden(t *testing.T) {
	server := apitest.NewServer(t)
	require.NoError(t, server.Services.DB.Close())
	failure := apitest.RequireError(t, server.Anonymous.Get("/health"), 500, "internal")
	assert.Equal(t, "Something went wrong on our side. Try again.", failure.Message)
}

func TestRequestLogOmitsURL(t *testing.T) {
	var log bytes.Buffer
	server, err := httpapi.NewServer(apitest.NewServer(t).Services, slog.New(slog.NewTextHandler(&log, nil)))
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, stop := context.WithCancel(t.Context())
	stopped := make(chan error)
	go func() { stopped <- server.Serve(ctx, listener) }()

	token := secret.GenerateToken()
	sendRawRequests(t, listener.Addr().String(), formatRawRequest("GET /sign-in/"+token))
	stop()
	require.NoError(t, <-stopped)

	assert.Contains(t, log.String(), "operation=getSignInPage")
	assert.NotContains(t, log.String(), token)
}
