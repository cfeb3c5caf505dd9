// Package volleyball defines the sport's vocabulary, match records and rules, with no I/O.
package volleyball

// Discipline is the form of the game.
type Discipline string

// The supported disciplines.
const (
	Indoor Discipline = "indoor"
	Beach  Discipline = "beach"
)

// IsValid reports whether d is a supported discipline.
func (d Discipline) IsValid() bool { return d == Indoor || d == Beach }

// PlayerCount returns the number of players that one team has on court.
func (d Discipline) PlayerCount() int {
	if d == Beach {
		return 2
	}
	return 6
}

// TeamSide identifies a team within a match. Home is always the user's team.
type TeamSide string

// The two teams of a match.
const (
	Home TeamSide = "home"
	Away TeamSide = "away"
)

// Opponent returns the other team.
func (s TeamSide) Opponent() TeamSide {
	if s == Home {
		return Away
	}
	return Home
}

// CourtEnd identifies one half of the court as the camera sees it.
type CourtEnd string

// A camera behind an end line sees near and far; a camera at a sideline sees left and right.
const (
	EndNear  CourtEnd = "near"
	EndFar   CourtEnd = "far"
	EndLeft  CourtEnd = "left"
	EndRight CourtEnd = "right"
)

// Opposite returns the half across the net.
func (e CourtEnd) Opposite() CourtEnd {
	switch e {
	case EndNear:
		return EndFar
	case EndFar:
		return EndNear
	case EndLeft:
		return EndRight
	default:
		return EndLeft
	}
}

// ActionType is the kind of a touch.
type ActionType string

// The action types.
const (
	ActionServe  ActionType = "serve"
	ActionPass   ActionType = "pass"
	ActionSet    ActionType = "set"
	ActionAttack ActionType = "attack"
	ActionBlock  ActionType = "block"
	ActionDig    ActionType = "dig"
)

// Outcome is the effect of a touch for the team that made it.
type Outcome string

// The outcomes.
const (
	OutcomePoint    Outcome = "point"
	OutcomeError    Outcome = "error"
	OutcomeContinue Outcome = "continue"
)

// Position is a player's role on the roster.
type Position string

// The roster positions.
const (
	PositionSetter              Position = "S"
	PositionOutsideHitter       Position = "OH"
	PositionOpposite            Position = "OPP"
	PositionMiddleBlocker       Position = "MB"
	PositionLibero              Position = "L"
	PositionDefensiveSpecialist Position = "DS"
	PositionOther               Position = "other"
)
