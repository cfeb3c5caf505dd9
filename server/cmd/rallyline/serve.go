package main

import (
	"fmt"
	"log/slog"
	"net"

	"github.com/jonboulle/clockwork"
	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"rallyline/server/internal/application"
	"rallyline/server/internal/config"
	"rallyline/server/internal/database"
	"rallyline/server/internal/httpapi"
	"rallyline/server/internal/metrics"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{Use: "serve", Short: "Serve the HTTP API", Args: cobra.NoArgs, RunE: runServe}
}

func runServe(command *cobra.Command, _ []string) error {
	settings, err := config.Load()
	if err != nil {
		return err
	}
	services, err := application.Open(command.Context(), settings, database.APIRole, clockwork.NewRealClock())
	if err != nil {
		return err
	}
	defer services.Close()

	server, err := httpapi.NewServer(services, slog.Default())
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", fmt.Sprintf(":%d", settings.Port))
	if err != nil {
		return err
	}
	slog.Info("serving", "port", settings.Port, "publicUrl", settings.PublicURL)
	group, ctx := errgroup.WithContext(command.Context())
	group.Go(func() error { return server.Serve(ctx, listener) })
	group.Go(func() error { return metrics.Serve(ctx, settings.MetricsAddress, server.ListMetrics()...) })
	return group.Wait()
}
