package app

import (
	"tidystar/backend/internal/achievement"
	"tidystar/backend/internal/adjustment"
	"tidystar/backend/internal/auth"
	"tidystar/backend/internal/family"
	"tidystar/backend/internal/feed"
	"tidystar/backend/internal/health"
	"tidystar/backend/internal/photo"
	"tidystar/backend/internal/review"
	"tidystar/backend/internal/reward"
	"tidystar/backend/internal/stats"
	"tidystar/backend/internal/task"
	"tidystar/backend/internal/today"
)

// The aliases give the embedded fields of handlers distinct names.
type (
	achievementHandler = achievement.Handler
	adjustmentHandler  = adjustment.Handler
	authHandler        = auth.Handler
	familyHandler      = family.Handler
	feedHandler        = feed.Handler
	healthHandler      = health.Handler
	reviewHandler      = review.Handler
	rewardHandler      = reward.Handler
	statsHandler       = stats.Handler
	taskHandler        = task.Handler
	todayHandler       = today.Handler
)

// handlers implements openapi.StrictServerInterface with one handler per tag of the contract.
type handlers struct {
	*achievementHandler
	*adjustmentHandler
	*authHandler
	*familyHandler
	*feedHandler
	*healthHandler
	*reviewHandler
	*rewardHandler
	*statsHandler
	*taskHandler
	*todayHandler
}

func newHandlers(c *components) *handlers {
	return &handlers{
		achievementHandler: achievement.NewHandler(&achievement.Service{DB: c.DB, Runner: c.runner}),
		adjustmentHandler:  adjustment.NewHandler(&adjustment.Service{DB: c.DB, Runner: c.runner}),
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
		rewardHandler: reward.NewHandler(&reward.Service{DB: c.DB, Runner: c.runner}),
		statsHandler:  stats.NewHandler(&stats.Service{DB: c.DB}),
		taskHandler:   task.NewHandler(&task.Service{DB: c.DB, Runner: c.runner}),
		todayHandler:  today.NewHandler(&today.Service{DB: c.DB, Clock: c.Clock}),
	}
}
