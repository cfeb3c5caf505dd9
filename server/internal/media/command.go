// Package media is the only caller of ffmpeg and ffprobe.
package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os/exec"
	"slices"
	"strconv"
	"strings"
	"time"
)

const maxStderrByteCount = 2048

// command is one run of ffmpeg or ffprobe. Cancelling its context kills the process.
type command struct {
	*exec.Cmd
	ctx    context.Context
	stderr *tailBuffer
}

// commandError reports that a process ended with a nonzero exit code or by a signal.
type commandError struct {
	program string
	exit    *exec.ExitError
	stderr  string
}

func (e *commandError) Error() string { return fmt.Sprintf("%s: %v: %s", e.program, e.exit, e.stderr) }

func newFFmpegCommand(ctx context.Context, arguments ...string) *command {
	return newCommand(ctx, "ffmpeg", slices.Concat([]string{"-nostdin", "-y"}, arguments))
}

func newFFprobeCommand(ctx context.Context, arguments ...string) *command {
	return newCommand(ctx, "ffprobe", arguments)
}

func newCommand(ctx context.Context, program string, arguments []string) *command {
	process := exec.CommandContext(ctx, program, slices.Concat([]string{"-v", "error"}, arguments)...)
	stderr := &tailBuffer{}
	process.Stderr = stderr
	process.SysProcAttr = newProcessAttributes()
	process.WaitDelay = 5 * time.Second
	return &command{Cmd: process, ctx: ctx, stderr: stderr}
}

// Start starts the process under the resource limits.
func (c *command) Start() error {
	if err := inheritOpenFileLimit(); err != nil {
		return fmt.Errorf("raise the open file limit: %w", err)
	}
	if err := c.Cmd.Start(); err != nil {
		return err
	}
	limitMemory(c.Process.Pid)
	return nil
}

// Wait waits for the process. A failure carries the end of its standard error, on one line.
func (c *command) Wait() error {
	err := c.Cmd.Wait()
	if err != nil && c.ctx.Err() != nil {
		return fmt.Errorf("%s: %w", c.Args[0], context.Cause(c.ctx))
	}
	stderr := strings.Join(strings.Fields(string(c.stderr.data)), " ")
	if exit, ok := errors.AsType[*exec.ExitError](err); ok {
		return &commandError{program: c.Args[0], exit: exit, stderr: stderr}
	}
	// ffmpeg 5 exits with 0 when the disk fills during its last write, which for an MP4 is the index.
	if strings.Contains(stderr, "Error writing trailer") || strings.Contains(stderr, "Error closing file") {
		return fmt.Errorf("%s: incomplete output: %s", c.Args[0], stderr)
	}
	return err
}

// Run starts the process and waits for it.
func (c *command) Run() error {
	if err := c.Start(); err != nil {
		return err
	}
	return c.Wait()
}

// ReadOutput runs the process while read consumes its standard output up to io.EOF. An error from read kills it.
func (c *command) ReadOutput(read func(stdout io.Reader) error) error {
	stdout, writer, err := openPipe()
	if err != nil {
		return err
	}
	defer stdout.Close()
	c.Stdout = writer
	err = c.Start()
	// The process has its own copy of writer, and stdout ends when both are closed.
	_ = writer.Close()
	if err != nil {
		return err
	}
	if err := read(stdout); err != nil {
		_ = c.Process.Kill()
		_ = c.Wait()
		return err
	}
	return c.Wait()
}

// tailBuffer keeps the last maxStderrByteCount bytes, since a damaged video can log an error for every frame.
type tailBuffer struct{ data []byte }

func (b *tailBuffer) Write(data []byte) (int, error) {
	b.data = append(b.data, data...)
	b.data = b.data[max(0, len(b.data)-maxStderrByteCount):]
	return len(data), nil
}

func formatSeconds(seconds float64) string { return strconv.FormatFloat(seconds, 'f', 6, 64) }
