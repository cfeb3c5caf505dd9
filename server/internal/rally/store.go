// Package rally stores a match's rallies and actions, and the counts that season figures are summed from.
package rally

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

// batchSize keeps a statement well below PostgreSQL's limit of 65,535 parameters.
const batchSize = 500

// Result is what an analysis found in a match.
type Result struct {
	TeamID, MatchID uuid.UUID
	Rallies         []volleyball.Rally
}

// ReplaceResult makes result the match's only one. A rally or action that keeps its id is updated in place, so rows that
// refer to it survive. tx must belong to a worker or to the team's staff, and have locked or updated the match.
func ReplaceResult(tx *gorm.DB, result Result) error {
	var rallies []rallyRow
	var actions []actionRow
	isKept := map[uuid.UUID]bool{}
	for _, rally := range result.Rallies {
		rallies = append(rallies, rallyRow{TeamID: result.TeamID, MatchID: result.MatchID, Columns: rallyColumns(rally)})
		isKept[rally.ID] = true
		for index, action := range rally.Actions {
			action.RallyID = rally.ID
			actions = append(actions, actionRow{TeamID: result.TeamID, MatchID: result.MatchID, Index: index, Columns: actionColumns(action)})
			isKept[action.ID] = true
		}
	}

	// Rallies are deleted last, after any of their actions have moved to another rally.
	if err := upsertRows(tx, result.MatchID, rallies); err != nil {
		return fmt.Errorf("store rallies: %w", err)
	}
	if err := upsertRows(tx, result.MatchID, actions); err != nil {
		return fmt.Errorf("store actions: %w", err)
	}
	if err := deleteStaleRows[actionRow](tx, result.MatchID, isKept); err != nil {
		return fmt.Errorf("delete stale actions: %w", err)
	}
	if err := deleteStaleRows[rallyRow](tx, result.MatchID, isKept); err != nil {
		return fmt.Errorf("delete stale rallies: %w", err)
	}
	if err := replaceSeasonCounts(tx, result); err != nil {
		return fmt.Errorf("store season counts: %w", err)
	}
	return nil
}

func upsertRows[Row any](tx *gorm.DB, matchID uuid.UUID, rows []Row) error {
	isSameMatch := clause.Eq{Column: clause.Column{Table: clause.CurrentTable, Name: "match_id"}, Value: matchID}
	onConflict := clause.OnConflict{UpdateAll: true, Where: clause.Where{Exprs: []clause.Expression{isSameMatch}}}
	upsert := tx.Clauses(onConflict).CreateInBatches(rows, batchSize)
	if skippedCount := len(rows) - int(upsert.RowsAffected); upsert.Error == nil && skippedCount > 0 {
		return fmt.Errorf("%d ids belong to a match other than %s", skippedCount, matchID)
	}
	return upsert.Error
}

func deleteStaleRows[Row any](tx *gorm.DB, matchID uuid.UUID, isKept map[uuid.UUID]bool) error {
	var storedIDs []uuid.UUID
	if err := tx.Model(new(Row)).Where("match_id = ?", matchID).Pluck("id", &storedIDs).Error; err != nil {
		return err
	}
	staleIDs := slices.DeleteFunc(storedIDs, func(id uuid.UUID) bool { return isKept[id] })
	return tx.Where("id IN ?", staleIDs).Delete(new(Row)).Error
}

func replaceSeasonCounts(tx *gorm.DB, result Result) error {
	for _, model := range []any{&totalsRow{}, &cellRow{}} {
		if err := tx.Where("match_id = ?", result.MatchID).Delete(model).Error; err != nil {
			return err
		}
	}
	if len(result.Rallies) == 0 {
		return nil
	}

	tally := stats.SumSeasonCredits(result.Rallies)
	cells := make([]cellRow, len(tally))
	for index, cell := range tally {
		cells[index] = cellRow{TeamID: result.TeamID, MatchID: result.MatchID, Cell: cell}
	}
	if err := tx.CreateInBatches(cells, batchSize).Error; err != nil {
		return err
	}
	return tx.Create(&totalsRow{
		TeamID:       result.TeamID,
		MatchID:      result.MatchID,
		Home:         tally.Select(stats.Dimensions{TeamSide: volleyball.Home}).SumCounts(),
		Away:         tally.Select(stats.Dimensions{TeamSide: volleyball.Away}).SumCounts(),
		FlaggedCount: stats.CountFlaggedActions(result.Rallies, volleyball.Home),
	}).Error
}
