package identity

import (
	"gonum.org/v1/gonum/floats"

	"rallyline/server/internal/volleyball"
)

// positionDeviationMeters is how far from the same spot one player stands or plays in the same situation.
const positionDeviationMeters = 1.2

// situation is a moment that recurs with the same players in the same spots. A zero field matches any value.
type situation struct {
	// actionType is empty for standing in formation at the serve.
	actionType volleyball.ActionType
	isServing  bool
	// rotation counts from an unknown start when setNo is not 0.
	setNo, rotation int
}

// occurrence is one sighting in one situation.
type occurrence struct {
	situation situation
	sighting  *sighting
	// position is nil when it is unknown or says nothing about the player.
	position *volleyball.Point
}

// listOccurrences returns the situations that a sighting takes part in.
func (t *team) listOccurrences(sighting *sighting) []occurrence {
	rally := &t.Rallies[sighting.rallyIndex]
	inRotation := situation{setNo: rally.SetNo, rotation: 1 + rally.SideOutCount%t.Discipline.PlayerCount()}
	if rotation := t.rotations[sighting.rallyIndex]; rotation != nil {
		inRotation = situation{rotation: *rotation}
	}
	// Beach partners keep their sides and roles whoever serves.
	inPlay := inRotation
	if t.Discipline == volleyball.Beach {
		inPlay = situation{}
	}

	var occurrences []occurrence
	hasServed := false
	for _, touchIndex := range sighting.touchIndices {
		touch := &rally.Touches[touchIndex]
		current := occurrence{situation: inPlay, sighting: sighting, position: touch.Position}
		switch {
		case touch.Type == volleyball.ActionServe:
			current.situation, current.position, hasServed = inRotation, nil, true
		case touch.Type == volleyball.ActionSet && t.Discipline == volleyball.Indoor:
			current.situation, current.position = situation{}, nil
		}
		current.situation.actionType = touch.Type
		occurrences = append(occurrences, current)
	}
	if sighting.track != nil && sighting.track.ServePosition != nil && !hasServed {
		formation := inPlay
		if rally.IsServing {
			formation = inRotation
			formation.isServing = true
		}
		occurrences = append(occurrences, occurrence{situation: formation, sighting: sighting, position: sighting.track.ServePosition})
	}
	return occurrences
}

// situationModel says who is usually where in each situation.
type situationModel struct {
	*team
	bySituation map[situation][]occurrence
}

func (t *team) fitSituations() situationModel {
	model := situationModel{team: t, bySituation: map[situation][]occurrence{}}
	for sighting := range t.iterateSightings() {
		for _, occurrence := range t.listOccurrences(sighting) {
			model.bySituation[occurrence.situation] = append(model.bySituation[occurrence.situation], occurrence)
		}
	}
	return model
}

// multiplyLikelihood multiplies each candidate's weight by how often that candidate was at the sighting's spots in the
// same situations of other rallies.
func (m situationModel) multiplyLikelihood(weights []float64, sighting *sighting) {
	// priorWeight is the weight of the assumption that all players are equally likely, and exceptionShare the part of the
	// examples that is spread in the same way.
	const priorWeight, exceptionShare = 0.7, 0.1
	playerCount := float64(m.Discipline.PlayerCount())
	counts := make([]float64, len(weights))
	for _, current := range m.listOccurrences(sighting) {
		clear(counts)
		for _, other := range m.bySituation[current.situation] {
			if similarity := m.comparePositions(current.position, other.position); similarity > 0 && other.sighting.rallyIndex != sighting.rallyIndex {
				floats.AddScaled(counts, similarity*other.sighting.getCertainty(), other.sighting.posterior)
			}
		}
		// An unknown player in another rally may have been anyone.
		spread := priorWeight + exceptionShare*floats.Sum(counts[unknownPlayer+1:])
		for candidate := unknownPlayer + 1; candidate < len(weights); candidate++ {
			weights[candidate] *= 1 + playerCount*counts[candidate]/spread
		}
	}
}

// comparePositions returns 1 for equal positions or two nil ones, and falls to 0 for distant ones.
func (m situationModel) comparePositions(first, second *volleyball.Point) float64 {
	if first == nil && second == nil {
		return 1
	}
	if first == nil || second == nil {
		return 0
	}
	x := (first.X - second.X) * m.Discipline.CourtWidthMeters() / positionDeviationMeters
	y := (first.Y - second.Y) * m.Discipline.CourtLengthMeters() / positionDeviationMeters
	// A biweight kernel approximates a normal one without its cost.
	falloff := max(1-(x*x+y*y)/5, 0)
	return falloff * falloff
}
