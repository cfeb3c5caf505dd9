package media

import (
	"context"
	"fmt"
	"strings"
)

// selectToneMapFilter returns the filter that maps HLG or PQ to BT.709, with SDR white at 203 cd/m² (ITU-R BT.2408).
func selectToneMapFilter(ctx context.Context) (string, error) {
	ffmpeg, err := getCapabilities(ctx)
	if ffmpeg.hasZscale {
		return "zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709," +
			"tonemap=mobius:param=0.8:desat=0,zscale=t=bt709:m=bt709:r=tv", nil
	}
	// The scale filter maps tones from ffmpeg 8.
	return "scale=out_transfer=bt709:out_primaries=bt709:out_color_matrix=bt709:out_range=tv", err
}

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
		filters = append(filters, scale, info.toneMapFilter)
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
