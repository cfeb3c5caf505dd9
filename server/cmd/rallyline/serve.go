package main

import (
	"fmt"
	"log/slog"
	"net"

	"github.com/jonboulle/clockwork"
	"github.com/spf13/cobra"

	"rallyline/server/internal/application"
	"rallyline/server/internal/config"
	"rallyline/server/internal/database"
	"rallyline/server/internal/httpapi"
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
	return server.Serve(command.Context(), listener)
}
