package stats_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rallyline/server/internal/stats"
)

func TestFormatVideoTime(t *testing.T) {
	for timeMs, expected := range map[int]string{5_900: "0:05", 1_122_000: "18:42", 6_130_000: "1:42:10"} {
		assert.Equal(t, expected, stats.FormatVideoTime(timeMs))
	}
}
