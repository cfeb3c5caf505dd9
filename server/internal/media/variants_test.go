package media_test

import (
	"bytes"
	"image/jpeg"
	"math"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/media"
	"rallyline/server/internal/media/mediatest"
)

const (
	variantDurationMs = 3000
	// minimumPSNR, in dB, is missed by a shift of one frame, a wrong range and HDR that was not tone-mapped.
	minimumPSNR = 32.0
)

// TestVariants shares one set of generated files among its subtests, because writing them takes several seconds.
func TestVariants(t *testing.T) {
	t.Parallel()
	directory := mustWriteVariants(t)
	getPath := func(name string) string { return filepath.Join(directory, name) }
	baseline := decodePixels(t, getPath("baseline.mp4"))

	for _, name := range listAcceptedVariants(t, directory) {
		t.Run(name+" plays like the baseline", func(t *testing.T) {
			t.Parallel()
			outputPath, video := mustWritePlayableCopy(t, getPath(name))

			assert.InDelta(t, variantDurationMs, video.DurationMs, 34)
			assert.False(t, video.IsTruncated)
			expected, actual := baseline, decodePixels(t, outputPath)
			if name == "variable-frame-rate.mp4" {
				// Its first half lacks every other frame.
				expected, actual = expected[len(baseline)/2:], actual[len(baseline)/2:]
			}
			assert.Greater(t, computePSNR(t, expected, actual), minimumPSNR)
			assertPlayableFormat(t, outputPath)
			if name != "no-audio.mp4" {
				tones := mediatest.ReadToneTimesMs(t, outputPath)
				assert.InDelta(t, 2000, tones[len(tones)-1], 10)
			}
		})
	}

	for name, expected := range map[string]error{
		"truncated-no-moov.mp4": media.ErrUnfinished,
		"audio-only.mp4":        media.ErrNoPicture,
		"empty.mp4":             media.ErrEmpty,
		"text.mp4":              media.ErrUnreadable,
	} {
		t.Run(name+" is rejected with its cause", func(t *testing.T) {
			_, _, err := writePlayableCopy(t, getPath(name))
			assert.ErrorIs(t, err, expected)
		})
	}

	t.Run("a truncated file keeps its readable part", func(t *testing.T) {
		outputPath, video := mustWritePlayableCopy(t, getPath("truncated-faststart.mp4"))

		assert.True(t, video.IsTruncated)
		decodedMs := variantDurationMs * len(decodePixels(t, outputPath)) / len(baseline)
		assert.Greater(t, decodedMs, 1000)
		assert.InDelta(t, decodedMs, video.DurationMs, 100)
	})

	for description, names := range map[string][]string{
		"different formats": {"hevc-hlg.mov", "rotation-90.mov", "edit-list.mov", "interlaced.mts", "no-audio.mp4"},
		"one rotation":      {"rotation-90.mov", "rotation-90.mov"},
	} {
		t.Run("picked files of "+description+" join upright", func(t *testing.T) {
			t.Parallel()
			var paths []string
			for _, name := range names {
				paths = append(paths, getPath(name))
			}
			outputPath, _ := mustWritePlayableCopy(t, paths...)

			expected := bytes.Repeat(baseline, len(names))
			assert.Greater(t, computePSNR(t, expected, decodeStoredFrames(t, outputPath)), minimumPSNR)
			assertPlayableFormat(t, outputPath)
		})
	}

	t.Run("a recording resumed with the phone turned over stays upright", func(t *testing.T) {
		t.Parallel()
		outputPath, _ := mustRecord(t, getPath("rotation-180.mov"), getPath("baseline.mp4"))

		assert.Greater(t, computePSNR(t, bytes.Repeat(baseline, 2), decodeStoredFrames(t, outputPath)), minimumPSNR)
	})

	t.Run("a segment reports the clockwise rotation", func(t *testing.T) {
		_, segments := mustRecord(t, getPath("rotation-90.mov"))

		assert.Equal(t, 270, segments[0].Rotation)
	})

	t.Run("a thumbnail is upright", func(t *testing.T) {
		path := filepath.Join(t.TempDir(), "thumbnail.jpg")
		require.NoError(t, media.WriteThumbnail(t.Context(), getPath("rotation-90.mov"), path, 1500))

		config, err := jpeg.DecodeConfig(bytes.NewReader(mustReadFile(t, path)))
		require.NoError(t, err)
		assert.Equal(t, []int{960, 540}, []int{config.Width, config.Height})
	})
}

func mustWriteVariants(t *testing.T) (directory string) {
	skipWithoutZscale(t)
	inputPath := filepath.Join(t.TempDir(), "input.mp4")
	mediatest.RunFFmpeg(t, "-f", "lavfi", "-i",
		"testsrc2=s=256x144:r=30:d=3,scroll=h=0.03,eq=contrast=0.7:saturation=0.5,gblur=sigma=3", inputPath)
	directory = t.TempDir()
	output, err := exec.CommandContext(t.Context(), "bash", "testdata/make-video-variants", inputPath, directory).CombinedOutput()
	require.NoError(t, err, string(output))
	return directory
}

func listAcceptedVariants(t *testing.T, directory string) []string {
	var names []string
	for line := range strings.Lines(string(mustReadFile(t, filepath.Join(directory, "variants.tsv")))) {
		if fields := strings.Split(line, "\t"); fields[1] == "accept" {
			names = append(names, fields[0])
		}
	}
	require.Len(t, names, 21)
	return names
}

func assertPlayableFormat(t *testing.T, path string) {
	t.Helper()
	entries := mediatest.ReadEntries(t, path, "stream=codec_name,pix_fmt,field_order,start_time:format_tags=location")
	assert.Regexp(t,
		`^codec_name=h264\|pix_fmt=yuv420p\|field_order=progressive\|start_time=0.000.*(\n+codec_name=aac\|start_time=0.000\d+)?$`,
		entries)
	content := mustReadFile(t, path)
	assert.Less(t, bytes.Index(content, []byte("moov")), bytes.Index(content, []byte("mdat")), "moov must precede mdat")
}

// decodePixels returns what a player displays every 1/30 s.
func decodePixels(t *testing.T, path string) []byte {
	return mediatest.RunFFmpeg(t, "-i", path, "-vf", "fps=30,scale=64:36", "-pix_fmt", "rgb24", "-f", "rawvideo", "-")
}

func decodeStoredFrames(t *testing.T, path string) []byte {
	return mediatest.RunFFmpeg(t, "-i", path, "-s", "64x36", "-fps_mode", "passthrough", "-pix_fmt", "rgb24", "-f", "rawvideo", "-")
}

func computePSNR(t *testing.T, expected, actual []byte) float64 {
	t.Helper()
	require.Equal(t, len(expected), len(actual), "decoded byte count")
	var squaredError float64
	for index := range expected {
		difference := float64(expected[index]) - float64(actual[index])
		squaredError += difference * difference
	}
	return 10 * math.Log10(255*255*float64(len(expected))/squaredError)
}
