// Package correction defines a coach's corrections and applies them to the evidence of a match.
//
// A correction names rallies and touches by video time and teams by their end of the court, never by id, so it still
// applies after a new analysis. Corrections are stored as JSON and applied in order; an undo deletes one.
package correction

import (
	"github.com/google/uuid"

	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/volleyball"
)

// Correction is one statement by a coach. Exactly one field is not nil, except that ClearedSetNos may accompany SetScores.
type Correction struct {
	HomeEnd       *HomeEnd               `json:"homeEnd,omitempty"`
	Court         *evidence.CourtOutline `json:"court,omitempty"`
	Lineup        *Lineup                `json:"lineup,omitempty"`
	SetScores     []SetScore             `json:"setScores,omitempty"`
	ClearedSetNos []int                  `json:"clearedSetNos,omitempty"`
	Jersey        *Jersey                `json:"jersey,omitempty"`
	Cluster       *Cluster               `json:"cluster,omitempty"`
	EditTouch     *EditTouch             `json:"editTouch,omitempty"`
	RemoveTouch   *TouchAnchor           `json:"removeTouch,omitempty"`
	EditRally     *EditRally             `json:"editRally,omitempty"`
	SplitRally    *SplitRally            `json:"splitRally,omitempty"`
	MarkDowntime  *Span                  `json:"markDowntime,omitempty"`
}

// Span is a stretch of video time. As Correction.MarkDowntime it holds no rally, which deletes any that was found there.
type Span struct {
	StartMs int `json:"startMs"`
	EndMs   int `json:"endMs"`
}

// HomeEnd states which end our team has at TimeMs.
type HomeEnd struct {
	TimeMs int                 `json:"timeMs"`
	End    volleyball.CourtEnd `json:"end"`
}

// Lineup states our starting players in a set, in positions 1 to 6.
type Lineup struct {
	SetNo     int         `json:"setNo"`
	PlayerIDs []uuid.UUID `json:"playerIds"`
}

// SetScore states the final score of a set.
type SetScore struct {
	SetNo      int `json:"setNo"`
	PointsHome int `json:"pointsHome"`
	PointsAway int `json:"pointsAway"`
}

// Jersey states who wears a number detected on our team, for the whole match. A nil PlayerID leaves it unassigned.
type Jersey struct {
	Number   int        `json:"number"`
	PlayerID *uuid.UUID `json:"playerId"`
}

// Cluster names an unnamed group, which it identifies by the touches that the group had.
type Cluster struct {
	Touches  []TouchAnchor `json:"touches"`
	PlayerID uuid.UUID     `json:"playerId"`
}

// TouchAnchor finds the touch nearest to TimeMs by the team at End.
type TouchAnchor struct {
	TimeMs int                 `json:"timeMs"`
	End    volleyball.CourtEnd `json:"end"`
}

// EditTouch confirms a touch, and adds the touch and its rally if the analysis lacks them. A nil field is left to the
// analysis or to an earlier correction.
type EditTouch struct {
	Rally Span                  `json:"rally"`
	Touch TouchAnchor           `json:"touch"`
	Type  volleyball.ActionType `json:"type"`
	// End, when it differs from the anchor's, gives the touch to the other team.
	End volleyball.CourtEnd `json:"end"`
	// Player has a PlayerID, or a JerseyDetected, or neither for an unknown player.
	Player *volleyball.Identity `json:"player,omitempty"`
	// An Outcome of point or error also decides the rally's winner.
	Outcome *volleyball.Outcome `json:"outcome,omitempty"`
}

// EditRally confirms the rally that overlaps Rally most, and adds it if the analysis lacks it. A nil field is left to the
// analysis or to an earlier correction.
type EditRally struct {
	Rally Span `json:"rally"`
	// Bounds absorbs every rally whose midpoint it covers, and drops the touches outside it.
	Bounds     *Span                `json:"bounds,omitempty"`
	WinnerEnd  *volleyball.CourtEnd `json:"winnerEnd,omitempty"`
	IsSetStart *bool                `json:"isSetStart,omitempty"`
}

// SplitRally divides a rally in two. TimeMs is the serve of the second.
type SplitRally struct {
	Rally  Span `json:"rally"`
	TimeMs int  `json:"timeMs"`
}
