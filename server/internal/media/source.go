package media

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"math"
	"runtime"
	"slices"
	"strconv"
	"strings"
)

// Every phone and browser decodes H.264 up to this size and frame rate.
const (
	maxPlayableLongSide  = 1920
	maxPlayableShortSide = 1088
	maxPlayableFrameRate = 61
)

// durationToleranceMs is how far two measures of an intact video's duration may differ.
const durationToleranceMs = 1000

var (
	// threadCount is capped because every thread holds frames, which on many cores would exceed the memory limit.
	threadCount  = min(8, runtime.GOMAXPROCS(0)+1)
	aacArguments = []string{"-c:a", "aac", "-aac_coder", "fast", "-ac", "2", "-b:a", "128k"}
	// noMetadataArguments drops every tag, the GPS position among them.
	noMetadataArguments = []string{"-map_metadata", "-1", "-map_chapters", "-1"}
)

// alignAudioFilter pads or trims the audio so that it starts at time zero and follows its timestamps.
const alignAudioFilter = "aresample=48000:async=1:first_pts=0"

func buildH264Arguments(threadCount int) []string {
	return []string{
		"-c:v", "libx264", "-preset", "superfast", "-crf", "20", "-maxrate", "8M", "-bufsize", "16M", "-g", "60",
		// mbtree, which the preset omits, gives a fixed camera about the file size of veryfast. Each frame that the
		// encoder holds back takes about 7 MB.
		"-mbtree", "1", "-rc-lookahead", "4", "-bf", "1", "-weightp", "0",
		"-color_primaries", "bt709", "-color_trc", "bt709", "-colorspace", "bt709", "-color_range", "tv",
		"-threads", strconv.Itoa(threadCount), "-filter_threads", strconv.Itoa(threadCount),
	}
}

// Geometry is the shape of a playable video.
type Geometry struct {
	// Width and Height are the display size.
	Width, Height int
	// Rotation is the clockwise angle by which a player turns the stored frames: 0, 90, 180 or 270.
	Rotation int
}

// source is a video file that has been read to its end.
type source struct {
	Info
	packetSummary
	// transcodedPicturePath, if not empty, is a video that replaces the file's own picture.
	transcodedPicturePath string
}

func openSource(ctx context.Context, path string) (source, error) {
	info, err := Probe(ctx, path)
	if err != nil {
		return source{}, err
	}
	packets, err := scanPackets(ctx, info)
	return source{Info: info, packetSummary: packets}, err
}

func (s source) isTruncated() bool {
	return isCutShort(convertToMs(s.duration), s.DurationMs)
}

func isCutShort(actualMs, expectedMs int) bool { return expectedMs-actualMs > durationToleranceMs }

// isPlayable reports whether every phone and browser decodes the video stream.
func (s source) isPlayable() bool {
	video := s.video
	return video.CodecName == "h264" &&
		slices.Contains([]string{"Constrained Baseline", "Baseline", "Main", "High"}, video.Profile) &&
		(video.PixelFormat == "yuv420p" || s.isFullRange()) &&
		!video.isInterlaced() && !video.isHDR() && video.getPixelAspectRatio() == 1 &&
		max(video.Width, video.Height) <= maxPlayableLongSide &&
		min(video.Width, video.Height) <= maxPlayableShortSide &&
		float64(s.frameCount)/s.duration <= maxPlayableFrameRate &&
		s.hasPresentationTimes
}

func (s source) isFullRange() bool { return s.video.PixelFormat == "yuvj420p" }

func (s source) getGeometry() Geometry {
	return Geometry{Width: s.Width, Height: s.Height, Rotation: s.video.getRotation()}
}

// getTranscodedGeometry returns the upright display size, reduced to 1080p.
func (s source) getTranscodedGeometry() Geometry {
	scale := min(1, 1920/float64(max(s.Width, s.Height)), 1080/float64(min(s.Width, s.Height)))
	return Geometry{Width: scaleToEven(s.Width, scale), Height: scaleToEven(s.Height, scale)}
}

func scaleToEven(length int, scale float64) int {
	return max(2, 2*int(math.Round(float64(length)*scale/2)))
}

// getTranscodedFrameRate returns the standard rate that divides the source's, so that motion stays even.
func (s source) getTranscodedFrameRate() string {
	sourceRate := parseRatio(s.video.FrameRate, "/")
	for _, rate := range []string{"30/1", "30000/1001", "25/1", "24/1", "24000/1001"} {
		multiple := sourceRate / parseRatio(rate, "/")
		if math.Abs(multiple-math.Round(multiple)) < 1e-4 {
			return rate
		}
	}
	return "30/1"
}

// buildTranscodeFilter returns the filter chain that converts the video to geometry, with black bars if its aspect
// ratio differs.
func (info Info) buildTranscodeFilter(geometry Geometry, frameRate string) string {
	scale := min(float64(geometry.Width)/float64(info.Width), float64(geometry.Height)/float64(info.Height))
	return buildPictureFilter(info, scaleToEven(info.Width, scale), scaleToEven(info.Height, scale), frameRate) +
		fmt.Sprintf(",pad=%d:%d:-1:-1", geometry.Width, geometry.Height) +
		strings.Repeat(",transpose=cclock", geometry.Rotation/90)
}

func (s source) buildTranscodeArguments(geometry Geometry, frameRate string) []string {
	return append([]string{"-vf", s.buildTranscodeFilter(geometry, frameRate)}, buildH264Arguments(threadCount)...)
}

// buildPictureArguments maps the source's picture to the output. It follows the inputCount other inputs of a command.
func (s source) buildPictureArguments(inputCount int) []string {
	if s.transcodedPicturePath == "" {
		return buildMapArguments(&s.video)
	}
	return append(buildInputArguments(s.transcodedPicturePath), "-map", strconv.Itoa(inputCount)+":v")
}

// convert runs ffmpeg on the source, with the first frame at time zero. buildArguments returns what follows the
// input. A file whose audio is undecodable is converted again without it, to keep the picture.
func (s source) convert(
	ctx context.Context, buildArguments func(audio *stream) []string, reportProgress func(fraction float64),
) error {
	run := func(audio *stream) error {
		return classifyError(newFFmpegCommand(ctx, slices.Concat(
			[]string{"-progress", "pipe:1", "-fflags", "+discardcorrupt", "-itsoffset", formatSeconds(-s.videoDelay)},
			buildInputArguments(s.path),
			buildArguments(audio),
		)...).ReadOutput(func(stdout io.Reader) error { return readProgress(stdout, s.duration, reportProgress) }))
	}
	err := run(s.audio)
	if errors.Is(err, ErrUnreadable) && s.audio != nil {
		return run(nil)
	}
	return err
}

// readProgress follows the output of ffmpeg's -progress option.
func readProgress(output io.Reader, duration float64, reportProgress func(fraction float64)) error {
	lines := bufio.NewScanner(output)
	for lines.Scan() {
		if text, ok := strings.CutPrefix(lines.Text(), "out_time_us="); ok {
			if microseconds, ok := parseFiniteNumber(text); ok {
				reportProgress(min(1, max(0, microseconds/1e6/duration)))
			}
		}
	}
	return lines.Err()
}

func buildMapArguments(selected *stream) []string {
	return []string{"-map", "0:" + strconv.Itoa(selected.Index)}
}
