package perception

import (
	"math"
	"slices"

	"rallyline/server/internal/analysis/observation"
)

// colorGridSize is the number of sampled columns and rows in a region.
const colorGridSize = 5

func measureAppearance(picture *colorImage, box observation.Box) observation.Appearance {
	return observation.Appearance{
		Head:   measureMedianColor(picture, getSubregion(box, 0.25, 0.03, 0.13)),
		Shirt:  measureMedianColor(picture, getSubregion(box, 0.45, 0.2, 0.46)),
		Shorts: measureMedianColor(picture, getSubregion(box, 0.45, 0.5, 0.62)),
	}
}

// getSubregion returns the horizontally centered part of box whose width, top and bottom are fractions of its size.
func getSubregion(box observation.Box, widthRatio, topRatio, bottomRatio float64) observation.Box {
	inset := box.Width() * (1 - widthRatio) / 2
	return observation.Box{
		Left:   box.Left + inset,
		Top:    box.Top + topRatio*box.Height(),
		Right:  box.Right - inset,
		Bottom: box.Top + bottomRatio*box.Height(),
	}
}

func measureMedianColor(picture *colorImage, region observation.Box) observation.Color {
	var lumas, blueChromas, redChromas [colorGridSize * colorGridSize]byte
	for index := range lumas {
		x := region.Left + (float64(index%colorGridSize)+0.5)*region.Width()/colorGridSize
		y := (region.Top + (float64(index/colorGridSize)+0.5)*region.Height()/colorGridSize) / picture.height
		lumas[index] = picture.luma.GetNearest(x, y)
		blueChromas[index] = picture.blueChroma.GetNearest(x, y)
		redChromas[index] = picture.redChroma.GetNearest(x, y)
	}
	gain, blackLevel := picture.getLumaScale()
	luma := (int32(getMedian(lumas[:])) - blackLevel) * gain
	return convertToLab(convertToRGB(luma, getMedian(blueChromas[:]), getMedian(redChromas[:])))
}

func getMedian(values []byte) byte {
	slices.Sort(values)
	return values[len(values)/2]
}

// convertToLab converts an sRGB color to CIELAB under the D65 white point.
func convertToLab(red, green, blue byte) observation.Color {
	r, g, b := linearizeChannel(red), linearizeChannel(green), linearizeChannel(blue)
	x := compressTristimulus((0.4124*r + 0.3576*g + 0.1805*b) / 0.9505)
	y := compressTristimulus(0.2126*r + 0.7152*g + 0.0722*b)
	z := compressTristimulus((0.0193*r + 0.1192*g + 0.9505*b) / 1.089)
	return observation.Color{L: int8(math.Round(116*y - 16)), A: int8(math.Round(500 * (x - y))), B: int8(math.Round(200 * (y - z)))}
}

func linearizeChannel(value byte) float64 {
	encoded := float64(value) / 255
	if encoded <= 0.04045 {
		return encoded / 12.92
	}
	return math.Pow((encoded+0.055)/1.055, 2.4)
}

func compressTristimulus(ratio float64) float64 {
	if ratio > 0.008856 {
		return math.Cbrt(ratio)
	}
	return 7.787*ratio + 16.0/116
}
