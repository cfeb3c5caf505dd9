package webpage

import (
	"html/template"
	"math"

	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

// matchFunctions arrange a match for its templates.
var matchFunctions = template.FuncMap{
	"compareTeams":     compareTeams,
	"formatVideoTime":  stats.FormatVideoTime,
	"getRallySeconds":  func(rally stats.RallyView) int { return max(1, (rally.EndMs-rally.StartMs+500)/1000) },
	"getTeamInitials":  getTeamInitials,
	"groupBySet":       groupBySet,
	"isServing":        isServing,
	"listRecentPoints": listRecentPoints,
}

// comparison is one row of the head-to-head card.
type comparison struct {
	Label      string
	Home, Away string
	// HomePercent is our part of the bar.
	HomePercent int
	// Leader is empty for a tie and when a value is unknown.
	Leader volleyball.TeamSide
}

func compareTeams(summary *stats.Summary) []comparison {
	home, away := summary.Home.Totals, summary.Away.Totals
	serviceErrors := compareCounts("Service errors", home.ServiceErrors, away.ServiceErrors)
	if serviceErrors.Leader != "" {
		serviceErrors.Leader = serviceErrors.Leader.Opponent()
	}
	return []comparison{
		compareValues("Attack efficiency", home.AttackEfficiency, away.AttackEfficiency, 3),
		compareCounts("Kills", home.Kills, away.Kills),
		compareCounts("Aces", home.Aces, away.Aces),
		compareCounts("Blocks", home.BlockPoints, away.BlockPoints),
		compareCounts("Digs", home.Digs, away.Digs),
		serviceErrors,
	}
}

func compareCounts(label string, home, away int) comparison {
	return compareValues(label, new(float64(home)), new(float64(away)), 0)
}

func compareValues(label string, home, away *float64, digitCount int) comparison {
	row := comparison{Label: label, Home: stats.FormatDecimal(home, digitCount), Away: stats.FormatDecimal(away, digitCount), HomePercent: 50}
	if home == nil || away == nil || *home == *away {
		return row
	}
	row.Leader = volleyball.Away
	if *home > *away {
		row.Leader = volleyball.Home
	}
	// An efficiency can be negative.
	if total := max(*home, 0) + max(*away, 0); total > 0 {
		row.HomePercent = int(math.Round(100 * max(*home, 0) / total))
	}
	return row
}

// groupBySet returns rallies by set number. Templates iterate over a map in key order.
func groupBySet(rallies []stats.RallyView) map[int][]stats.RallyView {
	sets := map[int][]stats.RallyView{}
	for _, rally := range rallies {
		sets[rally.SetNo] = append(sets[rally.SetNo], rally)
	}
	return sets
}

func isServing(scoreboard volleyball.Scoreboard, side volleyball.TeamSide) bool {
	return !scoreboard.IsSetComplete && scoreboard.Server != nil && *scoreboard.Server == side
}

// listRecentPoints returns the points that scoreboard.RecentPoints names the winners of.
func listRecentPoints(scoreboard volleyball.Scoreboard) []volleyball.ScoredPoint {
	return scoreboard.Points[len(scoreboard.Points)-len(scoreboard.RecentPoints):]
}
