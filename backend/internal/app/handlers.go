package app

import (
	"tidystar/backend/internal/auth"
	"tidystar/backend/internal/family"
	"tidystar/backend/internal/health"
)

// The aliases give the embedded fields of handlers distinct names.
type (
	authHandler   = auth.Handler
	familyHandler = family.Handler
	healthHandler = health.Handler
)

// handlers implements openapi.StrictServerInterface with one handler per tag of the contract.
type handlers struct {
	*authHandler
	*familyHandler
	*healthHandler
}

func newHandlers(c *components) *handlers {
	return &handlers{
		authHandler: auth.NewHandler(&auth.Service{
			DB:                c.DB,
			Clock:             c.Clock,
			Runner:            c.runner,
			Publisher:         c.Publisher,
			Signer:            c.signer,
			Sessions:          c.sessions,
			Credentials:       c.credentials,
			Limiter:           c.limiter,
			HourlySignUpLimit: c.HourlySignUpLimit,
		}),
		familyHandler: family.NewHandler(&family.Service{Runner: c.runner, Credentials: c.credentials}),
		healthHandler: health.NewHandler(c.DB),
	}
}
