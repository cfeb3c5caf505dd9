package stats

import (
	"slices"

	"github.com/google/uuid"

	"rallyline/server/internal/volleyball"
)

// Ending is the way in which a rally was decided.
type Ending string

// The endings.
const (
	EndingKill          Ending = "kill"
	EndingAce           Ending = "ace"
	EndingBlock         Ending = "block"
	EndingServiceError  Ending = "serviceError"
	EndingAttackError   Ending = "attackError"
	EndingBlockError    Ending = "blockError"
	EndingHandlingError Ending = "handlingError"
)

var endingLabels = map[Ending]string{
	EndingKill:          "Kill",
	EndingAce:           "Ace",
	EndingBlock:         "Block",
	EndingServiceError:  "Service error",
	EndingAttackError:   "Attack error",
	EndingBlockError:    "Block error",
	EndingHandlingError: "Error",
}

var actionLabels = map[volleyball.ActionType]string{
	volleyball.ActionServe:  "Serve",
	volleyball.ActionPass:   "Pass",
	volleyball.ActionSet:    "Set",
	volleyball.ActionAttack: "Attack",
	volleyball.ActionBlock:  "Block touch",
	volleyball.ActionDig:    "Dig",
}

// RallyView is a rally with what the rally list shows about it.
type RallyView struct {
	volleyball.Rally
	MatchID          uuid.UUID    `json:"matchId"`
	IsSideOut        bool         `json:"isSideOut"`
	IsFlagged        bool         `json:"isFlagged"`
	Ending           *Ending      `json:"ending"`
	DecidingActionID *uuid.UUID   `json:"decidingActionId"`
	Title            string       `json:"title"`
	Actions          []ActionView `json:"actions"`
}

// ActionView is a touch with its player and the statistics that it counts in for its team.
type ActionView struct {
	volleyball.Action
	Player    Participant `json:"player"`
	IsFlagged bool        `json:"isFlagged"`
	Stats     []Stat      `json:"stats"`
}

// DescribeRallies returns a view of each rally of match.
func DescribeRallies(match *Match) []RallyView {
	statsByAction := map[*volleyball.Action][]Stat{}
	isSideOut := map[*volleyball.Rally]bool{}
	for _, credit := range ListCredits(match.Rallies) {
		action := credit.Action
		if credit.Stat == SideOuts {
			isSideOut[credit.Rally] = true
		} else if action != nil && action.TeamSide == credit.TeamSide && !slices.Contains(statsByAction[action], credit.Stat) {
			statsByAction[action] = append(statsByAction[action], credit.Stat)
		}
	}

	participants := indexParticipants(match)
	views := make([]RallyView, len(match.Rallies))
	for index := range match.Rallies {
		rally := &match.Rallies[index]
		view := RallyView{
			Rally:     *rally,
			MatchID:   match.ID,
			IsSideOut: isSideOut[rally],
			Title:     formatRallyTitle(rally, participants),
			Actions:   make([]ActionView, len(rally.Actions)),
		}
		if action := findDecidingAction(rally); action != nil {
			view.Ending, view.DecidingActionID = new(findEnding(action)), &action.ID
		}
		for actionIndex := range rally.Actions {
			action := &rally.Actions[actionIndex]
			view.Actions[actionIndex] = describeAction(action, statsByAction[action], participants)
			view.IsFlagged = view.IsFlagged || action.IsFlagged()
		}
		views[index] = view
	}
	return views
}

func describeAction(action *volleyball.Action, stats []Stat, participants *participantIndex) ActionView {
	view := ActionView{Action: *action, Player: participants.findActor(action), IsFlagged: action.IsFlagged()}
	// JSON lists are empty, never null.
	view.Stats = append([]Stat{}, stats...)
	view.Blockers = append([]volleyball.Identity{}, action.Blockers...)
	return view
}

// findDecidingAction returns the touch that scored, or else the one that erred, or nil.
func findDecidingAction(rally *volleyball.Rally) *volleyball.Action {
	for _, outcome := range []volleyball.Outcome{volleyball.OutcomePoint, volleyball.OutcomeError} {
		for index := range slices.Backward(rally.Actions) {
			if rally.Actions[index].HasOutcome(outcome) {
				return &rally.Actions[index]
			}
		}
	}
	return nil
}

// findEnding returns "" when action did not end its rally.
func findEnding(action *volleyball.Action) Ending {
	pointEnding, errorEnding := EndingKill, EndingHandlingError
	switch {
	case action.Type == volleyball.ActionServe:
		pointEnding, errorEnding = EndingAce, EndingServiceError
	case action.Type == volleyball.ActionBlock:
		pointEnding, errorEnding = EndingBlock, EndingBlockError
	case isAttackAttempt(action):
		errorEnding = EndingAttackError
	}
	switch {
	case action.HasOutcome(volleyball.OutcomePoint):
		return pointEnding
	case action.HasOutcome(volleyball.OutcomeError):
		return errorEnding
	default:
		return ""
	}
}

func formatRallyTitle(rally *volleyball.Rally, participants *participantIndex) string {
	if action := findDecidingAction(rally); action != nil {
		return formatActionTitle(action, participants.findActor(action))
	}
	if rally.Winner != nil {
		return "Point · " + participants.match.GetTeamName(*rally.Winner)
	}
	return "Rally"
}

func formatActionTitle(action *volleyball.Action, player Participant) string {
	label, isEnding := endingLabels[findEnding(action)]
	if !isEnding {
		label = actionLabels[action.Type]
	}
	return label + " · " + player.Label
}
