package match_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
)

var beachFormat = api.MatchFormat{BestOf: 3, SetTarget: 21, DecidingSetTarget: 15}

func mustCreateTeam(t *testing.T) (*apitest.Server, apitest.Team) {
	t.Parallel()
	server := apitest.NewServer(t)
	return server, server.CreateTeam()
}

func buildNewMatch(team apitest.Team) apitest.JSON {
	return apitest.JSON{"teamId": team.ID, "opponent": "Summit", "date": "2027-01-12T18:00:00-08:00", "discipline": "indoor"}
}

func TestNewMatchIsScheduled(t *testing.T) {
	server, team := mustCreateTeam(t)

	actual := team.Parent.GetMatch(server.CreateMatch(team, apitest.JSON{"location": "Harbor Gym"}).ID)

	assert.Equal(t, api.MatchStatusScheduled, actual.Status)
	assert.Equal(t, []string{"Harbor 17U", "Eastlake", "Harbor Gym"}, []string{actual.TeamName, actual.Opponent, actual.Location})
}

func TestFormatDefaultsToThatOfTheDiscipline(t *testing.T) {
	server, team := mustCreateTeam(t)

	assert.Equal(t, beachFormat, server.CreateMatch(team, apitest.JSON{"discipline": "beach"}).Format)
}

func TestCreatingWithTheSameIDTwiceStoresOneMatch(t *testing.T) {
	server, team := mustCreateTeam(t)
	fields := apitest.JSON{"id": uuid.New()}

	assert.Equal(t, server.CreateMatch(team, fields), server.CreateMatch(team, fields))
	assert.Len(t, apitest.DecodeItems[api.Match](t, team.Coach.Get("/matches")), 1)
}

func TestUpdateChangesOnlyTheGivenFields(t *testing.T) {
	server, team := mustCreateTeam(t)
	expected := server.CreateMatch(team, apitest.JSON{"location": "Harbor Gym"})
	expected.Location = ""
	expected.Format = api.MatchFormat{BestOf: 3, SetTarget: 25, DecidingSetTarget: 15, PointCap: new(27)}

	response := team.Coach.Patch(apitest.BuildPath("matches", expected.ID), apitest.JSON{"location": "", "format": expected.Format})

	assert.Equal(t, expected, apitest.Decode[api.Match](t, response, http.StatusOK))
}

func TestNewDisciplineResetsTheFormat(t *testing.T) {
	server, team := mustCreateTeam(t)

	response := team.Coach.Patch(apitest.BuildPath("matches", server.CreateMatch(team).ID), apitest.JSON{"discipline": "beach"})

	assert.Equal(t, beachFormat, apitest.Decode[api.Match](t, response, http.StatusOK).Format)
}

func TestPointCapBelowTheTargetIsRejected(t *testing.T) {
	_, team := mustCreateTeam(t)
	body := buildNewMatch(team)
	body["format"] = api.MatchFormat{BestOf: 3, SetTarget: 25, DecidingSetTarget: 15, PointCap: new(21)}

	failure := apitest.RequireError(t, team.Coach.Post("/matches", body), http.StatusBadRequest, "invalid_request")

	assert.Contains(t, *failure.FieldErrors, "format.pointCap")
}

func TestParentCannotCreateAMatch(t *testing.T) {
	_, team := mustCreateTeam(t)

	apitest.RequireStatus(t, team.Parent.Post("/matches", buildNewMatch(team)), http.StatusForbidden)
}

func TestFilmingMemberCanCreateAndWithdrawAMatch(t *testing.T) {
	server, team := mustCreateTeam(t)
	server.UpdateMember(team, team.Parent, apitest.JSON{"canFilm": true})

	created := apitest.Decode[api.Match](t, team.Parent.Post("/matches", buildNewMatch(team)), http.StatusCreated)

	apitest.RequireStatus(t, team.Parent.Delete(apitest.BuildPath("matches", created.ID)), http.StatusNoContent)
}

func TestFilmingMemberCannotChangeTheCoachsMatch(t *testing.T) {
	server, team := mustCreateTeam(t)
	server.UpdateMember(team, team.Parent, apitest.JSON{"canFilm": true})
	path := apitest.BuildPath("matches", server.CreateMatch(team).ID)

	apitest.RequireStatus(t, team.Parent.Patch(path, apitest.JSON{"opponent": "Summit"}), http.StatusForbidden)
	apitest.RequireStatus(t, team.Parent.Post(path+"/analysis", nil), http.StatusForbidden)
	apitest.RequireStatus(t, team.Parent.Delete(path), http.StatusForbidden)
}

func TestAnalysisNeedsAVideo(t *testing.T) {
	server, team := mustCreateTeam(t)

	response := team.Coach.Post(apitest.BuildPath("matches", server.CreateMatch(team).ID, "analysis"), nil)

	apitest.RequireError(t, response, http.StatusConflict, "no_video")
}
