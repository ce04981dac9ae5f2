package app

import (
	"time"

	"tidystar/backend/internal/job"
)

func registerJobs(c *components) {
	job.RegisterPeriodic(c.Registry, "close_days", time.Minute, c.runner.CloseDueFamilies)
	job.RegisterPeriodic(c.Registry, "delete_idempotency_records", time.Hour, c.runner.DeleteExpiredRecords)
	job.RegisterPeriodic(c.Registry, "delete_rate_limits", time.Hour, c.limiter.DeleteExpiredWindows)
	job.RegisterPeriodic(c.Registry, "delete_sessions", time.Hour, c.sessions.DeleteExpiredSessions)
}
