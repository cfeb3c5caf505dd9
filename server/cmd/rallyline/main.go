// Command rallyline runs the API server, the background worker, migrations and video analysis.
package main

import (
	"context"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"

	"rallyline/server/internal/logging"
)

func main() {
	slog.SetDefault(logging.NewLogger(os.Stderr))
	if err := executeRootCommand(); err != nil {
		os.Exit(1)
	}
}

// executeRootCommand runs the subcommand with a context that SIGINT and SIGTERM cancel.
func executeRootCommand() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	root := &cobra.Command{
		Use:               "rallyline",
		Short:             "Volleyball video analysis, statistics and livestreams",
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.AddCommand(newSubcommands()...)
	return root.ExecuteContext(ctx)
}
