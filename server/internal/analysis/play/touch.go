package play

import (
	"math"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/volleyball"
)

// getTouchLikelihood is a density for a contact with an outgoing segment, and a probability for one without.
func getTouchLikelihood(contact *Contact, technique *technique, half camera.Half) (likelihood float64) {
	for index := range contact.samples {
		sample := &contact.samples[index]
		likelihood += sample.weight * technique.getLikelihood(contact, sample, half)
	}
	return contact.occlusionProbability * likelihood * getJunctionRatio(contact, technique)
}

// getJunctionRatio returns the likelihood ratio, for an attack, of the distance by which its two segments miss each other.
// They meet at the attacker's hand, unless the ball travelled on to the block in between.
func getJunctionRatio(contact *Contact, technique *technique) float64 {
	if technique.actionType != volleyball.ActionAttack || contact.outgoing == nil || contact.incoming == nil {
		return 1
	}
	junction := contact.outgoing.arc.Junction
	distance := measurement{junction.Distance, 0.7 * junction.Deviation}
	direct, displaced := newSymmetricInterval(0.1).getDensity(distance), newSymmetricInterval(1).getDensity(distance)
	getDensity := func(displacedShare float64) float64 { return displacedShare*displaced + (1-displacedShare)*direct }
	// These are the shares of attacks with a displaced junction.
	const blockedShare, unblockedShare, overallShare = 0.8, 0.02, 0.2
	if technique.hasBlock || !technique.isCrossing {
		return getDensity(blockedShare) / getDensity(overallShare)
	}
	return getDensity(unblockedShare) / getDensity(overallShare)
}

// getDepth converts a court y to a depth of half on an indoor court.
func getDepth(y measurement, half camera.Half, court camera.Court) measurement {
	return y.scale(float64(half) * camera.NewIndoorCourt().HalfLength / court.HalfLength)
}

// getPositionProbability returns the probability that sample lies where a player of half uses the technique.
func (t *technique) getPositionProbability(sample *contactSample, half camera.Half, court camera.Court) float64 {
	// Children play on a lower net, and every contact is lower in proportion.
	const minAdultNetHeight = 2.24
	height := sample.position.z.scale(max(minAdultNetHeight/court.NetHeight, 1))
	return newSymmetricInterval(t.halfWidth).getProbability(sample.position.x) *
		t.depth.getProbability(getDepth(sample.position.y, half, court)) *
		t.height.getProbability(height)
}

// getLikelihood returns the probability density of the position and the outgoing velocity of contact. Without an outgoing
// segment, it returns the probability that the position fits.
func (t *technique) getLikelihood(contact *Contact, sample *contactSample, half camera.Half) float64 {
	court := contact.getSegment().calibration.Court
	reach := sample.reach[getHalfIndex(half)]
	if t.actionType == volleyball.ActionServe || t == tossTechnique {
		// The server stands off the court and is often untracked.
		const minServerReach = 0.7
		reach = max(reach, minServerReach)
	}
	if t.hasBlock {
		// The blocker is often hidden behind the attacker, so that evidence counts half.
		reach *= math.Sqrt(sample.reach[getHalfIndex(half.Opposite())])
	}
	probability := reach * t.getPositionProbability(sample, half, court)
	if contact.outgoing == nil {
		return probability
	}
	volume := 2 * t.halfWidth * t.depth.getWidth() * t.height.getWidth()
	targetDensity := newSymmetricInterval(t.targetHalfWidth).getDensity(sample.target.x) *
		t.targetDepth.getDensity(getDepth(sample.target.y, half, court))
	if t.actionType == volleyball.ActionPass || t.actionType == volleyball.ActionSet {
		// Only a hit can be cut short, by the block or the net.
		probability *= interval{t.duration.low / 2, 2 * maxFlightDuration}.getProbability(measurement{contact.flightDuration, 0.1})
	}
	// The squared duration converts a density over targets to one over horizontal velocities.
	duration := t.duration.clamp(contact.flightDuration)
	return probability / volume * t.verticalSpeed.getDensity(sample.velocity.z) * targetDensity * duration * duration
}
