package webpage

import (
	"html/template"
	"io"

	"rallyline/server/internal/applink"
	"rallyline/server/internal/config"
	"rallyline/server/internal/share"
)

var shareTemplates = map[share.TargetType]*template.Template{
	share.MatchTarget: parsePage("share.html", "styles/*.css", "match.html", "analysis.html", "live.html"),
	share.ReelTarget:  parsePage("share.html", "styles/share.css", "reel.html"),
	share.StatTarget:  parsePage("share.html", "styles/share.css", "statcard.html"),
}

var unavailableShareText = linkText{
	Heading: "This link no longer works",
	Body:    "It has expired or was turned off. Ask the person who sent it for a new one.",
}

// SharePage is the input of a share link's page.
type SharePage struct {
	share.Content
	Token     string
	PublicURL string
	App       config.App
}

// GetMediaPath returns the path of the target's file called name.
func (p SharePage) GetMediaPath(name string) string { return share.GetMediaPath(p.Token, name) }

// GetURL returns the link itself.
func (p SharePage) GetURL() string { return applink.Share.BuildURL(p.PublicURL, p.Token) }

// GetAppURL returns a template.URL because html/template would otherwise reject the app's scheme.
func (p SharePage) GetAppURL() template.URL { return template.URL(applink.Share.BuildAppURL(p.Token)) }

// RenderShare writes the page of a share link.
func RenderShare(writer io.Writer, page SharePage) error {
	return shareTemplates[page.TargetType].Execute(writer, page)
}

// RenderScoreboard writes the part of a live match's page that changes with the score.
func RenderScoreboard(writer io.Writer, live *share.LiveContent) error {
	return shareTemplates[share.MatchTarget].ExecuteTemplate(writer, "scoreboard", live)
}

// RenderUnavailableShare writes the page for a token that opens nothing.
func RenderUnavailableShare(writer io.Writer, token string) error {
	if !applink.Share.IsValidTarget(token) {
		return linkTemplate.Execute(writer, linkPage{linkText: incompleteLinkText})
	}
	return linkTemplate.Execute(writer, linkPage{linkText: unavailableShareText})
}
