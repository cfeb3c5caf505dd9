package media_test

import (
	"context"
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/media"
	"rallyline/server/internal/media/mediatest"
)

func TestPlayableVideoIsCopiedUnchanged(t *testing.T) {
	t.Parallel()
	sourcePath := mediatest.WriteClip(t, mediatest.Clip{FrameCount: 30})

	outputPath, _ := mustWritePlayableCopy(t, sourcePath)

	hashPackets := func(path string) string {
		return string(mediatest.RunFFmpeg(t, "-i", path, "-c", "copy", "-f", "streamhash", "-"))
	}
	assert.Equal(t, hashPackets(sourcePath), hashPackets(outputPath))
}

func TestFilesOfDifferentSizesJoinInOrder(t *testing.T) {
	t.Parallel()
	portrait := mediatest.WriteClip(t, mediatest.Clip{Marker: 5, FrameCount: 15, Arguments: []string{"-vf", "transpose"}})
	landscape := mediatest.WriteClip(t, mediatest.Clip{Marker: 2, FrameCount: 30})

	outputPath, _ := mustWritePlayableCopy(t, portrait, landscape)

	expected := []mediatest.MarkerRun{{Marker: 5, FrameCount: 15}, {Marker: 2, FrameCount: 30}}
	assert.Equal(t, expected, mediatest.ReadMarkers(t, outputPath))
	assert.Equal(t, "width=128|height=72", mediatest.ReadEntries(t, outputPath, "stream=width,height"))
}

func TestInvalidFileAmongValidOnesIsLeftOut(t *testing.T) {
	t.Parallel()
	invalidPath := mustWriteFile(t, "notes.mp4", []byte("This is a text file."))

	_, video := mustWritePlayableCopy(t, invalidPath, mediatest.WriteClip(t, mediatest.Clip{FrameCount: 30}))

	assert.Equal(t, media.PlayableVideo{DurationMs: 1000, HasMissingParts: true}, video)
}

func TestOtherContainersBecomePlayable(t *testing.T) {
	t.Parallel()
	for name, arguments := range map[string][]string{
		"Matroska":              {"-f", "matroska"},
		"WebM without duration": {"-c:v", "libvpx", "-c:a", "libopus", "-live", "1", "-f", "webm"},
		"AVI":                   {"-c:v", "mjpeg", "-c:a", "pcm_s16le", "-f", "avi"},
		"MPEG-PS":               {"-c:v", "mpeg2video", "-c:a", "mp2", "-f", "vob"},
	} {
		t.Run(name, func(t *testing.T) {
			outputPath, _ := mustWritePlayableCopy(t, mediatest.WriteClip(t, mediatest.Clip{Marker: 4, FrameCount: 30, Arguments: arguments}))

			assert.Equal(t, []mediatest.MarkerRun{{Marker: 4, FrameCount: 30}}, mediatest.ReadMarkers(t, outputPath))
		})
	}
}

func TestPartListReadsAsOneFile(t *testing.T) {
	t.Parallel()
	var partPaths []string
	for part := range slices.Chunk(mustReadFile(t, mediatest.WriteClip(t, mediatest.Clip{Marker: 3, FrameCount: 30})), 500) {
		partPaths = append(partPaths, mustWriteFile(t, "coach's part|1", part))
	}
	listPath := filepath.Join(t.TempDir(), "video"+media.PartListExtension)
	require.NoError(t, media.WritePartList(listPath, partPaths))

	outputPath, _ := mustWritePlayableCopy(t, listPath)

	assert.Equal(t, []mediatest.MarkerRun{{Marker: 3, FrameCount: 30}}, mediatest.ReadMarkers(t, outputPath))
}

func TestPlaylistSavedAsVideoOpensNoOtherFile(t *testing.T) {
	t.Parallel()
	directory := filepath.Dir(mediatest.WriteClip(t, mediatest.Clip{FrameCount: 30}))
	for name, content := range map[string]string{
		"hls":    "#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\nclip.mp4\n#EXT-X-ENDLIST\n",
		"concat": "ffconcat version 1.0\nfile clip.mp4\n",
	} {
		t.Run(name, func(t *testing.T) {
			path := filepath.Join(directory, name+".mp4")
			require.NoError(t, os.WriteFile(path, []byte(content), 0o600))

			_, err := media.Probe(t.Context(), path)

			assert.ErrorIs(t, err, media.ErrUnreadable)
		})
	}
}

func TestFilesOverThreeHoursInTotalAreRejected(t *testing.T) {
	t.Parallel()
	path := filepath.Join(t.TempDir(), "two-hours.mp4")
	mediatest.RunFFmpeg(t, "-f", "lavfi", "-i", "color=s=16x16:r=1/60:d=7200", path)

	_, _, err := writePlayableCopy(t, path, path)

	assert.ErrorIs(t, err, media.ErrTooLong)
}

func Test8KVideoIsRejected(t *testing.T) {
	t.Parallel()
	_, err := media.Probe(t.Context(), mustWriteVideoOfSize(t, 7680, 4320, 1))

	assert.ErrorIs(t, err, media.ErrResolutionTooBig)
}

func Test4KVideoIsReducedTo1080p(t *testing.T) {
	t.Parallel()
	outputPath, _ := mustWritePlayableCopy(t, mustWriteVideoOfSize(t, 3840, 2160, 2))

	assert.Equal(t, "width=1920|height=1080", mediatest.ReadEntries(t, outputPath, "stream=width,height"))
}

func TestCancellationDoesNotBlameTheFile(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := media.Probe(ctx, mediatest.WriteClip(t, mediatest.Clip{FrameCount: 30}))

	assert.ErrorIs(t, err, context.Canceled)
}

func TestFullDiskDoesNotBlameTheFile(t *testing.T) {
	t.Parallel()
	const fullDevicePath = "/dev/full"
	if _, err := os.Stat(fullDevicePath); err != nil {
		t.Skipf("%s does not exist", fullDevicePath)
	}

	_, err := media.WriteSegment(t.Context(), mediatest.WriteClip(t, mediatest.Clip{FrameCount: 30}), fullDevicePath, nil)

	assert.ErrorContains(t, err, "No space left")
}

func writePlayableCopy(t *testing.T, sourcePaths ...string) (string, media.PlayableVideo, error) {
	outputPath := filepath.Join(t.TempDir(), "playable.mp4")
	video, err := media.WritePlayableCopy(t.Context(), sourcePaths, outputPath, func(float64) {})
	return outputPath, video, err
}

func mustWritePlayableCopy(t *testing.T, sourcePaths ...string) (string, media.PlayableVideo) {
	t.Helper()
	outputPath, video, err := writePlayableCopy(t, sourcePaths...)
	require.NoError(t, err)
	return outputPath, video
}

func mustWriteVideoOfSize(t *testing.T, width, height, frameCount int) string {
	path := filepath.Join(t.TempDir(), "large.mp4")
	mediatest.RunFFmpeg(t, "-f", "lavfi", "-i", fmt.Sprintf("color=s=%dx%d:r=30,trim=end_frame=%d", width, height, frameCount),
		"-preset", "ultrafast", "-threads", "1", path)
	return path
}

func mustWriteFile(t testing.TB, name string, content []byte) string {
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

func mustReadFile(t testing.TB, path string) []byte {
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return content
}
