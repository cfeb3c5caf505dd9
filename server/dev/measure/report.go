package main

import (
	"fmt"
	"io"
	"reflect"
	"slices"

	"rallyline/server/internal/analysis"
	"rallyline/server/internal/simulator"
	"rallyline/server/internal/volleyball"
)

const touchToleranceMs = 250

// report counts how often each named statement holds.
type report struct{ figures []figure }

type figure struct {
	name                 string
	trueCount, caseCount int
}

func (r *report) addFigure(added figure) {
	index := slices.IndexFunc(r.figures, func(figure figure) bool { return figure.name == added.name })
	if index < 0 {
		r.figures = append(r.figures, added)
		return
	}
	r.figures[index].trueCount += added.trueCount
	r.figures[index].caseCount += added.caseCount
}

func (r *report) addCase(name string, isTrue bool) {
	added := figure{name: name, caseCount: 1}
	if isTrue {
		added.trueCount = 1
	}
	r.addFigure(added)
}

func (r *report) printFigures(output io.Writer) {
	for _, figure := range r.figures {
		fmt.Fprintf(output, "%.3f  %s (%d/%d)\n", float64(figure.trueCount)/float64(figure.caseCount), figure.name, figure.trueCount, figure.caseCount)
	}
}

func (r *report) compareSets(name string, truth *simulator.Match, result analysis.Result) {
	r.addCase(name, reflect.DeepEqual(truth.Sets, result.Sets))
}

func (r *report) compareRallies(truth *simulator.Match, result analysis.Result) {
	for _, expected := range truth.Rallies {
		actual := findRally(result.Rallies, expected.StartMs, expected.EndMs)
		r.addCase("rally recall", actual != nil)
		if serve := expected.Actions[0]; *serve.TargetY < 0.5 {
			r.addCase("netted serves that are rallies", actual != nil)
		}
		if actual == nil {
			continue
		}
		r.addCase("right winner", reflect.DeepEqual(expected.Winner, actual.Winner))
		if expected.HomeRotation != nil {
			r.addCase("right rotation", reflect.DeepEqual(expected.HomeRotation, actual.HomeRotation))
		}
	}
	for _, actual := range result.Rallies {
		r.addCase("rally precision", findRally(truth.Rallies, actual.StartMs, actual.EndMs) != nil)
	}
	r.addCase("warm-ups without a rally", len(result.Rallies) > 0 && result.Rallies[0].EndMs > truth.Rallies[0].StartMs)
}

func (r *report) compareTouches(truth *simulator.Match, result analysis.Result) {
	for _, rally := range truth.Rallies {
		for _, expected := range rally.Actions {
			actual := findTouch(result.Rallies, expected)
			r.addCase("touches found with their type and team", actual != nil && actual.Type == expected.Type && actual.TeamSide == expected.TeamSide)
			if actual == nil || expected.JerseyDetected == nil {
				continue
			}
			isSameNumber := reflect.DeepEqual(expected.JerseyDetected, actual.JerseyDetected)
			r.addCase("jersey recall", isSameNumber)
			if actual.JerseyDetected != nil {
				r.addCase("jersey precision", isSameNumber)
			}
			if expected.TeamSide == volleyball.Away && *expected.JerseyDetected == 7 {
				r.addCase("touches of their #7 that do not count for our #7", !isSameNumber || actual.PlayerID == nil || isOurSevensTouch(truth, *actual))
			}
		}
	}
}

// isOurSevensTouch reports whether our #7 did make action, as when one #7 blocks the other.
func isOurSevensTouch(truth *simulator.Match, action volleyball.Action) bool {
	expected := findTouch(truth.Rallies, action)
	return expected != nil && reflect.DeepEqual(expected.PlayerID, action.PlayerID)
}

// compareEndings checks our kills, aces, blocks and errors in both directions.
func (r *report) compareEndings(name string, truth *simulator.Match, result analysis.Result) {
	compare := func(name string, rallies, others []volleyball.Rally) {
		for _, rally := range rallies {
			other := findRally(others, rally.StartMs, rally.EndMs)
			for _, action := range rally.Actions {
				if action.PlayerID != nil && action.IsPointOrError() {
					r.addCase(name, other != nil && slices.ContainsFunc(other.Actions, func(candidate volleyball.Action) bool {
						return candidate.Type == action.Type && candidate.HasOutcome(*action.Outcome) && reflect.DeepEqual(candidate.PlayerID, action.PlayerID)
					}))
				}
			}
		}
	}
	compare("our points and errors on the right player "+name, truth.Rallies, result.Rallies)
	compare("credited points and errors that are right "+name, result.Rallies, truth.Rallies)
}

// findRally returns the first of rallies that overlaps the time from startMs to endMs, or nil.
func findRally(rallies []volleyball.Rally, startMs, endMs int) *volleyball.Rally {
	for index := range rallies {
		if rallies[index].StartMs < endMs && rallies[index].EndMs > startMs {
			return &rallies[index]
		}
	}
	return nil
}

// findTouch returns the touch of rallies nearest to action within touchToleranceMs, preferring one by the same team.
func findTouch(rallies []volleyball.Rally, action volleyball.Action) *volleyball.Action {
	rally := findRally(rallies, action.TMs-touchToleranceMs, action.TMs+touchToleranceMs)
	if rally == nil {
		return nil
	}
	var nearest *volleyball.Action
	var nearestCost int
	for index, candidate := range rally.Actions {
		cost := max(candidate.TMs-action.TMs, action.TMs-candidate.TMs)
		if cost > touchToleranceMs {
			continue
		}
		if candidate.TeamSide != action.TeamSide {
			cost += touchToleranceMs
		}
		if nearest == nil || cost < nearestCost {
			nearest, nearestCost = &rally.Actions[index], cost
		}
	}
	return nearest
}
