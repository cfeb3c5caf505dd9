package contract

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"

	"rallyline/server/internal/apperror"
)

// A stored time outside the years 0 to 9999 would fail every response that holds it, since JSON cannot encode it.
const minYear, maxYear = 1900, 2999

var (
	formatOptions = []openapi3.SchemaValidationOption{
		openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate)),
		openapi3.WithStringFormatValidator("date-time", openapi3.NewCallbackValidator(validateTime)),
	}
	parameterOptions = &openapi3filter.Options{SchemaValidationOptions: formatOptions}
	bodyOptions      = append(slices.Clone(formatOptions), openapi3.MultiErrors(), openapi3.VisitAsRequest())
)

func validateTime(text string) error {
	parsed, err := time.Parse(time.RFC3339, text)
	if year := parsed.Year(); err == nil && (year < minYear || year > maxYear) {
		return fmt.Errorf("year is %d, expected %d to %d", year, minYear, maxYear)
	}
	return err
}

// ListParameters returns the path, query and header parameters of the operation.
func (o *Operation) ListParameters() openapi3.Parameters {
	return slices.Concat(o.Route.PathItem.Parameters, o.Route.Operation.Parameters)
}

// ValidateParameters checks the path, query and headers of request, and fails with invalid_request.
func (o *Operation) ValidateParameters(ctx context.Context, request *http.Request) error {
	input := &openapi3filter.RequestValidationInput{
		Request: request, Route: o.Route, PathParams: o.parsePathParameters(request.URL.Path), Options: parameterOptions,
	}
	messages := fieldMessages{}
	for _, parameter := range o.ListParameters() {
		if err := openapi3filter.ValidateParameter(ctx, input, parameter.Value); err != nil {
			messages[parameter.Value.Name] = describeViolation(err)
		}
	}
	return messages.toError()
}

// ParseBody decodes a JSON body, normalizes it and validates it. It fails with invalid_request.
func (o *Operation) ParseBody(body []byte) (any, error) {
	var value any
	if err := json.Unmarshal(body, &value); err != nil {
		return nil, apperror.ErrInvalidRequest
	}
	value = o.normalizeValue(value, o.BodySchema)
	messages := fieldMessages{}
	if err := o.BodySchema.VisitJSON(value, bodyOptions...); err != nil {
		messages.addViolations(err)
	}
	return value, messages.toError()
}
