package accesstest

import (
	"fmt"
	"net/url"
	"path"
	"regexp"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/jinzhu/inflection"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/contract"
)

var referenceFieldPattern = regexp.MustCompile(`^(\w+)Ids?$`)

// sampleRequest satisfies an operation's schemas, with the scenario's ids wherever one fits.
// A schema that needs more than its bounds to be valid must have an `example`.
type sampleRequest struct {
	method string
	target string
	body   any
	// addressesResource is true when the path or the body holds an id. One in the query only filters.
	addressesResource bool
}

func (r sampleRequest) sendAs(client *apitest.Client) apitest.Response {
	return client.Do(client.NewRequest(r.method, r.target, r.body))
}

func buildSampleRequest(t *testing.T, s *scenario, operation *contract.Operation) sampleRequest {
	route := operation.Route
	request := sampleRequest{method: route.Method, target: route.Path}
	addressing, filtering := &sampler{t: t, scenario: s}, &sampler{t: t, scenario: s}
	query := url.Values{}
	for _, reference := range operation.ListParameters() {
		switch parameter := reference.Value; parameter.In {
		case openapi3.ParameterInPath:
			placeholder := "{" + parameter.Name + "}"
			prefix, _, _ := strings.Cut(route.Path, placeholder)
			value := addressing.buildValue(parameter.Schema.Value, path.Base(prefix))
			request.target = strings.Replace(request.target, placeholder, fmt.Sprint(value), 1)
		case openapi3.ParameterInQuery:
			if resource := findResource(parameter.Name); parameter.Required || resource != "" {
				query.Set(parameter.Name, strings.Trim(fmt.Sprint(filtering.buildValue(parameter.Schema.Value, resource)), "[]"))
			}
		}
	}
	request.target += "?" + query.Encode()

	if operation.BodySchema != nil {
		request.body = addressing.buildValue(operation.BodySchema, "")
	} else if route.Operation.RequestBody != nil {
		request.body = []byte("sample")
	}
	request.addressesResource = addressing.hasUsedID
	return request
}

// findResource returns "matches" for the fields matchId and matchIds, and "" for a field that is no reference.
func findResource(field string) string {
	if groups := referenceFieldPattern.FindStringSubmatch(field); groups != nil {
		return inflection.Plural(groups[1])
	}
	return ""
}

type sampler struct {
	t         *testing.T
	scenario  *scenario
	hasUsedID bool
}

// buildValue returns a value of schema. A UUID is the scenario's id of resource, or new if resource is "".
func (s *sampler) buildValue(schema *openapi3.Schema, resource string) any {
	switch {
	case len(schema.AllOf) > 0:
		return s.buildValue(schema.AllOf[0].Value, resource)
	case schema.Format == "uuid" && resource == "":
		return uuid.New()
	case schema.Format == "uuid":
		s.hasUsedID = true
		return s.scenario.getID(s.t, resource)
	case schema.Example != nil:
		return schema.Example
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Format == "date-time":
		return s.scenario.server.Clock.Now().Add(time.Hour).Format(time.RFC3339)
	case schema.Type.Is(openapi3.TypeString):
		return strings.Repeat("a", max(1, int(schema.MinLength)))
	case schema.Type.Is(openapi3.TypeBoolean):
		return true
	case schema.Type.Is(openapi3.TypeArray):
		return slices.Repeat([]any{s.buildValue(schema.Items.Value, resource)}, max(1, int(schema.MinItems)))
	case schema.Type.Is(openapi3.TypeObject):
		return s.buildObject(schema)
	case schema.Min != nil:
		return *schema.Min
	default:
		return 1
	}
}

// buildObject fills the required fields and every reference.
func (s *sampler) buildObject(schema *openapi3.Schema) apitest.JSON {
	object := apitest.JSON{}
	for field, property := range schema.Properties {
		if resource := findResource(field); resource != "" || slices.Contains(schema.Required, field) {
			object[field] = s.buildValue(property.Value, resource)
		}
	}
	return object
}
