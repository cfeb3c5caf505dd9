package stats_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

// figures maps a fixture's name for a figure to its value. A null value decodes as 0.
type figures map[string]float64

type expectedBoxScores struct {
	Teams   map[volleyball.TeamSide]figures
	Players map[volleyball.TeamSide]map[int]figures
}

// scoutedMatch is a human-scouted match converted from a DataVolley file.
type scoutedMatch struct {
	Rallies []struct {
		volleyball.Rally
		Actions []struct {
			volleyball.Action
			Team              volleyball.TeamSide
			Jersey            int
			FreeBall, Blocked bool
		} `json:"actions"`
	}
	Expected struct {
		expectedBoxScores
		SetScores [][2]int
		SideOut   map[volleyball.TeamSide]map[string]json.RawMessage
		Published expectedBoxScores
	}
}

func (m *scoutedMatch) listRallies() []volleyball.Rally {
	var rallies []volleyball.Rally
	for _, scouted := range m.Rallies {
		rally := scouted.Rally
		for _, touch := range scouted.Actions {
			action := touch.Action
			action.TeamSide, action.JerseyDetected = touch.Team, &touch.Jersey
			action.IsFreeBall, action.IsBlocked = touch.FreeBall, touch.Blocked
			rally.Actions = append(rally.Actions, action)
		}
		rallies = append(rallies, rally)
	}
	return rallies
}

// tallyPlayers omits the reception errors that are charged to no player, since scouts record only touches.
func (m *scoutedMatch) tallyPlayers() stats.Tally {
	var tally stats.Tally
	for _, cell := range stats.SumCredits(stats.ListCredits(m.listRallies())) {
		if cell.Player != stats.UnknownPlayer {
			tally = append(tally, cell)
		}
	}
	return tally
}

func forEachScoutedMatch(t *testing.T, check func(*testing.T, *scoutedMatch)) {
	directory := os.Getenv("SCOUTED_MATCHES_DIRECTORY")
	if directory == "" {
		t.Skip("SCOUTED_MATCHES_DIRECTORY is not set")
	}
	paths, err := filepath.Glob(filepath.Join(directory, "*-[0-9][0-9][0-9][0-9].json"))
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	for _, path := range paths {
		t.Run(filepath.Base(path), func(t *testing.T) {
			content, err := os.ReadFile(path)
			require.NoError(t, err)
			var match scoutedMatch
			require.NoError(t, json.Unmarshal(content, &match))
			check(t, &match)
		})
	}
}

// computeFigures returns the tally's figures under the fixtures' names.
func computeFigures(tally stats.Tally) figures {
	counts, boxScore := tally.SumCounts(), stats.ComputeBoxScore(tally)
	rates := stats.ComputeRates(counts)
	actual := figures{
		"points":                       boxScore.Points,
		"attackErrorsExcludingBlocked": float64(boxScore.AttackErrors - boxScore.AttacksBlocked),
	}
	for stat, count := range counts {
		actual[string(stat)] = float64(count)
	}
	for name, rate := range map[string]*float64{
		"attackEfficiency": boxScore.AttackEfficiency, "sideOutRate": rates.SideOutRate, "breakPointRate": rates.BreakPointRate,
	} {
		if rate != nil {
			actual[name] = *rate
		}
	}
	if boxScore.PassRating != nil {
		actual["passRatingSum"] = *boxScore.PassRating * float64(boxScore.ReceptionAttempts)
	}
	return actual
}

// assertFigures skips the reports' rounded percentages, and returns the number of figures that it compared.
func assertFigures(t *testing.T, expected figures, tally stats.Tally, dimensions stats.Dimensions) (figureCount int) {
	t.Helper()
	actual := computeFigures(tally.Select(dimensions))
	for name, value := range expected {
		if !strings.HasSuffix(name, "Percent") {
			assert.InDelta(t, value, actual[name], 1e-6, "%s of %+v", name, dimensions)
			figureCount++
		}
	}
	return figureCount
}

func assertBoxScores(t *testing.T, expected expectedBoxScores, tally stats.Tally) (figureCount int) {
	t.Helper()
	for side, teamFigures := range expected.Teams {
		figureCount += assertFigures(t, teamFigures, tally, stats.Dimensions{TeamSide: side})
		for jersey, playerFigures := range expected.Players[side] {
			player := stats.GetPlayerKey(volleyball.Identity{JerseyDetected: &jersey})
			figureCount += assertFigures(t, playerFigures, tally, stats.Dimensions{TeamSide: side, Player: player})
		}
	}
	return figureCount
}

func TestScoutedMatchesGiveTheirBoxScores(t *testing.T) {
	forEachScoutedMatch(t, func(t *testing.T, match *scoutedMatch) {
		assert.Positive(t, assertBoxScores(t, match.Expected.expectedBoxScores, match.tallyPlayers()))
	})
}

func TestScoutedMatchesGiveTheirPublishedCounts(t *testing.T) {
	publishedCount := 0
	forEachScoutedMatch(t, func(t *testing.T, match *scoutedMatch) {
		publishedCount += assertBoxScores(t, match.Expected.Published, match.tallyPlayers())
	})
	assert.Equal(t, 286, publishedCount)
}

func TestScoutedMatchesGiveTheirSideOutFigures(t *testing.T) {
	forEachScoutedMatch(t, func(t *testing.T, match *scoutedMatch) {
		tally := match.tallyPlayers()
		for side, fields := range match.Expected.SideOut {
			var byRotation map[int]figures
			teamFigures := figures{}
			for name, value := range fields {
				var err error
				if name == "byRotation" {
					err = json.Unmarshal(value, &byRotation)
				} else {
					teamFigures[name], err = strconv.ParseFloat(string(value), 64)
				}
				require.NoError(t, err)
			}
			assert.Positive(t, assertFigures(t, teamFigures, tally, stats.Dimensions{TeamSide: side}))
			for rotation, rotationFigures := range byRotation {
				assertFigures(t, rotationFigures, tally, stats.Dimensions{TeamSide: side, Rotation: rotation})
			}
		}
	})
}

func TestScoutedMatchesGiveTheirSetScores(t *testing.T) {
	forEachScoutedMatch(t, func(t *testing.T, match *scoutedMatch) {
		actual := make([][2]int, len(match.Expected.SetScores))
		columns := map[volleyball.TeamSide]int{volleyball.Home: 0, volleyball.Away: 1}
		for _, credit := range stats.ListCredits(match.listRallies()) {
			if credit.Stat == stats.SideOuts || credit.Stat == stats.BreakPoints {
				actual[credit.Rally.SetNo-1][columns[credit.TeamSide]]++
			}
		}
		assert.Equal(t, match.Expected.SetScores, actual)
	})
}
