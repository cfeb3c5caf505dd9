package perception

import (
	"image"
	"math"

	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/media"
)

// colorImage is a BT.709 picture whose luma and chroma planes cover the same frame at independent resolutions.
type colorImage struct {
	luma, blueChroma, redChroma media.Plane
	// height is the frame's height in image units.
	height float64
}

// tap blends the source pixels at index and index + 1, the latter with nextWeight / 256.
type tap struct {
	index, nextWeight int32
}

// newTap returns the tap at a fraction of a plane's width or height, which is length pixels.
func newTap(fraction float64, length int) tap {
	position := min(max(fraction*float64(length)-0.5, 0), float64(length-1))
	index := min(math.Floor(position), float64(length-2))
	return tap{index: int32(index), nextWeight: int32(math.Round(256 * (position - index)))}
}

// convertRegion fills pixels with a region of source, given in pixels of its luma. Chroma comes from the nearest pixel.
func convertRegion(pixels []byte, source *colorImage, region image.Rectangle) {
	// step is the number of chroma pixels per luma pixel, in units of 1/65536.
	step := source.blueChroma.Width << 16 / source.luma.Width
	for row := region.Min.Y; row < region.Max.Y; row++ {
		chromaRow := (2*row + 1) * source.blueChroma.Height / (2 * source.luma.Height)
		convertRow(pixels[3*region.Dx()*(row-region.Min.Y):], source.luma.GetRow(row)[region.Min.X:region.Max.X],
			source.blueChroma.GetRow(chromaRow), source.redChroma.GetRow(chromaRow), region.Min.X*step+step/2, step)
	}
}

// convertRow writes a pixel for each of lumas. chromaPosition and step are in units of 1/65536 of a chroma sample.
func convertRow(pixels, lumas, blueChromas, redChromas []byte, chromaPosition, step int) {
	redChromas = redChromas[:len(blueChromas)]
	for index, luma := range lumas {
		writeRGB(getPixel(pixels, index), luma, blueChromas[chromaPosition>>16], redChromas[chromaPosition>>16])
		chromaPosition += step
	}
}

func getPixel(pixels []byte, index int) *[3]byte {
	return (*[3]byte)(pixels[3*index : 3*index+3 : 3*index+3])
}

// rgbSampler scales parts of a colorImage into packed RGB rows. Its zero value is ready for use.
type rgbSampler struct {
	lumaTaps, chromaTaps           []tap
	lumas, blueChromas, redChromas []byte
}

// sampleRegion fills pixels, rows of the given width, with region scaled bilinearly. Pixels outside the frame are black.
func (sampler *rgbSampler) sampleRegion(pixels []byte, width int, source *colorImage, region observation.Box) {
	height := len(pixels) / (3 * width)
	sampler.lumaTaps, sampler.chromaTaps = sampler.lumaTaps[:0], sampler.chromaTaps[:0]
	firstColumn := 0
	for column := range width {
		if x := region.Left + (float64(column)+0.5)*region.Width()/float64(width); x < 0 {
			firstColumn++
		} else if x < 1 {
			sampler.lumaTaps = append(sampler.lumaTaps, newTap(x, source.luma.Width))
			sampler.chromaTaps = append(sampler.chromaTaps, newTap(x, source.blueChroma.Width))
		}
	}
	clear(pixels)
	for row := range height {
		y := (region.Top + (float64(row)+0.5)*region.Height()/float64(height)) / source.height
		if y < 0 || y >= 1 {
			continue
		}
		sampler.lumas = appendBilinear(sampler.lumas[:0], source.luma, sampler.lumaTaps, y)
		sampler.blueChromas = appendBilinear(sampler.blueChromas[:0], source.blueChroma, sampler.chromaTaps, y)
		sampler.redChromas = appendBilinear(sampler.redChromas[:0], source.redChroma, sampler.chromaTaps, y)
		convertRow(pixels[3*(row*width+firstColumn):], sampler.lumas, sampler.blueChromas, sampler.redChromas, 0, 1<<16)
	}
}

// appendBilinear appends a sample for each of columns, at the fraction y of the plane's height.
func appendBilinear(samples []byte, plane media.Plane, columns []tap, y float64) []byte {
	row := newTap(y, plane.Height)
	upper, lower := plane.GetRow(int(row.index)), plane.GetRow(int(row.index)+1)
	for _, column := range columns {
		left := int32(upper[column.index])*(256-row.nextWeight) + int32(lower[column.index])*row.nextWeight
		right := int32(upper[column.index+1])*(256-row.nextWeight) + int32(lower[column.index+1])*row.nextWeight
		samples = append(samples, byte((left*(256-column.nextWeight)+right*column.nextWeight+1<<15)>>16))
	}
	return samples
}
