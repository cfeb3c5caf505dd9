// Package statstest builds matches for tests, from a short rally notation or from the simulator.
package statstest

import (
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"rallyline/server/internal/volleyball"
)

const (
	firstServeMs    = 2000
	rallyIntervalMs = 2000
	touchIntervalMs = 200
)

// ParseRallies returns the rallies of one set. Each notation lists a rally's touches, separated by semicolons:
//
//	away#4 serve; home#1 pass rating=3; home#2 set; home#7 attack point from=0.1,0.45 to=0.9,0.9
//
// A touch is a team with an optional jersey, a type, and any of: point, error, unknown (outcome), free, blocked, flagged,
// rating=N, with=JERSEY (another blocker), from=X,Y and to=X,Y. The last outcome gives the winner. playerIDs maps home
// jerseys to roster entries. ParseRallies panics on invalid notation.
func ParseRallies(playerIDs map[int]uuid.UUID, notations ...string) []volleyball.Rally {
	rallies := make([]volleyball.Rally, len(notations))
	points := map[volleyball.TeamSide]int{}
	for index, notation := range notations {
		rally := volleyball.Rally{ID: uuid.New(), Index: index, SetNo: 1, StartMs: firstServeMs + index*rallyIntervalMs}
		rally.EndMs = rally.StartMs
		for touch := range strings.SplitSeq(notation, ";") {
			action := parseAction(strings.Fields(touch), playerIDs)
			action.RallyID, action.TMs = rally.ID, rally.EndMs
			rally.EndMs += touchIntervalMs
			rally.Actions = append(rally.Actions, action)
			if action.Type == volleyball.ActionServe {
				rally.Server = &action.TeamSide
			}
			if action.HasOutcome(volleyball.OutcomePoint) {
				rally.Winner = &action.TeamSide
			} else if action.HasOutcome(volleyball.OutcomeError) {
				rally.Winner = new(action.TeamSide.Opponent())
			}
		}
		if rally.Winner != nil {
			points[*rally.Winner]++
		}
		rally.PointsHome, rally.PointsAway = points[volleyball.Home], points[volleyball.Away]
		rallies[index] = rally
	}
	return rallies
}

func parseAction(words []string, playerIDs map[int]uuid.UUID) volleyball.Action {
	side, jersey, _ := strings.Cut(words[0], "#")
	action := volleyball.Action{
		ID:         uuid.New(),
		TeamSide:   volleyball.TeamSide(side),
		Type:       volleyball.ActionType(words[1]),
		Outcome:    new(volleyball.OutcomeContinue),
		Confidence: 1,
	}
	if action.TeamSide == volleyball.Away {
		playerIDs = nil
	}
	action.Identity = parseIdentity(jersey, playerIDs)
	if action.Type == volleyball.ActionBlock {
		action.Blockers = []volleyball.Identity{action.Identity}
	}
	for _, word := range words[2:] {
		applyOption(&action, word, playerIDs)
	}
	return action
}

func applyOption(action *volleyball.Action, option string, playerIDs map[int]uuid.UUID) {
	switch name, value, _ := strings.Cut(option, "="); name {
	case "point", "error":
		action.Outcome = new(volleyball.Outcome(name))
	case "unknown":
		action.Outcome = nil
	case "free":
		action.IsFreeBall = true
	case "blocked":
		action.IsBlocked = true
	case "flagged":
		action.Confidence = volleyball.ReviewConfidence / 2
	case "rating":
		action.PassRating = new(int(mustParseNumber(value)))
	case "with":
		action.Blockers = append(action.Blockers, parseIdentity(value, playerIDs))
	case "from":
		action.CourtX, action.CourtY = parsePoint(value)
	case "to":
		action.TargetX, action.TargetY = parsePoint(value)
	default:
		panic(fmt.Sprintf("unknown touch option %q", option))
	}
}

func parseIdentity(jersey string, playerIDs map[int]uuid.UUID) volleyball.Identity {
	if jersey == "" {
		return volleyball.Identity{}
	}
	identity := volleyball.Identity{JerseyDetected: new(int(mustParseNumber(jersey)))}
	if playerID, isOnRoster := playerIDs[*identity.JerseyDetected]; isOnRoster {
		identity.PlayerID = &playerID
	}
	return identity
}

func parsePoint(text string) (x, y *float64) {
	textX, textY, _ := strings.Cut(text, ",")
	return new(mustParseNumber(textX)), new(mustParseNumber(textY))
}

func mustParseNumber(text string) float64 {
	number, err := strconv.ParseFloat(text, 64)
	if err != nil {
		panic(err)
	}
	return number
}
