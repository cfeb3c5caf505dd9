package media

import (
	"math"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func requireFinite(t *testing.T, value float64) {
	require.False(t, math.IsNaN(value) || math.IsInf(value, 0), "%f is not finite", value)
}

func FuzzParsePacket(f *testing.F) {
	for _, line := range []string{"0.033333,0.033333,K_", "N/A,N/A,__", "-0.5,N/A,_D,", "nan,0,K_", "0,1e999,K_"} {
		f.Add(line)
	}
	f.Fuzz(func(t *testing.T, line string) {
		parsed, _ := parsePacket(line)
		requireFinite(t, parsed.time)
		requireFinite(t, parsed.duration)
	})
}

func FuzzParseRatio(f *testing.F) {
	for _, text := range []string{"30000/1001", "0/0", "N/A"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) { requireFinite(t, parseRatio(text, "/")) })
}

func FuzzReadProgress(f *testing.F) {
	f.Add("frame=1\nout_time_us=500000\nout_time_us=N/A\nout_time_us=-9223372036854775807\nout_time_us=nan\n")
	f.Fuzz(func(t *testing.T, output string) {
		// Only a line of over 64 KiB fails.
		_ = readProgress(strings.NewReader(output), 1, func(fraction float64) {
			require.True(t, fraction >= 0 && fraction <= 1, "fraction is %f", fraction)
		})
	})
}
