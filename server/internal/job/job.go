// Package job keeps the state of background work in PostgreSQL.
//
// A job is waiting until a worker claims it, then running for as long as that worker sends heartbeats. Its row is
// deleted when it ends. Each return to waiting starts a new attempt, and only the current attempt can commit.
package job

import (
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Kind names what a job does with its subject. Migrations request some kinds by these names.
type Kind string

// The kinds of job. The subject is an analysis range for the two that observe, a part for TranscodeUploadPart, a reel
// for the last three, and otherwise a match.
const (
	PackageRecording       Kind = "package_recording"
	PrepareUpload          Kind = "prepare_upload"
	TranscodeUploadPart    Kind = "transcode_upload_part"
	ObserveLiveRange       Kind = "observe_live_range"
	ObserveVideoRange      Kind = "observe_video_range"
	InterpretProvisionally Kind = "interpret_provisionally"
	InterpretMatch         Kind = "interpret_match"
	RemoveUnusedFiles      Kind = "remove_unused_files"
	RenderReel             Kind = "render_reel"
	RenderLongReel         Kind = "render_long_reel"
	RemoveReelFiles        Kind = "remove_reel_files"
)

// maxUnclaimedCount is the number of jobs of one kind that may wait in Redis, which delivers in order of arrival. The
// rest wait here, where another tenant's job can overtake them.
const maxUnclaimedCount = 4

// ErrSuperseded means that the job was cancelled, or handed to another worker.
var ErrSuperseded = errors.New("job attempt is superseded")

// Job is one attempt at a piece of work.
type Job struct {
	ID        uuid.UUID
	Kind      Kind
	SubjectID uuid.UUID
	// MatchID, if not nil, is the match whose deletion cancels the job.
	MatchID      *uuid.UUID
	Attempt      int
	FailureCount int
}

// Request makes a job run after tx commits. A request for a running job runs it again afterwards.
func Request(tx *gorm.DB, kind Kind, subjectID uuid.UUID, matchID *uuid.UUID) error {
	return RequestAfter(tx, kind, subjectID, matchID, 0)
}

// RequestAfter is Request with a delay. The earliest of several requests counts.
func RequestAfter(tx *gorm.DB, kind Kind, subjectID uuid.UUID, matchID *uuid.UUID, delay time.Duration) error {
	return tx.Exec("SELECT request_job(?, ?, ?, make_interval(secs => ?))", kind, subjectID, matchID, delay.Seconds()).Error
}

// DispatchNew returns the due jobs of the given kinds whose turn it is to be sent to Redis, and records that they now are.
// Clubs, and teams without a club, take turns.
func DispatchNew(tx *gorm.DB, kinds []Kind) ([]Job, error) {
	kindList := clause.Expr{SQL: "?", Vars: []any{kinds}, WithoutParentheses: true}
	return updateJobs(tx, "dispatched_at = now()", `dispatched_at IS NULL AND id = ANY(ARRAY(
		SELECT next.id FROM unnest(ARRAY[?]::text[]) AS listed_kind, LATERAL (
			SELECT id FROM jobs WHERE kind = listed_kind AND dispatched_at IS NULL AND run_at <= now() ORDER BY turn, run_at
			LIMIT (SELECT greatest(0, ? - count(*)) FROM jobs WHERE kind = listed_kind AND dispatched_at IS NOT NULL AND heartbeat_at IS NULL)
		) next))`, kindList, maxUnclaimedCount)
}

// DispatchUnclaimed is DispatchNew for the jobs that were sent more than timeout ago and have not started.
func DispatchUnclaimed(tx *gorm.DB, timeout time.Duration) ([]Job, error) {
	return updateJobs(tx, "dispatched_at = now()",
		"heartbeat_at IS NULL AND dispatched_at < now() - make_interval(secs => ?)", timeout.Seconds())
}

// ClaimStalled takes over the running jobs that have had no heartbeat for timeout.
func ClaimStalled(tx *gorm.DB, timeout time.Duration) ([]Job, error) {
	return updateJobs(tx, "heartbeat_at = now(), attempt = attempt + 1",
		"heartbeat_at < now() - make_interval(secs => ?)", timeout.Seconds())
}

func updateJobs(tx *gorm.DB, assignments, condition string, values ...any) ([]Job, error) {
	var jobs []Job
	err := tx.Raw("UPDATE jobs SET "+assignments+
		" WHERE id IN (SELECT id FROM jobs WHERE "+condition+" FOR UPDATE SKIP LOCKED) RETURNING *", values...).Scan(&jobs).Error
	return jobs, err
}

// Claim starts the attempt. It fails with ErrSuperseded for a repeated or outdated delivery.
func (j Job) Claim(tx *gorm.DB) error {
	return j.execute(tx, "UPDATE jobs SET heartbeat_at = now(), run_at = NULL WHERE id = ? AND attempt = ? AND heartbeat_at IS NULL")
}

// SendHeartbeat fails with ErrSuperseded unless the attempt is current. It then stays current until tx ends.
func (j Job) SendHeartbeat(tx *gorm.DB) error {
	return j.execute(tx, "UPDATE jobs SET heartbeat_at = now() WHERE id = ? AND attempt = ?")
}

// Finish ends the job, or makes it wait again if it was requested while it ran.
func (j Job) Finish(tx *gorm.DB) (hasEnded bool, err error) {
	if err := j.execute(tx, "DELETE FROM jobs WHERE id = ? AND attempt = ? AND run_at IS NULL"); !errors.Is(err, ErrSuperseded) {
		return err == nil, err
	}
	return false, j.execute(tx, `UPDATE jobs SET attempt = attempt + 1, heartbeat_at = NULL, dispatched_at = NULL, failure_count = 0
		WHERE id = ? AND attempt = ?`)
}

// Retry makes the job wait for another attempt after delay, and stores its FailureCount.
func (j Job) Retry(tx *gorm.DB, delay time.Duration) error {
	return j.execute(tx, `UPDATE jobs SET attempt = attempt + 1, heartbeat_at = NULL, dispatched_at = NULL, failure_count = ?,
		run_at = now() + make_interval(secs => ?) WHERE id = ? AND attempt = ?`, j.FailureCount, delay.Seconds())
}

// execute runs a statement whose last two parameters are the job's id and attempt.
func (j Job) execute(tx *gorm.DB, statement string, values ...any) error {
	result := tx.Exec(statement, append(values, j.ID, j.Attempt)...)
	if result.Error == nil && result.RowsAffected == 0 {
		return ErrSuperseded
	}
	return result.Error
}
