package tracking

import (
	"math"
	"slices"

	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/observation"
)

// Costs are negative log likelihoods, up to a constant. Distances are in box heights.
const (
	maxLinkCost       = 7.5
	maxLinkIntervalMs = 1000
	// minLinkMargin is how much cheaper than every rival a link must be. Closer calls are left to joinTracklets.
	minLinkMargin = 0.8

	// The position error of a prediction grows from the box noise with the time ahead.
	boxDeviation                 = 0.05
	horizontalDeviationPerSecond = 0.45
	verticalDeviationPerSecond   = 0.25
	logHeightDeviation           = 0.09
	// velocityTimeConstant is the time in seconds over which a player keeps a direction.
	velocityTimeConstant = 0.6
	// colorScale is the color difference that costs 1.
	colorScale = 8
)

// linkFrames returns the runs of detections whose links between consecutive frames are unambiguous, by start time.
func linkFrames(frames [][]detection) []*tracklet {
	var runs [][]detection
	var openIndices, nextOpenIndices []int
	var costs costMatrix
	for _, candidates := range frames {
		costs.reset(len(openIndices))
		for _, candidate := range candidates {
			for _, runIndex := range openIndices {
				costs.values = append(costs.values, measureLinkCost(runs[runIndex], candidate))
			}
		}
		nextOpenIndices = nextOpenIndices[:0]
		for row, candidate := range candidates {
			runIndex := len(runs)
			if column, ok := costs.findUnambiguousColumn(row); ok {
				runIndex = openIndices[column]
			} else {
				runs = append(runs, nil)
			}
			runs[runIndex] = append(runs[runIndex], candidate)
			nextOpenIndices = append(nextOpenIndices, runIndex)
		}
		openIndices, nextOpenIndices = nextOpenIndices, openIndices
	}
	tracklets := make([]*tracklet, 0, len(runs))
	for _, run := range runs {
		tracklets = appendNumberRuns(tracklets, run)
	}
	slices.SortStableFunc(tracklets, func(first, second *tracklet) int { return first.getFirst().timeMs - second.getFirst().timeMs })
	return tracklets
}

// costMatrix has a row for each detection of a frame and a column for each run that reached the previous frame.
type costMatrix struct {
	values      []float64
	columnCount int
}

func (costs *costMatrix) reset(columnCount int) {
	costs.values, costs.columnCount = costs.values[:0], columnCount
}

// findUnambiguousColumn returns the column whose cost in row beats the rest of its row and column by minLinkMargin.
func (costs *costMatrix) findUnambiguousColumn(row int) (column int, ok bool) {
	rowCosts := costs.values[row*costs.columnCount:][:costs.columnCount]
	bestCost := math.Inf(1)
	for index, cost := range rowCosts {
		if cost < bestCost {
			column, bestCost = index, cost
		}
	}
	if bestCost > maxLinkCost {
		return 0, false
	}
	for index, cost := range rowCosts {
		if index != column && cost < bestCost+minLinkMargin {
			return 0, false
		}
	}
	for index := column; index < len(costs.values); index += costs.columnCount {
		if index/costs.columnCount != row && costs.values[index] < bestCost+minLinkMargin {
			return 0, false
		}
	}
	return column, true
}

func measureLinkCost(run []detection, next detection) float64 {
	last := run[len(run)-1]
	if next.realTimeMs-last.realTimeMs > maxLinkIntervalMs || isOutOfReach(last, next) {
		return math.Inf(1)
	}
	return measureMotionCost(last, next, measureEndVelocity(run)) + last.Appearance.Distance(next.Appearance)/colorScale -
		math.Log(last.Confidence*next.Confidence)
}

// isOutOfReach is a cheap test that spares most pairs of detections the full cost.
func isOutOfReach(last, next detection) bool {
	const baseReach, reachPerSecond, maxReach = 0.6, 2.5, 3
	reach := min(baseReach+reachPerSecond*float64(next.realTimeMs-last.realTimeMs)/1000, maxReach)
	return math.Abs(last.getStabilizedBox().Center().X-next.getStabilizedBox().Center().X) > reach*getBoxSize(last.Box)
}

// measureMotionCost returns the cost of moving from last to next, given a velocity in image units per second.
func measureMotionCost(last, next detection, velocity r2.Vec) float64 {
	lastBox, nextBox := last.getStabilizedBox(), next.getStabilizedBox()
	seconds := float64(next.realTimeMs-last.realTimeMs) / 1000
	expected := r2.Scale(velocityTimeConstant*(1-math.Exp(-seconds/velocityTimeConstant)), velocity)
	size := max(getBoxSize(lastBox), getBoxSize(nextBox))
	horizontal := (nextBox.Center().X - lastBox.Center().X - expected.X) / (size * (boxDeviation + horizontalDeviationPerSecond*seconds))
	// A crouch moves only the top of a box, and hidden legs only its bottom.
	verticalShift := min(math.Abs(nextBox.Top-lastBox.Top-expected.Y), math.Abs(nextBox.Bottom-lastBox.Bottom-expected.Y))
	vertical := verticalShift / (size * (boxDeviation + verticalDeviationPerSecond*seconds))
	growth := math.Log(nextBox.Height()/lastBox.Height()) / logHeightDeviation
	return getHeavyTailedCost(horizontal) + getHeavyTailedCost(vertical) + getHeavyTailedCost(growth)/2
}

// getHeavyTailedCost is the negative log density of Student's t with 4 degrees of freedom.
func getHeavyTailedCost(deviation float64) float64 {
	return 2.5 * math.Log1p(deviation*deviation/4)
}

// getBoxSize returns the height of a box, or its width for a player who dives.
func getBoxSize(box observation.Box) float64 { return max(box.Height(), box.Width()) }

func measureEndVelocity(run []detection) r2.Vec {
	return measureVelocity(run[max(len(run)-3, 0)], run[len(run)-1])
}

func measureStartVelocity(run []detection) r2.Vec {
	return measureVelocity(run[0], run[min(2, len(run)-1)])
}

// measureVelocity halves the vertical component, because a jump soon reverses it.
func measureVelocity(first, last detection) r2.Vec {
	if first.timeMs == last.timeMs {
		return r2.Vec{}
	}
	velocity := r2.Scale(1000/float64(last.realTimeMs-first.realTimeMs), r2.Sub(last.getStabilizedBox().Center(), first.getStabilizedBox().Center()))
	velocity.Y /= 2
	return velocity
}
