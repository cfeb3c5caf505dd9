// Package servertest starts servers that belong to one test, which may therefore stop, crash or fill them.
package servertest

import (
	"os"
	"os/exec"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = 2 * time.Minute
	pollInterval = 100 * time.Millisecond
)

// StartProcess starts command, and returns a function that sends it stopSignal and waits for its end.
// That function also runs when t ends.
func StartProcess(t testing.TB, command *exec.Cmd, stopSignal os.Signal) (stop func()) {
	t.Helper()
	require.NoError(t, command.Start())
	stop = func() {
		// Both fail harmlessly for a process that has ended.
		_ = command.Process.Signal(stopSignal)
		_ = command.Wait()
	}
	t.Cleanup(stop)
	return stop
}

// WaitUntil polls isDone, and fails t after waitTimeout.
func WaitUntil(t testing.TB, description string, isDone func() bool) {
	t.Helper()
	ticker, deadline := time.Tick(pollInterval), time.Now().Add(waitTimeout)
	for !isDone() {
		require.True(t, (<-ticker).Before(deadline), "timed out waiting until %s", description)
	}
}

// RequireProgram skips t if a program is not installed, or fails it if CI is set.
func RequireProgram(t testing.TB, name string) (path string) {
	t.Helper()
	path, err := exec.LookPath(name)
	if err != nil && os.Getenv("CI") == "" {
		t.Skip(err)
	}
	require.NoError(t, err)
	return path
}

// createSocketDirectory returns a directory whose path, unlike that of t.TempDir, is short enough for a Unix socket.
func createSocketDirectory(t testing.TB) string {
	directory, err := os.MkdirTemp("/tmp", "rallyline-") //nolint:usetesting // A socket path is limited to 107 bytes.
	require.NoError(t, err)
	t.Cleanup(func() { os.RemoveAll(directory) })
	return directory
}
