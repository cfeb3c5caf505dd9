// Package secret creates the random tokens that mailed links carry.
package secret

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
)

// GenerateToken returns a URL-safe token with at least 128 random bits.
func GenerateToken() string { return rand.Text() }

// HashToken returns the form in which token is stored, so that a database dump opens no link.
func HashToken(token string) string {
	digest := sha256.Sum256([]byte(token))
	return hex.EncodeToString(digest[:])
}
