// Package mediatest writes small videos for tests and reads back what a player would show.
package mediatest

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"math"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

const (
	// FrameRate is the frame rate of a clip.
	FrameRate = 30
	// ToneStartMs is when a clip's only sound starts.
	ToneStartMs = 200

	markerLumaStep = 10
	minimumLuma    = 20
)

// Clip describes a 128×72 H.264 and AAC file, like one that a phone's camera writes.
type Clip struct {
	// Marker, from 0 to 19, is the brightness of every frame. ReadMarkers recovers it.
	Marker     int
	FrameCount int
	// AudioExcessMs is how much longer the audio is than the video. It may be negative.
	AudioExcessMs int
	// Arguments are further ffmpeg output options.
	Arguments []string
}

// WriteClip writes clip to a temporary directory and returns its path.
func WriteClip(t testing.TB, clip Clip) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "clip.mp4")
	video := fmt.Sprintf("color=s=128x72:r=%d,trim=end_frame=%d,lutyuv=y=%d",
		FrameRate, clip.FrameCount, minimumLuma+markerLumaStep*clip.Marker)
	audio := fmt.Sprintf("aevalsrc='sin(2000*PI*t)*between(1000*t-%d,0,100)/8':s=48000:d=%dms",
		ToneStartMs, clip.FrameCount*1000/FrameRate+clip.AudioExcessMs)
	RunFFmpeg(t, slices.Concat(
		[]string{"-f", "lavfi", "-i", video, "-f", "lavfi", "-i", audio, "-c:v", "libx264", "-preset", "veryfast"},
		clip.Arguments, []string{path})...)
	return path
}

// RunFFmpeg runs ffmpeg and returns its standard output.
func RunFFmpeg(t testing.TB, arguments ...string) []byte {
	t.Helper()
	return runProgram(t, "ffmpeg", append([]string{"-v", "error", "-nostdin", "-y"}, arguments...))
}

// ReadEntries returns ffprobe's values for entries such as "stream=codec_name", one line for each section.
func ReadEntries(t testing.TB, path, entries string) string {
	t.Helper()
	output := runProgram(t, "ffprobe", []string{"-v", "error", "-show_entries", entries, "-of", "compact=p=0", path})
	return strings.TrimSpace(string(output))
}

func runProgram(t testing.TB, program string, arguments []string) []byte {
	t.Helper()
	var stderr bytes.Buffer
	command := exec.CommandContext(t.Context(), program, arguments...)
	command.Stderr = &stderr
	output, err := command.Output()
	require.NoError(t, err, stderr.String())
	return output
}

// MarkerRun is a sequence of frames with one marker.
type MarkerRun struct{ Marker, FrameCount int }

// ReadMarkers decodes every frame of the video at a path or URL and returns the clips that it shows, in order.
func ReadMarkers(t testing.TB, location string) []MarkerRun {
	t.Helper()
	lumas := RunFFmpeg(t, "-i", location, "-vf", "extractplanes=y,crop=1:1", "-fps_mode", "passthrough", "-f", "rawvideo", "-")
	var runs []MarkerRun
	for _, luma := range lumas {
		marker := int(math.Round((float64(luma) - minimumLuma) / markerLumaStep))
		if len(runs) == 0 || runs[len(runs)-1].Marker != marker {
			runs = append(runs, MarkerRun{Marker: marker})
		}
		runs[len(runs)-1].FrameCount++
	}
	return runs
}

// ReadToneTimesMs returns the start of every tone. It counts decoded samples, as a player's audio clock does.
func ReadToneTimesMs(t testing.TB, path string) []float64 {
	t.Helper()
	const samplesPerMs, amplitudeThreshold, minimumSilenceMs = 8, 1000, 100
	samples := RunFFmpeg(t, "-i", path, "-vn", "-ac", "1", "-ar", "8000", "-f", "s16le", "-")
	var times []float64
	lastSoundMs := math.Inf(-1)
	for index := range len(samples) / 2 {
		if int16(binary.LittleEndian.Uint16(samples[2*index:])) < amplitudeThreshold {
			continue
		}
		timeMs := float64(index) / samplesPerMs
		if timeMs-lastSoundMs > minimumSilenceMs {
			times = append(times, timeMs)
		}
		lastSoundMs = timeMs
	}
	return times
}

// ReadFrameTimesMs returns the presentation time of every frame, in order.
func ReadFrameTimesMs(t testing.TB, path string) []float64 {
	t.Helper()
	var times []float64
	for line := range strings.Lines(ReadEntries(t, path, "packet=codec_type,pts_time")) {
		var seconds float64
		if _, err := fmt.Sscanf(line, "codec_type=video|pts_time=%f", &seconds); err == nil {
			times = append(times, seconds*1000)
		}
	}
	slices.Sort(times)
	return times
}
