package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/mail"
	"rallyline/server/internal/mail/mailtest"
)

func mustStartSender(t *testing.T) (*mail.Sender, *mailtest.Server) {
	server := mailtest.NewServer(t)
	sender, err := mail.NewSender(server.URL, "Rallyline <no-reply@rallyline.example>")
	require.NoError(t, err)
	return sender, server
}

func sendAndReceive(t *testing.T, message mail.Message) mailtest.Message {
	sender, server := mustStartSender(t)
	message.To = "morgan@example.com"
	require.NoError(t, sender.Send(t.Context(), message))
	return server.GetLastMessage(message.To)
}

func TestSendKeepsMarkupAsText(t *testing.T) {
	received := sendAndReceive(t, mail.Message{Subject: "Join", Heading: "<b>Łódź</b> & Co"})
	assert.Contains(t, received.Text, "<b>Łódź</b> & Co")
	assert.Contains(t, received.HTML, "&lt;b&gt;Łódź&lt;/b&gt; &amp; Co")
}

func TestSendKeepsLineBreakInsideSubject(t *testing.T) {
	expected := "Join Łódź\r\nBcc: other@example.com"
	assert.Equal(t, expected, sendAndReceive(t, mail.Message{Subject: expected}).Subject)
}

func TestNewSenderKeepsPasswordOutOfError(t *testing.T) {
	_, err := mail.NewSender("http://user:hunter2@mail.example", "no-reply@rallyline.example")
	require.ErrorContains(t, err, "SMTP_URL")
	assert.NotContains(t, err.Error(), "hunter2")
}

func TestSendKeepsRecipientOutOfError(t *testing.T) {
	sender, server := mustStartSender(t)
	server.SetRefusalCode(550)
	err := sender.Send(t.Context(), mail.Message{To: "riley.okafor@example.com"})
	require.ErrorIs(t, err, mail.ErrUnavailable)
	assert.NotContains(t, err.Error(), "okafor")
}

func TestSendNamesTheOneAddressThatWasRefused(t *testing.T) {
	sender, server := mustStartSender(t)
	err := sender.Send(t.Context(), mail.Message{To: mailtest.UnknownRecipient}, mail.Message{To: "riley@example.com", Subject: "Join"})
	var refusal *apperror.Error
	require.ErrorAs(t, err, &refusal)
	assert.Contains(t, refusal.Message, "We couldn't send to "+mailtest.UnknownRecipient+".")
	assert.Len(t, server.ListMessages("riley@example.com"), 1)
}
