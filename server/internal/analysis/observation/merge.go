package observation

import (
	"cmp"
	"slices"
)

// ShiftTime adds offsetMs to every time, in place. It converts the time within one file to the match's video time.
func (observations *Range) ShiftTime(offsetMs int) {
	observations.StartMs += offsetMs
	observations.EndMs += offsetMs
	for index := range observations.Balls {
		observations.Balls[index].TimeMs += offsetMs
	}
	for index := range observations.PlayerFrames {
		observations.PlayerFrames[index].TimeMs += offsetMs
	}
	for index := range observations.Courts {
		observations.Courts[index].StartMs += offsetMs
		observations.Courts[index].EndMs += offsetMs
	}
	for index := range observations.Gaps {
		observations.Gaps[index].TimeMs += offsetMs
	}
}

// Merge joins disjoint ranges, given in any order, into one that has the frame size of the earliest.
func Merge(ranges ...*Range) *Range {
	merged := &Range{}
	sorted := slices.SortedFunc(slices.Values(ranges), func(first, second *Range) int {
		return cmp.Compare(first.StartMs, second.StartMs)
	})
	for index, part := range sorted {
		if index == 0 {
			merged.StartMs, merged.FrameSize = part.StartMs, part.FrameSize
		}
		merged.EndMs = max(merged.EndMs, part.EndMs)
		merged.Balls = append(merged.Balls, part.Balls...)
		merged.PlayerFrames = append(merged.PlayerFrames, part.PlayerFrames...)
		merged.Courts = append(merged.Courts, part.Courts...)
		merged.Gaps = append(merged.Gaps, part.Gaps...)
	}
	return merged
}
