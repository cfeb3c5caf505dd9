package metrics_test

import (
	"io"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi"
	"rallyline/server/internal/job"
	"rallyline/server/internal/metrics"
	"rallyline/server/internal/servertest"
	"rallyline/server/internal/worker"
)

var discardLogger = slog.New(slog.DiscardHandler)

func mustListen(t *testing.T) net.Listener {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

// runUntilTestEnds requires run to return no error once t's context has ended.
func runUntilTestEnds(t *testing.T, run func() error) {
	stopped := make(chan error, 1)
	go func() { stopped <- run() }()
	t.Cleanup(func() { require.NoError(t, <-stopped) })
}

func fetchText(url string) string {
	response, err := http.Get(url)
	if err != nil {
		return ""
	}
	defer response.Body.Close()
	body, _ := io.ReadAll(response.Body)
	return string(body)
}

// requireSample serves sources, and waits until a scrape holds the line expected.
func requireSample(t *testing.T, sources []prometheus.Collector, expected string) {
	address := "127.0.0.1:" + servertest.FindFreePort(t)
	runUntilTestEnds(t, func() error { return metrics.Serve(t.Context(), address, sources...) })

	hasSample := func() bool { return strings.Contains(fetchText("http://"+address+"/metrics"), expected+"\n") }
	require.Eventually(t, hasSample, 30*time.Second, 20*time.Millisecond)
}

func newWorkerWithOneJob(t *testing.T) *worker.Worker {
	services := apitest.NewServer(t).WorkerServices
	require.NoError(t, services.DB.Transact(t.Context(), func(tx *gorm.DB) error {
		return job.Request(tx, job.RemoveUnusedFiles, uuid.New(), nil)
	}))
	return worker.New(services, nil, worker.DefaultIntervals, discardLogger)
}

func TestWorkerReportsQueueDepth(t *testing.T) {
	t.Parallel()
	requireSample(t, newWorkerWithOneJob(t).ListMetrics(), `rallyline_queue_depth{kind="remove_unused_files"} 1`)
}

func TestWorkerReportsJobTime(t *testing.T) {
	t.Parallel()
	jobWorker := newWorkerWithOneJob(t)

	runUntilTestEnds(t, func() error { return jobWorker.Run(t.Context()) })

	requireSample(t, jobWorker.ListMetrics(), `rallyline_job_duration_seconds_count{kind="remove_unused_files",outcome="success"} 1`)
}

func TestAPIReportsRequestTimeByOperation(t *testing.T) {
	t.Parallel()
	server, err := httpapi.NewServer(apitest.NewServer(t).Services, discardLogger)
	require.NoError(t, err)
	listener := mustListen(t)
	runUntilTestEnds(t, func() error { return server.Serve(t.Context(), listener) })

	fetchText("http://" + listener.Addr().String() + "/matches/" + uuid.NewString())

	requireSample(t, server.ListMetrics(), `rallyline_request_duration_seconds_count{operation="getMatch",status="401"} 1`)
}

func TestPublicPortServesNoMetrics(t *testing.T) {
	t.Parallel()
	assert.Equal(t, http.StatusNotFound, apitest.NewServer(t).Anonymous.Get("/metrics").StatusCode)
}
