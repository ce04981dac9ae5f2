package apitest

import (
	"crypto/rand"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestEachRunSlotHasOneHolder(t *testing.T) {
	admin, err := openAdminDatabase()
	require.NoError(t, err)
	var maxConnectionCount int
	require.NoError(t, admin.Raw("SHOW max_connections").Scan(&maxConnectionCount).Error)
	lockName := rand.Text()

	var actual []bool
	for range 3 {
		connection, err := openAdminConnection()
		require.NoError(t, err)
		t.Cleanup(func() { _ = connection.Close() })
		isLocked, err := lockRunSlot(connection, lockName, maxConnectionCount/2)
		require.NoError(t, err)
		actual = append(actual, isLocked)
	}

	assert.Equal(t, []bool{true, true, false}, actual)
}

func TestOnlyATemplateThatWasUnusedForADayIsDropped(t *testing.T) {
	admin, err := openAdminDatabase()
	require.NoError(t, err)
	prefix := templatePrefix + strings.ToLower(rand.Text())
	for name, age := range map[string]time.Duration{prefix + "_recent": 23 * time.Hour, prefix + "_old": 25 * time.Hour} {
		require.NoError(t, admin.Exec("CREATE DATABASE "+name).Error)
		t.Cleanup(func() { require.NoError(t, admin.Exec("DROP DATABASE IF EXISTS "+name).Error) })
		require.NoError(t, recordTemplateUse(admin, name, time.Now().Add(-age)))
	}

	require.NoError(t, dropUnusedTemplates(admin))

	var actual []string
	require.NoError(t, admin.Table("pg_database").Where("starts_with(datname, ?)", prefix).Pluck("datname", &actual).Error)
	assert.Equal(t, []string{prefix + "_recent"}, actual)
}
