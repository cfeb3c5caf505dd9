package identity

import (
	"math"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/evidence"
)

const (
	// The features are the shirt's and the shorts' colors, which make the kit, then the head's color and the height.
	kitFeatureCount = 6
	featureCount    = 10
	// heightScale gives heights about the noise of colors: 5 cm count as 4 CIELAB units.
	heightScale = 80
	// minVariance is the noise of a feature under the best conditions.
	minVariance = 9
	// appearanceWeight discounts the features, which are not independent.
	appearanceWeight = 0.6
)

type features [featureCount]float64

func getFeatures(track *evidence.Track) features {
	shirt, shorts, head := track.Appearance.Shirt, track.Appearance.Shorts, track.Appearance.Head
	return features{
		float64(shirt.L), float64(shirt.A), float64(shirt.B),
		float64(shorts.L), float64(shorts.A), float64(shorts.B),
		float64(head.L), float64(head.A), float64(head.B),
		heightScale * track.HeightMeters,
	}
}

// featureSum accumulates weighted features.
type featureSum struct {
	values features
	weight float64
}

func (s featureSum) add(values features, weight float64) featureSum {
	for index, value := range values {
		s.values[index] += weight * value
	}
	s.weight += weight
	return s
}

// appearanceModel says what each candidate looks like. Features are relative to the team's mean in the same half, which
// cancels the difference in lighting and distance between the halves.
type appearanceModel struct {
	halves     map[camera.Half]featureSum
	candidates []featureSum
	// playerVariance is the variance of one player's tracks, and teamVariance that of all tracks.
	playerVariance, teamVariance features
}

func (m *appearanceModel) getRelativeFeatures(track *evidence.Track) features {
	values, half := getFeatures(track), m.halves[track.Half]
	for index := range values {
		values[index] -= half.values[index] / half.weight
	}
	return values
}

func (t *team) fitAppearance() *appearanceModel {
	model := &appearanceModel{halves: map[camera.Half]featureSum{}, candidates: make([]featureSum, len(t.candidates))}
	var tracked []*sighting
	for sighting := range t.iterateSightings() {
		if sighting.track != nil {
			tracked = append(tracked, sighting)
			model.halves[sighting.track.Half] = model.halves[sighting.track.Half].add(getFeatures(sighting.track), 1)
		}
	}
	var teamSquares, knownSquares featureSum
	for _, sighting := range tracked {
		values := model.getRelativeFeatures(sighting.track)
		for candidate, probability := range sighting.posterior {
			model.candidates[candidate] = model.candidates[candidate].add(values, probability*probability)
		}
		for index := range values {
			values[index] *= values[index]
		}
		teamSquares = teamSquares.add(values, 1)
		knownSquares = knownSquares.add(values, sighting.getCertainty()-sighting.getExampleWeight(unknownPlayer))
	}

	// Until enough tracks are named, one player is assumed to vary half as much as the team.
	const priorWeight, priorShare = 6, 0.5
	for index := range featureCount {
		residual, degreesOfFreedom := knownSquares.values[index], 0.0
		for _, sum := range model.candidates[unknownPlayer+1:] {
			if sum.weight > 0 {
				residual -= sum.values[index] * sum.values[index] / sum.weight
				degreesOfFreedom += max(sum.weight-1, 0)
			}
		}
		teamVariance := max(teamSquares.values[index]/max(teamSquares.weight, 1), minVariance)
		playerVariance := (residual + priorWeight*priorShare*teamVariance) / (degreesOfFreedom + priorWeight)
		model.teamVariance[index], model.playerVariance[index] = teamVariance, min(max(playerVariance, minVariance), teamVariance)
	}
	return model
}

// multiplyLikelihood multiplies each candidate's weight by how much more the sighting looks like that candidate than like
// any player of the team.
func (m *appearanceModel) multiplyLikelihood(weights []float64, sighting *sighting) {
	// outlierRatio allows for a track whose colors are mostly those of an occluding player.
	const outlierRatio = 0.02
	values := m.getRelativeFeatures(sighting.track)
	for candidate := unknownPlayer + 1; candidate < len(weights); candidate++ {
		others := m.candidates[candidate].add(values, -sighting.getExampleWeight(candidate))
		exponent, varianceRatio := 0.0, 1.0
		for index, value := range values {
			// The candidate's mean is drawn toward the team's, the more so the fewer tracks it rests on.
			meanVariance := m.teamVariance[index] - m.playerVariance[index]
			gain := meanVariance / (m.playerVariance[index] + others.weight*meanVariance)
			deviation, variance := value-gain*others.values[index], m.playerVariance[index]*(1+gain)
			exponent += value*value/m.teamVariance[index] - deviation*deviation/variance
			varianceRatio *= m.teamVariance[index] / variance
		}
		weights[candidate] *= outlierRatio + math.Exp(min(appearanceWeight*(exponent+math.Log(varianceRatio))/2, 4))
	}
}
