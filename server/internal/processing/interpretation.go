package processing

import (
	"context"
	"reflect"
	"slices"

	"gorm.io/gorm"

	"rallyline/server/internal/analysis"
	"rallyline/server/internal/analysis/correction"
	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/capture"
	"rallyline/server/internal/database"
	"rallyline/server/internal/job"
	"rallyline/server/internal/match"
)

// InterpretMatch computes a match's rallies from its stored observations and marks it ready. While ranges are
// unobserved it only requests them; the last of those requests this job again.
func (p *Processor) InterpretMatch(ctx context.Context, attempt Attempt) error {
	var state matchState
	var ranges []analysisRange
	err := p.commit(ctx, attempt, func(tx *gorm.DB) (err error) {
		if state, err = lockState(tx, attempt.SubjectID); err != nil || !hasCurrentVideo(state.match) {
			return err
		}
		ranges, err = startScoring(tx, state.match)
		return err
	})
	if err != nil || len(ranges) == 0 {
		return err
	}

	matchEvidence, err := p.detectEvidence(ctx, state, ranges)
	if err != nil {
		return err
	}
	return p.commit(ctx, attempt, func(tx *gorm.DB) error {
		// A late chunk may have replaced the video and moved its times meanwhile, in which case the job runs again.
		if current, err := match.Find(tx, state.match.ID); err != nil || !reflect.DeepEqual(current.VideoAssetID, state.match.VideoAssetID) {
			return err
		}
		if err := InterpretEvidence(tx, state.match.ID, matchEvidence); err != nil {
			return err
		}
		err := whereMatchAtStage(tx, state.match.ID, match.Scoring).Updates(map[string]any{"status": match.Ready, "stage": nil}).Error
		if err != nil {
			return err
		}
		return job.Request(tx, job.RemoveUnusedFiles, state.match.ID, nil)
	})
}

func hasCurrentVideo(target match.Match) bool {
	return target.Status == match.Ready || target.IsAtStage(match.Analyzing) || target.IsAtStage(match.Scoring)
}

// startScoring returns the match's ranges if all are observed. Otherwise it requests the others and returns none.
func startScoring(tx *gorm.DB, target match.Match) ([]analysisRange, error) {
	ranges, err := planRanges(tx, target)
	if err != nil {
		return nil, err
	}
	pendingRanges := slices.DeleteFunc(slices.Clone(ranges), func(r analysisRange) bool { return r.IsComplete })
	for _, pending := range pendingRanges {
		if err := pending.requestObservation(tx); err != nil {
			return nil, err
		}
	}
	if len(pendingRanges) > 0 {
		return nil, nil
	}
	return ranges, whereMatchAtStage(tx, target.ID, match.Analyzing).Update("stage", match.Scoring).Error
}

// detectEvidence reads ranges, which are consecutive from video time zero.
func (p *Processor) detectEvidence(ctx context.Context, state matchState, ranges []analysisRange) (*evidence.Match, error) {
	corrections, err := database.Query(ctx, p.DB, func(tx *gorm.DB) ([]correction.Correction, error) {
		return ListCorrections(tx, state.match.ID)
	})
	if err != nil {
		return nil, err
	}
	loadObservations := func(startMs, endMs int) (*observation.Range, error) {
		var parts []*observation.Range
		for _, observed := range ranges {
			if observed.EndMs <= startMs || observed.StartMs >= endMs {
				continue
			}
			part, err := observation.ReadFile(p.Storage.GetObservationsPath(observed.MatchID, observed.ID))
			if err != nil {
				return nil, err
			}
			parts = append(parts, part)
		}
		merged := observation.Merge(parts...)
		merged.Gaps = findGaps(state.cameraFiles)
		return merged, nil
	}
	return analysis.DetectEvidence(loadObservations, ranges[len(ranges)-1].EndMs, state.match.Discipline, corrections)
}

// findGaps returns the real time that passed between consecutive camera files, which the video omits.
func findGaps(files []capture.CameraFile) []observation.Gap {
	var gaps []observation.Gap
	files = filterReadableFiles(files)
	for index := 1; index < len(files); index++ {
		previous, next := files[index-1], files[index]
		if previous.CapturedAt == nil || next.CapturedAt == nil {
			continue
		}
		elapsedMs := int(next.CapturedAt.Sub(*previous.CapturedAt).Milliseconds())
		if gapMs := elapsedMs - (next.StartMs - previous.StartMs); gapMs > 0 {
			gaps = append(gaps, observation.Gap{TimeMs: next.StartMs, DurationMs: gapMs})
		}
	}
	return gaps
}
