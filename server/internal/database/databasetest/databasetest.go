// Package databasetest gives each test a migrated database of its own.
//
// It uses the PostgreSQL server that DATABASE_URL names, by default the local one, and never the
// database in that URL.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/database"
	"rallyline/server/migrations"
)

const defaultServerURL = "postgres://127.0.0.1:5432/postgres"

// CreateDatabase returns the URL of a new migrated database, which is dropped when t ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	name := "rallyline_test_" + strings.ToLower(rand.Text())
	connection := connect(t)
	defer connection.Close(t.Context())

	execute(t, connection, "CREATE DATABASE "+name+" TEMPLATE "+ensureTemplate(t, connection))
	execute(t, connection, "ALTER DATABASE "+name+" SET synchronous_commit = off")
	t.Cleanup(func() {
		connection := connect(t)
		defer connection.Close(getContext(t))
		execute(t, connection, "DROP DATABASE "+name+" WITH (FORCE)")
	})
	return buildURL(t, name)
}

// ensureTemplate returns the name of a migrated database to copy. The name holds a digest of the
// migrations, so test processes share one template until a migration changes.
func ensureTemplate(t testing.TB, connection *pgx.Conn) string {
	name := "rallyline_template_" + computeMigrationDigest(t)
	execute(t, connection, "SELECT pg_advisory_lock(hashtext($1))", name)
	defer execute(t, connection, "SELECT pg_advisory_unlock_all()")

	var exists bool
	row := connection.QueryRow(t.Context(), "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name)
	require.NoError(t, row.Scan(&exists))
	if exists {
		return name
	}

	// The rename keeps an interrupted run from leaving a half-migrated template.
	draftName := name + "_draft"
	execute(t, connection, "DROP DATABASE IF EXISTS "+draftName)
	execute(t, connection, "CREATE DATABASE "+draftName+" TEMPLATE template0 ENCODING 'UTF8'")
	defer execute(t, connection, "DROP DATABASE IF EXISTS "+draftName)
	_, err := database.Migrate(t.Context(), buildURL(t, draftName))
	require.NoError(t, err)
	execute(t, connection, "ALTER DATABASE "+draftName+" RENAME TO "+name)
	return name
}

func computeMigrationDigest(t testing.TB) string {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)
	digest := sha256.New()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		require.NoError(t, err)
		digest.Write([]byte(fileName))
		digest.Write(content)
	}
	return fmt.Sprintf("%x", digest.Sum(nil)[:8])
}

func buildURL(t testing.TB, databaseName string) string {
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL))
	require.NoError(t, err)
	serverURL.Path = "/" + databaseName
	return serverURL.String()
}

func connect(t testing.TB) *pgx.Conn {
	connection, err := pgx.Connect(getContext(t), buildURL(t, "postgres"))
	require.NoError(t, err, "tests need the PostgreSQL server at DATABASE_URL (default %s)", defaultServerURL)
	return connection
}

func execute(t testing.TB, connection *pgx.Conn, statement string, values ...any) {
	_, err := connection.Exec(getContext(t), statement, values...)
	require.NoError(t, err, statement)
}

// getContext returns a context that stays usable while cleanup functions run.
func getContext(t testing.TB) context.Context {
	return context.WithoutCancel(t.Context())
}
