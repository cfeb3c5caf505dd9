package media

import (
	"os"
	"runtime"

	"golang.org/x/sys/unix"
)

// pipeByteCount is the largest capacity that Linux grants an unprivileged process by default.
const pipeByteCount = 1 << 20

// openPipe returns a large, blocking pipe. ffmpeg writes 32 KiB at a time, and each write to an os.Pipe would also wake
// the runtime's poller.
func openPipe() (reader, writer *os.File, err error) {
	var descriptors [2]int
	if err := unix.Pipe2(descriptors[:], unix.O_CLOEXEC); err != nil {
		return nil, nil, os.NewSyscallError("pipe2", err)
	}
	// A refusal only leaves the default capacity.
	_, _ = unix.FcntlInt(uintptr(descriptors[0]), unix.F_SETPIPE_SZ, pipeByteCount)
	return os.NewFile(uintptr(descriptors[0]), "|0"), os.NewFile(uintptr(descriptors[1]), "|1"), nil
}

// startBatchScheduling keeps the calling goroutine from preempting ffmpeg after each of its writes, so that a busy core
// switches between them once per full pipe. The same goroutine must call stop.
func startBatchScheduling() (stop func()) {
	runtime.LockOSThread()
	original, err := unix.SchedGetAttr(0, 0)
	if err != nil {
		return runtime.UnlockOSThread
	}
	// A refusal only leaves the original policy.
	_ = unix.SchedSetAttr(0, &unix.SchedAttr{Policy: unix.SCHED_BATCH, Nice: original.Nice}, 0)
	return func() {
		_ = unix.SchedSetAttr(0, original, 0)
		runtime.UnlockOSThread()
	}
}
