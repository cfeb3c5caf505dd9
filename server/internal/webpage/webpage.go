// Package webpage renders the pages that a browser shows for Rallyline's links.
package webpage

import (
	"embed"
	"html/template"
)

//go:embed *.html styles scripts
var files embed.FS

// ReadScript returns a file of the scripts directory.
func ReadScript(name string) ([]byte, error) { return files.ReadFile("scripts/" + name) }

// parsePage returns layout.html filled with the "title", "head" and "content" templates that fileNames define.
func parsePage(fileNames ...string) *template.Template {
	layout := template.Must(template.New("layout.html").Funcs(matchFunctions).ParseFS(files, "layout.html"))
	return template.Must(layout.ParseFS(files, fileNames...))
}
