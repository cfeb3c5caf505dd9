package play

import (
	"iter"

	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/balltrack"
	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/tracking"
	"rallyline/server/internal/volleyball"
)

// scene gives access to the input by real time, in the stabilized image positions of package balltrack.
type scene struct {
	discipline volleyball.Discipline
	recording  *balltrack.Recording
	timeline   camera.Timeline
	// tracksBySecond lists the tracks that may have a sample in each second of video time.
	tracksBySecond map[int][]*tracking.Track
	teamSizes      [len(halves)]int
	// otherBallCounts is set by findSegments.
	otherBallCounts map[int]int
}

func newScene(input Input) *scene {
	tracksBySecond := map[int][]*tracking.Track{}
	for _, track := range input.Tracks {
		for second := track.StartMs()/1000 - 1; second <= track.EndMs()/1000+1; second++ {
			tracksBySecond[second] = append(tracksBySecond[second], track)
		}
	}
	s := &scene{
		discipline:     input.Discipline,
		recording:      balltrack.NewRecording(input.Observations),
		timeline:       input.Timeline,
		tracksBySecond: tracksBySecond,
	}
	if len(input.Tracks) > 0 {
		s.teamSizes = s.measureTeamSizes()
	}
	return s
}

// getCalibration returns nil when there is no trustworthy court at time.
func (s *scene) getCalibration(time float64) *camera.Calibration {
	calibration := s.timeline.GetCalibration(s.recording.GetVideoTimeMs(time))
	if calibration == nil {
		return nil
	}
	stabilized := *calibration
	stabilized.PrincipalPoint = r2.Sub(calibration.PrincipalPoint, s.recording.GetCameraShift(time))
	return &stabilized
}

func (s *scene) iteratePlayers(time float64) iter.Seq[player] {
	return func(yield func(player) bool) {
		timeMs, shift := s.recording.GetVideoTimeMs(time), s.recording.GetCameraShift(time)
		for _, track := range s.tracksBySecond[timeMs/1000] {
			if sample, ok := track.GetSample(timeMs); ok && !yield(player{track, sample, shift}) {
				return
			}
		}
	}
}
