// Package database opens and migrates the PostgreSQL database.
package database

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"tidystar/backend/migrations"
)

const (
	connectTimeout        = 5 * time.Second
	maxConnectionIdleTime = 5 * time.Minute
)

// Open connects to databaseURL with a pool of at most maxConnectionCount connections.
func Open(ctx context.Context, databaseURL string, maxConnectionCount int) (*gorm.DB, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse the database URL: %w", err)
	}
	if config.ConnectTimeout == 0 {
		config.ConnectTimeout = connectTimeout
	}

	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(scanTimestampsInUTC))
	pool.SetMaxOpenConns(maxConnectionCount)
	// The default of 2 idle connections makes a busy server reconnect all the time.
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)
	if err := pool.PingContext(ctx); err != nil {
		_ = pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}

	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's log holds statement parameters, which are personal data. Callers log the errors.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
	})
}

// Close closes the pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// Migrate applies the pending migrations. Replicas that start together take turns on an advisory lock.
func Migrate(ctx context.Context, db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return fmt.Errorf("create the migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

func scanTimestampsInUTC(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}
