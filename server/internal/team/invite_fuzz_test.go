package team

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzNormalizeInviteCode(f *testing.F) {
	f.Add("abcd–2345\x00\xff")
	f.Fuzz(func(t *testing.T, typed string) {
		require.Regexp(t, `^[\pL\p{Nd}]*$`, normalizeInviteCode(typed))
	})
}
