package apitest

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"net/url"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tidystar/backend/dev/devdb"
	"tidystar/backend/internal/database"
	"tidystar/backend/migrations"
)

const (
	// The test binaries of all packages share PostgreSQL's 100 connections, so each keeps to 3 x 4 + 2.
	maxConcurrentDatabaseCount = 3
	connectionsPerDatabase     = 4
	adminConnectionCount       = 2
)

var (
	databaseSlots = make(chan struct{}, maxConcurrentDatabaseCount)

	openAdminDatabase = sync.OnceValues(func() (*gorm.DB, error) {
		return openDatabase("postgres", adminConnectionCount)
	})
	prepareTemplate = sync.OnceValues(createTemplate)
)

// NewDatabase returns a migrated, empty database that is dropped when the test ends. It is created on the
// server that DATABASE_URL names. A test must not hold two at a time.
func NewDatabase(t testing.TB) *gorm.DB {
	t.Helper()
	admin, err := openAdminDatabase()
	require.NoError(t, err, "the tests need the PostgreSQL server that DATABASE_URL names")
	templateName, err := prepareTemplate()
	require.NoError(t, err)

	databaseSlots <- struct{}{}
	t.Cleanup(func() { <-databaseSlots })

	name := "tidystar_test_" + strings.ToLower(rand.Text())
	require.NoError(t, admin.Exec("CREATE DATABASE "+name+" TEMPLATE "+templateName).Error)
	t.Cleanup(func() { require.NoError(t, admin.Exec("DROP DATABASE "+name+" WITH (FORCE)").Error) })

	db, err := openDatabase(name, connectionsPerDatabase)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

// createTemplate returns the name of a database that holds the current migrations, and creates it if no
// earlier run has. An advisory lock makes the test binaries of other packages wait meanwhile.
func createTemplate() (string, error) {
	admin, err := openAdminDatabase()
	if err != nil {
		return "", err
	}
	digest, err := hashMigrations()
	if err != nil {
		return "", err
	}

	name := fmt.Sprintf("tidystar_template_%x", digest[:8])
	return name, admin.Transaction(func(lock *gorm.DB) error {
		if err := lock.Exec("SELECT pg_advisory_xact_lock(hashtext(?))", name).Error; err != nil {
			return err
		}
		var databaseCount int64
		err := lock.Table("pg_database").Where("datname = ?", name).Count(&databaseCount).Error
		if err != nil || databaseCount > 0 {
			return err
		}
		// The final name appears only once the migrations have succeeded.
		partialName := name + "_partial"
		if err := createMigratedDatabase(admin, partialName); err != nil {
			return err
		}
		return admin.Exec("ALTER DATABASE " + partialName + " RENAME TO " + name).Error
	})
}

func createMigratedDatabase(admin *gorm.DB, name string) error {
	for _, statement := range []string{"DROP DATABASE IF EXISTS ", "CREATE DATABASE "} {
		if err := admin.Exec(statement + name).Error; err != nil {
			return err
		}
	}
	db, err := openDatabase(name, connectionsPerDatabase)
	if err != nil {
		return err
	}
	defer func() { _ = database.Close(db) }()
	return database.Migrate(context.Background(), db)
}

func hashMigrations() ([]byte, error) {
	names, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return nil, err
	}
	digest := sha256.New()
	for _, name := range names {
		content, err := migrations.Files.ReadFile(name)
		if err != nil {
			return nil, err
		}
		digest.Write(content)
	}
	return digest.Sum(nil), nil
}

func openDatabase(name string, connectionCount int) (*gorm.DB, error) {
	databaseURL, err := url.Parse(devdb.GetURL())
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseURL.Path = "/" + name
	query := databaseURL.Query()
	// Test data need not survive a crash, so commits do not wait for the disk.
	query.Set("synchronous_commit", "off")
	databaseURL.RawQuery = query.Encode()
	return database.Open(context.Background(), databaseURL.String(), connectionCount)
}
