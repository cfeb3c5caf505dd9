package match

import (
	"math"
	"time"
)

// Stage is a step of processing.
type Stage string

// The stages, in order.
const (
	// Preparing writes the playable video.
	Preparing Stage = "preparing"
	// Analyzing stores the observations of every range.
	Analyzing Stage = "analyzing"
	// Scoring interprets the observations as rallies.
	Scoring Stage = "scoring"
)

const (
	analyzingStartProgress = 0.15
	scoringStartProgress   = 0.97
	// minEstimateProgress is the part of the analysis below which start-up time would distort an estimate.
	minEstimateProgress = 0.03
)

// IsAtStage reports whether the match is processing and has reached exactly stage.
func (m Match) IsAtStage(stage Stage) bool {
	return m.Status == Processing && m.Stage != nil && *m.Stage == stage
}

// GetProgress returns the progress of processing over all stages, from 0 to 1.
func (m Match) GetProgress() float64 {
	switch {
	case m.Status == Ready:
		return 1
	case m.IsAtStage(Preparing):
		return m.StageProgress * analyzingStartProgress
	case m.IsAtStage(Analyzing):
		return analyzingStartProgress + m.StageProgress*(scoringStartProgress-analyzingStartProgress)
	case m.IsAtStage(Scoring):
		return scoringStartProgress
	default:
		return 0
	}
}

// EstimateRemainingSeconds extrapolates the speed of the analysis so far. It returns nil when that is unknown.
func (m Match) EstimateRemainingSeconds(now time.Time) *int {
	if !m.IsAtStage(Analyzing) || m.AnalysisStartedAt == nil || m.StageProgress < minEstimateProgress {
		return nil
	}
	elapsedSeconds := max(0, now.Sub(*m.AnalysisStartedAt).Seconds())
	return new(int(math.Ceil(elapsedSeconds * (1 - m.StageProgress) / m.StageProgress)))
}
