package main

import (
	"log/slog"

	"github.com/spf13/cobra"

	"rallyline/server/internal/config"
	"rallyline/server/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{Use: "migrate", Short: "Apply pending database migrations", Args: cobra.NoArgs, RunE: runMigrate}
}

func runMigrate(command *cobra.Command, _ []string) error {
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	appliedCount, err := database.Migrate(command.Context(), settings.DatabaseURL)
	if err != nil {
		return err
	}
	slog.Info("database is up to date", "appliedCount", appliedCount)
	return nil
}
