package accesstest

import (
	"context"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/database/databasetest"
)

func TestSchemaLeavesNoWayAroundPolicies(t *testing.T) {
	connection := connect(t, databasetest.CreateDatabase(t))
	violationQueries := map[string]string{
		"every table forces row-level security": `SELECT relname FROM pg_class
			WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'm') AND relname <> 'goose_db_version'
				AND NOT (relrowsecurity AND relforcerowsecurity)`,
		"every view runs as its caller": `SELECT relname FROM pg_class
			WHERE relnamespace = 'public'::regnamespace AND relkind = 'v'
				AND (reloptions && '{security_invoker=true,security_invoker=on}') IS NOT TRUE`,
		"every SECURITY DEFINER function fixes its search_path": `SELECT proname FROM pg_proc
			WHERE pronamespace = 'public'::regnamespace AND prosecdef
				AND (array_to_string(proconfig, ' ') LIKE '%search_path=%') IS NOT TRUE`,
		"the API's role is an ordinary one": `SELECT rolname FROM pg_roles
			WHERE rolname = 'rallyline_api' AND (rolsuper OR rolbypassrls OR pg_has_role(oid, 'rallyline_worker', 'MEMBER'))`,
		"the API's role owns no table": `SELECT relname FROM pg_class WHERE pg_has_role('rallyline_api', relowner, 'MEMBER')`,
	}
	for name, query := range violationQueries {
		t.Run(name, func(t *testing.T) { assert.Empty(t, queryStrings(t, connection, query)) })
	}
}

// connect opens a connection as the owner of the schema.
func connect(t *testing.T, url string) *pgx.Conn {
	connection, err := pgx.Connect(t.Context(), url)
	require.NoError(t, err)
	t.Cleanup(func() { connection.Close(context.WithoutCancel(t.Context())) })
	return connection
}

func queryStrings(t *testing.T, connection *pgx.Conn, query string, arguments ...any) []string {
	rows, err := connection.Query(t.Context(), query, arguments...)
	require.NoError(t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return values
}
