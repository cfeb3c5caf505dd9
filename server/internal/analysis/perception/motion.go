package perception

import (
	"image"
	"math"

	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/media"
)

const (
	// pyramidFactor is the reduction from the gray frame to the fine level, and from there to the coarse level.
	pyramidFactor = 4
	// coarseSearchRadius allows a pan of an eighth of the frame width between two color frames.
	coarseSearchRadius = 6
	fineSearchRadius   = 2
	// maxPixelDifference truncates the matching cost, so that moving players do not pull the estimate.
	maxPixelDifference = 24
	// minShiftPixels is the shift, at the fine level, under which the camera counts as fixed.
	minShiftPixels = 0.2
)

// pyramid holds two reductions of one gray frame.
type pyramid struct {
	fine, coarse media.Plane
}

func newPyramid(graySize image.Point) pyramid {
	fineSize := graySize.Div(pyramidFactor)
	return pyramid{fine: media.NewPlane(fineSize), coarse: media.NewPlane(fineSize.Div(pyramidFactor))}
}

// motionEstimator measures the translation of the background. It compares each frame with the last one at which the
// camera moved, so a slow drift accumulates until it is measurable.
type motionEstimator struct {
	reference, current pyramid
	hasReference       bool
}

func newMotionEstimator(graySize image.Point) *motionEstimator {
	return &motionEstimator{reference: newPyramid(graySize), current: newPyramid(graySize)}
}

func (estimator *motionEstimator) startBlock() { estimator.hasReference = false }

// measureShift returns the background's motion since the previous call, in pixels of the gray frame.
func (estimator *motionEstimator) measureShift(gray media.Plane) r2.Vec {
	reducePlane(estimator.current.fine, gray)
	reducePlane(estimator.current.coarse, estimator.current.fine)
	var shift r2.Vec
	if estimator.hasReference {
		if shift = matchPyramids(estimator.reference, estimator.current); r2.Norm(shift) < minShiftPixels {
			return r2.Vec{}
		}
	}
	estimator.reference, estimator.current, estimator.hasReference = estimator.current, estimator.reference, true
	return r2.Scale(pyramidFactor, shift)
}

// matchPyramids returns the shift from reference to current in pixels of the fine level.
func matchPyramids(reference, current pyramid) r2.Vec {
	var offset image.Point
	if searchOffset(reference.coarse, current.coarse, offset, 1) == offset {
		if shift, isMinimum := interpolateOffset(reference.fine, current.fine, offset); isMinimum {
			return shift
		}
	}
	offset = searchOffset(reference.coarse, current.coarse, offset, coarseSearchRadius)
	offset = searchOffset(reference.fine, current.fine, offset.Mul(pyramidFactor), fineSearchRadius)
	shift, _ := interpolateOffset(reference.fine, current.fine, offset)
	return shift
}

// searchOffset returns the offset of least cost within radius of center, preferring center in a tie.
func searchOffset(reference, current media.Plane, center image.Point, radius int) image.Point {
	bestOffset, bestCost := center, measureCost(reference, current, center)
	for y := -radius; y <= radius; y++ {
		for x := -radius; x <= radius; x++ {
			offset := center.Add(image.Pt(x, y))
			if cost := measureCost(reference, current, offset); cost < bestCost {
				bestOffset, bestCost = offset, cost
			}
		}
	}
	return bestOffset
}

// interpolateOffset refines offset by fitting a V to the costs along each axis. isMinimum is false when a neighbor
// of offset has a lower cost.
func interpolateOffset(reference, current media.Plane, offset image.Point) (shift r2.Vec, isMinimum bool) {
	center := measureCost(reference, current, offset)
	isMinimum = true
	interpolateAxis := func(step image.Point) float64 {
		before, after := measureCost(reference, current, offset.Sub(step)), measureCost(reference, current, offset.Add(step))
		isMinimum = isMinimum && center <= min(before, after)
		if center >= min(before, after) {
			return 0
		}
		return (before - after) / (2 * (max(before, after) - center))
	}
	shift = r2.Vec{X: float64(offset.X) + interpolateAxis(image.Pt(1, 0)), Y: float64(offset.Y) + interpolateAxis(image.Pt(0, 1))}
	return shift, isMinimum
}

// measureCost returns the mean truncated difference between reference, moved by offset, and current, on every other row.
func measureCost(reference, current media.Plane, offset image.Point) float64 {
	bounds := current.GetBounds()
	overlap := bounds.Intersect(bounds.Add(offset))
	sum, pixelCount := 0, 0
	for y := overlap.Min.Y + overlap.Min.Y%2; y < overlap.Max.Y; y += 2 {
		currentRow := current.GetRow(y)[overlap.Min.X:overlap.Max.X]
		referenceRow := reference.GetRow(y - offset.Y)[overlap.Min.X-offset.X:][:len(currentRow)]
		for x, value := range currentRow {
			difference := int(value) - int(referenceRow[x])
			sum += min(max(difference, -difference), maxPixelDifference)
		}
		pixelCount += len(currentRow)
	}
	if pixelCount == 0 {
		return math.MaxUint8
	}
	return float64(sum) / float64(pixelCount)
}

// reducePlane fills target with the means of the blocks of pyramidFactor by pyramidFactor pixels of source.
func reducePlane(target, source media.Plane) {
	for y := range target.Height {
		rows := source.Pixels[y*pyramidFactor*source.Width:]
		for x := range target.Width {
			sum := 0
			for rowOffset := range pyramidFactor {
				block := rows[rowOffset*source.Width+x*pyramidFactor:][:pyramidFactor]
				sum += int(block[0]) + int(block[1]) + int(block[2]) + int(block[3])
			}
			target.Pixels[y*target.Width+x] = byte(sum / (pyramidFactor * pyramidFactor))
		}
	}
}
