// Command script replaces a ready match's analysis with scripted rallies, so that an end-to-end test knows every figure.
// statstest.ParseRallies documents the notation.
//
//	go run ./dev/script MATCH_ID 'away#4 serve; home#7 attack point' ...
package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"os"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/analytics"
	"rallyline/server/internal/database"
	"rallyline/server/internal/rally"
	"rallyline/server/internal/stats/statstest"
)

func main() {
	if err := run(context.Background(), os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "script:", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, arguments []string) error {
	if len(arguments) < 2 {
		return errors.New("expected a match id and at least one rally")
	}
	matchID, err := uuid.Parse(arguments[0])
	if err != nil {
		return fmt.Errorf("match id %q: %w", arguments[0], err)
	}
	db, err := database.Open(ctx, os.Getenv("DATABASE_URL"), database.WorkerRole, 1)
	if err != nil {
		return err
	}
	defer db.Close()
	return db.Transact(ctx, func(tx *gorm.DB) error { return replaceRallies(tx, matchID, arguments[1:]) })
}

func replaceRallies(tx *gorm.DB, matchID uuid.UUID, notations []string) error {
	match, err := analytics.LoadMatch(tx, matchID)
	if err != nil {
		return err
	}
	rallies := statstest.ParseRallies(statstest.MapPlayerIDs(match.Roster), notations...)
	sets, err := json.Marshal(statstest.ListUnfinishedSet(rallies))
	if err != nil {
		return err
	}
	columns := map[string]any{"sets": string(sets), "rally_count": len(rallies), "notices": nil, "is_side_provisional": false}
	if err := tx.Table("matches").Where("id = ?", matchID).Updates(columns).Error; err != nil {
		return err
	}
	return rally.ReplaceResult(tx, rally.Result{TeamID: match.TeamID, MatchID: matchID, Rallies: rallies})
}
