package media

import (
	"context"
	"fmt"
	"math"
	"os"
	"slices"
	"strconv"
	"strings"
)

const (
	aacFrameSampleCount = 1024
	aacFrameDuration    = aacFrameSampleCount / 48000.0
	// timestampOrigin, in seconds, keeps the decoding timestamps of the first frames positive.
	timestampOrigin = 10
	// transcodedParameterSets stands for the parameter sets that our encoder writes for one geometry.
	transcodedParameterSets = "transcoded"
)

var copyVideoArguments = []string{"-c:v", "copy"}

// Segment describes an MPEG-TS file that holds one source file. Consecutive segments play as one HLS stream, and
// their concatenation is the final video. Each lasts a whole number of AAC frames, so audio cannot drift.
type Segment struct {
	Geometry
	// StartMs and EndMs are in video time.
	StartMs, EndMs int
	IsTruncated    bool
	// ParameterSetHash is equal for segments that one H.264 decoder configuration can play.
	ParameterSetHash string
}

// WriteSegment packages a camera file as the segment that follows previous, which is nil for the first one.
// It copies the video stream unless it is not playable or differs in geometry from previous.
func WriteSegment(ctx context.Context, sourcePath, outputPath string, previous *Segment) (Segment, error) {
	source, err := openSource(ctx, sourcePath)
	if err != nil {
		return Segment{}, err
	}
	segment := Segment{IsTruncated: source.isTruncated(), ParameterSetHash: source.video.ExtradataHash}
	switch {
	case previous != nil:
		segment.Geometry, segment.StartMs = previous.Geometry, previous.EndMs
	case source.isPlayable():
		segment.Geometry = source.getGeometry()
	default:
		segment.Geometry = source.getTranscodedGeometry()
	}

	videoArguments := copyVideoArguments
	if !source.canCopyToSegment(segment.Geometry) {
		videoArguments = source.buildTranscodeArguments(segment.Geometry, "30")
		segment.ParameterSetHash = transcodedParameterSets
	}
	segment.EndMs, err = source.writeSegment(ctx, outputPath, segment.StartMs, videoArguments, func(float64) {})
	return segment, err
}

func (s source) canCopyToSegment(geometry Geometry) bool {
	return s.isPlayable() && !s.hasHiddenFrames && s.getGeometry() == geometry
}

func (s source) writeSegment(
	ctx context.Context, outputPath string, startMs int, videoArguments []string, reportProgress func(float64),
) (endMs int, err error) {
	// Rounding to the AAC frame recovers the exact time from startMs, so millisecond errors do not add up.
	startFrame := math.Round(float64(startMs) / 1000 / aacFrameDuration)
	frameCount := max(2, math.Round(s.duration/aacFrameDuration))
	// The encoder's priming frame takes the place of the first frame.
	audioFilter := fmt.Sprintf("%s,apad,atrim=start_sample=%d:end_sample=%d",
		alignAudioFilter, aacFrameSampleCount, int(frameCount)*aacFrameSampleCount)

	err = s.convert(ctx, func(audio *stream) []string {
		streams := slices.Concat(
			[]string{"-f", "lavfi", "-i", "anullsrc=r=48000"}, buildMapArguments(&s.video), []string{"-map", "1:a"})
		if audio != nil {
			streams = slices.Concat(buildMapArguments(&s.video), buildMapArguments(audio))
		}
		return slices.Concat(streams, videoArguments, []string{"-af", audioFilter}, aacArguments, noMetadataArguments,
			[]string{
				"-output_ts_offset", formatSeconds(timestampOrigin + startFrame*aacFrameDuration),
				"-muxdelay", "0", "-mpegts_flags", "+initial_discontinuity", "-f", "mpegts", "file:" + outputPath,
			})
	}, reportProgress)
	return convertToMs((startFrame + frameCount) * aacFrameDuration), err
}

// JoinSegments writes consecutive segments, stored at paths, as one MP4 on the same timeline.
func JoinSegments(ctx context.Context, segments []Segment, paths []string, outputPath string) error {
	first := segments[0]
	if !slices.ContainsFunc(segments, func(s Segment) bool { return s.ParameterSetHash != first.ParameterSetHash }) {
		return joinSegments(ctx, paths, outputPath, copyVideoArguments, first.Rotation)
	}
	// An MP4 track declares one decoder configuration, and hardware decoders may ignore later ones.
	filter := "fps=30,scale=out_range=tv,format=yuv420p" + strings.Repeat(",transpose=clock", first.Rotation/90)
	return joinSegments(ctx, paths, outputPath, append([]string{"-vf", filter}, h264Arguments...), 0)
}

func joinSegments(ctx context.Context, paths []string, outputPath string, videoArguments []string, rotation int) error {
	listPath := outputPath + PartListExtension
	if err := WritePartList(listPath, paths); err != nil {
		return err
	}
	defer os.Remove(listPath)
	beforeInput, afterInput, err := buildRotationArguments(ctx, rotation)
	if err != nil {
		return err
	}
	return newFFmpegCommand(ctx, slices.Concat(
		[]string{"-copyts", "-start_at_zero"}, beforeInput, buildInputArguments(listPath),
		videoArguments, []string{"-c:a", "copy"}, afterInput, buildMP4Arguments(outputPath),
	)...).Run()
}

// buildRotationArguments returns the options that store a clockwise rotation in an MP4.
func buildRotationArguments(ctx context.Context, rotation int) (beforeInput, afterInput []string, err error) {
	if rotation == 0 {
		return nil, nil, nil
	}
	ffmpeg, err := getCapabilities(ctx)
	if err != nil {
		return nil, nil, err
	}
	counterclockwise := strconv.Itoa(360 - rotation)
	if ffmpeg.hasDisplayRotation {
		return []string{"-display_rotation:v", counterclockwise}, nil, nil
	}
	return nil, []string{"-metadata:s:v", "rotate=" + counterclockwise}, nil
}

func buildMP4Arguments(outputPath string) []string {
	return []string{"-movflags", "+faststart", "-f", "mp4", "file:" + outputPath}
}
