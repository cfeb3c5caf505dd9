package media

import (
	"syscall"

	"golang.org/x/sys/unix"
)

// maxMemoryByteCount bounds writable private mappings, which include every thread's untouched stack.
const maxMemoryByteCount = 4 << 30

func limitMemory(processID int) {
	limit := unix.Rlimit{Cur: maxMemoryByteCount, Max: maxMemoryByteCount}
	// Prlimit fails only when the process has already exited or has inherited a lower limit.
	_ = unix.Prlimit(processID, unix.RLIMIT_DATA, &limit, nil)
}

// newProcessAttributes ends the process with its parent, or a killed worker's transcode would run on for hours.
func newProcessAttributes() *syscall.SysProcAttr {
	return &syscall.SysProcAttr{Pdeathsig: syscall.SIGKILL}
}
