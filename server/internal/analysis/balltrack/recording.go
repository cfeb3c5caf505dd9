// Package balltrack links ball candidates into arcs of free motion and selects the chain of arcs of one ball.
//
// It works in the image, so it needs no camera. Times are seconds of real time, which is video time plus the gaps.
package balltrack

import (
	"iter"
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
}

type frame struct {
	// videoFrameIndex is that of the next recorded frame when isGap is true.
	videoFrameIndex int
	isGap           bool
	candidates      []observation.BallCandidate
}

// NewRecording indexes observations. Real time 0 is observations.StartMs.
func NewRecording(observations *observation.Range) *Recording {
	firstIndex, endIndex := getVideoFrameIndex(observations.StartMs), getVideoFrameIndex(observations.EndMs)
	frames := make([]frame, 0, max(endIndex-firstIndex, 0))
	balls, gaps := observations.Balls, observations.Gaps
	for index := firstIndex; index < endIndex; index++ {
		for ; len(gaps) > 0 && getVideoFrameIndex(gaps[0].TimeMs) <= index; gaps = gaps[1:] {
			for range min(getVideoFrameIndex(gaps[0].DurationMs), maxGapFrameCount) {
				frames = append(frames, frame{videoFrameIndex: index, isGap: true})
			}
		}
		ballCount := 0
		for ballCount < len(balls) && getVideoFrameIndex(balls[ballCount].TimeMs) <= index {
			ballCount++
		}
		frames = append(frames, frame{videoFrameIndex: index, candidates: balls[:ballCount]})
		balls = balls[ballCount:]
	}
	return &Recording{FrameSize: observations.FrameSize, frames: frames}
}

// Duration returns the real time that the recording spans.
func (recording *Recording) Duration() float64 { return float64(len(recording.frames)) * FrameInterval }

// GetVideoTimeMs converts real time to video time. A time in a gap maps to the first frame after the gap.
func (recording *Recording) GetVideoTimeMs(time float64) int {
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
		!recording.frames[recording.getFrameIndex(time)].isGap && recording.FrameSize.Contains(position)
}

func (recording *Recording) getFrameIndex(time float64) int {
	const roundingTolerance = 1e-6
	return min(int(time/FrameInterval+roundingTolerance), len(recording.frames)-1)
}

func getVideoFrameIndex(timeMs int) int { return (timeMs*observation.FrameRate + 500) / 1000 }

// Point is a candidate with its frame of real time.
type Point struct {
	*observation.BallCandidate
	frameIndex int
}

// Time returns the point's real time.
func (point Point) Time() float64 { return float64(point.frameIndex) * FrameInterval }

func countPointsBefore(points []Point, time float64) int {
	return sort.Search(len(points), func(index int) bool { return points[index].Time() >= time })
}

// iteratePoints yields the candidates of the frames from startIndex up to endIndex.
func (recording *Recording) iteratePoints(startIndex, endIndex int) iter.Seq[Point] {
	return func(yield func(Point) bool) {
		for frameIndex := max(startIndex, 0); frameIndex < min(endIndex, len(recording.frames)); frameIndex++ {
			candidates := recording.frames[frameIndex].candidates
			for index := range candidates {
				if !yield(Point{&candidates[index], frameIndex}) {
					return
				}
			}
		}
	}
}
