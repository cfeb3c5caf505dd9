// Package tracking links player detections into tracks of the people who play on the filmed court.
//
// Detections are first linked from frame to frame wherever the match is unambiguous. The resulting tracklets are then
// joined across occlusions by motion, color and jersey number.
package tracking

import (
	"cmp"
	"slices"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/observation"
)

// BuildTracks returns the players' tracks, ordered by start time. Where timeline has no calibration, samples have no
// position, and only people who never move are dropped.
func BuildTracks(observations *observation.Range, timeline camera.Timeline) []*Track {
	scene := newScene(observations, timeline)
	var tracks []*Track
	for _, joined := range joinTracklets(linkFrames(scene.listCandidates(observations)), scene) {
		samples := scene.locateSamples(joined.detections)
		for _, playing := range scene.listPlayingSpans(samples) {
			start, end := playing.startIndex, playing.endIndex
			tracks = scene.appendTracks(tracks, joined.detections[start:end], samples[start:end])
		}
	}
	slices.SortStableFunc(tracks, func(first, second *Track) int { return cmp.Compare(first.StartMs(), second.StartMs()) })
	for index, track := range tracks {
		track.ID = index
	}
	scene.assignHalves(tracks)
	return tracks
}

// appendTracks adds a track for each half in which one person plays. detections and samples are parallel.
func (scene *scene) appendTracks(tracks []*Track, detections []detection, samples []Sample) []*Track {
	startIndex := 0
	for _, endIndex := range scene.findHalfChanges(samples) {
		if partSamples := samples[startIndex:endIndex]; len(partSamples) >= minDetectionCount && scene.isPlayer(partSamples) {
			part := newTracklet(detections[startIndex:endIndex])
			tracks = append(tracks, &Track{
				Samples:      partSamples,
				Appearance:   part.measureAppearance(),
				HeightMeters: scene.measureHeight(partSamples),
				JerseyVotes:  part.votes,
			})
		}
		startIndex = endIndex
	}
	return tracks
}
