// Package montage renders moments from any number of videos as one video, with no database.
//
// Only the moments themselves are decoded, so the cost does not depend on the length of their videos.
package montage

import (
	"context"
	"errors"
	"fmt"
	"image"
	"path/filepath"
	"runtime"
	"sync/atomic"

	"golang.org/x/sync/errgroup"

	"rallyline/server/internal/highlight"
	"rallyline/server/internal/media"
)

const (
	// maxEncoderCount bounds the memory of one montage on a machine with many cores.
	maxEncoderCount = 4
	// encodingShare is the part of the progress that precedes joining the shots.
	encodingShare = 0.97
)

// Orientation is the shape of a montage.
type Orientation string

// The orientations.
const (
	Landscape Orientation = "landscape"
	// Portrait crops the picture to follow the play.
	Portrait Orientation = "portrait"
)

func (o Orientation) getSize() image.Point {
	if o == Portrait {
		return image.Pt(720, 1280)
	}
	return image.Pt(1280, 720)
}

// Style holds a user's choices about the look of a montage.
type Style struct {
	Orientation  Orientation
	HasTitleCard bool
	// HasMarker pauses at the touch of each moment, with a spotlight on its player.
	HasMarker bool
}

// Clip is a moment with the video of its match.
type Clip struct {
	highlight.Moment
	VideoPath string
}

// Montage describes the video to render.
type Montage struct {
	Style
	// Title and Subtitle are the text of the title card.
	Title, Subtitle string
	Clips           []Clip
}

// Render writes the montage as an MP4, and leaves its intermediate files beside it. reportProgress is called from
// several goroutines.
func (m Montage) Render(ctx context.Context, outputPath string, reportProgress func(fraction float64)) (durationMs int, err error) {
	directory := filepath.Dir(outputPath)
	shots, err := m.planShots(ctx, directory)
	if err != nil {
		return 0, err
	}
	if len(shots) == 0 {
		return 0, errors.New("no clip lies within its video")
	}
	partPaths, err := writeShots(ctx, shots, m.Orientation.getSize(), directory, reportProgress)
	if err != nil {
		return 0, err
	}
	return media.JoinShots(ctx, shots, partPaths, outputPath)
}

// writeShots encodes one shot on each core, which costs less than sharing the cores within a shot.
func writeShots(
	ctx context.Context, shots []media.Shot, size image.Point, directory string, reportProgress func(float64),
) (partPaths []string, err error) {
	var totalFrameCount int
	for index, shot := range shots {
		totalFrameCount += shot.FrameCount
		partPaths = append(partPaths, filepath.Join(directory, fmt.Sprintf("shot-%d.mov", index)))
	}

	var encodedFrameCount atomic.Int64
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(min(maxEncoderCount, runtime.GOMAXPROCS(0)))
	for index, shot := range shots {
		group.Go(func() error {
			var reportedFrameCount int64
			return media.WriteShot(ctx, shot, size, partPaths[index], func(fraction float64) {
				frameCount := int64(fraction * float64(shot.FrameCount))
				reportProgress(encodingShare * float64(encodedFrameCount.Add(frameCount-reportedFrameCount)) / float64(totalFrameCount))
				reportedFrameCount = frameCount
			})
		})
	}
	return partPaths, group.Wait()
}
