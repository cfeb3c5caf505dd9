package webpage

import (
	"html/template"
	"io"

	"rallyline/server/internal/applink"
	"rallyline/server/internal/config"
)

var linkTemplate = parsePage("link.html")

type linkText struct {
	Heading     string
	Body        string
	ButtonLabel string
}

var textByLinkKind = map[applink.Kind]linkText{
	applink.SignIn: {
		"Sign in to Rallyline", "One more tap and you're in. The link works once.", "Sign in",
	},
	applink.Join: {
		"Join your team", "Watch every match, follow the stats and never miss a livestream.", "Join the team",
	},
	applink.ClubInvite: {
		"Join your club's staff", "See the club's teams side by side, with the same stats for all.", "Accept the invitation",
	},
	applink.Team: {
		"Watch your team live", "The stream and its scoreboard are in the app, for the team's members only.", "Open the team",
	},
	applink.Scorer: {
		"Keep score", "Your taps become the scoreboard that everyone sees on the stream.", "Start scoring",
	},
}

var incompleteLinkText = linkText{
	Heading: "This link is incomplete",
	Body:    "Part of it may have been cut off. Open it from the original message, or ask for a new one.",
}

type linkPage struct {
	linkText
	// AppURL is a template.URL because html/template would otherwise reject the app's scheme.
	AppURL     template.URL
	InviteCode string
	App        config.App
}

// RenderLink writes the page for a link that reached a browser instead of the app. It looks nothing
// up, so it reveals nothing about target, and a mail scanner's visit consumes no token.
func RenderLink(writer io.Writer, kind applink.Kind, target string, app config.App) error {
	if !kind.IsValidTarget(target) {
		return linkTemplate.Execute(writer, linkPage{linkText: incompleteLinkText})
	}
	page := linkPage{linkText: textByLinkKind[kind], AppURL: template.URL(kind.BuildAppURL(target)), App: app}
	if kind == applink.Join {
		page.InviteCode = target
	}
	return linkTemplate.Execute(writer, page)
}
