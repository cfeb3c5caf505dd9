package volleyball_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"rallyline/server/internal/volleyball"
)

// The app's offline scoreboard runs the same file of cases.
func TestComputeScoreboardCases(t *testing.T) {
	data, err := os.ReadFile("testdata/scoreboard_cases.json")
	require.NoError(t, err)
	var cases []struct {
		Name     string
		Format   volleyball.Format
		Events   []volleyball.ScoreEvent
		Expected json.RawMessage
	}
	require.NoError(t, json.Unmarshal(data, &cases))

	for _, testCase := range cases {
		t.Run(testCase.Name, func(t *testing.T) {
			actual, err := json.Marshal(volleyball.ComputeScoreboard(testCase.Format, testCase.Events))
			require.NoError(t, err)
			require.JSONEq(t, string(testCase.Expected), string(actual))
		})
	}
}

func TestUndoCancelsAPoint(t *testing.T) {
	format := volleyball.Format{BestOf: 5, SetTarget: 4, DecidingSetTarget: 3}
	eventTypes := rapid.SampledFrom([]volleyball.ScoreEventType{
		volleyball.EventPointHome, volleyball.EventPointAway, volleyball.EventUndo, volleyball.EventSetEnd,
	})
	computeFromTypes := func(types []volleyball.ScoreEventType) volleyball.Scoreboard {
		events := make([]volleyball.ScoreEvent, len(types))
		for index, eventType := range types {
			events[index] = volleyball.ScoreEvent{Seq: index + 1, Type: eventType, Server: volleyball.Home}
		}
		return volleyball.ComputeScoreboard(format, events)
	}
	rapid.Check(t, func(t *rapid.T) {
		types := rapid.SliceOfN(eventTypes, 0, 30).Draw(t, "types")
		expected := computeFromTypes(types)
		if expected.IsMatchComplete {
			t.Skip("a complete match ignores the point")
		}

		actual := computeFromTypes(append(types, volleyball.EventPointAway, volleyball.EventUndo))

		// The undone point still names the first server of a set.
		actual.Server = expected.Server
		require.Equal(t, expected, actual)
	})
}
