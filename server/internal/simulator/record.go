package simulator

import (
	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/volleyball"
)

func (s *simulation) startRally(setNo int, serving *lineup) {
	s.rally = &volleyball.Rally{
		ID:           s.drawID(),
		Index:        len(s.Rallies),
		SetNo:        setNo,
		Server:       new(serving.side),
		HomeRotation: s.getRotation(s.home),
		AwayRotation: s.getRotation(s.away),
		HomeEnd:      new(volleyball.CourtEnd(s.home.half.GetName(s.Config.Calibration.View))),
	}
}

func (s *simulation) endRally(winner *lineup) {
	s.rally.StartMs, s.rally.EndMs = s.rally.Actions[0].TMs, toMilliseconds(s.now)
	s.rally.Winner = new(winner.side)
	s.rally.PointsHome, s.rally.PointsAway = s.home.points, s.away.points
	s.Rallies = append(s.Rallies, *s.rally)
	s.rally = nil

	s.ball.bounce(s.now, s.getRestitution())
	for _, athlete := range winner.onCourt {
		athlete.destination = interpolateVector(athlete.getPosition(), winner.toCourt(spot{depth: 4}), 0.4)
	}
	s.advance(1.8)
}

func (s *simulation) getRestitution() float64 {
	if s.isBeach() {
		return 0.25
	}
	return 0.6
}

func (s *simulation) getRotation(team *lineup) *int {
	if s.isBeach() {
		return nil
	}
	return new(team.rotation)
}

// recordAction appends the touch that athlete makes now. The result is valid until the next call.
func (s *simulation) recordAction(athlete *Athlete, actionType volleyball.ActionType) *volleyball.Action {
	timeMs := toMilliseconds(s.now)
	point := evidence.ToTeamView(s.ball.position, athlete.team.half, s.court)
	box := athlete.projectBox(athlete.GetState(timeMs), &s.Config.Calibration.Camera)
	s.touchers[timeMs] = []*Athlete{athlete}
	s.rally.Actions = append(s.rally.Actions, volleyball.Action{
		ID:         s.drawID(),
		RallyID:    s.rally.ID,
		TeamSide:   athlete.team.side,
		Identity:   athlete.getIdentity(),
		Type:       actionType,
		Outcome:    new(volleyball.OutcomeContinue),
		TMs:        timeMs,
		CourtX:     &point.X,
		CourtY:     &point.Y,
		Rotation:   s.getRotation(athlete.team),
		Confidence: 1,
		PlayerBox:  new(evidence.ToImageBox(box, FrameSize)),
	})
	return s.getRecentAction(0)
}

// getRecentAction returns the rally's last action for an offset of 0, the one before it for 1, and so on.
func (s *simulation) getRecentAction(offset int) *volleyball.Action {
	return &s.rally.Actions[len(s.rally.Actions)-1-offset]
}

func (a *Athlete) getIdentity() volleyball.Identity {
	var identity volleyball.Identity
	if a.team.side == volleyball.Home {
		identity.PlayerID = new(a.ID)
	}
	if a.HasNumber {
		identity.JerseyDetected = new(a.Jersey)
	}
	return identity
}

// hitTo sends the ball from the last touch to target, over the net if that lies between them.
func (s *simulation) hitTo(target r3.Vec, minDuration float64) {
	action, contactHeight := s.getRecentAction(0), s.ball.position.Z
	duration := extendOverNet(s.ball.position, target, minDuration)
	speed := s.ball.fly(s.now, duration, target)
	s.advance(duration)

	point := evidence.ToTeamView(target, s.home.half, s.court)
	if action.TeamSide == volleyball.Away {
		point = point.Mirror()
	}
	action.TargetX, action.TargetY = &point.X, &point.Y
	if action.Type == volleyball.ActionServe || action.Type == volleyball.ActionAttack {
		action.SpeedKmh, action.ContactHeightMeters = new(3.6*speed), &contactHeight
	}
}

// hitToPlayer sends the ball to receiver, who arrives at floorPoint in time to play it with technique.
func (s *simulation) hitToPlayer(receiver *Athlete, floorPoint r3.Vec, technique *technique, minDuration float64) {
	receiver.destination = floorPoint
	s.hitTo(receiver.getContactPosition(floorPoint, technique), minDuration)
	receiver.getLastWaypoint().position = floorPoint
	receiver.addGesture(s.now, technique)
}

func (s *simulation) hitToFloor(floorPoint r3.Vec, minDuration float64) {
	floorPoint.Z = BallRadiusMeters
	s.hitTo(floorPoint, minDuration)
}

// hitIntoNet sends the ball into the net at speed, in m/s, from where it drops on the side of team.
func (s *simulation) hitIntoNet(team *lineup, speed float64) {
	right := 0.8 * team.toSpot(s.ball.position).right
	target := r3.Add(team.toCourt(spot{right: right, depth: BallRadiusMeters}), r3.Vec{Z: s.drawBetween(1.8, 2.1)})
	s.hitTo(target, r3.Norm(r3.Sub(target, s.ball.position))/speed)

	const dropSeconds = 0.62
	s.ball.fly(s.now, dropSeconds, r3.Add(team.toCourt(spot{right: right, depth: 0.6}), r3.Vec{Z: BallRadiusMeters}))
	s.advance(dropSeconds)
}
