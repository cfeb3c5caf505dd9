package play

import (
	"math"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/volleyball"
)

// touchScores finds and caches the best of several contacts for each technique and half.
type touchScores struct {
	contacts []*Contact
	// factor multiplies every likelihood.
	factor float64
	cache  map[touchKey]scoredContact
}

type touchKey struct {
	technique *technique
	half      int
}

type scoredContact struct {
	contact *Contact
	score   float64
}

func newTouchScores(contacts []*Contact, factor float64) *touchScores {
	return &touchScores{contacts: contacts, factor: factor, cache: map[touchKey]scoredContact{}}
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
		best.score = math.Log(scores.factor * bestLikelihood)
		scores.cache[key] = best
	}
	return best.contact, best.score
}

// getTouchLikelihood is a density for a contact with an outgoing segment, and a probability for one without.
func getTouchLikelihood(contact *Contact, technique *technique, half camera.Half) float64 {
	reachRatio := contact.reach[getHalfIndex(half)].likelihoodRatio
	if technique.actionType == volleyball.ActionServe {
		// The server stands off the court and is often untracked.
		reachRatio = max(reachRatio, 1)
	}
	if contact.outgoing == nil {
		return contact.occlusionProbability * reachRatio * technique.getPositionProbability(contact, half)
	}
	return contact.occlusionProbability * reachRatio * technique.getDensity(contact, half)
}
