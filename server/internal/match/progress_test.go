package match_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rallyline/server/internal/match"
)

func TestProgressRisesThroughTheStages(t *testing.T) {
	assert.IsIncreasing(t, []float64{
		match.Match{Status: match.Uploading}.GetProgress(),
		match.Match{Status: match.Processing, Stage: new(match.Preparing), StageProgress: 0.9}.GetProgress(),
		match.Match{Status: match.Processing, Stage: new(match.Analyzing)}.GetProgress(),
		match.Match{Status: match.Processing, Stage: new(match.Analyzing), StageProgress: 0.9}.GetProgress(),
		match.Match{Status: match.Processing, Stage: new(match.Scoring)}.GetProgress(),
		match.Match{Status: match.Ready}.GetProgress(),
	})
}

func TestRemainingTimeExtrapolatesTheAnalysis(t *testing.T) {
	startTime := time.Now()
	analyzing := match.Match{Status: match.Processing, Stage: new(match.Analyzing), StageProgress: 0.25, AnalysisStartedAt: &startTime}

	assert.Equal(t, new(360), analyzing.EstimateRemainingSeconds(startTime.Add(2*time.Minute)))
}
