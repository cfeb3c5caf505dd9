package reel_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/stats"
)

// fixture is a team with one match: two kills by its athlete, #7, and then one by #9.
type fixture struct {
	apitest.Team
	server  *apitest.Server
	match   *stats.Match
	killIDs []uuid.UUID
}

func newFixture(server *apitest.Server) fixture {
	team := server.CreateTeam()
	match := server.CreateFilmedMatch(team, "home#7 attack point", "home#7 attack point", "home#9 attack point")
	return fixture{Team: team, server: server, match: match, killIDs: apitest.ListLastActionIDs(match)}
}

func (f fixture) postClips(clips ...apitest.JSON) apitest.Response {
	return f.Coach.Post("/reels", apitest.JSON{"title": "Kills", "clips": clips})
}

// createReadyReel returns a reel of the athlete's first kill, with a title card, as a worker would leave it.
func (f fixture) createReadyReel(t *testing.T) api.Reel {
	created := apitest.Decode[api.Reel](t, f.postClips(apitest.JSON{"id": f.killIDs[0]}), http.StatusCreated)
	f.server.UpdateColumns("reels", created.ID, map[string]any{"status": "ready", "asset_id": uuid.New()})
	return created
}

func TestCreateReel(t *testing.T) {
	server := apitest.NewServer(t)
	f := newFixture(server)

	t.Run("keeps the order of its touches", func(t *testing.T) {
		expected := []uuid.UUID{f.killIDs[2], f.killIDs[0], f.killIDs[1]}
		assert.Equal(t, expected, f.Coach.CreateReel(expected...).ActionIds)
	})
	t.Run("belongs to the athlete who made every touch", func(t *testing.T) {
		assert.Equal(t, &f.AthleteID, f.Coach.CreateReel(f.killIDs[:2]...).PlayerID)
	})
	t.Run("belongs to no athlete when it shows several", func(t *testing.T) {
		assert.Nil(t, f.Coach.CreateReel(f.killIDs...).PlayerID)
	})
	t.Run("lets a parent use their athlete's touches", func(t *testing.T) {
		assert.Equal(t, f.Parent.UserID, f.Parent.CreateReel(f.killIDs[0]).OwnerID)
	})
	t.Run("refuses a parent another player's touch", func(t *testing.T) {
		failure := apitest.RequireError(t, f.Parent.PostReel(f.killIDs...), http.StatusForbidden, "forbidden")
		assert.Contains(t, failure.Message, "one athlete")
	})
	t.Run("refuses a parent whose link is unconfirmed", func(t *testing.T) {
		parent := server.AddMember(f.Team, "Sam Okafor", "parent")
		path := apitest.BuildPath("teams", f.ID, "members", parent.UserID, "athletes")
		apitest.RequireStatus(t, parent.Put(path, apitest.JSON{"playerIds": []uuid.UUID{f.AthleteID}}), http.StatusOK)
		apitest.RequireError(t, parent.PostReel(f.killIDs[0]), http.StatusForbidden, "forbidden")
	})
	t.Run("ignores a repeated request", func(t *testing.T) {
		body := apitest.JSON{"id": f.createReadyReel(t).ID, "title": "Kills", "actionIds": f.killIDs[:1]}
		assert.Equal(t, api.ReelStatusReady, apitest.Decode[api.Reel](t, f.Coach.Post("/reels", body), http.StatusCreated).Status)
	})
	t.Run("stores a trim", func(t *testing.T) {
		created := apitest.Decode[api.Reel](t, f.postClips(apitest.JSON{"id": f.killIDs[1], "startMs": 3000, "endMs": 7500}), http.StatusCreated)
		clips := apitest.DecodeItems[api.Moment](t, f.Coach.Get(apitest.BuildPath("reels", created.ID, "clips")))
		require.Len(t, clips, 1)
		assert.Equal(t, []int{3000, 7500}, []int{clips[0].StartMs, clips[0].EndMs})
	})
	t.Run("takes a whole rally", func(t *testing.T) {
		created := apitest.Decode[api.Reel](t, f.postClips(apitest.JSON{"id": f.match.Rallies[0].ID}), http.StatusCreated)
		assert.Equal(t, 1, created.ClipCount)
		assert.Contains(t, *created.ThumbnailURL, f.killIDs[0].String())
	})
	t.Run("names a clip that does not exist", func(t *testing.T) {
		failure := apitest.RequireError(t, f.Coach.PostReel(f.killIDs[0], uuid.New()), http.StatusNotFound, "clip_not_found")
		assert.Contains(t, failure.Message, "Clip 2")
	})
	t.Run("refuses a match without video", func(t *testing.T) {
		unfilmed := server.CreateScriptedMatch(f.Team, "home#7 attack point")
		apitest.RequireError(t, f.Coach.PostReel(apitest.ListLastActionIDs(unfilmed)...), http.StatusNotFound, "clip_not_found")
	})
	t.Run("refuses clips from two teams", func(t *testing.T) {
		other := newFixture(server)
		admin := server.CreateClub(f.Team, other.Team).Owner
		failure := apitest.RequireError(t, admin.PostReel(f.killIDs[0], other.killIDs[0]), http.StatusBadRequest, "invalid_request")
		assert.Contains(t, failure.Message, "one team")
	})

	invalidClips := map[string][]apitest.JSON{
		"no clip":                   {},
		"a repeated clip":           {{"id": f.killIDs[0]}, {"id": f.killIDs[0]}},
		"a clip under a second":     {{"id": f.killIDs[0], "startMs": 2000, "endMs": 2999}},
		"a trim far past the rally": {{"id": f.killIDs[0], "endMs": 60000}},
	}
	for name, clips := range invalidClips {
		t.Run("refuses "+name, func(t *testing.T) {
			failure := apitest.RequireError(t, f.postClips(clips...), http.StatusBadRequest, "invalid_request")
			assert.Contains(t, *failure.FieldErrors, "clips")
		})
	}
}

func TestChangeReel(t *testing.T) {
	f := newFixture(apitest.NewServer(t))
	replacement := apitest.JSON{"title": "Second kill", "actionIds": f.killIDs[1:2]}

	t.Run("saving replaces the clips and withdraws the video", func(t *testing.T) {
		saved := apitest.Decode[api.Reel](t, f.Coach.Put(apitest.BuildPath("reels", f.createReadyReel(t).ID), replacement), http.StatusOK)
		assert.Equal(t, f.killIDs[1:2], saved.ActionIds)
		assert.Equal(t, api.ReelStatusDraft, saved.Status)
	})
	t.Run("a parent cannot replace the coach's reel of their athlete", func(t *testing.T) {
		apitest.RequireError(t, f.Parent.Put(apitest.BuildPath("reels", f.createReadyReel(t).ID), replacement), http.StatusForbidden, "forbidden")
	})
	t.Run("a parent cannot render the coach's reel of their athlete", func(t *testing.T) {
		path := apitest.BuildPath("reels", f.Coach.CreateReel(f.killIDs[0]).ID, "render")
		apitest.RequireError(t, f.Parent.Post(path, nil), http.StatusForbidden, "forbidden")
	})
	t.Run("rendering leaves a ready reel as it is", func(t *testing.T) {
		assert.Equal(t, api.ReelStatusReady, f.Coach.RenderReel(f.createReadyReel(t).ID).Status)
	})
	t.Run("erasing the athlete withdraws a video whose title card names them", func(t *testing.T) {
		ready := f.createReadyReel(t)
		apitest.RequireStatus(t, f.Coach.Post(apitest.BuildPath("players", f.AthleteID, "erasure"), nil), http.StatusNoContent)
		assert.Equal(t, api.ReelStatusRendering, f.Coach.GetReel(ready.ID).Status)
	})
}

func TestListReels(t *testing.T) {
	f := newFixture(apitest.NewServer(t))
	teamReel, athleteReel := f.Coach.CreateReel(f.killIDs...), f.Player.CreateReel(f.killIDs[0])

	t.Run("shows staff every reel, newest first", func(t *testing.T) {
		assert.Equal(t, []uuid.UUID{athleteReel.ID, teamReel.ID}, decodeReelIDs(t, f.Coach.Get("/reels")))
	})
	t.Run("shows a parent only their athlete's", func(t *testing.T) {
		assert.Equal(t, []uuid.UUID{athleteReel.ID}, decodeReelIDs(t, f.Parent.Get("/reels")))
	})
	t.Run("filters by athlete", func(t *testing.T) {
		assert.Equal(t, []uuid.UUID{athleteReel.ID}, decodeReelIDs(t, f.Coach.Get("/reels?playerId="+f.AthleteID.String())))
	})
	t.Run("filters by owner", func(t *testing.T) {
		assert.Equal(t, []uuid.UUID{teamReel.ID}, decodeReelIDs(t, f.Coach.Get("/reels?isOwn=true")))
	})
	t.Run("continues from a cursor", func(t *testing.T) {
		for range 29 {
			f.Coach.CreateReel(f.killIDs[0])
		}
		firstPage := apitest.Decode[apitest.List[api.Reel]](t, f.Coach.Get("/reels"), http.StatusOK)
		require.NotNil(t, firstPage.NextCursor)
		assert.Equal(t, []uuid.UUID{teamReel.ID}, decodeReelIDs(t, f.Coach.Get("/reels?cursor="+url.QueryEscape(*firstPage.NextCursor))))
	})
}

func TestDeleteMatch(t *testing.T) {
	server := apitest.NewServer(t)

	t.Run("counts the clips that each reel would lose", func(t *testing.T) {
		f := newFixture(server)
		otherKillID := apitest.ListLastActionIDs(server.CreateFilmedMatch(f.Team, "home#7 attack point"))[0]
		f.Coach.CreateReel(otherKillID)
		affected := f.Player.CreateReel(f.killIDs[0], otherKillID, f.killIDs[1])

		items := apitest.DecodeItems[api.MatchReel](t, f.Coach.Get(apitest.BuildPath("matches", f.match.ID, "reels")))

		require.Len(t, items, 1)
		assert.Equal(t, affected.ID, items[0].Reel.ID)
		assert.Equal(t, 2, items[0].MatchClipCount)
	})
	t.Run("leaves a reel with no clips that cannot be rendered", func(t *testing.T) {
		f := newFixture(server)
		emptied := f.createReadyReel(t)

		apitest.RequireStatus(t, f.Coach.Delete(apitest.BuildPath("matches", f.match.ID)), http.StatusNoContent)

		assert.Nil(t, f.Coach.GetReel(emptied.ID).VideoURL)
		apitest.RequireError(t, f.Coach.Post(apitest.BuildPath("reels", emptied.ID, "render"), nil), http.StatusConflict, "no_clips")
	})
}

func decodeReelIDs(t *testing.T, response apitest.Response) (ids []uuid.UUID) {
	for _, item := range apitest.DecodeItems[api.Reel](t, response) {
		ids = append(ids, item.ID)
	}
	return ids
}

func TestErasureMatchesWholeNames(t *testing.T) {
	server := apitest.NewServer(t)
	for _, test := range []struct{ name, title, expected string }{
		{"Al", "All kills", "All kills"},
		{"Al (Jr.)", "AL (JR.) at the net", "Highlights"},
	} {
		f := newFixture(server)
		teamReel := f.Coach.CreateReel(f.killIDs...)
		server.UpdateColumns("players", f.AthleteID, map[string]any{"name": test.name})
		server.UpdateColumns("reels", teamReel.ID, map[string]any{"title": test.title})

		apitest.RequireStatus(t, f.Coach.Post(apitest.BuildPath("players", f.AthleteID, "erasure"), nil), http.StatusNoContent)

		assert.Equal(t, test.expected, f.Coach.GetReel(teamReel.ID).Title)
	}
}

func TestErasureRemovesANameFromReelTitles(t *testing.T) {
	f := newFixture(apitest.NewServer(t))
	athleteReel, teamReel := f.Coach.CreateReel(f.killIDs[0]), f.Coach.CreateReel(f.killIDs...)
	otherReel := f.Coach.CreateReel(f.killIDs...)
	f.server.UpdateColumns("reels", athleteReel.ID, map[string]any{"title": "Riley's kills"})
	f.server.UpdateColumns("reels", teamReel.ID, map[string]any{"title": "Riley Okafor and the middles"})

	apitest.RequireStatus(t, f.Coach.Post(apitest.BuildPath("players", f.AthleteID, "erasure"), nil), http.StatusNoContent)

	assert.Equal(t, "Highlights", f.Coach.GetReel(athleteReel.ID).Title)
	assert.Equal(t, "Highlights", f.Coach.GetReel(teamReel.ID).Title)
	assert.Equal(t, otherReel.Title, f.Coach.GetReel(otherReel.ID).Title)
}
