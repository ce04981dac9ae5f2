//go:build integration

package main

import (
	"fmt"
	"io"
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/photo"
	"tidystar/backend/internal/servicetest"
)

// The subtests share one binary, since linking it takes several seconds.
func TestIntegrationProductionBinary(t *testing.T) {
	binaryPath := buildServer(t)
	testCases := map[string]func(*testing.T, *deployment){
		"the core loop spans two replicas":         testCoreLoopSpansTwoReplicas,
		"it starts and serves with Redis down":     testServesWithRedisDown,
		"the worker closes days without a request": testWorkerClosesDays,
		"SIGTERM closes sockets and exits with 0":  testGracefulShutdown,
		"metrics are on their own port":            testMetricsPort,
		"it has no dev routes":                     testNoDevRoutes,
		"it refuses a weak JWT secret":             testRefusesWeakSecret,
		"its log holds no personal data":           testLogHoldsNoPersonalData,
	}
	for name, runTest := range testCases {
		t.Run(name, func(t *testing.T) { runTest(t, newDeployment(t, binaryPath)) })
	}
}

func testCoreLoopSpansTwoReplicas(t *testing.T, d *deployment) {
	childReplica, parentReplica := d.startReplica(t), d.startReplica(t)
	d.routeTo(t, parentReplica)
	family := d.api.CreateFamily()
	instance := family.CreateInstance(apitest.Object{"photoRequired": true})
	parentSocket, childSocket := parentReplica.openSocket(t, family.Parent()), childReplica.openSocket(t, family.Child())

	d.routeTo(t, childReplica)
	family.Child().UploadPhoto(instance.ID).RequireSuccess()
	submitted := family.Submit(instance.ID)
	waitForEvent(t, parentSocket, openapi.LiveEventTypeReviewPending)

	d.routeTo(t, parentReplica)
	proof := family.Parent().Get(*submitted.PhotoURL)
	family.Approve(instance.ID)
	waitForEvent(t, childSocket, openapi.LiveEventTypeStars)

	assert.Equal(t, photo.ContentType, http.DetectContentType(proof.Body))
	assert.Equal(t, 5, family.GetChildToday().StarBalance)
}

func testServesWithRedisDown(t *testing.T, d *deployment) {
	proxy := servicetest.StartProxy(t, servicetest.GetRedisOptions(t).Addr)
	proxy.SetUnavailable(true)
	d.settings["REDIS_URL"] = "redis://" + proxy.Address
	server := d.startReplica(t)
	d.routeTo(t, server)
	family := d.api.CreateFamily()
	socket := server.openSocket(t, family.Child())

	family.Complete(family.CreateInstance(nil).ID)

	waitForEvent(t, socket, openapi.LiveEventTypeStars)
	assert.Equal(t, 5, family.GetChildToday().StarBalance)
}

func testWorkerClosesDays(t *testing.T, d *deployment) {
	firstReplica := d.startReplica(t)
	d.routeTo(t, firstReplica)
	d.api.CreateFamily()
	require.NoError(t, firstReplica.stop())
	moveBackOneDay := "UPDATE families SET open_date = open_date - 1, day_ends_at = now() - interval '1 minute'"
	require.NoError(t, d.api.DB.Exec(moveBackOneDay).Error)

	d.startReplica(t)

	assert.Eventually(t, func() bool {
		var isClosed bool
		return d.api.DB.Raw("SELECT day_ends_at > now() FROM families").Scan(&isClosed).Error == nil && isClosed
	}, 2*waitTimeout, pollInterval)
}

func testGracefulShutdown(t *testing.T, d *deployment) {
	server := d.startReplica(t)
	d.routeTo(t, server)
	socket := server.openSocket(t, d.api.SignUp().Child())

	require.NoError(t, server.stop())

	_, _, err := socket.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, websocket.CloseGoingAway), "error %v", err)
}

func testMetricsPort(t *testing.T, d *deployment) {
	server := d.startReplica(t)
	d.routeTo(t, server)
	server.openSocket(t, d.api.SignUp().Child())

	response, err := http.Get("http://" + server.waitForAddress(t, "metrics") + "/metrics")

	require.NoError(t, err)
	defer response.Body.Close()
	actual, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	assert.Contains(t, string(actual), `tidystar_http_requests_total{method="POST",route="/auth/signup"`)
	assert.Contains(t, string(actual), "tidystar_open_sockets 1")
	assert.Equal(t, http.StatusNotFound, d.api.NewClient("").Get("/metrics").Status)
}

func testNoDevRoutes(t *testing.T, d *deployment) {
	d.routeTo(t, d.startReplica(t))
	client := d.api.NewClient("")

	for _, response := range []*apitest.Response{client.Get("/dev/mails"), client.Get("/dev/pushes"), client.Put("/dev/clock", nil)} {
		response.RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
	}
}

func testRefusesWeakSecret(t *testing.T, d *deployment) {
	d.settings["JWT_SECRET"] = "change-me"

	output, err := d.newCommand().CombinedOutput()

	require.EqualError(t, err, "exit status 2")
	assert.Contains(t, string(output), "JWT_SECRET must be at least 32 random bytes")
}

func testLogHoldsNoPersonalData(t *testing.T, d *deployment) {
	d.settings["LOG_LEVEL"] = "debug"
	server := d.startReplica(t)
	d.routeTo(t, server)
	family := d.api.CreateFamily()

	require.NoError(t, server.stop())

	actual := fmt.Sprint(server.logRecords)
	require.Contains(t, actual, "/auth/signup")
	for _, personalValue := range []string{family.Email, apitest.Password, family.InviteCode, family.Child().Token, "Mia"} {
		assert.NotContains(t, actual, personalValue)
	}
}
