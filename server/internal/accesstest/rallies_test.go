package accesstest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/database"
)

func init() {
	for _, table := range []string{"rallies", "actions"} {
		registerFixture(table, func(t *testing.T, s *scenario) uuid.UUID {
			query := "SELECT id FROM " + table + " WHERE match_id = ? LIMIT 1"
			id, err := database.QueryWithoutUser[string](t.Context(), s.server.WorkerServices.DB, query, s.getID(t, "matches"))
			require.NoError(t, err)
			return uuid.MustParse(id)
		})
		registerRule(rule{table: table, selectors: members, inserters: staff, updaters: staff, deleters: staff})
	}
	for _, table := range []string{"match_totals", "tally_cells"} {
		registerRule(rule{table: table, selectors: members, inserters: staff, deleters: staff})
	}
}
