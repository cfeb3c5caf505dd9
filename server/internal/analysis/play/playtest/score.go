package playtest

import (
	"fmt"
	"slices"

	"rallyline/server/internal/analysis/play"
)

const (
	touchToleranceMs = 200
	minRallyIoU      = 0.5
)

// Tally counts one-to-one matches between labels and results.
type Tally struct {
	MatchCount, ExpectedCount, ActualCount int
}

// Add adds the counts of other.
func (tally *Tally) Add(other Tally) {
	tally.MatchCount += other.MatchCount
	tally.ExpectedCount += other.ExpectedCount
	tally.ActualCount += other.ActualCount
}

// GetF1 returns the harmonic mean of precision and recall.
func (tally Tally) GetF1() float64 {
	return 2 * float64(tally.MatchCount) / float64(tally.ExpectedCount+tally.ActualCount)
}

func (tally Tally) String() string {
	return fmt.Sprintf("F1 %.3f (%d matched, %d labelled, %d found)", tally.GetF1(), tally.MatchCount, tally.ExpectedCount, tally.ActualCount)
}

// CountMatches pairs each expected item with the first unpaired actual item that matches it.
func CountMatches[Expected, Actual any](expected []Expected, actual []Actual, isMatch func(Expected, Actual) bool) Tally {
	unpaired := slices.Clone(actual)
	for _, item := range expected {
		if index := slices.IndexFunc(unpaired, func(other Actual) bool { return isMatch(item, other) }); index >= 0 {
			unpaired = slices.Delete(unpaired, index, index+1)
		}
	}
	return Tally{MatchCount: len(actual) - len(unpaired), ExpectedCount: len(expected), ActualCount: len(actual)}
}

// FindProbableRallies returns the rallies of input whose confidence is at least 0.5.
func FindProbableRallies(input play.Input) []play.Rally {
	return slices.DeleteFunc(play.FindRallies(input).Rallies, func(rally play.Rally) bool { return rally.Confidence < 0.5 })
}

// ListActions returns the actions of all rallies.
func ListActions(rallies []play.Rally) []play.Action {
	var actions []play.Action
	for _, rally := range rallies {
		actions = append(actions, rally.Actions...)
	}
	return actions
}

// IsSameTouch reports whether action is within 200 ms of expected.
func IsSameTouch(expected Event, action play.Action) bool {
	return max(expected.TMs-action.TimeMs, action.TimeMs-expected.TMs) <= touchToleranceMs
}

// ScoreTouches matches the labelled touches by time alone.
func (track *LabelledTrack) ScoreTouches(rallies []play.Rally) Tally {
	touches := slices.DeleteFunc(slices.Clone(track.Events), func(event Event) bool { return event.Type == "dead" })
	return CountMatches(touches, ListActions(rallies), IsSameTouch)
}

// ScoreRallies matches rallies at an intersection over union of 0.5.
func ScoreRallies(expected []Interval, rallies []play.Rally) Tally {
	return CountMatches(expected, rallies, func(label Interval, rally play.Rally) bool {
		intersection := min(label.EndMs, rally.EndMs) - max(label.StartMs, rally.StartMs)
		union := max(label.EndMs, rally.EndMs) - min(label.StartMs, rally.StartMs)
		return float64(intersection) >= minRallyIoU*float64(union)
	})
}
