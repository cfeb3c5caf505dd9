package simulator

import "gonum.org/v1/gonum/spatial/r3"

// playWarmUp plays three drills with their own balls: passing in pairs, hitting over the net, and serving.
func (s *simulation) playWarmUp() {
	s.playPassingDrill()
	s.playHittingDrill(s.home)
	s.playHittingDrill(s.away)
	s.playServingDrill()
	s.takeBreak(40)
}

func (s *simulation) addBall(position r3.Vec) *Ball {
	ball := &Ball{position: position}
	s.Balls = append(s.Balls, ball)
	return ball
}

// spreadAcrossCourt returns the index-th of count evenly spaced offsets from the center line.
func (s *simulation) spreadAcrossCourt(index, count int) float64 {
	return s.court.HalfWidth * ((2*float64(index)+1)/float64(count) - 1)
}

func (s *simulation) playPassingDrill() {
	const drillSeconds = 30
	for _, team := range []*lineup{s.home, s.away} {
		for index, athlete := range team.athletes {
			right := s.spreadAcrossCourt(index/2, (len(team.athletes)+1)/2)
			athlete.destination = team.toCourt(spot{right: right, depth: 2 + 4.5*float64(index%2)})
		}
	}
	s.advance(1)
	for _, team := range []*lineup{s.home, s.away} {
		for first := 0; first+1 < len(team.athletes); first += 2 {
			pair := team.athletes[first : first+2]
			ball := s.addBall(pair[1].getHoldPosition(s.now))
			for touchIndex, time := 0, s.now; time < s.now+drillSeconds-2; touchIndex++ {
				receiver, duration := pair[touchIndex%2], s.drawBetween(1.1, 1.5)
				ball.fly(time, duration, receiver.getContactPosition(receiver.destination, bumpTechnique))
				time += duration
				receiver.addGesture(time, bumpTechnique)
			}
		}
	}
	s.advance(drillSeconds)
}

// playHittingDrill lets team's setter set its other players in turn, while the opponents wait off the court.
func (s *simulation) playHittingDrill(team *lineup) {
	const attackCount, flightSeconds, attackSeconds = 8, 1.3, 0.5
	setter, hitters := team.athletes[0], team.athletes[1:]
	s.sendToBench(team.opponent, nil)
	setter.destination = team.toCourt(spot{right: 0.7, depth: 1.1})
	for attackIndex := range attackCount {
		for index := range hitters {
			hitters[(attackIndex+index)%len(hitters)].destination = team.toCourt(spot{right: -3.4, depth: 4 + 0.7*float64(index)})
		}
		s.advanceToDestinations(1.5)

		hitter := hitters[attackIndex%len(hitters)]
		ball := s.addBall(hitter.getHoldPosition(s.now))
		ball.fly(s.now, flightSeconds, setter.getContactPosition(setter.destination, overheadTechnique))
		s.advance(flightSeconds)
		setter.addGesture(s.now, overheadTechnique)

		hitter.destination = team.toCourt(spot{right: -3.2, depth: 1.2})
		ball.fly(s.now, flightSeconds, hitter.getContactPosition(hitter.destination, spikeTechnique))
		s.advance(flightSeconds)
		hitter.addGesture(s.now, spikeTechnique)
		s.landBall(ball, team.opponent, attackSeconds)
	}
}

// playServingDrill lets players of both teams serve from behind their end lines into an empty court.
func (s *simulation) playServingDrill() {
	const serveCount, tossSeconds = 12, 0.9
	for _, team := range []*lineup{s.home, s.away} {
		for index, athlete := range team.athletes {
			athlete.destination = team.toCourt(spot{right: s.spreadAcrossCourt(index, len(team.athletes)), depth: s.court.HalfLength + 0.5})
		}
	}
	s.advanceToDestinations(4)
	for range serveCount {
		server := s.Athletes[s.random.IntN(len(s.Athletes))]
		ball := s.addBall(server.getHoldPosition(s.now))
		ball.fly(s.now, tossSeconds, server.getContactPosition(server.destination, serveTechnique))
		s.advance(tossSeconds)
		server.addGesture(s.now, serveTechnique)
		s.landBall(ball, server.team.opponent, 1.2)
		s.advance(s.drawBetween(0.5, 4))
	}
}

// landBall sends a warm-up ball to the floor of team's half, where it bounces.
func (s *simulation) landBall(ball *Ball, team *lineup, minDuration float64) {
	target := r3.Add(s.drawNear(team.toCourt(spot{depth: 5.5}), 2.4), r3.Vec{Z: BallRadiusMeters})
	duration := extendOverNet(ball.position, target, minDuration)
	ball.fly(s.now, duration, target)
	ball.bounce(s.now+duration, s.getRestitution())
}
