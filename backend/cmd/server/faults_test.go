//go:build integration

package main

import (
	"math/rand/v2"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/photo"
	"tidystar/backend/internal/servicetest"
)

const killCount = 50

// Each subtest runs its fault during a workload, and ends by verifying the workload against the database.
func TestIntegrationFaults(t *testing.T) {
	binaryPath := buildServer(t)
	testCases := map[string]func(*testing.T, *deployment){
		"50 kills lose and double nothing":             testKillsLoseNothing,
		"a PostgreSQL outage answers 503 and recovers": testPostgreSQLOutage,
		"a Redis outage stops no write":                testRedisOutageStopsNoWrite,
		"days close during a Redis outage":             testDaysCloseDuringRedisOutage,
		"an upload is retryable during an S3 outage":   testUploadDuringS3Outage,
		"photo removal finishes after an S3 outage":    testPhotoRemovalAfterS3Outage,
	}
	for name, runTest := range testCases {
		t.Run(name, func(t *testing.T) { runTest(t, newDeployment(t, binaryPath)) })
	}
}

// insertProxy routes the service whose URL is in settingName through a proxy, and starts a replica and a workload.
func insertProxy(t *testing.T, d *deployment, settingName string) (*servicetest.Proxy, *workload) {
	serviceURL, err := url.Parse(d.settings[settingName])
	require.NoError(t, err)
	proxy := servicetest.StartProxy(t, serviceURL.Host)
	serviceURL.Host = proxy.Address
	d.settings[settingName] = serviceURL.String()
	d.routeTo(t, d.startReplica(t))
	load := startWorkload(t, d)
	load.waitForIncrease(&load.successCount, 20)
	return proxy, load
}

func testKillsLoseNothing(t *testing.T, d *deployment) {
	server := d.startReplica(t)
	d.routeTo(t, server)
	load := startWorkload(t, d)
	random := rand.New(rand.NewPCG(1, 2))

	for range killCount {
		load.waitForIncrease(&load.successCount, 5+random.Int64N(20))
		server.kill(t)
		server = d.startReplica(t)
		d.routeTo(t, server)
	}

	load.verify()
	assert.GreaterOrEqual(t, load.retryCount.Load(), int64(killCount))
}

func testPostgreSQLOutage(t *testing.T, d *deployment) {
	proxy, load := insertProxy(t, d, "DATABASE_URL")

	for range 5 {
		proxy.SetUnavailable(true)
		d.api.NewClient("").Get("/readyz").RequireProblem(http.StatusServiceUnavailable, openapi.ErrorCodeServiceUnavailable)
		load.waitForIncrease(&load.retryCount, 10)
		proxy.SetUnavailable(false)
		load.waitForIncrease(&load.successCount, 20)
	}

	load.verify()
	assert.Zero(t, d.route.failureCount.Load(), "every 503 must come from the running server")
}

func testRedisOutageStopsNoWrite(t *testing.T, d *deployment) {
	proxy, load := insertProxy(t, d, "REDIS_URL")

	proxy.SetUnavailable(true)
	load.waitForIncrease(&load.successCount, 100)

	load.verify()
	assert.Zero(t, load.retryCount.Load())
}

func testDaysCloseDuringRedisOutage(t *testing.T, d *deployment) {
	proxy, load := insertProxy(t, d, "REDIS_URL")
	proxy.SetUnavailable(true)
	family := d.api.CreateFamilyIn(findTimezoneAtNoon())
	expected := family.GetToday().Date

	moveBackOneDay := "UPDATE families SET open_date = open_date - 1, day_ends_at = now() - interval '1 minute' WHERE id = ?"
	require.NoError(t, d.api.DB.Exec(moveBackOneDay, family.ID).Error)

	assert.Equal(t, expected, family.GetToday().Date)
	load.verify()
}

func testUploadDuringS3Outage(t *testing.T, d *deployment) {
	proxy, load := insertProxy(t, d, "S3_ENDPOINT")
	family := d.api.CreateFamilyIn(findTimezoneAtNoon())
	instance := family.CreateInstance(nil)

	proxy.SetUnavailable(true)
	family.Child().UploadPhoto(instance.ID).RequireProblem(http.StatusServiceUnavailable, openapi.ErrorCodeServiceUnavailable)
	proxy.SetUnavailable(false)

	family.Child().UploadPhoto(instance.ID).RequireSuccess()
	family.Parent().Delete("/members/" + family.ChildID).RequireSuccess() // Leaves only the workload's rows.
	load.verify()
}

func testPhotoRemovalAfterS3Outage(t *testing.T, d *deployment) {
	proxy, load := insertProxy(t, d, "S3_ENDPOINT")
	family := d.api.CreateFamilyIn(findTimezoneAtNoon())
	family.Child().UploadPhoto(family.CreateInstance(nil).ID).RequireSuccess()
	var record model.Photo
	require.NoError(t, d.api.DB.Take(&record).Error)

	proxy.SetUnavailable(true)
	family.Parent().Delete("/members/" + family.ChildID).RequireSuccess()
	load.verify()
	proxy.SetUnavailable(false)

	require.Eventually(t, func() bool { return d.api.CountRows("photos") == 0 }, 3*waitTimeout, pollInterval)
	_, err := photo.NewS3Store(servicetest.GetS3Options(t)).Open(t.Context(), record.StorageKey)
	assert.ErrorIs(t, err, photo.ErrNotFound)
}
