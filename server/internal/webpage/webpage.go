// Package webpage renders the pages that a browser shows for Rallyline's links.
package webpage

import (
	"embed"
	"html/template"
)

//go:embed *.html
var templateFiles embed.FS

// parsePage returns layout.html filled with the "title", "head" and "content" templates of fileName.
func parsePage(fileName string) *template.Template {
	return template.Must(template.ParseFS(templateFiles, "layout.html", fileName))
}
