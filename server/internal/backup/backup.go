// Package backup copies the database and the media directory of a running deployment to a directory, and back.
//
// It runs pg_dump, pg_restore and rsync.
package backup

import (
	"context"
	"os"
	"path/filepath"

	"gorm.io/gorm"

	"rallyline/server/internal/database"
	"rallyline/server/internal/job"
	"rallyline/server/internal/storage"
)

// The entries of a backup's directory.
const (
	dumpName  = "database.dump"
	mediaName = "media"
)

// Deployment locates the data of a server.
type Deployment struct {
	DatabaseURL    string `env:"DATABASE_URL,notEmpty"`
	MediaDirectory string `env:"MEDIA_DIRECTORY,notEmpty"`
}

// Create writes a backup of source to directory, or updates the one that is there. Until the new backup is complete,
// the previous one stays restorable.
func Create(ctx context.Context, source Deployment, directory string) error {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return err
	}
	db, err := database.Open(ctx, source.DatabaseURL, database.WorkerRole, 1)
	if err != nil {
		return err
	}
	defer db.Close()

	dumpPath, mediaPath := filepath.Join(directory, dumpName), filepath.Join(directory, mediaName)
	partialPath := dumpPath + ".partial"
	defer os.Remove(partialPath)
	// A file is published before its row commits, so a copy that follows the dump has every file that the dump names.
	return db.Transact(ctx, func(tx *gorm.DB) error {
		if err := job.PauseFileRemoval(tx); err != nil {
			return err
		}
		if err := checkVideosExist(tx, source.MediaDirectory); err != nil {
			return err
		}
		err := runPostgresProgram(ctx, "pg_dump", source.DatabaseURL, "--enable-row-security", "--format=custom", "--file="+partialPath)
		if err != nil {
			return err
		}
		if err := copyMedia(ctx, source.MediaDirectory, mediaPath); err != nil {
			return err
		}
		// This fails if the connection, and with it the pause, was lost during the copy.
		if err := job.PauseFileRemoval(tx); err != nil {
			return err
		}
		if err := storage.Publish(partialPath, dumpPath); err != nil {
			return err
		}
		return copyMedia(ctx, source.MediaDirectory, mediaPath, "--delete")
	})
}
