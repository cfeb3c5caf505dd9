package play

import (
	"iter"

	"rallyline/server/internal/analysis/balltrack"
	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/tracking"
	"rallyline/server/internal/volleyball"
)

// scene gives access to the input by real time.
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
	s.teamSizes = s.measureTeamSizes()
	return s
}

// getCalibration returns nil when there is no trustworthy court at time.
func (s *scene) getCalibration(time float64) *camera.Calibration {
	return s.timeline.GetCalibration(s.recording.GetVideoTimeMs(time))
}

func (s *scene) iteratePlayers(time float64) iter.Seq[player] {
	return func(yield func(player) bool) {
		timeMs := s.recording.GetVideoTimeMs(time)
		for _, track := range s.tracksBySecond[timeMs/1000] {
			if sample, ok := track.GetSample(timeMs); ok && !yield(player{track, sample}) {
				return
			}
		}
	}
}
