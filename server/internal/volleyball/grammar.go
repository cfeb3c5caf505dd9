package volleyball

// MaximumTouches is the number of touches that one possession allows.
const MaximumTouches = 3

// RallyState is a state of the rally grammar. The zero value is the state before the serve.
type RallyState struct {
	// LastType is the type of the latest touch, or empty before the serve.
	LastType ActionType
	// TouchCount is the number of touches used by the team that touched last.
	TouchCount int
}

// Advance returns the state after a touch of type next, and whether the rules allow that touch. isSameTeam says whether
// the team that touched last also makes this touch.
func (s RallyState) Advance(discipline Discipline, next ActionType, isSameTeam bool) (RallyState, bool) {
	if s.LastType == "" || next == ActionServe {
		return RallyState{LastType: next, TouchCount: 1}, s.LastType == "" && next == ActionServe
	}
	if isSameTeam {
		state := RallyState{LastType: next, TouchCount: s.TouchCount + 1}
		return state, state.TouchCount <= MaximumTouches && canTeammateFollow(s.LastType, next)
	}
	state := RallyState{LastType: next, TouchCount: 1}
	if next == ActionBlock && discipline == Indoor {
		state.TouchCount = 0
	}
	return state, canOpponentFollow(s.LastType, next)
}

func canTeammateFollow(last, next ActionType) bool {
	switch last {
	case ActionPass, ActionDig:
		return next == ActionSet || next == ActionAttack || next == ActionPass
	case ActionSet:
		return next == ActionAttack || next == ActionPass
	case ActionAttack, ActionBlock:
		// After an attack, this is a ball that came back off the net.
		return next != ActionBlock
	default:
		return false
	}
}

func canOpponentFollow(last, next ActionType) bool {
	switch last {
	case ActionServe:
		return next == ActionPass
	case ActionAttack:
		return next == ActionBlock || next == ActionDig || next == ActionAttack
	case ActionBlock:
		return next != ActionBlock
	default:
		return next == ActionPass || next == ActionAttack || next == ActionBlock
	}
}
