package stats_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/stats"
	"rallyline/server/internal/stats/statstest"
)

func TestClipShowsTheBuildUpAndResultOfItsTouch(t *testing.T) {
	match := statstest.NewMatch("away#4 serve; away#4 attack; home#1 dig")
	match.Rallies[0].Actions[2].TMs, match.Rallies[0].EndMs = 20_000, 30_000
	clips := stats.ListClips(match, 0, stats.Filter{Stats: []stats.Stat{stats.Digs}})
	require.Len(t, clips, 1)
	assert.Equal(t, [2]int{16_000, 23_000}, [2]int{clips[0].StartMs, clips[0].EndMs})
}

func TestClipNeverStartsBeforeTheVideo(t *testing.T) {
	match := statstest.NewMatch("home#2 serve point")
	match.Rallies[0].StartMs, match.Rallies[0].Actions[0].TMs = 100, 100
	assert.Zero(t, stats.ListClips(match, 0, stats.Filter{Stats: []stats.Stat{stats.Aces}})[0].StartMs)
}

func TestSharedBlockIsOneClip(t *testing.T) {
	match := statstest.NewMatch("home#9 block point with=7")
	assert.Len(t, stats.ListClips(match, 0, stats.Filter{Stats: []stats.Stat{stats.BlockAssists}}), 1)
}
