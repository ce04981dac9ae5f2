//go:build integration

package main

import (
	"bufio"
	"crypto/rand"
	"encoding/json"
	"fmt"
	"net/url"
	"os/exec"
	"path/filepath"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/app"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/servicetest"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 50 * time.Millisecond
)

// deployment runs the production binary on an empty database and the real services.
type deployment struct {
	// api provides the clients and the database. Its handler is route.
	api        *apitest.Server
	route      *route
	binaryPath string
	settings   map[string]string
}

type replica struct {
	process *exec.Cmd
	// stop sends SIGTERM and returns the result of the process.
	stop func() error

	mutex      sync.Mutex
	logRecords []map[string]any
}

func buildServer(t *testing.T) string {
	binaryPath := filepath.Join(t.TempDir(), "server")
	output, err := exec.Command("go", "build", "-o", binaryPath, ".").CombinedOutput()
	require.NoError(t, err, "%s", output)
	return binaryPath
}

func newDeployment(t *testing.T, binaryPath string) *deployment {
	jwtSecret := rand.Text() + rand.Text()
	api := apitest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.JWTSecret = []byte(jwtSecret) })
	api.SetTime(time.Now().Format(time.RFC3339))
	require.NoError(t, api.DB.Exec("DROP SCHEMA public CASCADE").Error)
	require.NoError(t, api.DB.Exec("CREATE SCHEMA public").Error)
	databaseURL, err := url.Parse(servicetest.GetSetting(t, "DATABASE_URL"))
	require.NoError(t, err)
	databaseURL.Path = "/" + api.DB.Migrator().CurrentDatabase()

	s3, smtp := servicetest.GetS3Options(t), servicetest.GetSMTPOptions(t)
	replicaRoute := &route{}
	api.Handler = replicaRoute
	return &deployment{api: api, route: replicaRoute, binaryPath: binaryPath, settings: map[string]string{
		"HOST":                     "127.0.0.1",
		"PORT":                     "0",
		"METRICS_PORT":             "0",
		"JWT_SECRET":               jwtSecret,
		"DATABASE_URL":             databaseURL.String(),
		"DATABASE_MAX_CONNECTIONS": "4",
		"REDIS_URL":                "redis://" + servicetest.GetRedisOptions(t).Addr,
		"S3_ENDPOINT":              s3.Endpoint,
		"S3_BUCKET":                s3.Bucket,
		"S3_ACCESS_KEY_ID":         s3.AccessKeyID,
		"S3_SECRET_ACCESS_KEY":     s3.SecretAccessKey,
		"SMTP_HOST":                smtp.Host,
		"SMTP_PORT":                fmt.Sprint(smtp.Port),
		"SMTP_TLS":                 string(smtp.TLSPolicy),
		"MAIL_FROM":                smtp.From,
	}}
}

func (d *deployment) newCommand() *exec.Cmd {
	command := exec.Command(d.binaryPath)
	for name, value := range d.settings {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// startReplica returns without waiting, so that several replicas can migrate at the same time.
func (d *deployment) startReplica(t *testing.T) *replica {
	started := &replica{process: d.newCommand()}
	output, err := started.process.StdoutPipe()
	require.NoError(t, err)
	started.process.Stderr = started.process.Stdout
	require.NoError(t, started.process.Start())

	var logReader sync.WaitGroup
	logReader.Go(func() { started.readLog(t, bufio.NewScanner(output)) })
	started.stop = sync.OnceValue(func() error {
		_ = started.process.Process.Signal(syscall.SIGTERM) // Wait reports an earlier exit.
		logReader.Wait()
		return started.process.Wait()
	})
	t.Cleanup(func() { assert.NoError(t, started.stop()) })
	return started
}

// routeTo sends the requests of all clients of d.api to target.
func (d *deployment) routeTo(t *testing.T, target *replica) {
	d.route.target.Store(&url.URL{Scheme: "http", Host: target.waitForAddress(t, "api")})
}

// kill ends the process at once, with SIGKILL.
func (r *replica) kill(t *testing.T) {
	require.NoError(t, r.process.Process.Kill())
	require.EqualError(t, r.stop(), "signal: killed")
	r.stop = func() error { return nil }
}

func (r *replica) readLog(t *testing.T, scanner *bufio.Scanner) {
	for scanner.Scan() {
		t.Log(scanner.Text())
		var record map[string]any
		if err := json.Unmarshal(scanner.Bytes(), &record); err != nil {
			t.Errorf("log line %q is not JSON: %v", scanner.Text(), err)
		}
		r.mutex.Lock()
		r.logRecords = append(r.logRecords, record)
		r.mutex.Unlock()
	}
}

func (r *replica) waitForAddress(t *testing.T, listenerName string) (address string) {
	t.Helper()
	require.Eventually(t, func() bool {
		r.mutex.Lock()
		defer r.mutex.Unlock()
		for _, record := range r.logRecords {
			if record["msg"] == "listening" && record["listener"] == listenerName {
				address = fmt.Sprint(record["address"])
			}
		}
		return address != ""
	}, waitTimeout, pollInterval)
	return address
}

// openSocket returns an authenticated connection to GET /events.
func (r *replica) openSocket(t *testing.T, client *apitest.Client) *websocket.Conn {
	t.Helper()
	eventsURL := "ws://" + r.waitForAddress(t, "api") + "/events"
	socket, _, err := websocket.DefaultDialer.Dial(eventsURL, nil) //nolint:bodyclose // Dial buffers the body.
	require.NoError(t, err)
	t.Cleanup(func() { _ = socket.Close() })
	require.NoError(t, socket.WriteJSON(apitest.Object{"token": client.Token}))
	waitForEvent(t, socket, openapi.LiveEventTypeReady)
	return socket
}

func waitForEvent(t *testing.T, socket *websocket.Conn, expectedType openapi.LiveEventType) {
	t.Helper()
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(waitTimeout)))
	var event openapi.LiveEvent
	for event.Type != expectedType {
		require.NoError(t, socket.ReadJSON(&event), "no %s event arrived", expectedType)
	}
}
