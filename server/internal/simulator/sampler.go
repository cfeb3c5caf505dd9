package simulator

import "math/rand/v2"

// Each use of a seed has its own stream, so that a change to one leaves the others as they were.
const (
	playStream = iota + 1
	scorerStream
	ballStream
	playerStream
	evidenceStream
)

// sampler draws random values.
type sampler struct{ random *rand.Rand }

func newSampler(seed, stream uint64) sampler {
	return sampler{random: rand.New(rand.NewPCG(seed, stream))}
}

func (s sampler) drawNoise(deviation float64) float64 { return deviation * s.random.NormFloat64() }

// isDrawn returns true with the given probability.
func (s sampler) isDrawn(probability float64) bool { return s.random.Float64() < probability }

func (s sampler) drawBetween(low, high float64) float64 {
	return low + (high-low)*s.random.Float64()
}

// drawIndex returns an index of weights with a probability proportional to its weight.
func (s sampler) drawIndex(weights ...float64) int {
	var total float64
	for _, weight := range weights {
		total += weight
	}
	remainder := total * s.random.Float64()
	for index, weight := range weights {
		if remainder -= weight; remainder < 0 {
			return index
		}
	}
	return len(weights) - 1
}
