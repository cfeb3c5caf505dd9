package worker_test

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/apitest"
	"rallyline/server/internal/capture"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/job"
	"rallyline/server/internal/processing"
	"rallyline/server/internal/storage"
)

func TestPanicInAJobIsRetried(t *testing.T) {
	f := newFixture(t, "upload")
	var callCount atomic.Int32
	f.startWorker(observerFunc(func(ctx context.Context, path string, startMs, endMs int) (*observation.Range, error) {
		if callCount.Add(1) == 1 {
			panic("first attempt")
		}
		return observeNothing(ctx, path, startMs, endMs)
	}))

	f.upload(createClip(t, 0))

	f.waitForOutcome(api.MatchStatusReady)
}

func TestRetryRepeatsOnlyTheRangeThatFailed(t *testing.T) {
	f := newFixture(t, "upload")
	var isRepaired atomic.Bool
	var successCount atomic.Int32
	f.startWorker(observerFunc(func(ctx context.Context, path string, startMs, endMs int) (*observation.Range, error) {
		if startMs == 60_000 && !isRepaired.Load() {
			return nil, errors.New("out of memory")
		}
		successCount.Add(1)
		return observeNothing(ctx, path, startMs, endMs)
	}))
	f.upload(createThreeRangeVideo(t))
	require.True(t, f.waitForOutcome(api.MatchStatusFailed).IsRetryable)

	isRepaired.Store(true)
	f.restartAnalysis()

	f.waitForOutcome(api.MatchStatusReady)
	assert.EqualValues(t, 3, successCount.Load())
}

func TestFailureOfReplacedWorkDoesNotFailTheMatch(t *testing.T) {
	for name, recordFailure := range map[string]func(*gorm.DB, job.Job, error) error{
		"range": processing.RecordRangeFailure,
		"part":  processing.RecordPartFailure,
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, "upload")
			f.upload(createClip(t, 0))
			jobWithoutSubject := job.Job{SubjectID: uuid.New(), MatchID: &f.matchID}

			f.transact(func(tx *gorm.DB) error { return recordFailure(tx, jobWithoutSubject, errors.New("file was removed")) })

			assert.Equal(t, api.MatchStatusProcessing, f.team.Coach.GetMatch(f.matchID).Status)
		})
	}
}

func TestJobThatRedisLostIsDeliveredAgain(t *testing.T) {
	f := newFixture(t, "upload")
	f.upload(createClip(t, 0))
	f.transact(func(tx *gorm.DB) error {
		return tx.Exec("UPDATE jobs SET dispatched_at = now() - interval '1 hour'").Error
	})

	f.startWorker(observeNothing)

	f.waitForOutcome(api.MatchStatusReady)
}

// killWorkerInMidAnalysis leaves the state that a killed worker does: a running job whose heartbeats have stopped.
func (f *fixture) killWorkerInMidAnalysis(previousFailureCount int) (stalled job.Job) {
	observer, waitUntilObserving := newBlockedObserver(f.t)
	stopWorker := f.startWorker(observer)
	f.upload(createClip(f.t, 0))
	waitUntilObserving()
	stopWorker()
	f.transact(func(tx *gorm.DB) error {
		return tx.Raw(`UPDATE jobs SET run_at = NULL, heartbeat_at = now() - interval '1 hour', failure_count = ?
			WHERE kind = ? RETURNING *`, previousFailureCount, job.ObserveVideoRange).Scan(&stalled).Error
	})
	return stalled
}

func TestJobOfAKilledWorkerIsTakenOver(t *testing.T) {
	f := newFixture(t, "upload")
	f.killWorkerInMidAnalysis(0)

	f.startWorker(observeNothing)

	f.waitForOutcome(api.MatchStatusReady)
}

func TestAttemptThatWasTakenOverCannotCommit(t *testing.T) {
	f := newFixture(t, "upload")
	stalled := f.killWorkerInMidAnalysis(0)
	observer, waitUntilObserving := newBlockedObserver(t)

	f.startWorker(observer)
	waitUntilObserving()

	assert.ErrorIs(t, f.WorkerServices.DB.Transact(t.Context(), stalled.SendHeartbeat), job.ErrSuperseded)
}

func TestJobThatKeepsKillingWorkersFailsItsMatch(t *testing.T) {
	f := newFixture(t, "upload")
	f.killWorkerInMidAnalysis(3)

	f.startWorker(observeNothing)

	assert.True(t, f.waitForOutcome(api.MatchStatusFailed).IsRetryable)
}

func TestStoppedWorkersHandTheirJobBackWithoutFailingIt(t *testing.T) {
	f := newFixture(t, "upload")
	f.upload(createClip(t, 0))
	for range 5 {
		observer, waitUntilObserving := newBlockedObserver(t)
		stopWorker := f.startWorker(observer)
		waitUntilObserving()
		stopWorker()
	}

	f.startWorker(observeNothing)

	f.waitForOutcome(api.MatchStatusReady)
}

func TestDeletingAMatchInMidAnalysisStopsItAndLeavesNoFile(t *testing.T) {
	f := newFixture(t, "upload")
	observer, waitUntilObserving := newBlockedObserver(t)
	var hasStopped atomic.Bool
	f.startWorker(observerFunc(func(ctx context.Context, path string, startMs, endMs int) (*observation.Range, error) {
		defer hasStopped.Store(true)
		return observer(ctx, path, startMs, endMs)
	}))
	f.upload(createClip(t, 0))
	waitUntilObserving()

	apitest.RequireStatus(t, f.team.Coach.Delete(apitest.BuildPath("matches", f.matchID)), http.StatusNoContent)

	f.waitUntil("the observer is cancelled", hasStopped.Load)
	f.waitUntil("no file is left", func() bool { return len(f.listStoredFiles()) == 0 })
}

func TestEveryFileArrivesOnceAndInOrderDespiteFaults(t *testing.T) {
	for seed := range uint64(4) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			random := rand.New(rand.NewPCG(seed, 0))
			f := newFixture(t, []string{"live", "record"}[seed%2])
			markers := random.Perm(5)
			var files [][]byte
			for _, marker := range markers {
				files = append(files, createClip(t, marker))
			}
			chunks := splitIntoChunks(files, func() int { return 1 + random.IntN(3) })

			f.sendWithFaults(random, chunks)
			f.finish(len(chunks))

			requireClips(t, f.waitForOutcome(api.MatchStatusReady).VideoURL, markers...)
		})
	}
}

// sendWithFaults sends chunks roughly in order, and injects a random fault before about half of the requests.
func (f *fixture) sendWithFaults(random *rand.Rand, chunks []apitest.Chunk) {
	stopWorker := f.startWorker(observeNothing)
	isStored := make([]bool, len(chunks))
	for queue := slices.Clone(chunks); len(queue) > 0; {
		position := random.IntN(min(3, len(queue)))
		chunk := queue[position]
		switch random.IntN(14) {
		case 0:
			f.dropConnectionInMidChunk(chunk)
		case 1: // The acknowledgement is lost, so the chunk stays queued.
			f.putChunk(chunk)
			isStored[chunk.Index] = true
		case 2: // The app is force-closed, and resumes from the server's count.
			session := apitest.Decode[api.Session](f.t, f.team.Coach.Get(apitest.BuildPath("sessions", f.sessionID)), http.StatusOK)
			queue = slices.Clone(chunks[session.ChunkCount:])
		case 3:
			stopWorker()
			stopWorker = f.startWorker(observeNothing)
		case 4:
			if !isStored[chunk.Index] {
				f.crashAPIBeforeCommit(chunk)
			}
		case 5: // The phone stays away until the server has processed what it has.
			f.Clock.Advance(13 * time.Hour)
			require.NoError(f.t, f.WorkerServices.Capture.FinishAbandonedSessions(f.t.Context()))
			f.waitUntilIdle()
		default:
			f.putChunk(chunk)
			isStored[chunk.Index] = true
			queue = slices.Delete(queue, position, position+1)
		}
	}
}

func (f *fixture) dropConnectionInMidChunk(chunk apitest.Chunk) {
	declared := capture.Chunk{SessionID: f.sessionID, Index: chunk.Index, ByteCount: int64(len(chunk.Content))}
	body := bytes.NewReader(chunk.Content[:len(chunk.Content)/2])
	require.Error(f.t, f.Services.Capture.PutChunk(f.team.Coach.Context(), declared, body))
}

// crashAPIBeforeCommit leaves a chunk's file without its row.
func (f *fixture) crashAPIBeforeCommit(chunk apitest.Chunk) {
	temporaryPath := filepath.Join(f.t.TempDir(), "chunk")
	require.NoError(f.t, os.WriteFile(temporaryPath, chunk.Content, 0o600))
	require.NoError(f.t, storage.Publish(temporaryPath, f.Services.Storage.GetChunkPath(f.matchID, f.sessionID, chunk.Index)))
}
