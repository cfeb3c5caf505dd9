package media

import (
	"sync"
	"syscall"
	"time"
)

const (
	// MaxDuration is the longest accepted video. The extra minute admits a camera's last file.
	MaxDuration = 3*time.Hour + time.Minute
	// maxPixelCount admits 4K and the 5.3K of action cameras.
	maxPixelCount = 5312 * 2988
	probeTimeout  = 45 * time.Second
)

// inheritOpenFileLimit lets ffmpeg open every part of a part list at once. Go raises its own RLIMIT_NOFILE at
// start-up, but passes it on to child processes only after an explicit Setrlimit.
var inheritOpenFileLimit = sync.OnceValue(func() error {
	var limit syscall.Rlimit
	if err := syscall.Getrlimit(syscall.RLIMIT_NOFILE, &limit); err != nil {
		return err
	}
	return syscall.Setrlimit(syscall.RLIMIT_NOFILE, &limit)
})
