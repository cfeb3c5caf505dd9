// Command database creates or drops the development database that DATABASE_URL names.
//
//	go run ./dev/database create
//	go run ./dev/database drop
package main

import (
	"context"
	"errors"
	"fmt"
	"os"

	"github.com/jackc/pgx/v5"

	"rallyline/server/internal/config"
)

type action func(ctx context.Context, connection *pgx.Conn, databaseName string) error

var actions = map[string]action{"create": createIfMissing, "drop": dropIfPresent}

func main() {
	if err := runAction(context.Background(), os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runAction(ctx context.Context, arguments []string) error {
	if len(arguments) != 1 || actions[arguments[0]] == nil {
		return errors.New("usage: database create|drop")
	}
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	target, err := pgx.ParseConfig(settings.DatabaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}

	maintenance := target.Copy()
	maintenance.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, maintenance)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	return actions[arguments[0]](ctx, connection, target.Database)
}

func createIfMissing(ctx context.Context, connection *pgx.Conn, databaseName string) error {
	var exists bool
	err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", databaseName).Scan(&exists)
	if err != nil || exists {
		return err
	}
	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{databaseName}.Sanitize()+" TEMPLATE template0 ENCODING 'UTF8'")
	return err
}

func dropIfPresent(ctx context.Context, connection *pgx.Conn, databaseName string) error {
	_, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{databaseName}.Sanitize()+" WITH (FORCE)")
	return err
}
