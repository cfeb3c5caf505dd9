package apitest

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/rally"
	"rallyline/server/internal/stats"
)

// AddUnconfirmedMember creates a player or parent who has picked the team's athlete, and whom no coach has confirmed.
func (s *Server) AddUnconfirmedMember(team Team, role string) *Client {
	s.t.Helper()
	member := s.AddMember(team, "Alex Novak", role)
	path := BuildPath("teams", team.ID, "members", member.UserID, "athletes")
	RequireStatus(s.t, member.Put(path, JSON{"playerIds": []uuid.UUID{team.AthleteID}}), http.StatusOK)
	return member
}

// ReplaceRallies stores the rallies of match as a new analysis would.
func (s *Server) ReplaceRallies(team Team, match *stats.Match) {
	s.t.Helper()
	require.NoError(s.t, s.WorkerServices.DB.Transact(s.t.Context(), func(tx *gorm.DB) error {
		return rally.ReplaceResult(tx, rally.Result{TeamID: team.ID, MatchID: match.ID, Rallies: match.Rallies})
	}))
}

// CreateComment posts body to the comments of a match.
func (c *Client) CreateComment(matchID uuid.UUID, body JSON) api.Comment {
	c.server.t.Helper()
	return Decode[api.Comment](c.server.t, c.Post(BuildPath("matches", matchID, "comments"), body), http.StatusCreated)
}

// PostReply requests a reply to a comment.
func (c *Client) PostReply(commentID uuid.UUID) Response {
	return c.Post(BuildPath("comments", commentID, "replies"), JSON{"text": "Got it"})
}

// CreateReply replies to a comment.
func (c *Client) CreateReply(commentID uuid.UUID) api.Reply {
	c.server.t.Helper()
	replies := Decode[api.Comment](c.server.t, c.PostReply(commentID), http.StatusCreated).Replies
	return replies[len(replies)-1]
}
