package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/config"
)

func buildRequiredVariables() map[string]string {
	return map[string]string{
		"DATABASE_URL":    "postgres://db.example/harbor",
		"SMTP_URL":        "smtp://mail.example",
		"MEDIA_DIRECTORY": "/var/lib/rallyline",
		"PUBLIC_URL":      "https://rallyline.example/",
		"JWT_SECRET":      "0123456789abcdef0123456789abcdef",
	}
}

func TestParseDerivesDefaults(t *testing.T) {
	settings, err := config.Parse(buildRequiredVariables())
	require.NoError(t, err)
	assert.Equal(t, "https://rallyline.example", settings.PublicURL)
	assert.Equal(t, "Rallyline <no-reply@rallyline.example>", settings.MailFrom)
	assert.Equal(t, "harbor", settings.RedisPrefix)
}

func TestParseNamesMissingVariable(t *testing.T) {
	for name := range buildRequiredVariables() {
		variables := buildRequiredVariables()
		delete(variables, name)
		_, err := config.Parse(variables)
		assert.ErrorContains(t, err, name)
	}
}

func TestParseNamesInvalidVariable(t *testing.T) {
	for name, value := range map[string]string{
		"JWT_SECRET": "short", "PUBLIC_URL": "rallyline.example", "BCRYPT_COST": "3", "DATABASE_URL": "mysql://db",
	} {
		variables := buildRequiredVariables()
		variables[name] = value
		_, err := config.Parse(variables)
		assert.ErrorContains(t, err, name)
	}
}
