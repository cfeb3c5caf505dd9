package tracking

import (
	"sort"

	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/observation"
)

const (
	// maxExtrapolationMs is how long GetSample holds a sample that has no neighbor within maxInterpolationMs. It
	// covers the rise of a jump, during which a track often ends.
	maxExtrapolationMs = 500
	// maxInterpolationMs is the longest occlusion across which GetSample interpolates.
	maxInterpolationMs = 2000
)

// Track follows one player for seconds to minutes. One player has many tracks in a match.
type Track struct {
	// ID is the track's index in the slice that holds all tracks of the video.
	ID int
	// Samples are ordered by time and never empty.
	Samples []Sample
	// Half is decided over the whole track, so it is more reliable near the net than one sample's position.
	Half       camera.Half
	Appearance observation.Appearance
	// HeightMeters is the player's approximate standing height, or 0 without a calibration.
	HeightMeters float64
	JerseyVotes  JerseyVotes
}

// Sample is a player's location at one time.
type Sample struct {
	TimeMs int
	Box    observation.Box
	// Position is the floor point under the player in court coordinates. It is valid when HasPosition is true.
	Position    r3.Vec
	HasPosition bool
	// DetectionOffsetMs is the time to the track's nearest detection. It is positive for a sample that GetSample estimated.
	DetectionOffsetMs int
}

// StartMs returns the time of the first sample.
func (track *Track) StartMs() int { return track.Samples[0].TimeMs }

// EndMs returns the time of the last sample.
func (track *Track) EndMs() int { return track.Samples[len(track.Samples)-1].TimeMs }

// GetSample returns the interpolated sample at timeMs. ok is false when the player was not seen near that time.
func (track *Track) GetSample(timeMs int) (sample Sample, ok bool) {
	samples := track.Samples
	nextIndex := findSampleIndex(samples, timeMs)
	previous, next := samples[max(nextIndex-1, 0)], samples[min(nextIndex, len(samples)-1)]
	if intervalMs := next.TimeMs - previous.TimeMs; intervalMs > 0 && intervalMs <= maxInterpolationMs {
		ratio := float64(timeMs-previous.TimeMs) / float64(intervalMs)
		return Sample{
			TimeMs:            timeMs,
			Box:               previous.Box.Interpolate(next.Box, ratio),
			Position:          r3.Add(previous.Position, r3.Scale(ratio, r3.Sub(next.Position, previous.Position))),
			HasPosition:       previous.HasPosition && next.HasPosition,
			DetectionOffsetMs: min(timeMs-previous.TimeMs, next.TimeMs-timeMs),
		}, true
	}
	for _, nearby := range [...]Sample{previous, next} {
		if offsetMs := max(nearby.TimeMs-timeMs, timeMs-nearby.TimeMs); offsetMs <= maxExtrapolationMs {
			nearby.TimeMs, nearby.DetectionOffsetMs = timeMs, offsetMs
			return nearby, true
		}
	}
	return Sample{}, false
}

// findSampleIndex returns the index of the first sample at or after timeMs.
func findSampleIndex(samples []Sample, timeMs int) int {
	return sort.Search(len(samples), func(index int) bool { return samples[index].TimeMs >= timeMs })
}

// SelectTracks returns the tracks that may have a sample between startMs and endMs.
func SelectTracks(tracks []*Track, startMs, endMs int) []*Track {
	var selected []*Track
	for _, track := range tracks {
		if track.StartMs()-maxExtrapolationMs <= endMs && track.EndMs()+maxExtrapolationMs >= startMs {
			selected = append(selected, track)
		}
	}
	return selected
}
