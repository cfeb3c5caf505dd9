package servertest

import (
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// Redis is a server that keeps nothing on disk.
type Redis struct {
	URL  string
	Kill func()

	t      testing.TB
	client *redis.Client
}

// StartRedis starts a server that stops when t ends.
func StartRedis(t testing.TB) *Redis {
	t.Helper()
	socketPath := filepath.Join(createSocketDirectory(t), "redis.sock")
	r := &Redis{URL: "unix://" + socketPath, t: t, client: redis.NewClient(&redis.Options{Network: "unix", Addr: socketPath})}
	t.Cleanup(func() { r.client.Close() })
	r.Start()
	return r
}

// Start starts the server, empty, and waits until it answers.
func (r *Redis) Start() {
	r.t.Helper()
	socketPath := r.client.Options().Addr
	command := exec.Command(RequireProgram(r.t, "redis-server"), "--port", "0", "--unixsocket", socketPath, "--save", "")
	command.Dir = filepath.Dir(socketPath)
	r.Kill = StartProcess(r.t, command, os.Kill)
	WaitUntil(r.t, "Redis answers", func() bool { return r.client.Ping(r.t.Context()).Err() == nil })
}

// Flush deletes every key.
func (r *Redis) Flush() { require.NoError(r.t, r.client.FlushAll(r.t.Context()).Err()) }
