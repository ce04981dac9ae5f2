//go:build integration

package main

import (
	"bytes"
	"io"
	"net/http"
	"net/http/httputil"
	"net/url"
	"sync/atomic"
)

const unreachableProblem = `{"status": 503, "title": "Service Unavailable", "code": "service_unavailable", "detail": "no replica"}`

// route stands in for a load balancer: it forwards to one replica, and answers 503 when that fails.
type route struct {
	target       atomic.Pointer[url.URL]
	failureCount atomic.Int64
}

func (r *route) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	proxy := httputil.NewSingleHostReverseProxy(r.target.Load())
	// Reading the body first turns a response that breaks off into a failure.
	proxy.ModifyResponse = func(response *http.Response) error {
		body, err := io.ReadAll(response.Body)
		_ = response.Body.Close()
		response.Body = io.NopCloser(bytes.NewReader(body))
		return err
	}
	proxy.ErrorHandler = func(writer http.ResponseWriter, _ *http.Request, _ error) {
		r.failureCount.Add(1)
		writer.Header().Set("Content-Type", "application/problem+json")
		writer.WriteHeader(http.StatusServiceUnavailable)
		_, _ = io.WriteString(writer, unreachableProblem)
	}
	proxy.ServeHTTP(writer, request)
}
