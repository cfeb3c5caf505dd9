// Package logging builds the logger of every command.
package logging

import (
	"io"
	"log/slog"
	"regexp"
)

var (
	// schemaNamePattern matches the names of tables, columns and the like in PostgreSQL's and database/sql's messages.
	schemaNamePattern = regexp.MustCompile(`\b(?:relation|table|column|constraint|role|database|name) "[a-z0-9_]+"`)
	// secretPattern matches a quoted value, a URL and an email address.
	secretPattern   = regexp.MustCompile(`"(?:[^"\\]|\\.)*"|\S+://\S+|[^\s/]+@[\w.-]+\.[a-zA-Z]{2,}`)
	redactedPattern = regexp.MustCompile(schemaNamePattern.String() + "|" + secretPattern.String())
)

// NewLogger returns a logger of JSON lines. Libraries repeat their input in errors, so it redacts every error.
func NewLogger(output io.Writer) *slog.Logger {
	return slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{ReplaceAttr: redactErrorAttribute}))
}

func redactErrorAttribute(_ []string, attribute slog.Attr) slog.Attr {
	err, isError := attribute.Value.Any().(error)
	if !isError {
		return attribute
	}
	return slog.String(attribute.Key, redactedPattern.ReplaceAllStringFunc(err.Error(), func(text string) string {
		if schemaNamePattern.FindString(text) == text {
			return text
		}
		return "[redacted]"
	}))
}
