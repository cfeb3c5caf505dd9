package court

import (
	"slices"
	"sort"

	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/observation"
)

const (
	// maxPoseShift is the measured background motion, in image units, within one camera pose.
	maxPoseShift = 0.004
	// maxKeypointShift detects motion that was not measured, such as a bump between two files. It exceeds the
	// network's scatter.
	maxKeypointShift         = 0.012
	minComparedProbability   = 0.4
	minComparedKeypointCount = 3
)

// shiftPoint is the background's total motion from the start of the video up to timeMs.
type shiftPoint struct {
	timeMs int
	offset r2.Vec
}

// shiftPath lists the times at which the background moved.
type shiftPath []shiftPoint

func newShiftPath(frames []observation.PlayerFrame) shiftPath {
	var path shiftPath
	var offset r2.Vec
	for _, frame := range frames {
		if frame.BackgroundShift != (r2.Vec{}) {
			offset = r2.Add(offset, frame.BackgroundShift)
			path = append(path, shiftPoint{frame.TimeMs, offset})
		}
	}
	return path
}

func (path shiftPath) getOffset(timeMs int) r2.Vec {
	nextIndex := sort.Search(len(path), func(index int) bool { return path[index].timeMs > timeMs })
	if nextIndex == 0 {
		return r2.Vec{}
	}
	return path[nextIndex-1].offset
}

// getShift returns the background's motion from startMs to endMs.
func (path shiftPath) getShift(startMs, endMs int) r2.Vec {
	return r2.Sub(path.getOffset(endMs), path.getOffset(startMs))
}

// groupEstimates splits estimates into runs that were filmed from one camera pose.
func groupEstimates(estimates []observation.CourtEstimate, path shiftPath) [][]observation.CourtEstimate {
	var groups [][]observation.CourtEstimate
	startIndex := 0
	for index := 1; index <= len(estimates); index++ {
		if index == len(estimates) || !isSamePose(&estimates[startIndex], &estimates[index], path) {
			groups = append(groups, estimates[startIndex:index])
			startIndex = index
		}
	}
	return groups
}

func isSamePose(first, second *observation.CourtEstimate, path shiftPath) bool {
	if r2.Norm(path.getShift(first.StartMs, second.StartMs)) > maxPoseShift {
		return false
	}
	view := getProbableView([]observation.CourtEstimate{*first})
	secondKeypoints := getViewKeypoints(second, view)
	var distances []float64
	for index, keypoint := range getViewKeypoints(first, view) {
		other := secondKeypoints[index]
		if keypoint.IsVisible && other.IsVisible && min(keypoint.Probability, other.Probability) >= minComparedProbability {
			distances = append(distances, r2.Norm(r2.Sub(keypoint.Position, other.Position)))
		}
	}
	slices.Sort(distances)
	return len(distances) >= minComparedKeypointCount && distances[len(distances)/2] <= maxKeypointShift
}

// getProbableView returns the view that the network's scene output favors on average.
func getProbableView(estimates []observation.CourtEstimate) camera.View {
	var sideViewMargin float64
	for _, estimate := range estimates {
		sideViewMargin += estimate.CourtProbability * (estimate.SideViewProbability - 0.5)
	}
	if sideViewMargin > 0 {
		return camera.SideView
	}
	return camera.EndLineView
}
