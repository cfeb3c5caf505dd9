package rally_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/database"
	"rallyline/server/internal/rally"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

func TestReplaceResult(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	replaceRallies := func(match *stats.Match, rallies []volleyball.Rally) error {
		return server.WorkerServices.DB.Transact(t.Context(), func(tx *gorm.DB) error {
			return rally.ReplaceResult(tx, rally.Result{TeamID: team.ID, MatchID: match.ID, Rallies: rallies})
		})
	}
	mustLoadRallies := func(t *testing.T, match *stats.Match) []volleyball.Rally {
		rallies, err := database.Query(t.Context(), server.WorkerServices.DB, func(tx *gorm.DB) ([]volleyball.Rally, error) {
			return rally.LoadRallies(tx, match.ID)
		})
		require.NoError(t, err)
		return rallies
	}

	t.Run("stores every field", func(t *testing.T) {
		match := server.CreateScriptedMatch(team, "away#0 serve from=0,-0.1 to=0.2,0.9; home#7 pass rating=0 free; away attack unknown blocked; home#7 block point with=9")
		stored := &match.Rallies[0]
		stored.HomeRotation, stored.AwayRotation, stored.HomeEnd, stored.HasGap = new(1), new(6), new(volleyball.EndFar), true
		serve := &stored.Actions[0]
		serve.ClusterID, serve.Rotation, serve.IsConfirmed = new(uuid.New()), new(6), true
		serve.SpeedKmh, serve.ContactHeightMeters = new(61.5), new(2.7)
		serve.PlayerBox = &volleyball.ImageBox{X: 0.1, Y: 0.2, Width: 0.05, Height: 0.3}
		require.NoError(t, replaceRallies(match, match.Rallies))
		assert.Equal(t, match.Rallies, mustLoadRallies(t, match))
	})

	t.Run("clears a value that became unknown", func(t *testing.T) {
		match := server.CreateScriptedMatch(team, "home#7 serve point")
		match.Rallies[0].Winner, match.Rallies[0].Actions[0].PlayerID = nil, nil
		require.NoError(t, replaceRallies(match, match.Rallies))
		assert.Equal(t, match.Rallies, mustLoadRallies(t, match))
	})

	t.Run("deletes the rallies and actions that vanished", func(t *testing.T) {
		match := server.CreateScriptedMatch(team, "home#7 serve; away pass", "home#7 serve")
		expected := match.Rallies[:1]
		expected[0].Actions = expected[0].Actions[:1]
		require.NoError(t, replaceRallies(match, expected))
		assert.Equal(t, expected, mustLoadRallies(t, match))
	})

	t.Run("accepts a result with no rallies", func(t *testing.T) {
		match := server.CreateScriptedMatch(team, "home#7 serve")
		require.NoError(t, replaceRallies(match, nil))
		assert.Empty(t, mustLoadRallies(t, match))
	})

	t.Run("keeps a reference to an action whose rally was merged", func(t *testing.T) {
		match := server.CreateScriptedMatch(team, "home#7 serve", "home#7 attack point")
		owner, err := pgx.Connect(t.Context(), server.Config.DatabaseURL)
		require.NoError(t, err)
		defer owner.Close(t.Context())
		_, err = owner.Exec(t.Context(), "CREATE TABLE bookmarks (action_id uuid REFERENCES actions ON DELETE RESTRICT)")
		require.NoError(t, err)
		_, err = owner.Exec(t.Context(), "INSERT INTO bookmarks VALUES ($1)", match.Rallies[1].Actions[0].ID)
		require.NoError(t, err)

		merged := match.Rallies[0]
		merged.Actions = append(merged.Actions, match.Rallies[1].Actions...)
		assert.NoError(t, replaceRallies(match, []volleyball.Rally{merged}))
	})

	t.Run("refuses the ids of another match", func(t *testing.T) {
		first, second := server.CreateScriptedMatch(team, "home#7 serve"), server.CreateScriptedMatch(team)
		assert.ErrorContains(t, replaceRallies(second, first.Rallies), "belong to a match other than")
	})

	t.Run("refuses a player of another team", func(t *testing.T) {
		match := server.CreateScriptedMatch(team, "home#7 serve")
		match.Rallies[0].Actions[0].PlayerID = new(server.CreateTeam().AthleteID)
		assert.Error(t, replaceRallies(match, match.Rallies))
	})
}
