package review

import (
	"fmt"
	"reflect"
	"slices"
	"strings"

	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

// maxListedPlayerCount is the number of changed box scores above which they are only counted.
const maxListedPlayerCount = 4

// reportedCounts are the box score's counts whose changes are described. Each is the sum of its stats.
var reportedCounts = []struct {
	singular, plural string
	stats            []stats.Stat
}{
	{"kill", "kills", []stats.Stat{stats.Kills}},
	{"ace", "aces", []stats.Stat{stats.Aces}},
	{"block", "blocks", []stats.Stat{stats.BlockSolos, stats.BlockAssists}},
	{"dig", "digs", []stats.Stat{stats.Digs}},
	{"assist", "assists", []stats.Stat{stats.Assists}},
	{"error", "errors", []stats.Stat{stats.AttackErrors, stats.ServiceErrors, stats.ReceptionErrors, stats.BlockErrors}},
}

// changeList holds phrases for the user, such as "Set 2 is now 25–23".
type changeList []string

// describeChanges lists the differences between two results for one match. clipCountChange is the number of clips that
// reels have gained.
func describeChanges(before, after *stats.Match, clipCountChange int) []string {
	changes := changeList{}
	changes.addCount(-clipCountChange, "reel clip", "reel clips", "removed")
	changes.addCount(clipCountChange, "reel clip", "reel clips", "restored")
	changes.addSetChanges(before.Sets, after.Sets)
	changes.addBoxScoreChanges(before, after)
	beforeIndex, afterIndex := indexRallies(before.Rallies), indexRallies(after.Rallies)
	changes.addRallyChanges(beforeIndex, afterIndex)
	changes.addTouchChanges(beforeIndex, afterIndex)
	return changes
}

func (l *changeList) addCount(count int, singular, plural, predicate string) {
	if count > 0 {
		*l = append(*l, stats.FormatCount(count, singular, plural)+" "+predicate)
	}
}

func (l *changeList) addSetChanges(before, after []volleyball.SetScore) {
	for _, set := range after {
		isUnchanged := slices.ContainsFunc(before, func(earlier volleyball.SetScore) bool {
			return earlier.SetNo == set.SetNo && earlier.PointsHome == set.PointsHome && earlier.PointsAway == set.PointsAway
		})
		if !isUnchanged {
			*l = append(*l, fmt.Sprintf("Set %d is now %s", set.SetNo, stats.FormatScore(set.PointsHome, set.PointsAway)))
		}
	}
	l.addCount(len(before)-len(after), "set", "sets", "removed")
}

// addBoxScoreChanges describes our roster players only.
func (l *changeList) addBoxScoreChanges(before, after *stats.Match) {
	beforeTally, afterTally := stats.SumCredits(stats.ListCredits(before.Rallies)), stats.SumCredits(stats.ListCredits(after.Rallies))
	var lines []string
	for _, row := range stats.ComputeScoreSheet(after, 0).Home.Players {
		player := stats.Dimensions{TeamSide: volleyball.Home, Player: row.Key}
		differences := listDifferences(beforeTally.Select(player).SumCounts(), afterTally.Select(player).SumCounts())
		if row.Kind == stats.KindRoster && len(differences) > 0 {
			lines = append(lines, row.Label+" "+strings.Join(differences, ", "))
		}
	}
	if len(lines) > maxListedPlayerCount {
		lines = []string{fmt.Sprintf("Stats changed for %d players", len(lines))}
	}
	*l = append(*l, lines...)
}

// listDifferences returns a phrase such as "+3 kills" for each of reportedCounts that differs.
func listDifferences(before, after stats.Counts) (differences []string) {
	for _, reported := range reportedCounts {
		difference := 0
		for _, stat := range reported.stats {
			difference += after[stat] - before[stat]
		}
		if difference > 0 {
			differences = append(differences, "+"+stats.FormatCount(difference, reported.singular, reported.plural))
		} else if difference < 0 {
			differences = append(differences, "−"+stats.FormatCount(-difference, reported.singular, reported.plural))
		}
	}
	return differences
}

func (l *changeList) addRallyChanges(before, after rallyIndex) {
	var keptCount, winnerCount, rotationCount int
	for id, rally := range after.rallies {
		earlier := before.rallies[id]
		if earlier == nil {
			continue
		}
		keptCount++
		if !reflect.DeepEqual(earlier.Winner, rally.Winner) {
			winnerCount++
		}
		if !reflect.DeepEqual(earlier.HomeRotation, rally.HomeRotation) {
			rotationCount++
		}
	}
	l.addCount(len(after.rallies)-keptCount, "rally", "rallies", "added")
	l.addCount(len(before.rallies)-keptCount, "rally", "rallies", "removed")
	l.addCount(winnerCount, "rally", "rallies", "changed winner")
	l.addCount(rotationCount, "rally", "rallies", "changed rotation")
}

func (l *changeList) addTouchChanges(before, after rallyIndex) {
	var keptCount, playerCount, outcomeCount int
	for id, action := range after.actions {
		earlier := before.actions[id]
		if earlier == nil {
			continue
		}
		keptCount++
		if earlier.TeamSide != action.TeamSide || stats.GetPlayerKey(earlier.Identity) != stats.GetPlayerKey(action.Identity) {
			playerCount++
		}
		if !reflect.DeepEqual(earlier.Outcome, action.Outcome) {
			outcomeCount++
		}
	}
	l.addCount(len(after.actions)-keptCount, "touch", "touches", "added")
	l.addCount(len(before.actions)-keptCount, "touch", "touches", "removed")
	l.addCount(playerCount, "touch", "touches", "changed player")
	l.addCount(outcomeCount, "touch", "touches", "changed outcome")
}
