package realtime

import (
	"cmp"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/gorilla/websocket"
)

const (
	defaultTokenTimeout           = 5 * time.Second
	defaultPingInterval           = 30 * time.Second
	defaultReauthenticateInterval = 2 * time.Minute
	socketBufferBytes             = 512
)

// HandlerOptions configures NewHandler. A zero duration selects its default.
type HandlerOptions struct {
	Authenticate AuthenticateFunc
	// AllowedOrigins lists the browser origins that may connect; "*" allows all.
	AllowedOrigins []string
	// TokenTimeout is how long a new socket has to send its token.
	TokenTimeout time.Duration
	// PingInterval is the time between pings. A socket that misses two pongs is closed.
	PingInterval time.Duration
	// ReauthenticateInterval bounds how long a socket outlives a revocation whose event was lost.
	ReauthenticateInterval time.Duration
}

type handler struct {
	hub      *Hub
	options  HandlerOptions
	upgrader websocket.Upgrader
}

// NewHandler returns the handler of GET /events. A client sends {"token"} as its first message, and
// receives {"type":"ready"} and then one {"type"} message per event.
func NewHandler(hub *Hub, options HandlerOptions) http.Handler {
	options.TokenTimeout = cmp.Or(options.TokenTimeout, defaultTokenTimeout)
	options.PingInterval = cmp.Or(options.PingInterval, defaultPingInterval)
	options.ReauthenticateInterval = cmp.Or(options.ReauthenticateInterval, defaultReauthenticateInterval)
	return &handler{
		hub:     hub,
		options: options,
		upgrader: websocket.Upgrader{
			HandshakeTimeout: writeTimeout,
			ReadBufferSize:   socketBufferBytes,
			WriteBufferSize:  socketBufferBytes,
			WriteBufferPool:  &sync.Pool{},
			CheckOrigin:      func(request *http.Request) bool { return isOriginAllowed(request, options.AllowedOrigins) },
		},
	}
}

// ServeHTTP returns right after the upgrade, which frees the request's buffers and keeps the
// socket's lifetime out of request timeouts and duration metrics.
func (h *handler) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	connection, err := h.upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has written the error response.
	}
	socket := &socket{hub: h.hub, options: &h.options, connection: connection}
	if !h.hub.startSocket(socket.serve) {
		socket.close(websocket.CloseGoingAway)
	}
}

// isOriginAllowed also admits native apps, which send no Origin or the server's own.
func isOriginAllowed(request *http.Request, allowedOrigins []string) bool {
	origin := request.Header.Get("Origin")
	if origin == "" || slices.Contains(allowedOrigins, origin) || slices.Contains(allowedOrigins, "*") {
		return true
	}
	originURL, err := url.Parse(origin)
	return err == nil && strings.EqualFold(originURL.Host, request.Host)
}
