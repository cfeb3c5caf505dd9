package main

import (
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"rallyline/server/internal/analysis/perception/perceptiontest"
	"rallyline/server/internal/apitest"
	"rallyline/server/internal/config"
	"rallyline/server/internal/mail/mailtest"
	"rallyline/server/internal/servertest"
)

// deployment runs rallyline's commands as processes, on a PostgreSQL, Redis and SMTP server of its own.
type deployment struct {
	// Server is nil until start.
	*apitest.Server

	t          *testing.T
	postgres   *servertest.Postgres
	redis      *servertest.Redis
	variables  map[string]string
	logFile    *os.File
	killAPI    func()
	killWorker func()
}

// newDeployment returns a deployment with an empty database and no process.
func newDeployment(t *testing.T) *deployment {
	t.Helper()
	directory := t.TempDir()
	logFile, err := os.Create(filepath.Join(directory, "log"))
	require.NoError(t, err)
	wrapperDirectory, err := filepath.Abs("testdata/bin")
	require.NoError(t, err)

	d := &deployment{t: t, postgres: servertest.StartPostgres(t), logFile: logFile}
	d.variables = map[string]string{
		runMainVariable:   "1",
		"GOMAXPROCS":      "1",
		"PATH":            wrapperDirectory + ":" + os.Getenv("PATH"),
		"FFMPEG_PATH":     servertest.RequireProgram(t, "ffmpeg"),
		"HOLD_PATH":       filepath.Join(directory, "hold"),
		"DATABASE_URL":    d.postgres.URL,
		"MEDIA_DIRECTORY": filepath.Join(directory, "media"),
		"JWT_SECRET":      "a secret that only tests ever use",
		"BCRYPT_COST":     "4",
	}
	t.Cleanup(func() {
		if t.Failed() {
			t.Log(d.readLog())
		}
		logFile.Close()
	})
	return d
}

// start migrates the database, and starts the API and a worker.
func (d *deployment) start() {
	d.t.Helper()
	if os.Getenv("ONNXRUNTIME_LIBRARY_PATH") == "" {
		perceptiontest.MustLoadObserver(d.t)
	}
	d.redis = servertest.StartRedis(d.t)
	mailServer := mailtest.NewServer(d.t)
	d.mustRun("migrate")
	port := servertest.FindFreePort(d.t)
	d.variables["REDIS_URL"], d.variables["SMTP_URL"] = d.redis.URL, mailServer.URL
	d.variables["PORT"], d.variables["PUBLIC_URL"] = port, "http://127.0.0.1:"+port
	settings, err := config.Parse(d.variables)
	require.NoError(d.t, err)
	d.Server = apitest.ConnectToServer(d.t, settings, mailServer)
	d.startWorker()
	d.startAPI()
	servertest.WaitUntil(d.t, "the worker has started", func() bool { return strings.Contains(d.readLog(), `"msg":"working"`) })
}

func (d *deployment) newCommand(arguments ...string) *exec.Cmd {
	command := exec.Command(os.Args[0], arguments...)
	command.Env, command.Stdout, command.Stderr = os.Environ(), d.logFile, d.logFile
	for name, value := range d.variables {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

func (d *deployment) mustRun(arguments ...string) {
	d.t.Helper()
	require.NoError(d.t, d.newCommand(arguments...).Run())
}

func (d *deployment) startWorker() {
	d.killWorker = servertest.StartProcess(d.t, d.newCommand("worker"), os.Kill)
}

func (d *deployment) startAPI() {
	d.killAPI = servertest.StartProcess(d.t, d.newCommand("serve"), os.Kill)
	d.waitUntilHealthy()
}

func (d *deployment) waitUntilHealthy() {
	d.t.Helper()
	servertest.WaitUntil(d.t, "the API is healthy", func() bool {
		response, err := http.Get(d.URL + "/health")
		return err == nil && response.Body.Close() == nil && response.StatusCode == http.StatusNoContent
	})
}

func (d *deployment) readLog() string { return string(readFile(d.t, d.logFile.Name())) }

// holdFFmpeg keeps every ffmpeg whose arguments contain text from exiting, until release.
func (d *deployment) holdFFmpeg(text string) (release func()) {
	require.NoError(d.t, os.WriteFile(d.variables["HOLD_PATH"], []byte(text), 0o600))
	return func() { require.NoError(d.t, os.Remove(d.variables["HOLD_PATH"])) }
}

func (d *deployment) waitForHeldFFmpeg() (processID string) {
	d.t.Helper()
	servertest.WaitUntil(d.t, "an ffmpeg is held", func() (isHeld bool) {
		content, _ := os.ReadFile(d.variables["HOLD_PATH"] + ".pids")
		processID, _, isHeld = strings.Cut(string(content), "\n")
		return isHeld
	})
	return processID
}

// expireLeases spares a test the wait until a job counts as lost.
func (d *deployment) expireLeases() {
	d.postgres.Query("UPDATE jobs SET heartbeat_at = heartbeat_at - interval '1 hour', dispatched_at = dispatched_at - interval '1 hour'")
}

// runAllJobs waits until no job is left, and cuts short every delay before one.
func (d *deployment) runAllJobs() {
	d.t.Helper()
	servertest.WaitUntil(d.t, "no job is left", func() bool {
		return len(d.postgres.Query("WITH due AS (UPDATE jobs SET run_at = now() WHERE run_at > now()) SELECT kind FROM jobs")) == 0
	})
}

func readFile(t *testing.T, path string) []byte {
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return content
}
