package media

import (
	"context"
	"errors"
	"fmt"
	"image"
	"io"
	"slices"
	"strings"
)

// FrameOptions selects the frames that ReadFrames delivers.
type FrameOptions struct {
	// FrameRate is the constant rate to which the video is resampled by timestamp.
	FrameRate int
	// StartIndex and EndIndex count frames at FrameRate from video time zero. EndIndex is exclusive.
	StartIndex, EndIndex int
	// GraySize is the size of the gray copy of every frame.
	GraySize image.Point
	// ColorSize is the even size of the color copy of the first frame and of every ColorInterval-th after it.
	ColorSize     image.Point
	ColorInterval int
}

// FrameReader delivers decoded frames into the caller's buffers.
type FrameReader struct {
	pipe          io.Reader
	colorInterval int
	frameCount    int
	err           error
}

// ReadFrames decodes a video once, on one thread, while read consumes all its frames. An error from read stops it.
func ReadFrames(ctx context.Context, info Info, options FrameOptions, read func(*FrameReader) error) error {
	arguments := []string{"-threads", "1", "-filter_complex_threads", "1"}
	if startSeconds := float64(options.StartIndex)/float64(options.FrameRate) + info.videoDelay; startSeconds > 0 {
		// The fps filter drops the frames before the start, and so picks the same frames as it does without a seek.
		arguments = append(arguments, "-noaccurate_seek", "-ss", formatSeconds(startSeconds))
	}
	// The muxer interleaves both streams by timestamp on one pipe: each color copy follows its gray copy.
	command := newFFmpegCommand(ctx, slices.Concat(arguments, buildInputArguments(info.path), []string{
		"-filter_complex", buildFrameGraph(info, options), "-map", "[gray]", "-map", "[color]", "-fps_mode", "passthrough",
		"-threads", "1", "-max_interleave_delta", "0", "-avioflags", "direct", "-f", "rawvideo", "pipe:1",
	})...)
	return command.ReadOutput(func(stdout io.Reader) error {
		defer startBatchScheduling()()
		reader := &FrameReader{pipe: stdout, colorInterval: options.ColorInterval}
		if err := read(reader); err != nil {
			return err
		}
		// When the output ends, even within a frame, ffmpeg's exit status tells whether it failed.
		if errors.Is(reader.err, io.EOF) || errors.Is(reader.err, io.ErrUnexpectedEOF) {
			return nil
		}
		return reader.err
	})
}

// buildFrameGraph leaves sample values as they are stored. Converting their range would cost half as much again as the
// scaling, and tone mapping several times the decoding.
func buildFrameGraph(info Info, options FrameOptions) string {
	buildScale := func(size image.Point) string {
		scale := fmt.Sprintf("scale=%d:%d:flags=area:in_range=pc:out_range=pc", size.X, size.Y)
		// Dropping every other row is free. It deinterlaces, and halves the work of a large reduction.
		if info.video.isInterlaced() || info.Height >= 2*size.Y {
			return "field," + scale
		}
		return scale
	}
	return strings.Join([]string{
		fmt.Sprintf("[0:%d]fps=%d:start_time=0,trim=end_frame=%d,split[all][sampled]",
			info.video.Index, options.FrameRate, options.EndIndex-options.StartIndex),
		fmt.Sprintf("[all]%s,format=gray[gray]", buildScale(options.GraySize)),
		fmt.Sprintf("[sampled]select='not(mod(n,%d))',%s,format=yuv420p[color]", options.ColorInterval, buildScale(options.ColorSize)),
	}, ";")
}

// ReadFrame fills gray with the next frame, and color too if that frame has a color copy. It returns false after the
// last frame.
func (reader *FrameReader) ReadFrame(gray []byte, color ColorFrame) bool {
	buffers := [][]byte{gray, color.Luma.Pixels, color.BlueChroma.Pixels, color.RedChroma.Pixels}
	if reader.frameCount%reader.colorInterval != 0 {
		buffers = buffers[:1]
	}
	for _, buffer := range buffers {
		if _, reader.err = io.ReadFull(reader.pipe, buffer); reader.err != nil {
			return false
		}
	}
	reader.frameCount++
	return true
}
