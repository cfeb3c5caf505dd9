package worker

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"runtime/debug"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"gorm.io/gorm"

	"rallyline/server/internal/job"
	"rallyline/server/internal/processing"
)

const maxFailureCount = 4

// handleTask runs the attempt that task delivers and stores its outcome. ctx ends when the worker stops.
func (w *Worker) handleTask(ctx context.Context, task *asynq.Task) error {
	var delivered job.Job
	if err := json.Unmarshal(task.Payload(), &delivered); err != nil {
		return fmt.Errorf("parse the payload of a %s task: %w", task.Type(), err)
	}
	// A stopping worker must still hand the job back.
	stateContext := context.WithoutCancel(ctx)
	if err := w.services.DB.Transact(stateContext, delivered.Claim); err != nil {
		return err
	}

	startTime := time.Now()
	err := w.runAttempt(ctx, delivered)
	w.recordAttempt(delivered.Kind, time.Since(startTime), err)
	return w.services.DB.Transact(stateContext, func(tx *gorm.DB) error {
		switch {
		case err == nil:
			w.logger.Info("job finished", "kind", delivered.Kind, "subjectId", delivered.SubjectID,
				"durationMs", time.Since(startTime).Milliseconds())
			_, err := delivered.Finish(tx)
			return err
		case errors.Is(err, job.ErrSuperseded):
			return err
		case ctx.Err() != nil:
			return delivered.Retry(tx, 0)
		default:
			return w.failAttempt(tx, delivered, err)
		}
	})
}

// runAttempt runs a claimed job with heartbeats, and cancels it when it is superseded or times out.
func (w *Worker) runAttempt(ctx context.Context, claimed job.Job) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	var heartbeats sync.WaitGroup
	defer heartbeats.Wait()
	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	heartbeats.Go(func() {
		w.repeat(ctx, w.intervals.Heartbeat, "send heartbeat", func(ctx context.Context) error {
			// Cancelling a query in progress would close its connection at the end of every short job.
			err := w.services.DB.Transact(context.WithoutCancel(ctx), claimed.SendHeartbeat)
			if errors.Is(err, job.ErrSuperseded) {
				cancel(err)
			}
			return err
		})
	})

	handler, attempt := w.handlers[claimed.Kind], processing.Attempt{Job: claimed}
	if !handler.isRemoval {
		if attempt.Directory, err = w.services.Storage.CreateTemporaryDirectory(); err != nil {
			return err
		}
		defer os.RemoveAll(attempt.Directory)
	}
	runContext, stopTimer := context.WithTimeout(ctx, handler.timeout)
	defer stopTimer()
	if err := handler.run(runContext, attempt); err != nil {
		return errors.Join(err, context.Cause(ctx))
	}
	return nil
}

// failAttempt retries a job after a growing delay, or ends it if it cannot succeed or has failed too often.
func (w *Worker) failAttempt(tx *gorm.DB, failed job.Job, cause error) error {
	failed.FailureCount++
	w.logger.Warn("job failed", "kind", failed.Kind, "subjectId", failed.SubjectID, "failureCount", failed.FailureCount, "error", cause)
	recordFailure := w.handlers[failed.Kind].recordFailure
	if recordFailure == nil || (failed.FailureCount < maxFailureCount && !processing.IsPermanent(cause)) {
		return failed.Retry(tx, w.intervals.Retry*time.Duration(failed.FailureCount*failed.FailureCount))
	}
	if failed.MatchID != nil {
		if err := processing.LockMatchOfJob(tx, failed); err != nil {
			return err
		}
	}
	// A job that was requested again has new input, such as a late chunk, with which it may succeed.
	if hasEnded, err := failed.Finish(tx); err != nil || !hasEnded {
		return err
	}
	return recordFailure(tx, failed, cause)
}
