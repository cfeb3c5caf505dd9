package play

import (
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

// isFreeBall reports whether the touch was a second or third one, sent over the net with no attempt to score.
func (state playState) isFreeBall() bool {
	return state.grammar.LastType == volleyball.ActionPass && state.technique.isCrossing && state.grammar.TouchCount > 1
}

func (state playState) getNextTechniques() []*technique {
	switch state.technique {
	case nil:
		return append([]*technique{tossTechnique}, serveTechniques...)
	case tossTechnique:
		return serveTechniques
	default:
		return rallyTechniques
	}
}

// advance returns the state after a player of half uses technique. The probability is 0 for an illegal touch.
func (state playState) advance(discipline volleyball.Discipline, technique *technique, half camera.Half) (playState, float64) {
	next := playState{technique: technique, half: half, ballHalf: half}
	if technique.isCrossing {
		next.ballHalf = half.Opposite()
	}
	if technique.actionType == volleyball.ActionServe {
		next.grammar, _ = state.grammar.Advance(discipline, volleyball.ActionServe, false)
	}
	switch {
	case state.technique == nil:
		return next, technique.priors[0] / float64(len(halves))
	case state.technique == tossTechnique && half == state.half:
		return next, technique.priors[0]
	case state.technique == tossTechnique:
		return next, 0
	}

	actionType, lastType := technique.actionType, state.grammar.LastType
	isDefense := lastType == volleyball.ActionAttack || lastType == volleyball.ActionBlock
	if actionType == volleyball.ActionPass && isDefense {
		actionType = volleyball.ActionDig
	}
	grammar, isLegal := state.grammar.Advance(discipline, actionType, half == state.getLastHalf())
	if !isLegal {
		return next, 0
	}
	// On the beach a block counts as a touch, but the next one is still played like a dig.
	current := afterServe
	switch {
	case grammar.TouchCount > 1 && lastType != volleyball.ActionBlock:
		current = secondTouch + situation(grammar.TouchCount-2)
	case isDefense:
		current = afterAttack
	}
	next.grammar = grammar
	if technique.hasBlock {
		next.grammar, _ = grammar.Advance(discipline, volleyball.ActionBlock, false)
	}
	probability := (1 - state.getEndProbability()) * technique.priors[current]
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
