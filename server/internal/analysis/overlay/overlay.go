// Package overlay draws what the analysis found on a copy of the video.
package overlay

import (
	"context"
	"fmt"
	"image"
	"sort"
	"strconv"

	"github.com/fogleman/gg"
	"golang.org/x/image/font/inconsolata"
	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis"
	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/court"
	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/analysis/prediction"
	"rallyline/server/internal/analysis/tracking"
	"rallyline/server/internal/media"
	"rallyline/server/internal/volleyball"
)

const (
	longSidePixels    = 1280
	labelHeightPixels = 20
	ballTrailMs       = 600
	actionDisplayMs   = 700
	// lineStepCount is the number of straight pieces that approximate a line bent by the lens.
	lineStepCount = 24

	courtColor  = "#00e5ff"
	ballColor   = "#ffea00"
	actionColor = "#76ff03"
	textColor   = "#ffffff"
)

var halfColors = map[camera.Half]string{camera.NearHalf: "#ff9100", camera.FarHalf: "#ea80fc", camera.UnknownHalf: "#bdbdbd"}

// Write renders the video at videoPath, with the court, the tracks, the ball and the actions, to an MP4 at outputPath.
func Write(ctx context.Context, videoPath, outputPath string, detection *analysis.Detection, rallies []prediction.Rally) error {
	info, err := media.Probe(ctx, videoPath)
	if err != nil {
		return err
	}
	scaleLength := func(length int) int { return max(length*longSidePixels/max(info.Width, info.Height)/2, 1) * 2 }
	layer := image.NewRGBA(image.Rect(0, 0, scaleLength(info.Width), scaleLength(info.Height)))
	canvas := canvas{Context: gg.NewContextForRGBA(layer), scale: float64(layer.Rect.Dx())}
	canvas.SetFontFace(inconsolata.Bold8x16)
	canvas.SetLineWidth(2)
	return media.WriteOverlay(ctx, info, outputPath, observation.FrameRate, layer, func(frameIndex int) {
		timeMs := observation.GetFrameTimeMs(frameIndex)
		canvas.drawCourt(detection.Timeline.GetCalibration(timeMs))
		canvas.drawTracks(detection.Tracks, timeMs)
		canvas.drawBall(detection.Ball, timeMs)
		canvas.drawRally(rallies, timeMs)
	})
}

// canvas draws in pixels. scale is the number of pixels per image unit.
type canvas struct {
	*gg.Context
	scale float64
}

func (canvas canvas) drawCourt(calibration *camera.Calibration) {
	if calibration == nil {
		return
	}
	keypoints := court.GetKeypoints(calibration.Court)
	canvas.SetHexColor(courtColor)
	for _, line := range court.Lines {
		start, direction := keypoints[line.StartIndex], r3.Sub(keypoints[line.EndIndex], keypoints[line.StartIndex])
		for step := range lineStepCount + 1 {
			position, isInFront := calibration.Project(r3.Add(start, r3.Scale(float64(step)/lineStepCount, direction)))
			if isNearFrame := r2.Norm(r2.Sub(position, calibration.PrincipalPoint)) < 2; isInFront && isNearFrame {
				canvas.LineTo(position.X*canvas.scale, position.Y*canvas.scale)
			}
		}
		canvas.Stroke()
	}
}

func (canvas canvas) drawTracks(tracks []*tracking.Track, timeMs int) {
	for _, track := range tracking.SelectTracks(tracks, timeMs, timeMs) {
		sample, ok := track.GetSample(timeMs)
		if !ok {
			continue
		}
		label := strconv.Itoa(track.ID)
		if number, ok := track.JerseyVotes.GetNumber(); ok {
			label += " #" + strconv.Itoa(number)
		}
		box, scale := sample.Box, canvas.scale
		canvas.SetHexColor(halfColors[track.Half])
		canvas.DrawRectangle(box.Left*scale, box.Top*scale, box.Width()*scale, box.Height()*scale)
		canvas.Stroke()
		canvas.drawLabel(label, box.Left*scale, box.Bottom*scale, halfColors[track.Half])
	}
}

func (canvas canvas) drawBall(balls []observation.BallCandidate, timeMs int) {
	canvas.SetHexColor(ballColor)
	index := sort.Search(len(balls), func(index int) bool { return balls[index].TimeMs >= timeMs-ballTrailMs })
	for ; index < len(balls) && balls[index].TimeMs <= timeMs; index++ {
		radius := 1.5
		if balls[index].TimeMs == timeMs {
			radius = 14
		}
		canvas.DrawCircle(balls[index].Position.X*canvas.scale, balls[index].Position.Y*canvas.scale, radius)
		canvas.Stroke()
	}
}

// drawRally writes the time, and the latest rally's actions so far, in the top-left corner.
func (canvas canvas) drawRally(rallies []prediction.Rally, timeMs int) {
	canvas.drawLabel(fmt.Sprintf("%d ms", timeMs), 0, 0, textColor)
	index := sort.Search(len(rallies), func(index int) bool { return rallies[index].StartMs > timeMs }) - 1
	if index < 0 || timeMs > rallies[index].EndMs {
		return
	}
	rally := rallies[index]
	heading := fmt.Sprintf("rally %d: server %s, winner %s", index+1, formatEnd(rally.ServerSide), formatEnd(rally.WinnerSide))
	canvas.drawLabel(heading, 0, labelHeightPixels, textColor)
	for row, action := range rally.Actions {
		if action.TMs > timeMs {
			break
		}
		label := fmt.Sprintf("%s %s %.2f", formatEnd(action.Side), action.Type, action.Confidence)
		if action.JerseyDetected != nil {
			label += " #" + strconv.Itoa(*action.JerseyDetected)
		}
		canvas.drawLabel(label, 0, float64((row+2)*labelHeightPixels), actionColor)
		if box := action.PlayerBox; box != nil && timeMs < action.TMs+actionDisplayMs {
			canvas.drawLabel(string(action.Type), box.X*canvas.scale, box.Y*float64(canvas.Height())-labelHeightPixels, actionColor)
		}
	}
}

// drawLabel writes text on a black box whose top-left corner is at x and y.
func (canvas canvas) drawLabel(text string, x, y float64, color string) {
	const padding = 3
	width, _ := canvas.MeasureString(text)
	canvas.SetRGB(0, 0, 0)
	canvas.DrawRectangle(x, y, width+2*padding, labelHeightPixels)
	canvas.Fill()
	canvas.SetHexColor(color)
	canvas.DrawString(text, x+padding, y+labelHeightPixels-2*padding)
}

func formatEnd(end *volleyball.CourtEnd) string {
	if end == nil {
		return "unknown"
	}
	return string(*end)
}
