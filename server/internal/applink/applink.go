// Package applink defines the links that open the app.
package applink

import (
	"maps"
	"regexp"
	"slices"
)

// Kind is the first segment of a link's path. The app's navigation uses the same names.
// The second segment is the link's target: a token, a code or an id.
type Kind string

// The kinds of link.
const (
	SignIn     Kind = "sign-in"
	Join       Kind = "join"
	ClubInvite Kind = "club-invite"
	Team       Kind = "team"
	Scorer     Kind = "scorer"
	Share      Kind = "s"
)

var tokenPattern = regexp.MustCompile(`^[\w-]{22,128}$`)

var targetPatterns = map[Kind]*regexp.Regexp{
	SignIn:     tokenPattern,
	Join:       regexp.MustCompile(`^[[:alnum:]]{8}$`),
	ClubInvite: tokenPattern,
	Team:       regexp.MustCompile(`^[[:xdigit:]-]{36}$`),
	Scorer:     tokenPattern,
	Share:      tokenPattern,
}

// ListKinds returns every kind of link.
func ListKinds() []Kind { return slices.Sorted(maps.Keys(targetPatterns)) }

// IsValidTarget reports whether target has the form that links of this kind carry.
func (k Kind) IsValidTarget(target string) bool { return targetPatterns[k].MatchString(target) }

// BuildURL returns the link to share. It opens the app where that is installed, and otherwise a page.
func (k Kind) BuildURL(publicURL, target string) string {
	return publicURL + "/" + string(k) + "/" + target
}

// BuildAppURL returns the link in the app's own scheme.
func (k Kind) BuildAppURL(target string) string {
	return "rallyline://" + string(k) + "/" + target
}
