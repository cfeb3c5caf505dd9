package accesstest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/contract"
)

// forEachPrivateOperation runs check with a valid request about the scenario's resources, for each
// operation that needs a Bearer token.
func forEachPrivateOperation(t *testing.T, check func(t *testing.T, s *scenario, request sampleRequest)) {
	s := newScenario(t)
	operations, err := contract.LoadOperations()
	require.NoError(t, err)
	for _, operation := range operations {
		if !operation.IsPublic {
			t.Run(operation.ID, func(t *testing.T) { check(t, s, buildSampleRequest(t, s, operation)) })
		}
	}
}

func TestOperationsRefuseRequestWithoutToken(t *testing.T) {
	forEachPrivateOperation(t, func(t *testing.T, s *scenario, request sampleRequest) {
		apitest.RequireError(t, request.sendAs(s.server.Anonymous), http.StatusUnauthorized, "unauthenticated")
	})
}

func TestOperationsRefuseAnotherTeamsIDs(t *testing.T) {
	forEachPrivateOperation(t, func(t *testing.T, s *scenario, request sampleRequest) {
		response := request.sendAs(s.createOutsider(t))
		expectedStatuses := []int{http.StatusForbidden, http.StatusNotFound}
		if !request.addressesResource {
			expectedStatuses = append(expectedStatuses, http.StatusOK, http.StatusCreated, http.StatusNoContent, http.StatusBadRequest)
		}
		assert.Contains(t, expectedStatuses, response.StatusCode, "body: %s", response.Body)
		for resource, id := range s.ids {
			assert.NotContains(t, string(response.Body), id.String(), "the response reveals the id of %s", resource)
		}
	})
}
