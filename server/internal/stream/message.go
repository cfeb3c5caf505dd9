package stream

import (
	"fmt"
	"time"

	ical "github.com/arran4/golang-ical"

	"rallyline/server/internal/applink"
	"rallyline/server/internal/mail"
)

const (
	startTimeLayout       = "Monday, January 2 at 3:04 PM MST"
	calendarEventDuration = 2 * time.Hour
)

type mailKind string

const (
	mailScheduled mailKind = "scheduled"
	mailMoved     mailKind = "moved"
	mailCancelled mailKind = "cancelled"
	mailStarted   mailKind = "started"
)

var textByMailKind = map[mailKind]struct{ heading, body, buttonLabel string }{
	mailScheduled: {"Stream scheduled", "Open the attached file to add it to your calendar.", "Open the team"},
	mailMoved:     {"Stream moved", "It has a new start time. Open the attached file to update your calendar.", "Open the team"},
	mailCancelled: {"Stream cancelled", "This match won't be streamed as planned.", "Open the team"},
	mailStarted:   {"Live now", "The stream has started, with a live scoreboard.", "Watch live"},
}

func composeMessage(pending pendingMail, publicURL string, now time.Time) mail.Message {
	text := textByMailKind[pending.Kind]
	title := fmt.Sprintf("%s vs %s", pending.TeamName, pending.Opponent)
	teamURL := applink.Team.BuildURL(publicURL, pending.TeamID.String())
	message := mail.Message{
		To:      pending.Email,
		Subject: text.heading + ": " + title,
		Heading: text.heading,
		Body:    text.body,
		Details: []mail.Detail{{Label: "Match", Value: title}},
		Button:  &mail.Button{Label: text.buttonLabel, URL: teamURL},
		Footer:  fmt.Sprintf("You get this as a member of %s. To stop, turn off Stream emails in Account settings.", pending.TeamName),
	}
	if pending.Kind == mailStarted {
		return message
	}

	message.Details = append(message.Details, mail.Detail{Label: "Start time", Value: formatStartTime(pending)})
	if pending.Location != "" {
		message.Details = append(message.Details, mail.Detail{Label: "Location", Value: pending.Location})
	}
	message.Attachment = buildCalendarFile(pending, title, teamURL, now)
	return message
}

func formatStartTime(pending pendingMail) string {
	location, err := time.LoadLocation(pending.TimeZone)
	if err != nil {
		location = time.UTC
	}
	return pending.StartsAt.In(location).Format(startTimeLayout)
}

// buildCalendarFile gives every mail about a match the same UID and a higher SEQUENCE, so that a
// calendar updates its entry instead of adding one.
func buildCalendarFile(pending pendingMail, title, teamURL string, now time.Time) *mail.Attachment {
	calendar := ical.NewCalendarFor("Rallyline")
	calendar.SetMethod(ical.MethodPublish)
	event := calendar.AddEvent(pending.MatchID.String())
	event.SetSequence(pending.ID)
	event.SetDtStampTime(now)
	event.SetStartAt(pending.StartsAt)
	event.SetEndAt(pending.StartsAt.Add(calendarEventDuration))
	event.SetSummary(title)
	event.SetLocation(pending.Location)
	event.SetDescription("Watch live on Rallyline: " + teamURL)
	event.SetURL(teamURL)
	if pending.Kind == mailCancelled {
		event.SetStatus(ical.ObjectStatusCancelled)
	}
	content := calendar.Serialize(ical.WithNewLineWindows)
	return &mail.Attachment{FileName: "stream.ics", ContentType: "text/calendar; charset=utf-8; method=PUBLISH", Content: []byte(content)}
}
