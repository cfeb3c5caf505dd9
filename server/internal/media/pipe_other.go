//go:build !linux

package media

import "os"

func openPipe() (reader, writer *os.File, err error) { return os.Pipe() }

func startBatchScheduling() (stop func()) { return func() {} }
