package processing

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/database"
	"rallyline/server/internal/job"
	"rallyline/server/internal/match"
	"rallyline/server/internal/rally"
)

// provisionalDelayDivisor makes a provisional result wait one second for each minute of video. Its cost grows at the same
// rate, so a match takes a constant share of a core.
const provisionalDelayDivisor = 60

// InterpretProvisionally stores the rallies in what has been observed of a match whose video does not exist yet: one
// that is being filmed, or an upload that is being transcoded.
func (p *Processor) InterpretProvisionally(ctx context.Context, attempt Attempt) error {
	state, err := p.loadState(ctx, attempt.SubjectID)
	if err != nil || state.match.VideoAssetID != nil {
		return err
	}
	ranges, err := database.Query(ctx, p.DB, func(tx *gorm.DB) ([]analysisRange, error) { return listObservedPrefix(tx, state.match.ID) })
	if err != nil || len(ranges) == 0 {
		return err
	}
	matchEvidence, err := p.detectEvidence(ctx, state, ranges)
	if err != nil {
		return err
	}

	return p.commit(ctx, attempt, func(tx *gorm.DB) error {
		// The final result may have been stored meanwhile.
		if current, err := match.Find(tx, state.match.ID); err != nil || current.VideoAssetID != nil {
			return err
		}
		if err := InterpretEvidence(tx, state.match.ID, matchEvidence); err != nil {
			return err
		}
		// The roster is fixed only by the final result, so a number that is corrected during the match still applies.
		if err := tx.Select("roster").Updates(&MatchAnalysis{MatchID: state.match.ID}).Error; err != nil {
			return err
		}
		return rally.ExcludeFromSeason(tx, state.match.ID)
	})
}

func requestProvisionalResult(tx *gorm.DB, observed analysisRange) error {
	if target, err := match.Find(tx, observed.MatchID); err != nil || target.VideoAssetID != nil {
		return err
	}
	delay := time.Duration(observed.EndMs) * time.Millisecond / provisionalDelayDivisor
	return job.RequestAfter(tx, job.InterpretProvisionally, observed.MatchID, &observed.MatchID, delay)
}

// listObservedPrefix returns the ranges up to the first unobserved time, since a hole would read as missed points.
func listObservedPrefix(tx *gorm.DB, matchID uuid.UUID) ([]analysisRange, error) {
	var ranges []analysisRange
	err := tx.Where("match_id = ? AND is_complete", matchID).Order("start_ms").Find(&ranges).Error
	observedMs := 0
	for index, observed := range ranges {
		if observed.StartMs != observedMs {
			return ranges[:index], err
		}
		observedMs = observed.EndMs
	}
	return ranges, err
}
