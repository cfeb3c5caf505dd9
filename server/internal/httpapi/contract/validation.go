package contract

import (
	"context"
	"encoding/json"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"

	"rallyline/server/internal/apperror"
)

var bodyOptions = []openapi3.SchemaValidationOption{
	openapi3.MultiErrors(),
	openapi3.VisitAsRequest(),
	openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate)),
}

// ListParameters returns the path, query and header parameters of the operation.
func (o *Operation) ListParameters() openapi3.Parameters {
	return slices.Concat(o.Route.PathItem.Parameters, o.Route.Operation.Parameters)
}

// ValidateParameters checks the path, query and headers of request, and fails with invalid_request.
func (o *Operation) ValidateParameters(ctx context.Context, request *http.Request) error {
	input := &openapi3filter.RequestValidationInput{
		Request: request, Route: o.Route, PathParams: o.parsePathParameters(request.URL.Path),
	}
	messages := fieldMessages{}
	for _, parameter := range o.ListParameters() {
		if err := openapi3filter.ValidateParameter(ctx, input, parameter.Value); err != nil {
			messages[parameter.Value.Name] = describeViolation(err)
		}
	}
	return messages.toError()
}

// ParseBody decodes a JSON body, trims its strings and validates it. It fails with invalid_request.
func (o *Operation) ParseBody(body []byte) (any, error) {
	var value any
	if err := json.Unmarshal(body, &value); err != nil {
		return nil, apperror.ErrInvalidRequest
	}
	value = trimStrings(value, o.BodySchema)
	messages := fieldMessages{}
	if err := o.BodySchema.VisitJSON(value, bodyOptions...); err != nil {
		messages.addViolations(err)
	}
	return value, messages.toError()
}

// trimStrings removes the space that keyboards and pasting leave around text. Passwords stay as typed.
func trimStrings(value any, schema *openapi3.Schema) any {
	for _, part := range schema.AllOf {
		value = trimStrings(value, part.Value)
	}
	switch typed := value.(type) {
	case string:
		if schema.Type.Is(openapi3.TypeString) && schema.Format != "password" {
			return strings.TrimSpace(typed)
		}
	case []any:
		if schema.Items != nil {
			for index, item := range typed {
				typed[index] = trimStrings(item, schema.Items.Value)
			}
		}
	case map[string]any:
		for name, field := range typed {
			if property := schema.Properties[name]; property != nil {
				typed[name] = trimStrings(field, property.Value)
			}
		}
	}
	return value
}
