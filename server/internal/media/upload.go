package media

import (
	"context"
	"errors"
	"slices"
)

// Upload is the valid files among those picked for one match, in order.
type Upload struct {
	sources         []source
	hasInvalidFiles bool
}

// OpenUpload reads the videos at paths to their ends. Invalid files are left out; when all are invalid, or the total
// exceeds MaxDuration, the error is an *InvalidVideoError.
func OpenUpload(ctx context.Context, paths []string) (*Upload, error) {
	upload := &Upload{}
	var invalidErr error = ErrEmpty
	for _, path := range paths {
		opened, err := openSource(ctx, path)
		_, isInvalid := errors.AsType[*InvalidVideoError](err)
		switch {
		case err == nil:
			upload.sources = append(upload.sources, opened)
		case isInvalid && !errors.Is(err, ErrTooLong):
			upload.hasInvalidFiles, invalidErr = true, err
		default:
			return nil, err
		}
	}
	if len(upload.sources) == 0 {
		return nil, invalidErr
	}
	if sumDurations(upload.sources) > MaxDuration.Seconds() {
		return nil, ErrTooLong
	}
	return upload, nil
}

func sumDurations(sources []source) (seconds float64) {
	for _, source := range sources {
		seconds += source.duration
	}
	return seconds
}

// PlanTranscoding returns, by path, a Part that covers each file. It is empty if the video streams can be copied.
func (u *Upload) PlanTranscoding() map[string]Part {
	if !u.needsTranscoding() {
		return nil
	}
	geometry, frameRate := u.getLongest().getTranscodedGeometry(), u.getLongest().getTranscodedFrameRate()
	partsByPath := map[string]Part{}
	startMs := 0
	for _, source := range u.sources {
		endMs := convertToMs(source.duration)
		if len(u.sources) > 1 {
			endMs = source.getAudioFrames(startMs).getEndMs()
		}
		partsByPath[source.path] = Part{
			FileStartMs: startMs, EndMs: endMs - startMs, Width: geometry.Width, Height: geometry.Height, FrameRate: frameRate,
		}
		startMs = endMs
	}
	return partsByPath
}

// HasOneFrameSize reports whether the files are alike in size, so that none gets black bars in the playable copy.
func (u *Upload) HasOneFrameSize() bool {
	first := u.sources[0]
	return !slices.ContainsFunc(u.sources, func(s source) bool { return s.Width != first.Width || s.Height != first.Height })
}

// SetTranscodedPicture makes WritePlayableCopy take the picture of the file at sourcePath from picturePath, which is
// the concatenation of that file's transcoded parts.
func (u *Upload) SetTranscodedPicture(sourcePath, picturePath string) {
	for index := range u.sources {
		if u.sources[index].path == sourcePath {
			u.sources[index].transcodedPicturePath = picturePath
		}
	}
}

// getLongest returns the file that sets the format, so that a short clip in portrait does not shrink the match.
func (u *Upload) getLongest() source {
	return slices.MaxFunc(u.sources, func(a, b source) int { return a.DurationMs - b.DurationMs })
}

func (u *Upload) needsTranscoding() bool {
	longest := u.getLongest()
	// Some players ignore the full-range flag, and then clip shadows and highlights.
	if len(u.sources) == 1 {
		return !longest.isPlayable() || longest.isFullRange()
	}
	return slices.ContainsFunc(u.sources, func(s source) bool {
		return !s.canCopyToSegment(longest.getGeometry()) || s.isFullRange() || s.video.ExtradataHash != longest.video.ExtradataHash
	})
}
