package worker

import (
	"context"
	"encoding/json"
	"errors"
	"maps"
	"slices"
	"time"

	"github.com/hibiken/asynq"
	"gorm.io/gorm"

	"rallyline/server/internal/database"
	"rallyline/server/internal/job"
)

// temporaryFileTimeout exceeds the longest time for which a request or a job leaves its directory unwritten.
const temporaryFileTimeout = time.Hour

var errWorkerLost = errors.New("the worker stopped sending heartbeats")

func (w *Worker) dispatchNewJobs(ctx context.Context) error {
	kinds := slices.Collect(maps.Keys(w.handlers))
	return w.dispatch(ctx, func(tx *gorm.DB) ([]job.Job, error) { return job.DispatchNew(tx, kinds) })
}

// dispatch sends the jobs that selectJobs returns to Redis. A job that fails to get there is sent again by reconcile,
// and Job.Claim discards any duplicate.
func (w *Worker) dispatch(ctx context.Context, selectJobs func(tx *gorm.DB) ([]job.Job, error)) error {
	// A worker that stopped between the two steps would delay the jobs until they count as lost.
	ctx = context.WithoutCancel(ctx)
	jobs, err := database.Query(ctx, w.services.DB, selectJobs)
	if err != nil {
		return err
	}
	for _, waiting := range jobs {
		payload, err := json.Marshal(waiting)
		if err != nil {
			return err
		}
		handler := w.handlers[waiting.Kind]
		_, err = w.client.EnqueueContext(ctx, asynq.NewTask(string(waiting.Kind), payload),
			asynq.Queue(w.getQueueName(handler.queue)),
			// The attempt enforces handler.timeout itself, and must do so first.
			asynq.Timeout(handler.timeout+time.Minute))
		if err != nil {
			return err
		}
	}
	return nil
}

// reconcile recovers from the loss of Redis's data, of a worker, and of a phone.
func (w *Worker) reconcile(ctx context.Context) error {
	return errors.Join(
		w.dispatch(ctx, func(tx *gorm.DB) ([]job.Job, error) { return job.DispatchUnclaimed(tx, w.intervals.LossTimeout) }),
		w.recoverStalledJobs(ctx),
		w.services.Capture.FinishAbandonedSessions(ctx),
		w.services.Storage.RemoveStaleTemporaryDirectories(time.Now().Add(-temporaryFileTimeout)),
	)
}

func (w *Worker) recoverStalledJobs(ctx context.Context) error {
	jobs, err := database.Query(ctx, w.services.DB, func(tx *gorm.DB) ([]job.Job, error) {
		return job.ClaimStalled(tx, w.intervals.LossTimeout)
	})
	for _, stalled := range jobs {
		err = errors.Join(err, w.services.DB.Transact(ctx, func(tx *gorm.DB) error { return w.failAttempt(tx, stalled, errWorkerLost) }))
	}
	return err
}
