package identity

import (
	"math"
	"slices"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/stat"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/volleyball"
)

const (
	// maxLightingDifference is the largest color difference between the halves that lighting alone explains.
	maxLightingDifference = 12
	maxKitLogOdds         = 5
)

// CompareKits returns, for each rally, the log odds that the team that has camera.NearHalf in the first rallies has it
// in that rally. All are 0 when the teams' colors are alike.
func CompareKits(rallies []evidence.Rally) []float64 {
	// The difference between the halves' colors changes its sign, and nothing else, when the teams change ends.
	differences := make([][]float64, len(rallies))
	var axis []float64
	for index := range rallies {
		near, far := findKit(rallies[index].Tracks, camera.NearHalf), findKit(rallies[index].Tracks, camera.FarHalf)
		if near == nil || far == nil {
			continue
		}
		differences[index] = floats.SubTo(near, near, far)
		if axis == nil {
			axis = make([]float64, len(near))
		}
		floats.AddScaled(axis, math.Copysign(1, floats.Dot(axis, differences[index])), differences[index])
	}

	logOdds := make([]float64, len(rallies))
	var magnitudes []float64
	for index, difference := range differences {
		if difference != nil {
			logOdds[index] = floats.Dot(axis, difference) / max(floats.Norm(axis, 2), 1)
			magnitudes = append(magnitudes, math.Abs(logOdds[index]))
		}
	}
	mean, variance := stat.PopMeanVariance(magnitudes, nil)
	if len(magnitudes) < 2 || mean < maxLightingDifference {
		return make([]float64, len(rallies))
	}
	for index, projection := range logOdds {
		unbounded := 2 * projection * mean / (variance + maxLightingDifference*maxLightingDifference)
		logOdds[index] = min(max(unbounded, -maxKitLogOdds), maxKitLogOdds)
	}
	return logOdds
}

// findKit returns the median shirt and shorts colors of the tracks in half, or nil when there is none.
func findKit(tracks []evidence.Track, half camera.Half) []float64 {
	var channels [kitFeatureCount][]float64
	for index := range tracks {
		if tracks[index].Half == half {
			features := getFeatures(&tracks[index])
			for channel := range channels {
				channels[channel] = append(channels[channel], features[channel])
			}
		}
	}
	var kit []float64
	for _, values := range channels {
		if count := len(values); count > 0 {
			slices.Sort(values)
			kit = append(kit, (values[(count-1)/2]+values[count/2])/2)
		}
	}
	return kit
}

// MatchRoster returns the log odds that the numbers read on a team in rallies come from roster, and not from a team
// with numbers of its own. It is 0 for an empty roster.
func MatchRoster(rallies []Rally, roster []volleyball.RosterPlayer) float64 {
	// A team fields about fieldedPlayerCount players in a match, and most wear one of commonNumberCount numbers.
	const fieldedPlayerCount, commonNumberCount = 8.0, 28.0
	// fullWeightShare is the share of the rallies in which a number must be read to count fully, as misreads are rarer.
	const fullWeightShare = 0.05

	readCounts := make([]float64, maxJersey+1)
	for _, rally := range rallies {
		for _, track := range rally.Tracks {
			if number, ok := track.JerseyVotes.GetNumber(); ok && track.Half == rally.Half {
				readCounts[number]++
			}
		}
	}
	ownProbability := min(float64(len(roster))/fieldedPlayerCount, 0.85)
	chanceProbability := min(float64(len(roster))/commonNumberCount, 0.6)
	var logOdds float64
	for number, readCount := range readCounts {
		ratio := (1 - ownProbability) / (1 - chanceProbability)
		if slices.ContainsFunc(roster, func(player volleyball.RosterPlayer) bool { return player.Jersey == number }) {
			ratio = ownProbability / chanceProbability
		}
		logOdds += min(readCount/max(fullWeightShare*float64(len(rallies)), 1), 1) * math.Log(ratio)
	}
	return logOdds
}
