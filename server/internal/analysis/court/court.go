// Package court fits a camera to the court network's estimates and to the people who stand on the floor.
package court

import (
	"slices"
	"sort"

	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/observation"
)

const (
	// searchIntervalMs limits how often a moving camera, which has a new pose every second, gets a full search.
	searchIntervalMs = 10_000
	// maxExtrapolationMs is how far a pose is carried, along the measured background motion, beyond its estimates.
	maxExtrapolationMs = 15_000
	// minTrackedConfidenceRatio is the share of a search's confidence at which the previous position is kept.
	minTrackedConfidenceRatio = 0.9
)

// pose is a trusted fit and the time during which it was observed.
type pose struct {
	fit
	startMs, endMs int
}

// Calibrate returns the camera at every time of a video that films a court of the given dimensions. It follows a
// camera that is bumped, moved or panned, and returns no calibration where the evidence does not support one.
func Calibrate(observations *observation.Range, dimensions camera.Court) camera.Timeline {
	path := newShiftPath(observations.PlayerFrames)
	poses := fitPoses(observations, dimensions, path)
	if len(poses) == 0 {
		return camera.Timeline{View: getProbableView(observations.Courts)}
	}
	longest := slices.MaxFunc(poses, func(first, second pose) int { return first.endMs - first.startMs - (second.endMs - second.startMs) })
	timeline := camera.Timeline{View: longest.values.getView()}
	var previous fit
	for index, timeMs := range listSegmentTimes(observations) {
		current := getFitAtTime(poses, path, timeMs)
		if index > 0 && current == previous {
			continue
		}
		previous = current
		segment := camera.Segment{StartMs: timeMs}
		if current.isTrusted() {
			calibration := current.values.normalize().toCalibration(observations.FrameSize, dimensions)
			calibration.Confidence = current.confidence
			segment.Calibration = &calibration
		}
		timeline.Segments = append(timeline.Segments, segment)
	}
	return timeline
}

// fitPoses fits each group of estimates as a pan from the previous pose. It searches from nothing when that fits worse
// than the last search did, or when the group has more evidence than that search had.
func fitPoses(observations *observation.Range, dimensions camera.Court, path shiftPath) []pose {
	var poses []pose
	var searchedConfidence float64
	searchedEstimateCount, nextSearchMs := 0, observations.StartMs
	for _, estimates := range groupEstimates(observations.Courts, path) {
		current := pose{startMs: estimates[0].StartMs, endMs: estimates[len(estimates)-1].EndMs}
		view := getProbableView(estimates)
		evidence := newEvidence(observations, dimensions, estimates, view)
		if evidence.courtProbability < minTrustedConfidence {
			continue
		}
		if len(poses) > 0 {
			previous := poses[len(poses)-1]
			current.fit = evidence.trackCamera(previous.values.rotate(path.getShift(previous.startMs, current.startMs)))
		}
		isLost := !current.isTrusted() || current.confidence < minTrackedConfidenceRatio*searchedConfidence
		if len(estimates) > searchedEstimateCount || isLost && current.endMs >= nextSearchMs {
			searchedEstimateCount, nextSearchMs = len(estimates), current.startMs+searchIntervalMs
			if searched := evidence.searchCamera(view); current.confidence < minTrackedConfidenceRatio*searched.confidence {
				current.fit = searched
			}
			searchedConfidence = current.confidence
		}
		if current.isTrusted() {
			poses = append(poses, current)
		}
	}
	return poses
}

// listSegmentTimes returns the times at which the calibration can change, in ascending order.
func listSegmentTimes(observations *observation.Range) []int {
	times := make([]int, 0, len(observations.PlayerFrames)+len(observations.Courts))
	for _, frame := range observations.PlayerFrames {
		times = append(times, frame.TimeMs)
	}
	for _, estimate := range observations.Courts {
		times = append(times, estimate.StartMs)
	}
	slices.Sort(times)
	return times
}

// getFitAtTime returns the neighboring pose from which the background has moved least, rotated by that motion. The
// result is not trusted when no pose is within maxExtrapolationMs.
func getFitAtTime(poses []pose, path shiftPath, timeMs int) fit {
	nextIndex := sort.Search(len(poses), func(index int) bool { return poses[index].startMs > timeMs })
	var result fit
	var resultShift r2.Vec
	for _, candidate := range poses[max(nextIndex-1, 0):min(nextIndex+1, len(poses))] {
		if timeMs < candidate.startMs-maxExtrapolationMs || timeMs > candidate.endMs+maxExtrapolationMs {
			continue
		}
		if shift := path.getShift(candidate.startMs, timeMs); !result.isTrusted() || r2.Norm(shift) < r2.Norm(resultShift) {
			result, resultShift = candidate.fit, shift
		}
	}
	if r2.Norm(resultShift) > maxPoseShift {
		result.values = result.values.rotate(resultShift)
	}
	return result
}
