// Package observation defines what perception stores about a video and interpretation reads.
//
// Times are milliseconds of video time. Positions are in image units: the origin is the top-left corner, and both
// axes are measured in frame widths, so that distances are isotropic. In a 16:9 frame, y runs from 0 to 0.5625.
package observation

import "gonum.org/v1/gonum/spatial/r2"

// FrameRate is the rate, in frames per second, to which perception resamples every video.
const FrameRate = 30

// Range holds the observations of the video time from StartMs up to EndMs. Every slice is ordered by time.
type Range struct {
	StartMs, EndMs int
	FrameSize      FrameSize
	Balls          []BallCandidate
	PlayerFrames   []PlayerFrame
	Courts         []CourtEstimate
	Gaps           []Gap
}

// BallCandidate is a local maximum of the ball network. A frame has none, one or several, the strongest first.
type BallCandidate struct {
	TimeMs   int
	Position r2.Vec
	Radius   float64
	// Confidence is from 0 to 1. A candidate under 0.7 is reliable only where it continues a trajectory.
	Confidence float64
}

// PlayerFrame lists every person detected in one frame, including officials and spectators.
type PlayerFrame struct {
	TimeMs     int
	Detections []PlayerDetection
	// BackgroundShift is the motion of the background since the previous PlayerFrame. It is zero for a fixed camera.
	BackgroundShift r2.Vec
}

// PlayerDetection is one person in one frame. The box may omit raised arms.
type PlayerDetection struct {
	Box        Box
	Confidence float64
	Appearance Appearance
	// Jersey is nil unless the jersey network ran on this detection and found a number.
	Jersey *JerseyRead
}

// Appearance holds the median colors of three regions of a person's box.
type Appearance struct {
	Head, Shirt, Shorts Color
}

// Distance returns the weighted mean color difference of the regions.
func (appearance Appearance) Distance(other Appearance) float64 {
	return 0.15*appearance.Head.Distance(other.Head) +
		0.6*appearance.Shirt.Distance(other.Shirt) +
		0.25*appearance.Shorts.Distance(other.Shorts)
}

// JerseyRead is the number that the jersey network found in one crop.
type JerseyRead struct {
	Number     int
	Confidence float64
}

// Gap is real time that the video omits, such as a camera restart between two files.
type Gap struct {
	// TimeMs is the video time of the first frame after the gap.
	TimeMs     int
	DurationMs int
}

// GetFrameTimeMs returns the time of the frame with frameIndex, rounded to a millisecond.
func GetFrameTimeMs(frameIndex int) int {
	return (frameIndex*1000 + FrameRate/2) / FrameRate
}
