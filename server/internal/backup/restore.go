package backup

import (
	"context"
	"fmt"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"rallyline/server/internal/database"
	"rallyline/server/internal/job"
	"rallyline/server/internal/storage"
)

// Restore loads the backup in directory into target, whose database must have no tables. The schema stays that of the
// backup until the next migration.
func Restore(ctx context.Context, directory string, target Deployment) error {
	dumpPath, err := filepath.Abs(filepath.Join(directory, dumpName))
	if err != nil {
		return err
	}
	if _, err := os.Stat(dumpPath); err != nil {
		return err
	}
	if err := prepareDatabase(ctx, target.DatabaseURL); err != nil {
		return err
	}
	store, err := storage.Open(target.MediaDirectory)
	if err != nil {
		return err
	}
	// The database is loaded last and in one transaction, so an interrupted restore can be run again.
	if err := copyMedia(ctx, filepath.Join(directory, mediaName), target.MediaDirectory); err != nil {
		return err
	}
	if err := runPostgresProgram(ctx, "pg_restore", target.DatabaseURL, "--single-transaction", dumpPath); err != nil {
		return err
	}

	db, err := database.Open(ctx, target.DatabaseURL, database.WorkerRole, 1)
	if err != nil {
		return err
	}
	defer db.Close()
	return db.Transact(ctx, func(tx *gorm.DB) error { return requestRemovalOfUnusedFiles(tx, store) })
}

// prepareDatabase creates the roles that a dump names but does not hold. It fails unless the database is empty.
func prepareDatabase(ctx context.Context, databaseURL string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	var tableCount int
	if err := connection.QueryRow(ctx, "SELECT count(*) FROM pg_tables WHERE schemaname = 'public'").Scan(&tableCount); err != nil {
		return err
	}
	if tableCount > 0 {
		return fmt.Errorf("the database in DATABASE_URL has %d tables, expected none", tableCount)
	}
	for _, role := range []database.Role{database.APIRole, database.WorkerRole} {
		_, err := connection.Exec(ctx, fmt.Sprintf(`DO $$ BEGIN
			IF to_regrole('%[1]s') IS NULL THEN CREATE ROLE %[1]s NOLOGIN; END IF;
			IF NOT pg_has_role('%[1]s', 'USAGE') THEN GRANT %[1]s TO CURRENT_USER; END IF;
		END $$`, role))
		if err != nil {
			return fmt.Errorf("create role %s: %w", role, err)
		}
	}
	return nil
}

// requestRemovalOfUnusedFiles has workers remove the files that were written after the dump.
func requestRemovalOfUnusedFiles(tx *gorm.DB, store *storage.Store) error {
	for kind, listIDs := range map[job.Kind]func() ([]uuid.UUID, error){
		job.RemoveUnusedFiles: store.ListMatchIDs,
		job.RemoveReelFiles:   store.ListReelIDs,
	} {
		ids, err := listIDs()
		if err != nil {
			return err
		}
		for _, id := range ids {
			if err := job.Request(tx, kind, id, nil); err != nil {
				return err
			}
		}
	}
	return nil
}
