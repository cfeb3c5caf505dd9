package main

import (
	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"rallyline/server/internal/backup"
)

func newBackupCommand() *cobra.Command {
	return &cobra.Command{
		Use: "backup DIRECTORY", Short: "Copy the database and the media to a directory", Args: cobra.ExactArgs(1), RunE: runBackup,
	}
}

func runBackup(command *cobra.Command, arguments []string) error {
	source, err := env.ParseAs[backup.Deployment]()
	if err != nil {
		return err
	}
	return backup.Create(command.Context(), source, arguments[0])
}

func newRestoreCommand() *cobra.Command {
	return &cobra.Command{
		Use: "restore DIRECTORY", Short: "Load a backup into an empty database", Args: cobra.ExactArgs(1), RunE: runRestore,
	}
}

func runRestore(command *cobra.Command, arguments []string) error {
	target, err := env.ParseAs[backup.Deployment]()
	if err != nil {
		return err
	}
	return backup.Restore(command.Context(), arguments[0], target)
}
