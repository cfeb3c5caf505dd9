package share_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/share"
)

func TestCreate(t *testing.T) {
	f := newFixture(t, apitest.NewServer(t))

	t.Run("players and parents cannot share a match", func(t *testing.T) {
		for _, member := range []*apitest.Client{f.Player, f.Parent} {
			apitest.RequireError(t, member.PostShareLink("match", f.match.ID), http.StatusForbidden, "forbidden")
		}
	})

	t.Run("staff and the athlete's family share the athlete's reel and card", func(t *testing.T) {
		for _, member := range []*apitest.Client{f.Coach, f.Player, f.Parent} {
			apitest.RequireStatus(t, member.PostShareLink("reel", f.reelID), http.StatusCreated)
			apitest.RequireStatus(t, member.PostShareLink("stat", f.AthleteID), http.StatusCreated)
		}
	})

	t.Run("a parent cannot share another athlete's card", func(t *testing.T) {
		teammateID := f.AddPlayer(f.Team, "Casey Moreau", 9)
		apitest.RequireError(t, f.Parent.PostShareLink("stat", teammateID), http.StatusForbidden, "forbidden")
	})

	t.Run("an unconfirmed parent shares nothing", func(t *testing.T) {
		newcomer := f.AddMember(f.Team, "Alex Doe", "parent")
		path := apitest.BuildPath("teams", f.ID, "members", newcomer.UserID, "athletes")
		apitest.RequireStatus(t, newcomer.Put(path, apitest.JSON{"playerIds": []uuid.UUID{f.AthleteID}}), http.StatusOK)

		apitest.RequireStatus(t, newcomer.PostShareLink("stat", f.AthleteID), http.StatusForbidden)
		apitest.RequireStatus(t, newcomer.PostShareLink("reel", f.reelID), http.StatusNotFound)
	})

	t.Run("an erased athlete's card cannot be shared", func(t *testing.T) {
		erasedID := f.AddPlayer(f.Team, "Noa Haddad", 2)
		f.Coach.Post(apitest.BuildPath("players", erasedID, "erasure"), nil)
		apitest.RequireStatus(t, f.Coach.PostShareLink("stat", erasedID), http.StatusForbidden)
	})

	t.Run("a reel needs its video first", func(t *testing.T) {
		draft := f.Player.CreateReel(apitest.ListLastActionIDs(f.match)[0])
		apitest.RequireError(t, f.Player.PostShareLink("reel", draft.ID), http.StatusConflict, "reel_not_ready")
	})

	t.Run("a card cannot cover a match of the coach's other team", func(t *testing.T) {
		body := apitest.JSON{"targetType": "stat", "targetId": f.AthleteID, "matchId": createOtherTeamsMatch(f)}
		apitest.RequireStatus(t, f.Coach.Post("/share-links", body), http.StatusNotFound)
	})

	t.Run("a repeated id returns the same link", func(t *testing.T) {
		body := apitest.JSON{"id": uuid.New(), "targetType": "match", "targetId": f.match.ID}
		expected := apitest.Decode[api.ShareLink](t, f.Coach.Post("/share-links", body), http.StatusCreated)
		assert.Equal(t, expected, apitest.Decode[api.ShareLink](t, f.Coach.Post("/share-links", body), http.StatusCreated))
	})

	t.Run("a scheduled match's link expires a lifetime after the match", func(t *testing.T) {
		date := f.Clock.Now().Add(2 * share.Lifetime)
		link := f.Coach.CreateShareLink("match", f.CreateMatch(f.Team, apitest.JSON{"date": date}).ID)
		assert.WithinDuration(t, date.Add(share.Lifetime), link.ExpiresAt, 0)
	})
}

func createOtherTeamsMatch(f *fixture) uuid.UUID {
	body := apitest.JSON{"name": "Harbor 15U", "discipline": "indoor", "season": "2027"}
	otherTeam := apitest.Decode[api.Team](f.t, f.Coach.Post("/teams", body), http.StatusCreated)
	return f.CreateMatch(apitest.Team{ID: otherTeam.ID, Coach: f.Coach}).ID
}

func TestList(t *testing.T) {
	server := apitest.NewServer(t)

	t.Run("a coach sees every link with its title and creator", func(t *testing.T) {
		f := newFixture(t, server)
		f.shareMatch()
		f.shareReel()
		f.Player.Post("/share-links", apitest.JSON{"targetType": "stat", "targetId": f.AthleteID, "matchId": f.match.ID})

		var actual []string
		for _, link := range apitest.DecodeItems[api.ShareLink](t, f.Coach.Get("/share-links?teamId="+f.ID.String())) {
			actual = append(actual, link.Title+" by "+*link.CreatorName)
		}
		assert.Equal(t, []string{"Riley Okafor vs Northgate by Riley Okafor", "Kills by Jamie Okafor", "vs Northgate by Morgan Ellis"}, actual)
	})

	t.Run("a parent sees only their own", func(t *testing.T) {
		f := newFixture(t, server)
		f.shareMatch()
		expected := []api.ShareLink{f.shareCard()}
		assert.Equal(t, expected, apitest.DecodeItems[api.ShareLink](t, f.Parent.Get("/share-links")))
	})

	t.Run("targetId selects one target's links", func(t *testing.T) {
		f := newFixture(t, server)
		f.shareCard()
		expected := []api.ShareLink{f.shareReel()}
		assert.Equal(t, expected, apitest.DecodeItems[api.ShareLink](t, f.Parent.Get("/share-links?targetId="+f.reelID.String())))
	})

	t.Run("the next page starts with the link after the last one", func(t *testing.T) {
		f := newFixture(t, server)
		expected := []api.ShareLink{f.shareMatch()}
		for range 50 {
			f.shareMatch()
		}
		cursor := apitest.Decode[apitest.List[api.ShareLink]](t, f.Coach.Get("/share-links"), http.StatusOK).NextCursor
		require.NotNil(t, cursor)
		assert.Equal(t, expected, apitest.DecodeItems[api.ShareLink](t, f.Coach.Get("/share-links?cursor="+url.QueryEscape(*cursor))))
	})

	t.Run("an expired link is left out", func(t *testing.T) {
		f := newFixture(t, server)
		server.UpdateColumns("share_links", f.shareMatch().ID, map[string]any{"expires_at": server.Clock.Now()})
		assert.Empty(t, apitest.DecodeItems[api.ShareLink](t, f.Coach.Get("/share-links")))
	})
}

func TestLinkStopsWorking(t *testing.T) {
	server := apitest.NewServer(t)

	t.Run("when a coach revokes a family's link", func(t *testing.T) {
		f := newFixture(t, server)
		link := f.shareReel()
		f.revokeLink(link)
		f.assertUnavailable(link)
	})

	t.Run("when its creator revokes it", func(t *testing.T) {
		f := newFixture(t, server)
		link := f.shareCard()
		f.Parent.Delete(apitest.BuildPath("share-links", link.ID))
		f.assertUnavailable(link)
	})

	t.Run("when its match is deleted", func(t *testing.T) {
		f := newFixture(t, server)
		link := f.shareMatch()
		f.Coach.Delete(apitest.BuildPath("matches", f.match.ID))
		f.assertUnavailable(link)
	})

	t.Run("when its athlete is erased", func(t *testing.T) {
		f := newFixture(t, server)
		reelLink, cardLink := f.Coach.CreateShareLink("reel", f.reelID), f.Coach.CreateShareLink("stat", f.AthleteID)
		f.Coach.Post(apitest.BuildPath("players", f.AthleteID, "erasure"), nil)
		f.assertUnavailable(reelLink)
		f.assertUnavailable(cardLink)
	})

	t.Run("when its creator is removed from the team", func(t *testing.T) {
		f := newFixture(t, server)
		link := f.shareCard()
		f.Coach.Delete(apitest.BuildPath("teams", f.ID, "members", f.Parent.UserID))
		f.assertUnavailable(link)
	})

	t.Run("when the creator of a match link is no longer staff", func(t *testing.T) {
		f := newFixture(t, server)
		server.UpdateMember(f.Team, f.Parent, apitest.JSON{"role": "coach"})
		link := f.Parent.CreateShareLink("match", f.match.ID)
		server.UpdateMember(f.Team, f.Parent, apitest.JSON{"role": "parent"})
		f.assertUnavailable(link)
	})

	t.Run("when a family's reel becomes the whole team's", func(t *testing.T) {
		f := newFixture(t, server)
		link := f.shareReel()
		server.UpdateColumns("reels", f.reelID, map[string]any{"player_id": nil})
		f.assertUnavailable(link)
	})

	t.Run("at the end of its lifetime", func(t *testing.T) {
		f := newFixture(t, server)
		link := f.shareMatch()
		server.Clock.Advance(share.Lifetime - time.Second)
		apitest.RequireStatus(t, server.Anonymous.Get(link.URL), http.StatusOK)
		server.Clock.Advance(time.Second)
		f.assertUnavailable(link)
	})
}

func TestLinkKeepsWorking(t *testing.T) {
	f := newFixture(t, apitest.NewServer(t))
	link := f.shareCard()

	t.Run("when another member tries to revoke it", func(t *testing.T) {
		apitest.RequireStatus(t, f.Player.Delete(apitest.BuildPath("share-links", link.ID)), http.StatusNotFound)
		apitest.RequireStatus(t, f.Anonymous.Get(link.URL), http.StatusOK)
	})

	t.Run("when another link to its target is revoked", func(t *testing.T) {
		f.revokeLink(f.shareCard())
		apitest.RequireStatus(t, f.Anonymous.Get(link.URL), http.StatusOK)
	})

	t.Run("when its athlete's name is corrected", func(t *testing.T) {
		f.Coach.Patch(apitest.BuildPath("players", f.AthleteID), apitest.JSON{"name": "Rylee Okafor"})
		assert.Contains(t, f.getPage(link), "Rylee Okafor")
	})
}

func TestFindTarget(t *testing.T) {
	f := newFixture(t, apitest.NewServer(t))
	getTarget := func(client *apitest.Client, link api.ShareLink) apitest.Response {
		return client.Get("/shares/" + link.Token + "/target")
	}

	t.Run("a member gets the target", func(t *testing.T) {
		expected := api.ShareTarget{TeamID: f.ID, TargetType: api.ShareTargetTypeMatch, TargetID: f.match.ID}
		assert.Equal(t, expected, apitest.Decode[api.ShareTarget](t, getTarget(f.Parent, f.shareMatch()), http.StatusOK))
	})

	t.Run("an outsider gets none", func(t *testing.T) {
		outsider := f.SignUp("Sam Summit")
		for _, link := range []api.ShareLink{f.shareMatch(), f.shareReel(), f.shareCard()} {
			apitest.RequireError(t, getTarget(outsider, link), http.StatusNotFound, "not_found")
		}
	})

	t.Run("a teammate gets none for a reel that is hidden from them", func(t *testing.T) {
		teammate := f.AddMember(f.Team, "Casey Moreau", "player")
		apitest.RequireError(t, getTarget(teammate, f.shareReel()), http.StatusNotFound, "not_found")
	})
}
