package court

import (
	"slices"
	"sort"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/observation"
)

const (
	maxSampledFrameCount = 24
	// motionFrameOffset is the distance, in player frames, at which a box must have moved.
	motionFrameOffset   = 6
	maxMovedBoxIoU      = 0.45
	minPersonConfidence = 0.5
	// minUprightAspectRatio is the height over the width of the box of a person who does not crouch.
	minUprightAspectRatio = 2
	frameEdgeMargin       = 0.01

	minOnCourtRatio       = 0.3
	minPlayerHeightMeters = 1.35
	maxPlayerHeightMeters = 2.1
)

// samplePeople returns boxes of upright, moving, wholly visible people, from frames spread between startMs and endMs.
// Most such people are players.
func samplePeople(observations *observation.Range, startMs, endMs int) []observation.Box {
	frames := observations.PlayerFrames
	startIndex := sort.Search(len(frames), func(index int) bool { return frames[index].TimeMs >= startMs })
	endIndex := sort.Search(len(frames), func(index int) bool { return frames[index].TimeMs >= endMs })
	var boxes []observation.Box
	for index := startIndex; index < endIndex; index += (endIndex-startIndex)/maxSampledFrameCount + 1 {
		otherIndex := index - motionFrameOffset
		if otherIndex < 0 {
			otherIndex = min(index+motionFrameOffset, len(frames)-1)
		}
		for _, detection := range frames[index].Detections {
			box := detection.Box
			if detection.Confidence < minPersonConfidence || box.Height() < minUprightAspectRatio*box.Width() ||
				box.Top < frameEdgeMargin || box.Bottom > observations.FrameSize.Extent().Y-frameEdgeMargin {
				continue
			}
			isStationary := slices.ContainsFunc(frames[otherIndex].Detections, func(other observation.PlayerDetection) bool {
				return other.Box.IoU(box) > maxMovedBoxIoU
			})
			if !isStationary {
				boxes = append(boxes, box)
			}
		}
	}
	return boxes
}

// measureInverseHeight returns the reciprocal of the height in metres of a person who stands on the floor and fills
// box. Unlike the height, it is continuous where the feet cross the horizon.
func measureInverseHeight(lens *camera.Camera, box observation.Box) float64 {
	footSlope, headSlope := lens.GetDownwardSlope(box.BottomCenter()), lens.GetDownwardSlope(box.TopCenter())
	return footSlope / (lens.Position.Z * max(footSlope-headSlope, 1e-6))
}

// peopleSummary tells how well a calibration explains the people.
type peopleSummary struct {
	// onCourtRatio is the share of people on or next to the court, weighted by their size in the image.
	onCourtRatio float64
	// medianHeightMeters is that of the people on the court.
	medianHeightMeters float64
}

func (summary peopleSummary) isPlausible() bool {
	return summary.onCourtRatio >= minOnCourtRatio &&
		summary.medianHeightMeters >= minPlayerHeightMeters && summary.medianHeightMeters <= maxPlayerHeightMeters
}

func summarizePeople(calibration *camera.Calibration, people []observation.Box) peopleSummary {
	const maxDistanceMeters = 1
	var heights []float64
	var onCourtWeight, totalWeight float64
	for _, box := range people {
		totalWeight += box.Height()
		if foot, ok := calibration.BackProject(box.BottomCenter(), 0); ok && calibration.Court.GetDistanceOutside(foot) <= maxDistanceMeters {
			onCourtWeight += box.Height()
			heights = append(heights, 1/measureInverseHeight(&calibration.Camera, box))
		}
	}
	if len(heights) == 0 {
		return peopleSummary{}
	}
	slices.Sort(heights)
	return peopleSummary{onCourtRatio: onCourtWeight / totalWeight, medianHeightMeters: heights[len(heights)/2]}
}
