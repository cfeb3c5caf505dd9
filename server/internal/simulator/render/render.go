// Package render draws a simulated match as a video. The release binary does not import it.
package render

import (
	"cmp"
	"context"
	"fmt"
	"image"
	"io"
	"slices"

	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/media"
	"rallyline/server/internal/simulator"
)

// Video describes a 16:9 video of the time from StartMs up to EndMs of a match.
type Video struct {
	StartMs, EndMs int
	// Width is in pixels and must be a multiple of 32.
	Width     int
	FrameRate int
}

// WriteVideo draws match and writes it to outputPath as H.264 in MP4.
func WriteVideo(ctx context.Context, match *simulator.Match, video Video, outputPath string) error {
	if video.Width <= 0 || video.Width%32 != 0 {
		return fmt.Errorf("width %d is not a positive multiple of 32", video.Width)
	}
	scene := newScene(match, video.Width)
	return media.EncodeFrames(ctx, video.Width, scene.canvas.height, video.FrameRate, outputPath, func(output io.Writer) error {
		for frameIndex := range (video.EndMs - video.StartMs) * video.FrameRate / 1000 {
			scene.drawFrame(video.StartMs + frameIndex*1000/video.FrameRate)
			if _, err := output.Write(scene.canvas.pixels); err != nil {
				return err
			}
		}
		return nil
	})
}

// projection maps court coordinates to the pixels of a frame.
type projection struct {
	*camera.Calibration
	frameWidth float64
}

func (p projection) toPixel(point r3.Vec) r2.Vec {
	position, _ := p.Project(point)
	return r2.Scale(p.frameWidth, position)
}

func (p projection) toDisc(center r3.Vec, radiusMeters float64) disc {
	return disc{center: p.toPixel(center), radius: radiusMeters * p.GetScale(center) * p.frameWidth}
}

// scene draws the frames of one match. The venue and the net are drawn once.
type scene struct {
	projection
	match       *simulator.Match
	canvas      *canvas
	background  []byte
	net         layer
	numberMasks map[numberMaskKey]*image.Alpha
}

func newScene(match *simulator.Match, width int) *scene {
	view := projection{Calibration: &match.Config.Calibration, frameWidth: float64(width)}
	canvas := newCanvas(drawVenue(view, match.Config.Discipline))
	return &scene{
		projection:  view,
		match:       match,
		canvas:      canvas,
		background:  slices.Clone(canvas.pixels),
		net:         newLayer(drawNet(view)),
		numberMasks: map[numberMaskKey]*image.Alpha{},
	}
}

func (s *scene) drawFrame(timeMs int) {
	copy(s.canvas.pixels, s.background)
	type sprite struct {
		position r3.Vec
		draw     func()
	}
	sprites := []sprite{{draw: func() { s.canvas.drawLayer(s.net) }}}
	for _, athlete := range s.match.Athletes {
		state := athlete.GetState(timeMs)
		s.drawShadow(state.Position, 0.5)
		sprites = append(sprites, sprite{state.Position, func() { s.drawAthlete(athlete, &state) }})
	}
	for _, ball := range s.match.Balls {
		if position, isPresent := ball.GetPosition(timeMs); isPresent && s.ToCameraFrame(position).Z > 1 {
			s.drawShadow(position, 0.2)
			sprites = append(sprites, sprite{position, func() { s.drawBall(position) }})
		}
	}
	getDepth := func(sprite sprite) float64 {
		return s.ToCameraFrame(r3.Vec{X: sprite.position.X, Y: sprite.position.Y}).Z
	}
	slices.SortFunc(sprites, func(a, b sprite) int { return cmp.Compare(getDepth(b), getDepth(a)) })
	for _, sprite := range sprites {
		sprite.draw()
	}
}

// drawShadow darkens the floor under position, less so the higher position is.
func (s *scene) drawShadow(position r3.Vec, radiusMeters float64) {
	shadow := s.toDisc(r3.Vec{X: position.X, Y: position.Y}, radiusMeters)
	s.canvas.drawShadow(shadow.center, r2.Vec{X: shadow.radius, Y: 0.36 * shadow.radius}, 0.4/(1+0.25*position.Z))
}
