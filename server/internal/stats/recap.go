package stats

import (
	"fmt"
	"slices"

	"rallyline/server/internal/volleyball"
)

// The smallest feats that a recap mentions.
const (
	minimumRunLength   = 4
	minimumComeback    = 3
	minimumLongRallyMs = 15_000
)

var setOrdinals = []string{"first", "second", "third", "fourth", "fifth"}

// TextSpan is a piece of running text.
type TextSpan struct {
	Text         string `json:"text"`
	IsEmphasized bool   `json:"isEmphasized"`
}

// sentence has one emphasized figure between its prefix and suffix.
type sentence struct{ prefix, figure, suffix string }

// writeRecap describes the match in a few sentences that need no knowledge of statistics.
func writeRecap(match *Match, summary *Summary) []TextSpan {
	spans := []TextSpan{}
	if len(match.Rallies) == 0 {
		return spans
	}
	turningPoint := describeComeback(summary)
	if turningPoint == nil {
		turningPoint = describeLongestRun(match)
	}
	for _, part := range []*sentence{describeResult(summary), turningPoint, describeAttackLeader(summary), describeLongestRally(match)} {
		if part == nil {
			continue
		}
		if len(spans) > 0 {
			part.prefix = " " + part.prefix
		}
		spans = append(spans, TextSpan{Text: part.prefix}, TextSpan{Text: part.figure, IsEmphasized: true}, TextSpan{Text: part.suffix})
	}
	return spans
}

func describeResult(summary *Summary) *sentence {
	team, opponent := summary.Home.Name, summary.Away.Name
	score := FormatScore(summary.SetsHome, summary.SetsAway)
	const unfinishedSuffix = " in sets when the video ended."
	switch {
	case summary.SetsHome+summary.SetsAway == 0:
		return &sentence{"The video shows ", FormatCount(summary.RallyCount, "rally", "rallies"), " between " + team + " and " + opponent + "."}
	case summary.IsFinal && summary.SetsHome > summary.SetsAway:
		return &sentence{team + " beat " + opponent + " ", score, "."}
	case summary.IsFinal:
		return &sentence{team + " lost ", score, " to " + opponent + "."}
	case summary.SetsHome > summary.SetsAway:
		return &sentence{team + " led " + opponent + " ", score, unfinishedSuffix}
	case summary.SetsHome < summary.SetsAway:
		return &sentence{team + " trailed " + opponent + " ", score, unfinishedSuffix}
	default:
		return &sentence{team + " and " + opponent + " were tied ", score, unfinishedSuffix}
	}
}

func describeComeback(summary *Summary) *sentence {
	largestDeficit, setNo := 0, 0
	for _, set := range summary.Sets {
		if set.Winner == nil || *set.Winner != volleyball.Home || len(set.Leads) == 0 {
			continue
		}
		if deficit := -slices.Min(set.Leads); deficit > largestDeficit {
			largestDeficit, setNo = deficit, set.SetNo
		}
	}
	if largestDeficit < minimumComeback {
		return nil
	}
	return &sentence{"In " + formatSetName(setNo) + ", " + summary.Home.Name + " came from ", fmt.Sprintf("%d points down", largestDeficit), " to win."}
}

func describeLongestRun(match *Match) *sentence {
	longestLength, setNo, length := 0, 0, 0
	var previous volleyball.Rally
	for _, rally := range match.Rallies {
		// PointsAway also rises with a point that has no rally on the video.
		if rally.SetNo != previous.SetNo || rally.PointsAway != previous.PointsAway || rally.Winner == nil {
			length = 0
		}
		if rally.Winner != nil && *rally.Winner == volleyball.Home {
			length++
		}
		if length > longestLength {
			longestLength, setNo = length, rally.SetNo
		}
		previous = rally
	}
	if longestLength < minimumRunLength {
		return nil
	}
	return &sentence{"In " + formatSetName(setNo) + ", " + match.TeamName + " won ", fmt.Sprintf("%d points in a row", longestLength), "."}
}

func describeAttackLeader(summary *Summary) *sentence {
	for _, performer := range summary.TopPerformers {
		if performer.Stat == Kills && performer.Player.Kind == KindRoster {
			return &sentence{performer.Player.Name + " led the attack with ", FormatCount(performer.Count, "kill", "kills"), "."}
		}
	}
	return nil
}

func describeLongestRally(match *Match) *sentence {
	longestMs := 0
	for _, rally := range match.Rallies {
		longestMs = max(longestMs, rally.EndMs-rally.StartMs)
	}
	if longestMs < minimumLongRallyMs {
		return nil
	}
	return &sentence{"The longest rally lasted ", fmt.Sprintf("%d seconds", (longestMs+500)/1000), "."}
}

func formatSetName(setNo int) string {
	if setNo > len(setOrdinals) {
		return fmt.Sprintf("set %d", setNo)
	}
	return "the " + setOrdinals[setNo-1] + " set"
}
