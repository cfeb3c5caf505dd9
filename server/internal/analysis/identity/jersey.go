package identity

import (
	"maps"
	"math"
	"slices"

	"gonum.org/v1/gonum/floats"

	"rallyline/server/internal/analysis/tracking"
	"rallyline/server/internal/volleyball"
)

const (
	// Moderate reads make a candidate if they agree: their number has minCandidateWeight, that of one read of confidence
	// 0.64 or two of 0.53, and minCandidateShare of all votes. The posterior decides whether it names the track.
	minCandidateWeight = 0.5
	minCandidateShare  = 0.6
	// unreadOdds is the prior odds of a player who is no candidate against any one candidate.
	unreadOdds = 20
)

// addReadCandidate adds the number on which the reads of one track agree, if any.
func (t *team) addReadCandidate(votes tracking.JerseyVotes) {
	if number, ok := votes.GetNumber(); ok {
		t.addCandidate(volleyball.Identity{JerseyDetected: &number})
		return
	}
	totalWeight := floats.Sum(slices.Sorted(maps.Values(votes)))
	for number, weight := range votes {
		if weight >= max(minCandidateWeight, minCandidateShare*totalWeight) {
			t.addCandidate(volleyball.Identity{JerseyDetected: &number})
		}
	}
}

// readJerseys sets each sighting's likelihood, and a first posterior from that alone.
func (t *team) readJerseys() {
	for sighting := range t.iterateSightings() {
		sighting.likelihood = t.computeLikelihood(sighting)
		sighting.posterior = slices.Clone(sighting.likelihood)
		sighting.posterior[unknownPlayer] *= unreadOdds
		normalizeWeights(sighting.posterior)
	}
}

func (t *team) computeLikelihood(sighting *sighting) []float64 {
	// A wrong read is one of about confusableNumberCount numbers. The reads of one track repeat each other's errors, so
	// weight beyond independentWeight counts less and less. maxRatio allows for a track that changes player.
	const confusableNumberCount, independentWeight, maxRatio = 60, 4, 600
	likelihood := make([]float64, len(t.candidates))
	if sighting.statedPlayer != unknownPlayer {
		likelihood[sighting.statedPlayer] = 1
		return likelihood
	}
	if sighting.track != nil {
		for number, weight := range sighting.track.JerseyVotes {
			likelihood[t.findCandidate(volleyball.Identity{JerseyDetected: &number})] += weight
		}
	}
	totalWeight := floats.Sum(likelihood)
	likelihood[unknownPlayer] = 0
	for candidate, weight := range likelihood {
		likelihood[candidate] = 1
		if weight > 0 {
			readRatio := confusableNumberCount * (math.Pow(1+weight/independentWeight, independentWeight) - 1)
			likelihood[candidate] += min(readRatio, maxRatio) * math.Pow(weight/(totalWeight+1), 1.5)
		}
	}
	return likelihood
}
