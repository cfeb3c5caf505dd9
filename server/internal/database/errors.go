package database

import (
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"rallyline/server/internal/apperror"
)

var errorsBySQLState = map[string]*apperror.Error{
	"42501": apperror.ErrForbidden,      // insufficient_privilege
	"P0002": apperror.ErrNotFound,       // no_data_found
	"22003": apperror.ErrInvalidRequest, // numeric_value_out_of_range
	"22008": apperror.ErrInvalidRequest, // datetime_field_overflow
	"22021": apperror.ErrInvalidRequest, // character_not_in_repertoire: NUL or invalid UTF-8
	"22P05": apperror.ErrInvalidRequest, // untranslatable_character: NUL in JSON
}

// ErrUnavailable means that PostgreSQL is unreachable, restarting or out of resources.
var ErrUnavailable = apperror.New(apperror.Unavailable, "unavailable", "Rallyline is briefly unavailable. Try again in a moment.")

// unavailableClasses are connection_exception, transaction_rollback, insufficient_resources and operator_intervention.
var unavailableClasses = []string{"08", "40", "53", "57"}

// translateError adds the application error that err stands for, if any, to its chain.
func translateError(err error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) || errors.Is(err, sql.ErrNoRows) {
		return fmt.Errorf("%w: %w", apperror.ErrNotFound, err)
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		if translated, ok := errorsBySQLState[postgresError.Code]; ok {
			return fmt.Errorf("%w: %w", translated, err)
		}
	}
	if isUnavailable(err) {
		return fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	return err
}

func isUnavailable(err error) bool {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.Contains(unavailableClasses, postgresError.Code[:2])
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isSocketError := errors.AsType[*net.OpError](err)
	return isConnectError || isSocketError ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, io.ErrUnexpectedEOF)
}

// IsViolation reports whether err is a violation of the named constraint or unique index.
func IsViolation(err error, constraintName string) bool {
	_, isViolation := GetViolationDetail(err, constraintName)
	return isViolation
}

// GetViolationDetail returns the DETAIL of err if it is a violation of the named constraint.
func GetViolationDetail(err error, constraintName string) (detail string, isViolation bool) {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	if !ok || postgresError.ConstraintName != constraintName {
		return "", false
	}
	return postgresError.Detail, true
}
