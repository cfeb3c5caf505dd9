package comment_test

import (
	"maps"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/database"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/stats/statstest"
)

var rallies = []string{"home#7 serve point", "away#4 serve; home#1 pass; home#2 set; home#7 attack point"}

// fixture is a team with one match.
type fixture struct {
	apitest.Team
	t     *testing.T
	match *stats.Match
}

func newFixture(t *testing.T, server *apitest.Server) fixture {
	team := server.CreateTeam()
	return fixture{Team: team, t: t, match: server.CreateFilmedMatch(team, rallies...)}
}

// buildBody returns a comment to the team on the second rally, with changes applied.
func (f fixture) buildBody(changes apitest.JSON) apitest.JSON {
	body := apitest.JSON{"rallyId": f.match.Rallies[1].ID, "text": "Reach higher"}
	maps.Copy(body, changes)
	return body
}

func (f fixture) postComment(author *apitest.Client, changes apitest.JSON) apitest.Response {
	return author.Post(apitest.BuildPath("matches", f.match.ID, "comments"), f.buildBody(changes))
}

func (f fixture) createComment(author *apitest.Client, changes apitest.JSON) api.Comment {
	return apitest.Decode[api.Comment](f.t, f.postComment(author, changes), 201)
}

// createPersonalComment has the coach write to the athlete about the kill.
func (f fixture) createPersonalComment() api.Comment {
	return f.createComment(f.Coach, apitest.JSON{"playerId": f.AthleteID, "actionId": f.match.Rallies[1].Actions[3].ID})
}

func (f fixture) getComment(reader *apitest.Client, id uuid.UUID) api.Comment {
	return apitest.Decode[api.Comment](f.t, reader.Get(apitest.BuildPath("comments", id)), 200)
}

func (f fixture) listComments(reader *apitest.Client, query string) apitest.List[api.Comment] {
	return apitest.Decode[apitest.List[api.Comment]](f.t, reader.Get(apitest.BuildPath("teams", f.ID, "comments")+query), 200)
}

func TestCreateComment(t *testing.T) {
	server := apitest.NewServer(t)

	t.Run("reaches the athlete's family with its author and moment", func(t *testing.T) {
		f := newFixture(t, server)
		actual := f.getComment(f.Parent, f.createPersonalComment().ID)
		assert.Equal(t, api.CommentAuthor{Name: "Morgan Ellis", Role: new("coach")}, actual.Author)
		assert.Equal(t, []any{new("attack"), new(2)}, []any{actual.Clip.ActionType, actual.Clip.PointsHome})
	})

	t.Run("to an athlete is hidden from an unconfirmed link", func(t *testing.T) {
		f := newFixture(t, server)
		f.createPersonalComment()
		assert.Empty(t, f.listComments(server.AddUnconfirmedMember(f.Team, "parent"), "").Items)
	})

	t.Run("hides its authors from whoever cannot read it", func(t *testing.T) {
		f := newFixture(t, server)
		id, teammate := f.createPersonalComment().ID, server.AddMember(f.Team, "Quinn Adler", "player")
		names, err := database.Query(teammate.Context(), server.Services.DB, func(tx *gorm.DB) (names []string, err error) {
			err = tx.Raw("SELECT name FROM list_comment_authors(ARRAY[?::uuid])", id).Scan(&names).Error
			return names, err
		})
		require.NoError(t, err)
		assert.Empty(t, names)
	})

	t.Run("keeps the text as typed", func(t *testing.T) {
		f := newFixture(t, server)
		expected := "“Très bien” <b>100%</b> 🏐\n'again'; ?"
		assert.Equal(t, expected, f.createComment(f.Coach, apitest.JSON{"text": expected}).Text)
	})

	t.Run("stores a retried request once", func(t *testing.T) {
		f := newFixture(t, server)
		body := apitest.JSON{"id": uuid.New()}
		f.createComment(f.Coach, body)
		f.createComment(f.Coach, body)
		assert.Len(t, f.listComments(f.Coach, "").Items, 1)
	})

	t.Run("refuses an unconfirmed player", func(t *testing.T) {
		f := newFixture(t, server)
		apitest.RequireError(t, f.postComment(server.AddUnconfirmedMember(f.Team, "player"), nil), 403, "forbidden")
	})

	t.Run("refuses blank or overlong text", func(t *testing.T) {
		f := newFixture(t, server)
		for _, text := range []string{" \n", strings.Repeat("a", 1001)} {
			apitest.RequireError(t, f.postComment(f.Coach, apitest.JSON{"text": text}), 400, "invalid_request")
		}
	})

	t.Run("refuses a touch that is not in the match", func(t *testing.T) {
		f := newFixture(t, server)
		apitest.RequireError(t, f.postComment(f.Coach, apitest.JSON{"actionId": uuid.New()}), 409, "unknown_moment")
	})

	t.Run("refuses a player of the coach's other team", func(t *testing.T) {
		f := newFixture(t, server)
		other := apitest.Decode[api.Team](t, f.Coach.Post("/teams", apitest.JSON{"name": "15U", "discipline": "indoor", "season": "2027"}), 201)
		playerID := server.AddPlayer(apitest.Team{ID: other.ID, Coach: f.Coach}, "Bea Santos", 1)
		apitest.RequireError(t, f.postComment(f.Coach, apitest.JSON{"playerId": playerID}), 400, "invalid_request")
	})
}

func TestCommentSurvivesANewAnalysis(t *testing.T) {
	server := apitest.NewServer(t)
	for name, testCase := range map[string]struct {
		rallies       []string
		expectedSetNo *int
	}{
		"that changes every id":  {rallies, new(1)},
		"that removes its rally": {rallies[:1], nil},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, server)
			original := f.createPersonalComment()
			f.match.Rallies = statstest.ParseRallies(nil, testCase.rallies...)
			server.ReplaceRallies(f.Team, f.match)

			actual := f.getComment(f.Player, original.ID).Clip
			assert.Equal(t, []int{original.Clip.StartMs, original.Clip.EndMs}, []int{actual.StartMs, actual.EndMs})
			assert.Equal(t, testCase.expectedSetNo, actual.SetNo)
		})
	}
}

func TestListComments(t *testing.T) {
	server := apitest.NewServer(t)

	t.Run("of a match follows the video", func(t *testing.T) {
		f := newFixture(t, server)
		f.createComment(f.Coach, nil)
		expected := f.createComment(f.Coach, apitest.JSON{"rallyId": f.match.Rallies[0].ID})
		actual := apitest.DecodeItems[api.Comment](t, f.Parent.Get(apitest.BuildPath("matches", f.match.ID, "comments")))
		assert.Equal(t, expected.ID, actual[0].ID)
	})

	t.Run("of a team starts with the latest reply", func(t *testing.T) {
		f := newFixture(t, server)
		expected := f.createComment(f.Coach, nil)
		f.createComment(f.Coach, nil)
		f.Player.CreateReply(expected.ID)
		assert.Equal(t, expected.ID, f.listComments(f.Coach, "").Items[0].ID)
	})

	t.Run("filters by audience", func(t *testing.T) {
		f := newFixture(t, server)
		expected := f.createPersonalComment()
		f.createComment(f.Coach, nil)
		assert.Equal(t, []api.Comment{expected}, f.listComments(f.Coach, "?isPersonal=true").Items)
	})

	t.Run("continues on the next page", func(t *testing.T) {
		f := newFixture(t, server)
		expected := f.createComment(f.Coach, nil)
		for range 20 {
			f.createComment(f.Coach, nil)
		}
		cursor := f.listComments(f.Coach, "").NextCursor
		require.NotNil(t, cursor)
		assert.Equal(t, apitest.List[api.Comment]{Items: []api.Comment{expected}}, f.listComments(f.Coach, "?cursor="+url.QueryEscape(*cursor)))
	})
}

func TestUnreadComment(t *testing.T) {
	f := newFixture(t, apitest.NewServer(t))
	id := f.createPersonalComment().ID

	t.Run("is unread for everyone but its author", func(t *testing.T) {
		assert.Equal(t, []bool{true, false}, []bool{f.getComment(f.Player, id).IsUnread, f.getComment(f.Coach, id).IsUnread})
	})

	t.Run("is read only for whoever viewed it", func(t *testing.T) {
		apitest.RequireStatus(t, f.Player.Put(apitest.BuildPath("comments", id, "view"), nil), 204)
		assert.Equal(t, []bool{false, true}, []bool{f.getComment(f.Player, id).IsUnread, f.getComment(f.Parent, id).IsUnread})
	})

	t.Run("is unread again after a reply", func(t *testing.T) {
		f.Parent.CreateReply(id)
		assert.Equal(t, []bool{true, true}, []bool{f.getComment(f.Player, id).IsUnread, f.getComment(f.Coach, id).IsUnread})
	})
}

func TestReplyPastTheLimitIsRefused(t *testing.T) {
	server := apitest.NewServer(t)
	f := newFixture(t, server)
	id := f.createPersonalComment().ID
	require.NoError(t, server.Services.DB.Transact(f.Coach.Context(), func(tx *gorm.DB) error {
		return tx.Exec(`INSERT INTO comment_replies (id, team_id, comment_id, text)
			SELECT gen_random_uuid(), ?, ?, 'Again' FROM generate_series(1, 100)`, f.ID, id).Error
	}))

	apitest.RequireError(t, f.Player.PostReply(id), 409, "too_many_replies")
}

func TestDeleteComment(t *testing.T) {
	server := apitest.NewServer(t)

	t.Run("a coach deletes a player's reply", func(t *testing.T) {
		f := newFixture(t, server)
		id := f.createPersonalComment().ID
		apitest.RequireStatus(t, f.Coach.Delete(apitest.BuildPath("replies", f.Player.CreateReply(id).ID)), 204)
		assert.Empty(t, f.getComment(f.Player, id).Replies)
	})

	t.Run("a player cannot delete the coach's comment", func(t *testing.T) {
		f := newFixture(t, server)
		apitest.RequireError(t, f.Player.Delete(apitest.BuildPath("comments", f.createPersonalComment().ID)), 403, "forbidden")
	})

	t.Run("deleting the match deletes its comments", func(t *testing.T) {
		f := newFixture(t, server)
		f.createPersonalComment()
		apitest.RequireStatus(t, f.Coach.Delete(apitest.BuildPath("matches", f.match.ID)), 204)
		assert.Empty(t, f.listComments(f.Coach, "").Items)
	})

	t.Run("erasing an athlete deletes the comments addressed to them", func(t *testing.T) {
		f := newFixture(t, server)
		f.createPersonalComment()
		apitest.RequireStatus(t, f.Coach.Post(apitest.BuildPath("players", f.AthleteID, "erasure"), nil), 204)
		rowCount, err := database.QueryWithoutUser[int](t.Context(), server.WorkerServices.DB, "SELECT count(*) FROM comments WHERE team_id = ?", f.ID)
		require.NoError(t, err)
		assert.Zero(t, rowCount)
	})

	for name, removePlayer := range map[string]func(fixture) apitest.Response{
		"erasing an athlete": func(f fixture) apitest.Response {
			return f.Coach.Post(apitest.BuildPath("players", f.AthleteID, "erasure"), nil)
		},
		"deleting an account": func(f fixture) apitest.Response { return f.Player.Delete("/me") },
	} {
		t.Run(name+" deletes what they wrote", func(t *testing.T) {
			f := newFixture(t, server)
			expected := f.createComment(f.Coach, nil)
			f.Player.CreateReply(expected.ID)
			f.createComment(f.Player, nil)
			apitest.RequireStatus(t, removePlayer(f), 204)
			assert.Equal(t, []api.Comment{expected}, f.listComments(f.Coach, "").Items)
		})
	}
}

func TestDiscardingARecordingDeletesTheCommentsOnIt(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	match := server.CreateScriptedMatch(team, "home#7 serve point")
	session := team.Coach.CreateSession(match.ID, "record")
	created := team.Coach.CreateComment(match.ID, apitest.JSON{"rallyId": match.Rallies[0].ID, "text": "Great serve"})

	apitest.RequireStatus(t, team.Coach.Delete(apitest.BuildPath("sessions", session.ID)), 204)

	apitest.RequireStatus(t, team.Coach.Get(apitest.BuildPath("comments", created.ID)), 404)
}
