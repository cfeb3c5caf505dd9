package tracking

import (
	"slices"

	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/observation"
)

const (
	// editCutDurationMs is the real time assumed to be missing at an edit cut. It is longer than any join.
	editCutDurationMs = 10_000
	// A frame follows an edit cut when, of at least minCutPlayerCount players, under maxCutMatchRatio were there before.
	minCutPlayerCount = 6
	maxCutMatchRatio  = 0.4
	minCutMatchIoU    = 0.25
	maxCutColorChange = 20.0
)

// frameTime places a player frame in time and in the scene.
type frameTime struct {
	timeMs int
	// realTimeMs also counts the time that the video omits before this frame.
	realTimeMs int
	// backgroundOffset is the background's total motion up to this frame.
	backgroundOffset r2.Vec
}

// detection is a stored detection and its frame.
type detection struct {
	*observation.PlayerDetection
	*frameTime
}

// getStabilizedBox returns the box with the camera's motion removed.
func (detection detection) getStabilizedBox() observation.Box {
	box, offset := detection.Box, detection.backgroundOffset
	return observation.Box{Left: box.Left - offset.X, Top: box.Top - offset.Y, Right: box.Right - offset.X, Bottom: box.Bottom - offset.Y}
}

// listCandidates returns, for each player frame, the detections that could be a whole person in the court's free zone.
func (scene *scene) listCandidates(observations *observation.Range) [][]detection {
	frames := make([][]detection, len(observations.PlayerFrames))
	gaps, omittedMs := observations.Gaps, 0
	var offset r2.Vec
	for frameIndex, frame := range observations.PlayerFrames {
		for ; len(gaps) > 0 && gaps[0].TimeMs <= frame.TimeMs; gaps = gaps[1:] {
			omittedMs += gaps[0].DurationMs
		}
		offset = r2.Add(offset, frame.BackgroundShift)
		current := &frameTime{timeMs: frame.TimeMs, backgroundOffset: offset}
		calibration := scene.timeline.GetCalibration(frame.TimeMs)
		for index := range frame.Detections {
			if candidate := &frame.Detections[index]; calibration == nil || scene.isInFreeZone(calibration, candidate.Box) {
				frames[frameIndex] = append(frames[frameIndex], detection{candidate, current})
			}
		}
		current.realTimeMs = frame.TimeMs + omittedMs
		if frameIndex > 0 && scene.isEditCut(frames[frameIndex-1], frames[frameIndex]) {
			omittedMs += editCutDurationMs
			current.realTimeMs += editCutDurationMs
		}
	}
	return frames
}

// isEditCut reports whether most players jump to new places between two frames that no known gap separates, as they do
// in a video whose downtime was trimmed.
func (scene *scene) isEditCut(previous, current []detection) bool {
	if len(previous) == 0 || len(current) == 0 || current[0].realTimeMs-previous[0].realTimeMs > 2*frameIntervalMs {
		return false
	}
	calibration := scene.timeline.GetCalibration(current[0].timeMs)
	playerCount, matchCount := 0, 0
	for _, candidate := range current {
		if candidate.Confidence < minPeakConfidence || calibration != nil && calibration.Court.GetDistanceOutside(scene.locateBox(calibration, candidate.Box)) > 0 {
			continue
		}
		playerCount++
		box := candidate.getStabilizedBox()
		if slices.ContainsFunc(previous, func(other detection) bool {
			return other.getStabilizedBox().IoU(box) >= minCutMatchIoU && other.Appearance.Distance(candidate.Appearance) <= maxCutColorChange
		}) {
			matchCount++
		}
	}
	return playerCount >= minCutPlayerCount && float64(matchCount) < maxCutMatchRatio*float64(playerCount)
}
