package analysis

import (
	"cmp"
	"slices"

	"rallyline/server/internal/analysis/correction"
	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/volleyball"
)

const (
	maxSectionDurationMs = 20 * 60_000
	// sectionMarginMs is read on both sides of a section. It outlasts sectionOverlapMs and the longest rally together.
	sectionMarginMs = 90_000
	// sectionOverlapMs is the time after a boundary in which either section may supply a rally, since their estimates of
	// its start can differ.
	sectionOverlapMs = 10_000
)

// ObservationLoader returns at least the observations from startMs up to endMs, with every gap of the video.
type ObservationLoader func(startMs, endMs int) (*observation.Range, error)

// DetectEvidence runs Detect on one section of a video at a time, so that its memory does not grow with durationMs.
func DetectEvidence(
	load ObservationLoader, durationMs int, discipline volleyball.Discipline, corrections []correction.Correction,
) (*evidence.Match, error) {
	sections := make([]*evidence.Match, 1+(durationMs-1)/maxSectionDurationMs)
	var rallies []evidence.Rally
	var court *evidence.Court
	trackCount := 0
	for index := range sections {
		startMs, endMs := index*durationMs/len(sections), (index+1)*durationMs/len(sections)
		loaded, err := load(startMs-sectionMarginMs, endMs+sectionMarginMs)
		if err != nil {
			return nil, err
		}
		detection := Detect(loaded.Crop(startMs-sectionMarginMs, endMs+sectionMarginMs), discipline, corrections)

		earlierOmittedMs := sumGapsBefore(loaded.Gaps, startMs-sectionMarginMs)
		if len(rallies) > 0 {
			startMs = max(startMs, rallies[len(rallies)-1].EndMs)
		}
		for _, rally := range detection.Evidence.Rallies {
			if startMs <= rally.StartMs && rally.StartMs < endMs+sectionOverlapMs {
				rally.OmittedMs += earlierOmittedMs
				offsetTrackIDs(&rally, trackCount)
				rallies = append(rallies, rally)
			}
		}
		trackCount += len(detection.Tracks)
		sections[index], court = detection.Evidence, cmp.Or(court, detection.Evidence.Court)
	}

	// The section with the most play describes the camera.
	joined := *slices.MaxFunc(sections, func(a, b *evidence.Match) int { return len(a.Rallies) - len(b.Rallies) })
	joined.Rallies, joined.Court = rallies, court
	return &joined, nil
}

func sumGapsBefore(gaps []observation.Gap, timeMs int) (omittedMs int) {
	for _, gap := range gaps {
		if gap.TimeMs < timeMs {
			omittedMs += gap.DurationMs
		}
	}
	return omittedMs
}

// offsetTrackIDs keeps the tracks of different sections distinct.
func offsetTrackIDs(rally *evidence.Rally, offset int) {
	for index := range rally.Tracks {
		rally.Tracks[index].ID += offset
	}
	for _, touch := range rally.Touches {
		if touch.TrackID != nil {
			*touch.TrackID += offset
		}
		for index := range touch.AssistTrackIDs {
			touch.AssistTrackIDs[index] += offset
		}
	}
}
