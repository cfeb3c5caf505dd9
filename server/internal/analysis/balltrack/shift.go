package balltrack

import (
	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/observation"
)

// shiftIntegrator sums the background shifts of player frames.
type shiftIntegrator struct {
	remaining []observation.PlayerFrame
	// total is the sum up to timeMs.
	total  r2.Vec
	timeMs int
}

// advanceTo returns the total shift at timeMs, interpolated between player frames. timeMs must not decrease.
func (shifts *shiftIntegrator) advanceTo(timeMs int) r2.Vec {
	for ; len(shifts.remaining) > 0; shifts.remaining = shifts.remaining[1:] {
		next := &shifts.remaining[0]
		if next.TimeMs > max(timeMs, shifts.timeMs) {
			ratio := float64(timeMs-shifts.timeMs) / float64(next.TimeMs-shifts.timeMs)
			return r2.Add(shifts.total, r2.Scale(ratio, next.BackgroundShift))
		}
		shifts.total, shifts.timeMs = r2.Add(shifts.total, next.BackgroundShift), next.TimeMs
	}
	return shifts.total
}
