// Package prediction defines the JSON document that `rallyline analyze` prints and the evaluation scores.
package prediction

import (
	"math"
	"slices"

	"rallyline/server/internal/analysis"
	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/volleyball"
)

// Prediction is the analysis of one video. Image positions are fractions of the frame's width and height.
type Prediction struct {
	DurationMs int `json:"durationMs"`
	// CourtCorners runs bottom-left, bottom-right, top-right, top-left. It is nil without a trustworthy court.
	CourtCorners [][2]float64 `json:"courtCorners"`
	// Ball holds the time in milliseconds, x and y of each frame in which the ball was seen.
	Ball    [][3]float64          `json:"ball"`
	Rallies []Rally               `json:"rallies"`
	Sets    []volleyball.SetScore `json:"sets"`
	Notices []analysis.Notice     `json:"notices"`
}

// Rally adds the ends of the court, as the camera sees them, to a rally.
type Rally struct {
	volleyball.Rally
	ServerSide *volleyball.CourtEnd `json:"serverSide"`
	WinnerSide *volleyball.CourtEnd `json:"winnerSide"`
	Actions    []Action             `json:"actions"`
}

// Action adds the acting team's end of the court to an action.
type Action struct {
	volleyball.Action
	Side *volleyball.CourtEnd `json:"side"`
}

// Build analyzes observations with no roster, score events or corrections.
func Build(observations *observation.Range, discipline volleyball.Discipline) (*Prediction, *analysis.Detection) {
	detection := analysis.Detect(observations, discipline, nil)
	result := analysis.Interpret(analysis.Input{Evidence: detection.Evidence, Format: volleyball.DefaultFormat(discipline)})
	prediction := &Prediction{
		DurationMs: observations.EndMs,
		Ball:       make([][3]float64, len(detection.Ball)),
		Rallies:    make([]Rally, len(result.Rallies)),
		Sets:       result.Sets,
		Notices:    result.Notices,
	}
	if calibration := findLongestCalibration(detection.Timeline, observations.EndMs); calibration != nil {
		for _, corner := range calibration.ProjectCorners() {
			position := observations.FrameSize.ToFractions(corner)
			prediction.CourtCorners = append(prediction.CourtCorners, [2]float64{roundFraction(position.X), roundFraction(position.Y)})
		}
	}
	for index, ball := range detection.Ball {
		position := observations.FrameSize.ToFractions(ball.Position)
		prediction.Ball[index] = [3]float64{float64(ball.TimeMs), roundFraction(position.X), roundFraction(position.Y)}
	}
	for index, rally := range result.Rallies {
		prediction.Rallies[index] = newRally(rally)
	}
	return prediction, detection
}

func newRally(rally volleyball.Rally) Rally {
	getEnd := func(side *volleyball.TeamSide) *volleyball.CourtEnd {
		if side == nil {
			return nil
		}
		return rally.GetEnd(*side)
	}
	result := Rally{Rally: rally, ServerSide: getEnd(rally.Server), WinnerSide: getEnd(rally.Winner), Actions: make([]Action, len(rally.Actions))}
	for index, action := range rally.Actions {
		result.Actions[index] = Action{Action: action, Side: rally.GetEnd(action.TeamSide)}
	}
	return result
}

// findLongestCalibration returns the calibration of the longest segment that has one, or nil.
func findLongestCalibration(timeline camera.Timeline, endMs int) *camera.Calibration {
	var longest *camera.Calibration
	longestMs := 0
	for _, segment := range slices.Backward(timeline.Segments) {
		if durationMs := endMs - segment.StartMs; segment.Calibration != nil && durationMs >= longestMs {
			longest, longestMs = segment.Calibration, durationMs
		}
		endMs = segment.StartMs
	}
	return longest
}

func roundFraction(fraction float64) float64 { return math.Round(fraction*1e4) / 1e4 }
