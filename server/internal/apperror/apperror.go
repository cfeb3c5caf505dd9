// Package apperror defines the errors that users may see. Any other error is logged and hidden.
package apperror

// Kind is the class of an Error. It decides the HTTP status.
type Kind int

// The kinds of error.
const (
	Internal Kind = iota
	Invalid
	Unauthenticated
	Forbidden
	NotFound
	Conflict
	Gone
	LengthRequired
	TooLarge
	RateLimited
	Unavailable
	StorageFull
)

// Errors that any operation can return.
var (
	ErrUnauthenticated = New(Unauthenticated, "unauthenticated", "Sign in to continue")
	ErrForbidden       = New(Forbidden, "forbidden", "Not allowed")
	ErrNotFound        = New(NotFound, "not_found", "We couldn't find that. It may have been deleted.")
	ErrInvalidRequest  = New(Invalid, "invalid_request", "Some of those details aren't valid")
)

// Error is a failure that the user can understand.
type Error struct {
	Kind Kind
	// Code is a stable identifier for the app to branch on.
	Code string
	// Message and the values of FieldErrors are shown to the user.
	Message     string
	FieldErrors map[string]string
}

// New returns an Error.
func New(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
}

// NewInvalidField returns an invalid_request error about one field.
func NewInvalidField(field, message string) *Error {
	return New(Invalid, ErrInvalidRequest.Code, message).WithField(field)
}

// WithField returns a copy of e that also shows its message beside field.
func (e *Error) WithField(field string) *Error {
	result := *e
	result.FieldErrors = map[string]string{field: e.Message}
	return &result
}

// Error returns only the code, because a message may hold a name that must stay out of logs.
func (e *Error) Error() string { return e.Code }

// Is reports whether target is an Error with the same code.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}
