package simulator

import (
	"image/color"
	"math"

	"rallyline/server/internal/analysis/observation"
)

// The player and jersey networks' errors on the real clips.
const (
	playerFrameIntervalMs = 200
	// With occlusions, playerMissRate gives the network's recall of 0.88.
	playerMissRate = 0.07
	// boxNoise is the deviation of a box's edges, in box heights.
	boxNoise = 0.025

	// Within one view a player's colors keep their bias, and the number stays readable or not.
	viewDurationMs = 6500
	// A number is readable in about a third of the views of a player who is over largeBoxPixels tall.
	largeBoxPixels                         = 140
	largeReadableShare, smallReadableShare = 0.35, 0.09
	readRate, strongReadShare              = 0.2, 0.68
	wrongReadShare, wrongViewShare         = 0.05, 0.03
)

// colorNoise holds the deviations of L, A and B between the detections of one track, for the head, shirt and shorts.
var colorNoise = [3][3]float64{{12, 3.6, 7.3}, {7, 2.5, 4.3}, {8.4, 2.9, 5}}

// playerView is how an athlete appears to the networks for some seconds.
type playerView struct {
	endMs      int
	appearance observation.Appearance
	// number is nil while the jersey is unreadable, and may be wrong.
	number *int
}

func (s sampler) drawView(athlete *Athlete, box observation.Box, timeMs int) playerView {
	exact := observation.Appearance{Head: toLab(athlete.Hair), Shirt: toLab(athlete.Kit.Shirt), Shorts: toLab(athlete.Kit.Shorts)}
	view := playerView{endMs: timeMs + viewDurationMs/2 + s.random.IntN(viewDurationMs), appearance: s.perturbAppearance(exact, 0.7)}

	readableShare := smallReadableShare
	if box.Height()*float64(FrameSize.Width) >= largeBoxPixels {
		readableShare = largeReadableShare
	}
	if athlete.HasNumber && s.isDrawn(readableShare) {
		view.number = new(athlete.Jersey)
		if s.isDrawn(wrongViewShare) {
			view.number = new(s.drawMisread(athlete.Jersey))
		}
	}
	return view
}

func toLab(rgb color.RGBA) observation.Color { return observation.NewColor(rgb.R, rgb.G, rgb.B) }

func (s sampler) perturbAppearance(appearance observation.Appearance, scale float64) observation.Appearance {
	for regionIndex, region := range [...]*observation.Color{&appearance.Head, &appearance.Shirt, &appearance.Shorts} {
		for channelIndex, channel := range [...]*int8{&region.L, &region.A, &region.B} {
			*channel = int8(min(max(math.Round(float64(*channel)+s.drawNoise(scale*colorNoise[regionIndex][channelIndex])), -100), 100))
		}
	}
	return appearance
}

// drawMisread returns number with a digit lost or replaced.
func (s sampler) drawMisread(number int) int {
	if number >= 10 && s.isDrawn(0.5) {
		return number % 10
	}
	return number/10*10 + (number+1+s.random.IntN(9))%10
}

// drawRead returns the jersey network's read of one detection in view, or nil.
func (s sampler) drawRead(view playerView) *observation.JerseyRead {
	switch {
	case view.number == nil || !s.isDrawn(readRate):
		return nil
	case s.isDrawn(wrongReadShare):
		return &observation.JerseyRead{Number: s.drawMisread(*view.number), Confidence: s.drawBetween(0.5, 0.9)}
	case s.isDrawn(strongReadShare):
		return &observation.JerseyRead{Number: *view.number, Confidence: s.drawBetween(0.9, 1)}
	default:
		return &observation.JerseyRead{Number: *view.number, Confidence: s.drawBetween(0.5, 0.9)}
	}
}

func (m *Match) observePlayers() []observation.PlayerFrame {
	s := newSampler(m.Config.Seed, playerStream)
	views, boxes := make([]playerView, len(m.Athletes)), make([]observation.Box, len(m.Athletes))
	var frames []observation.PlayerFrame
	for timeMs := 0; timeMs < m.DurationMs; timeMs += playerFrameIntervalMs {
		for index, athlete := range m.Athletes {
			boxes[index] = athlete.projectBox(athlete.GetState(timeMs), &m.Config.Calibration.Camera)
		}
		frame := observation.PlayerFrame{TimeMs: timeMs, Detections: make([]observation.PlayerDetection, 0, len(boxes))}
		for index, box := range boxes {
			if timeMs >= views[index].endMs {
				views[index] = s.drawView(m.Athletes[index], box, timeMs)
			}
			if !FrameSize.Contains(box.Center()) || isOccluded(box, boxes) || s.isDrawn(playerMissRate) {
				continue
			}
			deviation := boxNoise * box.Height()
			for _, edge := range [...]*float64{&box.Left, &box.Top, &box.Right, &box.Bottom} {
				*edge += s.drawNoise(deviation)
			}
			frame.Detections = append(frame.Detections, observation.PlayerDetection{
				Box:        box,
				Confidence: s.drawBetween(0.55, 0.9),
				Appearance: s.perturbAppearance(views[index].appearance, 0.7),
				Jersey:     s.drawRead(views[index]),
			})
		}
		frames = append(frames, frame)
	}
	return frames
}

// isOccluded reports whether a nearer one of boxes covers most of box.
func isOccluded(box observation.Box, boxes []observation.Box) bool {
	for _, other := range boxes {
		if other.Bottom > box.Bottom && box.IntersectionArea(other) > 0.65*box.Area() {
			return true
		}
	}
	return false
}
