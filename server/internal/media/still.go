package media

import (
	"context"
	"fmt"
	"os"
	"slices"
)

const (
	maxStillWidth = 960
	maxFrameWidth = 1920
)

// Region is a part of a frame. Its center and height are fractions of the frame.
type Region struct {
	CenterX, CenterY, Height float64
	// AspectRatio is the width over the height, in pixels.
	AspectRatio float64
}

// WriteStill writes region of the frame at timeMs as a JPEG, or the whole frame when region is nil. A region that crosses
// the frame's edge is moved inside.
func WriteStill(ctx context.Context, videoPath, outputPath string, timeMs int, region *Region) error {
	filter, maxWidth := "", maxFrameWidth
	if region != nil {
		maxWidth = maxStillWidth
		filter = fmt.Sprintf("crop=w='min(iw,%f*ih)':h='min(ih,ow/%f)':x=%f*iw-ow/2:y=%f*ih-oh/2,",
			region.Height*region.AspectRatio, region.AspectRatio, region.CenterX, region.CenterY)
	}
	filter += fmt.Sprintf("scale='min(iw,%d)':-2:out_color_matrix=bt601:out_range=pc", maxWidth)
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
