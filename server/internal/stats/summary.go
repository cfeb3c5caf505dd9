package stats

import "rallyline/server/internal/volleyball"

// Summary is the overview of a match.
type Summary struct {
	Sets     []SetSummary `json:"sets"`
	SetsHome int          `json:"setsHome"`
	SetsAway int          `json:"setsAway"`
	// IsFinal is false when the video ends before a team has won the match.
	IsFinal       bool        `json:"isFinal"`
	RallyCount    int         `json:"rallyCount"`
	FlaggedCount  int         `json:"flaggedCount"`
	Recap         []TextSpan  `json:"recap"`
	TopPerformers []Performer `json:"topPerformers"`
	Home          TeamSummary `json:"home"`
	Away          TeamSummary `json:"away"`
}

// SetSummary is a set's score and its course.
type SetSummary struct {
	volleyball.SetScore
	// Leads has our points minus theirs after each rally.
	Leads []int `json:"leads"`
}

// TeamSummary is one team's side of the head-to-head comparison.
type TeamSummary struct {
	Name   string   `json:"name"`
	Totals BoxScore `json:"totals"`
	Rates  Rates    `json:"rates"`
}

// Performer is our leader in one count.
type Performer struct {
	Player       Participant `json:"player"`
	Stat         Stat        `json:"stat"`
	Count        int         `json:"count"`
	FlaggedCount int         `json:"flaggedCount"`
}

const topPerformerLimit = 3

// performerStats are in order of preference. Each discipline shows the first ones that anybody scored in.
var performerStats = map[volleyball.Discipline][]Stat{
	volleyball.Indoor: {Kills, Assists, Digs, Aces, BlockPoints},
	volleyball.Beach:  {Kills, Aces, Digs, BlockPoints},
}

// ComputeSummary returns the overview of match.
func ComputeSummary(match *Match) Summary {
	tally := SumCredits(ListCredits(match.Rallies))
	homeTally := tally.Select(Dimensions{TeamSide: volleyball.Home})
	summary := Summary{
		Sets:          summarizeSets(match),
		RallyCount:    len(match.Rallies),
		FlaggedCount:  CountFlaggedActions(match.Rallies, volleyball.Home) + CountFlaggedActions(match.Rallies, volleyball.Away),
		TopPerformers: findTopPerformers(homeTally, indexParticipants(match)),
		Home:          summarizeTeam(match.TeamName, homeTally),
		Away:          summarizeTeam(match.Opponent, tally.Select(Dimensions{TeamSide: volleyball.Away})),
	}
	summary.SetsHome, summary.SetsAway = volleyball.CountSetsWon(match.Sets)
	summary.IsFinal = volleyball.Format{BestOf: match.BestOf}.IsMatchComplete(summary.SetsHome, summary.SetsAway)
	summary.Recap = writeRecap(match, &summary)
	return summary
}

func summarizeSets(match *Match) []SetSummary {
	sets := make([]SetSummary, len(match.Sets))
	for index, score := range match.Sets {
		sets[index] = SetSummary{SetScore: score, Leads: []int{}}
		for _, rally := range match.selectRallies(score.SetNo) {
			sets[index].Leads = append(sets[index].Leads, rally.PointsHome-rally.PointsAway)
		}
	}
	return sets
}

func summarizeTeam(name string, tally Tally) TeamSummary {
	return TeamSummary{Name: name, Totals: ComputeBoxScore(tally), Rates: ComputeRates(tally.SumCounts())}
}

func findTopPerformers(homeTally Tally, participants *participantIndex) []Performer {
	playerTallies := homeTally.groupByPlayer(getActingPlayer)
	players := participants.listIdentified(volleyball.Home, playerTallies)

	performers := []Performer{}
	for _, stat := range performerStats[participants.match.Discipline] {
		leader := Performer{Stat: stat}
		for _, player := range players {
			tally := playerTallies[player.Key]
			if count := tally.SumCounts()[stat]; count > leader.Count {
				leader.Player, leader.Count, leader.FlaggedCount = player, count, tally.SumFlaggedCounts()[stat]
			}
		}
		if leader.Count > 0 && len(performers) < topPerformerLimit {
			performers = append(performers, leader)
		}
	}
	return performers
}
