// Package database connects to PostgreSQL and runs transactions under row-level security.
package database

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const connectionIdleTimeout = time.Minute

// Role is the PostgreSQL role that connections assume, whichever user they log in as.
type Role string

const (
	// APIRole sees only the rows that policies allow the transaction's user.
	APIRole Role = "rallyline_api"
	// WorkerRole sees every row.
	WorkerRole Role = "rallyline_worker"
)

// DB is a pool of connections that share one Role.
type DB struct {
	orm  *gorm.DB
	pool *sql.DB
}

// Open connects to the migrated database at url with at most poolSize connections.
func Open(ctx context.Context, url string, role Role, poolSize int) (*DB, error) {
	connection, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connection.RuntimeParams["role"] = string(role)
	// Policies inflate cost estimates, and compiling a plan takes longer than these queries run.
	connection.RuntimeParams["jit"] = "off"

	pool := stdlib.OpenDB(*connection)
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxIdleTime(connectionIdleTimeout)
	if err := pool.PingContext(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL as %s (created by `rallyline migrate`): %w", role, err)
	}

	// GORM's logger would print query parameters, which hold names and tokens.
	orm, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}),
		&gorm.Config{Logger: logger.Discard, SkipDefaultTransaction: true, DisableAutomaticPing: true})
	if err != nil {
		pool.Close()
		return nil, fmt.Errorf("open GORM: %w", err)
	}
	return &DB{orm: orm, pool: pool}, nil
}

// Close closes every connection.
func (db *DB) Close() error { return db.pool.Close() }

// Transact runs operation in one transaction as the user in ctx, and commits unless it fails.
// A missing row is returned as apperror.ErrNotFound, and a policy's refusal as apperror.ErrForbidden.
func (db *DB) Transact(ctx context.Context, operation func(tx *gorm.DB) error) error {
	return translateError(db.orm.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if userID := GetUserID(ctx); userID != uuid.Nil {
			if err := SetUser(tx, userID); err != nil {
				return err
			}
		}
		return operation(tx)
	}))
}

// Query is Transact for an operation that has a result.
func Query[Result any](ctx context.Context, db *DB, operation func(tx *gorm.DB) (Result, error)) (Result, error) {
	var result Result
	err := db.Transact(ctx, func(tx *gorm.DB) (err error) {
		result, err = operation(tx)
		return err
	})
	return result, err
}

// QueryWithoutUser runs one statement with no user, in one round trip. It suits SECURITY DEFINER
// functions. The result is the zero value when the statement returns no row.
func QueryWithoutUser[Result any](ctx context.Context, db *DB, statement string, values ...any) (Result, error) {
	var result Result
	err := db.orm.WithContext(ctx).Raw(statement, values...).Scan(&result).Error
	return result, translateError(err)
}

// ScanRow runs one statement as the user in ctx, like Transact, and scans its row into destinations.
// It takes one round trip instead of four, which matters only to routes that many clients poll.
// The statement's placeholders are PostgreSQL's: $1, $2 and so on.
func (db *DB) ScanRow(ctx context.Context, statement string, values []any, destinations ...any) error {
	connection, err := db.pool.Conn(ctx)
	if err != nil {
		return err
	}
	defer connection.Close()

	// A batch runs as one implicit transaction.
	var batch pgx.Batch
	batch.Queue(setUserStatement, GetUserID(ctx).String())
	batch.Queue(statement, values...).QueryRow(func(row pgx.Row) error { return row.Scan(destinations...) })
	return translateError(connection.Raw(func(driverConnection any) error {
		return driverConnection.(*stdlib.Conn).Conn().SendBatch(ctx, &batch).Close()
	}))
}
