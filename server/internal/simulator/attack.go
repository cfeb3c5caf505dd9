package simulator

import (
	"math"
	"slices"

	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/volleyball"
)

// indoorAttacks holds, by role, where the attacker takes off, how long the set flies, and how often the setter chooses
// it after a pass of quality 1, 2 and 3.
var indoorAttacks = []struct {
	takeOff    spot
	setSeconds float64
	weights    [3]float64
}{
	frontMiddle: {spot{-0.3, 1.1}, 0.6, [3]float64{0, 0, 0.34}},
	backMiddle:  {spot{0, 3.1}, 1.1, [3]float64{0.12, 0.08, 0.07}},
	frontLeft:   {spot{-3.7, 1.2}, 1.35, [3]float64{0.66, 0.56, 0.34}},
	frontRight:  {spot{3.5, 1.2}, 1.2, [3]float64{0.25, 0.36, 0.28}},
	backLeft:    {},
	backRight:   {spot{3.2, 3.1}, 1.25, [3]float64{0.1, 0.16, 0.12}},
}

// chooseAttack returns the player whom setter sets, that player's take-off spot, and the duration of the set.
func (s *simulation) chooseAttack(setter *Athlete, passQuality int) (*Athlete, spot, float64) {
	team := setter.team
	if s.isBeach() {
		attacker := team.findSetter(setter)
		right := math.Copysign(s.drawBetween(0.8, 3), team.toSpot(attacker.getPosition()).right)
		return attacker, spot{right: right, depth: s.drawBetween(1, 1.6)}, s.drawBetween(1.25, 1.5)
	}
	weights := make([]float64, len(team.onCourt))
	for role, athlete := range team.onCourt {
		if athlete != setter && athlete.Position != volleyball.PositionSetter {
			weights[role] = indoorAttacks[role].weights[passQuality-1] * (0.5 + athlete.Skills.Attack)
		}
	}
	role := s.drawIndex(weights...)
	attack := indoorAttacks[role]
	takeOff := team.toSpot(s.drawNear(team.toCourt(attack.takeOff), 0.3))
	return team.onCourt[role], takeOff, attack.setSeconds + 0.1*float64(3-passQuality)
}

// formBlock sends one or two front-row players of team to the net at right, and returns them.
func (s *simulation) formBlock(team *lineup, right float64) []*Athlete {
	blockers := team.selectPlayers(frontMiddle)
	if !s.isBeach() && math.Abs(right) > 2 {
		blockers = team.selectPlayers(frontRight, frontMiddle)
		if right < 0 {
			blockers = team.selectPlayers(frontLeft, frontMiddle)
		}
		if s.isDrawn(0.3) {
			blockers = blockers[:1]
		}
	}
	for index, blocker := range blockers {
		blocker.destination = team.toCourt(spot{right: right - math.Copysign(0.7*float64(index), right), depth: 0.45})
	}
	return blockers
}

func (s *simulation) playAttack(attacker *Athlete, blockers []*Athlete, passQuality int) *lineup {
	const blockDelaySeconds = 0.1
	team, defending := attacker.team, attacker.team.opponent
	for _, blocker := range blockers {
		blocker.addGesture(s.now+blockDelaySeconds, blockTechnique)
	}
	attack := s.getRecentAction(0)
	advantage := attacker.Skills.Attack - blockers[0].Skills.Block + 0.15*float64(passQuality-2)
	speed := s.drawBetween(12, 17) + 5*attacker.Skills.Attack
	getDuration := func(target r3.Vec) float64 { return r3.Norm(r3.Sub(target, s.ball.position)) / speed }
	errorWeight, killWeight := math.Exp(-1.5*advantage), math.Exp(1.2*advantage)
	if s.isBeach() {
		killWeight *= 1.7
	}

	const net, out, untouched, blockTouch, failedDig = 0, 1, 2, 3, 4
	switch result := s.drawIndex(0.03*errorWeight, 0.06*errorWeight, 0.22*killWeight, 0.24, 0.09*killWeight, 0.36); result {
	case net:
		attack.Outcome = new(volleyball.OutcomeError)
		s.hitIntoNet(team, 0.6*speed)
		return defending
	case out:
		attack.Outcome = new(volleyball.OutcomeError)
		target := s.drawOutOfCourt(defending)
		s.hitToFloor(target, getDuration(target))
		return defending
	case untouched:
		attack.Outcome = new(volleyball.OutcomePoint)
		target := s.drawOpenPoint(defending, 3)
		s.hitToFloor(target, getDuration(target))
		return team
	case blockTouch:
		target := blockers[0].getContactPosition(blockers[0].getPosition(), blockTechnique)
		s.hitTo(target, getDuration(target))
		return s.playBlock(blockers, attacker)
	default:
		digger := s.chooseDigger(defending, nil)
		floorPoint := s.drawNear(digger.getPosition(), 0.6)
		s.hitToPlayer(digger, floorPoint, bumpTechnique, 1.15*getDuration(floorPoint))
		s.recordAction(digger, volleyball.ActionDig)
		if result == failedDig {
			s.getRecentAction(1).Outcome = new(volleyball.OutcomePoint)
			return s.playFailedTouch(digger)
		}
		return s.playPass(digger, 1+s.drawIndex(0.4, 0.4, 0.4*digger.Skills.Pass))
	}
}

func (s *simulation) playBlock(blockers []*Athlete, attacker *Athlete) *lineup {
	team := blockers[0].team
	block := s.recordAction(blockers[0], volleyball.ActionBlock)
	for _, blocker := range blockers {
		block.Blockers = append(block.Blockers, blocker.getIdentity())
	}
	s.touchers[block.TMs] = blockers
	attack := s.getRecentAction(1)

	const stuffed, deflectedOut, covered = 0, 1, 2
	switch result := s.drawIndex(0.6*blockers[0].Skills.Block, 0.55*attacker.Skills.Attack, 0.18, 0.25); result {
	case stuffed:
		block.Outcome, attack.Outcome, attack.IsBlocked = new(volleyball.OutcomePoint), new(volleyball.OutcomeError), true
		target := spot{right: 0.7 * attacker.team.toSpot(s.ball.position).right, depth: s.drawBetween(1.8, 3.5)}
		s.hitToFloor(attacker.team.toCourt(target), s.drawBetween(0.4, 0.55))
		return team
	case deflectedOut:
		attack.Outcome = new(volleyball.OutcomePoint)
		s.hitToFloor(s.drawOutOfCourt(team), s.drawBetween(1, 1.4))
		return attacker.team
	default:
		digger := s.chooseDigger(team, nil)
		if result == covered {
			digger = s.chooseDigger(attacker.team, attacker)
		}
		s.hitToPlayer(digger, s.drawNear(digger.getPosition(), 0.3), bumpTechnique, s.drawBetween(1, 1.3))
		if s.isBeach() && digger.team == team {
			// The block was the first of the three touches.
			s.recordAction(digger, volleyball.ActionSet)
			return s.playSecondTouch(digger, 2)
		}
		s.recordAction(digger, volleyball.ActionDig)
		return s.playPass(digger, 1+s.drawIndex(0.3, 0.4, 0.3))
	}
}

// chooseDigger returns a back-row player of team other than excluded, or on the beach the partner of excluded.
func (s *simulation) chooseDigger(team *lineup, excluded *Athlete) *Athlete {
	// The libero, at back left, digs twice as often as the others.
	candidates := slices.DeleteFunc(team.selectPlayers(backLeft, backLeft, backMiddle, backRight),
		func(athlete *Athlete) bool { return athlete == excluded })
	if len(candidates) == 0 {
		return team.onCourt[frontMiddle]
	}
	return candidates[s.random.IntN(len(candidates))]
}
