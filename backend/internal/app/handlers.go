package app

import (
	"tidystar/backend/internal/account"
	"tidystar/backend/internal/achievement"
	"tidystar/backend/internal/adjustment"
	"tidystar/backend/internal/auth"
	"tidystar/backend/internal/dayoff"
	"tidystar/backend/internal/deletion"
	"tidystar/backend/internal/device"
	"tidystar/backend/internal/export"
	"tidystar/backend/internal/family"
	"tidystar/backend/internal/feed"
	"tidystar/backend/internal/health"
	"tidystar/backend/internal/membership"
	"tidystar/backend/internal/photo"
	"tidystar/backend/internal/review"
	"tidystar/backend/internal/reward"
	"tidystar/backend/internal/stats"
	"tidystar/backend/internal/task"
	"tidystar/backend/internal/today"
)

// The aliases give the embedded fields of handlers distinct names.
type (
	accountHandler     = account.Handler
	achievementHandler = achievement.Handler
	adjustmentHandler  = adjustment.Handler
	authHandler        = auth.Handler
	dayOffHandler      = dayoff.Handler
	deletionHandler    = deletion.Handler
	deviceHandler      = device.Handler
	exportHandler      = export.Handler
	familyHandler      = family.Handler
	feedHandler        = feed.Handler
	healthHandler      = health.Handler
	membershipHandler  = membership.Handler
	reviewHandler      = review.Handler
	rewardHandler      = reward.Handler
	statsHandler       = stats.Handler
	taskHandler        = task.Handler
	todayHandler       = today.Handler
)

// handlers implements openapi.StrictServerInterface with one handler per tag of the contract.
type handlers struct {
	*accountHandler
	*achievementHandler
	*adjustmentHandler
	*authHandler
	*dayOffHandler
	*deletionHandler
	*deviceHandler
	*exportHandler
	*familyHandler
	*feedHandler
	*healthHandler
	*membershipHandler
	*reviewHandler
	*rewardHandler
	*statsHandler
	*taskHandler
	*todayHandler
}

func newHandlers(c *components) *handlers {
	return &handlers{
		accountHandler:     account.NewHandler(newAccountService(c)),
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
		dayOffHandler:   dayoff.NewHandler(&dayoff.Service{DB: c.DB, Runner: c.runner}),
		deletionHandler: deletion.NewHandler(newDeletionService(c)),
		deviceHandler:   device.NewHandler(&device.Service{DB: c.DB, Runner: c.runner, Registry: c.deviceTokens}),
		exportHandler:   export.NewHandler(&export.Service{DB: c.DB, Clock: c.Clock, Limiter: c.limiter}),
		familyHandler:   family.NewHandler(&family.Service{Runner: c.runner, Credentials: c.credentials}),
		feedHandler:     feed.NewHandler(&feed.Service{DB: c.DB}),
		healthHandler:   health.NewHandler(c.DB),
		membershipHandler: membership.NewHandler(&membership.Service{
			DB:          c.DB,
			Clock:       c.Clock,
			Runner:      c.runner,
			Signer:      c.signer,
			Credentials: c.credentials,
			Limiter:     c.limiter,
		}),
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

func newAccountService(c *components) *account.Service {
	return &account.Service{
		DB:               c.DB,
		Clock:            c.Clock,
		Runner:           c.runner,
		Signer:           c.signer,
		Sessions:         c.sessions,
		Credentials:      c.credentials,
		Limiter:          c.limiter,
		Queue:            c.Queue,
		MailSender:       c.MailSender,
		HourlyResetLimit: c.HourlySignUpLimit,
	}
}

func newDeletionService(c *components) *deletion.Service {
	return &deletion.Service{
		DB:          c.DB,
		Clock:       c.Clock,
		Logger:      c.Logger,
		Runner:      c.runner,
		Credentials: c.credentials,
		PhotoStore:  c.PhotoStore,
		Queue:       c.Queue,
		MailSender:  c.MailSender,
	}
}
