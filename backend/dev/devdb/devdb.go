// Package devdb opens the development database.
package devdb

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"os"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"tidystar/backend/internal/database"
)

const (
	defaultURL          = "postgres://postgres@127.0.0.1:5432/tidystar?sslmode=disable"
	maxConnectionCount  = 16
	missingDatabaseCode = "3D000"
)

// GetURL returns DATABASE_URL, or the address of a local PostgreSQL server if it is not set.
func GetURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// GetPhotoDirectory returns PHOTO_DIRECTORY or its default, which holds the photos that the database refers to.
func GetPhotoDirectory() string {
	return cmp.Or(os.Getenv("PHOTO_DIRECTORY"), ".data/photos")
}

// Open connects to the database that GetURL names, creating it if it is missing, and migrates it.
func Open(ctx context.Context) (*gorm.DB, error) {
	config, err := pgx.ParseConfig(GetURL())
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}

	db, err := database.Open(ctx, GetURL(), maxConnectionCount)
	serverError, isServerError := errors.AsType[*pgconn.PgError](err)
	switch {
	case isServerError && serverError.Code == missingDatabaseCode:
		if err := createDatabase(ctx, config); err != nil {
			return nil, fmt.Errorf("create database %q: %w", config.Database, err)
		}
		return Open(ctx)
	case isServerError:
		return nil, fmt.Errorf("PostgreSQL refused the connection; check DATABASE_URL: %w", serverError)
	case err != nil:
		return nil, fmt.Errorf("cannot reach PostgreSQL at %s:%d; start it, or set DATABASE_URL", config.Host, config.Port)
	}
	return db, database.Migrate(ctx, db)
}

func createDatabase(ctx context.Context, config *pgx.ConnConfig) error {
	adminConfig := config.Copy()
	adminConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, adminConfig)
	if err != nil {
		return err
	}
	defer func() { _ = connection.Close(ctx) }()
	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{config.Database}.Sanitize())
	return err
}
