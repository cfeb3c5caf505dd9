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
	input := play.Input{Discipline: discipline, Observations: observations, Timeline: findTimeline(observations, discipline, corrections)}
	input.Tracks = tracking.BuildTracks(observations, input.Timeline)
	found := play.FindRallies(input)
	return &Detection{Timeline: input.Timeline, Tracks: input.Tracks, Ball: found.Ball, Evidence: evidence.Summarize(input, found.Rallies)}
}

// ValidateCourt returns court.ErrImpossibleOutline unless a camera could see outline in the video of match. Detect ignores
// an outline that fails.
func ValidateCourt(match *evidence.Match, outline evidence.CourtOutline) error {
	_, err := fitOutline(outline, match.FrameSize, match.Discipline)
	return err
}

func findTimeline(observations *observation.Range, discipline volleyball.Discipline, corrections []correction.Correction) camera.Timeline {
	if outline := correction.FindCourt(corrections); outline != nil {
		if calibration, err := fitOutline(*outline, observations.FrameSize, discipline); err == nil {
			return camera.NewFixedTimeline(calibration)
		}
	}
	return court.Calibrate(observations, getDimensions(discipline))
}

func fitOutline(outline evidence.CourtOutline, frameSize observation.FrameSize, discipline volleyball.Discipline) (*camera.Calibration, error) {
	var marked court.Outline
	for index, point := range outline.Corners {
		marked.Corners[index] = frameSize.FromFractions(point[0], point[1])
	}
	for index, point := range outline.NetTop {
		marked.NetTop[index] = frameSize.FromFractions(point[0], point[1])
	}
	return court.FitOutline(marked, frameSize, getDimensions(discipline))
}

func getDimensions(discipline volleyball.Discipline) camera.Court {
	if discipline == volleyball.Beach {
		return camera.NewBeachCourt()
	}
	return camera.NewIndoorCourt()
}
