package identity

import (
	"math"
	"slices"

	"gonum.org/v1/gonum/floats"

	"rallyline/server/internal/volleyball"
)

// minOverlapMs is the time for which two tracks must coexist to be two players.
const minOverlapMs = 400

func (s *sighting) isSimultaneous(other *sighting) bool {
	return s != other && s.track != nil && other.track != nil &&
		min(s.track.EndMs, other.track.EndMs)-max(s.track.StartMs, other.track.StartMs) > minOverlapMs
}

// model is what the team's current posteriors teach about its players.
type model struct {
	*team
	// rotations and presence are indexed by rally.
	rotations  []*int
	presence   [][]float64
	appearance *appearanceModel
	situations situationModel
}

func (t *team) fitModel() *model {
	fitted := &model{team: t, rotations: t.decodeRotations(), presence: t.estimatePresence(), appearance: t.fitAppearance()}
	fitted.situations = fitted.fitSituations()
	return fitted
}

// updatePosteriors replaces the posteriors with what the model gives, which outdates the model.
func (m *model) updatePosteriors() {
	weights := make([][][]float64, len(m.sightings))
	for sighting := range m.iterateSightings() {
		weights[sighting.rallyIndex] = append(weights[sighting.rallyIndex], m.weighCandidates(sighting))
	}
	for rallyIndex, sightings := range m.sightings {
		assignExclusively(sightings, weights[rallyIndex])
	}
}

func (m *model) weighCandidates(sighting *sighting) []float64 {
	weights := floats.MulTo(make([]float64, len(m.candidates)), m.presence[sighting.rallyIndex], sighting.likelihood)
	if sighting.track != nil {
		m.appearance.multiplyLikelihood(weights, sighting)
	}
	if formation, ok := m.newFormationOccurrence(sighting); ok {
		floats.Mul(weights, m.situations.computeLikelihood(formation))
	}
	for _, touchIndex := range sighting.touchIndices {
		floats.Mul(weights, m.computeTouchLikelihood(sighting, touchIndex))
	}
	return weights
}

// estimatePresence returns, by rally, the probability that each candidate is on court, and for unknownPlayer the expected
// number of other players.
func (t *team) estimatePresence() [][]float64 {
	const (
		// memoryRallyCount is the number of rallies over which a lineup usually lasts.
		memoryRallyCount = 5
		// These are the probabilities for a player who was never seen.
		minPresence, minRosterPresence, minStarterPresence = 0.01, 0.03, 0.8
		minUnknownCount                                    = 0.1
		// matchWeight is the weight of the whole match relative to a neighboring rally.
		matchWeight = 0.005
	)
	seenCounts := make([][]float64, len(t.sightings))
	for rallyIndex, sightings := range t.sightings {
		seen := make([]float64, len(t.candidates))
		for _, sighting := range sightings {
			for candidate := unknownPlayer + 1; candidate < len(seen); candidate++ {
				seen[candidate] = max(seen[candidate], sighting.getExampleWeight(candidate))
			}
		}
		seenCounts[rallyIndex] = seen
	}

	priors := make([][]float64, len(t.sightings))
	for rallyIndex := range priors {
		presence := make([]float64, len(t.candidates))
		for otherIndex, seen := range seenCounts {
			weight := matchWeight
			if t.Rallies[otherIndex].SetNo == t.Rallies[rallyIndex].SetNo {
				weight += math.Exp(-math.Abs(float64(otherIndex-rallyIndex)) / memoryRallyCount)
			}
			floats.AddScaled(presence, weight, seen)
		}
		// A player who is seen a third as often as the most visible one is surely on court.
		fullCount := max(floats.Max(presence)/3, matchWeight)
		for candidate, count := range presence {
			presence[candidate] = min(max(count/fullCount, minPresence), 1)
			if t.candidates[candidate].PlayerID != nil {
				presence[candidate] = max(presence[candidate], minRosterPresence)
			}
		}
		for _, playerID := range t.Lineups[t.Rallies[rallyIndex].SetNo] {
			starter := t.findCandidate(volleyball.Identity{PlayerID: &playerID})
			presence[starter] = max(presence[starter], minStarterPresence)
		}
		presence[unknownPlayer] = max(float64(t.Discipline.PlayerCount())-floats.Sum(presence), minUnknownCount)
		priors[rallyIndex] = presence
	}
	return priors
}

func (t *team) countTouches(sighting *sighting, actionType volleyball.ActionType) int {
	count := 0
	for _, touchIndex := range sighting.touchIndices {
		if t.Rallies[sighting.rallyIndex].Touches[touchIndex].Type == actionType {
			count++
		}
	}
	return count
}

// assignExclusively sets the posteriors of one rally's sightings from their weights, under the constraint that
// simultaneous tracks are different players. It is belief propagation for a bipartite matching.
func assignExclusively(sightings []*sighting, weights [][]float64) {
	// maxClaim allows for two tracks of one player.
	const iterationCount, maxClaim = 5, 300
	// claims holds the odds of each sighting for each candidate, leaving out the competition for that candidate.
	claims := make([][]float64, len(sightings))
	for range iterationCount {
		for index, sighting := range sightings {
			competition := slices.Repeat([]float64{1}, len(weights[index]))
			for otherIndex, other := range sightings {
				if claims[otherIndex] != nil && sighting.isSimultaneous(other) {
					floats.Add(competition, claims[otherIndex])
				}
			}
			floats.DivTo(sighting.posterior, weights[index], competition)
			total := floats.Sum(sighting.posterior)
			claims[index] = competition
			claims[index][unknownPlayer] = 0
			for candidate := unknownPlayer + 1; candidate < len(competition); candidate++ {
				weight := weights[index][candidate]
				claims[index][candidate] = weight / max(total-sighting.posterior[candidate], weight/maxClaim)
			}
			normalizeWeights(sighting.posterior)
		}
	}
}
