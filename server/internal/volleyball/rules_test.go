package volleyball_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"rallyline/server/internal/volleyball"
)

func TestIsChangeOfEnds(t *testing.T) {
	for name, testCase := range map[string]struct {
		discipline                       volleyball.Discipline
		setNo, winnerPoints, loserPoints int
		expected                         bool
	}{
		"indoors, not within an ordinary set":           {volleyball.Indoor, 1, 8, 5, false},
		"indoors, when a team first reaches 8 in set 5": {volleyball.Indoor, 5, 8, 7, true},
		"indoors, not when the second team reaches 8":   {volleyball.Indoor, 5, 8, 8, false},
		"on the beach, every 7 points":                  {volleyball.Beach, 1, 5, 9, true},
		"on the beach, every 5 points in set 3":         {volleyball.Beach, 3, 6, 4, true},
		"on the beach, not after the set's final point": {volleyball.Beach, 1, 21, 14, false},
	} {
		t.Run(name, func(t *testing.T) {
			format := volleyball.DefaultFormat(testCase.discipline)
			require.Equal(t, testCase.expected, format.IsChangeOfEnds(testCase.discipline, testCase.setNo, testCase.winnerPoints, testCase.loserPoints))
		})
	}
}

func TestRotationFollowsTheSettersPosition(t *testing.T) {
	for sideOutCount, expectedPosition := range []int{1, 6, 5, 4, 3, 2, 1} {
		require.Equal(t, expectedPosition, volleyball.AdvancePosition(1, sideOutCount))
		require.Equal(t, volleyball.AdvanceRotation(1, sideOutCount), volleyball.FindRotation(expectedPosition))
	}
}

func TestZone(t *testing.T) {
	for expected, point := range map[int]volleyball.Point{
		4: {X: 0.1, Y: 0.45}, 2: {X: 0.9, Y: 0.45}, 8: {X: 0.5, Y: 0.25}, 5: {X: -0.1, Y: 0.1}, 1: {X: 0.9, Y: -0.1},
	} {
		require.Equal(t, expected, point.Zone(), "point %v", point)
	}
}

// isLegalRally reads possessions separated by "|", each a list of action types.
func isLegalRally(discipline volleyball.Discipline, rally string) bool {
	var state volleyball.RallyState
	for possession := range strings.SplitSeq(rally, "|") {
		for index, actionType := range strings.Fields(possession) {
			var isLegal bool
			if state, isLegal = state.Advance(discipline, volleyball.ActionType(actionType), index > 0); !isLegal {
				return false
			}
		}
	}
	return true
}

func TestRallyGrammar(t *testing.T) {
	for name, testCase := range map[string]struct {
		discipline volleyball.Discipline
		rally      string
		expected   bool
	}{
		"starts with a serve":                     {volleyball.Indoor, "pass set", false},
		"has only one serve":                      {volleyball.Indoor, "serve | serve", false},
		"never blocks a serve":                    {volleyball.Indoor, "serve | block", false},
		"allows no fourth touch":                  {volleyball.Indoor, "serve | pass pass set attack", false},
		"allows three touches after a block":      {volleyball.Indoor, "serve | pass set attack | block dig set attack", true},
		"counts a beach block as a touch":         {volleyball.Beach, "serve | pass set attack | block dig set attack", false},
		"gives three new touches after a rebound": {volleyball.Beach, "serve | pass set attack | block | dig set attack", true},
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expected, isLegalRally(testCase.discipline, testCase.rally))
		})
	}
}
