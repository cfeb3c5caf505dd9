// Command seed adds a demo club with simulated matches to a migrated development database, once. It reads the server's
// settings from the environment.
//
//	go run ./dev/seed ../dev/logins.json
package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/jonboulle/clockwork"

	"rallyline/server/internal/application"
	"rallyline/server/internal/config"
	"rallyline/server/internal/database"
)

func main() {
	if err := run(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "seed:", err)
		os.Exit(1)
	}
}

func run(arguments []string) error {
	if len(arguments) != 1 {
		return errors.New("expected one argument, the path of logins.json")
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	s := &seeder{teams: demoTeams}
	data, err := os.ReadFile(arguments[0])
	if err != nil {
		return err
	}
	if err := json.Unmarshal(data, &s.logins); err != nil {
		return fmt.Errorf("parse %s: %w", arguments[0], err)
	}
	settings, err := config.Load()
	if err != nil {
		return err
	}
	if s.api, err = application.Open(ctx, settings, database.APIRole, clockwork.NewRealClock()); err != nil {
		return err
	}
	defer s.api.Close()
	if s.worker, err = application.Open(ctx, settings, database.WorkerRole, s.api.Clock); err != nil {
		return err
	}
	defer s.worker.Close()

	if isSeeded, err := s.isSeeded(ctx); isSeeded || err != nil {
		return err
	}
	fmt.Println("Adding the demo club and drawing its videos. This takes under a minute, once.")
	return s.seedClub(ctx)
}
