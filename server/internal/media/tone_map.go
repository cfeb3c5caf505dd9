package media

import (
	"fmt"
	"strings"
)

const (
	// sdrWhite is the luminance of diffuse white in cd/m² (ITU-R BT.2408).
	sdrWhite = 203
	// highlightKnee is the fraction of sdrWhite above which luminance is compressed.
	highlightKnee = 0.8
	// correctionDivisor reduces the width and height at which the exact tone map runs.
	correctionDivisor = 3
)

// luminanceExpressions convert a signal from 0 to 1 in variable 0 to cd/m² (ITU-R BT.2100), by HDR transfer function.
var luminanceExpressions = map[string]string{
	"arib-std-b67": "1000*pow(if(lt(ld(0),0.5),ld(0)^2/3,(exp((ld(0)-0.559911)/0.178833)+0.284669)/12),1.2)",
	"smpte2084":    "st(0,pow(ld(0),1/78.84375));10000*pow(max(ld(0)-0.8359375,0)/(18.8515625-18.6875*ld(0)),1/0.159302)",
}

func (s stream) isHDR() bool { return luminanceExpressions[s.ColorTransfer] != "" }

// buildToneMapFilter returns the filters that map HDR frames of the given size to BT.709.
//
// The exact map works on floating-point RGB, and costs three times the decoding. So a lookup table maps each frame's
// luma, which is right for gray, and the error that this leaves in colors is computed on a reduced copy and added.
func buildToneMapFilter(info Info, width, height int) string {
	if !info.hasZscale {
		// The scale filter maps tones from ffmpeg 8.
		return "scale=out_transfer=bt709:out_primaries=bt709:out_color_matrix=bt709:out_range=tv"
	}
	exactMap := fmt.Sprintf("zscale=t=linear:npl=%d:p=bt709,format=gbrpf32le,tonemap=mobius:param=%g:desat=0,zscale=t=bt709:m=bt709:r=tv",
		sdrWhite, highlightKnee)
	// With these tags, zscale only reduces the bit depth.
	lumaMap := "lutyuv=y='" + buildLumaExpression(info.video) + "':u=val:v=val,setparams=colorspace=bt709:range=tv,zscale=m=bt709:r=tv"
	return strings.Join([]string{
		"format=yuv420p10le,split[full][copy]",
		"[full]" + lumaMap + ",format=yuv420p[approximate]",
		fmt.Sprintf("[copy]zscale=%d:%d:f=bilinear,format=yuv444p10le,split[reduced][reducedCopy]",
			scaleToEven(width, 1.0/correctionDivisor), scaleToEven(height, 1.0/correctionDivisor)),
		"[reduced]" + exactMap + ",format=yuv444p[reducedExact]",
		"[reducedCopy]" + lumaMap + ",format=yuv444p[reducedApproximate]",
		fmt.Sprintf("[reducedExact][reducedApproximate]blend=all_mode=grainextract,zscale=%d:%d:f=bilinear,format=yuv420p[correction]", width, height),
		"[correction][approximate]blend=all_mode=grainmerge",
	}, ";")
}

// buildLumaExpression returns the exact map of a gray pixel, from and to 10-bit limited-range luma.
func buildLumaExpression(video stream) string {
	return strings.Join([]string{
		"st(0,clip((val-64)/876,0,1))",
		fmt.Sprintf("st(0,(%s)/%d)", luminanceExpressions[video.ColorTransfer], sdrWhite),
		fmt.Sprintf("st(0,if(lt(ld(0),%[1]g),ld(0),1-(1-%[1]g)^2/(ld(0)+1-2*%[1]g)))", highlightKnee),
		"64+876*pow(ld(0),1/2.4)",
	}, ";")
}
