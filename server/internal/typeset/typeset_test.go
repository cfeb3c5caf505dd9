package typeset

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const punctuatedTitle = `Zoë's "best": 100% <b>İş Łódź</b> & Nguyễn’s %{pts} \n; [a]=b`

func mustLayOutTitle(t *testing.T, title string) Block {
	block, err := LayOut(title, Style{FontName: "BarlowCondensed_700Bold.ttf", MaxSize: 124}, 576, 512)
	require.NoError(t, err)
	return block
}

func TestTitleText(t *testing.T) {
	cases := map[string]struct{ typed, expected string }{
		"keeps quotes, markup and accents": {punctuatedTitle, punctuatedTitle},
		"composes a combining accent":      {"Jose\u0301", "José"},
		"keeps Cyrillic and Greek":         {"Лучшее Ζωή", "Лучшее Ζωή"},
		"leaves out emoji":                 {"Kills 🔥", "Kills"},
	}
	for name, title := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, title.expected, strings.Join(mustLayOutTitle(t, title.typed).lines, " "))
		})
	}
}

func TestLongestUnbrokenTitleFitsCard(t *testing.T) {
	block := mustLayOutTitle(t, strings.Repeat("W", 80))

	assert.LessOrEqual(t, block.GetWidth(), 576.0)
}
