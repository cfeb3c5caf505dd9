// Package network runs the four embedded neural networks through ONNX Runtime and decodes their tensors.
package network

import (
	"embed"
	"errors"
	"fmt"
	"os"
	"runtime"
	"sync"

	ort "github.com/yalue/onnxruntime_go"
)

//go:embed models/*.onnx
var modelFiles embed.FS

// environmentMutex guards ONNX Runtime's environment, of which a process has one.
var environmentMutex sync.Mutex

// Set holds one session of each network. It is safe for concurrent use, and inference runs on the calling thread only.
// The detectors that it creates own their buffers, so each belongs to one goroutine.
type Set struct {
	ball, player, jersey, court session
}

// Load opens ONNX Runtime at libraryPath, or the system's copy when libraryPath is empty, and creates the sessions.
func Load(libraryPath string) (*Set, error) {
	if err := initializeEnvironment(libraryPath); err != nil {
		return nil, err
	}
	set := &Set{}
	err := errors.Join(
		set.ball.load("ball", "frames", "grid"),
		set.player.load("player", "image", "confidence", "distances"),
		set.jersey.load("jersey", "crops", "tens", "units", "legibility"),
		set.court.load("court", "image", "scene", "keypoints", "lines"),
	)
	if err != nil {
		return nil, errors.Join(err, set.Close())
	}
	return set, nil
}

// Close releases the sessions.
func (set *Set) Close() error {
	return errors.Join(set.ball.close(), set.player.close(), set.jersey.close(), set.court.close())
}

func initializeEnvironment(libraryPath string) error {
	environmentMutex.Lock()
	defer environmentMutex.Unlock()
	if ort.IsInitialized() {
		return nil
	}
	if libraryPath == "" {
		libraryPath = getSystemLibraryName()
	}
	// The library reads this variable while it loads, before any API call can turn telemetry off.
	if err := os.Setenv("ORT_DISABLE_TELEMETRY", "1"); err != nil {
		return fmt.Errorf("disable ONNX Runtime telemetry: %w", err)
	}
	ort.SetSharedLibraryPath(libraryPath)
	if err := ort.InitializeEnvironment(ort.WithLogLevelError()); err != nil {
		return fmt.Errorf("load ONNX Runtime from %s (set ONNXRUNTIME_LIBRARY_PATH): %w", libraryPath, err)
	}
	return ort.DisableTelemetry()
}

func getSystemLibraryName() string {
	if runtime.GOOS == "darwin" {
		return "libonnxruntime.dylib"
	}
	return "libonnxruntime.so"
}
