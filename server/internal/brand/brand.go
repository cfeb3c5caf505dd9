// Package brand embeds the logo, illustration and typefaces for what the server draws itself.
package brand

import "embed"

//go:embed assets
var files embed.FS

// ReadAsset returns a file of the assets directory, such as "logo.svg" or "Barlow_500Medium.ttf".
func ReadAsset(name string) ([]byte, error) {
	return files.ReadFile("assets/" + name)
}
