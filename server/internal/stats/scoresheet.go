package stats

import (
	"slices"

	"rallyline/server/internal/volleyball"
)

// ScoreSheet holds both teams' box scores for a match or one of its sets.
type ScoreSheet struct {
	Home TeamSheet `json:"home"`
	Away TeamSheet `json:"away"`
}

// TeamSheet is one team's part of a score sheet. The counts of Players sum to Totals.
type TeamSheet struct {
	Name         string      `json:"name"`
	Totals       BoxScore    `json:"totals"`
	Players      []PlayerRow `json:"players"`
	FlaggedCount int         `json:"flaggedCount"`
}

// PlayerRow is a participant's box score.
type PlayerRow struct {
	Participant
	BoxScore
}

// ComputeScoreSheet returns the score sheet of set setNo, or of the whole match when setNo is 0.
func ComputeScoreSheet(match *Match, setNo int) ScoreSheet {
	rallies := match.selectRallies(setNo)
	tally := SumCredits(ListCredits(rallies))
	participants := indexParticipants(match)
	sheet := ScoreSheet{
		Home: computeTeamSheet(tally, volleyball.Home, participants),
		Away: computeTeamSheet(tally, volleyball.Away, participants),
	}
	sheet.Home.FlaggedCount = CountFlaggedActions(rallies, volleyball.Home)
	sheet.Away.FlaggedCount = CountFlaggedActions(rallies, volleyball.Away)
	return sheet
}

// computeTeamSheet gives a row to everyone on side who has a credit, and to the rest of our current roster.
func computeTeamSheet(tally Tally, side volleyball.TeamSide, participants *participantIndex) TeamSheet {
	teamTally := tally.Select(Dimensions{TeamSide: side})
	playerTallies := teamTally.groupByPlayer(getActingPlayer)
	for _, player := range participants.match.Roster {
		key := GetPlayerKey(volleyball.Identity{PlayerID: &player.ID})
		if side == volleyball.Home && !player.IsArchived && playerTallies[key] == nil {
			playerTallies[key] = Tally{}
		}
	}

	rows := make([]PlayerRow, 0, len(playerTallies))
	for key, playerTally := range playerTallies {
		rows = append(rows, PlayerRow{Participant: participants.find(side, key), BoxScore: ComputeBoxScore(playerTally)})
	}
	slices.SortFunc(rows, func(a, b PlayerRow) int { return compareParticipants(a.Participant, b.Participant) })
	return TeamSheet{Name: participants.match.GetTeamName(side), Totals: ComputeBoxScore(teamTally), Players: rows}
}
