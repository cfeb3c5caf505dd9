package accesstest

import (
	"cmp"
	"errors"
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
)

type actor string

const (
	admin     actor = "admin" // owns the team's club, without being a member of the team
	coach     actor = "coach"
	filmer    actor = "filmer" // a parent who may film
	player    actor = "player"
	parent    actor = "parent"
	clubCoach actor = "club coach" // on the club's staff, without being a member of the team
	outsider  actor = "outsider"
	noUser    actor = "no user"
)

var (
	staff     = []actor{admin, coach}
	filmers   = []actor{admin, coach, filmer}
	members   = []actor{admin, coach, filmer, player, parent, clubCoach}
	clubStaff = []actor{admin, coach, clubCoach}
)

// A rule lists who may run each SQL command on one row of the scenario. Nobody else may.
type rule struct {
	table string
	// condition selects the row, and defaults to "team_id = @teams".
	condition string
	selectors []actor
	inserters []actor
	updaters  []actor
	deleters  []actor
}

var rules []rule

func registerRule(added rule) {
	added.condition = cmp.Or(added.condition, "team_id = @teams")
	rules = append(rules, added)
}

func TestTableAccess(t *testing.T) {
	s := newScenario(t)
	filmingParent := s.server.AddMember(s.team, "Chris Park", "parent")
	s.server.UpdateMember(s.team, filmingParent, apitest.JSON{"canFilm": true})
	prober := prober{connection: connect(t, s.server.Config.DatabaseURL), userIDs: map[actor]uuid.UUID{
		admin: s.club.Owner.UserID, coach: s.team.Coach.UserID, filmer: filmingParent.UserID,
		player: s.team.Player.UserID, parent: s.team.Parent.UserID, clubCoach: s.club.Coach.UserID,
		outsider: s.createOutsider(t).UserID, noUser: uuid.Nil,
	}}
	ids := pgx.NamedArgs{}
	for resource, id := range s.ids {
		ids[strings.ReplaceAll(resource, "-", "_")] = id
	}

	t.Run("every table that the API can reach has a rule", func(t *testing.T) {
		tables := queryStrings(t, prober.connection, `SELECT tablename FROM pg_tables WHERE schemaname = 'public'
			AND (has_any_column_privilege('rallyline_api', schemaname || '.' || tablename, 'SELECT, INSERT, UPDATE')
				OR has_table_privilege('rallyline_api', schemaname || '.' || tablename, 'DELETE'))`)
		assert.Empty(t, slices.DeleteFunc(tables, func(table string) bool {
			return slices.ContainsFunc(rules, func(candidate rule) bool { return candidate.table == table })
		}), "call registerRule for these tables")
	})

	for _, expected := range rules {
		t.Run(expected.table+" where "+expected.condition, func(t *testing.T) {
			table, condition := expected.table, expected.condition
			rows := queryStrings(t, prober.connection, fmt.Sprintf("SELECT to_jsonb(%[1]s.*) FROM %[1]s WHERE %s", table, condition), ids)
			require.NotEmpty(t, rows, "no fixture creates such a row")
			insertColumns := strings.Join(prober.listWritableColumns(t, table, "INSERT"), ", ")
			updateColumn := prober.listWritableColumns(t, table, "UPDATE")[0]

			statement := fmt.Sprintf("SELECT FROM %s WHERE %s", table, condition)
			assert.ElementsMatch(t, expected.selectors, prober.listAllowedActors(t, statement, ids), statement)
			statement = fmt.Sprintf("INSERT INTO %[1]s (%[2]s) SELECT %[2]s FROM jsonb_populate_record(NULL::%[1]s, $1)", table, insertColumns)
			assert.ElementsMatch(t, expected.inserters, prober.listAllowedActors(t, statement, rows[0]), statement)
			statement = fmt.Sprintf("UPDATE %[1]s SET %[2]s = %[2]s WHERE %[3]s", table, updateColumn, condition)
			assert.ElementsMatch(t, expected.updaters, prober.listAllowedActors(t, statement, ids), statement)
			statement = fmt.Sprintf("DELETE FROM %s WHERE %s", table, condition)
			assert.ElementsMatch(t, expected.deleters, prober.listAllowedActors(t, statement, ids), statement)
		})
	}
}

// prober runs SQL as the API's role, bypassing the Go code.
type prober struct {
	connection *pgx.Conn
	userIDs    map[actor]uuid.UUID
}

// listWritableColumns returns the columns on which the API has privilege. If it has it on none, the
// result is every column, so that the statement is still tried.
func (p prober) listWritableColumns(t *testing.T, table, privilege string) []string {
	return queryStrings(t, p.connection, `SELECT quote_ident(attname) FROM pg_attribute
		WHERE attrelid = $1::regclass AND attnum > 0 AND NOT attisdropped AND attgenerated = '' AND attidentity = ''
			AND has_column_privilege('rallyline_api', attrelid, attnum, $2) = has_any_column_privilege('rallyline_api', attrelid, $2)
		ORDER BY attnum`, table, privilege)
}

func (p prober) listAllowedActors(t *testing.T, statement string, arguments ...any) []actor {
	var allowed []actor
	for candidate, userID := range p.userIDs {
		if p.isAllowed(t, userID, statement, arguments) {
			allowed = append(allowed, candidate)
		}
	}
	return allowed
}

// isAllowed runs statement as userID and rolls it back.
func (p prober) isAllowed(t *testing.T, userID uuid.UUID, statement string, arguments []any) bool {
	tx, err := p.connection.Begin(t.Context())
	require.NoError(t, err)
	defer func() { require.NoError(t, tx.Rollback(t.Context())) }()
	setting := ""
	if userID != uuid.Nil {
		setting = userID.String()
	}
	_, err = tx.Exec(t.Context(), "SELECT set_config('role', 'rallyline_api', true), set_config('app.user_id', $1, true)", setting)
	require.NoError(t, err)

	result, err := tx.Exec(t.Context(), statement, arguments...)
	if failure, ok := errors.AsType[*pgconn.PgError](err); ok {
		const insufficientPrivilege, integrityViolationClass = "42501", "23"
		if failure.Code == insufficientPrivilege {
			return false
		}
		// Constraints are checked after policies, so a duplicate key means that the policies passed.
		if strings.HasPrefix(failure.Code, integrityViolationClass) {
			return true
		}
	}
	require.NoError(t, err, statement)
	return result.RowsAffected() > 0
}
