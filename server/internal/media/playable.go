package media

import (
	"context"
	"errors"
	"fmt"
	"math"
	"os"
	"slices"
)

// PlayableVideo describes an MP4 of H.264 and AAC that plays on every phone and browser.
type PlayableVideo struct {
	DurationMs int
	// IsTruncated is true when a source file ended before its declared duration.
	IsTruncated bool
	// HasMissingParts is true when a source file was left out.
	HasMissingParts bool
}

// WritePlayableCopy joins the videos at sourcePaths, in order, into one MP4. It copies the video streams when they
// are playable and alike, and transcodes them otherwise. Invalid files are left out; when all are invalid, or the
// total exceeds MaxDuration, the error is an *InvalidVideoError.
func WritePlayableCopy(
	ctx context.Context, sourcePaths []string, outputPath string, reportProgress func(fraction float64),
) (PlayableVideo, error) {
	sources, err := openValidSources(ctx, sourcePaths)
	if err != nil {
		return PlayableVideo{}, err
	}
	if sumDurations(sources) > MaxDuration.Seconds() {
		return PlayableVideo{}, ErrTooLong
	}
	var video PlayableVideo
	if len(sources) == 1 {
		video, err = sources[0].writeMP4(ctx, outputPath, reportProgress)
	} else {
		video, err = joinSources(ctx, sources, outputPath, reportProgress)
	}
	video.HasMissingParts = len(sources) < len(sourcePaths)
	return video, err
}

// measureOutput compares a written video with what it should hold, because ffmpeg takes a read error for the end of
// its input.
func measureOutput(ctx context.Context, path string, expected PlayableVideo) (PlayableVideo, error) {
	written, err := Probe(ctx, path)
	if isCutShort(written.DurationMs, expected.DurationMs) {
		return PlayableVideo{DurationMs: written.DurationMs, IsTruncated: true}, err
	}
	return expected, err
}

func openValidSources(ctx context.Context, paths []string) ([]source, error) {
	var sources []source
	var invalidErr error = ErrEmpty
	for _, path := range paths {
		opened, err := openSource(ctx, path)
		_, isInvalid := errors.AsType[*InvalidVideoError](err)
		switch {
		case err == nil:
			sources = append(sources, opened)
		case isInvalid && !errors.Is(err, ErrTooLong):
			invalidErr = err
		default:
			return nil, err
		}
	}
	if len(sources) == 0 {
		return nil, invalidErr
	}
	return sources, nil
}

func sumDurations(sources []source) (seconds float64) {
	for _, source := range sources {
		seconds += source.duration
	}
	return seconds
}

func (s source) writeMP4(ctx context.Context, outputPath string, reportProgress func(float64)) (PlayableVideo, error) {
	videoArguments := copyVideoArguments
	// Some players ignore the full-range flag, and then clip shadows and highlights.
	if !s.isPlayable() || s.isFullRange() {
		videoArguments = s.buildTranscodeArguments(s.getTranscodedGeometry(), s.getTranscodedFrameRate())
	}
	err := s.convert(ctx, func(audio *stream) []string {
		return slices.Concat(buildMapArguments(&s.video), videoArguments, s.buildAudioArguments(audio),
			noMetadataArguments, buildMP4Arguments(outputPath))
	}, reportProgress)
	if err != nil {
		return PlayableVideo{}, err
	}
	return measureOutput(ctx, outputPath, PlayableVideo{DurationMs: convertToMs(s.duration), IsTruncated: s.isTruncated()})
}

func (s source) buildAudioArguments(audio *stream) []string {
	if audio == nil {
		return nil
	}
	// Chromium ignores a track's start offset, so audio that starts apart from the video is padded or trimmed.
	isAligned := math.Abs(audio.StartTime-s.video.StartTime) < 0.01
	if audio.CodecName == "aac" && audio.Profile == "LC" && audio.ChannelCount <= 2 && isAligned {
		return append(buildMapArguments(audio), "-c:a", "copy")
	}
	return slices.Concat(buildMapArguments(audio), []string{"-af", alignAudioFilter}, aacArguments)
}

func joinSources(
	ctx context.Context, sources []source, outputPath string, reportProgress func(float64),
) (PlayableVideo, error) {
	// The longest file sets the format, so that a short clip in portrait does not shrink the match.
	longest := slices.MaxFunc(sources, func(a, b source) int { return a.DurationMs - b.DurationMs })
	geometry := longest.getGeometry()
	needsTranscoding := slices.ContainsFunc(sources, func(s source) bool {
		return !s.canCopyToSegment(geometry) || s.isFullRange() || s.video.ExtradataHash != longest.video.ExtradataHash
	})
	if needsTranscoding {
		geometry = longest.getTranscodedGeometry()
	}

	var video PlayableVideo
	segmentPaths := make([]string, len(sources))
	for index, source := range sources {
		segmentPaths[index] = fmt.Sprintf("%s.%d.ts", outputPath, index)
		defer os.Remove(segmentPaths[index])
		videoArguments := copyVideoArguments
		if needsTranscoding {
			videoArguments = source.buildTranscodeArguments(geometry, longest.getTranscodedFrameRate())
		}
		reportFileProgress := func(fraction float64) {
			reportProgress((sumDurations(sources[:index]) + fraction*source.duration) / sumDurations(sources))
		}
		segment, err := source.writeSegment(ctx, segmentPaths[index], Segment{StartMs: video.DurationMs}, videoArguments, reportFileProgress)
		if err != nil {
			return PlayableVideo{}, err
		}
		video.addSegment(segment)
	}
	if err := concatenateSegments(ctx, segmentPaths, outputPath, copyVideoArguments, geometry.Rotation); err != nil {
		return PlayableVideo{}, err
	}
	return measureOutput(ctx, outputPath, video)
}

func (v *PlayableVideo) addSegment(segment Segment) {
	v.DurationMs = segment.EndMs
	v.IsTruncated = v.IsTruncated || segment.IsTruncated
}
