package balltrack

import (
	"math"

	"gonum.org/v1/gonum/spatial/r2"
)

const (
	// cellsPerImageUnit makes a cell about as wide as the ball.
	cellsPerImageUnit = 100
	// Clutter is counted between these frame offsets. A ball at its apex stays in one cell for the shorter one.
	maxClutterOffset = 60
)

var minClutterOffset = int(15)

// clutterGrid counts the candidates of a set of frames by image position.
type clutterGrid struct {
	counts   []int32
	rowCount int
}

const columnCount = cellsPerImageUnit + 2

func (grid *clutterGrid) getCellIndex(position r2.Vec, offset float64) int {
	column := min(max(int(position.X*cellsPerImageUnit+offset), 0), columnCount-2)
	row := min(max(int(position.Y*cellsPerImageUnit+offset), 0), grid.rowCount-2)
	return row*columnCount + column
}

// countNear returns the count of the four cells nearest to position.
func (grid *clutterGrid) countNear(position r2.Vec) int32 {
	index := grid.getCellIndex(position, -0.5)
	return grid.counts[index] + grid.counts[index+1] + grid.counts[index+columnCount] + grid.counts[index+columnCount+1]
}

// scorePoints sets the score of every point. Scoreboards, lamps, heads and spare balls cause candidates in one position
// for seconds, so a point counts for less where other frames have many.
func (recording *Recording) scorePoints() {
	grid := clutterGrid{rowCount: int(recording.FrameSize.Extent().Y*cellsPerImageUnit) + 2}
	grid.counts = make([]int32, grid.rowCount*columnCount)
	addFrame := func(frameIndex int, increment int32) {
		for _, point := range recording.getPoints(frameIndex, frameIndex+1) {
			grid.counts[grid.getCellIndex(point.Candidate.Position, 0)] += increment
		}
	}
	for frameIndex := -maxClutterOffset; frameIndex < len(recording.frames); frameIndex++ {
		addFrame(frameIndex+maxClutterOffset, 1)
		addFrame(frameIndex+minClutterOffset, -1)
		addFrame(frameIndex-minClutterOffset, 1)
		addFrame(frameIndex-maxClutterOffset, -1)
		for _, point := range recording.getPoints(frameIndex, frameIndex+1) {
			point.score = 0.7 + 3.5*point.Candidate.Confidence - 0.6*math.Log1p(float64(grid.countNear(point.Candidate.Position))/4)
		}
	}
}
