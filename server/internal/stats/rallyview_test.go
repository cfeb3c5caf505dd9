package stats_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rallyline/server/internal/stats"
	"rallyline/server/internal/stats/statstest"
)

func TestRallyTitleNamesTheDecidingTouch(t *testing.T) {
	for notation, expected := range map[string]string{
		"away#4 serve; home#1 pass; home#7 attack point; away#1 dig error": "Kill · #7 Okafor",
		"home#2 serve point; away#1 pass error":                            "Ace · #2 Haddad",
		"away#4 attack error blocked; home#18 block point":                 "Block · Unassigned #18",
		"away#4 serve error":   "Service error · Northgate #4",
		"away attack error":    "Attack error · Northgate",
		"home#2 set error":     "Error · #2 Haddad",
		"home#2 serve unknown": "Rally",
	} {
		assert.Equal(t, expected, stats.DescribeRallies(statstest.NewMatch(notation))[0].Title)
	}
}

func TestRallyWonByTheReceiverIsASideOut(t *testing.T) {
	views := stats.DescribeRallies(statstest.NewMatch("away#4 serve error", "home#2 serve point"))
	assert.Equal(t, []bool{true, false}, []bool{views[0].IsSideOut, views[1].IsSideOut})
}

func TestUntouchedAceListsOnlyTheServersStats(t *testing.T) {
	serve := stats.DescribeRallies(statstest.NewMatch("home#2 serve point"))[0].Actions[0]
	assert.Equal(t, []stats.Stat{stats.ServeAttempts, stats.Aces}, serve.Stats)
}
