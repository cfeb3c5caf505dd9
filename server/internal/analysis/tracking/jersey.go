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
	// minComparedWeight, that of one read of confidence 0.83, is enough to favor or forbid a join. Fragments have few reads.
	minComparedWeight = 1.5
	// minJerseyRatio is how many times the winning number must outweigh the runner-up.
	minJerseyRatio = 2
)

// JerseyVotes maps a number to its evidence. Weights add, so the votes of tracks of one player can be summed.
type JerseyVotes map[int]float64

// AddRead adds the evidence of one read. Weak reads count little, because the same misread recurs in successive frames.
func (votes JerseyVotes) AddRead(read observation.JerseyRead) {
	confidence := min(read.Confidence, maxReadConfidence)
	reliability := confidence / reliableConfidence
	votes[read.Number] -= reliability * reliability * math.Log(1-confidence)
}

// AddVotes adds all evidence of other.
func (votes JerseyVotes) AddVotes(other JerseyVotes) {
	for number, weight := range other {
		votes[number] += weight
	}
}

// GetNumber returns the winning number. ok is false when the evidence is weak or divided.
func (votes JerseyVotes) GetNumber() (number int, ok bool) {
	return votes.findLeadingNumber(minJerseyWeight)
}

// findLeadingNumber returns the number that has at least minWeight and clearly outweighs every other.
func (votes JerseyVotes) findLeadingNumber(minWeight float64) (number int, ok bool) {
	var bestWeight, secondWeight float64
	for candidate, weight := range votes {
		if weight > bestWeight {
			number, bestWeight, secondWeight = candidate, weight, bestWeight
		} else {
			secondWeight = max(secondWeight, weight)
		}
	}
	if bestWeight < minWeight || bestWeight < minJerseyRatio*secondWeight {
		return 0, false
	}
	return number, true
}

// compareNumbers returns 1 when both votes decide on one number, -1 when they decide on two, and 0 otherwise.
func compareNumbers(first, second JerseyVotes) int {
	firstNumber, isFirstDecided := first.findLeadingNumber(minComparedWeight)
	secondNumber, isSecondDecided := second.findLeadingNumber(minComparedWeight)
	switch {
	case !isFirstDecided || !isSecondDecided:
		return 0
	case firstNumber == secondNumber:
		return 1
	default:
		return -1
	}
}
