package analysis

import (
	"slices"

	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/volleyball"
)

// unexplainedConfidence flags a touch that scores only because no later touch was seen.
const unexplainedConfidence = 0.4

// assignOutcomes sets the outcomes that the rally's winner implies for its last touches, then those that a coach has
// stated. touches is parallel to the rally's actions.
func assignOutcomes(rally *volleyball.Rally, touches []evidence.Touch) {
	if len(touches) == 0 {
		return
	}
	for index := range rally.Actions {
		rally.Actions[index].Outcome = new(volleyball.OutcomeContinue)
	}
	lastIndex := len(touches) - 1
	if rally.Winner == nil {
		rally.Actions[lastIndex].Outcome = nil
	} else {
		// A coach's point or error ends the rally. What was detected after it has no outcome, and so counts nowhere.
		if statedIndex := slices.IndexFunc(touches, evidence.Touch.IsStatedEnding); statedIndex >= 0 {
			lastIndex = findLastTouch(rally.Actions, statedIndex, *rally.Winner)
		}
		markEnding(rally.Actions[:lastIndex+1], *rally.Winner)
		for index := lastIndex + 1; index < len(touches); index++ {
			rally.Actions[index].Outcome = nil
		}
	}
	for index, touch := range touches {
		if action := &rally.Actions[index]; touch.Constraint.Outcome != nil {
			action.Outcome = touch.Constraint.Outcome
			action.IsBlocked = action.IsBlocked && action.HasOutcome(volleyball.OutcomeError)
		}
	}
}

// findLastTouch returns the index of the last touch that belongs to the ending at endingIndex: a failed attempt to play a
// scoring ball, or the block that stopped an attack.
func findLastTouch(actions []volleyball.Action, endingIndex int, winner volleyball.TeamSide) int {
	if endingIndex+1 < len(actions) {
		ending, next := &actions[endingIndex], &actions[endingIndex+1]
		if next.TeamSide != ending.TeamSide && (ending.TeamSide == winner || next.Type == volleyball.ActionBlock) {
			return endingIndex + 1
		}
	}
	return endingIndex
}

// markEnding marks the touches that ended a rally, by the conventions of volleyball.Action.
func markEnding(actions []volleyball.Action, winner volleyball.TeamSide) {
	// scorerIndex is the winner's last touch, or -1.
	scorerIndex := len(actions) - 1
	for scorerIndex >= 0 && actions[scorerIndex].TeamSide != winner {
		scorerIndex--
	}
	replies := actions[scorerIndex+1:]
	if len(replies) > 0 && replies[0].Type == volleyball.ActionBlock && scorerIndex >= 0 {
		replies = replies[1:]
	}
	if len(replies) > 0 {
		failed := &replies[len(replies)-1]
		failed.Outcome = new(volleyball.OutcomeError)
		// Only a first touch that cannot keep a serve, an attack or a block in play credits the other team's player.
		isForced := len(replies) == 1 && !isOffensive(failed) && scorerIndex >= 0 && isOffensive(&actions[scorerIndex])
		if !isForced {
			return
		}
		if actions[scorerIndex].Type == volleyball.ActionServe {
			failed.PassRating = new(0)
		}
	}

	scorer := &actions[scorerIndex]
	scorer.Outcome = new(volleyball.OutcomePoint)
	if !isOffensive(scorer) && !scorer.IsFreeBall && !scorer.IsConfirmed {
		scorer.Confidence = min(scorer.Confidence, unexplainedConfidence)
	}
	if scorer.Type == volleyball.ActionBlock && scorerIndex > 0 {
		if attack := &actions[scorerIndex-1]; attack.Type == volleyball.ActionAttack && attack.TeamSide != winner {
			attack.Outcome, attack.IsBlocked = new(volleyball.OutcomeError), true
		}
	}
}

// isOffensive reports whether action is an attempt to score.
func isOffensive(action *volleyball.Action) bool {
	return action.Type == volleyball.ActionServe || action.Type == volleyball.ActionAttack || action.Type == volleyball.ActionBlock
}
