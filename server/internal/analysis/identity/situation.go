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

// getRotationSituation returns the situation that a rally shares with the others in the same rotation.
func (m *model) getRotationSituation(rallyIndex int) situation {
	if rotation := m.rotations[rallyIndex]; rotation != nil {
		return situation{rotation: *rotation}
	}
	rally := &m.Rallies[rallyIndex]
	return situation{setNo: rally.SetNo, rotation: 1 + rally.SideOutCount%m.Discipline.PlayerCount()}
}

func (m *model) newTouchOccurrence(toucher *sighting, touchIndex int) occurrence {
	touch := &m.Rallies[toucher.rallyIndex].Touches[touchIndex]
	current := occurrence{situation: m.getRotationSituation(toucher.rallyIndex), sighting: toucher, position: touch.Position}
	switch {
	case touch.Type == volleyball.ActionServe:
		current.position = nil
	case m.Discipline == volleyball.Beach:
		// Beach partners keep their sides and roles whoever serves.
		current.situation = situation{}
	case touch.Type == volleyball.ActionSet:
		current.situation, current.position = situation{}, nil
	}
	current.situation.actionType = touch.Type
	return current
}

// newFormationOccurrence returns where a sighting stood at the serve. ok is false for the server and where it is unknown.
func (m *model) newFormationOccurrence(sighting *sighting) (current occurrence, ok bool) {
	if sighting.track == nil || sighting.track.ServePosition == nil || m.countTouches(sighting, volleyball.ActionServe) > 0 {
		return occurrence{}, false
	}
	current = occurrence{sighting: sighting, position: sighting.track.ServePosition}
	isServing := m.Rallies[sighting.rallyIndex].IsServing
	if isServing || m.Discipline == volleyball.Indoor {
		current.situation = m.getRotationSituation(sighting.rallyIndex)
	}
	current.situation.isServing = isServing
	return current, true
}

// situationModel says who is usually where in each situation.
type situationModel struct {
	discipline  volleyball.Discipline
	bySituation map[situation][]occurrence
}

func (m *model) fitSituations() situationModel {
	fitted := situationModel{discipline: m.Discipline, bySituation: map[situation][]occurrence{}}
	addOccurrence := func(added occurrence) {
		fitted.bySituation[added.situation] = append(fitted.bySituation[added.situation], added)
	}
	for sighting := range m.iterateSightings() {
		if formation, ok := m.newFormationOccurrence(sighting); ok {
			addOccurrence(formation)
		}
		for _, touchIndex := range sighting.touchIndices {
			addOccurrence(m.newTouchOccurrence(sighting, touchIndex))
		}
	}
	return fitted
}

// computeLikelihood returns, for each candidate, how often they were at the spot of current in the same situation of
// other rallies, relative to a player who never was.
func (m situationModel) computeLikelihood(current occurrence) []float64 {
	// priorWeight is the weight of the assumption that all players are equally likely, and exceptionShare the part of the
	// examples that is spread in the same way.
	const priorWeight, exceptionShare = 0.7, 0.1
	counts := make([]float64, len(current.sighting.posterior))
	for _, other := range m.bySituation[current.situation] {
		if similarity := m.comparePositions(current.position, other.position); similarity > 0 && other.sighting.rallyIndex != current.sighting.rallyIndex {
			floats.AddScaled(counts, similarity*other.sighting.getCertainty(), other.sighting.posterior)
		}
	}
	// An unknown player in another rally may have been anyone.
	counts[unknownPlayer] = 0
	floats.Scale(float64(m.discipline.PlayerCount())/(priorWeight+exceptionShare*floats.Sum(counts)), counts)
	floats.AddConst(1, counts)
	return counts
}

// comparePositions returns 1 for equal positions or two nil ones, and falls to 0 for distant ones.
func (m situationModel) comparePositions(first, second *volleyball.Point) float64 {
	if first == nil && second == nil {
		return 1
	}
	if first == nil || second == nil {
		return 0
	}
	x := (first.X - second.X) * m.discipline.CourtWidthMeters() / positionDeviationMeters
	y := (first.Y - second.Y) * m.discipline.CourtLengthMeters() / positionDeviationMeters
	// A biweight kernel approximates a normal one without its cost.
	falloff := max(1-(x*x+y*y)/5, 0)
	return falloff * falloff
}
