// Package mail lays out messages as HTML and text, and sends them by SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"regexp"
	"strconv"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"

	"rallyline/server/internal/apperror"
)

const smtpTimeout = 10 * time.Second

// ErrUnavailable means that the SMTP server was unreachable or refused a message.
var ErrUnavailable = apperror.New(apperror.Unavailable, "mail_unavailable",
	"We couldn't send the email. Check the address and try again.")

var addressPattern = regexp.MustCompile(`\S+@\S+`)

// Sender delivers messages to one SMTP server.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender returns a Sender for smtpURL, which is smtp://[user:password@]host[:port] for STARTTLS
// or smtps://... for implicit TLS. Only a loopback smtp:// host is used without TLS.
func NewSender(smtpURL, from string) (*Sender, error) {
	if _, err := netmail.ParseAddress(from); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM %q: %w", from, err)
	}
	server, err := url.Parse(smtpURL)
	if err != nil || (server.Scheme != "smtp" && server.Scheme != "smtps") {
		return nil, errors.New("SMTP_URL is not an smtp:// or smtps:// URL")
	}

	options := []gomail.Option{gomail.WithTimeout(smtpTimeout), selectEncryption(server)}
	if port, err := strconv.Atoi(server.Port()); err == nil {
		options = append(options, gomail.WithPort(port))
	}
	if password, hasPassword := server.User.Password(); hasPassword {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(server.User.Username()), gomail.WithPassword(password))
	}
	client, err := gomail.NewClient(server.Hostname(), options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP_URL: %w", err)
	}
	return &Sender{client: client, from: from}, nil
}

func selectEncryption(server *url.URL) gomail.Option {
	switch host := server.Hostname(); {
	case server.Scheme == "smtps":
		return gomail.WithSSLPort(false)
	case host == "localhost" || net.ParseIP(host).IsLoopback():
		return gomail.WithTLSPortPolicy(gomail.NoTLS)
	default:
		return gomail.WithTLSPortPolicy(gomail.TLSMandatory)
	}
}

// Send delivers messages over one connection. It fails with mail_refused if only some were delivered, and with
// ErrUnavailable if none was.
func (s *Sender) Send(ctx context.Context, messages ...Message) error {
	encoded := make([]*gomail.Msg, len(messages))
	for index, message := range messages {
		var err error
		if encoded[index], err = message.encode(s.from); err != nil {
			return fmt.Errorf("encode message: %w", err)
		}
	}
	if err := s.client.DialAndSendWithContext(ctx, encoded...); err != nil {
		if refused := listUndeliveredAddresses(messages, encoded); len(refused) > 0 && len(refused) < len(messages) {
			message := fmt.Sprintf("We couldn't send to %s. The other emails were sent.", strings.Join(refused, ", "))
			return apperror.New(apperror.Invalid, "mail_refused", message)
		}
		// The error is logged, and an address often spells an athlete's name.
		return fmt.Errorf("%w: %s", ErrUnavailable, addressPattern.ReplaceAllString(err.Error(), "[address]"))
	}
	return nil
}

func listUndeliveredAddresses(messages []Message, encoded []*gomail.Msg) (addresses []string) {
	for index, message := range messages {
		if !encoded[index].IsDelivered() {
			addresses = append(addresses, message.To)
		}
	}
	return addresses
}
