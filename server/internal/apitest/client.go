package apitest

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/database"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/httpapi/contract"
)

// JSON is a request body.
type JSON = map[string]any

// List is the body of a list response.
type List[Item any] struct {
	Items      []Item
	NextCursor *string
}

// Client sends requests as one user. It is safe for concurrent use.
type Client struct {
	UserID uuid.UUID
	Email  string
	Token  string

	server *Server
}

// Response is a complete HTTP response. StatusCode is 0 when the request failed.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte
}

// Context returns a context in which services act as the client's user.
func (c *Client) Context() context.Context {
	return database.WithUserID(c.server.t.Context(), c.UserID)
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.Do(c.NewRequest(http.MethodGet, path, nil)) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response {
	return c.Do(c.NewRequest(http.MethodDelete, path, nil))
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response {
	return c.Do(c.NewRequest(http.MethodPost, path, body))
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response {
	return c.Do(c.NewRequest(http.MethodPut, path, body))
}

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) Response {
	return c.Do(c.NewRequest(http.MethodPatch, path, body))
}

// NewRequest builds a request with the client's token. path may be a whole URL of the server.
// A []byte body is sent as it is, and any other as JSON.
func (c *Client) NewRequest(method, path string, body any) *http.Request {
	t := c.server.t
	content, isBinary := body.([]byte)
	contentType := "application/octet-stream"
	if body != nil && !isBinary {
		var err error
		content, err = json.Marshal(body)
		require.NoError(t, err)
		contentType = "application/json"
	}
	target := c.server.URL + strings.TrimPrefix(path, c.server.URL)
	request, err := http.NewRequestWithContext(t.Context(), method, target, bytes.NewReader(content))
	require.NoError(t, err)
	if body != nil {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// Do sends request, and fails the test if the response breaks the contract.
func (c *Client) Do(request *http.Request) Response {
	t := c.server.t
	t.Helper()
	received, err := c.server.httpClient.Do(request)
	if !assert.NoError(t, err) {
		return Response{}
	}
	defer received.Body.Close()
	body, err := io.ReadAll(received.Body)
	assert.NoError(t, err)

	response := Response{StatusCode: received.StatusCode, Header: received.Header, Body: body}
	assert.NoError(t, validateResponse(request, response), "%s %s breaks openapi.yaml", request.Method, request.URL.Path)
	return response
}

func validateResponse(request *http.Request, response Response) error {
	operations, err := contract.LoadOperations()
	if err != nil {
		return err
	}
	operation := operations.Find(request.Method, request.URL.EscapedPath())
	if operation == nil {
		return nil
	}
	isJSON := strings.HasPrefix(response.Header.Get("Content-Type"), "application/json")
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: operation.Route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !isJSON},
	})
}

// RequireStatus stops the test unless response has expectedStatus.
func RequireStatus(t testing.TB, response Response, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, response.StatusCode, "body: %.500s", response.Body)
}

// Decode requires expectedStatus and returns the JSON body.
func Decode[Body any](t testing.TB, response Response, expectedStatus int) Body {
	t.Helper()
	RequireStatus(t, response, expectedStatus)
	var body Body
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// DecodeItems requires status 200 and returns the items of a list.
func DecodeItems[Item any](t testing.TB, response Response) []Item {
	t.Helper()
	return Decode[List[Item]](t, response, http.StatusOK).Items
}

// RequireError requires an error with expectedStatus and expectedCode, and returns it.
func RequireError(t testing.TB, response Response, expectedStatus int, expectedCode string) api.Error {
	t.Helper()
	body := Decode[api.Error](t, response, expectedStatus)
	require.Equal(t, expectedCode, body.Code)
	return body
}
