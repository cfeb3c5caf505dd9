package render

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"rallyline/server/internal/media"
	"rallyline/server/internal/simulator"
	"rallyline/server/internal/volleyball"
)

func playOneRally(discipline volleyball.Discipline) *simulator.Match {
	config := simulator.NewConfig(discipline, 47)
	config.RallyLimit = 1
	return simulator.PlayMatch(config)
}

func TestWriteVideoWritesAVideoOfTheGivenSizeAndDuration(t *testing.T) {
	path := filepath.Join(t.TempDir(), "clip.mp4")
	require.NoError(t, WriteVideo(t.Context(), playOneRally(volleyball.Beach), Video{StartMs: 1000, EndMs: 3000, Width: 320, FrameRate: 30}, path))

	info, err := media.Probe(t.Context(), path)
	require.NoError(t, err)
	require.Equal(t, [3]int{320, 180, 2000}, [3]int{info.Width, info.Height, info.DurationMs})
}

func TestBallIsDrawnWhereTheCameraProjectsIt(t *testing.T) {
	match := playOneRally(volleyball.Indoor)
	scene := newScene(match, 768)
	// The set is at its highest, in front of the dark stands.
	timeMs := match.Rallies[0].Actions[2].TMs + 600
	position, _ := match.Balls[0].GetPosition(timeMs)
	pixel := scene.toPixel(position)

	scene.drawFrame(timeMs)

	index := int(pixel.Y)*scene.canvas.width + int(pixel.X)
	require.Greater(t, scene.canvas.pixels[index], scene.background[index]+40)
}

func BenchmarkDrawFrame(b *testing.B) {
	scene := newScene(playOneRally(volleyball.Indoor), 768)
	for b.Loop() {
		scene.drawFrame(5000)
	}
}
