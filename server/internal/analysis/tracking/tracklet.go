package tracking

import (
	"cmp"
	"slices"

	"rallyline/server/internal/analysis/observation"
)

const (
	minDetectionCount = 3
	// minPeakConfidence is what the best detection of a real person reaches.
	minPeakConfidence = 0.45
)

// detection is a stored detection and the time of its frame.
type detection struct {
	*observation.PlayerDetection
	timeMs int
}

// tracklet is a time-ordered run of detections of one person, with its summary.
type tracklet struct {
	detections []detection
	appearance observation.Appearance
	votes      JerseyVotes
}

func newTracklet(detections []detection) *tracklet {
	result := &tracklet{detections: detections, votes: JerseyVotes{}}
	for _, detection := range detections {
		if detection.Jersey != nil {
			result.votes.AddRead(*detection.Jersey)
		}
	}
	result.appearance = observation.Appearance{
		Head:   getMedianColor(detections, func(appearance observation.Appearance) observation.Color { return appearance.Head }),
		Shirt:  getMedianColor(detections, func(appearance observation.Appearance) observation.Color { return appearance.Shirt }),
		Shorts: getMedianColor(detections, func(appearance observation.Appearance) observation.Color { return appearance.Shorts }),
	}
	return result
}

func (tracklet *tracklet) getFirst() detection { return tracklet.detections[0] }

func (tracklet *tracklet) getLast() detection { return tracklet.detections[len(tracklet.detections)-1] }

func (tracklet *tracklet) isReliable() bool {
	return len(tracklet.detections) >= minDetectionCount &&
		slices.ContainsFunc(tracklet.detections, func(detection detection) bool { return detection.Confidence >= minPeakConfidence })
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
