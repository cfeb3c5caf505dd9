package simulator

import (
	"math"
	"slices"

	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/volleyball"
)

// role is the part of the court that a player covers in a rally.
type role int

// A beach team has only the first two roles.
const (
	frontMiddle role = iota
	backMiddle
	frontLeft
	frontRight
	backLeft
	backRight
)

// spot is a floor point in a team's own view, in metres: right of the center, and back from the net.
type spot struct{ right, depth float64 }

// formation holds the spot of each role.
type formation map[volleyball.Discipline][]spot

var (
	receiveFormation = formation{
		volleyball.Indoor: {{-0.6, 1.6}, {2.9, 6.4}, {-2.9, 6.2}, {2.6, 1.5}, {0, 6.8}, {1.3, 3}},
		volleyball.Beach:  {{-2, 5.6}, {2, 5.6}},
	}
	defenseFormation = formation{
		volleyball.Indoor: {{0, 0.9}, {0.3, 7.2}, {-2.4, 0.9}, {2.4, 0.9}, {-3, 5.4}, {3, 5.4}},
		volleyball.Beach:  {{-0.6, 1}, {0.8, 5.6}},
	}
	offenseFormation = formation{
		volleyball.Indoor: {{-0.4, 2.8}, {0.2, 6.2}, {-4.1, 3.4}, {3.9, 3.2}, {-2.1, 5}, {2.8, 5.6}},
		volleyball.Beach:  {{-2.4, 3.4}, {2.4, 3.4}},
	}
)

// lineup is the state of one team.
type lineup struct {
	side     volleyball.TeamSide
	half     camera.Half
	opponent *lineup
	// athletes is in the order of Team.Players.
	athletes []*Athlete
	// slots holds the players in serve order, without the libero.
	slots    []*Athlete
	libero   *Athlete
	rotation int
	points   int
	// onCourt holds the players of the current rally by role.
	onCourt []*Athlete
}

func (s *simulation) addLineup(team Team, side volleyball.TeamSide, half camera.Half) *lineup {
	added := &lineup{side: side, half: half, slots: make([]*Athlete, s.Config.Discipline.PlayerCount())}
	for _, player := range team.Players {
		athlete := &Athlete{Player: player, Kit: team.Kit, HasNumber: team.HasNumbers, team: added}
		if player.Position == volleyball.PositionLibero {
			athlete.Kit, added.libero = team.LiberoKit, athlete
		}
		added.athletes = append(added.athletes, athlete)
	}
	s.Athletes = append(s.Athletes, added.athletes...)
	return added
}

func (l *lineup) startSet(rotation int) {
	copy(l.slots, l.athletes)
	l.rotation, l.points = rotation, 0
}

func (l *lineup) getServer() *Athlete { return l.slots[(l.rotation-1)%len(l.slots)] }

// assignRoles fills onCourt. The libero replaces the back-row middle blocker unless that player serves.
func (l *lineup) assignRoles(isServing bool) {
	l.onCourt = slices.Clone(l.slots)
	if len(l.slots) < volleyball.RotationCount {
		return
	}
	frontRoles, backRoles := [...]role{frontRight, frontLeft, frontMiddle}, [...]role{backRight, backMiddle, backLeft}
	for slot, athlete := range l.slots {
		if position := volleyball.AdvancePosition(slot+1, l.rotation-1); position >= 2 && position <= 4 {
			l.onCourt[frontRoles[slot%3]] = athlete
		} else {
			l.onCourt[backRoles[slot%3]] = athlete
		}
	}
	if isMiddleServing := isServing && l.onCourt[backLeft] == l.getServer(); l.libero != nil && !isMiddleServing {
		l.onCourt[backLeft] = l.libero
	}
}

// substitute replaces the player in slot with an unused substitute of the same position, if there is one.
func (l *lineup) substitute(slot int) {
	for _, athlete := range l.athletes[len(l.slots):] {
		if athlete.Position == l.slots[slot].Position && !slices.Contains(l.slots, athlete) {
			l.slots[slot] = athlete
			return
		}
	}
}

// findSetter returns the player who sets a ball that passer played.
func (l *lineup) findSetter(passer *Athlete) *Athlete {
	switch {
	case l.slots[0] != passer:
		return l.slots[0]
	case len(l.onCourt) > int(backLeft):
		return l.onCourt[backLeft]
	default:
		return l.slots[1]
	}
}

// selectPlayers returns the players in roles, skipping the roles that a beach team lacks.
func (l *lineup) selectPlayers(roles ...role) []*Athlete {
	var selected []*Athlete
	for _, role := range roles {
		if int(role) < len(l.onCourt) {
			selected = append(selected, l.onCourt[role])
		}
	}
	return selected
}

func (l *lineup) getHeading() float64 {
	if l.half == camera.NearHalf {
		return 0
	}
	return math.Pi
}

func (l *lineup) toCourt(point spot) r3.Vec {
	return r3.Scale(float64(l.half), r3.Vec{X: -point.right, Y: point.depth})
}

func (l *lineup) toSpot(point r3.Vec) spot {
	return spot{right: -float64(l.half) * point.X, depth: float64(l.half) * point.Y}
}

// setFormation sends the team's players on court toward their spots, give or take a step.
func (s *simulation) setFormation(team *lineup, formation formation) {
	for role, athlete := range team.onCourt {
		athlete.destination = s.drawNear(team.toCourt(formation[s.Config.Discipline][role]), 0.3)
	}
}

// sendToBench sends every player of the team who is not in onCourt beside the left sideline of the picture.
func (s *simulation) sendToBench(team *lineup, onCourt []*Athlete) {
	for index, athlete := range team.athletes {
		if !slices.Contains(onCourt, athlete) {
			athlete.destination = r3.Vec{X: -s.court.HalfWidth - 3.6, Y: float64(team.half) * (8.4 - 0.6*float64(index))}
		}
	}
}

// drawNear returns a point within radius of center on each floor axis.
func (s *simulation) drawNear(center r3.Vec, radius float64) r3.Vec {
	return r3.Add(center, r3.Vec{X: s.drawBetween(-radius, radius), Y: s.drawBetween(-radius, radius)})
}

// advance moves every athlete toward their destination for duration.
func (s *simulation) advance(duration float64) {
	s.now += duration
	for _, athlete := range s.Athletes {
		pose := standingPose
		if s.rally != nil && slices.Contains(athlete.team.onCourt, athlete) {
			pose = readyPose
		}
		athlete.waypoints = append(athlete.waypoints, waypoint{
			time:     s.now,
			position: athlete.findReachablePoint(athlete.destination, duration),
			heading:  athlete.team.getHeading(),
			pose:     pose,
		})
	}
}

// advanceToDestinations advances until every athlete has arrived, and for at least minDuration.
func (s *simulation) advanceToDestinations(minDuration float64) {
	duration := minDuration
	for _, athlete := range s.Athletes {
		duration = max(duration, r3.Norm(r3.Sub(athlete.destination, athlete.getPosition()))/maxMeanSpeed)
	}
	s.advance(duration)
}
