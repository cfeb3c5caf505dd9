package media

import (
	"bytes"
	"context"
	"sync"
)

// capabilities are the differences between ffmpeg builds that change our arguments.
type capabilities struct {
	// hasDisplayRotation is true from ffmpeg 6, which replaced the output's rotate tag with this input option.
	hasDisplayRotation bool
	// hasZscale is true for a build with libzimg.
	hasZscale bool
}

var installed struct {
	sync.Mutex
	capabilities *capabilities
}

// getCapabilities asks ffmpeg once. A failure is not remembered.
func getCapabilities(ctx context.Context) (capabilities, error) {
	installed.Lock()
	defer installed.Unlock()
	if installed.capabilities == nil {
		var help bytes.Buffer
		command := newFFmpegCommand(ctx, "-h", "full")
		command.Stdout = &help
		if err := command.Run(); err != nil {
			return capabilities{}, err
		}
		installed.capabilities = &capabilities{
			hasDisplayRotation: bytes.Contains(help.Bytes(), []byte("\n-display_rotation")),
			hasZscale:          bytes.Contains(help.Bytes(), []byte("\nzscale AVOptions")),
		}
	}
	return *installed.capabilities, nil
}
