package play_test

import (
	"fmt"
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/balltrack"
	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/analysis/play"
	"rallyline/server/internal/analysis/play/playtest"
	"rallyline/server/internal/analysis/tracking"
	"rallyline/server/internal/volleyball"
)

// waypoint is a contact of a scripted ball, in seconds and court metres.
type waypoint struct{ time, x, y, z float64 }

func (w waypoint) getPosition() r3.Vec { return r3.Vec{X: w.x, Y: w.y, Z: w.z} }

// The parts of the scripts. The near team serves at 5 s.
var (
	nearServe     = []waypoint{{4, 2, -10, 1.3}, {5, 2, -9.4, 2.6}}
	farPassAndSet = []waypoint{{6.1, -1, 6, 0.9}, {7.7, 1, 1.5, 2.3}}
	farSpike      = []waypoint{{9, -3.5, 0.9, 2.9}}
	nearLanding   = []waypoint{{9.5, 2, -6, 0.1}, {10.5, 6, -10, 0.1}}
	killScript    = slices.Concat(nearServe, farPassAndSet, farSpike, nearLanding)
)

var frameSize = observation.FrameSize{Width: 1920, Height: 1080}

func newCalibration(view camera.View) *camera.Calibration {
	position, yaw := r3.Vec{Y: -18, Z: 4}, 0.0
	if view == camera.SideView {
		position, yaw = r3.Vec{X: 18, Z: 4}, -math.Pi/2
	}
	return &camera.Calibration{
		Camera: camera.Camera{
			Position: position, Orientation: camera.NewOrientation(yaw, 0.12, 0),
			FocalLength: 0.7, PrincipalPoint: r2.Scale(0.5, frameSize.Extent()),
		},
		Court: camera.NewIndoorCourt(),
		View:  view,
	}
}

// interpolateFlight returns the position at time of a ball that flies from start to end under gravity and drag.
func interpolateFlight(start, end waypoint, time float64) r3.Vec {
	const dragRate = 0.25
	getTravel := func(time float64) float64 { return (1 - math.Exp(-dragRate*(time-start.time))) / dragRate }
	getDrop := func(time float64) r3.Vec {
		return r3.Vec{Z: balltrack.Gravity * (time - start.time - getTravel(time)) / dragRate}
	}
	aim := r3.Add(r3.Sub(end.getPosition(), start.getPosition()), getDrop(end.time))
	return r3.Sub(r3.Add(start.getPosition(), r3.Scale(getTravel(time)/getTravel(end.time), aim)), getDrop(time))
}

// observeScript returns the input of a 15 s video in which the ball follows script and no player is tracked.
func observeScript(view camera.View, script []waypoint) play.Input {
	calibration := newCalibration(view)
	observations := &observation.Range{EndMs: 15_000, FrameSize: frameSize}
	for frameIndex := range observations.EndMs * observation.FrameRate / 1000 {
		time := float64(frameIndex) / observation.FrameRate
		endIndex := slices.IndexFunc(script, func(contact waypoint) bool { return contact.time > time })
		if endIndex < 1 {
			continue
		}
		ball := interpolateFlight(script[endIndex-1], script[endIndex], time)
		if position, _ := calibration.Project(ball); frameSize.Contains(position) {
			observations.Balls = append(observations.Balls, observation.BallCandidate{
				TimeMs: observation.GetFrameTimeMs(frameIndex), Position: position,
				Radius: balltrack.BallRadius * calibration.GetScale(ball), Confidence: 0.9,
			})
		}
	}
	return play.Input{Discipline: volleyball.Indoor, Observations: observations, Timeline: camera.NewFixedTimeline(calibration)}
}

func removeBalls(input play.Input, startMs, endMs int) {
	input.Observations.Balls = slices.DeleteFunc(input.Observations.Balls, func(ball observation.BallCandidate) bool {
		return ball.TimeMs >= startMs && ball.TimeMs < endMs
	})
}

// passerIndex is the index, among the tracks of addTeams, of the player who receives nearServe.
const passerIndex = 9

// addTeams adds twelve stationary players. The first three are the near team's left and middle blockers and the far
// team's attacker, who are in the air.
func addTeams(input *play.Input) {
	for _, feet := range []r3.Vec{
		{X: -3.1, Y: -0.4, Z: 0.6}, {X: -2.3, Y: -0.4, Z: 0.6}, {X: -3.5, Y: 1.1, Z: 0.6},
		{X: 3, Y: -2}, {X: -3, Y: -6}, {X: 0, Y: -7.5}, {X: 3.8, Y: -5},
		{X: 1, Y: 1.5}, {X: 3.5, Y: 2}, {X: -1, Y: 6.3}, {X: 2, Y: 7}, {X: -4, Y: 7},
	} {
		addPlayer(input, feet)
	}
}

// addPlayer adds and returns the track of a stationary player.
func addPlayer(input *play.Input, feet r3.Vec) *tracking.Track {
	calibration := input.Timeline.GetCalibration(0)
	bottom, _ := calibration.Project(feet)
	scale := calibration.GetScale(feet)
	box := observation.Box{Left: bottom.X - 0.3*scale, Top: bottom.Y - 1.8*scale, Right: bottom.X + 0.3*scale, Bottom: bottom.Y}
	track := &tracking.Track{ID: len(input.Tracks), Half: camera.GetHalf(feet)}
	for timeMs := 0; timeMs <= input.Observations.EndMs; timeMs += 200 {
		sample := tracking.Sample{TimeMs: timeMs, Box: box, Position: r3.Vec{X: feet.X, Y: feet.Y}, HasPosition: true}
		track.Samples = append(track.Samples, sample)
	}
	input.Tracks = append(input.Tracks, track)
	return track
}

func mustFindRally(t *testing.T, input play.Input) play.Rally {
	t.Helper()
	rallies := playtest.FindProbableRallies(input)
	require.Len(t, rallies, 1)
	return rallies[0]
}

// describeActions returns the half and the type of each action, such as "near serve".
func describeActions(rally play.Rally) []string {
	var descriptions []string
	for _, action := range rally.Actions {
		descriptions = append(descriptions, fmt.Sprint(action.Half.GetName(camera.EndLineView), " ", action.Type))
	}
	return descriptions
}
