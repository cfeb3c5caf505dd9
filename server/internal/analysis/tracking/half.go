package tracking

import (
	"math"
	"slices"

	"rallyline/server/internal/analysis/camera"
)

const (
	// maxNetOffsetMeters is the distance from the net beyond which a sample's half is certain.
	maxNetOffsetMeters = 2.0
	// halfChangeThreshold is the sum of net offsets, about four seconds deep in the other half, that proves a change.
	halfChangeThreshold = 30.0
	// typicalNetDistanceMeters is the distance from a camera behind the end line to the net.
	typicalNetDistanceMeters = 15
	// shirtVoteMeters is the net offset that the shirt outweighs when it matches one team only.
	shirtVoteMeters = 1.5
	shirtColorScale = 12
)

// getNetOffset returns the court y of a sample, limited to maxNetOffsetMeters. Without a calibration it assumes that the
// median player stands at the net.
func (scene *scene) getNetOffset(sample Sample) float64 {
	var offset float64
	switch {
	case sample.HasPosition:
		offset = sample.Position.Y
	case scene.medianHeight == 0:
	case scene.timeline.View == camera.SideView:
		offset = typicalHeightMeters * (sample.Box.Center().X - scene.medianX) / scene.medianHeight
	default:
		offset = typicalNetDistanceMeters * (scene.medianHeight/sample.Box.Height() - 1)
	}
	return min(max(offset, -maxNetOffsetMeters), maxNetOffsetMeters)
}

func (scene *scene) measureMeanNetOffset(samples []Sample) float64 {
	var sum float64
	for _, sample := range samples {
		sum += scene.getNetOffset(sample)
	}
	return sum / float64(len(samples))
}

// findHalfChanges returns the end index of each run of samples in one half. The last is len(samples). A change is a
// turning point of the cumulative net offset, between a rise and a fall of halfChangeThreshold each.
func (scene *scene) findHalfChanges(samples []Sample) []int {
	var endIndices []int
	var sum, extremeSum, direction float64
	extremeIndex := 0
	for index, sample := range samples {
		if !sample.HasPosition {
			continue
		}
		sum += scene.getNetOffset(sample)
		excursion := sum - extremeSum
		if direction*excursion <= 0 {
			if math.Abs(excursion) < halfChangeThreshold {
				continue
			}
			if direction != 0 {
				endIndices = append(endIndices, extremeIndex+1)
			}
		}
		extremeSum, extremeIndex, direction = sum, index, math.Copysign(1, excursion)
	}
	return append(endIndices, len(samples))
}

// assignHalves decides each track's half by its position and, since depth is uncertain at the net, by which half's
// players wear its colors at the time. tracks are ordered by start time.
func (scene *scene) assignHalves(tracks []*Track) {
	offsets := make([]float64, len(tracks))
	for index, track := range tracks {
		offsets[index] = scene.measureMeanNetOffset(track.Samples)
	}
	votes, weights := make([]float64, len(tracks)), slices.Repeat([]float64{0.5}, len(tracks))
	for first, track := range tracks {
		for second := first + 1; second < len(tracks) && tracks[second].StartMs() < track.EndMs(); second++ {
			other := tracks[second]
			overlapSeconds := float64(min(track.EndMs(), other.EndMs())-other.StartMs()) / 1000
			distance := track.Appearance.Distance(other.Appearance) / shirtColorScale
			weight := overlapSeconds * math.Exp(-distance*distance)
			votes[first] += weight * offsets[second] / maxNetOffsetMeters
			votes[second] += weight * offsets[first] / maxNetOffsetMeters
			weights[first] += weight
			weights[second] += weight
		}
	}
	for index, track := range tracks {
		switch score := offsets[index] + shirtVoteMeters*votes[index]/weights[index]; {
		case score < 0:
			track.Half = camera.NearHalf
		case score > 0:
			track.Half = camera.FarHalf
		}
	}
}
