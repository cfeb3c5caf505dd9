package balltrack

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/observation"
)

const testScale = 1.0 / 18

var testFrameSize = observation.FrameSize{Width: 1920, Height: 1080}

// object returns its distance from the left edge and its height, in metres, at a time.
type object func(time float64) (x, height float64)

// newVolleyedBall returns a ball that moves right and is played upward every period seconds.
func newVolleyedBall(period float64) object {
	return func(time float64) (x, height float64) {
		elapsed := math.Mod(time, period)
		return 4 + 2*time, 1 + Gravity/2*elapsed*(period-elapsed)
	}
}

// trackObjects returns the chain of a video whose frame is 18 m wide and ends 5 m above the floor.
func trackObjects(durationMs int, objects ...object) []ChainArc {
	observations := &observation.Range{EndMs: durationMs, FrameSize: testFrameSize}
	for frameIndex := range durationMs * observation.FrameRate / 1000 {
		for _, locate := range objects {
			x, height := locate(float64(frameIndex) * FrameInterval)
			if position := r2.Scale(testScale, r2.Vec{X: x, Y: 5 - height}); testFrameSize.Contains(position) {
				observations.Balls = append(observations.Balls, observation.BallCandidate{
					TimeMs: observation.GetFrameTimeMs(frameIndex), Position: position, Radius: BallRadius * testScale, Confidence: 0.9,
				})
			}
		}
	}
	recording := NewRecording(observations)
	return SelectChain(recording, FindArcs(recording))
}

func TestAContactJoinsTwoArcs(t *testing.T) {
	chain := trackObjects(2800, newVolleyedBall(1.4))

	require.Len(t, chain, 2)
	assert.True(t, chain[1].IsJoined)
	assert.InDelta(t, 1.4, chain[1].StartTime, FrameInterval)
}

func TestOneArcSpansAFlightAboveTheFrame(t *testing.T) {
	chain := trackObjects(2400, newVolleyedBall(2.4))

	require.Len(t, chain, 1)
	assert.Greater(t, chain[0].LastTime()-chain[0].FirstTime(), 2.3)
}

func TestChainIgnoresASpareBall(t *testing.T) {
	spareBall := func(float64) (x, height float64) { return 16, 1 }

	chain := trackObjects(2800, spareBall, newVolleyedBall(1.4))

	require.Len(t, chain, 2)
	assert.Len(t, append(chain[0].Points, chain[1].Points...), 84)
}

func TestACarriedBallHasNoArc(t *testing.T) {
	carriedBall := func(time float64) (x, height float64) { return 4 + 2*time, 1.2 }

	assert.Empty(t, trackObjects(3000, carriedBall))
}
