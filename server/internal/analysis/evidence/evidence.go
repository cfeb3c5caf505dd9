// Package evidence defines the summary of a video from which the score and the players' identities are decoded.
//
// It is relative to the camera and knows no team, so it stays valid when the roster or a correction changes. It is
// stored as JSON.
package evidence

import (
	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/analysis/tracking"
	"rallyline/server/internal/volleyball"
)

// Match is the evidence of one video.
type Match struct {
	Discipline volleyball.Discipline `json:"discipline"`
	View       camera.View           `json:"view"`
	FrameSize  observation.FrameSize `json:"frameSize"`
	// Court is nil when no court is trustworthy.
	Court          *Court `json:"court"`
	IsCameraMoving bool   `json:"isCameraMoving"`
	// Rallies are the candidates in time order. The score decoder decides which of them are rallies.
	Rallies []Rally `json:"rallies"`
}

// CourtOutline locates the court in the picture. Each point is an x and a y in fractions of the frame.
type CourtOutline struct {
	// Corners run bottom-left, bottom-right, top-right, top-left.
	Corners [4][2]float64 `json:"corners"`
	// NetTop holds the top of the net above each sideline: left then right, or in a side view far then near.
	NetTop [2][2]float64 `json:"netTop"`
}

// Court is the court that was found at TimeMs.
type Court struct {
	CourtOutline
	TimeMs     int     `json:"timeMs"`
	Confidence float64 `json:"confidence"`
}

// Rally is a candidate for a rally. Its probabilities come from this stretch of video alone.
type Rally struct {
	StartMs int `json:"startMs"`
	EndMs   int `json:"endMs"`
	// OmittedMs is the total real time that the video omits before StartMs.
	OmittedMs            int     `json:"omittedMs,omitempty"`
	HasGap               bool    `json:"hasGap,omitempty"`
	Confidence           float64 `json:"confidence"`
	NearServeProbability float64 `json:"nearServeProbability"`
	NearWinProbability   float64 `json:"nearWinProbability"`
	Tracks               []Track `json:"tracks"`
	// Touches are in time order.
	Touches []Touch `json:"touches"`

	Constraint RallyConstraint `json:"-"`
}

// RallyConstraint holds what a coach has stated about a rally. Its zero value states nothing.
type RallyConstraint struct {
	IsRally    bool
	WinnerHalf camera.Half
	IsSetStart *bool
	// HasNoMissedRally states that no rally lies between the previous rally and this one.
	HasNoMissedRally bool
}

// Track is the part of one player's track that lies within a rally.
type Track struct {
	ID           int                    `json:"id"`
	Half         camera.Half            `json:"half"`
	StartMs      int                    `json:"startMs"`
	EndMs        int                    `json:"endMs"`
	Appearance   observation.Appearance `json:"appearance"`
	HeightMeters float64                `json:"heightMeters,omitempty"`
	JerseyVotes  tracking.JerseyVotes   `json:"jerseyVotes,omitempty"`
	// ServePosition is where the player stood at the serve, in the view of the player's team.
	ServePosition *volleyball.Point `json:"servePosition,omitempty"`
}

// Touch is one touch of the ball. Its fields mean what those of volleyball.Action do.
type Touch struct {
	TimeMs int                   `json:"timeMs"`
	Type   volleyball.ActionType `json:"type"`
	Half   camera.Half           `json:"half"`
	// Confidence is the probability of a touch with this Type and Half.
	Confidence float64 `json:"confidence"`
	// TrackID belongs to the player who touched the ball, and AssistTrackIDs to the other players in a block.
	TrackID             *int                 `json:"trackId,omitempty"`
	AssistTrackIDs      []int                `json:"assistTrackIds,omitempty"`
	PlayerBox           *volleyball.ImageBox `json:"playerBox,omitempty"`
	Position            *volleyball.Point    `json:"position,omitempty"`
	Target              *volleyball.Point    `json:"target,omitempty"`
	PassRating          *int                 `json:"passRating,omitempty"`
	IsFreeBall          bool                 `json:"isFreeBall,omitempty"`
	SpeedKmh            *float64             `json:"speedKmh,omitempty"`
	ContactHeightMeters *float64             `json:"contactHeightMeters,omitempty"`

	Constraint TouchConstraint `json:"-"`
}

// TouchConstraint holds what a coach has stated about a touch. Its zero value states nothing.
type TouchConstraint struct {
	IsConfirmed bool
	Player      *volleyball.Identity
	Outcome     *volleyball.Outcome
}

// IsStatedEnding reports whether a coach has stated that the touch is a point or an error.
func (t Touch) IsStatedEnding() bool {
	return t.Constraint.Outcome != nil && *t.Constraint.Outcome != volleyball.OutcomeContinue
}

// ToHalf returns the half that end names.
func ToHalf(end volleyball.CourtEnd) camera.Half {
	if end == volleyball.EndNear || end == volleyball.EndLeft {
		return camera.NearHalf
	}
	return camera.FarHalf
}

// ToEnd returns the name of half in the match's view.
func (m *Match) ToEnd(half camera.Half) volleyball.CourtEnd {
	return volleyball.CourtEnd(half.GetName(m.View))
}
