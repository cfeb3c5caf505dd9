// Package httpapi serves the operations of openapi.yaml, with one handler file for each resource.
//
// The contract decides each operation's authentication, validation, body limit and timeout.
// Handlers only translate between the generated types and the services.
package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/compress"
	"github.com/gofiber/fiber/v2/middleware/cors"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/valyala/fasthttp"

	"rallyline/server/internal/application"
	"rallyline/server/internal/httpapi/contract"
)

const (
	headerTimeout   = 15 * time.Second
	idleTimeout     = 75 * time.Second
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 8 << 10
)

// Server implements the API on top of the services.
type Server struct {
	*application.Services

	logger     *slog.Logger
	operations contract.Operations
	app        *fiber.App

	requestDurations *prometheus.HistogramVec
}

// NewServer returns a Server. The services must have been opened with database.APIRole.
func NewServer(services *application.Services, logger *slog.Logger) (*Server, error) {
	operations, err := contract.LoadOperations()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	s := &Server{Services: services, logger: logger, operations: operations, requestDurations: newRequestDurations()}
	s.app = fiber.New(fiber.Config{
		DisableStartupMessage: true,
		ErrorHandler:          writeError,
		// Fiber must match paths exactly as Operations.Find does.
		CaseSensitive: true,
		StrictRouting: true,
		// Without this, request strings alias buffers that the next request overwrites.
		Immutable: true,
		// Streaming keeps video out of memory, but disables BodyLimit; limitBody replaces it.
		StreamRequestBody:            true,
		DisablePreParseMultipartForm: true,
		ReadBufferSize:               maxHeaderBytes,
		ReadTimeout:                  headerTimeout,
		WriteTimeout:                 contract.DefaultTimeout,
		IdleTimeout:                  idleTimeout,
		EnableTrustedProxyCheck:      true,
		TrustedProxies:               services.Config.TrustedProxies,
		ProxyHeader:                  "X-Real-IP",
		EnableIPValidation:           true,
	})
	s.app.Server().HeaderReceived = s.getSocketTimeouts

	// Any origin may call, because credentials travel only in a header that a page must set itself.
	allowBrowsers := cors.New(cors.Config{ExposeHeaders: "Content-Disposition, Content-Range, Date", MaxAge: 7200})
	// Only text is compressed. Video and images pass unchanged.
	compressText := compress.New(compress.Config{Level: compress.LevelBestSpeed})
	s.app.Use(allowBrowsers, s.logRequest, compressText, recoverPanic, s.resolveOperation, limitBody, s.authenticate, validateRequest)
	s.registerRoutes(s.app)
	return s, nil
}

// Serve accepts connections until ctx ends, then waits for the requests in progress.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	defer listener.Close()
	stopped := make(chan error, 1)
	go func() { stopped <- s.app.Listener(listener) }()
	select {
	case err := <-stopped:
		return err
	case <-ctx.Done():
	}
	// A video download can outlast the timeout. Its player resumes it, so that is no failure.
	if err := s.app.ShutdownWithTimeout(shutdownTimeout); !errors.Is(err, context.DeadlineExceeded) {
		return err
	}
	return nil
}

// getSocketTimeouts gives each operation its own deadlines for reading the body and writing the response.
func (s *Server) getSocketTimeouts(header *fasthttp.RequestHeader) fasthttp.RequestConfig {
	operation := s.operations.Find(string(header.Method()), string(header.RequestURI()))
	if operation == nil {
		return fasthttp.RequestConfig{}
	}
	return fasthttp.RequestConfig{ReadTimeout: operation.Timeout, WriteTimeout: operation.Timeout}
}
