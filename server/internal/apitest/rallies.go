package apitest

import (
	"encoding/json"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"rallyline/server/internal/rally"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/stats/statstest"
	"rallyline/server/internal/volleyball"
)

// CreateScriptedMatch stores a ready match with the rallies that notations describe (see statstest.ParseRallies), and
// returns it. home#7 is the team's athlete.
func (s *Server) CreateScriptedMatch(team Team, notations ...string) *stats.Match {
	s.t.Helper()
	match := statstest.NewMatch()
	match.Rallies = statstest.ParseRallies(map[int]uuid.UUID{7: team.AthleteID}, notations...)
	match.Sets = statstest.ListUnfinishedSet(match.Rallies)
	s.StoreMatch(team, match)
	return match
}

// StoreMatch stores match for team as a worker would after an analysis, but with no video.
func (s *Server) StoreMatch(team Team, match *stats.Match) {
	s.t.Helper()
	sets, err := json.Marshal(match.Sets)
	require.NoError(s.t, err)
	setsHome, setsAway := volleyball.CountSetsWon(match.Sets)
	format := volleyball.DefaultFormat(match.Discipline)
	require.NoError(s.t, s.WorkerServices.DB.Transact(s.t.Context(), func(tx *gorm.DB) error {
		require.NoError(s.t, tx.Table("matches").Create(map[string]any{
			"id": match.ID, "team_id": team.ID, "opponent": match.Opponent, "date": match.Date, "discipline": match.Discipline,
			"best_of": match.BestOf, "set_target": format.SetTarget, "deciding_set_target": format.DecidingSetTarget,
			"status": "ready", "sets": string(sets), "sets_home": setsHome, "sets_away": setsAway, "rally_count": len(match.Rallies),
		}).Error)
		return rally.ReplaceResult(tx, rally.Result{TeamID: team.ID, MatchID: match.ID, Rallies: match.Rallies})
	}))
}
