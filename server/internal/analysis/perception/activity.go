package perception

import (
	"encoding/binary"
	"image"

	"rallyline/server/internal/analysis/network"
	"rallyline/server/internal/media"
)

const (
	// activityCellSize is the side in pixels of the cells in which change is counted: two 64-bit words of a row.
	activityCellSize = network.SizeMultiple
	// minChangeCount ignores a cell that changes only once in a window, as many do at a keyframe. A passing ball
	// changes a cell at least twice.
	minChangeCount = 2
	// activityMargin gives the networks context, and covers a fast ball in the window's first and last frames.
	activityMargin = 32
	// regionAlignment is the networks' coarsest stride. An aligned crop gives nearly the same output as the whole frame.
	regionAlignment = 32
)

// findActiveRegion returns the aligned bounds of whatever moves within frames, which are empty when nothing does. With a
// fixed camera they exclude most of the walls, the ceiling and the near floor, on which the networks then need not run.
func findActiveRegion(frames []media.Plane) image.Rectangle {
	bounds := frames[0].GetBounds()
	var region image.Rectangle
	for top := 0; top < bounds.Dy(); top += activityCellSize {
		for left := 0; left < bounds.Dx(); left += activityCellSize {
			cell := image.Rect(left, top, left+activityCellSize, top+activityCellSize)
			if !cell.In(region) && isCellActive(frames, cell.Min) {
				region = region.Union(cell)
			}
		}
	}
	if region.Empty() {
		return region
	}
	return alignRegion(region.Inset(-activityMargin), bounds)
}

func isCellActive(frames []media.Plane, origin image.Point) bool {
	width, changeCount := frames[0].Width, 0
	offset := origin.Y*width + origin.X
	for index := 1; index < len(frames) && changeCount < minChangeCount; index++ {
		if hasCellChanged(frames[index-1].Pixels[offset:], frames[index].Pixels[offset:], width) {
			changeCount++
		}
	}
	return changeCount == minChangeCount
}

// hasCellChanged reports whether a pixel on every other row of a cell differs by about 16 levels or more.
func hasCellChanged(first, second []byte, width int) bool {
	// Each byte lane holds a pixel's top six bits. Adding 128 - 4 to their difference sets the lane's high bit when it is
	// 4 or more, and never carries into the next lane.
	const lanes = 0x0101010101010101
	const sixBits, bias, highBits = 0x3f * lanes, (128 - 4) * lanes, 0x80 * lanes
	var flags uint64
	for row := 0; row < activityCellSize; row += 2 {
		for offset := row * width; offset < row*width+activityCellSize; offset += 8 {
			a, b := binary.LittleEndian.Uint64(first[offset:])>>2&sixBits, binary.LittleEndian.Uint64(second[offset:])>>2&sixBits
			flags |= (a + bias - b) | (b + bias - a)
		}
	}
	return flags&highBits != 0
}

// alignRegion grows region to multiples of regionAlignment, within bounds.
func alignRegion(region, bounds image.Rectangle) image.Rectangle {
	region = region.Intersect(bounds)
	region.Min = region.Min.Div(regionAlignment).Mul(regionAlignment)
	region.Max = region.Max.Add(image.Pt(regionAlignment-1, regionAlignment-1)).Div(regionAlignment).Mul(regionAlignment)
	return region.Intersect(bounds)
}
