package logging_test

import (
	"bytes"
	"encoding/json"
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/logging"
)

func logError(t *testing.T, message string) string {
	var output bytes.Buffer
	logging.NewLogger(&output).Error("request", "error", errors.New(message))
	var line struct{ Error string }
	require.NoError(t, json.Unmarshal(output.Bytes(), &line))
	return line.Error
}

func TestValuesInErrorsAreRedacted(t *testing.T) {
	for message, expected := range map[string]string{
		`invalid input syntax for type uuid: "riley"`:   `invalid input syntax for type uuid: [redacted]`,
		`unable to encode "Riley \"Ri\" Okafor" as int`: `unable to encode [redacted] as int`,
		`open https://example.com/media/token/a.mp4`:    `open [redacted]`,
		`550 riley.okafor@example.com is unknown`:       `550 [redacted] is unknown`,
	} {
		assert.Equal(t, expected, logError(t, message))
	}
}

func TestSchemaNamesAndStackFramesAreKept(t *testing.T) {
	for _, message := range []string{
		`new row for relation "players" violates check constraint "players_jersey_check"`,
		"/go/pkg/mod/gorm.io/gorm@v1.31.2/finisher_api.go:12",
	} {
		assert.Equal(t, message, logError(t, message))
	}
}
