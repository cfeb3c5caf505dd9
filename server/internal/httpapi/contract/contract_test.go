package contract_test

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/httpapi/contract"
)

func mustLoadOperations(t *testing.T) contract.Operations {
	operations, err := contract.LoadOperations()
	require.NoError(t, err)
	return operations
}

func TestContractIsValidOpenAPI(t *testing.T) {
	assert.NoError(t, mustLoadOperations(t)[0].Route.Spec.Validate(t.Context()))
}

func TestEveryOperationDeclaresErrors(t *testing.T) {
	for _, operation := range mustLoadOperations(t) {
		assert.NotNil(t, operation.Route.Operation.Responses.Default(), operation.ID)
	}
}

// With two candidates, Fiber could run one operation's handler after the other's authentication.
func TestNoPathMatchesTwoOperations(t *testing.T) {
	parameterPattern := regexp.MustCompile(`\{\w+\}`)
	operations := mustLoadOperations(t)
	for _, operation := range operations {
		path := parameterPattern.ReplaceAllString(operation.Route.Path, "value")
		for _, other := range operations {
			if other != operation && (contract.Operations{other}).Find(operation.Route.Method, path) != nil {
				t.Errorf("%s also matches the path of %s", other.ID, operation.ID)
			}
		}
	}
}
