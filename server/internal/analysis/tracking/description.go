package tracking

import (
	"math"
	"slices"
	"sort"

	"rallyline/server/internal/analysis/observation"
)

// The weight of a read is full within readMarginMs of a period, then falls by a factor of e every readDecayMs, and is 0
// beyond maxReadDistanceMs.
const readMarginMs, readDecayMs, maxReadDistanceMs = 2000, 7000, 30_000

// DescribePeriod returns the appearance and the jersey votes of the player whom the track follows from startMs to endMs.
// They can differ from those of the whole track, which may last for minutes and change player in a huddle. frames are
// those from which the track was built.
func (track *Track) DescribePeriod(frames []observation.PlayerFrame, startMs, endMs int) (observation.Appearance, JerseyVotes) {
	var period tracklet
	votes := JerseyVotes{}
	firstIndex := sort.Search(len(track.Samples), func(index int) bool { return track.Samples[index].TimeMs >= startMs-maxReadDistanceMs })
	for _, sample := range track.Samples[firstIndex:] {
		distanceMs := max(startMs-sample.TimeMs, sample.TimeMs-endMs)
		if distanceMs > maxReadDistanceMs {
			break
		}
		source := findDetection(frames, sample)
		if source != nil && distanceMs <= 0 {
			period.detections = append(period.detections, detection{PlayerDetection: source})
		}
		if source != nil && source.Jersey != nil {
			vote := JerseyVotes{}
			vote.AddRead(*source.Jersey)
			votes[source.Jersey.Number] += vote[source.Jersey.Number] * math.Exp(-float64(max(distanceMs-readMarginMs, 0))/readDecayMs)
		}
	}
	if len(period.detections) == 0 {
		return track.Appearance, votes
	}
	return period.measureAppearance(), votes
}

// findDetection returns the detection from which sample was made, or nil.
func findDetection(frames []observation.PlayerFrame, sample Sample) *observation.PlayerDetection {
	const minIoU = 0.8
	frameIndex, isFound := slices.BinarySearchFunc(frames, sample.TimeMs, func(frame observation.PlayerFrame, timeMs int) int {
		return frame.TimeMs - timeMs
	})
	if !isFound {
		return nil
	}
	for index := range frames[frameIndex].Detections {
		if detection := &frames[frameIndex].Detections[index]; detection.Box.IoU(sample.Box) > minIoU {
			return detection
		}
	}
	return nil
}
