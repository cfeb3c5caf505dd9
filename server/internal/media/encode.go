package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"strconv"
)

// EncodeFrames writes an H.264 MP4 to outputPath from the raw BT.709 yuv420p frames that writeFrames produces. It favors
// speed over file size.
func EncodeFrames(ctx context.Context, width, height, frameRate int, outputPath string, writeFrames func(io.Writer) error) error {
	command := newFFmpegCommand(ctx,
		"-f", "rawvideo", "-pixel_format", "yuv420p", "-video_size", fmt.Sprintf("%dx%d", width, height),
		"-framerate", strconv.Itoa(frameRate), "-i", "pipe:0",
		"-c:v", "libx264", "-preset", "ultrafast", "-crf", "24", "-g", strconv.Itoa(2*frameRate), "-threads", "1",
		"-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "bt709",
		"-movflags", "+faststart", "-f", "mp4", "file:"+outputPath)
	input, err := command.StdinPipe()
	if err != nil {
		return err
	}
	if err := command.Start(); err != nil {
		return err
	}
	return errors.Join(writeFrames(input), input.Close(), command.Wait())
}
