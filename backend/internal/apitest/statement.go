package apitest

import (
	"context"
	"strings"
	"sync/atomic"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm/logger"
)

// statementRecorder is a GORM logger, which GORM calls once for each statement.
type statementRecorder struct {
	logger.Interface
	count       atomic.Int64
	isRecording atomic.Bool
	// lastStatement has its parameters filled in. It is set only while isRecording.
	lastStatement atomic.Pointer[string]
}

func (r *statementRecorder) Trace(_ context.Context, _ time.Time, describe func() (string, int64), _ error) {
	r.count.Add(1)
	if r.isRecording.Load() {
		statement, _ := describe()
		r.lastStatement.Store(&statement)
	}
}

// CountStatements returns how many SQL statements the app runs during action, apart from BEGIN and COMMIT.
func (s *Server) CountStatements(action func()) int {
	countBefore := s.statements.count.Load()
	action()
	return int(s.statements.count.Load() - countBefore)
}

// ExplainLastStatement returns the output of EXPLAIN ANALYZE for the last statement that the app runs during action.
func (s *Server) ExplainLastStatement(action func()) string {
	s.t.Helper()
	s.statements.isRecording.Store(true)
	defer s.statements.isRecording.Store(false)
	action()

	var planLines []string
	require.NoError(s.t, s.DB.Raw("EXPLAIN ANALYZE "+*s.statements.lastStatement.Load()).Scan(&planLines).Error)
	return strings.Join(planLines, "\n")
}
