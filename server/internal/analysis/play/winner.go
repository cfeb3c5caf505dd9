package play

import (
	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/volleyball"
)

// getWinProbability returns the probability that the team in half wins a rally that ends with deadBall. It is 0 for any
// other kind of event.
func (s *scene) getWinProbability(deadBall event, half camera.Half) float64 {
	if deadBall.kind != deadBallEvent {
		return 0
	}
	probability := getLastTouchWinProbability(deadBall)
	if deadBall.contact.time > s.recording.Duration() {
		// The video ends with the ball in the air, so the rally may have continued.
		probability = 0.5 + (probability-0.5)*deadBall.state.getEndProbability()
	}
	if half == deadBall.state.getLastHalf() {
		return probability
	}
	return 1 - probability
}

// getLastTouchWinProbability returns the probability that the team that touched the ball last wins.
func getLastTouchWinProbability(deadBall event) float64 {
	state, landing := deadBall.state, deadBall.contact
	lastHalf := state.getLastHalf()
	if state.ballHalf == lastHalf {
		return 0.03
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
		court := landing.incoming.calibration.Court
		measured := newSymmetricInterval(court.HalfWidth+ballRadius).getProbability(landing.position.x) *
			newSymmetricInterval(court.HalfLength+ballRadius).getProbability(landing.position.y)
		inProbability = inPrior * measured / (inPrior*measured + (1-inPrior)*(1-measured))
	}
	return 0.95*inProbability + outWinProbability*(1-inProbability)
}
