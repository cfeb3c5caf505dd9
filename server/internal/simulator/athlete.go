package simulator

import (
	"math"
	"sort"

	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/observation"
)

// maxMeanSpeed limits a move toward a formation, in m/s.
const maxMeanSpeed = 3.2

// Athlete is a player's body during one match.
type Athlete struct {
	Player
	Kit       Kit
	HasNumber bool

	team *lineup
	// destination is the floor point toward which the athlete moves when time advances.
	destination r3.Vec
	waypoints   []waypoint
	gestures    []gesture
}

type waypoint struct {
	time     float64
	position r3.Vec
	heading  float64
	pose     Pose
}

type gesture struct {
	contactTime float64
	technique   *technique
}

// BodyState is an athlete's body at one time.
type BodyState struct {
	Pose
	// Position is the point between the feet; its Z is the height of a jump.
	Position r3.Vec
	Velocity r3.Vec
	// Heading is the angle in radians from +y, clockwise from above, in which the athlete faces.
	Heading float64
	// StrideMeters is the distance covered since the athlete last stood still.
	StrideMeters float64
}

// ToCourt converts an offset from the feet in metres (X right, Y forward, Z up) to court coordinates.
func (b *BodyState) ToCourt(offset r3.Vec) r3.Vec {
	sin, cos := math.Sincos(b.Heading)
	return r3.Add(b.Position, r3.Vec{X: offset.X*cos + offset.Y*sin, Y: offset.Y*cos - offset.X*sin, Z: offset.Z})
}

// GetState returns the athlete's body at timeMs.
func (a *Athlete) GetState(timeMs int) BodyState {
	time := toSeconds(timeMs)
	nextIndex := sort.Search(len(a.waypoints), func(index int) bool { return a.waypoints[index].time > time })
	from, to := a.waypoints[max(nextIndex-1, 0)], a.waypoints[min(nextIndex, len(a.waypoints)-1)]
	state := BodyState{Pose: from.pose, Position: from.position, Heading: from.heading}
	if duration := to.time - from.time; duration > 0 {
		ratio, move := (time-from.time)/duration, r3.Sub(to.position, from.position)
		progress := smoothStep(ratio)
		state = BodyState{
			Pose:         from.pose.interpolate(to.pose, smoothStep((time-from.time)/min(duration, 0.5))),
			Position:     r3.Add(from.position, r3.Scale(progress, move)),
			Velocity:     r3.Scale(6*ratio*(1-ratio)/duration, move),
			Heading:      from.heading + progress*(to.heading-from.heading),
			StrideMeters: progress * r3.Norm(move),
		}
	}

	first := sort.Search(len(a.gestures), func(index int) bool { return a.gestures[index].contactTime > time-gestureSeconds })
	for _, gesture := range a.gestures[first:] {
		offset := time - gesture.contactTime
		if offset <= -gestureSeconds {
			break
		}
		state.Pose = gesture.technique.getPose(state.Pose, offset)
		state.Position.Z = max(state.Position.Z, gesture.technique.jumpMeters-gravity*offset*offset/2)
	}
	return state
}

// projectBox returns the image box of a body in state. Like the player network's boxes, it omits raised arms.
func (a *Athlete) projectBox(state BodyState, view *camera.Camera) observation.Box {
	feet, _ := view.Project(state.Position)
	head, _ := view.Project(r3.Add(state.Position, r3.Vec{Z: a.HeightMeters * (1 - 0.24*state.Crouch)}))
	halfWidth := view.GetScale(state.Position) * (0.28 + 0.14*state.Crouch)
	return observation.Box{
		Left: min(feet.X, head.X) - halfWidth, Top: head.Y, Right: max(feet.X, head.X) + halfWidth, Bottom: feet.Y,
	}
}

func (a *Athlete) getHoldPosition(time float64) r3.Vec {
	state := a.GetState(toMilliseconds(time))
	return state.ToCourt(r3.Scale(a.HeightMeters, r3.Vec{Y: 0.22, Z: 0.66}))
}

// getContactPosition returns where the ball is when the athlete plays it with technique from floorPoint.
func (a *Athlete) getContactPosition(floorPoint r3.Vec, technique *technique) r3.Vec {
	floorPoint.Z = technique.jumpMeters
	state := BodyState{Position: floorPoint, Heading: a.team.getHeading()}
	return state.ToCourt(r3.Scale(a.HeightMeters, technique.ballOffset))
}

// getPosition returns the floor point at the end of the motion defined so far.
func (a *Athlete) getPosition() r3.Vec {
	if len(a.waypoints) == 0 {
		return a.destination
	}
	return a.waypoints[len(a.waypoints)-1].position
}

// findReachablePoint returns the point nearest to target that the athlete can reach in duration.
func (a *Athlete) findReachablePoint(target r3.Vec, duration float64) r3.Vec {
	distance := r3.Norm(r3.Sub(target, a.getPosition()))
	if distance <= maxMeanSpeed*duration {
		return target
	}
	return interpolateVector(a.getPosition(), target, maxMeanSpeed*duration/distance)
}

func (a *Athlete) getLastWaypoint() *waypoint { return &a.waypoints[len(a.waypoints)-1] }

func (a *Athlete) addGesture(contactTime float64, technique *technique) {
	a.gestures = append(a.gestures, gesture{contactTime: contactTime, technique: technique})
}
