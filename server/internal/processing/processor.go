// Package processing holds the jobs that turn a session's chunks into a playable video and its rallies.
//
// Each job reads the current state, does whatever is missing and commits, so repeating one is harmless.
package processing

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"golang.org/x/time/rate"
	"gorm.io/gorm"

	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/capture"
	"rallyline/server/internal/database"
	"rallyline/server/internal/job"
	"rallyline/server/internal/match"
	"rallyline/server/internal/media"
	"rallyline/server/internal/storage"
)

const (
	progressInterval       = time.Second
	retryableFailureReason = "Something went wrong on our side. Your video is safe, and retrying does not upload it again."
)

// Observer is the perception stage, as *perception.Observer implements it.
type Observer interface {
	Observe(ctx context.Context, path string, startMs, endMs int, onProgress func(fraction float64)) (*observation.Range, error)
}

// Processor runs the jobs. DB must have the worker role.
type Processor struct {
	DB       *database.DB
	Clock    clockwork.Clock
	Storage  *storage.Store
	Observer Observer
}

// Attempt is a running job with a temporary directory that is removed when it ends.
type Attempt struct {
	job.Job
	Directory string
}

// matchState is a match with the video that it has received.
type matchState struct {
	match match.Match
	// session is nil, and the lists are empty, when the match has none.
	session     *capture.Session
	chunks      []capture.Chunk
	cameraFiles []capture.CameraFile
}

// lockState locks a match and reads its state.
func lockState(tx *gorm.DB, matchID uuid.UUID) (state matchState, err error) {
	if err := match.Lock(tx, matchID); err != nil {
		return state, err
	}
	if state.match, err = match.Find(tx, matchID); err != nil {
		return state, err
	}
	if state.session, err = capture.FindSessionOfMatch(tx, matchID); err != nil || state.session == nil {
		return state, err
	}
	if state.chunks, err = capture.ListChunks(tx, state.session.ID); err != nil {
		return state, err
	}
	state.cameraFiles, err = capture.ListCameraFiles(tx, state.session.ID)
	return state, err
}

func (p *Processor) loadState(ctx context.Context, matchID uuid.UUID) (matchState, error) {
	return database.Query(ctx, p.DB, func(tx *gorm.DB) (matchState, error) { return lockState(tx, matchID) })
}

// LockMatchOfJob must precede a change to both a job and its match. Deleting a team locks the rows of its matches and
// then those of their jobs, so the opposite order could deadlock.
func LockMatchOfJob(tx *gorm.DB, target job.Job) error {
	if err := match.Lock(tx, *target.MatchID); err != nil {
		return err
	}
	return tx.Exec("SELECT FROM matches WHERE id = ? FOR KEY SHARE", target.MatchID).Error
}

// commit runs operation with the attempt's match locked, or fails with job.ErrSuperseded. Files are published only
// inside it, so RemoveUnusedFiles never sees one whose row is not yet committed.
func (p *Processor) commit(ctx context.Context, attempt Attempt, operation func(tx *gorm.DB) error) error {
	return p.DB.Transact(ctx, func(tx *gorm.DB) error {
		if err := LockMatchOfJob(tx, attempt.Job); err != nil {
			return err
		}
		if err := attempt.SendHeartbeat(tx); err != nil {
			return err
		}
		return operation(tx)
	})
}

// newProgressReporter returns a callback that commits save at most once in progressInterval.
func (p *Processor) newProgressReporter(
	ctx context.Context, attempt Attempt, save func(tx *gorm.DB, fraction float64) error,
) func(fraction float64) {
	throttle := &rate.Sometimes{Interval: progressInterval}
	return func(fraction float64) {
		throttle.Do(func() {
			// A lost report is made up by the next one.
			_ = p.commit(ctx, attempt, func(tx *gorm.DB) error { return save(tx, fraction) })
		})
	}
}

// IsPermanent reports whether err would recur on every attempt.
func IsPermanent(err error) bool {
	_, isInvalidVideo := errors.AsType[*media.InvalidVideoError](err)
	return isInvalidVideo
}

// RecordFailure fails the match of a job that will not be attempted again. A stream goes on and a ready match keeps
// its results, since only a processing match can fail.
func RecordFailure(tx *gorm.DB, failed job.Job, cause error) error {
	columns := map[string]any{"status": match.Failed, "failure_reason": retryableFailureReason, "is_retryable": true}
	if invalid, ok := errors.AsType[*media.InvalidVideoError](cause); ok {
		columns["failure_reason"], columns["is_retryable"] = invalid.Reason, gorm.Expr("video_asset_id IS NOT NULL")
	}
	return whereMatch(tx, *failed.MatchID).Where("status = ?", match.Processing).Updates(columns).Error
}

func whereMatch(tx *gorm.DB, id uuid.UUID) *gorm.DB {
	return tx.Model(&match.Match{}).Where("id = ?", id)
}

// whereMatchAtStage selects nothing if late chunks have reopened the match since the job read it.
func whereMatchAtStage(tx *gorm.DB, id uuid.UUID, stage match.Stage) *gorm.DB {
	return whereMatch(tx, id).Where("status = ? AND stage = ?", match.Processing, stage)
}
