package volleyball

import "github.com/google/uuid"

// ReviewConfidence is the confidence below which an unconfirmed action is flagged for review.
const ReviewConfidence = 0.5

// Rally is one serve and the play that follows it. A nil field is unknown and counts in no statistic.
type Rally struct {
	ID uuid.UUID `json:"id"`
	// Index is the zero-based order of the rally in the match.
	Index int `json:"index"`
	// StartMs is the video time of the serve contact, and EndMs that of the dead ball.
	StartMs int `json:"startMs"`
	EndMs   int `json:"endMs"`
	// SetNo starts at 1.
	SetNo  int       `json:"setNo"`
	Server *TeamSide `json:"server"`
	Winner *TeamSide `json:"winner"`
	// PointsHome and PointsAway are the set's score after the rally. They include points with no rally on the video,
	// so consecutive rallies can differ by more than one point.
	PointsHome int `json:"pointsHome"`
	PointsAway int `json:"pointsAway"`
	// HomeRotation and AwayRotation run from 1 to 6, and are always nil on the beach.
	HomeRotation *int      `json:"homeRotation"`
	AwayRotation *int      `json:"awayRotation"`
	HomeEnd      *CourtEnd `json:"homeEnd"`
	// HasGap is true when the recording lost video during the rally.
	HasGap bool `json:"hasGap"`
	// Actions are in time order.
	Actions []Action `json:"actions"`
}

// GetEnd returns the end of the court that side had during the rally, or nil when it is unknown.
func (r *Rally) GetEnd(side TeamSide) *CourtEnd {
	if r.HomeEnd == nil || side == Home {
		return r.HomeEnd
	}
	return new(r.HomeEnd.Opposite())
}

// RosterPlayer is a number that a player of the home team wears. A libero with two numbers has two entries.
type RosterPlayer struct {
	ID       uuid.UUID `json:"id"`
	Jersey   int       `json:"jersey"`
	Position Position  `json:"position"`
}

// Identity says who a player on the video is. A roster player has a PlayerID; "Unassigned #N" and opponents have only
// JerseyDetected; a player with no readable number has only the ClusterID of an unnamed group; an unknown player has none.
type Identity struct {
	PlayerID       *uuid.UUID `json:"playerId"`
	JerseyDetected *int       `json:"jerseyDetected"`
	ClusterID      *uuid.UUID `json:"clusterId"`
}

// ImageBox is a rectangle in fractions of the video frame. X and Y are its top-left corner.
type ImageBox struct {
	X      float64 `json:"x"`
	Y      float64 `json:"y"`
	Width  float64 `json:"width"`
	Height float64 `json:"height"`
}

// Action is one touch of the ball. A nil field is unknown and counts in no statistic.
//
// One point can mark two actions:
//   - An ace is a serve with OutcomePoint; a reception that touched it has OutcomeError.
//   - A kill is an attack with OutcomePoint. A dig that failed to keep it in play has OutcomeError; a block that only
//     deflected it has OutcomeContinue, since a block's OutcomeError is a blocking fault.
//   - A block point is a block with OutcomePoint; the attack has OutcomeError and IsBlocked.
//   - A pass, dig or set that crosses the net and scores has OutcomePoint.
type Action struct {
	ID       uuid.UUID `json:"id"`
	RallyID  uuid.UUID `json:"rallyId"`
	TeamSide TeamSide  `json:"teamSide"`
	Identity
	Type    ActionType `json:"type"`
	Outcome *Outcome   `json:"outcome"`
	TMs     int        `json:"tMs"`
	// CourtX, CourtY, TargetX and TargetY are in the acting team's view (see Point) and may lie outside 0–1.
	// The target is where the ball landed or was next played.
	CourtX  *float64 `json:"courtX"`
	CourtY  *float64 `json:"courtY"`
	TargetX *float64 `json:"targetX"`
	TargetY *float64 `json:"targetY"`
	// Rotation is that of the acting team.
	Rotation   *int    `json:"rotation"`
	Confidence float64 `json:"confidence"`
	// PassRating runs from 0 to 3 and is set on receptions only.
	PassRating *int `json:"passRating"`
	// IsFreeBall marks a ball sent over with no attempt to score (not an attack attempt) and the pass that receives it
	// (not a reception).
	IsFreeBall bool `json:"isFreeBall"`
	IsBlocked  bool `json:"isBlocked"`
	// Blockers lists every player in a block, starting with the one who touched the ball. It is empty for other types.
	Blockers            []Identity `json:"blockers"`
	SpeedKmh            *float64   `json:"speedKmh"`
	ContactHeightMeters *float64   `json:"contactHeightMeters"`
	// PlayerBox surrounds the player at TMs.
	PlayerBox   *ImageBox `json:"playerBox"`
	IsConfirmed bool      `json:"isConfirmed"`
}

// IsFlagged reports whether the action awaits a coach's review.
func (a *Action) IsFlagged() bool { return a.Confidence < ReviewConfidence && !a.IsConfirmed }

// HasOutcome reports whether the action's outcome is known and equals outcome.
func (a *Action) HasOutcome(outcome Outcome) bool { return a.Outcome != nil && *a.Outcome == outcome }

// IsPointOrError reports whether the box score counts the action as a point or an error. A failed dig is neither.
func (a *Action) IsPointOrError() bool {
	return a.HasOutcome(OutcomePoint) || a.HasOutcome(OutcomeError) && a.Type != ActionDig
}

// FindAction returns the action with id and its rally, or two nils.
func FindAction(rallies []Rally, id uuid.UUID) (*Rally, *Action) {
	for rallyIndex := range rallies {
		for index := range rallies[rallyIndex].Actions {
			if action := &rallies[rallyIndex].Actions[index]; action.ID == id {
				return &rallies[rallyIndex], action
			}
		}
	}
	return nil, nil
}

// SetScore is the score of one set. Winner is nil while the set is unfinished.
type SetScore struct {
	SetNo      int       `json:"setNo"`
	PointsHome int       `json:"pointsHome"`
	PointsAway int       `json:"pointsAway"`
	Winner     *TeamSide `json:"winner"`
}

// CountSetsWon returns the number of sets that each team has won.
func CountSetsWon(sets []SetScore) (setsHome, setsAway int) {
	for _, set := range sets {
		switch {
		case set.Winner == nil:
		case *set.Winner == Home:
			setsHome++
		default:
			setsAway++
		}
	}
	return setsHome, setsAway
}
