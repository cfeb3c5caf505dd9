package media

import (
	"context"
	"fmt"
	"math"
	"slices"
	"strconv"
	"syscall"
)

const (
	// PartCoreCount is the number of cores that TranscodePart occupies. One process on two cores needs far less memory
	// than two on one each.
	PartCoreCount = 2
	// partNiceness leaves each thread of a transcode a fifth of the CPU time of an analysis on the same core.
	partNiceness = 7
	// Decoding starts this many seconds before a part. A seek by index can land on an open GOP, whose first frames are
	// undecodable, and a seek without an index lands anywhere in a GOP.
	indexedPreroll   = 0.5
	unindexedPreroll = 12.0
)

// Part is a time range of one file of an Upload, with the format of the playable copy.
type Part struct {
	// FileStartMs is the video time at which the file starts. StartMs and EndMs count from there.
	FileStartMs    int
	StartMs, EndMs int
	Width, Height  int
	FrameRate      string
}

// TranscodePart writes the picture of part as MPEG-TS, at a low priority. The concatenation of a file's
// parts has the frames that transcoding the whole file gives. A part with missing frames fails with ErrUnreadable.
func TranscodePart(ctx context.Context, sourcePath string, part Part, outputPath string) error {
	info, err := Probe(ctx, sourcePath)
	if err != nil {
		return err
	}
	command := newFFmpegCommand(ctx, buildPartArguments(info, part, outputPath)...)
	if err := command.Start(); err != nil {
		return err
	}
	// Setpriority fails only when the process has already exited or has inherited a lower priority.
	_ = syscall.Setpriority(syscall.PRIO_PROCESS, command.Process.Pid, partNiceness)
	if err := command.Wait(); err != nil {
		return classifyError(err)
	}
	return verifyPart(ctx, part, outputPath)
}

func buildPartArguments(info Info, part Part, outputPath string) []string {
	frameRate := parseRatio(part.FrameRate, "/")
	getFrameIndex := func(timeMs int) int { return int(math.Round(float64(timeMs) / 1000 * frameRate)) }
	startSeconds := float64(getFrameIndex(part.StartMs)) / frameRate

	preroll := unindexedPreroll
	if info.isIndexed {
		preroll = indexedPreroll
	}
	seekArguments := []string{"-itsoffset", formatSeconds(-info.videoDelay)}
	if startSeconds > preroll {
		seekArguments = []string{"-noaccurate_seek", "-ss", formatSeconds(info.videoDelay + startSeconds - preroll)}
	}
	// setpts puts the part's first frame at time zero, before which the transcode filter drops frames.
	filter := fmt.Sprintf("setpts=PTS-%s/TB,%s,trim=end_frame=%d", formatSeconds(min(preroll, startSeconds)),
		info.buildTranscodeFilter(Geometry{Width: part.Width, Height: part.Height}, part.FrameRate),
		getFrameIndex(part.EndMs)-getFrameIndex(part.StartMs))
	return slices.Concat(
		[]string{"-threads", strconv.Itoa(PartCoreCount), "-fflags", "+discardcorrupt"}, seekArguments, buildInputArguments(info.path),
		buildMapArguments(&info.video), []string{"-vf", filter}, buildH264Arguments(PartCoreCount),
		buildTransportStreamArguments(startSeconds, outputPath), buildDiscardedAudioOutput(info),
	)
}

// buildDiscardedAudioOutput keeps the audio in use. Recent ffmpeg starts the time of an MPEG-TS input at the earliest
// stream in use, which would otherwise subtract videoDelay twice.
func buildDiscardedAudioOutput(info Info) []string {
	if info.audio == nil || info.isIndexed {
		return nil
	}
	return append(buildMapArguments(info.audio), "-c", "copy", "-frames", "1", "-f", "null", "-")
}

// verifyPart checks the written time range, because ffmpeg takes a read error for the end of its input.
func verifyPart(ctx context.Context, part Part, path string) error {
	written, err := Probe(ctx, path)
	if err == nil && isCutShort(written.DurationMs, part.EndMs-part.StartMs) {
		return ErrUnreadable
	}
	return err
}
