package play

import (
	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/volleyball"
)

// technique is a way to play the ball, with the usual values of its contact and of the motion that follows. Lengths are
// metres on an indoor court. A depth is a distance from the net, positive in the half of the player.
type technique struct {
	name       string
	actionType volleyball.ActionType
	// priors holds the technique's probability as a team's first, second and third touch.
	priors [volleyball.MaximumTouches]float64
	// isCrossing is true when the ball heads for the opponent's half.
	isCrossing bool
	// hasBlock marks an attack that meets the block too soon for the motion between them to be seen.
	hasBlock bool
	// endProbability is the probability that no touch follows.
	endProbability float64

	halfWidth, targetHalfWidth float64
	depth, height              interval
	verticalSpeed, targetDepth interval
	duration                   interval
}

var serveTechniques = []*technique{
	{
		name: "overhand serve", actionType: volleyball.ActionServe, priors: [3]float64{0.83}, isCrossing: true, endProbability: 0.1,
		halfWidth: 4.7, depth: interval{8, 11}, height: interval{1.9, 3.3}, verticalSpeed: interval{-1, 7},
		targetHalfWidth: 4.5, targetDepth: interval{-9.5, -3}, duration: interval{0.5, 1.6},
	},
	{
		name: "underhand serve", actionType: volleyball.ActionServe, priors: [3]float64{0.07}, isCrossing: true, endProbability: 0.1,
		halfWidth: 4.7, depth: interval{8.7, 10.5}, height: interval{0.7, 1.5}, verticalSpeed: interval{6, 11},
		targetHalfWidth: 4.5, targetDepth: interval{-9, -1}, duration: interval{1.3, 2.2},
	},
	{
		name: "serve at the net", actionType: volleyball.ActionServe, priors: [3]float64{0.1}, isCrossing: true, endProbability: 0.8,
		halfWidth: 4.7, depth: interval{8, 11}, height: interval{1.7, 3.3}, verticalSpeed: interval{-2, 5},
		targetHalfWidth: 4.5, targetDepth: interval{-2, 1}, duration: interval{0.3, 1.1},
	},
}

// rallyTechniques follow the serve. A pass of an attack or a block is reported as a dig.
var rallyTechniques = []*technique{
	{
		name: "pass", actionType: volleyball.ActionPass, priors: [3]float64{0.72}, endProbability: 0.02,
		halfWidth: 4.5, depth: interval{1, 8.5}, height: interval{0.35, 2.1}, verticalSpeed: interval{5, 12},
		targetHalfWidth: 3.8, targetDepth: interval{0.3, 5.5}, duration: interval{1, 2.3},
	},
	{
		name: "uncontrolled pass", actionType: volleyball.ActionPass, priors: [3]float64{0.15, 0, 0.03}, endProbability: 0.7,
		halfWidth: 5, depth: interval{0.3, 9.5}, height: interval{0.3, 2}, verticalSpeed: interval{-1, 10},
		targetHalfWidth: 8, targetDepth: interval{0, 14}, duration: interval{0.3, 2},
	},
	{
		name: "pass over the net", actionType: volleyball.ActionPass, priors: [3]float64{0.07, 0.04, 0.12}, isCrossing: true, endProbability: 0.12,
		halfWidth: 5, depth: interval{0.8, 9}, height: interval{0.4, 1.9}, verticalSpeed: interval{5, 11},
		targetHalfWidth: 4.5, targetDepth: interval{-8, 0}, duration: interval{1, 2.2},
	},
	{
		name: "overhand set", actionType: volleyball.ActionSet, priors: [3]float64{0, 0.58}, endProbability: 0.01,
		halfWidth: 3.8, depth: interval{0.3, 5}, height: interval{1.8, 3}, verticalSpeed: interval{2.5, 10},
		targetHalfWidth: 4.8, targetDepth: interval{0.2, 3}, duration: interval{0.4, 1.9},
	},
	{
		name: "forearm set", actionType: volleyball.ActionSet, priors: [3]float64{0, 0.24}, endProbability: 0.04,
		halfWidth: 5.5, depth: interval{0.3, 9}, height: interval{0.4, 1.8}, verticalSpeed: interval{6, 12},
		targetHalfWidth: 4.8, targetDepth: interval{0.2, 6}, duration: interval{1.1, 2.1},
	},
	{
		name: "uncontrolled set", actionType: volleyball.ActionSet, priors: [3]float64{0, 0.05}, endProbability: 0.6,
		halfWidth: 7, depth: interval{0.2, 11}, height: interval{0.3, 2.5}, verticalSpeed: interval{1, 9},
		targetHalfWidth: 7, targetDepth: interval{0, 11}, duration: interval{0.4, 1.8},
	},
	{
		name: "spike", actionType: volleyball.ActionAttack, priors: [3]float64{0.015, 0.03, 0.36}, isCrossing: true, endProbability: 0.35,
		halfWidth: 4.7, depth: interval{0.2, 3}, height: interval{2.3, 3.4}, verticalSpeed: interval{-9, 2},
		targetHalfWidth: 4.8, targetDepth: interval{-9.5, 0}, duration: interval{0.2, 0.8},
	},
	{
		name: "off-speed attack", actionType: volleyball.ActionAttack, priors: [3]float64{0.015, 0.05, 0.26}, isCrossing: true, endProbability: 0.2,
		halfWidth: 4.7, depth: interval{0.1, 6}, height: interval{2, 3.2}, verticalSpeed: interval{1, 7},
		targetHalfWidth: 4.5, targetDepth: interval{-8.5, 0}, duration: interval{0.6, 1.5},
	},
	{
		name: "attack into the net", actionType: volleyball.ActionAttack, priors: [3]float64{0.001, 0.002, 0.03}, endProbability: 0.95,
		halfWidth: 4.7, depth: interval{0.1, 1.8}, height: interval{2, 3.1}, verticalSpeed: interval{-4, 1},
		targetHalfWidth: 4.8, targetDepth: interval{0, 2}, duration: interval{0.3, 0.9},
	},
	{
		name: "attack blocked back", actionType: volleyball.ActionAttack, priors: [3]float64{0.004, 0.006, 0.12}, hasBlock: true, endProbability: 0.45,
		halfWidth: 4.7, depth: interval{0, 1.3}, height: interval{2.3, 3.4}, verticalSpeed: interval{-7, 6},
		targetHalfWidth: 6.5, targetDepth: interval{0.3, 7}, duration: interval{0.3, 1.4},
	},
	{
		name: "attack off the block", actionType: volleyball.ActionAttack, priors: [3]float64{0.002, 0.004, 0.08}, isCrossing: true, hasBlock: true, endProbability: 0.4,
		halfWidth: 4.7, depth: interval{0, 1.3}, height: interval{2.3, 3.4}, verticalSpeed: interval{0, 9},
		targetHalfWidth: 7, targetDepth: interval{-11, 0}, duration: interval{0.5, 1.9},
	},
	{
		name: "block back", actionType: volleyball.ActionBlock, priors: [3]float64{0.02}, isCrossing: true, endProbability: 0.45,
		halfWidth: 4.7, depth: interval{-0.3, 0.4}, height: interval{2.4, 3.2}, verticalSpeed: interval{-7, 6},
		targetHalfWidth: 6.5, targetDepth: interval{-7, -0.3}, duration: interval{0.3, 1.4},
	},
	{
		name: "block deflection", actionType: volleyball.ActionBlock, priors: [3]float64{0.015}, endProbability: 0.4,
		halfWidth: 4.7, depth: interval{-0.3, 0.4}, height: interval{2.4, 3.2}, verticalSpeed: interval{0, 9},
		targetHalfWidth: 7, targetDepth: interval{0, 11}, duration: interval{0.5, 1.9},
	},
}

// getDepth converts a court y to a depth of half on an indoor court.
func getDepth(y measurement, half camera.Half, court camera.Court) measurement {
	return y.scale(float64(half) * camera.NewIndoorCourt().HalfLength / court.HalfLength)
}

// getPositionProbability returns the probability that contact lies where a player of half uses the technique.
func (t *technique) getPositionProbability(contact *Contact, half camera.Half) float64 {
	court := contact.getSegment().calibration.Court
	return newSymmetricInterval(t.halfWidth).getProbability(contact.position.x) *
		t.depth.getProbability(getDepth(contact.position.y, half, court)) *
		t.height.getProbability(contact.position.z)
}

// getDensity returns the probability density of the position and the outgoing velocity of contact.
func (t *technique) getDensity(contact *Contact, half camera.Half) float64 {
	court, launch := contact.outgoing.calibration.Court, &contact.launch
	volume := 2 * t.halfWidth * (t.depth.high - t.depth.low) * (t.height.high - t.height.low)
	targetDensity := newSymmetricInterval(t.targetHalfWidth).getDensity(launch.target.x) *
		t.targetDepth.getDensity(getDepth(launch.target.y, half, court))
	// The squared duration converts a density over targets to one over horizontal velocities.
	velocityDensity := t.verticalSpeed.getDensity(launch.velocity.z) * targetDensity * launch.duration * launch.duration
	return t.getPositionProbability(contact, half) / volume * velocityDensity
}
