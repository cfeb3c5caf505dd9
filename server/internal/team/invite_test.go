package team

import (
	"strings"
	"testing"
	"unicode"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

func TestTypedInviteCodeNormalizesToOriginal(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		expected := rapid.StringOfN(rapid.RuneFrom([]rune(inviteCodeAlphabet)), inviteCodeLength, inviteCodeLength, -1).Draw(t, "code")
		var typed strings.Builder
		for _, character := range expected {
			if rapid.Bool().Draw(t, "isLowerCase") {
				character = unicode.ToLower(character)
			}
			typed.WriteRune(character)
			typed.WriteString(rapid.SampledFrom([]string{"", " ", "-", "–", "\u00a0", "\u200b", "\n"}).Draw(t, "separator"))
		}
		assert.Equal(t, expected, normalizeInviteCode(typed.String()))
	})
}
