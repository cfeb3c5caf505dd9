package perception

import (
	"math"

	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/media"
)

// colorImage is a BT.709 picture whose luma and chroma planes cover the same frame at independent resolutions.
type colorImage struct {
	luma, blueChroma, redChroma media.Plane
	// isLumaFullRange is true for luma from 0 to 255. Otherwise it runs from 16 to 235; chroma is always limited.
	isLumaFullRange bool
	// height is the frame's height in image units.
	height float64
}

// getLumaScale returns the gain, in units of 1/256, and the black level that expand luma to full range.
func (picture *colorImage) getLumaScale() (gain, blackLevel int32) {
	if picture.isLumaFullRange {
		return 256, 0
	}
	return 298, 16
}

// convertToRGB applies the BT.709 matrix to full-range luma, in units of 1/256, and limited-range chroma.
func convertToRGB(luma int32, blueChroma, redChroma byte) (red, green, blue byte) {
	cb, cr := int32(blueChroma)-128, int32(redChroma)-128
	return clampToByte(luma + 459*cr), clampToByte(luma - 55*cb - 136*cr), clampToByte(luma + 541*cb)
}

func clampToByte(value int32) byte {
	return byte(min(max(value>>8, 0), 255))
}

// tap maps one output column or row to the source planes.
type tap struct {
	// lumaIndex and lumaIndex + 1 are blended, the latter with nextWeight / 256.
	lumaIndex, nextWeight, chromaIndex int32
	isInside                           bool
}

// newTap returns the tap at a fraction of the frame's width or height.
func newTap(fraction float64, lumaLength, chromaLength int) tap {
	if fraction < 0 || fraction >= 1 {
		return tap{}
	}
	position := min(max(fraction*float64(lumaLength)-0.5, 0), float64(lumaLength-1))
	lumaIndex := min(math.Floor(position), float64(lumaLength-2))
	return tap{
		lumaIndex:   int32(lumaIndex),
		nextWeight:  int32(math.Round(256 * (position - lumaIndex))),
		chromaIndex: int32(fraction * float64(chromaLength)),
		isInside:    true,
	}
}

// rgbSampler crops, scales and converts a colorImage in one pass. Its zero value is ready for use.
type rgbSampler struct {
	columnTaps []tap
}

// sampleRegion fills pixels, packed RGB rows of the given width, from region. Pixels outside the frame are black.
func (sampler *rgbSampler) sampleRegion(pixels []byte, width int, source *colorImage, region observation.Box) {
	height := len(pixels) / (3 * width)
	sampler.columnTaps = sampler.columnTaps[:0]
	for column := range width {
		x := region.Left + (float64(column)+0.5)*region.Width()/float64(width)
		sampler.columnTaps = append(sampler.columnTaps, newTap(x, source.luma.Width, source.blueChroma.Width))
	}
	clear(pixels)
	for row := range height {
		y := region.Top + (float64(row)+0.5)*region.Height()/float64(height)
		if rowTap := newTap(y/source.height, source.luma.Height, source.blueChroma.Height); rowTap.isInside {
			sampler.sampleRow(pixels[row*3*width:], source, rowTap)
		}
	}
}

func (sampler *rgbSampler) sampleRow(pixels []byte, source *colorImage, row tap) {
	upper, lower := source.luma.GetRow(int(row.lumaIndex)), source.luma.GetRow(int(row.lumaIndex)+1)
	blueChroma, redChroma := source.blueChroma.GetRow(int(row.chromaIndex)), source.redChroma.GetRow(int(row.chromaIndex))
	gain, blackLevel := source.getLumaScale()
	for index, column := range sampler.columnTaps {
		if !column.isInside {
			continue
		}
		left := int32(upper[column.lumaIndex])*(256-row.nextWeight) + int32(lower[column.lumaIndex])*row.nextWeight
		right := int32(upper[column.lumaIndex+1])*(256-row.nextWeight) + int32(lower[column.lumaIndex+1])*row.nextWeight
		luma := (left*(256-column.nextWeight) + right*column.nextWeight + 1<<15) >> 16
		pixel := pixels[3*index:][:3]
		pixel[0], pixel[1], pixel[2] = convertToRGB((luma-blackLevel)*gain, blueChroma[column.chromaIndex], redChroma[column.chromaIndex])
	}
}
