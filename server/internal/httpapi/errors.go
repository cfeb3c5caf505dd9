package httpapi

import (
	"context"
	"errors"

	"github.com/gofiber/fiber/v2"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/httpapi/api"
)

var statusByKind = map[apperror.Kind]int{
	apperror.Internal:        fiber.StatusInternalServerError,
	apperror.Invalid:         fiber.StatusBadRequest,
	apperror.Unauthenticated: fiber.StatusUnauthorized,
	apperror.Forbidden:       fiber.StatusForbidden,
	apperror.NotFound:        fiber.StatusNotFound,
	apperror.Conflict:        fiber.StatusConflict,
	apperror.Gone:            fiber.StatusGone,
	apperror.LengthRequired:  fiber.StatusLengthRequired,
	apperror.TooLarge:        fiber.StatusRequestEntityTooLarge,
	apperror.RateLimited:     fiber.StatusTooManyRequests,
	apperror.Unavailable:     fiber.StatusServiceUnavailable,
	apperror.StorageFull:     fiber.StatusInsufficientStorage,
}

var (
	errInternal = apperror.New(apperror.Internal, "internal", "Something went wrong on our side. Try again.")
	errTimeout  = apperror.New(apperror.Unavailable, "timeout", "That took too long. Try again.")
)

// mapError returns the HTTP status of err and the part of it that the client may see.
func mapError(err error) (int, *apperror.Error) {
	if visible, ok := errors.AsType[*apperror.Error](err); ok {
		return statusByKind[visible.Kind], visible
	}
	// Fiber's own messages repeat the input, and SendFile's name the file.
	if fiberError, ok := errors.AsType[*fiber.Error](err); ok && fiberError.Code < fiber.StatusInternalServerError {
		if fiberError.Code == fiber.StatusNotFound {
			return mapError(apperror.ErrNotFound)
		}
		return fiberError.Code, apperror.ErrInvalidRequest
	}
	if errors.Is(err, context.DeadlineExceeded) {
		return mapError(errTimeout)
	}
	return mapError(errInternal)
}

func writeError(c *fiber.Ctx, err error) error {
	status, visible := mapError(err)
	body := api.Error{Code: visible.Code, Message: visible.Message}
	if len(visible.FieldErrors) > 0 {
		body.FieldErrors = &visible.FieldErrors
	}
	c.Set(fiber.HeaderCacheControl, "no-store")
	return c.Status(status).JSON(body)
}
