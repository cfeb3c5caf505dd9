package analysis

import (
	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/correction"
	"rallyline/server/internal/analysis/court"
	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/analysis/play"
	"rallyline/server/internal/analysis/tracking"
	"rallyline/server/internal/volleyball"
)

// Detection is what a video shows, relative to the camera.
type Detection struct {
	Timeline camera.Timeline
	Tracks   []*tracking.Track
	// Ball holds the positions at which this court's ball was seen.
	Ball     []observation.BallCandidate
	Evidence *evidence.Match
}

// Detect finds the court, the players, the ball and the candidate rallies in observations. Of corrections it reads only
// the court, so no other correction needs a new detection.
func Detect(observations *observation.Range, discipline volleyball.Discipline, corrections []correction.Correction) *Detection {
	dimensions := camera.NewIndoorCourt()
	if discipline == volleyball.Beach {
		dimensions = camera.NewBeachCourt()
	}
	input := play.Input{Discipline: discipline, Observations: observations, Timeline: court.Calibrate(observations, dimensions)}
	input.Tracks = tracking.BuildTracks(observations, input.Timeline)
	found := play.FindRallies(input)
	return &Detection{Timeline: input.Timeline, Tracks: input.Tracks, Ball: found.Ball, Evidence: evidence.Summarize(input, found.Rallies)}
}
