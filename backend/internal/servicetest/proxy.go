package servicetest

import (
	"io"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards TCP connections to a service, so that a test can simulate an outage without
// stopping a service that other tests use.
type Proxy struct {
	// Address is the loopback host:port to use in place of the service's.
	Address string

	mutex         sync.Mutex
	isUnavailable bool
	connections   []net.Conn
}

// StartProxy returns a proxy to targetAddress that runs until the test ends.
func StartProxy(t *testing.T, targetAddress string) *Proxy {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &Proxy{Address: listener.Addr().String()}
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.SetUnavailable(true)
	})

	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forward(client, targetAddress)
		}
	}()
	return proxy
}

// SetUnavailable starts or ends an outage, which closes open connections and every new one.
func (p *Proxy) SetUnavailable(isUnavailable bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isUnavailable = isUnavailable
	if isUnavailable {
		for _, connection := range p.connections {
			_ = connection.Close()
		}
		p.connections = nil
	}
}

func (p *Proxy) forward(client net.Conn, targetAddress string) {
	defer client.Close()
	if !p.admit(client) {
		return
	}
	target, err := net.Dial("tcp", targetAddress) //nolint:noctx // A loopback dial does not block.
	if err != nil {
		return
	}
	go func() {
		_, _ = io.Copy(target, client)
		_ = target.Close()
	}()
	_, _ = io.Copy(client, target)
}

func (p *Proxy) admit(client net.Conn) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if !p.isUnavailable {
		p.connections = append(p.connections, client)
	}
	return !p.isUnavailable
}
