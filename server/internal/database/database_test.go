package database_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"rallyline/server/internal/database"
	"rallyline/server/internal/database/databasetest"
)

func TestDatabase(t *testing.T) {
	url := databasetest.CreateDatabase(t)
	db, err := database.Open(t.Context(), url, database.APIRole, 1)
	require.NoError(t, err)
	defer db.Close()

	t.Run("connections assume the role whoever logs in", func(t *testing.T) {
		role, err := database.QueryWithoutUser[string](t.Context(), db, "SELECT current_user")
		require.NoError(t, err)
		assert.Equal(t, "rallyline_api", role)
	})

	t.Run("a connection does not keep the previous transaction's user", func(t *testing.T) {
		selectUserID := func(tx *gorm.DB) (userID uuid.NullUUID, err error) {
			err = tx.Raw("SELECT get_user_id()").Row().Scan(&userID)
			return userID, err
		}
		expected := uuid.New()
		actual, err := database.Query(database.WithUserID(t.Context(), expected), db, selectUserID)
		require.NoError(t, err)
		assert.Equal(t, expected, actual.UUID)

		actual, err = database.Query(t.Context(), db, selectUserID)
		require.NoError(t, err)
		assert.False(t, actual.Valid)
	})

	t.Run("ScanRow sets the user for its statement only", func(t *testing.T) {
		expected := uuid.New()
		var actual uuid.UUID
		require.NoError(t, db.ScanRow(database.WithUserID(t.Context(), expected), "SELECT get_user_id()", nil, &actual))
		assert.Equal(t, expected, actual)

		hasNoUser, err := database.QueryWithoutUser[bool](t.Context(), db, "SELECT get_user_id() IS NULL")
		require.NoError(t, err)
		assert.True(t, hasNoUser)
	})

	t.Run("migrating again applies nothing", func(t *testing.T) {
		appliedCount, err := database.Migrate(t.Context(), url)
		require.NoError(t, err)
		assert.Zero(t, appliedCount)
	})
}
