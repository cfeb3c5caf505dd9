package identity

import (
	"slices"

	"gonum.org/v1/gonum/floats"

	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/volleyball"
)

// getWrongTrackProbability returns the probability that track follows a neighbor of the player who made touch.
func getWrongTrackProbability(touch *evidence.Touch, track *evidence.Track) float64 {
	// A server who seems to stand in the court may be in the air, or be a teammate whom the true server hides.
	const maxServerY = 0.07
	if touch.Type == volleyball.ActionServe && track.ServePosition != nil && track.ServePosition.Y > maxServerY {
		return 0.28
	}
	return 0.08
}

// computeTouchLikelihood returns how well each candidate fits a touch, whatever its track: by who usually makes it, by
// the serve order of a stated lineup, and by the roster's positions.
func (m *model) computeTouchLikelihood(toucher *sighting, touchIndex int) []float64 {
	// A substitute serves in about one turn of eight. A roster's position is a habit, and may differ in this match.
	const starterRatio, setterRatio, liberoRatio = 40, 8, 0.1
	rally := &m.Rallies[toucher.rallyIndex]
	actionType := rally.Touches[touchIndex].Type
	likelihood := m.situations.computeLikelihood(m.newTouchOccurrence(toucher, touchIndex))
	if lineup := m.Lineups[rally.SetNo]; actionType == volleyball.ActionServe && len(lineup) > 0 {
		likelihood[m.findCandidate(volleyball.Identity{PlayerID: &lineup[rally.SideOutCount%len(lineup)]})] *= starterRatio
	}
	for candidate, position := range m.positions {
		switch {
		case position == volleyball.PositionSetter && actionType == volleyball.ActionSet:
			likelihood[candidate] *= setterRatio
		case position == volleyball.PositionLibero && (actionType == volleyball.ActionAttack || actionType == volleyball.ActionBlock):
			likelihood[candidate] *= liberoRatio
		}
	}
	return likelihood
}

// attributeTouches returns the players of the team's touches in a rally, by touch index.
func (m *model) attributeTouches(rallyIndex int) map[int]Attribution {
	// repeatRatio is the likelihood of two successive touches by one player, as when the touch between them was missed.
	const repeatRatio = 0.05
	touches := m.Rallies[rallyIndex].Touches
	touchers, posteriors := make([]*sighting, len(touches)), make([][]float64, len(touches))
	for _, sighting := range m.sightings[rallyIndex] {
		for _, index := range sighting.touchIndices {
			touchers[index], posteriors[index] = sighting, m.computeTouchPosterior(sighting, index)
		}
	}

	attributions := map[int]Attribution{}
	for index, toucher := range touchers {
		if toucher == nil {
			continue
		}
		posterior := slices.Clone(posteriors[index])
		for _, neighbor := range []int{index - 1, index + 1} {
			if m.isSuccessivePair(rallyIndex, min(index, neighbor)) {
				for candidate := unknownPlayer + 1; candidate < len(posterior); candidate++ {
					posterior[candidate] *= 1 - (1-repeatRatio)*posteriors[neighbor][candidate]
				}
			}
		}
		normalizeWeights(posterior)
		attributions[index] = m.newAttribution(toucher, index, posterior)
	}
	return attributions
}

// isSuccessivePair reports whether the rules give the touch at firstIndex and the next one to different teammates.
func (t *team) isSuccessivePair(rallyIndex, firstIndex int) bool {
	// A longer interval holds a touch that was missed.
	const maxFlightMs = 2200
	touches := t.Rallies[rallyIndex].Touches
	if firstIndex < 0 || firstIndex+1 >= len(touches) {
		return false
	}
	first, second := &touches[firstIndex], &touches[firstIndex+1]
	return first.Half == second.Half && first.Type != volleyball.ActionBlock && second.TimeMs-first.TimeMs < maxFlightMs
}

func (m *model) computeTouchPosterior(toucher *sighting, touchIndex int) []float64 {
	touch := &m.Rallies[toucher.rallyIndex].Touches[touchIndex]
	if toucher.track == nil || touch.Constraint.Player != nil {
		return toucher.posterior
	}
	wrongTrackProbability := getWrongTrackProbability(touch, toucher.track)
	// The track's posterior already includes this touch's likelihood, which must count only once.
	likelihood, presence := m.computeTouchLikelihood(toucher, touchIndex), m.presence[toucher.rallyIndex]
	posterior := floats.DivTo(make([]float64, len(likelihood)), toucher.posterior, likelihood)
	floats.Scale((1-wrongTrackProbability)/floats.Sum(posterior), posterior)
	floats.AddScaled(posterior, wrongTrackProbability/floats.Sum(presence), presence)
	floats.Mul(posterior, likelihood)
	normalizeWeights(posterior)
	return posterior
}

func (t *team) newAttribution(toucher *sighting, touchIndex int, posterior []float64) Attribution {
	touch := &t.Rallies[toucher.rallyIndex].Touches[touchIndex]
	var attribution Attribution
	if stated := touch.Constraint.Player; stated == nil || *stated != (volleyball.Identity{}) {
		attribution.Player, attribution.Probability = t.chooseIdentity(toucher, posterior)
	}
	for _, trackID := range touch.AssistTrackIDs {
		blocker := t.findSighting(toucher.rallyIndex, trackID)
		if blocker == nil {
			continue
		}
		if best := floats.MaxIdx(blocker.posterior); best == unknownPlayer || best != floats.MaxIdx(posterior) {
			player, _ := t.chooseIdentity(blocker, blocker.posterior)
			attribution.Assists = append(attribution.Assists, player)
		}
	}
	return attribution
}

// chooseIdentity returns the likeliest candidate of posterior and its probability, or an empty identity if it is not
// likely enough.
func (t *team) chooseIdentity(sighting *sighting, posterior []float64) (volleyball.Identity, float64) {
	best := floats.MaxIdx(posterior)
	if best == unknownPlayer || posterior[best] < minProbability {
		return volleyball.Identity{}, 0
	}
	identity := t.candidates[best]
	if sighting.track != nil {
		// A player can have two numbers.
		if number, ok := sighting.track.JerseyVotes.GetNumber(); ok && !t.isOtherPlayer(sighting, best) {
			identity.JerseyDetected = &number
		}
	}
	return identity, posterior[best]
}
