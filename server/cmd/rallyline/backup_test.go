package main

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/job"
	"rallyline/server/internal/media/mediatest"
	"rallyline/server/internal/servertest"
)

func restoreBackup(t *testing.T, directory string) *deployment {
	servertest.RequireProgram(t, "rsync")
	restored := newDeployment(t)
	restored.mustRun("restore", directory)
	return restored
}

func (d *deployment) logInAs(email string) *apitest.Client {
	return d.NewClient(apitest.Decode[api.Authentication](d.t, d.logIn(email, apitest.Password), http.StatusOK))
}

// moveTo returns the same match on a deployment that was restored from this one.
func (f matchFixture) moveTo(restored *deployment) matchFixture {
	f.deployment, f.team.Coach = restored, restored.logInAs(f.team.Coach.Email)
	return f
}

func newBackupFixture(t *testing.T) (f matchFixture, backupDirectory string) {
	servertest.RequireProgram(t, "rsync")
	f, backupDirectory = newMatchFixture(t), t.TempDir()
	f.ImportVideo(f.matchID, mediatest.WriteClip(t, mediatest.Clip{FrameCount: clipFrameCount}))
	f.mustRun("backup", backupDirectory)
	return f, backupDirectory
}

func (f matchFixture) getBackupPath(backupDirectory string) string {
	return filepath.Join(backupDirectory, "media", "matches", f.matchID.String())
}

func TestNewServerContinuesFromABackup(t *testing.T) {
	f, backupDirectory := newBackupFixture(t)
	ready, uploading := f.createAnotherMatch("upload"), f.createAnotherMatch("upload")
	ready.upload()
	ready.runAllJobs()
	uploading.putChunk(0)
	ready.mustRun("backup", backupDirectory)

	restored := restoreBackup(t, backupDirectory)
	restored.start()

	ready.moveTo(restored).requireWholeMatch()
	uploading = uploading.moveTo(restored)
	uploading.upload()
	uploading.requireWholeMatch()
	apitest.RequireStatus(t, restored.SignUp("Sam Summit").Get(apitest.BuildPath("matches", ready.matchID)), http.StatusNotFound)
}

func TestRestoreRemovesFilesThatAreNewerThanTheDump(t *testing.T) {
	f, backupDirectory := newBackupFixture(t)
	newerMatch := matchFixture{matchID: uuid.New()}
	require.NoError(t, os.CopyFS(newerMatch.getBackupPath(backupDirectory), os.DirFS(f.getBackupPath(backupDirectory))))

	restored := restoreBackup(t, backupDirectory)
	restored.start()

	restored.runAllJobs()
	assert.Empty(t, restored.listFileNames("matches", newerMatch.matchID.String()))
}

func TestNextBackupDropsADeletedMatch(t *testing.T) {
	f, backupDirectory := newBackupFixture(t)
	f.deleteMatch()
	f.runAllJobs()

	f.mustRun("backup", backupDirectory)

	assert.NoDirExists(t, f.getBackupPath(backupDirectory))
}

func TestUnmountedMediaVolumeDoesNotEmptyTheBackup(t *testing.T) {
	f, backupDirectory := newBackupFixture(t)
	f.variables["MEDIA_DIRECTORY"] = t.TempDir()

	require.Error(t, f.newCommand("backup", backupDirectory).Run())

	assert.DirExists(t, f.getBackupPath(backupDirectory))
}

func TestFilesAreRemovedOnlyAfterARunningBackup(t *testing.T) {
	f := newMatchFixture(t)
	f.putChunk(0)

	require.NoError(t, f.WorkerServices.DB.Transact(t.Context(), func(tx *gorm.DB) error {
		require.NoError(t, job.PauseFileRemoval(tx))
		f.deleteMatch()
		servertest.WaitUntil(t, "the removal has been tried", func() bool {
			return len(f.postgres.Query("SELECT id FROM jobs WHERE attempt = 1")) == 0
		})
		assert.Len(t, f.ListMediaFiles(), 1)
		return nil
	}))

	f.runAllJobs()
	assert.Empty(t, f.ListMediaFiles())
}

func TestRestoreRefusesADatabaseInUse(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.mustRun("migrate")

	require.Error(t, d.newCommand("restore", firstReleaseDirectory).Run())

	assert.Contains(t, d.readLog(), "tables, expected none")
}
