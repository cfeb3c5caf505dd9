package observation

import "sort"

// Crop returns the observations from startMs up to endMs. The result shares their memory.
func (observations *Range) Crop(startMs, endMs int) *Range {
	return &Range{
		StartMs:      max(startMs, observations.StartMs),
		EndMs:        min(endMs, observations.EndMs),
		FrameSize:    observations.FrameSize,
		Balls:        cropItems(observations.Balls, startMs, endMs, func(ball BallCandidate) int { return ball.TimeMs }),
		PlayerFrames: cropItems(observations.PlayerFrames, startMs, endMs, func(frame PlayerFrame) int { return frame.TimeMs }),
		Courts:       cropItems(observations.Courts, startMs, endMs, func(court CourtEstimate) int { return court.StartMs }),
		Gaps:         cropItems(observations.Gaps, startMs, endMs, func(gap Gap) int { return gap.TimeMs }),
	}
}

func cropItems[Item any](items []Item, startMs, endMs int, getTimeMs func(Item) int) []Item {
	findIndex := func(timeMs int) int {
		return sort.Search(len(items), func(index int) bool { return getTimeMs(items[index]) >= timeMs })
	}
	return items[findIndex(startMs):findIndex(endMs)]
}
