// Package play finds the rallies of a video and the actions in them, in camera-relative terms.
//
// Times in Input and Result are milliseconds of video time. Points are court coordinates of package camera.
package play

import (
	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/analysis/tracking"
	"rallyline/server/internal/volleyball"
)

// Input is what FindRallies reads. Timeline and Tracks may be empty.
type Input struct {
	Discipline   volleyball.Discipline
	Observations *observation.Range
	Timeline     camera.Timeline
	Tracks       []*tracking.Track
}

// Result holds the play of one video. Both slices are ordered by time.
type Result struct {
	// Ball holds the candidates that belong to this court's ball, at most one per frame.
	Ball    []observation.BallCandidate
	Rallies []Rally
}

// Rally is the play from a serve to the dead ball.
type Rally struct {
	StartMs, EndMs int
	// IsStartVisible and IsEndVisible are false when the video begins or ends during the rally.
	IsStartVisible, IsEndVisible bool
	// HasGap is true when the video omits real time during the rally.
	HasGap bool
	// Confidence is the probability that this is a rally, rather than a warm-up or a ball thrown back. It can be as low as
	// 0.05, for a candidate that only the score of a whole match can confirm.
	Confidence float64
	// NearServeProbability is the probability that the team in camera.NearHalf served; 0.5 without evidence.
	NearServeProbability float64
	// NearWinProbability is the probability that the team in camera.NearHalf won, from this rally alone; 0.5 without
	// evidence.
	NearWinProbability float64
	// Actions are ordered by time. A touch that was not seen is omitted, so neighbors can skip a grammar state.
	Actions []Action
}

// Action is one touch of the ball. A nil field is unknown.
type Action struct {
	TimeMs int
	Type   volleyball.ActionType
	// Half is never camera.UnknownHalf.
	Half camera.Half
	// Confidence is the posterior probability of a touch with this Type and Half.
	Confidence float64
	// Track and Box belong to the player who touched the ball.
	Track *tracking.Track
	Box   *observation.Box
	// Blockers lists the players in a block, starting with Track. It is empty for other types.
	Blockers []*tracking.Track
	// Position is the floor point under the touch.
	Position *r3.Vec
	// Target is the floor point where the ball landed or was next played.
	Target *r3.Vec
	// PassRating runs from 0 to 3 and is set on serve receptions only.
	PassRating *int
	// IsFreeBall marks a ball sent over with no attempt to score, and the pass that receives it.
	IsFreeBall          bool
	SpeedKmh            *float64
	ContactHeightMeters *float64
}
