package play

import (
	"math"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/volleyball"
)

// situation is the position of a touch in its possession.
type situation int

const (
	// afterServe is also the first touch of a ball that a pass or a set sent over.
	afterServe situation = iota
	afterAttack
	secondTouch
	thirdTouch
	situationCount
)

// priors holds a technique's probability in each situation.
type priors [situationCount]float64

// technique is a way to play the ball, with the usual values of its contact and of the motion that follows. Lengths are
// metres on an indoor court. A depth is a distance from the net, positive in the half of the player.
type technique struct {
	name       string
	actionType volleyball.ActionType
	priors     priors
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

// tossTechnique precedes a serve and is not a touch.
var tossTechnique = &technique{
	name: "toss", priors: priors{1},
	halfWidth: 4.7, depth: interval{9, 14}, height: interval{0.7, 2.2}, verticalSpeed: interval{2, 10},
	targetHalfWidth: 4.7, targetDepth: interval{8, 11}, duration: interval{0.9, 1.8},
}

var serveTechniques = []*technique{
	{
		name: "overhand serve", actionType: volleyball.ActionServe, priors: priors{0.83}, isCrossing: true, endProbability: 0.1,
		halfWidth: 4.7, depth: interval{8, 11}, height: interval{1.9, 3.3}, verticalSpeed: interval{-1, 7},
		targetHalfWidth: 4.5, targetDepth: interval{-9.5, -3}, duration: interval{0.5, 1.6},
	},
	{
		name: "underhand serve", actionType: volleyball.ActionServe, priors: priors{0.07}, isCrossing: true, endProbability: 0.1,
		halfWidth: 4.7, depth: interval{8.7, 10.5}, height: interval{0.7, 1.5}, verticalSpeed: interval{6, 11},
		targetHalfWidth: 4.5, targetDepth: interval{-9, -1}, duration: interval{1.3, 2.2},
	},
	{
		name: "serve at the net", actionType: volleyball.ActionServe, priors: priors{0.1}, isCrossing: true, endProbability: 0.8,
		halfWidth: 4.7, depth: interval{8, 11}, height: interval{1.7, 3.3}, verticalSpeed: interval{-2, 5},
		targetHalfWidth: 4.5, targetDepth: interval{-2, 1}, duration: interval{0.3, 1.1},
	},
}

// rallyTechniques follow the serve. A pass of an attack or a block is reported as a dig.
var rallyTechniques = []*technique{
	{
		name: "forearm pass", actionType: volleyball.ActionPass, priors: priors{0.68, 0.5}, endProbability: 0.02,
		halfWidth: 4.5, depth: interval{1, 8.5}, height: interval{0.4, 1.7}, verticalSpeed: interval{5, 12},
		targetHalfWidth: 3.8, targetDepth: interval{0.3, 5.5}, duration: interval{1, 2.3},
	},
	{
		name: "overhand pass", actionType: volleyball.ActionPass, priors: priors{0.15, 0.08}, endProbability: 0.03,
		halfWidth: 4.5, depth: interval{0.3, 8}, height: interval{1.7, 2.7}, verticalSpeed: interval{4, 10},
		targetHalfWidth: 3.8, targetDepth: interval{0.3, 5.5}, duration: interval{0.9, 1.9},
	},
	{
		name: "uncontrolled pass", actionType: volleyball.ActionPass, priors: priors{0.08, 0.28, 0, 0.03}, endProbability: 0.7,
		halfWidth: 5, depth: interval{0.3, 9.5}, height: interval{0.3, 2.2}, verticalSpeed: interval{-1, 10},
		targetHalfWidth: 8, targetDepth: interval{0, 14}, duration: interval{0.7, 2},
	},
	{
		name: "pass over the net", actionType: volleyball.ActionPass, priors: priors{0.05, 0.07, 0.04, 0.12}, isCrossing: true, endProbability: 0.12,
		halfWidth: 5, depth: interval{0.8, 9}, height: interval{0.4, 2.1}, verticalSpeed: interval{4.5, 10},
		targetHalfWidth: 4.5, targetDepth: interval{-8, 0}, duration: interval{1, 2.2},
	},
	{
		name: "overhand set", actionType: volleyball.ActionSet, priors: priors{0, 0, 0.58}, endProbability: 0.01,
		halfWidth: 3.8, depth: interval{0.3, 5}, height: interval{1.8, 3}, verticalSpeed: interval{2.5, 10},
		targetHalfWidth: 4.8, targetDepth: interval{0.2, 3}, duration: interval{0.4, 1.9},
	},
	{
		name: "forearm set", actionType: volleyball.ActionSet, priors: priors{0, 0, 0.24}, endProbability: 0.04,
		halfWidth: 5.5, depth: interval{0.3, 9}, height: interval{0.4, 1.8}, verticalSpeed: interval{6, 12},
		targetHalfWidth: 4.8, targetDepth: interval{0.2, 6}, duration: interval{1.1, 2.1},
	},
	{
		name: "uncontrolled set", actionType: volleyball.ActionSet, priors: priors{0, 0, 0.04}, endProbability: 0.6,
		halfWidth: 7, depth: interval{0.2, 11}, height: interval{0.3, 2.5}, verticalSpeed: interval{1, 9},
		targetHalfWidth: 7, targetDepth: interval{0, 11}, duration: interval{0.4, 1.8},
	},
	{
		name: "spike", actionType: volleyball.ActionAttack, priors: priors{0.012, 0.005, 0.03, 0.34}, isCrossing: true, endProbability: 0.35,
		halfWidth: 4.7, depth: interval{0.2, 3}, height: interval{2.3, 3.4}, verticalSpeed: interval{-7, 2},
		targetHalfWidth: 4.8, targetDepth: interval{-9.5, 0}, duration: interval{0.2, 0.8},
	},
	{
		name: "off-speed attack", actionType: volleyball.ActionAttack, priors: priors{0.012, 0.008, 0.05, 0.24}, isCrossing: true, endProbability: 0.2,
		halfWidth: 4.7, depth: interval{0.1, 6}, height: interval{2.15, 3.2}, verticalSpeed: interval{1, 7},
		targetHalfWidth: 4.5, targetDepth: interval{-8.5, 0}, duration: interval{0.6, 1.5},
	},
	{
		name: "attack into the net", actionType: volleyball.ActionAttack, priors: priors{0.001, 0.001, 0.003, 0.03}, endProbability: 0.95,
		halfWidth: 4.7, depth: interval{0.1, 1.8}, height: interval{2, 3.1}, verticalSpeed: interval{-4, 1},
		targetHalfWidth: 4.8, targetDepth: interval{0, 2}, duration: interval{0.3, 0.9},
	},
	{
		name: "attack blocked back", actionType: volleyball.ActionAttack, priors: priors{0.003, 0.002, 0.008, 0.12}, hasBlock: true, endProbability: 0.45,
		halfWidth: 4.7, depth: interval{0, 1.3}, height: interval{2.3, 3.4}, verticalSpeed: interval{-7, 6},
		targetHalfWidth: 6.5, targetDepth: interval{0.3, 7}, duration: interval{0.3, 1.4},
	},
	{
		name: "attack off the block", actionType: volleyball.ActionAttack, priors: priors{0.003, 0.002, 0.008, 0.12}, isCrossing: true, hasBlock: true, endProbability: 0.4,
		halfWidth: 4.7, depth: interval{0, 1.3}, height: interval{2.3, 3.4}, verticalSpeed: interval{0, 8},
		targetHalfWidth: 6, targetDepth: interval{-9, 0}, duration: interval{0.5, 1.9},
	},
	{
		name: "block back", actionType: volleyball.ActionBlock, priors: priors{0.005, 0.03}, isCrossing: true, endProbability: 0.45,
		halfWidth: 4.7, depth: interval{-0.3, 0.4}, height: interval{2.4, 3.2}, verticalSpeed: interval{-7, 6},
		targetHalfWidth: 6.5, targetDepth: interval{-7, -0.3}, duration: interval{0.3, 1.4},
	},
	{
		name: "block deflection", actionType: volleyball.ActionBlock, priors: priors{0.002, 0.025}, endProbability: 0.4,
		halfWidth: 4.7, depth: interval{-0.3, 0.4}, height: interval{2.4, 3.2}, verticalSpeed: interval{0, 9},
		targetHalfWidth: 7, targetDepth: interval{0, 11}, duration: interval{0.5, 1.9},
	},
}

// getDepth converts a court y to a depth of half on an indoor court.
func getDepth(y measurement, half camera.Half, court camera.Court) measurement {
	return y.scale(float64(half) * camera.NewIndoorCourt().HalfLength / court.HalfLength)
}

// getPositionProbability returns the probability that sample lies where a player of half uses the technique.
func (t *technique) getPositionProbability(sample *contactSample, half camera.Half, court camera.Court) float64 {
	return newSymmetricInterval(t.halfWidth).getProbability(sample.position.x) *
		t.depth.getProbability(getDepth(sample.position.y, half, court)) *
		t.height.getProbability(sample.position.z)
}

// getLikelihood returns the probability density of the position and the outgoing velocity of contact. Without an outgoing
// segment, it returns the probability that the position fits.
func (t *technique) getLikelihood(contact *Contact, sample *contactSample, half camera.Half) float64 {
	court := contact.getSegment().calibration.Court
	reach := sample.reach[getHalfIndex(half)]
	if t.actionType == volleyball.ActionServe || t == tossTechnique {
		// The server stands off the court and is often untracked.
		reach = max(reach, 0.7)
	}
	if t.hasBlock {
		reach *= math.Sqrt(sample.reach[getHalfIndex(half.Opposite())])
	}
	probability := reach * t.getPositionProbability(sample, half, court)
	if contact.outgoing == nil {
		return probability
	}
	volume := 2 * t.halfWidth * (t.depth.high - t.depth.low) * (t.height.high - t.height.low)
	targetDensity := newSymmetricInterval(t.targetHalfWidth).getDensity(sample.target.x) *
		t.targetDepth.getDensity(getDepth(sample.target.y, half, court))
	// The squared duration converts a density over targets to one over horizontal velocities.
	duration := min(max(contact.flightDuration, t.duration.low), t.duration.high)
	return probability / volume * t.verticalSpeed.getDensity(sample.velocity.z) * targetDensity * duration * duration
}
