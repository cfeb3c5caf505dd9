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
	// A camera writes more than a frame a second, so the timestamps of this file are corrupt.
	if source.duration > float64(source.frameCount+1) {
		return Segment{}, ErrUnreadable
	}
	segment := Segment{ParameterSetHash: source.video.ExtradataHash}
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
	return source.writeSegment(ctx, outputPath, segment, videoArguments, func(float64) {})
}

func (s source) canCopyToSegment(geometry Geometry) bool {
	return s.isPlayable() && !s.hasHiddenFrames && s.getGeometry() == geometry
}

// audioFrameRange is the time of a segment, in AAC frames from video time zero.
type audioFrameRange struct{ startIndex, count int }

func (r audioFrameRange) getEndMs() int {
	return convertToMs(float64(r.startIndex+r.count) * aacFrameDuration)
}

// getAudioFrames returns the time of the source as the segment at startMs. Rounding to the AAC frame recovers the exact
// time from startMs, so millisecond errors do not add up.
func (s source) getAudioFrames(startMs int) audioFrameRange {
	return audioFrameRange{
		startIndex: int(math.Round(float64(startMs) / 1000 / aacFrameDuration)),
		count:      max(2, int(math.Round(s.duration/aacFrameDuration))),
	}
}

func buildTransportStreamArguments(startSeconds float64, outputPath string) []string {
	return []string{
		"-output_ts_offset", formatSeconds(timestampOrigin + startSeconds),
		"-muxdelay", "0", "-mpegts_flags", "+initial_discontinuity", "-f", "mpegts", "file:" + outputPath,
	}
}

// writeSegment writes the source from segment.StartMs on, and returns segment with EndMs and IsTruncated set.
func (s source) writeSegment(
	ctx context.Context, outputPath string, segment Segment, videoArguments []string, reportProgress func(float64),
) (Segment, error) {
	audioFrames := s.getAudioFrames(segment.StartMs)
	segment.EndMs = audioFrames.getEndMs()
	// The encoder's priming frame takes the place of the first frame.
	audioFilter := fmt.Sprintf("%s,apad,atrim=start_sample=%d:end_sample=%d",
		alignAudioFilter, aacFrameSampleCount, audioFrames.count*aacFrameSampleCount)

	err := s.convert(ctx, func(audio *stream) []string {
		streams := slices.Concat(
			[]string{"-f", "lavfi", "-i", "anullsrc=r=48000"}, s.buildPictureArguments(2), []string{"-map", "1:a"})
		if audio != nil {
			streams = slices.Concat(s.buildPictureArguments(1), buildMapArguments(audio))
		}
		return slices.Concat(streams, videoArguments, []string{"-af", audioFilter}, aacArguments, noMetadataArguments,
			buildTransportStreamArguments(float64(audioFrames.startIndex)*aacFrameDuration, outputPath))
	}, reportProgress)
	if err != nil {
		return Segment{}, err
	}

	// ffmpeg copies corrupt timestamps without complaint, and one such segment would break the whole video.
	written, err := Probe(ctx, outputPath)
	if err != nil {
		return Segment{}, err
	}
	writtenStartMs := convertToMs(written.video.StartTime - timestampOrigin)
	writtenEndMs := writtenStartMs + written.DurationMs
	if writtenStartMs < segment.StartMs-durationToleranceMs || writtenEndMs > segment.EndMs+durationToleranceMs {
		return Segment{}, ErrUnreadable
	}
	segment.IsTruncated = s.isTruncated() || isCutShort(writtenEndMs, segment.EndMs)
	return segment, nil
}

// JoinSegments writes consecutive segments, stored at paths, as one MP4 on the same timeline.
func JoinSegments(ctx context.Context, segments []Segment, paths []string, outputPath string) (PlayableVideo, error) {
	first := segments[0]
	videoArguments, rotation := copyVideoArguments, first.Rotation
	// An MP4 track declares one decoder configuration, and hardware decoders may ignore later ones.
	if slices.ContainsFunc(segments, func(s Segment) bool { return s.ParameterSetHash != first.ParameterSetHash }) {
		filter := "scale=out_range=tv,format=yuv420p" + strings.Repeat(",transpose=clock", rotation/90)
		keepTimestamps := []string{"-fps_mode", "vfr", "-enc_time_base:v", "1:90000"}
		videoArguments, rotation = slices.Concat([]string{"-vf", filter}, keepTimestamps, buildH264Arguments(threadCount)), 0
	}
	if err := concatenateSegments(ctx, paths, outputPath, videoArguments, rotation); err != nil {
		return PlayableVideo{}, err
	}
	var video PlayableVideo
	for _, segment := range segments {
		video.addSegment(segment)
	}
	return measureOutput(ctx, outputPath, video)
}

func concatenateSegments(ctx context.Context, paths []string, outputPath string, videoArguments []string, rotation int) error {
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
