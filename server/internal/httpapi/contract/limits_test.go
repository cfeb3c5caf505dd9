package contract_test

import (
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/httpapi/contract"
)

func TestEveryTextAndListInABodyHasALimit(t *testing.T) {
	operations, err := contract.LoadOperations()
	require.NoError(t, err)
	for _, operation := range operations {
		if operation.BodySchema != nil {
			assertLimits(t, operation.BodySchema, operation.ID)
		}
	}
}

func assertLimits(t *testing.T, schema *openapi3.Schema, path string) {
	if schema.Type.Is(openapi3.TypeString) {
		hasFixedForm := len(schema.Enum) > 0 || schema.Pattern != "" || schema.Format == "uuid" || schema.Format == "date-time"
		assert.True(t, hasFixedForm || schema.MaxLength != nil, "%s needs maxLength", path)
	}
	if schema.Items != nil {
		assert.NotNil(t, schema.MaxItems, "%s needs maxItems", path)
		assertLimits(t, schema.Items.Value, path+"[]")
	}
	for name, property := range schema.Properties {
		assertLimits(t, property.Value, path+"."+name)
	}
	for _, part := range slices.Concat(schema.AllOf, schema.OneOf, schema.AnyOf) {
		assertLimits(t, part.Value, path)
	}
}
