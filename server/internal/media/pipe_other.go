//go:build !linux

package media

import "io"

// enlargePipe does nothing: only Linux can set a pipe's capacity.
func enlargePipe(io.Reader) {}
