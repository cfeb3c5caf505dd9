package stats_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rallyline/server/internal/stats"
	"rallyline/server/internal/stats/statstest"
	"rallyline/server/internal/volleyball"
)

var homeTeam = stats.Dimensions{TeamSide: volleyball.Home}

func TestDefinitions(t *testing.T) {
	const reception = "away#4 serve; home#1 pass rating=3; "
	const opposingSet = "home#2 serve; away#1 pass; away#2 set; "
	cases := []struct {
		name, rally string
		expected    stats.Counts
	}{
		{"a kill is an attempt", reception + "home#7 attack point", stats.Counts{stats.Kills: 1, stats.AttackAttempts: 1}},
		{"a set that scores is a kill", reception + "home#2 set point", stats.Counts{stats.Kills: 1, stats.AttackAttempts: 1}},
		{"a free ball is no attempt", reception + "home#7 attack free error", stats.Counts{stats.AttackAttempts: 0, stats.AttackErrors: 0}},
		{"a blocked attack is an error", reception + "home#7 attack error blocked; away#3 block point", stats.Counts{stats.AttackErrors: 1, stats.AttacksBlocked: 1}},
		{"an unknown outcome counts nowhere", reception + "home#7 attack unknown", stats.Counts{stats.AttackAttempts: 0}},
		{"an unknown winner counts in no rate", reception + "home#7 attack unknown", stats.Counts{stats.ReceiveRallies: 0}},
		{"a kill has one assist", reception + "home#2 set; home#7 attack point", stats.Counts{stats.Assists: 1}},
		{"nobody assists their own kill", reception + "home#1 attack point", stats.Counts{stats.Assists: 0}},
		{"a kill on an overpass has no assist", "home#2 serve; away#1 pass; home#9 attack point", stats.Counts{stats.Assists: 0}},
		{"a kill after the reception is a first-ball kill", reception + "home#2 set; home#7 attack point", stats.Counts{stats.FirstBallKills: 1}},
		{"a kill after a block rebound is not a first-ball kill", reception + "home#7 attack; away#3 block; home#1 dig; home#7 attack point", stats.Counts{stats.FirstBallKills: 0}},
		{"an ace is no service error", "home#2 serve point", stats.Counts{stats.Aces: 1, stats.ServiceErrors: 0, stats.Kills: 0}},
		{"a service error creates no reception", "away#4 serve error", stats.Counts{stats.ReceptionAttempts: 0}},
		{"an opposing service error is a side-out", "away#4 serve error", stats.Counts{stats.SideOuts: 1, stats.ReceiveRallies: 1}},
		{"an untouched ace is a reception error", "away#4 serve point", stats.Counts{stats.ReceptionErrors: 1, stats.ReceptionAttempts: 1}},
		{"a touched ace is one reception error", "away#4 serve point; home#1 pass error", stats.Counts{stats.ReceptionErrors: 1, stats.ReceptionAttempts: 1}},
		{"the pass of a free ball is no reception", opposingSet + "away#4 attack free; home#1 pass free", stats.Counts{stats.ReceptionAttempts: 0}},
		{"a rated pass is a reception when the video misses the serve", "home#1 pass rating=2", stats.Counts{stats.ReceptionsRated2: 1}},
		{"an attack kept in play is a dig", opposingSet + "away#4 attack; home#1 dig", stats.Counts{stats.Digs: 1}},
		{"a dig may follow our block touch", opposingSet + "away#4 attack; home#9 block; home#1 dig", stats.Counts{stats.Digs: 1}},
		{"a failed dig is no dig", opposingSet + "away#4 attack point; home#1 dig error", stats.Counts{stats.Digs: 0}},
		{"covering a blocked teammate is no dig", reception + "home#7 attack; away#3 block; home#1 dig", stats.Counts{stats.Digs: 0}},
		{"one blocker gets a solo", opposingSet + "away#4 attack error; home#9 block point", stats.Counts{stats.BlockSolos: 1, stats.BlockAssists: 0}},
		{"each of three blockers gets an assist", opposingSet + "away#4 attack error; home#9 block point with=2 with=7", stats.Counts{stats.BlockAssists: 3, stats.BlockPoints: 1}},
		{"a deflection out is no block error", opposingSet + "away#4 attack point; home#9 block", stats.Counts{stats.BlockErrors: 0}},
		{"a blocking fault is a block error", opposingSet + "away#4 attack point; home#9 block error", stats.Counts{stats.BlockErrors: 1}},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			actual := stats.SumCredits(stats.ListCredits(statstest.NewMatch(testCase.rally).Rallies)).Select(homeTeam).SumCounts()
			for stat, expected := range testCase.expected {
				assert.Equal(t, expected, actual[stat], stat)
			}
		})
	}
}
