package webpage

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestTeamInitialsMatchTheApp(t *testing.T) {
	data, err := os.ReadFile("testdata/initials_cases.json")
	require.NoError(t, err)
	var cases []struct{ Name, Expected string }
	require.NoError(t, json.Unmarshal(data, &cases))

	for _, testCase := range cases {
		assert.Equal(t, testCase.Expected, getTeamInitials(testCase.Name), "name %q", testCase.Name)
	}
}
