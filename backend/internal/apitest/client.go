package apitest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"sync"

	"github.com/stretchr/testify/require"
)

// Object is a JSON object.
type Object = map[string]any

// Client sends requests to a Server with one token.
type Client struct {
	Token string

	server  *Server
	headers map[string]string
	address string
	// onBodyRead is nil, or runs when the server starts to read the request body.
	onBodyRead func()
}

// NewClient returns a client that sends token, or no Authorization header if it is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, server: s, address: "192.0.2.1"}
}

// WithHeader returns a copy of the client that also sends the header.
func (c Client) WithHeader(name, value string) *Client {
	headers := map[string]string{}
	maps.Copy(headers, c.headers)
	headers[name] = value
	c.headers = headers
	return &c
}

// WithKey returns a copy of the client that sends the Idempotency-Key header.
func (c Client) WithKey(key string) *Client {
	return c.WithHeader("Idempotency-Key", key)
}

// WithAddress returns a copy of the client that the server sees at the given IP address.
func (c Client) WithAddress(address string) *Client {
	c.address = address
	return &c
}

// WithBodyHook returns a copy of the client that runs hook when the server starts to read the request body,
// which is after authentication and before the handler writes.
func (c Client) WithBodyHook(hook func()) *Client {
	c.onBodyRead = sync.OnceFunc(hook)
	return &c
}

// Get sends a GET request.
func (c Client) Get(path string) *Response {
	c.server.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c Client) Post(path string, body any) *Response {
	c.server.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c Client) Put(path string, body any) *Response {
	c.server.t.Helper()
	return c.Send(http.MethodPut, path, body)
}

// Delete sends a DELETE request.
func (c Client) Delete(path string) *Response {
	c.server.t.Helper()
	return c.Send(http.MethodDelete, path, nil)
}

// Send sends a request. body is sent as it is if it is a []byte, and otherwise as JSON unless it is nil.
func (c Client) Send(method, path string, body any) *Response {
	t := c.server.t
	t.Helper()
	encoded, isEncoded := body.([]byte)
	if !isEncoded && body != nil {
		var err error
		encoded, err = json.Marshal(body)
		require.NoError(t, err)
	}

	request := httptest.NewRequestWithContext(t.Context(), method, path, bytes.NewReader(encoded))
	if c.onBodyRead != nil {
		request.Body = hookedBody{ReadCloser: request.Body, onRead: c.onBodyRead}
	}
	request.RemoteAddr = fmt.Sprintf("[%s]:40000", c.address)
	request.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	for name, value := range c.headers {
		request.Header.Set(name, value)
	}

	recorder := httptest.NewRecorder()
	c.server.Handler.ServeHTTP(recorder, request)
	response := &Response{Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes(), t: t}
	if err := validateResponse(request, response); err != nil {
		t.Errorf("the response to %s %s breaks the contract: %v", method, path, err)
	}
	return response
}

type hookedBody struct {
	io.ReadCloser
	onRead func()
}

func (b hookedBody) Read(buffer []byte) (int, error) {
	b.onRead()
	return b.ReadCloser.Read(buffer)
}
