package processing

import (
	"gorm.io/gorm"

	"rallyline/server/internal/capture"
	"rallyline/server/internal/match"
	"rallyline/server/internal/volleyball"
)

// getEnteredFormat returns the format of target as it was before updateAssumedBestOf.
func getEnteredFormat(target match.Match) volleyball.Format {
	format := target.Format
	if target.IsBestOfAssumed {
		format.BestOf = volleyball.DefaultFormat(target.Discipline).BestOf
	}
	return format
}

// updateAssumedBestOf makes a match that was left at the default a best of three if its whole video shows exactly one.
// Clubs mostly play best of three, and such a match would otherwise have no winner.
func updateAssumedBestOf(tx *gorm.DB, target match.Match, sets []volleyball.SetScore) error {
	if !target.IsBestOfAssumed {
		return nil
	}
	session, err := capture.FindSessionOfMatch(tx, target.ID)
	if err != nil {
		return err
	}
	isVideoComplete := target.VideoAssetID != nil && (session == nil || session.State == capture.Uploaded)
	bestOf := getEnteredFormat(target).BestOf
	if isVideoComplete && isCompleteBestOfThree(sets, target.Format) {
		bestOf = 3
	}
	return whereMatch(tx, target.ID).Update("best_of", bestOf).Error
}

// isCompleteBestOfThree is false when a third set went past the end of a deciding set, as it does in a best of five.
func isCompleteBestOfThree(sets []volleyball.SetScore, format volleyball.Format) bool {
	format.BestOf = 3
	setsHome, setsAway := volleyball.CountSetsWon(sets)
	if len(sets) > format.BestOf || setsHome+setsAway != len(sets) || max(setsHome, setsAway) != format.SetsToWin() {
		return false
	}
	last := sets[len(sets)-1]
	leading, trailing := max(last.PointsHome, last.PointsAway), min(last.PointsHome, last.PointsAway)
	return !format.IsDecidingSet(last.SetNo) || !format.IsSetComplete(last.SetNo, leading-1, trailing)
}
