package tracking

import (
	"cmp"
	"slices"
	"sort"

	"rallyline/server/internal/analysis/observation"
)

const (
	minDetectionCount = 3
	// minPeakConfidence is what the best detection of a real person reaches.
	minPeakConfidence   = 0.5
	maxDuplicateCount   = 2
	minDuplicateOverlap = 0.5
)

// tracklet is a time-ordered run of detections of one person.
type tracklet struct {
	detections []detection
	votes      JerseyVotes
}

// summary holds what one round of joins measures once per tracklet.
type summary struct {
	*tracklet
	appearance observation.Appearance
	netOffset  float64
}

func newTracklet(detections []detection) *tracklet {
	result := &tracklet{detections: detections, votes: JerseyVotes{}}
	for _, detection := range detections {
		if detection.Jersey != nil {
			result.votes.AddRead(*detection.Jersey)
		}
	}
	return result
}

// findIndex returns the index of the first detection at or after timeMs.
func (tracklet *tracklet) findIndex(timeMs int) int {
	return sort.Search(len(tracklet.detections), func(index int) bool { return tracklet.detections[index].timeMs >= timeMs })
}

// isCompatible reports whether both tracklets can be one person: they show no two numbers, and share only a few frames,
// in which one box lies within the other.
func (tracklet *tracklet) isCompatible(other *tracklet) bool {
	sharedCount := 0
	for _, candidate := range other.detections[:other.findIndex(tracklet.getLast().timeMs+1)] {
		own := tracklet.detections[tracklet.findIndex(candidate.timeMs)]
		if own.timeMs != candidate.timeMs {
			continue
		}
		sharedCount++
		if sharedCount > maxDuplicateCount || own.Box.IntersectionArea(candidate.Box) < minDuplicateOverlap*min(own.Box.Area(), candidate.Box.Area()) {
			return false
		}
	}
	return compareNumbers(tracklet.votes, other.votes) > -minConflictWeight
}

// merge adds the detections of other. Of two in one frame it keeps the more confident.
func (tracklet *tracklet) merge(other *tracklet) {
	startIndex := tracklet.findIndex(other.getFirst().timeMs)
	tail := slices.Concat(tracklet.detections[startIndex:], other.detections)
	slices.SortFunc(tail, func(first, second detection) int {
		return cmp.Or(cmp.Compare(first.timeMs, second.timeMs), cmp.Compare(second.Confidence, first.Confidence))
	})
	tail = slices.CompactFunc(tail, func(first, second detection) bool { return first.timeMs == second.timeMs })
	tracklet.detections = append(tracklet.detections[:startIndex], tail...)
	tracklet.votes.AddVotes(other.votes)
}

func (tracklet *tracklet) measureAppearance() observation.Appearance {
	return observation.Appearance{
		Head:   getMedianColor(tracklet.detections, func(appearance observation.Appearance) observation.Color { return appearance.Head }),
		Shirt:  getMedianColor(tracklet.detections, func(appearance observation.Appearance) observation.Color { return appearance.Shirt }),
		Shorts: getMedianColor(tracklet.detections, func(appearance observation.Appearance) observation.Color { return appearance.Shorts }),
	}
}

func (tracklet *tracklet) getFirst() detection { return tracklet.detections[0] }

func (tracklet *tracklet) getLast() detection { return tracklet.detections[len(tracklet.detections)-1] }

func (tracklet *tracklet) hasConfidentDetection() bool {
	return slices.ContainsFunc(tracklet.detections, func(detection detection) bool { return detection.Confidence >= minPeakConfidence })
}

func getMedianColor(detections []detection, getColor func(observation.Appearance) observation.Color) observation.Color {
	count := len(detections)
	channels := make([]int8, 3*count)
	l, a, b := channels[:count], channels[count:2*count], channels[2*count:]
	for index, detection := range detections {
		color := getColor(detection.Appearance)
		l[index], a[index], b[index] = color.L, color.A, color.B
	}
	return observation.Color{L: getQuantile(l, 0.5), A: getQuantile(a, 0.5), B: getQuantile(b, 0.5)}
}

// getQuantile sorts values, which must not be empty. fraction is below 1.
func getQuantile[T cmp.Ordered](values []T, fraction float64) T {
	slices.Sort(values)
	return values[int(fraction*float64(len(values)))]
}
