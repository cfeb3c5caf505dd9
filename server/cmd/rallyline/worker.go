package main

import (
	"log/slog"

	"github.com/jonboulle/clockwork"
	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"rallyline/server/internal/analysis/perception"
	"rallyline/server/internal/application"
	"rallyline/server/internal/config"
	"rallyline/server/internal/database"
	"rallyline/server/internal/metrics"
	"rallyline/server/internal/worker"
)

func newWorkerCommand() *cobra.Command {
	return &cobra.Command{Use: "worker", Short: "Package and analyse video, and send stream mail", Args: cobra.NoArgs, RunE: runWorker}
}

func runWorker(command *cobra.Command, _ []string) error {
	settings, err := config.Load()
	if err != nil {
		return err
	}
	services, err := application.Open(command.Context(), settings, database.WorkerRole, clockwork.NewRealClock())
	if err != nil {
		return err
	}
	defer services.Close()
	observer, err := perception.New(settings.ONNXRuntimeLibraryPath)
	if err != nil {
		return err
	}
	defer observer.Close()

	jobWorker := worker.New(services, observer, worker.DefaultIntervals, slog.Default())
	slog.Info("working")
	group, ctx := errgroup.WithContext(command.Context())
	group.Go(func() error { return jobWorker.Run(ctx) })
	group.Go(func() error { return metrics.Serve(ctx, settings.MetricsAddress, jobWorker.ListMetrics()...) })
	group.Go(func() error { return services.Streams.RunMailer(ctx) })
	return group.Wait()
}
