// Package worker delivers the jobs in PostgreSQL through asynq, runs them, and recovers whatever a crash lost.
package worker

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/prometheus/client_golang/prometheus"

	"rallyline/server/internal/application"
	"rallyline/server/internal/job"
	"rallyline/server/internal/processing"
)

const shutdownTimeout = 20 * time.Second

// Intervals sets how quickly a Worker reacts.
type Intervals struct {
	// Poll is the time between looks for new jobs, in PostgreSQL and in Redis.
	Poll time.Duration
	// Heartbeat is the time between a running job's heartbeats. It also bounds how long a cancelled job runs on.
	Heartbeat time.Duration
	// Reconcile is the time between looks for lost work.
	Reconcile time.Duration
	// LossTimeout is how long a job may go without starting, or without a heartbeat, before it counts as lost.
	LossTimeout time.Duration
	// Retry is the delay after a job's first failure. Later delays are longer.
	Retry time.Duration
}

// DefaultIntervals suit production.
var DefaultIntervals = Intervals{
	Poll:        100 * time.Millisecond,
	Heartbeat:   3 * time.Second,
	Reconcile:   10 * time.Second,
	LossTimeout: 30 * time.Second,
	Retry:       2 * time.Second,
}

// Worker runs background jobs. Any number of them may share one database, Redis server and media directory.
type Worker struct {
	services  *application.Services
	handlers  map[job.Kind]handler
	client    *asynq.Client
	intervals Intervals
	logger    *slog.Logger

	jobDurations *prometheus.HistogramVec
}

// New returns a Worker. The services must have been opened with database.WorkerRole.
func New(services *application.Services, observer processing.Observer, intervals Intervals, logger *slog.Logger) *Worker {
	processor := &processing.Processor{DB: services.DB, Clock: services.Clock, Storage: services.Storage, Observer: observer}
	return &Worker{
		services:  services,
		handlers:  newHandlers(processor),
		client:    asynq.NewClientFromRedisClient(services.Redis),
		intervals: intervals,
		logger:    logger,

		jobDurations: newJobDurations(),
	}
}

// Run works until ctx ends. It then stops its jobs and hands them back, which does not count as a failure.
func (w *Worker) Run(ctx context.Context) error {
	var group sync.WaitGroup
	defer group.Wait()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()

	for _, pool := range listPools() {
		server := w.newServer(pool)
		// The task's own context is ignored, because asynq stops waiting for a handler as soon as it ends.
		err := server.Start(asynq.HandlerFunc(func(_ context.Context, task *asynq.Task) error {
			w.logError(ctx, "deliver job", w.handleTask(ctx, task))
			return nil
		}))
		if err != nil {
			return fmt.Errorf("start the pool for %v: %w", pool.queues, err)
		}
		group.Go(func() {
			<-ctx.Done()
			server.Shutdown()
		})
	}
	group.Go(func() { w.repeat(ctx, w.intervals.Reconcile, "reconcile", w.reconcile) })
	w.repeat(ctx, w.intervals.Poll, "dispatch jobs", w.dispatchNewJobs)
	return nil
}

func (w *Worker) newServer(pool pool) *asynq.Server {
	priorities := map[string]int{}
	for index, queue := range pool.queues {
		priorities[w.getQueueName(queue)] = len(pool.queues) - index
	}
	return asynq.NewServerFromRedisClient(w.services.Redis, asynq.Config{
		Concurrency:       pool.concurrency,
		Queues:            priorities,
		StrictPriority:    true,
		TaskCheckInterval: w.intervals.Poll,
		ShutdownTimeout:   shutdownTimeout,
		Logger:            asynqLogger{w.logger},
		LogLevel:          asynq.WarnLevel,
	})
}

func (w *Worker) getQueueName(queue queue) string {
	return w.services.Config.RedisPrefix + ":" + string(queue)
}

// repeat runs operation at once and then after each interval. It slows down while operation fails.
func (w *Worker) repeat(ctx context.Context, interval time.Duration, name string, operation func(context.Context) error) {
	for ctx.Err() == nil {
		delay := interval
		if err := operation(ctx); err != nil {
			w.logError(ctx, name, err)
			delay = max(interval, w.intervals.Retry)
		}
		select {
		case <-ctx.Done():
		case <-time.After(delay):
		}
	}
}

// logError logs err unless it is nil or only reports a cancellation.
func (w *Worker) logError(ctx context.Context, name string, err error) {
	if err != nil && ctx.Err() == nil && !errors.Is(err, job.ErrSuperseded) {
		w.logger.Error(name, "error", err)
	}
}

// asynqLogger writes asynq's messages as structured logs.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(values ...any) { l.logger.Debug(fmt.Sprint(values...)) }
func (l asynqLogger) Info(values ...any)  { l.logger.Info(fmt.Sprint(values...)) }
func (l asynqLogger) Warn(values ...any)  { l.logger.Warn(fmt.Sprint(values...)) }
func (l asynqLogger) Error(values ...any) { l.logger.Error(fmt.Sprint(values...)) }
func (l asynqLogger) Fatal(values ...any) { panic(fmt.Sprint(values...)) }
