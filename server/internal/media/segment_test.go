package media_test

import (
	"errors"
	"fmt"
	"math"
	"math/rand/v2"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/media"
	"rallyline/server/internal/media/mediatest"
)

func TestSegmentsJoinWithEveryFrameOnce(t *testing.T) {
	t.Parallel()
	outputPath, _ := mustRecord(t,
		mediatest.WriteClip(t, mediatest.Clip{Marker: 1, FrameCount: 31}),
		mediatest.WriteClip(t, mediatest.Clip{Marker: 2, FrameCount: 29, Arguments: []string{"-an"}}),
		mediatest.WriteClip(t, mediatest.Clip{Marker: 3, FrameCount: 8}))

	expected := []mediatest.MarkerRun{{Marker: 1, FrameCount: 31}, {Marker: 2, FrameCount: 29}, {Marker: 3, FrameCount: 8}}
	assert.Equal(t, expected, mediatest.ReadMarkers(t, outputPath))
}

func TestResumeAtAnotherResolutionKeepsTheFirstSize(t *testing.T) {
	t.Parallel()
	outputPath, segments := mustRecord(t,
		mediatest.WriteClip(t, mediatest.Clip{Marker: 1, FrameCount: 30}),
		mediatest.WriteClip(t, mediatest.Clip{Marker: 2, FrameCount: 30, Arguments: []string{"-s", "256x144"}}))

	assert.Equal(t, media.Geometry{Width: 128, Height: 72}, segments[1].Geometry)
	expected := []mediatest.MarkerRun{{Marker: 1, FrameCount: 30}, {Marker: 2, FrameCount: 30}}
	assert.Equal(t, expected, mediatest.ReadMarkers(t, outputPath))
}

func TestDamagedFileNeverStopsARecording(t *testing.T) {
	t.Parallel()
	random := rand.New(rand.NewPCG(1, 2))
	intactPath := mediatest.WriteClip(t, mediatest.Clip{Marker: 1, FrameCount: 30})
	directory := t.TempDir()
	paths := []string{filepath.Join(directory, "intact.ts"), filepath.Join(directory, "damaged.ts")}
	intact, err := media.WriteSegment(t.Context(), intactPath, paths[0], nil)
	require.NoError(t, err)

	for _, layout := range []string{"+faststart", "+frag_keyframe+empty_moov"} {
		original := mustReadFile(t, mediatest.WriteClip(t, mediatest.Clip{Marker: 2, FrameCount: 60, Arguments: []string{"-movflags", layout}}))
		for range 5 {
			content := slices.Clone(original[:len(original)/2+random.IntN(len(original)/2)])
			for range random.IntN(20) {
				content[random.IntN(len(content))] = byte(random.Uint32())
			}

			damaged, err := media.WriteSegment(t.Context(), mustWriteFile(t, "chunk", content), paths[1], &intact)

			if _, isInvalid := errors.AsType[*media.InvalidVideoError](err); !isInvalid && assert.NoError(t, err) {
				_, err := media.JoinSegments(t.Context(), []media.Segment{intact, damaged}, paths, filepath.Join(directory, "final.mp4"))
				assert.NoError(t, err)
			}
		}
	}
}

func TestCameraFileWithATimestampJumpIsRejected(t *testing.T) {
	t.Parallel()
	path := mediatest.WriteClip(t, mediatest.Clip{FrameCount: 30, Arguments: []string{"-vf", "setpts=PTS+gt(N\\,20)*600/TB", "-fps_mode", "vfr"}})

	_, err := media.WriteSegment(t.Context(), path, filepath.Join(t.TempDir(), "segment.ts"), nil)

	assert.ErrorIs(t, err, media.ErrUnreadable)
}

func TestAudioOfUnequalLengthDoesNotDrift(t *testing.T) {
	t.Parallel()
	assert.Less(t, measureDriftMs(t, 8, mediatest.FrameRate), 5.0)
}

func BenchmarkAudioDriftOver360Chunks(b *testing.B) {
	for b.Loop() {
		b.ReportMetric(measureDriftMs(b, 360, 10*mediatest.FrameRate), "max-drift-ms")
	}
}

// measureDriftMs records fileCount files of about frameCount frames each, and returns the largest distance between
// a file's sound and its picture in the final video.
func measureDriftMs(t testing.TB, fileCount, frameCount int) float64 {
	var clips []mediatest.Clip
	var clipPaths []string
	for index, excessMs := range []int{80, -60, 45, 70} {
		clips = append(clips, mediatest.Clip{Marker: index, FrameCount: frameCount + index, AudioExcessMs: excessMs})
		clipPaths = append(clipPaths, mediatest.WriteClip(t, clips[index]))
	}
	paths := make([]string, fileCount)
	for index := range paths {
		paths[index] = clipPaths[index%len(clips)]
	}
	outputPath, segments := mustRecord(t, paths...)

	toneTimes, frameTimes := mediatest.ReadToneTimesMs(t, outputPath), mediatest.ReadFrameTimesMs(t, outputPath)
	require.Len(t, toneTimes, fileCount)
	var driftMs float64
	firstFrame := 0
	for index, segment := range segments {
		require.InDelta(t, segment.StartMs, frameTimes[firstFrame], 1, "start of file %d", index)
		driftMs = max(driftMs, math.Abs(toneTimes[index]-mediatest.ToneStartMs-frameTimes[firstFrame]))
		firstFrame += clips[index%len(clips)].FrameCount
	}
	return driftMs
}

// mustRecord packages and joins camera files.
func mustRecord(t testing.TB, sourcePaths ...string) (outputPath string, segments []media.Segment) {
	t.Helper()
	directory := t.TempDir()
	var segmentPaths []string
	var previous *media.Segment
	for index, sourcePath := range sourcePaths {
		segmentPaths = append(segmentPaths, filepath.Join(directory, fmt.Sprintf("%d.ts", index)))
		segment, err := media.WriteSegment(t.Context(), sourcePath, segmentPaths[index], previous)
		require.NoError(t, err)
		segments, previous = append(segments, segment), &segment
	}
	outputPath = filepath.Join(directory, "final.mp4")
	video, err := media.JoinSegments(t.Context(), segments, segmentPaths, outputPath)
	require.NoError(t, err)
	require.False(t, video.IsTruncated)
	return outputPath, segments
}
