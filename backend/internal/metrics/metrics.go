// Package metrics collects the server's Prometheus metrics.
package metrics

import (
	"database/sql"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

const unmatchedLabel = "unmatched"

// Metrics holds the collectors of one server.
type Metrics struct {
	registry        *prometheus.Registry
	requestCount    *prometheus.CounterVec
	requestDuration *prometheus.HistogramVec
}

// New returns metrics for requests, the database pool, open sockets, the Go runtime and the process.
func New(pool *sql.DB, countSockets func() int) *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "tidystar"),
	)

	factory := promauto.With(registry)
	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "tidystar_open_sockets",
		Help: "Number of authenticated WebSocket connections.",
	}, func() float64 { return float64(countSockets()) })

	requestLabels := []string{"method", "route", "status"}
	return &Metrics{
		registry: registry,
		requestCount: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "tidystar_http_requests_total",
			Help: "Number of HTTP requests.",
		}, requestLabels),
		requestDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "tidystar_http_request_duration_seconds",
			Help:    "Duration of HTTP requests.",
			Buckets: prometheus.ExponentialBuckets(0.001, 2, 15),
		}, requestLabels),
	}
}

// RecordRequest is the middleware that counts and times a request.
func (m *Metrics) RecordRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()

	// Labels hold the route template and never a client's input, which keeps their number bounded.
	method, route := c.Request.Method, c.FullPath()
	if route == "" {
		method, route = unmatchedLabel, unmatchedLabel
	}
	status := strconv.Itoa(c.Writer.Status())
	m.requestCount.WithLabelValues(method, route, status).Inc()
	m.requestDuration.WithLabelValues(method, route, status).Observe(time.Since(startedAt).Seconds())
}

// NewHandler returns the handler of GET /metrics.
func (m *Metrics) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	return mux
}
