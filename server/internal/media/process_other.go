//go:build !linux

package media

import "syscall"

// limitMemory does nothing: only Linux can set the limits of another process.
func limitMemory(int) {}

func newProcessAttributes() *syscall.SysProcAttr { return nil }
