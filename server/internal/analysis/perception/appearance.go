package perception

import (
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
	var pixel [3]byte
	writeRGB(&pixel, getMedian(lumas[:]), getMedian(blueChromas[:]), getMedian(redChromas[:]))
	return observation.NewColor(pixel[0], pixel[1], pixel[2])
}

func getMedian(values []byte) byte {
	slices.Sort(values)
	return values[len(values)/2]
}
