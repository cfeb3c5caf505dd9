package mediatest

import (
	"os"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// encodedClips saves the start-up time of ffmpeg for clips that many tests use.
var encodedClips sync.Map

// EncodeClip returns the bytes of a Clip. Callers must not modify them.
func EncodeClip(t testing.TB, marker, frameCount int) []byte {
	t.Helper()
	key := [2]int{marker, frameCount}
	if content, isCached := encodedClips.Load(key); isCached {
		return content.([]byte)
	}
	content, err := os.ReadFile(WriteClip(t, Clip{Marker: marker, FrameCount: frameCount}))
	require.NoError(t, err)
	encodedClips.Store(key, content)
	return content
}
