// Package contract finds the operation of openapi.yaml that a request addresses, and validates its input.
package contract

import (
	"cmp"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"rallyline/server"
)

// The limits of an operation that sets neither x-timeout-seconds nor x-max-body-bytes.
const (
	DefaultTimeout      = 15 * time.Second
	DefaultMaxBodyBytes = 256 << 10
)

// quotedParameterPattern matches "{name}" in a path template after regexp.QuoteMeta.
var quotedParameterPattern = regexp.MustCompile(`\\\{(\w+)\\\}`)

// Operation is one method of one path.
type Operation struct {
	Route *routers.Route
	ID    string
	// IsPublic is true when the operation needs no Bearer token.
	IsPublic     bool
	MaxBodyBytes int
	Timeout      time.Duration
	// BodySchema is nil unless the operation takes JSON.
	BodySchema *openapi3.Schema

	pathPattern *regexp.Regexp
}

// Operations lists the operations of the contract.
type Operations []*Operation

// LoadOperations parses the embedded openapi.yaml once. Callers must not modify the result.
var LoadOperations = sync.OnceValues(func() (Operations, error) {
	document, err := openapi3.NewLoader().LoadFromData(server.OpenAPI)
	if err != nil {
		return nil, err
	}
	var operations Operations
	for path, item := range document.Paths.Map() {
		for method, definition := range item.Operations() {
			route := &routers.Route{Spec: document, Path: path, PathItem: item, Method: method, Operation: definition}
			operations = append(operations, newOperation(route))
		}
	}
	slices.SortFunc(operations, func(a, b *Operation) int { return cmp.Compare(a.ID, b.ID) })
	return operations, nil
})

func newOperation(route *routers.Route) *Operation {
	definition := route.Operation
	pathExpression := quotedParameterPattern.ReplaceAllString(regexp.QuoteMeta(route.Path), `(?P<$1>[^/]+)`)
	operation := &Operation{
		Route:        route,
		ID:           definition.OperationID,
		IsPublic:     definition.Security != nil && len(*definition.Security) == 0,
		MaxBodyBytes: DefaultMaxBodyBytes,
		Timeout:      DefaultTimeout,
		pathPattern:  regexp.MustCompile("^" + pathExpression + "$"),
	}
	if byteCount, ok := definition.Extensions["x-max-body-bytes"].(float64); ok {
		operation.MaxBodyBytes = int(byteCount)
	}
	if seconds, ok := definition.Extensions["x-timeout-seconds"].(float64); ok {
		operation.Timeout = time.Duration(seconds) * time.Second
	}
	if definition.RequestBody != nil {
		if content := definition.RequestBody.Value.Content["application/json"]; content != nil {
			operation.BodySchema = content.Schema.Value
		}
	}
	return operation
}

// Find returns the operation for method and target, a path with an optional query, or nil.
// HEAD addresses the GET operation.
func (operations Operations) Find(method, target string) *Operation {
	if method == http.MethodHead {
		method = http.MethodGet
	}
	path, _, _ := strings.Cut(target, "?")
	for _, operation := range operations {
		if operation.Route.Method == method && operation.pathPattern.MatchString(path) {
			return operation
		}
	}
	return nil
}

func (o *Operation) parsePathParameters(path string) map[string]string {
	parameters := map[string]string{}
	for index, value := range o.pathPattern.FindStringSubmatch(path) {
		if name := o.pathPattern.SubexpNames()[index]; name != "" {
			parameters[name] = value
		}
	}
	return parameters
}
