package simulator

import (
	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/volleyball"
)

const timeoutSeconds = 45

var setIntervalSeconds = map[volleyball.Discipline]float64{volleyball.Indoor: 160, volleyball.Beach: 55}

// prepareServe takes both teams to their positions and the ball to the server, up to the moment of the toss.
func (s *simulation) prepareServe(serving *lineup) {
	server := serving.getServer()
	for _, team := range []*lineup{serving, serving.opponent} {
		team.assignRoles(team == serving)
		s.sendToBench(team, team.onCourt)
	}
	s.setFormation(serving, defenseFormation)
	s.setFormation(serving.opponent, receiveFormation)
	server.destination = serving.toCourt(spot{
		right: 0.75 * s.court.HalfWidth * s.drawBetween(-1, 1), depth: s.court.HalfLength + 0.8,
	})

	switch {
	case s.now == 0:
		// The video opens with everyone in position.
		s.advance(0)
		s.holdBall(server, 1.2)
	case s.Config.IsCondensed:
		s.advanceToDestinations(2.4)
	default:
		s.advanceToDestinations(s.drawBetween(6, 11))
		if camera.GetHalf(s.ball.position) != serving.half && s.isDrawn(0.4) {
			s.throwBall(serving.opponent.onCourt[backMiddle], server)
		}
		s.holdBall(server, s.drawBetween(1, 4))
		s.dribbleBall(s.random.IntN(4))
		s.holdBall(server, s.drawBetween(1, 3))
	}
	s.holdBall(server, 0.8)
}

func (s *simulation) holdBall(holder *Athlete, duration float64) {
	s.advance(duration)
	holder.getLastWaypoint().pose = holdingPose
	s.ball.hold(holder, s.now-duration, s.now)
}

// throwBall returns the ball over the net between rallies.
func (s *simulation) throwBall(thrower, catcher *Athlete) {
	const flightSeconds = 1.9
	s.holdBall(thrower, 1)
	s.ball.fly(s.now, flightSeconds, catcher.getHoldPosition(s.now))
	s.advance(flightSeconds)
}

func (s *simulation) dribbleBall(bounceCount int) {
	const flightSeconds = 0.3
	hands := s.ball.position
	for range bounceCount {
		s.ball.fly(s.now, flightSeconds, r3.Vec{X: hands.X, Y: hands.Y, Z: BallRadiusMeters})
		s.ball.fly(s.now+flightSeconds, flightSeconds, hands)
		s.advance(2 * flightSeconds)
	}
}

// drawInterruption sometimes lets team, which has just lost a rally, substitute or take a timeout.
func (s *simulation) drawInterruption(team *lineup) {
	if s.isDrawn(0.15) {
		team.substitute(s.random.IntN(len(team.slots)))
	}
	if !s.Config.IsCondensed && s.isDrawn(0.08) {
		s.takeBreak(timeoutSeconds)
	}
}

// takeBreak sends both teams to their benches for duration.
func (s *simulation) takeBreak(duration float64) {
	s.sendToBench(s.home, nil)
	s.sendToBench(s.away, nil)
	s.advanceToDestinations(4)
	if !s.Config.IsCondensed {
		s.advance(duration)
	}
}

// changeEnds takes both teams under the net.
func (s *simulation) changeEnds() {
	s.home.half, s.away.half = s.away.half, s.home.half
	for _, athlete := range s.Athletes {
		position := athlete.getPosition()
		athlete.destination = r3.Vec{X: position.X, Y: -position.Y}
	}
	s.advanceToDestinations(4)
}
