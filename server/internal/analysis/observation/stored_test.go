package observation_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/observation"
)

// newFirstReleaseRange returns the content of the stored file, which has a nonzero value in every field.
func newFirstReleaseRange() *observation.Range {
	position, color := r2.Vec{X: 0.5, Y: 0.25}, observation.Color{L: 50, A: -20, B: 10}
	keypoints := [observation.CourtKeypointCount]observation.CourtKeypoint{{Position: position, Probability: 0.9, IsVisible: true}}
	return &observation.Range{
		StartMs:   1000,
		EndMs:     2000,
		FrameSize: observation.FrameSize{Width: 1920, Height: 1080},
		Balls:     []observation.BallCandidate{{TimeMs: 1033, Position: position, Radius: 0.01, Confidence: 0.75}},
		PlayerFrames: []observation.PlayerFrame{{TimeMs: 1200, BackgroundShift: position, Detections: []observation.PlayerDetection{{
			Box:        observation.Box{Left: 0.1, Top: 0.2, Right: 0.3, Bottom: 0.4},
			Confidence: 0.8,
			Appearance: observation.Appearance{Head: color, Shirt: color, Shorts: color},
			Jersey:     &observation.JerseyRead{Number: 7, Confidence: 0.9},
		}}}},
		Courts: []observation.CourtEstimate{{
			StartMs: 1000, EndMs: 1900, CourtProbability: 0.9, SideViewProbability: 0.1, EndLineKeypoints: keypoints, SideKeypoints: keypoints,
			LinePoints: []observation.LinePoint{{Position: position, Probability: 0.6, Class: observation.NetTop}},
		}},
		Gaps: []observation.Gap{{TimeMs: 1500, DurationMs: 700}},
	}
}

// Gob skips a field that has been renamed, without an error.
func TestFileOfTheFirstReleaseDecodesWhole(t *testing.T) {
	actual, err := observation.ReadFile("testdata/first-release.observations")

	require.NoError(t, err)
	require.Equal(t, newFirstReleaseRange(), actual)
}
