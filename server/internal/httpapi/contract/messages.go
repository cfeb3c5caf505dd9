package contract

import (
	"errors"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"rallyline/server/internal/apperror"
)

const (
	requiredMessage = "Required"
	invalidMessage  = "This isn't a valid value"
)

// fieldMessages maps a field's path to the text shown beside it.
type fieldMessages map[string]string

func (messages fieldMessages) addViolations(err error) {
	if violations, ok := errors.AsType[openapi3.MultiError](err); ok {
		for _, violation := range violations {
			messages.addViolations(violation)
		}
		return
	}
	field := "body"
	if violation, ok := errors.AsType[*openapi3.SchemaError](err); ok && len(violation.JSONPointer()) > 0 {
		field = strings.Join(violation.JSONPointer(), ".")
	}
	if messages[field] == "" {
		messages[field] = describeViolation(err)
	}
}

func (messages fieldMessages) toError() error {
	if len(messages) == 0 {
		return nil
	}
	result := *apperror.ErrInvalidRequest
	result.FieldErrors = messages
	return &result
}

// describeViolation says in the user's words what a value must be.
func describeViolation(err error) string {
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return requiredMessage
	}
	violation, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return invalidMessage
	}
	if violation.Value == nil || violation.Value == "" {
		return requiredMessage
	}
	switch schema := violation.Schema; violation.SchemaField {
	case "required":
		return requiredMessage
	case "minLength":
		return fmt.Sprintf("Use at least %d characters", schema.MinLength)
	case "maxLength":
		return fmt.Sprintf("Use at most %d characters", *schema.MaxLength)
	case "minItems":
		return fmt.Sprintf("Add at least %d", schema.MinItems)
	case "maxItems":
		return fmt.Sprintf("Add at most %d", *schema.MaxItems)
	case "minimum", "maximum":
		return describeRange(schema.Min, schema.Max)
	case "enum":
		return "Choose one of the options"
	case "format":
		if schema.Format == "date-time" {
			return "Enter a date, time and time zone, like 2027-03-06T18:30:00Z"
		}
	case "type":
		if schema.Type.Is(openapi3.TypeInteger) {
			return "Enter a whole number"
		}
	case "pattern":
		if message, ok := schema.Extensions["x-error-message"].(string); ok {
			return message
		}
	}
	return invalidMessage
}

func describeRange(minimum, maximum *float64) string {
	switch {
	case maximum == nil:
		return fmt.Sprintf("Enter %.15g or more", *minimum)
	case minimum == nil:
		return fmt.Sprintf("Enter %.15g or less", *maximum)
	default:
		return fmt.Sprintf("Enter a number from %.15g to %.15g", *minimum, *maximum)
	}
}
