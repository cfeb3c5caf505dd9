package main

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/servertest"
)

func newSmallDiskFixture(t *testing.T) (matchFixture, servertest.Volume) {
	t.Parallel()
	volume := servertest.MountVolume(t)
	d := newDeployment(t)
	d.variables["MEDIA_DIRECTORY"] = volume.Directory
	return startWithMatch(d), volume
}

func TestUploadWaitsForRoomOnAFullDisk(t *testing.T) {
	f, volume := newSmallDiskFixture(t)
	f.putChunk(0)
	volume.FillBlocks()
	apitest.RequireError(t, f.team.Coach.PutChunk(f.sessionID, f.chunks[1]), http.StatusInsufficientStorage, "server_storage_full")

	volume.RemoveFiller()

	f.upload()
	f.requireWholeMatch()
}

func TestMatchThatFailedOnAFullDiskCanBeRetried(t *testing.T) {
	f, volume := newSmallDiskFixture(t)
	f.putChunk(0)
	f.putChunk(1)
	volume.FillBlocks()
	f.finish()
	f.runAllJobs()
	require.True(t, f.team.Coach.GetMatch(f.matchID).IsRetryable)

	volume.RemoveFiller()

	apitest.RequireStatus(t, f.team.Coach.Post(apitest.BuildPath("matches", f.matchID, "analysis"), nil), http.StatusAccepted)
	f.requireWholeMatch()
}

func TestCameraFileIsNotTakenForDamagedOnAFullDisk(t *testing.T) {
	f, volume := newSmallDiskFixture(t)
	f = f.createAnotherMatch("record")
	f.killWorker()
	f.putChunk(0)
	volume.FillBlocks()
	f.startWorker()
	f.runAllJobs()

	volume.RemoveFiller()

	f.upload()
	f.requireWholeMatch()
}

func TestDeletingAMatchFreesAFullDisk(t *testing.T) {
	f, volume := newSmallDiskFixture(t)
	f.putChunk(0)
	volume.FillBlocksAndInodes()

	f.deleteMatch()

	f.runAllJobs()
	assert.Empty(t, f.ListMediaFiles())
}
