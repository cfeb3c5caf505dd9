package media

import (
	"context"
	"fmt"
	"os"
	"slices"
)

const thumbnailLongSide = 960

// WriteThumbnail writes the last key frame at or before timeMs as an upright JPEG.
func WriteThumbnail(ctx context.Context, videoPath, outputPath string, timeMs int) error {
	filter := fmt.Sprintf("scale=%[1]d:%[1]d:force_original_aspect_ratio=decrease:out_color_matrix=bt601:out_range=pc",
		thumbnailLongSide)
	err := newFFmpegCommand(ctx, slices.Concat(
		[]string{"-noaccurate_seek", "-ss", formatSeconds(float64(timeMs) / 1000)}, buildInputArguments(videoPath),
		[]string{"-map", "0:V:0", "-vf", filter, "-fps_mode", "passthrough", "-frames:v", "1"},
		[]string{"-c:v", "mjpeg", "-q:v", "4", "-f", "mjpeg", "file:" + outputPath},
	)...).Run()
	if err != nil {
		return classifyError(err)
	}
	// ffmpeg also succeeds when it decodes no frame.
	status, err := os.Stat(outputPath)
	if err == nil && status.Size() == 0 {
		return ErrUnreadable
	}
	return err
}
