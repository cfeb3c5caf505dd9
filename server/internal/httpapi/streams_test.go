package httpapi_test

import (
	"context"
	"strconv"
	"strings"
	"testing"
	"time"

	ical "github.com/arran4/golang-ical"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/mail/mailtest"
)

var streamStartTime = time.Date(2099, time.January, 13, 0, 0, 0, 0, time.UTC)

func scheduleStream(client *apitest.Client, matchID uuid.UUID, startTime time.Time) apitest.Response {
	return client.Put(apitest.BuildPath("matches", matchID, "schedule"), apitest.JSON{"scheduledAt": startTime})
}

func createScheduledMatch(t *testing.T, server *apitest.Server, team apitest.Team, startTime time.Time) uuid.UUID {
	matchID := server.CreateMatch(team).ID
	apitest.RequireStatus(t, scheduleStream(team.Coach, matchID, startTime), 200)
	return matchID
}

func TestStreams(t *testing.T) {
	server := apitest.NewServer(t)
	listMatchIDs := func(t *testing.T, team apitest.Team) (matchIDs []uuid.UUID) {
		for _, stream := range apitest.DecodeItems[api.Stream](t, team.Parent.Get("/streams")) {
			matchIDs = append(matchIDs, stream.MatchID)
		}
		return matchIDs
	}

	t.Run("lists the live stream, then the scheduled ones by start time", func(t *testing.T) {
		team := server.CreateTeam()
		laterID := createScheduledMatch(t, server, team, streamStartTime.Add(time.Hour))
		soonerID := createScheduledMatch(t, server, team, streamStartTime)
		liveID := team.Coach.CreateSession(server.CreateMatch(team).ID, "live").MatchID
		server.CreateMatch(team)
		assert.Equal(t, []uuid.UUID{liveID, soonerID, laterID}, listMatchIDs(t, team))
	})

	t.Run("drops a cancelled stream", func(t *testing.T) {
		team := server.CreateTeam()
		matchID := createScheduledMatch(t, server, team, streamStartTime)
		apitest.RequireStatus(t, team.Coach.Delete(apitest.BuildPath("matches", matchID, "schedule")), 204)
		assert.Empty(t, listMatchIDs(t, team))
	})

	t.Run("waits three hours for a late stream", func(t *testing.T) {
		team := server.CreateTeam()
		createScheduledMatch(t, server, team, server.Clock.Now())
		server.Clock.Advance(2 * time.Hour)
		assert.Len(t, listMatchIDs(t, team), 1)
		server.Clock.Advance(time.Hour)
		assert.Empty(t, listMatchIDs(t, team))
	})

	t.Run("rejects a start time that has passed", func(t *testing.T) {
		team := server.CreateTeam()
		response := scheduleStream(team.Coach, server.CreateMatch(team).ID, server.Clock.Now().Add(-time.Hour))
		apitest.RequireError(t, response, 400, "start_time_passed")
	})

	t.Run("rejects a match that has started", func(t *testing.T) {
		live := startLiveMatch(t, server)
		apitest.RequireError(t, scheduleStream(live.Coach, live.matchID, streamStartTime), 409, "match_started")
	})
}

func TestStreamMail(t *testing.T) {
	server := apitest.NewServer(t)
	receiveMail := func(t *testing.T, member *apitest.Client) []mailtest.Message {
		require.NoError(t, server.WorkerServices.Streams.SendDueMail(t.Context()))
		return server.Mail.ListMessages(member.Email)
	}
	receiveHeadings := func(t *testing.T, member *apitest.Client) (headings []string) {
		for _, message := range receiveMail(t, member) {
			headings = append(headings, strings.TrimSuffix(message.Subject, ": Harbor 17U vs Eastlake"))
		}
		return headings
	}
	// createAnnouncedMatch returns a match whose "Stream scheduled" mail has been sent.
	createAnnouncedMatch := func(t *testing.T) (apitest.Team, uuid.UUID) {
		team := server.CreateTeam()
		matchID := createScheduledMatch(t, server, team, streamStartTime)
		require.Equal(t, []string{"Stream scheduled"}, receiveHeadings(t, team.Parent))
		return team, matchID
	}

	t.Run("gives the start time in each member's time zone", func(t *testing.T) {
		team := server.CreateTeam()
		apitest.RequireStatus(t, team.Parent.Patch("/me", apitest.JSON{"timeZone": "America/Chicago"}), 200)
		apitest.RequireStatus(t, team.Player.Patch("/me", apitest.JSON{"timeZone": "Europe/Warsaw"}), 200)
		createScheduledMatch(t, server, team, streamStartTime)
		assert.Contains(t, receiveMail(t, team.Parent)[0].Text, "Monday, January 12 at 6:00 PM CST")
		assert.Contains(t, receiveMail(t, team.Player)[0].Text, "Tuesday, January 13 at 1:00 AM CET")
	})

	t.Run("a move updates the same calendar event", func(t *testing.T) {
		team, matchID := createAnnouncedMatch(t)
		apitest.RequireStatus(t, scheduleStream(team.Coach, matchID, streamStartTime.Add(time.Hour)), 200)
		messages := receiveMail(t, team.Parent)
		require.Len(t, messages, 2)
		original, moved := parseCalendarEvent(t, messages[0]), parseCalendarEvent(t, messages[1])
		assert.Equal(t, original.uid, moved.uid)
		assert.Greater(t, moved.sequence, original.sequence)
		assert.Equal(t, streamStartTime.Add(time.Hour), moved.startTime)
	})

	t.Run("saving the same time sends nothing", func(t *testing.T) {
		team, matchID := createAnnouncedMatch(t)
		apitest.RequireStatus(t, scheduleStream(team.Coach, matchID, streamStartTime), 200)
		assert.Len(t, receiveMail(t, team.Parent), 1)
	})

	t.Run("announces a cancellation", func(t *testing.T) {
		team, matchID := createAnnouncedMatch(t)
		apitest.RequireStatus(t, team.Coach.Delete(apitest.BuildPath("matches", matchID, "schedule")), 204)
		assert.Equal(t, []string{"Stream scheduled", "Stream cancelled"}, receiveHeadings(t, team.Parent))
		assert.Contains(t, server.Mail.GetLastMessage(team.Parent.Email).Attachment, "STATUS:CANCELLED")
	})

	t.Run("deleting the match cancels its stream", func(t *testing.T) {
		team, matchID := createAnnouncedMatch(t)
		apitest.RequireStatus(t, team.Coach.Delete(apitest.BuildPath("matches", matchID)), 204)
		assert.Equal(t, []string{"Stream scheduled", "Stream cancelled"}, receiveHeadings(t, team.Parent))
	})

	t.Run("deleting the team sends nothing", func(t *testing.T) {
		team, _ := createAnnouncedMatch(t)
		apitest.RequireStatus(t, team.Coach.Delete(apitest.BuildPath("teams", team.ID)), 204)
		assert.Len(t, receiveMail(t, team.Parent), 1)
	})

	t.Run("announces an unscheduled stream to everyone but its filmer", func(t *testing.T) {
		live := startLiveMatch(t, server)
		assert.Equal(t, []string{"Live now"}, receiveHeadings(t, live.Parent))
		assert.Equal(t, server.URL+"/team/"+live.ID.String(), server.Mail.GetLastMessage(live.Parent.Email).FindURL())
		assert.Empty(t, receiveMail(t, live.Coach))
	})

	t.Run("does not announce a recording", func(t *testing.T) {
		team := server.CreateTeam()
		team.Coach.CreateSession(server.CreateMatch(team).ID, "record")
		assert.Empty(t, receiveMail(t, team.Parent))
	})

	t.Run("skips a member who turned it off", func(t *testing.T) {
		team := server.CreateTeam()
		apitest.RequireStatus(t, team.Parent.Patch("/me", apitest.JSON{"isStreamMailEnabled": false}), 200)
		createScheduledMatch(t, server, team, streamStartTime)
		assert.Empty(t, receiveMail(t, team.Parent))
	})

	t.Run("is retried after an SMTP outage", func(t *testing.T) {
		team := server.CreateTeam()
		server.Mail.SetRefusalCode(451)
		createScheduledMatch(t, server, team, streamStartTime)
		assert.Empty(t, receiveMail(t, team.Parent))
		server.Mail.SetRefusalCode(0)
		server.Clock.Advance(time.Minute)
		assert.Equal(t, []string{"Stream scheduled"}, receiveHeadings(t, team.Parent))
	})

	t.Run("is dropped once the stream is long over", func(t *testing.T) {
		live := startLiveMatch(t, server)
		server.Clock.Advance(4 * time.Hour)
		assert.Empty(t, receiveMail(t, live.Parent))
	})

	t.Run("is sent by the running mailer", func(t *testing.T) {
		live := startLiveMatch(t, server)
		ctx, stop := context.WithCancel(t.Context())
		stopped := make(chan error)
		go func() { stopped <- server.WorkerServices.Streams.RunMailer(ctx) }()
		assert.Eventually(t, func() bool {
			server.Clock.Advance(time.Second)
			return len(server.Mail.ListMessages(live.Parent.Email)) == 1
		}, 10*time.Second, 10*time.Millisecond)
		stop()
		assert.NoError(t, <-stopped)
	})
}

type calendarEvent struct {
	uid       string
	sequence  int
	startTime time.Time
}

func parseCalendarEvent(t *testing.T, message mailtest.Message) calendarEvent {
	calendar, err := ical.ParseCalendar(strings.NewReader(message.Attachment))
	require.NoError(t, err)
	require.Len(t, calendar.Events(), 1)
	event := calendar.Events()[0]
	sequence, err := strconv.Atoi(event.GetProperty(ical.ComponentPropertySequence).Value)
	require.NoError(t, err)
	startTime, err := event.GetStartAt()
	require.NoError(t, err)
	return calendarEvent{uid: event.Id(), sequence: sequence, startTime: startTime}
}
