package media

import (
	"context"
	"fmt"
	"image"
	"io"
	"math"
	"os"
	"path/filepath"
	"slices"
	"strconv"
	"strings"
)

const (
	// ShotFrameRate is the frame rate of every shot.
	ShotFrameRate = 30
	// samplesPerShotFrame is a whole number at 48 kHz, so audio cannot drift over many shots.
	samplesPerShotFrame = 48000 / ShotFrameRate
	// fadeSampleCount is the length of the fades that keep a cut from clicking.
	fadeSampleCount = samplesPerShotFrame / 2
)

// Shot is an uncut stretch of a video, fitted into a frame of another size with black bars where necessary.
type Shot struct {
	// Source is the output of WritePlayableCopy or JoinSegments, so it has square pixels and no HDR.
	Source     Info
	StartMs    int
	FrameCount int
	// IsFrozen holds the frame at StartMs, in silence.
	IsFrozen bool
	// Pan, if not empty, crops the source to the output's aspect ratio. The crop eases from each key to the next.
	Pan []PanKey
	// SourceOverlayPath and OutputOverlayPath, if not empty, are PNGs of the source's size and of the output's.
	SourceOverlayPath, OutputOverlayPath string
}

// PanKey is the center of a crop, as a fraction of the source's width, at one video time.
type PanKey struct {
	TimeMs  int
	CenterX float64
}

func (s Shot) getDuration() float64 { return float64(s.FrameCount) / ShotFrameRate }

// WriteShot encodes shot on one core as a part for JoinShots, with exactly shot.FrameCount frames of the even size.
func WriteShot(ctx context.Context, shot Shot, size image.Point, outputPath string, reportProgress func(fraction float64)) error {
	// The extra second supplies the last frame at any source frame rate.
	inputs := slices.Concat(
		[]string{"-threads", "1", "-ss", formatSeconds(float64(shot.StartMs)/1000 + shot.Source.videoDelay)},
		[]string{"-t", formatSeconds(shot.getDuration() + 1)}, buildInputArguments(shot.Source.path))
	inputCount := 1
	addOverlay := func(path string) (filter string) {
		if path == "" {
			return "null"
		}
		inputs = append(inputs, "-f", "png_pipe", "-i", "file:"+path)
		inputCount++
		return fmt.Sprintf("null[base%[1]d];[%[1]d]scale=out_color_matrix=bt709,format=yuva420p[layer%[1]d];[base%[1]d][layer%[1]d]overlay",
			inputCount-1)
	}

	sourceFrameCount := shot.FrameCount
	if shot.IsFrozen {
		sourceFrameCount = 1
	}
	videoFilters := []string{
		fmt.Sprintf("[0:%d]fps=%d:start_time=0,trim=end_frame=%d", shot.Source.video.Index, ShotFrameRate, sourceFrameCount),
		addOverlay(shot.SourceOverlayPath),
		shot.buildFramingFilter(size),
		addOverlay(shot.OutputOverlayPath),
		fmt.Sprintf("tpad=stop=%[1]d:stop_mode=clone,trim=end_frame=%[1]d,setpts=N/%[2]d/TB", shot.FrameCount, ShotFrameRate),
	}
	command := newFFmpegCommand(ctx, slices.Concat([]string{"-progress", "pipe:1"}, inputs, []string{
		"-filter_complex", strings.Join(videoFilters, ",") + ";" + shot.buildAudioFilter(), "-filter_complex_threads", "1",
		"-r", strconv.Itoa(ShotFrameRate), "-threads", "1",
		"-c:v", "libx264", "-preset", "superfast", "-crf", "21", "-maxrate", "5M", "-bufsize", "10M", "-g", "60",
		// stitchable gives every part the same parameter sets. mbtree, which the preset omits, halves a fixed camera's bitrate.
		"-x264-params", "stitchable=1:mbtree=1:rc-lookahead=10",
		"-color_primaries", "bt709", "-color_trc", "bt709", "-colorspace", "bt709", "-color_range", "tv",
		"-c:a", "pcm_s16le", "-ac", "2", "-f", "mov", "file:" + outputPath,
	})...)
	return command.ReadOutput(func(stdout io.Reader) error { return readProgress(stdout, shot.getDuration(), reportProgress) })
}

// buildFramingFilter returns the filter chain that crops, scales and pads the source to size.
func (s Shot) buildFramingFilter(size image.Point) string {
	var crop string
	width, height := s.Source.Width, s.Source.Height
	if cropWidth := int(math.Ceil(float64(height*size.X) / float64(size.Y))); len(s.Pan) > 0 && cropWidth <= width {
		crop = fmt.Sprintf("crop=w=%d:x='(%s)*iw-ow/2':exact=1,", cropWidth, s.buildPanExpression())
		width, height = size.X, size.Y
	}
	scale := min(float64(size.X)/float64(width), float64(size.Y)/float64(height))
	return crop + fmt.Sprintf("scale=%d:%d:in_color_matrix=%s:out_color_matrix=bt709:out_range=tv,format=yuv420p,setsar=1,pad=%d:%d:-1:-1",
		scaleToEven(width, scale), scaleToEven(height, scale), s.Source.video.getColorMatrix(), size.X, size.Y)
}

// buildPanExpression returns the crop's center as an ffmpeg expression of t: a sum of half-cosine steps.
func (s Shot) buildPanExpression() string {
	terms := []string{fmt.Sprintf("%f", s.Pan[0].CenterX)}
	for index, key := range s.Pan[1:] {
		if previous := s.Pan[index]; key.CenterX != previous.CenterX {
			terms = append(terms, fmt.Sprintf("%+f*(1-cos(PI*clip((1000*t%+d)/%d,0,1)))/2",
				key.CenterX-previous.CenterX, s.StartMs-previous.TimeMs, max(1, key.TimeMs-previous.TimeMs)))
		}
	}
	return strings.Join(terms, "")
}

func (s Shot) buildAudioFilter() string {
	source := "anullsrc=r=48000"
	if s.Source.audio != nil && !s.IsFrozen {
		source = fmt.Sprintf("[0:%d]%s,apad", s.Source.audio.Index, alignAudioFilter)
	}
	sampleCount := s.FrameCount * samplesPerShotFrame
	return fmt.Sprintf("%s,atrim=end_sample=%d,asetpts=N/SR/TB,afade=in:0:%[3]d,afade=out:%[4]d:%[3]d",
		source, sampleCount, fadeSampleCount, sampleCount-fadeSampleCount)
}

// JoinShots writes the parts of shots, which are in the directory of outputPath, as one MP4 of H.264 and AAC.
func JoinShots(ctx context.Context, shots []Shot, partPaths []string, outputPath string) (durationMs int, err error) {
	var list strings.Builder
	var duration float64
	for index, shot := range shots {
		fmt.Fprintf(&list, "file %s\nduration %s\n", filepath.Base(partPaths[index]), formatSeconds(shot.getDuration()))
		duration += shot.getDuration()
	}
	listPath := outputPath + ".ffconcat"
	if err := os.WriteFile(listPath, []byte(list.String()), 0o600); err != nil {
		return 0, err
	}
	err = newFFmpegCommand(ctx, slices.Concat(
		[]string{"-protocol_whitelist", "file", "-f", "concat", "-i", "file:" + listPath},
		copyVideoArguments, aacArguments, noMetadataArguments, buildMP4Arguments(outputPath),
	)...).Run()
	if err != nil {
		return 0, err
	}
	written, err := measureOutput(ctx, outputPath, PlayableVideo{DurationMs: convertToMs(duration)})
	if err == nil && written.IsTruncated {
		err = fmt.Errorf("joined shots last %d ms, expected %d ms", written.DurationMs, convertToMs(duration))
	}
	return written.DurationMs, err
}
