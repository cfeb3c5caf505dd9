package media

import (
	"context"
	"fmt"
	"image"
	"slices"
	"strconv"
)

// WriteOverlay writes a silent MP4 of the video, scaled to the even size of layer, with layer on top. Before each of
// the frameRate frames per second it clears layer and calls draw.
func WriteOverlay(ctx context.Context, info Info, outputPath string, frameRate int, layer *image.RGBA, draw func(frameIndex int)) error {
	size, rate := layer.Bounds().Size(), strconv.Itoa(frameRate)
	graph := fmt.Sprintf("[0:%d]setpts=PTS-STARTPTS,%s[video];[video][1:0]overlay=shortest=1",
		info.video.Index, buildPictureFilter(info, size.X, size.Y, rate))
	command := newFFmpegCommand(ctx, slices.Concat(buildInputArguments(info.path), []string{
		"-f", "rawvideo", "-pixel_format", "rgba", "-video_size", fmt.Sprintf("%dx%d", size.X, size.Y), "-framerate", rate, "-i", "pipe:0",
		"-filter_complex", graph, "-an", "-map_metadata", "-1", "-c:v", "libx264", "-preset", "veryfast",
		"-movflags", "+faststart", "-f", "mp4", "file:" + outputPath,
	})...)
	stdin, err := command.StdinPipe()
	if err != nil {
		return err
	}
	if err := command.Start(); err != nil {
		return err
	}
	// ffmpeg closes the pipe when the video ends or when it fails. Wait tells which.
	for frameIndex := 0; err == nil; frameIndex++ {
		clear(layer.Pix)
		draw(frameIndex)
		_, err = stdin.Write(layer.Pix)
	}
	return command.Wait()
}
