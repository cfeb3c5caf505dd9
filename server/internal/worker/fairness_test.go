package worker_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"rallyline/server/internal/job"
)

const backlogJobCount = 40

func (f *fixture) requestObservations(matchID uuid.UUID, count int) {
	for range count {
		f.transact(func(tx *gorm.DB) error { return job.Request(tx, job.ObserveVideoRange, uuid.New(), &matchID) })
	}
}

func (f *fixture) dispatchObservations() (dispatched []job.Job) {
	f.transact(func(tx *gorm.DB) (err error) {
		dispatched, err = job.DispatchNew(tx, []job.Kind{job.ObserveVideoRange})
		return err
	})
	return dispatched
}

// countRunsOfMatch runs jobCount jobs one at a time, as one core would, and counts those that belong to matchID.
func (f *fixture) countRunsOfMatch(matchID uuid.UUID, jobCount int) (runCount int) {
	var queue []job.Job
	for range jobCount {
		queue = slices.Concat(queue, f.dispatchObservations())
		f.transact(queue[0].Claim)
		if *queue[0].MatchID == matchID {
			runCount++
		}
		queue = queue[1:]
	}
	return runCount
}

func TestUploadAlternatesWithAnotherClubsBacklog(t *testing.T) {
	f := newFixture(t, "upload")
	f.requestObservations(f.CreateMatch(f.CreateTeam()).ID, backlogJobCount)

	f.requestObservations(f.matchID, backlogJobCount)

	assert.Equal(t, 10, f.countRunsOfMatch(f.matchID, 20))
}

func TestTeamsOfOneClubShareItsTurns(t *testing.T) {
	f := newFixture(t, "upload")
	firstTeam, secondTeam := f.CreateTeam(), f.CreateTeam()
	f.CreateClub(firstTeam, secondTeam)
	f.requestObservations(f.CreateMatch(firstTeam).ID, backlogJobCount)
	f.requestObservations(f.CreateMatch(secondTeam).ID, backlogJobCount)

	f.requestObservations(f.matchID, backlogJobCount)

	assert.Equal(t, 10, f.countRunsOfMatch(f.matchID, 20))
}

func TestLateArrivalGainsNoTurnsForTheTimeBeforeIt(t *testing.T) {
	f := newFixture(t, "upload")
	f.requestObservations(f.CreateMatch(f.CreateTeam()).ID, backlogJobCount)
	f.transact(func(tx *gorm.DB) error { return tx.Exec("DELETE FROM jobs WHERE turn < 20").Error })

	f.requestObservations(f.matchID, backlogJobCount)

	assert.Equal(t, 10, f.countRunsOfMatch(f.matchID, 20))
}

func (f *fixture) findKindOfObservation(captureDelay time.Duration) (kind job.Kind) {
	observer, waitUntilObserving := newBlockedObserver(f.t)
	f.startWorker(observer)
	chunk := newCameraChunk(0, createClip(f.t, 0))
	chunk.CapturedAt = f.Clock.Now().Add(-captureDelay)
	f.putChunk(chunk)
	waitUntilObserving()
	f.transact(func(tx *gorm.DB) error {
		return tx.Raw("SELECT kind FROM jobs WHERE kind LIKE 'observe%'").Scan(&kind).Error
	})
	return kind
}

func TestRecordingOfAMatchInProgressHasLivePriority(t *testing.T) {
	require.Equal(t, job.ObserveLiveRange, newFixture(t, "record").findKindOfObservation(2*time.Minute))
}

func TestRecordingSentAfterTheMatchWaitsLikeAnUpload(t *testing.T) {
	require.Equal(t, job.ObserveVideoRange, newFixture(t, "record").findKindOfObservation(3*time.Hour))
}
