//go:build !linux

package media

// limitMemory does nothing: only Linux can set the limits of another process.
func limitMemory(int) {}
