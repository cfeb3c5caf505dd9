package correction

import (
	"cmp"
	"slices"
	"sort"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/volleyball"
)

const (
	// lastFlightMs is the assumed time from the last touch to the dead ball in the first part of a split rally.
	lastFlightMs = 1500
	// retypedConfidence flags a touch whose type a split or a merge has changed.
	retypedConfidence = 0.4
)

func (s Span) containsMidpoint(startMs, endMs int) bool {
	midpointMs := (startMs + endMs) / 2
	return s.StartMs <= midpointMs && midpointMs <= s.EndMs
}

// findOrAddRally returns the index of the rally that overlaps span most, after adding one if none overlaps it.
func (r *Result) findOrAddRally(span Span) int {
	bestIndex, bestOverlapMs := -1, 0
	for index := range r.Rallies {
		if overlapMs := min(r.Rallies[index].EndMs, span.EndMs) - max(r.Rallies[index].StartMs, span.StartMs); overlapMs > bestOverlapMs {
			bestIndex, bestOverlapMs = index, overlapMs
		}
	}
	if bestIndex >= 0 {
		return bestIndex
	}
	index := sort.Search(len(r.Rallies), func(index int) bool { return r.Rallies[index].StartMs > span.StartMs })
	added := evidence.Rally{
		StartMs: span.StartMs, EndMs: span.EndMs, Confidence: 1, NearServeProbability: 0.5, NearWinProbability: 0.5,
	}
	if index > 0 {
		added.OmittedMs = r.Rallies[index-1].OmittedMs
	}
	r.Rallies = slices.Insert(r.Rallies, index, added)
	return index
}

func (r *Result) editRally(edit *EditRally) {
	index := r.findOrAddRally(edit.Rally)
	if edit.Bounds != nil {
		index = r.setBounds(index, *edit.Bounds)
	}
	rally := &r.Rallies[index]
	rally.Constraint.IsRally = true
	rally.Constraint.IsSetStart = cmp.Or(edit.IsSetStart, rally.Constraint.IsSetStart)
	if edit.WinnerEnd != nil && evidence.ToHalf(*edit.WinnerEnd) != rally.Constraint.WinnerHalf {
		replaceEnding(rally, evidence.ToHalf(*edit.WinnerEnd))
	}
}

// setBounds moves the rally at movedIndex to bounds and returns its new index. It absorbs the rallies whose midpoint
// bounds covers, and shortens the others that bounds overlaps.
func (r *Result) setBounds(movedIndex int, bounds Span) int {
	var earlier, absorbed, later []evidence.Rally
	for index, rally := range r.Rallies {
		switch {
		case index == movedIndex || bounds.containsMidpoint(rally.StartMs, rally.EndMs):
			absorbed = append(absorbed, rally)
		case rally.StartMs < bounds.StartMs:
			earlier = append(earlier, cropRally(rally, Span{rally.StartMs, min(rally.EndMs, bounds.StartMs)}))
		default:
			later = append(later, cropRally(rally, Span{max(rally.StartMs, bounds.EndMs), rally.EndMs}))
		}
	}
	merged := absorbed[0]
	for _, next := range absorbed[1:] {
		merged = mergeRallies(merged, next)
	}
	r.Rallies = slices.Concat(earlier, []evidence.Rally{cropRally(merged, bounds)}, later)
	return len(earlier)
}

func cropRally(rally evidence.Rally, bounds Span) evidence.Rally {
	rally.StartMs, rally.EndMs = bounds.StartMs, bounds.EndMs
	rally.Touches = slices.DeleteFunc(rally.Touches, func(touch evidence.Touch) bool {
		return touch.TimeMs < bounds.StartMs-touchToleranceMs || touch.TimeMs > bounds.EndMs+touchToleranceMs
	})
	return rally
}

// mergeRallies returns a rally with the start of first and the end of second.
func mergeRallies(first, second evidence.Rally) evidence.Rally {
	if len(first.Touches) > 0 && len(second.Touches) > 0 && second.Touches[0].Type == volleyball.ActionServe {
		retypeTouch(&second.Touches[0], volleyball.ActionPass)
	}
	replaceEnding(&first, second.Constraint.WinnerHalf)
	merged := first
	merged.EndMs, merged.HasGap = second.EndMs, first.HasGap || second.HasGap
	merged.NearWinProbability = second.NearWinProbability
	merged.Touches = slices.Concat(first.Touches, second.Touches)
	merged.Tracks = slices.Clone(first.Tracks)
	for _, track := range second.Tracks {
		if index := slices.IndexFunc(merged.Tracks, func(other evidence.Track) bool { return other.ID == track.ID }); index >= 0 {
			merged.Tracks[index].EndMs = track.EndMs
		} else {
			track.ServePosition = nil
			merged.Tracks = append(merged.Tracks, track)
		}
	}
	return merged
}

func retypeTouch(touch *evidence.Touch, actionType volleyball.ActionType) {
	if touch.Type != actionType {
		setType(touch, actionType)
		touch.Confidence, touch.Constraint.IsConfirmed = retypedConfidence, false
	}
}

func (r *Result) splitRally(split *SplitRally) {
	index := r.findOrAddRally(split.Rally)
	first := r.Rallies[index]
	if split.TimeMs <= first.StartMs+touchToleranceMs || split.TimeMs >= first.EndMs {
		// A new analysis has already found two rallies.
		return
	}
	first.Constraint.IsRally = true
	second := first
	second.StartMs, second.NearServeProbability, second.Constraint.IsSetStart = split.TimeMs, 0.5, nil
	first.EndMs, first.NearWinProbability = split.TimeMs, 0.5

	touchCount := sort.Search(len(first.Touches), func(index int) bool {
		return first.Touches[index].TimeMs >= split.TimeMs-touchToleranceMs
	})
	first.Touches, second.Touches = slices.Clip(first.Touches[:touchCount]), first.Touches[touchCount:]
	if slices.ContainsFunc(first.Touches, evidence.Touch.IsStatedEnding) {
		second.Constraint.WinnerHalf = camera.UnknownHalf
	} else {
		first.Constraint.WinnerHalf = camera.UnknownHalf
	}
	if touchCount > 0 {
		first.EndMs = min(first.EndMs, first.Touches[touchCount-1].TimeMs+lastFlightMs)
	}
	if len(second.Touches) > 0 && second.Touches[0].TimeMs < split.TimeMs+lastFlightMs {
		retypeTouch(&second.Touches[0], volleyball.ActionServe)
		second.NearServeProbability = getNearProbability(second.Touches[0].Half)
	}
	second.Tracks = slices.Clone(first.Tracks)
	for index := range second.Tracks {
		second.Tracks[index].ServePosition = nil
	}
	r.Rallies = slices.Replace(r.Rallies, index, index+1, first, second)
}

func (r *Result) markDowntime(span Span) {
	r.downtime = append(r.downtime, span)
	r.Rallies = slices.DeleteFunc(r.Rallies, func(rally evidence.Rally) bool { return span.containsMidpoint(rally.StartMs, rally.EndMs) })
}

// markCheckedPauses sets HasNoMissedRally on each rally that follows stated downtime.
func (r *Result) markCheckedPauses() {
	var pause Span
	for index := range r.Rallies {
		rally := &r.Rallies[index]
		pause.EndMs = rally.StartMs
		rally.Constraint.HasNoMissedRally = slices.ContainsFunc(r.downtime, func(span Span) bool {
			return pause.containsMidpoint(span.StartMs, span.EndMs)
		})
		pause.StartMs = rally.EndMs
	}
}
