package media_test

import (
	"errors"
	"image"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"rallyline/server/internal/media"
	"rallyline/server/internal/media/mediatest"
)

// probeCountingVideo returns a video of 3 s with B-frames, in which the luma of each frame is 20 plus its index.
func probeCountingVideo(t *testing.T, frameRate string) media.Info {
	t.Helper()
	path := filepath.Join(t.TempDir(), "counting.mp4")
	mediatest.RunFFmpeg(t, "-filter_complex", "color=s=64x32:d=3:r="+frameRate+",geq=lum=20+N:cb=128", "-g", "17", "-qp", "1", path)
	info, err := media.Probe(t.Context(), path)
	require.NoError(t, err)
	return info
}

func newFrameOptions(startIndex, endIndex int) media.FrameOptions {
	return media.FrameOptions{
		FrameRate: 30, StartIndex: startIndex, EndIndex: endIndex, GraySize: image.Pt(32, 16), ColorSize: image.Pt(64, 32), ColorInterval: 3,
	}
}

// mustReadLumas returns, for each frame, the luma of its gray copy and of the latest color copy.
func mustReadLumas(t *testing.T, info media.Info, options media.FrameOptions) (grayLumas, colorLumas []byte) {
	t.Helper()
	gray, color := media.NewPlane(options.GraySize), media.NewColorFrame(options.ColorSize)
	require.NoError(t, media.ReadFrames(t.Context(), info, options, func(reader *media.FrameReader) error {
		for reader.ReadFrame(gray.Pixels, color) {
			grayLumas, colorLumas = append(grayLumas, gray.Pixels[0]), append(colorLumas, color.Luma.Pixels[0])
		}
		return nil
	}))
	return grayLumas, colorLumas
}

func TestReadFramesPairsColorCopyWithItsGrayFrame(t *testing.T) {
	grayLumas, colorLumas := mustReadLumas(t, probeCountingVideo(t, "30"), newFrameOptions(0, 7))

	require.Equal(t, []byte{20, 21, 22, 23, 24, 25, 26}, grayLumas)
	require.Equal(t, []byte{20, 20, 20, 23, 23, 23, 26}, colorLumas)
}

func TestReadFramesPicksSameFramesAfterSeek(t *testing.T) {
	for _, frameRate := range []string{"24", "30000/1001", "60"} {
		t.Run(frameRate, func(t *testing.T) {
			info := probeCountingVideo(t, frameRate)

			expected, _ := mustReadLumas(t, info, newFrameOptions(0, 90))
			actual, _ := mustReadLumas(t, info, newFrameOptions(60, 90))

			require.Equal(t, expected[60:], actual)
		})
	}
}

func TestReadFramesReturnsErrorOfCallback(t *testing.T) {
	expected := errors.New("inference failed")

	actual := media.ReadFrames(t.Context(), probeCountingVideo(t, "30"), newFrameOptions(0, 90), func(*media.FrameReader) error { return expected })

	require.ErrorIs(t, actual, expected)
}
