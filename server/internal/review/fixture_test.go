package review_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/review"
	"rallyline/server/internal/simulator"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

const (
	rallyCount = 16
	// networkShiftMs is how far another version of the networks might move a touch.
	networkShiftMs = 120
	// spareJersey is on no roster.
	spareJersey = 88
	// The indices of two simulated players.
	hitterIndex, liberoIndex = 1, 6
)

// fixture is a simulated match of a team whose roster has the simulated players.
type fixture struct {
	*apitest.Server
	t        testing.TB
	team     apitest.Team
	coach    *apitest.Client
	config   simulator.Config
	matchID  uuid.UUID
	evidence *evidence.Match
}

// newFixture returns an analysed match of rallyCount rallies.
func newFixture(t *testing.T) *fixture {
	f := newUnplayedFixture(t)
	f.analyzeNewMatch()
	return f
}

// newUnplayedFixture returns a fixture whose config a test changes before it calls analyzeNewMatch.
func newUnplayedFixture(t testing.TB) *fixture {
	if test, ok := t.(*testing.T); ok {
		test.Parallel()
	}
	f := &fixture{Server: apitest.NewServer(t), t: t, config: simulator.NewConfig(volleyball.Indoor, 5)}
	f.team = f.CreateTeam()
	f.coach, f.config.RallyLimit = f.team.Coach, rallyCount
	apitest.RequireStatus(t, f.coach.Delete(apitest.BuildPath("players", f.team.AthleteID)), http.StatusNoContent)
	var players []apitest.JSON
	for index, player := range f.config.Home.Players {
		name := fmt.Sprintf("Alex Player%c", 'A'+index)
		players = append(players, apitest.JSON{"id": player.ID, "name": name, "jersey": player.Jersey, "position": player.Position})
	}
	response := f.coach.Post(apitest.BuildPath("teams", f.team.ID, "players", "batch"), apitest.JSON{"players": players})
	apitest.RequireStatus(t, response, http.StatusCreated)
	return f
}

func (f *fixture) analyzeNewMatch() {
	played := simulator.PlayMatch(f.config)
	f.matchID, f.evidence = f.CreateMatch(f.team).ID, played.GenerateEvidence()
	f.UpdateColumns("matches", f.matchID, map[string]any{"duration_ms": played.DurationMs, "video_asset_id": uuid.New()})
	f.analyzeAgain()
}

// analyzeAgain stores f.evidence as the result of another analysis of the same video.
func (f *fixture) analyzeAgain() { f.StoreEvidence(f.matchID, f.evidence) }

// shiftEvidence moves every rally and touch later by shiftMs.
func (f *fixture) shiftEvidence(shiftMs int) {
	for index := range f.evidence.Rallies {
		rally := &f.evidence.Rallies[index]
		rally.StartMs, rally.EndMs = rally.StartMs+shiftMs, rally.EndMs+shiftMs
		for touchIndex := range rally.Touches {
			rally.Touches[touchIndex].TimeMs += shiftMs
		}
	}
}

func (f *fixture) buildMatchPath(segments ...any) string {
	return apitest.BuildPath("matches", f.matchID) + apitest.BuildPath(segments...)
}

func (f *fixture) getPlayerID(index int) uuid.UUID { return f.config.Home.Players[index].ID }

// getSubstituteID returns a roster player who has no touch.
func (f *fixture) getSubstituteID() uuid.UUID { return f.getPlayerID(len(f.config.Home.Players) - 1) }

func (f *fixture) decodeResult(response apitest.Response) review.Result {
	f.t.Helper()
	return apitest.Decode[review.Result](f.t, response, http.StatusOK)
}

func (f *fixture) updateAction(id uuid.UUID, body apitest.JSON) review.Result {
	f.t.Helper()
	return f.decodeResult(f.coach.Patch(apitest.BuildPath("actions", id), body))
}

func (f *fixture) updateRally(id uuid.UUID, body apitest.JSON) review.Result {
	f.t.Helper()
	return f.decodeResult(f.coach.Patch(apitest.BuildPath("rallies", id), body))
}

func (f *fixture) deleteRally(id uuid.UUID) review.Result {
	f.t.Helper()
	return f.decodeResult(f.coach.Delete(apitest.BuildPath("rallies", id)))
}

func (f *fixture) assignJersey(jersey int, playerID any) review.Result {
	f.t.Helper()
	return f.decodeResult(f.coach.Put(f.buildMatchPath("jerseys", jersey), apitest.JSON{"playerId": playerID}))
}

func (f *fixture) undoCorrection(undone review.Result) review.Result {
	f.t.Helper()
	return f.decodeResult(f.coach.Delete(apitest.BuildPath("corrections", undone.CorrectionID)))
}

func (f *fixture) listRallies() []api.Rally {
	return apitest.DecodeItems[api.Rally](f.t, f.coach.Get(f.buildMatchPath("rallies")))
}

func (f *fixture) listActions() (actions []stats.ActionView) {
	for _, rally := range f.listRallies() {
		actions = append(actions, rally.Actions...)
	}
	return actions
}

func (f *fixture) mustFindAction(isExpected func(stats.ActionView) bool) stats.ActionView {
	f.t.Helper()
	actions := f.listActions()
	index := slices.IndexFunc(actions, isExpected)
	require.GreaterOrEqual(f.t, index, 0, "the match has no such action")
	return actions[index]
}

func (f *fixture) getAction(id uuid.UUID) stats.ActionView {
	f.t.Helper()
	return f.mustFindAction(func(action stats.ActionView) bool { return action.ID == id })
}

func (f *fixture) findHomeKill() stats.ActionView {
	f.t.Helper()
	return f.mustFindAction(func(action stats.ActionView) bool {
		return action.TeamSide == volleyball.Home && slices.Contains(action.Stats, stats.Kills)
	})
}

func (f *fixture) countTouches(playerID uuid.UUID) int {
	isOther := func(action stats.ActionView) bool { return action.PlayerID == nil || *action.PlayerID != playerID }
	return len(slices.DeleteFunc(f.listActions(), isOther))
}
