package media_test

import (
	"fmt"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/media"
	"rallyline/server/internal/media/mediatest"
)

const partDurationMs = 7000

// mustWriteNumberedFrames writes 16 seconds in which each frame has the marker after the previous frame's.
func mustWriteNumberedFrames(t *testing.T, name, frameRate string, arguments ...string) string {
	path := filepath.Join(t.TempDir(), name)
	mediatest.RunFFmpeg(t, slices.Concat([]string{
		"-f", "lavfi", "-i", "color=s=16x16:d=16:r=" + frameRate + ",geq=lum='20+10*mod(N,20)':cb=128:cr=128,scale=128:72,setsar=1",
		"-f", "lavfi", "-i", "aevalsrc='sin(2000*PI*t)*between(t,15,15.1)/8':s=8000:d=16",
	}, arguments, []string{path})...)
	return path
}

func mustTranscodeInParts(t *testing.T, sourcePaths ...string) (outputPath string, plannedDurationMs int) {
	upload, err := media.OpenUpload(t.Context(), sourcePaths)
	require.NoError(t, err)
	for sourcePath, file := range upload.PlanTranscoding() {
		directory := t.TempDir()
		var partPaths []string
		for part := file; part.StartMs < file.EndMs; part.StartMs = part.EndMs {
			part.EndMs = min(part.StartMs+partDurationMs, file.EndMs)
			partPaths = append(partPaths, filepath.Join(directory, fmt.Sprint(part.StartMs)))
			require.NoError(t, media.TranscodePart(t.Context(), sourcePath, part, partPaths[len(partPaths)-1]))
		}
		picturePath := filepath.Join(directory, "picture"+media.PartListExtension)
		require.NoError(t, media.WritePartList(picturePath, partPaths))
		upload.SetTranscodedPicture(sourcePath, picturePath)
		plannedDurationMs += file.EndMs
	}
	outputPath = filepath.Join(t.TempDir(), "playable.mp4")
	_, err = upload.WritePlayableCopy(t.Context(), outputPath, func(float64) {})
	require.NoError(t, err)
	return outputPath, plannedDurationMs
}

func assertPartsMatchOnePass(t *testing.T, sourcePaths ...string) {
	t.Helper()
	expectedPath, expected := mustWritePlayableCopy(t, sourcePaths...)

	actualPath, plannedDurationMs := mustTranscodeInParts(t, sourcePaths...)

	assert.Equal(t, expected.DurationMs, plannedDurationMs)
	assert.Equal(t, mediatest.ReadMarkers(t, expectedPath), mediatest.ReadMarkers(t, actualPath))
	assert.InDeltaSlice(t, mediatest.ReadFrameTimesMs(t, expectedPath), mediatest.ReadFrameTimesMs(t, actualPath), 0.1)
	assert.Equal(t, mediatest.ReadToneTimesMs(t, expectedPath), mediatest.ReadToneTimesMs(t, actualPath))
	assertPlayableFormat(t, actualPath)
}

var openGOPArguments = []string{"-c:v", "libx265", "-preset", "ultrafast", "-x265-params", "keyint=53:open-gop=1:log-level=none"}

func TestPartsOfOpenGOPVideoMatchOnePass(t *testing.T) {
	t.Parallel()
	assertPartsMatchOnePass(t, mustWriteNumberedFrames(t, "phone.mov", "30000/1001", openGOPArguments...))
}

func TestPartsOfUnindexedVideoMatchOnePass(t *testing.T) {
	t.Parallel()
	assertPartsMatchOnePass(t, mustWriteNumberedFrames(t, "camcorder.ts", "50", "-c:v", "mpeg2video", "-q:v", "1", "-g", "250"))
}

func TestPartsOfSeveralFilesMatchOnePass(t *testing.T) {
	t.Parallel()
	assertPartsMatchOnePass(t,
		mustWriteNumberedFrames(t, "first.mov", "30", "-c:v", "mpeg4", "-q:v", "1"),
		mustWriteNumberedFrames(t, "silent.mov", "30", "-c:v", "mpeg4", "-q:v", "1", "-an"))
}

func TestPlayableVideoHasNothingToTranscode(t *testing.T) {
	t.Parallel()
	upload, err := media.OpenUpload(t.Context(), []string{mediatest.WriteClip(t, mediatest.Clip{FrameCount: 30})})

	require.NoError(t, err)
	assert.Empty(t, upload.PlanTranscoding())
}

func TestPartWithMissingFramesIsUnreadable(t *testing.T) {
	t.Parallel()
	part := media.Part{EndMs: 5000, Width: 128, Height: 72, FrameRate: "30/1"}

	err := media.TranscodePart(t.Context(), mediatest.WriteClip(t, mediatest.Clip{FrameCount: 30}), part, filepath.Join(t.TempDir(), "part"))

	assert.ErrorIs(t, err, media.ErrUnreadable)
}
