package perception

import (
	"bytes"
	"image"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"rallyline/server/internal/analysis/network"
	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/media"
)

func newUniformPlane(width, height int, value byte) media.Plane {
	return media.Plane{Pixels: bytes.Repeat([]byte{value}, width*height), Width: width, Height: height}
}

// newRedImage returns a picture of BT.709 red.
func newRedImage() *colorImage {
	return &colorImage{luma: newUniformPlane(8, 8, 63), blueChroma: newUniformPlane(4, 4, 102), redChroma: newUniformPlane(4, 4, 240), height: 1}
}

func newWindow(getLuma func(frameOffset int) byte) []media.Plane {
	frames := make([]media.Plane, network.BallWindowLength)
	for frameOffset := range frames {
		frames[frameOffset] = newUniformPlane(768, 432, getLuma(frameOffset))
	}
	return frames
}

func TestSampleRegionIsBlackOutsideFrame(t *testing.T) {
	pixels := bytes.Repeat([]byte{9}, 6)

	new(rgbSampler).sampleRegion(pixels, 2, newRedImage(), observation.Box{Left: -1, Right: 1, Bottom: 1})

	require.InDeltaSlice(t, []byte{0, 0, 0, 255, 0, 0}, pixels, 1)
}

func TestSamplerDoesNotAllocateAfterFirstFrame(t *testing.T) {
	sampler, picture, pixels := &rgbSampler{}, newRedImage(), make([]byte, 8*8*3)

	require.Zero(t, testing.AllocsPerRun(1, func() {
		sampler.sampleRegion(pixels, 8, picture, observation.Box{Right: 1, Bottom: 1})
		convertRegion(pixels, picture, picture.luma.GetBounds())
	}))
}

func TestWriteMedianEqualsMiddleOfSortedSamples(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		values := rapid.SliceOfN(rapid.Byte(), medianSampleCount, medianSampleCount).Draw(t, "values")
		actual := make([]byte, 1)

		writeMedian(actual, slices.Collect(slices.Chunk(values, 1)))

		require.Equal(t, getMedian(values), actual[0])
	})
}

func TestActiveRegionSurroundsBrighterOrDarkerSpot(t *testing.T) {
	for _, luma := range []byte{0, 100, 140, 255} {
		frames := newWindow(func(int) byte { return 120 })
		frames[4].GetRow(200)[300] = luma

		require.Equal(t, image.Rect(256, 160, 352, 256), findActiveRegion(frames))
	}
}

func TestActiveRegionIgnoresNoise(t *testing.T) {
	require.True(t, findActiveRegion(newWindow(func(frameOffset int) byte { return byte(120 + frameOffset%2*8) })).Empty())
}

func TestActiveRegionIgnoresSingleChangeAtKeyframe(t *testing.T) {
	require.True(t, findActiveRegion(newWindow(func(frameOffset int) byte { return byte(120 + frameOffset/5*30) })).Empty())
}

func BenchmarkFindActiveRegion(b *testing.B) {
	frames := newWindow(func(int) byte { return 120 })
	for b.Loop() {
		findActiveRegion(frames)
	}
}
