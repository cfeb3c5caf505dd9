package main

import "github.com/spf13/cobra"

func newSubcommands() []*cobra.Command {
	return []*cobra.Command{
		newAnalyzeCommand(),
		newBackupCommand(),
		newMigrateCommand(),
		newRestoreCommand(),
		newServeCommand(),
		newWorkerCommand(),
	}
}
