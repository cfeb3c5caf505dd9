package observation

import "gonum.org/v1/gonum/spatial/r2"

// CourtKeypointCount is the number of keypoints of the court network: both ends of the five transverse lines, from
// one end line to the other, then both ends of the top of the net.
const CourtKeypointCount = 12

// LineClass is a kind of court line. The values are the channel indices of the court network.
type LineClass uint8

// The line classes.
const (
	Sideline LineClass = iota
	EndLine
	AttackLine
	CenterLine
	NetTop
	LineClassCount
)

// CourtEstimate is the output of the court network for the median frame of the time from StartMs up to EndMs.
type CourtEstimate struct {
	StartMs, EndMs      int
	CourtProbability    float64
	SideViewProbability float64
	// EndLineKeypoints assume a camera behind an end line, and SideKeypoints one beside a sideline.
	EndLineKeypoints, SideKeypoints [CourtKeypointCount]CourtKeypoint
	LinePoints                      []LinePoint
}

// CourtKeypoint is the predicted position of one keypoint.
type CourtKeypoint struct {
	Position    r2.Vec
	Probability float64
	IsVisible   bool
}

// LinePoint is a point on the ridge of a predicted line.
type LinePoint struct {
	Position    r2.Vec
	Probability float64
	Class       LineClass
}
