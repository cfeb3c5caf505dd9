package montage

import (
	"context"
	"fmt"
	"path/filepath"
	"slices"

	"rallyline/server/internal/media"
)

const (
	titleCardDurationMs = 2500
	markerDurationMs    = 800
	// minResultMs is how much of a clip must follow its touch for the touch to be marked.
	minResultMs = 200
)

// planShots cuts the montage into shots, and writes their overlays into directory.
func (m Montage) planShots(ctx context.Context, directory string) ([]media.Shot, error) {
	sources, err := probeSources(ctx, m.Clips)
	if err != nil {
		return nil, err
	}
	var shots []media.Shot
	for index, clip := range m.Clips {
		clipShots, err := m.planClip(clip, sources[clip.VideoPath], filepath.Join(directory, fmt.Sprintf("marker-%d.png", index)))
		if err != nil {
			return nil, err
		}
		shots = append(shots, clipShots...)
	}
	shots = slices.DeleteFunc(shots, func(shot media.Shot) bool { return shot.FrameCount <= 0 })
	if !m.HasTitleCard || len(shots) == 0 {
		return shots, nil
	}

	card, err := drawTitleCard(m.Orientation.getSize(), m.Title, m.Subtitle)
	if err != nil {
		return nil, err
	}
	opening := freezeShot(shots[0], shots[0].StartMs, titleCardDurationMs)
	opening.OutputOverlayPath = filepath.Join(directory, "title.png")
	return slices.Insert(shots, 0, opening), card.SavePNG(opening.OutputOverlayPath)
}

func probeSources(ctx context.Context, clips []Clip) (sourcesByPath map[string]media.Info, err error) {
	sourcesByPath = map[string]media.Info{}
	for _, clip := range clips {
		if _, isProbed := sourcesByPath[clip.VideoPath]; !isProbed {
			if sourcesByPath[clip.VideoPath], err = media.Probe(ctx, clip.VideoPath); err != nil {
				return nil, err
			}
		}
	}
	return sourcesByPath, nil
}

// planClip returns one shot, or with a marker three: the build-up, the marked touch and its result.
func (m Montage) planClip(clip Clip, source media.Info, markerPath string) ([]media.Shot, error) {
	endMs := min(clip.EndMs, source.DurationMs)
	whole := media.Shot{Source: source, StartMs: clip.StartMs, FrameCount: countFrames(endMs - clip.StartMs)}
	if m.Orientation == Portrait {
		whole.Pan = planPan(clip.Moment)
	}
	action := clip.Action
	if !m.HasMarker || action == nil || action.PlayerBox == nil || action.TMs < clip.StartMs || action.TMs > endMs-minResultMs {
		return []media.Shot{whole}, nil
	}

	buildUp, marked, result := whole, freezeShot(whole, action.TMs, markerDurationMs), whole
	buildUp.FrameCount = countFrames(action.TMs - clip.StartMs)
	marked.SourceOverlayPath = markerPath
	result.StartMs, result.FrameCount = action.TMs, whole.FrameCount-buildUp.FrameCount
	return []media.Shot{buildUp, marked, result}, drawMarker(source.Width, source.Height, *action.PlayerBox).SavePNG(markerPath)
}

func freezeShot(shot media.Shot, timeMs, durationMs int) media.Shot {
	return media.Shot{Source: shot.Source, StartMs: timeMs, FrameCount: countFrames(durationMs), IsFrozen: true, Pan: shot.Pan}
}

func countFrames(durationMs int) int { return (durationMs*media.ShotFrameRate + 500) / 1000 }
