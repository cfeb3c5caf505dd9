// Package playtest loads labelled ball tracks and scores rally detection against them.
package playtest

import (
	"encoding/json"
	"fmt"
	"os"

	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/analysis/play"
	"rallyline/server/internal/analysis/tracking"
	"rallyline/server/internal/volleyball"
)

// reviewedConfidence stands in for the confidence that a reviewed track omits.
const reviewedConfidence = 0.9

// LabelledTrack is a ball track with labelled touches (Ball, Events) or labelled rallies (Detections, Rallies).
type LabelledTrack struct {
	Width, Height     int
	DurationMs        int
	ReviewedIntervals [][2]int
	// Ball holds [tMs, x, y] and Detections [tMs, x, y, confidence], in fractions of the frame.
	Ball       [][3]float64
	Detections [][4]float64
	Players    []playerFrame
	Camera     *openCVCamera
	Events     []Event
	Rallies    []Interval
}

// Event is a labelled touch, or the dead ball when Type is "dead".
type Event struct {
	TMs  int
	Type string
	// Side and IsUncertain are set in the labels of clips only.
	Side        string
	IsUncertain bool
}

// Interval is the time of a labelled rally.
type Interval struct {
	StartMs, EndMs int
}

type playerFrame struct {
	timeMs int
	// boxes holds [id, left, top, right, bottom].
	boxes [][5]float64
}

func (frame *playerFrame) UnmarshalJSON(data []byte) error {
	return json.Unmarshal(data, &[]any{&frame.timeMs, &frame.boxes})
}

// openCVCamera has pixel units, and court axes with x along the sidelines and y to the left.
type openCVCamera struct {
	F, Cx, Cy  float64
	Rvec, Tvec [3]float64
}

// ReadLabels reads the JSON file at path.
func ReadLabels[Labels LabelledTrack | ClipLabels](path string) (*Labels, error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	var labels Labels
	if err := json.Unmarshal(data, &labels); err != nil {
		return nil, fmt.Errorf("decode %s: %w", path, err)
	}
	return &labels, nil
}

// BuildInput returns the track as the input of play.FindRallies, with its players and camera where it has them.
func (track *LabelledTrack) BuildInput() play.Input {
	frameSize := observation.FrameSize{Width: track.Width, Height: track.Height}
	observations := &observation.Range{EndMs: track.DurationMs, FrameSize: frameSize}
	for _, interval := range track.ReviewedIntervals {
		observations.EndMs = max(observations.EndMs, interval[1])
	}
	addBall := func(timeMs, x, y, confidence float64) {
		ball := observation.BallCandidate{TimeMs: int(timeMs), Position: frameSize.FromFractions(x, y), Confidence: confidence}
		observations.Balls = append(observations.Balls, ball)
	}
	for _, row := range track.Ball {
		addBall(row[0], row[1], row[2], reviewedConfidence)
	}
	for _, row := range track.Detections {
		addBall(row[0], row[1], row[2], row[3])
	}
	for _, frame := range track.Players {
		observations.PlayerFrames = append(observations.PlayerFrames, frame.buildObservation(frameSize))
	}
	input := play.Input{Discipline: volleyball.Indoor, Observations: observations}
	if track.Camera != nil {
		input.Timeline = camera.NewFixedTimeline(track.Camera.buildCalibration(float64(track.Width)))
	}
	input.Tracks = tracking.BuildTracks(observations, input.Timeline)
	return input
}

func (source *openCVCamera) buildCalibration(frameWidth float64) *camera.Calibration {
	axis := r3.Vec{X: source.Rvec[0], Y: source.Rvec[1], Z: source.Rvec[2]}
	cameraToWorld := r3.NewRotation(-r3.Norm(axis), axis)
	convertToCourt := func(local r3.Vec) r3.Vec {
		world := cameraToWorld.Rotate(local)
		return r3.Vec{X: -world.Y, Y: world.X, Z: world.Z}
	}
	return &camera.Calibration{
		Camera: camera.Camera{
			Position: convertToCourt(r3.Vec{X: -source.Tvec[0], Y: -source.Tvec[1], Z: -source.Tvec[2]}),
			Orientation: camera.Orientation{
				Right:   convertToCourt(r3.Vec{X: 1}),
				Down:    convertToCourt(r3.Vec{Y: 1}),
				Forward: convertToCourt(r3.Vec{Z: 1}),
			},
			FocalLength:    source.F / frameWidth,
			PrincipalPoint: r2.Vec{X: source.Cx / frameWidth, Y: source.Cy / frameWidth},
		},
		Court:      camera.NewIndoorCourt(),
		Confidence: 1,
	}
}

func (frame *playerFrame) buildObservation(frameSize observation.FrameSize) observation.PlayerFrame {
	result := observation.PlayerFrame{TimeMs: frame.timeMs}
	for _, row := range frame.boxes {
		topLeft, bottomRight := frameSize.FromFractions(row[1], row[2]), frameSize.FromFractions(row[3], row[4])
		box := observation.Box{Left: topLeft.X, Top: topLeft.Y, Right: bottomRight.X, Bottom: bottomRight.Y}
		result.Detections = append(result.Detections, observation.PlayerDetection{Box: box, Confidence: reviewedConfidence})
	}
	return result
}
