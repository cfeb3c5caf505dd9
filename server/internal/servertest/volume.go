package servertest

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
)

const volumeByteCount = 8 << 20

// Volume is a small file system. It is mounted in a user namespace, which needs no privileges.
type Volume struct {
	Directory string

	t testing.TB
}

// MountVolume mounts a Volume until t ends. It skips t where the system offers no user namespaces.
func MountVolume(t testing.TB) Volume {
	t.Helper()
	mountPoint := t.TempDir()
	newCommand := func(next string) *exec.Cmd {
		script := fmt.Sprintf(`mount -t tmpfs -o size=%d,nr_inodes=256 none "$0" && %s`, volumeByteCount, next)
		return exec.Command("unshare", "--map-root-user", "--mount", "sh", "-c", script, mountPoint)
	}
	if output, err := newCommand("true").CombinedOutput(); err != nil {
		t.Skipf("cannot mount a tmpfs in a user namespace: %v: %s", err, output)
	}
	holder := newCommand(`mkdir "$0/volume" && exec sleep 3600`)
	StartProcess(t, holder, os.Kill)
	volume := Volume{Directory: fmt.Sprintf("/proc/%d/root%s/volume", holder.Process.Pid, mountPoint), t: t}
	WaitUntil(t, "the volume is mounted", func() bool {
		_, err := os.Stat(volume.Directory)
		return err == nil
	})
	return volume
}

// FillBlocks leaves no room for a file's content.
func (v Volume) FillBlocks() {
	require.NoError(v.t, os.MkdirAll(v.getFillerDirectory(), 0o700))
	err := os.WriteFile(filepath.Join(v.getFillerDirectory(), "blocks"), make([]byte, volumeByteCount+1), 0o600)
	require.ErrorIs(v.t, err, syscall.ENOSPC)
}

// FillBlocksAndInodes leaves no room for a directory either, as on a full ext4 disk.
func (v Volume) FillBlocksAndInodes() {
	v.FillBlocks()
	var err error
	for err == nil {
		_, err = os.MkdirTemp(v.getFillerDirectory(), "")
	}
	require.ErrorIs(v.t, err, syscall.ENOSPC)
}

// RemoveFiller makes room again.
func (v Volume) RemoveFiller() { require.NoError(v.t, os.RemoveAll(v.getFillerDirectory())) }

func (v Volume) getFillerDirectory() string { return v.Directory + "-filler" }
