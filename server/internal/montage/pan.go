package montage

import (
	"math"

	"rallyline/server/internal/highlight"
	"rallyline/server/internal/media"
)

// Distances are fractions of the source's width. A 9:16 crop of 16:9 video is 0.32 wide.
const (
	// panTolerance is how far from the crop's center a touch may be without moving the crop.
	panTolerance = 0.05
	// maxPanPerSecond bounds the mean speed between two touches, so that a hard hit causes no jerk.
	maxPanPerSecond = 0.3
)

// planPan follows the ball from touch to touch. The moment's own touch is centered exactly, and the crop comes as near
// to each other touch as its speed limit allows. With no located touch, it stays on the middle of the picture.
func planPan(moment highlight.Moment) []media.PanKey {
	var keys []media.PanKey
	var anchorIndex int
	for _, action := range moment.Rally.Actions {
		if box := action.PlayerBox; box != nil {
			if action.ID == moment.ID {
				anchorIndex = len(keys)
			}
			keys = append(keys, media.PanKey{TimeMs: action.TMs, CenterX: box.X + box.Width/2})
		}
	}
	if len(keys) == 0 {
		return []media.PanKey{{CenterX: 0.5}}
	}
	for index := anchorIndex + 1; index < len(keys); index++ {
		keys[index] = limitPan(keys[index-1], keys[index])
	}
	for index := anchorIndex - 1; index >= 0; index-- {
		keys[index] = limitPan(keys[index+1], keys[index])
	}
	return keys
}

// limitPan moves target toward its settled neighbor, by the tolerance and as far as the speed limit requires.
func limitPan(settled, target media.PanKey) media.PanKey {
	offset := target.CenterX - settled.CenterX
	maxDistance := maxPanPerSecond * math.Abs(float64(target.TimeMs-settled.TimeMs)) / 1000
	target.CenterX = settled.CenterX + math.Copysign(min(maxDistance, max(0, math.Abs(offset)-panTolerance)), offset)
	return target
}
