package app

import (
	"tidystar/backend/internal/auth"
	"tidystar/backend/internal/family"
	"tidystar/backend/internal/feed"
	"tidystar/backend/internal/health"
	"tidystar/backend/internal/photo"
	"tidystar/backend/internal/review"
	"tidystar/backend/internal/task"
	"tidystar/backend/internal/today"
)

// The aliases give the embedded fields of handlers distinct names.
type (
	authHandler   = auth.Handler
	familyHandler = family.Handler
	feedHandler   = feed.Handler
	healthHandler = health.Handler
	reviewHandler = review.Handler
	taskHandler   = task.Handler
	todayHandler  = today.Handler
)

// handlers implements openapi.StrictServerInterface with one handler per tag of the contract.
type handlers struct {
	*authHandler
	*familyHandler
	*feedHandler
	*healthHandler
	*reviewHandler
	*taskHandler
	*todayHandler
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
		feedHandler:   feed.NewHandler(&feed.Service{DB: c.DB}),
		healthHandler: health.NewHandler(c.DB),
		reviewHandler: review.NewHandler(&review.Service{
			DB:             c.DB,
			Clock:          c.Clock,
			Runner:         c.runner,
			PhotoStore:     c.PhotoStore,
			PhotoProcessor: photo.NewProcessor(),
		}),
		taskHandler:  task.NewHandler(&task.Service{DB: c.DB, Runner: c.runner}),
		todayHandler: today.NewHandler(&today.Service{DB: c.DB, Clock: c.Clock}),
	}
}
