package contract

import (
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
)

// normalizeValue rewrites the unambiguous variants of a body's value in the form that schema declares.
func (o *Operation) normalizeValue(value any, schema *openapi3.Schema) any {
	for _, part := range schema.AllOf {
		value = o.normalizeValue(value, part.Value)
	}
	switch typed := value.(type) {
	case string:
		return normalizeString(typed, schema)
	case []any:
		if schema.Items != nil {
			for index, item := range typed {
				typed[index] = o.normalizeValue(item, schema.Items.Value)
			}
		}
	case map[string]any:
		o.normalizeFields(typed, schema)
		removeUnknownFields(typed, schema)
	}
	return value
}

// normalizeString removes the space that keyboards and pasting leave around text. Passwords stay as typed.
func normalizeString(text string, schema *openapi3.Schema) string {
	if !schema.Type.Is(openapi3.TypeString) || schema.Format == "password" {
		return text
	}
	text = strings.TrimSpace(text)
	for _, option := range schema.Enum {
		if name, isString := option.(string); isString && strings.EqualFold(name, text) {
			return name
		}
	}
	if defaultTime, hasDefault := schema.Extensions["x-default-time"].(string); hasDefault && len(text) == len(time.DateOnly) {
		return text + "T" + defaultTime
	}
	return text
}

func (o *Operation) normalizeFields(object map[string]any, schema *openapi3.Schema) {
	for name, property := range schema.Properties {
		if field := object[name]; field != nil {
			object[name] = o.normalizeValue(field, property.Value)
		} else if !property.Value.Nullable && o.Route.Method != http.MethodPatch {
			// In a PATCH, null could mean either keeping the value or clearing it.
			delete(object, name)
		}
	}
}

// removeUnknownFields lets a schema without additional properties ignore them as the others do. An object with no known
// field keeps them and is refused, since it would otherwise pass as an empty one.
func removeUnknownFields(object map[string]any, schema *openapi3.Schema) {
	if isAllowed := schema.AdditionalProperties.Has; isAllowed == nil || *isAllowed {
		return
	}
	var unknownNames []string
	for name := range object {
		if schema.Properties[name] == nil {
			unknownNames = append(unknownNames, name)
		}
	}
	if len(unknownNames) == len(object) {
		return
	}
	for _, name := range unknownNames {
		delete(object, name)
	}
}
