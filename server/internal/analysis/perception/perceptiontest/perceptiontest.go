// Package perceptiontest provides the networks and a small video for tests.
package perceptiontest

import (
	"fmt"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/perception"
	"rallyline/server/internal/media/mediatest"
)

// The ball of WriteBallVideo flies for FlightDurationMs. Its path is in pixels and seconds.
const (
	FlightDurationMs = 1500

	videoWidth, videoHeight = 768, 144
	ballDiameter            = 12
	startX, velocityX       = 100, 300
	startY, velocityY       = 120, -240
	halfGravity             = 160
)

// MustLoadObserver returns an observer that the test closes. It skips the test when ONNXRUNTIME_LIBRARY_PATH is not set
// and the system has no ONNX Runtime.
func MustLoadObserver(t testing.TB) *perception.Observer {
	t.Helper()
	libraryPath := os.Getenv("ONNXRUNTIME_LIBRARY_PATH")
	observer, err := perception.New(libraryPath)
	if err != nil && libraryPath == "" {
		t.Skip(err)
	}
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, observer.Close()) })
	return observer
}

// WriteBallVideo returns the path of a video of durationMs in which only a ball moves, from flightStartMs on.
func WriteBallVideo(t testing.TB, durationMs, flightStartMs int) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "ball.mp4")
	elapsed := fmt.Sprintf("(t-%d/1000)", flightStartMs)
	graph := fmt.Sprintf("color=0x304050:s=%dx%d:r=30:d=%dms[wall];", videoWidth, videoHeight, durationMs) +
		fmt.Sprintf("color=s=%[1]dx%[1]d:d=0.04,format=rgba,geq=r=240:g=230:b=150:a='255*clip(W/2-hypot(X+0.5-W/2,Y+0.5-H/2),0,1)'[ball];", ballDiameter) +
		fmt.Sprintf("[wall][ball]overlay=format=yuv444:x='%[2]d+%[3]d*%[1]s-w/2':y='%[4]d+(%[5]d+%[6]d*%[1]s)*%[1]s-h/2':enable='between(%[1]s,0,%[7]d/1000)'",
			elapsed, startX, velocityX, startY, velocityY, halfGravity, FlightDurationMs)
	mediatest.RunFFmpeg(t, "-filter_complex", graph, "-pix_fmt", "yuv420p", "-preset", "ultrafast", path)
	return path
}

// GetBallPosition returns the ball's center in image units, elapsedMs into its flight.
func GetBallPosition(elapsedMs int) r2.Vec {
	seconds := float64(elapsedMs) / 1000
	return r2.Scale(1.0/videoWidth, r2.Vec{X: startX + velocityX*seconds, Y: startY + (velocityY+halfGravity*seconds)*seconds})
}
