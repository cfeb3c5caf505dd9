package media

import "golang.org/x/sys/unix"

// maxMemoryByteCount bounds writable private mappings, which include every thread's untouched stack.
const maxMemoryByteCount = 4 << 30

func limitMemory(processID int) {
	limit := unix.Rlimit{Cur: maxMemoryByteCount, Max: maxMemoryByteCount}
	// Prlimit fails only when the process has already exited or has inherited a lower limit.
	_ = unix.Prlimit(processID, unix.RLIMIT_DATA, &limit, nil)
}
