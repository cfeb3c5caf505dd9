package play

import (
	"iter"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/volleyball"
)

// playState is the state of a rally after a touch. The zero value is the state before the serve.
type playState struct {
	grammar   volleyball.RallyState
	technique *technique
	// half is that of the player who used technique.
	half camera.Half
	// ballHalf is the half that the ball heads for.
	ballHalf camera.Half
}

// getLastHalf returns the half of the team that touched the ball last.
func (state playState) getLastHalf() camera.Half {
	if state.technique.hasBlock {
		return state.half.Opposite()
	}
	return state.half
}

// getActionType returns the type of the touch that used technique.
func (state playState) getActionType() volleyball.ActionType {
	if state.technique.hasBlock {
		return volleyball.ActionAttack
	}
	return state.grammar.LastType
}

// getEndProbability returns the probability that no touch follows.
func (state playState) getEndProbability() float64 {
	const afterNetRebound = 0.9
	if state.technique.isCrossing && state.ballHalf == state.half {
		return afterNetRebound
	}
	return state.technique.endProbability
}

// iterateSuccessors yields every legal state after the next touch, with its probability.
func (state playState) iterateSuccessors(discipline volleyball.Discipline) iter.Seq2[playState, float64] {
	return func(yield func(playState, float64) bool) {
		techniques := rallyTechniques
		if state.technique == nil {
			techniques = serveTechniques
		}
		for _, half := range halves {
			for _, technique := range techniques {
				if next, probability := state.advance(discipline, technique, half); probability > 0 && !yield(next, probability) {
					return
				}
			}
		}
	}
}

// advance returns the state after a player of half uses technique. The probability is 0 for an illegal touch.
func (state playState) advance(discipline volleyball.Discipline, technique *technique, half camera.Half) (playState, float64) {
	next := playState{technique: technique, half: half, ballHalf: half}
	if technique.isCrossing {
		next.ballHalf = half.Opposite()
	}
	if state.technique == nil {
		next.grammar, _ = state.grammar.Advance(discipline, volleyball.ActionServe, false)
		return next, technique.priors[0] / float64(len(halves))
	}

	actionType, lastType := technique.actionType, state.grammar.LastType
	if actionType == volleyball.ActionPass && (lastType == volleyball.ActionAttack || lastType == volleyball.ActionBlock) {
		actionType = volleyball.ActionDig
	}
	grammar, isLegal := state.grammar.Advance(discipline, actionType, half == state.getLastHalf())
	if !isLegal {
		return next, 0
	}
	touchIndex := max(grammar.TouchCount-1, 0)
	if lastType == volleyball.ActionBlock {
		// On the beach the block counts as a touch, but the next one is still played like a first touch.
		touchIndex = 0
	}
	next.grammar = grammar
	if technique.hasBlock {
		next.grammar, _ = grammar.Advance(discipline, volleyball.ActionBlock, false)
	}
	probability := (1 - state.getEndProbability()) * technique.priors[touchIndex]
	if half != state.ballHalf {
		const reachOverNetProbability = 0.02
		probability *= reachOverNetProbability
	}
	return next, probability
}

// hasAction reports whether the touch that led to the state includes an action of actionType in half.
func (state playState) hasAction(actionType volleyball.ActionType, half camera.Half) bool {
	return actionType == state.getActionType() && half == state.half ||
		actionType == state.grammar.LastType && half == state.getLastHalf()
}
