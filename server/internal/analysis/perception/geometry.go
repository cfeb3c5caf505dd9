package perception

import (
	"image"
	"math"

	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/network"
	"rallyline/server/internal/analysis/observation"
)

const (
	// grayLongSide is the frame size in pixels on which the ball and player networks were trained.
	grayLongSide = 768
	// maxColorLongSide limits the frames from which jersey crops are cut.
	maxColorLongSide = 1920
	// colorSizeMultiple leaves the chroma planes the two pixels that interpolation needs.
	colorSizeMultiple = 4
)

// frameGeometry holds the sizes at which one video is decoded.
type frameGeometry struct {
	frameSize           observation.FrameSize
	graySize, colorSize image.Point
}

func newFrameGeometry(frameSize observation.FrameSize) frameGeometry {
	longSide := float64(max(frameSize.Width, frameSize.Height))
	return frameGeometry{
		frameSize: frameSize,
		graySize:  scaleSize(frameSize, grayLongSide/longSide, network.SizeMultiple),
		colorSize: scaleSize(frameSize, min(maxColorLongSide/longSide, 1), colorSizeMultiple),
	}
}

func scaleSize(size observation.FrameSize, scale float64, multiple int) image.Point {
	scaleLength := func(length int) int {
		return multiple * max(int(math.Round(float64(length)*scale/float64(multiple))), 1)
	}
	return image.Pt(scaleLength(size.Width), scaleLength(size.Height))
}

// toImageUnits converts a position or an offset in pixels of the gray frame.
func (geometry frameGeometry) toImageUnits(pixel r2.Vec) r2.Vec {
	return geometry.frameSize.FromFractions(pixel.X/float64(geometry.graySize.X), pixel.Y/float64(geometry.graySize.Y))
}

// convertCropPoint returns the stored position of a pixel in a region of the gray frame.
func (geometry frameGeometry) convertCropPoint(pixel r2.Vec, region image.Rectangle) r2.Vec {
	return quantizePoint(geometry.toImageUnits(r2.Vec{X: pixel.X + float64(region.Min.X), Y: pixel.Y + float64(region.Min.Y)}))
}

// quantizeLength rounds to a quarter of a 1080p pixel. Short binary fractions take few bytes in a stored range.
func quantizeLength(length float64) float64 {
	return math.Round(length*8192) / 8192
}

func quantizePoint(point r2.Vec) r2.Vec {
	return r2.Vec{X: quantizeLength(point.X), Y: quantizeLength(point.Y)}
}

func quantizeProbability(probability float64) float64 {
	return math.Round(probability*256) / 256
}
