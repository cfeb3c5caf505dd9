package playtest

import (
	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/analysis/play"
	"rallyline/server/internal/volleyball"
)

// ClipLabels holds the labels of a video clip.
type ClipLabels struct {
	Discipline volleyball.Discipline
	Rallies    []LabelledRally
}

// LabelledRally is one rally of a clip. A side is empty when the clip does not show it.
type LabelledRally struct {
	Interval
	ServerSide, WinnerSide string
	Actions                []Event
}

// GetHalf converts the name of a labelled side.
func GetHalf(side string) camera.Half {
	return map[string]camera.Half{"near": camera.NearHalf, "left": camera.NearHalf, "far": camera.FarHalf, "right": camera.FarHalf}[side]
}

// IsSameAction reports whether action has the time, type and side of expected.
func IsSameAction(expected Event, action play.Action) bool {
	return IsSameTouch(expected, action) && expected.Type == string(action.Type) && GetHalf(expected.Side) == action.Half
}

// ListIntervals returns the time of each rally.
func (labels *ClipLabels) ListIntervals() []Interval {
	var intervals []Interval
	for _, rally := range labels.Rallies {
		intervals = append(intervals, rally.Interval)
	}
	return intervals
}

// ScoreActions matches the labelled actions by isMatch. An uncertain label is neither required nor penalized.
func (labels *ClipLabels) ScoreActions(rallies []play.Rally, isMatch func(Event, play.Action) bool) Tally {
	var certain, uncertain []Event
	for _, rally := range labels.Rallies {
		for _, event := range rally.Actions {
			if event.IsUncertain {
				uncertain = append(uncertain, event)
			} else {
				certain = append(certain, event)
			}
		}
	}
	actions := ListActions(rallies)
	tally := CountMatches(certain, actions, isMatch)
	lenient := CountMatches(append(certain, uncertain...), actions, func(expected Event, action play.Action) bool {
		return isMatch(expected, action) || expected.IsUncertain && IsSameTouch(expected, action)
	})
	tally.ActualCount -= lenient.MatchCount - tally.MatchCount
	return tally
}

// GapPattern removes DurationMs from a video every PeriodMs, first at OffsetMs.
type GapPattern struct {
	OffsetMs, PeriodMs, DurationMs int
}

// convertTime returns the time in the shortened video. A removed time maps to the cut.
func (pattern GapPattern) convertTime(timeMs int) (convertedMs int, isKept bool) {
	if timeMs < pattern.OffsetMs {
		return timeMs, true
	}
	periodCount, phaseMs := (timeMs-pattern.OffsetMs)/pattern.PeriodMs, (timeMs-pattern.OffsetMs)%pattern.PeriodMs
	return timeMs - periodCount*pattern.DurationMs - min(phaseMs, pattern.DurationMs), phaseMs >= pattern.DurationMs
}

// ApplyToObservations returns the balls, players and gaps of the shortened video.
func (pattern GapPattern) ApplyToObservations(source *observation.Range) *observation.Range {
	result := &observation.Range{FrameSize: source.FrameSize}
	result.EndMs, _ = pattern.convertTime(source.EndMs)
	var isKept bool
	for _, ball := range source.Balls {
		if ball.TimeMs, isKept = pattern.convertTime(ball.TimeMs); isKept {
			result.Balls = append(result.Balls, ball)
		}
	}
	for _, frame := range source.PlayerFrames {
		if frame.TimeMs, isKept = pattern.convertTime(frame.TimeMs); isKept {
			result.PlayerFrames = append(result.PlayerFrames, frame)
		}
	}
	for timeMs := pattern.OffsetMs; timeMs < source.EndMs; timeMs += pattern.PeriodMs {
		cutMs, _ := pattern.convertTime(timeMs)
		result.Gaps = append(result.Gaps, observation.Gap{TimeMs: cutMs, DurationMs: pattern.DurationMs})
	}
	return result
}

// ApplyToLabels returns the labels of the shortened video. A touch in a gap is still expected, at the time of the cut.
func (pattern GapPattern) ApplyToLabels(source *ClipLabels) *ClipLabels {
	result := &ClipLabels{Discipline: source.Discipline}
	for _, rally := range source.Rallies {
		rally.StartMs, _ = pattern.convertTime(rally.StartMs)
		rally.EndMs, _ = pattern.convertTime(rally.EndMs)
		events := rally.Actions
		rally.Actions = nil
		for _, event := range events {
			event.TMs, _ = pattern.convertTime(event.TMs)
			rally.Actions = append(rally.Actions, event)
		}
		result.Rallies = append(result.Rallies, rally)
	}
	return result
}
