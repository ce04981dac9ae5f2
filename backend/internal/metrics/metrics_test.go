package metrics_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/metrics"
)

// scrapeAfterRequest sends one request to a router with the route GET /tasks/:id.
func scrapeAfterRequest(t *testing.T, method, path string) string {
	pool := stdlib.OpenDB(pgx.ConnConfig{}) // It is never used, so it never connects.
	t.Cleanup(func() { _ = pool.Close() })
	pool.SetMaxOpenConns(20)
	serverMetrics := metrics.New(pool, func() int { return 3 })

	gin.SetMode(gin.TestMode)
	router := gin.New()
	router.Use(serverMetrics.RecordRequest)
	router.GET("/tasks/:id", func(c *gin.Context) { c.Status(http.StatusNoContent) })
	router.ServeHTTP(httptest.NewRecorder(), httptest.NewRequest(method, path, nil))

	response := httptest.NewRecorder()
	serverMetrics.NewHandler().ServeHTTP(response, httptest.NewRequest(http.MethodGet, "/metrics", nil))
	return response.Body.String()
}

func TestRequestIsLabeledWithItsRouteTemplate(t *testing.T) {
	actual := scrapeAfterRequest(t, http.MethodGet, "/tasks/42")

	assert.Contains(t, actual, `tidystar_http_requests_total{method="GET",route="/tasks/:id",status="204"} 1`)
	assert.Contains(t, actual, `tidystar_http_request_duration_seconds_count{method="GET",route="/tasks/:id",status="204"} 1`)
}

func TestUnmatchedRequestAddsNoClientInputToLabels(t *testing.T) {
	actual := scrapeAfterRequest(t, "CUSTOM", "/unknown")

	assert.Contains(t, actual, `tidystar_http_requests_total{method="unmatched",route="unmatched",status="404"} 1`)
}

func TestPoolSizeIsReported(t *testing.T) {
	actual := scrapeAfterRequest(t, http.MethodGet, "/tasks/42")

	assert.Contains(t, actual, `go_sql_max_open_connections{db_name="tidystar"} 20`)
}

func TestOpenSocketCountIsReported(t *testing.T) {
	actual := scrapeAfterRequest(t, http.MethodGet, "/tasks/42")

	assert.Contains(t, actual, "tidystar_open_sockets 3")
}
