package app_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
)

func TestJobsDeleteExpiredRows(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateFamily().Parent().WithKey("key").Post("/members", memberInput).RequireSuccess()

	for _, step := range []struct {
		dayCount int
		table    string
	}{{1, "rate_limits"}, {7, "idempotency_records"}, {173, "sessions"}} {
		assert.Equal(t, 1, server.CountRows(step.table), step.table)
		server.AdvanceDays(step.dayCount)
		server.RunJobs()
		assert.Zero(t, server.CountRows(step.table), step.table)
	}
}
