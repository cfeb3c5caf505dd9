package tracking

import (
	"math"

	"gonum.org/v1/gonum/spatial/r2"
)

const (
	// minOnCourtRatio is the share of a track that a player, unlike a coach at the sideline, spends between the sidelines.
	minOnCourtRatio = 0.3
	// Someone who moves less than minTravel box heights in maxStationaryMs is an official, a spectator or a post.
	minTravel       = 0.25
	maxStationaryMs = 10_000
	// maxOffCourtMs is longer than a server waits behind the end line, or a player chases a ball.
	maxOffCourtMs = 20_000
	// serveLeadMs is the time before stepping onto the court that may contain a serve.
	serveLeadMs = 5000
)

// span is the samples from startIndex up to endIndex.
type span struct {
	startIndex, endIndex int
}

// listPlayingSpans omits each long stay off the court, on the bench or behind an end line, except for the serveLeadMs
// before a return.
func (scene *scene) listPlayingSpans(samples []Sample) []span {
	var spans []span
	startIndex, exitIndex := 0, 0
	isLongStay := func(lastIndex int) bool {
		return exitIndex <= lastIndex && samples[lastIndex].TimeMs-samples[exitIndex].TimeMs > maxOffCourtMs
	}
	for index, sample := range samples {
		if sample.HasPosition && scene.timeline.GetCalibration(sample.TimeMs).Court.GetDistanceOutside(sample.Position) > 0 {
			continue
		}
		if isLongStay(index) {
			spans = append(spans, span{startIndex, exitIndex})
			startIndex = findSampleIndex(samples, sample.TimeMs-serveLeadMs)
		}
		exitIndex = index + 1
	}
	if isLongStay(len(samples) - 1) {
		return append(spans, span{startIndex, exitIndex})
	}
	return append(spans, span{startIndex, len(samples)})
}

// isPlayer reports whether a person moves, and spends time on the court or in a service zone.
func (scene *scene) isPlayer(samples []Sample) bool {
	onCourtCount := 0
	for _, sample := range samples {
		if !sample.HasPosition || math.Abs(sample.Position.X) <= scene.timeline.GetCalibration(sample.TimeMs).Court.HalfWidth {
			onCourtCount++
		}
	}
	isStationary := samples[len(samples)-1].TimeMs-samples[0].TimeMs > maxStationaryMs && measureTravel(samples) < minTravel
	return !isStationary && float64(onCourtCount) >= minOnCourtRatio*float64(len(samples))
}

// measureTravel returns the extent of the box centers in box heights, without the outermost twentieth on each side.
func measureTravel(samples []Sample) float64 {
	xs, ys, heights := make([]float64, len(samples)), make([]float64, len(samples)), make([]float64, len(samples))
	for index, sample := range samples {
		xs[index], ys[index], heights[index] = sample.Box.Center().X, sample.Box.Center().Y, sample.Box.Height()
	}
	extent := r2.Vec{X: getQuantile(xs, 0.95) - getQuantile(xs, 0.05), Y: getQuantile(ys, 0.95) - getQuantile(ys, 0.05)}
	return r2.Norm(extent) / getQuantile(heights, 0.5)
}
