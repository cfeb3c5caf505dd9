package accesstest

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/httpapi/contract"
	"rallyline/server/internal/servertest"
)

const malformedValueSeed = 1

var malformedBodies = []string{"", "{", "\xff", `{"a":1}{}`, strings.Repeat("[", 20_000)}

func TestMalformedValuesNeverCauseAServerError(t *testing.T) {
	redis := servertest.StartRedis(t)
	t.Setenv("REDIS_URL", redis.URL)
	s := newScenario(t)

	for _, operation := range listOperationsWithDeletesLast(t) {
		t.Run(operation.ID, func(t *testing.T) {
			for _, request := range listMalformedRequests(t, s, operation) {
				// A rate limit would answer in place of the handler.
				redis.Flush()
				response := request.sendAs(s.team.Coach)
				description := fmt.Sprintf("%s %.200s %.300q: %s", request.method, request.target, fmt.Sprint(request.body), response.Body)
				assert.Less(t, response.StatusCode, http.StatusInternalServerError, description)
				require.NotContains(t, string(response.Body), `"unauthenticated"`, "an earlier request has revoked the token")
			}
		})
	}
}

func listOperationsWithDeletesLast(t *testing.T) (sorted contract.Operations) {
	operations, err := contract.LoadOperations()
	require.NoError(t, err)
	for _, method := range []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete} {
		for _, operation := range operations {
			if operation.Route.Method == method {
				sorted = append(sorted, operation)
			}
		}
	}
	require.Len(t, sorted, len(operations))
	return sorted
}

func listMalformedRequests(t *testing.T, s *scenario, operation *contract.Operation) (requests []sampleRequest) {
	valid := buildSampleRequest(t, s, operation)
	values := malformer{sampler{t: t, scenario: s}, rand.New(rand.NewPCG(malformedValueSeed, uint64(len(operation.ID))))}
	for _, reference := range operation.ListParameters() {
		if parameter := reference.Value; parameter.In != openapi3.ParameterInHeader {
			for _, value := range values.listValues(parameter.Schema.Value, findResource(parameter.Name)) {
				requests = append(requests, valid.withParameter(operation, parameter, formatParameter(value)))
			}
		}
	}
	if operation.BodySchema == nil {
		return requests
	}
	bodies := values.listValues(operation.BodySchema, "")
	for _, body := range malformedBodies {
		bodies = append(bodies, []byte(body))
	}
	for _, body := range bodies {
		requests = append(requests, sampleRequest{method: valid.method, target: valid.target, body: body})
	}
	return requests
}

func (r sampleRequest) withParameter(operation *contract.Operation, parameter *openapi3.Parameter, value string) sampleRequest {
	path, rawQuery, _ := strings.Cut(r.target, "?")
	query, _ := url.ParseQuery(rawQuery)
	segments := strings.Split(path, "/")
	if index := slices.Index(strings.Split(operation.Route.Path, "/"), "{"+parameter.Name+"}"); index >= 0 {
		segments[index] = url.PathEscape(value)
	} else {
		query.Set(parameter.Name, value)
	}
	r.target = strings.Join(segments, "/") + "?" + query.Encode()
	return r
}

func formatParameter(value any) string {
	items, isArray := value.([]any)
	if !isArray {
		return fmt.Sprint(value)
	}
	texts := make([]string, len(items))
	for index, item := range items {
		texts[index] = fmt.Sprint(item)
	}
	return strings.Join(texts, ",")
}
