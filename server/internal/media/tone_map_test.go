package media_test

import (
	"bytes"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"

	"rallyline/server/internal/media/mediatest"
)

func skipWithoutZscale(t *testing.T) {
	t.Helper()
	if !bytes.Contains(mediatest.RunFFmpeg(t, "-filters"), []byte(" zscale ")) {
		t.Skip("writing HDR video needs an ffmpeg built with libzimg")
	}
}

func writeHDRColorBars(t *testing.T, size, transfer string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "hdr.mp4")
	mediatest.RunFFmpeg(t, "-f", "lavfi", "-i", "smptehdbars=r=30:d=0.1:s="+size, "-qp", "0",
		"-vf", "zscale=tin=bt709:pin=bt709:min=bt709:t="+transfer+":p=bt2020:m=bt2020nc:npl=203,format=yuv420p10le",
		"-color_primaries", "bt2020", "-color_trc", transfer, "-colorspace", "bt2020nc", path)
	return path
}

func TestToneMapRestoresSaturatedColors(t *testing.T) {
	t.Parallel()
	skipWithoutZscale(t)
	expectedPath := filepath.Join(t.TempDir(), "sdr.mp4")
	mediatest.RunFFmpeg(t, "-f", "lavfi", "-i", "smptehdbars=r=30:d=0.1:s=640x360", "-qp", "0", "-colorspace", "bt709", expectedPath)
	for _, transfer := range []string{"arib-std-b67", "smpte2084"} {
		t.Run(transfer, func(t *testing.T) {
			actualPath, _ := mustWritePlayableCopy(t, writeHDRColorBars(t, "640x360", transfer))

			assert.Greater(t, computePSNR(t, decodePixels(t, expectedPath), decodePixels(t, actualPath)), minimumPSNR)
		})
	}
}

func TestToneMapAcceptsSizeThatDoesNotDivide(t *testing.T) {
	t.Parallel()
	skipWithoutZscale(t)

	outputPath, _ := mustWritePlayableCopy(t, writeHDRColorBars(t, "202x34", "arib-std-b67"))

	assert.Equal(t, "width=202|height=34", mediatest.ReadEntries(t, outputPath, "stream=width,height"))
}
