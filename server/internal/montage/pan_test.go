package montage

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"rallyline/server/internal/highlight"
	"rallyline/server/internal/media"
	"rallyline/server/internal/volleyball"
)

// drawMoment returns a moment of any touch of a random rally, and that touch's index.
func drawMoment(t *rapid.T) (moment highlight.Moment, touchIndex int) {
	var touches []volleyball.Action
	var timeMs int
	for range rapid.IntRange(1, 20).Draw(t, "touchCount") {
		timeMs += rapid.IntRange(0, 3000).Draw(t, "intervalMs")
		touches = append(touches, newTouch(timeMs, rapid.Float64Range(0, 1).Draw(t, "centerX")))
	}
	touchIndex = rapid.IntRange(0, len(touches)-1).Draw(t, "touchIndex")
	moment = newClip("", 0, timeMs, touches...).Moment
	moment.ID, moment.Action = touches[touchIndex].ID, &touches[touchIndex]
	return moment, touchIndex
}

func TestPanCentersTouchOfMoment(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		moment, touchIndex := drawMoment(t)
		box := moment.Action.PlayerBox
		assert.Equal(t, box.X+box.Width/2, planPan(moment)[touchIndex].CenterX)
	})
}

func TestPanKeepsToSpeedLimit(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		moment, _ := drawMoment(t)
		keys := planPan(moment)
		for index, key := range keys[1:] {
			maxDistance := maxPanPerSecond * float64(key.TimeMs-keys[index].TimeMs) / 1000
			assert.InDelta(t, keys[index].CenterX, key.CenterX, maxDistance+1e-9)
		}
	})
}

func TestPanStaysInMiddleWithoutLocatedTouch(t *testing.T) {
	assert.Equal(t, []media.PanKey{{CenterX: 0.5}}, planPan(newClip("", 0, 1000, volleyball.Action{}).Moment))
}
