package correction

import (
	"slices"
	"sort"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/volleyball"
)

// touchToleranceMs is how far a new analysis may move a touch that a correction names.
const touchToleranceMs = 250

// findTouch returns the rally and the index of the touch that anchor names, or a nil rally.
func (r *Result) findTouch(anchor TouchAnchor) (rally *evidence.Rally, touchIndex int) {
	nearestMs := touchToleranceMs
	for rallyIndex := range r.Rallies {
		touches := r.Rallies[rallyIndex].Touches
		for index := range touches {
			distanceMs := max(touches[index].TimeMs-anchor.TimeMs, anchor.TimeMs-touches[index].TimeMs)
			if distanceMs <= nearestMs && touches[index].Half == evidence.ToHalf(anchor.End) {
				rally, touchIndex, nearestMs = &r.Rallies[rallyIndex], index, distanceMs
			}
		}
	}
	return rally, touchIndex
}

func (r *Result) editTouch(edit *EditTouch) {
	timeMs := edit.Touch.TimeMs
	rally, index := r.findTouch(edit.Touch)
	if rally == nil {
		// A new analysis may already give the touch to the corrected team.
		rally, index = r.findTouch(TouchAnchor{TimeMs: timeMs, End: edit.End})
	}
	if rally == nil {
		rally = r.extendRally(r.findOrAddRally(edit.Rally), timeMs)
		index = sort.Search(len(rally.Touches), func(index int) bool { return rally.Touches[index].TimeMs > timeMs })
		rally.Touches = slices.Insert(rally.Touches, index, evidence.Touch{TimeMs: timeMs})
	}
	rally.Constraint.IsRally = true

	touch := &rally.Touches[index]
	if half := evidence.ToHalf(edit.End); half != touch.Half {
		withdrawEnding(rally, touch)
		*touch = evidence.Touch{TimeMs: touch.TimeMs, Half: half}
	}
	setType(touch, edit.Type)
	touch.Confidence, touch.Constraint.IsConfirmed = 1, true
	if edit.Player != nil {
		touch.Constraint.Player = edit.Player
	}
	if touch.Type == volleyball.ActionServe {
		rally.NearServeProbability = getNearProbability(touch.Half)
	}
	if edit.Outcome != nil {
		setOutcome(rally, touch, *edit.Outcome)
	}
}

// extendRally returns the rally at index, or a neighbor that lies between it and timeMs, extended to include timeMs.
func (r *Result) extendRally(index, timeMs int) *evidence.Rally {
	for index > 0 && timeMs < r.Rallies[index-1].EndMs {
		index--
	}
	for index+1 < len(r.Rallies) && timeMs > r.Rallies[index+1].StartMs {
		index++
	}
	rally := &r.Rallies[index]
	rally.StartMs, rally.EndMs = min(rally.StartMs, timeMs), max(rally.EndMs, timeMs)
	return rally
}

// setType changes the type of touch, and clears what was measured for the old type.
func setType(touch *evidence.Touch, actionType volleyball.ActionType) {
	if touch.Type != actionType {
		touch.Type, touch.IsFreeBall = actionType, false
		touch.PassRating, touch.SpeedKmh, touch.ContactHeightMeters, touch.AssistTrackIDs = nil, nil, nil, nil
	}
}

func setOutcome(rally *evidence.Rally, touch *evidence.Touch, outcome volleyball.Outcome) {
	switch outcome {
	case volleyball.OutcomePoint:
		replaceEnding(rally, touch.Half)
	case volleyball.OutcomeError:
		replaceEnding(rally, touch.Half.Opposite())
	default:
		withdrawEnding(rally, touch)
	}
	touch.Constraint.Outcome = &outcome
}

// replaceEnding states the winner of rally and withdraws any stated point or error, so that a rally has at most one.
func replaceEnding(rally *evidence.Rally, winnerHalf camera.Half) {
	rally.Constraint.WinnerHalf = winnerHalf
	if index := slices.IndexFunc(rally.Touches, evidence.Touch.IsStatedEnding); index >= 0 {
		rally.Touches[index].Constraint.Outcome = nil
	}
}

// withdrawEnding returns the winner of rally to the analysis, if touch is the point or error that stated it.
func withdrawEnding(rally *evidence.Rally, touch *evidence.Touch) {
	if touch.IsStatedEnding() {
		replaceEnding(rally, camera.UnknownHalf)
	}
}

func getNearProbability(half camera.Half) float64 {
	if half == camera.NearHalf {
		return 1
	}
	return 0
}

func (r *Result) removeTouch(anchor TouchAnchor) {
	if rally, index := r.findTouch(anchor); rally != nil {
		withdrawEnding(rally, &rally.Touches[index])
		rally.Touches = slices.Delete(rally.Touches, index, index+1)
	}
}

func (r *Result) nameCluster(cluster *Cluster) {
	for _, anchor := range cluster.Touches {
		if rally, index := r.findTouch(anchor); rally != nil {
			rally.Touches[index].Constraint.Player = &volleyball.Identity{PlayerID: &cluster.PlayerID}
		}
	}
}
