package review

import (
	"fmt"
	"reflect"
	"slices"
	"strings"

	"github.com/google/uuid"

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
	old, current := indexRallies(before.Rallies), indexRallies(after.Rallies)
	changes.addCount(countMissing(current.rallies, old.rallies), "rally", "rallies", "added")
	changes.addCount(countMissing(old.rallies, current.rallies), "rally", "rallies", "removed")
	changes.addBoxScoreChanges(before, after)
	changes.addCount(countChanged(old.rallies, current.rallies, getWinner), "rally", "rallies", "changed winner")
	changes.addCount(countChanged(old.rallies, current.rallies, getRotation), "rally", "rallies", "changed rotation")
	changes.addCount(countMissing(current.actions, old.actions), "touch", "touches", "added")
	changes.addCount(countMissing(old.actions, current.actions), "touch", "touches", "removed")
	changes.addCount(countChanged(old.actions, current.actions, getPlayer), "touch", "touches", "changed player")
	changes.addCount(countChanged(old.actions, current.actions, getOutcome), "touch", "touches", "changed outcome")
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

// countMissing returns the number of records whose id others lacks.
func countMissing[Record any](records, others map[uuid.UUID]*Record) (count int) {
	for id := range records {
		if others[id] == nil {
			count++
		}
	}
	return count
}

// countChanged returns the number of records in both before and after for which getValue differs.
func countChanged[Record any](before, after map[uuid.UUID]*Record, getValue func(*Record) any) (count int) {
	for id, record := range after {
		if earlier := before[id]; earlier != nil && !reflect.DeepEqual(getValue(earlier), getValue(record)) {
			count++
		}
	}
	return count
}

func getWinner(rally *volleyball.Rally) any { return rally.Winner }

func getRotation(rally *volleyball.Rally) any { return rally.HomeRotation }

func getOutcome(action *volleyball.Action) any { return action.Outcome }

func getPlayer(action *volleyball.Action) any {
	return stats.Dimensions{TeamSide: action.TeamSide, Player: stats.GetPlayerKey(action.Identity)}
}
