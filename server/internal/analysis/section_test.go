package analysis_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/analysis"
	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/simulator"
	"rallyline/server/internal/volleyball"
)

const (
	twoSectionDurationMs = 30 * 60_000
	sectionBoundaryMs    = twoSectionDurationMs / 2
)

// observeRalliesAroundBoundary returns a video of two sections whose only play is three rallies. The second one starts
// offsetMs after the boundary.
func observeRalliesAroundBoundary(offsetMs int) *observation.Range {
	config := simulator.NewConfig(volleyball.Indoor, 47)
	config.RallyLimit = 3
	played := simulator.PlayMatch(config)
	observations := played.Observe()
	// A multiple of 100 ms is a whole number of frames.
	observations.ShiftTime((sectionBoundaryMs + offsetMs - played.Rallies[1].StartMs) / 100 * 100)
	observations.StartMs, observations.EndMs = 0, twoSectionDurationMs
	return observations
}

func mustDetectInSections(t *testing.T, observations *observation.Range) []evidence.Rally {
	load := func(int, int) (*observation.Range, error) { return observations, nil }
	detected, err := analysis.DetectEvidence(load, observations.EndMs, volleyball.Indoor, nil)
	require.NoError(t, err)
	require.GreaterOrEqual(t, len(detected.Rallies), 3)
	return detected.Rallies
}

func TestRallyAtASectionBoundaryIsFoundOnce(t *testing.T) {
	t.Parallel()
	for _, offsetMs := range []int{-2000, 0, 2000, 10_000} {
		observations := observeRalliesAroundBoundary(offsetMs)
		expected := analysis.Detect(observations, volleyball.Indoor, nil).Evidence.Rallies

		actual := mustDetectInSections(t, observations)

		require.Len(t, actual, len(expected), "offsetMs %d", offsetMs)
		for index := range expected {
			assert.InDelta(t, expected[index].StartMs, actual[index].StartMs, 100, "offsetMs %d", offsetMs)
		}
	}
}

func TestOmittedTimeIncludesGapsOfEarlierSections(t *testing.T) {
	t.Parallel()
	observations := observeRalliesAroundBoundary(0)
	observations.Gaps = []observation.Gap{{TimeMs: 60_000, DurationMs: 700}}

	rallies := mustDetectInSections(t, observations)

	assert.Equal(t, 700, rallies[len(rallies)-1].OmittedMs)
}

func TestThreeHoursAreLoadedMinutesAtATime(t *testing.T) {
	t.Parallel()
	longestMs := 0
	load := func(startMs, endMs int) (*observation.Range, error) {
		longestMs = max(longestMs, endMs-startMs)
		return &observation.Range{StartMs: max(0, startMs), EndMs: endMs, FrameSize: observation.FrameSize{Width: 16, Height: 9}}, nil
	}

	_, err := analysis.DetectEvidence(load, 3*3_600_000, volleyball.Indoor, nil)

	require.NoError(t, err)
	assert.Less(t, longestMs, 25*60_000)
}
