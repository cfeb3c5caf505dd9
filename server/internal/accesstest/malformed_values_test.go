package accesstest

import (
	"encoding/json"
	"maps"
	"math/rand/v2"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"rallyline/server/internal/apitest"
)

var (
	malformedTexts = []any{
		"", " ", "a\x00b", "\xff\xfe", "a\r\nBcc: b@example.com", "'; DROP TABLE teams; --", `<b>"{{.}}"</b>`, `%s %_ \ ? @name $1`,
		"=1+1", "../..", "\u202e🏐\u0301", "-1", "99999999999999999999", "a\x00@example.com", `a"(,@example.com`, "é@例え.jp",
		json.RawMessage(`"\ud800"`),
	}
	malformedNumbers = []any{
		-1, 0, 0.5, 1 << 31, json.Number("9223372036854775807"), json.Number("-9223372036854775809"), json.Number("1e308"),
		json.Number("1e999"), json.Number("1.0"), "NaN",
	}
	malformedTimes = []any{
		"0000-01-01T00:00:00+23:59", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59", "2027-02-30T00:00:00Z",
		"2027-01-01T23:59:60Z", "2027-01-01T00:00:00+99:99", "2027-01-01",
	}
	malformedIDs    = []any{uuid.Nil, uuid.Max, "", "urn:uuid:" + uuid.Max.String(), strings.Repeat("f", 32), "a\x00"}
	valuesOfAnyType = []any{true, 7, "text", []any{}, []any{nil}, apitest.JSON{}, apitest.JSON{"\x00": "\x00"}}
)

// malformer derives values that differ from a valid one in one place, so that most pass validation and reach a handler.
type malformer struct {
	sampler
	random *rand.Rand
}

func (m *malformer) listValues(schema *openapi3.Schema, resource string) []any {
	values := []any{nil, valuesOfAnyType[m.random.IntN(len(valuesOfAnyType))]}
	for _, part := range slices.Concat(schema.AllOf, schema.OneOf, schema.AnyOf) {
		values = append(values, m.listValues(part.Value, resource)...)
	}
	switch {
	case len(schema.Enum) > 0:
		return append(values, schema.Enum...)
	case schema.Format == "uuid":
		// Each of these is the id of another kind of row, or one that is taken.
		for _, resource := range slices.Sorted(maps.Keys(m.scenario.ids)) {
			if m.random.IntN(4) == 0 {
				values = append(values, m.scenario.ids[resource])
			}
		}
		return append(values, malformedIDs...)
	case schema.Format == "date-time":
		return append(values, malformedTimes...)
	case schema.Type.Is(openapi3.TypeString):
		length := 2000
		if schema.MaxLength != nil {
			length = int(*schema.MaxLength)
		}
		values = append(values, strings.Repeat("a", length+1), strings.Repeat("🏐", min(length, 500)), strings.Repeat("\x00", min(length, 500)))
		return append(values, malformedTexts...)
	case schema.Type.Is(openapi3.TypeBoolean):
		return append(values, true, false)
	case schema.Type.Is(openapi3.TypeArray):
		return append(values, m.listArrays(schema, resource)...)
	case schema.Type.Is(openapi3.TypeObject):
		return append(values, m.listObjects(schema)...)
	}
	for _, bound := range []*float64{schema.Min, schema.Max} {
		if bound != nil {
			values = append(values, int64(*bound))
		}
	}
	return append(values, malformedNumbers...)
}

func (m *malformer) listArrays(schema *openapi3.Schema, resource string) (arrays []any) {
	lengths := []int{0, 2}
	if schema.MaxItems != nil {
		lengths = append(lengths, int(*schema.MaxItems), int(*schema.MaxItems)+1)
	}
	for _, length := range lengths {
		arrays = append(arrays, slices.Repeat([]any{m.buildValue(schema.Items.Value, resource)}, length))
	}
	for _, item := range m.listValues(schema.Items.Value, resource) {
		arrays = append(arrays, slices.Repeat([]any{item}, max(1, int(schema.MinItems))))
	}
	return arrays
}

func (m *malformer) listObjects(schema *openapi3.Schema) (objects []any) {
	for _, field := range slices.Sorted(maps.Keys(schema.Properties)) {
		withoutField := m.buildObject(schema)
		delete(withoutField, field)
		objects = append(objects, withoutField)
		for _, value := range m.listValues(schema.Properties[field].Value, findResource(field)) {
			object := m.buildObject(schema)
			object[field] = value
			objects = append(objects, object)
		}
	}
	return objects
}
