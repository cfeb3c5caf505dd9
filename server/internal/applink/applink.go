// Package applink defines the links that open the app.
package applink

// Kind is the first segment of a link's path. The app's navigation uses the same names.
type Kind string

// The kinds of link.
const (
	SignIn     Kind = "sign-in"
	Join       Kind = "join"
	ClubInvite Kind = "club-invite"
	Team       Kind = "team"
	Scorer     Kind = "scorer"
)

// BuildURL returns the link of this kind to target, which is a token, a code or an id.
func (k Kind) BuildURL(publicURL, target string) string {
	return publicURL + "/" + string(k) + "/" + target
}
