package montage

import (
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/highlight"
	"rallyline/server/internal/media/mediatest"
	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

func newTouch(timeMs int, centerX float64) volleyball.Action {
	return volleyball.Action{ID: uuid.New(), TMs: timeMs, PlayerBox: &volleyball.ImageBox{X: centerX - 0.02, Y: 0.4, Width: 0.04, Height: 0.2}}
}

// newClip returns a clip of the last of touches, or of a whole rally when there is none.
func newClip(videoPath string, startMs, endMs int, touches ...volleyball.Action) Clip {
	moment := highlight.Moment{Clip: stats.Clip{StartMs: startMs, EndMs: endMs}, Rally: &volleyball.Rally{Actions: touches}}
	if len(touches) > 0 {
		moment.Action = &touches[len(touches)-1]
		moment.ID = moment.Action.ID
	}
	return Clip{Moment: moment, VideoPath: videoPath}
}

// writeVideo writes one second of a uniform picture.
func writeVideo(t *testing.T, marker int, arguments ...string) string {
	return mediatest.WriteClip(t, mediatest.Clip{Marker: marker, FrameCount: mediatest.FrameRate, Arguments: arguments})
}

func renderClips(t testing.TB, style Style, clips ...Clip) string {
	outputPath := filepath.Join(t.TempDir(), "reel.mp4")
	content := Montage{Style: style, Title: `Zoë's "best": 100%`, Subtitle: "#7 Riley Okafor\nHarbor 17U", Clips: clips}
	_, err := content.Render(t.Context(), outputPath, func(float64) {})
	require.NoError(t, err)
	return outputPath
}

func TestRenderJoinsClipsInOrderAsH264AndAAC(t *testing.T) {
	first, second := writeVideo(t, 3), writeVideo(t, 9)

	path := renderClips(t, Style{}, newClip(second, 0, 200), newClip(first, 100, 500), newClip(second, 700, 1000))

	expected := []mediatest.MarkerRun{{Marker: 9, FrameCount: 6}, {Marker: 3, FrameCount: 12}, {Marker: 9, FrameCount: 9}}
	assert.Equal(t, expected, mediatest.ReadMarkers(t, path))
	assert.Equal(t, "codec_name=h264|pix_fmt=yuv420p\ncodec_name=aac", mediatest.ReadEntries(t, path, "stream=codec_name,pix_fmt"))
}

func TestRenderKeepsSoundInSyncAfterVideoWithoutAudio(t *testing.T) {
	path := renderClips(t, Style{}, newClip(writeVideo(t, 1, "-an"), 0, 500), newClip(writeVideo(t, 2), 100, 600))

	assert.InDeltaSlice(t, []float64{500 + mediatest.ToneStartMs - 100}, mediatest.ReadToneTimesMs(t, path), 25)
}

func TestRenderFitsMixedSizesAndFrameRates(t *testing.T) {
	wide, tall := writeVideo(t, 1, "-vf", "scale=160:120,setsar=1,fps=60"), writeVideo(t, 2, "-vf", "scale=72:160,setsar=1,fps=24")
	for orientation, expected := range map[Orientation]string{Landscape: "width=1280|height=720", Portrait: "width=720|height=1280"} {
		path := renderClips(t, Style{Orientation: orientation}, newClip(wide, 0, 200), newClip(tall, 0, 200))

		assert.Equal(t, expected, mediatest.ReadEntries(t, path, "stream=width,height"))
		assert.Len(t, mediatest.ReadFrameTimesMs(t, path), 12)
	}
}

func TestRenderEndsClipWithItsVideo(t *testing.T) {
	path := renderClips(t, Style{}, newClip(writeVideo(t, 1), 800, 5000))

	assert.Len(t, mediatest.ReadFrameTimesMs(t, path), 6)
}

func TestTitleCardDimsFirstFrameBeforeFirstClip(t *testing.T) {
	runs := mediatest.ReadMarkers(t, renderClips(t, Style{HasTitleCard: true}, newClip(writeVideo(t, 18), 0, 200)))

	require.Len(t, runs, 2)
	assert.Equal(t, countFrames(titleCardDurationMs), runs[0].FrameCount)
	assert.Equal(t, mediatest.MarkerRun{Marker: 18, FrameCount: 6}, runs[1])
}

func TestMarkerPausesAtTouchAndDimsCourt(t *testing.T) {
	runs := mediatest.ReadMarkers(t, renderClips(t, Style{HasMarker: true}, newClip(writeVideo(t, 18), 0, 500, newTouch(300, 0.15))))

	require.Len(t, runs, 3)
	assert.Equal(t, []int{9, countFrames(markerDurationMs), 6}, []int{runs[0].FrameCount, runs[1].FrameCount, runs[2].FrameCount})
	assert.Less(t, runs[1].Marker, runs[0].Marker)
}

func TestMarkerLeavesPlayerUndimmed(t *testing.T) {
	// ReadMarkers reads the middle of the frame, where this player is.
	assert.Len(t, mediatest.ReadMarkers(t, renderClips(t, Style{HasMarker: true}, newClip(writeVideo(t, 18), 0, 500, newTouch(300, 0.5)))), 1)
}

func TestPortraitCropMovesGraduallyBetweenTouches(t *testing.T) {
	// The picture brightens from left to right, so the marker of a frame tells where the crop is.
	videoPath := filepath.Join(t.TempDir(), "gradient.mp4")
	mediatest.RunFFmpeg(t, "-f", "lavfi", "-i", "color=s=128x72:d=3,geq=20+190*X/W:128:128", videoPath)
	clip := newClip(videoPath, 1000, 3000, newTouch(1000, 0.15), newTouch(3000, 0.8))

	runs := mediatest.ReadMarkers(t, renderClips(t, Style{Orientation: Portrait}, clip))

	require.Greater(t, len(runs), 10)
	for index, run := range runs {
		assert.Equal(t, runs[0].Marker+index, run.Marker)
	}
}
