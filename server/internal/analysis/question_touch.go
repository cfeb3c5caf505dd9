package analysis

import (
	"slices"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/correction"
	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/volleyball"
)

const (
	// touchMarginMs is the video shown on each side of a touch.
	touchMarginMs = 1500
	// minEndingImpact is the impact from which an ending that is not flagged is asked about.
	minEndingImpact = 0.13
)

// FindEnding returns our point or error in rally, or the opponents' when we have none, or else nil.
func FindEnding(rally *volleyball.Rally) *volleyball.Action {
	var ending *volleyball.Action
	for index := range rally.Actions {
		if action := &rally.Actions[index]; action.IsPointOrError() && (ending == nil || action.TeamSide == volleyball.Home) {
			ending = action
		}
	}
	return ending
}

// listTouchQuestions asks about the rally's ending when it is in doubt, and about each other flagged touch.
func listTouchQuestions(rally *volleyball.Rally, source *evidence.Rally) []Question {
	var questions []Question
	if len(rally.Actions) == 0 && rally.Winner != nil {
		// About two endings in three are a point or an error of ours.
		questions = append(questions, newRallyQuestion(QuestionEnding, rally, 2.0/3))
	}
	ending := FindEnding(rally)
	for index := range rally.Actions {
		action := &rally.Actions[index]
		question := newRallyQuestion(QuestionTouch, rally, continuingTouchWeight*getTeamWeight(action.TeamSide)*(1-action.Confidence))
		question.ActionID = &action.ID
		question.Span = correction.Span{StartMs: max(action.TMs-touchMarginMs, 0), EndMs: action.TMs + touchMarginMs}
		if action == ending {
			question.Kind, question.EndMs, question.Impact = QuestionEnding, rally.EndMs+touchMarginMs, estimateEndingImpact(rally, source, ending)
		}
		if action.IsFlagged() || !action.IsConfirmed && question.Impact >= minEndingImpact {
			questions = append(questions, question)
		}
	}
	return questions
}

func getTeamWeight(side volleyball.TeamSide) float64 {
	if side == volleyball.Home {
		return 1
	}
	return opponentTouchWeight
}

// estimateEndingImpact combines the doubt about the touch ending with the signs that a later touch was missed.
func estimateEndingImpact(rally *volleyball.Rally, source *evidence.Rally, ending *volleyball.Action) float64 {
	// Each is the probability of a missed last touch: after a set or pass that ended the rally, after an attack that came down
	// on its own side, and when the landing contradicts the winner.
	const missedAttackProbability, missedBlockProbability, missedReplyProbability = 0.7, 0.5, 0.4
	if ending.TeamSide == volleyball.Home && ending.Identity == (volleyball.Identity{}) {
		return 1
	}
	contradiction := source.NearWinProbability
	if evidence.ToHalf(*rally.GetEnd(*rally.Winner)) == camera.NearHalf {
		contradiction = 1 - contradiction
	}
	probability := ending.Confidence * (1 - missedReplyProbability*contradiction*contradiction)

	last := &rally.Actions[len(rally.Actions)-1]
	isForced := slices.ContainsFunc(rally.Actions, func(action volleyball.Action) bool {
		return action.HasOutcome(volleyball.OutcomePoint) && isOffensive(&action)
	})
	if !isOffensive(last) && !isForced {
		probability *= 1 - missedAttackProbability
	}
	impact := getTeamWeight(ending.TeamSide) * (1 - probability)
	if last.TeamSide == volleyball.Away && last.Type == volleyball.ActionAttack && !isForced && (last.TargetY == nil || *last.TargetY < 0.55) {
		return max(impact, missedBlockProbability)
	}
	return impact
}
