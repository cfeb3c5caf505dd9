package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
)

func TestJSONIsCompressedForClientsThatAcceptIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	server.CreateMatch(team)

	response, err := http.DefaultClient.Do(team.Coach.NewRequest(http.MethodGet, "/matches", nil))

	require.NoError(t, err)
	defer response.Body.Close()
	assert.True(t, response.Uncompressed, "the transport had no gzip to decode")
}
