package play

import (
	"math"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/volleyball"
)

// touchScores finds and caches the best of several contacts for each technique and half.
type touchScores struct {
	contacts []*Contact
	// baseScore is added to every log-likelihood.
	baseScore float64
	cache     map[touchKey]scoredContact
}

type touchKey struct {
	technique *technique
	half      int
}

type scoredContact struct {
	contact *Contact
	score   float64
}

func newTouchScores(contacts []*Contact, baseScore float64) *touchScores {
	return &touchScores{contacts: contacts, baseScore: baseScore, cache: map[touchKey]scoredContact{}}
}

// getBest returns the contact that best fits the touch that leads to state, and its log-likelihood.
func (scores *touchScores) getBest(state *playState) (*Contact, float64) {
	key := touchKey{state.technique, int(state.half)}
	best, ok := scores.cache[key]
	if !ok {
		best.contact = scores.contacts[0]
		var bestLikelihood float64
		for _, contact := range scores.contacts {
			if likelihood := getTouchLikelihood(contact, state.technique, state.half); likelihood > bestLikelihood {
				best.contact, bestLikelihood = contact, likelihood
			}
		}
		best.score = scores.baseScore + math.Log(bestLikelihood)
		scores.cache[key] = best
	}
	return best.contact, best.score
}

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
	const blockedShare, unblockedShare, overallShare = 0.8, 0.02, 0.2
	if technique.hasBlock || !technique.isCrossing {
		return getDensity(blockedShare) / getDensity(overallShare)
	}
	return getDensity(unblockedShare) / getDensity(overallShare)
}
