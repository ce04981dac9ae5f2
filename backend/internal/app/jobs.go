package app

import (
	"time"

	"tidystar/backend/internal/account"
	"tidystar/backend/internal/deletion"
	"tidystar/backend/internal/job"
	"tidystar/backend/internal/reviewmail"
)

func registerJobs(c *components) {
	job.RegisterPeriodic(c.Registry, "close_days", time.Minute, c.runner.CloseDueFamilies)
	job.RegisterPeriodic(c.Registry, "delete_idempotency_records", time.Hour, c.runner.DeleteExpiredRecords)
	job.RegisterPeriodic(c.Registry, "delete_rate_limits", time.Hour, c.limiter.DeleteExpiredWindows)
	job.RegisterPeriodic(c.Registry, "delete_sessions", time.Hour, c.sessions.DeleteExpiredSessions)

	deletions := newDeletionService(c)
	job.RegisterPeriodic(c.Registry, "delete_photos", time.Minute, deletions.DeleteUnreferencedPhotos)
	job.Register(c.Registry, deletion.ChildDeletedMailJob, deletions.SendChildDeletedMail)

	reviewMails := &reviewmail.Service{DB: c.DB, Clock: c.Clock, MailSender: c.MailSender}
	job.RegisterPeriodic(c.Registry, "send_review_mails", 10*time.Minute, reviewMails.SendDueMails)
	job.Register(c.Registry, account.ResetMailJob, newAccountService(c).SendResetCode)
}
