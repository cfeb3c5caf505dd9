package analysis_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/analysis"
	"rallyline/server/internal/analysis/correction"
	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/simulator"
	"rallyline/server/internal/volleyball"
)

// fixture is a simulated match with flawless evidence, which a test then damages or corrects.
type fixture struct {
	analysis.Input
	truth *simulator.Match
}

// newFixture plays a best-of-three match, or only its first rallyLimit rallies when that is positive.
func newFixture(discipline volleyball.Discipline, rallyLimit int, options ...func(*simulator.Config)) *fixture {
	config := simulator.NewConfig(discipline, 5)
	config.Format.BestOf, config.RallyLimit = 3, rallyLimit
	for _, option := range options {
		option(&config)
	}
	truth := simulator.PlayMatch(config)
	return &fixture{truth: truth, Input: analysis.Input{
		MatchID: uuid.New(), Evidence: truth.GenerateEvidence(), Format: config.Format, Roster: config.Home.ListRoster(),
	}}
}

func newWholeMatch() *fixture { return newFixture(volleyball.Indoor, 0) }

func newShortMatch() *fixture { return newFixture(volleyball.Indoor, 16) }

func newMatchOfAllSets(bestOf int) *fixture {
	for seed := uint64(0); ; seed++ {
		f := newFixture(volleyball.Indoor, 0, func(config *simulator.Config) { config.Seed, config.Format.BestOf = seed, bestOf })
		if len(f.truth.Sets) == bestOf {
			return f
		}
	}
}

// interpretMatch adds corrections and interprets the match again, as the server does.
func (f *fixture) interpretMatch(corrections ...correction.Correction) analysis.Result {
	f.Corrections = append(f.Corrections, corrections...)
	result := analysis.Interpret(f.Input)
	f.PreviousRallies = result.Rallies
	return result
}

func (f *fixture) deleteCandidates(startIndex, endIndex int) {
	f.Evidence.Rallies = slices.Delete(f.Evidence.Rallies, startIndex, endIndex)
}

// insertFalseCandidate adds a one-second candidate in the pause before the candidate at index.
func (f *fixture) insertFalseCandidate(index int, confidence float64) {
	startMs := f.Evidence.Rallies[index].StartMs - 6000
	f.Evidence.Rallies = slices.Insert(f.Evidence.Rallies, index, evidence.Rally{
		StartMs: startMs, EndMs: startMs + 1000, Confidence: confidence, NearServeProbability: 0.9, NearWinProbability: 0.5,
	})
}

// delayCandidates moves the candidates from startIndex on later by delayMs.
func (f *fixture) delayCandidates(startIndex, delayMs int) {
	for index := range f.Evidence.Rallies[startIndex:] {
		rally := &f.Evidence.Rallies[startIndex+index]
		rally.StartMs, rally.EndMs = rally.StartMs+delayMs, rally.EndMs+delayMs
		for touchIndex := range rally.Touches {
			rally.Touches[touchIndex].TimeMs += delayMs
		}
	}
}

func (f *fixture) editTracks(edit func(track *evidence.Track)) {
	for _, rally := range f.Evidence.Rallies {
		for index := range rally.Tracks {
			edit(&rally.Tracks[index])
		}
	}
}

func listActions(rallies []volleyball.Rally) []volleyball.Action {
	var actions []volleyball.Action
	for _, rally := range rallies {
		actions = append(actions, rally.Actions...)
	}
	return actions
}

func mapEach[Item, Value any](items []Item, getValue func(Item) Value) []Value {
	values := make([]Value, len(items))
	for index, item := range items {
		values[index] = getValue(item)
	}
	return values
}

func listWinners(rallies []volleyball.Rally) []*volleyball.TeamSide {
	return mapEach(rallies, func(rally volleyball.Rally) *volleyball.TeamSide { return rally.Winner })
}

func listPlayerIDs(rallies []volleyball.Rally) []*uuid.UUID {
	return mapEach(listActions(rallies), func(action volleyball.Action) *uuid.UUID { return action.PlayerID })
}

func listRotations(rallies []volleyball.Rally) []*int {
	return mapEach(rallies, func(rally volleyball.Rally) *int { return rally.HomeRotation })
}

func listIDs(rallies []volleyball.Rally) []uuid.UUID {
	return append(mapEach(rallies, func(rally volleyball.Rally) uuid.UUID { return rally.ID }),
		mapEach(listActions(rallies), func(action volleyball.Action) uuid.UUID { return action.ID })...)
}

// mustFindHomeKill returns the first rally that ends with an untouched attack of the home team, and that attack.
func mustFindHomeKill(t *testing.T, rallies []volleyball.Rally) (*volleyball.Rally, *volleyball.Action) {
	t.Helper()
	for _, rally := range rallies {
		last := &rally.Actions[len(rally.Actions)-1]
		if last.TeamSide == volleyball.Home && last.Type == volleyball.ActionAttack && last.HasOutcome(volleyball.OutcomePoint) {
			return &rally, last
		}
	}
	require.FailNow(t, "the match has no kill by the home team")
	return nil, nil
}
