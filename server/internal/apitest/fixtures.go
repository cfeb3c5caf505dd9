package apitest

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"rallyline/server/internal/httpapi/api"
)

// Password is the password of every user that SignUp creates.
const Password = "correct horse"

// Team is an indoor team with one athlete, #7, to whom Player and Parent have confirmed links.
type Team struct {
	ID         uuid.UUID
	AthleteID  uuid.UUID
	InviteCode string
	Coach      *Client
	Player     *Client
	Parent     *Client
}

// Club is a club with its owner, who is an admin, and a coach on its staff.
type Club struct {
	ID    uuid.UUID
	Owner *Client
	Coach *Client
}

// BuildPath joins segments, such as names and ids, into a request path.
func BuildPath(segments ...any) string {
	var path []byte
	for _, segment := range segments {
		path = fmt.Appendf(path, "/%v", segment)
	}
	return string(path)
}

// NewClient returns a client for the result of signing in.
func (s *Server) NewClient(authentication api.Authentication) *Client {
	return &Client{UserID: authentication.User.ID, Email: authentication.User.Email, Token: authentication.Token, server: s}
}

// SignUp creates a user who belongs to no team.
func (s *Server) SignUp(displayName string) *Client {
	s.t.Helper()
	body := JSON{"email": uuid.NewString() + "@example.com", "password": Password, "displayName": displayName}
	return s.NewClient(Decode[api.Authentication](s.t, s.Anonymous.Post("/auth/signup", body), http.StatusCreated))
}

// CreateTeam creates a Team and its three users.
func (s *Server) CreateTeam() Team {
	s.t.Helper()
	coach := s.SignUp("Morgan Ellis")
	body := JSON{"name": "Harbor 17U", "discipline": "indoor", "season": "2026–27"}
	created := Decode[api.Team](s.t, coach.Post("/teams", body), http.StatusCreated)

	team := Team{ID: created.ID, InviteCode: *created.InviteCode, Coach: coach}
	team.AthleteID = s.AddPlayer(team, "Riley Okafor", 7)
	team.Player = s.AddMember(team, "Riley Okafor", "player")
	team.Parent = s.AddMember(team, "Jamie Okafor", "parent")
	for _, member := range []*Client{team.Player, team.Parent} {
		path := BuildPath("teams", team.ID, "members", member.UserID, "athletes")
		RequireStatus(s.t, coach.Put(path, JSON{"playerIds": []uuid.UUID{team.AthleteID}}), http.StatusOK)
	}
	return team
}

// AddPlayer adds an outside hitter to the roster and returns their id.
func (s *Server) AddPlayer(team Team, name string, jersey int) uuid.UUID {
	s.t.Helper()
	body := JSON{"name": name, "jersey": jersey, "position": "OH"}
	return Decode[api.Player](s.t, team.Coach.Post(BuildPath("teams", team.ID, "players"), body), http.StatusCreated).ID
}

// AddMember creates a user who joins by the invite code, as a player or a parent.
func (s *Server) AddMember(team Team, displayName, role string) *Client {
	s.t.Helper()
	member := s.SignUp(displayName)
	RequireStatus(s.t, member.Post("/teams/join", JSON{"inviteCode": team.InviteCode, "role": role}), http.StatusOK)
	return member
}

// UpdateMember has the coach change a member's role or canFilm.
func (s *Server) UpdateMember(team Team, member *Client, changes JSON) {
	s.t.Helper()
	RequireStatus(s.t, team.Coach.Patch(BuildPath("teams", team.ID, "members", member.UserID), changes), http.StatusOK)
}

// CreateClub creates a Club. The coach of each of teams joins its staff and adds their team.
func (s *Server) CreateClub(teams ...Team) Club {
	s.t.Helper()
	club := Club{Owner: s.SignUp("Dana Whitfield"), Coach: s.SignUp("Taylor Brandt")}
	club.ID = Decode[api.Club](s.t, club.Owner.Post("/clubs", JSON{"name": "Harbor Volleyball"}), http.StatusCreated).ID
	s.AddClubStaff(club, club.Coach, "coach")
	for _, team := range teams {
		s.AddClubStaff(club, team.Coach, "coach")
		RequireStatus(s.t, team.Coach.Put(BuildPath("clubs", club.ID, "teams", team.ID), nil), http.StatusNoContent)
	}
	return club
}

// AddClubStaff has the owner invite user, who accepts.
func (s *Server) AddClubStaff(club Club, user *Client, role string) {
	s.t.Helper()
	RequireStatus(s.t, user.Post("/clubs/join", JSON{"token": s.InviteClubStaff(club, user.Email, role)}), http.StatusOK)
}

// InviteClubStaff has the owner invite email, and returns the token from the mail.
func (s *Server) InviteClubStaff(club Club, email, role string) string {
	s.t.Helper()
	response := club.Owner.Post(BuildPath("clubs", club.ID, "invitations"), JSON{"email": email, "role": role})
	RequireStatus(s.t, response, http.StatusCreated)
	return s.Mail.GetLastMessage(email).FindLinkToken()
}
