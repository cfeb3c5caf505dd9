package play

import (
	"math"

	"rallyline/server/internal/analysis/camera"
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
	half      camera.Half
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
	key := touchKey{state.technique, state.half}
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
