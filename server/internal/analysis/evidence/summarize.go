package evidence

import (
	"math"
	"slices"

	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/analysis/play"
	"rallyline/server/internal/analysis/tracking"
	"rallyline/server/internal/volleyball"
)

// Summarize returns the evidence of the rallies that play.FindRallies found in input.
func Summarize(input play.Input, rallies []play.Rally) *Match {
	frameSize := input.Observations.FrameSize
	match := &Match{
		Discipline:     input.Discipline,
		View:           input.Timeline.View,
		FrameSize:      frameSize,
		IsCameraMoving: isCameraMoving(input.Observations.PlayerFrames),
	}
	for _, rally := range addUnseenServes(input, rallies) {
		calibration := input.Timeline.GetCalibration(rally.StartMs)
		if match.Court == nil && calibration != nil {
			match.Court = NewCourt(calibration, frameSize, rally.StartMs)
		}
		match.Rallies = append(match.Rallies, summarizeRally(input, rally, calibration))
	}
	return match
}

// isCameraMoving tells a handheld or panning camera from a fixed one that is sometimes bumped.
func isCameraMoving(frames []observation.PlayerFrame) bool {
	const minShift, minMovingShare = 0.001, 0.25
	var movingCount float64
	for _, frame := range frames {
		if r2.Norm(frame.BackgroundShift) > minShift {
			movingCount++
		}
	}
	return movingCount > minMovingShare*float64(len(frames))
}

// NewCourt returns the court that calibration sees at timeMs.
func NewCourt(calibration *camera.Calibration, frameSize observation.FrameSize, timeMs int) *Court {
	toFractions := func(position r2.Vec) [2]float64 {
		position = frameSize.ToFractions(position)
		return [2]float64{RoundValue(position.X), RoundValue(position.Y)}
	}
	court := &Court{TimeMs: timeMs, Confidence: calibration.Confidence}
	for index, corner := range calibration.ProjectCorners() {
		court.Corners[index] = toFractions(corner)
	}
	for index, x := range []float64{-calibration.Court.HalfWidth, calibration.Court.HalfWidth} {
		position, _ := calibration.Project(r3.Vec{X: x, Z: calibration.Court.NetHeight})
		court.NetTop[index] = toFractions(position)
	}
	return court
}

func summarizeRally(input play.Input, source play.Rally, calibration *camera.Calibration) Rally {
	toPoint := func(position *r3.Vec, half camera.Half) *volleyball.Point {
		if position == nil || calibration == nil {
			return nil
		}
		return new(ToTeamView(*position, half, calibration.Court))
	}
	rally := Rally{
		StartMs:              source.StartMs,
		EndMs:                source.EndMs,
		HasGap:               source.HasGap,
		Confidence:           source.Confidence,
		NearServeProbability: source.NearServeProbability,
		NearWinProbability:   source.NearWinProbability,
	}
	for _, gap := range input.Observations.Gaps {
		if gap.TimeMs <= source.StartMs {
			rally.OmittedMs += gap.DurationMs
		}
	}
	for _, track := range tracking.SelectTracks(input.Tracks, source.StartMs, source.EndMs) {
		summary := Track{
			ID:           track.ID,
			Half:         track.Half,
			StartMs:      max(track.StartMs(), source.StartMs),
			EndMs:        min(track.EndMs(), source.EndMs),
			HeightMeters: RoundValue(track.HeightMeters),
		}
		summary.Appearance, summary.JerseyVotes = track.DescribePeriod(input.Observations.PlayerFrames, source.StartMs, source.EndMs)
		for number, weight := range summary.JerseyVotes {
			summary.JerseyVotes[number] = RoundValue(weight)
		}
		if sample, ok := track.GetSample(source.StartMs); ok && sample.HasPosition && source.IsStartVisible {
			summary.ServePosition = toPoint(&sample.Position, track.Half)
		}
		rally.Tracks = append(rally.Tracks, summary)
	}
	for _, action := range source.Actions {
		touch := summarizeTouch(action, input.Observations.FrameSize)
		touch.Position, touch.Target = toPoint(action.Position, action.Half), toPoint(action.Target, action.Half)
		rally.Touches = append(rally.Touches, touch)
	}
	return rally
}

func summarizeTouch(action play.Action, frameSize observation.FrameSize) Touch {
	touch := Touch{
		TimeMs:              action.TimeMs,
		Type:                action.Type,
		Half:                action.Half,
		Confidence:          action.Confidence,
		PassRating:          action.PassRating,
		IsFreeBall:          action.IsFreeBall,
		SpeedKmh:            action.SpeedKmh,
		ContactHeightMeters: action.ContactHeightMeters,
	}
	if action.Track != nil {
		touch.TrackID = new(action.Track.ID)
	}
	for _, blocker := range action.Blockers {
		if blocker != action.Track && !slices.Contains(touch.AssistTrackIDs, blocker.ID) {
			touch.AssistTrackIDs = append(touch.AssistTrackIDs, blocker.ID)
		}
	}
	if action.Box != nil {
		touch.PlayerBox = new(ToImageBox(*action.Box, frameSize))
	}
	return touch
}

// ToTeamView converts a court position in metres to the view of the team in half.
func ToTeamView(position r3.Vec, half camera.Half, court camera.Court) volleyball.Point {
	sign := -float64(half)
	return volleyball.Point{
		X: RoundValue(0.5 + sign*position.X/(2*court.HalfWidth)),
		Y: RoundValue(0.5 + sign*position.Y/(2*court.HalfLength)),
	}
}

// ToImageBox converts a box in image units to fractions of the frame.
func ToImageBox(box observation.Box, frameSize observation.FrameSize) volleyball.ImageBox {
	origin := frameSize.ToFractions(r2.Vec{X: box.Left, Y: box.Top})
	size := frameSize.ToFractions(r2.Vec{X: box.Width(), Y: box.Height()})
	return volleyball.ImageBox{
		X: RoundValue(origin.X), Y: RoundValue(origin.Y), Width: RoundValue(size.X), Height: RoundValue(size.Y),
	}
}

// RoundValue keeps three decimals, which is finer than any measurement here and halves the size of the JSON.
func RoundValue(value float64) float64 { return math.Round(1000*value) / 1000 }
