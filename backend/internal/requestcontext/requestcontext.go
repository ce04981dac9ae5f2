// Package requestcontext carries what the middleware knows about a request to the services.
package requestcontext

import (
	"context"

	"tidystar/backend/internal/access"
)

type (
	callerKey        struct{}
	clientAddressKey struct{}
	idempotencyKey   struct{}
)

// Idempotency identifies a request that has an Idempotency-Key header.
type Idempotency struct {
	Key         string
	RequestHMAC []byte
}

// WithCaller returns a context that holds caller.
func WithCaller(ctx context.Context, caller *access.Caller) context.Context {
	return context.WithValue(ctx, callerKey{}, caller)
}

// GetCaller returns the caller. It is nil only in an operation that can be called without a token.
func GetCaller(ctx context.Context) *access.Caller {
	caller, _ := ctx.Value(callerKey{}).(*access.Caller)
	return caller
}

// WithClientAddress returns a context that holds the client's network address.
func WithClientAddress(ctx context.Context, address string) context.Context {
	return context.WithValue(ctx, clientAddressKey{}, address)
}

// GetClientAddress returns the address by which the client is rate limited.
func GetClientAddress(ctx context.Context) string {
	address, _ := ctx.Value(clientAddressKey{}).(string)
	return address
}

// WithIdempotency returns a context that holds idempotency.
func WithIdempotency(ctx context.Context, idempotency *Idempotency) context.Context {
	return context.WithValue(ctx, idempotencyKey{}, idempotency)
}

// GetIdempotency returns nil unless the operation declares the Idempotency-Key header and the request has it.
func GetIdempotency(ctx context.Context) *Idempotency {
	idempotency, _ := ctx.Value(idempotencyKey{}).(*Idempotency)
	return idempotency
}
