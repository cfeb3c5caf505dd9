package play

import (
	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/volleyball"
)

// unseenFaultProbability is the share of rallies that a fault decides against the ball, such as a net touch.
const unseenFaultProbability = 0.04

// getStopProbability returns the probability that sample lies on the floor or in the net.
func getStopProbability(sample *contactSample, court camera.Court) float64 {
	const obstacleProbability = 0.01
	position := &sample.position
	inNet := newSymmetricInterval(court.HalfWidth).getProbability(position.x) * netDepth.getProbability(position.y) *
		getNetHeight(court).getProbability(position.z)
	return interval{-0.3, 0.35}.getProbability(position.z) + inNet/2 + obstacleProbability
}

// findLanding returns the contact at which an untouched ball most probably stopped.
func findLanding(contacts []*Contact) (landing *Contact, bestProbability float64) {
	segment, minOcclusionProbability := contacts[0].incoming, 0.0
	if segment.GetPosition(segment.arc.LastTime()).Z < headHeight {
		// A low ball among the players is often not detected again.
		minOcclusionProbability = 0.3
	}
	for _, contact := range contacts {
		var probability float64
		for index := range contact.samples {
			sample := &contact.samples[index]
			probability += sample.weight * getStopProbability(sample, segment.calibration.Court)
		}
		probability *= max(contact.occlusionProbability, minOcclusionProbability)
		if landing == nil || probability > bestProbability {
			landing, bestProbability = contact, probability
		}
	}
	return landing, bestProbability
}

// getEndProbabilities returns the probability that the ball of state is dead at landing, and the probability that the
// video ends before landing while the rally continues.
func (s *scene) getEndProbabilities(state *playState, landing *Contact) (deadProbability, cutProbability float64) {
	// Most recordings are stopped after the point.
	const midRallyStopProbability = 0.3
	deadProbability = state.getEndProbability()
	if landing.time >= s.recording.Duration() {
		cutProbability = (1 - deadProbability) * midRallyStopProbability
	}
	return deadProbability, cutProbability
}

// getWinProbability returns the probability that the team in half wins a rally that ends with deadBall. It is 0 for any
// other kind of event.
func (s *scene) getWinProbability(deadBall event, half camera.Half) float64 {
	if deadBall.kind != deadBallEvent {
		return 0
	}
	deadProbability, cutProbability := s.getEndProbabilities(deadBall.state, deadBall.contact)
	probability := (deadProbability*getLastTouchWinProbability(deadBall) + cutProbability/2) / (deadProbability + cutProbability)
	if half == deadBall.state.getLastHalf() {
		return probability
	}
	return 1 - probability
}

// getLastTouchWinProbability returns the probability that the team that touched the ball last wins.
func getLastTouchWinProbability(deadBall event) float64 {
	state, landing := deadBall.state, deadBall.contact
	if state.ballHalf == state.getLastHalf() {
		return unseenFaultProbability
	}
	// inPrior is the share of untouched balls that land in, and outWinProbability that of balls out after an unseen touch.
	inPrior, outWinProbability := 0.35, 0.05
	switch state.grammar.LastType {
	case volleyball.ActionAttack:
		inPrior, outWinProbability = 0.7, 0.2
	case volleyball.ActionBlock:
		inPrior = 0.6
	}
	inProbability := inPrior
	if landing.incoming != nil {
		court, position := landing.incoming.calibration.Court, locateLanding(landing)
		measured := newSymmetricInterval(court.HalfWidth+ballRadius).getProbability(position.x) *
			interval{netDepth.high, court.HalfLength + ballRadius}.getProbability(position.y.scale(float64(state.ballHalf)))
		inProbability = inPrior * measured / (inPrior*measured + (1-inPrior)*(1-measured))
	}
	return (1-unseenFaultProbability)*inProbability + outWinProbability*(1-inProbability)
}
