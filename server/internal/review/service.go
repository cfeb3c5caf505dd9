// Package review stores a coach's corrections, and lists what a match still needs checked.
//
// A correction interprets the match again from its stored evidence, in one transaction that holds the match's lock. Two
// coaches, or a coach and a worker, therefore take turns, and each builds on the other's result.
package review

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"rallyline/server/internal/analysis"
	"rallyline/server/internal/analysis/correction"
	"rallyline/server/internal/apperror"
	"rallyline/server/internal/database"
	"rallyline/server/internal/processing"
	"rallyline/server/internal/still"
	"rallyline/server/internal/volleyball"
)

// maxCorrectionCount leaves room to enter every touch of a five-set match.
const maxCorrectionCount = 3000

var errTooManyCorrections = apperror.New(apperror.Conflict, "too_many_corrections",
	"This match has 3,000 corrections, which is the limit. Undo some to make more.")

// Service runs the review as the user in each context. Every method requires a staff role, and fails with not_analyzed
// until the match has an analysis.
type Service struct {
	DB     *database.DB
	Clock  clockwork.Clock
	Stills *still.Service
}

// Result is the effect of a correction or of an undo.
type Result struct {
	// CorrectionID is nil after an undo.
	CorrectionID *uuid.UUID `json:"correctionId"`
	Summary      string     `json:"summary"`
	// Changes describes what followed from it, the most important first.
	Changes []string `json:"changes"`
	Review  Review   `json:"review"`
}

// correctionRow is a row of corrections, whose migration documents the columns.
type correctionRow struct {
	ID, TeamID, MatchID uuid.UUID
	Statement           correction.Correction `gorm:"serializer:json"`
	Summary             string
	PlayerID            *uuid.UUID
	RemovedRallies      []volleyball.Rally `gorm:"serializer:json"`
	RemovedReelClips    *string
	CreatedAt           time.Time
}

func (correctionRow) TableName() string { return "corrections" }

// correctMatch stores the correction that build derives from the current state of a match.
func (s *Service) correctMatch(ctx context.Context, matchID uuid.UUID, build func(*matchState) (correctionRow, error)) (Result, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (Result, error) {
		before, err := lockState(tx, matchID)
		if err != nil {
			return Result{}, err
		}
		if len(before.corrections) >= maxCorrectionCount {
			return Result{}, errTooManyCorrections
		}
		row, err := build(before)
		if err != nil {
			return Result{}, err
		}
		row.ID, row.TeamID, row.MatchID, row.CreatedAt = uuid.New(), before.TeamID, matchID, s.Clock.Now()
		if err := saveLiberoJersey(tx, before, row.Statement.Jersey); err != nil {
			return Result{}, err
		}

		input, err := before.prepareInput(tx)
		if err != nil {
			return Result{}, err
		}
		input.Corrections = append(input.Corrections, row.Statement)
		interpreted := analysis.Interpret(input)
		removedClipCount, err := row.recordRemovals(tx, before.Rallies, interpreted.Rallies)
		if err != nil {
			return Result{}, err
		}
		if err := tx.Create(&row).Error; err != nil {
			return Result{}, err
		}
		if err := saveResult(tx, before, row.Statement, interpreted); err != nil {
			return Result{}, err
		}
		restoredClipCount, err := restoreReturnedClips(tx, matchID, before.Rallies, interpreted.Rallies)
		if err != nil {
			return Result{}, err
		}

		after := before.withResult(input, interpreted)
		result := Result{
			CorrectionID: &row.ID,
			Summary:      before.completeSummary(row.Summary, row.PlayerID),
			Changes:      describeChanges(before.Match, after.Match, restoredClipCount-removedClipCount),
		}
		result.Review, err = s.buildReview(ctx, tx, after)
		return result, err
	})
}

// Undo deletes a correction, whoever made it and whatever has been corrected since.
func (s *Service) Undo(ctx context.Context, id uuid.UUID) (Result, error) {
	return database.Query(ctx, s.DB, func(tx *gorm.DB) (Result, error) {
		row, err := database.FindRow[correctionRow](tx, "id = ?", id)
		if err != nil {
			return Result{}, err
		}
		before, err := lockState(tx, row.MatchID)
		if err != nil {
			return Result{}, err
		}
		if err := database.DeleteRow[correctionRow](tx, "id = ?", id); err != nil {
			return Result{}, err
		}
		if err := deleteLiberoJersey(tx, row); err != nil {
			return Result{}, err
		}

		input, err := before.prepareInput(tx)
		if err != nil {
			return Result{}, err
		}
		input.RemovedRallies = row.RemovedRallies
		interpreted := analysis.Interpret(input)
		if err := saveResult(tx, before, row.Statement, interpreted); err != nil {
			return Result{}, err
		}
		restoredClipCount, err := row.restoreReelClips(tx)
		if err != nil {
			return Result{}, err
		}

		after := before.withResult(input, interpreted)
		result := Result{
			Summary: "Undone: " + before.completeSummary(row.Summary, row.PlayerID),
			Changes: describeChanges(before.Match, after.Match, restoredClipCount),
		}
		result.Review, err = s.buildReview(ctx, tx, after)
		return result, err
	})
}

// saveResult stores what resulted from adding or deleting statement. A court also changes the evidence itself, which takes
// too long for a request, so a worker follows up.
func saveResult(tx *gorm.DB, state *matchState, statement correction.Correction, result analysis.Result) error {
	if err := processing.SaveResult(tx, state.row, result); err != nil || statement.Court == nil {
		return err
	}
	return tx.Exec("SELECT request_detection(?)", state.ID).Error
}

// findMatchID returns the match of the row of table that has id.
func (s *Service) findMatchID(ctx context.Context, table string, id uuid.UUID) (uuid.UUID, error) {
	var row struct{ MatchID uuid.UUID }
	err := s.DB.Transact(ctx, func(tx *gorm.DB) error {
		return tx.Table(table).Select("match_id").Where("id = ?", id).Take(&row).Error
	})
	return row.MatchID, err
}
