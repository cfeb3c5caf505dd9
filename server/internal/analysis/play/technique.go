package play

import (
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
	actionType volleyball.ActionType
	priors     priors
	// isCrossing is true when the ball heads for the opponent's half.
	isCrossing bool
	// hasBlock marks an attack that meets the block too soon for the motion between them to be seen.
	hasBlock bool
	// endProbability is the probability that no touch follows.
	endProbability float64

	// halfWidth, depth and height bound the contact. halfWidth is a distance from the court's long axis.
	halfWidth     float64
	depth, height interval
	// verticalSpeed is that of the ball as it leaves, in metres per second.
	verticalSpeed interval
	// targetHalfWidth and targetDepth bound the next contact, which follows after duration seconds.
	targetHalfWidth       float64
	targetDepth, duration interval
}

// tossTechnique precedes a serve and is not a touch.
var tossTechnique = &technique{
	priors:    priors{1},
	halfWidth: 4.7, depth: interval{9, 14}, height: interval{0.7, 2.2}, verticalSpeed: interval{2, 10},
	targetHalfWidth: 4.7, targetDepth: interval{8, 11}, duration: interval{0.9, 1.8},
}

// serveTechniques have one prior each, since a serve has no situation.
var serveTechniques = []*technique{
	{
		// Overhand serve.
		actionType: volleyball.ActionServe, priors: priors{0.83}, isCrossing: true, endProbability: 0.1,
		halfWidth: 4.7, depth: interval{8, 11}, height: interval{1.9, 3.3}, verticalSpeed: interval{-1, 7},
		targetHalfWidth: 4.5, targetDepth: interval{-9.5, -3}, duration: interval{0.5, 1.6},
	},
	{
		// Underhand serve.
		actionType: volleyball.ActionServe, priors: priors{0.07}, isCrossing: true, endProbability: 0.1,
		halfWidth: 4.7, depth: interval{8.7, 10.5}, height: interval{0.7, 1.5}, verticalSpeed: interval{6, 11},
		targetHalfWidth: 4.5, targetDepth: interval{-9, -1}, duration: interval{1.3, 2.2},
	},
	{
		// Serve at the net.
		actionType: volleyball.ActionServe, priors: priors{0.1}, isCrossing: true, endProbability: 0.8,
		halfWidth: 4.7, depth: interval{8, 11}, height: interval{1.7, 3.3}, verticalSpeed: interval{-2, 5},
		targetHalfWidth: 4.5, targetDepth: interval{-2, 1}, duration: interval{0.3, 1.1},
	},
}

// rallyTechniques follow the serve. A pass of an attack or a block is reported as a dig.
var rallyTechniques = []*technique{
	{
		// Forearm pass.
		actionType: volleyball.ActionPass, priors: priors{0.68, 0.5}, endProbability: 0.02,
		halfWidth: 4.5, depth: interval{1, 8.5}, height: interval{0.4, 1.7}, verticalSpeed: interval{5, 12},
		targetHalfWidth: 3.8, targetDepth: interval{0.3, 5.5}, duration: interval{1, 2.3},
	},
	{
		// Overhand pass.
		actionType: volleyball.ActionPass, priors: priors{0.15, 0.08}, endProbability: 0.03,
		halfWidth: 4.5, depth: interval{0.3, 8}, height: interval{1.7, 2.7}, verticalSpeed: interval{4, 10},
		targetHalfWidth: 3.8, targetDepth: interval{0.3, 5.5}, duration: interval{0.9, 1.9},
	},
	{
		// Uncontrolled pass.
		actionType: volleyball.ActionPass, priors: priors{0.08, 0.28, 0, 0.03}, endProbability: 0.7,
		halfWidth: 5, depth: interval{0.3, 9.5}, height: interval{0.3, 2.2}, verticalSpeed: interval{-1, 10},
		targetHalfWidth: 8, targetDepth: interval{0, 14}, duration: interval{0.7, 2},
	},
	{
		// Pass over the net.
		actionType: volleyball.ActionPass, priors: priors{0.05, 0.07, 0.04, 0.12}, isCrossing: true, endProbability: 0.12,
		halfWidth: 5, depth: interval{0.8, 9}, height: interval{0.4, 2.1}, verticalSpeed: interval{4.5, 10},
		targetHalfWidth: 4.5, targetDepth: interval{-8, 0}, duration: interval{1, 2.2},
	},
	{
		// Overhand set.
		actionType: volleyball.ActionSet, priors: priors{0, 0, 0.58}, endProbability: 0.01,
		halfWidth: 3.8, depth: interval{0.3, 5}, height: interval{1.8, 3}, verticalSpeed: interval{2.5, 10},
		targetHalfWidth: 4.8, targetDepth: interval{0.2, 3}, duration: interval{0.4, 1.9},
	},
	{
		// Forearm set.
		actionType: volleyball.ActionSet, priors: priors{0, 0, 0.24}, endProbability: 0.04,
		halfWidth: 5.5, depth: interval{0.3, 9}, height: interval{0.4, 1.8}, verticalSpeed: interval{6, 12},
		targetHalfWidth: 4.8, targetDepth: interval{0.2, 6}, duration: interval{1.1, 2.1},
	},
	{
		// Uncontrolled set.
		actionType: volleyball.ActionSet, priors: priors{0, 0, 0.04}, endProbability: 0.6,
		halfWidth: 7, depth: interval{0.2, 11}, height: interval{0.3, 2.5}, verticalSpeed: interval{1, 9},
		targetHalfWidth: 7, targetDepth: interval{0, 11}, duration: interval{0.4, 1.8},
	},
	{
		// Spike.
		actionType: volleyball.ActionAttack, priors: priors{0.012, 0.005, 0.03, 0.34}, isCrossing: true, endProbability: 0.35,
		halfWidth: 4.7, depth: interval{0.2, 3}, height: interval{2.3, 3.4}, verticalSpeed: interval{-10, 2},
		targetHalfWidth: 5.5, targetDepth: interval{-10.5, 0}, duration: interval{0.2, 0.8},
	},
	{
		// Off-speed attack.
		actionType: volleyball.ActionAttack, priors: priors{0.012, 0.008, 0.05, 0.24}, isCrossing: true, endProbability: 0.2,
		halfWidth: 4.7, depth: interval{0.1, 6}, height: interval{2.15, 3.2}, verticalSpeed: interval{1, 7},
		targetHalfWidth: 4.5, targetDepth: interval{-8.5, 0}, duration: interval{0.6, 1.5},
	},
	{
		// Attack into the net.
		actionType: volleyball.ActionAttack, priors: priors{0.001, 0.001, 0.003, 0.03}, endProbability: 0.95,
		halfWidth: 4.7, depth: interval{0.1, 1.8}, height: interval{2, 3.1}, verticalSpeed: interval{-4, 1},
		targetHalfWidth: 4.8, targetDepth: interval{0, 2}, duration: interval{0.3, 0.9},
	},
	{
		// Attack blocked back.
		actionType: volleyball.ActionAttack, priors: priors{0.003, 0.002, 0.008, 0.12}, hasBlock: true, endProbability: 0.45,
		halfWidth: 4.7, depth: interval{0, 1.3}, height: interval{2.3, 3.4}, verticalSpeed: interval{-7, 6},
		targetHalfWidth: 6.5, targetDepth: interval{0.3, 7}, duration: interval{0.3, 1.4},
	},
	{
		// Attack off the block.
		actionType: volleyball.ActionAttack, priors: priors{0.003, 0.002, 0.008, 0.12}, isCrossing: true, hasBlock: true, endProbability: 0.4,
		halfWidth: 4.7, depth: interval{0, 1.3}, height: interval{2.3, 3.4}, verticalSpeed: interval{0, 8},
		targetHalfWidth: 6, targetDepth: interval{-9, 0}, duration: interval{0.5, 1.9},
	},
	{
		// Block back.
		actionType: volleyball.ActionBlock, priors: priors{0.005, 0.03}, isCrossing: true, endProbability: 0.45,
		halfWidth: 4.7, depth: interval{-0.3, 0.4}, height: interval{2.4, 3.2}, verticalSpeed: interval{-7, 6},
		targetHalfWidth: 6.5, targetDepth: interval{-7, -0.3}, duration: interval{0.3, 1.4},
	},
	{
		// Block deflection.
		actionType: volleyball.ActionBlock, priors: priors{0.002, 0.025}, endProbability: 0.4,
		halfWidth: 4.7, depth: interval{-0.3, 0.4}, height: interval{2.4, 3.2}, verticalSpeed: interval{0, 9},
		targetHalfWidth: 7, targetDepth: interval{0, 11}, duration: interval{0.5, 1.9},
	},
}
