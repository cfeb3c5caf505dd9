package media

import (
	"context"
	"fmt"
	"os"
	"slices"
)

const maxStillWidth = 960

// Region is a 16:9 part of a frame. Its center and height are fractions of the frame.
type Region struct {
	CenterX, CenterY, Height float64
}

// WriteStill writes region of the frame at timeMs as a JPEG. A region that crosses the frame's edge is moved inside.
func WriteStill(ctx context.Context, videoPath, outputPath string, timeMs int, region Region) error {
	filter := fmt.Sprintf("crop=w='min(iw,%f*ih*16/9)':h=ow*9/16:x=%f*iw-ow/2:y=%f*ih-oh/2,", region.Height, region.CenterX, region.CenterY) +
		fmt.Sprintf("scale='min(iw,%d)':-2:out_color_matrix=bt601:out_range=pc", maxStillWidth)
	err := newFFmpegCommand(ctx, slices.Concat(
		[]string{"-threads", "1", "-ss", formatSeconds(float64(timeMs) / 1000)}, buildInputArguments(videoPath),
		[]string{"-map", "0:V:0", "-vf", filter, "-frames:v", "1", "-c:v", "mjpeg", "-q:v", "5", "-f", "mjpeg", "file:" + outputPath},
	)...).Run()
	if err != nil {
		return classifyError(err)
	}
	// ffmpeg also succeeds when timeMs is past the last frame.
	if status, err := os.Stat(outputPath); err != nil || status.Size() > 0 {
		return err
	}
	return ErrUnreadable
}
