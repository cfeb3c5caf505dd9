package main

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/servertest"
)

func (d *deployment) restartPostgres() {
	d.postgres.Crash()
	d.postgres.Start()
	d.waitUntilHealthy()
}

func (d *deployment) logIn(email, password string) apitest.Response {
	return d.Anonymous.Post("/auth/login", apitest.JSON{"email": email, "password": password})
}

func TestRequestIsRetryableWhilePostgresIsDown(t *testing.T) {
	f := newMatchFixture(t)

	f.postgres.Crash()

	// The first requests meet broken connections of the pool, and the later ones none.
	for range 4 {
		apitest.RequireError(t, f.team.Coach.PutChunk(f.sessionID, f.chunks[0]), http.StatusServiceUnavailable, "unavailable")
	}
}

func TestStreamContinuesAfterAPostgresRestart(t *testing.T) {
	f := newMatchFixture(t).createAnotherMatch("live")
	f.putChunk(0)

	f.restartPostgres()
	f.expireLeases()

	f.upload()
	// Viewers' segments are kept for hours after the last activity.
	f.postgres.Query("UPDATE sessions SET last_activity_at = now() - interval '1 day' WHERE id = $1", f.sessionID)
	f.requireWholeMatch()
}

func TestPointRepeatedAfterAPostgresRestartCountsOnce(t *testing.T) {
	f := newMatchFixture(t).createAnotherMatch("live")
	secondTap := apitest.JSON{"id": uuid.New()}
	apitest.RequireStatus(t, f.team.Coach.PostScoreEvent(f.matchID, 1, "point_home"), http.StatusCreated)
	apitest.RequireStatus(t, f.team.Coach.PostScoreEvent(f.matchID, 2, "point_home", secondTap), http.StatusCreated)

	f.restartPostgres()

	apitest.RequireStatus(t, f.team.Coach.PostScoreEvent(f.matchID, 2, "point_home", secondTap), http.StatusCreated)
	assert.Equal(t, 2, f.team.Coach.GetScore(f.matchID).PointsHome)
}

func TestAnalysisThatEndsWhilePostgresIsDownIsRepeated(t *testing.T) {
	f := newMatchFixture(t)
	releaseFFmpeg := f.holdFFmpeg(analysisArgument)
	f.upload()
	f.waitForHeldFFmpeg()

	f.postgres.Crash()
	releaseFFmpeg()
	servertest.WaitUntil(t, "the attempt has ended", func() bool {
		entries, _ := os.ReadDir(filepath.Join(f.Config.MediaDirectory, "temporary"))
		return len(entries) == 0
	})
	f.restartPostgres()
	f.expireLeases()

	f.requireWholeMatch()
}

func TestRunningAndWaitingJobsSurviveAnEmptiedRedis(t *testing.T) {
	running := newMatchFixture(t)
	waiting := running.createAnotherMatch("upload")
	releaseFFmpeg := running.holdFFmpeg(analysisArgument)
	running.upload()
	running.waitForHeldFFmpeg()
	waiting.upload()
	servertest.WaitUntil(t, "both analyses are requested", func() bool {
		return len(running.postgres.Query("SELECT id FROM jobs WHERE kind = 'observe_video_range'")) == 2
	})

	running.redis.Flush()
	running.expireLeases()
	releaseFFmpeg()

	running.requireWholeMatch()
	waiting.requireWholeMatch()
}

func TestUploadWhileRedisIsDownIsProcessedOnItsReturn(t *testing.T) {
	f := newMatchFixture(t)
	f.redis.Kill()
	f.upload()

	f.redis.Start()
	f.expireLeases()

	f.requireWholeMatch()
}

func TestSignInWorksWhileRedisIsDown(t *testing.T) {
	f := newMatchFixture(t)

	f.redis.Kill()

	apitest.RequireStatus(t, f.logIn(f.team.Coach.Email, apitest.Password), http.StatusOK)
}

func TestSignInLinkIsRefusedWhileSMTPIsDown(t *testing.T) {
	f := newMatchFixture(t)

	f.Mail.Stop()

	response := f.Anonymous.Post("/auth/magic", apitest.JSON{"email": f.team.Coach.Email})
	apitest.RequireError(t, response, http.StatusServiceUnavailable, "mail_unavailable")
}

func TestStreamMailIsSentOnceWhenSMTPReturns(t *testing.T) {
	f := newMatchFixture(t)
	f.Mail.Stop()
	path := apitest.BuildPath("matches", f.CreateMatch(f.team).ID, "schedule")
	apitest.RequireStatus(t, f.team.Coach.Put(path, apitest.JSON{"scheduledAt": time.Now().Add(time.Hour)}), http.StatusOK)
	servertest.WaitUntil(t, "every mail has failed", func() bool {
		return len(f.postgres.Query("UPDATE stream_mails SET next_attempt_at = now() WHERE attempt_count = 0 RETURNING id")) == 0
	})

	f.Mail.Start()
	f.postgres.Query("UPDATE stream_mails SET next_attempt_at = now()")

	servertest.WaitUntil(t, "no mail is queued", func() bool { return len(f.postgres.Query("SELECT id FROM stream_mails")) == 0 })
	assert.Len(t, f.Mail.ListMessages(f.team.Parent.Email), 1)
}
