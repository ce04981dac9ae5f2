package apitest

import (
	"context"
	"crypto/rand"
	"database/sql"
	"fmt"
	"net/url"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tidystar/backend/dev/devdb"
	"tidystar/backend/internal/database"
)

// A test binary uses at most 3 x 4 + 3 connections while it runs, and 1 while it waits for a run slot. With
// one slot per 25 connections, all packages fit PostgreSQL's default of 100 on any number of cores.
const (
	maxConcurrentDatabaseCount = 3
	connectionsPerDatabase     = 4
	adminConnectionCount       = 3
	connectionsPerRunSlot      = 25
	runSlotPollInterval        = 200 * time.Millisecond
)

const lockRunSlotQuery = `
	SELECT EXISTS (
		SELECT FROM generate_series(1, greatest(1, CAST(current_setting('max_connections') AS integer) / $2)) AS slot
		WHERE pg_try_advisory_lock(hashtext($1), slot)
	)`

var (
	databaseSlots = make(chan struct{}, maxConcurrentDatabaseCount)

	openAdminDatabase = sync.OnceValues(func() (*gorm.DB, error) {
		return openDatabase("postgres", adminConnectionCount)
	})
	// holdRunSlot keeps its connection, and so the slot, until the process ends.
	holdRunSlot     = sync.OnceValues(waitForRunSlot)
	prepareTemplate = sync.OnceValues(createTemplate)
)

// NewDatabase returns a migrated, empty database that is dropped when the test ends. It is created on the
// server that DATABASE_URL names. A test must not hold two at a time.
func NewDatabase(t testing.TB) *gorm.DB {
	t.Helper()
	admin, err := openAdminDatabase()
	require.NoError(t, err, "the tests need the PostgreSQL server that DATABASE_URL names")
	_, err = holdRunSlot()
	require.NoError(t, err)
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

// waitForRunSlot returns a connection that holds one of the advisory locks that all test binaries share.
func waitForRunSlot() (*sql.Conn, error) {
	connection, err := openAdminConnection()
	if err != nil {
		return nil, err
	}
	for {
		isLocked, err := lockRunSlot(connection, "tidystar_test_run", connectionsPerRunSlot)
		if err != nil || isLocked {
			return connection, err
		}
		time.Sleep(runSlotPollInterval)
	}
}

// lockRunSlot reports whether connection got a free slot of lockName, which has one per connectionsPerSlot.
func lockRunSlot(connection *sql.Conn, lockName string, connectionsPerSlot int) (isLocked bool, err error) {
	err = connection.QueryRowContext(context.Background(), lockRunSlotQuery, lockName, connectionsPerSlot).Scan(&isLocked)
	return isLocked, err
}

func openAdminConnection() (*sql.Conn, error) {
	admin, err := openAdminDatabase()
	if err != nil {
		return nil, err
	}
	pool, err := admin.DB()
	if err != nil {
		return nil, err
	}
	return pool.Conn(context.Background())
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
