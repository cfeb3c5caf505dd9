package mail

import (
	"bytes"
	"embed"
	"errors"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"

	gomail "github.com/wneessen/go-mail"
)

//go:embed layout.html layout.txt
var layouts embed.FS

var (
	htmlLayout = htmltemplate.Must(htmltemplate.ParseFS(layouts, "layout.html"))
	textLayout = texttemplate.Must(texttemplate.ParseFS(layouts, "layout.txt"))
)

// Message is one mail to one recipient. Every field is plain text, which the layouts escape.
type Message struct {
	To      string
	Subject string
	Heading string
	Body    string
	// Details are shown as a card under Body.
	Details    []Detail
	Button     *Button
	Footer     string
	Attachment *Attachment
}

// Detail is a labelled value, such as an invite code or a start time.
type Detail struct {
	Label string
	Value string
}

// Button is a message's link.
type Button struct {
	Label string
	URL   string
}

// Attachment is a file sent with a message.
type Attachment struct {
	FileName    string
	ContentType string
	Content     []byte
}

// NormalizeAddress returns the form in which addresses are stored and compared.
func NormalizeAddress(address string) string {
	return strings.ToLower(strings.TrimSpace(address))
}

func (m Message) encode(from string) (*gomail.Msg, error) {
	encoded := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	encoded.Subject(m.Subject)
	err := errors.Join(
		encoded.From(from),
		encoded.To(m.To),
		encoded.SetBodyTextTemplate(textLayout, m),
		encoded.AddAlternativeHTMLTemplate(htmlLayout, m),
	)
	if file := m.Attachment; file != nil {
		contentType := gomail.WithFileContentType(gomail.ContentType(file.ContentType))
		err = errors.Join(err, encoded.AttachReader(file.FileName, bytes.NewReader(file.Content), contentType))
	}
	return encoded, err
}
