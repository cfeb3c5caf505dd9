package playlist_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/highlight"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/rally"
	"rallyline/server/internal/stats"
)

// fixture is a match of three rallies with a saved playlist of the third and the first.
type fixture struct {
	apitest.Team
	match                    *stats.Match
	rallyIDs                 []uuid.UUID
	playlistsPath, savedPath string
}

func newFixture(t *testing.T, server *apitest.Server) fixture {
	f := fixture{Team: server.CreateTeam()}
	f.match = server.CreateFilmedMatch(f.Team, "home#7 serve point", "home#7 attack point", "away#4 attack point")
	for _, played := range f.match.Rallies {
		f.rallyIDs = append(f.rallyIDs, played.ID)
	}
	f.playlistsPath = apitest.BuildPath("matches", f.match.ID, "playlists")
	response := f.Coach.Post(f.playlistsPath, apitest.JSON{"name": "To review", "rallyIds": []uuid.UUID{f.rallyIDs[2], f.rallyIDs[0]}})
	f.savedPath = apitest.BuildPath("playlists", apitest.Decode[api.Playlist](t, response, http.StatusCreated).ID)
	return f
}

func (f fixture) listPlaylists(t *testing.T) []api.Playlist {
	return apitest.DecodeItems[api.Playlist](t, f.Parent.Get(f.playlistsPath))
}

func TestPlaylists(t *testing.T) {
	server := apitest.NewServer(t)

	t.Run("lists saved ones before the ready-made ones that have clips", func(t *testing.T) {
		var kinds []highlight.PlaylistKind
		for _, listed := range newFixture(t, server).listPlaylists(t) {
			kinds = append(kinds, listed.Kind)
		}
		assert.Equal(t, []highlight.PlaylistKind{highlight.Saved, highlight.Kills, highlight.Aces, highlight.AllRallies}, kinds)
	})
	t.Run("renames one and keeps its rallies", func(t *testing.T) {
		f := newFixture(t, server)
		apitest.RequireStatus(t, f.Coach.Patch(f.savedPath, apitest.JSON{"name": "Passing"}), http.StatusOK)
		renamed := f.listPlaylists(t)[0]
		assert.Equal(t, "Passing", renamed.Name)
		assert.Equal(t, []uuid.UUID{f.rallyIDs[2], f.rallyIDs[0]}, renamed.RallyIDs)
	})
	t.Run("reorders its rallies", func(t *testing.T) {
		f := newFixture(t, server)
		apitest.RequireStatus(t, f.Coach.Patch(f.savedPath, apitest.JSON{"rallyIds": f.rallyIDs}), http.StatusOK)
		assert.Equal(t, f.rallyIDs, f.listPlaylists(t)[0].RallyIDs)
	})
	t.Run("deletes one", func(t *testing.T) {
		f := newFixture(t, server)
		apitest.RequireStatus(t, f.Coach.Delete(f.savedPath), http.StatusNoContent)
		assert.False(t, slices.ContainsFunc(f.listPlaylists(t), func(listed api.Playlist) bool { return listed.Kind == highlight.Saved }))
	})
	t.Run("refuses a rally of another match", func(t *testing.T) {
		f := newFixture(t, server)
		foreignID := server.CreateFilmedMatch(f.Team, "home#7 serve point").Rallies[0].ID
		response := f.Coach.Patch(f.savedPath, apitest.JSON{"rallyIds": []uuid.UUID{foreignID}})
		apitest.RequireError(t, response, http.StatusBadRequest, "invalid_request")
		assert.Len(t, f.listPlaylists(t)[0].RallyIDs, 2)
	})
	t.Run("leaves out a rally that a correction has deleted", func(t *testing.T) {
		f := newFixture(t, server)
		require.NoError(t, server.WorkerServices.DB.Transact(t.Context(), func(tx *gorm.DB) error {
			return rally.ReplaceResult(tx, rally.Result{TeamID: f.ID, MatchID: f.match.ID, Rallies: f.match.Rallies[:2]})
		}))
		assert.Equal(t, f.rallyIDs[:1], f.listPlaylists(t)[0].RallyIDs)
	})
}
