package main

import (
	"reflect"
	"slices"

	"github.com/google/uuid"

	"rallyline/server/internal/analysis"
	"rallyline/server/internal/analysis/correction"
	"rallyline/server/internal/simulator"
	"rallyline/server/internal/volleyball"
)

// reviewMatch says which team is ours and names the unnamed groups, then answers the queue truthfully until
// questionCount answers have been given in all. The queue is renewed after each answer.
func reviewMatch(truth *simulator.Match, input analysis.Input, questionCount int, isInTimeOrder bool) analysis.Result {
	for {
		result := analysis.Interpret(input)
		answer, hasAnswer := answerSetup(truth, result)
		if !hasAnswer || len(input.Corrections) > truth.Config.Discipline.PlayerCount() {
			if len(input.Corrections) >= questionCount || len(result.Questions) == 0 {
				return result
			}
			question := result.Questions[0]
			if isInTimeOrder {
				question = slices.MinFunc(result.Questions, func(first, second analysis.Question) int { return first.StartMs - second.StartMs })
			}
			answer = answerQuestion(truth, result.Rallies, question)
		}
		input.Corrections = append(input.Corrections, answer)
	}
}

func answerSetup(truth *simulator.Match, result analysis.Result) (answer correction.Correction, hasAnswer bool) {
	if result.IsHomeProvisional {
		return correction.Correction{HomeEnd: &correction.HomeEnd{TimeMs: truth.Rallies[0].StartMs, End: *truth.Rallies[0].HomeEnd}}, true
	}
	for _, unnamed := range result.UnnamedPlayers {
		if unnamed.ClusterID != nil {
			return correction.NewClusterNaming(result.Rallies, *unnamed.ClusterID, findMainPlayer(truth, result.Rallies, unnamed)), true
		}
	}
	return correction.Correction{}, false
}

// findMainPlayer returns the player who made most of the touches of unnamed.
func findMainPlayer(truth *simulator.Match, rallies []volleyball.Rally, unnamed analysis.DetectedPlayer) uuid.UUID {
	var mainID uuid.UUID
	touchCounts := map[uuid.UUID]int{}
	for _, actionID := range unnamed.ActionIDs {
		_, action := volleyball.FindAction(rallies, actionID)
		if expected := findTouch(truth.Rallies, *action); expected != nil && expected.PlayerID != nil {
			if touchCounts[*expected.PlayerID]++; touchCounts[*expected.PlayerID] > touchCounts[mainID] {
				mainID = *expected.PlayerID
			}
		}
	}
	return mainID
}

func answerQuestion(truth *simulator.Match, rallies []volleyball.Rally, question analysis.Question) correction.Correction {
	switch question.Kind {
	case analysis.QuestionTouch:
		rally, action := volleyball.FindAction(rallies, *question.ActionID)
		return correctTouch(rally, action, findTouch(truth.Rallies, *action))
	case analysis.QuestionEnding:
		rally := &rallies[slices.IndexFunc(rallies, func(rally volleyball.Rally) bool { return rally.ID == *question.RallyID })]
		return correctEnding(rally, findRally(truth.Rallies, rally.StartMs, rally.EndMs))
	case analysis.QuestionSetScore:
		set := truth.Sets[min(*question.SetNo, len(truth.Sets))-1]
		return correction.Correction{SetScores: []correction.SetScore{{SetNo: set.SetNo, PointsHome: set.PointsHome, PointsAway: set.PointsAway}}}
	}

	// A pause ends where the next rally was detected, which can be slightly after its true serve.
	span := question.Span
	if question.Kind == analysis.QuestionMissedRally {
		const marginMs = 4000
		span = correction.Span{StartMs: span.StartMs + marginMs, EndMs: span.EndMs - marginMs}
	}
	expected := findRally(truth.Rallies, span.StartMs, span.EndMs)
	if expected == nil {
		return correction.Correction{MarkDowntime: &question.Span}
	}
	return correction.NewRallyAddition(rallies, correction.Span{StartMs: expected.StartMs, EndMs: expected.EndMs}, expected.Winner)
}

func correctTouch(rally *volleyball.Rally, action, expected *volleyball.Action) correction.Correction {
	if expected == nil {
		return correction.NewTouchRemoval(rally, action)
	}
	change := correction.TouchChange{TeamSide: &expected.TeamSide, Type: &expected.Type, Player: &expected.Identity}
	if !reflect.DeepEqual(action.Outcome, expected.Outcome) {
		change.Outcome = expected.Outcome
	}
	return correction.NewTouchEdit(rally, action, change)
}

// correctEnding states our point or error in the rally, or the opponents' when we have none.
func correctEnding(rally, expected *volleyball.Rally) correction.Correction {
	if expected == nil {
		return correction.NewRallyRemoval(rally)
	}
	return correction.NewTouchAddition(rally, analysis.FindEnding(expected))
}
