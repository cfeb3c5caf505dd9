// Package mailtest runs a real SMTP listener that keeps the messages it receives.
package mailtest

import (
	"bytes"
	"io"
	"mime"
	"net"
	"path"
	"regexp"
	"slices"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"
)

// UnknownRecipient is an address that a Server always refuses.
const UnknownRecipient = "unknown-mailbox@example.com"

var urlPattern = regexp.MustCompile(`https?://\S+`)

// Message is a received mail, decoded.
type Message struct {
	Subject    string
	Text       string
	HTML       string
	Attachment string
}

// FindURL returns the first URL in the text.
func (m Message) FindURL() string { return urlPattern.FindString(m.Text) }

// FindLinkToken returns the last path segment of the first URL in the text.
func (m Message) FindLinkToken() string { return path.Base(m.FindURL()) }

// Server is an SMTP server on a loopback port.
type Server struct {
	URL string

	t           testing.TB
	address     string
	listener    net.Listener
	mutex       sync.Mutex
	inboxes     map[string][]Message
	refusalCode int
}

// NewServer starts a Server that stops when t ends.
func NewServer(t testing.TB) *Server {
	server := &Server{t: t, address: "127.0.0.1:0", inboxes: map[string][]Message{}}
	server.Start()
	t.Cleanup(server.Stop)
	return server
}

// Start listens again after Stop, on the same port.
func (s *Server) Start() {
	listener, err := net.Listen("tcp", s.address)
	require.NoError(s.t, err)
	s.listener, s.address = listener, listener.Addr().String()
	s.URL = "smtp://" + s.address
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: s}, nil
	}))
	go func() { _ = smtpServer.Serve(listener) }()
}

// Stop closes the port.
func (s *Server) Stop() { s.listener.Close() }

// SetRefusalCode makes the server refuse every recipient with an SMTP code, or accept them if it is 0.
func (s *Server) SetRefusalCode(code int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.refusalCode = code
}

// ListMessages returns the messages sent to recipient, oldest first.
func (s *Server) ListMessages(recipient string) []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.inboxes[recipient])
}

// GetLastMessage returns the newest message sent to recipient, and fails the test if there is none.
func (s *Server) GetLastMessage(recipient string) Message {
	s.t.Helper()
	messages := s.ListMessages(recipient)
	require.NotEmpty(s.t, messages, "no message to %s", recipient)
	return messages[len(messages)-1]
}

type session struct {
	server     *Server
	recipients []string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Logout() error                        { return nil }
func (s *session) Reset()                               { s.recipients = nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	if code := s.server.refusalCode; code != 0 {
		return &smtp.SMTPError{Code: code, Message: "recipient refused"}
	}
	if recipient == UnknownRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no such mailbox"}
	}
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := decodeMessage(reader)
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	for _, recipient := range s.recipients {
		s.server.inboxes[recipient] = append(s.server.inboxes[recipient], message)
	}
	return nil
}

func decodeMessage(reader io.Reader) (Message, error) {
	parsed, err := gomail.EMLToMsgFromReader(reader)
	if err != nil {
		return Message{}, err
	}
	bodies := map[gomail.ContentType]string{}
	for _, part := range parsed.GetParts() {
		content, err := part.GetContent()
		if err != nil {
			return Message{}, err
		}
		bodies[part.GetContentType()] = string(content)
	}
	var attachment bytes.Buffer
	for _, file := range parsed.GetAttachments() {
		if _, err := file.Writer(&attachment); err != nil {
			return Message{}, err
		}
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.GetGenHeader(gomail.HeaderSubject)[0])
	return Message{
		Subject:    subject,
		Text:       bodies[gomail.TypeTextPlain],
		HTML:       bodies[gomail.TypeTextHTML],
		Attachment: attachment.String(),
	}, err
}
