// Command evidence replaces a ready indoor match's evidence with that of simulated rallies, so that an end-to-end test can
// correct them. The serves of the first two rallies are flagged, and nothing else is.
//
//	go run ./dev/evidence MATCH_ID
package main

import (
	"context"
	"errors"
	"fmt"
	"os"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/database"
	"rallyline/server/internal/processing"
	"rallyline/server/internal/simulator"
	"rallyline/server/internal/volleyball"
)

func main() {
	if err := replaceEvidence(context.Background(), os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "evidence:", err)
		os.Exit(1)
	}
}

func replaceEvidence(ctx context.Context, arguments []string) error {
	if len(arguments) != 1 || uuid.Validate(arguments[0]) != nil {
		return errors.New("expected one argument, a match id")
	}
	matchID := uuid.MustParse(arguments[0])
	db, err := database.Open(ctx, os.Getenv("DATABASE_URL"), database.WorkerRole, 1)
	if err != nil {
		return err
	}
	defer db.Close()
	return db.Transact(ctx, func(tx *gorm.DB) error {
		// A worker would otherwise derive the evidence from the video's own observations again.
		if err := tx.Exec("DELETE FROM analysis_ranges WHERE match_id = ?", matchID).Error; err != nil {
			return err
		}
		return processing.InterpretEvidence(tx, matchID, generateEvidence())
	})
}

func generateEvidence() *evidence.Match {
	config := simulator.NewConfig(volleyball.Indoor, 5)
	config.RallyLimit, config.IsCondensed = 4, true
	generated := simulator.PlayMatch(config).GenerateEvidence()
	for _, rally := range generated.Rallies {
		for index := range rally.Touches {
			rally.Touches[index].Confidence = 1
		}
	}
	for _, rally := range generated.Rallies[:2] {
		rally.Touches[0].Confidence = 0.4
	}
	return generated
}
