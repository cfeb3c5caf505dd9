package tracking

import (
	"math"

	"rallyline/server/internal/analysis/observation"
)

const (
	// maxReadConfidence caps the weight of one read, because the network is not calibrated near 1.
	maxReadConfidence = 0.98
	// reliableConfidence is the confidence from which a read is rarely wrong, and minJerseyWeight such a read's weight.
	reliableConfidence = 0.9
	minJerseyWeight    = 2.3
	// minConflictWeight, that of one read of confidence 0.83, forbids a join or splits a run. Fragments have few reads.
	minConflictWeight = 1.5
	// minJerseyRatio is how many times the winning number must outweigh the runner-up.
	minJerseyRatio = 2
)

// JerseyVotes maps a number to its evidence. Weights add, so the votes of tracks of one player can be summed.
type JerseyVotes map[int]float64

// AddRead adds the evidence of one read.
func (votes JerseyVotes) AddRead(read observation.JerseyRead) { votes[read.Number] += weighRead(read) }

// weighRead gives weak reads little weight, because the same misread recurs in successive frames.
func weighRead(read observation.JerseyRead) float64 {
	confidence := min(read.Confidence, maxReadConfidence)
	reliability := confidence / reliableConfidence
	return -reliability * reliability * math.Log(1-confidence)
}

// AddVotes adds all evidence of other.
func (votes JerseyVotes) AddVotes(other JerseyVotes) {
	for number, weight := range other {
		votes[number] += weight
	}
}

// GetNumber returns the winning number. ok is false when the evidence is weak or divided.
func (votes JerseyVotes) GetNumber() (number int, ok bool) {
	var bestWeight, secondWeight float64
	for candidate, weight := range votes {
		if weight > bestWeight {
			number, bestWeight, secondWeight = candidate, weight, bestWeight
		} else {
			secondWeight = max(secondWeight, weight)
		}
	}
	if bestWeight < minJerseyWeight || bestWeight < minJerseyRatio*secondWeight {
		return 0, false
	}
	return number, true
}

// compareNumbers returns the weight with which both votes support one number, less the weight that either must give up
// for them to agree. It is negative for two players, and 0 when either has no read.
func compareNumbers(first, second JerseyVotes) float64 {
	var firstWeight, secondWeight, sharedWeight, jointWeight float64
	for number, weight := range first {
		firstWeight = max(firstWeight, weight)
		sharedWeight = max(sharedWeight, min(weight, second[number]))
		jointWeight = max(jointWeight, weight+second[number])
	}
	for _, weight := range second {
		secondWeight = max(secondWeight, weight)
	}
	return sharedWeight - (firstWeight + secondWeight - max(jointWeight, secondWeight))
}
