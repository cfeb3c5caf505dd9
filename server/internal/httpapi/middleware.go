package httpapi

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"net/url"
	"runtime/debug"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/database"
	"rallyline/server/internal/httpapi/contract"
)

const (
	// validatedBodyKey is where the generated handlers look for the body that passed validation.
	validatedBodyKey = "x-oapi-codegen-validated-body"
	// chunkedContentLength is fasthttp's Content-Length for Transfer-Encoding: chunked.
	chunkedContentLength = -1
)

var (
	errLengthRequired = apperror.New(apperror.LengthRequired, "length_required", "The request needs a Content-Length header")
	errEncodedBody    = apperror.New(apperror.Invalid, "encoded_body", "The request can't have a Content-Encoding header")
	errBodyTooLarge   = apperror.New(apperror.TooLarge, "too_large", "That's too much to send at once")
)

type operationKey struct{}

// getOperation returns the request's operation. It is nil only when resolveOperation found none.
func getOperation(c *fiber.Ctx) *contract.Operation {
	operation, _ := c.Locals(operationKey{}).(*contract.Operation)
	return operation
}

// logRequest logs the operation's id and never the URL, because paths and queries carry tokens and names.
func (s *Server) logRequest(c *fiber.Ctx) error {
	startTime := time.Now()
	err := c.Next()

	level, status := slog.LevelInfo, c.Response().StatusCode()
	attributes := []slog.Attr{slog.Int64("durationMs", time.Since(startTime).Milliseconds())}
	if operation := getOperation(c); operation != nil {
		attributes = append(attributes, slog.String("operation", operation.ID))
	}
	if userID := database.GetUserID(c.UserContext()); userID != uuid.Nil {
		attributes = append(attributes, slog.String("userId", userID.String()))
	}
	if err != nil {
		var visible *apperror.Error
		status, visible = mapError(err)
		attributes = append(attributes, slog.String("code", visible.Code))
		if status >= fiber.StatusInternalServerError {
			level, attributes = slog.LevelError, append(attributes, slog.Any("error", err))
		}
	}
	s.recordRequest(c, status, time.Since(startTime))
	s.logger.LogAttrs(c.UserContext(), level, "request", append(attributes, slog.Int("status", status))...)
	return err
}

func recoverPanic(c *fiber.Ctx) (err error) {
	defer func() {
		if value := recover(); value != nil {
			c.Context().SetConnectionClose()
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	return c.Next()
}

// resolveOperation refuses paths outside the contract. It also sets the operation's deadline, since
// fasthttp cancels nothing when a client disconnects.
func (s *Server) resolveOperation(c *fiber.Ctx) error {
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	c.Set(fiber.HeaderCacheControl, "no-store")
	operation := s.operations.Find(c.Method(), c.Path())
	if operation == nil {
		return refuseUnread(c, apperror.ErrNotFound)
	}
	c.Locals(operationKey{}, operation)

	ctx, cancel := context.WithTimeout(withClientAddress(c.UserContext(), c.IP()), operation.Timeout)
	defer cancel()
	c.SetUserContext(ctx)
	return c.Next()
}

// limitBody admits only bodies whose size is known in advance and within the operation's limit.
func limitBody(c *fiber.Ctx) error {
	switch length := c.Request().Header.ContentLength(); {
	case length == chunkedContentLength:
		return refuseUnread(c, errLengthRequired)
	case length > getOperation(c).MaxBodyBytes:
		return refuseUnread(c, errBodyTooLarge)
	case c.Get(fiber.HeaderContentEncoding) != "":
		// Fiber would decompress it without limit.
		return refuseUnread(c, errEncodedBody)
	}

	err := c.Next()
	// A client that is still sending reads no response, so the rest of the body is consumed.
	if stream := c.Context().RequestBodyStream(); stream != nil {
		if _, drainErr := io.Copy(io.Discard, stream); drainErr != nil {
			c.Context().SetConnectionClose()
		}
	}
	return err
}

// refuseUnread closes the connection, or fasthttp would parse the unread body as the next request.
func refuseUnread(c *fiber.Ctx, err error) error {
	c.Context().SetConnectionClose()
	return err
}

func validateRequest(c *fiber.Ctx) error {
	operation := getOperation(c)
	request := &http.Request{
		URL:    &url.URL{Path: c.Path(), RawQuery: string(c.Request().URI().QueryString())},
		Header: c.GetReqHeaders(),
	}
	if err := operation.ValidateParameters(c.UserContext(), request); err != nil {
		return err
	}
	if operation.BodySchema != nil {
		body := c.Body()
		if len(body) == 0 {
			body = []byte("{}")
		}
		value, err := operation.ParseBody(body)
		if err != nil {
			return err
		}
		c.Locals(validatedBodyKey, value)
	}
	return c.Next()
}
