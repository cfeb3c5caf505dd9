package perception

import (
	"testing"

	"github.com/stretchr/testify/require"

	"rallyline/server/internal/analysis/observation"
)

var scheduledPeople = []observation.PlayerDetection{
	{Box: observation.Box{Left: 0.2, Top: 0.2, Right: 0.25, Bottom: 0.35}, Confidence: 0.8},
	{Box: observation.Box{Left: 0.7, Top: 0.2, Right: 0.75, Bottom: 0.35}, Confidence: 0.8},
}

func newFrameContext() frameContext {
	return frameContext{widthPixels: 1920, isOnCourt: func(observation.Box) bool { return true }}
}

// countCrops returns how often each of scheduledPeople is read in one block, when every read has the given confidence.
func countCrops(frame frameContext, confidence float64) (cropCounts [2]int) {
	var scheduler cropScheduler
	for range blockFrameCount / colorFrameInterval {
		scheduler.startFrame(scheduledPeople, frame)
		for _, index := range scheduler.chooseCrops() {
			cropCounts[index]++
			scheduler.recordRead(index, observation.JerseyRead{Confidence: confidence})
		}
	}
	return cropCounts
}

func TestSchedulerReadsKnownNumberLessThanDoubtfulOne(t *testing.T) {
	require.Less(t, 3*countCrops(newFrameContext(), 0.99)[0], countCrops(newFrameContext(), 0.5)[0])
}

func TestSchedulerPrefersPlayerNearBall(t *testing.T) {
	frame := newFrameContext()
	frame.recentBalls = []observation.BallCandidate{{Position: scheduledPeople[0].Box.TopCenter(), Confidence: 0.9}}

	cropCounts := countCrops(frame, 0)

	require.Greater(t, cropCounts[0], 2*cropCounts[1])
}

func TestSchedulerPrefersPeopleOnCourt(t *testing.T) {
	frame := newFrameContext()
	frame.isOnCourt = func(box observation.Box) bool { return box == scheduledPeople[0].Box }

	cropCounts := countCrops(frame, 0)

	require.Greater(t, cropCounts[0], 2*cropCounts[1])
}

func TestSchedulerSkipsPeopleTooSmallToRead(t *testing.T) {
	frame := newFrameContext()
	frame.widthPixels = 160

	require.Zero(t, countCrops(frame, 0))
}
