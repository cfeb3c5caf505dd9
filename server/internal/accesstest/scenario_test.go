package accesstest

import (
	"maps"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
)

// A fixture creates one resource in the scenario's team or club, and returns its id.
type fixture func(t *testing.T, s *scenario) uuid.UUID

var fixturesByResource = map[string]fixture{}

// registerFixture names a fixture by its path segment. "matches" supplies the id in /matches/{id},
// the fields matchId and matchIds, and @matches in a rule's condition.
func registerFixture(resource string, create fixture) { fixturesByResource[resource] = create }

// scenario is one team in one club, with one resource of each kind.
type scenario struct {
	server *apitest.Server
	team   apitest.Team
	club   apitest.Club
	ids    map[string]uuid.UUID
}

func newScenario(t *testing.T) *scenario {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	s := &scenario{server: server, team: team, club: server.CreateClub(team), ids: map[string]uuid.UUID{}}
	for _, resource := range slices.Sorted(maps.Keys(fixturesByResource)) {
		s.getID(t, resource)
	}
	return s
}

// getID returns the id of a resource, creating it on first use, so fixtures can build on each other.
func (s *scenario) getID(t *testing.T, resource string) uuid.UUID {
	if _, isCreated := s.ids[resource]; !isCreated {
		require.Contains(t, fixturesByResource, resource, "call registerFixture for this resource")
		s.ids[resource] = fixturesByResource[resource](t, s)
	}
	return s.ids[resource]
}

// createOutsider returns the coach and owner of an unrelated team and club.
func (s *scenario) createOutsider(t *testing.T) *apitest.Client {
	outsider, clubID := s.server.SignUp("Sam Summit"), uuid.New()
	apitest.RequireStatus(t, outsider.Post("/clubs", apitest.JSON{"id": clubID, "name": "Summit Volleyball"}), 201)
	body := apitest.JSON{"clubId": clubID, "name": "Summit 17U", "discipline": "indoor", "season": "2027"}
	apitest.RequireStatus(t, outsider.Post("/teams", body), 201)
	return outsider
}
