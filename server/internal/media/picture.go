package media

import (
	"fmt"
	"strings"
)

// buildPictureFilter returns the filter chain that converts any accepted video to progressive, limited-range
// BT.709 yuv420p of the given even size and constant frameRate, starting at time zero. ffmpeg applies the
// display rotation before the chain.
func buildPictureFilter(info Info, width, height int, frameRate string) string {
	var filters []string
	if info.video.isInterlaced() {
		filters = append(filters, "yadif")
	}
	// Frames are dropped and scaled first, because tone mapping is the costliest step.
	filters = append(filters, "fps="+frameRate+":start_time=0")
	scale := fmt.Sprintf("scale=%d:%d", width, height)
	if info.video.isHDR() {
		filters = append(filters, scale, buildToneMapFilter(info, width, height))
	} else {
		filters = append(filters, scale+":in_color_matrix="+info.video.getColorMatrix()+":out_color_matrix=bt709:out_range=tv")
	}
	return strings.Join(append(filters, "format=yuv420p", "setsar=1"), ",")
}

// getColorMatrix returns the scale filter's name for the stream's matrix. Players take untagged HD video as BT.709,
// whereas ffmpeg takes it as BT.601.
func (s stream) getColorMatrix() string {
	if s.ColorSpace == "" && min(s.Width, s.Height) >= 720 {
		return "bt709"
	}
	return "auto"
}
