// Package balltrack links ball candidates into arcs of free motion and selects the chain of arcs of one ball.
//
// It works in the image, so it needs no camera. Times are seconds of real time, which is video time plus the gaps.
// Positions are stabilized: the motion of the background is subtracted, so that a panning camera bends no arc.
package balltrack

import (
	"math"
	"sort"

	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/observation"
)

// FrameInterval is the time between two frames.
const FrameInterval = 1.0 / observation.FrameRate

// maxGapFrameCount caps the length of a gap, since no rally spans a longer one and a pause can last for hours.
const maxGapFrameCount = 30 * observation.FrameRate

// Recording holds the ball candidates of a video by frame of real time.
type Recording struct {
	FrameSize observation.FrameSize
	frames    []frame
	// points are ordered by time.
	points []*Point
}

type frame struct {
	// videoFrameIndex is that of the next recorded frame when isGap is true.
	videoFrameIndex int
	isGap           bool
	firstPointIndex int
	// cameraShift is the motion of the background since the first frame.
	cameraShift r2.Vec
}

// Point is a candidate with its frame of real time.
type Point struct {
	Candidate *observation.BallCandidate
	// Position is stabilized.
	Position   r2.Vec
	frameIndex int
	// score is the evidence that the candidate is a moving ball.
	score float64
}

// Time returns the point's real time.
func (point *Point) Time() float64 { return float64(point.frameIndex) * FrameInterval }

// NewRecording indexes observations. Real time 0 is observations.StartMs.
func NewRecording(observations *observation.Range) *Recording {
	balls, gaps := observations.Balls, observations.Gaps
	var frames []frame
	shifts := shiftIntegrator{remaining: observations.PlayerFrames, timeMs: observations.StartMs}
	points := make([]*Point, 0, len(balls))
	for index := getVideoFrameIndex(observations.StartMs); index < getVideoFrameIndex(observations.EndMs); index++ {
		cameraShift := shifts.advanceTo(observation.GetFrameTimeMs(index))
		for ; len(gaps) > 0 && getVideoFrameIndex(gaps[0].TimeMs) <= index; gaps = gaps[1:] {
			for range min(getVideoFrameIndex(gaps[0].DurationMs), maxGapFrameCount) {
				frames = append(frames, frame{videoFrameIndex: index, isGap: true, firstPointIndex: len(points), cameraShift: cameraShift})
			}
		}
		frames = append(frames, frame{videoFrameIndex: index, firstPointIndex: len(points), cameraShift: cameraShift})
		for ; len(balls) > 0 && getVideoFrameIndex(balls[0].TimeMs) <= index; balls = balls[1:] {
			points = append(points, &Point{Candidate: &balls[0], Position: r2.Sub(balls[0].Position, cameraShift), frameIndex: len(frames) - 1})
		}
	}
	recording := &Recording{FrameSize: observations.FrameSize, frames: frames, points: points}
	if len(points) > 0 {
		recording.scorePoints()
	}
	return recording
}

// Duration returns the real time that the recording spans.
func (recording *Recording) Duration() float64 { return float64(len(recording.frames)) * FrameInterval }

// GetVideoTimeMs converts real time to video time. A time in a gap maps to the first frame after the gap.
func (recording *Recording) GetVideoTimeMs(time float64) int {
	if len(recording.frames) == 0 {
		return 0
	}
	time = min(max(time, 0), recording.Duration())
	index := recording.getFrameIndex(time)
	videoTime := float64(recording.frames[index].videoFrameIndex) * FrameInterval
	if !recording.frames[index].isGap {
		videoTime += time - float64(index)*FrameInterval
	}
	return int(math.Round(1000 * videoTime))
}

// GetRecordedDuration returns how much of the time from start to end is on the video.
func (recording *Recording) GetRecordedDuration(start, end float64) float64 {
	return float64(recording.GetVideoTimeMs(end)-recording.GetVideoTimeMs(start)) / 1000
}

// IsObservable reports whether the video shows position at time.
func (recording *Recording) IsObservable(time float64, position r2.Vec) bool {
	return time >= 0 && time < recording.Duration() &&
		!recording.frames[recording.getFrameIndex(time)].isGap && recording.FrameSize.Contains(r2.Add(position, recording.GetCameraShift(time)))
}

// GetCameraShift returns the offset from a stabilized position to the position in the frame at time.
func (recording *Recording) GetCameraShift(time float64) r2.Vec {
	return recording.frames[recording.getFrameIndex(max(time, 0))].cameraShift
}

func (recording *Recording) getFrameIndex(time float64) int {
	const roundingTolerance = 1e-6
	return min(int(time/FrameInterval+roundingTolerance), len(recording.frames)-1)
}

func getVideoFrameIndex(timeMs int) int { return (timeMs*observation.FrameRate + 500) / 1000 }

// getPoints returns the points of the frames from startIndex up to endIndex, which may lie outside the recording.
func (recording *Recording) getPoints(startIndex, endIndex int) []*Point {
	getFirstPointIndex := func(frameIndex int) int {
		if frameIndex >= len(recording.frames) {
			return len(recording.points)
		}
		return recording.frames[max(frameIndex, 0)].firstPointIndex
	}
	return recording.points[getFirstPointIndex(startIndex):getFirstPointIndex(endIndex)]
}

func countPointsBefore(points []*Point, time float64) int {
	return sort.Search(len(points), func(index int) bool { return points[index].Time() >= time })
}
