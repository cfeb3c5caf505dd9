package media

import (
	"context"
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

// WritePlayableCopy joins the files, in order, into one MP4. It copies the video streams when they are playable and
// alike, and transcodes them otherwise.
func (u *Upload) WritePlayableCopy(
	ctx context.Context, outputPath string, reportProgress func(fraction float64),
) (video PlayableVideo, err error) {
	if len(u.sources) == 1 {
		video, err = u.sources[0].writeMP4(ctx, outputPath, u.buildVideoArguments(u.sources[0]), reportProgress)
	} else {
		video, err = u.joinSources(ctx, outputPath, reportProgress)
	}
	video.HasMissingParts = u.hasInvalidFiles
	return video, err
}

// WritePlayableCopy opens sourcePaths as an Upload and writes its playable copy.
func WritePlayableCopy(
	ctx context.Context, sourcePaths []string, outputPath string, reportProgress func(fraction float64),
) (PlayableVideo, error) {
	upload, err := OpenUpload(ctx, sourcePaths)
	if err != nil {
		return PlayableVideo{}, err
	}
	return upload.WritePlayableCopy(ctx, outputPath, reportProgress)
}

func (u *Upload) buildVideoArguments(s source) []string {
	if !u.needsTranscoding() || s.transcodedPicturePath != "" {
		return copyVideoArguments
	}
	return s.buildTranscodeArguments(u.getLongest().getTranscodedGeometry(), u.getLongest().getTranscodedFrameRate())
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

func (s source) writeMP4(
	ctx context.Context, outputPath string, videoArguments []string, reportProgress func(float64),
) (PlayableVideo, error) {
	err := s.convert(ctx, func(audio *stream) []string {
		return slices.Concat(s.buildPictureArguments(1), videoArguments, s.buildAudioArguments(audio),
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

func (u *Upload) joinSources(ctx context.Context, outputPath string, reportProgress func(float64)) (PlayableVideo, error) {
	sources, rotation := u.sources, 0
	if !u.needsTranscoding() {
		rotation = u.getLongest().video.getRotation()
	}

	var video PlayableVideo
	segmentPaths := make([]string, len(sources))
	for index, source := range sources {
		segmentPaths[index] = fmt.Sprintf("%s.%d.ts", outputPath, index)
		defer os.Remove(segmentPaths[index])
		videoArguments := u.buildVideoArguments(source)
		reportFileProgress := func(fraction float64) {
			reportProgress((sumDurations(sources[:index]) + fraction*source.duration) / sumDurations(sources))
		}
		segment, err := source.writeSegment(ctx, segmentPaths[index], Segment{StartMs: video.DurationMs}, videoArguments, reportFileProgress)
		if err != nil {
			return PlayableVideo{}, err
		}
		video.addSegment(segment)
	}
	if err := concatenateSegments(ctx, segmentPaths, outputPath, copyVideoArguments, rotation); err != nil {
		return PlayableVideo{}, err
	}
	return measureOutput(ctx, outputPath, video)
}

func (v *PlayableVideo) addSegment(segment Segment) {
	v.DurationMs = segment.EndMs
	v.IsTruncated = v.IsTruncated || segment.IsTruncated
}
