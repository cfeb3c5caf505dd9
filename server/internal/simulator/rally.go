package simulator

import (
	"math"

	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/volleyball"
)

// Each play function starts at the moment of a touch, plays the rest of the rally, and returns its winner.

func (s *simulation) playServe(serving *lineup) *lineup {
	const tossSeconds = 0.9
	server, receiving := serving.getServer(), serving.opponent
	server.destination = serving.toCourt(spot{right: serving.toSpot(server.getPosition()).right, depth: s.court.HalfLength + 0.3})
	s.ball.fly(s.now, tossSeconds, server.getContactPosition(server.destination, serveTechnique))
	s.advance(tossSeconds)
	server.addGesture(s.now, serveTechnique)
	serve := s.recordAction(server, volleyball.ActionServe)
	s.setFormation(serving, defenseFormation)

	passers := receiving.selectPlayers(frontLeft, backLeft, backMiddle)
	if s.isBeach() {
		passers = receiving.onCourt
	}
	passer := passers[s.random.IntN(len(passers))]
	advantage := server.Skills.Serve - passer.Skills.Pass
	errorWeight, aceWeight := 0.08-0.06*server.Skills.Serve, 0.035*math.Exp(2*advantage)
	duration := s.drawBetween(1.05, 1.3) - 0.2*server.Skills.Serve

	const net, out, untouched, misplayed = 0, 1, 2, 3
	switch result := s.drawIndex(errorWeight, errorWeight, aceWeight, aceWeight, 0.83); result {
	case net:
		serve.Outcome = new(volleyball.OutcomeError)
		s.hitIntoNet(serving, 14)
		return receiving
	case out:
		serve.Outcome = new(volleyball.OutcomeError)
		s.hitToFloor(s.drawOutOfCourt(receiving), duration)
		return receiving
	case untouched:
		serve.Outcome = new(volleyball.OutcomePoint)
		s.hitToFloor(s.drawOpenPoint(receiving, 4.5), duration)
		return serving
	default:
		s.hitToPlayer(passer, s.drawNear(passer.getPosition(), 1.1), bumpTechnique, duration)
		reception := s.recordAction(passer, volleyball.ActionPass)
		if result == misplayed {
			reception.PassRating = new(0)
			s.getRecentAction(1).Outcome = new(volleyball.OutcomePoint)
			return s.playFailedTouch(passer)
		}
		rating := s.drawIndex(0.04, 0.2*math.Exp(2*advantage), 0.33, 0.43*math.Exp(-2*advantage))
		reception.PassRating = &rating
		if rating == 0 {
			return s.playBallOver(receiving)
		}
		return s.playPass(passer, rating)
	}
}

// playFailedTouch deflects the ball off athlete and out of play.
func (s *simulation) playFailedTouch(athlete *Athlete) *lineup {
	s.getRecentAction(0).Outcome = new(volleyball.OutcomeError)
	from := athlete.team.toSpot(athlete.getPosition())
	target := spot{right: math.Copysign(s.court.HalfWidth+s.drawBetween(0.3, 1.5), from.right), depth: from.depth + s.drawBetween(-1, 1.5)}
	s.hitToFloor(athlete.team.toCourt(target), s.drawBetween(0.8, 1.2))
	return athlete.team.opponent
}

// playPass sends a first touch of the given quality (1 to 3, as a pass rating) to a setter.
func (s *simulation) playPass(passer *Athlete, quality int) *lineup {
	team := passer.team
	s.setFormation(team, offenseFormation)
	s.setFormation(team.opponent, defenseFormation)
	shortfall := float64(3 - quality)
	target := spot{
		right: 0.7 + (0.4+shortfall)*s.drawBetween(-1, 1),
		depth: 1.1 + 1.7*shortfall + s.drawBetween(-0.3, 0.4),
	}
	setter := team.findSetter(passer)
	s.hitToPlayer(setter, team.toCourt(target), overheadTechnique, s.drawBetween(1.4, 1.75))
	s.recordAction(setter, volleyball.ActionSet)
	return s.playSecondTouch(setter, quality)
}

// playSecondTouch sends a second touch to an attacker.
func (s *simulation) playSecondTouch(setter *Athlete, passQuality int) *lineup {
	team := setter.team
	attacker, target, duration := s.chooseAttack(setter, passQuality)
	if passQuality == 1 && s.isDrawn(0.2) {
		s.hitToPlayer(attacker, s.drawNear(attacker.getPosition(), 0.6), bumpTechnique, 1.5)
		s.recordAction(attacker, volleyball.ActionPass).IsFreeBall = true
		return s.playBallOver(team)
	}
	blockers := s.formBlock(team.opponent, -target.right)
	s.hitToPlayer(attacker, team.toCourt(target), spikeTechnique, duration)
	s.recordAction(attacker, volleyball.ActionAttack)
	return s.playAttack(attacker, blockers, passQuality)
}

// playBallOver sends an overpass or a free ball from team to a back-row opponent.
func (s *simulation) playBallOver(team *lineup) *lineup {
	receivers := team.opponent.selectPlayers(backMiddle, backLeft)
	receiver := receivers[s.random.IntN(len(receivers))]
	s.setFormation(team, defenseFormation)
	s.hitToPlayer(receiver, s.drawNear(receiver.destination, 1), bumpTechnique, s.drawBetween(1.6, 1.9))
	s.recordAction(receiver, volleyball.ActionPass).IsFreeBall = true
	return s.playPass(receiver, 3)
}

// drawOpenPoint returns a point of team's half, at least minDepth from the net, that is far from its players.
func (s *simulation) drawOpenPoint(team *lineup, minDepth float64) r3.Vec {
	var best r3.Vec
	var bestClearance float64
	for range 5 {
		point := team.toCourt(spot{
			right: (s.court.HalfWidth - 0.3) * s.drawBetween(-1, 1), depth: s.drawBetween(minDepth, s.court.HalfLength-0.3),
		})
		clearance := math.Inf(1)
		for _, athlete := range team.onCourt {
			clearance = min(clearance, r3.Norm(r3.Sub(point, athlete.getPosition())))
		}
		if clearance > bestClearance {
			best, bestClearance = point, clearance
		}
	}
	return best
}

// drawOutOfCourt returns a point beyond the end line or a sideline of team's half.
func (s *simulation) drawOutOfCourt(team *lineup) r3.Vec {
	margin, right := s.drawBetween(0.3, 1.2), s.court.HalfWidth*s.drawBetween(-1, 1)
	if s.isDrawn(0.6) {
		return team.toCourt(spot{right: right, depth: s.court.HalfLength + margin})
	}
	return team.toCourt(spot{right: math.Copysign(s.court.HalfWidth+margin, right), depth: s.drawBetween(5, s.court.HalfLength)})
}
