package media

import (
	"io"
	"os"

	"golang.org/x/sys/unix"
)

// pipeByteCount is the largest capacity that Linux grants an unprivileged process by default.
const pipeByteCount = 1 << 20

// enlargePipe lets a frame cross the pipe in a few context switches instead of one for every 64 KiB.
func enlargePipe(pipe io.Reader) {
	if file, ok := pipe.(*os.File); ok {
		// A refusal only leaves the default capacity.
		_, _ = unix.FcntlInt(file.Fd(), unix.F_SETPIPE_SZ, pipeByteCount)
	}
}
